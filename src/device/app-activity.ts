import { AppState } from 'react-native';

import type { AppActivity } from '../services/app-activity';

export const appActivity: AppActivity = {
  // Android pauses the activity when the screen turns off, which AppState reports as 'background'.
  isActive: () => AppState.currentState === 'active',
  subscribe: (onChange) => {
    const subscription = AppState.addEventListener('change', () => onChange());
    return () => subscription.remove();
  },
};

import { Linking } from 'react-native';

import { composeIntentsModule } from '../../modules/sharing/compose-intents-module';
import type { Intents } from '../services/intents';

export const intents: Intents = {
  takeComposeIntent: () => composeIntentsModule.takeComposeIntent(),
  subscribe: (onComposeIntent) => {
    const subscription = composeIntentsModule.addListener('onComposeIntent', () =>
      onComposeIntent(),
    );
    return () => subscription.remove();
  },
  openUrl: async (url) => {
    try {
      await Linking.openURL(url);
    } catch {
      // React Native's error quotes the URL, which is message text.
      throw new Error('No installed app can open the URL');
    }
  },
};

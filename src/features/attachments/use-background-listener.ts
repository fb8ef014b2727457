import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../data/services-context';

export function useBackgroundListener(onBackground: () => void): void {
  const { appActivity } = useServices();
  const handleChange = useEffectEvent(() => {
    if (!appActivity.isActive()) {
      onBackground();
    }
  });
  useEffect(() => appActivity.subscribe(() => handleChange()), [appActivity]);
}

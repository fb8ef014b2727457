import { useEffect, useSyncExternalStore, type ReactNode } from 'react';

import type { AdBannerProps, AdConsent, Ads } from '../../src/services/ads';
import { createEmitter } from './create-emitter';

export type FakeAds = Ads & {
  /** The result of the consent form and of the privacy options. */
  consent: AdConsent;
  getCreative(): ReactNode;
  /** Sets what the banner shows. With null, the default, every load fails. */
  setCreative(creative: ReactNode): void;
};

export function createFakeAds(): FakeAds {
  const { subscribe, emitChange } = createEmitter();
  const consent: AdConsent = { canRequestAds: true, hasPrivacyOptions: false };
  let currentCreative: ReactNode = null;
  const getCreative = (): ReactNode => currentCreative;

  function Banner({ onLoad, onFailure }: AdBannerProps): ReactNode {
    const creative = useSyncExternalStore(subscribe, getCreative);
    useEffect(() => (creative === null ? onFailure() : onLoad()), [creative, onFailure, onLoad]);
    return creative;
  }

  return {
    Banner,
    consent,
    getCreative,
    setCreative: (creative) => {
      currentCreative = creative;
      emitChange();
    },
    gatherConsent: async () => ({ ...consent }),
    showPrivacyOptions: async () => ({ ...consent }),
  };
}

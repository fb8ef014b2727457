import { bootCounterModule } from '../../modules/app-lock/boot-counter-module';
import { pinHasherModule } from '../../modules/app-lock/pin-hasher-module';
import { secureWindowModule } from '../../modules/app-lock/secure-window-module';
import type { PrivacyServices } from '../services/privacy-services';
import { ads } from './ads/ads';
import { biometrics } from './biometrics';

export function createPrivacyServices(): PrivacyServices {
  return {
    ads,
    biometrics,
    bootCounter: bootCounterModule,
    pinHasher: pinHasherModule,
    secureWindow: secureWindowModule,
  };
}

import { clockModule } from '../../modules/telephony/clock-module';
import type { Clock } from '../services/clock';

export const clock: Clock = {
  getTimeMs: () => Date.now(),
  getUptimeMs: () => clockModule.getUptimeMs(),
};

import { getSettings } from '../../database/settings';
import { selectSim, type SimPreferences, type SimSelection } from '../../domain/sims/select-sim';
import type { Services } from '../../services/services';

/** Selects the SIM for every way of sending. */
export async function resolveSim(
  { database, telephony }: Pick<Services, 'database' | 'telephony'>,
  preferences: Pick<SimPreferences, 'chosenSubId' | 'threadSubId'>,
): Promise<SimSelection> {
  return selectSim({
    ...preferences,
    subscriptions: await telephony.listSubscriptions(),
    defaultSubId: (await getSettings(database)).defaultSubId,
    systemDefaultSubId: await telephony.getDefaultSubId(),
  });
}

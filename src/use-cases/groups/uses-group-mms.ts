import { getSettings } from '../../database/settings';
import type { Services } from '../../services/services';

export async function usesGroupMms(
  { database, mmsTransport }: Pick<Services, 'database' | 'mmsTransport'>,
  subId: number | null,
): Promise<boolean> {
  const { isGroupMmsPreferred } = await getSettings(database);
  return isGroupMmsPreferred && (await mmsTransport.getCarrierConfig(subId)).isGroupMmsEnabled;
}

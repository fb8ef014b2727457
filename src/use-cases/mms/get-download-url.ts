import type { PendingDownload } from '../../domain/messages/system-message';
import type { Services } from '../../services/services';

/** Some carriers send one content location for every message and expect the transaction id after it. */
export async function getDownloadUrl(
  { mmsTransport }: Pick<Services, 'mmsTransport'>,
  { contentLocation, transactionId }: PendingDownload,
  subId: number | null,
): Promise<string> {
  const { shouldAppendTransactionId } = await mmsTransport.getCarrierConfig(subId);
  return shouldAppendTransactionId && !contentLocation.includes(transactionId)
    ? contentLocation + transactionId
    : contentLocation;
}

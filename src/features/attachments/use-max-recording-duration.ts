import { useQuery } from '@tanstack/react-query';

import { getMaxDurationMs } from '../../domain/attachments/media-encodings';
import { getMmsLimitBytes } from '../../use-cases/mms/measure-mms';
import { DEVICE_QUERY_KEY } from '../data/refetch-on-changes';
import { useServices } from '../data/services-context';

/** Android's limit for a carrier that sets none. */
const DEFAULT_LIMIT_BYTES = 300 * 1024;

/** The longest recording at `bitrate` that fits in an MMS from `subId`. */
export function useMaxRecordingDurationMs(subId: number | null, bitrate: number): number {
  const services = useServices();
  const { data: limitBytes = DEFAULT_LIMIT_BYTES } = useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'mmsLimit', subId],
    queryFn: () => getMmsLimitBytes(services, subId),
  });
  return getMaxDurationMs(limitBytes, bitrate);
}

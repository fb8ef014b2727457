import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { parseVcard, type ContactCard } from '../../domain/attachments/vcard';
import { getAttachmentKind, type Attachment } from '../../domain/messages/attachment';
import { decodeText } from '../../domain/mms/charsets';
import { createTemporaryUri } from '../../use-cases/attachments/attachment-files';
import { DEVICE_QUERY_KEY } from '../data/refetch-on-changes';
import { useServices } from '../data/services-context';

const PEAK_COUNT = 22;
const FLAT_PEAKS: number[] = new Array(PEAK_COUNT).fill(0);

export function useIsFileMissing({ uri }: Attachment): boolean {
  const { files } = useServices();
  const { data: sizeBytes } = useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'fileSize', uri],
    queryFn: () => files.getSizeBytes(uri),
  });
  return sizeBytes === null;
}

/** Has no data for a photo. */
export function useDurationMs(attachment: Attachment): UseQueryResult<number> {
  const { mediaReader } = useServices();
  return useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'duration', attachment.uri],
    queryFn: () => mediaReader.getDurationMs(attachment.uri),
    enabled: ['audio', 'video'].includes(getAttachmentKind(attachment)),
    staleTime: 'static',
  });
}

/** Flat until the audio is decoded. */
export function useAudioPeaks({ uri }: Attachment): number[] {
  const { mediaReader } = useServices();
  const { data: peaks = FLAT_PEAKS } = useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'audioPeaks', uri],
    queryFn: () => mediaReader.listAudioPeaks(uri, PEAK_COUNT),
    staleTime: 'static',
  });
  return peaks;
}

/** Not static, because a temporary file can be deleted while the app is in the background. */
export function usePosterUri({ uri }: Attachment): UseQueryResult<string> {
  const services = useServices();
  return useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'videoPoster', uri],
    queryFn: async () => {
      const posterUri = createTemporaryUri(services, 'image/jpeg');
      await services.mediaReader.extractVideoFrame(uri, posterUri);
      return posterUri;
    },
  });
}

/** Undefined for other kinds of attachment, and until the file is read. */
export function useContactCard(attachment: Attachment): ContactCard | undefined {
  const { files } = useServices();
  return useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'contactCard', attachment.uri],
    queryFn: async () => parseVcard(decodeText(await files.readBytes(attachment.uri), null)),
    enabled: getAttachmentKind(attachment) === 'contact',
    staleTime: 'static',
  }).data;
}

import { SegmentedMessage } from 'sms-segments-calculator';

/** In UTF-16 code units. It fits in 30 Unicode segments. */
export const MAX_BODY_LENGTH = 2000;

const BITS_PER_CHARACTER = { 'GSM-7': 7, 'UCS-2': 16 };

export type SegmentUsage = {
  segmentCount: number;
  /** The characters that still fit in the last segment. */
  remainingCount: number;
};

export function getSegmentUsage(body: string): SegmentUsage {
  const { encodingName, segments } = new SegmentedMessage(body);
  const freeBitCount = segments.at(-1)?.freeSizeInBits() ?? 0;
  return {
    segmentCount: segments.length,
    remainingCount: Math.floor(freeBitCount / BITS_PER_CHARACTER[encodingName]),
  };
}

import type { TokenizedText } from '../text/tokenize-text';
import { getParcelState } from './parcel/get-parcel-state';
import { PARCEL_LEXICON } from './parcel/parcel-lexicon';
import type { ParsedParcel } from './parsed-parcel';
import { createPhraseTrie, createWordTest, listPhrases, matchPhrases } from './terms/phrase-trie';

/** A message without any of these words is skipped, which is faster than matching phrases. */
const isParcelWord = createWordTest(`order, package, packages, pkg, parcel, shipment, consignment,
  item, items, article, box, courier, awb, track, tracking, usps, ups, fedex, dhl, delivery, deliver,
  delivered, undelivered, shipped, dispatched, despatched, transit, arrived, arrives, arriving,
  arrival, warehouse, post, ऑर्डर, पार्सल, डिलीवरी, डिलीवर`);
const TRIE = createPhraseTrie(listPhrases(PARCEL_LEXICON), null);
const ID_SUFFIX = String.raw`(?: ?(?:id|no|number|is)\b|[ .:#(-]){0,6}([a-z]{0,8}-?\d[a-z\d-]{2,32}[a-z\d])`;
const ID_PATTERNS = [
  new RegExp(
    String.raw`\b(?:awb|tracking|waybill|consignment|shipment|article|package|parcel|docket)${ID_SUFFIX}`,
  ),
  /\b(1z[a-z\d]{16}|9\d{19,21}|[a-z]{2}\d{9}(?:in|us))\b/,
  new RegExp(String.raw`\border${ID_SUFFIX}`),
];

/** Returns the state of the parcel that a courier's or a shop's update reports. */
export function parseParcel({ lowerCaseText, tokens }: TokenizedText): ParsedParcel | null {
  if (!tokens.some(isParcelWord)) {
    return null;
  }
  const state = getParcelState(matchPhrases(TRIE, tokens));
  return state === null ? null : { state, trackingId: findTrackingId(lowerCaseText) };
}

function findTrackingId(lowerCaseText: string): string | null {
  for (const pattern of ID_PATTERNS) {
    const trackingId = pattern.exec(lowerCaseText)?.[1];
    if (trackingId !== undefined) {
      return trackingId.toUpperCase();
    }
  }
  return null;
}

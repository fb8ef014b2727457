import type { TokenizedText } from '../text/tokenize-text';
import { PARCEL_LEXICON } from './parcel/parcel-lexicon';
import type { ParcelState, ParsedParcel } from './parsed-parcel';
import { createPhraseTrie, matchPhrases, splitPhrases } from './terms/phrase-trie';

type ParcelTag = keyof typeof PARCEL_LEXICON;

/** A message without any of these substrings is skipped, which is faster than matching phrases. */
const PARCEL_STEMS = splitPhrases(`deliver, ship, patch, transit, arriv, package, parcel, order,
  item, article, consignment, usps, fedex, ups, dhl, awb, track, courier, ऑर्डर, पार्सल, डिलीव`);
const TRIE = createPhraseTrie(PARCEL_LEXICON, (tag) => tag);
/** A message that has several of these tags reports the state of the first. */
const STATES_BY_PRIORITY: [ParcelTag, ParcelState][] = [
  ['cancelled', 'cancelled'],
  ['missed', 'delayed'],
  ['delivered', 'delivered'],
  ['outForDelivery', 'outForDelivery'],
  ['delayed', 'delayed'],
];
const PARCEL_TOPIC_TAGS = new Set<ParcelTag>([
  'parcel',
  'shipped',
  'expected',
  'outForDelivery',
  'delivered',
]);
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
  if (!PARCEL_STEMS.some((stem) => lowerCaseText.includes(stem))) {
    return null;
  }
  const state = getParcelState(removeConditions(matchPhrases(TRIE, tokens)));
  return state === null ? null : { state, trackingId: findTrackingId(lowerCaseText) };
}

/** Drops clauses such as "if undelivered" and "when it is out for delivery". */
function removeConditions(tags: ParcelTag[]): ParcelTag[] {
  let isConditional = false;
  return tags.filter((tag) => {
    isConditional = tag === 'condition' || (isConditional && tag !== 'clauseEnd');
    return !isConditional;
  });
}

function getParcelState(tags: ParcelTag[]): ParcelState | null {
  const isAboutParcel = tags.some((tag) => PARCEL_TOPIC_TAGS.has(tag));
  if (
    !isAboutParcel ||
    tags.includes('otherService') ||
    tags.find((tag) => tag !== 'clauseEnd' && tag !== 'parcel') === 'otherTopic'
  ) {
    return null;
  }
  const state = STATES_BY_PRIORITY.find(([tag]) => tags.includes(tag))?.[1];
  if (state !== undefined) {
    return state;
  }
  if (tags.includes('notYetShipped') && !tags.includes('shipped')) {
    return null;
  }
  if (isExpectedToday(tags)) {
    return 'outForDelivery';
  }
  const isUnderway =
    tags.includes('parcel') && (tags.includes('moving') || tags.includes('expected'));
  return isUnderway || tags.includes('shipped') ? 'shipped' : null;
}

/** False for "shipped today, arrives Friday", where "today" is not in the clause of the arrival. */
function isExpectedToday(tags: ParcelTag[]): boolean {
  if (!tags.includes('today') || !tags.includes('expected')) {
    return false;
  }
  const todayIndex = tags.lastIndexOf('today');
  const clauseTags = tags.slice(tags.lastIndexOf('clauseEnd', todayIndex) + 1, todayIndex);
  return (
    clauseTags.includes('expected') ||
    (!clauseTags.includes('shipped') && !clauseTags.includes('moving'))
  );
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

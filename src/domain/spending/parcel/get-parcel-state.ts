import type { ParcelState } from '../parsed-parcel';
import type { PARCEL_LEXICON } from './parcel-lexicon';

type ParcelTag = keyof typeof PARCEL_LEXICON;

/** A message that has several of these tags reports the state of the first. */
const STATES_BY_PRIORITY: [ParcelTag, ParcelState][] = [
  ['cancelled', 'cancelled'],
  ['missed', 'delayed'],
  ['delivered', 'delivered'],
  ['outForDelivery', 'outForDelivery'],
  ['delayed', 'delayed'],
];
const SUBJECT_TAGS = new Set<ParcelTag>(['parcel', 'order', 'tracking']);
const PARCEL_TOPIC_TAGS = new Set<ParcelTag>([
  ...SUBJECT_TAGS,
  'shipped',
  'expected',
  'outForDelivery',
  'delivered',
]);
const CLAUSE_END_TAGS = new Set<ParcelTag>(['clauseEnd', 'questionMark']);
const PROGRESS_TAGS = new Set<ParcelTag>(['delivered', 'expected', 'handedOver']);
const TRANSIT_TAGS = new Set<ParcelTag>(['shipped', 'moving', 'handedOver']);
const NEUTRAL_TAGS = new Set<ParcelTag>([...SUBJECT_TAGS, 'clauseEnd', 'trouble']);

/** Returns the state that the tags of a message's phrases report. */
export function getParcelState(messageTags: ParcelTag[]): ParcelState | null {
  const tags = applyNegations(listAssertedTags(messageTags));
  const isAboutParcel = tags.some((tag) => PARCEL_TOPIC_TAGS.has(tag));
  if (
    !isAboutParcel ||
    tags.includes('otherService') ||
    tags.find((tag) => !NEUTRAL_TAGS.has(tag)) === 'otherTopic'
  ) {
    return null;
  }
  return STATES_BY_PRIORITY.find(([tag]) => tags.includes(tag))?.[1] ?? inferState(tags);
}

/** Drops questions, and clauses such as "if undelivered" and "when it is out for delivery". */
function listAssertedTags(tags: ParcelTag[]): ParcelTag[] {
  const assertedTags: ParcelTag[] = [];
  let isConditional = false;
  for (const tag of tags) {
    isConditional = tag === 'condition' || (isConditional && !CLAUSE_END_TAGS.has(tag));
    if (tag === 'questionMark') {
      assertedTags.splice(assertedTags.lastIndexOf('clauseEnd') + 1);
    } else if (!isConditional) {
      assertedTags.push(tag);
    }
  }
  return assertedTags;
}

/** "Not delivered" and "won't arrive" both report a missed delivery. */
function applyNegations(tags: ParcelTag[]): ParcelTag[] {
  return tags.map((tag, index) =>
    PROGRESS_TAGS.has(tag) && tags[index - 1] === 'negation' ? 'missed' : tag,
  );
}

/** Combines hints, for a message whose only explicit state, if any, is 'shipped'. */
function inferState(tags: ParcelTag[]): ParcelState | null {
  const isShipped = tags.includes('shipped');
  const isUnderway = isShipped || tags.includes('moving') || tags.includes('expected');
  const isShipment = isUnderway || tags.includes('parcel') || tags.includes('tracking');
  const isWaiting = !isShipped && tags.includes('notYetShipped');
  const hasTrouble = tags.includes('trouble') || tags.includes('negation');
  if (hasTrouble && isShipment && !isShipped && !isWaiting) {
    return 'delayed';
  }
  if (tags.includes('destination') && !isUnderway) {
    return tags.includes('courier') && !tags.includes('handedOver')
      ? 'outForDelivery'
      : 'delivered';
  }
  if (isWaiting) {
    return null;
  }
  if (isExpectedToday(tags) || (!isShipped && tags.includes('courier'))) {
    return 'outForDelivery';
  }
  const hasMoved = isUnderway || tags.includes('handedOver') || tags.includes('tracking');
  return isShipped || (hasMoved && tags.some((tag) => SUBJECT_TAGS.has(tag))) ? 'shipped' : null;
}

/** False for "shipped today, arrives Friday", where "today" is not in the clause of the arrival. */
function isExpectedToday(tags: ParcelTag[]): boolean {
  if (!tags.includes('today') || !tags.includes('expected')) {
    return false;
  }
  const todayIndex = tags.lastIndexOf('today');
  const clauseTags = tags.slice(tags.lastIndexOf('clauseEnd', todayIndex) + 1, todayIndex);
  return clauseTags.includes('expected') || !clauseTags.some((tag) => TRANSIT_TAGS.has(tag));
}

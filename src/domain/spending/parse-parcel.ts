import type { TokenizedText } from '../text/tokenize-text';
import type { ParcelState, ParsedParcel } from './parsed-parcel';
import { createPhraseTrie, listPhraseTags, splitPhrases } from './terms/phrase-trie';

type ParcelTag = ParcelState | 'parcel' | 'expected' | 'notYetShipped' | 'otherService' | 'ignored';

/** Every phrase of a state contains one of these substrings. */
const STATE_STEMS = splitPhrases(`deliver, ship, patch, transit, way, arriv, delay, cancel, package,
  parcel, order`);
const TRIE = createPhraseTrie<ParcelTag>({
  parcel: `order, orders, package, packages, pkg, parcel, shipment, consignment, courier, awb, item,
    items, article, tracking, speed post, usps, ups, fedex, dhl, delhivery, blue dart, bluedart,
    ekart, dtdc, xpressbees, shadowfax, ecom express, ontrac, amazon, flipkart, myntra, meesho,
    your delivery`,
  shipped: `shipped, dispatched, despatched, in transit, in-transit, on its way, on the way,
    on their way, picked up, handed over to, has left, departed, arrived at, reached`,
  expected: `will be delivered, to be delivered, should be delivered, expected delivery,
    estimated delivery, scheduled delivery, scheduled for delivery, will arrive, arriving, arrives,
    will deliver, expects to deliver, expected to arrive`,
  outForDelivery: `out for delivery, out-for-delivery, arriving today, arrives today, arrive today,
    will be delivered today, to be delivered today, for delivery today, delivering today,
    will deliver today, on vehicle for delivery, out to deliver, reach you today`,
  delayed: `delayed, delay, running late, rescheduled, undelivered, not delivered, not be delivered,
    couldn't be delivered, could not deliver, couldn't deliver, unable to deliver, delivery failed,
    failed delivery, delivery attempt, delivery attempted, attempted delivery, tried to deliver,
    tried delivering, delivery exception, missed you, later than expected, taking longer`,
  delivered: 'delivered, was left, dropped off, has arrived',
  cancelled: `cancelled, canceled, returned to sender, returned to seller, returned to origin,
    returned to the sender, returned to the seller`,
  notYetShipped: `placed, confirmed, will be shipped, will be dispatched, will ship, once shipped,
    when it ships, once it ships, it is shipped, it's shipped, once dispatched, being prepared,
    being processed, received your order, thanks for your order, thank you for your order`,
  otherService: `flight, train, pnr, ticket, ride, cab, appointment, mandate, autopay, buy order,
    sell order, sip, nse, bse, swiggy, zomato, doordash, dasher, grubhub, uber eats, domino's,
    dominos, restaurant, return pickup, return request, your return, debited, % off`,
  ignored: `once delivered, when delivered, get it delivered, if not delivered, will be cancelled,
    will be canceled, will be returned to sender, avoid delay, it is delivered`,
});
/** A message that mentions several states reports the first of these. */
const STATES_BY_PRIORITY: ParcelState[] = [
  'cancelled',
  'delayed',
  'outForDelivery',
  'delivered',
  'shipped',
];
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
  if (!STATE_STEMS.some((stem) => lowerCaseText.includes(stem))) {
    return null;
  }
  const state = getParcelState(listPhraseTags(TRIE, tokens));
  return state === null ? null : { state, trackingId: findTrackingId(lowerCaseText) };
}

function getParcelState(tags: ParcelTag[]): ParcelState | null {
  if (
    tags.includes('otherService') ||
    !(tags.includes('parcel') || tags.includes('outForDelivery'))
  ) {
    return null;
  }
  const state = STATES_BY_PRIORITY.find((candidate) => tags.includes(candidate));
  if (state !== undefined) {
    return state;
  }
  return tags.includes('expected') && !tags.includes('notYetShipped') ? 'shipped' : null;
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

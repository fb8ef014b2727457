import { tokenizeText } from '../text/tokenize-text';
import { parseParcel } from './parse-parcel';

function parseBody(body) {
  return parseParcel(tokenizeText(body));
}

test.each([
  ['shipped', 'Your order has been shipped and will be delivered by Mar 14.'],
  ['outForDelivery', 'Ekart will deliver your shipment today by 7 pm.'],
  ['delayed', 'Your package could not be delivered. We will try again tomorrow.'],
  ['delivered', 'Your parcel was delivered. Sorry for the delay.'],
  ['cancelled', 'Your shipment is being returned to the seller.'],
])('reads the state %s', (state, body) => {
  expect(parseBody(body).state).toBe(state);
});

test.each([
  ['delayed', 'a negated arrival', "Your order won't reach you today."],
  ['delayed', 'an apology', 'Sorry, we have an update about your package.'],
  ['delivered', 'a destination', 'Your package is on the porch.'],
  ['outForDelivery', 'a courier', 'Our rider has started with your order.'],
  ['shipped', 'a tracking number', 'Your order has begun its journey, AWB 4412001234.'],
])('infers the state %s from %s', (state, _hint, body) => {
  expect(parseBody(body).state).toBe(state);
});

test('ignores a state inside a question', () => {
  expect(parseBody('Your order was delivered. Not delivered? Tell us.').state).toBe('delivered');
});

test('ignores a state inside a condition', () => {
  const parcel = parseBody('Your order has shipped. We will text you when it is delivered.');

  expect(parcel.state).toBe('shipped');
});

test.each([
  ['1234567890123', 'Order 55120 has shipped, AWB no. 1234567890123.'],
  ['1Z999AA10123456784', 'UPS: 1z999aa10123456784 is in transit.'],
  ['402-1234567-1234567', 'Order #402-1234567-1234567 has shipped.'],
  [null, 'Your order has shipped.'],
])('reads the tracking ID %s', (trackingId, body) => {
  expect(parseBody(body).trackingId).toBe(trackingId);
});

test.each([
  ['an order that has not shipped', 'Order placed: Steel Bottle. Arriving Tuesday.'],
  ['a meal', 'Your Swiggy order has been delivered.'],
  ['a stock order', 'Your order to buy 10 INFY has been cancelled.'],
  ['a flight', 'Your flight is delayed and arrives at 9 PM.'],
  ['an offer', 'Free delivery on every order! Shipped in 2 days.'],
  ['a refund', 'Refund of Rs.649 for your cancelled order has been processed.'],
])('returns null for %s', (_kind, body) => {
  expect(parseBody(body)).toBeNull();
});

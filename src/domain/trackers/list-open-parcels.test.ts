import { DAY_MS, HOUR_MS } from '../time/durations';
import { listOpenParcels } from './list-open-parcels';

function listStates(fieldsList, nowMs = 5 * HOUR_MS) {
  const records = fieldsList.map((fields, index) => ({
    messageId: index,
    threadId: 1,
    senderKey: 'BLUDRT',
    occurredAtMs: index * HOUR_MS,
    state: 'shipped',
    trackingId: 'A1',
    ...fields,
  }));
  return listOpenParcels(records, nowMs).map(({ state }) => state);
}

test('follows a tracking id from the shop to the courier', () => {
  expect(listStates([{ senderKey: 'MYNTRA' }, { state: 'outForDelivery' }])).toEqual([
    'outForDelivery',
  ]);
});

test('keeps another parcel of the same courier open', () => {
  expect(listStates([{}, { trackingId: 'B2', state: 'delivered' }])).toEqual(['shipped']);
});

test('closes a parcel on a delivery notice without a tracking id', () => {
  expect(listStates([{}, { trackingId: null, state: 'delivered' }])).toEqual([]);
});

test('drops a parcel a day after it went out for delivery', () => {
  expect(listStates([{ state: 'outForDelivery' }], DAY_MS)).toEqual([]);
});

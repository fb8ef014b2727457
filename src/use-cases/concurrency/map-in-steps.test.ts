import { range } from 'es-toolkit';

import { createTestPhone } from '../../../test/create-test-phone';
import { mapInSteps } from './map-in-steps';

afterEach(() => jest.restoreAllMocks());

test('maps every item in order', async () => {
  const { database } = await createTestPhone();

  expect(await mapInSteps(database, range(250), (item) => item + 1)).toEqual(range(1, 251));
});

test.each([
  [0, 250],
  [0.25, 60],
  [2, 20],
])('with items of %d ms, maps %d before it yields', async (itemDurationMs, expectedCount) => {
  const { database } = await createTestPhone();
  const mapItem = jest.fn();
  jest
    .spyOn(performance, 'now')
    .mockImplementation(() => mapItem.mock.calls.length * itemDurationMs);

  const resultsPromise = mapInSteps(database, range(250), mapItem);

  expect(mapItem).toHaveBeenCalledTimes(expectedCount);
  await resultsPromise;
});

import { range } from 'es-toolkit';

import { mapInSteps } from './map-in-steps';

afterEach(() => jest.restoreAllMocks());

test('maps every item in order', async () => {
  const eventLoop = { yieldThread: async () => {} };

  expect(await mapInSteps(eventLoop, range(250), (item) => item + 1)).toEqual(range(1, 251));
});

test.each([
  [0, [0]],
  [0.125, [0, 40, 80]],
  [0.25, [0, 20, 40, 60, 80]],
])('at %d ms an item, yields after the item counts %j', async (itemDurationMs, expectedCounts) => {
  let mappedCount = 0;
  const yieldedCounts = [];
  const eventLoop = { yieldThread: async () => yieldedCounts.push(mappedCount) };
  jest.spyOn(performance, 'now').mockImplementation(() => mappedCount * itemDurationMs);

  await mapInSteps(eventLoop, range(100), () => mappedCount++);

  expect(yieldedCounts).toEqual(expectedCounts);
});

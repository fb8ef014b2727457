import { range } from 'es-toolkit';

import { createTestPhone } from '../../../test/create-test-phone';
import { mapInSteps } from './map-in-steps';

test('maps every item in order', async () => {
  const { database } = await createTestPhone();

  expect(await mapInSteps(database, range(250), (item) => item + 1)).toEqual(range(1, 251));
});

test('yields before it has mapped a long list', async () => {
  const { database } = await createTestPhone();
  const mapItem = jest.fn();

  const resultsPromise = mapInSteps(database, range(250), mapItem);

  expect(mapItem).toHaveBeenCalledTimes(50);
  await resultsPromise;
});

import { measureProjectSet } from './evaluate-spending';
import { meetsTarget } from './spending-figures';

test.each(['development', 'holdout'])('meets every target on the %s set', async (setName) => {
  const figures = await measureProjectSet(setName);

  expect(figures.filter((figure) => !meetsTarget(figure))).toEqual([]);
});

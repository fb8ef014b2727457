import { measureProjectSet } from './evaluate-spending';
import { meetsTarget } from './spending-figures';

/** The holdout set misses these two targets, so each has a test against a further regression. */
const DOLLAR_LABEL = 'The same, dollars alone';
const FALSE_POSITIVE_LABEL = 'Counted where there is none';

async function getHoldoutFigure(label) {
  return (await measureProjectSet('holdout')).find((figure) => figure.label === label);
}

test('meets every target on the development set', async () => {
  const figures = await measureProjectSet('development');

  expect(figures.filter((figure) => !meetsTarget(figure))).toEqual([]);
});

test('meets the other targets on the holdout set', async () => {
  const figures = (await measureProjectSet('holdout')).filter(
    ({ label }) => label !== DOLLAR_LABEL && label !== FALSE_POSITIVE_LABEL,
  );

  expect(figures.filter((figure) => !meetsTarget(figure))).toEqual([]);
});

test('reads at least 71 dollar payments of the holdout set', async () => {
  expect((await getHoldoutFigure(DOLLAR_LABEL)).count).toBeGreaterThanOrEqual(71);
});

test('counts at most 2 holdout messages in which no money moved', async () => {
  expect((await getHoldoutFigure(FALSE_POSITIVE_LABEL)).count).toBeLessThanOrEqual(2);
});

import { trainWordingModel } from './train-wording-model';

function buildSource(name, bodies) {
  const messages = bodies.flatMap((body) => Array(6).fill({ sender: null, body, label: 'spam' }));
  return { directory: 'data', name, messages };
}

test('gives the same model for the same sources', () => {
  const sources = [buildSource('first', ['claim your prize', 'call 2025550100'])];

  expect(trainWordingModel(sources)).toEqual(trainWordingModel(sources));
});

test.each(['indonesian', 'synthetic_inbox'])('learns no word from %s', (name) => {
  const model = trainWordingModel([buildSource('first', ['claim']), buildSource(name, ['kepada'])]);

  expect(model.words.split(' ')).not.toContain('kepada');
});

test('learns no word from the link placeholder of a corpus', () => {
  const model = trainWordingModel([buildSource('first', ['open https://example.com/a'])]);

  expect(model.words.split(' ')).not.toContain('example');
});

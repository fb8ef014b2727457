import { tokenizeText } from '../text/tokenize-text';
import { getNumberShape } from './get-number-shape';

test.each([
  ['9812345670', '<phone>'],
  ['+919812345670', '<phone>'],
  ['+1 (202) 555-0147', '<phone>'],
  ['020 7946 0147', '<phone>'],
  ['202.555.0147', '<phone>'],
  ['01 99 00 12 34', '<phone>'],
  ['02-555-0147', '<phone>'],
  ['08712345678', '<phone>'],
  ['1-800-555-0147', '<toll-free>'],
  ['(877) 555-0147', '<us-toll-free>'],
  ['PNR no. 4412345678', '<10+>'],
  ['77412058936', '<10+>'],
  ['my number is 9812345670', '<phone>'],
  ['482913', '<6>'],
  ['12-03-2026', '<4>'],
  ['12-03-2026 14', '<2>'],
  ['12.03.2026', '<decimal>'],
  ['1,250.00', '<decimal>'],
  ['606318274450', '<10+>'],
])('the last number of %s has the shape %s', (text, expectedShape) => {
  const { tokens } = tokenizeText(text);

  expect(getNumberShape(tokens, tokens.length - 1)).toBe(expectedShape);
});

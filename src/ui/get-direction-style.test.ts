import { getDirectionStyle } from './get-direction-style';

test.each([
  ['See you at 8, حبيبي', 'ltr'],
  ['कल मिलते हैं', 'ltr'],
  ['482916', 'ltr'],
  ['482916 هو رمز Amazon', 'rtl'],
  ['😀 کل ملتے ہیں', 'rtl'],
])('the direction of "%s" is %s', (text, expectedDirection) => {
  expect(getDirectionStyle(text)).toEqual({ direction: expectedDirection });
});

import { setLanguage } from '../../i18n/i18n';
import { findPeriodLabel, parseTimeInput, toTimeInput } from './time-input';

afterEach(() => setLanguage('en'));

test.each([
  ['12', 'am', 0],
  ['9', 'am', 9],
  ['12', 'pm', 12],
  ['09', 'pm', 21],
  ['0', null, 0],
  ['23', null, 23],
])('hourText=%s with period=%s is hour %i', (hourText, period, expectedHours) => {
  expect(parseTimeInput({ hourText, minuteText: '05', period })).toEqual({
    hours: expectedHours,
    minutes: 5,
  });
});

test.each([
  ['0', '00', 'am'],
  ['13', '00', 'pm'],
  ['24', '00', null],
  ['9', '60', null],
  ['9', '', null],
  ['9.', '00', null],
])('hourText=%j and minuteText=%j with period=%s is invalid', (hourText, minuteText, period) => {
  expect(parseTimeInput({ hourText, minuteText, period })).toBeNull();
});

test.each([
  ['en-US', 0, { hourText: '12', minuteText: '05', period: 'am' }],
  ['en-US', 12, { hourText: '12', minuteText: '05', period: 'pm' }],
  ['en-US-u-hc-h23', 0, { hourText: '00', minuteText: '05', period: null }],
])('on a phone set to %s, hour %i is shown as %j', (languageTag, hours, expected) => {
  setLanguage('en', [languageTag]);

  expect(toTimeInput(new Date(2027, 0, 15, hours, 5))).toEqual(expected);
});

test('the period label follows the language', () => {
  setLanguage('ar');

  expect(findPeriodLabel('pm')).toBe('م');
});

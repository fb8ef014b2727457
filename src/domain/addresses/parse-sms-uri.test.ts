import { parseSmsUri } from './parse-sms-uri';

test.each([
  ['sms:+14155550132', ['+14155550132'], null],
  ['smsto:%2B1%20415-555-0132;55123', ['+1 415-555-0132', '55123'], null],
  ['sms://55123,55124?body=1+1%20%26%20%F0%9F%8E%89', ['55123', '55124'], '1+1 & 🎉'],
  ['sms:55123&body=JOIN', ['55123'], 'JOIN'],
  ['sms:55123;body=JOIN', ['55123'], 'JOIN'],
  ['sms:?body=50% off', [], '50% off'],
])('reads %s', (uri, recipients, body) => {
  expect(parseSmsUri(uri)).toEqual({ recipients, body });
});

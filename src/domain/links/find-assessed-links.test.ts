import { tokenizeText } from '../text/tokenize-text';
import { findAssessedLinks } from './find-assessed-links';

const findLinks = (body) => findAssessedLinks(tokenizeText(body));

test.each([
  ['https://www.hdfcbank.com/pay', 'trusted'],
  ['tools.usps.com/track', 'trusted'],
  ['hdfcbank.com.Thanks', 'trusted'],
  ['https://echallan.parivahan.gov.in', 'trusted'],
  ['gov.uk/vehicle-tax', 'trusted'],
  ['impots.gouv.fr/avis', 'trusted'],
  ['https://elmcourt.appfolio.com/pay', 'trusted'],
  ['https://maps.app.goo.gl/x81', 'trusted'],
  ['https://corner-bakery.com/menu', 'ordinary'],
  ['https://sites.google.com/view/bank', 'ordinary'],
  ['https://swiggy.app.link/x81', 'ordinary'],
  ['bit.ly/3xKq9', 'shortened'],
  ['qx.vc/r/2Ai', 'shortened'],
  ['https://pay.qx.de/bills', 'ordinary'],
  ['wa.me/919000000000', 'chat'],
  ['greatdeals.xyz', 'unusual'],
  ['https://bank-help.web.app', 'freeHosting'],
  ['www.example.blogspot.co.id', 'freeHosting'],
  ['chase-secure.com', 'deceptive'],
  ['great-deals.xyz', 'deceptive'],
  ['k2xvq.com/a', 'unusual'],
  ['qrt15.com/a', 'unusual'],
  ['usps-redeliver.example/pay', 'lookalike'],
  ['https://usps.com.track.example.com', 'lookalike'],
  ['https://cornerbank.co.uk-check.com', 'lookalike'],
  ['https://shop.my-bakery.com', 'ordinary'],
  ['https://paypa1.com', 'lookalike'],
  ['https://xn--pypal-4ve.com', 'lookalike'],
  ['https://p\u0430ypal.com/signin', 'lookalike'],
  ['https://paypal.com@greatdeals.xyz/a', 'unusual'],
  ['http://192.0.2.7/login', 'ipAddress'],
  ['https://files.example.com/bank.apk', 'appDownload'],
])('assesses %s as %s', (url, expectedKind) => {
  expect(findLinks(`Open ${url} now`)).toMatchObject([{ kind: expectedKind }]);
});

test.each([
  'I am home.call me',
  'going.to sleep',
  'Rs.1,250.00 on 12.03.2026',
  'Avl.Bal.Rs.500',
  'write to sam.ortiz@gmail.com',
  'paid to shop.online@okaxis',
  '$9.99 at APPGROVE.COM on card 1187',
])('finds no link in %j', (body) => {
  expect(findLinks(body)).toEqual([]);
});

test('finds every link in a message', () => {
  expect(findLinks('See usps.com or http://greatdeals.xyz/a')).toMatchObject([
    { domain: 'usps.com' },
    { domain: 'greatdeals.xyz' },
  ]);
});

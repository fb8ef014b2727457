import { parseWebDavUrl } from './parse-webdav-url';

test.each([
  [' cloud.example.com/dav/My files ', { url: 'https://cloud.example.com/dav/My%20files/' }],
  [
    'https://user:secret@cloud.example.com:8443/dav/?a=1',
    { url: 'https://cloud.example.com:8443/dav/' },
  ],
  ['http://cloud.example.com/dav/', { error: 'notHttps' }],
  ['', { error: 'invalidUrl' }],
])('parseWebDavUrl(%j) returns %j', (text, expected) => {
  expect(parseWebDavUrl(text)).toEqual(expected);
});

import { getDisplayName } from './file-names';

test.each([
  ['Lease 2027.pdf', 'Lease 2027.pdf'],
  ['../../databases/lease.pdf', 'lease.pdf'],
  ['C:\\Users\\lease.pdf', 'lease.pdf'],
  ['lease\u202efdp.apk', 'leasefdp.apk'],
  ['..', 'file.pdf'],
  [null, 'file.pdf'],
])('displays the file name %j as %j', (fileName, expectedName) => {
  expect(getDisplayName({ contentType: 'application/pdf', fileName })).toBe(expectedName);
});

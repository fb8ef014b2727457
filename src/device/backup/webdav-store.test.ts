import { createWebDavStore } from './webdav-store';

const ACCOUNT = { url: 'https://cloud.example.com/dav/', username: 'asha', password: 'secret' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts an upload that ends only when it is aborted. */
function startStalledUpload(signal = new AbortController().signal) {
  const upload = {};
  const uploadFile = (_url, _uri, options) =>
    new Promise((_resolve, reject) => {
      upload.reportProgress = options.onProgress;
      options.signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  createWebDavStore({ uploadFile }, ACCOUNT)
    .upload('file:///a.zip', 'a.zip', { signal, onProgress: () => {} })
    .catch(({ failure }) => Object.assign(upload, { failure }));
  return upload;
}

function listWithResponse(status, body = '') {
  return createWebDavStore({ sendRequest: async () => ({ status, body }) }, ACCOUNT).list();
}

test('times out after 30 s without progress', async () => {
  const upload = startStalledUpload();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(upload.failure).toBe('timeout');
});

test('progress restarts the timeout', async () => {
  const upload = startStalledUpload();

  await jest.advanceTimersByTimeAsync(29_000);
  upload.reportProgress(0.1);
  await jest.advanceTimersByTimeAsync(29_000);

  expect(upload.failure).toBeUndefined();
});

test("reports the caller's abort as a cancellation", async () => {
  const controller = new AbortController();
  const upload = startStalledUpload(controller.signal);

  controller.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(upload.failure).toBe('cancelled');
});

test.each([
  [507, '', 'storeFull'],
  [502, '', 'serverError'],
  [200, '<html>Sign in</html>', 'locationMissing'],
])('maps status %i with the body %j to %s', async (status, body, failure) => {
  await expect(listWithResponse(status, body)).rejects.toMatchObject({ failure });
});

test('lists the files of a response that reports missing properties separately', async () => {
  const body = `<d:multistatus xmlns:d="DAV:">
    <d:response><d:href>/dav/</d:href>
      <d:propstat><d:prop><d:resourcetype><d:collection/></d:resourcetype></d:prop></d:propstat>
      <d:propstat><d:prop><d:getcontentlength/></d:prop></d:propstat>
    </d:response>
    <d:response><d:href>/dav/a%20b.zip</d:href>
      <d:propstat><d:prop><d:resourcetype/><d:getcontentlength>42</d:getcontentlength></d:prop></d:propstat>
    </d:response>
  </d:multistatus>`;

  expect(await listWithResponse(207, body)).toEqual([
    { id: 'a b.zip', fileName: 'a b.zip', sizeBytes: 42 },
  ]);
});

import { INDIAN_SIM } from '../../../dev/fakes/fake-telephony';
import {
  createPhoto,
  openBytes,
  readUserData,
  restoreBytes,
  zipTexts,
} from '../../../test/backup-steps';
import { createTestPhone } from '../../../test/create-test-phone';
import {
  addSystemMessage,
  BANK_ADDRESS,
  DEBIT_BODY,
  listAllMessages,
  PERSON_ADDRESS,
} from '../../../test/messaging-steps';

const DATE_MS = 1_700_000_000_000;
const MEMBER_ADDRESS = '+919800000002';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

function buildXml(elements) {
  return `<?xml version='1.0' encoding='UTF-8' ?>\n<smses count="9">${elements}</smses>`;
}

function buildSms({ address = PERSON_ADDRESS, type = 1, body = 'Hello' } = {}) {
  return `<sms address="${address}" date="${DATE_MS}" type="${type}" subject="null" body="${body}" read="1" />`;
}

function buildMms(parts, addrs = '') {
  return `<mms address="${PERSON_ADDRESS}" date="${DATE_MS}" msg_box="1"><parts>${parts}</parts><addrs>${addrs}</addrs></mms>`;
}

async function importThreads(elements) {
  await restoreBytes(phone, buildXml(elements));
  return (await readUserData(phone)).threads;
}

test('sorts an imported bank alert into Transactions', async () => {
  expect(await importThreads(buildSms({ address: BANK_ADDRESS, body: DEBIT_BODY }))).toMatchObject([
    { category: 'transactions', messages: [{ body: DEBIT_BODY, subject: null, dateMs: DATE_MS }] },
  ]);
});

test.each([
  [1, 'received'],
  [2, 'sent'],
  [4, 'failed'],
  [6, 'failed'],
])('imports type %i with the status %s', async (type, status) => {
  expect(await importThreads(buildSms({ type }))).toMatchObject([{ messages: [{ status }] }]);
});

test('imports a draft into the composer', async () => {
  expect(await importThreads(buildSms({ type: 3 }))).toMatchObject([
    { draft: { body: 'Hello' }, messages: [] },
  ]);
});

test('counts an element without a date as unusable', async () => {
  const { summary } = await openBytes(phone, buildXml('<sms address="1" date="null" body="x" />'));

  expect(summary).toMatchObject({ messageCount: 0, unusableCount: 1 });
});

test('decodes an attachment that spans several chunks and has encoded line breaks', async () => {
  const content = 'photo '.repeat(60_000);
  const data = btoa(content).replace(/.{76}/g, '$&&#10;');

  const [{ messages }] = await importThreads(
    buildMms(`<part ct="image/png" name="null" cl="a.png" data="${data}" />`),
  );

  expect(messages[0].attachments).toEqual([
    { content, contentType: 'image/png', fileName: 'a.png', sizeBytes: content.length },
  ]);
});

test.each(['not base64!', 'null', ''])(
  'keeps the text of an MMS whose data is "%s"',
  async (data) => {
    const parts = `<part ct="image/png" data="${data}" /><part ct="text/plain" text="Look" />`;

    expect(await importThreads(buildMms(parts))).toMatchObject([
      { messages: [{ body: 'Look', attachments: [] }] },
    ]);
  },
);

test("leaves the user's number out of a group", async () => {
  const addrs = `<addr address="${PERSON_ADDRESS}" type="137" /><addr address="${MEMBER_ADDRESS}" type="151" />
    <addr address="${INDIAN_SIM.phoneNumber}" type="151" />`;

  expect(
    await importThreads(buildMms('<part ct="text/plain" text="Hi all" />', addrs)),
  ).toMatchObject([
    { participants: [{ senderKey: MEMBER_ADDRESS }, { senderKey: PERSON_ADDRESS }] },
  ]);
});

test('skips a message that the phone has under another spelling of its number', async () => {
  addSystemMessage(phone, { dateMs: DATE_MS });

  expect(await restoreBytes(phone, buildXml(buildSms({ address: '098123 45678' })))).toMatchObject({
    addedCount: 0,
    skippedCount: 1,
  });
});

test('skips an MMS that the phone has when the file was exported without media', async () => {
  addSystemMessage(phone, {
    isMms: true,
    body: '',
    dateMs: DATE_MS,
    attachments: [await createPhoto(phone, 'cat')],
  });

  expect(await restoreBytes(phone, buildXml(buildMms('<part ct="image/jpeg" />')))).toMatchObject({
    addedCount: 0,
    skippedCount: 1,
  });
});

test('an MMS without msg_box is outgoing when its author is not in address', async () => {
  const addrs = `<addr address="${INDIAN_SIM.phoneNumber}" type="137" />`;

  expect(await importThreads(buildMms('', addrs).replace('msg_box="1"', ''))).toMatchObject([
    { participantsKey: PERSON_ADDRESS, messages: [{ status: 'sent' }] },
  ]);
});

test.each([
  ['a byte-order mark', (xml) => `\ufeff${xml}`],
  ['CRLF line endings', (xml) => xml.replaceAll('\n', '\r\n')],
  ['a zip around it', (xml) => zipTexts({ 'sms-2027.xml': xml })],
  ['a zipped directory around it', (xml) => zipTexts({ 'SMS Backup/Texts (1).XML': xml })],
  ['a call log beside it', (xml) => zipTexts({ 'calls-1.xml': '<calls />', 'sms-1.xml': xml })],
  ['macOS metadata beside it', (xml) => zipTexts({ '__MACOSX/._sms.xml': '', 'sms.xml': xml })],
])('imports a file with %s', async (_name, saveFile) => {
  await restoreBytes(phone, await saveFile(buildXml(buildSms({ body: 'One\nTwo' }))));

  expect(await listAllMessages(phone)).toMatchObject([{ body: 'One\nTwo' }]);
});

test.each([2, 600])('adds a message once when the file has it %i times', async (count) => {
  expect(await restoreBytes(phone, buildXml(buildSms().repeat(count)))).toMatchObject({
    addedCount: 1,
    skippedCount: count - 1,
  });
});

test('adds a message once when the file has it under two spellings of its number', async () => {
  const xml = buildXml(buildSms() + buildSms({ address: '098123 45678' }));

  expect(await restoreBytes(phone, xml)).toMatchObject({ addedCount: 1 });
});

test('keeps two different captionless photos of one second', async () => {
  const elements = ['a cat', 'a dog'].map((content) =>
    buildMms(`<part ct="image/png" data="${btoa(content)}" />`),
  );

  expect(await restoreBytes(phone, buildXml(elements.join('')))).toMatchObject({ addedCount: 2 });
});

test('ignores an MMS delivery report', async () => {
  const report = buildMms('').replace('<mms', '<mms m_type="134"');

  const { summary } = await openBytes(phone, buildXml(report));

  expect(summary).toMatchObject({ messageCount: 0, unusableCount: 0 });
});

test('imports an MMS notification as a message to download', async () => {
  const attributes = 'm_type="130" ct_l="http://mms.example/1" exp="1900000000" m_size="2048"';

  await importThreads(buildMms('').replace('<mms', `<mms ${attributes}`));

  expect(await listAllMessages(phone)).toMatchObject([
    { download: { contentLocation: 'http://mms.example/1', expiresAtMs: 1.9e12, sizeBytes: 2048 } },
  ]);
});

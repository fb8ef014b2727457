import { applyReactions } from './apply-reactions';

const MAYA_ADDRESS = '+14155550101';
const OMAR_ADDRESS = '+14155550102';
const PHOTO = {
  uri: 'content://mms/part/1',
  contentType: 'image/jpeg',
  fileName: null,
  sizeBytes: 1,
};

function buildMessage(body, overrides = {}) {
  return { body, senderKey: MAYA_ADDRESS, status: 'received', attachments: [], ...overrides };
}

function applyToBodies(...bodies) {
  return applyReactions(bodies.map((body) => buildMessage(body)));
}

test.each([
  ['Loved “See you at 7”', '❤️'],
  ['Liked "See you at 7"', '👍'],
  ['Disliked “See you at 7”', '👎'],
  ['Laughed at “See you at 7”', '😂'],
  ['Emphasised “See you at 7”', '‼️'],
  ['Questioned “See you at 7”', '❓'],
  ['Reacted 👩🏽‍🚀 to “See you at 7”', '👩🏽‍🚀'],
  ['Reacted 🇮🇳 to “See you at 7”', '🇮🇳'],
  ['\u200a\u200b👍\u200b to “\u200aSee you at 7\u200a”\u200a', '👍'],
  ['Le encantó “See you at 7”', '❤️'],
  ['No le gusta “See you at 7”', '👎'],
  ['Le dio risa “See you…”', '😂'],
  ['Reaccionó con 🎉 a “See you at 7”', '🎉'],
  ['A aimé «\u00a0See you at 7\u00a0»', '👍'],
  ['A ajouté un «\u00a0J’adore\u00a0» à «\u00a0See you at 7\u00a0».', '❤️'],
  ['Curtiu “See you at 7”', '👍'],
  ['\u200a\u200b👍\u200b zu „\u200aSee you at 7\u200a“\u200a', '👍'],
  ['\u200a“\u200aSee you…\u200a” पर \u200b😂\u200b\u200a', '😂'],
  ['Loved “See you…”', '❤️'],
  ['😮 to "See you ..."', '😮'],
])('moves %j onto the quoted message', (reactionText, emoji) => {
  expect(applyToBodies('See you at 7', reactionText)).toMatchObject([
    { body: 'See you at 7', reactions: [{ emoji, senderKey: MAYA_ADDRESS }] },
  ]);
});

test.each([
  'Loved “Another message”',
  'Loved “See you”',
  'Loved “…”',
  'Reply to “See you at 7”',
  'Removed Sam from “See you at 7”',
  'Loved “See you at 7” so much',
  'Loved an image',
  'Le dije “See you at 7”',
  '{emoji} to “See you at 7”',
  '\u200bNo\u200b to “\u200aSee you at 7\u200a”',
])('keeps %j as a message', (text) => {
  expect(applyToBodies('See you at 7', text)).toMatchObject([{ reactions: [] }, { body: text }]);
});

test.each([
  ['Loved “Hi”', 'Removed a heart from “Hi”'],
  ['Reacted 🎉 to “Hi”', 'Removed 🎉 from “Hi”'],
  ['\u200b👍\u200b to “Hi”', '\u200aRemoved \u200c👍\u200c from “\u200aHi\u200a”\u200a'],
  ['\u200b👍\u200b a “\u200aHi\u200a”', 'Se quitó \u200c👍\u200c de “\u200aHi\u200a”'],
])('removes %j after %j', (reactionText, removalText) => {
  expect(applyToBodies('Hi', reactionText, removalText)).toMatchObject([{ reactions: [] }]);
});

test('keeps a new reaction when the removal of the old one arrives after it', () => {
  const [message] = applyToBodies('Hi', 'Liked “Hi”', 'Loved “Hi”', 'Removed a like from “Hi”');

  expect(message.reactions).toEqual([{ emoji: '❤️', senderKey: MAYA_ADDRESS }]);
});

test('keeps one reaction for each sender', () => {
  const [message] = applyReactions([
    buildMessage('Hi'),
    buildMessage('Liked “Hi”'),
    buildMessage('Liked “Hi”', { senderKey: OMAR_ADDRESS }),
    buildMessage('Loved “Hi”'),
  ]);

  expect(message.reactions).toEqual([
    { emoji: '👍', senderKey: OMAR_ADDRESS },
    { emoji: '❤️', senderKey: MAYA_ADDRESS },
  ]);
});

test('selects the newest earlier message with the quoted body', () => {
  const messages = applyToBodies('OK', 'OK', 'Liked “OK”', 'OK');

  expect(messages.map(({ reactions }) => reactions.length)).toEqual([0, 1, 0]);
});

test('matches a quote with line breaks and quotation marks', () => {
  expect(applyToBodies('She said\n“yes”', 'Loved “She said\n“yes””')).toHaveLength(1);
});

test.each(['Loved an image', 'Le encantó una imagen'])(
  'moves %j onto the photo directly before it',
  (text) => {
    const messages = applyReactions([
      buildMessage('', { attachments: [PHOTO] }),
      buildMessage(text),
    ]);

    expect(messages).toMatchObject([{ reactions: [{ emoji: '❤️' }] }]);
  },
);

test('keeps a reaction to an image as a message after two photos', () => {
  const photoMessage = buildMessage('', { attachments: [PHOTO] });

  expect(applyReactions([photoMessage, photoMessage, buildMessage('Loved an image')])).toHaveLength(
    3,
  );
});

test('keeps a failed outgoing message that reads like a reaction', () => {
  const failedMessage = buildMessage('Loved “Hi”', { senderKey: null, status: 'failed' });

  expect(applyReactions([buildMessage('Hi'), failedMessage])).toHaveLength(2);
});

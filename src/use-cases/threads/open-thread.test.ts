import { createTestPhone } from '../../../test/create-test-phone';
import { PERSON_ADDRESS, receiveSms } from '../../../test/messaging-steps';
import { openThread } from './open-thread';

test.each(['98123-45678', '098123 45678', '+91-981-234-5678'])(
  'a number saved as %s opens the thread of its E.164 form',
  async (address) => {
    const phone = await createTestPhone();
    const { thread } = await receiveSms(phone, PERSON_ADDRESS, 'Hello');

    expect(await openThread(phone, [address])).toBe(thread.id);
  },
);

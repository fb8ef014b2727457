import { createTestPhone } from '../../test/create-test-phone';
import { reloadOnTimeZoneChange } from './reload-on-time-zone-change';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startInNewYork() {
  const phone = await createTestPhone();
  const runtime = { getTimeZone: () => 'America/New_York', reloadApp: jest.fn() };
  reloadOnTimeZoneChange(runtime, phone.appActivity, async () => phone);
  return { phone, runtime };
}

async function setActive(phone, isActive) {
  phone.appActivity.setActive(isActive);
  await jest.advanceTimersByTimeAsync(0);
}

test('reloads on entering the foreground in another time zone', async () => {
  const { phone, runtime } = await startInNewYork();
  runtime.getTimeZone = () => 'Asia/Kolkata';

  await setActive(phone, true);

  expect(runtime.reloadApp).toHaveBeenCalledTimes(1);
});

test('does not reload in the same time zone', async () => {
  const { phone, runtime } = await startInNewYork();

  await setActive(phone, true);

  expect(runtime.reloadApp).not.toHaveBeenCalled();
});

test('does not reload in the background', async () => {
  const { phone, runtime } = await startInNewYork();
  runtime.getTimeZone = () => 'Asia/Kolkata';

  await setActive(phone, false);

  expect(runtime.reloadApp).not.toHaveBeenCalled();
});

test('does not reload during a transaction', async () => {
  const { phone, runtime } = await startInNewYork();
  runtime.getTimeZone = () => 'Asia/Kolkata';
  await phone.database.startTransaction().execute();

  await setActive(phone, true);

  expect(runtime.reloadApp).not.toHaveBeenCalled();
});

test('starts no transaction while the reload is pending', async () => {
  const { phone, runtime } = await startInNewYork();
  runtime.getTimeZone = () => 'Asia/Kolkata';
  const runTransaction = jest.fn();
  await setActive(phone, true);

  void phone.database.transaction().execute(runTransaction);
  await jest.advanceTimersByTimeAsync(1000);

  expect(runTransaction).not.toHaveBeenCalled();
});

import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { sql } from 'kysely';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createTestPhone } from '../../../test/create-test-phone';
import { addSystemMessage, PERSON_ADDRESS } from '../../../test/messaging-steps';
import { pressButton } from '../../../test/screen-steps';
import { createServicesLoader } from '../../services/services';
import { AppLoader } from './app-loader';

async function createPhoneWithMessage() {
  const phone = await createTestPhone();
  phone.contacts.addContact({ name: 'Asha', address: PERSON_ADDRESS });
  addSystemMessage(phone, { body: 'Still here' });
  return phone;
}

/** The first migration then runs again, and fails on the tables that exist. */
function resetSchemaVersion({ database }) {
  return sql`PRAGMA user_version = 0`.execute(database);
}

function launchApp(phone) {
  const loadServices = createServicesLoader(phone);
  return renderRouter('src/app', {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <AppLoader loadServices={loadServices} platformServices={phone}>
          {children}
        </AppLoader>
      </SafeAreaInsetsContext>
    ),
  });
}

test('Try again opens the inbox after a transient failure', async () => {
  const phone = await createPhoneWithMessage();
  jest.spyOn(phone.databaseFile, 'openConnection').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  await launchApp(phone);

  await pressButton('Try again');

  expect(await screen.findByText('Still here')).toBeOnTheScreen();
});

test('Try again shows progress while the database opens', async () => {
  const phone = await createPhoneWithMessage();
  jest
    .spyOn(phone.databaseFile, 'openConnection')
    .mockRejectedValueOnce(new Error('SQLITE_BUSY'))
    .mockReturnValueOnce(new Promise(() => {}));
  await launchApp(phone);

  await pressButton('Try again');

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test('a rebuild after a failed migration imports the system store', async () => {
  const phone = await createPhoneWithMessage();
  await resetSchemaVersion(phone);
  await launchApp(phone);

  await pressButton('Rebuild from the phone’s messages');
  await pressButton('Rebuild');

  expect(await screen.findByText('Still here')).toBeOnTheScreen();
});

test('a cancelled rebuild does not archive the file', async () => {
  const phone = await createPhoneWithMessage();
  await resetSchemaVersion(phone);
  const archiveFile = jest.spyOn(phone.databaseFile, 'archiveFile');
  await launchApp(phone);

  await pressButton('Rebuild from the phone’s messages');
  await pressButton('Cancel');

  expect(archiveFile).not.toHaveBeenCalled();
});

test('a failed rebuild is reported', async () => {
  const phone = await createPhoneWithMessage();
  jest.spyOn(phone.databaseFile, 'openConnection').mockRejectedValue(new Error('SQLITE_FULL'));
  await launchApp(phone);

  await pressButton('Rebuild from the phone’s messages');
  await pressButton('Rebuild');

  expect(await screen.findByText(/Rebuilding didn’t work/)).toBeOnTheScreen();
});

test('Try again renders the app after an error in the root layout', async () => {
  const phone = await createPhoneWithMessage();
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(phone.smsRole, 'isHeld').mockRejectedValueOnce(new Error('DeadSystemException'));
  await launchApp(phone);

  await pressButton('Try again');
  consoleError.mockRestore();

  expect(await screen.findByText('Still here')).toBeOnTheScreen();
});

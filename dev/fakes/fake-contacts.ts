import type { ContactNumber, Contacts } from '../../src/services/contacts';
import type { FakePermissions } from './fake-permissions';

/** Android's lookup ignores formatting and prefixes by comparing trailing digits. */
const MATCHED_DIGIT_COUNT = 9;
const LETTER_PATTERN = /\p{L}/u;

export type FakeContacts = Contacts & {
  addContact(contact: Pick<ContactNumber, 'name' | 'address'> & Partial<ContactNumber>): void;
};

export function createFakeContacts(permissions: FakePermissions): FakeContacts {
  let numbers: ContactNumber[] = [];
  const listReadableNumbers = (): ContactNumber[] =>
    permissions.isGranted('contacts') ? numbers : [];

  return {
    listContactNumbers: async () => listReadableNumbers(),
    findContactNumber: async (address) => {
      if (LETTER_PATTERN.test(address)) {
        return null;
      }
      const digits = getTrailingDigits(address);
      return (
        listReadableNumbers().find((number) => getTrailingDigits(number.address) === digits) ?? null
      );
    },
    openContactEditor: async () => {},
    addContact: (contact) => {
      numbers = [...numbers, { label: 'Mobile', photoUri: null, ...contact }];
    },
  };
}

function getTrailingDigits(address: string): string {
  return address.replace(/\D/g, '').slice(-MATCHED_DIGIT_COUNT);
}

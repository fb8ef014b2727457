/** One phone number of a contact. */
export type ContactNumber = {
  name: string;
  /** As the user saved it. */
  address: string;
  /** In the phone's language, such as "Mobile". */
  label: string | null;
  photoUri: string | null;
};

/** Without the contacts permission, reads find nothing. */
export type Contacts = {
  listContactNumbers(): Promise<ContactNumber[]>;
  findContactNumber(address: string): Promise<ContactNumber | null>;
  /** Opens the contacts app to save `address`. Needs no permission. */
  openContactEditor(address: string): Promise<void>;
};

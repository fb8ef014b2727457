/** E-mail addresses have no type suffix. */
export function toPduAddress(address: string): string {
  return /^\+?\d+$/.test(address) ? `${address}/TYPE=PLMN` : address;
}

/** Removes the type suffix, and the display name from `Name <user@example.com>`. */
export function fromPduAddress(pduAddress: string): string {
  const address = /<([^<>]+)>/.exec(pduAddress)?.[1] ?? pduAddress;
  // A relay between carriers can append its domain after the suffix.
  return address.replace(/\/TYPE=.*/is, '').trim();
}

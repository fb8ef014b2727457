export type RestoreContext = {
  /** The directory of the extracted backup. */
  contentUri: string;
  /** The senders whose rules on this phone differ from those in the backup. The phone's rules win. */
  overriddenSenderKeys: Set<string>;
};

export type DeviceInfo = {
  appVersion: string;
  manufacturer: string;
  /** The phone's languages as BCP 47 tags, in order of preference. */
  listLanguageTags(): string[];
};

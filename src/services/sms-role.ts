/** The default SMS app role. Only its holder receives messages and writes to the system store. */
export type SmsRole = {
  isHeld(): Promise<boolean>;
  /**
   * Resolves to whether the role is held afterwards. Opens the default-apps settings when Android
   * suppresses its dialog.
   */
  requestRole(): Promise<boolean>;
};

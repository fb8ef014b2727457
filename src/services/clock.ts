export type Clock = {
  /** Wall-clock time, which the user or the network can set forward or back. */
  getTimeMs(): number;
  /** Time since boot, deep sleep included. Setting the clock does not change it. */
  getUptimeMs(): number;
};

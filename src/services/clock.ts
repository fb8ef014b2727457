export type Clock = {
  /** Wall-clock time, which the user or the network can set forward or back. */
  getTimeMs(): number;
};

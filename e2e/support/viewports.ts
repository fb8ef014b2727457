export const NARROW_VIEWPORT = { width: 360, height: 740 };

/** Wide enough for the simulator panel beside the phone. */
export const SIMULATOR_VIEWPORT = { width: 1280, height: 940 };

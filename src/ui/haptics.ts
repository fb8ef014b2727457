import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

/** Limited to the constants that exist on every supported Android version. */
const HAPTICS = {
  keyPress: AndroidHaptics.Virtual_Key,
  longPress: AndroidHaptics.Long_Press,
  threshold: AndroidHaptics.Context_Click,
};

export function playHaptic(name: keyof typeof HAPTICS): void {
  void performAndroidHapticsAsync(HAPTICS[name]);
}

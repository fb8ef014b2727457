import { Dimensions } from 'react-native';

/** react-native-web always reports a `fontScale` of 1, and resets it on every resize. */
export function reportFontScale(fontScale: number): void {
  const setFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}

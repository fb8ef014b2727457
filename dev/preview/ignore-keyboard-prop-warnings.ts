const UNKNOWN_PROP_WARNING = 'React does not recognize the `%s` prop on a DOM element';
const KEYBOARD_PROP_NAMES = ['keyboardDismissMode', 'keyboardShouldPersistTaps'];

/** LegendList's web build passes these ScrollView props to a DOM element, where they do nothing. */
export function ignoreKeyboardPropWarnings(): void {
  const logError = console.error;
  console.error = (...values: unknown[]) => {
    const [format, propName] = values;
    const isKeyboardPropWarning =
      typeof format === 'string' &&
      format.startsWith(UNKNOWN_PROP_WARNING) &&
      KEYBOARD_PROP_NAMES.includes(String(propName));
    if (!isKeyboardPropWarning) {
      logError(...values);
    }
  };
}

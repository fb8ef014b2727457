import { Text } from 'react-native';

/** Returns a function that counts the renders of `text` since this call. Restore mocks afterwards. */
export function createRenderCounter(text: string) {
  const renderSpy = jest.spyOn(Text.prototype, 'render');
  return () =>
    renderSpy.mock.contexts.filter(({ props }) => [props.children].flat().includes(text)).length;
}

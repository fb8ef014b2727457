import { fireEvent, screen } from '@testing-library/react-native';

export async function pressRole(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressRole('button', name);
}

/** Finds the scroll view that contains `element`. */
export function findScrollView(element) {
  return element.type === 'RCTScrollView' ? element : findScrollView(element.parent);
}

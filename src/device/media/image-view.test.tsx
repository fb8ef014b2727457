import { render } from '@testing-library/react-native';
import { Image } from 'expo-image';

import ImageView from './image-view';

jest.mock('expo-image', () => ({ Image: jest.fn() }));

const BYTES_PER_PIXEL = 4;
const MAX_BITMAP_BYTES = 100 * 1024 ** 2;

test("the viewer's bitmap is within the size that Android can draw", async () => {
  await render(<ImageView uri="content://mms/part/1" contentFit="contain" />);

  const [{ source, allowDownscaling = true }] = Image.mock.lastCall;
  expect(allowDownscaling).toBe(true);
  expect(source.width * source.height * BYTES_PER_PIXEL).toBeLessThan(MAX_BITMAP_BYTES);
});

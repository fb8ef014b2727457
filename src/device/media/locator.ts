import { Accuracy, getCurrentPositionAsync } from 'expo-location';

import type { Locator } from '../../services/media-services';

export const locator: Locator = {
  getCoordinates: async () => (await getCurrentPositionAsync({ accuracy: Accuracy.High })).coords,
};

export type Coordinates = { latitude: number; longitude: number };

/** A precision of about one metre. */
const DECIMAL_COUNT = 5;

/** A link opens on any phone and fits in an SMS, unlike a map image or a `geo:` URI. */
export function createLocationUrl({ latitude, longitude }: Coordinates): string {
  const query = `${latitude.toFixed(DECIMAL_COUNT)},${longitude.toFixed(DECIMAL_COUNT)}`;
  return `https://maps.google.com/?q=${query}`;
}

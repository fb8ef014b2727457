type SmilMedia = { contentType: string; contentLocation: string };

const SLIDE_DURATION = '5000ms';
const LAYOUT =
  '<layout><root-layout width="320" height="480"/>' +
  '<region id="Image" left="0" top="0" width="320" height="320" fit="meet"/>' +
  '<region id="Text" left="0" top="320" width="320" height="160" fit="meet"/></layout>';

/**
 * Builds a presentation with one slide for each of `media`, and the text on the last slide. The
 * locations are not escaped, so they must be names that the encoder generated.
 */
export function buildSmil(media: SmilMedia[], textLocation: string | null): string {
  const slides = media.map(buildMediaElement);
  if (textLocation !== null) {
    slides.push(`${slides.pop() ?? ''}<text src="${textLocation}" region="Text"/>`);
  }
  return `<smil><head>${LAYOUT}</head><body>${slides.map(buildSlide).join('')}</body></smil>`;
}

/** Without a duration, a slide lasts as long as its audio or video. */
function buildSlide(elements: string): string {
  const isTimedByMedia = /^<(audio|video)/.test(elements);
  return isTimedByMedia
    ? `<par>${elements}</par>`
    : `<par dur="${SLIDE_DURATION}">${elements}</par>`;
}

function buildMediaElement({ contentType, contentLocation }: SmilMedia): string {
  switch (contentType.split('/')[0]) {
    case 'image':
      return `<img src="${contentLocation}" region="Image"/>`;
    case 'video':
      return `<video src="${contentLocation}" region="Image"/>`;
    case 'audio':
      return `<audio src="${contentLocation}"/>`;
    default:
      return `<ref src="${contentLocation}"/>`;
  }
}

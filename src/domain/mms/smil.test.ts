import { buildSmil } from './smil';

test('puts the text on the slide of the last image', () => {
  const media = ['part1.jpg', 'part2.jpg'].map((contentLocation) => ({
    contentType: 'image/jpeg',
    contentLocation,
  }));

  expect(buildSmil(media, 'text.txt')).toContain(
    '<body><par dur="5000ms"><img src="part1.jpg" region="Image"/></par>' +
      '<par dur="5000ms"><img src="part2.jpg" region="Image"/><text src="text.txt" region="Text"/></par></body>',
  );
});

test('sets no duration on a video slide', () => {
  expect(buildSmil([{ contentType: 'video/mp4', contentLocation: 'part1.mp4' }], null)).toContain(
    '<par><video ',
  );
});

const sharp = require('sharp');

const PHOTO_WIDTH = 1600;
const PHOTO_HEIGHT = 1200;

/** Returns a sharp, well-exposed 1,600 x 1,200 px JPEG of brown spots on green. */
function buildSpottedPhoto() {
  const spots = Array.from({ length: 400 }, (_, index) => {
    const [x, y] = [(index * 397) % PHOTO_WIDTH, (index * index * 31) % PHOTO_HEIGHT];
    const fill = index % 2 === 0 ? '#3a2410' : '#d8d070';
    return `<circle cx="${x}" cy="${y}" r="${6 + (index % 20)}" fill="${fill}"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}">
    <rect width="100%" height="100%" fill="#4f8f3a"/>${spots.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Returns a JPEG of one colour. */
function buildPlainPhoto(background, { width = PHOTO_WIDTH, height = PHOTO_HEIGHT } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** Returns `photo` as a JPEG after `edit`, a function from a sharp pipeline to another. */
function editPhoto(photo, edit) {
  return edit(sharp(photo)).jpeg().toBuffer();
}

module.exports = { buildPlainPhoto, buildSpottedPhoto, editPhoto };

// Renders the app icon, the adaptive icon and the splash image from the logo's paths.
const path = require('node:path');
const sharp = require('sharp');
const { LOGO_PATHS } = require('../src/constants/logo');
const { colors } = require('../src/constants/theme');

const SIZE_PX = 1024;

const GRADIENT_BACKGROUND = `
  <linearGradient id="green" x2="0.6" y2="1">
    <stop stop-color="${colors.accent}"/><stop offset="1" stop-color="${colors.primaryDark}"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#green)"/>`;

/** `logoShare` is the logo's width as a share of the image's. */
function renderIcon({
  logoShare,
  background = '',
  frameColor = colors.onDark,
  leafColor = colors.tint,
}) {
  const offset = (SIZE_PX * (1 - logoShare)) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${SIZE_PX}" height="${SIZE_PX}">${background}
      <g transform="translate(${offset} ${offset}) scale(${(SIZE_PX * logoShare) / 64})">
        <path d="${LOGO_PATHS.frame}" fill="none" stroke="${frameColor}" stroke-width="5" stroke-linecap="round"/>
        <path d="${LOGO_PATHS.leaf}" fill="${leafColor}" fill-rule="evenodd"/>
      </g>
    </svg>`;
  return sharp(Buffer.from(svg));
}

const ICONS = {
  // The App Store refuses an icon with an alpha channel.
  'icon.png': renderIcon({ logoShare: 0.62, background: GRADIENT_BACKGROUND }).removeAlpha(),
  // Android masks an adaptive icon and a splash image to a circle.
  'adaptive-icon.png': renderIcon({ logoShare: 0.44 }),
  'splash.png': renderIcon({
    logoShare: 0.6,
    frameColor: colors.primary,
    leafColor: colors.accent,
  }),
};

for (const [name, image] of Object.entries(ICONS)) image.toFile(path.join(__dirname, name));

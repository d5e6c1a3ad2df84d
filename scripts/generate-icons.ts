/** Draws the app's icons and splash image into assets/images. */
import sharp from 'sharp';

import { COLORS } from '../src/ui/theme/tokens';

const CANVAS_SIZE = 1024;
const CLOCK = { x: 352, y: 664, radius: 156 };
const CLOCK_HANDS_PATH = `M${CLOCK.x} ${CLOCK.y - 78}v78l54 38`;
const SHEET_PATH = 'M368 188h222l190 190v378a68 68 0 0 1-68 68H368a68 68 0 0 1-68-68V256a68 68 0 0 1 68-68z';
const FOLD_PATH = 'M590 188l190 190H650a60 60 0 0 1-60-60z';
const TEXT_LINES_PATH = 'M392 330h104M392 424h150M560 540h128M588 634h100';

interface IconOptions {
  /** The size of the mark relative to the full-size app icon's. */
  scale: number;
  /** Omitted for a transparent background. */
  backgroundCornerRadius?: number;
  isMonochrome?: boolean;
}

/** Returns the SVG of a sheet with a clock. The text lines and the clock's hands are cut out of the shapes. */
function drawIcon({ scale, backgroundCornerRadius, isMonochrome }: IconOptions): string {
  const center = CANVAS_SIZE / 2;
  const cutout =
    'fill="none" stroke="black" stroke-width="36" stroke-linecap="round" stroke-linejoin="round"';
  const canvas = `width="${CANVAS_SIZE}" height="${CANVAS_SIZE}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${canvas}>
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="#128579"/><stop offset="1" stop-color="#085A52"/>
    </linearGradient>
    <mask id="sheet">
      <rect ${canvas} fill="white"/>
      <circle cx="${CLOCK.x}" cy="${CLOCK.y}" r="${CLOCK.radius + 30}"/><path d="${TEXT_LINES_PATH}" ${cutout}/>
    </mask>
    <mask id="clock"><rect ${canvas} fill="white"/><path d="${CLOCK_HANDS_PATH}" ${cutout}/></mask>
    ${backgroundCornerRadius === undefined ? '' : `<rect ${canvas} rx="${backgroundCornerRadius}" fill="url(#background)"/>`}
    <g transform="translate(${center} ${center}) scale(${scale}) translate(${16 - center} ${-center})">
      <path d="${SHEET_PATH}" fill="white" mask="url(#sheet)"/>
      <path d="${FOLD_PATH}" fill="${isMonochrome ? 'white' : '#BFE0D9'}"/>
      <circle cx="${CLOCK.x}" cy="${CLOCK.y}" r="${CLOCK.radius}" mask="url(#clock)"
        fill="${isMonochrome ? 'white' : COLORS.dark.warning}"/>
    </g>
  </svg>`;
}

function renderIcon(options: IconOptions) {
  return sharp(Buffer.from(drawIcon(options)));
}

void Promise.all([
  // The App Store rejects an icon with an alpha channel.
  renderIcon({ scale: 1, backgroundCornerRadius: 0 }).removeAlpha().toFile('assets/images/icon.png'),
  renderIcon({ scale: 1, backgroundCornerRadius: 280 }).toFile('assets/images/splash.png'),
  // Android masks an adaptive icon to as little as its central 66 of 108 units.
  renderIcon({ scale: 0.66 }).toFile('assets/images/adaptive-icon.png'),
  renderIcon({ scale: 0.66, isMonochrome: true }).toFile('assets/images/monochrome-icon.png'),
  renderIcon({ scale: 1.45, isMonochrome: true }).resize(96).toFile('assets/images/notification-icon.png'),
]);

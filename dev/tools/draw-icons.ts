// Draws the icon, splash screen and favicon into assets/. Run it with `npm run icons -w dev`.
import { fileURLToPath } from 'node:url';
import { flagColors, palette } from '@bunting/core';
import sharp from 'sharp';

const [indigo, amber, green, pink] = flagColors;

/** Three flags on a sagging string, in a square of 100. */
function mark(string: string, [left, middle, right]: string[]): string {
  return `<g stroke-linejoin="round" stroke-width="3">
    <path d="M13.5 33 34.500 38.500 17 63z" fill="${left}" stroke="${left}"/>
    <path d="M39.500 39h21L50 70z" fill="${middle}" stroke="${middle}"/>
    <path d="M65.500 38.500 86.500 33 83 63z" fill="${right}" stroke="${right}"/>
    <path d="M7 29.500Q50 46 93 29.500" fill="none" stroke="${string}" stroke-width="3.500" stroke-linecap="round"/>
  </g>`;
}

const onCream = mark(palette.actionInk, [amber, indigo, pink]);
const onIndigo = mark(palette.onSolid, [amber, green, pink]);
const allWhite = mark(palette.onSolid, Array<string>(3).fill(palette.onSolid));

const PICTURES = [
  { name: 'icon', pixels: 1024, scale: 0.88, drawing: onIndigo, corner: 0 },
  { name: 'favicon', pixels: 96, scale: 1, drawing: onIndigo, corner: 22 },
  // Android crops an adaptive icon to its middle two thirds.
  { name: 'adaptive-icon', pixels: 1024, scale: 0.6, drawing: onCream },
  { name: 'splash-icon', pixels: 1024, scale: 0.7, drawing: onCream },
  { name: 'notification-icon', pixels: 96, scale: 1, drawing: allWhite },
];

for (const { name, pixels, scale, drawing, corner } of PICTURES) {
  const ground =
    corner === undefined ? '' : `<rect width="100" height="100" rx="${corner}" fill="${palette.action}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    ${ground}<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${drawing}</g>
  </svg>`;
  await sharp(Buffer.from(svg)).toFile(fileURLToPath(new URL(`../../assets/${name}.png`, import.meta.url)));
}

import { range } from 'es-toolkit';
import sharp from 'sharp';

import type { EncodedPhoto } from '../../src/services/photos/photoEncoding.js';

interface PosterPalette {
  background: string;
  pattern: string;
  disc: string;
}

const PALETTES = {
  blue: { background: '#062A5E', pattern: '#1283E8', disc: '#FFD23F' },
  teal: { background: '#05343D', pattern: '#0FA3A3', disc: '#FFE8B8' },
  green: { background: '#0A3A22', pattern: '#23A455', disc: '#E6F95C' },
  purple: { background: '#2B0F54', pattern: '#C8299B', disc: '#FFC857' },
  red: { background: '#4A0B1C', pattern: '#E5303F', disc: '#FFF1DC' },
  orange: { background: '#5A1E08', pattern: '#F2711C', disc: '#FFE9C2' },
} satisfies Record<string, PosterPalette>;

// Coordinates are in a 400×300 view box whose origin is the center of the pictogram.
const VIEW_BOX = '-200 -122 400 300';

const PATTERNS = {
  rays: range(0, 360, 24).map(
    (angle) => `<path d="M0 0 320-34v68z" transform="rotate(${angle})"/>`,
  ),
  rings: range(92, 280, 30).map(
    (radius) => `<circle r="${radius}" fill="none" stroke="url(#fade)" stroke-width="15"/>`,
  ),
  waves: range(-130, 200, 30).map(
    (y) =>
      `<path d="M-240 ${y}q30-18 60 0${'t60 0'.repeat(7)}" fill="none" stroke="url(#fade)" stroke-width="14"/>`,
  ),
  squares: range(-7, 8).flatMap((row) =>
    range(-4, 4).map(
      (column) =>
        `<rect x="${column * 80 + (row % 2) * 40}" y="${row * 40}" width="40" height="40" transform="rotate(-14)"/>`,
    ),
  ),
};

/** `iconPath` is SVG path data in a 24×24 view box. */
export type Poster = [
  iconPath: string,
  palette: keyof typeof PALETTES,
  pattern: keyof typeof PATTERNS,
];

function renderImage([iconPath, paletteName, patternName]: Poster, width: number): Promise<Buffer> {
  const { background, pattern, disc } = PALETTES[paletteName];
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${VIEW_BOX}" width="${width}" height="${width * 0.75}">
      <radialGradient id="fade" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="280">
        <stop offset="0.3" stop-color="${pattern}"/>
        <stop offset="1" stop-color="${pattern}" stop-opacity="0.15"/>
      </radialGradient>
      <circle r="400" fill="${background}"/>
      <g fill="url(#fade)">${PATTERNS[patternName].join('')}</g>
      <circle r="76" fill="${background}"/>
      <circle r="68" fill="${disc}"/>
      <path d="${iconPath}" fill="${background}" transform="scale(3.8) translate(-12 -12)"/>
    </svg>`;
  return sharp(Buffer.from(svg)).removeAlpha().webp({ effort: 0, quality: 85 }).toBuffer();
}

export async function renderPoster(poster: Poster): Promise<EncodedPhoto> {
  return { full: await renderImage(poster, 800), thumbnail: await renderImage(poster, 360) };
}

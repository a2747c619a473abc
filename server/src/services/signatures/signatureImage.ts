import sharp, { type Sharp } from 'sharp';

import { PNG_DATA_URL_PREFIX } from '../../schemas/signatures.js';
import { RuleError } from '../../utils/errors.js';

const MAX_PIXEL_COUNT = 8_000_000;
/** The least difference in brightness, out of 255, between a stroke and its background. */
const MIN_STROKE_CONTRAST = 32;
/** Lists carry signatures inline, so a larger image is scaled down. */
const MAX_UNSCALED_BYTES = 12_000;
const SCALED_SIZE = { width: 600, height: 300, fit: 'inside', withoutEnlargement: true } as const;

/** Returns each pixel's brightness on a white background, or null unless `image` is a valid PNG. */
async function decodeBrightness(image: Sharp): Promise<Buffer | null> {
  try {
    const { format } = await image.metadata();
    if (format !== 'png') return null;
    return await image.clone().flatten({ background: 'white' }).greyscale().raw().toBuffer();
  } catch {
    return null;
  }
}

function hasStroke(pixels: Buffer): boolean {
  const firstPixel = pixels.readUInt8(0);
  return pixels.some((pixel) => Math.abs(pixel - firstPixel) >= MIN_STROKE_CONTRAST);
}

/** Returns the data URL to store. Throws when `dataUrl` is not a PNG image or is blank. */
export async function prepareSignatureImage(dataUrl: string): Promise<string> {
  const content = Buffer.from(dataUrl.slice(PNG_DATA_URL_PREFIX.length), 'base64');
  const image = content.length > 0 && sharp(content, { limitInputPixels: MAX_PIXEL_COUNT });
  const pixels = image && (await decodeBrightness(image));
  if (!pixels) {
    throw new RuleError(
      'signature_invalid',
      `signaturePng is not a PNG image within maxPixelCount=${MAX_PIXEL_COUNT}`,
      { field: 'signaturePng' },
    );
  }
  if (!hasStroke(pixels)) {
    throw new RuleError('signature_blank', 'signaturePng has no stroke', { field: 'signaturePng' });
  }
  if (content.length <= MAX_UNSCALED_BYTES) return dataUrl;
  const scaledContent = await image.resize(SCALED_SIZE).png({ colors: 16, effort: 1 }).toBuffer();
  return PNG_DATA_URL_PREFIX + scaledContent.toString('base64');
}

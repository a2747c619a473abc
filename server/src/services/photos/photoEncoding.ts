import { limitAsync } from 'es-toolkit';
import sharp from 'sharp';

import { RuleError } from '../../utils/errors.js';
import type { PhotoSize } from '../../utils/photoUrls.js';

export type EncodedPhoto = Record<PhotoSize, Buffer>;

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 60;
const MAX_SIDE_PIXELS: Record<PhotoSize, number> = { full: 1600, thumbnail: 480 };

// No image is processed twice, so the operation cache would only hold memory.
sharp.cache(false);

/** Disables the process's other decoders, which `metadata` would run on an SVG or TIFF upload. */
export function restrictImageDecoders(): void {
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: [
      'VipsForeignLoadJpegBuffer',
      'VipsForeignLoadPngBuffer',
      'VipsForeignLoadWebpBuffer',
    ],
  });
}

function rejectInvalidImage(): never {
  throw new RuleError('photo_invalid', `file does not decode as ${ACCEPTED_FORMATS.join(' or ')}`);
}

/** sharp writes no metadata by default, so the output has no EXIF. */
function encodeSize(content: Buffer, size: PhotoSize): Promise<Buffer> {
  const maxSide = MAX_SIDE_PIXELS[size];
  return sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer()
    .catch(rejectInvalidImage);
}

/** Handles one photo at a time, which bounds the memory of decoded pixels. */
const encodeSizes = limitAsync(async (content: Buffer): Promise<EncodedPhoto> => {
  const full = await encodeSize(content, 'full');
  return { full, thumbnail: await encodeSize(full, 'thumbnail') };
}, 1);

/** Decodes an uploaded image and re-encodes it upright as WebP in every size. */
export async function encodePhoto(content: Buffer): Promise<EncodedPhoto> {
  if (content.length === 0) rejectInvalidImage();
  const { format, width, height } = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(rejectInvalidImage);
  if (!ACCEPTED_FORMATS.includes(format)) rejectInvalidImage();
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new RuleError(
      'photo_resolution_too_high',
      `width=${width} and height=${height} exceed maxMegapixels=${MAX_MEGAPIXELS}`,
      { values: { limit: MAX_MEGAPIXELS } },
    );
  }
  return encodeSizes(content);
}

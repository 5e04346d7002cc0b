import { Refusal } from '@hantar/core';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

const MEDIA_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_MEGAPIXELS = 50;
const LONGEST_SIDE = 1600;

// No photo is read twice, so a cache would only hold memory.
sharp.cache(false);

export interface Photo {
  mediaType: string;
  image: Uint8Array;
}

function refuseDamaged(): never {
  throw new Refusal('invalid', 'This photo is damaged or cut short.', 'image');
}

/**
 * Draws a photo again: upright, no larger than a screen needs, and without the position, camera or
 * anything else that came with it. Its type comes from its bytes, so nothing else reaches a decoder.
 */
export async function cleanPhoto(sent: Uint8Array): Promise<Photo> {
  const type = await fileTypeFromBuffer(sent).catch(refuseDamaged);
  if (!type || !MEDIA_TYPES.includes(type.mime)) {
    throw new Refusal('invalid', 'A photo must be a JPEG, PNG or WebP.', 'image');
  }
  // Some phones write JPEGs that draw a warning and show well.
  const photo = sharp(sent, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await photo.metadata().catch(refuseDamaged);
  if (Math.round((width * height) / 1e6) > MAX_MEGAPIXELS) {
    throw new Refusal('too_large', `A photo can be at most ${MAX_MEGAPIXELS} megapixels.`, 'image');
  }
  const image = await photo
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseDamaged);
  return { mediaType: 'image/jpeg', image };
}

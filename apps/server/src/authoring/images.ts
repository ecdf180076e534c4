import { createHash } from 'node:crypto';
import sharp, { type Sharp } from 'sharp';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/errors.ts';
import type { ImageFile } from './tables.ts';

const MAX_PIXELS = 50_000_000;
/** Sharp on a phone's screen, and light enough for a pack. */
const FRAME = { width: 1200, height: 1600, fit: 'inside', withoutEnlargement: true } as const;

/** Shrinks an upload, turns it upright and drops its metadata, such as where a photo was taken. */
export async function prepareUpload(upload: Uint8Array): Promise<ImageFile> {
  const { format } = await describeImage(upload);
  const fitted = open(upload).autoOrient().resize(FRAME);
  const encoded = format === 'png' ? fitted.png({ palette: true }) : fitted.jpeg({ mozjpeg: true });
  return describeImage(await encoded.toBuffer().catch(refuse));
}

export async function describeImage(bytes: Uint8Array): Promise<ImageFile> {
  if (bytes.length === 0) refuse();
  const { format, width, height } = await open(bytes).metadata().catch(refuse);
  if (format !== 'png' && format !== 'jpeg') refuse();
  return { id: createHash('sha256').update(bytes).digest('hex').slice(0, 24), format, width, height, bytes };
}

export async function storeImage(db: Database, image: ImageFile): Promise<void> {
  await db
    .insertInto('images')
    .values(image)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

function open(bytes: Uint8Array): Sharp {
  return sharp(bytes, { limitInputPixels: MAX_PIXELS });
}

function refuse(): never {
  throw new ApiError(422, 'bad_image', 'This is not a whole PNG or JPEG image of at most 50 megapixels.');
}

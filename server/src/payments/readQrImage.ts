import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {MOST_IMAGE_BYTES} from '@pos/core';
import {ApiError} from '../http/errors';

const MOST_PIXELS = 40_000_000;
// Enough for a code that fills a tenth of a photo, and quick to search.
const LONGEST_SIDE = 2400;
const FORMATS = ['png', 'jpeg', 'webp'];

async function loadReader() {
  const reader = await import('zxing-wasm/reader');
  // Left to itself it would fetch this from a CDN.
  const file = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  const wasmBinary = new Uint8Array(await readFile(file)).buffer;
  reader.prepareZXingModule({overrides: {wasmBinary}});
  return reader;
}
let reader: ReturnType<typeof loadReader> | undefined;

function unreadable(): never {
  throw new ApiError(422, 'qris_not_image', 'Send a PNG, JPEG or WebP image.');
}

/** The text of each different QR code in an image. */
export async function readQrImage(bytes: Buffer): Promise<string[]> {
  const tooLarge = new ApiError(413, 'qris_image_too_large', 'The limit is 10 MB and 40 MP.');
  if (bytes.length > MOST_IMAGE_BYTES) throw tooLarge;
  if (bytes.length === 0) unreadable();
  const {default: sharp} = await import('sharp');
  const image = sharp(bytes, {limitInputPixels: false});
  const {format, width, height} = await image.metadata().catch(unreadable);
  if (!FORMATS.includes(format)) unreadable();
  if (width * height > MOST_PIXELS) throw tooLarge;

  const plain = await image
    .flatten({background: 'white'})
    .resize(LONGEST_SIDE, LONGEST_SIDE, {fit: 'inside', withoutEnlargement: true})
    .toColourspace('b-w')
    .png({compressionLevel: 0})
    .toBuffer()
    .catch(unreadable);
  const {readBarcodes} = await (reader ??= loadReader());
  const found = await readBarcodes(plain, {formats: ['QRCode'], textMode: 'Plain'});
  return [...new Set(found.filter(code => code.isValid).map(code => code.text.trim()))];
}

/** sharp's prebuilt binary reads a HEIC file's metadata, but has no decoder for its pixels. */
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { Worker } from 'node:worker_threads';
import { crc32, deflateSync } from 'node:zlib';

import sharp from 'sharp';

interface DecodedImage {
  width: number;
  height: number;
  /** Upright RGBA, in the colour space of the file. */
  data: Uint8ClampedArray;
}

/** The PNG signature and the IHDR chunk. */
const PNG_HEADER_LENGTH = 33;
/** A colour box that has no ICC profile, and names the Display P3 primaries (ITU-T H.273 code 12). */
const DISPLAY_P3_BOX = Buffer.from('colrnclx\x00\x0c', 'latin1');

async function findImplicitProfile(sourceBytes: Uint8Array): Promise<Buffer | undefined> {
  if (!Buffer.from(sourceBytes).includes(DISPLAY_P3_BOX)) return undefined;
  const taggedImage = await sharp({
    create: { width: 1, height: 1, channels: 3, background: 'black' },
  })
    .withIccProfile('p3')
    .png()
    .toBuffer();
  return (await sharp(taggedImage).metadata()).icc;
}

/** sharp takes an input profile only from a file; its `withIccProfile` converts the pixels instead. */
function embedProfile(png: Buffer, iccProfile: Buffer): Buffer {
  const typeAndData = Buffer.concat([
    Buffer.from('iCCPicc\0\0', 'latin1'),
    deflateSync(iccProfile),
  ]);
  const chunk = Buffer.alloc(typeAndData.length + 8);
  chunk.writeUInt32BE(typeAndData.length - 4);
  typeAndData.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(typeAndData), chunk.length - 4);
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_LENGTH),
    chunk,
    png.subarray(PNG_HEADER_LENGTH),
  ]);
}

/** Returns an uncompressed PNG with the source's colour profile. The decoder runs on its own thread. */
export async function decodeHeic(
  sourceBytes: Uint8Array,
  embeddedProfile: Buffer | undefined,
): Promise<Buffer> {
  const worker = new Worker(fileURLToPath(new URL('./heicWorker.mjs', import.meta.url).href), {
    workerData: sourceBytes,
    execArgv: [],
  });
  const [{ width, height, data }] = (await once(worker, 'message')) as [DecodedImage];
  const png = await sharp(data, { raw: { width, height, channels: 4 } })
    .png({ compressionLevel: 0 })
    .toBuffer();
  const iccProfile = embeddedProfile ?? (await findImplicitProfile(sourceBytes));
  return iccProfile ? embedProfile(png, iccProfile) : png;
}

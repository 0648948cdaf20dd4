/** The unminified bundle, with the additions of `patches/jszip+3.10.2.patch`. */
declare module 'jszip/dist/jszip.js' {
  import type { JSZipObject, JSZipStreamHelper } from 'jszip';

  export interface ZipEntry extends JSZipObject {
    /** The path as the archive stores it; `name` has its `..` segments removed. */
    unsafeOriginalName: string;
    uncompressedSize: number;
    /** A signed 32-bit integer. */
    crc32: number;
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }

  const JSZip: { loadAsync(bytes: Uint8Array): Promise<{ files: Record<string, ZipEntry> }> };
  export default JSZip;
}

/** The entry point of a child process that converts one recording for each message. */
import type { ConvertedMedia } from '../media';
import { InvalidFileError } from '../problems';
import { type CallFields, convertRecording } from './convertRecording';

export type WorkerResponse = { media: ConvertedMedia<CallFields> } | { expectation: string };

async function handleRequest(sourceBytes: Uint8Array): Promise<WorkerResponse> {
  try {
    return { media: await convertRecording(sourceBytes) };
  } catch (error) {
    if (error instanceof InvalidFileError) return { expectation: error.expectation };
    throw error;
  }
}

process.on('message', async (sourceBytes: Uint8Array) => {
  // The message is a view at an unaligned offset of the IPC buffer; the copy starts at offset 0.
  process.send?.(await handleRequest(new Uint8Array(sourceBytes)));
});

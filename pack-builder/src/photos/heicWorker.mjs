/** Decodes one HEIC image. It is JavaScript because a worker thread does not inherit tsx's loader. */
import { parentPort, workerData } from 'node:worker_threads';

import decodeHeic from 'heic-decode';

const image = await decodeHeic({ buffer: workerData });
parentPort.postMessage(image, [image.data.buffer]);

import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

export interface Pixels {
  width: number;
  height: number;
  /** Red, green, blue and alpha, already upright. */
  data: Uint8ClampedArray;
}

// Given as text, so that it needs no file of its own beside the bundled server.
const DECODER = `
  const { parentPort, workerData } = require('node:worker_threads');
  const buffer = require('node:fs').readFileSync(workerData.path);
  require(workerData.library)({ buffer }).then(pixels =>
    parentPort.postMessage(pixels, [pixels.data.buffer])
  );
`;

const TIME_LIMIT_MS = 60_000;

/**
 * sharp's builds cannot decode HEIC, and this WebAssembly decoder takes seconds and never gives
 * memory back. So each picture gets a thread that ends with it.
 */
export const decodeHeic = async (path: string): Promise<Pixels> => {
  const library = createRequire(import.meta.url).resolve('heic-decode');
  const worker = new Worker(DECODER, {
    eval: true,
    execArgv: [],
    workerData: { library, path },
    // The decoder prints its complaints, which do not belong in our log.
    stdout: true,
  });
  try {
    const [pixels] = await once(worker, 'message', { signal: AbortSignal.timeout(TIME_LIMIT_MS) });
    return pixels as Pixels;
  } finally {
    await worker.terminate();
  }
};

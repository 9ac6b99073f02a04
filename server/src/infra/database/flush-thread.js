import { fdatasyncSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';

// Flushes one open file on each message. A failure ends the whole process: after one, the system
// may drop what was written, and still report the next flush as a success.
parentPort.on('message', () => {
  fdatasyncSync(workerData);
  parentPort.postMessage(null);
});

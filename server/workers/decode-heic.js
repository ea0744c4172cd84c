// A worker thread that decodes one HEIC file into upright RGBA pixels. Node loads it as it is, with no build step.
import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import decode from 'heic-decode';

const { path, maxPixels } = workerData;
const [image] = await decode.all({ buffer: await readFile(path) });
const { width, height } = image;

if (width * height > maxPixels) {
  parentPort.postMessage({ width, height });
} else {
  const { data } = await image.decode();
  parentPort.postMessage({ width, height, data }, [data.buffer]);
}

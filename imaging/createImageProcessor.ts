import {Mutex} from 'async-mutex';
import type {FileStorage} from '../services/FileStorage';
import type {WorkerRuntime} from '../services/WorkerRuntime';
import {CorruptImageError} from './errors';
import {createOutputTags} from './files/outputTags';
import {
  type EncodedPhoto,
  prepareForDecoding,
} from './files/prepareForDecoding';
import type {ImageProcessor, RenderOutput} from './ImageProcessor';
import {
  analyzePhoto,
  detectOutlines,
  readPhotoPixels,
  renderOutputs,
} from './workerTasks';

interface Dependencies {
  files: FileStorage;
  workerRuntime: WorkerRuntime;
}

/** Lowers the output's size limit, if it has one, by the size of the tags that are added after encoding. */
function reserveBytes(output: RenderOutput, byteCount: number): RenderOutput {
  const {encoding} = output;
  if (encoding.format === 'png' || !encoding.sizeLimit) {
    return output;
  }
  const maxBytes = encoding.sizeLimit.maxBytes - byteCount;
  const sizeLimit = {...encoding.sizeLimit, maxBytes};
  return {...output, encoding: {...encoding, sizeLimit}};
}

export function createImageProcessor({
  files,
  workerRuntime,
}: Dependencies): ImageProcessor {
  // Covers reading too, so that a queue of photos does not hold their files in memory.
  const mutex = new Mutex();

  function runPhotoTask<Arguments extends unknown[], Result>(
    task: (photo: EncodedPhoto, ...taskArguments: Arguments) => Result | null,
    path: string,
    ...taskArguments: Arguments
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      const photo = prepareForDecoding(await files.readBytes(path));
      const result = await workerRuntime.runTask(task, photo, ...taskArguments);
      if (result === null) {
        throw new CorruptImageError(`Cannot decode the pixels of ${path}`);
      }
      return result;
    });
  }

  return {
    analyzePhoto: (path, options = {}) =>
      runPhotoTask(analyzePhoto, path, options),
    detectOutlines: path => runPhotoTask(detectOutlines, path),
    readPixels: (path, maxLongEdgePx) =>
      runPhotoTask(readPhotoPixels, path, maxLongEdgePx),
    async renderCorrected(path, correction, outputs) {
      const tags = outputs.map(({encoding, xmp}) =>
        createOutputTags(encoding.format, xmp),
      );
      const encodedImages = await runPhotoTask(
        renderOutputs,
        path,
        correction,
        outputs.map((output, index) =>
          reserveBytes(output, tags[index].sizeBytes),
        ),
      );
      return encodedImages.map((bytes, index) => tags[index].insertInto(bytes));
    },
  };
}

import type {FastifyInstance} from 'fastify';
import {createHash} from 'node:crypto';
import type {Readable} from 'node:stream';
import {MAX_FILE_BYTES} from '../../sync/protocol/limits';
import {ProtocolError} from '../../sync/protocol/ProtocolError';
import {FILE_CONTENT_TYPE} from '../../sync/protocol/types';
import {assertWithinQuota} from '../quota';
import type {SyncStore} from '../SyncStore';
import {fileSchema} from './schemas';

const FILE_ROUTE = '/sync/files/:sha256';

interface FileRequest {
  Params: {sha256: string};
}

export function addFileRoutes(
  scope: FastifyInstance,
  {files, libraries}: SyncStore,
): void {
  // The PUT handler streams the body, so no parser may consume it.
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(FILE_CONTENT_TYPE, async () => undefined);

  scope.route<FileRequest>({
    method: ['GET', 'HEAD'],
    url: FILE_ROUTE,
    schema: fileSchema,
    async handler({caller: {libraryId}, method, params: {sha256}}, reply) {
      const sizeBytes = await files.findSizeBytes(libraryId, sha256);
      if (sizeBytes === undefined) {
        throw new ProtocolError(
          'not_found',
          `The library has no file ${sha256}`,
        );
      }
      return reply
        .type(FILE_CONTENT_TYPE)
        .header('content-length', sizeBytes)
        .send(method === 'GET' ? files.openFile(libraryId, sha256) : undefined);
    },
  });

  scope.put<FileRequest>(
    FILE_ROUTE,
    {schema: fileSchema},
    async (request, reply) => {
      const {libraryId} = request.caller;
      const {sha256} = request.params;
      const replacedBytes = (await files.findSizeBytes(libraryId, sha256)) ?? 0;
      const freeBytes =
        (await libraries.getFreeBytes(libraryId)) + replacedBytes;
      assertUploadSize(
        Number(request.headers['content-length'] ?? 0),
        freeBytes,
      );
      try {
        await files.saveFile(
          libraryId,
          sha256,
          readVerifiedChunks(request.raw, sha256, freeBytes),
        );
      } finally {
        // Mobile HTTP clients read the response only after sending the whole body.
        request.raw.resume();
      }
      return reply.code(204).send();
    },
  );
}

function assertUploadSize(sizeBytes: number, freeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new ProtocolError(
      'too_large',
      `Expected a file of at most ${MAX_FILE_BYTES} bytes, received ${sizeBytes}`,
    );
  }
  assertWithinQuota(sizeBytes, freeBytes);
}

/** Throws as soon as `body` exceeds a limit, and at its end if the digest differs. */
async function* readVerifiedChunks(
  body: Readable,
  expectedSha256: string,
  freeBytes: number,
): AsyncGenerator<Uint8Array> {
  const hash = createHash('sha256');
  let sizeBytes = 0;
  // Destroying the request would close the socket before the error response is sent.
  for await (const chunk of body.iterator({destroyOnReturn: false})) {
    sizeBytes += chunk.length;
    assertUploadSize(sizeBytes, freeBytes);
    hash.update(chunk);
    yield chunk;
  }
  const sha256 = hash.digest('hex');
  if (sha256 !== expectedSha256) {
    throw new ProtocolError(
      'digest_mismatch',
      `Expected SHA-256 ${expectedSha256}, received ${sha256}`,
    );
  }
}

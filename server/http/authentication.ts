import type {FastifyInstance} from 'fastify';
import {ProtocolError} from '../../sync/protocol/ProtocolError';
import {COMMIT_ID_HEADER} from '../../sync/protocol/types';
import {hashText} from '../secrets';
import type {Caller, SyncStore} from '../SyncStore';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
}

/** Sets `request.caller` for every route of `scope`, before the body is read. */
export function requireAuthentication(
  scope: FastifyInstance,
  store: SyncStore,
): void {
  scope.decorateRequest('caller');
  scope.addHook('onRequest', async request => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const caller =
      token && (await store.libraries.authenticateDevice(hashText(token)));
    if (!caller) {
      throw new ProtocolError(
        'unauthorized',
        'The bearer token is missing, unknown or revoked',
      );
    }
    request.caller = caller;

    const commitId = request.headers[COMMIT_ID_HEADER];
    if (
      typeof commitId === 'string' &&
      !(await store.records.hasCommit(caller.libraryId, commitId))
    ) {
      throw new ProtocolError(
        'unknown_commit',
        `The library has no commit ${commitId}`,
      );
    }
  });
}

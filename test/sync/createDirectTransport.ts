import {
  createRecoveryKey,
  createToken,
  hashRecoveryKey,
} from '../../server/secrets';
import {HttpStatusError} from '../../sync/errors';

/** Calls `store` without HTTP, for speed. Every call passes through `sendRequest`, which can drop or delay it. */
export function createDirectTransport(
  {libraries, records, files},
  deviceFiles,
  token,
  sendRequest,
) {
  function sendAuthorized(commitId, handleRequest) {
    return sendRequest(async () => {
      const caller = await libraries.authenticateDevice(token);
      if (!caller) {
        throw new HttpStatusError(401);
      }
      if (commitId && !(await records.hasCommit(caller.libraryId, commitId))) {
        throw new HttpStatusError(409);
      }
      return handleRequest(caller);
    });
  }

  return {
    registerDevice: ({deviceName, recoveryKey}) =>
      sendRequest(async () => {
        const newKey = recoveryKey ? undefined : createRecoveryKey();
        const libraryId = newKey
          ? await libraries.createLibrary(hashRecoveryKey(newKey))
          : await libraries.findLibraryId(hashRecoveryKey(recoveryKey));
        const newToken = createToken();
        const deviceId = await libraries.addDevice(
          libraryId,
          deviceName,
          newToken,
        );
        return {token: newToken, deviceId, recoveryKey: newKey};
      }),
    pushRecords: (batch, commitId) =>
      sendAuthorized(commitId, caller => records.pushRecords(caller, batch)),
    // Small pages let a dropped request separate a work from its children.
    pullRecords: (since, commitId) =>
      sendAuthorized(commitId, ({libraryId}) =>
        records.pullRecords(libraryId, since, 5),
      ),
    hasFile: sha256 =>
      sendAuthorized(
        null,
        async ({libraryId}) =>
          (await files.findSizeBytes(libraryId, sha256)) !== undefined,
      ),
    async uploadFile(sha256, path) {
      const bytes = await deviceFiles.readBytes(path);
      await sendAuthorized(null, ({libraryId}) =>
        files.saveFile(libraryId, sha256, [bytes]),
      );
    },
    async downloadFile(sha256, path) {
      const [bytes] = await sendAuthorized(null, async ({libraryId}) => {
        if ((await files.findSizeBytes(libraryId, sha256)) === undefined) {
          throw new HttpStatusError(404);
        }
        return files.openFile(libraryId, sha256).toArray();
      });
      await deviceFiles.writeBytes(path, bytes);
    },
  };
}

import type {FastifyInstance} from 'fastify';
import {ProtocolError} from '../../sync/protocol/ProtocolError';
import type {
  RegisterRequest,
  RegisterResponse,
} from '../../sync/protocol/types';
import {
  createRecoveryKey,
  createToken,
  hashRecoveryKey,
  hashText,
} from '../secrets';
import type {LibraryStore} from '../SyncStore';
import {deviceSchema, registerSchema} from './schemas';

export function addRegistrationRoute(
  scope: FastifyInstance,
  libraries: LibraryStore,
): void {
  async function addDevice(
    libraryId: string,
    deviceName: string,
  ): Promise<RegisterResponse> {
    const token = createToken();
    const deviceId = await libraries.addDevice(
      libraryId,
      deviceName,
      hashText(token),
    );
    return {token, deviceId};
  }

  async function createLibrary(deviceName: string): Promise<RegisterResponse> {
    const recoveryKey = createRecoveryKey();
    const libraryId = await libraries.createLibrary(
      hashRecoveryKey(recoveryKey),
    );
    return {...(await addDevice(libraryId, deviceName)), recoveryKey};
  }

  async function joinLibrary(
    deviceName: string,
    recoveryKey: string,
  ): Promise<RegisterResponse> {
    const libraryId = await libraries.findLibraryId(
      hashRecoveryKey(recoveryKey),
    );
    if (!libraryId) {
      throw new ProtocolError(
        'unauthorized',
        'No library has this recoveryKey',
      );
    }
    return addDevice(libraryId, deviceName);
  }

  scope.post<{Body: RegisterRequest}>(
    '/sync/register',
    {schema: registerSchema},
    async (request, reply) => {
      const {deviceName, recoveryKey} = request.body;
      const registration =
        recoveryKey === undefined
          ? await createLibrary(deviceName)
          : await joinLibrary(deviceName, recoveryKey);
      return reply.code(201).send(registration);
    },
  );
}

export function addLibraryRoutes(
  scope: FastifyInstance,
  libraries: LibraryStore,
): void {
  scope.get('/sync/devices', async ({caller}) => ({
    devices: await libraries.listDevices(caller.libraryId),
  }));

  scope.delete<{Params: {id: string}}>(
    '/sync/devices/:id',
    {schema: deviceSchema},
    async ({caller, params}, reply) => {
      if (!(await libraries.deleteDevice(caller.libraryId, params.id))) {
        throw new ProtocolError(
          'not_found',
          `The library has no device ${params.id}`,
        );
      }
      return reply.code(204).send();
    },
  );

  scope.post('/sync/recovery-key', async ({caller}) => {
    const recoveryKey = createRecoveryKey();
    await libraries.setRecoveryKeyHash(caller, hashRecoveryKey(recoveryKey));
    return {recoveryKey};
  });

  scope.delete('/sync/library', async ({caller}, reply) => {
    await libraries.deleteLibrary(caller.libraryId);
    return reply.code(204).send();
  });
}

import {isRecoveryKey} from '../../../sync/protocol/recoveryKey';
import {ProtocolClient} from '../ProtocolClient';

export function describeLibraries(getServerUrl) {
  describe('libraries and devices', () => {
    let device;
    beforeEach(async () => {
      device = await ProtocolClient.registerDevice(getServerUrl());
    });

    const sendRegistration = recoveryKey =>
      device.sendRequest('POST', '/sync/register', {
        deviceName: 'Tablet',
        recoveryKey,
      });

    it('reports that it is healthy without a token', async () => {
      const response = await fetch(`${getServerUrl()}/health`);

      expect(response.status).toBe(200);
    });

    it('returns a recovery key for a new library', () => {
      expect(isRecoveryKey(device.recoveryKey)).toBe(true);
    });

    it.each([
      ['as issued', key => key],
      ['in lowercase', key => key.toLowerCase()],
      ['with spaces', key => ` ${key.replaceAll('-', ' ')}\n`],
      ['without hyphens', key => key.replaceAll('-', '')],
    ])('joins a library with its key typed %s', async (_name, formatKey) => {
      const response = await sendRegistration(formatKey(device.recoveryKey));

      expect(response.status).toBe(201);
      expect(await response.json()).toEqual({
        token: expect.any(String),
        deviceId: expect.any(String),
      });
    });

    it.each(['', 'AAAAA-AAAAA-AAAAA-AAAAA-AAAAA-AAAAA'])(
      'refuses the unknown key "%s"',
      async recoveryKey => {
        const response = await sendRegistration(recoveryKey);

        expect(response.status).toBe(401);
        expect(await response.json()).toEqual({
          code: 'unauthorized',
          message: expect.any(String),
        });
      },
    );

    it.each([
      ['POST', '/sync/push'],
      ['GET', '/sync/pull'],
      ['HEAD', `/sync/files/${'0'.repeat(64)}`],
      ['GET', `/sync/files/${'0'.repeat(64)}`],
      ['PUT', `/sync/files/${'0'.repeat(64)}`],
      ['GET', '/sync/devices'],
      ['DELETE', '/sync/devices/1'],
      ['POST', '/sync/recovery-key'],
      ['DELETE', '/sync/library'],
    ])('refuses %s %s with an unknown token', async (method, path) => {
      const unregisteredDevice = new ProtocolClient(getServerUrl(), 'unknown');

      const response = await unregisteredDevice.sendRequest(method, path);

      expect(response.status).toBe(401);
    });

    it('lists only the devices of the caller’s library', async () => {
      const secondDevice = await device.registerSecondDevice();
      await ProtocolClient.registerDevice(getServerUrl());

      const {devices} = await device.requestJson('GET', '/sync/devices');

      expect(devices).toEqual(
        [device, secondDevice].map(({deviceId}) => ({
          id: deviceId,
          name: 'Test phone',
          createdAt: expect.any(String),
          lastSeenAt: expect.any(String),
          hasCurrentRecoveryKey: true,
        })),
      );
    });

    it('refuses the token of a revoked device', async () => {
      const secondDevice = await device.registerSecondDevice();

      await device.sendRequest(
        'DELETE',
        `/sync/devices/${secondDevice.deviceId}`,
      );

      await expect(secondDevice.pullPage()).rejects.toThrow('401');
    });

    it('does not revoke a device of another library', async () => {
      const otherDevice = await ProtocolClient.registerDevice(getServerUrl());

      const response = await device.sendRequest(
        'DELETE',
        `/sync/devices/${otherDevice.deviceId}`,
      );

      expect(response.status).toBe(404);
      expect(await otherDevice.pullRecords()).toEqual([]);
    });

    it('accepts only the new key after a replacement', async () => {
      const {recoveryKey} = await device.requestJson(
        'POST',
        '/sync/recovery-key',
      );

      expect((await sendRegistration(recoveryKey)).status).toBe(201);
      expect((await sendRegistration(device.recoveryKey)).status).toBe(401);
    });

    it('reports which devices hold a replaced key', async () => {
      await device.registerSecondDevice();
      await device.requestJson('POST', '/sync/recovery-key');

      const {devices} = await device.requestJson('GET', '/sync/devices');

      expect(devices).toMatchObject([
        {hasCurrentRecoveryKey: true},
        {hasCurrentRecoveryKey: false},
      ]);
    });

    it('refuses the tokens and the key of a deleted library', async () => {
      const secondDevice = await device.registerSecondDevice();

      await device.sendRequest('DELETE', '/sync/library');

      await expect(secondDevice.pullPage()).rejects.toThrow('401');
      expect((await sendRegistration(device.recoveryKey)).status).toBe(401);
    });

    it('keeps other libraries when one is deleted', async () => {
      const otherDevice = await ProtocolClient.registerDevice(getServerUrl());
      await otherDevice.pushRecord();
      await Promise.all([
        device.uploadFile('photo'),
        otherDevice.uploadFile('photo'),
      ]);

      await device.sendRequest('DELETE', '/sync/library');

      expect(await otherDevice.pullRecords()).toHaveLength(1);
      expect((await otherDevice.requestFile('HEAD', 'photo')).status).toBe(200);
    });
  });
}

import {once} from 'node:events';
import {request} from 'node:http';
import {
  MAX_FILE_BYTES,
  MAX_PUSH_BYTES,
  MAX_PUSH_RECORD_COUNT,
} from '../../../sync/protocol/limits';
import {
  ProtocolClient,
  createRecord,
  createRecords,
  getTimestamp,
  hashContents,
} from '../ProtocolClient';

const QUOTA_BYTES = 1000;

/** Sends only the start of a body, so a response shows that the server did not wait for the rest. */
async function getEarlyStatus(upload, firstChunk) {
  upload.write(firstChunk);
  const [response] = await once(upload, 'response');
  upload.destroy();
  return response.statusCode;
}

export function describeLimits(getServerUrl, startImplementation) {
  describe('size limits', () => {
    let device;
    beforeEach(async () => {
      device = await ProtocolClient.registerDevice(getServerUrl());
    });

    it.each([
      [MAX_PUSH_RECORD_COUNT, 200],
      [MAX_PUSH_RECORD_COUNT + 1, 413],
    ])(
      'answers a push of %d records with %d',
      async (recordCount, expectedStatus) => {
        const response = await device.sendRequest('POST', '/sync/push', {
          records: createRecords(recordCount),
        });

        expect(response.status).toBe(expectedStatus);
      },
    );

    it('answers 413 to a push over 8 MB before its body arrives', async () => {
      const push = request(`${getServerUrl()}/sync/push`, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${device.token}`,
          'content-type': 'application/json',
          'content-length': MAX_PUSH_BYTES + 1,
        },
      });

      expect(await getEarlyStatus(push, '{')).toBe(413);
    });

    it('answers 413 to a file over 200 MB before its body arrives', async () => {
      const upload = device.openUpload(
        hashContents('photo'),
        MAX_FILE_BYTES + 1,
      );

      expect(await getEarlyStatus(upload, 'p')).toBe(413);
    });
  });

  describe('storage quota', () => {
    let server;
    let device;
    beforeAll(async () => {
      server = await startImplementation({libraryQuotaBytes: QUOTA_BYTES});
    });
    beforeEach(async () => {
      device = await ProtocolClient.registerDevice(server.url);
    });
    afterAll(() => server?.stop());

    it('answers 507 to a declared size over the remaining quota', async () => {
      await device.uploadFile('photo');

      const upload = device.openUpload(
        hashContents('second photo'),
        QUOTA_BYTES,
      );

      expect(await getEarlyStatus(upload, 's')).toBe(507);
    });

    it('answers 507 as soon as a chunked upload exceeds the quota', async () => {
      const upload = device.openUpload(hashContents('photo'));

      expect(await getEarlyStatus(upload, 'p'.repeat(QUOTA_BYTES + 1))).toBe(
        507,
      );
    });

    it('counts a repeated upload once', async () => {
      await device.uploadFile('p'.repeat(QUOTA_BYTES));

      const response = await device.uploadFile('p'.repeat(QUOTA_BYTES));

      expect(response.status).toBe(204);
    });

    it('answers 507 to records over the quota', async () => {
      const records = [createRecord({data: 'n'.repeat(QUOTA_BYTES)})];

      const response = await device.sendRequest('POST', '/sync/push', {
        records,
      });

      expect(response.status).toBe(507);
    });

    it('frees the quota of a purged record', async () => {
      await device.pushRecord({data: 'n'.repeat(700)});
      await device.pushRecord({
        updatedAt: getTimestamp(1),
        purged: true,
        data: null,
      });

      const response = await device.uploadFile('p'.repeat(700));

      expect(response.status).toBe(204);
    });
  });

  describe('registration rate', () => {
    let server;
    beforeAll(async () => {
      server = await startImplementation({registrationsPerHour: 1});
    });
    afterAll(() => server?.stop());

    it('answers 429 with Retry-After over the limit', async () => {
      const device = await ProtocolClient.registerDevice(server.url);

      const response = await device.sendRequest('POST', '/sync/register', {
        deviceName: 'Tablet',
      });

      expect(response.status).toBe(429);
      expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
    });
  });
}

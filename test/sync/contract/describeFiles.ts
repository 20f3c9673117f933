import {ProtocolClient, createRecord, hashContents} from '../ProtocolClient';

export function describeFiles(getServerUrl) {
  describe('files', () => {
    let device;
    beforeEach(async () => {
      device = await ProtocolClient.registerDevice(getServerUrl());
    });

    it('returns an uploaded file', async () => {
      const contents = 'photo'.repeat(100_000);
      await device.uploadFile(contents);

      const response = await device.requestFile('GET', contents);

      expect(response.headers.get('content-type')).toBe(
        'application/octet-stream',
      );
      expect(await response.text()).toBe(contents);
    });

    it('answers HEAD with the size of a stored file', async () => {
      await device.uploadFile('photo');

      const response = await device.requestFile('HEAD', 'photo');

      expect(response.headers.get('content-length')).toBe('5');
    });

    it('accepts a repeated upload', async () => {
      await device.uploadFile('photo');

      const response = await device.uploadFile('photo');

      expect(response.status).toBe(204);
    });

    it('stores nothing when the digest differs', async () => {
      const response = await device.uploadFile(
        'damaged',
        hashContents('photo'),
      );

      expect(response.status).toBe(400);
      expect((await device.requestFile('HEAD', 'photo')).status).toBe(404);
    });

    it('refuses a name that is not a digest', async () => {
      const response = await device.uploadFile('photo', '..%2Fphoto');

      expect(response.status).toBe(400);
    });

    it.each(['HEAD', 'GET'])(
      'answers %s with 404 for another library’s file',
      async method => {
        const otherDevice = await ProtocolClient.registerDevice(getServerUrl());
        await otherDevice.uploadFile('photo');

        const response = await device.requestFile(method, 'photo');

        expect(response.status).toBe(404);
      },
    );

    it('rejects a record that refers to another library’s file', async () => {
      const otherDevice = await ProtocolClient.registerDevice(getServerUrl());
      await otherDevice.uploadFile('photo');

      const result = await device.pushRecord({
        fileHashes: [hashContents('photo')],
      });

      expect(result).toMatchObject({
        status: 'rejected',
        error: {code: 'missing_file'},
      });
    });

    it('applies the records that follow a rejected one', async () => {
      await device.uploadFile('photo');

      const {results} = await device.pushRecords([
        createRecord({
          id: 'a',
          fileHashes: [hashContents('photo'), hashContents('missing')],
        }),
        createRecord({id: 'b', fileHashes: [hashContents('photo')]}),
      ]);

      expect(results.map(result => result.status)).toEqual([
        'rejected',
        'applied',
      ]);
    });
  });
}

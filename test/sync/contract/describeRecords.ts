import {
  ProtocolClient,
  createRecord,
  createRecords,
  getTimestamp,
} from '../ProtocolClient';

export function describeRecords(getServerUrl) {
  describe('records', () => {
    let device;
    beforeEach(async () => {
      device = await ProtocolClient.registerDevice(getServerUrl());
    });

    it('returns results in request order with consecutive revisions', async () => {
      const {results} = await device.pushRecords([
        createRecord({id: 'b'}),
        createRecord({id: 'a'}),
      ]);

      expect(results).toEqual([
        {type: 'work', id: 'b', status: 'applied', revision: 1},
        {type: 'work', id: 'a', status: 'applied', revision: 2},
      ]);
    });

    it.each([
      ['null', null],
      ['quotes and SQL', {title: `'); drop table records; -- "\\`}],
      ['U+0000 and a lone surrogate', {notes: 'a\u0000b\ud83d'}],
      ['nested values', {tags: ['Łódź', '水'], corners: [{x: 0.1, y: 1e-7}]}],
    ])('gives a second device data with %s unchanged', async (_name, data) => {
      const secondDevice = await device.registerSecondDevice();

      await device.pushRecord({data});

      expect(await secondDevice.pullRecords()).toEqual([
        {
          type: 'work',
          id: 'work-1',
          updatedAt: getTimestamp(0),
          revision: 1,
          purged: false,
          fileHashes: [],
          data,
        },
      ]);
    });

    it('keeps records of different types with one ID apart', async () => {
      await device.pushRecord({type: 'work'});

      await device.pushRecord({type: 'stage'});

      expect(await device.pullRecords()).toHaveLength(2);
    });

    it('applies two edits of one record within a push in order', async () => {
      await device.pushRecords([
        createRecord(),
        createRecord({updatedAt: getTimestamp(1), data: 'second'}),
      ]);

      expect(await device.pullRecords()).toMatchObject([
        {revision: 2, data: 'second'},
      ]);
    });

    it.each([
      [
        0,
        {nextCursor: 2, hasMore: true, records: [{revision: 1}, {revision: 2}]},
      ],
      [
        2,
        {
          nextCursor: 4,
          hasMore: false,
          records: [{revision: 3}, {revision: 4}],
        },
      ],
      [4, {nextCursor: 4, hasMore: false, records: []}],
    ])('returns the page after cursor %d', async (since, expectedPage) => {
      await device.pushRecords(createRecords(4));

      expect(await device.pullPage(since, 2)).toMatchObject(expectedPage);
    });

    it('forbids caching of a pull', async () => {
      const response = await device.sendRequest('GET', '/sync/pull');

      expect(response.headers.get('cache-control')).toBe('no-store');
    });

    it('changes nothing when a push is repeated', async () => {
      const firstResponse = await device.pushRecords(createRecords(2));

      const secondResponse = await device.pushRecords(createRecords(2));

      expect(secondResponse).toEqual(firstResponse);
    });

    it('supersedes a delayed push', async () => {
      await device.pushRecord({updatedAt: getTimestamp(2), data: 'newer'});

      const result = await device.pushRecord({
        updatedAt: getTimestamp(1),
        data: 'older',
      });

      expect(result).toMatchObject({
        status: 'superseded',
        current: {data: 'newer'},
      });
      expect(result.conflict).toBeUndefined();
    });

    it('keeps a tombstone when the move to the trash arrives after it', async () => {
      await device.pushRecord({purged: true, data: null});

      const result = await device.pushRecord({data: {deleted: true}});

      expect(result).toMatchObject({
        status: 'superseded',
        current: {purged: true},
      });
    });

    it('gives a library none of another library’s records', async () => {
      const otherDevice = await ProtocolClient.registerDevice(getServerUrl());

      await otherDevice.pushRecord();

      expect(await device.pullRecords()).toEqual([]);
    });

    it('keeps a record when another library pushes the same ID', async () => {
      const otherDevice = await ProtocolClient.registerDevice(getServerUrl());
      await device.pushRecord({data: 'own'});

      await otherDevice.pushRecord({
        updatedAt: getTimestamp(1),
        baseRevision: 1,
        data: 'other',
      });

      expect(await device.pullRecords()).toMatchObject([{data: 'own'}]);
    });

    it.each([
      {type: 'sculpture'},
      {id: ''},
      {id: 'a\u0000'},
      {updatedAt: 'yesterday'},
      {updatedAt: '2027-01-01T00:00:00+01:00'},
      {updatedAt: '2027-13-01T00:00:00.000Z'},
      {baseRevision: -1},
      {fileHashes: ['../secret']},
      {data: undefined},
    ])('refuses a record with %o', async overrides => {
      const response = await device.sendRequest('POST', '/sync/push', {
        records: [createRecord(overrides)],
      });

      expect(response.status).toBe(400);
      expect(await response.json()).toEqual({
        code: 'invalid_request',
        message: expect.stringContaining(Object.keys(overrides)[0]),
      });
    });

    it('accepts an earlier commit ID', async () => {
      const {commitId} = await device.pushRecords(createRecords(1, 'first'));
      await device.pushRecords(createRecords(1, 'second'));

      const response = await device.sendRequest(
        'GET',
        '/sync/pull',
        undefined,
        {'Sync-Commit-Id': commitId},
      );

      expect(response.status).toBe(200);
    });

    it('answers 409 to a commit ID that the library does not have', async () => {
      const otherDevice = await ProtocolClient.registerDevice(getServerUrl());
      const {commitId} = await otherDevice.pushRecords(createRecords(1));

      const response = await device.sendRequest(
        'POST',
        '/sync/push',
        {records: createRecords(1)},
        {'Sync-Commit-Id': commitId},
      );

      expect(response.status).toBe(409);
      expect(await device.pullRecords()).toEqual([]);
    });
  });
}

import {ProtocolClient, getTimestamp, hashContents} from '../ProtocolClient';

const EARLIER_EDIT = {
  baseRevision: 1,
  updatedAt: getTimestamp(1),
  data: 'earlier',
};
const LATER_EDIT = {baseRevision: 1, updatedAt: getTimestamp(2), data: 'later'};

export function describeConflicts(getServerUrl) {
  describe('conflicts', () => {
    let phone;
    let tablet;
    beforeEach(async () => {
      phone = await ProtocolClient.registerDevice(getServerUrl());
      tablet = await phone.registerSecondDevice();
      await phone.pushRecord();
    });

    it('applies an edit of the stored revision without a conflict', async () => {
      const result = await tablet.pushRecord(LATER_EDIT);

      expect(result).toEqual({
        type: 'work',
        id: 'work-1',
        status: 'applied',
        revision: 2,
      });
    });

    it('applies a later concurrent edit and returns the stored one as the conflict', async () => {
      await phone.pushRecord(EARLIER_EDIT);

      const result = await tablet.pushRecord(LATER_EDIT);

      expect(result).toMatchObject({
        status: 'applied',
        conflict: {
          type: 'conflict',
          data: {type: 'work', id: 'work-1', data: 'earlier'},
        },
      });
    });

    it('supersedes an earlier concurrent edit and returns it as the conflict', async () => {
      await phone.pushRecord(LATER_EDIT);

      const result = await tablet.pushRecord(EARLIER_EDIT);

      expect(result).toMatchObject({
        status: 'superseded',
        current: {data: 'later'},
        conflict: {data: {data: 'earlier'}},
      });
    });

    it('breaks a tie by the greater device ID', async () => {
      const [, greaterDeviceId] = [phone.deviceId, tablet.deviceId].sort();
      await phone.pushRecord({...LATER_EDIT, data: phone.deviceId});

      await tablet.pushRecord({...LATER_EDIT, data: tablet.deviceId});

      expect(await phone.pullRecords()).toContainEqual(
        expect.objectContaining({type: 'work', data: greaterDeviceId}),
      );
    });

    it('lets a tombstone win a tie against a greater device ID', async () => {
      const [lesserDevice, greaterDevice] =
        phone.deviceId < tablet.deviceId ? [phone, tablet] : [tablet, phone];
      await greaterDevice.pushRecord(LATER_EDIT);

      const result = await lesserDevice.pushRecord({
        ...LATER_EDIT,
        purged: true,
        data: null,
      });

      expect(result.status).toBe('applied');
    });

    it('delivers the conflict record by pull', async () => {
      await phone.pushRecord(EARLIER_EDIT);

      const {conflict} = await tablet.pushRecord(LATER_EDIT);

      expect(await phone.pullRecords()).toContainEqual(conflict);
    });

    it('keeps the losing side’s file hashes', async () => {
      const fileHashes = [hashContents('photo')];
      await phone.uploadFile('photo');
      await phone.pushRecord({...EARLIER_EDIT, fileHashes});

      const {conflict} = await tablet.pushRecord(LATER_EDIT);

      expect(conflict.fileHashes).toEqual(fileHashes);
    });

    it('finds no conflict in equal content with another key order', async () => {
      await phone.pushRecord({
        ...EARLIER_EDIT,
        data: {title: 'Marsh', year: 2026},
      });

      const result = await tablet.pushRecord({
        ...LATER_EDIT,
        data: {year: 2026, title: 'Marsh'},
      });

      expect(result.conflict).toBeUndefined();
    });

    it.each([
      ['winning', EARLIER_EDIT, LATER_EDIT],
      ['losing', LATER_EDIT, EARLIER_EDIT],
    ])(
      'changes nothing when a %s push is repeated',
      async (_name, storedEdit, repeatedEdit) => {
        await phone.pushRecord(storedEdit);
        await tablet.pushRecord(repeatedEdit);
        const expectedPage = await phone.pullPage();

        await tablet.pushRecord(repeatedEdit);

        expect(await phone.pullPage()).toEqual(expectedPage);
      },
    );

    it('changes nothing when a push is repeated after another device edited its result', async () => {
      await phone.pushRecord(EARLIER_EDIT);
      await tablet.pushRecord({...LATER_EDIT, baseRevision: 2});
      const expectedPage = await phone.pullPage();

      await phone.pushRecord(EARLIER_EDIT);

      expect(await phone.pullPage()).toEqual(expectedPage);
    });

    it('reopens a resolved conflict when its losing side is overwritten again', async () => {
      const otherLibrary = await ProtocolClient.registerDevice(getServerUrl());
      await otherLibrary.pushRecord(EARLIER_EDIT);
      await phone.pushRecord(EARLIER_EDIT);
      const {conflict} = await tablet.pushRecord(LATER_EDIT);
      await otherLibrary.pushRecord({...conflict, purged: true, data: null});
      const otherTablet = await otherLibrary.registerSecondDevice();

      const result = await otherTablet.pushRecord({
        ...LATER_EDIT,
        baseRevision: 0,
      });

      expect(result.conflict).toMatchObject({
        id: conflict.id,
        data: conflict.data,
      });
    });

    it('leaves a resolved conflict purged when the losing push is repeated', async () => {
      await phone.pushRecord(LATER_EDIT);
      const {conflict} = await tablet.pushRecord(EARLIER_EDIT);
      await phone.pushRecord({
        ...conflict,
        baseRevision: conflict.revision,
        updatedAt: getTimestamp(3),
        purged: true,
        data: null,
      });

      const result = await tablet.pushRecord(EARLIER_EDIT);

      expect(result.conflict).toMatchObject({id: conflict.id, purged: true});
    });
  });
}

import {waitFor} from '@testing-library/react-native';
import {listPendingCaptures} from '../../../catalog/captures/pendingCaptures';
import {
  importFiles,
  pauseWorker,
  raiseExposure,
  resumeCaptures,
} from '../../app/correctInteractions';
import {
  findText,
  pressControl,
  waitForTextRemoval,
} from '../../app/interactions';
import {createPhoneWithDefaults, listRecords} from './correctHelpers';

export function describeReviewGrid() {
  describe('review grid', () => {
    let phone;

    beforeEach(async () => {
      phone = await createPhoneWithDefaults();
    });

    async function applyRaisedExposureToAll() {
      await resumeCaptures(phone, 2);
      await pressControl(/^Photo 2/);
      await raiseExposure();
      await pressControl('Done');
      await pressControl('Options for photo 2');
      await pressControl('Apply light and color to all');
      await findText(/applied to all/);
    }

    async function listExposures() {
      const captures = await listPendingCaptures(phone.catalog);
      return captures.map(({correction}) => correction.exposure);
    }

    it('applies one photo’s light and color to all', async () => {
      await applyRaisedExposureToAll();

      expect(await listExposures()).toEqual([0.1, 0.1]);
    });

    it('restores each photo’s own light and color on Undo', async () => {
      await applyRaisedExposureToAll();

      await pressControl('Undo');

      await waitFor(async () =>
        expect(await listExposures()).toEqual([0, 0.1]),
      );
    });

    it('discards one photo and keeps the others', async () => {
      await resumeCaptures(phone, 2);

      await pressControl('Options for photo 1');
      await pressControl('Discard photo');
      await pressControl('Discard');

      await findText('1 photo, 1 to check');
      expect(await listPendingCaptures(phone.catalog)).toMatchObject([
        {batchIndex: 1},
      ]);
    });

    it('leaves the remaining photos in the grid when saving is cancelled', async () => {
      await resumeCaptures(phone, 3);
      const resumeWorker = pauseWorker(phone);

      await pressControl('Save all');
      await findText('0 of 3');
      await pressControl('Cancel');
      resumeWorker();

      expect(await findText('2 photos, 2 to check')).toBeOnTheScreen();
    });

    it('numbers the works that Correct and the grid saved in one form', async () => {
      await importFiles(phone, {
        '1.jpg': undefined,
        '2.jpg': undefined,
        '3.jpg': undefined,
      });
      await pressControl('Save');
      await findText(/2 of 3/);

      await pressControl('Review all');
      await pressControl('Save all');
      await findText('Shared details');
      await pressControl('Save');

      await waitForTextRemoval('Shared details');
      const works = await listRecords(phone, 'work');
      expect(works.map(work => work.inventoryNumber.slice(-1)).sort()).toEqual([
        '1',
        '2',
        '3',
      ]);
    });
  });
}

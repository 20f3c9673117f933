import {listPendingCaptures} from '../../../catalog/captures/pendingCaptures';
import {
  expectValue,
  raiseExposure,
  resumeCaptures,
} from '../../app/correctInteractions';
import {
  findControl,
  findText,
  pressBackButton,
  pressControl,
} from '../../app/interactions';
import {launchApp} from '../../app/launchApp';
import {addWork} from '../../createTestCatalog';
import {createPhoneWithDefaults, listRecords} from './correctHelpers';

export function describeSavingAndLeaving() {
  describe('saving and leaving', () => {
    let phone;

    beforeEach(async () => {
      phone = await createPhoneWithDefaults();
    });

    it('opens the form for a new work with the default artist and unit', async () => {
      await resumeCaptures(phone, 1);

      await pressControl('Save');

      await findText('Details');
      expect(await listRecords(phone, 'work')).toMatchObject([
        {artist: 'Ana Ruiz', unit: 'in'},
      ]);
    });

    it('keeps the edits when saving fails', async () => {
      await resumeCaptures(phone, 1);
      await raiseExposure();
      phone.services.files.freeBytes = 0;

      await pressControl('Save');

      await findText(/storage is full/);
      await expectValue('Exposure', '+0.10 EV');
    });

    it('keeps the photo and its edits through Back and a restart', async () => {
      await resumeCaptures(phone, 1);
      await raiseExposure();

      await pressBackButton();
      await pressControl('Keep for later');
      await findText('1 unsaved photo');
      await launchApp(phone);
      await pressControl('Resume');
      await pressControl('Light');

      await expectValue('Exposure', '+0.10 EV');
    });

    it('discards a photo only after a confirmation', async () => {
      await resumeCaptures(phone, 1);
      await findText(/^Check the corners/);

      await pressControl('Cancel');
      await pressControl('Discard photo');
      expect(await listPendingCaptures(phone.catalog)).toHaveLength(1);
      await pressControl('Discard');

      await findText('No works yet');
      expect(await listPendingCaptures(phone.catalog)).toHaveLength(0);
    });

    it('adds a version and returns to the work after a re-correction', async () => {
      await addWork(phone.catalog, {title: 'Iris'});
      await launchApp(phone);
      await pressControl(/^Iris/);
      await pressControl('Re-correct');

      await raiseExposure();
      await pressControl('Save');

      await findControl('Re-correct');
      expect(await listRecords(phone, 'imageVersion')).toContainEqual(
        expect.objectContaining({exposure: 0.1}),
      );
    });
  });
}

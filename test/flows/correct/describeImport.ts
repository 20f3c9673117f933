import {listPendingCaptures} from '../../../catalog/captures/pendingCaptures';
import {
  importFiles,
  pauseWorker,
  raiseExposure,
} from '../../app/correctInteractions';
import {
  findControl,
  findText,
  getVisibleScreen,
  pressControl,
} from '../../app/interactions';
import {launchApp} from '../../app/launchApp';
import {createArtworkPhoto} from '../../photos/createPhoto';
import {createPhoneWithDefaults} from './correctHelpers';

const TWO_PLAIN_FILES = {'1.jpg': undefined, '2.jpg': undefined};

export function describeImport() {
  describe('import', () => {
    let phone;

    beforeEach(async () => {
      phone = await createPhoneWithDefaults();
    });

    it('acceptance check 5: two imported and corrected photos become two untitled works', async () => {
      await importFiles(phone, {
        'first.jpg': await createArtworkPhoto(),
        'second.jpg': undefined,
      });

      await raiseExposure();
      await pressControl('Save');
      await findText(/2 of 2/);
      await pressControl('Rotate');
      await pressControl('Save');
      await findText('Shared details');
      await pressControl('Save');

      await findText('2 works');
      expect(getVisibleScreen().getAllByText(/^Untitled /)).toHaveLength(2);
    });

    it('names a damaged file and continues with the others', async () => {
      const bytes = await createArtworkPhoto();

      await importFiles(phone, {
        'cut.jpg': bytes.slice(0, -200),
        'whole.jpg': bytes,
      });

      expect(await findText('cut.jpg')).toBeOnTheScreen();
      expect(await findText(/damaged/)).toBeOnTheScreen();
      expect(await findControl('Continue with 1 photo')).toBeEnabled();
    });

    it('keeps the photos that were stored before the import was cancelled', async () => {
      const resumeWorker = pauseWorker(phone);
      await importFiles(phone, TWO_PLAIN_FILES);
      await findText('0 of 2');

      await pressControl('Cancel');
      resumeWorker();

      expect(await findText('1 unsaved photo')).toBeOnTheScreen();
    });

    it('opens the form for the saved photo after stopping early', async () => {
      await importFiles(phone, TWO_PLAIN_FILES);
      await pressControl('Save');
      await findText(/2 of 2/);
      await findControl('Rotate');

      await pressControl('Cancel');
      await pressControl('Keep for later');

      expect(await findText('Details')).toBeOnTheScreen();
      expect(await listPendingCaptures(phone.catalog)).toHaveLength(1);
    });

    it('links to the settings when photo access is denied', async () => {
      const {permissions, photoPicker} = phone.services;
      permissions.openSettings = jest.fn(async () => {});
      photoPicker.pickPhotos.mockResolvedValue({status: 'denied'});
      await launchApp(phone);

      await pressControl('Import');
      await pressControl('Open settings');

      expect(permissions.openSettings).toHaveBeenCalled();
    });

    it('reports a picker failure', async () => {
      phone.services.photoPicker.pickPhotos.mockRejectedValue(new Error());
      await launchApp(phone);

      await pressControl('Import');

      expect(await findText(/^Your photos didn’t open/)).toBeOnTheScreen();
    });
  });
}

import {layOutView} from '../../app/correctInteractions';
import {findControl, findText, pressControl} from '../../app/interactions';
import {
  createPhoneWithIris,
  getTimelineLabels,
  importPhotos,
  openIris,
  pressControls,
  swipeLeft,
} from './workHelpers';

export function describeAdditionalPhotos() {
  describe('additional photos', () => {
    it('keeps a photo of the signature out of the timeline', async () => {
      const phone = await createPhoneWithIris();
      await openIris(phone);

      await pressControls('Add photo', 'Signature');
      await importPhotos(phone, 1);

      expect(await findControl(/^Signature,/)).toBeOnTheScreen();
      expect(getTimelineLabels()).toHaveLength(1);
    });

    it('swipes from the front to the back', async () => {
      await openIris(await createPhoneWithIris(['back']));
      await pressControl('View Iris full screen');
      await layOutView('pager');

      await swipeLeft();

      expect(await findText('Back')).toBeOnTheScreen();
    });

    it('deletes the only additional photo', async () => {
      await openIris(await createPhoneWithIris(['back']));
      await pressControl(/^Back,/);
      await findControl('Close');

      await pressControls('More actions', 'Delete', 'Delete photo', 'Close');

      expect(await findText(/^Add the back/)).toBeOnTheScreen();
    });
  });
}

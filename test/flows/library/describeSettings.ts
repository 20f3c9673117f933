import {createCameraPhone, hasText} from '../../app/camera';
import {
  fillField,
  findField,
  findText,
  openSection,
  pressBackButton,
  pressControl,
} from '../../app/interactions';
import {createTestPhone, launchApp} from '../../app/launchApp';

export function describeSettings() {
  describe('Settings', () => {
    let phone;

    beforeEach(async () => {
      phone = await createTestPhone();
    });

    it('keeps the default artist after a restart', async () => {
      await launchApp(phone);
      await openSection('Settings');
      await pressControl(/^Artist/);
      await fillField('Name', ' Sample Artist ');
      await pressControl('Save');
      await findText('Sample Artist');

      const {store} = await launchApp(phone);

      await findText('No works yet');
      expect(store.getState().settings.defaultArtist).toBe('Sample Artist');
    });

    it('applies the dark appearance at once', async () => {
      await launchApp(phone);
      await openSection('Settings');

      await pressControl(/^Appearance/);
      await pressControl('Dark');

      expect(await findText('Settings')).toHaveStyle({color: '#F3F3F2'});
    });

    it('hides tips in Capture when Capture tips is switched off', async () => {
      phone = await createCameraPhone();
      await phone.updateScene({glare: 0.5});
      await launchApp(phone);
      await openSection('Settings');

      await pressControl('Capture tips');

      await pressBackButton();
      await pressControl('Capture');
      await findField('Viewfinder');
      await phone.holdFor(500);
      expect(hasText('Glare')).toBe(true);
      expect(hasText('Reduce reflections')).toBe(false);
    });

    it('returns to the Library on the back button', async () => {
      await launchApp(phone);
      await openSection('Settings');
      await findText('Defaults');

      await pressBackButton();

      expect(await findText('No works yet')).toBeOnTheScreen();
    });
  });
}

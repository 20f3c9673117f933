import {
  adjustControl,
  dragHandle,
  expectValue,
  layOutView,
  pickWhite,
  raiseExposure,
  resumeCaptures,
} from '../../app/correctInteractions';
import {findControl, findText, pressControl} from '../../app/interactions';
import {createPlainImage} from '../../createTestCatalog';
import {drawImage} from '../../photos/createPhoto';
import {createPhoneWithDefaults} from './correctHelpers';

function encodeColor(color) {
  return drawImage({width: 40, height: 30}, () => color)
    .png()
    .toBuffer();
}

export function describeEditing() {
  describe('editing', () => {
    let phone;

    beforeEach(async () => {
      phone = await createPhoneWithDefaults();
    });

    it('undoes both corners of a dragged edge in one step', async () => {
      await resumeCaptures(phone, 1);
      await dragHandle({x: 200, y: 50}, {x: 0, y: 60});
      await expectValue('Top left corner', /20% from the top/);
      await expectValue('Top right corner', /20% from the top/);

      await pressControl('Undo');

      await expectValue('Top left corner', / 0% from the top/);
      await expectValue('Top right corner', / 0% from the top/);
    });

    it('moves a dragged corner to the photo’s corner on Full frame', async () => {
      await resumeCaptures(phone, 1);
      await dragHandle({x: 48, y: 50}, {x: 80, y: 60});
      await expectValue(
        'Top left corner',
        '20% from the left, 20% from the top',
      );

      await pressControl('Full frame');

      await expectValue('Top left corner', '0% from the left, 0% from the top');
    });

    it('restores the exposure on Reset', async () => {
      await resumeCaptures(phone, 1);
      await raiseExposure();
      await expectValue('Exposure', /0\.1/);

      await pressControl('Reset');

      await expectValue('Exposure', /^0(\.0+)? EV$/);
    });

    it('keeps the corners when Light is reset', async () => {
      await resumeCaptures(phone, 1);
      await dragHandle({x: 200, y: 50}, {x: 0, y: 60});
      await raiseExposure();

      await pressControl('Reset');

      await pressControl('Corners');
      await layOutView('corner-editor');
      await expectValue('Top left corner', /20% from the top/);
    });

    it('disables Save and shows a hint for a non-convex quad', async () => {
      await resumeCaptures(phone, 1);

      await dragHandle({x: 48, y: 50}, {x: 300, y: 250});

      expect(await findText(/bends inward/)).toBeOnTheScreen();
      expect(await findControl('Save')).toBeDisabled();
    });

    it('moves a corner of a rotated photo with a screen reader', async () => {
      await resumeCaptures(phone, 1, {rotationDegrees: 90});
      await layOutView('corner-editor');

      await adjustControl('Top left corner', 'moveRight');

      await expectValue('Top left corner', '1% from the left, 0% from the top');
    });

    it('lowers the temperature after picking a warm gray', async () => {
      await resumeCaptures(phone, 1, {
        bytes: await encodeColor([200, 180, 150]),
      });

      await pickWhite();

      await expectValue('Temperature', /^4,\d{3} K$/);
    });

    it('asks for another spot after picking black', async () => {
      await resumeCaptures(phone, 1, {bytes: await encodeColor([10, 10, 10])});

      await pickWhite();

      expect(await findText(/^That spot is too dark/)).toBeOnTheScreen();
    });

    it('says when the output limit reduces the photo', async () => {
      const image = createPlainImage().resize(9000, 9);

      await resumeCaptures(phone, 1, {bytes: await image.png().toBuffer()});

      expect(await findText(/reduced to 8,192 × 8 px/)).toBeOnTheScreen();
    });
  });
}

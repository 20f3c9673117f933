import {openCamera, touchViewfinder, waitForCaptures} from '../../app/camera';
import {findText, pressControl} from '../../app/interactions';

const WALL_POINT = {x: 150, y: 40};
const TEMPERATURE_BADGE = /^[\d,]+ K$/;

async function sampleWhiteBalance(phone, point = WALL_POINT) {
  await phone.holdFor(0);
  await pressControl('Set white balance');
  await touchViewfinder('tap', point);
  await phone.holdFor(0);
}

export function describeWhiteBalance() {
  describe('the session white balance', () => {
    it('pre-fills each photo of a batch with the sampled light', async () => {
      const phone = await openCamera({scene: {warmth: 0.6}});
      await pressControl('Batch');
      await sampleWhiteBalance(phone);

      await pressControl('Take photo');
      await pressControl('Take photo');

      const [first, second] = await waitForCaptures(phone, 2);
      expect(first.correction.whiteTemp).toBeLessThan(5500);
      expect(second.correction.whiteTemp).toBe(first.correction.whiteTemp);
    });

    it('rejects a colorful spot', async () => {
      const phone = await openCamera({scene: {artworkPath: 'red-field.jpg'}});

      await sampleWhiteBalance(phone, {x: 150, y: 150});

      expect(await findText(/too much color/)).toBeOnTheScreen();
    });

    it.each([
      ['can restore its gains', 'none', TEMPERATURE_BADGE],
      [
        'cannot restore its gains',
        'noWhiteBalanceGains',
        'White balance was reset',
      ],
    ])(
      'on reopening a camera that %s, shows its state',
      async (_name, fault, expectedText) => {
        await sampleWhiteBalance(await openCamera({scene: {fault}}));
        await pressControl('Close');

        await pressControl('Capture');

        expect(await findText(expectedText)).toBeOnTheScreen();
      },
    );

    it('ends on Reset', async () => {
      await sampleWhiteBalance(await openCamera());
      await pressControl('Capture settings');

      await pressControl('Reset session white balance');

      expect(await findText(/^Automatic/)).toBeOnTheScreen();
    });
  });
}

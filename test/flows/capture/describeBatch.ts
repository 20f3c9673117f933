import {act, fireEvent} from '@testing-library/react-native';
import {listWorkIds} from '../../../catalog/library/listWorks';
import {listWorkDetails} from '../../../catalog/works/workDetails';
import artworks from '../../../dev/sample-artworks/artworks.json';
import {
  createCameraPhone,
  openCamera,
  touchViewfinder,
  waitForCaptures,
} from '../../app/camera';
import {
  findControl,
  findText,
  getVisibleScreen,
  pressControl,
} from '../../app/interactions';
import {launchApp} from '../../app/launchApp';

const LARGE_BATCH_TIMEOUT_MS = 180_000;

export function describeBatch() {
  describe('batch capture', () => {
    async function openBatch(options?) {
      const phone = await openCamera(options);
      await pressControl('Batch');
      return phone;
    }

    it('auto-captures an unchanged scene once', async () => {
      const phone = await openBatch({settings: {autoCapture: true}});
      const takePhoto = jest.spyOn(phone.services.cameraSimulator, 'takePhoto');
      await phone.holdFor(2500, 500);

      await phone.updateScene({distance: 1.5, light: 0.8});
      await phone.holdFor(2500, 500);

      await findText('Ready for the next work');
      expect(takePhoto).toHaveBeenCalledTimes(1);
    });

    it('keeps the AE/AF lock between photos', async () => {
      const phone = await openBatch();
      await touchViewfinder('hold');

      await pressControl('Take photo');

      await waitForCaptures(phone, 1);
      expect(getVisibleScreen().getByText('AE/AF locked')).toBeOnTheScreen();
    });

    it('stores each photo at once, without waiting for the analysis of the previous one', async () => {
      const phone = await openBatch();
      let cancelAnalysis;
      const analysis = new Promise(
        (_resolve, reject) => (cancelAnalysis = reject),
      );
      jest
        .spyOn(phone.services.workerRuntime, 'runTask')
        .mockReturnValueOnce(analysis);

      await pressControl('Take photo');
      await phone.updateScene({artworkPath: 'lemons.jpg'});
      await pressControl('Take photo');

      await waitForCaptures(phone, 2);
      expect(await phone.services.files.listFiles('raw')).toHaveLength(2);
      await act(async () => cancelAnalysis(new Error('The test has ended')));
    });

    it('does not count a photo that could not be stored', async () => {
      const phone = await openBatch();
      phone.services.files.freeBytes = 0;

      await pressControl('Take photo');

      await findText('The photo wasn’t saved');
      expect(getVisibleScreen().queryAllByLabelText(/^Review/)).toHaveLength(0);
    });

    it('deletes a blurred photo for a retake', async () => {
      const phone = await openBatch({scene: {shake: 1}});
      await pressControl('Take photo');

      await pressControl('Retake');

      expect(await waitForCaptures(phone, 0)).toEqual([]);
    });

    it(
      'captures and saves 40 distinct works in at most 12 taps',
      async () => {
        const artworkPaths = [0, 90, 180, 270].flatMap(degrees =>
          artworks.slice(0, 10).map(({file}) => `${file}@${degrees}`),
        );
        const phone = await createCameraPhone();
        phone.services.cameraSimulator.options.photoSize = {
          width: 72,
          height: 96,
        };
        await launchApp(phone);
        const press = jest.spyOn(fireEvent, 'press');

        await pressControl('Capture');
        await pressControl('Batch');
        await pressControl('Auto-capture');
        for (const artworkPath of artworkPaths) {
          await phone.updateScene({artworkPath});
          phone.services.clock.advance(1000);
          await phone.holdFor(2000, 1000);
        }
        await pressControl('Review 40 photos');
        await pressControl('Save all');
        await findText('Shared details');
        await pressControl('Save');
        await findControl('Open menu');

        const works = await listWorkDetails(
          phone.catalog,
          await listWorkIds(phone.catalog, {sort: 'updated'}),
        );
        expect(
          new Set(works.map(({currentVersion}) => currentVersion.rawPath)).size,
        ).toBe(40);
        expect(new Set(works.map(({work}) => work.inventoryNumber)).size).toBe(
          40,
        );
        expect(press.mock.calls.length).toBeLessThanOrEqual(12);
      },
      LARGE_BATCH_TIMEOUT_MS,
    );
  });
}

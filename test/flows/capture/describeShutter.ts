import {act, fireEvent} from '@testing-library/react-native';
import {getCornerShift} from '../../../imaging/frames/getCornerShift';
import {createCameraPhone, hasText, openCamera} from '../../app/camera';
import {findControl, findText, pressControl} from '../../app/interactions';
import {launchApp} from '../../app/launchApp';

/** Where the default scene shows its work. */
const WORK_CORNERS = [
  {x: 0.083, y: 0.266},
  {x: 0.917, y: 0.266},
  {x: 0.917, y: 0.734},
  {x: 0.083, y: 0.734},
];

const findCorrectScreen = () => findText('Detect');

export function describeShutter() {
  describe('taking a photo', () => {
    it('acceptance check 3: auto-captures a level print after 1 s and opens Correct with its corners', async () => {
      const phone = await openCamera({
        settings: {autoCapture: true},
        scene: {surface: 'table'},
      });
      const takePhoto = jest.spyOn(phone.services.cameraSimulator, 'takePhoto');
      await phone.holdFor(999);
      expect(takePhoto).not.toHaveBeenCalled();

      await phone.holdFor(1);

      await findCorrectScreen();
      const [{correction}] = await phone.listCaptures();
      expect(getCornerShift(correction.corners, WORK_CORNERS)).toBeLessThan(
        0.015,
      );
    });

    it('places the corners from the still when the phone moved after the last frame', async () => {
      const phone = await openCamera({scene: {distance: 1.6}});
      await phone.holdFor(0);
      await phone.updateScene({distance: 1.2});

      await pressControl('Take photo');

      await findCorrectScreen();
      const [{correction}] = await phone.listCaptures();
      expect(getCornerShift(correction.corners, WORK_CORNERS)).toBeLessThan(
        0.015,
      );
    });

    it('takes one photo on a double tap', async () => {
      const phone = await openCamera();
      const shutter = await findControl('Take photo');

      await act(async () => {
        fireEvent.press(shutter);
        fireEvent.press(shutter);
      });

      await findCorrectScreen();
      expect(await phone.listCaptures()).toHaveLength(1);
    });

    it('does not auto-capture behind the settings sheet', async () => {
      const phone = await openCamera({settings: {autoCapture: true}});
      const takePhoto = jest.spyOn(phone.services.cameraSimulator, 'takePhoto');
      await pressControl('Capture settings');

      await phone.holdFor(1500);

      expect(takePhoto).not.toHaveBeenCalled();
    });

    it('deletes a blurred photo for a retake', async () => {
      const phone = await openCamera({scene: {shake: 1}});
      await pressControl('Take photo');

      await pressControl('Retake');

      await findControl('Take photo', {disabled: false});
      expect(await phone.listCaptures()).toEqual([]);
    });

    it('opens a blurred photo that the user keeps', async () => {
      await openCamera({scene: {shake: 1}});
      await pressControl('Take photo');

      await pressControl('Use photo');

      expect(await findCorrectScreen()).toBeOnTheScreen();
    });
  });

  describe('problems', () => {
    it.each([
      ['interruption', 'Camera paused'],
      ['startFailure', 'The camera didn’t start'],
      ['noMotionSensors', 'No level on this device'],
    ])('explains the fault %s', async (fault, expectedTitle) => {
      const phone = await openCamera();

      await phone.updateScene({fault});
      await phone.holdFor(0);

      expect(hasText(expectedTitle)).toBe(true);
    });

    it('takes a photo after a failed one', async () => {
      const phone = await openCamera({scene: {fault: 'captureFailure'}});
      await pressControl('Take photo');
      await findText('The photo wasn’t saved');
      await phone.updateScene({fault: 'none'});

      await pressControl('Take photo');

      expect(await findCorrectScreen()).toBeOnTheScreen();
    });

    it('warns before the first photo when under 200 MB is free', async () => {
      const phone = await createCameraPhone();
      phone.services.files.freeBytes = 199e6;
      await launchApp(phone);

      await pressControl('Capture');

      expect(
        await findText(/Less than 200 MB is left. Free up/),
      ).toBeOnTheScreen();
    });
  });
}

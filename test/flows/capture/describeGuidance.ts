import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {Path} from 'react-native-svg';
import {Grid} from '../../../views/capture/viewfinder/Grid';
import {hasText, openCamera, touchViewfinder} from '../../app/camera';
import {findField, pressBackButton, pressControl} from '../../app/interactions';

export function describeGuidance() {
  describe('guidance', () => {
    it('acceptance check 4: shows the glare tip, and hides it for 60 s when dismissed', async () => {
      const phone = await openCamera({scene: {glare: 0.5}});
      await phone.holdFor(500);
      expect(hasText('Reduce reflections')).toBe(true);

      await pressControl('Dismiss tip');

      await phone.holdFor(59_999, 20_000);
      expect(hasText('Reduce reflections')).toBe(false);
      await phone.holdFor(1);
      expect(hasText('Reduce reflections')).toBe(true);
    });

    it.each([
      [{artworkPath: null}, /^Move closer.*four edges/],
      [{artworkPath: 'red-field.jpg', distance: 2.7}, /zoom to 2×/],
      [{shake: 0.4}, /^Hold still/],
      [{light: 0.25}, /^Add more light/],
    ])('in the scene %j announces the tip %s', async (scene, expectedTip) => {
      const phone = await openCamera({scene});

      await phone.holdFor(500);

      expect(
        AccessibilityInfo.announceForAccessibility,
      ).toHaveBeenLastCalledWith(expect.stringMatching(expectedTip));
    });

    it('says to step back when the work outgrows the frame', async () => {
      const phone = await openCamera({scene: {distance: 1.1}});
      await phone.holdFor(0);

      await phone.updateScene({distance: 0.8});
      await phone.holdFor(500);

      expect(hasText('Step back')).toBe(true);
    });

    it('shows only the badge when tips are switched off', async () => {
      const phone = await openCamera({scene: {glare: 0.5}});
      await pressControl('Capture settings');
      await pressControl('Tips');
      await pressBackButton();

      await phone.holdFor(500);

      expect([hasText('Glare'), hasText('Reduce reflections')]).toEqual([
        true,
        false,
      ]);
    });

    it('draws the grid only after it is switched on', async () => {
      const phone = await openCamera();
      await phone.holdFor(0);
      expect(screen.UNSAFE_queryByType(Grid)).toBeNull();

      await pressControl('Capture settings');
      await pressControl('Grid');

      const lines = screen.UNSAFE_getByType(Grid).findAllByType(Path);
      expect(lines.length).toBeGreaterThan(0);
    });

    it('marks clipped highlights in the histogram', async () => {
      const phone = await openCamera({
        settings: {histogram: true},
        scene: {glare: 1},
      });

      await phone.holdFor(0);

      expect(
        await findField('Histogram. Highlights clipped'),
      ).toBeOnTheScreen();
    });

    it('takes the angle of an easel as level after a tap on the readout', async () => {
      const phone = await openCamera({scene: {surface: 'easel'}});
      await phone.holdFor(0);

      await pressControl('Tilt: 15.0°');

      expect(hasText('Easel · Level')).toBe(true);
    });

    it('does not render the screen again for a frame', async () => {
      const phone = await openCamera({scene: {tiltDegrees: 3, glare: 0.5}});
      const getCameraProps = () =>
        screen.UNSAFE_getByType(phone.services.camera.View).props;
      await phone.holdFor(0);
      const initialProps = getCameraProps();

      await phone.holdFor(1000);

      expect(getCameraProps()).toBe(initialProps);
    });

    it('passes the lens and the exposure to the camera', async () => {
      const {services} = await openCamera();
      const slider = await findField('Exposure');

      await pressControl('2×');
      await act(async () =>
        fireEvent(slider, 'accessibilityAction', {
          nativeEvent: {actionName: 'decrement'},
        }),
      );

      const {zoomFactor, exposureBias} = services.cameraSimulator.shot;
      expect([zoomFactor, exposureBias]).toEqual([2, -0.1]);
    });

    it('locks focus on press and hold, until the next tap', async () => {
      await openCamera();

      await touchViewfinder('hold');
      expect(hasText('AE/AF locked')).toBe(true);

      await touchViewfinder('tap');
      expect(hasText('AE/AF locked')).toBe(false);
    });
  });
}

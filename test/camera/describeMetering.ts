import {
  GAINS,
  IPHONE_ULTRA_WIDE,
  IPHONE_WIDE,
  PIXEL,
  startCamera,
} from './cameraHelpers';

const POINT = {x: 100, y: 200};

export function describeMetering() {
  describe('metering', () => {
    it.each([
      [IPHONE_WIDE, ['AE', 'AF']],
      [IPHONE_ULTRA_WIDE, ['AE']],
    ])(
      'meters only supported modes on a tap, and never white balance (%#)',
      async (device, expectedModes) => {
        const {controller, focusTo} = await startCamera(device);

        await controller.focusAt(POINT);

        expect(focusTo.mock.lastCall[1].modes).toEqual(expectedModes);
      },
    );

    it('locks without a time limit', async () => {
      const {controller, focusTo} = await startCamera(PIXEL);

      await controller.lockFocusAt(POINT);

      expect(focusTo).toHaveBeenCalledWith(POINT, {
        modes: ['AE', 'AF'],
        adaptiveness: 'locked',
        autoResetAfter: null,
      });
    });

    it('keeps the AE/AF lock when Android locks white balance', async () => {
      const {controller, focusTo} = await startCamera(PIXEL);
      await controller.lockFocusAt(POINT);

      const gains = await controller.lockWhiteBalance({x: 5, y: 5});

      expect(gains).toBeNull();
      expect(focusTo).toHaveBeenLastCalledWith(
        POINT,
        expect.objectContaining({modes: ['AE', 'AF', 'AWB']}),
      );
    });

    it('renews the AE/AF lock when white balance returns to automatic', async () => {
      const {controller, focusTo} = await startCamera(IPHONE_WIDE);
      await controller.lockFocusAt(POINT);

      await controller.unlockWhiteBalance();

      expect(focusTo.mock.calls[1]).toEqual(focusTo.mock.calls[0]);
    });

    it('restores the locked gains in a later iOS session', async () => {
      const gains = await (
        await startCamera(IPHONE_WIDE)
      ).controller.lockWhiteBalance(POINT);
      const {controller, nativeController} = await startCamera(IPHONE_WIDE);

      await controller.restoreWhiteBalance(gains);

      expect(nativeController.setWhiteBalanceLocked).toHaveBeenCalledWith(
        GAINS,
      );
    });

    it('refuses the gains of another lens', async () => {
      const {controller} = await startCamera(IPHONE_ULTRA_WIDE);

      await expect(
        controller.restoreWhiteBalance({...GAINS, deviceId: 'wide'}),
      ).rejects.toThrow();
    });
  });
}

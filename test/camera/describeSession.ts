import {act} from '@testing-library/react-native';
import {
  getLibraryProps,
  IPHONE_WIDE,
  PIXEL,
  startCamera,
} from './cameraHelpers';

export function describeSession() {
  describe('the session', () => {
    it.each([
      ['onStopped', 'stopped'],
      ['onInterruptionStarted', 'interrupted'],
      ['onError', 'failed'],
    ])('turns %s into the status %s', async (event, status) => {
      const {getState} = await startCamera(IPHONE_WIDE);

      act(() => getLibraryProps()[event]());

      expect(getState()).toEqual({status});
    });

    it('runs again after an interruption', async () => {
      const {getState} = await startCamera(IPHONE_WIDE);
      act(() =>
        getLibraryProps().onInterruptionStarted(
          'video-device-in-use-by-another-client',
        ),
      );

      await act(async () => getLibraryProps().onInterruptionEnded());

      expect(getState().status).toBe('running');
    });

    it('keeps running when Android cancels an exposure request', async () => {
      const {getState, nativeController} = await startCamera(PIXEL, {
        exposureBias: 3,
      });

      expect(nativeController.setExposureBias).toHaveBeenCalledWith(3);
      expect(getState().status).toBe('running');
    });

    it('streams no frames without a listener', async () => {
      await startCamera(PIXEL);

      expect(getLibraryProps().outputs).not.toContain('frameOutput');
    });

    it('returns a photo as a file URI', async () => {
      const {controller} = await startCamera(PIXEL);

      expect(await controller.takePhoto()).toBe('file:///cache/photo%201.jpg');
    });
  });
}

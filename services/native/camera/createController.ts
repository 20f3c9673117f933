import type {
  CameraController as NativeController,
  CameraPhotoOutput,
  CameraRef,
  FocusOptions,
  MeteringMode,
} from 'react-native-vision-camera';
import type {Point} from '../../../imaging/types';
import type {CameraController} from '../../Camera';

/** Without `autoResetAfter: null`, a lock ends after 5 s. */
const LOCK_OPTIONS: FocusOptions = {
  adaptiveness: 'locked',
  autoResetAfter: null,
};
const TAP_OPTIONS: FocusOptions = {
  adaptiveness: 'continuous',
  autoResetAfter: 5,
};

export function createController(
  view: Pick<CameraRef, 'focusTo'>,
  nativeController: NativeController,
  photoOutput: CameraPhotoOutput,
): CameraController {
  const {device} = nativeController;
  // The library's default also meters the white balance, and iOS rejects an unsupported mode.
  const modes: MeteringMode[] = [
    ...(device.supportsExposureMetering ? (['AE'] as const) : []),
    ...(device.supportsFocusMetering ? (['AF'] as const) : []),
  ];
  let lockedPoint: Point | null = null;

  return {
    async takePhoto() {
      const {filePath} = await photoOutput.capturePhotoToFile(
        {flashMode: 'off'},
        {},
      );
      return `file://${encodeURI(filePath)}`;
    },

    async focusAt(point) {
      lockedPoint = null;
      await view.focusTo(point, {...TAP_OPTIONS, modes});
    },

    async lockFocusAt(point) {
      lockedPoint = null;
      await view.focusTo(point, {...LOCK_OPTIONS, modes});
      lockedPoint = point;
    },

    async lockWhiteBalance(point) {
      if (device.supportsWhiteBalanceLocking) {
        await nativeController.lockCurrentWhiteBalance();
        return {...nativeController.whiteBalanceGains, deviceId: device.id};
      }
      // On Android a metering action replaces the previous one, so it must repeat the AE/AF lock.
      await view.focusTo(lockedPoint ?? point, {
        ...LOCK_OPTIONS,
        modes: lockedPoint ? [...modes, 'AWB'] : ['AWB'],
      });
      return null;
    },

    async restoreWhiteBalance({deviceId, ...gains}) {
      if (deviceId !== device.id) {
        throw new Error(
          `Expected white balance gains of device ${device.id}, received those of ${deviceId}`,
        );
      }
      await nativeController.setWhiteBalanceLocked(gains);
    },

    async unlockWhiteBalance() {
      // The library can only reset all three modes together.
      await nativeController.resetFocus();
      if (lockedPoint) {
        await view.focusTo(lockedPoint, {...LOCK_OPTIONS, modes});
      }
    },
  };
}

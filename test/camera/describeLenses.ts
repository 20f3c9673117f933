import {camera} from '../../services/native/camera/camera';
import {
  installDevices,
  IPHONE_ULTRA_WIDE,
  IPHONE_WIDE,
  PIXEL,
} from './cameraHelpers';

export function describeLenses() {
  describe('lenses', () => {
    it('lists the separate devices of an iPhone, with exposure in EV', async () => {
      installDevices([IPHONE_WIDE, IPHONE_ULTRA_WIDE]);

      expect(await camera.getLenses()).toMatchObject([
        {zoomFactor: 0.5, deviceId: 'ultra-wide', deviceZoom: 1},
        {
          zoomFactor: 1,
          deviceId: 'wide',
          exposureRange: {minimum: -2, maximum: 2, unit: 'ev'},
        },
        {zoomFactor: 2, deviceId: 'wide', deviceZoom: 2},
      ]);
    });

    it('lists zoom presets on Android, with exposure as an index', async () => {
      installDevices([PIXEL]);

      expect(await camera.getLenses()).toMatchObject([
        {zoomFactor: 0.67, deviceId: '0', deviceZoom: 0.67},
        {
          zoomFactor: 1,
          exposureRange: {minimum: -24, maximum: 24, step: 1, unit: 'index'},
        },
        {zoomFactor: 2},
      ]);
    });

    it('lists none on a device without a camera', async () => {
      installDevices([]);

      expect(await camera.getLenses()).toEqual([]);
    });
  });
}

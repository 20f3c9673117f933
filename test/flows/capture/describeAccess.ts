import {act, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {createCameraPhone, hasText, openCamera} from '../../app/camera';
import {findControl, findText, pressControl} from '../../app/interactions';
import {launchApp} from '../../app/launchApp';

export function describeAccess() {
  describe('camera access', () => {
    async function openWithPermission(status) {
      const phone = await createCameraPhone();
      phone.services.permissions.cameraStatus.setValue(status);
      await launchApp(phone);
      AppState.addEventListener.mockClear();
      await pressControl('Capture');
      return phone.services;
    }

    function returnToApp() {
      return act(async () =>
        AppState.addEventListener.mock.calls.forEach(([, listener]) =>
          listener('active'),
        ),
      );
    }

    it('acceptance check 2: explains a denied permission and opens the settings', async () => {
      const {permissions} = await openWithPermission('blocked');
      jest.spyOn(permissions, 'openSettings').mockResolvedValue();

      await pressControl('Open settings');

      expect(hasText(/needs the camera to photograph your work/)).toBe(true);
      expect(permissions.openSettings).toHaveBeenCalled();
    });

    it.each(['blocked', 'unavailable'])(
      'still offers Import when the camera is %s',
      async status => {
        const {photoPicker} = await openWithPermission(status);

        await pressControl('Import instead');

        await waitFor(() => expect(photoPicker.pickPhotos).toHaveBeenCalled());
      },
    );

    it('starts the camera once the user has been asked and agrees', async () => {
      await openWithPermission('requestable');

      await pressControl('Continue');

      expect(await findControl('Viewfinder')).toBeOnTheScreen();
    });

    it('starts the camera on return from the settings', async () => {
      const {permissions} = await openWithPermission('blocked');
      await findText('Camera access is off');
      permissions.cameraStatus.setValue('granted');

      await returnToApp();

      expect(await findControl('Viewfinder')).toBeOnTheScreen();
    });

    it('stops the camera and the sensors when Capture closes', async () => {
      const {services} = await openCamera();

      await pressControl('Close');

      await waitFor(() =>
        expect(services.cameraSimulator.hasListeners()).toBe(false),
      );
    });
  });
}

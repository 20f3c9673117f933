import {useEffect, useEffectEvent, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../../helpers/useServices';
import type {CameraLens} from '../../services/Camera';
import type {PermissionStatus} from '../../services/Permissions';

type CameraAccess =
  | {status: 'checking' | 'failed' | Exclude<PermissionStatus, 'granted'>}
  | {status: 'granted'; lenses: CameraLens[]};

/** Checks the camera permission now and whenever the app returns, such as from the system settings. */
export function useCameraAccess(): {
  access: CameraAccess;
  requestAccess: () => void;
} {
  const {camera, permissions} = useServices();
  const [access, setAccess] = useState<CameraAccess>({status: 'checking'});

  async function updateAccess(
    pendingStatus: Promise<PermissionStatus>,
  ): Promise<void> {
    try {
      const status = await pendingStatus;
      if (status === 'granted') {
        const lenses = await camera.getLenses();
        setAccess(
          lenses.length > 0 ? {status, lenses} : {status: 'unavailable'},
        );
      } else {
        // On Android only a request reveals `blocked`. A later check says `requestable` again.
        setAccess(current =>
          current.status === 'blocked' && status === 'requestable'
            ? current
            : {status},
        );
      }
    } catch {
      setAccess({status: 'failed'});
    }
  }

  const checkAccess = useEffectEvent(() =>
    updateAccess(permissions.checkCamera()),
  );

  useEffect(() => {
    checkAccess();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        checkAccess();
      }
    });
    return () => subscription.remove();
  }, []);

  return {
    access,
    requestAccess: () => updateAccess(permissions.requestCamera()),
  };
}

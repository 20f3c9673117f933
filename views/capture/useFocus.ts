import {useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {AccessibilityInfo} from 'react-native';
import {useToasts} from '../../components/toasts/useToasts';
import {useServices} from '../../helpers/useServices';
import type {Point} from '../../imaging/types';
import type {CameraController} from '../../services/Camera';
import {messages} from './messages';

export interface FocusTarget {
  /** In the viewfinder's coordinates. */
  point: Point;
  status: 'metered' | 'locking' | 'locked';
  controller: CameraController;
}

interface Focus {
  target: FocusTarget | null;
  focusAt: (point: Point) => Promise<void>;
  lockAt: (point: Point) => Promise<void>;
}

/** `onMeter` is called for each metering action, which can end the camera's white balance lock. */
export function useFocus(
  controller: CameraController | null,
  onMeter: () => void,
): Focus {
  const {formatMessage} = useIntl();
  const {haptics} = useServices();
  const {showToast} = useToasts();
  const [target, setTarget] = useState<FocusTarget | null>(null);
  const latestPoint = useRef<Point | null>(null);

  function startMetering(nextTarget: FocusTarget): void {
    latestPoint.current = nextTarget.point;
    setTarget(nextTarget);
    onMeter();
  }

  async function focusAt(point: Point): Promise<void> {
    if (!controller) {
      return;
    }
    startMetering({point, status: 'metered', controller});
    try {
      await controller.focusAt(point);
    } catch {
      // A newer tap replaced this one, or it timed out. The camera keeps focusing by itself.
    }
  }

  async function lockAt(point: Point): Promise<void> {
    if (!controller) {
      return;
    }
    startMetering({point, status: 'locking', controller});
    const isLocked = await controller.lockFocusAt(point).then(
      () => true,
      () => false,
    );
    if (latestPoint.current !== point) {
      return;
    }
    if (isLocked) {
      setTarget({point, status: 'locked', controller});
      haptics.playEffect('success');
      AccessibilityInfo.announceForAccessibility(
        formatMessage(messages.focusLocked),
      );
    } else {
      setTarget(null);
      showToast({tone: 'error', message: formatMessage(messages.lockFailed)});
    }
  }

  // A restarted camera has a new controller and no lock.
  return {
    target: target?.controller === controller ? target : null,
    focusAt,
    lockAt,
  };
}

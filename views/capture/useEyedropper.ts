import {useEffect, useEffectEvent, useState} from 'react';
import {useIntl} from 'react-intl';
import {useToasts} from '../../components/toasts/useToasts';
import {useServices} from '../../helpers/useServices';
import {
  estimateWhiteBalance,
  type WhiteBalanceEstimate,
} from '../../imaging/color/estimateWhiteBalance';
import type {Point} from '../../imaging/types';
import type {CameraController, WhiteBalanceGains} from '../../services/Camera';
import {
  selectSessionWhiteBalance,
  setSessionWhiteBalance,
} from '../../store/captureSession';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {messages} from './messages';
import {useGuidanceListener} from './useGuidance';

type SampleRejection = Exclude<WhiteBalanceEstimate['status'], 'ok'>;

/** `lost`: the camera's lock ended, so the correction was cleared. After a rejection the user is still aiming. */
type EyedropperStatus = 'off' | 'lost' | 'aiming' | SampleRejection;

export interface Eyedropper {
  status: EyedropperStatus;
  isActive: boolean;
  /** The frame position that the analysis should sample. */
  samplePoint: Point | null;
  setActive: (isActive: boolean) => void;
  sampleAt: (viewPoint: Point, framePoint: Point) => Promise<void>;
  /** Renews the lock that the session white balance depends on, or clears that white balance. */
  restoreLock: () => Promise<void>;
  resetWhiteBalance: () => void;
}

interface SampleRequest {
  point: Point;
  gains: WhiteBalanceGains | null;
}

export function useEyedropper(controller: CameraController | null): Eyedropper {
  const {formatMessage} = useIntl();
  const {haptics} = useServices();
  const {showError} = useToasts();
  const dispatch = useStoreDispatch();
  const whiteBalance = useStoreSelector(selectSessionWhiteBalance);
  const [status, setStatus] = useState<EyedropperStatus>('off');
  const [request, setRequest] = useState<SampleRequest | null>(null);

  function setActive(isActive: boolean): void {
    setRequest(null);
    setStatus(isActive ? 'aiming' : 'off');
  }

  /** Locks first, so that the sample comes from a frame with the gains of the coming photos. */
  async function sampleAt(viewPoint: Point, framePoint: Point): Promise<void> {
    if (!controller) {
      return;
    }
    dispatch(setSessionWhiteBalance(null));
    try {
      setRequest({
        point: framePoint,
        gains: await controller.lockWhiteBalance(viewPoint),
      });
    } catch (error) {
      showError(error, formatMessage(messages.whiteBalanceLockFailed));
    }
  }

  function resetWhiteBalance(): void {
    dispatch(setSessionWhiteBalance(null));
    controller?.unlockWhiteBalance().catch(() => {
      // The next sample or a stopping camera has replaced this request.
    });
  }

  useGuidanceListener(({analysis}) => {
    if (!request || !analysis?.colorSample) {
      return;
    }
    const estimate = estimateWhiteBalance(analysis.colorSample);
    setRequest(null);
    if (estimate.status === 'ok') {
      dispatch(
        setSessionWhiteBalance({
          correction: estimate.whiteBalance,
          gains: request.gains,
        }),
      );
      haptics.playEffect('success');
      setStatus('off');
    } else {
      resetWhiteBalance();
      setStatus(estimate.status);
    }
  });

  function markLost(): void {
    dispatch(setSessionWhiteBalance(null));
    setStatus('lost');
  }

  async function restoreLock(): Promise<void> {
    if (!controller || !whiteBalance) {
      return;
    }
    if (whiteBalance.gains) {
      await controller.restoreWhiteBalance(whiteBalance.gains).catch(markLost);
    } else {
      markLost();
    }
  }

  const handleCameraStart = useEffectEvent(restoreLock);
  useEffect(() => {
    handleCameraStart();
  }, [controller]);

  return {
    status,
    isActive: status !== 'off' && status !== 'lost',
    samplePoint: request?.point ?? null,
    setActive,
    sampleAt,
    restoreLock,
    resetWhiteBalance,
  };
}

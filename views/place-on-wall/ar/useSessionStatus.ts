import {useEffect, useState, type RefObject} from 'react';
import {shallowEqual} from 'react-redux';
import {useServices} from '../../../helpers/useServices';
import type {ArSession} from '../../../services/AugmentedReality';
import {
  createSessionStatus,
  updateSessionStatus,
  type SessionStatus,
} from '../../../wall/sessionStatus';

const POLL_INTERVAL_MS = 100;

export function useSessionStatus(
  sessionRef: RefObject<ArSession | null>,
): SessionStatus {
  const {clock} = useServices();
  const [status, setStatus] = useState(() =>
    createSessionStatus(clock.getTimeMs()),
  );

  useEffect(() => {
    const interval = setInterval(() => {
      const session = sessionRef.current;
      if (session) {
        const sample = session.getTrackingSample();
        const hasWall = session.getPlanes().length > 0;
        const timeMs = clock.getTimeMs();
        setStatus(current => {
          const next = updateSessionStatus(current, sample, hasWall, timeMs);
          return shallowEqual(current, next) ? current : next;
        });
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock, sessionRef]);

  return status;
}

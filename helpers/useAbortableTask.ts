import {useEffect, useRef} from 'react';

interface AbortableTask {
  /** Returns the signal for a new run of the task. */
  createSignal: () => AbortSignal;
  abortTask: () => void;
}

/** Lets a component cancel its task. Unmounting cancels it too. */
export function useAbortableTask(): AbortableTask {
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return {
    createSignal() {
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    abortTask: () => controllerRef.current?.abort(),
  };
}

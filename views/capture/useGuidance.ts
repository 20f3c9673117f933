import {
  createContext,
  useEffect,
  useEffectEvent,
  useSyncExternalStore,
} from 'react';
import type {GuidanceState} from '../../guidance/guidanceState';
import type {GuidanceStore} from '../../guidance/GuidanceStore';
import {useRequiredContext} from '../../helpers/useRequiredContext';

export const GuidanceContext = createContext<GuidanceStore | null>(null);

export function useGuidanceStore(): GuidanceStore {
  return useRequiredContext(GuidanceContext, 'GuidanceContext');
}

/** Renders the component again only when the selected value changes. */
export function useGuidanceValue<
  Value extends string | number | boolean | null | undefined,
>(selectValue: (state: GuidanceState) => Value): Value {
  const store = useGuidanceStore();
  return useSyncExternalStore(store.subscribe, () =>
    selectValue(store.getState()),
  );
}

/** Calls `listener` for each frame and sensor sample, without rendering. */
export function useGuidanceListener(
  listener: (state: GuidanceState) => void,
): void {
  const store = useGuidanceStore();
  const handleChange = useEffectEvent(listener);
  useEffect(() => store.subscribe(state => handleChange(state)), [store]);
}

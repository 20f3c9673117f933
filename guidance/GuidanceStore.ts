import {INITIAL_GUIDANCE_STATE, type GuidanceState} from './guidanceState';

/** Holds the guidance apart from the app's store, because it changes about 60 times a second. */
export class GuidanceStore {
  private state = INITIAL_GUIDANCE_STATE;
  private readonly listeners = new Set<(state: GuidanceState) => void>();

  getState(): GuidanceState {
    return this.state;
  }

  updateState(getNextState: (state: GuidanceState) => GuidanceState): void {
    this.state = getNextState(this.state);
    this.listeners.forEach(listener => listener(this.state));
  }

  readonly subscribe = (
    listener: (state: GuidanceState) => void,
  ): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };
}

/** A stand-in's setting that both the stand-in and a preview control can change. */
export class ObservableValue<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(private value: Value) {}

  getValue = (): Value => this.value;

  setValue = (value: Value): void => {
    this.value = value;
    this.listeners.forEach(listener => listener(value));
  };

  subscribeToChanges = (listener: (value: Value) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}

import type { Cancel } from "#/core/device/Device";

export class Signal<Value = void> {
  private listeners = new Set<(value: Value) => void>();

  listen = (listener: (value: Value) => void): Cancel => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  hasListeners(): boolean {
    return this.listeners.size > 0;
  }

  emit(value: Value): void {
    [...this.listeners].forEach((listener) => listener(value));
  }
}

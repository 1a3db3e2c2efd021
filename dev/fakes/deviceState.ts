import type { AppState, AppStatus } from '../../services/appState/appState';
import type { Network } from '../../services/network/network';

export interface FakeAppState extends AppState {
  setState(state: AppStatus): void;
}

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

interface Observable<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: (value: Value) => void): () => void;
}

export function createFakeAppState(): FakeAppState {
  const { getValue, setValue, subscribe } = createObservable<AppStatus>('active');
  return { getState: getValue, setState: setValue, subscribe };
}

export function createFakeNetwork(): FakeNetwork {
  const { getValue, setValue, subscribe } = createObservable(true);
  return { isOnline: async () => getValue(), setOnline: setValue, subscribe };
}

function createObservable<Value>(initialValue: Value): Observable<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value === currentValue) return;
      currentValue = value;
      [...listeners].forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

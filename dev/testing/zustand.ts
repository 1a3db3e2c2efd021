const zustand = jest.requireActual('zustand');

const resetFunctions = new Set<() => void>();

function createResettableStore(initializer) {
  const store = zustand.create(initializer);
  resetFunctions.add(() => store.setState(store.getInitialState(), true));
  return store;
}

/** Replaces zustand's `create`, in both its direct and its curried form. */
export function create(initializer) {
  return initializer ? createResettableStore(initializer) : createResettableStore;
}

/** Returns every store to its initial state, as a restart of the app does. */
export function resetStores() {
  resetFunctions.forEach((reset) => reset());
}

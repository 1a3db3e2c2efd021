import { createContext, useContext, useEffect } from 'react';

export const SheetDirtyContext = createContext<(isDirty: boolean) => void>(() => {});

/** Makes the enclosing sheet ask before it is dismissed while `isDirty`. */
export function useSheetDiscardGuard(isDirty: boolean): void {
  const setIsDirty = useContext(SheetDirtyContext);
  useEffect(() => setIsDirty(isDirty), [setIsDirty, isDirty]);
}

import { createContext, use, useLayoutEffect } from 'react';
import { create } from 'zustand';

/** How many sheets a component is inside. */
export const SheetDepth = createContext(0);

const useOpenSheets = create(() => ({ count: 0 }));

export function useCountedAsOpen(isOpen: boolean): void {
  useLayoutEffect(() => {
    if (!isOpen) return;
    useOpenSheets.setState(({ count }) => ({ count: count + 1 }));
    return () => useOpenSheets.setState(({ count }) => ({ count: count - 1 }));
  }, [isOpen]);
}

export function useIsUnderSheet(): boolean {
  const depth = use(SheetDepth);
  return useOpenSheets(({ count }) => count > depth);
}

import { createContext } from 'react';

interface ScreenFrameState {
  hasFooter: boolean;
  setIsScrolled?: (isScrolled: boolean) => void;
}

export const ScreenFrameContext = createContext<ScreenFrameState>({ hasFooter: false });

/** Separate from `ScreenFrameContext`, so that collapsing the header does not re-render a list. */
export const ScreenScrolledContext = createContext(false);

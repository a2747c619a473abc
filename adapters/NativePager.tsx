import type { PagerProps } from './types/pager';

// STUB
export function NativePager(_props: PagerProps): null {
  return null;
}

import type { PagerProps } from '@/adapters/types/pager';

// STUB
export function WebPager(_props: PagerProps): null {
  return null;
}

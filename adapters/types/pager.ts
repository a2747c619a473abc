// STUB
export interface PagerProps {
  children?: unknown;
}

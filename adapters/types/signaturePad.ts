// STUB
export interface SignaturePadProps {
  children?: unknown;
}

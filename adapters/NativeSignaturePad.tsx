import type { SignaturePadProps } from './types/signaturePad';

// STUB
export function NativeSignaturePad(_props: SignaturePadProps): null {
  return null;
}

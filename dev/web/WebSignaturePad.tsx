import type { SignaturePadProps } from '@/adapters/types/signaturePad';

// STUB
export function WebSignaturePad(_props: SignaturePadProps): null {
  return null;
}

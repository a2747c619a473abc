/** A transparent drawing surface that fills its parent. Remount it to clear it. */
export interface SignaturePadProps {
  penColor: string;
  /** Receives true while a pointer is down, so that the parent can stop scrolling. */
  onDrawingChange: (isDrawing: boolean) => void;
  /** Receives the whole drawing as a PNG data URL after each stroke. */
  onChange: (signaturePng: string) => void;
}

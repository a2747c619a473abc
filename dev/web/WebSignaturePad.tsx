import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import SignaturePad from 'signature_pad';

import type { SignaturePadProps } from '@/adapters/types/signaturePad';

export function WebSignaturePad({
  penColor,
  onDrawingChange,
  onChange,
}: SignaturePadProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const handleStrokeBegin = useEffectEvent(() => onDrawingChange(true));
  const handleStrokeEnd = useEffectEvent((signaturePng: string) => {
    onDrawingChange(false);
    onChange(signaturePng);
  });

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return undefined;
    const pad = new SignaturePad(canvas, { penColor, minWidth: 1 });
    pad.addEventListener('beginStroke', () => handleStrokeBegin());
    pad.addEventListener('endStroke', () => handleStrokeEnd(pad.toDataURL()));
    const resizeObserver = new ResizeObserver(() => {
      canvas.width = canvas.clientWidth * devicePixelRatio;
      canvas.height = canvas.clientHeight * devicePixelRatio;
      canvas.getContext('2d')?.scale(devicePixelRatio, devicePixelRatio);
      pad.redraw();
    });
    resizeObserver.observe(canvas);
    return () => {
      resizeObserver.disconnect();
      pad.off();
    };
  }, [penColor]);

  return <canvas ref={canvasRef} style={{ position: 'absolute', width: '100%', height: '100%' }} />;
}

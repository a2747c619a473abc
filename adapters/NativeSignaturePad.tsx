import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { SignaturePadProps } from './types/signaturePad';

/** Removes the library's frame and buttons. */
const CANVAS_CSS = `
  .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; }
  .m-signature-pad--body { bottom: 0; }
  .m-signature-pad--footer { display: none; }
`;

export function NativeSignaturePad({
  penColor,
  onDrawingChange,
  onChange,
}: SignaturePadProps): ReactElement {
  const canvasRef = useRef<SignatureViewRef>(null);

  function handleStrokeEnd(): void {
    onDrawingChange(false);
    canvasRef.current?.readSignature();
  }

  // The library's `onBegin` crosses the WebView bridge and can arrive after a scroll has started.
  return (
    <View
      style={StyleSheet.absoluteFill}
      onTouchStart={() => onDrawingChange(true)}
      onTouchEnd={() => onDrawingChange(false)}
      onTouchCancel={() => onDrawingChange(false)}
    >
      <SignatureCanvas
        ref={canvasRef}
        nestedScrollEnabled
        penColor={penColor}
        minWidth={1}
        webStyle={CANVAS_CSS}
        onEnd={handleStrokeEnd}
        onOK={onChange}
      />
    </View>
  );
}

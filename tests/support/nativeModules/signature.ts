// The canvas answers `readSignature` through `onOK`, as the library's WebView does.
jest.mock('react-native-signature-canvas', () => {
  const { createElement, useImperativeHandle } = require('react');
  return function SignatureCanvas({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      readSignature: () => props.onOK('data:image/png;base64,c3Ryb2tl'),
    }));
    return createElement('SignatureCanvas', { ...props, testID: 'signature-canvas' });
  };
});

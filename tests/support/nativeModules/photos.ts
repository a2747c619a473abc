jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///camera.jpg' }] })),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///library.jpg' }] })),
}));
jest.mock('react-native-compressor', () => ({
  Image: { compress: jest.fn(async () => 'file:///compressed.jpg') },
}));
jest.mock('react-native-image-crop-picker', () => ({
  openCropper: jest.fn(async () => ({ path: '/cropped.jpg' })),
}));
jest.mock('react-native-pager-view', () => 'PagerView');

import path from 'node:path';

const PHOTO_PATH = path.resolve(__dirname, '../../assets/icon.png');

/** Returns `openApp` options for a device that reports this position. */
export function grantLocation(latitude, longitude) {
  return { permissions: ['geolocation'], geolocation: { latitude, longitude } };
}

/** Answers each photo picker that `page` opens with a sample image. */
export function mockPhotoPicker(page) {
  page.on('filechooser', (fileChooser) => fileChooser.setFiles(PHOTO_PATH));
}

import { fireEvent, render, screen } from '@testing-library/react-native';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { createRef } from 'react';
import { Image as ImageCompressor } from 'react-native-compressor';
import { openCropper } from 'react-native-image-crop-picker';

import { NativeMapView } from '@/adapters/NativeMapView';
import { NativePager } from '@/adapters/NativePager';
import { nativePhotoEditor } from '@/adapters/nativePhotoEditor';

describe('NativeMapView', () => {
  function renderMap(props) {
    render(<NativeMapView label="Map" initialCamera={{ lat: 50, lng: 30, zoom: 12 }} {...props} />);
    return screen.getByLabelText('Map');
  }

  it('reports a region as its bounds', () => {
    const onViewportChange = jest.fn();
    const region = { latitude: 50, longitude: 30, latitudeDelta: 2, longitudeDelta: 4 };

    fireEvent(renderMap({ onViewportChange }), 'regionChangeComplete', region);

    expect(onViewportChange.mock.lastCall[0].bounds).toEqual({
      west: 28,
      south: 49,
      east: 32,
      north: 51,
    });
  });

  it('ignores the empty region that precedes layout', () => {
    const onViewportChange = jest.fn();
    const region = { latitude: 50, longitude: 30, latitudeDelta: 0, longitudeDelta: 0 };

    fireEvent(renderMap({ onViewportChange }), 'regionChangeComplete', region);

    expect(onViewportChange).not.toHaveBeenCalled();
  });

  it('animates to a moved camera', () => {
    const ref = createRef();
    renderMap({ ref });

    ref.current.moveCamera({ lat: 49.84, lng: 24.03, zoom: 12 });

    expect(jest.requireMock('react-native-maps').animateToRegion).toHaveBeenCalledWith(
      expect.objectContaining({ latitude: 49.84, longitude: 24.03 }),
    );
  });
});

describe('NativePager', () => {
  it('reports the index of the selected page', () => {
    const onPageChange = jest.fn();
    render(<NativePager onPageChange={onPageChange} />);

    fireEvent(screen.getByTestId('pager'), 'pageSelected', { nativeEvent: { position: 2 } });

    expect(onPageChange).toHaveBeenCalledWith(2);
  });
});

describe('nativePhotoEditor', () => {
  const CROP_OPTIONS = { width: 400, height: 300 };

  it('reports a denied camera permission', async () => {
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

    expect(await nativePhotoEditor.requestPermission('camera')).toBe(false);
  });

  it.each(['/cropped.jpg', 'file:///cropped.jpg'])(
    'returns a file URI for the path %s',
    async (path) => {
      openCropper.mockResolvedValueOnce({ path });

      expect(await nativePhotoEditor.cropImage('file:///photo.jpg', CROP_OPTIONS)).toBe(
        'file:///cropped.jpg',
      );
    },
  );

  it('returns null when cropping is cancelled', async () => {
    openCropper.mockRejectedValueOnce(Object.assign(new Error(), { code: 'E_PICKER_CANCELLED' }));

    expect(await nativePhotoEditor.cropImage('file:///photo.jpg', CROP_OPTIONS)).toBeNull();
  });

  it('limits both sides when it compresses', async () => {
    await nativePhotoEditor.compressImage('file:///photo.jpg', {
      maxSidePixels: 1600,
      quality: 0.8,
    });

    expect(ImageCompressor.compress).toHaveBeenCalledWith(
      'file:///photo.jpg',
      expect.objectContaining({ maxWidth: 1600, maxHeight: 1600, quality: 0.8 }),
    );
  });
});

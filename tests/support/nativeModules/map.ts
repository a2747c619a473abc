jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const animateToRegion = jest.fn();

  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion }));
    return createElement(View, props);
  }

  const Marker = jest.fn((props) => createElement(View, { accessible: true, ...props }));
  return { __esModule: true, default: MapView, Marker, animateToRegion };
});

// By default the permission is denied, so the search origin never changes during a test.
jest.mock('expo-location', () => ({
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'denied', granted: false })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'denied', granted: false })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 46.48, longitude: 30.74 } })),
}));

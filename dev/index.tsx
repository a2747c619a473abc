import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import type { NativeAdapters } from '@/adapters/types';
import { App } from '@/app/App';
import { initializeApp } from '@/app/initializeApp';
import { navigationRef } from '@/app/navigation/navigationRef';

import { apiUrl, isEndToEndTest } from './settings';
import { TestLoginPicker } from './TestLoginPicker';

// Only one side may be evaluated: several native libraries crash on import in a browser.
const adapters: NativeAdapters =
  Platform.OS === 'web'
    ? require('./web/webAdapters').webAdapters
    : require('@/adapters/nativeAdapters').nativeAdapters;

// Lets the screenshot suite open a screen by name.
if (isEndToEndTest) Object.assign(globalThis, { navigationRef });

initializeApp(adapters, apiUrl);
registerRootComponent(() => (
  <App adapters={adapters}>{!isEndToEndTest && <TestLoginPicker />}</App>
));

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import type { NativeAdapters } from '@/adapters/types';
import { App } from '@/app/App';
import { initializeApp } from '@/app/initializeApp';

import { apiUrl, isEndToEndTest } from './settings';
import { TestControls } from './TestControls';
import { TestLoginPicker } from './TestLoginPicker';

// Only one side may be evaluated: several native libraries crash on import in a browser.
const adapters: NativeAdapters =
  Platform.OS === 'web'
    ? require('./web/webAdapters').webAdapters
    : require('@/adapters/nativeAdapters').nativeAdapters;

initializeApp(adapters, apiUrl);
registerRootComponent(() => (
  <App adapters={adapters}>{isEndToEndTest ? <TestControls /> : <TestLoginPicker />}</App>
));

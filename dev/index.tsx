import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';
import { Platform } from 'react-native';

import type { NativeAdapters } from '@/adapters/types';
import { App } from '@/app/App';
import { initializeApp } from '@/app/initializeApp';

import { apiUrl, isEndToEndTest } from './settings';
import { TestControls } from './TestControls';
import { TestLoginPicker } from './TestLoginPicker';

// Several native libraries cannot be bundled for a browser. Metro's development server follows
// every `require`, but builds an `import()` only when it runs.
function loadAdapters(): Promise<NativeAdapters> {
  return Platform.OS === 'web'
    ? import('./web/webAdapters').then(({ webAdapters }) => webAdapters)
    : import('./phoneAdapters').then(({ nativeAdapters }) => nativeAdapters);
}

const adaptersPromise = loadAdapters().then((adapters) => {
  initializeApp(adapters, apiUrl);
  return adapters;
});

function DevelopmentApp(): ReactElement {
  const adapters = use(adaptersPromise);
  return <App adapters={adapters}>{isEndToEndTest ? <TestControls /> : <TestLoginPicker />}</App>;
}

registerRootComponent(() => (
  <Suspense>
    <DevelopmentApp />
  </Suspense>
));

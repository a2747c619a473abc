import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { nativeAdapters } from '@/adapters/nativeAdapters';
import { App } from '@/app/App';
import { initializeApp } from '@/app/initializeApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

initializeApp(nativeAdapters, apiUrl);
registerRootComponent(() => createElement(App, { adapters: nativeAdapters }));

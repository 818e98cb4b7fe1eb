import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createApp } from '@/createApp';
import { browserAdapters } from './standIns/browserAdapters';
import { FontScaleProvider } from './standIns/fontScale/FontScaleProvider';

const App = createApp(browserAdapters);

registerRootComponent(() => createElement(FontScaleProvider, null, createElement(App)));

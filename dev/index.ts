import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';
import { browserAdapters } from './standIns/browserAdapters';

registerRootComponent(createApp(browserAdapters));

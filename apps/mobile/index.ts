import { registerRootComponent } from 'expo';
import { createApp } from './createApp';
import { createNativeAdapters } from './nativeAdapters';

registerRootComponent(createApp(createNativeAdapters(process.env.EXPO_PUBLIC_API_URL)));

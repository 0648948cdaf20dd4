import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';

import type { AppConfiguration } from '@/adapters';
import { createNativeAdapters } from '@/adapters/native/createNativeAdapters';
import { App } from '@/App';
import { createAppServices } from '@/createAppServices';
import { runDetached } from '@/utils';

runDetached('preventAutoHideAsync', preventAutoHideAsync());

// app.config.ts validates the configuration at build time.
const configuration: AppConfiguration = Constants.expoConfig?.extra?.configuration;

// Created at module scope, because a background task runs the services with no component mounted.
const services = createAppServices(createNativeAdapters(configuration));

function Root(): ReactElement {
  return createElement(App, { services, onReady: hideSplashScreen });
}

registerRootComponent(Root);

/** The development entry for a phone: native adapters, with simulated beacons, position and clock. */
import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';

import { App } from '@/App';
import { DesignTokensProvider } from '@/theme';

import { startPhoneApp } from './startPhoneApp';
import { SimulatorOverlay } from '../simulator/overlay/SimulatorOverlay';
import { SimulatorContext } from '../simulator/simulatorContext';

const startup = startPhoneApp();

function PhoneApp(): ReactElement {
  const { services, controller } = use(startup);
  return (
    <SimulatorContext value={controller}>
      <App services={services} />
      <SimulatorOverlay hasHandle />
    </SimulatorContext>
  );
}

function PhoneRoot(): ReactElement {
  return (
    <DesignTokensProvider>
      <Suspense>
        <PhoneApp />
      </Suspense>
    </DesignTokensProvider>
  );
}

registerRootComponent(PhoneRoot);

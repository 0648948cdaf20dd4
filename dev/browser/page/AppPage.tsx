import type { CSSProperties, ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { type StoreApi, useStore } from 'zustand';

import { App } from '@/App';

import { StartupNotice } from './StartupNotice';
import { SimulatorOverlay } from '../../simulator/overlay/SimulatorOverlay';
import { SimulatorContext } from '../../simulator/simulatorContext';
import type { StartupState } from '../startBrowserApp';

/** react-native-web appends each modal to the body with a z-index of 9999. */
const OVERLAY_STYLE: CSSProperties = {
  position: 'fixed',
  inset: 0,
  zIndex: 10_000,
  pointerEvents: 'none',
};

interface AppPageProps {
  startupStore: StoreApi<StartupState>;
  hasHandle: boolean;
}

/** The app, filling its window, beneath the simulated system's interface. */
export function AppPage({ startupStore, hasHandle }: AppPageProps): ReactElement | null {
  const state = useStore(startupStore);
  switch (state.status) {
    case 'starting':
      return null;
    case 'blocked':
      return (
        <StartupNotice
          icon="browsers-outline"
          title="Yamabiko is open in another tab"
          message="Its database works in one tab at a time. Close the other tab, and the app starts here."
        />
      );
    case 'failed':
      return (
        <StartupNotice
          icon="warning-outline"
          title="Yamabiko could not start"
          message={
            isSecureContext
              ? state.errorMessage
              : 'Browser storage needs a secure address. Open this page on localhost or over HTTPS.'
          }
        />
      );
    case 'running':
      return (
        <SimulatorContext value={state.controller}>
          <App services={state.services} />
          {createPortal(
            <div style={OVERLAY_STYLE}>
              <SimulatorOverlay hasHandle={hasHandle} />
            </div>,
            document.body,
          )}
        </SimulatorContext>
      );
  }
}

/** Passes the simulator's controller from the app's same-origin iframe to the page around it. */
import { useEffect, useState } from 'react';

import type { SimulatorController } from '../../simulator/simulatorController';

const EVENT_TYPE = 'simulatorcontroller';

export function publishController(controller: SimulatorController): void {
  window.parent.dispatchEvent(new CustomEvent(EVENT_TYPE, { detail: controller }));
}

/** Null until the app in the iframe has started. It changes when the iframe reloads. */
export function usePublishedController(): SimulatorController | null {
  const [controller, setController] = useState<SimulatorController | null>(null);
  useEffect(() => {
    const handleEvent = (event: Event): void =>
      setController((event as CustomEvent<SimulatorController>).detail);
    window.addEventListener(EVENT_TYPE, handleEvent);
    return () => window.removeEventListener(EVENT_TYPE, handleEvent);
  }, []);
  return controller;
}

/** Mounts the whole app under Jest, and acts on it as a user. */
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { AppServices } from '@/createAppServices';

import { flushPromises } from './fakes';

/** Runs `action`, then waits for the promises and renders that it causes. */
export async function performAction(action: () => unknown) {
  await act(async () => {
    await action();
    await flushPromises();
  });
  // The tab navigator ends a transition with a 16 ms timer and then a 32 ms timer.
  await act(async () => {
    await waitForTimeout(20);
    await waitForTimeout(35);
  });
}

export async function renderApp(services: AppServices) {
  render(<App services={services} />);
  await performAction(flushPromises);
}

/** Presses the control whose accessibility label matches. */
export async function pressControl(label: string | RegExp) {
  const control = await screen.findByLabelText(label);
  await performAction(() => fireEvent.press(control));
}

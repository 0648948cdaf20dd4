import type { AppLifecycle } from '@/adapters';

import { getFailureReason, type PackFailureReason } from '../domain/packInstallError';

const INTERRUPTION_REASONS: readonly PackFailureReason[] = ['connection', 'timeout'];

function waitUntilActive(appLifecycle: AppLifecycle): Promise<void> {
  return new Promise((resolve) => {
    if (appLifecycle.getState() === 'active') return resolve();
    const unsubscribe = appLifecycle.subscribe((state) => {
      if (state !== 'active') return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Both systems drop the connections of an app in the background. An attempt that lost its
 * connection after the app had been there is repeated in the foreground, instead of rejecting.
 */
export async function resumeAfterBackground(
  appLifecycle: AppLifecycle,
  signal: AbortSignal,
  attemptInstall: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  let wasInBackground = false;
  const unsubscribe = appLifecycle.subscribe((state) => {
    wasInBackground ||= state === 'background';
  });
  try {
    return await attemptInstall(signal);
  } catch (error) {
    const isInterruption =
      wasInBackground && INTERRUPTION_REASONS.includes(getFailureReason(error));
    if (signal.aborted || !isInterruption) throw error;
  } finally {
    unsubscribe();
  }
  await waitUntilActive(appLifecycle);
  return resumeAfterBackground(appLifecycle, signal, attemptInstall);
}

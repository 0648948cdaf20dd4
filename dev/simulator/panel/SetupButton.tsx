import { type ReactElement, useState } from 'react';

import { AppText, Button } from '@/components/ui';

import { useSimulator } from '../simulatorContext';

/** Skips onboarding with every permission granted, and installs the pack. */
export function SetupButton(): ReactElement {
  const { completeSetup } = useSimulator();
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');

  function runSetup(): void {
    setStatus('running');
    completeSetup().then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  }

  return (
    <>
      <Button
        isCompact
        variant="outlined"
        label="Do step 1 for me"
        icon="flash-outline"
        isBusy={status === 'running'}
        onPress={runSetup}
      />
      {status === 'failed' && (
        <AppText role="alert" variant="caption" color="error">
          The download failed. Check that Network is on and the server is running.
        </AppText>
      )}
    </>
  );
}

import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui';
import { runDetached } from '@/utils';

import { ControlRow } from './PanelCard';
import { useSimulator } from '../simulatorContext';

/** Erases all data after a second, confirming press. */
export function ResetControl(): ReactElement {
  const { resetState } = useSimulator();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <ControlRow>
      {isConfirming && (
        <Button
          isCompact
          variant="destructive"
          label="Erase all app data"
          onPress={() => runDetached('resetState', resetState())}
        />
      )}
      <Button
        isCompact
        variant="outlined"
        label={isConfirming ? 'Cancel' : 'Reset'}
        icon={isConfirming ? undefined : 'trash-outline'}
        onPress={() => setIsConfirming(!isConfirming)}
      />
    </ControlRow>
  );
}

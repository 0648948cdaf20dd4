import { useFocusEffect } from '@react-navigation/native';
import type { Call } from '@yamabiko/schema';
import { type ReactElement, useCallback } from 'react';
import { useStore } from 'zustand';

import { Button, Card } from '@/components/ui';
import { useAppServices } from '@/context';
import { localizeField, useLanguage, useLocalizedStrings } from '@/i18n';
import { runDetached } from '@/utils';

import { CALL_STRINGS } from '../strings';

export function CallPlayerCard({ calls }: { calls: readonly Call[] }): ReactElement {
  const { callPlayer } = useAppServices();
  const { playingCallId } = useStore(callPlayer.store);
  const strings = useLocalizedStrings(CALL_STRINGS);
  const language = useLanguage();
  useFocusEffect(useCallback(() => callPlayer.stopPlayback, [callPlayer]));
  return (
    <Card title={strings.calls}>
      {calls.map((call) => {
        const label = localizeField(call, 'label', language);
        return call.id === playingCallId ? (
          <Button
            key={call.id}
            icon="pause"
            label={label}
            accessibilityLabel={strings.formatPauseLabel(label)}
            onPress={callPlayer.stopPlayback}
          />
        ) : (
          <Button
            key={call.id}
            icon="play"
            label={label}
            accessibilityLabel={strings.formatPlayLabel(label)}
            onPress={() => runDetached('playCall', callPlayer.playCall(call))}
          />
        );
      })}
    </Card>
  );
}

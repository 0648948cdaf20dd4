import type { Call } from '@yamabiko/schema';
import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/ui';
import { useAppServices } from '@/context';
import { SPACING } from '@/theme';

import { CallRow } from './CallRow';
import { CallTimeline } from './CallTimeline';
import { PlaybackNote } from './PlaybackNote';
import { TransportControls } from './TransportControls';
import { useOpenCalls } from '../hooks/useOpenCalls';

/** The player for one bird. `calls` is not empty, and keeps its identity between renders. */
export function CallPlayerCard({ calls }: { calls: readonly Call[] }): ReactElement {
  const selectedCall = useStore(
    useAppServices().callPlayer.store,
    (state) => calls.find((call) => call === state.selectedCall) ?? calls[0],
  );
  // Starting the new clip's sound takes priority over drawing its spectrogram.
  const timelineCall = useDeferredValue(selectedCall);
  useOpenCalls(calls);
  return (
    <Card style={styles.card}>
      <TransportControls call={selectedCall} />
      <View>
        <CallTimeline call={timelineCall} />
        <PlaybackNote />
      </View>
      <View style={styles.list}>
        {calls.map((call) => (
          <CallRow key={call.id} call={call} isSelected={call === selectedCall} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  list: { marginHorizontal: -SPACING.md },
});

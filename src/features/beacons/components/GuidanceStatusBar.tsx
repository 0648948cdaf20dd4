import type { Area } from '@yamabiko/schema';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StatusLine } from '@/components/ui';

import { useGuidanceStatus } from '../hooks/useGuidanceStatus';

export function GuidanceStatusBar({ area }: { area: Area }): ReactElement | null {
  return area.hasBeacons ? <GuidanceStatusLine areaId={area.id} /> : null;
}

function GuidanceStatusLine({ areaId }: { areaId: string }): ReactElement {
  return <StatusLine {...useGuidanceStatus(areaId)} style={styles.line} />;
}

// Without an action the line is not a touch target, and the map gets the spare height.
const styles = StyleSheet.create({ line: { minHeight: 0 } });

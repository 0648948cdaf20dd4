import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InsetLinkRow } from '@/components/InsetLinkRow';
import { AppText } from '@/components/ui';
import {
  computeDistanceAheadM,
  type CoursePoint,
  formatDistance,
  type RoutePosition,
} from '@/features/walk';
import { localizeField, useLanguage } from '@/i18n';
import { SPACING } from '@/theme';

import { PointNumber } from './PointNumber';
import { MAP_STRINGS } from '../strings';

interface PointRowProps {
  point: CoursePoint;
  /** The distance is from here, or from the start when it is null. */
  position: RoutePosition | null;
  onPress(pointId: string): void;
}

export function PointRow({ point, position, onPress }: PointRowProps): ReactElement {
  const language = useLanguage();
  const title = localizeField(point, 'title', language);
  const distanceM = position ? computeDistanceAheadM(point, position) : point.offsetsM[0];
  const distanceText =
    distanceM === null ? MAP_STRINGS[language].passed : formatDistance(distanceM);
  return (
    <InsetLinkRow
      accessibilityLabel={`${point.number}. ${title}, ${distanceText}`}
      onPress={() => onPress(point.id)}
    >
      <PointNumber number={point.number} size={28} />
      <View style={styles.text}>
        <View style={styles.names}>
          <AppText variant="rowTitle">{title}</AppText>
          {title !== point.title && (
            <AppText variant="caption" color="secondaryText">
              {point.title}
            </AppText>
          )}
        </View>
        <AppText variant="detail" color="secondaryText">
          {distanceText}
        </AppText>
      </View>
    </InsetLinkRow>
  );
}

const styles = StyleSheet.create({
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  names: { flexGrow: 1, flexBasis: 120 },
});

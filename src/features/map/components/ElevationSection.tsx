import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { getElevationM, getRemainingAscentM, getStartPosition } from '@/features/walk';
import { useLocalizedStrings } from '@/i18n';
import { ICON_SIZES, SPACING } from '@/theme';

import { ElevationChart, type ElevationChartProps } from './ElevationChart';
import { formatElevation } from '../formatters';
import { MAP_STRINGS } from '../strings';

export function ElevationSection(props: ElevationChartProps): ReactElement {
  const { course, profile, position } = props;
  const strings = useLocalizedStrings(MAP_STRINGS);
  const totalAscentM = getRemainingAscentM(
    profile,
    getStartPosition(course.route, position?.direction),
  );
  return (
    <View>
      <View style={styles.heading}>
        <AppText role="heading" variant="label">
          {strings.elevation}
        </AppText>
        {position && (
          <AppText variant="badge" color="information">
            {strings.formatCurrentElevation(
              formatElevation(getElevationM(profile, position.offsetM)),
            )}
          </AppText>
        )}
        <View style={styles.ascent}>
          <Icon name="trending-up" size={ICON_SIZES.caption} color="secondaryText" />
          <AppText variant="badge" color="secondaryText">
            {strings.formatAscent(formatElevation(totalAscentM))}
          </AppText>
        </View>
      </View>
      <ElevationChart {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  ascent: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginLeft: 'auto' },
});

import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, Text, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui';
import { TEXT_STYLES } from '@/theme';

interface StatisticProps {
  label: string;
  /** Its numbers are set large, and its units small. */
  value: string;
  style?: StyleProp<ViewStyle>;
}

const UNIT_PATTERN = /([^\d.,]+)/;

export function Statistic({ label, value, style }: StatisticProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={style}>
      <AppText variant="header">
        {value.split(UNIT_PATTERN).map((part, index) =>
          UNIT_PATTERN.test(part) ? (
            <Text key={index} style={styles.unit}>
              {part}
            </Text>
          ) : (
            part
          ),
        )}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ unit: { fontSize: TEXT_STYLES.badge.fontSize } });

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, type IconName } from '@/components/ui';
import { type ColorRole, SPACING } from '@/theme';

interface PanelCardProps {
  title: string;
  icon: IconName;
  iconColor?: ColorRole;
  /** A current value, shown at the end of the title row. */
  valueText?: string;
  children: ReactNode;
}

export function PanelCard({
  title,
  icon,
  iconColor = 'actionText',
  valueText,
  children,
}: PanelCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name={icon} color={iconColor} />
        <AppText role="heading" aria-level={2} variant="rowTitle">
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText" style={styles.value}>
          {valueText}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

/** Lays out buttons or chips side by side, and wraps them. */
export function ControlRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.controlRow}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1, textAlign: 'right' },
  controlRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { defineThemedStyles, ICON_SIZES, RADII, SPACING, useThemedStyles } from '@/theme';

interface WalkStep {
  title: string;
  instruction: string;
  isDone: boolean;
}

/** A checklist that highlights the first step that is not done. */
export function WalkSteps({ steps }: { steps: readonly WalkStep[] }): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const currentIndex = steps.findIndex((step) => !step.isDone);
  return (
    <View role="list" style={styles.list}>
      {steps.map(({ title, instruction, isDone }, index) => (
        <View
          key={title}
          role="listitem"
          style={[styles.step, index === currentIndex && styles.currentStep]}
        >
          <View
            role="img"
            aria-label={isDone ? 'Done' : `Step ${index + 1}`}
            style={[styles.marker, isDone && styles.doneMarker]}
          >
            {isDone ? (
              <Icon name="checkmark" size={ICON_SIZES.caption} color="onAction" />
            ) : (
              <AppText variant="badge">{index + 1}</AppText>
            )}
          </View>
          <View style={styles.text}>
            <AppText variant="label">{title}</AppText>
            <AppText
              variant="caption"
              color={index === currentIndex ? 'primaryText' : 'secondaryText'}
            >
              {instruction}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  step: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: 190,
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.insetBackground,
  },
  currentStep: { borderColor: colors.actionText, backgroundColor: colors.actionTint },
  marker: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
  },
  doneMarker: { borderColor: colors.actionBackground, backgroundColor: colors.actionBackground },
  text: { flex: 1, gap: 2 },
}));

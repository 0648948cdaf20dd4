import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Illustration, type IllustrationName, Logo } from '@/components/artwork';
import { AppText, Card, Screen, ScrollPage } from '@/components/ui';
import { PERMISSION_NAMES } from '@/features/permissions';
import { COMMON_STRINGS, useLanguage } from '@/i18n';
import { defineThemedStyles, RADII, SPACING, useThemedStyles } from '@/theme';

import { ONBOARDING_STRINGS } from '../strings';

const STEP_NAMES = ['welcome', ...PERMISSION_NAMES] satisfies IllustrationName[];
/** In a lower window, the illustration and the spacing shrink to keep the buttons in view. */
const MIN_REGULAR_HEIGHT = 740;

interface OnboardingPageProps {
  stepName: (typeof STEP_NAMES)[number];
  title: string;
  message: string;
  /** The step's controls. */
  children: ReactNode;
}

export function OnboardingPage({
  stepName,
  title,
  message,
  children,
}: OnboardingPageProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const language = useLanguage();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const stepNumber = STEP_NAMES.indexOf(stepName) + 1;
  return (
    <Screen
      title={COMMON_STRINGS[language].appName}
      titleIcon={<Logo />}
      hasBackButton={stepNumber > 1}
    >
      <ScrollPage contentContainerStyle={styles.page}>
        <Card style={[styles.card, !isCompact && styles.regularCard]}>
          <Illustration name={stepName} size={isCompact ? 104 : 200} />
          <AppText role="heading" variant={isCompact ? 'section' : 'title'} isCentered>
            {title}
          </AppText>
          <AppText variant={isCompact ? 'detail' : 'body'} color="secondaryText" isCentered>
            {message}
          </AppText>
          <View style={styles.controls}>{children}</View>
        </Card>
        <View
          accessible
          role="img"
          aria-label={ONBOARDING_STRINGS[language].formatStep(stepNumber, STEP_NAMES.length)}
          style={styles.dots}
        >
          {STEP_NAMES.map((name) => (
            <View key={name} style={[styles.dot, name === stepName && styles.currentDot]} />
          ))}
        </View>
      </ScrollPage>
    </Screen>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  page: { justifyContent: 'center', maxWidth: 460 },
  card: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
  regularCard: { gap: SPACING.lg, minHeight: 560, padding: SPACING.xxl },
  controls: { alignSelf: 'stretch', gap: SPACING.md, marginTop: 'auto', paddingTop: SPACING.sm },
  dots: { flexDirection: 'row', alignSelf: 'center', gap: SPACING.sm },
  dot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.controlBorder },
  currentDot: { width: 24, backgroundColor: colors.actionText },
}));

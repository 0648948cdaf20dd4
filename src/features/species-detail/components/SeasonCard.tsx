import type { Species } from '@yamabiko/schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Badge, Card, Icon } from '@/components/ui';
import { useCurrentMonth } from '@/features/content-pack/ui';
import { formatMonth, useLanguage } from '@/i18n';
import { defineThemedStyles, ICON_SIZES, SPACING, useThemedStyles } from '@/theme';

import { formatSeason, MONTHS } from '../domain/speciesFacts';
import { SPECIES_DETAIL_STRINGS } from '../strings';

export function SeasonCard({ species }: { species: Species }): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const language = useLanguage();
  const strings = SPECIES_DETAIL_STRINGS[language];
  const currentMonth = useCurrentMonth();
  const isInSeason = (month: number): boolean => species.seasonMonths.includes(month);
  return (
    <Card title={strings.season[species.kind]}>
      <View style={styles.summary}>
        <AppText style={styles.summaryText}>{formatSeason(species.seasonMonths, language)}</AppText>
        {isInSeason(currentMonth) ? (
          <Badge tone="action" label={strings.inSeason} />
        ) : (
          <Badge label={strings.outOfSeason} />
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={`${strings.thisMonth}: ${formatMonth(currentMonth, language, 'long')}`}
        style={styles.bar}
      >
        {MONTHS.map((month) => (
          <View key={month} style={styles.month}>
            <View style={[styles.cell, isInSeason(month) && styles.seasonCell]}>
              {/* Twelve columns leave no room to scale; the summary above carries the same facts. */}
              <AppText
                variant={isInSeason(month) ? 'badge' : 'caption'}
                color={isInSeason(month) ? 'onAction' : 'secondaryText'}
                allowFontScaling={false}
              >
                {language === 'ja' ? month : formatMonth(month, language)[0]}
              </AppText>
            </View>
            {month === currentMonth && (
              <>
                <Icon name="caret-up" size={ICON_SIZES.caption} />
                <AppText
                  variant="badge"
                  isCentered
                  maxFontSizeMultiplier={1.5}
                  style={styles.marker}
                >
                  {strings.now}
                </AppText>
              </>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  summaryText: { flexShrink: 1 },
  bar: { flexDirection: 'row', gap: SPACING.xs / 2 },
  month: { flex: 1, alignItems: 'center' },
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: SPACING.xs,
    backgroundColor: colors.insetBackground,
  },
  seasonCell: { backgroundColor: colors.actionBackground },
  marker: { width: 56 },
}));

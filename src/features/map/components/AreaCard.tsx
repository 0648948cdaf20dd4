import type { Area } from '@yamabiko/schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Badge, Icon, type IconName, Touchable } from '@/components/ui';
import { PackPhoto, useCatalog } from '@/features/content-pack/ui';
import { PROGRESS_STRINGS } from '@/features/walk';
import { useCurrentWalk } from '@/features/walk/ui';
import { COMMON_STRINGS, formatKilometers, localizeField, useLanguage } from '@/i18n';
import { defineThemedStyles, ICON_SIZES, RADII, SHADOWS, SPACING, useThemedStyles } from '@/theme';

import { MAP_STRINGS } from '../strings';

export function AreaCard({ area, onPress }: { area: Area; onPress(): void }): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const language = useLanguage();
  const strings = MAP_STRINGS[language];
  const walk = useCurrentWalk();
  const pointCount = useCatalog()?.listAreaPoints(area.id).length;
  const name = localizeField(area, 'name', language);
  const beaconLabel = area.hasBeacons ? strings.hasBeacons : strings.hasNoBeacons;
  const walkLabel =
    walk?.areaId === area.id ? PROGRESS_STRINGS[language].walkStatuses[walk.status] : null;
  const facts: { icon: IconName; text: string }[] = [
    { icon: 'walk-outline', text: formatKilometers(area.lengthKm) },
    { icon: 'time-outline', text: COMMON_STRINGS[language].formatMinutes(area.durationMin) },
  ];
  if (pointCount)
    facts.push({ icon: 'location-outline', text: strings.formatPointCount(pointCount) });

  return (
    <Touchable
      aria-label={[name, ...facts.map(({ text }) => text), beaconLabel, walkLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress()}
      style={styles.card}
    >
      <PackPhoto photoId={area.coverPhotoId} style={styles.cover} />
      <View style={styles.badges}>
        {walkLabel !== null && <Badge tone="action" icon="walk" label={walkLabel} />}
        {area.hasBeacons ? (
          <Badge tone="accent" icon="radio" label={beaconLabel} />
        ) : (
          <Badge tone="onPhoto" label={beaconLabel} />
        )}
      </View>
      <View style={styles.caption}>
        <View>
          <AppText variant="section">{name}</AppText>
          {name !== area.name && (
            <AppText variant="detail" color="secondaryText">
              {area.name}
            </AppText>
          )}
        </View>
        <View style={styles.facts}>
          {facts.map(({ icon, text }) => (
            <View key={icon} style={styles.fact}>
              <Icon name={icon} size={ICON_SIZES.inline} color="actionText" />
              <AppText variant="label" style={styles.factText}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceBackground,
    boxShadow: SHADOWS.card,
  },
  cover: { aspectRatio: 16 / 9 },
  badges: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  caption: { gap: SPACING.sm, paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  factText: { flexShrink: 1 },
}));

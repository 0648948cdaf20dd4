import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui';
import { formatInteger } from '@/i18n';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme';

interface ListSection<Item> {
  title: string;
  items: readonly Item[];
}

type ListEntry<Item> = ({ type: 'heading' } & ListSection<Item>) | { type: 'row'; item: Item };

interface SectionedListProps<Item> {
  sections: readonly ListSection<Item>[];
  renderRow(item: Item): ReactElement;
}

/** A page of headed sections that mounts only the rows in view. */
export function SectionedList<Item>({
  sections,
  renderRow,
}: SectionedListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const entries = useMemo(
    () =>
      sections.flatMap((section): ListEntry<Item>[] => [
        { type: 'heading', ...section },
        ...section.items.map((item) => ({ type: 'row' as const, item })),
      ]),
    [sections],
  );
  return (
    <FlashList
      tabIndex={0}
      data={entries}
      getItemType={(entry) => entry.type}
      contentContainerStyle={{ paddingBottom: SPACING.lg + insets.bottom }}
      renderItem={({ item: entry }) =>
        entry.type === 'row' ? (
          <View style={styles.entry}>{renderRow(entry.item)}</View>
        ) : (
          <View style={[styles.entry, styles.heading]}>
            <AppText role="heading" variant="section" style={styles.title}>
              {entry.title}
            </AppText>
            <AppText variant="detail" color="secondaryText">
              {formatInteger(entry.items.length)}
            </AppText>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  entry: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.lg },
  title: { flex: 1 },
});

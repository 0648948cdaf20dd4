import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING, TEXT_STYLES } from '@/theme';

import { AppText } from './AppText';

/** Navigation bars on both platforms stop scaling before body text does. */
const MAX_TITLE_SCALE = 1.3;
const HEADER_SIDE_WIDTH = SPACING.lg + MIN_TOUCH_TARGET + SPACING.sm;
/** The mean advance of an ASCII character in the bold font. A Japanese character takes 1 em. */
const ASCII_WIDTH_EM = 0.64;

function estimateWidthEm(text: string): number {
  return [...text].reduce(
    (widthEm, character) => widthEm + (character <= '~' ? ASCII_WIDTH_EM : 1),
    0,
  );
}

/** One line at the header size, or up to two smaller lines for a title that would not fit. */
export function HeaderTitle({ title }: { title: string }): ReactElement {
  const { fontScale, width } = useWindowDimensions();
  const fontSize = TEXT_STYLES.header.fontSize * Math.min(fontScale, MAX_TITLE_SCALE);
  const isLong = estimateWidthEm(title) * fontSize > width - 2 * HEADER_SIDE_WIDTH;
  return (
    <AppText
      role="heading"
      variant={isLong ? 'rowTitle' : 'header'}
      color="onHeader"
      isCentered
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_TITLE_SCALE}
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });

import { MAX_RATING, MIN_RATING } from '@yamabiko/schema';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/ui';
import { useLocalizedStrings } from '@/i18n';
import { SPACING } from '@/theme';

import { SURVEY_STRINGS } from '../strings';

const STAR_SIZE = 40;
const RATINGS = Array.from(
  { length: MAX_RATING - MIN_RATING + 1 },
  (_value, index) => MIN_RATING + index,
);

interface RatingInputProps {
  accessibilityLabel: string;
  selectedRating: number | null;
  onChange(rating: number): void;
}

export function RatingInput({
  accessibilityLabel,
  selectedRating,
  onChange,
}: RatingInputProps): ReactElement {
  const strings = useLocalizedStrings(SURVEY_STRINGS);
  return (
    <View style={styles.input}>
      <View role="radiogroup" aria-label={accessibilityLabel} style={styles.stars}>
        {RATINGS.map((rating) => {
          const isFilled = selectedRating !== null && rating <= selectedRating;
          return (
            <Touchable
              key={rating}
              role="radio"
              aria-label={strings.formatRating(rating)}
              aria-checked={rating === selectedRating}
              onPress={() => onChange(rating)}
              style={styles.star}
            >
              <Icon
                name={isFilled ? 'star' : 'star-outline'}
                size={STAR_SIZE}
                color={isFilled ? 'warning' : 'secondaryText'}
              />
            </Touchable>
          );
        })}
      </View>
      <AppText variant="detail" color="secondaryText" isCentered>
        {selectedRating === null ? strings.notRated : strings.formatRating(selectedRating)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { alignItems: 'center', gap: SPACING.xs },
  stars: { flexDirection: 'row', width: '100%', maxWidth: 290 },
  star: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

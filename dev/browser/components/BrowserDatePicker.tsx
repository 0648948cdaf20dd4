import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/adapters';
import { MIN_TOUCH_TARGET, RADII, SPACING, TEXT_STYLES, useDesignTokens } from '@/theme';

export function BrowserDatePicker({
  value,
  onChange,
  accessibilityLabel,
  isInvalid,
}: DatePickerProps): ReactElement {
  const { colors, scheme } = useDesignTokens();
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      aria-invalid={isInvalid}
      value={value}
      // Limits the year field to four digits.
      max="9999-12-31"
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        minHeight: MIN_TOUCH_TARGET,
        padding: SPACING.md,
        border: `1px solid ${isInvalid ? colors.error : colors.controlBorder}`,
        borderRadius: RADII.control,
        backgroundColor: colors.insetBackground,
        color: colors.primaryText,
        colorScheme: scheme,
        fontFamily: TEXT_STYLES.body.fontFamily,
        fontSize: TEXT_STYLES.body.fontSize,
      }}
    />
  );
}

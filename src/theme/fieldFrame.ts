import type { ViewStyle } from 'react-native';

import type { ColorTokens } from './colors';
import { RADII } from './scales';

type FieldFrame = Pick<
  ViewStyle,
  'borderRadius' | 'borderWidth' | 'borderColor' | 'backgroundColor'
>;

/** The outline and fill that every input field shares. */
export function buildFieldFrame(colors: ColorTokens): FieldFrame {
  return {
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.insetBackground,
  };
}

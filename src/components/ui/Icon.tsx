import Ionicons from '@expo/vector-icons/Ionicons';
import { type ComponentProps, memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { type ColorRole, ICON_SIZES, useDesignTokens } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'] | 'bird' | 'bird-outline';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** A decorative glyph. The control that contains it supplies the accessibility label. */
export const Icon = memo(function Icon({
  name,
  size = ICON_SIZES.row,
  color = 'primaryText',
}: IconProps): ReactElement {
  const colorValue = useDesignTokens().colors[color];
  if (name === 'bird' || name === 'bird-outline') {
    return <BirdGlyph size={size} colorValue={colorValue} isFilled={name === 'bird'} />;
  }
  return <Ionicons aria-hidden name={name} size={size} color={colorValue} />;
});

const BIRD_BODY_PATH =
  'M22.6 7.2 19.9 8.3C20.2 14 17 17.8 11.8 17.8 10 17.8 8.5 17.5 7.2 16.9L1.5 18.3 12.3 6.9C12.7 4.8 14.2 3.4 16.1 3.4 17.8 3.4 19.1 4.4 19.6 6Z';
const BIRD_EYE_PATH = 'M16.4 5.9a1 1 0 1 0 0 2 1 1 0 0 0 0-2Z';
const BIRD_WING_AND_LEGS_PATH = 'M14.6 10.6C14.2 13 12 14.4 8.6 14.4M11 18l.7 3.2M14.4 17.6l.9 3.6';

/** Ionicons has no bird, so this one is drawn at the same stroke weight. */
function BirdGlyph({
  size,
  colorValue,
  isFilled,
}: {
  size: number;
  colorValue: string;
  isFilled: boolean;
}): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      {isFilled ? (
        <Path d={BIRD_BODY_PATH + BIRD_EYE_PATH} fill={colorValue} fillRule="evenodd" />
      ) : (
        <Circle cx={16.4} cy={6.9} r={0.9} fill={colorValue} />
      )}
      <Path
        d={BIRD_BODY_PATH + BIRD_WING_AND_LEGS_PATH}
        fill="none"
        stroke={colorValue}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

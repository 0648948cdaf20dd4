import type { ReactElement } from 'react';
import type { ImageRequireSource, StyleProp, ViewStyle } from 'react-native';

import { DecorativeImage } from './DecorativeImage';

const SCENERY_SOURCES = {
  landscape: require('../../../assets/artwork/landscape.webp'),
  bird: require('../../../assets/artwork/bird.webp'),
  plant: require('../../../assets/artwork/plant.webp'),
} satisfies Record<string, ImageRequireSource>;

type SceneryName = keyof typeof SCENERY_SOURCES;

interface SceneryProps {
  name: SceneryName;
  /** Sets the box; the image has no intrinsic size. */
  style?: StyleProp<ViewStyle>;
}

/** An opaque image, cropped around its centre to cover its box. */
export function Scenery({ name, style }: SceneryProps): ReactElement {
  return <DecorativeImage source={SCENERY_SOURCES[name]} style={style} />;
}

import type { ReactElement } from 'react';
import type { ImageRequireSource } from 'react-native';

import { DecorativeImage } from './DecorativeImage';

const LOGO_SOURCE: ImageRequireSource = require('../../../assets/artwork/logo.webp');

/** The app's mark. The bitmap has 3x resolution up to a `size` of 96. */
export function Logo({ size = 24 }: { size?: number }): ReactElement {
  return <DecorativeImage source={LOGO_SOURCE} style={{ width: size, height: size }} />;
}

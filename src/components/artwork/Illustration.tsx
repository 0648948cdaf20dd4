import type { ReactElement } from 'react';
import type { ImageRequireSource } from 'react-native';

import { DecorativeImage } from './DecorativeImage';

const ILLUSTRATION_SOURCES = {
  welcome: require('../../../assets/artwork/welcome.webp'),
  location: require('../../../assets/artwork/location.webp'),
  bluetooth: require('../../../assets/artwork/bluetooth.webp'),
  notifications: require('../../../assets/artwork/notifications.webp'),
  download: require('../../../assets/artwork/download.webp'),
  noMatches: require('../../../assets/artwork/no-matches.webp'),
  noSightings: require('../../../assets/artwork/no-sightings.webp'),
  thankYou: require('../../../assets/artwork/thank-you.webp'),
  walkFinished: require('../../../assets/artwork/walk-finished.webp'),
  notFound: require('../../../assets/artwork/not-found.webp'),
  error: require('../../../assets/artwork/error.webp'),
} satisfies Record<string, ImageRequireSource>;

export type IllustrationName = keyof typeof ILLUSTRATION_SOURCES;

interface IllustrationProps {
  name: IllustrationName;
  /** Width and height in dp. The bitmaps have 3x resolution up to 200. */
  size: number;
}

/** A square scene with a transparent surround, for both colour schemes. */
export function Illustration({ name, size }: IllustrationProps): ReactElement {
  return (
    <DecorativeImage source={ILLUSTRATION_SOURCES[name]} style={{ width: size, height: size }} />
  );
}

import { type ReactElement, useCallback, useMemo, useState } from 'react';
import ImageViewing from 'react-native-image-viewing';

import type { PhotoViewerProps } from '../../photoComponents';

interface OverlayProps {
  imageIndex: number;
}

export function PhotoViewer({
  uris,
  initialIndex,
  onIndexChange,
  onClose,
  renderHeader,
  renderFooter,
}: PhotoViewerProps): ReactElement {
  // The library remounts its modal whenever `imageIndex` changes.
  const [openingIndex] = useState(initialIndex);
  const images = useMemo(() => uris.map((uri) => ({ uri })), [uris]);
  const Header = useCallback(
    ({ imageIndex }: OverlayProps) => renderHeader(imageIndex),
    [renderHeader],
  );
  const Footer = useCallback(
    ({ imageIndex }: OverlayProps) => renderFooter(imageIndex),
    [renderFooter],
  );
  return (
    <ImageViewing
      visible
      images={images}
      imageIndex={openingIndex}
      onImageIndexChange={onIndexChange}
      keyExtractor={(_image, index) => String(index)}
      onRequestClose={onClose}
      HeaderComponent={Header}
      FooterComponent={Footer}
    />
  );
}

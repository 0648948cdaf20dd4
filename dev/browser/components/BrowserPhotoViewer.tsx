import { type MouseEvent, type ReactElement, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import type { PhotoViewerProps } from '@/adapters';

import { BrowserPhotoPager } from './BrowserPhotoPager';

const ZOOM_SCALE = 2.5;

/** A click toggles the zoom, and the zoomed photo pans with the pointer. */
function ZoomablePhoto({ uri }: { uri: string }): ReactElement {
  const [zoomOrigin, setZoomOrigin] = useState<string | null>(null);
  const zoomAtPointer = (event: MouseEvent): void =>
    setZoomOrigin(`${event.clientX}px ${event.clientY}px`);
  return (
    <div
      onClick={zoomOrigin ? () => setZoomOrigin(null) : zoomAtPointer}
      onPointerMove={zoomOrigin ? zoomAtPointer : undefined}
      style={{
        height: '100%',
        overflow: 'hidden',
        cursor: zoomOrigin ? 'zoom-out' : 'zoom-in',
        touchAction: zoomOrigin ? 'none' : 'auto',
      }}
    >
      <img
        src={uri}
        alt=""
        draggable={false}
        style={{
          width: '100%',
          height: '100%',
          objectFit: 'contain',
          transform: `scale(${zoomOrigin ? ZOOM_SCALE : 1})`,
          transformOrigin: zoomOrigin ?? 'center',
        }}
      />
    </div>
  );
}

export function BrowserPhotoViewer({
  uris,
  initialIndex,
  onClose,
  renderHeader,
  renderFooter,
}: PhotoViewerProps): ReactElement {
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  return (
    <Modal transparent onRequestClose={onClose}>
      <BrowserPhotoPager
        pageIndex={photoIndex}
        onPageIndexChange={setPhotoIndex}
        style={styles.pager}
      >
        {uris.map((uri, index) => (
          <ZoomablePhoto key={index} uri={uri} />
        ))}
      </BrowserPhotoPager>
      <View style={styles.header}>{renderHeader(photoIndex)}</View>
      <View style={styles.footer}>{renderFooter(photoIndex)}</View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // The phone's viewer is black in both colour schemes.
  pager: { flex: 1, backgroundColor: 'black' },
  header: { position: 'absolute', top: 0, left: 0, right: 0 },
  footer: { position: 'absolute', bottom: 0, left: 0, right: 0 },
});

import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import type { PhotoViewerProps } from '@/adapters';
import { defineStrings, useLocalizedStrings } from '@/i18n';

import { BrowserPhotoPager } from './BrowserPhotoPager';
import { BrowserPhotoZoom } from './BrowserPhotoZoom';

const DIALOG_LABEL = defineStrings({ en: 'Photos', ja: '写真' });
const STEPS_BY_KEY: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };

export function BrowserPhotoViewer({
  uris,
  initialIndex,
  onIndexChange,
  onClose,
  renderHeader,
  renderFooter,
}: PhotoViewerProps): ReactElement {
  const dialogLabel = useLocalizedStrings(DIALOG_LABEL);
  const [photoIndex, setPhotoIndex] = useState(initialIndex);

  function showPhoto(index: number): void {
    setPhotoIndex(index);
    onIndexChange(index);
  }

  const handleKeyDown = useEffectEvent((event: KeyboardEvent): void => {
    const step = STEPS_BY_KEY[event.key];
    if (!step) return;
    event.preventDefault();
    if (uris[photoIndex + step]) showPhoto(photoIndex + step);
  });

  useEffect(() => {
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, []);

  return (
    <Modal aria-label={dialogLabel} transparent onRequestClose={onClose}>
      <BrowserPhotoPager pageIndex={photoIndex} onPageIndexChange={showPhoto} style={styles.pager}>
        {uris.map((uri, index) => (
          <BrowserPhotoZoom
            key={index}
            uri={uri}
            isVisible={index === photoIndex}
            onDismiss={onClose}
          />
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

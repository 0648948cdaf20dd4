import type { PhotoPagerProps, PhotoViewerProps } from '@/adapters';

export function FakePhotoPager({ children, pageIndex }: PhotoPagerProps) {
  return children[pageIndex];
}

export function FakePhotoViewer({ initialIndex, renderHeader, renderFooter }: PhotoViewerProps) {
  return (
    <>
      {renderHeader(initialIndex)}
      {renderFooter(initialIndex)}
    </>
  );
}

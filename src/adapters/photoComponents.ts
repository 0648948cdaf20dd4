import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A horizontal pager with one page for each child. */
export interface PhotoPagerProps {
  children: ReactElement[];
  pageIndex: number;
  onPageIndexChange(pageIndex: number): void;
  style?: StyleProp<ViewStyle>;
}

/** A full-screen viewer with zoom. It is visible while it is mounted. */
export interface PhotoViewerProps {
  uris: readonly string[];
  /** Read once, when the viewer opens. */
  initialIndex: number;
  onIndexChange(photoIndex: number): void;
  onClose(): void;
  renderHeader(photoIndex: number): ReactElement;
  renderFooter(photoIndex: number): ReactElement;
}

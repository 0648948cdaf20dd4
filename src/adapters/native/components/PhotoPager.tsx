import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PhotoPagerProps } from '../../photoComponents';

export function PhotoPager({
  children,
  pageIndex,
  onPageIndexChange,
  style,
}: PhotoPagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  const visibleIndexRef = useRef(pageIndex);
  const [initialIndex] = useState(pageIndex);

  useEffect(() => {
    // Setting the page that a swipe has just selected would interrupt the next swipe.
    if (visibleIndexRef.current === pageIndex) return;
    visibleIndexRef.current = pageIndex;
    pagerRef.current?.setPage(pageIndex);
  }, [pageIndex]);

  return (
    <PagerView
      ref={pagerRef}
      style={style}
      initialPage={initialIndex}
      onPageSelected={({ nativeEvent: { position } }) => {
        visibleIndexRef.current = position;
        if (position !== pageIndex) onPageIndexChange(position);
      }}
    >
      {children.map((page, index) => (
        <View key={page.key ?? index} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}

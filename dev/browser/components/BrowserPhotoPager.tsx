import {
  type CSSProperties,
  type ReactElement,
  type UIEvent,
  useLayoutEffect,
  useRef,
} from 'react';
import { View } from 'react-native';

import type { PhotoPagerProps } from '@/adapters';

const SCROLLER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  overflow: 'auto hidden',
  scrollSnapType: 'x mandatory',
  scrollbarWidth: 'none',
};

const PAGE_STYLE: CSSProperties = {
  position: 'relative',
  display: 'flex',
  flexDirection: 'column',
  flex: '0 0 100%',
  minWidth: 0,
  scrollSnapAlign: 'start',
  scrollSnapStop: 'always',
};

/** Pages with CSS scroll snapping: by touch, trackpad or arrow keys. */
export function BrowserPhotoPager({
  children,
  pageIndex,
  onPageIndexChange,
  style,
}: PhotoPagerProps): ReactElement {
  const scrollerRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const scroller = scrollerRef.current;
    if (!scroller) return;
    scroller.scrollTo({ left: pageIndex * scroller.clientWidth });
    // Only the initial page appears without animation.
    scroller.style.scrollBehavior = 'smooth';
  }, [pageIndex]);

  function reportPageIndex({ currentTarget }: UIEvent<HTMLDivElement>): void {
    if (currentTarget.clientWidth === 0) return;
    const visibleIndex = Math.round(currentTarget.scrollLeft / currentTarget.clientWidth);
    if (visibleIndex !== pageIndex) onPageIndexChange(visibleIndex);
  }

  return (
    <View style={style}>
      <div
        ref={scrollerRef}
        data-testid="photo-pager"
        style={SCROLLER_STYLE}
        // eslint-disable-next-line react/no-unknown-property -- React 19 supports it; the rule does not list it.
        onScrollEnd={reportPageIndex}
      >
        {children.map((page, index) => (
          <div key={page.key ?? index} style={PAGE_STYLE}>
            {page}
          </div>
        ))}
      </div>
    </View>
  );
}

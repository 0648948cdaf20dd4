import {
  type CSSProperties,
  type PointerEvent,
  type ReactElement,
  type UIEvent,
  useLayoutEffect,
  useRef,
} from 'react';
import { View } from 'react-native';

import type { PhotoPagerProps } from '@/adapters';

const SNAP_TYPE = 'x mandatory';
const DRAG_THRESHOLD_PX = 6;
const PAGE_TURN_THRESHOLD_PX = 40;

const SCROLLER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  overflow: 'auto hidden',
  scrollSnapType: SNAP_TYPE,
  userSelect: 'none',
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

/** Pages with CSS scroll snapping for touch and trackpads, and follows a mouse drag itself. */
export function BrowserPhotoPager({
  children,
  pageIndex,
  onPageIndexChange,
  style,
}: PhotoPagerProps): ReactElement {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const isUserScrollRef = useRef(false);
  const dragRef = useRef<{ startX: number; isMoving: boolean } | null>(null);

  useLayoutEffect(() => {
    const scroller = scrollerRef.current;
    if (!scroller) return;
    isUserScrollRef.current = false;
    scroller.scrollTo({ left: pageIndex * scroller.clientWidth });
    // Only the initial page appears without animation.
    scroller.style.scrollBehavior = 'smooth';
  }, [pageIndex]);

  function reportPageIndex({ currentTarget }: UIEvent<HTMLDivElement>): void {
    if (currentTarget.clientWidth === 0 || dragRef.current?.isMoving) return;
    const pageOffset = currentTarget.scrollLeft / currentTarget.clientWidth;
    const visibleIndex = Math.round(pageOffset);
    // The last move of a drag ends its scroll between two pages, after the button is released.
    if (Math.abs(pageOffset - visibleIndex) > 0.01) return;
    currentTarget.style.scrollSnapType = SNAP_TYPE;
    // The end of an earlier animation can be reported after `pageIndex` has changed again.
    if (isUserScrollRef.current && visibleIndex !== pageIndex) onPageIndexChange(visibleIndex);
  }

  function markUserScroll(): void {
    isUserScrollRef.current = true;
  }

  function startDrag({ pointerType, button, clientX }: PointerEvent): void {
    const isMouseDrag = pointerType === 'mouse' && button === 0;
    dragRef.current = isMouseDrag ? { startX: clientX, isMoving: false } : null;
  }

  function followDrag({
    buttons,
    clientX,
    currentTarget,
    pointerId,
  }: PointerEvent<HTMLDivElement>): void {
    const drag = dragRef.current;
    if (!drag || buttons === 0) return;
    const distancePx = drag.startX - clientX;
    drag.isMoving ||= Math.abs(distancePx) > DRAG_THRESHOLD_PX;
    if (!drag.isMoving) return;
    // The capture also keeps the click that ends the drag from reaching the page.
    currentTarget.setPointerCapture(pointerId);
    currentTarget.style.scrollSnapType = 'none';
    currentTarget.scrollTo({
      left: pageIndex * currentTarget.clientWidth + distancePx,
      behavior: 'instant',
    });
  }

  function finishDrag({ clientX, currentTarget }: PointerEvent<HTMLDivElement>): void {
    const drag = dragRef.current;
    dragRef.current = null;
    if (!drag?.isMoving) return;
    const distancePx = drag.startX - clientX;
    const step = Math.abs(distancePx) > PAGE_TURN_THRESHOLD_PX ? Math.sign(distancePx) : 0;
    if (step !== 0 && children[pageIndex + step]) onPageIndexChange(pageIndex + step);
    else currentTarget.scrollTo({ left: pageIndex * currentTarget.clientWidth });
  }

  return (
    <View style={style}>
      <div
        ref={scrollerRef}
        data-testid="photo-pager"
        tabIndex={0}
        style={SCROLLER_STYLE}
        onTouchMove={markUserScroll}
        onWheel={markUserScroll}
        onKeyDown={markUserScroll}
        onPointerDown={startDrag}
        onPointerMove={followDrag}
        onPointerUp={finishDrag}
        onDragStart={(event) => event.preventDefault()}
        // eslint-disable-next-line react/no-unknown-property -- React 19 supports it; the rule does not list it.
        onScrollEnd={reportPageIndex}
      >
        {children.map((page, index) => (
          // Focus on another page would scroll that page into view.
          <div key={page.key ?? index} inert={index !== pageIndex} style={PAGE_STYLE}>
            {page}
          </div>
        ))}
      </div>
    </View>
  );
}

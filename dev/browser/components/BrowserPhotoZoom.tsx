/** A photo that fills the window. It zooms by pinch, wheel or double tap, and pans by drag. */
import { type PointerEvent, type ReactElement, useRef, useState } from 'react';

import { clampValue } from '@/utils';

interface BrowserPhotoZoomProps {
  uri: string;
  /** The zoom resets when the photo is paged out of view. */
  isVisible: boolean;
  /** Called for a vertical swipe while the photo is not zoomed. */
  onDismiss(): void;
}

/** Pixels from the centre of the window. */
interface Point {
  x: number;
  y: number;
}

const IDENTITY_TRANSFORM = { x: 0, y: 0, scale: 1 };
const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;
const WHEEL_PX_PER_DOUBLING = 200;
const DISMISS_DISTANCE_PX = 100;

function getPoint({ clientX, clientY }: { clientX: number; clientY: number }): Point {
  return { x: clientX - innerWidth / 2, y: clientY - innerHeight / 2 };
}

function measureDistance(first: Point, second: Point): number {
  return Math.max(1, Math.hypot(first.x - second.x, first.y - second.y));
}

/** Keeps the photo's edge from moving inside the window. */
function clampOffset(offsetPx: number, photoSizePx: number, windowSizePx: number): number {
  const limitPx = Math.max(0, (photoSizePx - windowSizePx) / 2);
  return clampValue(offsetPx, -limitPx, limitPx);
}

export function BrowserPhotoZoom({
  uri,
  isVisible,
  onDismiss,
}: BrowserPhotoZoomProps): ReactElement {
  const pointersRef = useRef(new Map<number, Point>());
  const swipeStartRef = useRef<Point | null>(null);
  const [aspectRatio, setAspectRatio] = useState(1);
  const [transform, setTransform] = useState(IDENTITY_TRANSFORM);
  const isZoomed = transform.scale > 1;
  if (isZoomed && !isVisible) setTransform(IDENTITY_TRANSFORM);

  /** Scales by `factor`, and moves the part of the photo that is at `source` to `target`. */
  function transformPhoto(factor: number, source: Point, target: Point = source): void {
    setTransform((previous) => {
      const scale = clampValue(previous.scale * factor, 1, MAX_SCALE);
      const growth = scale / previous.scale;
      const widthPx = scale * Math.min(innerWidth, innerHeight * aspectRatio);
      return {
        scale,
        x: clampOffset(target.x - (source.x - previous.x) * growth, widthPx, innerWidth),
        y: clampOffset(
          target.y - (source.y - previous.y) * growth,
          widthPx / aspectRatio,
          innerHeight,
        ),
      };
    });
  }

  function handlePointerDown(event: PointerEvent): void {
    if (event.isPrimary) pointersRef.current.clear();
    pointersRef.current.set(event.pointerId, getPoint(event));
    swipeStartRef.current = event.isPrimary && !isZoomed ? getPoint(event) : null;
    event.currentTarget.setPointerCapture(event.pointerId);
    // A drag on a zoomed photo pans it instead of turning the page.
    if (isZoomed) event.stopPropagation();
  }

  function handlePointerMove(event: PointerEvent): void {
    const pointers = pointersRef.current;
    const source = pointers.get(event.pointerId);
    if (!source || event.buttons === 0) return;
    const target = getPoint(event);
    const pivot = [...pointers.values()].find((point) => point !== source);
    pointers.set(event.pointerId, target);
    if (pivot)
      transformPhoto(measureDistance(pivot, target) / measureDistance(pivot, source), pivot);
    else transformPhoto(1, source, target);

    const start = swipeStartRef.current;
    if (!start || Math.abs(target.y - start.y) <= Math.abs(target.x - start.x)) return;
    event.stopPropagation();
    if (Math.abs(target.y - start.y) > DISMISS_DISTANCE_PX) onDismiss();
  }

  return (
    <div
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={({ pointerId }) => pointersRef.current.delete(pointerId)}
      onDoubleClick={(event) => transformPhoto(isZoomed ? 0 : DOUBLE_TAP_SCALE, getPoint(event))}
      onWheel={(event) =>
        transformPhoto(2 ** (-event.deltaY / WHEEL_PX_PER_DOUBLING), getPoint(event))
      }
      style={{
        display: 'grid',
        placeItems: 'center',
        height: '100%',
        overflow: 'hidden',
        cursor: isZoomed ? 'grab' : 'zoom-in',
        touchAction: isZoomed ? 'none' : 'pan-x',
      }}
    >
      <img
        src={uri}
        alt=""
        onLoad={({ currentTarget: image }) =>
          setAspectRatio(image.naturalWidth / image.naturalHeight)
        }
        style={{
          width: `min(100vw, ${100 * aspectRatio}vh)`,
          transform: `translate(${transform.x}px, ${transform.y}px) scale(${transform.scale})`,
        }}
      />
    </div>
  );
}

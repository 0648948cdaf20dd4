import L from 'leaflet';

import type { MapTileLayer, PackFileStore } from '@/adapters';

const TILE_SIZE_PX = 256;

/** Draws the pack's tiles, and enlarges the nearest ancestor of one that is missing. */
export class PackTileLayer extends L.GridLayer {
  /** A high-density screen shows the next zoom level's tiles at half size, as the phones do. */
  private static readonly zoomOffset = L.Browser.retina ? 1 : 0;

  constructor(
    private readonly tileSet: MapTileLayer,
    private readonly tintColor: string | null,
    private readonly fileStore: PackFileStore,
  ) {
    super({
      tileSize: TILE_SIZE_PX >> PackTileLayer.zoomOffset,
      minNativeZoom: tileSet.minZoom - PackTileLayer.zoomOffset,
      maxNativeZoom: tileSet.maxZoom - PackTileLayer.zoomOffset,
      // Each level below `minZoom` needs four times as many tiles, so only two are drawn.
      minZoom: tileSet.minZoom - 2,
    });
  }

  protected override createTile({ x, y, z }: L.Coords, done: L.DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE_PX;
    // Leaflet gives only image tiles this blend mode, which hides seams at a fractional zoom.
    canvas.style.mixBlendMode = 'plus-lighter';
    this.drawTile(canvas, x, y, z + PackTileLayer.zoomOffset).then(
      () => done(undefined, canvas),
      (error: Error) => done(error, canvas),
    );
    return canvas;
  }

  private async drawTile(
    canvas: HTMLCanvasElement,
    x: number,
    y: number,
    zoom: number,
  ): Promise<void> {
    const { directoryPath, extension, minZoom } = this.tileSet;
    for (let levelCount = 0; levelCount <= zoom - minZoom; levelCount += 1) {
      const path = `${directoryPath}/${zoom - levelCount}/${x >> levelCount}/${y >> levelCount}.${extension}`;
      if (!(await this.fileStore.hasFile(path))) continue;
      const image = new Image();
      image.src = await this.fileStore.resolveUri(path);
      await image.decode();

      const context = canvas.getContext('2d')!;
      const scale = 2 ** levelCount;
      const sizePx = scale * TILE_SIZE_PX;
      context.drawImage(
        image,
        -(x % scale) * TILE_SIZE_PX,
        -(y % scale) * TILE_SIZE_PX,
        sizePx,
        sizePx,
      );
      if (this.tintColor !== null) {
        context.fillStyle = this.tintColor;
        context.fillRect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
      }
      return;
    }
  }
}

/** Text as an embedded image, because SVG `<text>` can use only the system's fonts. */
import { createRequire } from 'node:module';

import sharp from 'sharp';

interface TextImage {
  dataUri: string;
  width: number;
  height: number;
}

interface TextStyle {
  color: string;
  sizePx: number;
  /** Vertical position of the text's centre. */
  offsetYPx?: number;
}

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/biz-udpgothic/700Bold/BIZUDPGothic_700Bold.ttf',
);
const RENDER_SIZE_PX = 36;
const PADDING_PX = 8;
const HALO_COLOR = '#F7F8EA';

const imageCache = new Map<string, Promise<TextImage>>();

async function renderMarkup(pangoMarkup: string): Promise<TextImage> {
  const {
    data: glyphs,
    info: { width, height },
  } = await sharp({
    text: {
      text: pangoMarkup,
      font: `BIZ UDPGothic Bold ${RENDER_SIZE_PX}`,
      fontfile: FONT_PATH,
      rgba: true,
    },
  })
    .extend({
      top: PADDING_PX,
      bottom: PADDING_PX,
      left: PADDING_PX,
      right: PADDING_PX,
      background: '#00000000',
    })
    .png()
    .toBuffer({ resolveWithObject: true });
  const blurredAlpha = await sharp(glyphs).extractChannel('alpha').blur(2.6).raw().toBuffer();
  const halo = await sharp({ create: { width, height, channels: 3, background: HALO_COLOR } })
    .joinChannel(Buffer.from(blurredAlpha.map((alpha) => Math.min(alpha * 8, 225))), {
      raw: { width, height, channels: 1 },
    })
    .png()
    .toBuffer();
  const png = await sharp(halo)
    .composite([{ input: glyphs }])
    .png()
    .toBuffer();
  return { dataUri: `data:image/png;base64,${png.toString('base64')}`, width, height };
}

/** Returns an SVG element that shows `text` with a halo, centred on the origin. */
export async function drawText(
  text: string,
  { color, sizePx, offsetYPx = 0 }: TextStyle,
): Promise<string> {
  const markup = `<span foreground="${color}">${text}</span>`;
  const pendingImage = imageCache.get(markup) ?? renderMarkup(markup);
  imageCache.set(markup, pendingImage);
  const image = await pendingImage;
  const width = (image.width * sizePx) / RENDER_SIZE_PX;
  const height = (image.height * sizePx) / RENDER_SIZE_PX;
  return `<image x="${-width / 2}" y="${offsetYPx - height / 2}" width="${width}" height="${height}" href="${image.dataUri}"/>`;
}

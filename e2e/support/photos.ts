import sharp from 'sharp';

import type { ReceivedFile } from './appDriver';

/** A 12-megapixel sensor, which stores a portrait photo sideways. */
const SENSOR_SIZE = { width: 4032, height: 3024 };

export const SKY_COLOR = { r: 70, g: 130, b: 200 };

/** A water heater under a band of sky, drawn upright. `hue` tells photos apart. */
function drawScene(hue: number): Buffer {
  const { r, g, b } = SKY_COLOR;
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${SENSOR_SIZE.height}" height="${SENSOR_SIZE.width}" viewBox="0 0 300 400">
      <rect width="300" height="400" fill="hsl(${hue}, 22%, 62%)"/>
      <rect width="300" height="40" fill="rgb(${r}, ${g}, ${b})"/>
      <rect y="340" width="300" height="60" fill="hsl(${hue}, 12%, 36%)"/>
      <path d="M125 120V75H0M175 120V75H300" fill="none" stroke="#b8733a" stroke-width="9"/>
      <rect x="90" y="110" width="120" height="245" rx="22" fill="#e8e8e4"/>
      <rect x="120" y="165" width="60" height="45" fill="#f2c230"/>
      <circle cx="150" cy="285" r="17" fill="#40444c"/>
    </svg>`);
}

/** A portrait JPEG as a phone's camera writes it: noisy, sideways, with orientation and GPS tags. */
export async function createCameraPhoto(hue = 30): Promise<ReceivedFile> {
  const scene = await sharp(drawScene(hue)).rotate(-90).jpeg().toBuffer();
  const noise = { type: 'gaussian', mean: 128, sigma: 6 } as const;
  const buffer = await sharp(scene)
    .composite([
      {
        input: { create: { ...SENSOR_SIZE, channels: 3, background: 'gray', noise } },
        blend: 'overlay',
      },
    ])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '29/1 25/1 26/1' } })
    .jpeg({ quality: 92 })
    .toBuffer();
  return { name: `IMG_${hue}.jpg`, mimeType: 'image/jpeg', buffer };
}

export const UNREADABLE_PHOTO: ReceivedFile = {
  name: 'IMG_damaged.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not a JPEG'),
};

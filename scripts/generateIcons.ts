// Draws the app icon, the adaptive icon and the splash images into assets/images/.
// The mark is a job sheet with an F in the shape of a pipe wrench.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { palettes } from '~/constants/theme';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/images');
const CANVAS_SIZE = 1024;
/** Android masks an adaptive icon to as little as a circle of 66/108 of its width. */
const ADAPTIVE_SCALE = 0.74;

const { accent, accentBorder, background: paper, text: ink } = palettes.light;

const SHEET_PATH =
  'M312 176H628L776 324V784Q776 848 712 848H312Q248 848 248 784V240Q248 176 312 176Z';
const FOLD_PATH = 'M628 176L776 324H668Q628 324 628 284Z';
const WRENCH_PATH = [
  // The upper jaw.
  'M376 400Q376 356 420 356H604Q664 356 664 416V452',
  'l-16 -12l-16 12'.repeat(5),
  // The lower jaw.
  'H476V524H504',
  'l16 12l16 -12'.repeat(4),
  'V560Q632 612 580 612H476V726',
  // The handle and its hole.
  'A50 50 0 0 1 376 726ZM426 704a20 20 0 1 0 0.01 0Z',
].join('');
const NUT_PATH =
  'M368 524H432Q448 524 448 540V596Q448 612 432 612H368Q352 612 352 596V540Q352 524 368 524Z';
const KNURL_PATH = 'M376 544v48M400 544v48M424 544v48';

function drawMark(
  sheetColor: string,
  foldColor: string,
  wrenchColor: string,
  nutColor: string
): string {
  return `
    <path d="${SHEET_PATH}" fill="${sheetColor}"/>
    <path d="${FOLD_PATH}" fill="${foldColor}"/>
    <g transform="translate(0 -28)">
      <path d="${WRENCH_PATH}" fill="${wrenchColor}" fill-rule="evenodd"/>
      <path d="${NUT_PATH}" fill="${nutColor}"/>
      <path d="${KNURL_PATH}" stroke="${wrenchColor}" stroke-width="8" stroke-linecap="round"/>
    </g>`;
}

function drawBackground(color: string, cornerRadius = 0): string {
  return `<rect width="100%" height="100%" rx="${cornerRadius}" fill="${color}"/>`;
}

function scaleAboutCenter(content: string, scale: number): string {
  const offset = (CANVAS_SIZE * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${content}</g>`;
}

const colorMark = drawMark(paper, '#FFD2AD', ink, accent);
const darkMark = drawMark(accent, accentBorder, palettes.dark.background, paper);
// Android tints a monochrome icon by its alpha channel alone.
const monochromeMark = `
  <mask id="mark">${drawMark('white', 'gray', 'black', 'gray')}</mask>
  <rect width="100%" height="100%" mask="url(#mark)"/>`;

const IMAGES = [
  // The App Store rejects an icon with an alpha channel.
  { name: 'icon', content: drawBackground(accent) + colorMark, isOpaque: true },
  { name: 'icon-dark', content: darkMark },
  { name: 'adaptive-icon', content: scaleAboutCenter(colorMark, ADAPTIVE_SCALE) },
  { name: 'adaptive-icon-monochrome', content: scaleAboutCenter(monochromeMark, ADAPTIVE_SCALE) },
  { name: 'splash', content: drawBackground(accent, 232) + colorMark },
  { name: 'splash-dark', content: drawBackground(palettes.dark.fill, 232) + darkMark },
];

async function generateIcons(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const { name, content, isOpaque } of IMAGES) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${content}</svg>`;
    const image = sharp(Buffer.from(svg));
    if (isOpaque) image.removeAlpha();
    await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  }
}

void generateIcons();

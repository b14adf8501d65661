import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { colors } from '../theme';
import { runCommand } from './data/runCommand';

const MARK_PATH = path.join(__dirname, '../../brand/mark.svg');
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const CHROMIUM_PATH = process.env.CHROMIUM_PATH ?? '/usr/bin/chromium';
const ICON_BACKGROUND = `radial-gradient(circle at 80% 0%, #4a2373, ${colors.background} 80%)`;

interface BrandImage {
  fileName: string;
  sizePx: number;
  /** The mark's width as a fraction of the image's. */
  markScale: number;
  background?: string;
  filter?: string;
}

// Android masks an adaptive icon to a circle of 61% of its width, hence the small scale.
const IMAGES: BrandImage[] = [
  { fileName: 'icon.png', sizePx: 1024, markScale: 0.74, background: ICON_BACKGROUND },
  { fileName: 'adaptive-icon.png', sizePx: 1024, markScale: 0.5 },
  {
    fileName: 'monochrome-icon.png',
    sizePx: 1024,
    markScale: 0.5,
    filter: 'brightness(0) invert(1)',
  },
  { fileName: 'splash-icon.png', sizePx: 512, markScale: 1 },
  { fileName: 'favicon.png', sizePx: 48, markScale: 0.86, background: colors.background },
];

function buildPage(
  markSvg: string,
  { markScale, background = 'none', filter = 'none' }: BrandImage,
): string {
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
    <div style="display: grid; width: ${markScale * 100}vw; filter: ${filter}">${markSvg}</div>
  </body>`;
}

async function renderImages(): Promise<void> {
  const markSvg = readFileSync(MARK_PATH, 'utf8');
  const browser = await chromium.launch({ executablePath: CHROMIUM_PATH });
  try {
    for (const image of IMAGES) {
      const page = await browser.newPage({
        viewport: { width: image.sizePx, height: image.sizePx },
      });
      await page.setContent(buildPage(markSvg, image));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, image.fileName),
        omitBackground: !image.background,
      });
    }
  } finally {
    await browser.close();
  }
}

runCommand(renderImages);

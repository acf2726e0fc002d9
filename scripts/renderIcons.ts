import { chromium } from '@playwright/test';

import { getLaunchOptions } from './web/getLaunchOptions';

const SEGMENT_RADII = [27, 24.5, 22, 19.5, 17, 14.5];

const createBackground = (cornerRadius: number): string => `
  <linearGradient id="fill" x1="0" y1="0" x2="1" y2="1">
    <stop offset="0" stop-color="#8B5CF6" /><stop offset="1" stop-color="#EC4899" />
  </linearGradient>
  <rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="url(#fill)" />`;

/** A citrus slice whose six segments shrink like the bars of a ranking. */
function createSlice(scale: number): string {
  const segments = SEGMENT_RADII.map((radius, index) => {
    const edgeLength = radius - 6.5;
    const [x, y] = [edgeLength * Math.sin(Math.PI / 6), -edgeLength * Math.cos(Math.PI / 6)];
    return `<path transform="rotate(${30 + index * 60}) translate(0 -5.6)"
      d="M0 0L${-x} ${y}A${radius} ${radius} 0 0 1 ${x} ${y}Z" />`;
  });
  return `<g transform="scale(${scale})" fill="#fff" stroke="#fff" stroke-width="3" stroke-linejoin="round">
    <circle r="33" fill="none" stroke-width="3.6" />${segments.join('')}</g>`;
}

const IMAGES: readonly [path: string, size: number, content: string][] = [
  ['assets/images/icon.png', 1024, createBackground(0) + createSlice(1)],
  ['assets/images/mark.png', 416, createBackground(24) + createSlice(1)],
  ['assets/images/adaptive-background.png', 432, createBackground(0)],
  ['assets/images/adaptive-foreground.png', 1024, createSlice(0.68)],
  ['public/icon-192.png', 192, createBackground(0) + createSlice(0.95)],
  ['public/icon-512.png', 512, createBackground(0) + createSlice(0.95)],
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const [path, size, content] of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<svg style="position: fixed; inset: 0" viewBox="-50 -50 100 100">${content}</svg>`
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();

// Redraws mobile/assets. Run with `npx tsx scripts/drawIcons.ts <path of Chromium>`.
import { chromium } from '@playwright/test';
import { fileURLToPath } from 'node:url';

const ACCENT = '#2563eb';

/** A notebook, with its spine, a bookmark and two lines cut out of it, on a 100 × 100 grid. */
const NOTEBOOK = `
  <mask id="cuts">
    <rect width="100" height="100" fill="#fff"/>
    <path d="M34 0h3v100h-3zM55 0h12v43l-6-5-6 5z"/>
    <path d="M45 56h20M45 66h12" stroke="#000" stroke-width="4.5" stroke-linecap="round"/>
  </mask>
  <rect x="26" y="21" width="48" height="58" rx="6" fill="#fff" mask="url(#cuts)"/>`;

interface Icon {
  sidePx: number;
  /** The corner radius of the blue ground, or null for no ground. */
  radius: number | null;
  markScale: number;
}

const ICONS: Record<string, Icon> = {
  icon: { sidePx: 1024, radius: 0, markScale: 1 },
  // Android shows only the middle two thirds of this layer.
  'adaptive-icon': { sidePx: 1024, radius: null, markScale: 0.66 },
  'splash-icon': { sidePx: 512, radius: 22, markScale: 1 },
  'icon-512': { sidePx: 512, radius: 22, markScale: 1 },
  'icon-192': { sidePx: 192, radius: 22, markScale: 1 },
  favicon: { sidePx: 48, radius: 22, markScale: 1.25 },
};

function svgOf({ radius, markScale }: Icon): string {
  const ground = radius === null ? '' : `<rect width="100" height="100" rx="${radius}" fill="${ACCENT}"/>`;
  const mark = `<g transform="translate(50 50) scale(${markScale}) translate(-50 -50)">${NOTEBOOK}</g>`;
  return `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${ground}${mark}</svg>`;
}

const browser = await chromium.launch({ executablePath: process.argv[2] });
const tab = await browser.newPage();
for (const [name, icon] of Object.entries(ICONS)) {
  await tab.setViewportSize({ width: icon.sidePx, height: icon.sidePx });
  await tab.setContent(svgOf(icon));
  const path = fileURLToPath(new URL(`../mobile/assets/${name}.png`, import.meta.url));
  await tab.screenshot({ path, omitBackground: icon.radius !== 0 });
}
await browser.close();

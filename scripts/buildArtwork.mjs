import { mkdir, writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { IMAGES } from './artwork/images.mjs';
import { findChromium } from './findChromium.js';

const OUTPUT_DIRECTORY = new URL('../src/shared/assets/identity/', import.meta.url);

async function renderPng(browser, { svg, size, isOpaque }) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<!doctype html><body style="margin: 0">${svg}</body>`);
  await page.evaluate(() => document.fonts.ready);
  return page.screenshot({ omitBackground: !isOpaque });
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  for (const image of IMAGES) {
    const png = await renderPng(browser, image);
    await writeFile(new URL(image.fileName, OUTPUT_DIRECTORY), png);
    console.log(`${image.fileName}: ${image.size} px, ${png.length} bytes`);
  }
} finally {
  await browser.close();
}

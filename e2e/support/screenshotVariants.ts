import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const COLOR_SCHEMES = ['light', 'dark'];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

/** Limits a run to some variants, such as `en-light-390,uk-dark-320`. */
const selectedVariantNames = process.env.SCREENSHOT_VARIANTS?.split(',');

export function listVariants(language) {
  return COLOR_SCHEMES.flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({
      name: `${language}-${colorScheme}-${viewport.width}`,
      colorScheme,
      viewport,
    })),
  ).filter(({ name }) => selectedVariantNames?.includes(name) ?? true);
}

/** Returns a screenshot once two in a row are equal, which means that animations have ended. */
async function captureStableScreenshot(page) {
  let screenshot = await page.screenshot();
  await expect(async () => {
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot();
    expect(screenshot.equals(previousScreenshot)).toBe(true);
  }).toPass({ timeout: 20_000 });
  return screenshot;
}

/** Writes `screenshots/SCENE_PATH.VARIANT.png`. */
export async function captureVariant(page, scenePath, variant) {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  const filePath = path.join(OUTPUT_DIRECTORY, `${scenePath}.${variant.name}.png`);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, await captureStableScreenshot(page));
}

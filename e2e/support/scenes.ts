import { writeFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import { createInstance } from 'i18next';

import { signInToSeedAccount } from './accounts';
import { expect, test } from './fixtures';
import { en } from '../../locales/en';
import { uk } from '../../locales/uk';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const LOCALES = { en: 'en-GB', uk: 'uk-UA' };
const COLOR_SCHEMES = ['light', 'dark'];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

/** Limits a run to some variants, such as `en-light-390,uk-dark-320`. */
const selectedVariantNames = process.env.SCREENSHOT_VARIANTS?.split(',');

const i18n = createInstance();
i18n.init({
  resources: { en: { translation: en }, uk: { translation: uk } },
  interpolation: { escapeValue: false },
});

function listVariants(language) {
  return VIEWPORTS.flatMap((viewport) =>
    COLOR_SCHEMES.map((colorScheme) => ({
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

/**
 * Captures each scene as `screenshots/SUBJECT/SCENE.VARIANT.png`. A scene has:
 * - `name`;
 * - `seedAccount` (a sample account's name), `newAccount` (`createAccount` options) or neither;
 * - `contextOptions` for the browser, optionally;
 * - `openScene({ page, account, t, apiServer, createAccount })`, which returns when the content is visible.
 */
export function defineScenes(subject, scenes) {
  for (const scene of scenes) {
    for (const [language, locale] of Object.entries(LOCALES)) {
      const variants = listVariants(language);
      if (variants.length === 0) continue;

      test(`${subject}/${scene.name} in ${language}`, async ({
        apiServer,
        createAccount,
        openApp,
      }) => {
        const account = scene.seedAccount
          ? await signInToSeedAccount(apiServer, scene.seedAccount)
          : scene.newAccount && (await createAccount(scene.newAccount));
        const { colorScheme, viewport } = variants[0];
        const page = await openApp(account, {
          locale,
          colorScheme,
          viewport,
          reducedMotion: 'reduce',
          ...scene.contextOptions,
        });
        await scene.openScene({
          page,
          account,
          t: i18n.getFixedT(language),
          apiServer,
          createAccount,
        });

        await mkdir(path.join(OUTPUT_DIRECTORY, subject), { recursive: true });
        for (const variant of variants) {
          await page.emulateMedia({ colorScheme: variant.colorScheme });
          await page.setViewportSize(variant.viewport);
          const filePath = path.join(
            OUTPUT_DIRECTORY,
            subject,
            `${scene.name}.${variant.name}.png`,
          );
          await writeFile(filePath, await captureStableScreenshot(page));
        }
      });
    }
  }
}

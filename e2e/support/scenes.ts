import { createInstance } from 'i18next';

import { listSeriousViolations } from './accessibility';
import { signInToSeedAccount } from './accounts';
import { expect, test } from './fixtures';
import { visitQueryStates } from './queryStates';
import { captureVariant, listVariants } from './screenshotVariants';
import { en } from '../../locales/en';
import { uk } from '../../locales/uk';

const LOCALES = { en: 'en-GB', uk: 'uk-UA' };

/** Together they cover both languages, color schemes and sizes. */
const AXE_VARIANT_NAMES = ['en-light-390', 'uk-dark-320'];

/** Skips axe and the offline, long-value, loading and error states. */
const isQuickRun = Boolean(process.env.SCREENSHOT_QUICK);

const i18n = createInstance();
i18n.init({
  resources: { en: { translation: en }, uk: { translation: uk } },
  interpolation: { escapeValue: false },
});

function getRouteName(page) {
  return page.evaluate(() => globalThis.navigationRef.getCurrentRoute()?.name);
}

/**
 * Captures each scene as `screenshots/SUBJECT/SCENE.VARIANT.png` and checks it with axe. The first
 * scene that shows a screen with a sample account also captures that screen's data states.
 *
 * A scene has:
 * - `name`;
 * - `seedAccount` (a sample account's name), `newAccount` (`createAccount` options) or neither;
 * - `contextOptions` for the browser, optionally;
 * - `openScene({ page, account, t, apiServer, createAccount })`, which returns when the content is visible.
 */
export function defineScenes(subject, scenes) {
  const violations = [];
  const visitedScreenKeys = new Set();

  async function captureContent(page, scenePath, variants) {
    for (const variant of variants) {
      await captureVariant(page, scenePath, variant);
      if (isQuickRun || !AXE_VARIANT_NAMES.includes(variant.name)) continue;
      const lines = await listSeriousViolations(page);
      violations.push(...lines.map((line) => `${scenePath}.${variant.name} ${line}`));
    }
  }

  async function captureQueryStates(sceneContext, scenePath, variants) {
    const routeName = await getRouteName(sceneContext.page);
    const screenKey = `${routeName}.${variants[0].name}`;
    if (!routeName || visitedScreenKeys.has(screenKey)) return;
    visitedScreenKeys.add(screenKey);
    await visitQueryStates(sceneContext, async (stateName) => {
      for (const variant of variants)
        await captureVariant(sceneContext.page, `${scenePath}--${stateName}`, variant);
    });
  }

  for (const scene of scenes) {
    for (const [language, locale] of Object.entries(LOCALES)) {
      const scenePath = `${subject}/${scene.name}`;
      const variants = listVariants(language);
      if (variants.length === 0) continue;

      test(`${scenePath} in ${language}`, async ({ apiServer, createAccount, openApp }) => {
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
        const sceneContext = {
          page,
          account,
          t: i18n.getFixedT(language),
          apiServer,
          createAccount,
        };

        await scene.openScene(sceneContext);
        // A phone has no hover state.
        await page.mouse.move(0, 0);
        await captureContent(page, scenePath, variants);
        if (scene.seedAccount && !isQuickRun)
          await captureQueryStates(sceneContext, scenePath, variants);
      });
    }
  }

  test.afterAll(() => expect(violations).toEqual([]));
}

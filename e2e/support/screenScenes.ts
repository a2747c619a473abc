import { waitForText } from './elements';
import { expect } from './fixtures';
import { openScreen } from './navigation';

/** A scene that opens a screen with `getParams(account)` and waits for the text of `textKey`. */
export function createScreenScene(name, seedAccount, screenName, getParams, textKey) {
  return {
    name,
    seedAccount,
    async openScene({ page, account, t }) {
      await openScreen(page, screenName, await getParams(account));
      await waitForText(page, t(textKey));
      await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
    },
  };
}

/** Waits until the toast of the browser's share adapter, which a phone lacks, has closed. */
export async function waitForShareToastDismissal(page) {
  const toast = page.getByText('Browser preview').first();
  // A trial click waits for the end of the entering animation.
  await toast.click({ trial: true });
  await expect(toast).not.toBeInViewport();
}

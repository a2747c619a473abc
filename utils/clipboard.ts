import { setStringAsync } from 'expo-clipboard';

import { i18n } from '@/locales/i18n';

import { showErrorToast, showSuccessToast } from './toast';

/** Copies `text` and reports the result in a toast. */
export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  if (isCopied) showSuccessToast(i18n.t('common.copied'));
  else showErrorToast(i18n.t('common.errors.unexpected'));
}

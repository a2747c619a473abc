import { openURL } from 'expo-linking';

import { i18n } from '@/locales/i18n';

import { formatPhone, getPhoneUrl } from './phone';
import { showErrorToast } from './toast';

/** Opens the dialer. On a device without one, a toast shows the number. */
export function startCall(phone: string): void {
  openURL(getPhoneUrl(phone)).catch(() =>
    showErrorToast(i18n.t('clubs.page.callFailed', { phone: formatPhone(phone) })),
  );
}

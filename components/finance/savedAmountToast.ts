import { i18n } from '@/locales/i18n';
import { formatMoney } from '@/utils/money';
import { showErrorToast, showSuccessToast } from '@/utils/toast';

/** A retry returns the record of the first attempt, whose amount can differ from `submittedMinor`. */
export function showSavedAmountToast(
  successMessage: string,
  {
    savedMinor,
    submittedMinor,
    currency,
  }: { savedMinor: number; submittedMinor: number; currency: string },
): void {
  if (savedMinor === submittedMinor) showSuccessToast(successMessage);
  else
    showErrorToast(i18n.t('finance.alreadySaved', { amount: formatMoney(savedMinor, currency) }));
}

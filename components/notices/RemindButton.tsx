import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListDebtReminders, useSendDebtReminder } from '@/api/generated/notifications';
import { showFailureToast } from '@/api/mutationToasts';
import { IconButton } from '@/components/ui/IconButton';
import { showSuccessToast } from '@/utils/toast';

/** Every row shares one query, which a row that scrolls into view must not refetch. */
const STALE_TIME_MS = 5 * 60_000;

export function RemindButton({ membershipId }: { membershipId: string }): ReactElement {
  const { t } = useTranslation();
  const { data } = useListDebtReminders({ query: { staleTime: STALE_TIME_MS } });
  const sendDebtReminder = useSendDebtReminder({
    mutation: {
      onError: showFailureToast,
      onSuccess: ({ isDeferred }) =>
        showSuccessToast(t(isDeferred ? 'notices.remind.deferred' : 'notices.remind.sent')),
    },
  });
  const isSentToday = data?.items.some((item) => item.membershipId === membershipId);

  return (
    <IconButton
      icon={isSentToday ? 'bell-check' : 'bell-ring-outline'}
      tone={isSentToday ? 'success' : 'primary'}
      label={t(isSentToday ? 'notices.remind.alreadySent' : 'notices.remind.action')}
      disabled={isSentToday || sendDebtReminder.isPending}
      onPress={() => sendDebtReminder.mutate({ id: membershipId })}
    />
  );
}

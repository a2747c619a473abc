import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetSession, useUpdateSession } from '@/api/generated/sessions';
import { EntryCancellationForm } from '@/components/schedule/EntryCancellationForm';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { showSuccessToast } from '@/utils/toast';

import type { ScreenProps } from '../navigation/types';

export function CancelSessionScreen({
  route,
  navigation,
}: ScreenProps<'CancelSession'>): ReactElement {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const query = useGetSession(sessionId);
  const updateSession = useUpdateSession();
  const title = t('schedule.session.cancel');

  async function cancelSession(values: { cancelReason: string }): Promise<void> {
    await updateSession.mutateAsync({ id: sessionId, data: { ...values, status: 'cancelled' } });
    showSuccessToast(t('schedule.session.cancelledToast'));
    navigation.goBack();
  }

  return (
    <ScreenLoader
      header={<Header title={title} />}
      query={query}
      skeleton={<FormSkeleton count={1} />}
    >
      {(session) => (
        <EntryCancellationForm
          title={title}
          subtitle={session.groupName}
          entry={session}
          consequence={t('schedule.session.cancelConsequence')}
          onSubmit={cancelSession}
        />
      )}
    </ScreenLoader>
  );
}

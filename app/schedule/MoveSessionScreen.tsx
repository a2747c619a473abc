import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetSession, useUpdateSession } from '@/api/generated/sessions';
import { EntryTimingForm } from '@/components/schedule/EntryTimingForm';
import { Banner } from '@/components/ui/Banner';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { useFormatters } from '@/hooks/useFormatters';
import type { EntryTiming } from '@/utils/schedule';
import { showSuccessToast } from '@/utils/toast';

import type { ScreenProps } from '../navigation/types';

export function MoveSessionScreen({ route, navigation }: ScreenProps<'MoveSession'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { sessionId } = route.params;
  const query = useGetSession(sessionId);
  const updateSession = useUpdateSession();
  const header = (
    <Header
      title={t('schedule.session.move')}
      subtitle={query.data?.groupName}
      watermarkText={t('schedule.session.watermark')}
    />
  );

  async function moveSession(timing: EntryTiming): Promise<void> {
    await updateSession.mutateAsync({ id: sessionId, data: timing });
    showSuccessToast(t('schedule.session.movedToast'));
    navigation.goBack();
  }

  return (
    <ScreenLoader header={header} query={query} skeleton={<FormSkeleton count={3} />}>
      {(session) => (
        <EntryTimingForm
          header={header}
          submitLabel={t('schedule.session.move')}
          timeZone={session.timeZone}
          defaultDate={session.date}
          defaultTiming={session}
          onSubmit={moveSession}
        >
          <Banner
            title={t('schedule.currentStart', {
              start: formatDateTime(session.startsAt, session.timeZone),
            })}
            message={t('schedule.session.moveNotice')}
          />
        </EntryTimingForm>
      )}
    </ScreenLoader>
  );
}

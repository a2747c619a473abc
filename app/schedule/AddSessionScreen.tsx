import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetClubSchedule } from '@/api/generated/schedule';
import { useCreateSession } from '@/api/generated/sessions';
import { EntryTimingForm } from '@/components/schedule/EntryTimingForm';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldLayout } from '@/components/ui/FieldLayout';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { type EntryTiming, getWeekRange } from '@/utils/schedule';
import { showSuccessToast } from '@/utils/toast';

import type { ScreenProps } from '../navigation/types';

export function AddSessionScreen({ route, navigation }: ScreenProps<'AddSession'>): ReactElement {
  const { t } = useTranslation();
  const { clubId, date } = route.params;
  const [sessionId] = useState(randomUUID);
  const [chosenGroupId, setChosenGroupId] = useState(route.params.groupId);
  const query = useGetClubSchedule(clubId, getWeekRange(date));
  const createSession = useCreateSession();
  const header = (
    <Header
      title={t('schedule.session.addTitle')}
      subtitle={query.data?.clubName}
      watermarkText={t('schedule.session.watermark')}
    />
  );

  async function addSession(groupId: string, timing: EntryTiming): Promise<void> {
    const session = await createSession.mutateAsync({
      data: { ...timing, id: sessionId, groupId },
    });
    showSuccessToast(t('schedule.session.addedToast'));
    navigation.popTo('ClubSchedule', { clubId, date: session.date });
  }

  return (
    <ScreenLoader header={header} query={query} skeleton={<FormSkeleton count={3} />}>
      {({ groups, timeZone }) => {
        const groupId = chosenGroupId ?? groups[0]?.id;
        return groupId ? (
          <EntryTimingForm
            header={header}
            submitLabel={t('schedule.session.add')}
            timeZone={timeZone}
            defaultDate={date}
            onSubmit={(timing) => addSession(groupId, timing)}
          >
            <FieldLayout label={t('schedule.group')}>
              <ChoiceChips
                wrap
                label={t('schedule.group')}
                options={groups.map(({ id, name }) => ({ value: id, label: name }))}
                value={groupId}
                onChange={setChosenGroupId}
              />
            </FieldLayout>
          </EntryTimingForm>
        ) : (
          <Screen header={header}>
            <EmptyState
              icon="account-group-outline"
              title={t('schedule.session.noGroupsTitle')}
              message={t('schedule.session.noGroupsMessage')}
              action={{
                label: t('schedule.session.createGroup'),
                onPress: () => navigation.navigate('GroupEditor', { clubId }),
              }}
            />
          </Screen>
        );
      }}
    </ScreenLoader>
  );
}

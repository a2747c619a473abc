import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListClubApplicationsState } from '@/api/generated/api.schemas';
import {
  getListClubApplicationsQueryKey,
  listClubApplications,
} from '@/api/generated/applications';
import { InboxApplicationCard } from '@/components/enrollment/InboxApplicationCard';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/ListScreen';
import { TabStrip } from '@/components/ui/TabStrip';
import { usePagedQuery } from '@/hooks/usePagedQuery';

import type { ScreenProps } from '../navigation/types';

const LIST_STATES = ['pending', 'closed'] as const;

export function ApplicationsScreen({
  route,
  navigation,
}: ScreenProps<'Applications'>): ReactElement {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const [state, setState] = useState<ListClubApplicationsState>('pending');
  const { query } = usePagedQuery({
    queryKey: getListClubApplicationsQueryKey(clubId, { state }),
    fetchPage: (cursor, signal) =>
      listClubApplications(clubId, { state, cursor }, undefined, signal),
  });
  const addStudentAction = {
    label: t('members.student.addTitle'),
    onPress: () => navigation.navigate('AddStudent', { clubId }),
  };

  return (
    <ListScreen
      header={
        <Header
          title={t('enrollment.inbox.title')}
          subtitle={t(`enrollment.inbox.subtitles.${state}`)}
          watermarkText={t('enrollment.inbox.watermark')}
        />
      }
      tabStrip={
        <TabStrip
          tabs={LIST_STATES.map((value) => ({ value, label: t(`enrollment.inbox.${value}`) }))}
          value={state}
          onChange={setState}
        />
      }
      query={query}
      skeleton={<CardsSkeleton />}
      emptyState={
        <EmptyState
          icon="inbox-arrow-down-outline"
          title={t(`enrollment.inbox.emptyTitles.${state}`)}
          message={t(`enrollment.inbox.emptyMessages.${state}`)}
          action={state === 'pending' ? addStudentAction : undefined}
        />
      }
      getItems={(page) => page.items}
      keyExtractor={(application) => application.id}
      renderItem={(application) => <InboxApplicationCard application={application} />}
    />
  );
}

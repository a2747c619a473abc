import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetClub } from '@/api/generated/clubs';
import { useListClubGroups } from '@/api/generated/groups';
import { GroupForm } from '@/components/groups/GroupForm';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { ScreenLoader } from '@/components/ui/ScreenLoader';

import type { ScreenProps } from '../navigation/types';

export function GroupEditorScreen({ route }: ScreenProps<'GroupEditor'>): ReactElement {
  const { clubId, groupId, initialValues } = route.params;
  const { t } = useTranslation();
  const clubQuery = useGetClub(clubId, { query: { enabled: !groupId } });
  const groupQuery = useListClubGroups(clubId, {
    query: {
      enabled: Boolean(groupId),
      select: ({ items }) => items.find(({ id }) => id === groupId),
    },
  });
  const group = groupQuery.data;
  const groupType = group?.groupType ?? route.params.groupType ?? 'group';

  const groupTitle = t(groupId ? 'clubs.groupEditor.title' : 'clubs.groupEditor.newTitle');
  const header =
    groupType === 'individual' ? (
      <Header
        title={t('common.individualLessons')}
        subtitle={t('clubs.groups.addOfferHint')}
        watermarkText={t('clubs.watermark')}
      />
    ) : (
      <Header
        title={groupTitle}
        subtitle={group?.name ?? clubQuery.data?.name}
        watermarkText={t('clubs.groups.watermark')}
      />
    );

  return (
    <ScreenLoader<{ currency: string }>
      header={header}
      query={groupId ? groupQuery : clubQuery}
      skeleton={<FormSkeleton />}
    >
      {({ currency }) => (
        <GroupForm
          key={groupId}
          header={header}
          clubId={clubId}
          currency={currency}
          groupType={groupType}
          group={group}
          initialValues={initialValues}
        />
      )}
    </ScreenLoader>
  );
}

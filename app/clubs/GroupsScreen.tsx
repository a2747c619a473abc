import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListClubGroups } from '@/api/generated/groups';
import { ArchivedGroupRow } from '@/components/groups/ArchivedGroupRow';
import { ManagedGroupCard } from '@/components/groups/ManagedGroupCard';
import { Button } from '@/components/ui/Button';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/ListScreen';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stack } from '@/components/ui/Stack';

import type { ScreenProps } from '../navigation/types';

export function GroupsScreen({ navigation, route }: ScreenProps<'Groups'>): ReactElement {
  const { clubId } = route.params;
  const { t } = useTranslation();
  const query = useListClubGroups(clubId);
  const groups = query.data?.items ?? [];
  const activeGroups = groups.filter((group) => !group.archived);
  const archivedGroups = groups.filter((group) => group.archived);
  const hasActiveGroups = activeGroups.length > 0;
  const hasIndividualOffer = activeGroups.some((group) => group.groupType === 'individual');

  const addGroupAction = {
    label: t('clubs.groups.add'),
    onPress: () => navigation.navigate('GroupEditor', { clubId }),
  };
  const addOfferAction = {
    label: t('clubs.groups.addOffer'),
    onPress: () => navigation.navigate('GroupEditor', { clubId, groupType: 'individual' }),
  };

  return (
    <ListScreen
      header={
        <Header
          title={t('clubs.groups.title')}
          subtitle={t('clubs.groups.subtitle')}
          watermarkText={t('clubs.groups.watermark')}
        />
      }
      query={query}
      skeleton={<CardsSkeleton />}
      emptyState={
        <EmptyState
          icon="account-group-outline"
          title={t('clubs.groups.emptyTitle')}
          message={t('clubs.groups.emptyMessage')}
          action={addGroupAction}
          secondaryAction={addOfferAction}
        />
      }
      footer={hasActiveGroups && <Button icon="plus" {...addGroupAction} />}
      getItems={() => activeGroups}
      keyExtractor={(group) => group.id}
      renderItem={(group) => <ManagedGroupCard group={group} />}
      listFooter={
        <Stack gap="sm">
          {hasActiveGroups && !hasIndividualOffer && (
            <Row
              icon="account-plus-outline"
              title={addOfferAction.label}
              subtitle={t('clubs.groups.addOfferHint')}
              onPress={addOfferAction.onPress}
            />
          )}
          {archivedGroups.length > 0 && <SectionHeader title={t('clubs.groups.archived')} />}
          {archivedGroups.map((group) => (
            <ArchivedGroupRow key={group.id} group={group} />
          ))}
        </Stack>
      }
    />
  );
}

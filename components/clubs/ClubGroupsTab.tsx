import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '@/api/generated/api.schemas';
import { GroupCard } from '@/components/groups/GroupCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

import { ClubCoachLine } from './ClubCoachLine';

export function ClubGroupsTab({ club }: { club: Club }): ReactElement {
  const { t } = useTranslation();
  const { formatZoneName } = useFormatters();
  const navigation = useNavigation();
  const zoneName = formatZoneName(useNow(), club.timeZone);
  const hasSlots = club.groups.some((group) => group.slots.length > 0);
  const [owner] = club.coaches;

  return (
    <>
      {owner && <ClubCoachLine coach={owner} contactPhone={club.contactPhone} />}
      {hasSlots && zoneName ? (
        <Text variant="caption" tone="secondary">
          {t('clubs.page.zoneNote', { zoneName })}
        </Text>
      ) : null}
      {club.groups.map((group) => (
        <GroupCard
          key={group.id}
          group={group}
          onApply={
            club.published && group.groupType === 'group'
              ? () => navigation.navigate('Apply', { clubId: club.id, groupId: group.id })
              : undefined
          }
        />
      ))}
      {club.groups.length === 0 && (
        <EmptyState
          compact
          icon="account-group-outline"
          title={t('clubs.groups.emptyTitle')}
          message={t('clubs.page.noGroupsMessage')}
        />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ManagedGroup } from '@/api/generated/api.schemas';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { LinkButton } from '@/components/ui/LinkButton';
import { Stack } from '@/components/ui/Stack';

import { GroupSummary } from './GroupSummary';

/** A group in the coach's list, with links to its students, applications and editor. */
export function ManagedGroupCard({ group }: { group: ManagedGroup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: groupId, clubId, name, activeMemberCount, capacity } = group;
  const isIndividual = group.groupType === 'individual';
  const studentsLabel = isIndividual
    ? t('clubs.groups.students')
    : t('clubs.groups.occupancy', { activeMemberCount, capacity });

  function openStudents(): void {
    if (isIndividual) navigation.navigate('IndividualLessons', { clubId });
    else navigation.navigate('Roster', { clubId, groupId });
  }

  return (
    <Card>
      <GroupSummary group={group} />
      <Inline>
        <Stack fill align="flex-start">
          <LinkButton
            icon="account-group-outline"
            label={studentsLabel}
            aria-label={`${studentsLabel}, ${name}`}
            onPress={openStudents}
          />
        </Stack>
        {group.pendingApplicationCount > 0 && (
          <IconButton
            icon="inbox-arrow-down-outline"
            variant="filled"
            label={`${t('clubs.groups.applications')}: ${name}`}
            badgeCount={group.pendingApplicationCount}
            onPress={() => navigation.navigate('Applications', { clubId })}
          />
        )}
        <IconButton
          icon="pencil-outline"
          variant="filled"
          label={`${t('common.edit')}: ${name}`}
          onPress={() => navigation.navigate('GroupEditor', { clubId, groupId })}
        />
      </Inline>
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Roster } from '@/api/generated/api.schemas';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Header } from '@/components/ui/Header';
import { HeaderMenu } from '@/components/ui/HeaderMenu';
import { IconButton } from '@/components/ui/IconButton';
import { joinDetails } from '@/utils/text';

import { filterByGroup, type GroupFilter } from './rosterFilter';

interface RosterHeaderProps {
  clubId: string;
  groupId: GroupFilter;
  /** Undefined until the roster has loaded. */
  roster?: Roster;
}

export function RosterHeader({ clubId, groupId, roster }: RosterHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const group = roster?.groups.find(({ id }) => id === groupId);

  function getSubtitle({ clubName, items }: Roster): string {
    const activeCount = filterByGroup(items, groupId).filter(
      ({ status }) => status === 'active',
    ).length;
    return group?.capacity
      ? joinDetails(
          group.name,
          t('students.roster.occupancy', { activeCount, capacity: group.capacity }),
        )
      : joinDetails(clubName, t('common.students', { count: activeCount }));
  }

  const groupActions: SheetAction[] = groupId
    ? [
        {
          icon: 'pencil-outline',
          label: t('students.roster.editGroup'),
          onPress: () => navigation.navigate('GroupEditor', { clubId, groupId }),
        },
        {
          icon: 'calendar-month-outline',
          label: t('students.roster.groupSchedule'),
          onPress: () => navigation.navigate('ClubSchedule', { clubId, groupId }),
        },
      ]
    : [];
  const clubActions: SheetAction[] = [
    {
      icon: 'file-table-outline',
      label: t('students.roster.importStudents'),
      onPress: () => navigation.navigate('ImportStudents', { clubId }),
    },
    {
      icon: 'send-outline',
      label: t('invitations.families.title'),
      onPress: () => navigation.navigate('InviteFamilies', { clubId }),
    },
    {
      icon: 'account-clock-outline',
      label: t('students.roster.formerStudents'),
      onPress: () => navigation.navigate('FormerStudents', { clubId }),
    },
  ];

  return (
    <Header
      title={t('students.roster.title')}
      subtitle={roster && getSubtitle(roster)}
      watermarkText={t('students.roster.watermark')}
      actions={
        <>
          <IconButton
            variant="header"
            icon="account-plus-outline"
            label={t('students.roster.addStudent')}
            onPress={() => navigation.navigate('AddStudent', { clubId, groupId })}
          />
          <HeaderMenu
            title={group?.name ?? t('students.roster.title')}
            actions={[...groupActions, ...clubActions]}
          />
        </>
      }
    />
  );
}

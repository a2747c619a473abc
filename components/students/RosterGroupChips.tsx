import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Roster } from '@/api/generated/api.schemas';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';

import type { GroupFilter } from './rosterFilter';

interface RosterGroupChipsProps {
  roster: Roster;
  value: GroupFilter;
  onChange: (groupFilter: GroupFilter) => void;
}

export function RosterGroupChips({ roster, value, onChange }: RosterGroupChipsProps): ReactElement {
  const { t } = useTranslation();
  const hasIndividualStudents = roster.items.some(({ groupId }) => groupId === null);
  const options = [
    { id: undefined, name: t('common.all') },
    ...roster.groups,
    ...(hasIndividualStudents ? [{ id: null, name: t('common.individualLessons') }] : []),
  ];

  return (
    <ChipRow role="radiogroup" aria-label={t('students.roster.groupFilter')}>
      {options.map(({ id, name }) => (
        <Chip
          key={String(id)}
          role="radio"
          label={name}
          selected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}

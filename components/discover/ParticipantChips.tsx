import type { ReactNode } from 'react';

import { useListParticipants } from '@/api/generated/participants';
import { Chip } from '@/components/ui/Chip';

import type { FilterControlProps } from './clubFilters';

/** One chip for each family member, which filters by that member's age. */
export function ParticipantChips({ filters, onChange }: FilterControlProps): ReactNode {
  const { data } = useListParticipants();

  return data?.items.map(({ id, name, age }) => {
    if (age === null) return null;
    const isSelected = id === filters.participantId;
    return (
      <Chip
        key={id}
        label={`${name.split(' ')[0]}, ${age}`}
        selected={isSelected}
        onPress={() =>
          onChange(
            isSelected ? { age: undefined, participantId: undefined } : { age, participantId: id },
          )
        }
      />
    );
  });
}

import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Participant } from '@/api/generated/api.schemas';
import type { FieldProps } from '@/components/form/types';
import { Avatar } from '@/components/ui/Avatar';
import { FieldLayout } from '@/components/ui/FieldLayout';
import { SelectableCard } from '@/components/ui/SelectableCard';
import { Stack } from '@/components/ui/Stack';

/** The value of `ParticipantField` for a participant that the form creates. */
export const NEW_PARTICIPANT = 'new';

interface ParticipantFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  TOutput
> {
  participants: Participant[];
  /** Adds an option with the value `NEW_PARTICIPANT`. */
  newParticipantLabel?: string;
}

export function ParticipantField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  participants,
  newParticipantLabel,
}: ParticipantFieldProps<TValues, TOutput>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldLayout label={label} error={fieldState.error?.message}>
      <Stack gap="sm" role="radiogroup" aria-label={label}>
        {participants.map((participant) => (
          <SelectableCard
            key={participant.id}
            compact
            role="radio"
            label={participant.name}
            description={
              participant.age === null ? undefined : t('common.years', { count: participant.age })
            }
            leading={<Avatar name={participant.name} />}
            selected={field.value === participant.id}
            onPress={() => field.onChange(participant.id)}
          />
        ))}
        {newParticipantLabel !== undefined && (
          <SelectableCard
            compact
            role="radio"
            leading={<Avatar name={newParticipantLabel} icon="account-outline" />}
            label={newParticipantLabel}
            selected={field.value === NEW_PARTICIPANT}
            onPress={() => field.onChange(NEW_PARTICIPANT)}
          />
        )}
      </Stack>
    </FieldLayout>
  );
}

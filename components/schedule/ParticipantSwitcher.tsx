import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Participant } from '@/api/generated/api.schemas';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { shortenParticipantName } from '@/utils/text';

interface ParticipantSwitcherProps {
  participants: readonly Participant[];
  /** Undefined selects everyone. */
  participantId: string | undefined;
  onChange: (participantId: string | undefined) => void;
}

export function ParticipantSwitcher({
  participants,
  participantId,
  onChange,
}: ParticipantSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const names = participants.map(({ name }) => name);

  return (
    <ChipRow role="radiogroup" aria-label={t('schedule.family.participant')}>
      <Chip
        role="radio"
        label={t('schedule.family.everyone')}
        selected={participantId === undefined}
        onPress={() => onChange(undefined)}
      />
      {participants.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={shortenParticipantName(name, names)}
          aria-label={name}
          selected={id === participantId}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}

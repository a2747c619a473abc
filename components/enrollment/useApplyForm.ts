import { useEffect, useRef } from 'react';
import { z } from 'zod';

import { getMe } from '@/api/generated/account';
import type { Application, Club, Group, Participant } from '@/api/generated/api.schemas';
import { useCreateApplication } from '@/api/generated/applications';
import { useCreateParticipant } from '@/api/generated/participants';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { type AppForm, useAppForm } from '@/hooks/useAppForm';
import { i18n } from '@/locales/i18n';
import { getToday, isValidDate } from '@/utils/dates';
import { createDateSchema, createSelectionSchema, createTextSchema } from '@/utils/validation';

import { NEW_PARTICIPANT } from './ParticipantField';
import { createEmptySignature, signatureSchema } from './SigningFormScreen';

const applySchema = z
  .object({
    participantId: createSelectionSchema(),
    birthDate: z.string(),
    groupId: createSelectionSchema(),
    desiredStart: createDateSchema(),
    note: createTextSchema(MAX_NOTE_LENGTH),
    signature: signatureSchema,
  })
  .refine((values) => values.participantId !== NEW_PARTICIPANT || isValidDate(values.birthDate), {
    path: ['birthDate'],
    error: () => i18n.t('common.validation.date'),
  });

export interface ApplyFormOptions {
  club: Club;
  initialGroupId: string;
  participants: Participant[];
  /** Reloads the club, whose rules or groups can be why the server refused. */
  onRefused: () => void;
  onApplied: (application: Application) => void;
}

/** Returns the only participant, or else the only one whose age suits the group. */
function getDefaultParticipantId(participants: Participant[], group: Group | undefined): string {
  const candidates =
    participants.length === 1
      ? participants
      : participants.filter(({ age }) => !isOutsideAgeRange(age, group));
  const [candidate, ...otherCandidates] = candidates;
  return candidate && otherCandidates.length === 0 ? candidate.id : '';
}

export function isOutsideAgeRange(age: number | null, group: Group | undefined): boolean {
  return age !== null && group !== undefined && (age < group.ageMin || age > group.ageMax);
}

export function useApplyForm({
  club,
  initialGroupId,
  participants,
  onRefused,
  onApplied,
}: ApplyFormOptions): AppForm<z.infer<typeof applySchema>> {
  const createParticipant = useCreateParticipant();
  const createApplication = useCreateApplication({ mutation: { onError: () => onRefused() } });
  const initialGroup = club.groups.find(({ id }) => id === initialGroupId);

  async function createOwnParticipant(birthDate: string): Promise<string> {
    const { displayName } = await getMe();
    const participant = await createParticipant.mutateAsync({
      data: { name: displayName, birthDate, isSelf: true },
    });
    return participant.id;
  }

  const form = useAppForm({
    schema: applySchema,
    defaultValues: {
      participantId: getDefaultParticipantId(participants, initialGroup),
      birthDate: '',
      groupId: initialGroup?.id ?? '',
      desiredStart: getToday(club.timeZone),
      note: '',
      signature: createEmptySignature(club),
    },
    onSubmit: async ({ signature, birthDate, ...values }) => {
      const participantId =
        values.participantId === NEW_PARTICIPANT
          ? await createOwnParticipant(birthDate)
          : values.participantId;
      onApplied(
        await createApplication.mutateAsync({ data: { ...values, ...signature, participantId } }),
      );
    },
  });

  // Selects a participant that is added while the form is open.
  const { setValue } = form;
  const previousParticipantsRef = useRef(participants);
  useEffect(() => {
    const previousIds = previousParticipantsRef.current.map(({ id }) => id);
    const addedParticipant = participants.find(({ id }) => !previousIds.includes(id));
    previousParticipantsRef.current = participants;
    if (addedParticipant) setValue('participantId', addedParticipant.id, { shouldValidate: true });
  }, [participants, setValue]);

  return form;
}

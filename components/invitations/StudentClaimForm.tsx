import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Participant, StudentClaim } from '@/api/generated/api.schemas';
import { BirthDateField } from '@/components/auth/BirthDateField';
import { NEW_PARTICIPANT, ParticipantField } from '@/components/enrollment/ParticipantField';
import type { ClubRules } from '@/components/enrollment/RulesCard';
import {
  createEmptySignature,
  signatureSchema,
  SigningFormScreen,
} from '@/components/enrollment/SigningFormScreen';
import { TextField } from '@/components/form/TextField';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useAppForm } from '@/hooks/useAppForm';
import { createSelectionSchema, createTextSchema } from '@/utils/validation';

import type { InvitationFormProps } from './InvitationAcceptForm';
import { InvitationSummary } from './InvitationSummary';

const claimSchema = z
  .object({
    participantId: createSelectionSchema(),
    name: createTextSchema(MAX_NAME_LENGTH),
    birthDate: z.string(),
    signature: signatureSchema,
  })
  .transform(({ participantId, name, birthDate, signature }): StudentClaim =>
    participantId === NEW_PARTICIPANT
      ? { ...signature, name, birthDate }
      : { ...signature, participantId },
  );

interface StudentClaimFormProps extends InvitationFormProps {
  rules: ClubRules;
  participants: Participant[];
}

export function StudentClaimForm({
  header,
  invitation,
  onAccept,
  rules,
  participants,
}: StudentClaimFormProps): ReactElement {
  const { t } = useTranslation();
  const student = invitation.participant;
  const matchingId = participants.find(({ name }) => name === student?.name)?.id;
  const form = useAppForm({
    schema: claimSchema,
    defaultValues: {
      participantId: participants.length === 0 ? NEW_PARTICIPANT : (matchingId ?? ''),
      name: student?.name ?? '',
      birthDate: student?.birthDate ?? '',
      signature: createEmptySignature(rules),
    },
    serverFieldNames: { 'claim.name': 'name', 'claim.birthDate': 'birthDate' },
    onSubmit: onAccept,
  });
  const { control } = form;
  const isNewChild = useWatch({ control, name: 'participantId' }) === NEW_PARTICIPANT;

  return (
    <SigningFormScreen
      header={header}
      form={form}
      name="signature"
      rules={rules}
      submitLabel={t('invitations.accept')}
    >
      <InvitationSummary invitation={invitation} />
      <ParticipantField
        control={control}
        name="participantId"
        label={t('invitations.student.participant')}
        participants={participants}
        newParticipantLabel={t('invitations.student.newChild')}
      />
      {isNewChild && (
        <TextField
          control={control}
          name="name"
          label={t('invitations.student.childName')}
          autoCapitalize="words"
        />
      )}
      {isNewChild && <BirthDateField control={control} name="birthDate" />}
    </SigningFormScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BirthDateField } from '@/components/auth/BirthDateField';
import { DateField } from '@/components/form/DateField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { Inline } from '@/components/ui/Inline';
import { LinkButton } from '@/components/ui/LinkButton';
import { Stack } from '@/components/ui/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { addYears, getAge, getToday } from '@/utils/dates';

import { ExistingEnrollmentBanner } from './ExistingEnrollmentBanner';
import { NEW_PARTICIPANT, ParticipantField } from './ParticipantField';
import { SigningFormScreen } from './SigningFormScreen';
import { type ApplyFormOptions, isOutsideAgeRange, useApplyForm } from './useApplyForm';
import { useGroupOptions } from './useGroupOptions';

export function ApplyForm({
  header,
  ...options
}: ApplyFormOptions & { header: ReactNode }): ReactElement {
  const { club, participants } = options;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAgeRange } = useFormatters();
  const { applicantOptions } = useGroupOptions(club.groups);
  const form = useApplyForm(options);
  const { control } = form;
  const [participantId, groupId, birthDate] = useWatch({
    control,
    name: ['participantId', 'groupId', 'birthDate'],
  });

  const today = getToday(club.timeZone);
  const group = club.groups.find(({ id }) => id === groupId);
  const isNewParticipant = participantId === NEW_PARTICIPANT;
  const participant = participants.find(({ id }) => id === participantId);
  const age = isNewParticipant && birthDate ? getAge(birthDate) : (participant?.age ?? null);
  const hasOwnParticipant = participants.some(({ isSelf }) => isSelf);

  return (
    <SigningFormScreen
      header={header}
      form={form}
      name="signature"
      rules={club}
      submitLabel={t('common.submit')}
    >
      <Stack gap="none">
        <ParticipantField
          control={control}
          name="participantId"
          label={t('enrollment.apply.participant')}
          participants={participants}
          newParticipantLabel={hasOwnParticipant ? undefined : t('enrollment.apply.myself')}
        />
        <Inline>
          <LinkButton
            icon="plus"
            label={t('enrollment.apply.addChild')}
            onPress={() => navigation.navigate('ChildEditor', {})}
          />
        </Inline>
      </Stack>
      {isNewParticipant && <BirthDateField control={control} name="birthDate" />}
      <SelectField
        control={control}
        name="groupId"
        label={t('enrollment.apply.group')}
        hint={applicantOptions.find(({ value }) => value === groupId)?.description}
        options={applicantOptions}
      />
      {group && participant && <ExistingEnrollmentBanner participant={participant} group={group} />}
      {group && isOutsideAgeRange(age, group) && (
        <Banner
          tone="warning"
          message={t('enrollment.apply.ageWarning', {
            range: formatAgeRange(group.ageMin, group.ageMax),
          })}
        />
      )}
      {group?.remainingCapacity === 0 && (
        <Banner icon="timer-sand" message={t('enrollment.apply.waitlistNotice')} />
      )}
      <DateField
        control={control}
        name="desiredStart"
        label={t('enrollment.apply.startDate')}
        minimumDate={today}
        maximumDate={addYears(today, 1)}
      />
      <TextField
        control={control}
        name="note"
        multiline
        label={t('enrollment.apply.note')}
        placeholder={t('enrollment.apply.notePlaceholder')}
      />
    </SigningFormScreen>
  );
}

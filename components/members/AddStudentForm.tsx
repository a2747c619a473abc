import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Club } from '@/api/generated/api.schemas';
import { useAddStudent } from '@/api/generated/memberships';
import { INDIVIDUAL_LESSONS } from '@/components/enrollment/useGroupOptions';
import { FormScreen } from '@/components/form/FormScreen';
import { Banner } from '@/components/ui/Banner';
import { useAppForm } from '@/hooks/useAppForm';
import { getToday } from '@/utils/dates';

import { EnrollmentFields, enrollmentSchema } from './EnrollmentFields';
import { StudentFields, studentSchema } from './StudentFields';

const addStudentSchema = z.object({ ...studentSchema.shape, ...enrollmentSchema.shape });

const FIELD_NAMES = addStudentSchema.keyof().enum;
const BLANK_VALUES = {
  name: '',
  birthDate: '',
  guardianName: '',
  guardianPhone: '',
  guardianEmail: '',
  firstChargeMinor: '',
};

interface AddStudentFormProps {
  header: ReactNode;
  club: Club;
  /** Null selects individual lessons. */
  initialGroupId?: string | null;
}

function getDefaultGroupOption(club: Club, initialGroupId?: string | null): string {
  const [firstGroup, secondGroup] = club.groups.filter(({ groupType }) => groupType === 'group');
  if (initialGroupId === null || !firstGroup) return INDIVIDUAL_LESSONS;
  return initialGroupId ?? (secondGroup ? '' : firstGroup.id);
}

/** Stays open after each student and keeps the group and the date, for adding several in a row. */
export function AddStudentForm({
  header,
  club,
  initialGroupId,
}: AddStudentFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addStudent = useAddStudent();
  const [membershipId, setMembershipId] = useState(randomUUID);
  const [addedNames, setAddedNames] = useState<string[]>([]);
  const hasAddedStudent = addedNames.length > 0;

  const form = useAppForm({
    schema: addStudentSchema,
    defaultValues: {
      ...BLANK_VALUES,
      groupId: getDefaultGroupOption(club, initialGroupId),
      joinDate: getToday(club.timeZone),
    },
    onSubmit: async (values): Promise<void> => {
      const { participantName } = await addStudent.mutateAsync({
        data: { ...values, id: membershipId, clubId: club.id },
      });
      setMembershipId(randomUUID());
      setAddedNames([participantName, ...addedNames]);
      form.reset({ ...form.getValues(), ...BLANK_VALUES });
    },
  });

  return (
    <FormScreen
      header={header}
      form={form}
      submitLabel={t('members.student.addTitle')}
      contentKey={addedNames.length}
    >
      {hasAddedStudent && (
        <Banner
          tone="success"
          title={t('members.student.added', { name: addedNames[0] })}
          message={t('members.student.addedCount', { total: addedNames.length })}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      )}
      <StudentFields control={form.control} names={FIELD_NAMES} autoFocus={hasAddedStudent}>
        <EnrollmentFields control={form.control} names={FIELD_NAMES} club={club} />
      </StudentFields>
    </FormScreen>
  );
}

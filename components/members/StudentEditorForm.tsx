import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateUnclaimedStudent } from '@/api/generated/memberships';
import { FormScreen } from '@/components/form/FormScreen';
import { useAppForm } from '@/hooks/useAppForm';
import { formatPhone } from '@/utils/phone';
import { showSuccessToast } from '@/utils/toast';

import type { MembershipFormProps } from './MembershipFormLoader';
import { StudentFields, studentSchema } from './StudentFields';

export function StudentEditorForm({ header, membership }: MembershipFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateUnclaimedStudent = useUpdateUnclaimedStudent();
  const student = membership.unclaimedStudent;
  const form = useAppForm({
    schema: studentSchema,
    defaultValues: {
      name: membership.participantName,
      birthDate: student?.birthDate ?? '',
      guardianName: student?.guardianName ?? '',
      guardianPhone: formatPhone(student?.guardianPhone ?? ''),
      guardianEmail: student?.guardianEmail ?? '',
    },
    onSubmit: async (data) => {
      await updateUnclaimedStudent.mutateAsync({ id: membership.id, data });
      showSuccessToast(t('common.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen header={header} form={form} submitLabel={t('common.save')}>
      <StudentFields control={form.control} names={studentSchema.keyof().enum} />
    </FormScreen>
  );
}

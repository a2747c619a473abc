import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateMembership } from '@/api/generated/memberships';
import { FormScreen } from '@/components/form/FormScreen';
import { Banner } from '@/components/ui/Banner';
import { useAppForm } from '@/hooks/useAppForm';
import { getToday } from '@/utils/dates';
import { showSuccessToast } from '@/utils/toast';

import { EnrollmentFields, enrollmentSchema } from './EnrollmentFields';
import type { MembershipFormProps } from './MembershipFormLoader';

export function AddMembershipForm({ header, membership, club }: MembershipFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createMembership = useCreateMembership();
  const [id] = useState(randomUUID);
  const { clubId, participantId, participantName } = membership;
  const form = useAppForm({
    schema: enrollmentSchema,
    defaultValues: { groupId: '', joinDate: getToday(club.timeZone), firstChargeMinor: '' },
    onSubmit: async (values) => {
      await createMembership.mutateAsync({ data: { ...values, id, clubId, participantId } });
      showSuccessToast(t('members.student.added', { name: participantName }));
      navigation.goBack();
    },
  });

  return (
    <FormScreen header={header} form={form} submitLabel={t('common.add')}>
      <Banner message={t('members.student.secondGroupHint')} />
      <EnrollmentFields control={form.control} names={enrollmentSchema.keyof().enum} club={club} />
    </FormScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateMembership } from '@/api/generated/memberships';
import { FirstChargeField } from '@/components/enrollment/FirstChargeField';
import {
  convertToGroupId,
  INDIVIDUAL_LESSONS,
  useGroupOptions,
} from '@/components/enrollment/useGroupOptions';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { useAppForm } from '@/hooks/useAppForm';
import { showSuccessToast } from '@/utils/toast';

import { enrollmentSchema } from './EnrollmentFields';
import type { MembershipFormProps } from './MembershipFormLoader';
import { useGroupChangeOffer } from './useGroupChangeOffer';

const transferSchema = enrollmentSchema.omit({ joinDate: true });

export function TransferMembershipForm({
  header,
  membership,
  club,
}: MembershipFormProps): ReactElement {
  const { t } = useTranslation();
  const { coachOptions } = useGroupOptions(club.groups);
  const navigation = useNavigation();
  const updateMembership = useUpdateMembership();
  const currentValue = membership.groupId ?? INDIVIDUAL_LESSONS;
  const form = useAppForm({
    schema: transferSchema,
    defaultValues: { groupId: '', firstChargeMinor: '' },
    onSubmit: async (data) => {
      await updateMembership.mutateAsync({ id: membership.id, data });
      showSuccessToast(t('members.transfer.done'));
      navigation.goBack();
    },
  });
  const selectedValue = useWatch({ control: form.control, name: 'groupId' });
  // A paused member gets the offer on resuming.
  const billedGroupId = membership.status === 'active' ? convertToGroupId(selectedValue) : null;
  const offer = useGroupChangeOffer(membership, billedGroupId, (amountText) =>
    form.setValue('firstChargeMinor', amountText),
  );

  return (
    <FormScreen header={header} form={form} submitLabel={t('members.transfer.confirm')}>
      <Row
        icon="account-multiple-outline"
        subtitle={t('members.transfer.currentGroup')}
        title={membership.groupName ?? t('common.individualLessons')}
      />
      <SelectField
        control={form.control}
        name="groupId"
        label={t('members.transfer.newGroup')}
        options={coachOptions.filter(({ value }) => value !== currentValue)}
      />
      {offer && (
        <FirstChargeField
          control={form.control}
          name="firstChargeMinor"
          offer={offer}
          currency={club.currency}
        />
      )}
      <Banner message={t('members.transfer.message')} />
    </FormScreen>
  );
}

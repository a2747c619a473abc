import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateMembership } from '@/api/generated/memberships';
import { FirstChargeField, formatOfferAmount } from '@/components/enrollment/FirstChargeField';
import {
  convertToGroupId,
  INDIVIDUAL_LESSONS,
  useGroupOptions,
} from '@/components/enrollment/useGroupOptions';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { Banner } from '@/components/ui/Banner';
import { useAppForm } from '@/hooks/useAppForm';
import { showSuccessToast } from '@/utils/toast';

import { enrollmentSchema } from './EnrollmentFields';
import type { MembershipFormProps } from './MembershipFormLoader';
import { useGroupChangeOffer } from './useGroupChangeOffer';

const resumeSchema = enrollmentSchema.omit({ joinDate: true });

export function ResumeMembershipForm({
  header,
  membership,
  club,
}: MembershipFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateMembership = useUpdateMembership();
  const { coachOptions } = useGroupOptions(club.groups);
  const { firstChargeOffer } = membership;

  const form = useAppForm({
    schema: resumeSchema,
    defaultValues: {
      groupId: membership.groupId ?? INDIVIDUAL_LESSONS,
      firstChargeMinor: formatOfferAmount(firstChargeOffer),
    },
    onSubmit: async (values) => {
      await updateMembership.mutateAsync({
        id: membership.id,
        data: { status: 'active', ...values },
      });
      showSuccessToast(t('members.resume.done'));
      navigation.goBack();
    },
  });
  const selectedValue = useWatch({ control: form.control, name: 'groupId' });
  const offer = useGroupChangeOffer(membership, convertToGroupId(selectedValue), (amountText) =>
    form.setValue('firstChargeMinor', amountText),
  );

  return (
    <FormScreen header={header} form={form} submitLabel={t('members.actions.resume')}>
      <Banner
        message={
          membership.status === 'left' ? t('members.resume.left') : t('members.resume.paused')
        }
      />
      <SelectField
        control={form.control}
        name="groupId"
        label={t('enrollment.apply.group')}
        hint={coachOptions.find(({ value }) => value === selectedValue)?.description}
        options={coachOptions}
      />
      {offer && (
        <FirstChargeField
          control={form.control}
          name="firstChargeMinor"
          offer={offer}
          currency={club.currency}
        />
      )}
    </FormScreen>
  );
}

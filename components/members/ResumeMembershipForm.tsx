import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FirstChargeOffer } from '@/api/generated/api.schemas';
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
import { useAppForm } from '@/hooks/useAppForm';
import { formatAmount } from '@/utils/money';
import { showSuccessToast } from '@/utils/toast';

import { enrollmentSchema } from './EnrollmentFields';
import type { MembershipFormProps } from './MembershipFormLoader';

const resumeSchema = enrollmentSchema.omit({ joinDate: true });

export function ResumeMembershipForm({
  header,
  membership,
  club,
}: MembershipFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useUpdateMembership();
  const { coachOptions } = useGroupOptions(club.groups);
  const { firstChargeOffer } = membership;

  /** The server's offer is for the membership's own group. */
  function getOffer(groupId: string | null): FirstChargeOffer | null {
    return groupId === membership.groupId ? firstChargeOffer : null;
  }

  const form = useAppForm({
    schema: resumeSchema,
    defaultValues: {
      groupId: membership.groupId ?? INDIVIDUAL_LESSONS,
      firstChargeMinor: firstChargeOffer ? formatAmount(firstChargeOffer.amountMinor) : '',
    },
    onSubmit: async ({ groupId, ...charge }) => {
      await mutation.mutateAsync({
        id: membership.id,
        data: { status: 'active', groupId, ...(getOffer(groupId) && charge) },
      });
      showSuccessToast(t('members.resume.done'));
      navigation.goBack();
    },
  });
  const selectedValue = useWatch({ control: form.control, name: 'groupId' });
  const offer = getOffer(convertToGroupId(selectedValue));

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

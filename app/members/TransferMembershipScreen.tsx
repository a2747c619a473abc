import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MembershipFormLoader } from '@/components/members/MembershipFormLoader';
import { TransferMembershipForm } from '@/components/members/TransferMembershipForm';

import type { ScreenProps } from '../navigation/types';

export function TransferMembershipScreen({
  route,
}: ScreenProps<'TransferMembership'>): ReactElement {
  const { t } = useTranslation();
  return (
    <MembershipFormLoader title={t('members.transfer.title')} {...route.params}>
      {(formProps) => <TransferMembershipForm {...formProps} />}
    </MembershipFormLoader>
  );
}

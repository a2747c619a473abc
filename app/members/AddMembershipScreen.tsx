import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddMembershipForm } from '@/components/members/AddMembershipForm';
import { MembershipFormLoader } from '@/components/members/MembershipFormLoader';

import type { ScreenProps } from '../navigation/types';

export function AddMembershipScreen({ route }: ScreenProps<'AddMembership'>): ReactElement {
  const { t } = useTranslation();
  return (
    <MembershipFormLoader title={t('members.student.secondGroupTitle')} {...route.params}>
      {(formProps) => <AddMembershipForm {...formProps} />}
    </MembershipFormLoader>
  );
}

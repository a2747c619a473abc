import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MembershipFormLoader } from '@/components/members/MembershipFormLoader';
import { ResumeMembershipForm } from '@/components/members/ResumeMembershipForm';

import type { ScreenProps } from '../navigation/types';

export function ResumeMembershipScreen({ route }: ScreenProps<'ResumeMembership'>): ReactElement {
  const { t } = useTranslation();
  return (
    <MembershipFormLoader title={t('members.actions.resume')} {...route.params}>
      {(formProps) => <ResumeMembershipForm {...formProps} />}
    </MembershipFormLoader>
  );
}

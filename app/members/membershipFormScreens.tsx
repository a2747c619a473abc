import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddMembershipForm } from '@/components/members/AddMembershipForm';
import { MembershipFormLoader } from '@/components/members/MembershipFormLoader';
import { ResumeMembershipForm } from '@/components/members/ResumeMembershipForm';
import { StudentEditorForm } from '@/components/members/StudentEditorForm';
import { TransferMembershipForm } from '@/components/members/TransferMembershipForm';

import type { ScreenProps } from '../navigation/types';

export function StudentEditorScreen({ route }: ScreenProps<'StudentEditor'>): ReactElement {
  const { t } = useTranslation();
  return (
    <MembershipFormLoader title={t('members.actions.edit')} {...route.params}>
      {(formProps) => <StudentEditorForm {...formProps} />}
    </MembershipFormLoader>
  );
}

export function AddMembershipScreen({ route }: ScreenProps<'AddMembership'>): ReactElement {
  const { t } = useTranslation();
  return (
    <MembershipFormLoader title={t('members.student.secondGroupTitle')} {...route.params}>
      {(formProps) => <AddMembershipForm {...formProps} />}
    </MembershipFormLoader>
  );
}

export function ResumeMembershipScreen({ route }: ScreenProps<'ResumeMembership'>): ReactElement {
  const { t } = useTranslation();
  return (
    <MembershipFormLoader title={t('members.actions.resume')} {...route.params}>
      {(formProps) => <ResumeMembershipForm {...formProps} />}
    </MembershipFormLoader>
  );
}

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

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MembershipFormLoader } from '@/components/members/MembershipFormLoader';
import { StudentEditorForm } from '@/components/members/StudentEditorForm';

import type { ScreenProps } from '../navigation/types';

export function StudentEditorScreen({ route }: ScreenProps<'StudentEditor'>): ReactElement {
  const { t } = useTranslation();
  return (
    <MembershipFormLoader title={t('members.actions.edit')} {...route.params}>
      {(formProps) => <StudentEditorForm {...formProps} />}
    </MembershipFormLoader>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCorrectEmail } from '@/api/generated/account';
import { CodeRequestForm } from '@/components/auth/CodeRequestForm';
import { Header } from '@/components/ui/Header';
import { useSetCachedUser } from '@/hooks/useSetCachedUser';

import type { ScreenProps } from '../navigation/types';

export function CorrectEmailScreen({
  navigation,
  route,
}: ScreenProps<'CorrectEmail'>): ReactElement {
  const { t } = useTranslation();
  const correctEmail = useCorrectEmail();
  const setCachedUser = useSetCachedUser();

  async function saveEmail(email: string): Promise<void> {
    setCachedUser(await correctEmail.mutateAsync({ data: { email } }));
    navigation.goBack();
  }

  return (
    <CodeRequestForm
      header={
        <Header
          title={t('auth.code.changeEmail')}
          subtitle={t('auth.verification.correctionSubtitle')}
          watermarkText={t('auth.code.watermark')}
        />
      }
      defaultEmail={route.params.email}
      onSubmit={saveEmail}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestSignInCode } from '@/api/generated/auth';
import { CodeRequestForm } from '@/components/auth/CodeRequestForm';
import { Header } from '@/components/ui/Header';
import { ignoreRecentCodeError } from '@/hooks/useCodeRequest';

import type { ScreenProps } from '../navigation/types';

export function RequestCodeScreen({ navigation, route }: ScreenProps<'RequestCode'>): ReactElement {
  const { t } = useTranslation();
  const { intent, email: defaultEmail } = route.params;
  const requestCode = useRequestSignInCode();

  async function sendCode(email: string): Promise<void> {
    await requestCode.mutateAsync({ data: { email } }).catch(ignoreRecentCodeError);
    navigation.navigate(intent === 'recovery' ? 'ResetPassword' : 'EnterCode', { email });
  }

  return (
    <CodeRequestForm
      header={
        <Header
          title={t(`auth.code.titles.${intent}`)}
          subtitle={t(`auth.code.subtitles.${intent}`)}
          watermarkText={t('auth.code.watermark')}
        />
      }
      defaultEmail={defaultEmail}
      onSubmit={sendCode}
    />
  );
}

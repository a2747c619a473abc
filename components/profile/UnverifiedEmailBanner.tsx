import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { resendVerificationCode } from '@/api/generated/account';
import { Banner } from '@/components/ui/Banner';
import { useCodeRequest } from '@/hooks/useCodeRequest';

export function UnverifiedEmailBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const codeRequest = useCodeRequest(resendVerificationCode, () =>
    navigation.navigate('VerifyEmail'),
  );

  return (
    <Banner
      tone="warning"
      message={t('profile.unverifiedEmail')}
      action={{ label: t('auth.code.send'), onPress: codeRequest.mutate }}
    />
  );
}

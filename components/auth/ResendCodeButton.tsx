import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/ui/LinkButton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCodeRequest } from '@/hooks/useCodeRequest';
import { useCountdown } from '@/hooks/useCountdown';
import { showSuccessToast } from '@/utils/toast';

const RESEND_INTERVAL_SECONDS = 60;

interface ResendCodeButtonProps {
  resendCode: () => Promise<unknown>;
  onResent: () => void;
}

export function ResendCodeButton({ resendCode, onResent }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_INTERVAL_SECONDS);
  const { mutate, isPending } = useCodeRequest(resendCode, () => {
    restartCountdown();
    onResent();
    showSuccessToast(t('auth.code.resent'));
  });
  const isCountingDown = remainingSeconds > 0;

  return (
    <Stack gap="none" align="center">
      <Text variant="caption" tone="secondary" align="center">
        {t('auth.code.spamHint')}
      </Text>
      <LinkButton
        icon="refresh"
        label={
          isCountingDown
            ? t('auth.code.resendIn', { seconds: remainingSeconds })
            : t('auth.code.resend')
        }
        disabled={isCountingDown || isPending}
        onPress={mutate}
      />
    </Stack>
  );
}

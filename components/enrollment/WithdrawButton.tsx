import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateApplication } from '@/api/generated/applications';
import { LinkButton } from '@/components/ui/LinkButton';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

export function WithdrawButton({ applicationId }: { applicationId: string }): ReactElement {
  const { t } = useTranslation();
  const runConfirmedAction = useConfirmedAction();
  const updateApplication = useUpdateApplication();

  function withdrawApplication(): Promise<void> {
    return runConfirmedAction({
      title: t('enrollment.withdraw.title'),
      message: t('enrollment.withdraw.message'),
      confirmLabel: t('enrollment.withdraw.action'),
      runAction: () =>
        updateApplication.mutateAsync({ id: applicationId, data: { status: 'withdrawn' } }),
      successMessage: t('enrollment.withdraw.done'),
    });
  }

  return (
    <LinkButton
      tone="secondary"
      label={t('enrollment.withdraw.action')}
      disabled={updateApplication.isPending}
      onPress={withdrawApplication}
    />
  );
}

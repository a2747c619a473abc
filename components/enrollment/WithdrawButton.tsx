import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateApplication } from '@/api/generated/applications';
import { Button } from '@/components/ui/Button';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

export function WithdrawButton({ applicationId }: { applicationId: string }): ReactElement {
  const { t } = useTranslation();
  const confirmAction = useConfirmedAction();
  const mutation = useUpdateApplication();

  function withdrawApplication(): Promise<void> {
    return confirmAction({
      title: t('enrollment.withdraw.title'),
      message: t('enrollment.withdraw.message'),
      confirmLabel: t('enrollment.withdraw.action'),
      runAction: () => mutation.mutateAsync({ id: applicationId, data: { status: 'withdrawn' } }),
      successMessage: t('enrollment.withdraw.done'),
    });
  }

  return (
    <Button
      compact
      variant="secondary"
      label={t('enrollment.withdraw.action')}
      busy={mutation.isPending}
      onPress={withdrawApplication}
    />
  );
}

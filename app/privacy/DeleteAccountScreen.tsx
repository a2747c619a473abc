import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteMe, usePreviewAccountDeletion } from '@/api/generated/privacy';
import { AccountDeletionSummary } from '@/components/privacy/AccountDeletionSummary';
import { FactListSkeleton } from '@/components/privacy/FactListSkeleton';
import { OwnedClubsSection } from '@/components/privacy/OwnedClubsSection';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { clearAccountData } from '@/context/accountData';
import { useAdapters } from '@/context/adapters';
import { useUserId } from '@/context/auth';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const userId = useUserId();
  const { files } = useAdapters();
  const runConfirmedAction = useConfirmedAction();
  const query = usePreviewAccountDeletion({ query: { meta: { skipsPersistence: true } } });
  const deleteMe = useDeleteMe({ mutation: { meta: { skipsInvalidation: true } } });

  function confirmDeletion(): Promise<void> {
    return runConfirmedAction({
      title: t('account.deleteAccount.confirmTitle'),
      message: t('account.deleteAccount.confirmMessage'),
      confirmLabel: t('account.deletePermanently'),
      successMessage: t('account.deleteAccount.done'),
      async runAction() {
        await deleteMe.mutateAsync();
        if (userId) await clearAccountData(userId, files);
      },
    });
  }

  return (
    <Screen
      header={
        <Header
          title={t('account.deleteAccount.title')}
          subtitle={t('account.deleteAccount.subtitle')}
          watermarkText={t('account.watermark')}
        />
      }
      query={query}
      skeleton={<FactListSkeleton />}
      footer={
        query.data?.ownedClubs.length === 0 && (
          <Button
            variant="destructive"
            label={t('account.deleteAccount.action')}
            busy={deleteMe.isPending}
            onPress={() => void confirmDeletion()}
          />
        )
      }
    >
      {({ ownedClubs, participants }) =>
        ownedClubs.length > 0 ? (
          <OwnedClubsSection clubs={ownedClubs} />
        ) : (
          <AccountDeletionSummary participants={participants} />
        )
      }
    </Screen>
  );
}

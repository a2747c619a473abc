import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteClub, usePreviewClubDeletion } from '@/api/generated/privacy';
import { ClubDeletionSummary } from '@/components/privacy/ClubDeletionSummary';
import { FactListSkeleton } from '@/components/privacy/FactListSkeleton';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';

import type { ScreenProps } from '../navigation/types';

export function DeleteClubScreen({ navigation, route }: ScreenProps<'DeleteClub'>): ReactElement {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const runConfirmedAction = useConfirmedAction();
  const query = usePreviewClubDeletion(clubId, { query: { meta: { skipsPersistence: true } } });
  const deleteClub = useDeleteClub();
  const clubName = query.data?.clubName;

  function confirmDeletion(): Promise<void> {
    return runConfirmedAction({
      title: t('account.deleteClub.confirmTitle'),
      message: t('account.deleteClub.confirmMessage', { name: clubName }),
      confirmLabel: t('account.deletePermanently'),
      successMessage: t('account.deleteClub.done'),
      async runAction() {
        await deleteClub.mutateAsync({ id: clubId });
        // Any other screen below this one displays the deleted club.
        const isDeletingAccount = navigation
          .getState()
          .routes.some(({ name }) => name === 'DeleteAccount');
        navigation.popTo(isDeletingAccount ? 'DeleteAccount' : 'Home');
      },
    });
  }

  return (
    <Screen
      header={
        <Header
          title={t('account.deleteClub.title')}
          subtitle={clubName}
          watermarkText={t('account.watermark')}
        />
      }
      query={query}
      skeleton={<FactListSkeleton />}
      footer={
        query.data && (
          <Button
            variant="destructive"
            label={t('account.deleteClub.action')}
            busy={deleteClub.isPending}
            onPress={() => void confirmDeletion()}
          />
        )
      }
    >
      {(preview) => <ClubDeletionSummary clubId={clubId} preview={preview} />}
    </Screen>
  );
}

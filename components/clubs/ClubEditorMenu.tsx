import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetClub } from '@/api/generated/clubs';
import { showFailureToast } from '@/api/mutationToasts';
import { ClubPhotoEditor } from '@/components/photos/ClubPhotoEditor';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { RADIUS } from '@/constants/theme';
import { useClubUpdate } from '@/hooks/useClubUpdate';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useNotificationPermissionPrompt } from '@/hooks/useNotificationPermissionPrompt';
import { showSuccessToast } from '@/utils/toast';

import { ClubCompletionBanner } from './ClubCompletionBanner';
import { ClubSectionRows } from './ClubSectionRows';

/** The editor of an existing club: its photos, a row per section, and publishing. */
export function ClubEditorMenu({ clubId }: { clubId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runConfirmedAction = useConfirmedAction();
  const promptForNotifications = useNotificationPermissionPrompt();
  const query = useGetClub(clubId);
  const clubUpdate = useClubUpdate(clubId);
  const { name, published, coachRole, completion } = query.data ?? {};
  const isOwner = coachRole === 'owner';

  function publishClub(): void {
    clubUpdate.mutate(
      { published: true },
      {
        onSuccess: () => {
          showSuccessToast(t('clubs.editor.publishedToast'));
          void promptForNotifications();
        },
        onError: showFailureToast,
      },
    );
  }

  function confirmUnpublishing(): Promise<void> {
    return runConfirmedAction({
      title: t('clubs.editor.unpublishTitle'),
      message: t('clubs.editor.unpublishMessage'),
      confirmLabel: t('clubs.editor.unpublish'),
      runAction: () => clubUpdate.mutateAsync({ published: false }),
      successMessage: t('clubs.editor.unpublishedToast'),
    });
  }

  return (
    <Screen
      header={
        <Header
          title={name ?? t('clubs.page.title')}
          subtitle={name && t(published ? 'clubs.published' : 'clubs.unpublished')}
          watermarkText={t('clubs.watermark')}
        />
      }
      query={query}
      skeleton={
        <RowsSkeleton count={5}>
          <Skeleton height={168} radius={RADIUS.control} />
        </RowsSkeleton>
      }
      footer={
        isOwner &&
        !published && (
          <Button
            label={t('clubs.editor.publish')}
            busy={clubUpdate.isPending}
            disabled={completion?.requiredSteps.length !== 0}
            onPress={publishClub}
          />
        )
      }
    >
      {(club) => (
        <>
          <ClubCompletionBanner club={club} />
          {!isOwner && !published && <Banner message={t('clubs.editor.ownerPublishes')} />}
          <ClubPhotoEditor club={club} />
          <ClubSectionRows club={club} />
          <SectionHeader title={t('clubs.editor.pageSection')} />
          <Stack gap="sm">
            <Row
              icon="eye-outline"
              title={t('clubs.editor.viewPage')}
              onPress={() => navigation.navigate('Club', { clubId })}
            />
            {isOwner && published && (
              <Row
                icon="eye-off-outline"
                title={t('clubs.editor.unpublish')}
                showChevron={false}
                disabled={clubUpdate.isPending}
                onPress={() => void confirmUnpublishing()}
              />
            )}
            {isOwner && (
              <Row
                icon="trash-can-outline"
                title={t('clubs.editor.delete')}
                titleTone="error"
                onPress={() => navigation.navigate('DeleteClub', { clubId })}
              />
            )}
          </Stack>
        </>
      )}
    </Screen>
  );
}

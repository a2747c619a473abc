import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListParticipants } from '@/api/generated/participants';
import { ChildForm } from '@/components/profile/ChildForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenLoader } from '@/components/ui/ScreenLoader';

import type { ScreenProps } from '../navigation/types';

export function ChildEditorScreen({ navigation, route }: ScreenProps<'ChildEditor'>): ReactElement {
  const { t } = useTranslation();
  const { participantId } = route.params;
  const query = useListParticipants({ query: { enabled: participantId !== undefined } });
  const child = query.data?.items.find(({ id }) => id === participantId);
  const header = (
    <Header
      title={participantId ? t('profile.children.editTitle') : t('profile.children.add')}
      subtitle={participantId ? child?.name : t('profile.children.addSubtitle')}
      watermarkText={t('profile.children.watermark')}
    />
  );

  if (!participantId) return <ChildForm header={header} />;
  return (
    <ScreenLoader header={header} query={query} skeleton={<FormSkeleton count={2} />}>
      {() =>
        child ? (
          <ChildForm header={header} child={child} />
        ) : (
          <Screen header={header}>
            <EmptyState
              icon="account-off-outline"
              title={t('profile.children.missingTitle')}
              action={{ label: t('common.close'), onPress: navigation.goBack }}
            />
          </Screen>
        )
      }
    </ScreenLoader>
  );
}

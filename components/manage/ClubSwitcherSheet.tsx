import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Dashboard } from '@/api/generated/api.schemas';
import { Row } from '@/components/ui/Row';
import { SelectableCard } from '@/components/ui/SelectableCard';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { joinDetails } from '@/utils/text';

interface ClubSwitcherSheetProps {
  visible: boolean;
  dashboard: Dashboard;
  onSelectClub: (clubId: string) => void;
  onDismiss: () => void;
}

export function ClubSwitcherSheet({
  visible,
  dashboard,
  onSelectClub,
  onDismiss,
}: ClubSwitcherSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function dismissAndRun(action: () => void): void {
    onDismiss();
    action();
  }

  return (
    <Sheet visible={visible} onDismiss={onDismiss} title={t('manage.switchClub')}>
      <Stack gap="sm">
        <Stack role="radiogroup" gap="sm">
          {dashboard.clubs.map((club) => (
            <SelectableCard
              key={club.id}
              compact
              role="radio"
              label={club.name}
              description={joinDetails(
                t(`manage.role.${club.role}`),
                !club.published && t('manage.unpublished.title'),
              )}
              selected={club.id === dashboard.overview?.club.id}
              onPress={() => dismissAndRun(() => onSelectClub(club.id))}
            />
          ))}
        </Stack>
        <Row
          icon="format-list-bulleted"
          title={t('manage.myClubs')}
          onPress={() => dismissAndRun(() => navigation.navigate('MyClubs'))}
        />
        <Row
          icon="plus"
          title={t('manage.createClub')}
          onPress={() => dismissAndRun(() => navigation.navigate('ClubEditor', {}))}
        />
      </Stack>
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Inline } from '@/components/ui/Inline';
import { MenuTile } from '@/components/ui/MenuTile';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stack } from '@/components/ui/Stack';

const TILE_SECTIONS = [
  { screenName: 'Groups', icon: 'account-multiple-outline' },
  { screenName: 'ClubFinance', icon: 'cash-multiple' },
  { screenName: 'IndividualLessons', icon: 'account-clock-outline' },
  { screenName: 'ClubEditor', icon: 'pencil-outline' },
  { screenName: 'ClubSchedule', icon: 'calendar-month-outline' },
  { screenName: 'Coaches', icon: 'whistle-outline' },
] as const;

const ROW_SECTIONS = [
  { screenName: 'Announcements', icon: 'bullhorn-outline' },
  { screenName: 'ImportStudents', icon: 'file-import-outline' },
  { screenName: 'ExportData', icon: 'file-export-outline' },
] as const;

export function ClubSections({ clubId }: { clubId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={t('manage.club')} />
      <Stack gap="sm">
        <Inline wrap align="stretch">
          {TILE_SECTIONS.map(({ screenName, icon }) => (
            <MenuTile
              key={screenName}
              icon={icon}
              label={t(`manage.sections.${screenName}`)}
              onPress={() => navigation.navigate(screenName, { clubId })}
            />
          ))}
        </Inline>
        {ROW_SECTIONS.map(({ screenName, icon }) => (
          <Row
            key={screenName}
            icon={icon}
            title={t(`manage.sections.${screenName}`)}
            onPress={() => navigation.navigate(screenName, { clubId })}
          />
        ))}
      </Stack>
    </>
  );
}

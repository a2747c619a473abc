import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';

export function CalendarSubscriptionRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="calendar-sync-outline"
      title={t('schedule.calendar.open')}
      onPress={() => navigation.navigate('CalendarSubscription')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

export function MarkAttendanceButton({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      variant="primary"
      label={t('schedule.markAttendance')}
      onPress={() => navigation.navigate('AttendanceSheet', { sessionId })}
    />
  );
}

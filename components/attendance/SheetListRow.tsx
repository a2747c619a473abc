import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AttendanceSheet } from '@/api/generated/api.schemas';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';

export function SheetListRow({ sheet }: { sheet: AttendanceSheet }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatZoneName } = useFormatters();
  const { id, groupName, clubName, startsAt, timeZone, status } = sheet.session;
  const studentCount = sheet.items.length;
  const markedCount = sheet.items.filter(({ mark }) => mark).length;

  return (
    <Row
      title={groupName}
      subtitle={joinDetails(clubName, formatZoneName(startsAt, timeZone))}
      leading={
        <Text variant="section" tone="primary" style={styles.time}>
          {formatTime(startsAt, timeZone)}
        </Text>
      }
      onPress={() => navigation.navigate('AttendanceSheet', { sessionId: id })}
    >
      {status === 'cancelled' ? (
        <Badge tone="error" label={t('attendance.list.cancelled')} />
      ) : (
        <Badge
          tone={markedCount > 0 && markedCount === studentCount ? 'success' : 'neutral'}
          label={t('attendance.list.markedCount', { markedCount, studentCount })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 52 },
});

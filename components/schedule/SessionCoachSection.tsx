import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionCounts, SessionDetails } from '@/api/generated/api.schemas';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { Inline } from '@/components/ui/Inline';
import { Row } from '@/components/ui/Row';
import { StatTile } from '@/components/ui/StatTile';

interface SessionCoachSectionProps {
  session: SessionDetails;
  counts: SessionCounts;
}

export function SessionCoachSection({ session, counts }: SessionCoachSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { id: sessionId, clubId, groupId } = session;

  const sessionActions: SheetAction[] = [
    {
      icon: 'calendar-arrow-right',
      label: t('schedule.session.move'),
      description: t('schedule.session.moveDescription'),
      onPress: () => navigation.navigate('MoveSession', { sessionId }),
    },
    {
      icon: 'calendar-remove-outline',
      label: t('schedule.session.cancel'),
      description: t('schedule.session.cancelDescription'),
      destructive: true,
      onPress: () => navigation.navigate('CancelSession', { sessionId }),
    },
  ];
  const seriesAction: SheetAction = {
    icon: 'calendar-sync-outline',
    label: t('schedule.session.editSeries'),
    description: t('schedule.session.editSeriesDescription'),
    onPress: () => navigation.navigate('GroupEditor', { clubId, groupId }),
  };

  return (
    <>
      <Inline wrap align="stretch">
        <StatTile
          icon="account-group-outline"
          value={counts.studentCount}
          label={t('schedule.session.students')}
          onPress={() => navigation.navigate('Roster', { clubId, groupId })}
        />
        {session.status === 'held' ? (
          <StatTile
            icon="check-circle-outline"
            value={counts.presentCount}
            label={t('schedule.session.present')}
          />
        ) : (
          <StatTile
            icon="message-alert-outline"
            value={counts.reportedAbsenceCount}
            label={t('schedule.session.reported')}
          />
        )}
      </Inline>
      <Row
        icon="calendar-edit"
        title={t('schedule.session.change')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        visible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        title={t(session.isRecurring ? 'schedule.session.changeTitle' : 'schedule.session.change')}
        actions={session.isRecurring ? [...sessionActions, seriesAction] : sessionActions}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NotificationType } from '@/api/generated/api.schemas';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';
import { RADIUS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

type IconTone = 'primary' | 'success' | 'warning' | 'error';

const APPEARANCES: Record<NotificationType, [IconName, IconTone]> = {
  application_received: ['inbox-arrow-down-outline', 'primary'],
  application_accepted: ['check-decagram-outline', 'success'],
  application_rejected: ['close-circle-outline', 'error'],
  vacancy_opened: ['account-plus-outline', 'success'],
  member_left: ['account-minus-outline', 'warning'],
  student_claimed: ['account-check-outline', 'success'],
  club_deleted: ['home-remove-outline', 'error'],
  session_cancelled: ['calendar-remove-outline', 'error'],
  session_moved: ['calendar-clock-outline', 'warning'],
  session_restored: ['calendar-check-outline', 'success'],
  session_added: ['calendar-plus', 'primary'],
  session_range_cancelled: ['calendar-remove-outline', 'error'],
  group_schedule_changed: ['calendar-sync-outline', 'warning'],
  lesson_cancelled: ['calendar-remove-outline', 'error'],
  lesson_moved: ['calendar-clock-outline', 'warning'],
  lesson_restored: ['calendar-check-outline', 'success'],
  charge_created: ['receipt-text-outline', 'primary'],
  charge_due_tomorrow: ['clock-outline', 'warning'],
  charge_overdue: ['alert-circle-outline', 'error'],
  debt_reminder: ['bell-ring-outline', 'error'],
  payment_recorded: ['cash-check', 'success'],
  payment_reported: ['cash-clock', 'primary'],
  payment_declined: ['cash-remove', 'error'],
  pass_visits_low: ['ticket-outline', 'warning'],
  pass_expiring: ['ticket-outline', 'warning'],
  progress_note_added: ['star-outline', 'success'],
  announcement_posted: ['bullhorn-outline', 'primary'],
  absence_reported: ['account-clock-outline', 'warning'],
  absence_withdrawn: ['account-check-outline', 'success'],
};

export function NotificationIcon({ type }: { type: NotificationType }): ReactElement {
  const { colors } = useAppTheme();
  // A newer server can send a type that this build does not have.
  const [icon, tone] = APPEARANCES[type] ?? APPEARANCES.announcement_posted;

  return (
    <View style={[styles.circle, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} tone={tone} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});

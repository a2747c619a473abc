import { compact } from 'es-toolkit';

import { NOTIFICATION_RULES } from './notificationRules.js';
import type { ResolvedNotification } from './resolution.js';
import type { MailMessage } from '../../config/mailer.js';
import { getTranslator, type Language } from '../../locales/index.js';
import { notifications } from '../../locales/notifications.js';
import type { NotificationContent } from '../../schemas/notifications.js';
import { formatDates, formatDateTime, formatMoney } from '../../utils/formatting.js';
import { describeCharge } from '../finance/descriptions.js';
import { getParticipantName } from '../privacy/erasedNames.js';

function describeSubject(
  { subjectText, values }: ResolvedNotification,
  language: Language,
): string | null {
  const { chargeType, billingMonth = null, date: dueDate } = values;
  if (!chargeType || !dueDate) return subjectText;
  return describeCharge(language, { description: subjectText, chargeType, billingMonth, dueDate });
}

function renderBody(notification: ResolvedNotification, language: Language): string {
  const t = getTranslator(language);
  const { type, values, timeZone, currency } = notification;
  const formatInstant = (instant: string | undefined): string | null | undefined =>
    instant && timeZone && formatDateTime(language, new Date(instant), timeZone);

  const summary = t(`notifications.bodies.${type}`, {
    replace: {
      startsAt: formatInstant(values.startsAt),
      dates: values.date && formatDates(language, values.date, values.endDate),
      amount: values.amountMinor && currency && formatMoney(values.amountMinor, currency),
      count: values.count,
    },
  });
  const isMove = type === 'session_moved' || type === 'lesson_moved';
  const originalTime = isMove && formatInstant(values.originalStartsAt);
  const laterLessonCount = type === 'lesson_cancelled' && values.count;
  const total = values.totalMinor && currency && formatMoney(values.totalMinor, currency);
  return compact([
    summary,
    originalTime && t('notifications.originalTime', { startsAt: originalTime }),
    laterLessonCount && t('notifications.laterLessons', { replace: { count: laterLessonCount } }),
    describeSubject(notification, language),
    total && t('notifications.chargeTotal', { replace: { count: values.count, total } }),
  ]).join('\n');
}

export function renderNotification(
  notification: ResolvedNotification,
  language: Language,
): NotificationContent {
  const { type, subjectId, clubId, participantId, participantName, membershipId, values } =
    notification;
  const namesParticipant = NOTIFICATION_RULES[type].audience !== 'members';
  const names = [
    namesParticipant && participantName !== null && getParticipantName(language, participantName),
    notification.groupName,
    notification.clubName,
  ];
  return {
    type,
    title: notifications[language].titles[type],
    subtitle: compact(names).join(' · '),
    body: renderBody(notification, language),
    target: {
      subjectId,
      clubId,
      participantId,
      membershipId,
      sessionId: values.sessionId ?? null,
      date: values.date ?? null,
    },
  };
}

export function renderEmail(
  { title, subtitle, body }: NotificationContent,
  language: Language,
): Omit<MailMessage, 'to'> {
  const footer = getTranslator(language)('notifications.emailFooter');
  return {
    subject: `${title}: ${subtitle}`,
    text: `${title}\n${subtitle}\n\n${body}\n\n${footer}`,
  };
}

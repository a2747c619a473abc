import { Router } from 'express';

import { absenceNoticeRoutes } from './absenceNotices.js';
import { accountRoutes } from './account.js';
import { announcementRoutes } from './announcements.js';
import { applicationRoutes } from './applications.js';
import { attendanceRoutes } from './attendance.js';
import { authRoutes } from './auth.js';
import { calendarRoutes } from './calendar.js';
import { chargeRoutes } from './charges.js';
import { clubRoutes } from './clubs.js';
import { coachRoutes } from './coaches.js';
import type { Route } from './defineRoute.js';
import { discoverRoutes } from './discover.js';
import { exportRoutes } from './exports.js';
import { financeRoutes } from './finance.js';
import { groupRoutes } from './groups.js';
import { guardianRoutes } from './guardians.js';
import { healthRoutes } from './health.js';
import { importRoutes } from './imports.js';
import { invitationRoutes } from './invitations.js';
import { lessonRoutes } from './lessons.js';
import { membershipRoutes } from './memberships.js';
import { notificationRoutes } from './notifications.js';
import { packageRoutes } from './packages.js';
import { participantRoutes } from './participants.js';
import { passRoutes } from './passes.js';
import { passTypeRoutes } from './passTypes.js';
import { paymentNoticeRoutes } from './paymentNotices.js';
import { paymentRoutes } from './payments.js';
import { photoRoutes } from './photos.js';
import { placeRoutes } from './places.js';
import { privacyRoutes } from './privacy.js';
import { progressNoteRoutes } from './progressNotes.js';
import { scheduleRoutes } from './schedule.js';
import { sessionRoutes } from './sessions.js';
import { signatureRoutes } from './signatures.js';
import { studentRoutes } from './students.js';
import type { AppContext } from '../config/context.js';

/** Every route, by OpenAPI tag. Express matches in this order, so a literal path goes before `/:id`. */
export const ROUTES_BY_TAG: Record<string, Route[]> = {
  health: healthRoutes,
  auth: authRoutes,
  account: accountRoutes,
  privacy: privacyRoutes,
  participants: participantRoutes,
  places: placeRoutes,
  discover: discoverRoutes,
  clubs: clubRoutes,
  groups: groupRoutes,
  passTypes: passTypeRoutes,
  photos: photoRoutes,
  coaches: coachRoutes,
  applications: applicationRoutes,
  signatures: signatureRoutes,
  memberships: membershipRoutes,
  invitations: invitationRoutes,
  guardians: guardianRoutes,
  sessions: sessionRoutes,
  schedule: scheduleRoutes,
  calendar: calendarRoutes,
  attendance: attendanceRoutes,
  students: studentRoutes,
  progressNotes: progressNoteRoutes,
  finance: financeRoutes,
  charges: chargeRoutes,
  payments: paymentRoutes,
  passes: passRoutes,
  packages: packageRoutes,
  lessons: lessonRoutes,
  imports: importRoutes,
  exports: exportRoutes,
  notifications: notificationRoutes,
  announcements: announcementRoutes,
  absenceNotices: absenceNoticeRoutes,
  paymentNotices: paymentNoticeRoutes,
};

export function createApiRouter(context: AppContext): Router {
  const router = Router();
  for (const route of Object.values(ROUTES_BY_TAG).flat()) {
    router[route.method](route.path, (request, response) =>
      route.serveRequest(context, request, response),
    );
  }
  return router;
}

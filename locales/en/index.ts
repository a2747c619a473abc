import account from './account.json';
import activities from './activities.json';
import attendance from './attendance.json';
import auth from './auth.json';
import clubs from './clubs.json';
import common from './common.json';
import discover from './discover.json';
import enrollment from './enrollment.json';
import finance from './finance.json';
import invitations from './invitations.json';
import lessons from './lessons.json';
import manage from './manage.json';
import members from './members.json';
import notices from './notices.json';
import notifications from './notifications.json';
import photos from './photos.json';
import profile from './profile.json';
import schedule from './schedule.json';
import spreadsheets from './spreadsheets.json';
import students from './students.json';

export const en = {
  account,
  activities,
  attendance,
  auth,
  clubs,
  common,
  discover,
  enrollment,
  finance,
  invitations,
  lessons,
  manage,
  members,
  notices,
  notifications,
  photos,
  profile,
  schedule,
  spreadsheets,
  students,
};

const en = {
  errors: {
    group_full: 'Group full',
    group_not_enrolling: 'This group no longer takes students',
    club_not_enrolling: 'This club is not taking applications now',
    already_member: 'This student is already enrolled in these classes',
    application_already_pending: 'An application to this group is already waiting for the coach',
    application_not_pending: 'This application has already been answered or withdrawn',
    rules_not_accepted: 'Agree to the club rules',
    rules_outdated: 'The club has changed its rules. Read them and sign again',
    rules_already_signed: 'The rules are already signed',
    signature_blank: 'Draw your signature',
    signature_invalid: 'The signature could not be read. Draw it again',
    membership_ended: 'This student has left the club',
    student_name_taken:
      'A student with this name is already in these classes. Enter a different birth date for a namesake',
    student_has_account: 'This student’s family already has an account',
    student_removed: 'The family has removed this student from the app',
    invitation_invalid:
      'This code is wrong, expired or already used. Check it or ask for a new one',
    invitation_limit_reached: 'Too many unused invitations. Revoke one first',
    already_coach: 'You already coach in this club',
    already_guardian: 'This child is already in your profile',
    primary_guardian_only: 'Only the parent who added the child can do this',
    primary_guardian_required: 'The parent who added the child cannot be removed',
    guardian_for_child_only: 'A guardian can be added only to a child’s profile',
    club_owner_required: 'Transfer the club to another coach first',
    new_owner_not_coach: 'The new owner must be a coach of this club',
  },
};

const uk: typeof en = {
  errors: {
    group_full: 'У групі немає місць',
    group_not_enrolling: 'Ця група більше не набирає учнів',
    club_not_enrolling: 'Цей гурток зараз не приймає заявок',
    already_member: 'Учня вже записано на ці заняття',
    application_already_pending: 'Заявка до цієї групи вже чекає на відповідь тренера',
    application_not_pending: 'Цю заявку вже розглянуто або відкликано',
    rules_not_accepted: 'Погодьтеся з правилами гуртка',
    rules_outdated: 'Гурток змінив правила. Прочитайте їх і підпишіть ще раз',
    rules_already_signed: 'Правила вже підписано',
    signature_blank: 'Поставте підпис',
    signature_invalid: 'Не вдалося прочитати підпис. Поставте його ще раз',
    membership_ended: 'Цей учень уже залишив гурток',
    student_name_taken:
      'Учня з таким ім’ям уже записано на ці заняття. Якщо це тезко, вкажіть іншу дату народження',
    student_has_account: 'Родина цього учня вже має акаунт',
    student_removed: 'Родина видалила цього учня із застосунку',
    invitation_invalid:
      'Код неправильний, прострочений або вже використаний. Перевірте його чи попросіть новий',
    invitation_limit_reached: 'Забагато невикористаних запрошень. Спершу відкличте одне з них',
    already_coach: 'Ви вже тренер цього гуртка',
    already_guardian: 'Ця дитина вже є у вашому профілі',
    primary_guardian_only: 'Це може зробити лише той із батьків, хто додав дитину',
    primary_guardian_required: 'Того з батьків, хто додав дитину, не можна вилучити',
    guardian_for_child_only: 'Опікуна можна додати лише до профілю дитини',
    club_owner_required: 'Спершу передайте гурток іншому тренерові',
    new_owner_not_coach: 'Новий власник має бути тренером цього гуртка',
  },
};

export const enrollment = { en, uk };

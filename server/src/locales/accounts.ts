const en = {
  codeMail: {
    signIn: {
      subject: '{{code}} is your Gurtok code',
      text: 'Enter this code in Gurtok to sign in or to set a new password:\n\n{{code}}\n\nIt works once and expires in {{minutes}} minutes. Do not share it with anyone.\nIf you did not ask for it, ignore this message.',
    },
    emailVerification: {
      subject: '{{code}} confirms your e-mail in Gurtok',
      text: 'Enter this code in Gurtok to confirm your e-mail:\n\n{{code}}\n\nIt works once and expires in {{minutes}} minutes. Do not share it with anyone.\nIf you did not create an account, ignore this message.',
    },
  },
  errors: {
    email_taken: 'An account with this e-mail already exists. Sign in to it instead',
    email_already_verified: 'Your e-mail is already confirmed',
    credentials_invalid: 'Wrong e-mail or password. Try again, or sign in with a code',
    password_incorrect: 'This is not your current password',
    code_incorrect: 'Wrong code. Check the latest message and try again',
    code_expired: 'This code no longer works. Ask for a new one',
    code_requested_recently: 'We have just sent you a code. You can ask for another in a minute',
    mail_unavailable: 'We could not send the code. Try again in a moment',
    birth_date_in_future: 'The date of birth cannot be in the future',
    self_participant_exists: 'You already have your own student profile',
    self_participant_not_removable: 'Your own student profile is removed only with your account',
    participant_limit_reached: 'You cannot add more children to this account',
    participant_enrolled: '{{name}} is still enrolled in a club. Leave the club first',
    participant_application_pending:
      '{{name}} has an application waiting for an answer. Withdraw it first',
    participant_charges_unpaid: '{{name}} has unpaid charges. Settle them with the club first',
  },
};

const uk: typeof en = {
  codeMail: {
    signIn: {
      subject: '{{code}} — ваш код для Gurtok',
      text: 'Введіть цей код у Gurtok, щоб увійти або встановити новий пароль:\n\n{{code}}\n\nКод одноразовий і діє {{minutes}} хвилин. Нікому його не повідомляйте.\nЯкщо ви не просили код, просто проігноруйте цей лист.',
    },
    emailVerification: {
      subject: '{{code}} — код підтвердження пошти в Gurtok',
      text: 'Введіть цей код у Gurtok, щоб підтвердити електронну адресу:\n\n{{code}}\n\nКод одноразовий і діє {{minutes}} хвилин. Нікому його не повідомляйте.\nЯкщо ви не створювали акаунт, просто проігноруйте цей лист.',
    },
  },
  errors: {
    email_taken: 'Акаунт із цією адресою вже існує. Увійдіть у нього',
    email_already_verified: 'Вашу адресу вже підтверджено',
    credentials_invalid: 'Неправильна адреса або пароль. Спробуйте ще раз або увійдіть за кодом',
    password_incorrect: 'Це не ваш поточний пароль',
    code_incorrect: 'Неправильний код. Перевірте останній лист і спробуйте ще раз',
    code_expired: 'Цей код уже не діє. Отримайте новий',
    code_requested_recently: 'Ми щойно надіслали вам код. Новий можна отримати за хвилину',
    mail_unavailable: 'Не вдалося надіслати код. Спробуйте трохи згодом',
    birth_date_in_future: 'Дата народження не може бути в майбутньому',
    self_participant_exists: 'У вас уже є власний профіль учня',
    self_participant_not_removable: 'Власний профіль учня видаляється лише разом з акаунтом',
    participant_limit_reached: 'До цього акаунта не можна додати більше дітей',
    participant_enrolled: '{{name}} ще відвідує гурток. Спершу залиште гурток',
    participant_application_pending:
      '{{name}} має заявку, що чекає на відповідь. Спершу відкличте її',
    participant_charges_unpaid:
      '{{name}} має несплачені нарахування. Спершу розрахуйтеся з гуртком',
  },
};

export const accounts = { en, uk };

const en = {
  deletedStudent: 'Deleted student',
  errors: {
    account_owns_club: 'Transfer or delete your clubs before you delete your account',
  },
};

const uk: typeof en = {
  deletedStudent: 'Видалений учень',
  errors: {
    account_owns_club: 'Перш ніж видаляти акаунт, передайте або видаліть свої гуртки',
  },
};

export const privacy = { en, uk };

const en = {
  errors: {},
};

const uk: typeof en = {
  errors: {},
};

export const lessons = { en, uk };

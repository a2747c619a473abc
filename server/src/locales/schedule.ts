const en = {
  errors: {},
};

const uk: typeof en = {
  errors: {},
};

export const schedule = { en, uk };

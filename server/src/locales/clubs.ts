const en = {
  errors: {},
};

const uk: typeof en = {
  errors: {},
};

export const clubs = { en, uk };

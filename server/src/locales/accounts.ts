const en = {
  errors: {},
};

const uk: typeof en = {
  errors: {},
};

export const accounts = { en, uk };

const en = {
  errors: {},
};

const uk: typeof en = {
  errors: {},
};

export const finance = { en, uk };

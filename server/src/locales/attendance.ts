const en = {
  errors: {},
};

const uk: typeof en = {
  errors: {},
};

export const attendance = { en, uk };

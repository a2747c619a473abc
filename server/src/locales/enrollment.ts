const en = {
  errors: {},
};

const uk: typeof en = {
  errors: {},
};

export const enrollment = { en, uk };

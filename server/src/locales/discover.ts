const en = {
  errors: {},
};

const uk: typeof en = {
  errors: {},
};

export const discover = { en, uk };

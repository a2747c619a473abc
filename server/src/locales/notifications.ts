const en = {
  errors: {},
};

const uk: typeof en = {
  errors: {},
};

export const notifications = { en, uk };

const en = {
  errors: {},
};

const uk: typeof en = {
  errors: {},
};

export const spreadsheets = { en, uk };

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({
    canceled: false,
    assets: [
      { uri: 'file:///cache/picked.csv', name: 'Учні.csv', mimeType: 'text/csv', size: 200 },
    ],
  })),
}));
jest.mock('expo-file-system', () => {
  function File(...segments) {
    this.uri = segments.join('/');
    this.name = segments.at(-1);
  }
  Object.assign(File.prototype, { create: jest.fn(), write: jest.fn(), delete: jest.fn() });
  return { File, Paths: { cache: { toString: () => 'file:///cache', list: jest.fn(() => []) } } };
});
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

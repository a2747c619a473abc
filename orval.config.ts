import { defineConfig } from 'orval';

export default defineConfig({
  gurtok: {
    input: './server/openapi.json',
    output: {
      target: './api/generated/api.ts',
      mode: 'tags',
      client: 'react-query',
      httpClient: 'axios',
      clean: true,
      prettier: true,
      urlEncodeParameters: true,
      override: { mutator: { path: './api/httpClient.ts', name: 'sendRequest' } },
    },
  },
});

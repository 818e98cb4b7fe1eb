import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../api/openapi.json',
  output: 'lib/api/generated',
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: 'zod', requests: false, dates: { offset: true } },
    { name: '@hey-api/sdk', client: false, validator: { response: true } },
  ],
});

import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../../server/openapi.yaml',
  output: 'src/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    { name: '@hey-api/sdk', auth: false },
  ],
});

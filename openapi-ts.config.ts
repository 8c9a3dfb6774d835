import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/api/generated',
  plugins: [
    // Query keys include baseURL unless it is left to the axios instance.
    { name: '@hey-api/client-axios', baseUrl: false, throwOnError: true },
    '@hey-api/typescript',
    '@hey-api/sdk',
    {
      name: '@tanstack/react-query',
      queryKeys: { tags: true },
      infiniteQueryKeys: { tags: true },
    },
  ],
});

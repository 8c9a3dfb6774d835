import { renderHook, waitFor } from '@testing-library/react-native';

import { httpClient } from '../../src/api/client';
import { getMe } from '../../src/api/generated';
import { useUpdateMe } from '../../src/api/me';
import { QueryProvider } from '../../src/context/QueryProvider';
import { buildMe } from '../../test/fixtures/me';
import { server } from '../../test/server';

test("a mutation that is queued when the session ends is not sent as the next member's", async () => {
  const recordRequest = jest.fn((request) => request);
  httpClient.interceptors.request.use(recordRequest);
  server.on('GET /me', buildMe());
  const releaseResponse = server.hold('PATCH /me');
  const { result, unmount } = renderHook(useUpdateMe, { wrapper: QueryProvider });
  const firstUpdate = result.current.mutateAsync({ role: 'Sent' });
  result.current.mutate({ role: 'Queued' });
  await waitFor(() => expect(server.getRequests('PATCH /me')).toHaveLength(1));

  unmount();
  releaseResponse(buildMe());
  await firstUpdate;
  await getMe();

  expect(recordRequest.mock.calls.map(([{ method }]) => method)).toEqual(['patch', 'get']);
});

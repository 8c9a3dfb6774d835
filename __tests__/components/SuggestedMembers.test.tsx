import { screen } from '@testing-library/react-native';

import { SuggestedMembers } from '../../src/components/SuggestedMembers';
import { buildMemberSummary } from '../../test/fixtures/members';
import { renderComponent } from '../../test/render';
import { server } from '../../test/server';

test('each suggestion says which interests are shared', async () => {
  server.on('GET /events/event-evals/suggestions', {
    items: [{ member: buildMemberSummary(), sharedInterests: ['Evals', 'RAG'] }],
  });

  await renderComponent(<SuggestedMembers eventId="event-evals" />);

  expect(
    await screen.findByRole('button', { name: 'Mei Lin, also into Evals, RAG' }),
  ).toBeVisible();
});

import { screen, waitFor } from '@testing-library/react-native';

import { ReportSheet } from '../../src/components/ReportSheet';
import { pressButton } from '../../test/pressButton';
import { renderComponent } from '../../test/render';
import { NETWORK_FAILURE, Reply, server } from '../../test/server';

async function renderSheet() {
  const onClose = jest.fn();
  server.on('POST /reports', new Reply(201, { id: 'report-1' }));
  const { user } = await renderComponent(
    <ReportSheet targetType="member" targetId="member-mei" isVisible onClose={onClose} />,
  );

  async function sendReport(text: string) {
    await user.press(screen.getByRole('radio', { name: 'Spam' }));
    await user.paste(screen.getByLabelText('Details (optional)'), text);
    await pressButton('Send report');
  }

  return { user, onClose, sendReport };
}

test('a report carries its target, reason and trimmed text', async () => {
  const { onClose, sendReport } = await renderSheet();

  await sendReport(' Sells courses ');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(server.getBodies('POST /reports')).toEqual([
    { targetType: 'member', targetId: 'member-mei', reason: 'spam', text: 'Sells courses' },
  ]);
});

test('a report needs a reason', async () => {
  await renderSheet();

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeVisible();
});

test('500 emoji are within the limit', async () => {
  const { sendReport } = await renderSheet();

  await sendReport('🚀'.repeat(500));

  expect(await screen.findByText('Report sent. The organizers will review it.')).toBeOnTheScreen();
});

test('501 characters are refused without a request', async () => {
  const { sendReport } = await renderSheet();

  await sendReport('a'.repeat(501));

  expect(await screen.findByText('Use 500 characters or fewer.')).toBeVisible();
  expect(server.getRequests('POST /reports')).toEqual([]);
});

test('a failed report keeps its text', async () => {
  const { sendReport } = await renderSheet();
  server.on('POST /reports', NETWORK_FAILURE);

  await sendReport('Sells courses');

  expect(await screen.findByText('Needs a connection')).toBeVisible();
  expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('Sells courses');
});

test('closing the sheet clears the error of a failed report', async () => {
  const { sendReport } = await renderSheet();
  server.on('POST /reports', NETWORK_FAILURE);
  await sendReport('Sells courses');
  await screen.findByText('Needs a connection');

  await pressButton('Close');

  await waitFor(() => expect(screen.queryByText('Needs a connection')).not.toBeOnTheScreen());
});

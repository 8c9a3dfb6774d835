import { useNavigation } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { getEventQueryKey } from '../../../src/api/generated/@tanstack/react-query.gen';
import { Button } from '../../../src/components/Button';
import { buildEvent } from '../../../test/fixtures/events';
import { renderScreen } from '../../../test/render';
import { server } from '../../../test/server';

const bookedEvent = buildEvent({ id: 'event-booked', registrationState: 'registered' });

function ReminderButton() {
  const navigation = useNavigation();
  return (
    <Button
      label="Reminder"
      onPress={() => navigation.navigate('EventDetail', { eventId: bookedEvent.id })}
    />
  );
}

test('a booked event that replaces the open one is not a new registration', async () => {
  const event = buildEvent();
  server.on('GET /events/:id', event);
  const { queryClient, services, user } = await renderScreen(
    'EventDetail',
    { eventId: event.id },
    { hosts: <ReminderButton /> },
  );
  await screen.findByRole('button', { name: 'Register' });
  queryClient.setQueryData(getEventQueryKey({ path: { event_id: bookedEvent.id } }), bookedEvent);

  await user.press(screen.getByRole('button', { name: 'Reminder' }));

  expect(await screen.findByText("You're going")).toBeOnTheScreen();
  expect(services.haptics.playSuccess).not.toHaveBeenCalled();
});

import { BadgeCelebration } from '../components/BadgeCelebration';
import { NoteSync } from '../components/NoteSync';
import { NotificationSync } from '../components/NotificationSync';
import { RealtimeConnection } from '../components/RealtimeConnection';
import { useAuth } from '../context/AuthContext';

/** Mounts what runs beside every screen of a signed-in member. */
export function SignedInHosts() {
  const { stage } = useAuth();
  if (stage !== 'active') return null;

  return (
    <>
      <RealtimeConnection />
      <NotificationSync />
      <NoteSync />
      <BadgeCelebration />
    </>
  );
}

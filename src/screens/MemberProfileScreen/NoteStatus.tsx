import type { ComponentProps } from 'react';
import { View } from 'react-native';

import type { DraftStatus } from '../../api/notes/noteStorage';
import { AppText } from '../../components/AppText';
import { IconLabel } from '../../components/IconLabel';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNoteQueueState } from '../../hooks/useNoteQueue';
import { strings } from '../../i18n/en';
import { countCharacters } from '../../utils/text';
import { useStyles } from './styles';

const MAX_NOTE_LENGTH = 2000;
const MIN_LENGTH_FOR_COUNTER = 1800;

interface NoteStatusProps {
  text: string;
  /** Undefined without a draft. */
  status: DraftStatus | undefined;
}

export function NoteStatus({ text, status }: NoteStatusProps) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { hasStorageError } = useNoteQueueState();
  const characterCount = countCharacters(text);
  const excessCount = characterCount - MAX_NOTE_LENGTH;

  function describeStatus(): ComponentProps<typeof IconLabel> {
    const { note } = strings.memberProfile;
    if (!status) return { icon: 'checkmark-circle', color: 'success', label: note.synced };
    if (hasStorageError) return { icon: 'alert-circle', color: 'danger', label: note.notStored };
    if (excessCount > 0) {
      return { icon: 'alert-circle', color: 'danger', label: note.tooLong(excessCount) };
    }
    if (status !== 'pending') {
      return { icon: 'alert-circle', color: 'warning', label: note.refusals[status] };
    }
    if (!isOnline) return { icon: 'cloud-offline-outline', color: 'warning', label: note.queued };
    return { icon: 'sync-outline', label: note.syncing };
  }

  const statusLabel = describeStatus();
  // Syncing and Synced alternate with every pause in typing, and the excess changes with every key.
  useAnnouncement(
    statusLabel.color === 'warning' || hasStorageError ? statusLabel.label : undefined,
  );

  if (!status && text === '') return null;
  return (
    <View style={styles.noteFooter}>
      <IconLabel style={styles.shrinkable} {...statusLabel} />
      {characterCount >= MIN_LENGTH_FOR_COUNTER && (
        <AppText
          variant="caption"
          color={excessCount > 0 ? 'danger' : 'textSecondary'}
          style={styles.characterCount}
        >
          {strings.common.characterCount(characterCount, MAX_NOTE_LENGTH)}
        </AppText>
      )}
    </View>
  );
}

import { useState } from 'react';
import { TextInput, View } from 'react-native';

import type { SavedEntry } from '../../api/generated';
import type { DraftStatus, NoteDraft } from '../../api/notes/noteStorage';
import { useSavedEntry } from '../../api/savedPeople';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { useNoteQueue, useNoteQueueState } from '../../hooks/useNoteQueue';
import { strings } from '../../i18n/en';
import { useTheme } from '../../styles/theme';
import { maxFontScales } from '../../styles/typography';
import { DiscardNoteButton } from './DiscardNoteButton';
import { NoteConflict } from './NoteConflict';
import { NoteStatus } from './NoteStatus';
import { useStyles } from './styles';

interface NoteEditorProps {
  memberId: string;
  autoFocus?: boolean;
  /** Only a draft is shown then, because a cached entry is out of date. */
  isMemberMissing?: boolean;
}

/** The person may have been saved or unsaved since the server refused the draft. */
function getCurrentStatus({ status }: NoteDraft, entry: SavedEntry | null): DraftStatus {
  if (!entry) return status === 'memberMissing' ? status : 'unsaved';
  return status === 'unsaved' || status === 'memberMissing' ? 'conflict' : status;
}

/** Holds no text of its own: each keystroke goes to the queue, so leaving at once loses nothing. */
export function NoteEditor({ memberId, autoFocus, isMemberMissing = false }: NoteEditorProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const queue = useNoteQueue();
  const { drafts, isLoaded } = useNoteQueueState();
  // Read here, not passed in: a prop would lag one render behind the draft's removal.
  const cachedEntry = useSavedEntry(memberId);
  const [isFocused, setIsFocused] = useState(false);

  const entry = isMemberMissing ? null : (cachedEntry ?? null);
  const draft = drafts.find((candidate) => candidate.memberId === memberId);
  const note = draft ?? (entry && { text: entry.note, baseVersion: entry.version });
  if (!isLoaded || !note) return null;
  const status = draft && (isMemberMissing ? 'memberMissing' : getCurrentStatus(draft, entry));

  return (
    <>
      <Card style={[styles.note, isFocused && styles.focusedNote]}>
        <View style={styles.noteHeader}>
          <AppText variant="rowTitle">{strings.memberProfile.note.title}</AppText>
          <IconLabel
            icon="lock-closed"
            label={strings.memberProfile.note.privacy}
            style={styles.shrinkable}
          />
        </View>
        <TextInput
          aria-label={strings.memberProfile.note.title}
          placeholder={strings.memberProfile.note.placeholder}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.brand}
          multiline
          autoFocus={autoFocus}
          maxFontSizeMultiplier={maxFontScales.body}
          value={note.text}
          onChangeText={(text) => queue.editDraft(memberId, text, note.baseVersion)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.noteInput}
        />
        <NoteStatus text={note.text} status={status} />
        {!entry && <DiscardNoteButton onDiscard={() => queue.discardDraft(memberId)} />}
      </Card>
      {draft && entry && status === 'conflict' && <NoteConflict draft={draft} entry={entry} />}
    </>
  );
}

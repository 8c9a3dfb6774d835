import { View } from 'react-native';

import type { SavedEntry } from '../../api/generated';
import type { NoteDraft } from '../../api/notes/noteStorage';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useNoteQueue } from '../../hooks/useNoteQueue';
import { strings } from '../../i18n/en';
import { useStyles } from './styles';

interface NoteConflictProps {
  draft: NoteDraft;
  entry: SavedEntry;
}

/** Shows the server's text under the editor, which still holds the member's own. */
export function NoteConflict({ draft, entry }: NoteConflictProps) {
  const styles = useStyles();
  const queue = useNoteQueue();
  const { note } = strings.memberProfile;

  function replaceServerText(text: string) {
    queue.updateDraft(draft.memberId, { text, baseVersion: entry.version, status: 'pending' });
  }

  return (
    <Card style={styles.conflict}>
      <View style={styles.conflictHeader}>
        <Icon name="git-compare-outline" size={19} color="warning" isInline />
        <AppText role="heading" variant="rowTitle" color="warning" style={styles.shrinkable}>
          {note.conflictTitle}
        </AppText>
      </View>
      <AppText selectable color={entry.note ? 'text' : 'textSecondary'} style={styles.conflictText}>
        {entry.note || note.conflictEmpty}
      </AppText>
      <ButtonRow>
        <Button
          label={note.keepMine}
          variant="secondary"
          isCompact
          onPress={() => replaceServerText(draft.text)}
        />
        <Button
          label={note.keepOther}
          variant="secondary"
          isCompact
          onPress={() => queue.discardDraft(draft.memberId)}
        />
      </ButtonRow>
      {entry.note && draft.text ? (
        <Button
          label={note.keepBoth}
          isCompact
          onPress={() => replaceServerText(`${draft.text}\n\n${entry.note}`)}
        />
      ) : null}
    </Card>
  );
}

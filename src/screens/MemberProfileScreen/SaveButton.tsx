import { useState } from 'react';
import { View } from 'react-native';

import type { MemberSummary, SavedEntry } from '../../api/generated';
import { useSavedEntry, useSavePerson } from '../../api/savedPeople';
import { Button } from '../../components/Button';
import { IconLabel } from '../../components/IconLabel';
import { showErrorToast } from '../../components/Toast';
import { useNoteQueue } from '../../hooks/useNoteQueue';
import { useUnsaveWithUndo } from '../../hooks/useUnsaveWithUndo';
import { strings } from '../../i18n/en';
import { useStyles } from './styles';

export function SaveButton({ member }: { member: MemberSummary }) {
  const styles = useStyles();
  const entry = useSavedEntry(member.id);
  const saveMutation = useSavePerson(useNoteQueue());
  const unsaveWithUndo = useUnsaveWithUndo();
  const [isUnsaving, setIsUnsaving] = useState(false);

  async function unsavePerson(savedEntry: SavedEntry) {
    setIsUnsaving(true);
    await unsaveWithUndo(member, savedEntry);
    setIsUnsaving(false);
  }

  if (entry) {
    return (
      <Button
        label={strings.memberProfile.saved}
        accessibilityLabel={strings.memberProfile.unsaveLabel(member.name)}
        variant="secondary"
        icon="bookmark"
        iconColor="accent"
        isLoading={isUnsaving}
        onPress={() => void unsavePerson(entry)}
      />
    );
  }
  return (
    <View style={styles.save}>
      <Button
        label={strings.memberProfile.save}
        icon="bookmark-outline"
        isLoading={saveMutation.isPending}
        onPress={() => saveMutation.mutate(member.id, { onError: showErrorToast })}
      />
      <IconLabel icon="lock-closed" label={strings.memberProfile.saveHint} style={styles.hint} />
    </View>
  );
}

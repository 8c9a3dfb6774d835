import { useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { strings } from '../../i18n/en';

export function DiscardNoteButton({ onDiscard }: { onDiscard: () => void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { note } = strings.memberProfile;
  return (
    <>
      <Button
        label={note.discard}
        variant="secondary"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={note.discardTitle}
        message={note.discardMessage}
        confirmLabel={note.confirmDiscard}
        onConfirm={onDiscard}
        isDestructive
      />
    </>
  );
}

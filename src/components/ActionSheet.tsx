import { useRef } from 'react';

import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

interface SheetAction {
  label: string;
  icon: IconName;
  /** Runs after the sheet is dismissed, so it may open another sheet or a system dialog. */
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
  actions: SheetAction[];
}

export function ActionSheet({ isVisible, onClose, title, actions }: ActionSheetProps) {
  const selectedAction = useRef<SheetAction>(undefined);

  function selectAction(action: SheetAction) {
    selectedAction.current = action;
    onClose();
  }

  function runSelectedAction() {
    selectedAction.current?.onPress();
    selectedAction.current = undefined;
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      onDismiss={runSelectedAction}
      title={title}
    >
      <RowGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            isDestructive={action.isDestructive}
            trailing={null}
            onPress={() => selectAction(action)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}

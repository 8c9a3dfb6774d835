import { Switch } from 'react-native';

import { useTheme } from '../styles/theme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  value,
  onValueChange,
  isDisabled = false,
}: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onValueChange}
          disabled={isDisabled}
          hitSlop={8}
          thumbColor={colors.white}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
        />
      }
    />
  );
}

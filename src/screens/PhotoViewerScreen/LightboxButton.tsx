import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { styles } from './styles';

interface LightboxButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** Unlike `IconButton`, it keeps the dark theme's colours in the light theme. */
export function LightboxButton({ icon, label, onPress, isDisabled = false }: LightboxButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color="white" />
    </Touchable>
  );
}

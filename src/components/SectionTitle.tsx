import { createThemedStyles } from '../styles/theme';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }) {
  const styles = useStyles();
  return (
    <AppText role="heading" variant="section" style={styles.title}>
      {title}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  title: { paddingVertical: spacing.sm },
}));

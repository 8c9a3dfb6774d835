import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { ButtonRow } from '../../components/ButtonRow';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import type { Tone } from '../../styles/theme';
import { joinDetails } from '../../utils/text';
import { ResultCard } from './ResultCard';
import { EMBLEM_SIZE, useStyles } from './styles';

interface ErrorCardProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** `children` are the card's buttons. */
export function ErrorCard({ icon, tone, title, message, children }: ErrorCardProps) {
  const styles = useStyles();
  return (
    <ResultCard
      title={title}
      subtitle={message}
      announcement={joinDetails(title, message)}
      emblem={
        <View style={styles.errorIcon}>
          <IconTile icon={icon} tone={tone} size={EMBLEM_SIZE} />
        </View>
      }
    >
      <ButtonRow>{children}</ButtonRow>
    </ResultCard>
  );
}

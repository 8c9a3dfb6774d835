import { View } from 'react-native';

import type { Me, MemberProgress } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Cover } from '../../components/Cover';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { strings } from '../../i18n/en';
import { formatMemberHeadline } from '../../utils/text';
import { useStyles } from './styles';

interface HeroCardProps {
  member: Me;
  progress: MemberProgress | undefined;
}

export function HeroCard({ member, progress }: HeroCardProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const headline = formatMemberHeadline(member);
  const rank = progress?.rank;

  return (
    <Cover
      type="talk"
      seed={member.id}
      focus={{ x: 0.92, y: 0.16 }}
      spread={isLargeText ? 0 : 0.21}
      hasScrim
      style={styles.hero}
    >
      <View style={isLargeText ? styles.stackedIdentity : styles.identity}>
        <Avatar member={member} size={60} ringColor="white" />
        <View style={!isLargeText && styles.identityText}>
          <AppText variant="heading" color="white" numberOfLines={2}>
            {member.name}
          </AppText>
          {headline ? (
            <AppText variant="secondary" color="white" numberOfLines={2}>
              {headline}
            </AppText>
          ) : null}
        </View>
      </View>
      <View style={styles.stats}>
        <Stat label={strings.me.points} value={String(progress?.points ?? member.points)} />
        <Stat
          label={rank === null ? strings.me.unranked : strings.me.rank}
          value={rank ? strings.me.rankValue(rank) : undefined}
        />
        <Stat
          label={strings.me.checkIns(progress?.checkInCount)}
          value={progress && String(progress.checkInCount)}
        />
      </View>
    </Cover>
  );
}

function Stat({ label, value }: { label: string; value: string | undefined }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={value ? strings.me.statLabel(label, value) : label}
      style={styles.stat}
    >
      <AppText variant="display" color="white">
        {value ?? strings.me.noValue}
      </AppText>
      <AppText variant="secondary" color="white">
        {label}
      </AppText>
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Suggestion } from '../api/generated';
import { strings } from '../i18n/en';
import { createThemedStyles } from '../styles/theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Chip } from './Chip';
import { SectionTitle } from './SectionTitle';
import { Touchable } from './Touchable';

const CARD_WIDTH = 148;
const MAX_CARD_SCALE = 1.7;
const MAX_CHIP_LENGTH = 14;

interface SuggestionCarouselProps {
  title: string;
  suggestions: Suggestion[];
}

/** Scrolls edge to edge inside the screen margins. */
export function SuggestionCarousel({ title, suggestions }: SuggestionCarouselProps) {
  const styles = useStyles();
  if (suggestions.length === 0) return null;
  return (
    <View>
      <SectionTitle title={title} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {suggestions.map((suggestion) => (
          <SuggestionCard key={suggestion.member.id} {...suggestion} />
        ))}
      </ScrollView>
    </View>
  );
}

function abbreviateInterests(interests: string[]): string {
  const fullText = interests.join(', ');
  const [first = '', ...others] = interests;
  if (others.length === 0 || fullText.length <= MAX_CHIP_LENGTH) return fullText;
  return strings.people.interestAndCount(first, others.length);
}

function SuggestionCard({ member, sharedInterests }: Suggestion) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const interests = sharedInterests.join(', ');
  return (
    <Touchable
      aria-label={strings.people.suggestionLabel(member.name, interests)}
      onPress={() => navigation.navigate('MemberProfile', { memberId: member.id })}
      style={{ width: CARD_WIDTH * Math.min(fontScale, MAX_CARD_SCALE) }}
    >
      <Card style={styles.card}>
        <Avatar member={member} size={64} />
        <View style={styles.text}>
          <AppText variant="rowTitle" align="center" numberOfLines={1}>
            {member.name}
          </AppText>
          <AppText variant="secondary" color="textSecondary" align="center" numberOfLines={1}>
            {member.company ?? member.role}
          </AppText>
        </View>
        <Chip label={abbreviateInterests(sharedInterests)} tone="accent" />
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  carousel: { marginHorizontal: -spacing.lg },
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg },
  card: { flexGrow: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.sm },
  text: { flexGrow: 1, alignSelf: 'stretch', gap: spacing.xxs },
}));

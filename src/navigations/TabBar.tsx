import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { BrandGradient } from '../components/BrandGradient';
import { Icon, type IconName } from '../components/Icon';
import { TabButton } from '../components/TabButton';
import { strings } from '../i18n/en';
import { createThemedStyles } from '../styles/theme';
import { maxFontScales } from '../styles/typography';

type TabName = keyof typeof strings.common.tabs;

const tabIcons = {
  Events: { active: 'calendar', inactive: 'calendar-outline' },
  People: { active: 'people', inactive: 'people-outline' },
  Saved: { active: 'bookmark', inactive: 'bookmark-outline' },
  Me: { active: 'person-circle', inactive: 'person-circle-outline' },
} satisfies Record<string, Record<string, IconName>>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();

  function selectTab(route: (typeof state.routes)[number]) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name as TabName}
          index={index}
          count={state.routes.length}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

interface TabProps {
  name: TabName;
  index: number;
  count: number;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ name, isSelected, ...buttonProps }: TabProps) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';
  const label = strings.common.tabs[name];
  return (
    <TabButton label={label} isSelected={isSelected} style={styles.tab} {...buttonProps}>
      {name === 'Scan' ? (
        <BrandGradient style={styles.icon}>
          <Icon name="scan" size={21} color="white" />
        </BrandGradient>
      ) : (
        <View style={styles.icon}>
          <Icon name={tabIcons[name][isSelected ? 'active' : 'inactive']} size={24} color={color} />
        </View>
      )}
      <AppText variant="tabLabel" color={color} maxFontSizeMultiplier={maxFontScales.compact}>
        {label}
      </AppText>
    </TabButton>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingTop: 7, paddingBottom: 5 },
  icon: {
    width: 52,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));

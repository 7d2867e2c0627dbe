import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { RADIUS, SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import type { TabParamList } from './routes';

const TABS: { name: keyof TabParamList; icon: IconName; selectedIcon: IconName }[] = [
  { name: 'Today', icon: 'sunny-outline', selectedIcon: 'sunny' },
  { name: 'Plan', icon: 'calendar-outline', selectedIcon: 'calendar' },
  { name: 'Meals', icon: 'restaurant', selectedIcon: 'restaurant' },
  { name: 'Train', icon: 'barbell-outline', selectedIcon: 'barbell' },
  { name: 'Progress', icon: 'trending-up-outline', selectedIcon: 'trending-up' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();

  function selectTab(name: keyof TabParamList) {
    // `useScrollToTop` listens for this event.
    const target = state.routes.find(route => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" aria-label="Main" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon, selectedIcon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'brand' : 'secondaryText';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => selectTab(name)}
            style={styles.tab}
          >
            {name === 'Meals' ? (
              <View style={[styles.raisedCircle, isSelected && styles.selectedCircle]}>
                <Icon name={icon} size={24} color={isSelected ? 'brandContrastText' : 'brand'} />
              </View>
            ) : (
              <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
            )}
            <AppText variant="caption" color={color} maxFontSizeMultiplier={1.2}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingVertical: SPACING.small,
  },
  raisedCircle: {
    width: 54,
    height: 54,
    marginTop: -30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: colors.cardBackground,
    backgroundColor: colors.brandTint,
    boxShadow: `0 1px 6px ${colors.shadow}`,
  },
  selectedCircle: { backgroundColor: colors.brand },
}));

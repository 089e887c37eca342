import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '../components/ui';
import { useT } from '../i18n';
import { radius, size, space, themed } from '../theme';
import { mountable } from './entries';
import { tabs } from './registry';
import type { TabRoutes } from './types';

const TAB_ICONS = {
  Catalog: 'car-outline',
  Sell: 'tag-outline',
  Service: 'wrench-outline',
  Chat: 'chat-outline',
  Profile: 'account-outline',
} satisfies Record<keyof TabRoutes, IconName>;

const TAB_ORDER = Object.keys(TAB_ICONS);

const Tab = createBottomTabNavigator();

const mountedTabs = mountable(tabs, { isTab: true }).sort(
  (a, b) => TAB_ORDER.indexOf(a.name) - TAB_ORDER.indexOf(b.name),
);

function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      {state.routes.map(({ key, name, params }, position) => {
        const selected = position === state.index;
        const ink = selected ? 'accent' : 'secondary';
        const title = descriptors[key]?.options.title;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={title}
            aria-selected={selected}
            style={[styles.tab, selected && styles.selected]}
            onPress={() => {
              // Lists listen for this to scroll back to their top.
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name, params);
            }}
          >
            <Icon name={TAB_ICONS[name as keyof TabRoutes]} size={24} color={ink} />
            <Text variant="caption" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function Tabs() {
  const t = useT();
  return (
    <Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {mountedTabs.map(({ name, title, component }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ title: t(title) }} />
      ))}
    </Tab.Navigator>
  );
}

const useStyles = themed(colors => ({
  bar: {
    flexDirection: 'row',
    padding: space.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  tab: {
    flex: 1,
    minHeight: size.field,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.accentTint },
}));

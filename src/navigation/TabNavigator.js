import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { EarnPage } from '../pages/EarnPage';
import { HomePage } from '../pages/HomePage';
import { RulesPage } from '../pages/RulesPage';
import { StatsPage } from '../pages/StatsPage';
import { typography } from '../styles/theme';
import { useColors } from '../styles/useTheme';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 62;
const TABS = [
  { name: 'Home', component: HomePage, titleKey: 'home.tab', icon: 'home' },
  { name: 'Earn', component: EarnPage, titleKey: 'earn.title', icon: 'flash' },
  { name: 'Rules', component: RulesPage, titleKey: 'rules.title', icon: 'options' },
  { name: 'Stats', component: StatsPage, titleKey: 'stats.title', icon: 'stats-chart' },
];

function renderTabButton({ href, hoverEffect, pressOpacity, ...props }) {
  return <Touchable {...props} />;
}

export function TabNavigator() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarButton: renderTabButton,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.captionLabel,
        // As in the system's tab bars, the labels keep their size at large text sizes.
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 3, elevation: 0 },
      }}
    >
      {TABS.map(({ name, component, titleKey, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(titleKey),
            tabBarAccessibilityLabel: t(titleKey),
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

import { Tabs } from 'expo-router/js-tabs';
import Files from 'lucide-react-native/icons/files';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../ui/icon';
import { useLocale } from '../../ui/locale-scope';
import { Text } from '../../ui/text';

const TAB_BAR_HEIGHT = 60;
/** The bar has a fixed height, so its labels scale less than body text. */
const MAX_LABEL_FONT_SCALE = 1.15;

const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.home', icon: House },
  { routeName: 'documents', labelKey: 'common.tabs.documents', icon: Files },
  { routeName: 'tasks', labelKey: 'common.tabs.tasks', icon: ListChecks },
  { routeName: 'settings', labelKey: 'common.tabs.settings', icon: Settings },
] as const;

export function TabsLayout() {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
      }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(labelKey),
            tabBarAccessibilityLabel: t(labelKey),
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={24} color={focused ? 'accent' : 'textSecondary'} />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                variant="badge"
                weight={focused ? 'semibold' : 'medium'}
                color={focused ? 'accent' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(labelKey)}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

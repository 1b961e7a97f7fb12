import { Redirect, Tabs } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectOnboarded } from '@/features/lock/selectors';
import { useAppSelector } from '@/store/hooks';
import { FONT, usePalette } from '@/theme';

const TABS: [name: string, title: string, icon: LucideIcon][] = [
  ['index', 'Today', Sun],
  ['courses', 'Courses', BookOpen],
  ['map', 'Map', Waypoints],
  ['settings', 'Settings', Settings],
];

export function TabsLayout() {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  if (!useAppSelector(selectOnboarded)) return <Redirect href="/onboarding" />;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: palette.tones.brand.ink,
        tabBarInactiveTintColor: palette.textSoft,
        tabBarLabelStyle: { fontFamily: FONT.bold, fontSize: 12, lineHeight: 17 },
        tabBarStyle: {
          height: 62 + bottom,
          paddingTop: 4,
          backgroundColor: palette.sheet,
          borderTopColor: palette.hairline,
        },
      }}
    >
      {TABS.map(([name, title, Icon]) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ color }) => <Icon color={color} size={22} />,
          }}
        />
      ))}
    </Tabs>
  );
}

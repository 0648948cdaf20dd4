import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui';
import { GuideListScreen } from '@/features/guide/ui';
import { HomeScreen } from '@/features/home/ui';
import { AreaListScreen, AreaMapScreen } from '@/features/map/ui';
import { MySightingsScreen } from '@/features/sightings/ui';
import { useLocalizedStrings } from '@/i18n';
import { ICON_SIZES, SPACING, TEXT_STYLES, useDesignTokens } from '@/theme';

import { TAB_LABELS } from './strings';
import { useStackScreenOptions } from './useStackScreenOptions';
import type { MapsStackParamList, TabParamList } from '../routes';

const TAB_BAR_HEIGHT = 65;
const TAB_ICONS = {
  Home: 'home',
  Birds: 'bird',
  Plants: 'leaf',
  Maps: 'map',
  Sightings: 'checkmark-circle',
} as const;

const Tabs = createBottomTabNavigator<TabParamList>();
const MapsStack = createNativeStackNavigator<MapsStackParamList>();

function MapsNavigator(): ReactElement {
  return (
    <MapsStack.Navigator screenOptions={useStackScreenOptions()}>
      <MapsStack.Screen name="AreaList" component={AreaListScreen} />
      <MapsStack.Screen name="AreaMap" component={AreaMapScreen} />
    </MapsStack.Navigator>
  );
}

export function TabNavigator(): ReactElement {
  const { colors } = useDesignTokens();
  const labels = useLocalizedStrings(TAB_LABELS);
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: labels[route.name],
        tabBarAccessibilityLabel: labels[route.name],
        tabBarActiveTintColor: colors.selection,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          ...TEXT_STYLES.tab,
          fontWeight: 'normal',
          marginHorizontal: -SPACING.xs,
          maxWidth: '120%',
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: SPACING.xs },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            size={ICON_SIZES.header}
            color={focused ? 'selection' : 'secondaryText'}
          />
        ),
      })}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Birds" component={GuideListScreen} />
      <Tabs.Screen name="Plants" component={GuideListScreen} />
      <Tabs.Screen name="Maps" component={MapsNavigator} />
      <Tabs.Screen name="Sightings" component={MySightingsScreen} />
    </Tabs.Navigator>
  );
}

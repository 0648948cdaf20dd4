import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo, useState } from 'react';

import { BeaconCheckScreen, NotificationDetailScreen } from '@/features/beacons/ui';
import { useNotificationNavigation } from '@/features/notifications/ui';
import { OnboardingScreen } from '@/features/onboarding/ui';
import { LicencesScreen, MediaCreditsScreen, SettingsScreen } from '@/features/settings/ui';
import { SightingFormScreen } from '@/features/sightings/ui';
import { SpeciesDetailScreen } from '@/features/species-detail/ui';
import { QuestionnaireScreen } from '@/features/survey/ui';
import { usePreference } from '@/preferences';
import { type DesignTokens, useDesignTokens } from '@/theme';

import { TabNavigator } from './TabNavigator';
import { useStackScreenOptions } from './useStackScreenOptions';
import type { RootStackParamList } from '../routes';

const RootStack = createNativeStackNavigator<RootStackParamList>();

function buildNavigationTheme({ scheme, colors }: DesignTokens): Theme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.selection,
      background: colors.screenBackground,
      card: colors.surfaceBackground,
      text: colors.primaryText,
      border: colors.divider,
      notification: colors.error,
    },
  };
}

export function RootNavigator(): ReactElement {
  const tokens = useDesignTokens();
  const theme = useMemo(() => buildNavigationTheme(tokens), [tokens]);
  const screenOptions = useStackScreenOptions();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  const hasCompletedOnboarding = usePreference('hasCompletedOnboarding');
  useNotificationNavigation(isReady && hasCompletedOnboarding ? navigationRef : null);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <RootStack.Navigator screenOptions={screenOptions}>
        {hasCompletedOnboarding ? (
          <>
            <RootStack.Screen name="Tabs" component={TabNavigator} />
            <RootStack.Screen name="SpeciesDetail" component={SpeciesDetailScreen} />
            <RootStack.Screen name="NotificationDetail" component={NotificationDetailScreen} />
            <RootStack.Screen name="Questionnaire" component={QuestionnaireScreen} />
            <RootStack.Screen name="Settings" component={SettingsScreen} />
            <RootStack.Screen name="MediaCredits" component={MediaCreditsScreen} />
            <RootStack.Screen name="Licences" component={LicencesScreen} />
            <RootStack.Screen name="BeaconCheck" component={BeaconCheckScreen} />
            <RootStack.Screen
              name="SightingForm"
              component={SightingFormScreen}
              options={{ presentation: 'containedTransparentModal', animation: 'fade' }}
            />
          </>
        ) : (
          <RootStack.Screen
            name="Onboarding"
            component={OnboardingScreen}
            getId={({ params }) => String(params?.permissionIndex ?? 'welcome')}
          />
        )}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}

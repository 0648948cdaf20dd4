import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';

import { AppServicesContext } from '@/context';

import { FakeDevice, flushPromises } from '../../../../test/fakes';
import { performAction } from '../../../../test/renderApp';
import { SpeciesDetailScreen } from '../screens/SpeciesDetailScreen';

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

/** Opens Species Detail in a real stack whose other screens are empty. */
export async function renderSpeciesDetail(
  params,
  { device = new FakeDevice(), preferences = {} } = {},
) {
  const services = await device.completeSetup();
  await services.preferences.updatePreferences(preferences);
  const pagerSpy = jest.spyOn(services.components, 'PhotoPager');
  const navigation = createNavigationContainerRef();
  render(
    <AppServicesContext value={services}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={EmptyScreen} />
          <Stack.Screen name="SpeciesDetail" component={SpeciesDetailScreen} />
          <Stack.Screen name="SightingForm" component={EmptyScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppServicesContext>,
  );
  await performAction(flushPromises);
  await performAction(() => navigation.navigate('SpeciesDetail', params));
  return { device, services, navigation, pagerSpy };
}

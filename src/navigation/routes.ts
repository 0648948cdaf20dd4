/** Every route and its parameters. Screens pass ids, never records. */
import type { NavigationProp, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type MapsStackParamList = {
  AreaList: undefined;
  /** `pointId` centres the map on that point. */
  AreaMap: { areaId: string; pointId?: string };
};

/** `query` replaces the text of the search field. */
type GuideParams = { query?: string } | undefined;

export type TabParamList = {
  Home: undefined;
  Birds: GuideParams;
  Plants: GuideParams;
  Maps: NavigatorScreenParams<MapsStackParamList> | undefined;
  Sightings: undefined;
};

export type RootStackParamList = {
  /** Without parameters, the welcome. */
  Onboarding: { permissionIndex: number } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `listedSpeciesIds` is the list that Previous and Next step through. */
  SpeciesDetail: { speciesId: string; listedSpeciesIds?: readonly string[] };
  /** With `sightingId`, the form edits that sighting. */
  SightingForm: { speciesId: string; sightingId?: string };
  NotificationDetail: { deliveryId: string };
  Questionnaire: undefined;
  Settings: undefined;
  BeaconCheck: undefined;
  MediaCredits: undefined;
  Licences: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
export type MapsScreenProps<Name extends keyof MapsStackParamList> = NativeStackScreenProps<
  MapsStackParamList,
  Name
>;

type RootNavigation = Pick<NavigationProp<RootStackParamList>, 'navigate'>;

/** Closes the screens above the tabs, and selects a tab. */
export function openTab(
  navigation: RootNavigation,
  tab: NavigatorScreenParams<TabParamList>,
): void {
  navigation.navigate('Tabs', tab, { pop: true });
}

export function openAreaList(navigation: RootNavigation): void {
  openTab(navigation, { screen: 'Maps', params: { screen: 'AreaList', pop: true } });
}

/** Opens Area Map from any screen, with Area List beneath it. */
export function openAreaMap(
  navigation: RootNavigation,
  params: MapsStackParamList['AreaMap'],
): void {
  openTab(navigation, {
    screen: 'Maps',
    params: { screen: 'AreaMap', params, initial: false, pop: true },
  });
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It types useNavigation by declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}

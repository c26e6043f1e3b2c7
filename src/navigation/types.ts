import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  /** The map moves to `focusSpeciesId`, opens its preview and clears the parameter. */
  Map: { focusSpeciesId?: string } | undefined;
  Feed: undefined;
  Collection: undefined;
};

export type RootStackParamList = {
  Intro: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  Detail: { speciesId: string };
  Compare: { speciesId: string; otherSpeciesId: string };
  Settings: undefined;
};

export type RootScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;

export type TabScreenProps<Route extends keyof TabParamList> = BottomTabScreenProps<
  TabParamList,
  Route
>;

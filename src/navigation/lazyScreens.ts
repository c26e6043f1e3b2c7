// Each screen's modules are evaluated when it is first opened, so that they do not delay the map.
/* eslint-disable @typescript-eslint/no-require-imports -- `getComponent` must be synchronous. */

export const loadCollectionScreen = () =>
  (
    require('@/screens/collection/CollectionScreen') as typeof import('@/screens/collection/CollectionScreen')
  ).CollectionScreen;
export const loadCompareScreen = () =>
  (require('@/screens/compare/CompareScreen') as typeof import('@/screens/compare/CompareScreen'))
    .CompareScreen;
export const loadDetailScreen = () =>
  (require('@/screens/detail/DetailScreen') as typeof import('@/screens/detail/DetailScreen'))
    .DetailScreen;
export const loadFeedScreen = () =>
  (require('@/screens/feed/FeedScreen') as typeof import('@/screens/feed/FeedScreen')).FeedScreen;
export const loadIntroScreen = () =>
  (require('@/screens/intro/IntroScreen') as typeof import('@/screens/intro/IntroScreen'))
    .IntroScreen;
export const loadSearchScreen = () =>
  (require('@/screens/search/SearchScreen') as typeof import('@/screens/search/SearchScreen'))
    .SearchScreen;
export const loadSettingsScreen = () =>
  (
    require('@/screens/settings/SettingsScreen') as typeof import('@/screens/settings/SettingsScreen')
  ).SettingsScreen;

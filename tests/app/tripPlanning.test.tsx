import { screen } from '@testing-library/react-native';

import { getFeedItems, openFeed, scrollFeedToIndex, selectRegion } from '../support/feed';
import { pressControl } from '../support/renderApp';

test('a traveller to Iceland compares fin with sei whale, stars both and finds them in My Galaxy', async () => {
  await openFeed();
  await selectRegion('Iceland');
  await scrollFeedToIndex(getFeedItems().findIndex(({ key }) => key === 'fin-whale'));
  await pressControl(/^Fin whale, /);
  await pressControl('Compare with Sei whale');
  await pressControl('Star Fin whale');
  await pressControl('Star Sei whale');
  await pressControl('Back');
  await pressControl('Back');
  await pressControl('My Galaxy');
  expect(screen.getAllByLabelText(/^Starred: /).map((row) => row.props.accessibilityLabel)).toEqual(
    ['Starred: Sei whale', 'Starred: Fin whale'],
  );
});

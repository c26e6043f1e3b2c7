import { screen } from '@testing-library/react-native';

import { speciesList } from '@/data/catalog';

import { createServices, pressControl, renderApp } from '../support/renderApp';

async function openCollection(options = {}) {
  await renderApp(createServices(options));
  await pressControl('My Galaxy');
}

test.each([
  'Your galaxy is dark — open any species to light its star.',
  'Tap ☆ on a species to keep it here.',
])('a new user reads "%s"', async (message) => {
  await openCollection();
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('there are ten family rows', async () => {
  await openCollection();
  expect(screen.getAllByLabelText(/, \d+ of \d+ lit$/)).toHaveLength(10);
});

test('a family row expands to its species and their lit states', async () => {
  await openCollection({ litSpeciesIds: ['beluga'] });
  await pressControl('Narwhal and beluga, 1 of 2 lit');
  expect(screen.getByLabelText('Beluga, lit')).toBeOnTheScreen();
  expect(screen.getByLabelText('Narwhal, not lit')).toBeOnTheScreen();
});

test('the percentage is rounded down', async () => {
  await openCollection({ litSpeciesIds: speciesList.slice(1).map(({ id }) => id) });
  expect(screen.getByText('97% lit')).toBeOnTheScreen();
});

test('all 48 lit shows the completed state', async () => {
  await openCollection({ litSpeciesIds: speciesList.map(({ id }) => id) });
  expect(screen.getByText('Every star is lit')).toBeOnTheScreen();
});

test('an unknown species id is not counted', async () => {
  await openCollection({ litSpeciesIds: ['orca', 'dwarf-sperm-whale'] });
  expect(screen.getByText('1 / 48')).toBeOnTheScreen();
});

test('an unknown species id is not listed as starred', async () => {
  await openCollection({ favouriteSpeciesIds: ['orca', 'dwarf-sperm-whale'] });
  expect(screen.getAllByLabelText(/^Starred: /)).toHaveLength(1);
});

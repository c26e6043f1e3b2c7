import { screen } from '@testing-library/react-native';

import {
  getAllStars,
  getStar,
  getTranslation,
  openDetail,
  queryPreview,
  emitAccessibilityAction,
} from '../support/map';
import { pressControl, renderApp } from '../support/renderApp';

// The sei whale has every nullable field null; the vaquita has a minimum depth of 0.
jest.mock('@/data/catalog.json', () => {
  const catalog = jest.requireActual('@/data/catalog.json');
  const overridesById = {
    'sei-whale': {
      ...jest.requireActual('../support/records').NULL_FIELDS,
      mapX: 0.5,
      mapY: 1.032,
    },
    vaquita: { habitatDepthMinM: 0, habitatDepthMaxM: 0, forageDepthMinM: 0, forageDepthMaxM: 20 },
  };
  return {
    ...catalog,
    species: catalog.species.map((species) => ({ ...species, ...overridesById[species.id] })),
  };
});

beforeEach(() => renderApp());

test('no star has a NaN coordinate', () => {
  const coordinates = getAllStars().flatMap((star) => Object.values(getTranslation(star)));
  expect(coordinates.every(Number.isFinite)).toBe(true);
});

test('a star with a null length has a dashed outline', () => {
  expect(getStar('sei-whale').findAllByProps({ strokeDasharray: '2 2' })).not.toEqual([]);
});

test('the preview reads "Not well documented" for a null length', async () => {
  await emitAccessibilityAction(getStar('sei-whale'), 'activate');
  expect(queryPreview('sei-whale')).toHaveTextContent(/Length: Not well documented/);
});

test('Detail reads "Not well documented" for each of the 13 null values that it shows', async () => {
  await openDetail('sei-whale');
  expect(screen.getAllByText('Not well documented')).toHaveLength(13);
});

test('a comparison with a null length says that it is not to scale', async () => {
  await openDetail('sei-whale');
  await pressControl('Compare with Fin whale');
  expect(screen.getByText('Not to scale')).toBeOnTheScreen();
});

test('a depth of 0 reads "0 m"', async () => {
  await openDetail('vaquita');
  expect(screen.getByTestId('depth-Habitat')).toHaveTextContent('Habitat0 m0 ft');
});

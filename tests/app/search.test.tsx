import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, createServices, pressControl, renderApp } from '../support/renderApp';

const getField = () => screen.getByLabelText('Species name');
const getResultList = () => within(screen.getByTestId('search-results'));
const getResultRows = () => getResultList().queryAllByLabelText(/, (not )?lit\b/);
const getHighlight = (row) => within(row).getByTestId('search-highlight');

async function openSearch(services = createServices()) {
  await renderApp(services);
  await pressControl('Search species');
}

async function searchFor(text, services = createServices()) {
  await openSearch(services);
  fireEvent.changeText(getField(), text);
}

async function pressResult(index) {
  fireEvent.press(getResultRows()[index]);
  await advanceTime(1500);
}

describe('empty input', () => {
  test('shows no result', async () => {
    await openSearch();
    expect(getResultRows()).toEqual([]);
  });

  test('an example enters the field', async () => {
    await openSearch();
    await pressControl('Latin name: try Orcinus orca');
    expect(getField().props.defaultValue).toBe('Orcinus orca');
  });

  test.each([
    ['Everyday name', /^Humpback whale/],
    ['Nickname', /^Beluga/],
    ['Latin name', /^Orca/],
    ['Chinese or pinyin', /^Sperm whale/],
    ['Family', /Family: Beaked whales$/],
  ])('the example "%s" finds its species', async (kind, expectedLabel) => {
    await openSearch();
    await pressControl(new RegExp(`^${kind}: try`));
    expect(getResultRows()[0]).toHaveAccessibleName(expectedLabel);
  });

  test('clearing the field returns to the examples', async () => {
    await searchFor('orca');
    await pressControl('Clear search');
    expect(screen.getByText('Search by any name')).toBeOnTheScreen();
  });
});

describe('results', () => {
  test('follow each keystroke', async () => {
    await searchFor('b');
    fireEvent.changeText(getField(), 'bow');
    expect(getResultRows()[0]).toHaveAccessibleName(/^Bowhead whale/);
  });

  test('name the alias that matched', async () => {
    await searchFor('killer');
    expect(getResultRows()[0]).toHaveTextContent('Also called killer whale', { exact: false });
  });

  test.each([
    ['Cuvier’s', "Cuvier's"],
    ['long–finned', 'Long-finned'],
    ['ｏｒｃａ', 'Orca'],
    ['杀人', '杀人'],
  ])('for %j highlight %j', async (query, highlight) => {
    await searchFor(query);
    expect(getHighlight(getResultRows()[0])).toHaveTextContent(highlight);
  });

  test('state whether the species is lit', async () => {
    await searchFor('orca', createServices({ litSpeciesIds: ['orca'] }));
    expect(getResultRows()[0]).toHaveAccessibleName('Orca, lit');
  });

  test('are under "Similar names" when fuzzy', async () => {
    await searchFor('humpbak');
    expect(screen.getByText('Similar names')).toBeOnTheScreen();
  });

  test('have no "Similar names" heading when none is fuzzy', async () => {
    await searchFor('whale');
    expect(screen.queryByText('Similar names')).toBeNull();
  });

  test('are announced by their count', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await searchFor('whale');
    expect(announce).toHaveBeenLastCalledWith('10 results');
  });
});

describe('no match', () => {
  test('offers a way back to the examples', async () => {
    await searchFor('pizza');
    await pressControl('Show examples');
    expect(screen.getByText('Search by any name')).toBeOnTheScreen();
  });

  test('says that no whale has the name', async () => {
    await searchFor('pizza');
    expect(screen.getByText('No whale by that name')).toBeOnTheScreen();
  });

  test('suggests checking the spelling and gives the scope of the guide', async () => {
    await searchFor('pizza');
    expect(
      screen.getByText(/^Check the spelling.*48 of the world’s 90-odd species/),
    ).toBeOnTheScreen();
  });
});

describe('the field', () => {
  test('is uncontrolled, so that Chinese composition is not interrupted', async () => {
    await searchFor('lan');
    expect(getField().props).toMatchObject({ defaultValue: '' });
    expect(getField().props.value).toBeUndefined();
  });

  test('has autocorrection and capitalisation off', async () => {
    await openSearch();
    expect(getField().props).toMatchObject({ autoCorrect: false, autoCapitalize: 'none' });
  });

  test('shows no note for 40 characters', async () => {
    await searchFor('a'.repeat(40));
    expect(screen.queryByText(/first 40 characters/)).toBeNull();
  });

  test('shows a note for a pasted megabyte', async () => {
    await searchFor('orca '.repeat(200_000));
    expect(screen.getByText(/first 40 characters/)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('the list passes the first tap to a result while the keyboard is open', async () => {
    await searchFor('whale');
    expect(screen.getByTestId('search-results').props.keyboardShouldPersistTaps).toBe('handled');
  });

  test('one tap on the tenth result opens its preview on the map', async () => {
    await searchFor('whale');
    const [speciesName] = getResultRows()[9].props.accessibilityLabel.split(',');
    await pressResult(9);
    expect(screen.getByLabelText(`${speciesName} preview`)).toBeOnTheScreen();
  });

  test('choosing a result closes Search', async () => {
    await searchFor('orca');
    await pressResult(0);
    expect(screen.queryByLabelText('Species name')).toBeNull();
  });

  test('choosing a result does not light its star', async () => {
    await searchFor('orca');
    await pressResult(0);
    await pressControl('My Galaxy');
    expect(screen.getByLabelText(/^0 of 48 stars lit/)).toBeOnTheScreen();
  });

  test('Cancel closes Search', async () => {
    await searchFor('orca');
    await pressControl('Cancel');
    expect(screen.queryByLabelText('Species name')).toBeNull();
  });
});

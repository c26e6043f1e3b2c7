import { act, fireEvent, screen } from '@testing-library/react-native';

import { readSlidingText } from './map';
import { advanceTime, emitLayout, INCLUDE_HIDDEN, pressControl, renderApp } from './renderApp';

export const ROW_HEIGHT = 260;
const LIST_WIDTH = 390;
const LIST_HEIGHT = 600;

const getList = () => screen.getByTestId('feed-list');

export function readFeedDepth() {
  return readSlidingText(screen.getByTestId('feed-depth', INCLUDE_HIDDEN));
}

export function getFeedItems() {
  return getList().props.data;
}

/** Scrolls as the platform would report it, then lays out each row that the list has rendered. */
export async function scrollFeed(y, listHeight = LIST_HEIGHT) {
  const contentSize = {
    width: LIST_WIDTH,
    height: getFeedItems().length * ROW_HEIGHT + listHeight,
  };
  fireEvent(getList(), 'contentSizeChange', contentSize.width, contentSize.height);
  fireEvent.scroll(getList(), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize,
      layoutMeasurement: { width: LIST_WIDTH, height: listHeight },
    },
  });
  await advanceTime(120);
  const rowsByTestId = new Map(
    screen.getAllByTestId(/^feed-/).map((row) => [row.props.testID, row]),
  );
  getFeedItems().forEach(({ key }, index) => {
    const row = rowsByTestId.get(`feed-${key}`);
    if (row) {
      const event = {
        nativeEvent: {
          layout: { x: 0, y: index * ROW_HEIGHT, width: LIST_WIDTH, height: ROW_HEIGHT },
        },
      };
      act(() => row.props.onLayout(event));
      // Bubbles to the list's own cell, which the virtualisation measures.
      fireEvent(row.parent.parent, 'layout', event);
    }
  });
  await advanceTime(120);
}

export async function openFeed(services?, listHeight = LIST_HEIGHT) {
  await renderApp(services);
  await pressControl('Dive Feed');
  emitLayout(getList(), { width: LIST_WIDTH, height: listHeight });
  await scrollFeed(0, listHeight);
}

/** Scrolls one row at a time until the item at `index` is at the top. Returns the scale at each row. */
export async function scrollFeedToIndex(index) {
  const readings = [];
  for (let rowIndex = 0; rowIndex <= index; rowIndex += 1) {
    await scrollFeed(rowIndex * ROW_HEIGHT);
    readings.push(readFeedDepth());
  }
  return readings;
}

export async function selectRegion(name) {
  await pressControl(/^Region:/);
  await pressControl(name);
}

import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, emitLayout, pressControl, renderApp } from './renderApp';

export const ROW_HEIGHT = 260;
const LIST_SIZE = { width: 390, height: 600 };

const getList = () => screen.getByTestId('feed-list');

export function readFeedDepth() {
  return screen.getByTestId('feed-depth').props.children;
}

export function getFeedItems() {
  return getList().props.data;
}

/** Scrolls as the platform would report it, then lays out each row that the list has rendered. */
export async function scrollFeed(y) {
  const contentSize = {
    ...LIST_SIZE,
    height: getFeedItems().length * ROW_HEIGHT + LIST_SIZE.height,
  };
  fireEvent(getList(), 'contentSizeChange', contentSize.width, contentSize.height);
  fireEvent.scroll(getList(), {
    nativeEvent: { contentOffset: { x: 0, y }, contentSize, layoutMeasurement: LIST_SIZE },
  });
  await advanceTime(120);
  getFeedItems().forEach(({ key }, index) => {
    const row = screen.queryByTestId(`feed-${key}`);
    if (row) {
      const event = {
        nativeEvent: {
          layout: { x: 0, y: index * ROW_HEIGHT, width: LIST_SIZE.width, height: ROW_HEIGHT },
        },
      };
      act(() => row.props.onLayout(event));
      // Bubbles to the list's own cell, which the virtualisation measures.
      fireEvent(row.parent.parent, 'layout', event);
    }
  });
  await advanceTime(120);
}

export async function openFeed(services?) {
  await renderApp(services);
  await pressControl('Dive Feed');
  emitLayout(getList(), LIST_SIZE);
  await scrollFeed(0);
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

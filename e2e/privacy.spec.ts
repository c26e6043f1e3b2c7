import { expect, test } from '@playwright/test';

import { openDetail, openTab, scrollFeedTo, tapButton } from './support/app';

test('a journey through every screen makes no request to another origin', async ({
  page,
  baseURL,
}) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('websocket', (socket) => origins.add(socket.url()));

  await page.goto('/');
  await tapButton(page, 'Dive in');
  await openDetail(page, 'fin whale');
  for (const name of [
    'Star Fin whale',
    'Compare with Sei whale',
    'Open Sei whale',
    'Show on map',
    'Close preview',
  ]) {
    await tapButton(page, name);
  }
  await openTab(page, 'Dive Feed');
  await scrollFeedTo(page, 'abyss');
  await openTab(page, 'My Galaxy');
  await tapButton(page, 'Settings');
  await page.getByRole('switch').tap();
  await tapButton(page, /^Reset progress/);
  await tapButton(page, 'Reset');

  expect([...origins]).toEqual([baseURL]);
});

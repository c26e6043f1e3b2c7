import { runInThisContext } from 'node:vm';

import {
  device,
  foregroundApp,
  getPickId,
  launchAndEnable,
  launchApp,
  recordSighting,
  selectId,
} from '../support/dailySpeciesDevice';

describe('the pick', () => {
  test('stays when its species is lit', async () => {
    await launchApp('2027-03-01T07:00');
    await recordSighting(getPickId());
    expect(getPickId()).toBe(selectId('2027-03-01'));
  });

  test('stays after its species is lit and the app is relaunched', async () => {
    await launchApp('2027-03-01T07:00');
    await recordSighting(getPickId());
    await launchApp('2027-03-01T21:00');
    expect(getPickId()).toBe(selectId('2027-03-01'));
  });

  test('changes at midnight while the app is open', async () => {
    await launchApp('2027-03-01T23:59');
    await jest.advanceTimersByTimeAsync(60_000);
    expect(getPickId()).toBe(selectId('2027-03-02'));
  });

  test('changes on a foreground on a later day', async () => {
    await launchApp('2027-03-01T12:00');
    await foregroundApp('2027-03-03T12:00');
    expect(getPickId()).toBe(selectId('2027-03-03'));
  });

  test("is each date's own when the app opens only at 07:00 for five days", async () => {
    const dates = ['2027-03-02', '2027-03-03', '2027-03-04', '2027-03-05', '2027-03-06'];
    const pickIds = [];
    await launchAndEnable('2027-03-01T07:00');
    for (const date of dates) {
      await launchApp(`${date}T07:00`);
      pickIds.push(getPickId());
    }
    expect(pickIds).toEqual(dates.map((date) => selectId(date)));
  });

  test('is the delivered species after three days closed', async () => {
    await launchAndEnable('2027-03-01T07:00');
    const deliveredId = device.scheduler.trigger.speciesId;
    await launchApp('2027-03-04T09:00');
    expect(getPickId()).toBe(deliveredId);
  });

  test('remains the delivered species on the second launch of that day', async () => {
    await launchAndEnable('2027-03-01T07:00');
    const deliveredId = device.scheduler.trigger.speciesId;
    await launchApp('2027-03-04T09:00');
    await launchApp('2027-03-04T10:00');
    expect(getPickId()).toBe(deliveredId);
  });
});

describe('writes', () => {
  test('a launch writes nothing while the notification is off', async () => {
    const setItem = jest.spyOn(device.storage, 'setItem');
    await launchApp('2027-03-01T07:00');
    expect(setItem).not.toHaveBeenCalled();
  });

  test('a launch writes nothing when the pick and the trigger are unchanged', async () => {
    await launchAndEnable('2027-03-01T09:00');
    const setItem = jest.spyOn(device.storage, 'setItem');
    await launchApp('2027-03-01T10:00');
    expect(setItem).not.toHaveBeenCalled();
  });
});

describe('a foreground in Los Angeles on the day that daylight saving time starts', () => {
  // Jest's `process.env` is a copy, and only the real one changes the time zone.
  const environment = runInThisContext('process.env');
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  /** Enables the notification in Shanghai, then foregrounds at `losAngelesTime`. */
  async function travelFromShanghai(losAngelesTime) {
    environment.TZ = 'Asia/Shanghai';
    await launchAndEnable('2027-03-13T07:00');
    environment.TZ = 'America/Los_Angeles';
    device.scheduler.trigger = null;
    await foregroundApp(losAngelesTime);
  }

  afterEach(() => {
    environment.TZ = originalTimeZone;
  });

  test('schedules 08:00 local again', async () => {
    await travelFromShanghai('2027-03-14T07:00-07:00');
    expect(device.scheduler.trigger).toMatchObject({
      hour: 8,
      minute: 0,
      speciesId: selectId('2027-03-14'),
    });
  });

  test('uses the local date when UTC and Shanghai are a day ahead', async () => {
    await travelFromShanghai('2027-03-14T22:00-07:00');
    expect(device.dailyStore.getState().pick.date).toBe('2027-03-14');
  });

  test('changes the pick at the end of the 23-hour day', async () => {
    await travelFromShanghai('2027-03-14T00:00-08:00');
    await jest.advanceTimersByTimeAsync(23 * 60 * 60 * 1000);
    expect(device.dailyStore.getState().pick.date).toBe('2027-03-15');
  });
});

test('stopping the updates clears the midnight timer', async () => {
  await launchApp('2027-03-01T07:00');
  device.stopUpdates();
  expect(jest.getTimerCount()).toBe(0);
});

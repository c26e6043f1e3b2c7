import fc from 'fast-check';

import { getSpecies } from '@/data/catalog';

import {
  device,
  flushPromises,
  foregroundApp,
  getPickId,
  launchAndEnable,
  launchApp,
  recordSighting,
  resetDevice,
  selectId,
  setEnabled,
} from '../support/dailySpeciesDevice';

describe('the trigger', () => {
  test("names today's pick when enabled before the delivery time", async () => {
    await launchAndEnable('2027-03-01T07:00');
    const { id, nameEn } = getSpecies(selectId('2027-03-01'));
    expect(device.scheduler.trigger).toEqual({
      hour: 8,
      minute: 0,
      title: 'Species of the day',
      body: nameEn,
      speciesId: id,
    });
  });

  test("names tomorrow's pick after a foreground past the delivery time", async () => {
    await launchAndEnable('2027-03-01T07:00');
    await foregroundApp('2027-03-01T09:00');
    expect(device.scheduler.trigger.speciesId).toBe(selectId('2027-03-02'));
  });

  test("names a new pick when tomorrow's is lit", async () => {
    await launchAndEnable('2027-03-01T09:00');
    await recordSighting(selectId('2027-03-02'));
    expect(device.scheduler.trigger.speciesId).toBe(
      selectId('2027-03-02', [selectId('2027-03-02')]),
    );
  });

  test("still names today's pick when it is read before the delivery", async () => {
    await launchAndEnable('2027-03-01T07:00');
    await recordSighting(getPickId());
    expect(device.scheduler.trigger.speciesId).toBe(getPickId());
  });

  test('follows a change of time', async () => {
    await launchAndEnable('2027-03-01T09:00');
    device.userDataStore.getState().updateSettings({ dailyTime: '19:45' });
    await flushPromises();
    expect(device.scheduler.trigger).toMatchObject({
      hour: 19,
      minute: 45,
      speciesId: getPickId(),
    });
  });

  test('is not created by a change of time while the notification is off', async () => {
    await launchApp('2027-03-01T09:00');
    device.userDataStore.getState().updateSettings({ dailyTime: '19:45' });
    await flushPromises();
    expect(device.scheduler.trigger).toBeNull();
  });

  test('is restored on launch when the system has lost it', async () => {
    await launchAndEnable('2027-03-01T07:00');
    device.scheduler.trigger = null;
    await launchApp('2027-03-01T07:30');
    expect(device.scheduler.trigger).not.toBeNull();
  });

  test('is cancelled when the toggle goes off', async () => {
    await launchAndEnable('2027-03-01T07:00');
    await setEnabled(false);
    expect(device.scheduler.trigger).toBeNull();
  });

  test('is cancelled on launch when the enabled setting was never saved', async () => {
    device.storage.rejectsWrites = true;
    await launchAndEnable('2027-03-01T07:00');
    await launchApp('2027-03-01T07:30');
    expect(device.scheduler.trigger).toBeNull();
  });

  test('matches the last of any sequence of toggles, whatever the latency of each call', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(fc.boolean(), fc.nat(30)), { minLength: 1 }),
        fc.infiniteStream(fc.nat(50)),
        async (toggles, latenciesMs) => {
          resetDevice();
          await launchApp('2027-03-01T07:00');
          for (const methodName of [
            'hasPermission',
            'requestPermission',
            'scheduleDaily',
            'cancelDaily',
          ]) {
            const method = device.scheduler[methodName];
            device.scheduler[methodName] = (argument) =>
              new Promise((resolve) => setTimeout(resolve, latenciesMs.next().value)).then(() =>
                method(argument),
              );
          }
          for (const [isEnabled, delayMs] of toggles) {
            void device.dailyStore.getState().setNotificationEnabled(isEnabled);
            await jest.advanceTimersByTimeAsync(delayMs);
          }
          await jest.advanceTimersByTimeAsync(10_000);
          const [isEnabled] = toggles.at(-1);
          expect([
            device.scheduler.trigger !== null,
            device.userDataStore.getState().settings.dailyEnabled,
          ]).toEqual([isEnabled, isEnabled]);
        },
      ),
      { seed: 48, numRuns: 50 },
    );
  });
});

describe('permission', () => {
  test('is not requested on launch or foreground', async () => {
    await launchApp('2027-03-01T07:00');
    await foregroundApp('2027-03-01T09:00');
    expect(device.scheduler.promptCount).toBe(0);
  });

  test('is not requested on launch after the system has reset it', async () => {
    await launchAndEnable('2027-03-01T07:00');
    device.scheduler.permission = 'undetermined';
    await launchApp('2027-03-02T07:00');
    expect(device.scheduler.promptCount).toBe(1);
  });

  test('a denial reverts the toggle', async () => {
    device.scheduler.promptAnswer = 'denied';
    await launchAndEnable('2027-03-01T07:00');
    expect(device.dailyStore.getState()).toMatchObject({
      isNotificationEnabled: false,
      failure: 'permissionDenied',
    });
  });

  test('a revocation cancels the trigger on the next foreground', async () => {
    await launchAndEnable('2027-03-01T07:00');
    device.scheduler.permission = 'denied';
    await foregroundApp('2027-03-01T07:30');
    expect(device.scheduler.trigger).toBeNull();
  });

  test('a grant in system settings clears the failure on the next foreground', async () => {
    device.scheduler.permission = 'denied';
    await launchAndEnable('2027-03-01T07:00');
    device.scheduler.permission = 'granted';
    await foregroundApp('2027-03-01T07:30');
    expect(device.dailyStore.getState().failure).toBeNull();
  });
});

describe('scheduler failures', () => {
  test('a rejected schedule call reverts the toggle', async () => {
    device.scheduler.rejectsScheduling = true;
    await launchAndEnable('2027-03-01T07:00');
    expect(device.dailyStore.getState()).toMatchObject({
      isNotificationEnabled: false,
      failure: 'schedulingFailed',
    });
  });

  test('a rejected replacement removes the stale trigger', async () => {
    await launchAndEnable('2027-03-01T07:00');
    device.scheduler.rejectsScheduling = true;
    await foregroundApp('2027-03-01T09:00');
    expect(device.scheduler.trigger).toBeNull();
  });

  test('a successful retry clears the failure', async () => {
    device.scheduler.rejectsScheduling = true;
    await launchAndEnable('2027-03-01T07:00');
    device.scheduler.rejectsScheduling = false;
    await setEnabled(true);
    expect(device.dailyStore.getState()).toMatchObject({
      isNotificationEnabled: true,
      failure: null,
    });
  });

  test('a rejected cancel call is reported', async () => {
    await launchAndEnable('2027-03-01T07:00');
    device.scheduler.rejectsCancellation = true;
    await setEnabled(false);
    expect(device.dailyStore.getState().failure).toBe('cancellationFailed');
  });

  test('a rejected cancel call is retried on the next foreground', async () => {
    await launchAndEnable('2027-03-01T07:00');
    device.scheduler.rejectsCancellation = true;
    await setEnabled(false);
    device.scheduler.rejectsCancellation = false;
    await foregroundApp('2027-03-01T07:30');
    expect([device.scheduler.trigger, device.dailyStore.getState().failure]).toEqual([null, null]);
  });
});

import { Platform } from 'react-native';
import { mockNativeModule } from '../../test/nativeModules';
import { reminders } from '../../src/services/reminders';

const CONTENT = { title: 'Daily Practice', body: 'Your roll is waiting.' };

function mockScheduler() {
  const notifications = [];
  mockNativeModule('ExpoNotificationScheduler', {
    scheduleNotificationAsync: async (id, content, trigger) =>
      notifications.push({ content, trigger }),
    cancelAllScheduledNotificationsAsync: async () => notifications.splice(0),
  });
  return notifications;
}

// expo-notifications logs each channel call on iOS.
beforeEach(() => jest.spyOn(console, 'debug').mockImplementation());

test('schedules a date trigger for each instant', async () => {
  const notifications = mockScheduler();

  await reminders.replaceReminders([new Date(1000), new Date(2000)], CONTENT);

  expect(notifications).toMatchObject([
    { content: CONTENT, trigger: { type: 'date', timestamp: 1000, channelId: 'daily-practice' } },
    { content: CONTENT, trigger: { type: 'date', timestamp: 2000, channelId: 'daily-practice' } },
  ]);
});

test('keeps only the reminders of the last of two concurrent calls', async () => {
  const notifications = mockScheduler();

  await Promise.all([
    reminders.replaceReminders([new Date(1000), new Date(2000)], CONTENT),
    reminders.replaceReminders([new Date(3000)], CONTENT),
  ]);

  expect(notifications).toMatchObject([{ trigger: { timestamp: 3000 } }]);
});

test('names the Android channel in the language of the reminders', async () => {
  const names = [];
  mockScheduler();
  mockNativeModule('ExpoNotificationChannelManager', {
    setNotificationChannelAsync: async (id, { name }) => names.push(name),
  });

  await reminders.replaceReminders([new Date(1000)], { title: 'Tägliche Übung' });

  expect(names).toEqual({ android: ['Tägliche Übung'], ios: [] }[Platform.OS]);
});

test.each([true, false])('resolves to granted=%s from the permission prompt', async (granted) => {
  mockNativeModule('ExpoNotificationPermissionsModule', {
    requestPermissionsAsync: async () => ({ granted }),
  });

  expect(await reminders.requestPermission('Daily Practice')).toBe(granted);
});

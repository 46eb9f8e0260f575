import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

const CHANNEL_ID = 'daily-practice';

// Interleaved calls would cancel some of each other's notifications and duplicate the rest.
const mutex = new Mutex();

// Android 13 shows the permission prompt only when a channel exists. iOS ignores the call.
function createChannel(name) {
  const importance = Notifications.AndroidImportance.DEFAULT;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
}

async function requestPermission(channelName) {
  await createChannel(channelName);
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Replaces all scheduled reminders by one with `content` ({ title, body }) at each instant. */
function replaceReminders(instants, content) {
  return mutex.runExclusive(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (instants.length > 0) {
      // Renames the channel after a change of language.
      await createChannel(content.title);
    }
    for (const date of instants) {
      const type = Notifications.SchedulableTriggerInputTypes.DATE;
      await Notifications.scheduleNotificationAsync({
        content,
        trigger: { type, date, channelId: CHANNEL_ID },
      });
    }
  });
}

export const reminders = {
  requestPermission,
  replaceReminders,
  openSystemSettings: () => Linking.openSettings(),
};

/** Records the scheduled reminders in `instants` and `content`. */
export function createFakeReminders() {
  const reminders = {
    isPermitted: true,
    instants: [],
    content: null,
    requestPermission: async () => reminders.isPermitted,
    async replaceReminders(instants, content) {
      Object.assign(reminders, { instants, content });
    },
    async openSystemSettings() {
      reminders.isPermitted = true;
    },
  };
  return reminders;
}

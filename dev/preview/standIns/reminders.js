/** Keeps the schedule in localStorage for inspection. Nothing fires. */
export const reminders = {
  requestPermission: async () => true,
  replaceSchedule: async (schedule) =>
    localStorage.setItem('previewReminders', JSON.stringify(schedule)),
};

const MINUTE_MS = 60_000;

// The pending reminders, soonest first, as in '2027-01-10 20:00 Tomorrow: Burnable'. The line that
// asks to open the app is left out. They follow a change after a moment, so use `expect.poll`.
export const pendingReminders = (page) =>
  page.evaluate(async () => {
    const pending = await globalThis.dev.app.device.scheduler.pending();
    // Swedish writes a local time in ISO order.
    const localMinute = (at) => new Date(at).toLocaleString('sv').slice(0, 16);
    return pending.map(({ at, body }) => `${localMinute(at)} ${body.split('\n')[0]}`);
  });

// For tests that store their records directly, and so never meet the permission prompt.
export const allowReminders = (page) =>
  page.evaluate(async () => {
    await globalThis.dev.app.device.scheduler.askPermission();
    // The app looks at the permission when it comes back to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  });

// The newest reminder that has rung. Clicking it opens its day.
export const deliveredReminder = (page) =>
  page.getByRole('log', { name: 'Delivered reminders' }).getByRole('button').first();

// Moves the clock on to an instant, such as '2027-01-10T20:00:00+09:00'. The last minute passes
// for the app's timers too.
export async function skipTo(page, instant) {
  await page.clock.setSystemTime(Date.parse(instant) - MINUTE_MS);
  await page.clock.fastForward(MINUTE_MS);
}

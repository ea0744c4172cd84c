/** A zone where it is about noon on the real clock: the day's reminders are due, and midnight is far off. */
export function zoneAtNoon() {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

import which from 'which';

export const PHONE = { width: 390, height: 844 };

export function findChromium() {
  const names = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const path = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its program.');
  return path;
}

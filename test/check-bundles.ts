// Exports the iOS, Android and web bundles, and reads in their source maps and the server's what went in.
// Also checks that the phone builds ask for just the permissions that Bunting uses.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { readPhonePermissions } from './support/phone-permissions';

const EXPORT_DIR = 'dist/checked';
const NOT_FOR_RELEASE = /^(\.\.\/|\/)*(dev|test)\/|^(?!.*node_modules).*\.test\.tsx?$/;
const DEMO_DATA = /(priya|jordan|alex)@example\.org|Maple Grove/;
const PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.READ_CALENDAR',
  'android.permission.VIBRATE',
  'android.permission.WRITE_CALENDAR',
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

execSync(`npm run expo -- export --platform all --source-maps --output-dir ${EXPORT_DIR}`, {
  stdio: ['ignore', 'ignore', 'inherit'],
});
execSync('npm run build -w server');

const maps = [EXPORT_DIR, 'server/dist'].flatMap((folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith('.map'))
    .map((name) => join(folder, name)),
);

const faults = ['ios', 'android', 'web', 'server']
  .filter((kind) => !maps.some((map) => map.includes(kind)))
  .map((kind) => `No ${kind} bundle was made`);
for (const map of maps) {
  const { sources } = JSON.parse(readFileSync(map, 'utf8'));
  const bundle = map.replace(/\.map$/, '');
  console.log(`${bundle}: ${sources.length} files`);
  faults.push(
    ...sources
      .filter((source) => NOT_FOR_RELEASE.test(source.replace(process.cwd(), '')))
      .map((source) => `${bundle} holds ${source}`),
  );
  if (DEMO_DATA.test(readFileSync(bundle, 'latin1')))
    faults.push(`${bundle} holds a test login or demo data`);
}
rmSync(EXPORT_DIR, { recursive: true });

const { names, texts } = await readPhonePermissions();
faults.push(
  ...names.filter((name) => !PERMISSIONS.includes(name)).map((name) => `The app needlessly asks for ${name}`),
  ...PERMISSIONS.filter((name) => !names.includes(name)).map((name) => `The app lacks ${name}`),
  ...texts.filter(([, text]) => !text.startsWith('Bunting ')).map(([name]) => `${name} has a stock text`),
);

if (faults.length > 0) {
  console.error(faults.join('\n'));
  process.exit(1);
}

// npm run dev: the dev server, Metro for a phone, and the browser preview.
import { exitWithError } from '@/server/core/exit-with-error';
import concurrently from 'concurrently';
import { DEV_PORTS } from './ports';
import { ensureDevDatabase } from './server/dev-database';
import { getPhoneApiUrl } from './server/dev-environment';
import { TEST_LOGINS } from './test-logins';

await ensureDevDatabase().catch(exitWithError);

const apiUrl = getPhoneApiUrl();
const loginLines = Object.values(TEST_LOGINS).map(
  ({ email, description }) => `  ${email.padEnd(30)} ${description}`,
);
console.log(`
Cuspday
  Browser preview    http://localhost:${DEV_PORTS.preview}
  API                ${apiUrl}
  Metro for a phone  http://${new URL(apiUrl).hostname}:${DEV_PORTS.metro}

Test logins. Codes appear in this log and in the preview's dev panel.
${loginLines.join('\n')}
`);

// EXPO_OFFLINE skips Expo's online version check, which fails without internet.
const expoEnvironment = { EXPO_OFFLINE: '1', BROWSER: 'none', API_BASE_URL: apiUrl };
const { result } = concurrently(
  [
    { name: 'server', command: 'tsx watch --clear-screen=false dev/server/main.ts' },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${DEV_PORTS.metro}`,
      env: expoEnvironment,
    },
    {
      name: 'preview',
      command: `expo start --web --port ${DEV_PORTS.preview}`,
      cwd: 'dev',
      env: expoEnvironment,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
await result.catch(() => process.exit(1));

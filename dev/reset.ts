// npm run dev:reset [-- --empty]
import { exitWithError } from '@/server/core/exit-with-error';
import { resetDevDatabase } from './server/dev-database';

// npm passes a flag that is typed without "--" as an environment variable.
const isEmpty = process.argv.includes('--empty') || process.env.npm_config_empty === 'true';

await resetDevDatabase({ isEmpty }).catch(exitWithError);
console.log(isEmpty ? 'The dev database is empty.' : 'The dev database is seeded.');

import { migrateDatabase } from '@/server/core/migrate-database';
import { emailSchema } from '@/shared/schemas/auth';
import { createCoordinator } from './auth/create-coordinator';
import { closeContext, createContext, type Context } from './core/context';
import { exitWithError } from './core/exit-with-error';
import { createProductionDependencies } from './production-dependencies';
import { runAllTasks } from './tasks';

const USAGE = 'Usage: npm run cli -- migrate | create-coordinator EMAIL | run-tasks';

async function runCommand(context: Context, [command, argument]: string[]): Promise<string> {
  switch (command) {
    case 'migrate':
      await migrateDatabase(context.settings.DATABASE_URL);
      return 'The database is up to date.';
    case 'create-coordinator': {
      const email = emailSchema.safeParse(argument);
      if (!email.success) throw new Error(`EMAIL (${argument}) is not an e-mail address\n${USAGE}`);
      await createCoordinator(context, email.data);
      return `${email.data} is a coordinator.`;
    }
    case 'run-tasks':
      await runAllTasks(context);
      return 'All scheduled tasks ran.';
    default:
      throw new Error(USAGE);
  }
}

const context = createContext(await createProductionDependencies().catch(exitWithError));
console.log(await runCommand(context, process.argv.slice(2)).catch(exitWithError));
await closeContext(context);

import { runCommand } from './cli/commands';
import { UsageError } from './cli/help';

runCommand(process.argv.slice(2), process.env).catch((error: Error) => {
  console.error(error.message);
  process.exit(error instanceof UsageError ? 2 : 1);
});

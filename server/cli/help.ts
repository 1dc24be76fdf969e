import { name } from '../../package.json';
import { settingsSchema } from '../settings';

const settings = Object.entries(settingsSchema.shape).map(
  ([variable, { description }]) => `  ${variable.padEnd(18)}${description}`,
);

export const help = `Usage: ${name} [command] [options]

Commands:
  serve             Serve the API and the web app (the default)
  backup <folder>   Copy the database and files to a new folder; the server may be running
  restore <folder>  Load a backup, end all sign-ins and list the members

Options:
  --replace         Let restore overwrite existing data
  -h, --help        Show this text
  -v, --version     Show the version

Settings, from the environment:
${settings.join('\n')}`;

/** A mistake on the command line. */
export class UsageError extends Error {
  constructor(problem: string) {
    super(`${problem}\nSee ${name} --help`);
  }
}

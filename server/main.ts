import { startServer } from './listen';

async function serve(): Promise<void> {
  const server = await startServer(process.env);
  console.log(`Listening on ${server.url}`);
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.stop();
}

serve().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

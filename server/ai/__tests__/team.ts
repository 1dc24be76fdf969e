import { change, founder } from '@/testing/apiCaller';
import { createMemoryServer } from '@/testing/memoryServer';
import { uploadForm } from '@/testing/uploadForm';

/** A server, and an organisation whose only live category is Lighting. */
export async function openTeam(services = {}) {
  const memory = await createMemoryServer(services);
  const server = { ...memory, codeFor: async (email) => memory.codes.get(email) };
  const ada = await founder(server);
  const gone = change('category', { name: 'Candles' });
  await ada.push(change('category', { name: 'Lighting' }), gone);
  await ada.push(change('category', { deleted: true }, gone.id));
  return { server, ada, send: (route, bytes) => ada.send(`POST /ai/${route}`, uploadForm(bytes)) };
}

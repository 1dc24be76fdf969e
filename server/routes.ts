import { z } from 'zod';
import { doneReply } from '@/core/account/wire';
import { assistRoutes } from './ai/routes';
import { authRoutes } from './auth/routes';
import { describeApi } from './http/openapi';
import { DONE, route, type Route } from './http/route';
import { mediaRoutes } from './media/routes';
import { syncRoutes } from './sync/routes';
import { teamRoutes } from './team/routes';

let openApi: Record<string, unknown> | undefined;

export const routes: Route[] = [
  route({
    method: 'GET',
    path: '/health',
    summary: 'Check that the server and its database answer',
    access: 'anyone',
    reply: doneReply,
    async handle({ db }) {
      await db.selectFrom('organisations').select('id').limit(1).execute();
      return DONE;
    },
  }),
  route({
    method: 'GET',
    path: '/openapi.json',
    summary: 'Read this description of the API',
    access: 'anyone',
    reply: z.looseObject({}),
    handle: async () => (openApi ??= describeApi(routes)),
  }),
  ...authRoutes,
  ...teamRoutes,
  ...syncRoutes,
  ...mediaRoutes,
  ...assistRoutes,
];

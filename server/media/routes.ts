import { Readable } from 'node:stream';
import { z } from 'zod';
import { mediaReply } from '@/core/account/wire';
import { limits } from '@/core/limits';
import * as field from '@/core/records/fields';
import { filePart } from '../http/multipart';
import { Refusal } from '../http/refusal';
import { route } from '../http/route';
import { findFile, keepUpload, uploadFields } from './library';

export const mediaRoutes = [
  route({
    method: 'POST',
    path: '/media',
    summary: 'Store a photo, PDF or note; sending it again changes nothing',
    access: 'member',
    form: uploadFields.extend({ file: z.file() }),
    reply: mediaReply,
    async handle(backend, { caller, http }) {
      const part = await filePart(http.req.raw, limits.fileBytes);
      const id = await keepUpload(backend, caller.orgId, part);
      return { id, url: `/media/${id}` };
    },
  }),
  route({
    method: 'GET',
    path: '/media/:id',
    summary: "Download one of the organisation's files",
    access: 'member',
    params: z.object({ id: field.id, size: z.enum(['full', 'thumb']).default('full') }),
    async handle(backend, { caller, params, http }) {
      const file = await findFile(backend, caller.orgId, params.id, params.size);
      if (!file) throw new Refusal('not_found', 'The server does not have this file.');
      const headers = {
        'Content-Type': file.mimeType,
        'Content-Length': String(file.size),
        // Whatever a file holds, no browser may run it as a page of this site.
        'Content-Disposition': 'attachment',
        'Content-Security-Policy': "default-src 'none'; sandbox",
      };
      // Nothing would read the stream of a HEAD reply, and its file would stay open.
      if (http.req.method === 'HEAD') return http.body(null, 200, headers);
      return http.body(Readable.toWeb(file.read()) as ReadableStream, 200, headers);
    },
  }),
];

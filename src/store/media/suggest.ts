import { suggestReply, type SuggestReply } from '@/core/assist/wire';
import { getRow } from '@/core/data/table';
import { limits } from '@/core/limits';
import { readReply } from '@/services/api/client';
import type { Workspace } from '../workspace';

/** Gives null if the server declines, cannot be reached or takes too long. */
export function suggestFromPhoto(
  workspace: Workspace,
  photoId: string,
): Promise<SuggestReply | null> {
  return new Promise((resolve) => {
    // The time limit covers fetching a colleague's photo as well.
    const timer = setTimeout(() => resolve(null), limits.aiTimeoutMs);
    void ask(workspace, photoId)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

async function ask(
  { api, device, downloads, files }: Workspace,
  photoId: string,
): Promise<SuggestReply | null> {
  await downloads.fetch(photoId, 'full');
  const path = getRow(device.data().files, photoId)?.localPath;
  const uri = path && (await files.uri(path));
  if (!uri) return null;
  const { status, body } = await files.upload(uri, {
    ...api.endpoint('/ai/suggest'),
    mimeType: 'image/jpeg',
    timeoutMs: limits.aiTimeoutMs,
  });
  const reply = readReply(suggestReply, status, body);
  return reply.ok ? reply.value : null;
}

// Image views go by a file's content, but iOS adds ".png" to a path that has no extension.
const ENDINGS = { photo: 'jpg', thumb: 'thumb.jpg', pdf: 'pdf' };

export function mediaPath(id: string, kind: keyof typeof ENDINGS): string {
  return `${id}.${ENDINGS[kind]}`;
}

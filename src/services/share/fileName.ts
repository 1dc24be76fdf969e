/** At up to four bytes each, these fit the 255 bytes that file systems allow. */
const MOST_CHARACTERS = 60;

/** A name made from users' text, without what a file system or a file address would misread. */
export function safeFileName(fileName: string): string {
  const ending = /\.\w{1,5}$/.exec(fileName)?.[0] ?? '';
  const stem = fileName
    .slice(0, fileName.length - ending.length)
    .replace(/[\u0000-\u001f/\\:*?"<>|#%[\]{}^`]+/g, '-')
    .replace(/^[-.\s]+/, '');
  return ([...stem].slice(0, MOST_CHARACTERS).join('').trim() || 'file') + ending;
}

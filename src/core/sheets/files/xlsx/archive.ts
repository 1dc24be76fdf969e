import { unzipSync } from 'fflate';
import { SaxesParser } from 'saxes';

const SLICE_BYTES = 64 * 1024;

export type Attributes = Partial<Record<string, string>>;
/** Called as its element ends. Elements are named without any prefix. */
export type Handler = (attributes: Attributes, text: string, within: readonly string[]) => unknown;

/** Some programs on Windows spell paths in their own way. */
const pathKey = (path: string): string => path.replaceAll('\\', '/').toLowerCase();

/** Reads only the archive's directory. */
export function unpackedSize(archive: Uint8Array): number {
  let size = 0;
  unzipSync(archive, {
    filter({ originalSize }) {
      size += originalSize;
      return false;
    },
  });
  return size;
}

/** Goes through one XML file of the archive, and throws if it is missing or damaged. */
export function scanPart(
  archive: Uint8Array,
  path: string,
  handlers: Record<string, Handler>,
): void {
  const [xml] = Object.values(
    unzipSync(archive, { filter: ({ name }) => pathKey(name) === pathKey(path) }),
  );
  if (!xml) throw new Error(`${path} is missing`);

  const parser = new SaxesParser({ xmlns: false, position: false });
  const open: string[] = [];
  let text = '';
  parser.on('opentag', ({ name }) => {
    open.push(name.slice(name.indexOf(':') + 1));
    text = '';
  });
  parser.on('text', (more) => (text += more));
  parser.on('cdata', (more) => (text += more));
  parser.on('closetag', (tag) => handlers[open.pop() ?? '']?.(tag.attributes, text, open));

  const decoder = new TextDecoder();
  for (let at = 0; at < xml.length; at += SLICE_BYTES) {
    parser.write(decoder.decode(xml.subarray(at, at + SLICE_BYTES), { stream: true }));
  }
  parser.close();
}

interface Link {
  id?: string;
  /** Such as `worksheet` or `styles`. */
  kind?: string;
  path: string;
}

/** The files that one file refers to. The archive's own are those of the empty path. */
export function linksOf(archive: Uint8Array, path: string): Link[] {
  const folder = path.slice(0, path.lastIndexOf('/') + 1);
  const links: Link[] = [];
  scanPart(archive, `${folder}_rels/${path.slice(folder.length)}.rels`, {
    Relationship: ({ Id, Type, Target = '' }) =>
      links.push({
        id: Id,
        kind: Type?.split('/').pop(),
        path: Target.startsWith('/') ? Target.slice(1) : folder + Target,
      }),
  });
  return links;
}

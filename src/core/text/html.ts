/** Markup that is safe to put in a page as it stands. Only the `html` tag makes it. */
class Html {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}

export type { Html };

type Content = Html | string | number | false | null | undefined | readonly Content[];

function render(content: Content): string {
  if (content instanceof Html) return content.toString();
  if (Array.isArray(content)) return content.map(render).join('');
  if (content === false) return '';
  return String(content ?? '').replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** Escapes what is put in it, for text and quoted attributes. Its own results nest, also in lists. */
export function html(parts: TemplateStringsArray, ...contents: Content[]): Html {
  return new Html(parts.map((part, index) => part + render(contents[index])).join(''));
}

/** A whole page. `css` goes in unescaped, so it must hold none of the users' text. */
export function htmlPage({ title, css, body }: { title: string; css: string; body: Html }): string {
  const head = `<meta charset="utf-8"><title>${render(title)}</title><style>${css}</style>`;
  return `<!doctype html><html lang="en"><head>${head}</head><body>${render(body)}</body></html>`;
}

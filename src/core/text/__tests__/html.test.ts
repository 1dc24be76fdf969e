import { html, htmlPage } from '../html';

test("users' text stays text, in an element and in an attribute", () => {
  const title = `6" <b>Tom's</b> & co`;
  const escaped = '6&#34; &#60;b&#62;Tom&#39;s&#60;/b&#62; &#38; co';
  expect(String(html`<p title="${title}">${title}</p>`)).toBe(
    `<p title="${escaped}">${escaped}</p>`,
  );
});

test('nested markup and lists are escaped once', () => {
  const parts = ['a&b', 'c'].map((text) => html`<b>${text}</b>`);
  expect(String(html`<p>${parts}</p>`)).toBe('<p><b>a&#38;b</b><b>c</b></p>');
});

test('absent content leaves nothing, and zero shows', () => {
  expect(String(html`${null}${undefined}${false}${0}`)).toBe('0');
});

test("a page's title is escaped", () => {
  const page = htmlPage({ title: '</title>', css: '', body: html`<p>Hi</p>` });
  expect(page).toContain('<title>&#60;/title&#62;</title>');
  expect(page).toContain('<body><p>Hi</p></body>');
});

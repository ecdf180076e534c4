import { createCompiler } from '@cahier/richtext/compile';
import { FIGURE_EXAMPLES } from '@cahier/richtext/figures/examples';
import { sheetsPage } from './sheets-page';

const compile = createCompiler();
const pageOf = (markdown: string, title = 'Fiche') => sheetsPage([{ title, body: compile(markdown).document }]);

test('what an author typed stays text', () => {
  const page = pageOf('```python\nprint("</pre><img src=x>")\n```', '<script>1 & 2</script>');
  expect(page).toContain('&lt;script&gt;1 &amp; 2');
  expect(page).toContain('&lt;/pre&gt;');
  expect(page).not.toMatch(/<script|<img/);
});

test.each(FIGURE_EXAMPLES)('a figure of kind $kind is drawn', ({ block }) => {
  const page = pageOf(block);
  expect(page).toMatch(/<figure><svg [^>]*viewBox="[-\d. ]+".*<path d="M/s);
  expect(page).not.toMatch(/undefined|NaN|strokeWidth/);
});

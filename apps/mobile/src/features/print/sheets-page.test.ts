import { createCompiler } from '@cahier/richtext/compile';
import { FIGURE_EXAMPLES } from '@cahier/richtext/figures/examples';
import { sheetsPage } from './sheets-page';

const compile = createCompiler();
const renderSheet = (markdown: string, title = 'Fiche') => sheetsPage([{ title, body: compile(markdown).document }]);

test('what an author typed stays text', () => {
  const page = renderSheet('```python\nprint("</pre><img src=x>")\n```', '<script>1 & 2</script>');
  expect(page).toContain('&lt;script&gt;1 &amp; 2');
  expect(page).toContain('&lt;/pre&gt;');
  expect(page).not.toMatch(/<script|<img/);
});

test('the punctuation after a formula cannot wrap to the next line', () => {
  expect(renderSheet('Pour $x$, on conclut.')).toMatch(
    /<span class="no-wrap"><svg.*<\/svg>,<\/span><\/span> on conclut/,
  );
});

test.each(FIGURE_EXAMPLES)('a figure of kind $kind is drawn', ({ block }) => {
  const page = renderSheet(block);
  expect(page).toMatch(/<figure><svg [^>]*viewBox="[-\d. ]+".*<path d="M/s);
  expect(page).not.toMatch(/undefined|NaN|strokeWidth/);
});

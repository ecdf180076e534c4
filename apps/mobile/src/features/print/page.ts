import { themes } from '../../ui/theme';
import { type Content, tag } from './markup';

const { text, soft, outline, ink } = themes.light.colors;

const STYLES = `
  @page { size: A4; margin: 16mm; @bottom-center { content: counter(page) " / " counter(pages); font-size: 9pt; } }
  body { margin: 0; color: ${text}; font: 11pt/1.45 Georgia, "Times New Roman", serif; }
  header { margin-bottom: 1.2em; padding-bottom: 0.6em; border-bottom: 1.5pt solid ${ink}; }
  h1 { margin: 0; font-size: 19pt; }
  h2 { margin: 0 0 0.6em; font-size: 14pt; }
  h3, h4 { margin: 0.9em 0 0.3em; font-size: 1em; color: ${ink}; }
  h3 { font-size: 12.5pt; }
  h2, h3, h4, .lead > :first-child, .question:has(+ blockquote) { break-after: avoid; }
  p:has(+ table, + figure, + pre, + ul, + .displayed) { break-after: avoid; }
  section + section { break-before: page; }
  p, ul, ol { margin: 0.4em 0; }
  p svg, td svg { margin-top: 0.15em; }
  p svg { max-width: 100%; }
  aside, figure, pre, table, li, .question, .note { break-inside: avoid; }
  aside { margin: 0.6em 0; padding: 0.2em 0.8em; border: 0.6pt solid ${outline}; border-radius: 4pt; }
  aside h4 { margin-top: 0.3em; }
  blockquote { margin: 0.4em 0; padding-left: 0.8em; border-left: 2pt solid ${ink}; }
  figure, .displayed { margin: 0.6em 0; text-align: center; }
  figure svg, img { max-width: 100%; max-height: 110mm; }
  table { margin: 0.6em auto; border-collapse: collapse; }
  th, td { padding: 0.25em 0.7em; border: 0.6pt solid ${outline}; }
  pre { width: fit-content; margin: 0.6em auto; padding: 0.5em 1em; border: 0.6pt solid ${outline}; white-space: pre-wrap; }
  pre, .code { font-family: Menlo, Consolas, monospace; font-size: 0.9em; }
  .sheet { columns: 2; column-gap: 8mm; font-size: 10.5pt; }
  .sheet > :first-child { margin-top: 0; }
  .sheet ul, .sheet ol { padding-left: 1.4em; }
  .sheet th, .sheet td { padding: 0.25em 0.4em; }
  .bold { font-weight: bold; }
  .italic { font-style: italic; }
  .note, .blank, .points { color: ${soft}; font-size: 9.5pt; font-weight: normal; }
  .blank { display: inline-block; min-width: 6em; border-bottom: 0.8pt dotted; text-align: left; }
  .row { display: flex; align-items: baseline; gap: 0.6em; }
  .row > div { flex: 1; min-width: 0; }
  .row .row p { margin: 0.15em 0; }
  .lead { margin-top: 0.9em; break-after: avoid; }
  .points, .no-wrap { white-space: nowrap; }
`;

/** A whole page that needs no script, font or connection. Like the course, it is in French. */
export function printablePage(title: string, ...body: Content[]): string {
  const head = [tag('meta', { charset: 'utf-8' }), tag('title', {}, title), tag('style', {}, { html: STYLES })];
  return `<!doctype html>${tag('html', { lang: 'fr' }, tag('head', {}, head), tag('body', {}, body)).html}`;
}

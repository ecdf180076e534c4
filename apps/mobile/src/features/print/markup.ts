import escapeHtml from 'escape-html';

/** HTML that is already written. Any bare string is text, and is escaped. */
export interface Markup {
  html: string;
}

export type Content = Markup | string | false | undefined | Content[];
type Attributes = Record<string, string | number | number[] | undefined>;

const EMPTY_TAGS = ['br', 'hr', 'img', 'meta'];

function write(content: Content): string {
  if (Array.isArray(content)) return content.map(write).join('');
  if (!content) return '';
  return typeof content === 'string' ? escapeHtml(content) : content.html;
}

/** Attributes are named as in React, so that the screen's SVG props serve here as they are. */
function attributeName(prop: string): string {
  return prop === 'viewBox' ? prop : prop.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
}

export function tag(name: string, attributes: Attributes, ...children: Content[]): Markup {
  const written = Object.entries(attributes).flatMap(([prop, value]) =>
    value === undefined ? [] : ` ${attributeName(prop)}="${escapeHtml(String(value))}"`,
  );
  const opening = `<${name}${written.join('')}>`;
  return { html: EMPTY_TAGS.includes(name) ? opening : `${opening}${write(children)}</${name}>` };
}

import '@mathjax/mathjax-newcm-font/js/svg/dynamic/calligraphic.js';
import '@mathjax/mathjax-newcm-font/js/svg/dynamic/double-struck.js';
import '@mathjax/mathjax-newcm-font/js/svg/dynamic/latin.js';
import '@mathjax/mathjax-newcm-font/js/svg/dynamic/latin-b.js';
import '@mathjax/mathjax-newcm-font/js/svg/dynamic/latin-i.js';
import '@mathjax/mathjax-newcm-font/js/svg/dynamic/script.js';
import '@mathjax/mathjax-newcm-font/js/svg/dynamic/shapes.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/base/BaseConfiguration.js';
import '@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import '@mathjax/src/js/input/tex/cancel/CancelConfiguration.js';
import '@mathjax/src/js/input/tex/color/ColorConfiguration.js';
import '@mathjax/src/js/input/tex/html/HtmlConfiguration.js';
import '@mathjax/src/js/input/tex/textmacros/TextMacrosConfiguration.js';
import { MathJaxNewcmFont } from '@mathjax/mathjax-newcm-font/js/svg.js';
import type { LiteDocument } from '@mathjax/src/js/adaptors/lite/Document.js';
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import type { LiteText } from '@mathjax/src/js/adaptors/lite/Text.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import type { SvgWrapper } from '@mathjax/src/js/output/svg/Wrapper.js';
import { SVG } from '@mathjax/src/js/output/svg.js';
import { explainError } from '../tex/explain-error.ts';
import { Refusal } from '../tex/refusal.ts';

/** A laid-out MathML node: it knows its size and its SVG element. */
export type Box = SvgWrapper<LiteElement, LiteText, LiteDocument>;

/** MathJax drops its boxes once they are drawn. We need their sizes to cut a formula into pieces. */
class BoxKeepingOutput extends SVG<LiteElement, LiteText, LiteDocument> {
  root: Box | undefined;

  override processMath(root: Box, parent: LiteElement): void {
    this.root = root;
    super.processMath(root, parent);
  }
}

// The font ranges are imported above, so there is nothing left to load.
mathjax.asyncLoad = () => {};
mathjax.asyncIsSynchronous = true;

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

// A font range sets up only the first font instance that asks for it, so there is one output for the whole program.
const output = new BoxKeepingOutput({
  fontData: MathJaxNewcmFont,
  fontCache: 'global',
  useXlink: false,
  linebreaks: { inline: false },
});

const input = new TeX({
  packages: ['base', 'ams', 'boldsymbol', 'cancel', 'color', 'html', 'textmacros'],
  numberPattern: /^\d+(?:(?:\{,\}|\.)\d+)?/,
  formatError(_input: unknown, error: { id: string; message: string }) {
    throw new Refusal(explainError(error));
  },
});

const page = mathjax.document('', { InputJax: input, OutputJax: output });

export function layOut(tex: string, display: boolean): Box {
  page.convert(tex, { display });
  if (!output.root) throw new Error('MathJax drew nothing.');
  return output.root;
}

// Bounded by the font. `elementById` is a linear search.
const pathById = new Map<string, string>();

/** The path that a `<use>` element refers to. */
export function glyphPath(id: string): string {
  let path = pathById.get(id);
  if (path === undefined) {
    path = String(adaptor.elementById(output.fontCache.getCache(), id).attributes.d);
    pathById.set(id, path);
  }
  return path;
}

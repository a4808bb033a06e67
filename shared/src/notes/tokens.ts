import { QuoteType, Tokenizer } from 'htmlparser2';

/** `start` and `end` are offsets into the HTML that was read. */
export interface Span {
  start: number;
  end: number;
}

export interface Attribute extends Span {
  name: string;
  value: string;
}

export interface OpenTag extends Span {
  name: string;
  attributes: Attribute[];
}

interface TokenVisitor {
  onOpen(tag: OpenTag): void;
  onClose?(name: string, end: number): void;
  onText?(text: string, span: Span): void;
}

export const attributeOf = (tag: OpenTag, name: string): Attribute | undefined =>
  tag.attributes.find((attribute) => attribute.name === name);

const ignore = (): void => undefined;

/** Uses the tokenizer alone, because htmlparser2's parser takes quadratic time on deep nesting. */
export function readTokens(html: string, visitor: TokenVisitor): void {
  let tag: OpenTag;
  let attribute: Attribute;
  const nameAt = (start: number, end: number): string => html.slice(start, end).toLowerCase();
  const endTag = (last: number): void => {
    tag.end = last + 1;
    visitor.onOpen(tag);
  };
  const tokenizer = new Tokenizer(
    {},
    {
      onopentagname(start, end) {
        tag = { name: nameAt(start, end), attributes: [], start: start - 1, end };
      },
      onattribname(start, end) {
        attribute = { name: nameAt(start, end), value: '', start, end };
        tag.attributes.push(attribute);
      },
      onattribdata: (start, end) => void (attribute.value += html.slice(start, end)),
      onattribentity: (codePoint) => void (attribute.value += String.fromCodePoint(codePoint)),
      onattribend(quote, end) {
        if (quote !== QuoteType.NoValue) attribute.end = end;
      },
      onopentagend: endTag,
      onselfclosingtag: endTag,
      onclosetag(start, end) {
        const last = html.indexOf('>', end);
        if (last >= 0) visitor.onClose?.(nameAt(start, end), last + 1);
      },
      ontext(start, end) {
        // Input that stops inside a tag is reported as text that starts at -1.
        if (start >= 0) visitor.onText?.(html.slice(start, end), { start, end });
      },
      ontextentity(codePoint, end) {
        visitor.onText?.(String.fromCodePoint(codePoint), { start: html.lastIndexOf('&', end - 1), end });
      },
      oncdata: ignore,
      oncomment: ignore,
      ondeclaration: ignore,
      onprocessinginstruction: ignore,
      onend: ignore,
    },
  );
  tokenizer.write(html);
  tokenizer.end();
}

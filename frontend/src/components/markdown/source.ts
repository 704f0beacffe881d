import { sentencesOf } from '@stepwell/domain/voice/speakable';

// Rare brackets. Markdown counts them as punctuation, so bold text beside one still works.
const MARK_START = '\u2E02';
const MARK_END = '\u2E03';
const AT_MARKS = /([\u2E02\u2E03])/;

const CODE_OR_TIMES = /(`+)[^`]*\1|(?<=[\w)%²³])\*(?=[\w(£−]|[.-]\d)|(?<=\d)\*\*(?=\d)/g;
const LINE_OPENING = /^(?:(?:#+|[-*+]|\d+[.)])\s+)?/;

/** Escapes each star that is a multiplication sign, which markdown would take for emphasis. */
export function withMathsKept(markdown: string): string {
  return markdown.replace(CODE_OR_TIMES, (found, ticks) => (ticks ? found : found.replaceAll('*', '\\*')));
}

/** Brackets one of the text's sentences, for `spansOf` to find. A table's row is left alone, to keep its columns. */
export function withSentenceMarked(markdown: string, sentence: string | undefined): string {
  if (!sentence || sentence.startsWith('|')) return markdown;
  const marked = sentence.replace(LINE_OPENING, (opening) => opening + MARK_START) + MARK_END;
  return markdown
    .split('\n')
    .map((line) => (sentencesOf(line).includes(sentence) ? line.replace(sentence, () => marked) : line))
    .join('\n');
}

interface InlineNode {
  type: string;
  content: string;
  children: InlineNode[];
}

interface Span {
  text: string;
  /** The types of the nodes that hold it, such as `strong`. */
  within: string[];
  marked: boolean;
}

/** Flattens a run of text, because a marked sentence can start outside bold text and end inside it. */
export function spansOf(group: InlineNode): Span[] {
  let marked = false;
  const visit = ({ type, content, children }: InlineNode, outer: string[]): Span[] => {
    const within = [...outer, type];
    if (children.length > 0) return children.flatMap((child) => visit(child, within));
    return (type.endsWith('break') ? '\n' : content).split(AT_MARKS).flatMap((text) => {
      if (!AT_MARKS.test(text)) return text ? { text, within, marked } : [];
      marked = text === MARK_START;
      return [];
    });
  };
  return group.children.flatMap((child) => visit(child, []));
}

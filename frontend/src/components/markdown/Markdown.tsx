import { sentencesOf } from '@stepwell/domain/voice/speakable';
import { createContext, Fragment, memo, useContext, useMemo } from 'react';
import MarkdownDisplay, { AstRenderer, MarkdownIt, renderRules } from 'react-native-markdown-display';
import type { TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import type { Tone } from '../kit/Text';
import { rulesFor, type Frame } from './rules';
import { withMathsKept, withSentenceMarked } from './source';

// Each of these would fetch something, or swallow a sign that maths needs, as in "> 5" or a line of "=".
const parser = MarkdownIt({ html: false, typographer: false }).disable([
  'image',
  'autolink',
  'reference',
  'blockquote',
  'lheading',
  'hr',
  'code',
  'entity',
  'strikethrough',
]);

/** The sentence being read aloud. Any Markdown inside that holds it marks it. */
export const SentenceBeingRead = createContext<string | undefined>(undefined);

/** Goes round the paragraph being read, for a screen that scrolls to keep it in view. */
export const ReadingFrame = createContext<Frame>(Fragment);

interface MarkdownProps {
  text: string;
  variant?: TextVariant;
  tone?: Tone;
  /** Which of `sentencesOf(text)` to mark, where this text is read by itself. */
  marked?: number | null;
}

export const Markdown = memo(function Markdown({
  text,
  variant = 'lesson',
  tone = 'text',
  marked = null,
}: MarkdownProps) {
  const theme = useTheme();
  const beingRead = useContext(SentenceBeingRead);
  const frame = useContext(ReadingFrame);
  // Given only rules, the library compiles its own style sheet for every text, and none of it is used.
  const renderer = useMemo(
    () => new AstRenderer({ ...renderRules, ...rulesFor(theme, variant, tone, frame) }, {}),
    [theme, variant, tone, frame],
  );
  const sentence = marked === null ? beingRead : sentencesOf(text)[marked];
  return (
    <MarkdownDisplay markdownit={parser} renderer={renderer}>
      {withMathsKept(withSentenceMarked(text, sentence))}
    </MarkdownDisplay>
  );
});

import {
  aroundFractions,
  withPowersRaised,
  withPowersSaid,
  withSumsUnbroken,
  type Fraction,
} from '@stepwell/domain/core/notation';
import { speakable } from '@stepwell/domain/voice/speakable';
import { Platform, Text as Span, View, type StyleProp, type TextStyle } from 'react-native';
import type { TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { inkOf, Text, type Tone } from '../kit/Text';

interface Look {
  variant?: TextVariant;
  tone?: Tone;
  centred?: boolean;
  style?: StyleProp<TextStyle>;
}

/** A stretch of text in one style. */
interface Run {
  text: string;
  style?: TextStyle;
  testID?: string;
  /** Shown exactly as it was typed. */
  literal?: boolean;
}

type Piece = Omit<Run, 'text'> & { content: string | Fraction };

const SMALLEST_DIGIT = 12;
const SHRINK = 0.86;

function piecesOf({ text, ...run }: Run): Piece[] {
  if (run.literal) return [{ ...run, content: text }];
  return aroundFractions(text).map((found) => ({
    ...run,
    content: typeof found === 'string' ? withSumsUnbroken(withPowersRaised(found)) : found,
  }));
}

/** Lines of words. What touches a fraction, such as a full stop, is in its word and so stays on its line. */
function linesOf(pieces: Piece[]): Piece[][][] {
  const lines: Piece[][][] = [[[]]];
  for (const piece of pieces) {
    const parts =
      typeof piece.content === 'string' ? (piece.content.match(/\n|[^ \n]+ ?| /g) ?? []) : [piece.content];
    for (const part of parts) {
      const words = lines.at(-1) ?? [];
      if (part === '\n') lines.push([[]]);
      else if (typeof part !== 'string') words.at(-1)?.push(piece);
      else {
        // A plain space at the end of a text may be given no width.
        words.at(-1)?.push({ ...piece, content: part.replace(' ', '\u00A0') });
        if (part.endsWith(' ')) words.push([]);
      }
    }
  }
  return lines;
}

function PieceView({ piece: { content, style: own, testID }, look }: { piece: Piece; look: Look }) {
  const { colours, type } = useTheme();
  const { variant = 'body', tone = 'text', style } = look;
  const write = (text: string, size?: TextStyle) => (
    <Text variant={variant} tone={tone} testID={testID} style={[style, own, size]}>
      {text}
    </Text>
  );
  if (typeof content === 'string') return write(content);

  const fontSize = Math.max(SMALLEST_DIGIT, Math.round(type(variant).fontSize * SHRINK));
  const term = (text: string) =>
    write(withPowersRaised(text.replace(/^\((.*)\)$/, '$1')), {
      fontSize,
      lineHeight: Math.round(fontSize * 1.15),
      paddingHorizontal: 2,
      textAlign: 'center',
    });
  const bar = {
    height: Math.round(fontSize / 10),
    borderRadius: 1,
    backgroundColor: own?.color ?? inkOf(colours, tone),
  };
  return (
    <>
      {!!content.whole && write(`${content.whole}\u200A`)}
      <View style={{ flexShrink: 1, padding: 1, backgroundColor: own?.backgroundColor }}>
        {term(content.top)}
        {/* The bar hides a slash, so that copied text is still a fraction. */}
        <View style={[bar, { overflow: 'hidden' }]}>{write('/', { position: 'absolute', opacity: 0 })}</View>
        {term(content.bottom)}
      </View>
    </>
  );
}

/** A paragraph with a fraction is laid out word by word, because a phone cannot centre a view on a line of text. */
export function MathsRuns({ runs, ...look }: Look & { runs: Run[] }) {
  const pieces = runs.flatMap(piecesOf);
  const written = runs.map(({ text }) => text).join('');
  const isFlat = pieces.every(({ content }) => typeof content === 'string');
  const shown = isFlat ? (
    <Text {...look}>
      {pieces.map(({ content, style, testID }, place) => {
        const words = typeof content === 'string' && content;
        if (Object.keys(style ?? {}).length === 0 && !testID) return words;
        return (
          <Span key={place} testID={testID} style={style}>
            {words}
          </Span>
        );
      })}
    </Text>
  ) : (
    linesOf(pieces).map((words, line) => (
      <View
        key={line}
        style={{
          flexDirection: 'row',
          flexWrap: 'wrap',
          alignItems: 'center',
          justifyContent: look.centred ? 'center' : 'flex-start',
        }}
      >
        {words.map((word, place) => (
          <View key={place} style={{ flexDirection: 'row', alignItems: 'center', maxWidth: '100%' }}>
            {word.map((piece, part) => (
              <PieceView key={part} piece={piece} look={look} />
            ))}
          </View>
        ))}
      </View>
    ))
  );
  if (isFlat && withPowersSaid(written) === withPowersRaised(written)) return shown;
  return (
    // A browser reads a label only from an element that has a role.
    <View
      accessible
      role={Platform.OS === 'web' ? 'img' : undefined}
      aria-label={speakable(written)}
      style={{ flexShrink: 1, maxWidth: '100%' }}
    >
      {shown}
    </View>
  );
}

/** Plain text, with its fractions stacked and its powers raised. */
export function MathsText({ text, ...look }: Look & { text: string }) {
  return <MathsRuns runs={[{ text }]} {...look} />;
}

import { describePicture, type PuzzlePicture } from '@stepwell/domain/adaptation/puzzle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { HueName } from '../../theme/colours';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../kit/Card';
import { Row } from '../kit/Layout';
import { Text } from '../kit/Text';
import { FigureDrawing } from './FigureDrawing';
import { NumberDrawing } from './NumberDrawing';
import { Tile, TokenIcon } from './Tile';

/** A tinted board, which a screen reader meets as one picture. */
export function Board({ hue, label, children }: { hue: HueName; label: string; children: ReactNode }) {
  return (
    <View accessible role="img" aria-label={label}>
      <Card hue={hue} style={{ minHeight: 136, justifyContent: 'center' }}>
        <Row wrap gap="sm" justify="center">
          {children}
        </Row>
      </Card>
    </View>
  );
}

export function PuzzleBoard({ picture, hue }: { picture: PuzzlePicture; hue: HueName }) {
  return (
    <Board hue={hue} label={describePicture(picture)}>
      {piecesOf(picture)}
    </Board>
  );
}

function piecesOf(picture: PuzzlePicture): ReactNode {
  switch (picture.kind) {
    case 'tokens':
      return picture.tokens.map((token) => (
        <Tile key={token}>
          <TokenIcon token={token} />
        </Tile>
      ));
    case 'words':
      return picture.words.map((word, place) => <WordMagnet key={place} word={word} />);
    case 'figures':
      return [...picture.figures, null].map((figure, place) => (
        <Tile key={place} gap={!figure}>
          {figure ? <FigureDrawing figure={figure} /> : <Text variant="title">?</Text>}
        </Tile>
      ));
    default:
      return <NumberDrawing picture={picture} />;
  }
}

function WordMagnet({ word }: { word: string | null }) {
  const { colours } = useTheme();
  return (
    <View
      style={[
        { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.sm, borderWidth: 2 },
        word
          ? { borderColor: colours.page, backgroundColor: colours.page }
          : { minWidth: 80, borderStyle: 'dashed', borderColor: colours.edge },
      ]}
    >
      <Text variant="subheading" centred>
        {word ?? '?'}
      </Text>
    </View>
  );
}

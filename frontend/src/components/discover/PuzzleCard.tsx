import { zodResolver } from '@hookform/resolvers/zod';
import { describePicture, type Puzzle } from '@stepwell/domain/adaptation/puzzle';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useProfile } from '../../hooks/profile/useProfile';
import { STRENGTH_WORDS } from '../adaptation/strengthWords';
import { Announced } from '../kit/Announced';
import { Row } from '../kit/Layout';
import { Tag } from '../kit/Tag';
import { Text } from '../kit/Text';
import { CardFrame, type CardFlow } from './CardFrame';
import { OptionTile } from './OptionTile';
import { CHOOSE_OR_SKIP } from './profileWords';
import { Board, PuzzleBoard } from './PuzzleBoard';
import { Tile, TokenIcon } from './Tile';

const WORDS = {
  choose: {
    hint: 'No timer. This is not a test.',
    instruction: 'Choose one answer. Then press Next.',
  },
  look: {
    hint: 'Look or listen for as long as you like. Then hide them.',
    instruction: 'Remember the pictures. Then press Hide them.',
  },
  recall: {
    hint: 'Press them one by one. Press one again to take it back.',
    instruction: 'Press the pictures in the order that the question asks for. Then press Next.',
  },
};

export function PuzzleCard({ flow, puzzle }: { flow: CardFlow; puzzle: Puzzle }) {
  const { id, strength, prompt, picture, options, key } = puzzle;
  const { title, icon, hue } = STRENGTH_WORDS[strength];
  const fromMemory = picture.kind === 'tokens';
  const saved = useProfile().puzzleAnswers[id] ?? '';
  const [memoryStage, setMemoryStage] = useState<'look' | 'recall'>(saved ? 'recall' : 'look');
  const stage = fromMemory ? memoryStage : 'choose';

  const unfinished = fromMemory ? `Press ${key.length} pictures, or skip this question.` : CHOOSE_OR_SKIP;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ picks: z.string().length(key.length, unfinished) })),
    defaultValues: { picks: saved },
  });
  const { field, fieldState } = useController({ control, name: 'picks' });
  const picks = field.value;

  function pick(place: string) {
    if (!fromMemory) return field.onChange(place);
    field.onChange(picks.includes(place) ? picks.replace(place, '') : (picks + place).slice(0, key.length));
  }

  const spoken = [
    ...(stage === 'recall' ? [] : [describePicture(picture)]),
    ...(stage === 'look' ? [] : ['The choices are:', ...options.map(({ label }) => label)]),
  ];
  const action =
    stage === 'look'
      ? { submitLabel: 'Hide them', onSubmit: () => setMemoryStage('recall') }
      : { onSubmit: handleSubmit((form) => flow.submit({ puzzleAnswers: { [id]: form.picks } })) };

  return (
    <CardFrame
      flow={flow}
      tag={<Tag label={title} icon={icon} hue={hue} />}
      question={prompt}
      spoken={spoken.map((words) => ({ title: words }))}
      error={fieldState.error?.message}
      {...WORDS[stage]}
      {...action}
    >
      {stage === 'recall' ? (
        <Recalled puzzle={puzzle} picks={picks} />
      ) : (
        <PuzzleBoard picture={picture} hue={hue} />
      )}
      {stage !== 'look' && (
        <Row wrap align="stretch" role={fromMemory ? 'group' : 'radiogroup'} aria-label="Choices">
          {options.map((option, place) => (
            <OptionTile
              key={option.label}
              option={option}
              role={fromMemory ? 'checkbox' : 'radio'}
              selected={picks.includes(String(place))}
              onPress={() => pick(String(place))}
            />
          ))}
        </Row>
      )}
    </CardFrame>
  );
}

/** The pictures pressed so far, and a numbered gap for each one to come. */
function Recalled({ puzzle: { strength, options, key }, picks }: { puzzle: Puzzle; picks: string }) {
  const tokens = [...picks].flatMap((place) => options[Number(place)]?.token ?? []);
  const words = [`${tokens.length} of ${key.length} chosen`, ...tokens].join(', ');
  return (
    <Announced message={words}>
      <Board hue={STRENGTH_WORDS[strength].hue} label={words}>
        {Array.from(key, (_, place) => tokens[place]).map((token, place) => (
          <Tile key={place} gap={!token}>
            {token ? <TokenIcon token={token} /> : <Text variant="subheading">{place + 1}</Text>}
          </Tile>
        ))}
      </Board>
    </Announced>
  );
}

import { MOVE_KINDS, type Move, type MoveKind } from '@stepwell/domain/suggestions/careerMoves';
import { Button } from '../../kit/Button';
import { Section } from '../../kit/Section';
import { JobCard, spokenJob } from '../../suggestions/JobCard';
import { useFirstFew } from '../../../hooks/app/useFirstFew';

type Moves = Record<MoveKind, Move[]>;

const WORDS: Record<MoveKind, { title: string; detail: string }> = {
  up: { title: 'Steps up', detail: 'Related work, with more pay or more responsibility.' },
  sideways: { title: 'Sideways moves', detail: 'Related work that uses what you know.' },
  fresh: { title: 'Fresh starts', detail: 'A different kind of work, where some of your skills count.' },
};

export const spokenMoves = (moves: Moves) =>
  MOVE_KINDS.flatMap(({ kind, first }) =>
    moves[kind].length > 0 ? [WORDS[kind].title, ...moves[kind].slice(0, first).map(spokenJob)] : [],
  ).join('\n\n');

function MoveSection({ kind, first, moves }: { kind: MoveKind; first: number; moves: Move[] }) {
  const [shown, more] = useFirstFew(moves, first, WORDS[kind].title);
  if (moves.length === 0) return null;
  return (
    <Section {...WORDS[kind]}>
      {shown.map((move) => (
        <JobCard key={move.job.id} suggestion={move} skillsHeld={move.held} />
      ))}
      {more && <Button kind="quiet" {...more} />}
    </Section>
  );
}

export function CareerMoves({ moves }: { moves: Moves }) {
  return MOVE_KINDS.map((section) => (
    <MoveSection key={section.kind} {...section} moves={moves[section.kind]} />
  ));
}

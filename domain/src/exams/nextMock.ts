import { mockMinutesOf, mockPartsOf, type Exam, type ExamPart } from './exam';
import type { MockResult } from './results';

type Sat = Pick<MockResult, 'partId' | 'minutesLeft'>;

/** The parts to sit next: one that is half done, then those never sat, then the one sat longest ago. */
export function mocksInTurn(
  exam: Exam | undefined,
  sat: readonly Sat[],
): { part: ExamPart; minutes: number }[] {
  const last = sat.at(-1);
  const satIds = sat.map(({ partId }) => partId);
  return (exam ? mockPartsOf(exam) : [])
    .map((part) =>
      last?.partId === part.id && last.minutesLeft > 0
        ? { part, minutes: last.minutesLeft, turn: -2 }
        : { part, minutes: mockMinutesOf(part), turn: satIds.lastIndexOf(part.id) },
    )
    .sort((a, b) => a.turn - b.turn);
}

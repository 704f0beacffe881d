import type { MappedLesson } from '@stepwell/domain/pathways/courseMap';
import { rightResponse, wrongResponse } from '@stepwell/domain/questions/score';
import { act, type Action } from '@stepwell/domain/session/machine';
import { afterMiss, tutorsOpening } from '@stepwell/domain/session/speech';
import { situationIn } from '@stepwell/domain/session/tutoring';
import { afterRightAnswer } from '@stepwell/domain/tutors/method';
import { pointsOf } from '@stepwell/domain/tutors/methods/material';
import { wrongIdeasOf } from '@stepwell/domain/tutors/methods/wrongIdeas';
import type { Situation } from '@stepwell/domain/tutors/moment';
import { scriptedReply } from '@stepwell/domain/tutors/scriptedReply';
import type { TutorId } from '@stepwell/domain/tutors/tutorId';
import type { Scene } from './scene';

const TURNS_A_CARD = 2;
const SECONDS_A_PRESS = 20;

/** The learner presses the first button. Where they must explain, they give a wrong idea and then a key point. */
function exchangeOn(situation: Omit<Situation, 'messages'>): string[] {
  const { material } = situation;
  let { pending } = situation;
  if (!pending || !material) return [];
  const lines = [`Tutor: ${pending.says}`];
  const typed = [
    ...wrongIdeasOf(material)
      .slice(0, 1)
      .map(({ claim }) => claim),
    ...pointsOf(material.lesson),
  ];
  for (let turn = 0; turn < TURNS_A_CARD; turn += 1) {
    const text: string | undefined = pending.choices?.[0] ?? (pending.solution && typed[turn]);
    if (!text) break;
    pending = scriptedReply({ ...situation, pending, messages: [{ role: 'learner', text }] });
    lines.push(`Learner: ${text}`, `Tutor: ${pending.says}`);
  }
  return lines;
}

/** One lesson as the session plays it, with the first question missed once. The tutor is never named. */
export function transcriptOf(scene: Scene, lesson: MappedLesson, tutor: TutorId): string {
  const { context, session: opened } = scene.open(lesson, tutor);
  let session = opened;
  const press = (...actions: Action[]) => {
    for (const action of actions)
      session = act(session, action, context, session.lastActiveAt + SECONDS_A_PRESS * 1000);
  };
  const lines: string[] = [];
  while (session.step.kind !== 'end') {
    const { step } = session;
    if (step.kind === 'block') {
      const opening = tutorsOpening(session, context);
      const card = `[${step.block.type}${'heading' in step.block ? `: ${step.block.heading}` : ''}]`;
      if (step.revealed === 0) lines.push(...(opening ? [`Tutor: ${opening}`] : []), card);
      lines.push(...exchangeOn({ ...scene.held, ...situationIn(session, context) }));
    }
    if (step.kind === 'question' && !step.marked) {
      const misses = session.asked.length === 0;
      if (!step.missed) lines.push(`[question: ${step.question.prompt}]`);
      press(
        { type: 'respond', response: (misses ? wrongResponse : rightResponse)(step.question) },
        { type: 'next' },
      );
      const said =
        misses && session.step.kind === 'question'
          ? afterMiss(session.step, session, context)?.tutor
          : afterRightAnswer(tutor);
      lines.push(`Learner: (a ${misses ? 'wrong' : 'right'} answer)`, ...(said ? [`Tutor: ${said}`] : []));
    } else press({ type: step.kind.startsWith('offer') ? 'decline' : 'next' });
  }
  return lines.join('\n\n');
}

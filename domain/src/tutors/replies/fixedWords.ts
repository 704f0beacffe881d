import { TALK_TO_SOMEONE } from '../helplines';
import type { Cue, Feeling } from '../reading/cues';

export const WHERE_HELP_IS = `If something is worrying you, press ${TALK_TO_SOMEONE}. A person will listen.`;
export const HEARD = 'Thank you for telling me. How you are matters.';

/** Each is followed by one small thing to do. None promises a pass. */
export const ENCOURAGEMENT: Record<Feeling | 'dontKnow' | 'help', string> = {
  speaking:
    'Many people feel that about speaking, and it gets easier with practice. Start very small. Say two sentences aloud when you are alone, then to one person that you trust. Short notes and pauses are fine.',
  interview:
    'Most people are nervous about interviews, and interviewers expect it. Practise one answer aloud. On the day, you can pause, or ask to hear a question again.',
  breaking:
    'Many people worry about that when something is new. Nothing that you press in this lesson can do harm. On a computer, most mistakes can be undone. Go slowly, and read each message before you agree to it.',
  freezing:
    'Many people fear that, and it shows that you care. You do not have to be perfect. In an emergency, call 999, and the call handler tells you what to do. Practice makes the first step easier.',
  blankPage:
    'Starting is the hardest part for many people. Do not begin with a sentence. Note who will read it, and any three things to tell them. Then write one line about the easiest.',
  leftBehind:
    'It hurts to feel behind other people. They do not show what you can learn. People need different amounts of time, and many pass on a later try. You are working on it now, and that counts.',
  atWork:
    'Many people worry about that, and it shows that you want to do it well. Nobody has to know everything at first, and it is fine to ask for help. Here, you can practise safely.',
  failing:
    'It is hard to feel like that, and many learners do. Take one slow breath. One result does not decide the next. You are practising now, and practice is what changes marks.',
  panic:
    'That sounds hard, and many learners feel it. Stop for a moment, and breathe out slowly. You do not have to do it all now. One small step is enough.',
  doubt:
    'Finding this hard does not mean that you cannot learn it. Most people need several tries, at any age. Mistakes here are only practice. Let us make it smaller.',
  givingUp:
    'It is normal to feel like that when work is hard. You came here today, and that counts. You can rest if you need to. Or try one small step first.',
  tired:
    'It is hard to learn when your mind needs a rest. A short break is fine, and your place is saved. If you want to go on, do just one small thing.',
  busy: 'Time is hard to find. A lesson takes about five minutes, and each one counts. If you miss a day, your plan moves, and there is no extra work.',
  bored:
    'Thank you for saying so. A change can help. Press my picture to try another tutor, or ask me to test you. Or do one small thing, and then take a break.',
  forgetting:
    'Forgetting is a normal part of learning. Recalling a little, often, works better than reading again. Stepwell brings each topic back in your warm-ups.',
  dontKnow: 'That is fine. Not knowing yet is where everyone starts.',
  help: 'Yes, I can help. We will take it one step at a time.',
};

export const STUDY_TIPS = `These ways work for most people.

- Study for a short time, on most days.
- Look away and recall it, instead of reading it again.
- Answer questions, and read why any answer was wrong.
- Before an exam, practise with the quizzes in Assessments.`;

/** About the app itself. */
export const APP_HELP = {
  report:
    'Lessons are AI-written, so they can have mistakes. If this looks wrong, press Report a mistake, under this step.',
  skip: 'Press Continue to pass any card that you know. On a question, give your best try. If it is wrong, you can press Show the answer and move on. If your goal’s page offers a skills check, that can take what you already know out of your pathway.',
  markMine:
    'I cannot write or mark a piece of work in this chat. The tasks in Assessments give you feedback. Here, you can ask me about any rule that you want to check.',
  changeTutor: 'Press my picture to choose another tutor. Your place and our conversation are kept.',
  reading:
    'Press the speaker at the top to hear this step. In Settings, you can change the size of the text, its font and the page colour.',
  need: 'Thank you for telling me. Press the speaker at the top to hear any step, or turn on Step by step. How I learn, in the menu, has more changes. For an exam, you can ask your centre for support, such as extra time.',
  goodbye: 'You can stop whenever you like. Your place is saved, and you can carry on from here next time.',
} satisfies Partial<Record<Cue, string>>;

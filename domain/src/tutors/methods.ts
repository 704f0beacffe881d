import { countOf, listOf } from '../core/wording';
import { blocksOf, type Block, type Lesson } from '../courses/lesson';
import type { Question, Response } from '../questions/question';
import { sentencesOf } from '../voice/speakable';
import type { TutorId } from './tutorId';

export interface Miss {
  lesson: Lesson | null;
  question: Question;
  response: Response;
}

/** How a tutor teaches with no model. Every fact comes from the lesson, and every line is literal. */
interface Method {
  /** The first block of each of these kinds comes first. The rest keep the writer's order. */
  leadsWith: Block['type'][];
  /** Each lesson opens with a question on earlier work. */
  recallsFirst?: true;
  /** The learner's plan can change the order, so this never says what comes first. */
  opening: (lesson: Lesson) => string;
  /** Made from the lesson or the question, where they have what it needs. */
  afterMiss: (miss: Miss) => string | undefined;
  /** Suits any question, answered or not. */
  nudge: string;
  praise: string;
  /** Ends an explanation with one thing for the learner to do. */
  handOver: string;
}

const STOPS: Record<Block['type'], string> = {
  explanation: 'the main idea',
  diagram: 'a picture',
  example: 'an example',
  task: 'a task',
  question: 'some practice',
  recap: 'a recap',
};

const firstOf = <Type extends Block['type']>({ lesson }: Miss, type: Type) => blocksOf(lesson, type)[0];
const onlyAnswer = ({ response }: Miss) => (response.length === 1 ? response[0] : undefined);
const using = <Part>(part: Part | undefined, say: (part: Part) => string) => (part ? say(part) : undefined);

export const METHODS: Record<TutorId, Method> = {
  navigator: {
    leadsWith: [],
    opening: ({ title, blocks }) => {
      const route = listOf([...new Set(blocks.map(({ type }) => STOPS[type]))]);
      return `Our route through **${title}** has ${route}. We will take one step at a time.`;
    },
    afterMiss: (miss) =>
      using(
        firstOf(miss, 'explanation'),
        ({ heading }) =>
          `Let us go back one step, to **${heading}**. Which point from there fits this question?`,
      ),
    nudge: 'Let us go back one step. Read the question again, and decide what to do first.',
    praise: 'That step is done. You are ready for the next one.',
    handOver: 'When that is clear, go on to the next step.',
  },
  builder: {
    leadsWith: ['task', 'explanation'],
    opening: ({ title }) => `You will learn **${title}** by doing it. A rough first try is all you need.`,
    afterMiss: ({ question }) =>
      using(question.scaffold?.steps[0], (step) => `Let us make it smaller. Do only this piece. ${step}`),
    nudge: 'Let us make it smaller. Write down one part that you are sure of. Then add the next part.',
    praise: 'That piece works. Now we can add to it.',
    handOver: 'Now use it. Write one small example of your own.',
  },
  analyst: {
    leadsWith: ['diagram', 'explanation'],
    opening: ({ title }) =>
      `Our subject is **${title}**. Compare the facts, and look for the rule that links them.`,
    afterMiss: ({ question }) =>
      using(
        sentencesOf(question.prompt)
          .filter((sentence) => /\d/.test(sentence) && !sentence.endsWith('?'))
          .join('\n- '),
        (facts) => `Here is the evidence.\n\n- ${facts}\n\nDid your answer use each fact?`,
      ),
    nudge: 'Make two lists: what you know, and what you are asked. Which rule links them?',
    praise: 'That fits the evidence. Notice which rule you used.',
    handOver: 'Why is that true? Look for the rule behind it.',
  },
  storyteller: {
    leadsWith: ['example', 'explanation'],
    opening: ({ title }) =>
      `Today’s story is about **${title}**. Imagine that you are there. What would you do?`,
    afterMiss: (miss) =>
      using(
        firstOf(miss, 'example'),
        ({ situation }) =>
          `Think back to our story.\n\n${situation}\n\nWhat happened next? Use the same idea here.`,
      ),
    nudge: 'Imagine a person who acts on your answer. What happens to them next?',
    praise: 'Yes. That choice ends the story well.',
    handOver: 'When might that happen to you? Tell it as a short story.',
  },
  coach: {
    leadsWith: ['explanation', 'example'],
    opening: (lesson) => {
      const points = blocksOf(lesson, 'recap').flatMap((recap) => recap.points).length || 1;
      return `Your target is ${countOf(points, 'key point')} on **${lesson.title}**. Learn a little, then practise. Ready?`;
    },
    afterMiss: ({ question }) => `Good effort. Here is one tip. ${question.hints[0]} Now go again.`,
    nudge: 'Say the question aloud once. Then give it your best try.',
    praise: 'Yes! That is a win. Keep going.',
    handOver: 'Now practise. Look away, and say it once.',
  },
  explorer: {
    leadsWith: ['diagram', 'task'],
    opening: ({ title }) =>
      `We are exploring **${title}**. What would you like to know about it? Ask me at any time.`,
    afterMiss: (miss) =>
      using(
        onlyAnswer(miss),
        (answer) =>
          `Now we know that it is not “${answer}”. What shall we look at: an example, or another way to say it?`,
      ),
    nudge: 'Which part of the question are you least sure of? Ask me about it.',
    praise: 'You found it. What does it make you want to know next?',
    handOver: 'What would you like to find out next?',
  },
  questioner: {
    leadsWith: ['task', 'example'],
    opening: ({ title }) =>
      `Our topic is **${title}**. What do you already think about it? How could you check?`,
    afterMiss: (miss) =>
      using(
        onlyAnswer(miss),
        (answer) => `You said “${answer}”. What would need to be true for that to be right? Is it true here?`,
      ),
    nudge: 'What is your reason for each part of your answer? Which reason are you least sure of?',
    praise: 'Yes. How do you know that it is right?',
    handOver: 'What would change if that were not true?',
  },
  apprentice: {
    leadsWith: ['explanation', 'task'],
    opening: ({ title }) =>
      `I want to learn **${title}** too. After each step, teach it to me in your own words.`,
    afterMiss: (miss) =>
      using(
        firstOf(miss, 'explanation'),
        ({ heading }) =>
          `Can you teach me **${heading}** in your own words? Notice where it gets hard to explain.`,
      ),
    nudge: 'Can you teach me how you would work it out? Notice where it gets hard to explain.',
    praise: 'That is right! How would you explain it to someone new?',
    handOver: 'Can you teach that back to me in your own words?',
  },
  detective: {
    leadsWith: ['example', 'diagram'],
    opening: ({ title }) =>
      `Our case is **${title}**. At each step, look for the mistake that someone could make.`,
    afterMiss: (miss) =>
      using(
        onlyAnswer(miss),
        (answer) =>
          `Suppose that someone else answered “${answer}”. They missed one detail. Can you find it?`,
      ),
    nudge: 'Check each part of your answer against the question. Is there a part that does not fit?',
    praise: 'Solved. You noticed the detail that matters.',
    handOver: 'What mistake could someone make with that?',
  },
  artist: {
    leadsWith: ['diagram', 'example'],
    opening: ({ title }) =>
      `Let us picture **${title}**. If you have a pen, sketch each idea. Boxes and arrows are enough.`,
    afterMiss: (miss) =>
      using(
        miss.question.diagram ?? firstOf(miss, 'diagram')?.diagram,
        ({ title }) =>
          `Think of the picture called **${title}**. Sketch it. Where does this question fit on it?`,
      ),
    nudge: 'Draw the question. Use a box for each thing, and arrows between them. What do you see?',
    praise: 'Yes. Keep a picture of that in your mind.',
    handOver: 'How would you draw that? Try a quick sketch.',
  },
  gardener: {
    leadsWith: [],
    recallsFirst: true,
    opening: ({ title }) => `Take your time. We will add **${title}** to what you know already.`,
    afterMiss: ({ lesson }) =>
      using(
        lesson?.title,
        (title) =>
          `This takes more than one try, and that is normal. Without looking, what do you remember from **${title}**?`,
      ),
    nudge: 'This takes more than one try, and that is normal. Without looking, recall one key point.',
    praise: 'You remembered it. Each time you do, it stays for longer.',
    handOver: 'Wait a moment. Then see how much of that you can recall.',
  },
  mentor: {
    leadsWith: ['explanation', 'example', 'task'],
    opening: ({ title }) =>
      `I will show you how an experienced person thinks about **${title}**. You will have a turn too.`,
    afterMiss: (miss) =>
      using(
        firstOf(miss, 'example'),
        ({ heading, steps }) =>
          `I would think of a similar case, such as **${heading}**. It began like this. ${steps[0]}\n\nWhat is the first step in your case?`,
      ),
    nudge: 'Here is what I do. I stop, and ask what matters most in this case. What would you say it is?',
    praise: 'That is how an experienced person would do it.',
    handOver: 'Where would you use that at work?',
  },
};

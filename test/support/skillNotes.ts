import type { SkillNotes } from '@stepwell/domain/catalogue/goal';

export const CURRICULUM_SKILL: SkillNotes = {
  id: 'percentages',
  name: 'Find percentages',
  description: 'Find a percentage of an amount.',
  curriculumLessons: ['Ten per cent', 'Any percentage'].map((title) => ({
    title,
    outcome: `I can work with ${title.toLowerCase()}.`,
    keyPoints: ['Per cent means out of 100.', 'Divide by 10 to find 10%.'],
    keywords: [{ word: 'Multiplier', meaning: 'The number that you multiply by.' }],
    misconceptions: [{ belief: 'To find 20%, divide by 20.', correction: '20% is one fifth.' }],
  })),
};

export const DESCRIBED_SKILL: SkillNotes = {
  id: 'discounts',
  name: 'Give discounts',
  description: 'Work out a discount. Explain it to the customer.',
  curriculumLessons: [],
};

export const BARE_SKILL: SkillNotes = {
  id: 'tills',
  name: 'Use a till',
  description: '',
  curriculumLessons: [],
};

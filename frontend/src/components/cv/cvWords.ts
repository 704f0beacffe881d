import type { CvEntryKind, CvEntryWords } from '@stepwell/domain/cv/savedCv';

interface EntryWording {
  name: string;
  add: string;
  advice: string;
  fields: Record<keyof CvEntryWords, { label: string; hint?: string }>;
}

export const ENTRY_WORDS: Record<CvEntryKind, EntryWording> = {
  work: {
    name: 'Work',
    add: 'Add work',
    advice: 'Paid jobs, work experience, volunteering and caring all count.',
    fields: {
      title: { label: 'Job or role' },
      place: { label: 'Who it was for (optional)' },
      dates: { label: 'When (optional)', hint: 'For example, June 2025 to now' },
      details: {
        label: 'What you did (optional)',
        hint: 'One point on each line. Start with an action word.',
      },
    },
  },
  education: {
    name: 'Education',
    add: 'Add education',
    advice: 'Name each qualification as its certificate does.',
    fields: {
      title: { label: 'Qualification or course' },
      place: { label: 'School, college or provider (optional)' },
      dates: { label: 'When (optional)', hint: 'For example, 2022 to 2024' },
      details: { label: 'Subjects and grades (optional)', hint: 'One on each line' },
    },
  },
};

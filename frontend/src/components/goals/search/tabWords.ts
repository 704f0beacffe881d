import type { SearchTab } from '@stepwell/domain/search/contract';

export const TAB_WORDS: Record<SearchTab, { label: string; one: string; example: string }> = {
  qualifications: { label: 'Qualifications', one: 'qualification', example: 'GCSE maths' },
  jobs: { label: 'Jobs', one: 'job', example: 'care worker' },
  skills: { label: 'Skills', one: 'skill', example: 'first aid' },
};

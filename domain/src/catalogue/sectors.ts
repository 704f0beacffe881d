import { z } from 'zod';

/** Ofqual's fifteen sector subject areas, by their official code. */
export const SECTORS = [
  { code: 1, name: 'Health and care', official: 'Health, Public Services and Care' },
  { code: 2, name: 'Science and maths', official: 'Science and Mathematics' },
  { code: 3, name: 'Land and animals', official: 'Agriculture, Horticulture and Animal Care' },
  { code: 4, name: 'Engineering and transport', official: 'Engineering and Manufacturing Technologies' },
  { code: 5, name: 'Construction', official: 'Construction, Planning and the Built Environment' },
  { code: 6, name: 'Computing and digital', official: 'Information and Communication Technology' },
  { code: 7, name: 'Retail, food and services', official: 'Retail and Commercial Enterprise' },
  { code: 8, name: 'Sport and travel', official: 'Leisure, Travel and Tourism' },
  { code: 9, name: 'Arts and media', official: 'Arts, Media and Publishing' },
  { code: 10, name: 'History and beliefs', official: 'History, Philosophy and Theology' },
  { code: 11, name: 'Social sciences', official: 'Social Sciences' },
  { code: 12, name: 'English and languages', official: 'Languages, Literature and Culture' },
  { code: 13, name: 'Teaching and training', official: 'Education and Training' },
  { code: 14, name: 'Skills for life and work', official: 'Preparation for Life and Work' },
  { code: 15, name: 'Business and law', official: 'Business, Administration and Law' },
] as const;

export const sectorSchema = z.number().int().min(1).max(SECTORS.length);
export type Sector = z.infer<typeof sectorSchema>;

export function sectorName(sector: Sector): string {
  return SECTORS[sector - 1]?.name ?? '';
}

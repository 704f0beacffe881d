import { SECTORS, type Sector } from '@stepwell/domain/catalogue/sectors';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { COURSE_SCENES, type PictureName } from './gallery';

const OF_SECTOR: Record<(typeof SECTORS)[number]['code'], PictureName> = {
  1: 'health',
  2: 'science',
  3: 'land',
  4: 'engineering',
  5: 'construction',
  6: 'digital',
  7: 'retail',
  8: 'leisure',
  9: 'creative',
  10: 'history',
  11: 'society',
  12: 'languages',
  13: 'education',
  14: 'signpost',
  15: 'business',
};

const DRAWN_COURSES = Object.keys(COURSE_SCENES) as PictureName[];

/** A course that is published after this app was built has no drawing in it, so it takes its sector's. */
export function pictureOf(sector: Sector | null | undefined, courseSlug?: string | null): PictureName {
  const known = SECTORS.find(({ code }) => code === sector);
  return DRAWN_COURSES.find((slug) => slug === courseSlug) ?? (known ? OF_SECTOR[known.code] : 'signpost');
}

interface Studied {
  pathway: Pick<LivePathway['pathway'], 'sector' | 'goalSector'>;
  outline: Pick<LivePathway['outline'], 'id' | 'builtIn'>;
}

/** A built-in course's id is its slug, then its version. */
export const pictureOfPathway = ({ pathway, outline }: Studied) =>
  pictureOf(pathway.goalSector ?? pathway.sector, outline.builtIn ? outline.id.replace(/-[^-]+$/, '') : null);

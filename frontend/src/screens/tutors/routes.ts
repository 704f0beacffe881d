import type { Routes } from '../../navigation/route';

export type TutorParams = {
  Tutors: { pathwayId?: string } | undefined;
};

export const tutorRoutes = {} as Routes<TutorParams>;

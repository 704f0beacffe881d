import { route, type Routes } from '../../navigation/route';

export type TutorParams = {
  Tutors: { pathwayId?: string } | undefined;
};

export const tutorRoutes: Routes<TutorParams> = {
  Tutors: route('tutors', 'Choose your tutor', async () => (await import('./TutorsScreen')).TutorsScreen),
};

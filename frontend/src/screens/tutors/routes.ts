import { route, type Routes } from '../../navigation/route';
import { TutorsScreen } from './TutorsScreen';

export type TutorParams = {
  Tutors: { pathwayId?: string } | undefined;
};

export const tutorRoutes: Routes<TutorParams> = {
  Tutors: route('tutors', 'Choose your tutor', TutorsScreen),
};

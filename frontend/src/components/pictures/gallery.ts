import { DESK_WORK } from './scenes/deskWork';
import { PEOPLE_WORK } from './scenes/peopleWork';
import { PRACTICAL_WORK } from './scenes/practicalWork';
import { SAFETY_COURSES } from './scenes/safetyCourses';
import { SERVICE_WORK } from './scenes/serviceWork';
import { STUDY_COURSES } from './scenes/studyCourses';
import { MOMENTS, SUBJECTS } from './scenes/subjects';
import { WORK_COURSES } from './scenes/workCourses';

export const COURSE_SCENES = { ...SAFETY_COURSES, ...STUDY_COURSES, ...WORK_COURSES };

export const SCENES = {
  ...PEOPLE_WORK,
  ...SERVICE_WORK,
  ...PRACTICAL_WORK,
  ...DESK_WORK,
  ...SUBJECTS,
  ...MOMENTS,
  ...COURSE_SCENES,
};

export type PictureName = keyof typeof SCENES;

import type { Goal } from '@stepwell/domain/catalogue/goal';
import { shortened } from '@stepwell/domain/core/wording';
import { asManyAsFit, asType, COURSE_STYLE, courseData, fromUser, type CourseSlots } from './courseStyle';
import { asData, type Prompt } from './prompt';

interface Slots extends Pick<CourseSlots, 'shape'> {
  goal: Goal;
}

export const draftSkillsPrompt = ({ goal, shape }: Slots): Prompt => ({
  name: 'draftSkills',
  temperature: 0.2,
  maxTokens: 2000,
  timeoutSeconds: 50,
  system: `${COURSE_STYLE}

List the skills that a regulated UK qualification with this title and level usually covers: 8 to 24 of them, in teaching order, with whatever others depend on first.

- "name" is two to five words and starts with a verb, such as "Control temperature". A learner ticks it if they can already do it.
- "group" is the unit that it belongs to. A group has three to six skills, listed together.
- "description" is one or two sentences on what the learner must know and do.
- The guesses were matched from words in the title, and may be unrelated. Keep each one that belongs, and no other.
- Where a skill is the same as a guess, copy that guess exactly into "guess". Learners may have ticked it already.
- If the title does not tell you the subject, give an empty list. Unrelated skills are worse than none.

Your reply must fit ${asType(shape)}`,
  messages: fromUser(
    courseData(goal),
    asData('description', shortened(goal.description, 1200)),
    asData(
      'guesses',
      asManyAsFit(
        goal.skills.map(({ name }) => name),
        1500,
      ),
    ),
  ),
});

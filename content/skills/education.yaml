Teaching:
  plan-lessons: Plan lessons | Choose goals, activities and materials.
  teach-groups: Teach a group | Explain, question and keep everyone involved.
  support-learners: Support one learner | Give the help that lets someone do it themselves.
  assess-learning: Assess learning | Judge work fairly against a standard.
  adapt-learning: Adapt for additional needs | Change tasks so that everyone can take part.
  manage-behaviour: Support good behaviour | Set clear limits and respond calmly.
  teach-reading: Teach reading and writing | Build phonics, understanding and confidence.
  teach-number: Teach early maths | Build a sense of number with objects and pictures.
  teach-language: Teach a language | Build speaking, listening, reading and writing.
  subject-knowledge: Know a subject deeply | Understand it well enough to answer hard questions.
  design-courses: Design a course | Put topics and assessments in a sensible order.
  make-resources: Make learning materials | Prepare sheets, displays and online activities.
  run-exams: Run exams | Keep to the rules so that every candidate is treated alike.
  careers-guidance: Guide career choices | Help someone to choose and reach work or study.

Looking after children:
  child-development: Understand how children develop | Know what to expect at each age.
  lead-play: Help children to learn through play | Set up play that builds new skills.
  care-for-children: Care for babies and children | Help with meals, sleep, nappies and comfort.
  supervise-children: Supervise children | Know where each child is and keep them safe.
  observe-children: Observe children's progress | Notice what a child can do and plan the next step.

Libraries and collections:
  catalogue-items: Catalogue items | Describe and order things so that they can be found.
  care-for-collections: Care for collections | Handle and store old or valuable things.
  guide-visitors: Guide visitors | Show people round and tell the story of a place.
  plan-exhibitions: Plan exhibitions | Choose and explain objects for the public.

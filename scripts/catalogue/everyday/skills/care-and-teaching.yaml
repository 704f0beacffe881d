Safe practice in care:
  Prevent infection: Use hand washing, protective clothing and safe waste disposal to stop germs spreading.
  Move people safely: Follow a handling plan and use aids so that neither of you is hurt.
  Support people with medicines: Check the person, medicine, dose, route and time, and record what was taken.
  Write care records: Note what you saw and did in plain, factual words, with the date and time.

Clinical skills:
  Take vital signs: Measure pulse, temperature, breathing rate and blood pressure accurately.
  Notice when a patient gets worse: Compare signs with what is normal for the person and get help quickly.
  Know the body's systems: Explain how the heart, lungs, gut and nerves work together.
  Gain informed consent: Explain a procedure and its risks, and check that the person understands and agrees.

Child development:
  Know how children develop: Describe the usual steps in movement, language, thinking and feelings.
  Plan learning through play: Set up activities that follow a child's interests and stretch them a little.
  Observe a child's progress: Record what a child does and use it to plan their next step.
  Support early language: Use talk, songs and stories to build a child's words and listening.

Caring for children:
  Follow children's care routines: Manage meals, sleep and toileting safely and warmly.
  Keep play spaces safe: Check rooms, equipment and outings for risks that suit the children's ages.
  Guide children's behaviour: Set calm, consistent limits and help children to name their feelings.
  Work with parents and carers: Share news both ways and respect what families know about their child.

Pharmacy work:
  Read a prescription: Check that the patient, medicine, strength and directions are complete.
  Assemble and label medicines: Pick, count and label the right item ready for its final check.
  Advise at the pharmacy counter: Ask about symptoms and other medicines, and refer to the pharmacist when needed.
  Store medicines correctly: Keep stock secure, in date and at the right temperature.

Supporting learners:
  Support a lesson: Prepare materials and help pupils to follow the teacher's plan.
  Help with reading and number: Use prompts and examples that let a pupil do the thinking.
  Adapt for additional needs: Change the task, pace or setting so that every learner can take part.
  Encourage good behaviour in class: Use clear routines, praise and the school's policy consistently.

Youth work:
  Build trust with young people: Be consistent and respectful in places where young people choose to be.
  Plan activities with young people: Let a group shape its own programme and learn from it.
  Understand adolescence: Describe the changes and pressures that affect teenagers.
  Help young people be heard: Support them to speak up and take part in decisions.

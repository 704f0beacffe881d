Person-centred care:
  Follow a care plan: Give the support that a person has agreed to, in the way that they prefer.
  Protect dignity and privacy: Ask first, close doors and keep a person covered during personal care.
  Support choice and independence: Help a person to decide and do as much as they can for themselves.
  Help with eating and drinking: Offer suitable food and drink, and notice when someone has too little.
Safeguarding:
  Spot signs of abuse: Notice injuries, fear, neglect or changes in behaviour that may mean harm.
  Respond to a disclosure: Listen calmly, make no promise of secrecy and write down the person's own words.
  Report a safeguarding concern: Tell the right person without delay, and go further if nothing is done.
  Keep information confidential: Share personal details only with people who need them to keep someone safe or well.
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
Mental health:
  Know common mental health conditions: Describe how anxiety, depression and psychosis can affect daily life.
  Start a supportive conversation: Choose a quiet moment, ask openly and listen without judging.
  Respond to a mental health crisis: Stay calm, check for danger and bring in urgent help.
  Support recovery: Help a person to use treatment, routines and people that keep them well.
Dementia care:
  Know the types of dementia: Describe the common causes and how each can change memory, thinking and mood.
  Communicate with a person with dementia: Use short sentences, time and familiar things to understand each other.
  Respond to distress: Look for the pain, fear or unmet need behind a change in behaviour.
  Make a space dementia-friendly: Use light, contrast and clear signs to help a person find their way.
Helping conversations:
  Listen actively: Give full attention and show that you have heard by reflecting back.
  Ask open questions: Invite a person to explore their situation in their own words.
  Show empathy: See things from the other person's side without judging or taking over.
  Keep professional boundaries: Agree what you can offer, and refer on when someone needs more.
First aid:
  Assess an emergency: Check for danger, response, airway and breathing, and call for help.
  Give CPR: Give chest compressions and rescue breaths, and use a defibrillator.
  Help someone who is choking: Use back blows and thrusts that suit the person's age to clear the airway.
  Use the recovery position: Keep the airway open for someone who is breathing but does not respond.
Treating injury and illness:
  Control bleeding: Press on a wound, dress it and watch for shock.
  Treat burns: Cool a burn under running water, cover it and know when it needs a hospital.
  Help during a seizure: Protect the person from injury, time the seizure and know when to call 999.
  Recognise a severe allergic reaction: Spot swelling and breathing trouble, and help with an adrenaline injector.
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
Protecting the public:
  Calm a conflict: Use space, voice and choices to lower anger before it becomes violence.
  Know your legal powers: Say what you may and may not do, and what counts as reasonable force.
  Manage an incident scene: Keep people safe, call the right services and protect evidence.
  Write an incident report: Record who, what, where and when in a form that others can rely on.
Supporting learners:
  Support a lesson: Prepare materials and help pupils to follow the teacher's plan.
  Help with reading and number: Use prompts and examples that let a pupil do the thinking.
  Adapt for additional needs: Change the task, pace or setting so that every learner can take part.
  Encourage good behaviour in class: Use clear routines, praise and the school's policy consistently.
Teaching a group:
  Plan a teaching session: Set clear outcomes and choose activities that lead to them.
  Explain and demonstrate: Break an idea into steps and show each one with an example.
  Check understanding: Use questions and short tasks to find out what each learner can do.
  Reflect on your teaching: Use results and learners' views to improve the next session.
Assessing learners:
  Plan an assessment: Agree with the learner what will be assessed, how and when.
  Judge evidence fairly: Decide whether work is the learner's own, current and enough to meet the standard.
  Give useful feedback: Say what was done well, what is missing and what to do next.
  Keep assessment standards consistent: Compare decisions with other assessors and keep clear records.
Youth work:
  Build trust with young people: Be consistent and respectful in places where young people choose to be.
  Plan activities with young people: Let a group shape its own programme and learn from it.
  Understand adolescence: Describe the changes and pressures that affect teenagers.
  Help young people be heard: Support them to speak up and take part in decisions.

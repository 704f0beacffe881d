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

Protecting the public:
  Calm a conflict: Use space, voice and choices to lower anger before it becomes violence.
  Know your legal powers: Say what you may and may not do, and what counts as reasonable force.
  Manage an incident scene: Keep people safe, call the right services and protect evidence.
  Write an incident report: Record who, what, where and when in a form that others can rely on.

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

Exercise and the body:
  Know muscles and joints: Name the main muscles and the movements that they produce.
  Explain how training works: Describe how the heart, lungs and muscles adapt to exercise and rest.
  Give healthy eating advice: Use national guidance to help someone fuel their activity.
  Screen for exercise: Ask about health and refer people to a doctor when needed.

Coaching exercise:
  Plan a training programme: Set the type, amount and progression of exercise for a goal.
  Teach exercise technique: Demonstrate a movement, watch it and correct it.
  Lead a safe session: Warm up, adapt for each person and cool down.
  Keep people motivated: Agree goals, track progress and help people through setbacks.

Health and safety:
  Assess risks: Spot hazards, decide who could be harmed and choose controls.
  Lift and carry safely: Plan a lift, use aids and protect your back.
  Use protective equipment: Choose, check and wear the right protection for a task.
  Report accidents and near misses: Tell the right person and record what happened so that it is not repeated.

Workplace hazards:
  Prevent and respond to fire: Keep fuel and heat apart, raise the alarm and leave by the planned route.
  Handle hazardous substances: Read the label and safety sheet, and store and use a product as they say.
  Work safely at height: Choose and check ladders, towers and guard rails before you climb.
  Read safety signs: Tell warnings, bans, instructions and escape routes apart by shape and colour.

Equality and inclusion:
  Know the protected characteristics: Name the features, such as age, race and disability, that equality law protects.
  Recognise discrimination: Tell direct and indirect discrimination, harassment and victimisation apart.
  Challenge stereotypes: Notice unfair assumptions, including your own, and question them politely.
  Make reasonable adjustments: Change a place, a rule or a message so that a disabled person can take part.
  Report unfair treatment: Record what happened and raise it with someone who can act.

Understanding autism:
  Describe the autism spectrum: Explain how autistic people differ from each other in strengths and support needs.
  Communicate with autistic people: Use clear words, allow time and accept the way that the person prefers to communicate.
  Allow for sensory differences: Change noise, light and touch so that a place is easier to be in.
  Support routines and change: Make plans predictable and give notice before they change.
  Respond to overload: Recognise a meltdown or shutdown, reduce demands and give space.

Assuring quality:
  Know the assessment rules: Apply the awarding body's requirements on evidence, appeals and malpractice.
  Sample assessment decisions: Choose work from each assessor and unit, and check how it was judged.
  Observe an assessor: Watch an assessment and agree how it could be improved.
  Keep an assessment trail: Store plans, decisions and feedback so that an outside check can follow them.

Marketing:
  Research a market: Find out who the customers are, what they want and who else serves them.
  Plan a campaign: Choose the goal, message, channels and budget.
  Create online content: Write posts and pages that people find, read and act on.
  Measure marketing results: Use visits, sign-ups and sales to decide what to change.

Food hygiene:
  Keep yourself clean around food: Wash your hands, wear clean clothing and report illness.
  Keep raw and ready food apart: Use separate storage, boards and tools so that bacteria cannot spread.
  Keep food at safe temperatures: Cook, cool, chill and reheat food properly and record the checks.
  Give accurate allergen information: Know what is in each dish and stop allergens from reaching other food.

Clean food premises:
  Clean and disinfect surfaces: Remove dirt first, then leave disinfectant on for its full contact time.
  Rotate food stock: Use the oldest food first and throw away anything past its use-by date.
  Keep pests away from food: Store food and waste securely and report any signs at once.
  Keep food safety records: Write down checks and what you did when something was wrong.

Working on site:
  Read building drawings: Take sizes, positions and materials from plans and specifications.
  Measure and set out: Mark lines, levels and right angles accurately before work starts.
  Estimate materials: Work out the quantities that a job needs, with an allowance for waste.
  Use hand and power tools: Choose, check, use and store the right tool for the job.

Starting a business:
  Test a business idea: Check that enough people want it and will pay more than it costs.
  Choose a form of business: Compare being a sole trader, a partnership and a limited company.
  Calculate profit and cash flow: Use sales and costs to see what you will earn and when money may run short.
  Find money to start: Weigh up savings, loans, grants and investors.
  Write a business plan: Set out your aims, customers, costs and first steps.

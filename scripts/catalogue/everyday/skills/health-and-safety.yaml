Healthy living:
  Plan a balanced diet: Choose the right amounts from each food group.
  Explain what nutrients do: Say why the body needs protein, fat, carbohydrate, vitamins and minerals.
  Read food labels: Compare foods by their energy, sugar, fat and salt.
  Build exercise into your week: Choose activities that you can keep up, and track them.
  Sleep and rest for health: Describe how sleep affects the body and mind, and how to improve it.
  Change a health habit: Set a small goal, plan for setbacks and review progress.

End of life care:
  Explain the aims of end of life care: Describe care that puts comfort, dignity and choice first.
  Support advance care planning: Help a person to record their wishes for future care.
  Help to ease pain and discomfort: Notice symptoms, give comfort and report changes.
  Care for a person in their last days: Recognise that death is near and respect the person's beliefs.
  Support people through grief: Listen to families and point them to bereavement help.

Handling medicines:
  Know common types of medicine: Say what they are for, and their usual side effects.
  Give medication safely: Check the person, medicine, dose, route and time.
  Store and dispose of medicines: Keep them secure and at the right temperature, and return what is unused.
  Keep medication records: Record each dose given, missed or refused.
  Report a medication error: Get medical advice at once and record what happened.

Infection control:
  Explain how infection spreads: Describe how germs pass from one person to another.
  Use good hand hygiene: Clean your hands thoroughly and at the right moments.
  Wear protective equipment against infection: Put on, take off and dispose of gloves, aprons and masks.
  Clean and disinfect equipment: Choose the right method for the level of risk.
  Handle infectious waste and laundry: Separate, bag and store them safely.

Long-term conditions:
  Recognise signs of a health condition: Describe its common symptoms and when to get urgent help.
  Explain health risk factors: Say what makes a condition more likely, and what lowers the risk.
  Describe treatment and care: Explain how a condition is diagnosed, treated and monitored.
  Support a person to manage their condition: Help with daily routines while respecting their choices.
  Find specialist health support: Know which services can help a person and their family.

Drugs and alcohol:
  Know commonly misused substances: Name the main kinds of drug and what the law says about them.
  Explain the effects of drugs and alcohol: Describe the harm to body, mind, family and work.
  Recognise signs of substance misuse: Notice changes in health, mood and behaviour.
  Explain addiction: Describe why people become dependent and why stopping is hard.
  Find help for substance misuse: Know the services that reduce harm and support recovery.

Preventing extremism:
  Explain extremism and radicalisation: Describe how a person can be drawn into harmful beliefs.
  Spot signs of radicalisation: Notice changes in behaviour without stereotyping anyone.
  Know the Prevent duty: Say what schools, colleges and other public bodies must do.
  Recognise extremist content online: Question what you see and who is sharing it.
  Report a Prevent concern: Tell the right person and know what happens next.

Learning differences:
  Describe specific learning difficulties: Explain dyslexia, dyspraxia, dyscalculia and ADHD.
  Notice signs of a learning difference: Recognise strengths and difficulties, and how they are assessed.
  Adapt materials for a learner: Use clear layout, small steps and more than one sense.
  Use assistive technology for learning: Try tools that read aloud, take dictation or help with planning.

Mentoring:
  Explain the role of a coach or mentor: Say what the role includes, and its limits.
  Agree goals for coaching or mentoring: Help a person to decide what they want to achieve.
  Run a coaching or mentoring session: Use a clear structure and end with agreed actions.
  Review progress as a coach or mentor: Give feedback, keep records and reflect on your own practice.

Moving and handling:
  Explain how manual handling injures people: Describe how poor lifting harms the back and joints.
  Assess a moving and handling risk: Consider the task, the load, the place and your own ability.
  Use safe handling technique: Keep a stable base, hold the load close and avoid twisting.
  Use lifting and moving equipment: Choose and check the right aid for the task.
  Know manual handling law: Say what employers and workers must do.

Confined spaces:
  Recognise confined space hazards: Identify risks from gas, low oxygen, flooding and heat.
  Follow a permit to work: Check that the agreed controls are in place before entry.
  Test the air with a gas monitor: Check the monitor, read it and act on an alarm.
  Enter and leave a confined space: Use access equipment and stay in contact with the team.
  Follow emergency and rescue plans: Raise the alarm and use escape breathing equipment.

Controlling food hazards:
  Identify food safety hazards: Find where germs, chemicals, objects or allergens could get into food.
  Set critical control points in a HACCP plan: Decide which steps keep food safe, and the limit for each.
  Monitor food safety controls: Take and record checks, and act when a limit is broken.
  Review a HACCP system: Check that it works, and update it when the process changes.

Selling alcohol:
  Know the licensing objectives: Explain the four aims of licensing law in England and Wales.
  Know the duties of a licence holder: Say what personal and premises licences allow and require.
  Prevent underage alcohol sales: Ask for proof of age, refuse a sale and record it.
  Refuse alcohol to a drunk customer: Recognise the signs and refuse calmly.
  Know licensing powers and penalties: Describe what the police and the council can do.

Uniformed services:
  Know the uniformed services: Describe the work of the police, fire, ambulance, prison and armed services.
  Meet a service's fitness standard: Test your fitness and follow a plan to improve it.
  Work in a disciplined team: Follow and give clear instructions under pressure.
  Explain how services respond to emergencies: Describe who does what at an incident.
  Serve a diverse public: Treat people fairly and respect their rights.
  Apply to a public service: Prepare for its entry tests and interview.

Coaching sport:
  Plan a sports session: Choose activities, space and equipment for a group.
  Coach sports skills: Show a technique, watch players and give feedback.
  Apply the rules of a sport: Keep play fair and safe.
  Include everyone in sport: Adapt an activity to different ages and abilities.
  Review a coaching session: Use feedback to improve the next one.

Adapting exercise:
  Assess a client's health before exercise: Ask about conditions and medicines, and know when to refer.
  Adapt exercise to a client's needs: Change the type, effort and length of activity to keep it safe.
  Monitor a client during exercise: Watch for warning signs and know when to stop.
  Support lasting physical activity: Agree goals and review progress together.

Leading outdoors:
  Plan an outdoor activity: Match the route or venue to the group and the weather.
  Check outdoor equipment: Choose, fit and inspect clothing and safety kit.
  Lead a group outdoors: Brief people, set the pace and keep everyone in contact.
  Respond to an outdoor emergency: Keep the group safe, give first aid and call for help.
  Care for the outdoor environment: Follow access rules and leave no damage.

Behaviour that challenges:
  Explain why behaviour can challenge: Link behaviour to pain, fear, communication needs and surroundings.
  Spot triggers for a behaviour: Record what happens before, during and after it.
  Support positive behaviour: Follow a plan that meets the person's needs in another way.
  Respond calmly to behaviour that challenges: Keep everyone safe in the least restrictive way.
  Review an incident: Support those involved and agree what to change.

Emergency care:
  Assess a casualty in order: Check for danger, severe bleeding, airway, breathing and circulation.
  Give life support with a defibrillator: Start compressions early and follow the machine's prompts.
  Keep an airway open and give oxygen: Position the casualty and use equipment that you are trained for.
  Recognise a life-threatening emergency: Spot anaphylaxis, shock, a seizure or a heart attack.
  Hand a casualty over to an ambulance crew: Say what happened, what you found and what you did.

Fire and rescue operations:
  Explain how a fire develops: Describe growth, flashover and the effect of ventilation.
  Assess risk at an incident: Keep checking hazards against what a rescue could gain.
  Use rescue equipment and breathing apparatus: Follow the checks and entry controls.
  Work within incident command: Know the sectors, roles and lines of communication.
  Debrief after an incident: Record decisions and share what was learned.

Fire safety:
  Explain how fire starts and spreads: Describe heat, fuel, oxygen and the movement of smoke.
  Apply fire safety law: Say what the responsible person must do.
  Carry out a fire risk assessment: Find fire hazards and the people at risk, then act.
  Check fire alarms, extinguishers and escape routes: Keep them working, clear and recorded.
  Plan a fire evacuation: Include drills, and people who need help to leave.

Fire protection in buildings:
  Explain fire compartments: Describe how walls, doors and seals hold back fire and smoke.
  Follow fire protection standards: Use the regulations, test evidence and maker's instructions.
  Choose fire protection products: Match a system and its rating to the building.
  Inspect and test a fire protection system: Find defects in fitting, damage and missing parts.
  Record fire protection work: Give the building's owner evidence of what was done.

Security operations:
  Assess security threats and risks: Judge who or what could cause harm, and how likely it is.
  Work within security law: Know the limits on force, searches and personal data.
  Plan a security operation: Set roles, routes, checks and what to do if things go wrong.
  Observe and report suspicious behaviour: Watch, record accurately and pass it on.
  Act when security is threatened: Protect people, call for help and preserve evidence.

Managing conflict:
  Recognise the signs of conflict: Notice triggers and rising anger early.
  Calm a tense situation: Use your voice, distance and listening.
  Keep yourself and others safe in a conflict: Plan a way out and know when to get help.
  Explain the law on reasonable force: Say when it is necessary and in proportion.
  Report and learn from a conflict: Record the facts and support those involved.

Investigation:
  Plan an investigation: Set the questions, lines of enquiry and legal limits.
  Gather and preserve evidence: Keep a record of where each item came from.
  Interview witnesses fairly: Ask open questions and check accounts.
  Judge how reliable a source is: Check information against other evidence.
  Write an investigation report: Keep findings apart from opinion.

Community safety:
  Explain the causes of crime and harm: Consider people, places and opportunity.
  Analyse a local safety problem: Use data and what residents say.
  Choose ways to prevent crime: Match measures to the cause.
  Work with police and other agencies: Share information lawfully and agree actions.
  Check whether a safety measure worked: Compare results before and after.

Flying drones:
  Follow drone and airspace law: Know where you may fly and what permission you need.
  Plan a drone flight: Check the site, weather and people nearby.
  Check a drone before flight: Inspect batteries, controls and failsafes.
  Handle a drone emergency: Respond to a lost signal or a fault.
  Keep flight records: Log flights, maintenance and incidents.

Working at sea:
  Follow safety procedures on a vessel: Know the drills for fire, flooding and a person overboard.
  Use maritime terms and equipment: Name the parts of a vessel and what they do.
  Read charts, tides and weather: Use them to understand a passage.
  Keep a watch: Monitor, record and report what you see and hear.
  Communicate at sea: Use standard radio words and signals.

Pool and water safety:
  Identify hazards in and near water: Assess the depth, conditions and people.
  Follow a pool's operating procedures: Know the normal plan and the emergency plan.
  Supervise people in the water: Scan the area and act early.
  Help a swimmer in difficulty: Raise the alarm and use the safest rescue.
  Check water quality: Know the signs that water is unsafe.

Pool plant:
  Explain how pool water is cleaned: Describe circulation, filtering and disinfection.
  Test pool water: Measure disinfectant and pH, and record them.
  Handle pool chemicals safely: Store them apart and follow their safety sheets.
  Maintain pool plant: Carry out routine checks and backwash filters.
  Deal with pool contamination: Close, treat and test before reopening.

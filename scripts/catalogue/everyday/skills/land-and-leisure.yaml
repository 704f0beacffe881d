Tree work:
  Identify trees and their defects: Recognise species, decay and weak limbs.
  Assess risk before tree work: Include power lines, wildlife and the public.
  Check tree climbing and cutting equipment: Inspect it before each use.
  Plan safe pruning and felling: Choose the cuts and control what falls.
  Prepare for a tree work emergency: Agree a rescue plan.

Animal therapy:
  Describe animal anatomy and movement: Explain bones, muscles and gait.
  Assess an animal before treatment: Work with a vet's consent.
  Handle an animal during therapy: Read signs of pain and stress.
  Plan and give an animal's treatment: Adapt it to the condition.
  Record an animal's progress: Report to the owner and the vet.

Animal first aid:
  Approach an injured animal safely: Protect yourself and restrain it gently.
  Check an animal's vital signs: Know what is normal for it.
  Give first aid to an animal: Deal with bleeding, choking and collapse.
  Recognise an animal emergency: Include poisoning and heatstroke.
  Get an animal to a vet: Know what only a vet may do.

Animal behaviour and welfare:
  Describe a species and its needs: Cover diet, habitat and company.
  Read animal behaviour: Recognise calm, fear and pain.
  Check animal health: Spot the signs of illness and injury.
  Handle and move animals humanely: Reduce stress and risk.
  Apply animal welfare law: Know the duties of those responsible.

Wildlife conservation:
  Identify species and habitats: Use keys and field signs.
  Explain how ecosystems work: Describe food webs and change over time.
  Survey wildlife: Collect and map reliable records.
  Explain threats to wildlife: Include habitat loss and invasive species.
  Plan conservation work: Follow wildlife law and check results.

Farming:
  Look after soil and water: Keep land fertile and prevent pollution.
  Plan crops and livestock through the year: Match them to the land.
  Work safely on a farm: Control risks from machines, animals and chemicals.
  Keep farm records and budgets: Track costs, yields and legal records.
  Compare farming systems: Weigh profit, welfare and nature.

Controlling pests:
  Identify pests and their signs: Know how they live and spread.
  Survey a site for pests: Find the cause and the risks.
  Choose a method of pest control: Try prevention before poison.
  Use pest control products lawfully: Protect people, pets and wildlife.
  Monitor and record pest control: Revisit and clear up safely.

Outdoor learning:
  Explain how people learn outdoors: Describe play, choice and supported risk.
  Assess an outdoor site: Weigh risks and benefits.
  Use tools, ropes and fire safely: Follow agreed routines.
  Plan and review an outdoor session: Follow the learners' interests.
  Care for the natural site: Identify wildlife and limit your impact.

Teaching swimming:
  Keep a swimming lesson safe: Know the pool's rules and emergency plan.
  Build water confidence: Teach entry, floating and breathing.
  Plan a swimming lesson: Suit it to age and ability.
  Teach and correct movement in water: Show, watch and give feedback.
  Assess swimmers' progress: Record it and plan the next step.

Running events:
  Plan an event: Set its aims, audience and budget.
  Arrange an event's venue and suppliers: Agree contracts and licences.
  Keep crowds safe at an event: Plan capacity, movement and emergencies.
  Lead an event on the day: Brief staff and solve problems.
  Evaluate an event: Use feedback and figures.

Managing hospitality:
  Describe the hospitality and tourism industry: Explain its businesses and trends.
  Manage hospitality operations: Run food, drink and accommodation services.
  Manage the guest experience: Set standards and act on feedback.
  Control hospitality costs and prices: Use budgets and demand.
  Lead a hospitality team: Plan staffing and meet legal duties.

Knowing drinks:
  Explain how a drink is made: Link ingredients and methods to its style.
  Taste and describe drinks: Use a consistent method.
  Store and serve drinks well: Control temperature and cleanliness.
  Recommend drinks to customers: Suit their taste and their food.
  Explain responsible drinking: Know the law and the health guidance.

Piercing and tattooing:
  Follow the law on piercing and tattooing: Know the rules on age and registration.
  Consult a client before body art: Check health and get consent.
  Prevent infection in body art: Sterilise equipment and dispose of sharps.
  Carry out a body art procedure: Prepare, mark and work accurately.
  Give aftercare advice for body art: Explain healing and warning signs.

Making by hand:
  Research ideas for a craft piece: Collect sources in a sketchbook.
  Test craft materials and techniques: Make samples and compare them.
  Design a craft piece: Plan its form, cost and making.
  Make and finish a craft piece: Use tools safely and accurately.
  Present and evaluate craft work: Say what worked and what to change.

Writing creatively:
  Develop ideas for writing: Draw on research and observation.
  Build characters and dialogue: Give each a purpose and a voice.
  Structure a story or script: Shape scenes for an audience.
  Edit your own writing: Redraft with feedback.
  Present writing for its market: Follow the expected format.

Studying a faith:
  Read sacred texts closely: Explain their language and setting.
  Explain a faith's central beliefs: Use its own terms.
  Describe religious law and practice: Link them to daily life.
  Compare interpretations of a text: Weigh commentators and traditions.
  Apply religious teaching to a question: Argue from sources.

Thinking critically:
  Ask a clear question: Break a problem into parts.
  Find and judge evidence: Check its source and its limits.
  Analyse an argument: Find its claims, reasons and assumptions.
  Compare points of view: Notice bias, your own included.
  Reach and explain a conclusion: Give reasons that others can check.

Advanced English:
  Follow complex spoken English: Understand fast speech and implied meaning.
  Read demanding English texts: Recognise tone, stance and structure.
  Write precise, well-organised English: Suit the style to the reader.
  Speak English fluently in discussion: Develop and defend a view.
  Use a wide range of English grammar and vocabulary: Express fine differences of meaning.

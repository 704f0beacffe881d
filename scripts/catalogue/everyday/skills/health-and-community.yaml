Supporting people after abuse:
  Recognise forms of abuse: Include coercive control, stalking and exploitation.
  Explain how abuse affects people: Describe the effects on adults and children.
  Respond to a disclosure of abuse: Listen, believe, record and refer.
  Assess risk and plan for safety: Work with the person and the right agencies.
  Explain legal protection from abuse: Know the orders and services that can help.

Trauma and recovery:
  Explain how trauma affects people: Describe its effects on the body, feelings and behaviour.
  Describe adverse childhood experiences: Link early harm to later health and learning.
  Work in a trauma-informed way: Offer safety, choice and trust.
  Support resilience and recovery: Build on strengths and relationships.
  Look after yourself in trauma work: Use supervision and notice your own limits.

Advice and advocacy:
  Interview a client about their needs: Listen, and agree what the problem is.
  Find accurate information and guidance: Use current, reliable sources.
  Explain a client's rights and options: Give impartial advice and let them choose.
  Act for a client or refer them on: Get consent and know the limits of your role.
  Keep confidential case records: Record advice, deadlines and outcomes.

Mediation:
  Explain the principles of mediation: It is voluntary, confidential and impartial.
  Prepare people for a mediated meeting: Hear each side and check that it is safe.
  Lead a discussion between two sides: Summarise, reframe and keep it fair.
  Help people reach an agreement: Explore options and write down what is agreed.
  Reflect on a mediated case: Review your practice and your own bias.

Housing services:
  Explain types of housing and tenancy: Compare social, private and supported housing.
  Apply housing law: Know the duties of landlords, tenants and councils.
  Assess a person's housing need: Include the risk of homelessness.
  Help someone keep a tenancy: Deal with rent, repairs and neighbours.
  Involve residents in housing decisions: Ask, listen and report back.

Promoting health:
  Explain what shapes health and wellbeing: Include habits, income, work and place.
  Give reliable health information: Use trusted sources and plain words.
  Talk about changing behaviour: Explore a person's own reasons and barriers.
  Agree health goals and review them: Plan small steps and prepare for setbacks.
  Direct people to health services: Know your limits and what is offered nearby.

Nutrition science:
  Explain nutrients and what they do: Cover energy, protein, fats, vitamins and minerals.
  Describe digestion and metabolism: Follow food from the gut to the cells.
  Assess a person's diet: Compare what they eat with nutrition guidelines.
  Plan nutrition for different needs: Allow for age, activity and health.
  Judge claims about nutrition: Weigh the evidence and know when to refer.

Complementary therapy:
  Describe a therapy and its evidence: Say what is claimed and what is known.
  Consult a client before a therapy: Take a history and check for reasons not to treat.
  Plan and give a complementary therapy: Get consent and adapt it to the client.
  Give aftercare and review a therapy: Record results and refer to a doctor when needed.
  Practise a therapy ethically: Keep boundaries, hygiene and confidentiality.

Independent living support:
  Assess a person's daily needs: Look at their abilities, home and wishes.
  Reduce the risk of falls and harm: Deal with hazards, health and footwear.
  Choose equipment and care technology: Match aids and adaptations to the person.
  Respect capacity and consent: Support people to make their own decisions.
  Review support for independence: Check that it works and refer on if not.

Leading a care service:
  Lead person-centred practice: Build care round each person's outcomes.
  Meet care law and inspection standards: Keep evidence that the service is safe.
  Lead safeguarding in a service: Set procedures and act on concerns.
  Supervise and develop care staff: Give feedback, support and training.
  Improve the quality of care: Learn from audits, complaints and incidents.

Eye care:
  Describe the eye and common conditions: Explain how sight works and what harms it.
  Explain how lenses correct sight: Read a prescription and apply basic optics.
  Take optical measurements: Use instruments accurately.
  Choose and check optical aids: Match lenses and frames to the person.
  Know when to refer an eye problem: Recognise urgent signs.

Community work:
  Find out what a community needs: Listen to people and use local facts.
  Bring people together to act: Include those who are often left out.
  Plan a community project: Set aims, roles, costs and dates.
  Work with local organisations: Build partnerships and make your case.
  Show a project's social impact: Collect evidence and share it.

Supporting people into work:
  Explore a person's career aims: Find their strengths, interests and barriers.
  Use information about jobs and training: Keep it current and impartial.
  Agree a career action plan: Set steps that the person owns.
  Work with employers: Match people to jobs and agree adjustments.
  Support someone in a new job: Coach them, then reduce help as they settle.

Leading ceremonies:
  Meet a family to plan a ceremony: Listen to their wishes, beliefs and stories.
  Write a ceremony: Choose its order, words and music.
  Lead a ceremony: Speak clearly and keep to time.
  Explain the law on ceremonies: Know what a celebrant can and cannot do.
  Work with venues and other professionals: Agree the arrangements in advance.

Sensory and communication support:
  Explain barriers to communication: Describe the effects of hearing, sight and speech differences.
  Find a person's preferred way to communicate: Ask, and do not assume.
  Use communication methods and aids: Include signs, touch, symbols, braille and devices.
  Adapt a place for communication: Think about light, noise and position.
  Check that a message is understood: Repeat or change it with respect.

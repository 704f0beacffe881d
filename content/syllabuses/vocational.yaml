first-aid-at-work:
  follows: Level 3 Award in First Aid at Work
  serves:
    - { level: 3, title: First Aid at Work, kind: Award }
  modules:
    Saving a life:
      Assessing an incident: Check for danger first | Check response, airway and breathing | Call 999 early
      CPR and defibrillation: Start CPR if someone is unresponsive and not breathing normally | Give an adult 30 compressions, then two breaths | Follow the defibrillator’s prompts
      The unresponsive casualty: Use the recovery position if they breathe normally | Keep checking their breathing | Never restrain someone in a seizure
      Choking: Encourage coughing | Give up to five back blows | Then give up to five abdominal thrusts
    Bleeding and minor injury:
      Severe bleeding: Press firmly on the wound | Leave an embedded object in place | Call 999
      Shock: Look for pale, cold, clammy skin | Lay the person down and keep them warm | Give nothing to eat or drink
      Minor wounds and burns: Clean and cover small cuts | Cool a burn under running water for 20 minutes | Do not burst blisters
      The first aider’s role: Ask for consent | Protect yourself from infection | Record what happened
    Injury and illness:
      Bone, head and spinal injuries: Support an injury in the position found | Keep the head still if the spine may be hurt | Drowsiness after a head injury is an emergency
      Chest injuries, eye injuries and poisons: Call 999 for a serious chest injury | Rinse chemicals from an eye with plenty of water | Do not make a poisoned person vomit
      Anaphylaxis: Swelling and trouble breathing are warning signs | Use their adrenaline injector in the outer thigh | Call 999 at once
      Major illness: Call 999 for a suspected heart attack | For a stroke, check face, arms and speech | Help with a reliever inhaler in an asthma attack

emergency-first-aid:
  follows: Level 3 Award in Emergency First Aid at Work
  serves:
    - { level: 3, title: Emergency First Aid at Work, kind: Award }
  modules:
    Saving a life: first-aid-at-work
    Bleeding and minor injury: first-aid-at-work

paediatric-first-aid:
  follows: Level 3 Award in Paediatric First Aid
  serves:
    - { level: 3, title: Paediatric First Aid, kind: Award }
  modules:
    Emergencies in children:
      Assessing a child: Make the area safe | Check response, airway and breathing | An infant is under one year old
      CPR for infants and children: Call 999 and give five rescue breaths first | Press down a third of the chest’s depth | Use a defibrillator as soon as one arrives
      A choking child: Give up to five back blows | Then use chest thrusts for an infant | Use abdominal thrusts for an older child
      Bleeding and shock in children: Press on the wound | Keep the child lying down and warm | Call 999 for severe bleeding
    Childhood injury and illness:
      Injuries to children: Support a suspected fracture | Watch closely after a head injury | Do not dig objects from ears or noses
      Sudden illness in children: Protect a child from harm during a seizure | A rash that does not fade under a glass is an emergency | Use their adrenaline injector for anaphylaxis
      Burns, shocks and poisoning: Cool a burn for 20 minutes | Switch off electricity before touching the child | Never make a child vomit
      Minor injuries and records: Clean and cover grazes | Watch for allergy after a sting | Record it and tell the parents

construction-health-and-safety:
  follows: Level 1 Award in Health and Safety in a Construction Environment
  serves:
    - { level: 1, title: Health and Safety (in|within) a Construction Environment, kind: Award }
  modules:
    Risks on site:
      Risk assessments on site: A hazard can cause harm | Risk is how likely and serious that harm is | A method statement gives the safe way to work
      Signs and reporting: Blue signs say what you must do | Yellow signs warn | Report accidents and near misses
      Manual handling on site: Avoid lifting where you can | Use handling aids | Keep the load close to your body
      Working at height: Any fall that could injure counts | Avoid work at height if possible | Guard rails come before harnesses
    Health and machinery on site:
      Dust and hazardous substances: They enter by breathing, swallowing or the skin | Control dust where it is made | Store chemicals safely
      Asbestos: Buildings from before 2000 may contain it | Its fibres cause fatal disease | Stop work and report it
      Protective equipment: It is the last line of defence | Your employer provides it free | Check it and report damage
      Working near plant: Keep to walkways | Stay out of blind spots | Never remove a guard

workplace-health-and-safety:
  follows: Level 2 Award in Health and Safety in the Workplace
  serves:
    - { level: 2, title: Health and Safety (in|within) the Workplace, kind: Award }
  modules:
    Managing risk at work:
      Safety duties at work: Employers must provide safe work and training | Workers must take care and cooperate | Inspectors enforce the law
      Assessing workplace risk: Find hazards and who could be harmed | Remove a hazard before relying on protection | Review after changes
      Accidents and ill health: Causes are human, occupational and environmental | Report near misses | Some incidents must be reported by law
      Workplace emergencies: Know who gives first aid | Fire needs heat, fuel and oxygen | Keep escape routes clear
    Common hazards:
      Slips, trips and falls: Clear spills at once | Keep floors tidy | Use proper access equipment
      Lifting and workstations: Consider the task, person, load and place | Use aids | Adjust your chair and screen
      Substances at work: Read hazard labels | Follow the control measures | Keep products in labelled containers
      Equipment and electricity: Use only what you are trained for | Check it before use | Report faults

door-supervision:
  follows: Level 2 Award for Door Supervisors in the Private Security Industry
  serves:
    - { level: 2, title: '(Award for )?Door Supervis(ors|ion)( in the Private Security Industry)?', kind: Award }
  modules:
    Working in private security:
      The security industry: The SIA licenses door supervisors | Display your licence at work | Follow its standards of behaviour
      Emergencies and terrorism: Know the evacuation plan | Report suspicious items and behaviour | Keep exits clear
      Protecting vulnerable people: Drink, drugs and age can put people at risk | Watch for spiking and predatory behaviour | Get them safe help
    Working on the door:
      Licensing law and admission: Apply the entry policy fairly | Check proof of age | Do not discriminate
      Searching and drugs: Get consent before a search | Protect yourself from sharp objects | Record and secure what you find
      Arrest and evidence: Arrest is a last resort | Call the police at once | Preserve the scene and write notes
      Defusing conflict: Notice triggers | Stay calm and keep space | Leave people a way out
      Physical intervention: Force must be necessary and reasonable | Restraint can kill by restricting breathing | Check the person and report it

personal-licence:
  follows: Level 2 Award for Personal Licence Holders
  serves:
    - { level: 2, title: '(Award for )?Personal Licence Holders', kind: Award }
  modules:
    The licensing system:
      The licensing objectives: They cover crime, public safety, nuisance and harm to children | All four matter equally | Councils are the licensing authorities
      Personal licences: Holders must be 18 or over | They can authorise alcohol sales | They must declare relevant convictions
      Premises licences: They set activities, hours and conditions | Alcohol sales normally need a designated premises supervisor | A licence can be reviewed
      Temporary events: A notice covers a small, short event | Fewer than 500 people may attend at once | Police or environmental health can object
    Selling alcohol lawfully:
      Alcohol and its effects: Strength is given as alcohol by volume | A unit is 10 ml of pure alcohol | Only time sobers a person
      Alcohol and children: Selling to under-18s is an offence | Premises need an age-checking policy | Buying on a child’s behalf is an offence too
      Responsible retailing: Do not serve someone who is drunk | Irresponsible promotions are banned | Record refusals
      Licensing powers and penalties: Officers have rights of entry | Premises can be closed | Unauthorised sales can bring a fine or prison

education-and-training-award:
  follows: Level 3 Award in Education and Training
  serves:
    - { level: 3, title: Education and Training, kind: Award }
  modules:
    The teacher’s role:
      Roles and boundaries in teaching: Follow law and codes of practice | Know where your role ends | Refer learners to other support
      A safe place to learn: Agree ground rules | Promote respect and equality | Act on safeguarding concerns
      Finding learners’ needs: Use initial assessment | Agree individual goals | Plan for barriers
    Teaching and assessing:
      Planning inclusive sessions: Write measurable objectives | Vary methods and resources | Build in English and maths
      Delivering a microteach: Involve every learner | Check understanding | Keep to time
      Assessment methods: Assessment is initial, formative or summative | It should be valid and fair | Keep records
      Giving feedback: Be specific | Say what to do next | Involve learners in judging their work
      Evaluating your teaching: Ask learners and peers | Identify strengths | Plan improvements

adult-care-3:
  follows: Level 3 Diploma in Adult Care
  serves:
    - { level: 3, title: Adult Care, kind: Diploma }
  modules:
    Rights and responsibilities in care:
      Safeguarding adults: Know the types and signs of abuse | Record and report concerns | Keep the person’s wishes central
      Mental capacity: Assume capacity unless shown otherwise | An unwise choice does not prove a lack of it | Act in best interests and restrict least
      Duty of care: Balance safety with the right to take risks | Be open when things go wrong | Handle complaints fairly
      Person-centred practice: Learn each person’s history and wishes | Promote choice and independence | Review care plans together
      Communication and records in care: Adapt to each person | Keep records accurate and secure | Share only what is needed
      Equality and human rights in care: Respect differences | Notice your own bias | Challenge discrimination
    Safe and effective care:
      Health and wellbeing in care: Notice and report changes | Support eating and drinking | Wellbeing includes relationships and purpose
      Health and safety in care: Follow risk assessments | Move people only as trained | Know the emergency procedures
      Preventing infection: Clean your hands at the right moments | Use protective equipment properly | Dispose of waste safely
      Developing as a care worker: Reflect in supervision | Keep a development plan | Look after your own wellbeing

early-years-educator:
  follows: Level 3 Diploma for the Early Years Educator
  serves:
    - { level: 3, title: '.*Early Years Educator\)?', kind: .*Diploma }
  modules:
    How young children develop:
      Development from birth to seven: Areas of development are linked | Children follow a usual order at their own pace | Early experience shapes the brain
      Attachment and transitions: A key person gives security | Change can unsettle children | Prepare them with their families
      The early years curriculum: There are three prime and four specific areas | Children learn through play | Balance child-led and adult-led activity
      Early language, literacy and maths: Talk, songs and stories build language | Phonics links sounds to letters | Count and compare in daily routines
      Observing and planning: Record what you see | Plan next steps from it | A progress check is made at two
    Caring for young children:
      Safeguarding in the early years: Know the signs of abuse | Tell the safeguarding lead | Use whistleblowing if concerns are ignored
      Children’s health and safety: Assess risks | Prevent infection | Supervise meals and know about allergies
      Supporting additional needs: Notice needs early | Assess, plan, do and review | Work with specialists
      Partnership and professional practice: Share progress with parents | Keep information confidential | Reflect on your work

supporting-teaching:
  follows: Level 3 Diploma in Supporting Teaching and Learning
  serves:
    - { level: 3, title: '(Specialist Support for|Supporting) Teaching and Learning( in Schools)?', kind: Certificate|Diploma }
  modules:
    Working in a school:
      Schools and colleges: Types differ in funding and control | Policies guide staff | Inspectors report on quality
      Keeping pupils safe: Know the signs of abuse, online too | Report to the safeguarding lead | Never promise secrecy
      How pupils develop: Development follows broad stages | Home and health affect it | Transitions may need support
      Professional relationships in school: Adapt how you communicate | Keep boundaries | Support the team
    Supporting learning:
      Supporting learning activities: Plan with the teacher | Give the least help first | Report on progress
      Supporting English and maths: Model the school’s methods | Ask pupils to explain | Use practical resources
      Assessment for learning: Share the goal | Give specific feedback | Help pupils review their work
      Behaviour and inclusion: Apply rules consistently | Praise what goes well | Remove barriers to taking part

electrical-installation-2:
  follows: City & Guilds Level 2 Diploma in Electrical Installations
  serves:
    - { level: 2, title: 'Electrical Installations?( \(Buildings and Structures\))?', kind: Diploma }
  modules:
    Electrical safety and science:
      Safety in building services: Follow risk assessments | Use access equipment properly | Stop work if you suspect asbestos
      Safe isolation: Isolate and lock off the supply | Prove the tester before and after testing for dead | Practise only under supervision
      Electrical principles: Voltage is current times resistance | Power is voltage times current | Series and parallel circuits behave differently
      Magnetism and supply: A changing field induces a voltage | Transformers change alternating voltage | UK homes have a 230 V supply
    Electrical installations:
      Wiring regulations and drawings: BS 7671 is the wiring standard | The Electricity at Work Regulations are law | Drawings use standard symbols
      Circuits and protection: Circuits are radial or ring | Cable size must suit the load | Protective devices disconnect faults
      Earthing and bonding: Earthing gives fault current a path | Systems include TT, TN-S and TN-C-S | Bonding limits voltage between metal parts
      Installing wiring systems: Choose cable and containment for the place | Make sound terminations | Inspect and test before energising

plumbing-2:
  follows: City & Guilds Level 2 Diploma in Plumbing Studies
  serves:
    - { level: 2, title: 'Plumbing( Studies| and (Domestic )?Heating)?', kind: Diploma }
  modules:
    Plumbing basics:
      Safe plumbing work: Assess risks before starting | Take fire precautions for hot work | Only registered engineers may work on gas
      Plumbing science: Pressure rises with the head of water | Water expands when heated or frozen | Unlike metals can corrode each other
      Pipework: Measure, cut and bend accurately | Joints are soldered, compression or push-fit | Support and pressure-test pipes
      Electricity for plumbers: Voltage is current times resistance | Isolate before work | Keep earth continuity when cutting metal pipe
    Domestic systems:
      Cold water systems: They are direct or indirect | Prevent backflow | Protect pipes from frost
      Hot water systems: They are vented, unvented or instantaneous | Storing at 60°C controls legionella | Mixing valves prevent scalds
      Central heating: A pump circulates water to radiators | Controls set time and temperature | Inhibitor limits corrosion
      Sanitation and drainage: Traps keep out drain gases | Pipes need the right fall | Gutters carry rain away

hairdressing-2:
  follows: Level 2 Diploma in Hairdressing
  serves:
    - { level: 2, title: '(Women.s )?Hairdressing', kind: Diploma }
  modules:
    Caring for clients and hair:
      Salon safety: Clean and sterilise tools | Wear gloves to prevent dermatitis | Follow product instructions
      Hair consultation: Ask what the client wants | Examine hair and scalp | Record tests and advice
      Shampooing and conditioning: Match products to the hair | Check the water temperature | Conditioner smooths the cuticle
    Hair services:
      Blow-drying and finishing: Drying sets hair in a temporary shape | Direct air from root to tip | Protect hair from heat
      Setting and dressing: Roller size decides the curl | Keep sections clean | Too much tension damages hair
      Cutting hair: The holding angle decides the layers | Follow a guideline | Cross-check the balance
      Colouring and lightening: Do an allergy alert test as the maker directs | Colour has depth and tone | Time the development carefully
      Perming: Lotion breaks bonds in the hair | Neutraliser fixes the new shape | A test curl checks development

gym-instructing:
  follows: Level 2 Certificate in Gym Instructing
  serves:
    - { level: 2, title: 'Gym Instruct(ing|or)|Fitness Instructing( \(Gym.*)?', kind: Certificate|Diploma }
  modules:
    Knowledge for the gym:
      Anatomy for exercise: Muscles pull on bones across joints | They work in pairs | A neutral spine spreads load
      Physiology for exercise: Heart and lungs deliver oxygen | Three energy systems supply muscles | The body adapts to training
      Activity and health: Adults need 150 minutes of moderate activity a week | They need strength work on two days | Activity lowers the risk of disease
      A safe and welcoming gym: Check and clean equipment | Know the emergency procedures | Act on customers’ feedback
    Instructing in the gym:
      Consulting gym clients: Screen health first | Refer on when needed | Agree realistic goals
      Planning a gym programme: Include a warm-up and cool-down | Set frequency, intensity, time and type | Adapt to the client
      Instructing exercise: Demonstrate good technique | Watch and correct | Monitor effort
      Keeping clients active: Find their barriers | Review progress | Reflect on your instruction

counselling-skills-2:
  follows: CPCAB Level 2 Certificate in Counselling Skills
  serves:
    - { level: 2, title: Counselling Skills, kind: Certificate }
  modules:
    The helping relationship:
      Helping safely and ethically: Using these skills does not make you a counsellor | Work within your limits | Refer on when needed
      Boundaries in helping: Agree the time available | Explain the limits of confidentiality | End sensitively
      Empathy: See things from the other person’s view | Accept without judging | Be genuine
      Keeping to the speaker’s needs: Let them set the agenda | Avoid giving advice | Keep your own story out
    Skills and self-awareness:
      Listening and responding skills: Paraphrase and reflect feelings | Ask open questions | Allow silence
      Difference in helping: Notice your assumptions | Respect each person’s identity | Consider the effects of discrimination
      Knowing yourself: Explore your values and history | Notice what blocks your listening | Keep a reflective journal
      Learning from feedback: Practise with peers | Give specific feedback | Use what you receive

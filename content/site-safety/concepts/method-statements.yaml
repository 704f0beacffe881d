label: Follow site rules and method statements
summary: Know what induction covers, and work to a risk assessment, method statement and permit.
builds: [site-safety, work-safely]
requires: [workplace-safety/risk-assessment]
related: [workplace-safety/risk-assessment, workplace-safety/duties]
glossary:
  - word: Site induction
    meaning: A briefing on one site's rules and dangers, before you start work there.
  - word: Toolbox talk
    meaning: A short talk on one safety topic.
  - word: Principal contractor
    meaning: The firm in charge of a site that has more than one contractor.
  - word: CDM
    meaning: The Construction (Design and Management) Regulations 2015.
  - word: Method statement
    meaning: A document that says how to do a job safely, step by step.
  - word: RAMS
    meaning: Risk assessment and method statement.
  - word: Permit to work
    meaning: Written permission for one high-risk job, in one place, for a set time.
  - word: Dynamic risk assessment
    meaning: Checking for new risks as you work, when things change.
misconceptions:
  - id: sites-same
    name: One induction covers every site
    repair: Each site has its own hazards, routes and emergency plan. You need an induction at each one.
  - id: own-way
    name: If the plan does not fit, find your own way
    repair: A new method has risks that nobody has assessed. Stop and tell your supervisor.
lessons:
  - id: induction
    title: Your first day on a site
    askedAs: induction, new starter
    blocks:
      - type: explanation
        heading: Induction comes first
        text: |-
          The **Construction (Design and Management) Regulations**, or **CDM**, apply to all building work. Where several firms share a site, the **principal contractor** is in charge.

          You must have a **site induction** before you start, on **every new site**. It covers the rules, the main hazards, the walkways and the protective equipment to wear. It tells you about the alarm, the assembly point, first aid and how to report a problem.

          **Sign in and out** each day, so that you can be counted in an emergency. Later you will have **toolbox talks**. Each is a short talk on one topic.

          The site must have toilets, warm water for washing and drinking water. It must have somewhere to rest and to dry clothes. Keep gates shut, so that children stay out.
        plain:
          - CDM is the law for managing building work.
          - The principal contractor is the firm in charge of the site.
          - You need an induction on every new site, before you start.
          - It covers rules, hazards, routes, first aid and emergencies.
          - Sign in and out every day. Keep the gates shut.
          - A toolbox talk is a short talk on one safety topic.
          - The site must have toilets, washing, drinking water and a rest area.
        anotherWay: Airlines give the safety talk on every flight, even to people who fly each week. The exits are in different places on each plane. An induction is the safety talk for one site.
      - type: diagram
        diagram:
          kind: document
          title: At the gate
          style: notice
          heading: Mill Lane site rules
          text: |-
            All workers and visitors must:

            - sign in at the office
            - have an induction before entering
            - wear a hard hat, hi-vis and safety boots
            - keep to the fenced walkways

            **Alarm:** a long air horn. **Assembly point:** the north gate. **First aider:** Dawn Price.
        caption: The next site may have a different alarm and different rules.
      - type: example
        heading: Too fast to follow
        situation: At his induction, Kofi misses what is said about the alarm. He is handed a form to sign.
        steps:
          - He does not sign yet.
          - He says, "Can you go over the alarm again, and show me on the map?"
          - He repeats it back to check, and then signs.
        result: Asking took one minute. Kofi now knows where to go in a fire.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Have an induction on every new site.
          - Sign in and out.
          - Ask before you sign for anything that you do not understand.
  - id: rams
    title: Method statements and permits
    askedAs: sign, paperwork, job changes, permit
    blocks:
      - type: explanation
        heading: What could go wrong, and how to work
        text: |-
          A **risk assessment** finds the hazards and chooses controls. The law requires it.

          A **method statement** turns that into steps. It gives the order of work, the equipment, the protection and who does what. The law does not require one for most jobs. But employers must provide a safe system of work, and this is the usual way. Together the two are called **RAMS**.

          You must be taken through them **before you start**, and you must follow them.

          A very risky job also needs a **permit to work**. Examples are hot work, digging and entering a confined space. A permit covers one job, in one place, for a set time.

          Keep checking as you work. This is **dynamic risk assessment**. If something changes, **stop and tell your supervisor**.
        plain:
          - A risk assessment says what could go wrong. The law requires it.
          - A method statement says how to do the job safely, step by step.
          - Together they are called RAMS. Understand them before you start.
          - A permit gives permission for one risky job, in one place, for a set time.
          - Keep looking for new risks. This is dynamic risk assessment.
          - If something changes, stop and tell your supervisor.
        anotherWay: 'Think of a journey. The risk assessment is the traffic report: it says where the dangers are. The method statement is your route, turn by turn. A permit is a ticket for one trip, on one day.'
      - type: diagram
        diagram:
          kind: document
          title: Part of a method statement
          style: notice
          heading: Unloading blocks at plot 4
          text: |-
            **Wear:** hard hat, hi-vis, boots and gloves.

            **Step 1.** Put barriers round the unloading area.

            **Step 2.** The marshal guides the lorry in.

            **Step 3.** The driver lowers the packs. Everyone else stays outside the barriers.

            **Step 4.** Move the blocks by trolley.
        caption: The order matters. The barriers go up before the lorry arrives.
      - type: example
        heading: The plan no longer fits
        situation: The method says to move blocks by trolley. Overnight, a trench has been dug across the path.
        steps:
          - Ella notices the change and stops.
          - She does not lay a plank over the trench.
          - Her supervisor plans a new route, updates the method and briefs the team.
        result: Ella's own check found a risk that the paperwork could not know about.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - The risk assessment finds dangers. The method statement gives the steps.
          - A permit covers one job, place and time.
          - If things change, stop and ask.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: When do you need a site induction?
    options:
      - Before you start on each new site
      - Only if you have no card: sites-same
      - Only on your first ever site: sites-same
      - By the end of your first week: You meet hazards from the first minute.
    explanation: Each site has its own hazards and rules.
    hints:
      - Every site is different.
      - Is the assembly point the same on every site?
      - You need to know before you walk in.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each term to its meaning.
    pairs:
      - Site induction: A briefing before you first start
      - Toolbox talk: A short talk on one topic
      - Principal contractor: The firm in charge of the site
      - CDM: The law on managing building work
    explanation: These words are used on every large site.
    hints:
      - Every site is different.
      - Principal means main.
      - One talk happens once. The other happens often.
  - id: q3
    type: chooseSeveral
    difficulty: 2
    prompt: What should an induction tell you?
    options:
      - How to drive a digger: That needs its own training.
      - How to lay bricks: That is trade training.
      - Who gives first aid
      - Where the assembly point is
      - Which routes to walk on
    explanation: Induction is about staying safe on that site.
    hints:
      - Every site is different.
      - It is the same for every trade.
      - Think of emergencies and getting around.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: You go home early and do not sign out. Why is that dangerous?
    options:
      - People may search for you in a fire
      - You may be paid the wrong amount that week: That puts nobody in danger.
      - You will need a new induction: The danger is to other people.
      - Your tools may be moved overnight: That puts nobody in danger.
    explanation: The list would show you as still on site.
    hints:
      - Every site is different.
      - Think what the list is used for.
      - Picture the count at the assembly point.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each one to the question that it answers.
    pairs:
      - Risk assessment: What could cause harm?
      - Method statement: How do we do it, step by step?
      - Permit to work: May this risky job start now?
      - Dynamic risk assessment: Has anything changed?
    explanation: Each has a different job.
    hints:
      - Ask what each document is for.
      - A method is a way of doing something.
      - Dynamic means changing.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: You cannot do a job the way that the method statement says. What do you do?
    options:
      - Work out your own safe way: own-way
      - Stop and tell your supervisor
      - Do it the way your last site did: own-way
      - Cross out that step and carry on: own-way
    explanation: The method must be changed properly, and everyone told.
    hints:
      - Ask what each document is for.
      - Has anyone assessed a different way?
      - Someone must change the plan first.
  - id: q7
    type: sort
    difficulty: 2
    prompt: Does each job usually need a permit?
    groups:
      Permit:
        - Welding inside a building
        - Going down into a sewer
        - Digging near cables
      No permit:
        - Sweeping a floor
        - Carrying timber
    explanation: Permits are for jobs with the highest risks.
    hints:
      - Ask what each document is for.
      - Which could kill if one check was missed?
      - Think of fire, bad air and electricity.
  - id: q8
    type: gaps
    difficulty: 3
    prompt: A permit allows hot work in room 2 until noon. It is now 1 pm, and there is one more pipe in room 3.
    text: The permit is wrong for [the time and the place|the time only|the place only]. The worker must [get a new permit|work quickly|alter the permit].
    explanation: A permit covers only the place and time that are written on it.
    hints:
      - Ask what each document is for.
      - Check the room, and then the clock.
      - Only the person who issues permits can change one.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: A short briefing on one safety topic is a [toolbox talk|permit|site plan]. The firm in charge is the principal [contractor|inspector|supplier].
    explanation: Toolbox talks keep you up to date as the site changes.
    hints:
      - Every site is different.
      - Induction comes before any work. Toolbox talks come later.
      - If you do not understand, ask.
  - id: z2
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Which must a site provide?
    options:
      - Warm water for washing
      - Parking: The law does not require it.
      - Somewhere to rest
      - Free lunches: The law does not require them.
      - Toilets
    explanation: These are welfare facilities, and CDM requires them.
    hints:
      - Every site is different.
      - Induction comes before any work. Toolbox talks come later.
      - If you do not understand, ask.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Tap Rhys's two mistakes.
    text: Rhys signs in at the site office when he arrives. [He skips the induction, as he had one elsewhere.] He puts on his hard hat before he enters the work area. [He leaves the gate open at lunch.] He signs out at five.
    explanation: Each site needs its own induction. An open gate lets children in.
    hints:
      - Every site is different.
      - Induction comes before any work. Toolbox talks come later.
      - If you do not understand, ask.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: What does RAMS stand for?
    text: Risk [assessment|action|alarm] and method [statement|safety|system].
    explanation: The two documents are usually given together.
    hints:
      - Ask what each document is for.
      - The assessment says what could go wrong. The method says how to work.
      - If things change, stop and tell your supervisor.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What does a method statement tell you?
    options:
      - What the job pays: It is about safety.
      - Who has been injured before: That is in the accident book.
      - The order of the steps
      - The protection to wear
      - The equipment to use
    explanation: It describes the safe way to do one job.
    hints:
      - Ask what each document is for.
      - The assessment says what could go wrong. The method says how to work.
      - If things change, stop and tell your supervisor.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 3
    prompt: You are carrying boards. Tap the two changes that mean stop and check.
    text: The boards are the size that was planned. It is nearly time for lunch. Your gloves are dusty. [A strong wind gets up.] [A digger starts work across your route.]
    explanation: Wind and plant are new hazards that the plan did not cover.
    hints:
      - Ask what each document is for.
      - The assessment says what could go wrong. The method says how to work.
      - If things change, stop and tell your supervisor.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is a toolbox talk?
    options:
      - A sales visit from a tool supplier: It is about safety.
      - A job interview: It is a safety briefing.
      - A check of the hand tools that you own: It is a briefing.
      - A short talk on a safety topic
    explanation: It covers one topic that matters on that site.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why must you attend a site induction?
    options:
      - To agree your pay: Induction is about safety.
      - To learn the skills of your trade: That is separate training.
      - To learn that site's hazards and rules
      - To renew your card: Cards are renewed separately.
    explanation: Every site is different.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is a method statement?
    options:
      - A statement made by a witness: It is written before the work.
      - A list of materials to order: It describes how to work.
      - A record of accidents on site: That is the accident book.
      - A step-by-step safe way to do a job
    explanation: It sets out the safe system of work.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: When should you be briefed on a method statement?
    options:
      - Before the job starts
      - When the job has been finished: That is too late.
      - When the job is half done: That is too late.
      - Only after an accident: It is meant to prevent one.
    explanation: You cannot follow a plan that you do not know.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What does a permit to work allow?
    options:
      - Work without a risk assessment: An assessment is still needed.
      - One high-risk job, under set controls
      - Entry to every site in the country: It is for one place.
      - Any job on that site: It covers one job.
    explanation: It also gives the place and the time.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which of these does the law require of every employer?
    options:
      - A daily toolbox talk: The law sets no such timetable.
      - A written method statement for every task: These are usual, but not required for most jobs.
      - Assessing the risks of the work
      - A permit for every task: Permits are for high-risk jobs.
    explanation: With five or more employees, it must also be recorded.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: What is a dynamic risk assessment?
    options:
      - A yearly review in the office: It happens during the work.
      - A report after an accident: It is done to prevent one.
      - An assessment of moving machines only: It applies to any work.
      - Checking for new risks as things change
    explanation: Sites change, so you keep checking as you work.
sealedQuestions:
  - id: s1
    type: order
    difficulty: 1
    prompt: Put your first day on a site in order.
    items:
      - Report to the site office
      - Have the induction
      - Start work
      - Sign out
    explanation: No work starts before the induction.
    hints:
      - Every site is different.
      - Induction comes before any work. Toolbox talks come later.
      - If you do not understand, ask.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Is each one a site induction or a toolbox talk?
    groups:
      Induction:
        - Given before you first start
        - Covers all of the site's rules
      Toolbox talk:
        - Repeated through the job
        - Covers one topic
        - Ten minutes on icy weather
    explanation: Induction introduces the site. Toolbox talks keep you up to date.
    hints:
      - Every site is different.
      - Induction comes before any work. Toolbox talks come later.
      - If you do not understand, ask.
  - id: s3
    type: chooseSeveral
    difficulty: 3
    prompt: You did not follow part of your induction. What are good things to do?
    options:
      - Copy other workers: They may be wrong.
      - Sign anyway: Your signature says that you understood.
      - Ask to be shown
      - Use the rules from your last site: sites-same
      - Ask for it to be explained again
    explanation: Information must be given in a way that you understand.
    hints:
      - Every site is different.
      - Induction comes before any work. Toolbox talks come later.
      - If you do not understand, ask.
  - id: s4
    type: order
    difficulty: 1
    prompt: Put these in the order that they happen.
    items:
      - The risks are assessed
      - The method statement is written
      - The workers are briefed
      - The job starts
    explanation: The method comes from the assessment, and workers hear it before they start.
    hints:
      - Ask what each document is for.
      - The assessment says what could go wrong. The method says how to work.
      - If things change, stop and tell your supervisor.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: What does a permit to work set out?
    options:
      - Where it may be done
      - That no other controls are needed: It lists the controls that must be in place.
      - That any similar job is allowed too: It covers one job only.
      - When it must end
      - Which job may be done
    explanation: A permit is for one job, place and time.
    hints:
      - Ask what each document is for.
      - The assessment says what could go wrong. The method says how to work.
      - If things change, stop and tell your supervisor.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Tap the two statements that are wrong.
    text: '[Only supervisors need to know the method.] The law requires employers to assess risks. A permit runs out. I should keep checking for new hazards. [An experienced worker may skip steps.]'
    explanation: Everyone on the job must know the method and follow it.
    hints:
      - Ask what each document is for.
      - The assessment says what could go wrong. The method says how to work.
      - If things change, stop and tell your supervisor.

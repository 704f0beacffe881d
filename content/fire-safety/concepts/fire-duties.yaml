label: Know who does what for fire safety
summary: Know the duties of employers, workers and fire wardens, and the checks that keep a building ready.
builds: [fire-safety, assess-risk]
requires: [prevention, evacuation]
related: [prevention, evacuation]
glossary:
  - word: Fire Safety Order
    meaning: The Regulatory Reform (Fire Safety) Order 2005. It is the main fire law for workplaces in England and Wales.
  - word: Responsible person
    meaning: Whoever must manage fire safety by law. At work, this is usually the employer.
  - word: Fire risk assessment
    meaning: A careful check of what could start a fire, who could be hurt and what to do about it.
  - word: Fire warden
    meaning: A worker who is trained to check fire precautions and help people leave. Also called a fire marshal.
  - word: Fire drill
    meaning: A practice of leaving the building.
  - word: Fire marshal
    meaning: Another name for a fire warden.
misconceptions:
  - id: wardens-job
    name: Fire safety is the warden's job
    repair: The employer holds the main legal duty, and every worker must take care. Wardens only help.
  - id: warden-rescues
    name: Wardens rescue people
    repair: A warden never goes into smoke or back inside. They tell the firefighters who is missing.
lessons:
  - id: law
    title: The law and the fire risk assessment
    askedAs: who is in charge, employer
    blocks:
      - type: explanation
        heading: One person must answer for it
        text: |-
          The main law is the **Regulatory Reform (Fire Safety) Order 2005**. It puts a **responsible person** in charge. At work, that is usually the **employer**.

          They must make a **fire risk assessment**, record it and keep it up to date. It must be recorded however small the business is. They must provide alarms, escape routes, an emergency plan and training.

          **You** must take reasonable care, follow the fire rules, join in training and drills, and report dangers.

          The local **fire and rescue authority** inspects most workplaces. It can order changes, or stop a building from being used. A court can give an unlimited fine or a prison sentence.
        plain:
          - The main fire law is the Fire Safety Order 2005.
          - The responsible person is usually the employer.
          - They must assess the fire risks and record this, even in a very small business.
          - They must provide alarms, escape routes, a plan and training.
          - You must take care, follow the rules, join drills and report dangers.
          - The fire and rescue authority enforces the law. Breaking it can mean a fine or prison.
        anotherWay: Think of a bus. The company must provide good brakes and an emergency door. Passengers must not block that door, and should speak up if they smell burning. Both have duties, but the company has more.
      - type: diagram
        diagram:
          kind: steps
          title: A fire risk assessment
          steps:
            - label: Find the fire hazards
              detail: What gets hot? What could burn?
            - label: Find who is at risk
              detail: Think of visitors, and anyone alone, asleep or disabled.
            - label: Remove or reduce the risks
            - label: Record, plan and train
            - label: Review
              detail: Do it regularly, and after a change or a fire.
        caption: People are most at risk if they may not notice a fire, know the way or move quickly.
      - type: example
        heading: A salon grows
        situation: Bev owns a salon with three staff. She turns the basement into a treatment room.
        steps:
          - The building's use has changed, so she reviews her fire risk assessment.
          - She finds aerosols stored beside a tumble dryer, and moves them.
          - Clients downstairs might not hear the alarm, so she has a sounder fitted.
          - She records the changes and shows her staff the route out.
        result: Bev is the responsible person. The law applies even with only three staff.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - The responsible person is usually the employer.
          - Every workplace needs a recorded fire risk assessment.
          - You must take care, follow the rules and report dangers.
  - id: wardens
    title: Fire wardens, checks and drills
    askedAs: marshal, how often, alarm test, practice
    blocks:
      - type: explanation
        heading: Before a fire, and during one
        text: |-
          A **fire warden**, or fire marshal, is a worker with extra training.

          **On a normal day**, they check exits, fire doors and signs. They check that each extinguisher is in place, with its pin and seal. Checks and faults go in the **fire log book**.

          **When the alarm sounds**, they check their area on the way out, including toilets. This is a **sweep**. They close doors and guide people out. Then they report who is missing, and any room that they could not check. A warden never goes into smoke.

          **On your first day**, you should have a fire briefing. It covers the alarm's sound, the call points, your ways out and the assembly point. Ask if you have not had one.
        plain:
          - A fire warden is a worker with extra training.
          - They check exits, doors and extinguishers. They write faults in the fire log book.
          - In an alarm, they check their area as they leave. This is a sweep.
          - They report missing people and unchecked rooms. They never go into smoke.
          - On your first day, learn the alarm, the call points, the exits and the assembly point.
        anotherWay: A warden is like cabin crew on a plane. They check the doors, show you the exits and guide you out in an emergency. They are not the rescue team.
      - type: diagram
        diagram:
          kind: table
          title: Usual checks
          rows:
            - How often | Check
            - Every day | Routes are clear and exits open
            - Every week | The fire alarm is tested
            - Every month | Emergency lights are tested
            - At least every year | A fire drill is held, and extinguishers are serviced
        caption: These times come from government guidance. A drill shows whether the plan really works.
      - type: example
        heading: An honest report
        situation: Owen is the warden for the first floor. The alarm sounds.
        steps:
          - He checks the offices and toilets as he moves towards the stairs.
          - He sees smoke in the corridor to the storeroom. He does not go in.
          - Outside, he says, "First floor clear, except the storeroom. There is smoke there."
        result: The firefighters know exactly where to look first.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Wardens check, guide and report. They do not rescue.
          - Alarms are tested weekly. Drills are held at least yearly.
          - Learn your exits on your first day.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: Who is usually the "responsible person" for fire safety at work?
    options:
      - The receptionist: Workers have duties, but not this one.
      - The local fire chief: The fire service enforces the law.
      - The employer
      - The fire warden: wardens-job
    explanation: The employer controls the workplace, so holds the main duty.
    hints:
      - Ask who controls the workplace.
      - Who can spend money on alarms and exits?
      - It is the one who gives people their jobs.
  - id: q2
    type: sort
    difficulty: 2
    prompt: Whose duty is each of these?
    groups:
      The employer:
        - Assess the fire risks
        - Provide an alarm
        - Arrange training
      Every worker:
        - Take part in drills
        - Report a blocked exit
    explanation: Employers plan and provide. Workers cooperate and report.
    hints:
      - Ask who controls the workplace.
      - Some of these need money and planning.
      - Anyone can speak up or join in.
  - id: q3
    type: order
    difficulty: 2
    prompt: Put the steps of a fire risk assessment in order.
    items:
      - Find the fire hazards
      - Find who is at risk
      - Remove or reduce the risks
      - Record, plan and train
      - Review it
    explanation: You find the problems, act on them, record them and check again.
    hints:
      - Ask who controls the workplace.
      - You cannot fix what you have not found.
      - Hazards come before people. Reviewing comes last.
  - id: q4
    type: tap
    difficulty: 3
    prompt: A café owner has two staff. Tap the two things that she has got wrong.
    text: 'I am the responsible person. My new staff need fire training when they first start. [We are too small to need a recorded assessment.] [Our new fryer is no reason to review anything.] The fire authority can come and inspect my café.'
    explanation: Every workplace must record its assessment, and review it after a change.
    hints:
      - Ask who controls the workplace.
      - Does the size of a business matter here?
      - New equipment can bring a new hazard.
  - id: q5
    type: chooseSeveral
    difficulty: 1
    prompt: What should a fire briefing on your first day cover?
    options:
      - How to repair the alarm: That is work for an engineer.
      - How to search in smoke: Only firefighters do that.
      - Where the assembly point is
      - Your ways out
      - What the alarm sounds like
    explanation: You need to know the warning, the way out and where to go.
    hints:
      - A warden helps people leave, and stays safe too.
      - What would you need if the alarm rang today?
      - Leave out jobs for specialists.
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each check to how often it is usually done.
    pairs:
      - Escape routes are clear: Daily
      - The alarm is tested: Weekly
      - Emergency lights are tested: Monthly
      - Extinguishers are serviced: Yearly
    explanation: What changes fastest is checked most often.
    hints:
      - A warden helps people leave, and stays safe too.
      - A route can be blocked on any day.
      - Many workplaces test the alarm on the same day each week.
  - id: q7
    type: sort
    difficulty: 2
    prompt: Is each one part of a fire warden's role?
    groups:
      Part of the role:
        - Checking fire doors
        - Checking toilets on the way out
        - Reporting who is missing
      Not part of it:
        - Searching a smoky room
        - Going back in for a colleague
    misconception: warden-rescues
    explanation: Wardens check, guide and report.
    hints:
      - A warden helps people leave, and stays safe too.
      - A warden has no breathing equipment.
      - Rescue is for firefighters.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Smoke stops a warden from checking one room. What should she report?
    options:
      - That her whole area is clear: Someone could be left inside.
      - That she will try again soon: warden-rescues
      - Nothing, unless she is asked: The firefighters need to know at once.
      - Which room she could not check
    explanation: An exact report tells firefighters where to search.
    hints:
      - A warden helps people leave, and stays safe too.
      - Think what the firefighters need.
      - She must say only what she knows.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the facts.
    text: The main fire law for workplaces is the Fire Safety [Order|Charter|Code]. It puts the main duties on the [responsible|nearest|oldest] person.
    explanation: The Fire Safety Order 2005 names a responsible person.
    hints:
      - Ask who controls the workplace.
      - The employer plans and provides. Workers take care and report.
      - An assessment finds hazards and people, then acts, records and reviews.
  - id: z2
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Who is at extra risk in a hotel fire?
    options:
      - A porter alone in the basement
      - A guest who cannot use stairs
      - A guest who is asleep
      - A trained receptionist beside the exit: She knows the plan and can leave at once.
    explanation: Risk is higher for anyone who may not notice a fire or leave quickly.
    hints:
      - Ask who controls the workplace.
      - The employer plans and provides. Workers take care and report.
      - An assessment finds hazards and people, then acts, records and reviews.
  - id: z3
    pool: quiz
    type: chooseSeveral
    difficulty: 3
    prompt: Which events mean that a fire risk assessment should be reviewed?
    options:
      - There has been a small fire
      - Pay day moves to Friday: This changes no fire risk.
      - The firm changes its logo: This changes no fire risk.
      - A new wall changes the way out
      - The firm starts to store petrol
    explanation: Review it when the hazards, the people or the building change, or after a fire.
    hints:
      - Ask who controls the workplace.
      - The employer plans and provides. Workers take care and report.
      - An assessment finds hazards and people, then acts, records and reviews.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the usual routine.
    text: The fire alarm is tested every [week|year|hour]. The test is written in the fire [log book|action notice|exit].
    explanation: A weekly test is recorded in the log book.
    hints:
      - A warden helps people leave, and stays safe too.
      - Checks and drills find faults before a real fire does.
      - A warden passes on what they know, and never goes back in.
  - id: z5
    pool: quiz
    type: order
    difficulty: 2
    prompt: The alarm sounds. Put a warden's actions in order.
    items:
      - Tell people nearby to leave
      - Check rooms on the way to the exit
      - Leave the building
      - Report at the assembly point
    explanation: A warden sweeps towards the exit, then reports.
    hints:
      - A warden helps people leave, and stays safe too.
      - Checks and drills find faults before a real fire does.
      - A warden passes on what they know, and never goes back in.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: In a drill, everyone queues at the main door. Nobody uses the side exit. What should happen next?
    options:
      - Record it, and show staff the side exit
      - Nothing, because everybody got out in the end: In a real fire, the main door may be blocked.
      - Lock the side exit, as it is not used: That removes a way out.
      - Hold fewer drills: The drill found a real problem.
    explanation: A drill is for finding problems and putting them right.
    hints:
      - A warden helps people leave, and stays safe too.
      - Checks and drills find faults before a real fire does.
      - A warden passes on what they know, and never goes back in.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Who enforces fire safety law in most workplaces?
    options:
      - The fire and rescue authority
      - The police: They deal with crimes such as arson.
      - The insurance company: Insurers do not enforce the law.
      - The fire warden: wardens-job
    explanation: The local fire and rescue authority inspects and enforces.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is the first step of a fire risk assessment?
    options:
      - Train all of the staff: Training comes after the risks are known.
      - Identify the fire hazards
      - Buy more extinguishers: First find out what is needed.
      - Record the findings: There is nothing to record yet.
    explanation: Start with what could start a fire, and what could burn.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which of these is an employee's duty?
    options:
      - Fighting any fire that starts: Nobody has to fight a fire.
      - Reporting fire dangers
      - Paying for fire training: The employer pays.
      - Writing the emergency plan: The responsible person does that.
    explanation: Employees must take care, cooperate and report dangers.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Which employers must record their fire risk assessment?
    options:
      - Those that serve food: It applies to every kind of workplace.
      - Those with five or more staff: That limit ended in October 2023.
      - All employers, of any size
      - Those that have had a fire: It is needed before any fire.
    explanation: Every responsible person must record the assessment.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: How often is a workplace fire alarm usually tested?
    options:
      - Every week
      - Only after a fire: It must work before one.
      - Every morning: Routes are checked daily.
      - Every two years: A fault would go unnoticed.
    explanation: A weekly test finds faults quickly.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: When should a new worker be told the fire procedure?
    options:
      - After their trial period: A fire could start before then.
      - At the next fire drill: That could be months away.
      - On their first day
      - When they ask: The employer must tell them.
    explanation: A fire can happen on anyone's first day.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is the main purpose of a fire drill?
    options:
      - To use up the oldest extinguishers: Drills are about leaving.
      - To check that the escape plan works
      - To test the sprinklers: Engineers test those.
      - To find out who is off sick: A drill is not a timekeeping check.
    explanation: A drill gives practice and shows up problems.
  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is a fire warden's "sweep"?
    options:
      - Searching through thick smoke: warden-rescues
      - Clearing up ash after a small fire: A sweep is a check for people.
      - Testing each call point: That is an alarm test.
      - Checking that an area is empty
    explanation: Wardens check their area as they leave.
  - id: m9
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A warden learns that a visitor is missing. What should the warden do?
    options:
      - Tell the fire service at once
      - Assume that the visitor went home: The visitor may be trapped.
      - Send in the visitor's host: Nobody goes back in.
      - Go back in with an extinguisher: warden-rescues
    explanation: Firefighters have the equipment to search.
sealedQuestions:
  - id: s1
    type: chooseSeveral
    difficulty: 1
    prompt: Which are your own fire safety duties as a worker?
    options:
      - Buy the extinguishers: The employer provides equipment.
      - Enforce the Fire Safety Order: The fire and rescue authority does that.
      - Take part in drills
      - Report dangers
      - Follow the fire rules
    explanation: Workers take care, cooperate and report.
    hints:
      - Ask who controls the workplace.
      - The employer plans and provides. Workers take care and report.
      - An assessment finds hazards and people, then acts, records and reviews.
  - id: s2
    type: match
    difficulty: 2
    prompt: Match each one to their part in fire safety.
    pairs:
      - The responsible person: Makes sure that risks are assessed
      - Every worker: Follows the rules and reports dangers
      - The fire and rescue authority: Inspects and orders changes
      - A court: Gives fines and prison sentences
    explanation: The employer manages, workers cooperate, the authority enforces and courts punish.
    hints:
      - Ask who controls the workplace.
      - The employer plans and provides. Workers take care and report.
      - An assessment finds hazards and people, then acts, records and reviews.
  - id: s3
    type: order
    difficulty: 3
    prompt: A manager assesses a new storeroom. Put her actions in order.
    items:
      - She notices paint stored by a heater
      - She sees that this puts the lone storeman at risk
      - She moves the paint to a metal cabinet
      - She writes down what she changed
      - She checks again six months later
    explanation: Find hazards, find who is at risk, act, record and review.
    hints:
      - Ask who controls the workplace.
      - The employer plans and provides. Workers take care and report.
      - An assessment finds hazards and people, then acts, records and reviews.
  - id: s4
    type: hazards
    difficulty: 1
    prompt: You are doing a warden's daily check. Find the three things to put in the log book as faults.
    backdrop: shop
    hazards: [exit-blocked, socket-overloaded, bin-overflowing]
    safe: [fire-door, call-point, sign-exit, extinguisher-foam, till]
    explanation: The exit is blocked, the socket is overloaded and rubbish is building up.
    hints:
      - A warden helps people leave, and stays safe too.
      - Checks and drills find faults before a real fire does.
      - A warden passes on what they know, and never goes back in.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: What does a fire warden do when the alarm sounds?
    options:
      - Turns off the alarm to calm people: People would think that it was safe to stay.
      - Reports rooms that were not checked
      - Closes doors on the way out
      - Guides people to the exits
      - Goes into smoke to search: warden-rescues
    explanation: Wardens guide, sweep and report.
    hints:
      - A warden helps people leave, and stays safe too.
      - Checks and drills find faults before a real fire does.
      - A warden passes on what they know, and never goes back in.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Tap the two log book entries that show a problem.
    text: '[The last drill was three years ago.] The fire alarm was tested this week. The emergency lights were tested this month. The exits were checked today. [The hall extinguisher has no pin or seal.]'
    explanation: Drills are held at least yearly. A missing pin may mean that the extinguisher has been used.
    hints:
      - A warden helps people leave, and stays safe too.
      - Checks and drills find faults before a real fire does.
      - A warden passes on what they know, and never goes back in.

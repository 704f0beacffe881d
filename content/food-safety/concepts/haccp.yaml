label: Follow HACCP procedures
summary: Play your part in a food safety management system by checking, correcting and recording.
related: [law, temperature, hazards, cooking]
builds: [food-hygiene, follow-procedures, keep-records]
glossary:
  - word: HACCP
    meaning: Hazard Analysis and Critical Control Point. A system for finding and controlling food hazards.
  - word: Critical control point
    meaning: A step where control is essential, because no later step removes the hazard.
  - word: Critical limit
    meaning: The line between safe and unsafe.
  - word: Corrective action
    meaning: What you do when a limit is not met.
  - word: SFBB
    meaning: Safer food, better business. A Food Standards Agency pack that helps small businesses to manage food safety.
misconceptions:
  - id: fill-gap
    name: A full sheet matters more than a true one
    repair: An invented reading hides faults and destroys trust. Say that the check was missed, and do it now.
  - id: record-only
    name: Writing down a bad reading is enough
    repair: A reading outside the limit needs action. Put it right, report it and record what you did.
lessons:
  - id: plan
    title: How a HACCP plan works
    askedAs: steps, CCP, who writes it
    blocks:
      - type: explanation
        heading: Find the problem before it happens
        text: |-
          **HACCP** (say "HASS-up") means Hazard Analysis and Critical Control Point. By law, food businesses must have procedures based on it. The business looks at each step, from delivery to service, and asks what could go wrong.

          - A **critical control point** is a step where control is essential. No later step will remove the hazard.
          - A **critical limit** separates safe from unsafe, such as 75°C for 30 seconds.
          - **Monitoring** means checking that the limit is met.
          - **Corrective action** is what you do when it is not met.

          Managers review the plan when the menu, equipment or method changes.
        plain:
          - HACCP means Hazard Analysis and Critical Control Point. By law, food businesses must have procedures based on it.
          - The business looks at each step and asks what could go wrong.
          - A critical control point is a step that must be right. No later step will remove the hazard.
          - A critical limit separates safe from unsafe. An example is 75°C for 30 seconds.
          - Monitoring means checking that the limit is met.
          - Corrective action is what you do when the limit is not met.
          - Managers review the plan when the menu, equipment or method changes.
        anotherWay: Think of driving past a school. The hazard is hitting a child. The school street is the critical control point. The limit is 20 miles an hour. Looking at your speedometer is monitoring. Braking is the corrective action.
      - type: diagram
        diagram:
          kind: steps
          title: The seven HACCP principles
          steps:
            - label: Find the hazards
            - label: Find the critical points
            - label: Set critical limits
            - label: Monitor
              detail: You do the checks.
            - label: Correct problems
              detail: You act and report.
            - label: Check that the plan works
            - label: Keep records
              detail: You write down what happened.
        caption: Managers design the plan. Food handlers monitor, correct and record.
      - type: example
        heading: A plan for chicken wraps
        situation: Nadia runs a street food stall in Cardiff. She is adding a hot chicken wrap to her menu.
        steps:
          - The hazard is that bacteria in the raw chicken could survive.
          - Grilling is a critical control point, because no later step kills bacteria.
          - Her critical limit is a core temperature of 75°C for 30 seconds.
          - To monitor it, staff probe the thickest piece in each batch.
          - If it is too cool, the corrective action is to keep cooking and probe again.
        result: Everyone on the stall knows what to check, and what to do if the check fails.
      - type: task
        heading: Make a tiny plan
        instruction: Choose a meal that you can cook. Name one hazard, the step that controls it, how you would check, and what you would do if the check failed.
        lookFor:
          - Your hazard could really harm someone.
          - Your check has a clear limit, such as a temperature or a time.
          - Your action stops unsafe food from being eaten.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - HACCP prevents problems by controlling the steps that matter most.
          - Each critical control point has a limit, a check and a corrective action.
          - Your part is to monitor, correct and record.
  - id: records
    title: Keeping honest records
    askedAs: forgot to write, fill in later, log, paperwork
    blocks:
      - type: explanation
        heading: Write what really happened
        text: |-
          Records show that checks were done. They reveal problems early, and they support a **due diligence** defence. Kitchens record temperatures, deliveries, cleaning, training and pest control.

          A good record is made **at the time**. It gives the date and time, the **true reading**, any **action taken** and your initials.

          Never invent a reading or fill in a sheet early. If you miss a check, say so and do it now. Report readings that are moving towards a limit.

          Small caterers can use a free pack. It is **Safer Food, Better Business** in England and Wales, **CookSafe** in Scotland and **Safe Catering** in Northern Ireland.
        plain:
          - Records show that checks were done. They reveal problems early and help to prove due diligence.
          - Kitchens record temperatures, deliveries, cleaning, training and pest control.
          - Write the record when you do the check. Give the date, time, true reading, any action and your initials.
          - Never invent a reading or fill in a sheet early.
          - If you miss a check, say so and do it now.
          - Report readings that are moving towards a limit.
          - Free packs help small caterers. England and Wales use Safer Food, Better Business. Scotland uses CookSafe. Northern Ireland uses Safe Catering.
        anotherWay: A nurse writes a patient's real temperature on a chart, even when it is bad news. The next nurse can then see a fever starting. A chart full of invented normal numbers would hide the illness. Your fridge record works in the same way.
      - type: diagram
        diagram:
          kind: chart
          style: line
          title: A fridge that is starting to fail
          unit: °C
          points:
            - label: Mon
              value: 3
            - label: Tue
              value: 3
            - label: Wed
              value: 4
            - label: Thu
              value: 6
            - label: Fri
              value: 7
        caption: True readings show the fault before the food passes 8°C.
      - type: diagram
        diagram:
          kind: pictures
          title: Two fridge checks
          things: [fridge, fridge-open]
          labels:
            - Record it
            - Act, report and record
        caption: A reading outside the limit needs action as well as a note.
      - type: example
        heading: A failed check, well recorded
        situation: Ben opens a nursery kitchen in Ipswich at 7 am. The dairy fridge shows 12°C. Its door has been slightly open all night.
        steps:
          - He checks the food with a clean probe. It is at 12°C too.
          - He tells his manager. The food may have been warm for many hours, so they throw it away.
          - He shuts the door. An hour later, the fridge is at 4°C.
          - He records both readings, their times, the cause and the action. He adds his initials.
        result: The record shows an inspector that this kitchen finds problems and corrects them.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Record the true reading at the time of the check.
          - When a check fails, act, report and record.
          - Never invent a record.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: What is the purpose of HACCP?
    options:
      - text: To find who is to blame after an illness
        feedback: HACCP works before anyone becomes ill.
      - text: To protect the staff from burns and falls
        feedback: That is workplace health and safety. HACCP is about the food.
      - text: To stop food hazards from causing harm
        right: true
      - text: To make each dish taste the same every time
        feedback: That is quality control. HACCP is about safety.
    explanation: HACCP finds what could go wrong with food and controls it in advance.
    hints:
      - Recall what the first two letters stand for.
      - Ask whether HACCP acts before or after a problem, and whom it protects.
      - It is a way to prevent unsafe food.
  - id: q2
    type: match
    difficulty: 2
    prompt: A kitchen has a HACCP plan for cooking burgers. Match each term to its example.
    pairs:
      - left: Hazard
        right: E. coli could survive
      - left: Critical limit
        right: 75°C for 30 seconds
      - left: Monitoring
        right: Probing the centre
      - left: Corrective action
        right: Cooking for longer
    explanation: The hazard is the possible harm. The limit defines safe. Monitoring checks it. Corrective action fixes the problem.
    hints:
      - Look for a danger, a number, a check and a fix.
      - Two examples are actions. Ask which is done only after a failure.
      - To monitor means to check. To correct means to fix.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: A pub makes a turkey pie from raw meat and serves it straight from the oven. Raw turkey can carry Salmonella. Which step removes this hazard, and so is a critical control point?
    options:
      - text: Baking the filled pie
        right: true
      - text: Checking the delivery
        feedback: This matters, but good raw turkey can still carry bacteria.
      - text: Chilling the raw turkey
        feedback: Chilling slows bacteria. It does not kill them.
      - text: Dicing on a red board
        feedback: This protects other food. It does not kill bacteria in the turkey.
    explanation: Baking is the only step that kills the bacteria. No later step can make an undercooked pie safe.
    hints:
      - All four steps matter, but they do different jobs.
      - Ask whether each step slows, separates or kills bacteria.
      - Killing bacteria takes heat.
  - id: q4
    type: order
    difficulty: 2
    prompt: Put these parts of HACCP in order.
    items:
      - Work out what could go wrong
      - Choose the steps where control is essential
      - Set a limit for each of those steps
      - Check that each limit is met
      - Take action when a check fails
    explanation: Hazards come first, then critical control points, limits, monitoring and corrective action.
    hints:
      - Planning comes before doing.
      - Ask what each part needs from the part before it.
      - You cannot check a limit until you have set it.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: When should you write down a temperature check?
    options:
      - text: At the end of the week
        feedback: You would not remember the true readings.
      - text: As soon as you do it
        right: true
      - text: Before the shift starts
        feedback: A record written before the check is a false record.
      - text: When an inspector asks
        feedback: A record written later does not prove that you checked.
    explanation: A record made at the time is accurate and can be trusted as evidence.
    hints:
      - A record must be exact and true.
      - Ask when you are most certain of the number.
      - The probe should still be in your hand.
  - id: q6
    type: chooseSeveral
    difficulty: 1
    prompt: A fridge check fails. What should your record include? Choose all that apply.
    options:
      - text: The date and time
        right: true
      - text: The usual reading in place of this one
        feedback: That would be a false record, and it would hide the problem.
      - text: The reading that you saw
        right: true
      - text: What you did about it
        right: true
      - text: The initials of someone who was not there
        feedback: The record must show who really did the check.
    explanation: A good record gives the date and time, the true reading, the action taken and your own initials.
    hints:
      - Imagine that someone reads the record next month.
      - Ask whether each item tells them what really happened.
      - Two of these would make the record untrue.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: At 2 pm, Kim realises that she forgot the 10 am fridge check. What should she do?
    options:
      - text: Copy yesterday's reading into the 10 am box
        feedback: That is an invented reading.
      - text: Check now and write the time down as 10 am
        feedback: The reading would be real, but the time would be false.
      - text: Leave the box empty and check it tomorrow
        feedback: The fridge could be faulty now, and nobody would know.
      - text: Check now and note that 10 am was missed
        right: true
    explanation: A late check protects the food. An honest note keeps the whole record trustworthy.
    hints:
      - Both the food and the record matter.
      - Ask whether each choice is true, and whether it protects today's food.
      - She needs a real reading with its real time.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A fridge in Hull usually runs at 2°C. On the last four days it has read 3°C, 4°C, 6°C and 7°C. What is the best response?
    options:
      - text: Report the rising readings to a manager
        right: true
      - text: Wait until it passes the legal limit
        feedback: By then, the food could be unsafe. Records are meant to warn you early.
      - text: Throw away all the food inside it
        feedback: The food is still within the limit of 8°C.
      - text: Record the average of the four days
        feedback: An average would hide the rise.
    explanation: The readings show a fault developing. Reporting it now allows a repair before the food is at risk.
    hints:
      - Look at the pattern, not only the last number.
      - Ask what tomorrow's reading is likely to be.
      - The food is safe today, but someone needs to know.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: An inspector reads four cooking records on Wednesday. Which gives the best evidence that the kitchen is in control?
    options:
      - text: One that is already filled in up to Friday
        feedback: Those checks have not happened, so the record is false.
      - text: One that shows exactly 75°C for every dish all year
        feedback: Real readings vary. These look invented.
      - text: One with a low reading, more cooking and a recheck
        right: true
      - text: One with a low reading and nothing written after it
        feedback: This suggests that undercooked food was served.
    explanation: A problem that was found, corrected and recorded shows that the system works.
    hints:
      - An inspector knows that things go wrong in every kitchen.
      - Ask which records are believable, then which shows safe food.
      - Look for a corrective action.

  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is a critical control point?
    options:
      - The place where all deliveries are signed for: It is a step, not a place.
      - A step that is essential for safety
      - The busiest time of day: It is not about time.
      - A manager's office: It is a step, not a place.
    explanation: It is a step where control is essential to remove a hazard or make it safe.

  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which of these is a critical limit?
    options:
      - Keep soup nice and hot: That cannot be measured.
      - Serve soup in a warm bowl: That is about quality.
      - Hold soup at 63°C or above
      - Make fresh soup daily: That sets no safety limit.
    explanation: A critical limit is a measurable line between safe and unsafe.

  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which of these is monitoring?
    options:
      - Throwing out food that is too warm: That is a corrective action.
      - Calling an engineer: That is a corrective action.
      - Writing a menu: That checks nothing.
      - Reading a fridge thermometer
    explanation: Monitoring is checking that a control is working.

  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: When is a corrective action needed?
    options:
      - Whenever a critical limit is not met
      - After every check: Most checks pass.
      - Only after a customer complains: That is too late.
      - Only during an inspection: It is needed whenever a check fails.
    explanation: It puts things right when a check fails.

  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A supervisor asks you to fill in tomorrow's fridge readings today. What should you do?
    options:
      - Copy today's readings into the sheet: That is a false record.
      - Refuse, and record real readings
      - Write them in pencil: They would still be invented.
      - Use last week's average: That is a false record.
    explanation: A record must be a true reading, made at the time.

  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Your check shows that a fridge is at 12°C. What should you do?
    options:
      - Write down 5°C: That is a false record.
      - Record it, and look again the next day: The food is at risk now.
      - Report it, and record what is done
      - Leave the box blank: That hides the problem.
    explanation: When a check fails, act, report and record.

  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which catering businesses need food safety procedures based on HACCP?
    options:
      - Only chains: Small businesses need them too.
      - Only those that cook meat: All food has hazards.
      - Only those with a poor rating: The rating makes no difference.
      - All of them
    explanation: Every catering business needs them, whatever its size.

  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: When should a kitchen review its food safety plan?
    options:
      - When the menu changes
      - Only after someone is ill: The plan should prevent illness.
      - Never: Plans go out of date.
      - When its prices go up: Prices bring no hazards.
    explanation: A change of dish, equipment or method can bring new hazards.

  - id: m9
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is the first thing to work out in a HACCP plan?
    options:
      - Who will sign the records each day: Records come later.
      - What could make food unsafe
      - Which probe to buy: Monitoring comes later.
      - How often to check: Monitoring comes later.
    explanation: You must know the hazards before you can control them.

  - id: z1
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Sort these parts of a HACCP plan.
    groups:
      Critical limit:
        - 75°C for 30 seconds
        - No warmer than 8°C
      Monitoring: [Probing a pie, Reading a fridge thermometer]
      Corrective action: [Cooking for longer, Rejecting a delivery]
    explanation: Set a limit, check it and act if it is missed.
    hints:
      - Which are figures?
      - Which are checks?
      - Which put things right?
  - id: z2
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the name.
    text: '[Hazard|Hygiene|Health] Analysis and Critical [Control|Cooking|Cleaning] Point.'
    explanation: It finds hazards, and the points where they must be controlled.
    hints:
      - What could harm someone?
      - What do you do about it?
      - You keep it in check.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: You forgot the morning fridge check. What do you do?
    options:
      - Say so, and check the fridge now
      - Copy in yesterday's reading: fill-gap
      - Write a likely figure for it: fill-gap
      - Hide the sheet: That hides a possible fault.
    explanation: An honest gap is better than a false number.
    hints:
      - Records must be true.
      - Is the food safe now?
      - Find out.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Zak probes the middle of the chicken. It reads 61°C. He writes that down on the record sheet. [He sends it out to the customer.]
    misconception: record-only
    explanation: It missed the limit, so it needed more cooking.
    hints:
      - Is that hot enough?
      - What should follow?
      - A record is not an action.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A fridge has read 3°C, 5°C and then 7°C on three days. What do you do?
    options:
      - Wait until it passes 8°C: By then the food is at risk.
      - Report the rising readings today
      - Only keep writing it down: record-only
      - Write 5°C instead: fill-gap
    explanation: A trend warns you before the limit is passed.
    hints:
      - Look at the pattern.
      - What comes next?
      - Act early.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What does a good record show?
    options:
      - Your initials
      - The date and time
      - Tomorrow's reading: fill-gap
      - The true reading
    explanation: It also shows any action taken.
    hints:
      - Think when.
      - Think what and who.
      - Three are right.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: Mina is opening a cake stall. She works alone and uses no raw meat. When must she have food safety procedures based on HACCP?
    options:
      - text: When she starts to use raw meat
        feedback: Every kind of food has hazards.
      - text: When she first opens for business
        right: true
      - text: When she employs her first assistant
        feedback: Small businesses need procedures too. Theirs can be simple.
      - text: When an inspector finds a problem
        feedback: The procedures are needed from the first day.
    explanation: The law applies to every catering business from its first day. Small ones can use a free, ready-made pack.
    hints:
      - Think about what the procedures are for.
      - Ask when her food could first make a customer ill.
      - The duty does not depend on her menu or the size of her business.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: Which of these is a corrective action?
    options:
      - text: Reading the freezer display each morning
        feedback: That is monitoring.
      - text: Deciding that soup must be held at 63°C
        feedback: That is setting a critical limit.
      - text: Listing what could go wrong with a recipe
        feedback: That is finding the hazards.
      - text: Sending back fish that arrived too warm
        right: true
    explanation: A corrective action is what you do after a check shows that a limit was not met.
    hints:
      - Think about what it means to correct something.
      - Ask in which case something has already gone wrong.
      - Look for a response to a failed check.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A colleague asks you to sign the cleaning record for a slicer that nobody has cleaned. What should you do?
    options:
      - text: Sign only after the job has been done
        right: true
      - text: Sign now and clean it in the morning
        feedback: The record would be false, and someone might use the dirty slicer.
      - text: Sign it with your colleague's initials
        feedback: The record would still be false.
      - text: Sign if the slicer looks clean enough to use
        feedback: A slicer that looks clean can still carry bacteria.
    explanation: A signature says that the job was done. A false record hides a risk to customers.
    hints:
      - Think about what your signature tells the next shift.
      - Ask whether the record would be true in each case.
      - The work comes before the record.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A tea room has only ever sold cakes. Next week it will start cooking chicken curry a day in advance. What should happen to its food safety plan?
    options:
      - text: It should stay the same until the next inspection
        feedback: The new hazards begin with the first curry.
      - text: It should be changed only if a customer complains
        feedback: The plan is meant to prevent harm.
      - text: It should be reviewed before the first curry is cooked
        right: true
      - text: It should be replaced by the recipe for the curry
        feedback: A recipe does not cover hazards, checks and corrective actions.
    explanation: Raw chicken, cooling and reheating bring new hazards. The plan must cover them from the start.
    hints:
      - List the steps that are new to this kitchen.
      - Ask whether a plan for cakes would cover them.
      - HACCP works in advance.
  - id: s5
    type: sort
    difficulty: 2
    prompt: Whose job is each?
    groups:
      The manager: [Design the plan, Set the limits, Review it for a new menu]
      The food handler: [Probe each batch, Write down the reading]
    explanation: Managers plan. Handlers check, correct and record.
    hints:
      - Which are daily tasks?
      - Which are decisions?
      - Three are the manager's.
  - id: s6
    type: chooseSeveral
    difficulty: 2
    prompt: When is a HACCP plan reviewed?
    options:
      - There is new equipment
      - The menu changes
      - A method changes
      - Never, once it is written: It must fit how you work now.
      - Only after someone is ill: It is meant to prevent illness.
    explanation: Any change can bring a new hazard.
    hints:
      - Look for change.
      - It prevents harm.
      - Three are right.
  - id: s7
    type: tap
    difficulty: 3
    prompt: Which two sentences show bad record keeping?
    text: '[On Monday, Viv fills in the whole week.] She adds her initials. [When a reading is high, she writes a lower one.] She notes that she moved some food to another fridge.'
    explanation: Records must be true, and made at the time.
    hints:
      - Think about timing.
      - Think about honesty.
      - Two are good habits.
  - id: s8
    type: gaps
    difficulty: 1
    prompt: Complete the terms.
    text: The line between safe and unsafe is a critical [limit|point|record]. Checking it is [monitoring|rotating|diluting]. Putting it right is [corrective|critical|legal] action.
    explanation: These three steps keep each hazard under control.
    hints:
      - It must not be passed.
      - You keep watching.
      - You correct it.

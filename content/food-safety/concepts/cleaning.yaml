label: Clean and disinfect
summary: Use the right products in the right order, and follow a cleaning schedule.
related: [cross-contamination, pests, hazards]
builds: [keep-clean, use-chemicals]
glossary:
  - word: Detergent
    meaning: A product that removes grease and dirt.
  - word: Disinfectant
    meaning: A product that reduces bacteria to a safe level.
  - word: Sanitiser
    meaning: A product that both cleans and disinfects.
  - word: Contact time
    meaning: How long a product must stay on to work.
  - word: COSHH
    meaning: Control of Substances Hazardous to Health. The law on using chemicals safely at work.
  - word: Sterilise
    meaning: To kill all germs and their spores.
misconceptions:
  - id: shiny-safe
    name: A shiny surface is safe
    repair: Detergent removes dirt, but does not kill bacteria. You must disinfect as well.
  - id: instant
    name: Disinfectant works at once
    repair: It needs a clean surface, and the full contact time on its label.
lessons:
  - id: two-stages
    title: Cleaning in two stages
    askedAs: spray, how long to leave it, soap kills germs, which first, cleaning and disinfecting
    blocks:
      - type: explanation
        heading: Remove the dirt, then kill the bacteria
        text: |-
          A shiny worktop can still carry bacteria. Making it safe takes two stages.

          1. **Clean** with a **detergent**. This removes grease and dirt. It does not kill bacteria.
          2. **Disinfect** with a **disinfectant**. This reduces bacteria to a safe level. It only works on a clean surface.

          A **sanitiser** does both jobs, but you must use it twice: once to clean and once to disinfect.

          Read the label for the **dilution**, which is how much water to add. Also read the **contact time**, which is how long the product must stay on. Suitable products meet **BS EN 1276** or **BS EN 13697**.
        plain:
          - First, clean with a detergent. It removes grease and dirt. It does not kill bacteria.
          - Second, use a disinfectant. It reduces bacteria to a safe level. It only works on a clean surface.
          - A sanitiser does both jobs. Use it once to clean and again to disinfect.
          - The dilution is how much water to add. Read it on the label.
          - The contact time is how long the product must stay on the surface. Read it on the label.
          - Look for BS EN 1276 or BS EN 13697 on the product.
        anotherWay: Think of a muddy graze on your knee. You wash off the mud first. Then you put on antiseptic. Antiseptic on top of mud would never reach the germs. Grease on a worktop protects bacteria in the same way.
      - type: diagram
        diagram:
          kind: steps
          title: Making a surface safe
          steps:
            - label: Remove scraps
            - label: Wash
              detail: Use hot water and detergent.
            - label: Rinse
              detail: Remove the detergent and loose dirt.
            - label: Disinfect
              detail: Wait for the full contact time.
            - label: Rinse if needed
              detail: Follow the label.
            - label: Dry
              detail: Let it dry in the air, or use a paper towel.
        caption: Disinfecting always comes after cleaning.
      - type: example
        heading: Mixing a sanitiser
        situation: Femi is closing a hotel kitchen in York. His sanitiser's label says to use 10 ml for each litre of water. Its contact time is one minute. He has 3 litres of water.
        steps:
          - He measures 3 × 10 = 30 ml of sanitiser into the water.
          - He removes the crumbs, applies the sanitiser and wipes off the grease.
          - He applies it again to the clean worktop.
          - He waits for one full minute. Then he dries the worktop with a paper towel.
        result: The first use cleaned the worktop. The second use disinfected it.
      - type: task
        heading: Read a label
        instruction: Find a kitchen spray or washing-up liquid. Do not open it. Read the label and decide what kind of product it is.
        lookFor:
          - You found whether it removes grease, kills bacteria or does both.
          - You looked for a contact time.
          - You checked whether it is suitable for surfaces that touch food.
      - type: question
        questionIds: [q1, q2, q3, q4, q5]
      - type: recap
        points:
          - Clean first, then disinfect.
          - Use a sanitiser twice.
          - Follow the dilution and contact time on the label.
  - id: routine
    title: What to clean and when
    askedAs: how often, schedule, cloths, washing up, dishwasher
    blocks:
      - type: explanation
        heading: Clean as you go
        text: |-
          **Clean as you go** means clearing spills and dirty tools straight away.

          Clean and disinfect anything that **food touches**, such as boards. Do the same for anything that **hands touch often**, such as taps and handles. Floors and walls usually need cleaning only.

          A **cleaning schedule** says what to clean, when, how and who does it. Sign it only when the job is done.

          Dirty cloths spread bacteria, so **single-use cloths** are safest. Wash reusable ones on a very hot cycle.

          A dishwasher disinfects with heat. Let it finish its cycle. Then let the dishes **dry in the air**.
        plain:
          - Clear spills and dirty tools straight away. This is called clean as you go.
          - Clean and disinfect things that food touches, and things that hands touch often.
          - Floors and walls usually need cleaning only.
          - A cleaning schedule says what to clean, when, how and who does it. Sign it after the job.
          - Dirty cloths spread bacteria. Single-use cloths are safest. Wash other cloths on a very hot cycle.
          - A dishwasher disinfects with heat. Let it finish. Let the dishes dry in the air.
        anotherWay: Ask one question about any surface. Could bacteria get from here to someone's mouth? From a knife, they can. From a fridge handle, they can, on your fingers. From the ceiling, it is unlikely. When the answer is yes, disinfect as well as clean.
      - type: diagram
        diagram:
          kind: comparison
          title: Which surfaces need both stages
          columns:
            - heading: Clean and disinfect
              tone: caution
              points: [Boards and knives, Worktops, Taps, Fridge handles]
            - heading: Usually clean only
              tone: cool
              points: [Floors, Walls, Ceilings, Windows]
        caption: Disinfect whatever food or hands touch.
      - type: diagram
        diagram:
          kind: scene
          title: Clean as you go
          backdrop: kitchen
          things:
            - thing: spill
              note: Clear it now.
            - thing: chemicals
              note: Close these and store them away from food.
            - thing: sink
              note: Disinfect the tap.
            - cook
        caption: Small jobs done at once stop dirt and bacteria spreading.
      - type: example
        heading: Following the schedule
        situation: Ellie works in a care home kitchen in Norwich. The schedule says that the late assistant must do the fridge handles every evening, with sanitiser, in two stages.
        steps:
          - Ellie is the late assistant today, so this is her job.
          - She sprays the handles and wipes off the dirt with a paper towel. She throws it away.
          - She sprays again and waits for the contact time.
          - She dries the handles with a new paper towel. Then she signs the schedule.
        result: The schedule told Ellie what, when, how and who. Her signature shows that the job was done.
      - type: question
        questionIds: [q6, q7, q8, q9]
      - type: recap
        points:
          - Clear spills and dirty tools straight away.
          - Disinfect whatever food or hands touch.
          - Use single-use cloths, and let dishes dry in the air.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each cleaning term to its meaning.
    pairs:
      - left: Detergent
        right: Only removes grease and dirt
      - left: Disinfectant
        right: Only reduces bacteria to a safe level
      - left: Sanitiser
        right: Both cleans and disinfects
      - left: Contact time
        right: How long a product must stay on
    explanation: Detergent cleans. Disinfectant kills bacteria. Sanitiser does both, if it stays on for its contact time.
    hints:
      - Three of these are products. One is an instruction on a label.
      - Recall which product is used at each of the two stages.
      - Washing-up liquid is a detergent. A sanitiser is two products in one.
  - id: q2
    type: order
    difficulty: 2
    prompt: A worktop is greasy and covered in crumbs. Put the steps for making it safe in order.
    items:
      - Remove the crumbs
      - Wash with hot water and detergent
      - Rinse off the detergent
      - Apply disinfectant and wait
      - Let the worktop dry
    explanation: Disinfectant only works on a clean surface, so crumbs, grease and detergent must be removed first.
    hints:
      - Start with the biggest pieces of dirt.
      - Finish the cleaning stage before you start to kill bacteria.
      - Rinsing comes between the two products.
  - id: q3
    type: number
    difficulty: 3
    prompt: A sanitiser's label says to use 20 ml for every 2 litres of water. Your bucket holds 6 litres of water. How much sanitiser do you need?
    answer: 60
    unit: ml
    sum: 6 / 2 * 20
    mistakes:
      - value: 120
        feedback: That is 20 ml for every litre. The label says every 2 litres.
      - value: 20
        feedback: That is enough for only 2 litres. The mixture would be too weak.
    scaffold:
      diagram:
        kind: barModel
        title: Water in the bucket
        bars:
          - label: Needs 20 ml
            parts:
              - size: 2
                label: 2 litres
                tone: good
          - label: Your bucket
            parts:
              - size: 2
                label: 2 litres
                tone: cool
              - size: 2
                label: 2 litres
                tone: cool
              - size: 2
                label: 2 litres
                tone: cool
      steps:
        - Count the 2-litre parts in your bucket.
        - Each part needs 20 ml.
        - Multiply the number of parts by 20.
    explanation: 6 ÷ 2 = 3, so you need three measures. 3 × 20 = 60 ml.
    hints:
      - Check how much water one measure is for.
      - Find how many lots of 2 litres you have. Multiply by the measure.
      - You need three measures of 20 ml.
  - id: q4
    type: chooseOne
    difficulty: 2
    prompt: Kai sprays disinfectant on a clean board and wipes it off at once. What is wrong with this?
    options:
      - text: It had no time to kill the bacteria
        right: true
      - text: It should go on before the cleaning
        feedback: Disinfectant only works on a surface that is already clean.
      - text: It should be mixed with a detergent
        feedback: Never mix products. Use them one after the other.
      - text: It is not needed on a clean board
        feedback: A board that looks clean can still carry bacteria.
    explanation: A disinfectant must stay on the surface for the contact time on its label.
    hints:
      - Kai used the right product on the right surface.
      - Recall the two instructions to read on the label.
      - Look at the words "at once".
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: Why must you clean a surface before you disinfect it?
    options:
      - text: Detergent kills most of the bacteria first
        feedback: Detergent removes dirt. It does not kill bacteria.
      - text: Disinfectant needs a warm surface to work
        feedback: It needs a clean surface, not a warm one.
      - text: Grease stops disinfectant from working
        right: true
      - text: Cleaning shortens the contact time
        feedback: You still need the full contact time on the label.
    explanation: Grease and dirt cover bacteria, so the disinfectant cannot reach them.
    hints:
      - Think about where the bacteria are on a dirty surface.
      - Ask what the disinfectant must touch in order to work.
      - Dirt acts as a cover.
  - id: q6
    type: chooseOne
    difficulty: 1
    prompt: What does "clean as you go" mean?
    options:
      - text: Clean everything just before you go home
        feedback: Bacteria would have the whole shift to spread.
      - text: Clear up each mess as soon as it happens
        right: true
      - text: Wipe each surface that you walk past
        feedback: One cloth used everywhere would spread bacteria.
      - text: Clean only when the schedule says so
        feedback: Spills cannot wait for the schedule.
    explanation: Clearing spills and dirty tools straight away gives bacteria no time to spread.
    hints:
      - This phrase is about when you clean.
      - Ask which habit leaves dirt in place for the shortest time.
      - Cleaning is part of every job, all through the day.
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: Which of these need disinfecting as well as cleaning every day? Choose all that apply.
    options:
      - text: The fridge handle
        right: true
      - text: The storeroom floor
        feedback: Food and hands should not touch the floor, so cleaning is usually enough.
      - text: The blade of the ham slicer
        right: true
      - text: The taps on the hand basin
        right: true
      - text: The kitchen window
        feedback: Food does not touch the glass, and hands rarely do.
    explanation: Disinfect surfaces that food touches and surfaces that hands touch often.
    hints:
      - Think about how bacteria could reach a meal.
      - For each item, ask whether food or hands touch it.
      - One touches food. Two are touched by hands all day.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: The kitchen needs plates quickly. A porter stops the dishwasher halfway through its cycle. The plates look clean. What is the problem?
    options:
      - text: They will be too wet to stack neatly
        feedback: Wet plates can dry in the air. The real problem cannot be seen.
      - text: They need a polish with a tea towel
        feedback: A tea towel can add bacteria. It cannot kill them.
      - text: They will cool the food too quickly
        feedback: The danger is what may still be alive on the plates.
      - text: They may not have been fully disinfected
        right: true
    explanation: A dishwasher needs its full cycle to kill bacteria with heat. Plates that look clean may still be unsafe.
    hints:
      - A dishwasher does two jobs.
      - Ask which job you cannot check by looking.
      - The plates missed some of the heat.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: A schedule says, "Ice machine. Every Monday. Empty it, then clean and disinfect it." The job is often missed. What does the schedule leave out?
    options:
      - text: Who must do the job
        right: true
      - text: When to do the job
        feedback: It says every Monday.
      - text: How to do the job
        feedback: It says to empty, clean and disinfect.
      - text: What needs cleaning
        feedback: It names the ice machine.
    explanation: A schedule says what, when, how and who. With no name or role, each person expects someone else to do it.
    hints:
      - A schedule answers four questions.
      - Match each sentence in this schedule to one of the questions.
      - Imagine the team on Monday. Nobody thinks that it is their job.

  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What does a detergent do?
    options:
      - Removes grease and dirt
      - Reduces bacteria to a safe level: A disinfectant does that.
      - Destroys spores: Spores survive it.
      - Keeps pests away: It is not a pest control.
    explanation: Detergent lifts grease and dirt. It does not kill bacteria.

  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is a disinfectant's contact time?
    options:
      - How long it keeps once opened: That is its shelf life.
      - How long it must stay on the surface
      - How long you scrub: Scrubbing is part of cleaning.
      - How often it must be used: The schedule says that.
    explanation: It needs that long on the surface to work.

  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which of these most needs disinfecting as well as cleaning?
    options:
      - A ceiling: Hands and food do not touch it.
      - The dry store floor: It needs only cleaning.
      - A fridge handle
      - A window pane: It needs only cleaning.
    explanation: Disinfect whatever food or hands touch.

  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Where do you find how much water to add to a sanitiser?
    options:
      - By its smell: Smell does not show strength.
      - From the amount of foam: Foam does not show strength.
      - On the delivery note: That lists only what was sent.
      - On the maker's label
    explanation: The maker's dilution is the one that works safely.

  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: You have sprayed a greasy worktop with sanitiser and wiped the grease off. What comes next?
    options:
      - Spray again and leave it to work
      - Start preparing food: It has not been disinfected yet.
      - Polish it dry with a clean tea towel: It has not been disinfected yet.
      - Add some bleach on top: Never mix chemicals.
    explanation: The first spray cleans. The second disinfects, if it is left for its contact time.

  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is the safest way to dry washed pans?
    options:
      - Rub them with a tea towel: Cloths can spread bacteria.
      - Leave them in the air
      - Stack them wet: Trapped water helps bacteria grow.
      - Wipe them with a dishcloth: Cloths can spread bacteria.
    explanation: Air drying adds no bacteria.

  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the two stages.
    text: First use [detergent|disinfectant|polish] to remove grease. Then use [disinfectant|detergent|polish] to reduce bacteria.
    explanation: Disinfectant works only on a clean surface.
    hints:
      - Dirt goes first.
      - Germs go second.
      - Washing-up liquid is a detergent.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 1
    prompt: What does each need?
    groups:
      Clean and disinfect: [A chopping board, A fridge handle, A tap]
      Usually clean only: [A wall, A window]
    explanation: Disinfect whatever food or hands touch.
    hints:
      - Does food touch it?
      - Do hands?
      - Three need both.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A label gives a contact time of one minute. What does this mean?
    options:
      - Wipe it off within a minute: instant
      - Shake it for a minute: It is the time on the surface.
      - It lasts a minute: It is the time that it needs.
      - Leave it on for a minute
    explanation: It needs that long to work.
    hints:
      - Contact with what?
      - Killing takes time.
      - Do not wipe early.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Di scrapes off the crumbs. She washes the bench with detergent, and rinses it. [She wipes the disinfectant straight off.] She dries the bench with a clean paper towel.
    misconception: instant
    explanation: She did not allow the contact time.
    hints:
      - The order is right.
      - Think about time.
      - Read the label.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A cook sprays sanitiser once on a greasy bench, and wipes it until it shines. What is still needed?
    options:
      - A second use, to disinfect the bench
      - Nothing, as it now looks clean: shiny-safe
      - A polish with a dry tea towel: That can add bacteria.
      - A rinse with cold water: That does not disinfect.
    explanation: The first use only cleaned it.
    hints:
      - There are two stages.
      - How many were done?
      - Sanitiser is used twice.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What does a cleaning schedule say?
    options:
      - When and how
      - Who is to blame: It is a plan of work.
      - What to clean
      - Who does it
    explanation: It makes sure that nothing is missed.
    hints:
      - Think of question words.
      - It is a plan.
      - Three are right.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What is the safest way to dry pans after washing and disinfecting them?
    options:
      - text: Rub them with a tea towel
        feedback: A used tea towel puts bacteria back on them.
      - text: Leave them on a clean rack
        right: true
      - text: Stack them while they are wet
        feedback: Trapped water helps bacteria to grow.
      - text: Wipe them with the dishcloth
        feedback: A damp dishcloth often carries many bacteria.
    explanation: Drying in the air means that no cloth touches the clean pans.
    hints:
      - The pans are already safe and must stay safe.
      - Ask what could put bacteria back on them.
      - Air can do the job.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A counter is sticky with sauce. Your only product is a sanitiser spray. How should you use it?
    options:
      - text: Spray once and leave it on the sauce
        feedback: The sauce stops the sanitiser from reaching the bacteria.
      - text: Spray twice as much, then wipe it straight off
        feedback: More spray does not replace the second stage or the contact time.
      - text: Spray once, wipe and then rinse with water
        feedback: That cleans the counter but does not disinfect it.
      - text: Spray and wipe, then spray again and wait
        right: true
    explanation: The first use removes the dirt. The second disinfects, if you wait for the contact time.
    hints:
      - The counter needs two different jobs done.
      - Ask whether a product can disinfect while dirt is still there.
      - One product still means two stages.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Raw egg spills on a worktop. What is the safest thing to wipe it up with?
    options:
      - text: A sponge that is then rinsed in warm water
        feedback: Rinsing leaves bacteria in the sponge, and it then spreads them.
      - text: A tea towel that is then hung up to dry
        feedback: Drying does not remove the bacteria. The tea towel would spread them.
      - text: A single-use paper towel
        right: true
      - text: A dry oven cloth
        feedback: The oven cloth would carry bacteria to hands and plates.
    explanation: A single-use towel goes in the bin with the bacteria. Then clean and disinfect the worktop.
    hints:
      - Raw egg can carry bacteria.
      - Ask where each item will be used next.
      - Choose the one that goes straight in the bin.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: To save money, a café mixes its disinfectant with twice as much water as the label says. What is the likely result?
    options:
      - text: It leaves harmful bacteria alive on surfaces
        right: true
      - text: It works just as well if staff rub harder
        feedback: Rubbing does not make a weak mixture stronger.
      - text: It works just as well if the surfaces shine
        feedback: A shiny surface can still carry bacteria.
      - text: It acts as a detergent for grease instead
        feedback: Extra water does not turn it into a different product.
    explanation: A disinfectant is only proved to work at the dilution on its label.
    hints:
      - Think about why the label gives a dilution.
      - Ask what extra water does to the product's strength.
      - A weak mixture cannot do its job.
  - id: s5
    type: sort
    difficulty: 2
    prompt: True or false?
    groups:
      'True':
        - Disinfectant needs a clean surface
        - A dishwasher disinfects with heat
        - Dirty cloths spread bacteria
      'False': [Detergent kills bacteria, A shiny bench must be safe]
    explanation: Cleaning and disinfecting are different jobs.
    hints:
      - Recall each product's job.
      - You cannot see bacteria.
      - Three are true.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes?
    text: "[Ned stops the dishwasher early to save time.] He leaves the clean plates in the rack to dry in the air. He clears up a spill on the floor straight away. [He signs the schedule for a job that he will do later.]"
    explanation: The cycle must finish, and records must be true.
    hints:
      - Think about heat.
      - Think about honesty.
      - Air drying is good.
  - id: s7
    type: gaps
    difficulty: 1
    prompt: Complete the terms.
    text: How much water to add is the [dilution|contact time|rotation]. A product that does both stages is a [sanitiser|detergent|soap]. The safest cloths are [single-use|damp|shared].
    explanation: Follow the label, and keep cloths clean.
    hints:
      - It makes it weaker.
      - It cleans and disinfects.
      - Used cloths carry germs.
  - id: s8
    type: chooseSeveral
    difficulty: 2
    prompt: Which must be disinfected as well as cleaned?
    options:
      - A knife
      - A high window: Food and hands do not touch it.
      - A door handle
      - A ceiling: Food and hands do not touch it.
      - A worktop
    explanation: Disinfect food-contact and hand-contact surfaces.
    hints:
      - Think food.
      - Think hands.
      - There are three.

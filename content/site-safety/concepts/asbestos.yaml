label: Recognise asbestos risks
summary: Know where asbestos may be, why it kills, and what to do if you suspect it.
builds: [site-safety]
requires: [workplace-safety/substances]
related: [dust, storage]
glossary:
  - word: Asbestos
    meaning: A mineral made of tiny fibres. It was used in buildings until it was banned in 1999.
  - word: Mesothelioma
    meaning: A cancer of the lining of the lungs, caused by asbestos. Say "mee-zo-thee-lee-oh-ma".
  - word: Asbestosis
    meaning: Scarring of the lungs by asbestos.
  - word: Asbestos register
    meaning: A record of where asbestos is, or may be, in a building.
  - word: Lagging
    meaning: Insulation that is wrapped round pipes and boilers.
  - word: Friable
    meaning: Easy to crumble.
  - word: ACM
    meaning: Asbestos-containing material.
misconceptions:
  - id: can-tell
    name: You can tell asbestos by looking
    repair: It is mixed into other materials and often painted. Only a laboratory test can be sure.
  - id: tidy-it
    name: It helps to clear up suspected asbestos
    repair: Sweeping or moving it spreads the fibres. Stop, keep people out and report it.
lessons:
  - id: where
    title: What it is and where it hides
    askedAs: look like, old buildings, year banned, why dangerous
    blocks:
      - type: explanation
        heading: The biggest killer at work
        text: |-
          **Asbestos** kills about **5,000 people a year** in Great Britain. It was banned in 1999. Any building that was **built or refurbished before 2000** may contain it.

          Left alone and in good condition, it is a low risk. Drilling, cutting or breaking it releases tiny **fibres**. You cannot see or smell them, and they stay in your lungs.

          They cause **asbestosis**, **lung cancer** and a cancer called **mesothelioma**. These take **15 to 60 years** to appear. Smoking raises the risk of lung cancer further.

          The three main types are white, brown and blue. All are dangerous, and you **cannot identify them by looking**. Only a laboratory can. Before work starts, ask what the **asbestos survey** or **register** shows.
        plain:
          - Asbestos kills about 5,000 people a year in Great Britain.
          - It may be in any building from before 2000.
          - Damaging it lets out fibres that you cannot see.
          - The fibres cause lung scarring and cancers, many years later.
          - White, brown and blue asbestos are all dangerous. Only a laboratory can identify them.
          - Ask about the asbestos survey before you start.
        anotherWay: Think of a wasps' nest inside a wall. Left alone, it does little harm. Drill into it, and the air fills with danger. With asbestos you see nothing and feel nothing, so you must ask first.
      - type: diagram
        diagram:
          kind: table
          title: Where it may be
          rows:
            - Place | Material
            - Roof | Cement sheets and gutters
            - Ceiling | Textured coating and tiles
            - Walls and doors | Insulating board
            - Pipes and boilers | Lagging
            - Floor | Vinyl tiles
            - Loft | Loose, fluffy filling
        caption: These often look just like materials that have no asbestos.
      - type: example
        heading: A 1970s school
        situation: Nadia is told to pull down ceiling tiles in a school that was built in 1974.
        steps:
          - She notes that it is from before 2000.
          - She asks her supervisor, "What does the asbestos survey say about this ceiling?"
          - The survey did not cover that room, so the work waits for a test.
        result: The tiles do contain asbestos. A licensed firm removes them.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Suspect asbestos in any building from before 2000.
          - Its fibres cause fatal disease many years later.
          - Ask about the survey before you start.
  - id: found
    title: If you think you have found it
    askedAs: drill into it, disturbed, find some, stop work, on my clothes, remove it, mask protect, wear a mask
    blocks:
      - type: explanation
        heading: Stop, keep out, report
        text: |-
          If you suspect asbestos, **stop work at once**. Leave it where it is, keep others out and tell your supervisor. Do not sweep up or take a sample.

          If dust is on your clothes, do not walk round the site or go home in them. Call for help. Never brush it off.

          **This lesson does not train you to work on asbestos.** That needs special training, and the riskiest work needs a licensed firm. Those workers wear disposable hooded overalls, a fit-tested mask, gloves and boots with no laces.

          There are two kinds of waste. **Fibrous** waste, such as lagging, crumbles easily and is the most dangerous. **Bonded** waste, such as cement sheet, holds its fibres until it is broken. Both are **hazardous waste**. They are double-wrapped, labelled and never put in an ordinary skip.
        plain:
          - If you think that it is asbestos, stop work.
          - Do not touch it or sweep it. Keep people out. Tell your supervisor.
          - If dust is on you, call for help. Do not brush it off or take it home.
          - Only trained people work on asbestos. They wear disposable overalls, a tested mask, gloves and boots with no laces.
          - Fibrous waste crumbles. Bonded waste is hard. Both are hazardous.
          - It is wrapped twice and labelled. It never goes in a normal skip.
        anotherWay: Treat it like a crime scene. Touch nothing, move nothing and let nobody in. Call the person in charge, and wait for the people in the white suits.
      - type: diagram
        diagram:
          kind: steps
          title: If you suspect asbestos
          steps:
            - label: Stop work
              detail: Put your tools down where they are.
            - label: Keep people out
              detail: Move clear, and warn others.
            - label: Tell your supervisor
              detail: Say if there is dust on you.
            - label: Wait
              detail: Go back only when you are told that it is safe.
        caption: You are right to stop, even if the test finds no asbestos.
      - type: example
        heading: Behind the panel
        situation: Connor takes off a bath panel in an old flat. Behind it is crumbling grey lagging.
        steps:
          - He stops, and does not touch it.
          - He leaves the room and shuts the door.
          - He phones his supervisor, and stops the plumber from going in.
        result: The fibres stay in one room, and specialists deal with them.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Stop, keep people out and report.
          - Never sweep it, sample it or put it in a skip.
          - Only trained people may work on asbestos.
questions:
  - id: q1
    type: gaps
    difficulty: 1
    prompt: Complete the facts.
    text: Asbestos may be in any building from before [2000|2010|2020]. It harms you when you [breathe in|look at|stand near] its fibres.
    explanation: It was banned in 1999. The fibres damage the lungs.
    hints:
      - Think about the age of the building.
      - The ban came at the end of the last century.
      - Think which part of the body it harms.
  - id: q2
    type: chooseSeveral
    difficulty: 2
    prompt: In a house from 1965, which could contain asbestos?
    options:
      - Pipe lagging
      - A solid copper pipe: The metal has none, though its lagging might.
      - Vinyl floor tiles
      - A textured ceiling
      - Window glass: Glass has no asbestos.
    explanation: Asbestos was mixed into many boards, coatings and tiles.
    hints:
      - Think about the age of the building.
      - It was mixed into other materials.
      - Plain glass and metal have none.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: How can anyone be sure that a board contains asbestos?
    options:
      - By a laboratory test
      - By snapping off a corner to look: That releases fibres.
      - By its colour: can-tell
      - By its smell: It has no smell.
    explanation: A trained person takes a sample for testing.
    hints:
      - Think about the age of the building.
      - The fibres are too small to see.
      - It takes a microscope.
  - id: q4
    type: tap
    difficulty: 3
    prompt: Tap the two statements that are wrong.
    text: Drilling it releases fibres into the air. [White asbestos is safe.] [No cough means that I breathed none in.] The illness can take several decades to show. Smoking adds to the risk.
    explanation: All types can kill, and you feel nothing at the time.
    hints:
      - Think about the age of the building.
      - Is any type safe?
      - When do the signs appear?
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: You uncover something that may be asbestos. What do you do first?
    options:
      - Take a piece to the office: tidy-it
      - Finish the job in a mask: Work must not go on.
      - Bag it up: tidy-it
      - Stop work
    explanation: Stopping prevents more fibres from being released.
    hints:
      - Your aim is to keep fibres out of the air.
      - Anything that disturbs it makes things worse.
      - Choose the action that touches nothing.
  - id: q6
    type: sort
    difficulty: 2
    prompt: Sort this asbestos waste.
    groups:
      Fibrous:
        - Pipe lagging
        - Loose loft filling
      Bonded:
        - A cement roof sheet
        - A vinyl floor tile
        - A cement gutter
    explanation: Fibrous waste crumbles. Bonded waste is held in a hard material.
    hints:
      - Your aim is to keep fibres out of the air.
      - Is it soft or hard?
      - Cement and vinyl bind the fibres.
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: What do trained asbestos workers wear?
    options:
      - Disposable hooded overalls
      - A scarf over the mouth: Fibres pass straight through.
      - A fit-tested mask
      - Boots with no laces
      - Their own fleece: It would carry fibres home.
    explanation: Their PPE keeps fibres out, and can be thrown away or cleaned.
    hints:
      - Your aim is to keep fibres out of the air.
      - Fibres cling to cloth and laces.
      - Nothing that holds fibres can go home.
  - id: q8
    type: tap
    difficulty: 3
    prompt: Mick drills into a board and suspects asbestos. Tap his two mistakes.
    text: He stops drilling. [He sweeps up the dust.] He warns the others to keep out of the room. He phones his supervisor. [He goes to lunch in his dusty clothes.]
    misconception: tidy-it
    explanation: Both actions spread fibres to other people.
    hints:
      - Your aim is to keep fibres out of the air.
      - Follow where the dust goes.
      - Being tidy is wrong here.
  - id: z1
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Which diseases does asbestos cause?
    options:
      - Weil's disease: That comes from rats.
      - Tetanus: That comes from dirty wounds.
      - Asbestosis
      - Mesothelioma
      - Lung cancer
    explanation: All three affect the lungs or their lining.
    hints:
      - Think about the age of the building.
      - The danger is breathing in fibres when it is disturbed.
      - You cannot tell by looking, so check the survey first.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Should you suspect asbestos in each building?
    groups:
      Suspect it:
        - A 1960s garage
        - A Victorian house, refitted in 1980
        - An office from 1995
      Very unlikely:
        - A flat built in 2015
        - A school built in 2008
    explanation: The year to remember is 2000.
    hints:
      - Think about the age of the building.
      - The danger is breathing in fibres when it is disturbed.
      - You cannot tell by looking, so check the survey first.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Which is the greatest danger?
    options:
      - Walking past a sealed asbestos panel: Sealed and left alone, it is a low risk.
      - Working under a sound cement roof: Left alone, it is a low risk.
      - Reading a warning label: That disturbs nothing.
      - Sanding an asbestos board
    explanation: The danger comes when fibres get into the air.
    hints:
      - Think about the age of the building.
      - The danger is breathing in fibres when it is disturbed.
      - You cannot tell by looking, so check the survey first.
  - id: z4
    pool: quiz
    type: order
    difficulty: 1
    prompt: You suspect asbestos. Put the actions in order.
    items:
      - Stop work
      - Move clear and warn others
      - Tell your supervisor
      - Wait until it has been checked
    explanation: Stop, keep out, report and wait.
    hints:
      - Your aim is to keep fibres out of the air.
      - Stop, keep people out and report.
      - Removal and waste are jobs for trained people.
  - id: z5
    pool: quiz
    type: gaps
    difficulty: 2
    prompt: Complete the facts about asbestos waste.
    text: It is [hazardous|general|recycled] waste. The kind that crumbles easily is [fibrous|bonded].
    explanation: Fibrous waste releases fibres most easily.
    hints:
      - Your aim is to keep fibres out of the air.
      - Stop, keep people out and report.
      - Removal and waste are jobs for trained people.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: You have had asbestos awareness training. You are asked to take down some asbestos boards. May you?
    options:
      - Yes, if it is quick: Short jobs release fibres too.
      - Yes, if you wear an FFP3 mask: A mask does not replace training.
      - No, that needs further training
      - Yes, if you soak the boards with water first: You are still not trained.
    explanation: Awareness teaches you to avoid asbestos, not to work on it.
    hints:
      - Your aim is to keep fibres out of the air.
      - Stop, keep people out and report.
      - Removal and waste are jobs for trained people.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which buildings may contain asbestos?
    options:
      - Only those built before 1900: It was used until 1999.
      - Only those with a warning sign: Much of it has no label.
      - Any built before 2000
      - Only factories: Homes and schools have it too.
    explanation: It was banned in 1999.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which part of the body does asbestos mainly harm?
    options:
      - The joints: The danger is breathing it in.
      - The eyes: The danger is breathing it in.
      - The lungs
      - The skin: The danger is breathing it in.
    explanation: Its fibres lodge in the lungs.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What shows where asbestos is in a building?
    options:
      - The accident book: That records injuries.
      - The asbestos register
      - The colour of the walls and ceilings: can-tell
      - The fire plan: That shows escape routes.
    explanation: It is based on a survey.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: When does illness from asbestos usually appear?
    options:
      - Many years later
      - After about a month: It takes far longer.
      - The next morning: It takes far longer.
      - Within minutes: You feel nothing at the time.
    explanation: It usually takes 15 to 60 years.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: You think that you have found asbestos. What should you do?
    options:
      - Break off a sample for your supervisor: tidy-it
      - Stop, warn others and report it
      - Put it in a bag: tidy-it
      - Damp it down with water and carry on: Work must stop.
    explanation: Leave it undisturbed.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What are the two kinds of asbestos waste?
    options:
      - Fibrous and bonded
      - Wet and dry: The kinds depend on how the fibres are held.
      - Natural and recycled: The kinds depend on how the fibres are held.
      - Harmful and harmless: All of it is hazardous.
    explanation: Fibrous waste crumbles. Bonded waste is hard.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Which PPE do trained workers use for asbestos?
    options:
      - Cotton overalls and a paper nuisance mask: Fibres pass through both.
      - A face visor and gloves: A visor does not filter the air.
      - Hi-vis and ear defenders: These do not protect the lungs.
      - Hooded disposable overalls and a fitted mask
    explanation: It must keep fibres out of the lungs and off the clothes.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Type the year, and choose the document.
    text: Suspect asbestos in buildings from before the year [2000]. Before work, check the asbestos [register|permit|invoice].
    explanation: The register or survey shows where it is known or presumed to be.
    hints:
      - Think about the age of the building.
      - The danger is breathing in fibres when it is disturbed.
      - You cannot tell by looking, so check the survey first.
  - id: s2
    type: match
    difficulty: 2
    prompt: Match each place to the asbestos that may be there.
    pairs:
      - A boiler pipe: Lagging
      - A garage roof: Cement sheets
      - A living room ceiling: Textured coating
      - A kitchen floor: Vinyl tiles
    explanation: Asbestos was used all through buildings.
    hints:
      - Think about the age of the building.
      - The danger is breathing in fibres when it is disturbed.
      - You cannot tell by looking, so check the survey first.
  - id: s3
    type: chooseSeveral
    difficulty: 3
    prompt: Why is asbestos so easy to overlook?
    options:
      - Its fibres are too small to see
      - It is found only in factories: It is in homes and schools too.
      - It looks like other materials
      - The illness comes years later
      - It has all been removed: A great deal is still in place.
    explanation: Nothing warns you at the time.
    hints:
      - Think about the age of the building.
      - The danger is breathing in fibres when it is disturbed.
      - You cannot tell by looking, so check the survey first.
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: You break a panel that may be asbestos. What should you do?
    options:
      - Put it in the skip: It is hazardous waste.
      - Tell your supervisor
      - Stop work
      - Keep others away
      - Sweep up the bits: tidy-it
    explanation: Leave it alone and get help.
    hints:
      - Your aim is to keep fibres out of the air.
      - Stop, keep people out and report.
      - Removal and waste are jobs for trained people.
  - id: s5
    type: gaps
    difficulty: 2
    prompt: Complete the rules for asbestos waste.
    text: Cement sheet is [bonded|fibrous] waste. Lagging is [fibrous|bonded] waste. Both must be [double-wrapped and labelled|crushed and buried|hosed and skipped].
    explanation: Both kinds are hazardous waste.
    hints:
      - Your aim is to keep fibres out of the air.
      - Stop, keep people out and report.
      - Removal and waste are jobs for trained people.
  - id: s6
    type: sort
    difficulty: 3
    prompt: Dust that may be asbestos is on your clothes. Sort these actions.
    groups:
      Right:
        - Calling for help
        - Keeping away from other people
      Wrong:
        - Brushing it off
        - Washing the clothes at home
        - Sitting in the van
    explanation: Do nothing that carries fibres elsewhere.
    hints:
      - Your aim is to keep fibres out of the air.
      - Stop, keep people out and report.
      - Removal and waste are jobs for trained people.

label: Spot hazards on a building site
summary: Know what kills and injures construction workers, and where to look for hazards.
builds: [site-safety, assess-risk]
related: [workplace-safety/risk-assessment, method-statements]
glossary:
  - word: Hazard
    meaning: Anything that could cause harm.
  - word: Fatality
    meaning: A death.
  - word: Plant
    meaning: Site machines and vehicles, such as diggers and dumpers.
  - word: Services
    meaning: The cables and pipes that carry electricity, gas, water and waste.
  - word: Obstruction
    meaning: Something that is in the way.
  - word: Housekeeping
    meaning: Keeping the work area clean and tidy.
misconceptions:
  - id: only-accidents
    name: Accidents are the only danger
    repair: Disease from dust and asbestos kills far more construction workers than accidents do.
  - id: not-mine
    name: A hazard belongs to whoever made it
    repair: Anyone can be hurt by it. Make it safe if you safely can, and report it.
lessons:
  - id: harm
    title: What harms people on site
    askedAs: biggest killer, most accidents
    blocks:
      - type: explanation
        heading: Know the big dangers
        text: |-
          A building site changes every day, and many trades work close together. More workers are killed in construction than in any other industry in Great Britain.

          **Falls from height** cause about half of those deaths. Other workers are trapped by a collapse, hit by a vehicle or object, or electrocuted.

          The most common **injuries** come from slips and trips, falls, and lifting and carrying.

          **Illness** kills far more than accidents do. Dust and asbestos cause diseases that appear years later.

          Harm costs a worker pain and wages, and their family suffers too. The firm faces delays, fines, higher insurance and lost contracts. **New starters** are at extra risk, because they do not know the site yet.
        plain:
          - Falls from height cause about half of the deaths in site accidents.
          - Collapses, vehicles, falling objects and electricity also kill.
          - Slips, trips and lifting cause many injuries.
          - Disease from dust and asbestos kills more people than accidents.
          - An accident harms the worker, their family and the firm.
          - You are at extra risk when you are new to a site.
        anotherWay: Think of three clocks. A fall harms you in a second. Poor lifting harms you over months. Dust harms you over years. You need to guard against all three, though only the first looks frightening.
      - type: diagram
        diagram:
          kind: comparison
          title: Three kinds of harm
          columns:
            - heading: Sudden deaths
              tone: danger
              points:
                - Falls from height
                - Collapses
                - Vehicles and objects
                - Electricity
            - heading: Common injuries
              tone: caution
              points:
                - Slips and trips
                - Lifting and carrying
                - Cuts from tools
            - heading: Slow illness
              tone: cool
              points:
                - Lung disease
                - Deafness
                - Skin disease
        caption: Nearly all of this harm can be prevented.
      - type: example
        heading: One broken ankle
        situation: Craig trips over some offcuts and breaks his ankle.
        steps:
          - He is off work for ten weeks, and falls behind with his rent.
          - His partner takes unpaid leave to help him.
          - His team is short of a worker, so the job runs late.
          - The firm pays compensation, and its insurance goes up.
        result: Clearing the offcuts would have taken two minutes.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Falls from height cause the most deaths in site accidents.
          - Slips, trips and lifting cause many injuries.
          - Slow illness kills even more people than accidents.
  - id: look
    title: Where to look
    askedAs: spot dangers, tidy
    blocks:
      - type: explanation
        heading: Look down, around and up
        text: |-
          A **hazard** is anything that could cause harm. Before you start a job, stop and look.

          - **Down:** look for holes, mud, leads and nails.
          - **Around:** look for machines, leaning stacks and other people's work.
          - **Up:** look for power lines, lifted loads and people working above you.

          On site, machines and vehicles are called **plant**. Cables and pipes are called **services**.

          A tidy site has fewer trips, fires and rats. **Clear up as you go.** Take the nails out of waste timber, or hammer them flat.

          If you can fix a hazard safely, do it. If not, **keep people away and tell your supervisor**. It does not matter who caused it.
        plain:
          - A hazard is anything that could cause harm.
          - Look down for holes, leads and nails.
          - Look around for machines and stacks. Look up for power lines and loads.
          - Plant means site machines. Services means cables and pipes.
          - Tidy up while you work.
          - Fix a simple hazard. For others, keep people away and tell your supervisor.
        anotherWay: You look both ways before you cross a road, even one that you know. A site needs the same habit, in three directions. The path that was clear yesterday may have a trench in it today.
      - type: diagram
        diagram:
          kind: table
          title: Seven sources of hazards
          rows:
            - Source | Example
            - Materials | Sharp, heavy or harmful to skin
            - Equipment | A damaged tool
            - Obstructions | A lead across a walkway
            - Storage | A stack that could fall
            - Services | A buried cable
            - Waste | Nails, or rubbish that can burn
            - Work activities | Sparks, dust and noise
        caption: Some exams call materials "resources".
      - type: example
        heading: The walk to plot six
        situation: Shona is on her way to her first job of the day.
        steps:
          - She looks down and sees a loose strap on the path. She puts it in the skip.
          - She looks around and sees that a fence by a trench has blown over.
          - She stays back from the edge, warns others and phones her supervisor.
        result: She fixed the simple hazard, and got help with the serious one.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Look down, around and up before you start.
          - Clear up as you go.
          - Fix it if it is safe to. If not, guard it and report it.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: Which kind of accident kills the most construction workers?
    options:
      - Falls from height
      - Electric shocks: These kill, but far less often.
      - Cuts from tools: These are common, but rarely kill.
      - Fires: These cause few of the deaths.
    explanation: Falls cause about half of the deaths in construction accidents.
    hints:
      - Some things kill, some injure and some cause slow illness.
      - One cause is as big as all the rest together.
      - Think of roofs, ladders and scaffolds.
  - id: q2
    type: sort
    difficulty: 2
    prompt: Does each cause harm suddenly or slowly?
    groups:
      Suddenly:
        - A trench collapsing
        - A reversing lorry
        - A live cable
      Slowly:
        - Breathing dust
        - Daily loud noise
    explanation: Slow harm is easy to miss, because nothing seems to happen.
    hints:
      - Some things kill, some injure and some cause slow illness.
      - Would you know at once that you were hurt?
      - Lungs and ears are damaged over years.
  - id: q3
    type: chooseSeveral
    difficulty: 2
    prompt: What can an accident cost a firm?
    options:
      - Lost contracts
      - Delays
      - Higher insurance
      - Nothing, if the worker was careless: The firm still loses time, and may be prosecuted.
    explanation: Accidents cost time, money and trust.
    hints:
      - Some things kill, some injure and some cause slow illness.
      - Think back to Craig's ankle.
      - Would a client hire a firm with many accidents?
  - id: q4
    type: tap
    difficulty: 3
    prompt: Tap the two statements that are wrong.
    text: '[Accidents kill more builders than disease does.] Slips and trips cause many of the injuries on sites. A site changes from day to day. [New starters are the safest people on site.] An injury affects a whole family.'
    explanation: Disease kills far more. New starters are at extra risk.
    hints:
      - Some things kill, some injure and some cause slow illness.
      - Remember the harm that takes years.
      - Who knows least about the site?
  - id: q5
    type: hazards
    difficulty: 1
    prompt: Find three hazards on this site.
    backdrop: site
    hazards: [hole, plank-with-nails, boxes-leaning]
    safe: [hole-fenced, worker, sign-hard-hat, boxes]
    explanation: The open hole, the nails and the leaning stack could each injure someone.
    hints:
      - Look down, look around and look up.
      - Start with the ground.
      - Compare the two holes, and the two stacks.
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each hazard to its source.
    pairs:
      - A buried gas pipe: Services
      - Bricks stacked too high: Storage
      - A hose across the stairs: Obstructions
      - A hammer with a loose head: Equipment
      - A heap of old packaging: Waste
    explanation: Going through the sources helps you to miss nothing.
    hints:
      - Look down, look around and look up.
      - Services are pipes and cables.
      - An obstruction is in your way.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: When should you clear up your waste?
    options:
      - As you work
      - When an inspector is due: It is a hazard every day.
      - Never, as others are paid to do it: Everyone keeps their own area tidy.
      - At the end of the week: It is a hazard all week.
    explanation: Waste is a hazard from the moment that it lands.
    hints:
      - Look down, look around and look up.
      - When could someone trip on it?
      - Choose the one that leaves it for the least time.
  - id: q8
    type: sort
    difficulty: 3
    prompt: You are a new labourer. What do you do about each hazard?
    groups:
      Fix it yourself:
        - An empty bag on the path
        - A shovel lying in a doorway
      Keep clear and report:
        - A smell of gas
        - A wall that is leaning
        - A cable with bare wires
    explanation: Fix only what you can fix safely.
    hints:
      - Look down, look around and look up.
      - Could it hurt you while you fixed it?
      - Gas, electricity and walls need experts.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the facts.
    text: A fatality is a [death|delay|fine]. On sites, the main cause is [a fall|a fire|noise].
    explanation: Falls from height are the main cause of fatal accidents.
    hints:
      - Some things kill, some injure and some cause slow illness.
      - Falls from height cause the most deaths in accidents.
      - The harm spreads to families, workmates and the firm.
  - id: z2
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each cause to its usual harm.
    pairs:
      - Dust: Lung disease
      - Heavy lifting: Back injury
      - Loud tools: Deafness
      - A live cable: Shock and burns
    explanation: Sites can harm both safety and health.
    hints:
      - Some things kill, some injure and some cause slow illness.
      - Falls from height cause the most deaths in accidents.
      - The harm spreads to families, workmates and the firm.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Why is a skilled bricklayer at extra risk in his first week on a site?
    options:
      - Safety law does not cover him yet: It covers him from the first minute.
      - He has forgotten his trade: His skill is the same. The site is new.
      - He may not wear a hard hat yet: He wears one from the start.
      - He does not know the site's hazards yet
    explanation: Every site has its own layout, traffic and dangers.
    hints:
      - Some things kill, some injure and some cause slow illness.
      - Falls from height cause the most deaths in accidents.
      - The harm spreads to families, workmates and the firm.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the site words.
    text: Diggers and dumpers are called [plant|services|stock]. Cables and pipes are called [services|plant|storage].
    explanation: You will hear both words every day.
    hints:
      - Look down, look around and look up.
      - Think of materials, equipment, routes, stacks, services, waste and other people's work.
      - Make it safe if you safely can. Then report it.
  - id: z5
    pool: quiz
    type: hazards
    difficulty: 2
    prompt: Find the two hazards here.
    backdrop: site
    hazards: [drill-damaged, cable-trailing]
    safe: [cable-covered, worker, boxes, first-aid-kit]
    explanation: The drill has bare wires, and the loose cable could trip someone.
    hints:
      - Look down, look around and look up.
      - Think of materials, equipment, routes, stacks, services, waste and other people's work.
      - Make it safe if you safely can. Then report it.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Another firm has left a board with nails sticking up on a walkway. What do you do?
    options:
      - Cover it with a sheet: That hides the nails.
      - Step over it carefully: The next person may not see it.
      - Leave it for that firm: not-mine
      - Move it safely, and report it
    explanation: A hazard is everyone's concern, whoever left it.
    hints:
      - Look down, look around and look up.
      - Think of materials, equipment, routes, stacks, services, waste and other people's work.
      - Make it safe if you safely can. Then report it.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is the main cause of fatal accidents in construction?
    options:
      - Contact with electricity: This causes far fewer deaths.
      - Lifting heavy loads: This causes injuries, but rarely deaths.
      - Falling from height
      - Fire: This causes few deaths.
    explanation: Falls cause about half of them.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which is a common cause of non-fatal injuries on site?
    options:
      - Drowning: This is rare.
      - Slips and trips
      - Lightning: This is very rare.
      - Gas explosions: These are rare.
    explanation: Untidy and uneven ground injures many workers.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: What is a likely result for a firm with a poor safety record?
    options:
      - It has fewer inspections: It is likely to have more.
      - Its insurance gets cheaper: Insurance costs more.
      - It wins less work
      - Its jobs finish sooner: Accidents cause delays.
    explanation: Clients avoid firms that have many accidents.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: On a site, what are "services"?
    options:
      - Diggers and dumpers: Those are plant.
      - Cables and pipes
      - Toilets and canteens: Those are welfare facilities.
      - Deliveries: Those bring materials.
    explanation: Services carry electricity, gas, water and waste.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is the main risk from materials left on a walkway?
    options:
      - They may be hard to count: That is not a safety risk.
      - People may trip
      - They may get wet: That does not injure anyone.
      - They may be stolen: That is not a safety risk.
    explanation: Obstructions cause trips and block escape.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is the main risk from a badly built stack of blocks?
    options:
      - It could catch fire: Blocks do not burn.
      - It could give off fumes: Blocks give off none.
      - It could collapse onto someone
      - It could attract rats: Food waste does that.
    explanation: Falling materials can crush people.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: You find a hazard that you cannot make safe. What should you do?
    options:
      - Carry on, and mention it at your next break: Someone could be hurt first.
      - Try to fix it anyway: You could be hurt.
      - Leave it to whoever caused it: not-mine
      - Keep others away and tell your supervisor
    explanation: Guard it and report it at once.
sealedQuestions:
  - id: s1
    type: chooseSeveral
    difficulty: 1
    prompt: Which are among the main causes of death in site accidents?
    options:
      - Being trapped by a collapse
      - Blisters: These are minor injuries.
      - Splinters: These are minor injuries.
      - Falls from height
      - Being hit by a vehicle
    explanation: Falls, collapses and vehicles are all big killers.
    hints:
      - Some things kill, some injure and some cause slow illness.
      - Falls from height cause the most deaths in accidents.
      - The harm spreads to families, workmates and the firm.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Who bears each cost of an accident?
    groups:
      The injured worker:
        - Pain
        - Lost wages
        - Giving up a sport
      The firm:
        - A higher insurance bill
        - Losing a contract
    explanation: Everyone loses when an accident is not prevented.
    hints:
      - Some things kill, some injure and some cause slow illness.
      - Falls from height cause the most deaths in accidents.
      - The harm spreads to families, workmates and the firm.
  - id: s3
    type: gaps
    difficulty: 3
    prompt: Complete the picture of harm in construction.
    text: Most work-related deaths come from [disease|accidents|fires]. Many everyday injuries come from [slips and trips|explosions|lightning]. Risk is highest for people who are [new to a site|well trained|supervised].
    misconception: only-accidents
    explanation: Slow disease is the biggest killer, and new starters need extra care.
    hints:
      - Some things kill, some injure and some cause slow illness.
      - Falls from height cause the most deaths in accidents.
      - The harm spreads to families, workmates and the firm.
  - id: s4
    type: hazards
    difficulty: 1
    prompt: Find three hazards in this yard.
    backdrop: site
    hazards: [drum-leaking, bin-overflowing, plank-with-nails]
    safe: [hole-fenced, boxes, worker, sign-first-aid]
    explanation: The drum is leaking, waste is piling up and the nails could pierce a foot.
    hints:
      - Look down, look around and look up.
      - Think of materials, equipment, routes, stacks, services, waste and other people's work.
      - Make it safe if you safely can. Then report it.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each hazard to its main risk.
    pairs:
      - An overhead power line: Electric shock
      - A pile of dry packaging: Fire
      - A lead across a path: A trip
      - A leaning stack of blocks: Being crushed
    explanation: Each source of hazard has its own kind of harm.
    hints:
      - Look down, look around and look up.
      - Think of materials, equipment, routes, stacks, services, waste and other people's work.
      - Make it safe if you safely can. Then report it.
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: What does good housekeeping reduce?
    options:
      - Fires
      - Trips
      - The need for training: Everyone still needs training.
      - Rats
      - Noise from plant: Tidying does not make machines quieter.
    explanation: Waste trips people, burns and attracts pests.
    hints:
      - Look down, look around and look up.
      - Think of materials, equipment, routes, stacks, services, waste and other people's work.
      - Make it safe if you safely can. Then report it.

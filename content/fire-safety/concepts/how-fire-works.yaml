label: Explain how fire starts and spreads
summary: Know the three things that a fire needs, how it travels and why smoke kills.
builds: [fire-safety]
related: [prevention, extinguishers]
glossary:
  - word: Fuel
    meaning: Anything that can burn.
  - word: Ignition source
    meaning: Anything hot enough to start a fire, such as a spark or a flame.
  - word: Flammable
    meaning: Catches fire easily.
  - word: Convection
    meaning: Heat rising in hot air and smoke.
  - word: Conduction
    meaning: Heat moving through a solid, such as metal.
  - word: Radiation
    meaning: Heat crossing a gap as rays.
  - word: Carbon monoxide
    meaning: A poisonous gas in smoke. It has no colour and no smell.
  - word: Flashover
    meaning: The moment when a room is so hot that everything in it catches fire.
  - word: Backdraught
    meaning: A sudden burst of flame when air reaches a fire that was short of oxygen.
  - word: Combustible
    meaning: Able to burn.
misconceptions:
  - id: needs-flame
    name: Only a flame can start a fire
    repair: Any strong heat can start a fire. A hot surface or a spark is enough, and heat can cross a gap.
  - id: flames-kill
    name: Flames are the main danger
    repair: Smoke kills more people than flames do. It is poisonous, and it reaches you first.
  - id: out-is-safe
    name: A building is safe once the flames are out
    repair: Fumes, weak floors and hidden heat remain. Stay out until the fire service says that it is safe.
lessons:
  - id: triangle
    title: The fire triangle
    askedAs: three things, needs, starts
    blocks:
      - type: explanation
        heading: A fire needs three things
        text: |-
          A fire starts only when three things meet. They are called the **fire triangle**.

          - **Heat** starts it. A flame, a spark or a hot surface will do. This is an **ignition source**.
          - **Fuel** is what burns. It can be a solid, a liquid or a gas.
          - **Oxygen** feeds it. It comes from the air. An oxygen cylinder makes a fire much fiercer.

          Take away any one, and the fire goes out. **Cooling** removes heat. **Smothering** removes oxygen. **Starving** removes fuel.

          You cannot take the air out of a workplace. So the way to prevent fire is to **keep heat and fuel apart**.
        plain:
          - A fire needs heat, fuel and oxygen.
          - Heat can come from a flame, a spark or a hot surface.
          - Fuel is anything that burns. Oxygen is in the air.
          - Cooling takes away heat. Smothering takes away oxygen. Starving takes away fuel.
          - To prevent a fire, keep hot things away from things that burn.
        anotherWay: Think of a stool with three legs. Take away any leg and it falls. A candle is the same. Wet the wick, cover it with a jar, or let the wax run out. Each one stops the flame.
      - type: diagram
        diagram:
          kind: comparison
          title: The three sides at work
          columns:
            - heading: Heat
              tone: danger
              points:
                - Heaters and cookers
                - Faulty wiring
                - Sparks
                - Cigarettes
            - heading: Fuel
              tone: caution
              points:
                - Paper and cardboard
                - Wood and cloth
                - Oil and petrol
                - Gas and aerosols
            - heading: Oxygen
              tone: cool
              points:
                - The air
                - Draughts from open doors
                - Oxygen cylinders
        caption: Most rooms hold all three. A fire starts when they meet.
      - type: example
        heading: The stockroom heater
        situation: Priya finds empty boxes pushed against an electric heater in a shop stockroom.
        steps:
          - She looks for heat. The heater is on.
          - She looks for fuel. The cardboard is touching it.
          - Oxygen is in the air, so all three sides are there.
          - She turns off the heater and takes the boxes out.
        result: There was no flame, but a fire could have started. Priya separated the heat from the fuel.
      - type: task
        heading: Find the triangle
        instruction: Look round the room that you are in. Find one thing that gets hot. What is the nearest thing to it that could burn? Just look. Do not touch.
        lookFor:
          - You named a source of heat.
          - You named a fuel, and saw how close it is.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - A fire needs heat, fuel and oxygen.
          - Cooling, smothering or starving puts it out.
          - Prevent fire by keeping heat and fuel apart.
  - id: spread
    title: How fire and smoke spread
    askedAs: smoke kills, how fast, crawl
    blocks:
      - type: explanation
        heading: Heat travels in three ways
        text: |-
          A small fire can fill a room in a few minutes. It spreads by touching more fuel, and its heat travels too.

          - **Convection:** hot smoke rises, then spreads under ceilings and up stairs.
          - **Conduction:** heat moves through a solid, such as a metal pipe.
          - **Radiation:** heat crosses a gap, as it does from a grill.

          **Smoke kills more people than flames do.** It hides the way out. It also holds **carbon monoxide**, a poison that you cannot see or smell. A few breaths of thick smoke can make you collapse. The cleanest air is near the floor.

          After a fire, there can still be fumes, weak floors, damaged wiring and hidden heat. Stay out until the fire service says that it is safe.
        plain:
          - Hot smoke rises. This is convection.
          - Heat moves through metal. This is conduction.
          - Heat crosses gaps. This is radiation.
          - Smoke is poisonous and hides the exits. It kills more people than flames do.
          - The cleanest air is near the floor.
          - A building is still dangerous after a fire. Wait for the fire service.
        anotherWay: 'Picture a pan on a hob. Steam rises from it: convection. The metal handle gets hot: conduction. Your hand feels warm beside the ring: radiation. A fire moves through a building in the same three ways.'
      - type: diagram
        diagram:
          kind: steps
          title: How smoke fills a building
          steps:
            - label: It rises
              detail: Hot smoke goes straight up to the ceiling.
            - label: It spreads sideways
              detail: It runs along the ceiling and through open doors.
            - label: It climbs
              detail: Stairs and lift shafts act like chimneys.
            - label: It sinks
              detail: The layer gets deeper, until it reaches your face.
        caption: A closed door slows the smoke down.
      - type: example
        heading: Two floors above the fire
        situation: A bin catches fire on the ground floor of an office. The door to the stairs has been left open.
        steps:
          - The smoke rises to the ceiling and flows through the door.
          - It climbs the stairs by convection.
          - People on the second floor find their way out full of smoke.
        result: The flames never left one room. The smoke put the whole building in danger.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Heat spreads by convection, conduction and radiation.
          - Smoke is the main killer. The cleanest air is low down.
          - Stay out after a fire until the fire service says that it is safe.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: Which things make up the fire triangle?
    options:
      - Heat
      - Smoke: A fire makes smoke. It does not need it.
      - Carbon dioxide: This gas puts fires out.
      - Oxygen
      - Fuel
    explanation: A fire needs heat, fuel and oxygen at the same time.
    hints:
      - Picture the three sides of the fire triangle.
      - Leave out anything that a fire makes.
      - One starts it, one burns and one is in the air.
  - id: q2
    type: sort
    difficulty: 1
    prompt: Is each thing a source of heat or a fuel?
    groups:
      Heat:
        - A spark
        - A hot lamp
        - An overheating plug
      Fuel:
        - Cardboard
        - Petrol
        - Curtains
    explanation: Sparks and hot surfaces start fires. Cardboard, petrol and cloth burn.
    hints:
      - Picture the three sides of the fire triangle.
      - Ask whether it starts a fire or feeds one.
      - A fuel is anything that can burn.
  - id: q3
    type: match
    difficulty: 2
    prompt: Match each action to how it stops a fire.
    pairs:
      - Spraying water on burning wood: Cooling
      - Covering flames with a fire blanket: Smothering
      - Turning off the gas supply: Starving
    explanation: Water removes heat. A blanket keeps out oxygen. Turning off the gas removes the fuel.
    hints:
      - Picture the three sides of the fire triangle.
      - Ask which side each action takes away.
      - Smothering keeps air out. Starving stops the fuel.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A coat hangs just above an electric heater. There is no flame in the room. Could a fire start?
    options:
      - No, because a fire needs a flame to start it: needs-flame
      - Yes, because a hot surface can light cloth
      - No, because cloth does not count as a fuel: Anything that burns is a fuel.
      - Yes, but only if a window has been left open: The room already has plenty of oxygen.
    explanation: The heater gives heat, the coat is fuel and the air gives oxygen.
    hints:
      - Picture the three sides of the fire triangle.
      - Check the sides one at a time.
      - A flame is only one kind of heat.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: What kills the most people in building fires?
    options:
      - Jumping from windows: This causes few of the deaths.
      - Breathing in smoke
      - Falling ceilings: This happens, but far less often.
      - Burns from the flames: flames-kill
    explanation: Smoke is poisonous, and it travels ahead of the flames.
    hints:
      - Think about where heat and smoke go.
      - Ask what reaches people first.
      - It can harm someone two floors above the fire.
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each event to the way that heat travels.
    pairs:
      - Hot smoke climbs a staircase: Convection
      - A steel pipe carries heat through a wall: Conduction
      - A fence scorches across a gap from a bonfire: Radiation
    explanation: Convection is rising gas. Conduction is through a solid. Radiation crosses a gap.
    hints:
      - Think about where heat and smoke go.
      - Remember the steam, the handle and the warm ring on a hob.
      - Metal conducts heat.
  - id: q7
    type: gaps
    difficulty: 2
    prompt: Complete the facts about smoke.
    text: Hot smoke [rises|sinks|stays still] first, so the cleanest air is near the [floor|ceiling|lights]. Smoke holds a poison called carbon [monoxide|fibre|steel].
    explanation: Smoke fills a room from the top down. Carbon monoxide has no smell.
    hints:
      - Think about where heat and smoke go.
      - Think of smoke from a bonfire.
      - A room fills from the top down.
  - id: q8
    type: chooseSeveral
    difficulty: 3
    prompt: A fire in a storeroom has just been put out. Which dangers could remain?
    options:
      - A weakened floor
      - Poisonous fumes
      - Hidden heat that starts the fire again
      - None, once the flames have gone: out-is-safe
    explanation: Fumes, damage and hidden heat all last longer than the flames.
    hints:
      - Think about where heat and smoke go.
      - Think about the air, the building and the embers.
      - More than two of these are real dangers.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the rule.
    text: To prevent fire, keep sources of [heat|air|water] away from any [fuel|metal|oxygen].
    explanation: Air is everywhere, so you separate heat from fuel.
    hints:
      - Picture the three sides of the fire triangle.
      - Fuel is what burns. Heat starts it. Oxygen feeds it.
      - Take away any one side, and the fire stops.
  - id: z2
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Tap the two fuels.
    text: Sparks from a grinder land near some [sawdust] and a puddle of [petrol] on the concrete.
    explanation: Sawdust and petrol burn. The sparks are the heat.
    hints:
      - Picture the three sides of the fire triangle.
      - Fuel is what burns. Heat starts it. Oxygen feeds it.
      - Take away any one side, and the fire stops.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: An oxygen cylinder leaks in a care home bedroom. Why is this a fire danger?
    options:
      - Things will burn far more fiercely
      - The oxygen is a fuel, just like petrol: Oxygen feeds a fire, but it is not the fuel.
      - The oxygen will turn into thick smoke: Smoke comes from fuel that is burning.
      - The oxygen will heat up the room: Oxygen is not a source of heat.
    explanation: Extra oxygen makes things catch fire easily and burn much faster.
    hints:
      - Picture the three sides of the fire triangle.
      - Fuel is what burns. Heat starts it. Oxygen feeds it.
      - Take away any one side, and the fire stops.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Why is smoke so dangerous?
    options:
      - It travels ahead of the flames
      - It stays in the room where it starts: Smoke spreads through any gap.
      - It fills a room from the floor up: It fills a room from the ceiling down.
      - It hides the way out
      - It is poisonous
    explanation: Smoke moves fast, blinds you and poisons you.
    hints:
      - Think about where heat and smoke go.
      - Hot smoke rises. Heat also moves through metal and across gaps.
      - Smoke is poisonous, and some dangers stay after the flames are out.
  - id: z5
    pool: quiz
    type: order
    difficulty: 2
    prompt: A fire starts in a closed room. Put what the smoke does in order.
    items:
      - It rises from the fire
      - It spreads across the ceiling
      - It sinks to head height
      - It reaches the floor
    explanation: Smoke fills a room from the top down.
    hints:
      - Think about where heat and smoke go.
      - Hot smoke rises. Heat also moves through metal and across gaps.
      - Smoke is poisonous, and some dangers stay after the flames are out.
  - id: z6
    pool: quiz
    type: gaps
    difficulty: 3
    prompt: A metal beam runs from a burning room into the next one. Boxes that touch it catch fire.
    text: The heat moved through a [solid|gas|gap]. This is called [conduction|convection|radiation].
    explanation: Metal conducts heat, even through a wall.
    hints:
      - Think about where heat and smoke go.
      - Hot smoke rises. Heat also moves through metal and across gaps.
      - Smoke is poisonous, and some dangers stay after the flames are out.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: A fire needs heat and fuel. What else does it need?
    options:
      - Nitrogen: Nitrogen does not feed a fire.
      - Carbon dioxide: This puts fires out.
      - Thick smoke: A fire makes smoke.
      - Oxygen
    explanation: Heat, fuel and oxygen make the fire triangle.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which of these is an ignition source?
    options:
      - An open window: This lets in oxygen.
      - A can of white spirit: This is a fuel.
      - A spark from a tool
      - A stack of paper: Paper is a fuel.
    explanation: An ignition source gives the heat that starts a fire.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: A lid is put over a small fire, and it goes out. What is this called?
    options:
      - Cooling: Cooling removes the heat.
      - Starving: Starving removes the fuel.
      - Smothering
      - Ventilating: That would let more air in.
    explanation: The lid keeps out oxygen.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which action starves a fire?
    options:
      - Using a fire blanket: That smothers it.
      - Spraying it with water: That cools it.
      - Opening a window: That feeds it with oxygen.
      - Shutting off its gas supply
    explanation: Starving means taking away the fuel.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Where is the cleanest air in a smoky room?
    options:
      - Near the floor
      - Near the ceiling: Smoke gathers there first.
      - Beside the light fittings: Smoke gathers high up.
      - At head height: Smoke soon sinks to this level.
    explanation: Hot smoke rises, so the air is better low down.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Hot smoke carries a fire up a lift shaft. What is this called?
    options:
      - Conduction: That is heat moving through a solid.
      - Condensation: That is steam turning to water.
      - Convection
      - Radiation: That is heat crossing a gap as rays.
    explanation: Convection is heat rising in hot gas.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which poisonous gas is found in smoke?
    options:
      - Oxygen: We need oxygen to live.
      - Helium: Fires do not make helium.
      - Water vapour: This is not a poison.
      - Carbon monoxide
    explanation: Carbon monoxide has no colour or smell.
  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A skip is burning. A shed 2 metres to the side catches fire, though no flame, spark or smoke reaches it. How did the heat travel?
    options:
      - By convection: Hot gas goes upwards.
      - By radiation
      - By conduction: Nothing solid joins them.
      - By contact: No flame touched the shed.
    explanation: Radiated heat crosses a gap.
  - id: m9
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Why must you stay out of a building after a fire is put out?
    options:
      - Floors may be weak and fumes remain
      - The alarm must be serviced first: The danger is in the building itself.
      - The carpets need time to dry: Wet carpets are not the main danger.
      - The extinguishers are empty: That is not what could harm you.
    explanation: A fire leaves poisonous air, damage and hidden heat.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: Put each thing on its side of the fire triangle.
    groups:
      Heat:
        - A welding spark
        - A hot hob
      Fuel:
        - Wooden pallets
        - Cooking oil
      Oxygen:
        - A draught of air
    explanation: Sparks and hobs give heat. Wood and oil burn. Air brings oxygen.
    hints:
      - Picture the three sides of the fire triangle.
      - Fuel is what burns. Heat starts it. Oxygen feeds it.
      - Take away any one side, and the fire stops.
  - id: s2
    type: gaps
    difficulty: 2
    prompt: Complete the three ways to put out a fire.
    text: Smothering removes the [oxygen|heat|fuel]. Starving removes the [fuel|heat|oxygen]. Cooling removes the [heat|fuel|oxygen].
    explanation: Each method takes away one side of the triangle.
    hints:
      - Picture the three sides of the fire triangle.
      - Fuel is what burns. Heat starts it. Oxygen feeds it.
      - Take away any one side, and the fire stops.
  - id: s3
    type: chooseSeveral
    difficulty: 3
    prompt: In which places are all three sides of the fire triangle together?
    options:
      - Paper piled on an overheating adaptor
      - Boxes in a cold store with no electrics: There is fuel and air, but no heat.
      - A tea towel lying on a hot grill
      - A hot lamp over a bare concrete floor: There is heat and air, but no fuel.
      - Sparks falling into a bin of rags
    explanation: Air is always there. The danger comes where heat meets fuel.
    hints:
      - Picture the three sides of the fire triangle.
      - Fuel is what burns. Heat starts it. Oxygen feeds it.
      - Take away any one side, and the fire stops.
  - id: s4
    type: match
    difficulty: 1
    prompt: Match each word to its meaning.
    pairs:
      - Convection: Heat rising in hot gas
      - Conduction: Heat moving through a solid
      - Radiation: Heat crossing a gap as rays
      - Carbon monoxide: A poison in smoke
    explanation: Heat travels in three ways, and smoke carries poison with it.
    hints:
      - Think about where heat and smoke go.
      - Hot smoke rises. Heat also moves through metal and across gaps.
      - Smoke is poisonous, and some dangers stay after the flames are out.
  - id: s5
    type: tap
    difficulty: 2
    prompt: Tap the two statements that are wrong.
    text: 'Smoke can climb stairs to other floors. [Flames kill far more people than smoke does.] A closed door slows the spread of smoke. Heat can travel along a metal pipe. [You can smell carbon monoxide.]'
    explanation: Smoke is the main killer, and carbon monoxide has no smell.
    hints:
      - Think about where heat and smoke go.
      - Hot smoke rises. Heat also moves through metal and across gaps.
      - Smoke is poisonous, and some dangers stay after the flames are out.
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: The flames are out. A colleague wants to fetch her laptop from the burnt office. What should you tell her?
    options:
      - It is safe if she is very quick: out-is-safe
      - The wiring may be damaged
      - Wait until the fire service agrees
      - It is safe if she cannot smell anything: Carbon monoxide has no smell.
      - The air may still be poisonous
    explanation: Dangers remain after a fire, and some cannot be seen or smelt.
    hints:
      - Think about where heat and smoke go.
      - Hot smoke rises. Heat also moves through metal and across gaps.
      - Smoke is poisonous, and some dangers stay after the flames are out.
  - id: s7
    type: sort
    difficulty: 2
    prompt: Sort each action by what it takes away from a fire.
    groups:
      Heat:
        - Spraying water on burning paper
      Oxygen:
        - Laying a fire blanket over a pan
        - Rolling on burning clothes
      Fuel:
        - Turning off the gas supply
    explanation: Cooling removes heat, smothering removes oxygen and starving removes fuel.
  - id: s8
    type: gaps
    difficulty: 3
    prompt: Complete the account of a fire in a storeroom.
    text: Hot smoke rose up the stairs by [convection|conduction|radiation]. Heat passed along a steel pipe by [conduction|convection|radiation]. The cleanest air was near the [floor|ceiling|lights].
    explanation: Hot gases rise by convection, and solids carry heat by conduction. Smoke fills a room from the top.

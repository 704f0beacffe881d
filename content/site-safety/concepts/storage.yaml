label: Store materials and waste safely
summary: Store fuel, gas and chemicals correctly, prevent site fires, and deal with waste and spills.
builds: [site-safety, handle-waste, fire-safety]
requires: [workplace-safety/substances]
related: [fire-safety/how-fire-works, workplace-safety/substances]
glossary:
  - word: Combustible
    meaning: Able to burn.
  - word: LPG
    meaning: Liquefied petroleum gas, such as propane. It is heavier than air.
  - word: Bund
    meaning: A tray or low wall that catches leaks.
  - word: Hot work
    meaning: Work that makes flames or sparks.
  - word: Spill kit
    meaning: Pads, granules and barriers for soaking up a spill.
  - word: Segregate
    meaning: Keep different things apart.
misconceptions:
  - id: lock-inside
    name: Gas cylinders are safest locked indoors
    repair: Leaking gas builds up indoors and can explode. Store cylinders upright, in a locked cage in the open air.
  - id: wash-away
    name: A spill can be washed away
    repair: Water spreads it into soil, drains and rivers. Contain it, and soak it up.
lessons:
  - id: fuel
    title: Fuel, gas and chemicals
    askedAs: petrol, diesel, gas bottles
    blocks:
      - type: explanation
        heading: Plan for the leak
        text: |-
          Poor storage causes fires, explosions and pollution.

          **LPG**, such as propane, is **heavier than air**. A leak sinks into drains, trenches and cellars, where one spark can light it. Store cylinders **upright, in a locked cage in the open air**, away from oxygen cylinders. If you smell gas, touch no switches. Get people away and report it.

          Keep **petrol** in a proper, labelled can. Take only what you need. Refuel outdoors, with the engine **off and cool**.

          Keep **chemicals** in a locked, ventilated store. Stand them in a **bund**, which catches leaks. Keep apart any that react together.

          Keep timber and packaging away from heat and exits. **Hot work** needs a permit, a cleared area and an extinguisher. Someone must watch for fire for at least an hour afterwards.
        plain:
          - LPG is heavier than air. A leak collects in low places.
          - Keep gas cylinders upright, outside, in a locked cage.
          - If you smell gas, do not touch switches. Get away and report it.
          - Keep petrol in a proper can. Refuel outside, with the engine off and cool.
          - Lock chemicals away, on a tray that catches leaks.
          - Hot work needs a permit. Watch for fire for at least an hour after it.
        anotherWay: Think of leaking LPG as invisible water. It runs along the ground and fills any low place. A steel container holds it like a bath. An open cage lets it blow away.
      - type: diagram
        diagram:
          kind: scene
          title: A poor store
          backdrop: site
          things:
            - thing: drum-leaking
              note: No bund, so the leak reaches the ground.
            - thing: bin-overflowing
              note: Rubbish is fuel for a fire.
            - thing: sign-flammable
              note: Keep flames and sparks away.
            - extinguisher-powder
        caption: One spark here could start a serious fire.
      - type: example
        heading: Locking up
        situation: At the end of the day, a workmate starts to put a propane cylinder in the steel tool container.
        steps:
          - Rosa points out that the container has no ventilation.
          - They check that the valve is shut.
          - They wheel it to the gas cage, stand it upright and lock the cage.
        result: A small leak overnight will now blow away, instead of filling the container.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - LPG sinks. Store it upright, outside, in a cage.
          - Refuel outdoors, with the engine off and cool.
          - Lock chemicals away, in a bund.
  - id: waste
    title: Waste and spills
    askedAs: skip, drain, leak, burn rubbish
    blocks:
      - type: explanation
        heading: Only rain goes down the drain
        text: |-
          Outside drains often lead straight to a river. Oil, paint, mud and **cement washings** can kill the life in it. Wash tools and mixers only in the set area.

          If something spills, check that it is safe to go near. Then **stop** the leak, **contain** it with the spill kit and **tell** your supervisor. Never hose it away.

          With waste, first **reduce** it, then **reuse**, then **recycle**. Throwing away comes last. Put each kind in its own skip. This is called **segregating** it.

          **Hazardous waste** has its own containers. It includes oil, solvents and used spill pads. Never burn or bury waste.

          Think of neighbours and wildlife too. Keep down noise and dust. If you find bats or nesting birds, stop and report it. The law protects them.
        plain:
          - Outside drains often lead to rivers. Keep oil, paint and cement out of them.
          - For a spill, stop the leak, contain it and tell your supervisor.
          - Reduce waste first. Then reuse it. Then recycle it.
          - Put each kind of waste in its own skip.
          - Oil, solvents and used spill pads are hazardous waste.
          - Never burn or bury waste.
          - Stop work if you find bats or nesting birds.
        anotherWay: Imagine that every drain on site is a hole in the lid of a fish tank. Whatever you pour or hose into it, the fish get.
      - type: diagram
        diagram:
          kind: steps
          title: A diesel spill
          steps:
            - label: Check
              detail: Keep flames away, and put on gloves.
            - label: Stop
              detail: Close the tap, or stand the can up.
            - label: Contain
              detail: Use the spill kit. Protect the drains.
            - label: Tell
              detail: Report it to your supervisor.
            - label: Clear up
              detail: Used pads are hazardous waste.
        caption: Find out where the spill kit is before you need it.
      - type: example
        heading: Washing the mixer
        situation: Ben has to clean a cement mixer. There is a road drain right beside it.
        steps:
          - He knows that cement water is harmful to rivers.
          - He wheels the mixer to the lined washout area.
          - He washes it there, wearing gloves and goggles.
        result: The dirty water is collected, and none reaches the stream.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Stop, contain and tell. Never hose a spill away.
          - Reduce, reuse, then recycle.
          - Keep hazardous waste separate.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: Where should propane cylinders be stored?
    options:
      - In a locked cage in the open air
      - In a trench: Leaking gas would collect there.
      - In the drying room: lock-inside
      - In a locked steel container: lock-inside
    explanation: Open air lets any leak blow away.
    hints:
      - Ask where a leak would go.
      - Think where a leak would go.
      - It needs both security and fresh air.
  - id: q2
    type: gaps
    difficulty: 2
    prompt: Complete the facts.
    text: LPG is [heavier|lighter] than air, so a leak collects in [trenches|lofts|treetops]. A tray that catches leaking liquid is a [bund|void|chute].
    explanation: Gas sinks into low places. A bund holds leaking liquid.
    hints:
      - Ask where a leak would go.
      - Think of invisible water.
      - A void is a hole, and a chute is for rubble.
  - id: q3
    type: order
    difficulty: 2
    prompt: A generator needs petrol. Put the steps in order.
    items:
      - Turn it off
      - Let it cool
      - Fill it, using a funnel
      - Put the closed can back in the store
    explanation: Petrol vapour can be lit by a hot engine.
    hints:
      - Ask where a leak would go.
      - Remove the heat before you bring the fuel.
      - An engine stays hot after it stops.
  - id: q4
    type: tap
    difficulty: 3
    prompt: Tap the two mistakes in this hot work.
    text: The roofer gets a hot work permit before he starts. [He leaves a pile of packaging beside the work.] He keeps an extinguisher within reach as he works. He shuts the gas valve afterwards. [Everyone goes home as soon as he finishes.]
    explanation: Fuel must be cleared first. A hidden fire can smoulder, so someone must keep watch.
    hints:
      - Ask where a leak would go.
      - Think about before the work.
      - Then think about after it.
  - id: q5
    type: order
    difficulty: 1
    prompt: Put these ways of dealing with waste in order, best first.
    items:
      - Reduce
      - Reuse
      - Recycle
      - Throw away
    explanation: The best waste is the waste that you never make.
    hints:
      - Ask where it will end up.
      - Start with making less.
      - Using it again takes less energy than recycling.
  - id: q6
    type: sort
    difficulty: 2
    prompt: Is each one hazardous waste?
    groups:
      Hazardous:
        - Old engine oil
        - Used spill pads
        - Leftover solvent
      Not hazardous:
        - Clean timber
        - Broken bricks
    explanation: Hazardous waste can harm people or the environment.
    hints:
      - Ask where it will end up.
      - Could it poison a stream?
      - A pad holds whatever it soaked up.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Diesel from a tipped can is running towards a drain. You stand the can up. What next?
    options:
      - Hose it away with plenty of clean water: wash-away
      - Block its path with the spill kit
      - Add washing-up liquid: wash-away
      - Leave it to soak in: It pollutes the soil and the water below.
    explanation: Contain it, then tell your supervisor.
    hints:
      - Ask where it will end up.
      - You have done "stop".
      - It must not reach the drain.
  - id: q8
    type: tap
    difficulty: 3
    prompt: Tap the two actions that harm the environment.
    text: Kim saves long offcuts for later. She puts scrap metal in the skip marked for it. [She rinses a mortar tub over a road drain.] [She burns the empty bags.] She reports a bird's nest.
    explanation: Cement water pollutes rivers, and site waste must not be burnt.
    hints:
      - Ask where it will end up.
      - Follow the water.
      - Then think about the air.
  - id: z1
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each thing to where it is kept.
    pairs:
      - Propane: An outdoor cage
      - Petrol: A proper, labelled can
      - A drum of chemical: A bund in a locked store
    explanation: Each store is planned for a leak.
    hints:
      - Ask where a leak would go.
      - Keep fuel away from heat, and gas in the open air.
      - Stores are locked, labelled and ventilated.
  - id: z2
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What makes a good chemical store?
    options:
      - It is locked
      - It is ventilated
      - It catches leaks
      - It is also the canteen: Chemicals must be kept away from food.
      - It is beside a drain: A leak could reach a river.
    explanation: It keeps people out and leaks in, and lets fumes escape.
    hints:
      - Ask where a leak would go.
      - Keep fuel away from heat, and gas in the open air.
      - Stores are locked, labelled and ventilated.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: You open a site cabin and smell gas. What do you do?
    options:
      - Shut the door and start work: Someone else may walk in.
      - Turn on the light to find the leak: A switch can make a spark.
      - Keep everyone out and report it
      - Light the heater to test it: That could cause an explosion.
    explanation: Make no sparks, and get people away.
    hints:
      - Ask where a leak would go.
      - Keep fuel away from heat, and gas in the open air.
      - Stores are locked, labelled and ventilated.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the rule for spills.
    text: Stop it, [contain|dilute|bury] it and [tell|avoid|blame] your supervisor.
    explanation: Keep a spill small, and report it.
    hints:
      - Ask where it will end up.
      - Keep each kind of waste separate, and keep drains clean.
      - 'For a spill: stop, contain and tell.'
  - id: z5
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each action to its name.
    pairs:
      - Ordering only what is needed: Reduce
      - Using an offcut as a peg: Reuse
      - Sending scrap metal to be melted: Recycle
      - Using a separate skip for each material: Segregate
    explanation: All four cut the waste that is thrown away.
    hints:
      - Ask where it will end up.
      - Keep each kind of waste separate, and keep drains clean.
      - 'For a spill: stop, contain and tell.'
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: You find bats in a roof that you are clearing. What do you do?
    options:
      - Stop work and report it
      - Move them gently to a tree: Disturbing bats is against the law.
      - Block up their hole: That is against the law.
      - Work quietly around them: That still disturbs them.
    explanation: Bats and their roosts are protected.
    hints:
      - Ask where it will end up.
      - Keep each kind of waste separate, and keep drains clean.
      - 'For a spill: stop, contain and tell.'
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why is leaking LPG so dangerous near a trench?
    options:
      - It rises quickly and blows away: LPG is heavier than air.
      - It sinks and collects there
      - It makes the sides of the trench soft: The danger is explosion.
      - It freezes the soil at the bottom: The danger is explosion.
    explanation: One spark can then light it.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: How should chemicals be stored on site?
    options:
      - In the canteen: Keep them away from food.
      - Wherever they were last used: They could leak or be misused.
      - In any spare bottles, to save some space: They need their own labelled containers.
      - Labelled, in a locked and ventilated store
    explanation: This prevents fire, poisoning and pollution.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why must combustible materials be stored correctly?
    options:
      - To make them easier to count: That is not the safety reason.
      - To cut down noise: They make no noise.
      - To reduce the risk of fire
      - To stop them from fading in the sun: That is not the safety reason.
    explanation: Combustible means able to burn.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: What must you do before you refuel a petrol tool?
    options:
      - Take it indoors, out of the wind: Vapour builds up indoors.
      - Leave the engine running slowly: It could light the vapour.
      - Stand it over a drain to catch drips: A spill would pollute water.
      - Turn it off and let it cool
    explanation: A hot engine can light petrol vapour.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What should you do about a fuel spill?
    options:
      - Cover it with soil: That hides the pollution.
      - Stop it, contain it and report it
      - Wash it into the nearest drain with a hose: wash-away
      - Leave it to dry: It soaks into the ground.
    explanation: Use the spill kit, and protect the drains.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Where should used oily rags go?
    options:
      - In the canteen bin: They are hazardous waste.
      - In the timber skip: They would spoil the load, and could burn.
      - In the hazardous waste container
      - On a bonfire: Never burn site waste.
    explanation: Hazardous waste is kept separate.
sealedQuestions:
  - id: s1
    type: chooseSeveral
    difficulty: 1
    prompt: How should LPG cylinders be stored?
    options:
      - In the open air
      - Upright
      - In a basement: lock-inside
      - Beside oxygen cylinders: Oxygen makes a fire far fiercer.
      - Away from drains
    explanation: A leak must be able to blow away safely.
    hints:
      - Ask where a leak would go.
      - Keep fuel away from heat, and gas in the open air.
      - Stores are locked, labelled and ventilated.
  - id: s2
    type: hazards
    difficulty: 2
    prompt: Find the two storage faults.
    backdrop: site
    hazards: [drum-leaking, boxes-leaning]
    safe: [boxes, extinguisher-foam, sign-no-smoking, worker]
    explanation: The drum is leaking onto the ground, and the stack could fall.
    hints:
      - Ask where a leak would go.
      - Keep fuel away from heat, and gas in the open air.
      - Stores are locked, labelled and ventilated.
  - id: s3
    type: sort
    difficulty: 3
    prompt: Sort these ways of handling fuel.
    groups:
      Safe:
        - Refuelling a cool engine outside
        - Taking only enough for today
      Unsafe:
        - Keeping petrol in a milk bottle
        - Topping up a running engine
        - Leaving a can on the escape stairs
    explanation: Keep fuel in proper cans, away from heat and exits.
    hints:
      - Ask where a leak would go.
      - Keep fuel away from heat, and gas in the open air.
      - Stores are locked, labelled and ventilated.
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: Which must be kept out of outside drains?
    options:
      - Clean rain: That is what they are for.
      - Paint
      - Diesel
      - Cement washings
    explanation: These drains often lead straight to a river.
    hints:
      - Ask where it will end up.
      - Keep each kind of waste separate, and keep drains clean.
      - 'For a spill: stop, contain and tell.'
  - id: s5
    type: order
    difficulty: 2
    prompt: Oil is leaking from a tap on a drum. Put the actions in order.
    items:
      - Check that it is safe, and put on gloves
      - Close the tap
      - Soak up the oil with pads
      - Bag the pads as hazardous waste
    explanation: Protect yourself, stop it, contain it and clear up. Report it too.
    hints:
      - Ask where it will end up.
      - Keep each kind of waste separate, and keep drains clean.
      - 'For a spill: stop, contain and tell.'
  - id: s6
    type: match
    difficulty: 3
    prompt: Match each item to where it goes.
    pairs:
      - Oily rags: The hazardous waste bin
      - A long, sound length of timber: The rack, to be used again
      - Scrap copper: The metal skip
      - Water from cleaning a mixer: The washout area
    explanation: Each kind of waste has its own place.
    hints:
      - Ask where it will end up.
      - Keep each kind of waste separate, and keep drains clean.
      - 'For a spill: stop, contain and tell.'

label: Prevent slips, falls and vehicle accidents
summary: Keep floors safe, reach high things safely and stay apart from vehicles.
builds: [work-safely]
related: [risk-assessment, reporting]
glossary:
  - word: Housekeeping
    meaning: Keeping the workplace clean and tidy.
  - word: Work at height
    meaning: Work in any place where you could fall far enough to be injured.
  - word: Blind spot
    meaning: An area round a vehicle that its driver cannot see.
misconceptions:
  - id: sign-fixes
    name: A warning sign deals with a spill
    repair: A sign only warns. The floor must be cleaned and dried.
  - id: low-is-safe
    name: A short fall cannot do much harm
    repair: People die in falls from chairs and low steps. Use proper equipment at any height.
  - id: driver-sees
    name: If I can see a vehicle, its driver can see me
    repair: Loads and blind spots hide you. Stay on the walkway until the driver stops and signals.
lessons:
  - id: floors
    title: Slips and trips
    askedAs: wet floor, cables, shoes
    blocks:
      - type: explanation
        heading: The most common injury at work
        text: |-
          Slips and trips cause more reported injuries at work than anything else. Many break a bone.

          You **slip** when your shoe cannot grip. The cause may be water, oil, ice or dust. You **trip** when your foot hits something, such as a cable, a box or a curled mat. Poor light, rushing and the wrong shoes make both more likely.

          The main control is **good housekeeping**. Put things away, shut drawers, and move or cover cables. On stairs, hold the rail and put your phone away.

          If you find a hazard, **deal with it or report it**, even if you did not cause it. If you do not know what a spill is, keep people away and ask.
        plain:
          - Slips and trips are the most common cause of injury at work.
          - Wet, oily or icy floors cause slips.
          - Cables, boxes and curled mats cause trips.
          - Keep floors clean, dry and clear. This is good housekeeping.
          - Hold the rail on stairs.
          - Deal with a hazard or report it. Do not touch a spill if you do not know what it is.
        anotherWay: When you walk, your brain assumes that the next step will be like the last. A slip or trip is a surprise for your foot. Good housekeeping means a floor with no surprises.
      - type: diagram
        diagram:
          kind: steps
          title: When a drink is spilt
          steps:
            - label: Keep people away
              detail: Stay by it, or put out a sign.
            - label: Clean it up
            - label: Dry the floor
              detail: A mopped floor is still slippery.
            - label: Take the sign away
              detail: People ignore signs that are always out.
        caption: If the same place keeps getting wet, report the cause.
      - type: example
        heading: The same puddle again
        situation: For the third day, Ola finds water beside a shop freezer.
        steps:
          - She stays by it while a colleague fetches a sign and a mop.
          - She cleans the floor and dries it.
          - She reports that the freezer is leaking.
        result: Mopping made it safe for an hour. Mending the freezer removes the hazard.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Slips and trips are the most common cause of injury.
          - Keep floors clean, dry and clear.
          - Report the cause as well as clearing up.
  - id: height
    title: Heights and vehicles
    askedAs: ladder, stand on a chair, forklift
    blocks:
      - type: explanation
        heading: Two of the biggest killers
        text: |-
          **Falls from height** kill more workers than anything else. **Work at height** means any place where a fall could injure you. There is no minimum height.

          Stay on the ground if you can. Never climb on a chair, a shelf or a pallet. For a short, light job, use a stepladder that you have checked. Open it fully on a level floor. Move it instead of leaning.

          **Moving vehicles** are another main cause of death. The best control is to **keep people and vehicles apart**, with barriers and separate doors. One-way routes cut down reversing.

          Use the marked walkways, and wear hi-vis where it is required. Drivers have **blind spots**. Wait until the driver has stopped and signalled to you. Never ride on a forklift.
        plain:
          - Falls from height kill more workers than anything else.
          - Even a low fall can injure you. Do not stand on chairs or shelves.
          - Check a stepladder, open it fully and do not lean.
          - People and vehicles should be kept apart. Use the walkways.
          - A driver may not see you. Wait until they stop and signal.
          - Never ride on a forklift.
        anotherWay: Both dangers start with "It will only take a second". You stand on the chair, or cut across the yard. Fetching the steps or using the walkway costs about a minute.
      - type: diagram
        diagram:
          kind: scene
          title: In the stockroom
          backdrop: warehouse
          things:
            - thing: standing-on-chair
              note: A chair can roll or tip.
            - thing: ladder
              note: Sound steps, fully open, are the right tool.
            - thing: forklift
              note: Its load can hide you from the driver.
            - thing: boxes-leaning
              note: This could fall on someone.
        caption: Falling objects are a danger too. Keep stacks low and straight.
      - type: example
        heading: A box on the top shelf
        situation: Nathan needs a light box from a high shelf. An office chair is beside him.
        steps:
          - He fetches the stepladder instead.
          - He checks its feet, steps and locks.
          - He opens it fully, facing the shelf.
          - Afterwards, he suggests keeping those boxes lower down.
        result: Next time, nobody will need to climb at all.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Any fall that could injure you counts as height.
          - Use checked steps, never furniture.
          - Keep to walkways, and never assume that a driver has seen you.
questions:
  - id: q1
    type: hazards
    difficulty: 1
    prompt: Find three things that could make someone slip or trip.
    backdrop: office
    hazards: [spill, cable-trailing, cabinet-open]
    safe: [cable-covered, plant, clock, screen-locked]
    explanation: The puddle, the loose cable and the open drawer are hazards. The covered cable is controlled.
    hints:
      - Ask what your foot would meet.
      - Look at everything near the floor.
      - One cable has been made safe, and one has not.
  - id: q2
    type: sort
    difficulty: 1
    prompt: Does each one cause a slip or a trip?
    groups:
      Slip:
        - Oil on tiles
        - Ice on a path
        - Flour on a smooth floor
      Trip:
        - A bag in a walkway
        - A curled mat
    explanation: Slips come from lost grip. Trips come from obstacles.
    hints:
      - Ask what your foot would meet.
      - Would your foot slide, or be stopped?
      - Dry powder can take away grip too.
  - id: q3
    type: order
    difficulty: 2
    prompt: Milk is spilt in a shop. Put the actions in order.
    items:
      - Keep people away
      - Clean up the milk
      - Dry the floor
      - Take the sign away
    explanation: Protect people first. Finish only when the floor is dry.
    hints:
      - Ask what your foot would meet.
      - Someone could slip while you fetch the mop.
      - The warning stays until the danger has gone.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: The entrance floor gets wet whenever it rains. Which control is best?
    options:
      - Email staff to ask them to take care: The floor is still wet, and visitors get no email.
      - Mop it at closing time: It is wet all day.
      - Fit a large mat that soaks up water
      - Leave a wet floor sign out all winter: sign-fixes
    explanation: The mat stops the water from reaching the floor.
    hints:
      - Ask what your foot would meet.
      - Look for the one that keeps the floor dry.
      - Warnings depend on people noticing.
  - id: q5
    type: hazards
    difficulty: 1
    prompt: Find the two things that could lead to a fall from height.
    backdrop: shop
    hazards: [standing-on-chair, ladder-broken]
    safe: [ladder, boxes, till, clock]
    explanation: A chair can roll, and a broken step can give way.
    hints:
      - 'Think about what could kill: a fall, or a vehicle.'
      - Look at what people could stand on.
      - Compare the two stepladders.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: What counts as work at height?
    options:
      - Only work above 2 metres: low-is-safe
      - Anywhere that a fall could injure you
      - Only work that lasts over an hour: Time makes no difference.
      - Only work on a roof: Steps and platforms count too.
    explanation: The law sets no minimum height.
    hints:
      - 'Think about what could kill: a fall, or a vehicle.'
      - Can a fall from a chair break a bone?
      - The meaning is about harm, not metres.
  - id: q7
    type: sort
    difficulty: 2
    prompt: Sort these actions in a delivery yard.
    groups:
      Safe:
        - Using the marked walkway
        - Waiting for the driver's signal
      Unsafe:
        - Walking behind a reversing van
        - Riding on a forklift
        - Crossing with headphones on
    explanation: Stay apart from vehicles, and stay alert.
    hints:
      - 'Think about what could kill: a fall, or a vehicle.'
      - Could the driver see you?
      - Could you hear the vehicle?
  - id: q8
    type: order
    difficulty: 3
    prompt: Forklifts and people share a doorway. Put these controls in order, strongest first.
    items:
      - Build a separate door for people
      - Make a rule that drivers sound the horn
      - Give people hi-vis vests
    explanation: Separating people is strongest. Rules come next, and PPE is last.
    hints:
      - 'Think about what could kill: a fall, or a vehicle.'
      - Which one works even if everyone forgets?
      - What people wear comes last.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Keeping a workplace tidy is called good [housekeeping|welfare|induction]. After mopping, a floor must be [dried|polished|left wet].
    explanation: A clear, dry floor prevents most slips and trips.
    hints:
      - Ask what your foot would meet.
      - Slips come from poor grip. Trips come from things in the way.
      - Remove the hazard. A sign is not enough.
  - id: z2
    pool: quiz
    type: hazards
    difficulty: 2
    prompt: You are visiting a client at home. Find the three trip hazards.
    backdrop: home
    hazards: [rug-curled, toys, cable-trailing]
    safe: [toy-box, heater, clock, smoke-alarm]
    explanation: The rug, the toys and the cable could each catch a foot.
    hints:
      - Ask what your foot would meet.
      - Slips come from poor grip. Trips come from things in the way.
      - Remove the hazard. A sign is not enough.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Tap the two actions that make a fall more likely.
    text: Jon shuts the drawer. [He reads a message on the stairs.] [He steps over a spill because it is not his.] He reports a broken light in the hall. He wears flat shoes with a good grip.
    explanation: Watch the stairs, and never leave a spill for the next person.
    hints:
      - Ask what your foot would meet.
      - Slips come from poor grip. Trips come from things in the way.
      - Remove the hazard. A sign is not enough.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the facts.
    text: The biggest killer of workers is [falls from height|fire|electricity]. An area that a driver cannot see is a [blind spot|walkway|refuge].
    explanation: Falls and vehicles are two of the main causes of death at work.
    hints:
      - 'Think about what could kill: a fall, or a vehicle.'
      - Use proper equipment at any height.
      - Keep people and vehicles apart.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Which are safe ways to use a stepladder?
    options:
      - Stand it on a pallet for more height: It needs a firm, level floor.
      - Move it instead of leaning
      - Open it fully
      - Lean it, folded, against a wall: Its feet can slide.
      - Check it first
    explanation: A stepladder is stable only when it is sound, open and level.
    hints:
      - 'Think about what could kill: a fall, or a vehicle.'
      - Use proper equipment at any height.
      - Keep people and vehicles apart.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A forklift with a tall load is coming towards your crossing. You are in hi-vis. What do you do?
    options:
      - Wave, and then step out: driver-sees
      - Run across before it arrives: You could trip in its path.
      - Cross, because your hi-vis makes you easy to see: driver-sees
      - Wait until it stops and the driver signals
    explanation: The load may hide you completely.
    hints:
      - 'Think about what could kill: a fall, or a vehicle.'
      - Use proper equipment at any height.
      - Keep people and vehicles apart.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What causes the most reported injuries at work?
    options:
      - Slips and trips
      - Electric shocks at work: These are much rarer.
      - Chemical burns: These are much rarer.
      - Fires: These are serious, but much rarer.
    explanation: They cause about three in ten reported injuries.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What does "good housekeeping" mean at work?
    options:
      - Locking up at night: That is security.
      - Keeping records up to date: It is about the place itself.
      - Keeping the area clean and tidy
      - Keeping the costs of the business low: It is about tidiness.
    explanation: A tidy workplace has fewer hazards.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A cable must cross a walkway for one day. What is the best control?
    options:
      - Pull it tight above the floor: That makes a trip more likely.
      - Tell people to step over it: People forget.
      - Lay a loose rug over it: The rug is a new trip hazard.
      - Fit a cable cover
    explanation: A proper cover holds it flat and is easy to see.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What should you use to reach a high shelf?
    options:
      - A chair that a colleague holds: low-is-safe
      - A stepladder that you have checked
      - A strong box: low-is-safe
      - The shelves below it: They can break or tip.
    explanation: Use equipment that is made for climbing.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is the best way to protect people from workplace vehicles?
    options:
      - Give them separate routes
      - Give them all hi-vis clothing: This helps, but it is the last control.
      - Fit louder horns: People are still in the vehicle's path.
      - Put up warning signs: Signs depend on people noticing.
    explanation: People cannot be hit where vehicles cannot go.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why does a one-way system make a yard safer?
    options:
      - It lets drivers go faster: Speed adds risk.
      - It removes the need for walkways: People still need their own route.
      - It cuts down reversing
      - It means that drivers need no training: They still need it.
    explanation: Drivers see least when they reverse.
sealedQuestions:
  - id: s1
    type: hazards
    difficulty: 1
    prompt: Find the two slip or trip hazards in this kitchen.
    backdrop: kitchen
    hazards: [spill, cable-trailing]
    safe: [sink, pan, bin, cook, fire-blanket]
    explanation: The puddle could cause a slip, and the cable a trip.
    hints:
      - Ask what your foot would meet.
      - Slips come from poor grip. Trips come from things in the way.
      - Remove the hazard. A sign is not enough.
  - id: s2
    type: match
    difficulty: 2
    prompt: Match each hazard to its best control.
    pairs:
      - A cable across a walkway: Move it or cover it
      - A dark stairway: Mend the light
      - An icy path: Spread grit
      - A dripping pipe: Repair the leak
    explanation: Each control deals with the cause.
    hints:
      - Ask what your foot would meet.
      - Slips come from poor grip. Trips come from things in the way.
      - Remove the hazard. A sign is not enough.
  - id: s3
    type: chooseSeveral
    difficulty: 3
    prompt: You find a pool of unknown liquid in a corridor. What should you do?
    options:
      - Smell it to find out what it is: Its fumes could harm you.
      - Wipe it up with tissues: It could be a harmful chemical.
      - Keep people away from it
      - Put out a sign and do nothing more: sign-fixes
      - Report it at once
    explanation: Guard it, and get someone who can find out what it is.
    hints:
      - Ask what your foot would meet.
      - Slips come from poor grip. Trips come from things in the way.
      - Remove the hazard. A sign is not enough.
  - id: s4
    type: hazards
    difficulty: 1
    prompt: Find three things in this warehouse that could fall, or cause a fall from height.
    backdrop: warehouse
    hazards: [boxes-leaning, ladder-broken, standing-on-chair]
    safe: [boxes, worker, sign-exit, first-aid-kit]
    explanation: The stack could topple. The chair and the broken steps could throw someone off.
    hints:
      - 'Think about what could kill: a fall, or a vehicle.'
      - Use proper equipment at any height.
      - Keep people and vehicles apart.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: Which controls help to keep people and vehicles apart?
    options:
      - Barriers along walkways
      - Safety boots: They do not keep you away from a vehicle.
      - Marked crossing points
      - Separate doors for people
      - A first aid kit in the yard: That helps only after an accident.
    explanation: Separation is the main control for workplace traffic.
    hints:
      - 'Think about what could kill: a fall, or a vehicle.'
      - Use proper equipment at any height.
      - Keep people and vehicles apart.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Ruth is putting up a poster. Tap her two mistakes.
    text: She checks the stepladder for damage before use. [She sets one of its feet on a book to level it.] She locks it open. [She leans far out to reach the last corner.] She climbs down slowly, facing the stepladder.
    explanation: Steps need a firm, level floor. She should move them instead of leaning.
    hints:
      - 'Think about what could kill: a fall, or a vehicle.'
      - Use proper equipment at any height.
      - Keep people and vehicles apart.

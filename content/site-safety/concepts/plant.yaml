label: Work safely near plant
summary: Keep clear of site vehicles, diggers and lifted loads, and approach an operator safely.
builds: [site-safety]
requires: [site-hazards]
related: [workplace-safety/equipment, services]
glossary:
  - word: Plant
    meaning: Site machines and vehicles, such as diggers and dumpers.
  - word: Blind spot
    meaning: An area round a machine that its operator cannot see.
  - word: Marshal
    meaning: A trained person who guides vehicles. Also called a banksman or signaller.
  - word: Slew
    meaning: Swing round. The top of a digger or crane slews.
  - word: Exclusion zone
    meaning: An area that people must stay out of.
  - word: Banksman
    meaning: A trained person who guides vehicles or lifts with signals.
misconceptions:
  - id: seen
    name: Hi-vis means that the operator has seen me
    repair: Hi-vis is no help in a blind spot. Stay clear until the operator has stopped and signalled to you.
  - id: anyone-helps
    name: Anyone can move or guide plant for a moment
    repair: Driving plant and guiding it both need training and permission, however short the job.
lessons:
  - id: vehicles
    title: Moving vehicles
    askedAs: reversing, dumper, driver sees me, get a lift
    blocks:
      - type: explanation
        heading: Assume that they cannot see you
        text: |-
          Dumpers, diggers and lorries can **hit you, run over you or overturn** onto you. They have large **blind spots**, and **reversing** is especially dangerous.

          The best control is to **keep people and plant apart**. Sites use fenced walkways, crossings, one-way routes and speed limits. The method statement says where each may go. Wear hi-vis, and keep your phone and earphones away.

          To speak to an operator, **stay well back, where they can see you**. Get their attention. Wait until the machine has **stopped** and they **signal** you in.

          Drive plant only if you are **trained and authorised**. Guide it only if you are a trained **marshal**. Never ride on a machine that has no passenger seat. Report leaks, faults and keys left in.
        plain:
          - Site vehicles can hit you or tip over. Their drivers cannot see all round.
          - Reversing is especially dangerous.
          - Stay on the walkways. Wear hi-vis. Do not use your phone.
          - To speak to a driver, stay back where they can see you.
          - Go near only when the machine has stopped and the driver signals.
          - Do not drive or guide plant unless you are trained. Do not ride on it.
        anotherWay: Imagine driving with the back window painted over, ear defenders on and a heap of soil on the bonnet. That is close to an operator's view. Would you trust yourself to spot someone?
      - type: diagram
        diagram:
          kind: steps
          title: Approaching a machine
          steps:
            - label: Stay well back
              detail: Stand where the operator can see you.
            - label: Get their attention
              detail: Make eye contact.
            - label: Wait
              detail: The machine stops, and any bucket is lowered.
            - label: Go when they signal
              detail: Many sites use a thumbs up.
        caption: If there is no signal, do not go.
      - type: example
        heading: A message for the driver
        situation: Jade must tell a digger driver that a lorry has arrived. She is behind the machine.
        steps:
          - She follows the walkway round until she can see his face.
          - She waves from outside the barrier.
          - He lowers the bucket, stops the engine and gives a thumbs up.
        result: Only then does Jade walk over.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Keep to walkways, and out of blind spots.
          - Wait for the machine to stop and the operator to signal.
          - Never drive, guide or ride on plant without authority.
  - id: lifting
    title: Diggers and lifted loads
    askedAs: crane, excavator, walk under
    blocks:
      - type: explanation
        heading: Crush zones
        text: |-
          A digger or crane can kill without moving along. Its top **slews**, or swings round. The operator watches the front while the **back swings the other way**. Never stand between a machine and a wall.

          Barriers mark an **exclusion zone**. Stay out, even if you have dropped something inside.

          Every lift by crane or hoist must be **planned**. Only a trained **slinger** attaches loads, and one **signaller** directs the operator. But anyone who sees danger can call **stop**.

          **Never go under a raised load** or bucket. Slings can fail, and buckets can come off. Keep well clear of a tipping lorry, because it can overturn.

          Machines also bring noise, fumes and oil under pressure. Keep guards shut, and never feel for a leak with your hand.
        plain:
          - The top of a digger swings round. Its back can crush you.
          - Never stand between a machine and a wall.
          - Stay outside the barriers.
          - Only trained people attach loads and give signals. Anyone can call "stop".
          - Never go under a lifted load or bucket.
          - Keep away from a lorry that is tipping.
          - Do not touch a leaking hose. Report it.
        anotherWay: Think of someone with a big rucksack on a crowded train. They turn to look left, and the rucksack hits a person on the right. A digger's rucksack weighs several tonnes.
      - type: diagram
        diagram:
          kind: map
          title: A digger beside a wall, from above
          across: 8
          up: 5
          grid: false
          areas:
            - label: Wall
              x: 0
              y: 4
              width: 8
              height: 1
            - label: Crush zone
              x: 2
              y: 3
              width: 4
              height: 1
            - label: Digger
              x: 2
              y: 0
              width: 4
              height: 3
        caption: The gap looks wide enough to walk through. It closes when the digger slews.
      - type: example
        heading: The dropped tape
        situation: Sean's tape measure falls inside the barrier round a working digger.
        steps:
          - He stays outside the barrier.
          - He moves to where the operator can see him, and waves.
          - She lowers the bucket, stops the engine and signals him in.
        result: Sean gets his tape back. Reaching in would have put him where the back swings.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Stay out of exclusion zones.
          - Never stand under a load, or between a machine and a wall.
          - Anyone can call "stop".
questions:
  - id: q1
    type: hazards
    difficulty: 1
    prompt: Plant is working here. Find the two people who are not dressed for it.
    backdrop: site
    hazards: [worker-no-vest, worker-no-hat]
    safe: [worker, hole-fenced, sign-hard-hat, boxes]
    explanation: One is hard to see without hi-vis. The other has no head protection.
    hints:
      - Think what the operator can see.
      - Who would a driver find hard to see?
      - Check their heads too.
  - id: q2
    type: order
    difficulty: 2
    prompt: You need to speak to a digger operator. Put the steps in order.
    items:
      - Stand well back, in their view
      - Get their attention
      - Wait for them to stop and signal
      - Walk up to the cab
    explanation: Make clear contact before you go near.
    hints:
      - Think what the operator can see.
      - They must be able to see you first.
      - Moving closer comes last.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A lorry driver asks you to guide him back. You are not trained. What do you do?
    options:
      - Guide him from the side: anyone-helps
      - Tell him to manage alone: He could hit someone.
      - Guide him from right behind the lorry: anyone-helps
      - Ask him to wait for a marshal
    explanation: Guiding vehicles is skilled and dangerous work.
    hints:
      - Think what the operator can see.
      - People are killed while guiding lorries.
      - Who is trained for it?
  - id: q4
    type: order
    difficulty: 3
    prompt: Put these controls for site traffic in order, strongest first.
    items:
      - A fenced walkway, away from vehicles
      - A speed limit sign
      - A hi-vis vest
    explanation: Separation is strongest. Rules come next, and PPE is last.
    hints:
      - Think what the operator can see.
      - Which works even if a driver is not looking?
      - What you wear comes last.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: When may you walk under a load on a crane?
    options:
      - When it is not moving: A sling can fail at any time.
      - Never
      - When you are quick: It falls faster than you can move.
      - When you have a hard hat on: A hard hat cannot stop a heavy load.
    explanation: Wait, or go another way.
    hints:
      - Ask where the machine or its load could move.
      - Could anything protect you if it fell?
      - A sling gives no warning.
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each term to its meaning.
    pairs:
      - Slew: Swing round
      - Slinger: Attaches the load
      - Signaller: Directs the operator
      - Exclusion zone: An area to stay out of
    explanation: A lift has set roles and a set area.
    hints:
      - Ask where the machine or its load could move.
      - Two of these are people.
      - A sling goes round a load.
  - id: q7
    type: sort
    difficulty: 2
    prompt: Is each a safe place to stand?
    groups:
      Safe:
        - On the walkway, outside the barriers
        - Well back, in the operator's view
      Dangerous:
        - Between a digger and a wall
        - Beside a tipping lorry
        - Under a raised bucket
    explanation: Stay out of any place that the machine could swing, tip or drop into.
    hints:
      - Ask where the machine or its load could move.
      - Could it swing into you?
      - Could it tip or drop onto you?
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: You are not part of a lift. You see that a sling is starting to tear. What do you do?
    options:
      - Say nothing, as only the signaller may speak: Anyone can stop a lift.
      - Run in and steady the load by hand: It could fall on you.
      - Report it at your next break time: It may fail in seconds.
      - Keep clear and shout "Stop"
    explanation: Anyone who sees danger can stop the work.
    hints:
      - Ask where the machine or its load could move.
      - It cannot wait.
      - Act without going near.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the site words.
    text: An area that an operator cannot see is a [blind spot|void|bund]. A trained person who guides vehicles is a [marshal|warden|scaffolder].
    explanation: A marshal is also called a banksman.
    hints:
      - Think what the operator can see.
      - Keep people and plant apart.
      - Go near only when the machine has stopped and the operator has signalled.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Sort these actions near plant.
    groups:
      Safe:
        - Using the marked crossing
        - Waiting for a thumbs up
      Unsafe:
        - Riding on a dumper's step
        - Texting on the haul road
        - Cutting behind a lorry
    explanation: Stay apart, and stay alert.
    hints:
      - Think what the operator can see.
      - Keep people and plant apart.
      - Go near only when the machine has stopped and the operator has signalled.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A parked dumper blocks your way. Its key is in it. You have a car licence. What do you do?
    options:
      - Leave it, and tell your supervisor
      - Climb over it: You could fall, or knock a control.
      - Ask another new labourer to move it for you: anyone-helps
      - Move it just a few metres: anyone-helps
    explanation: Only an authorised operator may move it. The key should not have been left.
    hints:
      - Think what the operator can see.
      - Keep people and plant apart.
      - Go near only when the machine has stopped and the operator has signalled.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the facts.
    text: When a digger swings round, it [slews|slings|tips]. The main danger near a wall is being [crushed|deafened|burnt].
    explanation: The back of the machine closes the gap.
    hints:
      - Ask where the machine or its load could move.
      - Stay out of the zone, and never go under a load.
      - Never stand between a machine and something solid.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: How can a digger harm you without travelling?
    options:
      - Its bucket can fall
      - Its back can swing into you
      - A hose can spray oil under pressure
      - It cannot, while its tracks are still: Its top and arm still move.
    explanation: Stay outside the zone whenever it is working.
    hints:
      - Ask where the machine or its load could move.
      - Stay out of the zone, and never go under a load.
      - Never stand between a machine and something solid.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Tap the two unsafe actions during a lift.
    text: The area under the lift is fenced off with barriers. [An untrained labourer hooks on the load.] One signaller guides the crane. [A joiner ducks under the barrier.]
    explanation: Slinging needs training, and the zone applies to everyone.
    hints:
      - Ask where the machine or its load could move.
      - Stay out of the zone, and never go under a load.
      - Never stand between a machine and something solid.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is the best way to protect people from site vehicles?
    options:
      - Keep them on separate routes
      - Fit louder horns: People are still in the way.
      - Give everyone a hi-vis vest to wear: seen
      - Put up more signs: Signs depend on people noticing.
    explanation: Separation is the strongest control.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: When may you approach a working excavator?
    options:
      - When it is moving slowly: It can still crush you.
      - When it has stopped and the operator signals
      - When you are wearing your hi-vis: seen
      - When it is facing away from you: You would be in a blind spot.
    explanation: Keep a safe distance until you have clear contact.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why is a reversing vehicle so dangerous?
    options:
      - Its brakes do not work in reverse: They work both ways.
      - Its engine gives off more fumes: The danger is being hit.
      - The driver's view is limited
      - It travels faster in reverse gear: It is usually slower.
    explanation: There are large blind spots behind plant.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: When may you ride as a passenger on plant?
    options:
      - If the trip is short: You could fall at any time.
      - If the driver says that you can hold on: You could be thrown off.
      - If it goes slowly: You could fall under a wheel.
      - Only if it has a passenger seat
    explanation: Never ride on a step, a skip or a bucket.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is an exclusion zone?
    options:
      - An area that you must stay out of
      - A place to shelter when it is raining: It is an area of danger.
      - A store for tools: It is an area of danger.
      - A place for smoking: It is an area of danger.
    explanation: It keeps people away from plant and loads.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is the danger of standing between an excavator and a wall?
    options:
      - Being splashed with mud from its tracks: The main danger is crushing.
      - Breathing in dust from the wall: The main danger is crushing.
      - Being crushed as it swings
      - Blocking the light for the driver: The main danger is crushing.
    explanation: The back of the machine swings out as it slews.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Who may attach a load to a crane?
    options:
      - The nearest person: anyone-helps
      - A visitor: anyone-helps
      - Any labourer in gloves: anyone-helps
      - A trained slinger
    explanation: A badly slung load can fall.
  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: How does a method statement help people who work near plant?
    options:
      - It lets anyone drive the plant: Operators still need training.
      - It sets out safe zones, routes and signals
      - It replaces the barriers: It says where they go.
      - It removes the machine's blind spots: They are still there.
    explanation: Everyone then knows where to be, and what will happen.
sealedQuestions:
  - id: s1
    type: chooseSeveral
    difficulty: 1
    prompt: Which controls reduce the risk from site vehicles?
    options:
      - One shared gate for people and lorries: That brings them together.
      - Fenced walkways
      - More reversing: Drivers see least when they reverse.
      - One-way routes
      - Trained marshals
    explanation: Keep people apart from plant, and cut down reversing.
    hints:
      - Think what the operator can see.
      - Keep people and plant apart.
      - Go near only when the machine has stopped and the operator has signalled.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: What must be true before you walk up to a digger?
    options:
      - The operator has signalled to you
      - You have shouted, and that is enough: They may not hear you.
      - You are in hi-vis, and that is enough: seen
      - The machine has stopped
      - The operator has seen you
    explanation: You need clear contact and a stopped machine.
    hints:
      - Think what the operator can see.
      - Keep people and plant apart.
      - Go near only when the machine has stopped and the operator has signalled.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Tap Olly's two mistakes.
    text: Olly puts on his hi-vis. He waits at the crossing until a lorry has passed. He reports an oil leak under one of the vans. [The walkway is muddy, so he uses the vehicle route.] [He takes a lift on the side of a dumper.]
    explanation: Keep to the walkway, and never ride without a proper seat.
    hints:
      - Think what the operator can see.
      - Keep people and plant apart.
      - Go near only when the machine has stopped and the operator has signalled.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: Complete the rules for a lift.
    text: Loads are attached by [a trained slinger|any labourer|the client]. Directions come from [one signaller|everyone|the nearest person]. A call to stop can come from [anyone|only the signaller|only the manager].
    explanation: Roles are fixed, but anyone can stop a lift.
    hints:
      - Ask where the machine or its load could move.
      - Stay out of the zone, and never go under a load.
      - Never stand between a machine and something solid.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each place to its main danger.
    pairs:
      - Behind a slewing digger: Being crushed against a wall
      - Under a crane's hook: A falling load
      - Beside a tipping lorry: The vehicle overturning
      - Next to a split hose: Oil under pressure
    explanation: Know how each machine can hurt you.
    hints:
      - Ask where the machine or its load could move.
      - Stay out of the zone, and never go under a load.
      - Never stand between a machine and something solid.
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: Your glove blows inside the barrier round a working digger. Which actions are safe?
    options:
      - Leaving it and getting a new pair
      - Running in, because you are in hi-vis: seen
      - Moving the barrier inwards: The machine's reach is the same.
      - Reaching in while it faces away: That is when the back swings towards you.
      - Waiting until the operator stops and signals
    explanation: Enter only when the machine has stopped.
    hints:
      - Ask where the machine or its load could move.
      - Stay out of the zone, and never go under a load.
      - Never stand between a machine and something solid.

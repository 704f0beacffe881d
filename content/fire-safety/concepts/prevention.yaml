label: Prevent fires and keep exits clear
summary: Spot the usual causes of fire at work, and keep escape routes and fire doors ready.
builds: [fire-safety, work-safely]
related: [how-fire-works, evacuation]
glossary:
  - word: Arson
    meaning: Starting a fire on purpose. It is a crime.
  - word: Hot work
    meaning: Work that makes flames or sparks, such as welding.
  - word: Lithium-ion battery
    meaning: The rechargeable battery in a phone, vape, power tool or e-bike.
  - word: Means of escape
    meaning: The whole route from where you are to a safe place outside.
  - word: Fire door
    meaning: A door that is built to hold back fire and smoke while it is shut.
misconceptions:
  - id: only-a-minute
    name: Blocking a route for a short time is fine
    repair: A fire can start at any moment. Routes must be clear and fire doors must be able to shut all the time.
  - id: fits-so-safe
    name: If it fits or still works, it is safe
    repair: Overloaded or damaged equipment often keeps working while it overheats. Stop using it and report it.
  - id: silence-it
    name: A detector can be covered if it is a nuisance
    repair: A covered detector cannot warn anyone. Report false alarms, so that the cause is fixed.
lessons:
  - id: causes
    title: What starts fires at work
    askedAs: causes, chargers, extension leads, toaster, smoking
    blocks:
      - type: explanation
        heading: The usual causes
        text: |-
          Most fires start when something hot meets something that burns.

          - **Electrics:** do not overload sockets. Report scorch marks, buzzing, hot plugs and damaged leads.
          - **Batteries:** use the right charger, on a hard surface, away from exits. Stop using a battery that is swollen or very hot.
          - **Heaters:** never cover one.
          - **Cooking:** stay with it.
          - **Smoking:** use the smoking area and its metal bin.
          - **Hot work**, such as welding: it often needs a written permit.
          - **Arson:** keep outside bins locked and away from walls.

          Give a fire less to burn. Clear rubbish every day. Keep flammable liquids closed, in their own store.
        plain:
          - Do not put too many plugs in one socket. Report hot plugs and damaged leads.
          - Charge batteries with the right charger, on a hard surface, away from exits. Do not use a swollen battery.
          - Never cover a heater. Never leave cooking.
          - Smoke only in the smoking area.
          - Work that makes sparks often needs a permit.
          - Clear rubbish daily. Lock outside bins and keep them away from walls.
          - Keep flammable liquids closed, in their own store.
        anotherWay: Most fires give a warning first. A plug feels hot. A battery bulges. Cardboard piles up. Each is a fire that has not started yet. This is the easiest time to stop it.
      - type: diagram
        diagram:
          kind: scene
          title: Three fires waiting to start
          backdrop: office
          things:
            - thing: socket-overloaded
              note: Too much current makes the adaptor overheat.
            - thing: heater-covered
              note: The towel traps heat, and can catch fire.
            - thing: bin-overflowing
              note: Loose rubbish is fuel.
            - smoke-alarm
            - plant
        caption: Each of these takes under a minute to put right or report.
      - type: example
        heading: A smell of hot plastic
        situation: In the staff room, Dan smells hot plastic. A kettle, a toaster and a heater share one extension lead.
        steps:
          - He switches it off at the wall.
          - He sees a brown mark on the lead.
          - He labels it "Do not use" and tells his manager.
        result: Everything still worked, but the lead was overheating. Dan acted on the warning.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Electrics, batteries, heaters, cooking, smoking and arson are common causes.
          - Stop using anything hot, swollen or damaged, and report it.
          - Clear rubbish every day.
  - id: routes
    title: Escape routes and fire doors
    askedAs: prop open, blocked, locked exit
    blocks:
      - type: explanation
        heading: Keep the way out ready
        text: |-
          Your **means of escape** is the whole route to a safe place outside. **Green signs** show the way. **Emergency lights** come on if the power fails.

          In smoke you cannot see a box on the floor. So store nothing in corridors, on stairs or by exits. While people are inside, a fire exit must open at once, **without a key**.

          A **fire door** holds back fire and smoke, often for 30 minutes. It works only when it is shut. **Never wedge one open.** Some are held by a magnet that lets go when the alarm sounds. That is allowed. Report a door that does not close fully, or has damaged seals.

          **Detectors** sense smoke or heat and set off the alarm. Never cover one.
        plain:
          - Green signs show the way out. Emergency lights work in a power cut.
          - Keep corridors, stairs and exits clear all the time.
          - A fire exit must open without a key.
          - A shut fire door holds back fire and smoke. Never wedge it open.
          - A magnet that lets the door shut when the alarm sounds is allowed.
          - Report a fire door that is damaged or does not shut.
          - Never cover a smoke or heat detector.
        anotherWay: A building with fire doors is like a ship with sealed sections. One section can flood while the rest stay dry. One wedge joins the sections together, and smoke goes everywhere.
      - type: diagram
        diagram:
          kind: pictures
          title: Ready, and not ready
          things: [fire-door, fire-door-wedged, exit, exit-blocked]
          labels:
            - 'Shut: holds back smoke'
            - 'Wedged: lets smoke through'
            - 'Clear: quick to use'
            - 'Blocked: traps people'
        caption: Check these whenever you walk past.
      - type: example
        heading: Only until lunch
        situation: A driver leaves six boxes in front of a fire exit. He wedges the corridor fire door open to bring in more.
        steps:
          - Aisha takes out the wedge, and holds the door for him.
          - She shows him a space in the stockroom for the boxes.
          - She tells her manager that deliveries need a set place.
        result: The way out is clear again, and the next delivery will not block it.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Keep routes clear, and exits ready to open without a key.
          - Never wedge a fire door.
          - Never cover a detector.
questions:
  - id: q1
    type: hazards
    difficulty: 1
    prompt: Find three things that could start or feed a fire.
    backdrop: shop
    hazards: [socket-overloaded, heater-covered, bin-overflowing]
    safe: [till, smoke-alarm, exit, plant]
    explanation: The adaptor and the covered heater can overheat. Loose rubbish is fuel.
    hints:
      - Look for heat that is close to something that burns.
      - Check the wall as well as the floor.
      - Look at the plugs, the heater and the rubbish.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each cause of fire to a way to prevent it.
    pairs:
      - Arson: Lock bins away from the building
      - Cooking: Stay with it until it is done
      - Welding: Get a hot work permit
      - Overloaded socket: Plug in fewer things
    explanation: Each cause has its own simple control.
    hints:
      - Look for heat that is close to something that burns.
      - Start with the pair that you are sure of.
      - Arson often starts in rubbish outside.
  - id: q3
    type: chooseSeveral
    difficulty: 2
    prompt: Which are safe ways to charge a lithium-ion battery?
    options:
      - Charge it beside the fire exit: A battery fire there would block the way out.
      - Cover it with a coat: A cover traps heat, and can burn.
      - Put it on a hard surface
      - Use the charger that was made for it
    explanation: Use the right charger, on a hard surface, away from escape routes.
    hints:
      - Look for heat that is close to something that burns.
      - A battery gets warm as it charges.
      - Ask what would happen if it caught fire there.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: The battery in a work tablet has swollen. The tablet still works. What should you do?
    options:
      - Press the case flat again: Crushing a battery can set it alight.
      - Stop using it, and report it
      - Put it in the office bin: Batteries start fires in bins and bin lorries.
      - Use it until it fails: fits-so-safe
    explanation: A swollen battery is damaged and can catch fire. Do not use it or charge it.
    hints:
      - Look for heat that is close to something that burns.
      - Swelling is a warning sign.
      - Working does not mean safe.
  - id: q5
    type: hazards
    difficulty: 1
    prompt: Find three things that would put people in danger if a fire started.
    backdrop: warehouse
    hazards: [exit-blocked, fire-door-wedged, smoke-alarm-covered]
    safe: [sign-exit, call-point, extinguisher-water, worker]
    explanation: The covered alarm gives no warning. The wedge lets smoke through. The boxes block the way out.
    hints:
      - Imagine leaving the building in thick smoke.
      - People need a warning and a clear way out.
      - Check both doors, then look high up.
  - id: q6
    type: match
    difficulty: 1
    prompt: Match each thing to its job.
    pairs:
      - Fire door: Holds back smoke and flames
      - Green sign: Shows the way out
      - Emergency light: Works when the power fails
      - Detector: Sets off the alarm
    explanation: Together they warn you, guide you and protect your route.
    hints:
      - Imagine leaving the building in thick smoke.
      - Start with the one that you know best.
      - A detector senses smoke or heat.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Steam from a kettle keeps setting off a smoke detector. What should you do?
    options:
      - Tell people to ignore the alarm: One day the alarm will be real.
      - Tape a bag over it during tea breaks: silence-it
      - Take it down until the end of the day: silence-it
      - Report it, so that the cause is fixed
    explanation: The kettle may need to move, or the room may need a different detector.
    hints:
      - Imagine leaving the building in thick smoke.
      - The detector must still work in a real fire.
      - Choose the action that deals with the cause.
  - id: q8
    type: sort
    difficulty: 3
    prompt: Is each fire door safe, or does it need action?
    groups:
      Safe:
        - Shut, but not locked
        - Held by a magnet linked to the alarm
      Needs action:
        - Wedged open for ten minutes
        - Stops short of its frame
        - Held open by an extinguisher
    misconception: only-a-minute
    explanation: A fire door must be shut, or shut by itself when the alarm sounds.
    hints:
      - Imagine leaving the building in thick smoke.
      - Ask whether it would be fully shut in a fire.
      - A linked magnet lets go. A wedge does not.
  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Does each habit prevent fire or risk it?
    groups:
      Prevents fire:
        - Emptying bins daily
        - Closing tins of solvent
        - Reporting a hot plug
      Risks fire:
        - Drying gloves on a heater
        - Leaving toast to cook alone
    explanation: Clear away fuel, and never leave heat covered or unwatched.
    hints:
      - Look for heat that is close to something that burns.
      - Electrical things can overheat while they still work.
      - Stop using anything damaged, and report it.
  - id: z2
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Which are signs of an electrical fault?
    options:
      - A brown mark on a socket
      - A buzzing plug
      - A smell of hot plastic
      - A plug that feels cool: That is normal.
      - A switch that clicks when pressed: That is normal.
    explanation: Marks, noise and smell can all mean overheating.
    hints:
      - Look for heat that is close to something that burns.
      - Electrical things can overheat while they still work.
      - Stop using anything damaged, and report it.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Mia is closing the café. Tap the two actions that risk a fire.
    text: 'She turns off the grill and checks that it has cooled. [She leaves a vape charging on a cushion.] [She stacks cardboard against the back wall outside.] She locks the bins. She shuts all of the inside doors on her way out.'
    explanation: Rubbish by a wall invites arson. A battery on a cushion can overheat.
    hints:
      - Look for heat that is close to something that burns.
      - Electrical things can overheat while they still work.
      - Stop using anything damaged, and report it.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the rules.
    text: Escape signs are [green|blue|yellow]. A fire exit must open without a [key|handle|push].
    explanation: Follow green signs to an exit that opens at once.
    hints:
      - Imagine leaving the building in thick smoke.
      - A fire door works only when it is shut.
      - Routes, exits and alarms must be ready all the time.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: What does "means of escape" mean?
    options:
      - The whole route to a safe place
      - The alarm and its detectors: Those give the warning.
      - The last door out of the building: That is only the end of the route.
      - The list of people inside: That is a register.
    explanation: It includes every corridor, stair and door on the way out.
    hints:
      - Imagine leaving the building in thick smoke.
      - A fire door works only when it is shut.
      - Routes, exits and alarms must be ready all the time.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 3
    prompt: A shop has no room for its Christmas stock. Which places must not be used, even for a day?
    options:
      - The ground just outside the fire exit
      - An empty shelf in the office: This is not on an escape route.
      - The back stairs
      - A hired storage unit: This blocks nobody's way out.
      - The corridor to the fire exit
    explanation: An escape route must be clear from end to end, including outside.
    hints:
      - Imagine leaving the building in thick smoke.
      - A fire door works only when it is shut.
      - Routes, exits and alarms must be ready all the time.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which of these is a common cause of fire at work?
    options:
      - Empty bins: That removes fuel.
      - Shut fire doors: Shut doors hold fire back.
      - Cold water pipes: These give no heat.
      - Faulty electrical equipment
    explanation: Faulty or overloaded electrics overheat.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Where should outside rubbish bins be kept?
    options:
      - Beside the fire exit: A fire there would block the exit.
      - Open, next to the street: Anyone could set them alight.
      - Locked, away from the building
      - Under a window: A bin fire could spread inside.
    explanation: This makes arson harder, and stops a bin fire from spreading.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why is it dangerous to overload a socket?
    options:
      - It can overheat
      - It gives off a gas: The danger is heat.
      - It drains batteries: The danger is heat.
      - It uses up oxygen: Sockets do not use oxygen.
    explanation: Too much current makes plugs and wires hot.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Where is the best place to charge an e-bike battery at work?
    options:
      - Under the stairs, out of the way: Stairs are an escape route.
      - In a set area, away from exits
      - In the corridor, where people see it: A fire would block the escape route.
      - On a sofa in the staff room: Soft things trap heat and burn.
    explanation: A battery fire grows in seconds, so it must not be on a way out.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is a fire door for?
    options:
      - Letting in fresh air: It should stay shut.
      - Keeping thieves out: That is a job for locks.
      - Holding back fire and smoke
      - Showing firefighters the way in: Signs and plans do that.
    explanation: A shut fire door protects the escape route.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What colour are the signs that show an escape route?
    options:
      - Red: Red shows fire equipment, or what you must not do.
      - Yellow: Yellow warns of a danger.
      - Green
      - Blue: Blue says what you must do.
    explanation: Green signs show the way to safety.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is emergency lighting for?
    options:
      - Lighting the way out in a power cut
      - Saving electricity at night: It is there for escape.
      - Showing where the fire is: It cannot find a fire.
      - Warning staff of a fire: The alarm does that.
    explanation: A fire can cut the power, and people must still see the route.
  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: When may a fire door be left open?
    options:
      - When the room is too hot to work in: Heat is no reason to let smoke spread.
      - When a delivery is coming in: only-a-minute
      - When a manager has agreed to a wedge: A wedge is unsafe, whoever agrees.
      - When a device shuts it if the alarm sounds
    explanation: A proper hold-open device lets the door close in a fire.
  - id: m9
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: You find a few light boxes in front of a fire exit. What should you do?
    options:
      - Leave them for the cleaner: only-a-minute
      - Move them and report it
      - Put up a warning sign beside them: The exit is still blocked.
      - Plan to use another exit: The fire may block that one.
    explanation: Clear the exit now. Report it, so that it does not happen again.
sealedQuestions:
  - id: s1
    type: hazards
    difficulty: 1
    prompt: Find the two things in this room that could overheat and start a fire.
    backdrop: home
    hazards: [heater-covered, socket-overloaded]
    safe: [smoke-alarm, clock, plant, bin, fire-door, older-person]
    explanation: A covered heater and an overloaded adaptor both build up heat.
    hints:
      - Look for heat that is close to something that burns.
      - Electrical things can overheat while they still work.
      - Stop using anything damaged, and report it.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: Which actions make arson less likely?
    options:
      - Clearing old pallets from the yard
      - Stacking boxes by the back door: That leaves fuel where anyone can light it.
      - Moving bins away from the walls
      - Locking the outside bins
      - Hiding rubbish under the outside stairs: It is still fuel, and it is under a way out.
    explanation: Leave nothing outside that is easy to set alight.
    hints:
      - Look for heat that is close to something that burns.
      - Electrical things can overheat while they still work.
      - Stop using anything damaged, and report it.
  - id: s3
    type: sort
    difficulty: 3
    prompt: Decide what to do with each item.
    groups:
      Stop and report:
        - A plug that is too hot to hold
        - A bulging drill battery
        - A working lamp with a split lead
      Carry on:
        - A heater with clear space round it
        - A phone on a desk, with its own charger
    misconception: fits-so-safe
    explanation: Heat, swelling and damage are warnings, even if the item works.
    hints:
      - Look for heat that is close to something that burns.
      - Electrical things can overheat while they still work.
      - Stop using anything damaged, and report it.
  - id: s4
    type: hazards
    difficulty: 1
    prompt: You are checking an office. Find the two faults.
    backdrop: office
    hazards: [fire-door-wedged, smoke-alarm-covered]
    safe: [exit, sign-exit, call-point, extinguisher-co2, bin, visitor]
    explanation: A wedged door lets smoke spread. A covered detector gives no warning.
    hints:
      - Imagine leaving the building in thick smoke.
      - A fire door works only when it is shut.
      - Routes, exits and alarms must be ready all the time.
  - id: s5
    type: tap
    difficulty: 2
    prompt: Tap the two notes that need action today.
    text: '[The rear exit is padlocked during opening hours.] The stairs are clear. The emergency lights all came on when they were tested. [The seal is hanging off the kitchen fire door.] The hall door shuts when the alarm sounds.'
    explanation: An exit must open without a key. A damaged seal lets smoke through.
    hints:
      - Imagine leaving the building in thick smoke.
      - A fire door works only when it is shut.
      - Routes, exits and alarms must be ready all the time.
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: You must take ten trolley loads through a fire door. Which ways are acceptable?
    options:
      - Ask a colleague to hold it
      - Wedge it until you finish: only-a-minute
      - Prop it with a box and put up a sign: A sign does not stop smoke.
      - Unscrew its closer: Then it cannot shut by itself.
      - Open it each time
    explanation: The door must never be left unable to shut.
    hints:
      - Imagine leaving the building in thick smoke.
      - A fire door works only when it is shut.
      - Routes, exits and alarms must be ready all the time.
  - id: s7
    type: sort
    difficulty: 1
    prompt: You check the building before it closes. Sort what you see.
    groups:
      Safe:
        - A fire door that is shut
        - An exit with a push bar
        - Bins that were emptied today
      Needs action:
        - A glove over a smoke detector
        - A swollen battery on charge
        - Boxes on the escape stairs
    explanation: Keep detectors uncovered and routes clear. Stop using a swollen battery, and report it.
  - id: s8
    type: match
    difficulty: 2
    prompt: Match each hazard to the right action.
    pairs:
      - A plug feels hot: Stop using it, and report it
      - A wedge holds a fire door: Take it out, and let it close
      - Cardboard is piled by the back wall: Put it in the outside bin
      - A coat hangs over a heater: Move it to a peg
    explanation: Keep heat and fuel apart, clear rubbish each day and let fire doors close.

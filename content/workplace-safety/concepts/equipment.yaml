label: Use electricity and machines safely
summary: Check electrical equipment, act after a shock, and keep clear of moving parts.
builds: [work-safely, operate-machines]
related: [ppe, risk-assessment]
glossary:
  - word: Live
    meaning: Connected to electricity.
  - word: RCD
    meaning: Residual current device. It cuts the power very fast if electricity leaks, such as through a person.
  - word: PAT
    meaning: Portable appliance testing. It is a check of plug-in equipment by a competent person.
  - word: Guard
    meaning: A cover or barrier that keeps you away from a machine's dangerous parts.
  - word: Isolate
    meaning: Cut off the power, so that it cannot come back on by accident.
  - word: Entanglement
    meaning: Hair, clothes or jewellery being wound into a machine.
  - word: PUWER
    meaning: The Provision and Use of Work Equipment Regulations 1998.
  - word: Lock out
    meaning: To lock a machine's power off, so that nobody can start it during work on it.
misconceptions:
  - id: label-safe
    name: A test label proves that it is safe
    repair: A label shows only that it passed on that day. Look for damage every time.
  - id: off-is-enough
    name: Pressing stop makes a machine safe
    repair: A stopped machine can start again. Isolate it, and wait until every part is still.
  - id: own-repair
    name: A quick repair of your own will do
    repair: Only a competent person should repair equipment. Take it out of use and report it.
lessons:
  - id: electricity
    title: Electricity
    askedAs: frayed cable, plug, shock, sticker
    blocks:
      - type: explanation
        heading: Look before you plug in
        text: |-
          Mains electricity can **stop your heart**, cause deep **burns** and start **fires**. Water makes a shock more likely, so keep hands and equipment dry.

          Before use, look at the **plug, cable and case**. Look for cracks, bare wires, tape and scorch marks. A **PAT** label shows only that the item passed a test on one day.

          If it is faulty, **switch off, unplug, label and report** it. Do not repair it.

          A **fuse** protects the equipment and its cable from overheating. It will not save you from a shock. An **RCD** cuts the power fast enough that it may.

          If someone is getting a shock, **do not touch them**. Turn off the power. If you cannot, keep well back. Call 999 and get a first aider.
        plain:
          - Electricity can kill, burn and start fires. Keep it away from water.
          - Check the plug, cable and case each time, even if there is a test label.
          - If it is damaged, switch off, unplug, label it and report it.
          - A fuse protects equipment. An RCD helps to protect people.
          - If someone is getting a shock, do not touch them. Turn off the power, or keep well back. Call 999.
        anotherWay: Think of a cable as a hose, with electricity always trying to leak out. The plastic keeps it in. Through any split, it will take a path to the ground, and that path can be you.
      - type: diagram
        diagram:
          kind: pictures
          title: What to look for
          things: [drill-damaged, socket-overloaded, socket]
          labels:
            - 'Bare wires: do not use'
            - 'Overloaded: can overheat'
            - Not overloaded
        caption: Most electrical faults can be found just by looking.
      - type: example
        heading: Tested last month
        situation: Bea is about to use a vacuum cleaner. Its test label is one month old. She can see coloured wires where the cable enters the plug.
        steps:
          - She does not plug it in.
          - She ties on a label that says "Faulty. Do not use."
          - She tells her supervisor and takes another one.
        result: The damage happened after the test. Only Bea's own check could find it.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Check the plug, cable and case before use.
          - Switch off, unplug, label and report a fault.
          - After a shock, turn off the power before you touch the person.
  - id: machines
    title: Machines and guards
    askedAs: jam, take the guard off, loose clothes
    blocks:
      - type: explanation
        heading: Keep your body out of the machine
        text: |-
          Moving parts can **cut** you, **crush** you, **draw you in** or **throw things** at you. Hair, sleeves and jewellery can be wound in. That is **entanglement**.

          A law called **PUWER** says that work equipment must be suitable, maintained and guarded. Use a machine only if you are **trained and authorised**.

          Before you start, check the **guards** and find the **emergency stop**. Tie back your hair, and take off lanyards and jewellery. **Never remove or bypass a guard.** If one is missing, do not use the machine.

          Many injuries happen while clearing a jam. Pressing stop is not enough. **Isolate** the machine: unplug it or lock off its power. Then wait until every part is still.
        plain:
          - Machines can cut you, crush you, pull you in or throw things out.
          - PUWER is the law on work equipment.
          - Use a machine only if you are trained and allowed to.
          - Check the guards. Find the emergency stop. Tie back hair and remove loose things.
          - Never take off a guard.
          - Before you clear a jam, cut off the power fully. This is called isolating.
          - Wait until all parts have stopped.
        anotherWay: A jammed machine is like a dog pulling on a lead. It is still trying to move. When you free the jam, it leaps forward, and your hand is inside. Isolating takes its power away first.
      - type: diagram
        diagram:
          kind: table
          title: How machines injure
          rows:
            - Danger | Example
            - Entanglement | A sleeve winds round a drill
            - Drawing in | Fingers go between rollers
            - Cutting | A hand meets a blade
            - Crushing | A press closes on an arm
            - Ejection | A broken piece flies out
        caption: A guard protects you from all five, even when your attention slips.
      - type: example
        heading: A jammed mixer
        situation: Dough jams a bakery mixer. Luis is trained to clear it.
        steps:
          - He presses stop.
          - He unplugs it, and keeps the plug where he can see it.
          - He waits until it is still, then clears it with a scraper.
          - He puts the guard back before he plugs it in.
        result: Nobody could have started the mixer while his hands were near it.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Use only machines that you are trained and authorised to use.
          - Never remove or bypass a guard.
          - Isolate before you clean or clear.
questions:
  - id: q1
    type: hazards
    difficulty: 1
    prompt: Find the two electrical hazards.
    backdrop: warehouse
    hazards: [drill-damaged, socket-overloaded]
    safe: [socket, cable-covered, boxes, worker]
    explanation: Bare wires can give a shock. An overloaded adaptor can start a fire.
    hints:
      - You cannot see electricity, so look for damage.
      - Look closely at each cable.
      - Compare the two sockets.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A colleague is gripping a faulty tool and is getting a shock. What do you do first?
    options:
      - Go and find the first aid kit: The current is still flowing.
      - Pull him away by the arm: The current would pass through you too.
      - Take the tool out of his hand: The tool is live.
      - Turn off the power
    explanation: Make it safe first. Then call 999 and give first aid.
    hints:
      - You cannot see electricity, so look for damage.
      - His body is live.
      - You cannot help if you get a shock too.
  - id: q3
    type: match
    difficulty: 2
    prompt: Match each thing to what it does.
    pairs:
      - Fuse: Stops a cable from overheating
      - RCD: Cuts the power if it leaks through a person
      - PAT label: Shows that it passed a test on one day
      - Your own check: Finds damage that is there today
    explanation: Each gives a different kind of protection.
    hints:
      - You cannot see electricity, so look for damage.
      - Two of these cut the power.
      - A fuse is too slow to protect a person.
  - id: q4
    type: sort
    difficulty: 3
    prompt: Can each item be used?
    groups:
      Use it:
        - A dry kettle with a sound lead
        - A lamp with a faded shade
      Report it:
        - A tested drill with a cracked case
        - A lead mended with tape
        - A plug with a brown mark
    misconception: label-safe
    explanation: Cracks, tape and scorch marks all mean stop.
    hints:
      - You cannot see electricity, so look for damage.
      - Check the plug, the cable and the case.
      - A test does not cancel damage.
  - id: q5
    type: chooseSeveral
    difficulty: 1
    prompt: What could be wound into a spinning machine?
    options:
      - Safety boots: These are well away from the moving parts.
      - A lanyard
      - A loose sleeve
      - Earplugs with no cord: These have nothing to catch.
      - Long, loose hair
    explanation: Anything that dangles can be caught.
    hints:
      - A machine cannot tell you from its work.
      - Picture leaning over a drill.
      - Choose what hangs down.
  - id: q6
    type: order
    difficulty: 2
    prompt: You are trained to clear a jam. Put the steps in order.
    items:
      - Press stop
      - Isolate the power
      - Clear the jam once all parts are still
      - Put the guard back
      - Turn the power on
    explanation: The power is off for the whole time that the guard is open.
    hints:
      - A machine cannot tell you from its work.
      - Stopping and isolating are two steps.
      - The guard goes back before the power does.
  - id: q7
    type: match
    difficulty: 2
    prompt: Match each event to its danger.
    pairs:
      - A scarf winds round a shaft: Entanglement
      - A chip of metal flies out: Ejection
      - Fingers are pulled between rollers: Drawing in
      - A press closes on a hand: Crushing
    explanation: These are the main ways that machines injure people.
    hints:
      - A machine cannot tell you from its work.
      - To eject is to throw out.
      - To entangle is to wind up.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: The guard on a slicer is broken. There is a queue of customers. What do you do?
    options:
      - Ask the most experienced person to use it: Experience does not replace a guard.
      - Tape the guard on for today: own-repair
      - Stop using it, and report it
      - Use it slowly, with great care: One slip is enough.
    explanation: A machine must not be used without its guard.
    hints:
      - A machine cannot tell you from its work.
      - The queue does not change the blade.
      - Nobody is safe without the guard.
  - id: z1
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What harm can mains electricity cause?
    options:
      - A stopped heart
      - An allergy: Substances cause allergies.
      - Fire
      - An infection: Germs cause infections.
      - Deep burns
    explanation: Shock, burns and fire are the main dangers.
    hints:
      - You cannot see electricity, so look for damage.
      - Turn the power off before you touch anything.
      - Do not repair it yourself. Label it and report it.
  - id: z2
    pool: quiz
    type: order
    difficulty: 2
    prompt: A fan starts to buzz and smell hot. Put your actions in order.
    items:
      - Switch it off at the wall
      - Pull out the plug
      - Label it and report it
    explanation: Make it safe, then make sure that nobody else uses it.
    hints:
      - You cannot see electricity, so look for damage.
      - Turn the power off before you touch anything.
      - Do not repair it yourself. Label it and report it.
  - id: z3
    pool: quiz
    type: gaps
    difficulty: 3
    prompt: Complete the facts.
    text: The device that best protects you from a shock is [an RCD|a fuse|an adaptor]. A shock is more likely when your hands are [wet|cold|dry].
    explanation: An RCD acts very fast. Water helps current to flow.
    hints:
      - You cannot see electricity, so look for damage.
      - Turn the power off before you touch anything.
      - Do not repair it yourself. Label it and report it.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the rules.
    text: Use a machine only if you are trained and [authorised|confident|quick]. Before you start, find the emergency [stop|exit|number].
    explanation: You need permission, and you must know how to stop it fast.
    hints:
      - A machine cannot tell you from its work.
      - Guards stay on, and loose things stay away.
      - Isolate it before you clean it or clear it.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: What does it mean to isolate a machine?
    options:
      - Use it only when you are alone: Isolating is about its power.
      - Cut its power so that it cannot restart
      - Press its stop button: off-is-enough
      - Move it well away from the other machines: Isolating is about its power.
    explanation: Unplug it, or lock off its supply.
    hints:
      - A machine cannot tell you from its work.
      - Guards stay on, and loose things stay away.
      - Isolate it before you clean it or clear it.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Tap Fran's two mistakes.
    text: Fran ties back her long hair. [She leaves her lanyard on.] She checks the guard. When the rollers jam, she presses the stop button. [She reaches straight in to pull the paper out.]
    explanation: A lanyard can be drawn in. She must isolate the machine before reaching in.
    hints:
      - A machine cannot tell you from its work.
      - Guards stay on, and loose things stay away.
      - Isolate it before you clean it or clear it.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: You find a tool with a damaged cable. What should you do?
    options:
      - Wrap the cable in tape: own-repair
      - Take it out of use and report it
      - Use it for short jobs: One touch can kill.
      - Use it with rubber gloves on: It is still dangerous.
    explanation: Label it too, so that nobody else uses it.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What does an RCD do?
    options:
      - Cuts the power quickly if there is a leak
      - Makes a tool run at a steady speed: It does not control speed.
      - Shows when a tool was last tested: That is a label.
      - Stores power for a power cut: That is a battery.
    explanation: It can stop a shock from being fatal.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: When should you look over a plug and its cable?
    options:
      - Only if it stops working: Damaged equipment often still works.
      - Once, when it is new: Damage comes with use.
      - Before each use
      - Only when its test is due: label-safe
    explanation: Most faults can be seen.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Why must you not touch someone who is getting an electric shock?
    options:
      - The current could pass through you
      - It could make their burns more painful: The danger is to you.
      - It would blow the fuse: A fuse will not protect either of you.
      - Only a doctor may help: Anyone can help once the power is off.
    explanation: Turn off the power first.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is a machine guard for?
    options:
      - Keeping the machine clean: Its job is to protect people.
      - Making the work faster: Its job is to prevent injury.
      - Stopping theft: Its job is to prevent injury.
      - Keeping people from moving parts
    explanation: A guard is a barrier between you and the danger.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why is loose clothing dangerous near machinery?
    options:
      - It can get dirty: That is not a safety risk.
      - It can make you too warm to work well: The danger is being caught.
      - It can be caught and pull you in
      - It can hide your name badge: That would not injure you.
    explanation: This is called entanglement.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Who may use a piece of work machinery?
    options:
      - Anyone who has read the label on it: That is not enough.
      - Anyone trained and authorised
      - Anyone who is over 18: Age is not training.
      - Anyone wearing PPE: PPE is not training.
    explanation: You need both training and permission.
  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: What must happen before a blockage is cleared from a machine?
    options:
      - Its stop button is pressed, and no more: off-is-enough
      - The user puts on thick gloves: Gloves can be drawn in too.
      - It is set to its slowest speed: It is still moving.
      - It is isolated
    explanation: It must be unable to start.
sealedQuestions:
  - id: s1
    type: chooseSeveral
    difficulty: 1
    prompt: Which of these mean that you must not use an appliance?
    options:
      - Tape round the cable
      - Scratched paint: That does not affect its safety.
      - A cracked plug
      - A long cable: Length is not damage.
      - Scorch marks
    explanation: Damage to the plug, cable or case can expose live parts.
    hints:
      - You cannot see electricity, so look for damage.
      - Turn the power off before you touch anything.
      - Do not repair it yourself. Label it and report it.
  - id: s2
    type: order
    difficulty: 2
    prompt: A cleaner collapses while holding a live cable. Put your actions in order.
    items:
      - Stop, and do not touch her
      - Turn off the power
      - Go to her, and call 999
      - Report what happened
    explanation: The power must be off before anyone touches her.
    hints:
      - You cannot see electricity, so look for damage.
      - Turn the power off before you touch anything.
      - Do not repair it yourself. Label it and report it.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Tap the two statements that are wrong.
    text: '[A fuse will save me from a shock.] I should look at a cable for damage before I use it. [A new test label means that I need not check.] Water makes an electric shock more likely. Repairs must be done by a competent person.'
    explanation: A fuse protects equipment, and damage can happen after any test.
    hints:
      - You cannot see electricity, so look for damage.
      - Turn the power off before you touch anything.
      - Do not repair it yourself. Label it and report it.
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: What should you do before you start a machine?
    options:
      - Find the emergency stop
      - Check that the guards are in place
      - Open the guard for a better view: Guards must stay shut.
      - Take off loose jewellery
      - Test the blade with a finger: Never touch a blade.
    explanation: These checks take a few seconds.
    hints:
      - A machine cannot tell you from its work.
      - Guards stay on, and loose things stay away.
      - Isolate it before you clean it or clear it.
  - id: s5
    type: gaps
    difficulty: 2
    prompt: Complete the facts.
    text: The law on work equipment is [PUWER|PPE|PAT]. Hair winding round a drill is [entanglement|ejection|crushing]. Before cleaning a machine, you must [isolate it|slow it down|warm it up].
    explanation: PUWER requires guards, and a way to isolate machines.
    hints:
      - A machine cannot tell you from its work.
      - Guards stay on, and loose things stay away.
      - Isolate it before you clean it or clear it.
  - id: s6
    type: sort
    difficulty: 3
    prompt: The parts are still. Is each machine safe to clean?
    groups:
      Safe:
        - Unplugged, with the plug in your sight
        - Locked off, with the key in your pocket
      Not safe:
        - Stopped with its pause button
        - Stalled by a jam
        - Switched on, with a friend watching the button
    misconception: off-is-enough
    explanation: Only isolation stops a machine from restarting.
    hints:
      - A machine cannot tell you from its work.
      - Guards stay on, and loose things stay away.
      - Isolate it before you clean it or clear it.

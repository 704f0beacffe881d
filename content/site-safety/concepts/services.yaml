label: Work safely with tools and near trenches
summary: Use site electricity and hand tools safely, and know the dangers of digging and confined spaces.
builds: [site-safety, power-tools, dig-safely]
requires: [workplace-safety/equipment, method-statements]
related: [workplace-safety/equipment, plant]
glossary:
  - word: Transformer
    meaning: A box that changes 230 volts to a safer 110 volts.
  - word: Excavation
    meaning: A trench or hole that has been dug.
  - word: Cable locator
    meaning: A tool that helps to find buried cables. It is often called a CAT.
  - word: Confined space
    meaning: An enclosed place with a serious risk, such as bad air or flooding.
misconceptions:
  - id: looks-firm
    name: Firm ground will not collapse
    repair: Any unsupported trench can fall in without warning. Stay out until it is supported and inspected.
  - id: go-in
    name: You should go in to rescue someone
    repair: The air that harmed them will harm you too. Stay out, and raise the alarm.
lessons:
  - id: tools
    title: Tools and site electricity
    askedAs: 110 volts, yellow plug, damaged lead
    blocks:
      - type: explanation
        heading: Yellow means 110
        text: |-
          Sites are wet, and cables get damaged. So sites use **battery tools** or **110 volts**, which is much safer than the 230 volts at home. A **transformer** lowers the voltage. 110 volt plugs are **yellow**. If 230 volts must be used, it needs an **RCD** to cut the power fast.

          Use a power tool only if you are trained. Check its case, lead and guard. **Disconnect it** before you change a bit or blade. Wear eye protection if bits could fly.

          Keep leads out of water and walkways. **Unwind a reel fully**, or it can overheat.

          Cutting discs can burst, and nail guns can fire through timber. Both need special training.

          Check hand tools too. A loose hammer head can fly off. A chisel with a spread, **mushroomed** end throws out splinters.
        plain:
          - Battery tools and 110 volt tools are safest on site.
          - 110 volt plugs are yellow. A transformer lowers the voltage.
          - Use a power tool only if you are trained. Check it first.
          - Disconnect it before you change a blade or bit.
          - Keep leads dry. Unwind a cable reel fully.
          - Do not use a hammer with a loose head, or a chisel with a spread end.
        anotherWay: Voltage is like water pressure. A leak from a fire hose knocks you over. A leak from a garden hose does far less. Sites expect leaks, so they turn the pressure down.
      - type: diagram
        diagram:
          kind: table
          title: Site plugs
          rows:
            - Colour | Voltage | Used for
            - Yellow | 110 volts | Hand tools
            - Blue | 230 volts | Site cabins
            - Red | 400 volts | Large machines
        caption: The plugs are different shapes too. Never force or alter one.
      - type: example
        heading: A drill from home
        situation: Will brings his own 230 volt drill to site.
        steps:
          - His supervisor explains that the site allows only battery and 110 volt tools.
          - Will borrows a battery drill, and is shown how to use it.
          - He takes out the battery before he fits the bit.
        result: There is no lead to trip on or cut, and no mains shock.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Use battery or 110 volt tools. Yellow means 110.
          - Check every tool before use.
          - Disconnect before you change a blade or bit.
  - id: digging
    title: Trenches and confined spaces
    askedAs: digging, buried cable, manhole, hole
    blocks:
      - type: explanation
        heading: Dangers below ground
        text: |-
          Hitting a buried cable or gas pipe can kill. Before digging, there must be **plans, a scan with a cable locator** and usually a **permit**. Near services, dig by hand with an insulated spade, not a pick. Treat every cable as **live**. If you damage one, even slightly, get clear and report it.

          A trench can collapse with no warning. One cubic metre of soil weighs **over a tonne**. Enter only if the sides are **supported or sloped**, and it has been **inspected that shift**. Use the ladder. Keep soil and vehicles back from the edge.

          A **confined space**, such as a manhole or tank, may hold poisonous gas or too little oxygen. Entry needs training, an air test, a permit and a rescue plan. If someone collapses inside, **do not go in**. Raise the alarm and call 999.
        plain:
          - Before digging, check the plans, scan the ground and get a permit.
          - Dig by hand near pipes and cables. Treat all cables as live. Report any damage.
          - Go into a trench only if its sides are made safe and it has been inspected.
          - Keep soil and vehicles away from the edge.
          - A manhole or tank may have deadly air. Do not enter without training and a permit.
          - If someone collapses inside, stay out and call for help.
        anotherWay: A block of soil one metre each way weighs as much as a small car. You would not lie under a car that was held up by nothing. An unsupported trench is the same.
      - type: diagram
        diagram:
          kind: table
          title: Usual colours of buried services
          rows:
            - Colour | Service
            - Black or red | Electricity
            - Yellow | Gas
            - Blue | Water
            - Grey, white or green | Phone and data
        caption: Old services may be any colour. Never rely on colour alone.
      - type: example
        heading: Yellow tape
        situation: Dylan is digging by hand. He uncovers yellow warning tape that is not on the plan.
        steps:
          - He stops, because tape is laid above a service.
          - Yellow suggests gas, so he keeps flames and sparks away.
          - He tells his supervisor, who has the area checked again.
        result: Plans can be wrong. A gas pipe lay just below.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Use plans, a locator and careful hand digging.
          - Enter only a supported, inspected trench.
          - Never enter a confined space to rescue someone.
questions:
  - id: q1
    type: gaps
    difficulty: 1
    prompt: Complete the facts.
    text: Plug-in tools on site should run on [110|230|400] volts. Their plugs are [yellow|blue|red].
    explanation: The lower voltage makes a fatal shock much less likely.
    hints:
      - Lower voltage means a smaller shock.
      - It is lower than at home.
      - Blue is for cabins, and red for large machines.
  - id: q2
    type: order
    difficulty: 2
    prompt: A drill bit needs changing. Put the steps in order.
    items:
      - Let the drill stop
      - Disconnect the power
      - Change the bit
      - Connect the power again
    explanation: It must not be able to start while your fingers are on the bit.
    hints:
      - Lower voltage means a smaller shock.
      - Your hand could knock the trigger.
      - The power is off for the change.
  - id: q3
    type: match
    difficulty: 2
    prompt: Match each fault to its danger.
    pairs:
      - A reel left wound up: Overheating
      - A mushroomed chisel: Flying splinters
      - A split lead in a puddle: Electric shock
      - A cracked cutting disc: Bursting apart
    explanation: A quick check finds all of these.
    hints:
      - Lower voltage means a smaller shock.
      - Start with the water.
      - A coiled cable cannot lose its heat.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: You must drill some holes outdoors on damp ground. Which drill has the lowest risk of a shock?
    options:
      - A battery drill
      - A 230 volt drill with a new fuse: A fuse does not protect you from a shock.
      - A 110 volt drill: This is good, but one choice has no mains supply at all.
      - A 230 volt drill with an RCD: An RCD helps, but the voltage is still high.
    explanation: A battery tool has no mains lead.
    hints:
      - Lower voltage means a smaller shock.
      - Compare the voltages.
      - Which has no lead to damage?
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each colour to its usual buried service.
    pairs:
      - Yellow: Gas
      - Blue: Water
      - Black or red: Electricity
    explanation: Colour is a clue, but old services may differ.
    hints:
      - 'The danger is often hidden: under the ground, or in the air.'
      - Start with water.
      - Remember Dylan's tape.
  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: What must be true before you enter a deep trench?
    options:
      - The soil is heaped at the very edge: That weight can cause a collapse.
      - The clay looks firm, and that is enough: looks-firm
      - There is a ladder
      - Its sides are supported or sloped
      - It has been inspected this shift
    explanation: You need safe sides, a recent inspection and a way out.
    hints:
      - 'The danger is often hidden: under the ground, or in the air.'
      - You cannot judge soil by looking.
      - Think of the sides, the check and the way out.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Your spade nicks the cover of a buried cable. Nothing happens. What do you do?
    options:
      - Carry on, as it must be dead: Treat every cable as live.
      - Wrap it in tape: Never touch a damaged cable.
      - Cover it with soil again: It could fail later and kill someone.
      - Get clear and report it
    explanation: Even slight damage can lead to an explosion or a shock.
    hints:
      - 'The danger is often hidden: under the ground, or in the air.'
      - Do you know that it is dead?
      - Do not touch it or hide it.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A workmate has collapsed at the bottom of a manhole. What do you do?
    options:
      - Go down in a dust mask: A dust mask gives no oxygen.
      - Hold your breath and climb down: go-in
      - Stay out and raise the alarm
      - Wait to see if he wakes: He needs rescuers now.
    explanation: Many people who die in confined spaces were trying to rescue someone.
    hints:
      - 'The danger is often hidden: under the ground, or in the air.'
      - Why did he collapse?
      - What would that air do to you?
  - id: z1
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each plug colour to its supply.
    pairs:
      - Yellow: 110 volts
      - Blue: 230 volts
      - Red: 400 volts
    explanation: Hand tools use yellow.
    hints:
      - Lower voltage means a smaller shock.
      - Use the right tool, and check it first.
      - Disconnect it before you change or adjust anything.
  - id: z2
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What should you do before you use a power tool?
    options:
      - Change its plug to fit another supply: Never alter a plug.
      - Check its lead
      - Tie back its guard: The guard must work.
      - Be trained for it
      - Check its guard
    explanation: Training and checks come first.
    hints:
      - Lower voltage means a smaller shock.
      - Use the right tool, and check it first.
      - Disconnect it before you change or adjust anything.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Tap Pat's two mistakes.
    text: Pat plugs her saw into the transformer for the site. She puts on goggles. She hangs the lead up, so that it is clear of the floor. [She leaves most of the cable wound on its reel.] [She changes the blade with the saw plugged in.]
    explanation: A wound reel can overheat, and a connected saw can start.
    hints:
      - Lower voltage means a smaller shock.
      - Use the right tool, and check it first.
      - Disconnect it before you change or adjust anything.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the rules.
    text: Treat every buried cable as [live|dead|old]. Close to one, dig with [an insulated spade|a pick|a breaker].
    explanation: Points and power tools can pierce a cable.
    hints:
      - 'The danger is often hidden: under the ground, or in the air.'
      - Find services first, and enter only a supported trench.
      - Never go in after someone who has collapsed.
  - id: z5
    pool: quiz
    type: order
    difficulty: 2
    prompt: Put the steps for safe digging in order.
    items:
      - Look at the service plans
      - Scan the ground with a locator
      - Mark where the services are
      - Dig carefully by hand
    explanation: Plan, locate, mark and then dig.
    hints:
      - 'The danger is often hidden: under the ground, or in the air.'
      - Find services first, and enter only a supported trench.
      - Never go in after someone who has collapsed.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 3
    prompt: What is needed before anyone enters a confined space?
    options:
      - A dust mask: It does not stop gas or give oxygen.
      - A rescue plan
      - An air test
      - Training
      - A quick sniff of the air: Deadly air may have no smell.
    explanation: A permit confirms that these are all in place.
    hints:
      - 'The danger is often hidden: under the ground, or in the air.'
      - Find services first, and enter only a supported trench.
      - Never go in after someone who has collapsed.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What colour is a 110 volt plug?
    options:
      - Blue: That is 230 volts.
      - Red: That is 400 volts.
      - Yellow
      - Black and white: Site plugs are coded yellow, blue and red.
    explanation: Yellow marks the safer site supply.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why do sites use 110 volt tools?
    options:
      - They make no dust: They make just as much.
      - A shock is less likely to kill
      - They are quieter than other tools: The voltage does not set the noise.
      - They need no checks: They must still be checked.
    explanation: Lower voltage means a smaller shock.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What must you do before you change a blade on a power tool?
    options:
      - Disconnect the power
      - Wet the blade: That does not stop it from starting.
      - Take off the guard for good: The guard must go back on.
      - Let go of the trigger, and no more: It could be knocked.
    explanation: It must be unable to start.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What should happen before any digging starts?
    options:
      - Buried services are found and marked
      - A pick is used to feel for cables: That could pierce one.
      - The ground is soaked with water: That does not find services.
      - The barriers are taken away: They protect people.
    explanation: Use plans and a locator.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Why must vehicles be kept back from the edge of a trench?
    options:
      - Their tyres could get muddy: That is not the danger.
      - They could block the light: That is not the main danger.
      - Their noise makes it hard for people to talk: That is not the main danger.
      - Their weight can make the sides collapse
    explanation: They could also fall in.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Type the number, and choose the word.
    text: A yellow site plug carries [110] volts. The voltage is lowered by a [transformer|fuse|reel].
    explanation: A transformer changes 230 volts to 110.
    hints:
      - Lower voltage means a smaller shock.
      - Use the right tool, and check it first.
      - Disconnect it before you change or adjust anything.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Can each tool be used?
    groups:
      Use it:
        - A dusty drill with a sound lead
        - A sharp chisel with a smooth end
      Report it:
        - A hammer with a loose head
        - A grinder with no guard
        - A saw with a taped lead
    explanation: Damage or a missing guard means stop.
    hints:
      - Lower voltage means a smaller shock.
      - Use the right tool, and check it first.
      - Disconnect it before you change or adjust anything.
  - id: s3
    type: chooseSeveral
    difficulty: 3
    prompt: You are handed a disc cutter. You have never been trained on one. Which are true?
    options:
      - You should say so, and not use it
      - Goggles make it safe for you to try: PPE does not replace training.
      - One small cut is allowed: One cut can maim you.
      - Its disc could burst if it is misused
      - It is safe because it is 110 volts: The disc is just as dangerous.
    explanation: Cutting discs need special training.
    hints:
      - Lower voltage means a smaller shock.
      - Use the right tool, and check it first.
      - Disconnect it before you change or adjust anything.
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: Which could be confined spaces?
    options:
      - An empty tank
      - A sewer
      - An open car park: It is not enclosed.
      - A scaffold platform: It is in the open air.
      - A manhole
    explanation: They are enclosed, and their air may be deadly.
    hints:
      - 'The danger is often hidden: under the ground, or in the air.'
      - Find services first, and enter only a supported trench.
      - Never go in after someone who has collapsed.
  - id: s5
    type: tap
    difficulty: 2
    prompt: Tap the two dangers at this trench.
    text: Its sides are supported along its whole length. A ladder is tied in place. [A dumper is parked at the very edge.] [It was last inspected a week ago, before heavy rain.] It has barriers round it.
    explanation: Weight and rain can both cause a collapse. It must be inspected each shift.
    hints:
      - 'The danger is often hidden: under the ground, or in the air.'
      - Find services first, and enter only a supported trench.
      - Never go in after someone who has collapsed.
  - id: s6
    type: sort
    difficulty: 3
    prompt: Someone has collapsed inside a tank. Sort these actions.
    groups:
      Right:
        - Raising the alarm
        - Calling 999
        - Keeping others out
      Wrong:
        - Going in on a rope
        - Leaning in to check the air
    misconception: go-in
    explanation: Only a trained, equipped team may go in.
    hints:
      - 'The danger is often hidden: under the ground, or in the air.'
      - Find services first, and enter only a supported trench.
      - Never go in after someone who has collapsed.

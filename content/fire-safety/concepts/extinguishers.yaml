label: Choose an extinguisher, or leave
summary: Match each extinguisher to its fires, and know when not to use one.
builds: [fire-safety, emergencies]
requires: [how-fire-works]
related: [evacuation, how-fire-works]
glossary:
  - word: Class of fire
    meaning: A letter that says what is burning.
  - word: CO2
    meaning: Carbon dioxide. This gas pushes oxygen away from a fire.
  - word: Live
    meaning: Connected to electricity.
  - word: Wet chemical
    meaning: An extinguisher that is made for burning cooking oil.
  - word: Sprinkler
    meaning: A fixed spray in the ceiling that is set off by heat.
  - word: PASS method
    meaning: 'A way to remember how to use most extinguishers: Pull the pin, Aim at the base, Squeeze, Sweep. Follow your training and the label.'
misconceptions:
  - id: water-for-all
    name: Water puts out any fire
    repair: Water carries electricity, and it throws burning oil or petrol about. Use it only on solids such as wood and paper.
  - id: must-fight
    name: You ought to try to fight a fire
    repair: Your job is to raise the alarm and get out. Tackle only a very small fire, if you are trained and your exit is clear.
lessons:
  - id: types
    title: Which extinguisher?
    askedAs: colours, electrics, oil, chip pan, types, black, cream, water
    blocks:
      - type: explanation
        heading: First ask what is burning
        text: |-
          Fires are put in **classes** by their fuel.

          - **A:** solids, such as wood, paper and cloth.
          - **B:** liquids, such as petrol.
          - **C:** gases.
          - **D:** metals. These need a special powder.
          - **F:** cooking oil and fat. Think "F for fryer".
          - **L:** lithium-ion batteries, added in 2026.

          Electricity has no class, because it is not a fuel. But it can give you a shock through water or foam.

          Most extinguishers are red. A **coloured band** and a label show what is inside. Always read the label.

          The wrong one can kill. **Never put water on burning oil.** It turns to steam and throws out a ball of fire. Powder is not usually for indoors, because it makes it hard to see and breathe.
        plain:
          - Class A is solids. B is liquids. C is gases. D is metals. F is cooking oil. L is lithium-ion batteries.
          - Water is red. Use it on wood, paper and cloth.
          - Foam is cream. Use it on solids, and liquids such as petrol.
          - CO2 is black. Use it on electrical equipment.
          - Powder is blue. It suits many fires, but makes it hard to see and breathe indoors.
          - Wet chemical is yellow. Use it on cooking oil.
          - Never put water on burning oil or live electrics.
        anotherWay: Link each colour to a picture. Cream is the foam on a coffee. Black is an electric cable. Yellow is cooking oil. Blue is a box of washing powder. Plain red is a fire engine full of water.
      - type: diagram
        diagram:
          kind: pictures
          title: Five extinguishers
          things: [extinguisher-water, extinguisher-foam, extinguisher-co2, extinguisher-powder, extinguisher-wet-chemical]
          labels:
            - 'Water, red: solids'
            - 'Foam, cream: solids and liquids'
            - 'CO2, black: live electrics'
            - 'Powder, blue: solids, liquids, gases, electrics'
            - 'Wet chemical, yellow: cooking oil'
        caption: Water cools. Foam and CO2 smother. Wet chemical cools the oil and seals its surface.
      - type: example
        heading: Two on the wall
        situation: A plugged-in monitor starts to burn. The alarm is sounding. Kemi is trained, and has two extinguishers beside her.
        steps:
          - She asks what is burning. It is live electrical equipment.
          - The all-red one holds water, which could give her a shock.
          - The one with a black band holds CO2. She checks the label.
        result: Kemi uses the CO2, because it does not carry electricity.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Water is red, foam cream, CO2 black, powder blue and wet chemical yellow.
          - Use CO2 on electrics and wet chemical on cooking oil.
          - Never put water on oil or live electrics.
  - id: using
    title: Tackle it, or leave it?
    askedAs: have to fight it, how to use, too big, blanket
    blocks:
      - type: explanation
        heading: Five checks first
        text: |-
          You never have to fight a fire. Try only if **all five** are true.

          - The alarm has been raised.
          - You have been trained. This lesson is not hands-on training.
          - The fire is no bigger than a waste paper bin.
          - You have the right extinguisher.
          - Your exit is clear, and behind you.

          Leave if the fire grows, smoke builds up or one extinguisher is not enough. Leave burning gas and **lithium-ion batteries** to the fire service. They can explode.

          A **fire blanket** smothers a small pan fire. Turn off the heat if you safely can, and leave the blanket on. Never move the pan.

          Some buildings have **sprinklers**. Heat sets off each one, so do not stack things close under them.
        plain:
          - You never have to fight a fire.
          - Try only if the alarm is raised, you are trained and the fire is very small.
          - You also need the right extinguisher, and a clear exit behind you.
          - Leave if the fire grows or one extinguisher is not enough.
          - Do not tackle burning gas or batteries.
          - A fire blanket covers a small pan fire. Turn off the heat. Leave the pan covered where it is.
          - Heat sets off sprinklers. Keep the space under them clear.
        anotherWay: 'Think of five traffic lights in a row: alarm, training, size, type and exit. You go only if every light is green. One red light means shut the door and walk out.'
      - type: diagram
        diagram:
          kind: steps
          title: 'PASS: how an extinguisher is used'
          steps:
            - label: Pull
              detail: Pull out the pin.
            - label: Aim
              detail: For burning solids, aim at the base, where the fuel is.
            - label: Squeeze
              detail: Squeeze the handle.
            - label: Sweep
              detail: Sweep from side to side.
        caption: Do not hold the horn of a CO2 extinguisher. It can get cold enough to freeze your skin.
      - type: example
        heading: Four out of five
        situation: Marek is trained. The alarm is sounding, he has a water extinguisher, and the exit is behind him. A whole rack of boxes is alight.
        steps:
          - Alarm, training, type and exit all pass.
          - Size fails. The fire is far bigger than a bin.
          - He shuts the door and leaves.
        result: One failed check is enough. Marek tells the firefighters where the fire is.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Tackle a fire only if all five checks pass.
          - Pull, aim, squeeze and sweep.
          - If in doubt, get out.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each extinguisher to its colour.
    pairs:
      - Water: Red
      - Foam: Cream
      - CO2: Black
      - Powder: Blue
      - Wet chemical: Yellow
    explanation: The body is usually red. The band shows what is inside.
    hints:
      - Ask what is burning, and whether it is live.
      - Foam looks like the cream on a coffee.
      - Black is like a cable. Yellow is like cooking oil.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each fuel to its class of fire.
    pairs:
      - Cardboard: Class A
      - Petrol: Class B
      - Propane gas: Class C
      - Chip fat: Class F
    explanation: A is solids, B is liquids, C is gases and F is cooking oil.
    hints:
      - Ask what is burning, and whether it is live.
      - The first three go solid, liquid, gas.
      - F is for fryer.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A plugged-in printer is on fire. Which of these extinguishers suits it?
    options:
      - The one with a yellow band: That is for cooking oil.
      - The one that is all red: water-for-all
      - The one with a black band
      - The one with a cream band: Foam holds water, which carries electricity.
    explanation: Black is CO2, which does not carry electricity.
    hints:
      - Ask what is burning, and whether it is live.
      - Three of these hold a liquid.
      - You need the one that holds a gas.
    diagram:
      kind: pictures
      title: On the wall
      things: [extinguisher-water, extinguisher-foam, extinguisher-co2, extinguisher-wet-chemical]
  - id: q4
    type: sort
    difficulty: 3
    prompt: Is a water extinguisher safe on each fire?
    groups:
      Safe:
        - A bin of paper
        - A wooden pallet
      Dangerous:
        - A deep fat fryer
        - A live fuse box
        - Spilt petrol
    misconception: water-for-all
    explanation: Water suits solids. It spreads burning liquids and carries electricity.
    hints:
      - Ask what is burning, and whether it is live.
      - Water is for class A.
      - Think what water does to oil and to electricity.
  - id: q5
    type: order
    difficulty: 1
    prompt: Put the steps for using an extinguisher in order.
    items:
      - Pull the pin
      - Aim at the base
      - Squeeze the handle
      - Sweep from side to side
    explanation: The first letters spell PASS.
    hints:
      - Your life matters more than the building.
      - Remember the word PASS.
      - The handle will not move until the pin is out.
  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: What must be true before you tackle a fire?
    options:
      - The stock is valuable: Stock is never a reason to take a risk.
      - You have been trained
      - Nobody else wants to do it: must-fight
      - The alarm has been raised
      - Your exit is clear
    explanation: The fire must also be very small, and the extinguisher must be the right type.
    hints:
      - Your life matters more than the building.
      - Recall the five checks.
      - Each check is about keeping people safe.
  - id: q7
    type: gaps
    difficulty: 2
    prompt: A trained cook puts a fire blanket over a small burning pan.
    text: The blanket removes the [oxygen|fuel|heat]. She turns off the hob and [leaves the pan covered|lifts the blanket to check|carries the pan outside].
    explanation: Hot oil lights again if air reaches it. Moving the pan can spill it.
    hints:
      - Your life matters more than the building.
      - A blanket smothers.
      - The oil stays hot for a long time.
  - id: q8
    type: sort
    difficulty: 3
    prompt: You are trained, the alarm is sounding and you have the right extinguisher. Sort these fires.
    groups:
      You may tackle it:
        - A small bin, with the exit behind you
        - One burning envelope, beside an open exit
      Leave it:
        - A hissing e-bike battery
        - Flames that reach the ceiling
        - A small fire in a smoke-filled room
    misconception: must-fight
    explanation: Tackle only a very small fire, in clear air, with a clear way out.
    hints:
      - Your life matters more than the building.
      - Check the size, the smoke and the fuel.
      - Batteries can explode.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the facts.
    text: An extinguisher with a cream band holds [foam|water|powder]. One with a blue band holds [powder|water|CO2].
    explanation: Cream is foam. Blue is powder, not water.
    hints:
      - Ask what is burning, and whether it is live.
      - The colour of the band shows what is inside.
      - Water is for solids, foam for liquids, CO2 for electrics and wet chemical for cooking oil.
  - id: z2
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each fire to the best extinguisher.
    pairs:
      - A pile of paper: Water
      - A tray of petrol: Foam
      - A live computer: CO2
      - A fryer: Wet chemical
    explanation: Choose by what is burning.
    hints:
      - Ask what is burning, and whether it is live.
      - The colour of the band shows what is inside.
      - Water is for solids, foam for liquids, CO2 for electrics and wet chemical for cooking oil.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Why is powder a poor choice in a small office?
    options:
      - It makes it hard to see and breathe
      - It cannot put out burning paper: Ordinary powder works on solids.
      - It turns into steam: That is water on hot oil.
      - It carries electricity back to the user: Powder does not carry electricity.
    explanation: A cloud of powder can hide your way out.
    hints:
      - Ask what is burning, and whether it is live.
      - The colour of the band shows what is inside.
      - Water is for solids, foam for liquids, CO2 for electrics and wet chemical for cooking oil.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: Where do you aim an extinguisher at burning paper?
    options:
      - At the smoke above it: Smoke is not what is burning.
      - At the tips of the flames: The fuel is lower down.
      - At the base of the fire
      - At the wall just behind it: That misses the fuel.
    explanation: The base is where the fuel is.
    hints:
      - Your life matters more than the building.
      - Check the alarm, your training, the size, the type and your exit.
      - If any check fails, shut the door and leave.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: You are using an extinguisher. When must you stop and leave?
    options:
      - The flames get smaller: That shows that it is working.
      - The fire gets bigger
      - Smoke starts to fill the room
      - The extinguisher runs out
      - The extinguisher is noisy: That is normal.
    explanation: If one extinguisher does not deal with it quickly, get out.
    hints:
      - Your life matters more than the building.
      - Check the alarm, your training, the size, the type and your exit.
      - If any check fails, shut the door and leave.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Sam uses a CO2 extinguisher. Tap his two mistakes.
    text: He raises the alarm. [He stands with the fire between him and the door.] He reads the label on its side. He pulls out the safety pin. [He grips the horn.]
    explanation: The exit must be behind him. The horn can freeze his hand.
    hints:
      - Your life matters more than the building.
      - Check the alarm, your training, the size, the type and your exit.
      - If any check fails, shut the door and leave.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What colour is the band on a CO2 extinguisher?
    options:
      - Blue: Blue is powder.
      - Yellow: Yellow is wet chemical.
      - Cream: Cream is foam.
      - Black
    explanation: CO2 has a black band and a horn.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which of these is a class A fire?
    options:
      - Burning gas: That is class C.
      - Burning petrol: That is class B.
      - Burning cooking oil: That is class F.
      - Burning wood
    explanation: Class A is solids such as wood, paper and cloth.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which extinguisher is made for a deep fat fryer?
    options:
      - Foam: Foam can make hot oil spit and spread.
      - Wet chemical
      - Water: water-for-all
      - Carbon dioxide: The oil stays hot and lights again.
    explanation: Wet chemical cools the oil and seals it.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: What happens if water is put on burning cooking oil?
    options:
      - Burning oil is thrown out
      - The water floats and smothers it: Water sinks under oil.
      - The oil slowly cools down: The water boils at once.
      - The oil turns solid: It stays liquid and spreads.
    explanation: The water turns to steam and makes a ball of fire.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which extinguisher suits a small spill of burning petrol?
    options:
      - Water, which is all red: water-for-all
      - Wet chemical, with a yellow band: That is made for cooking oil.
      - Foam, with a cream band
      - Any that is nearby: The wrong one spreads the fire.
    explanation: Foam covers the liquid and keeps out oxygen.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: How does a fire blanket put out a fire?
    options:
      - It releases a layer of foam: It holds no foam.
      - It soaks up the fuel: The fuel stays in the pan.
      - It chills the burning oil: The oil stays hot.
      - It keeps oxygen out
    explanation: A blanket smothers the fire.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Where should your exit be when you use an extinguisher?
    options:
      - Behind you
      - Locked shut: You must be able to leave at once.
      - Beyond the fire: The fire could cut you off.
      - On another floor: You need a way out close by.
    explanation: Never let a fire get between you and the way out.
  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What sets off a sprinkler head?
    options:
      - Any trace of smoke: Smoke sets off detectors.
      - Heat from a fire
      - A fire door closing: They are not linked.
      - A call point: That sounds the alarm.
    explanation: Each head opens when it gets hot enough.
  - id: m9
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: You have had no extinguisher training. You find a burning bin and raise the alarm. What next?
    options:
      - Carry the bin out to the car park: You could be burnt, and spread the fire.
      - Stay and watch until help comes: Smoke builds up fast.
      - Read the label and have a try: must-fight
      - Shut the door and leave
    explanation: Without training, your job is to warn people and get out.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each colour to the fire that it suits best.
    pairs:
      - All red: Burning cardboard
      - Cream band: Burning petrol
      - Black band: A burning live socket
      - Yellow band: Burning cooking oil
    explanation: These are water, foam, CO2 and wet chemical.
    hints:
      - Ask what is burning, and whether it is live.
      - The colour of the band shows what is inside.
      - Water is for solids, foam for liquids, CO2 for electrics and wet chemical for cooking oil.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Sort these fires by class.
    groups:
      Class A:
        - Curtains
        - Timber
      Class B:
        - Diesel
        - White spirit
      Class F:
        - Oil in a wok
    explanation: A is solids, B is liquids, and cooking oil has its own class.
    hints:
      - Ask what is burning, and whether it is live.
      - The colour of the band shows what is inside.
      - Water is for solids, foam for liquids, CO2 for electrics and wet chemical for cooking oil.
  - id: s3
    type: chooseSeveral
    difficulty: 3
    prompt: A live electric motor is burning in an open yard. Which extinguishers could be used on it?
    options:
      - Powder
      - Water: water-for-all
      - Ordinary foam: Foam holds water, which carries electricity.
      - CO2
      - Wet chemical: It is a liquid, made for cooking oil.
    explanation: CO2 and powder do not carry electricity.
    hints:
      - Ask what is burning, and whether it is live.
      - The colour of the band shows what is inside.
      - Water is for solids, foam for liquids, CO2 for electrics and wet chemical for cooking oil.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: Complete the steps for a small paper fire.
    text: Pull the [pin|hose|label]. Aim at the [base|top|smoke]. Squeeze the [handle|horn|pin]. Sweep from side to side.
    explanation: 'This is PASS: pull, aim, squeeze and sweep.'
    hints:
      - Your life matters more than the building.
      - Check the alarm, your training, the size, the type and your exit.
      - If any check fails, shut the door and leave.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: Which fires should you leave to the fire service, even if you are trained?
    options:
      - A few papers alight in a metal bin: A trained person may tackle this.
      - A small pan, with a fire blanket beside you: A trained person may cover this.
      - A burning gas cylinder
      - A burning e-scooter battery
      - A fire that one extinguisher did not put out
    explanation: Batteries and gas can explode. A fire that outlasts one extinguisher is too big.
    hints:
      - Your life matters more than the building.
      - Check the alarm, your training, the size, the type and your exit.
      - If any check fails, shut the door and leave.
  - id: s6
    type: tap
    difficulty: 3
    prompt: A small pan catches fire. Tap the two dangerous actions.
    text: Noor shouts "Fire!" She turns off the heat under the pan at once. She lays a fire blanket gently over the pan. [She lifts it a moment later to look.] [She carries the pan to the back door.]
    explanation: Air can light the oil again, and a moved pan can spill.
    hints:
      - Your life matters more than the building.
      - Check the alarm, your training, the size, the type and your exit.
      - If any check fails, shut the door and leave.

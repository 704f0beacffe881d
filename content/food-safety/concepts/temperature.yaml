label: Control temperature
builds: [store-food]
summary: Keep food out of the danger zone, measure it with a probe and hold it safely during service.
related: [bacteria, cooking, cooling, storage]
glossary:
  - word: Danger zone
    meaning: 5°C to 63°C, where bacteria can multiply. Some guides start it at 8°C.
  - word: Probe thermometer
    meaning: A thermometer with a tip that goes into the food.
  - word: Hot holding
    meaning: Keeping cooked food at 63°C or hotter.
  - word: Calibrate
    meaning: To check that a thermometer reads correctly, in iced water and in boiling water.
misconceptions:
  - id: five-or-eight
    name: The aim and the legal limit are the same
    repair: Aim for 5°C or colder. The legal limit is 8°C. The gap gives you time to act.
  - id: trust-dial
    name: The dial tells me the food's temperature
    repair: A dial shows only the setting. Measure the food with a probe.
lessons:
  - id: danger-zone
    title: The danger zone
    askedAs: how cold a fridge or freezer, 8 and 63, which temperatures
    blocks:
      - type: explanation
        heading: Keep it cold or keep it hot
        text: |-
          Bacteria can multiply between **5°C and 63°C**. This is the **danger zone**.

          You will also see **8°C to 63°C**, because 8°C is the legal limit for chilled food. Some bacteria still grow slowly from 5°C to 8°C, so 5°C is the safer aim. Exams often use 5°C for the danger zone, and 8°C for the law.

          - **Chilled food:** aim for **5°C or colder**. The legal limit is **8°C** in England, Wales and Northern Ireland. Scottish law requires cold storage but gives no number.
          - **Frozen food:** keep it at **−18°C or colder**.
          - **Hot food:** hold it at **63°C or hotter**.

          Measure food with a **probe thermometer**. Clean and disinfect it before and after use. Test it regularly. It should read within one degree of 0°C in iced water, and of 100°C in boiling water.
        plain:
          - Bacteria can multiply between 5°C and 63°C. This is the danger zone. Some guides start it at 8°C, which is the legal limit. Exams often use 5°C.
          - Aim to keep chilled food at 5°C or colder. Some bacteria still grow slowly from 5°C to 8°C.
          - The legal limit is 8°C in England, Wales and Northern Ireland. In Scotland, food must be cold, but the law gives no number.
          - Keep frozen food at −18°C or colder.
          - Hold hot food at 63°C or hotter.
          - Measure food with a probe thermometer. Clean and disinfect it before and after use.
          - Test the probe. It should read −1°C to 1°C in iced water, and 99°C to 101°C in boiling water.
        anotherWay: Bacteria that make us ill grow best at the temperature inside our bodies, which is 37°C. That is near the middle of the danger zone. So lukewarm food is the worst kind. Keep food far from lukewarm, in either direction.
      - type: diagram
        diagram:
          kind: numberLine
          title: The danger zone
          from: -18
          to: 100
          unit: °C
          zones:
            - from: -18
              to: 5
              label: Cold
              tone: cool
            - from: 5
              to: 63
              label: Danger zone
              tone: danger
            - from: 63
              to: 100
              label: Hot
              tone: good
          marks:
            - at: 37
              label: Fastest growth
        caption: Room temperature is inside the danger zone.
      - type: example
        heading: Checking the soup
        situation: Sian serves lunch at a college in Wrexham. The dial on the soup kettle is set to 70°C. She checks the soup itself.
        steps:
          - She cleans and disinfects the probe.
          - She stirs the soup. She puts the tip in the centre, away from the hot sides.
          - She waits until the number stops changing. It shows 67°C.
          - She writes down the reading, then cleans and disinfects the probe again.
        result: The soup is hotter than 63°C, so it is being held safely. The dial showed only the setting.
      - type: question
        tryIt: true
        questionIds:
          - try2
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - The danger zone runs from 5°C to 63°C. Some guides start it at the legal limit of 8°C.
          - Aim for 5°C or colder in a fridge, and −18°C in a freezer.
          - Measure the centre of the food with a clean, tested probe.
  - id: holding
    title: Holding food for service
    askedAs: buffet, left out, how long, keep warm
    blocks:
      - type: explanation
        heading: Two hours hot, four hours cold
        text: |-
          It is best to keep food hot or cold throughout service. In England, Wales and Northern Ireland, the law allows **one** short period on display without this.

          - **Hot food** can be under 63°C for up to **2 hours**. Then reheat it thoroughly, chill it quickly or throw it away.
          - **Chilled food** can be over 8°C for up to **4 hours**. Then keep it chilled until it is used, or throw it away.

          If food has been out for longer, throw it away. In Scotland, follow your workplace's limits.

          Never mix a fresh batch into an old one. You would not know how long the food had been out.
        plain:
          - It is best to keep food hot or cold for the whole service.
          - England, Wales and Northern Ireland allow one short period on display without this. In Scotland, follow your workplace's limits.
          - Hot food can be under 63°C for up to 2 hours. Then reheat it thoroughly, chill it quickly or throw it away.
          - Chilled food can be over 8°C for up to 4 hours. Then keep it chilled until it is used, or throw it away.
          - If food has been out for longer, throw it away.
          - Never mix a fresh batch into an old one. You would not know how long it had been out.
        anotherWay: Imagine that each dish has one ticket for the danger zone. A hot dish's ticket lasts two hours. A cold dish's ticket lasts four. The ticket works only once. If the dish comes back early, it cannot use the spare time later.
      - type: diagram
        diagram:
          kind: barModel
          title: The longest time on display
          bars:
            - label: Hot food under 63°C
              parts:
                - size: 2
                  label: 2 hours
                  tone: caution
            - label: Chilled food over 8°C
              parts:
                - size: 4
                  label: 4 hours
                  tone: cool
        caption: Each batch can use its time only once.
      - type: example
        heading: A wedding buffet
        situation: Dev is serving a buffet in Derby. At 1 pm he puts out hot sausage rolls and chilled egg sandwiches. The table is not heated or cooled.
        steps:
          - He writes 1 pm on a label for each tray.
          - The sausage rolls are hot food. 1 pm + 2 hours = 3 pm.
          - The sandwiches are chilled food. 1 pm + 4 hours = 5 pm.
          - At 2 pm he brings more sandwiches. They go on a clean tray with their own label.
        result: Dev removes the sausage rolls by 3 pm and the first sandwiches by 5 pm.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Hot food can be under 63°C once, for up to 2 hours.
          - Chilled food can be over 8°C once, for up to 4 hours.
          - Note the time, and never mix batches.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each situation to its temperature.
    pairs:
      - left: Storing frozen food
        right: −18°C
      - left: Storing chilled food
        right: 5°C
      - left: Fastest growth of bacteria
        right: 37°C
      - left: Lowest limit for holding hot food
        right: 63°C
    explanation: Freezers run at −18°C and fridges at 5°C or colder. Bacteria grow fastest near 37°C. Hot food is held at 63°C or hotter.
    hints:
      - Picture the four situations on a thermometer.
      - Put them in order from coldest to hottest. Do the same with the numbers.
      - Bacteria grow fastest at body temperature. Hot holding is hotter than that.
  - id: q2
    type: order
    difficulty: 2
    prompt: You need to check the temperature of a fish pie. Put the steps in order.
    items:
      - Make sure that the probe is clean and disinfected
      - Push the tip into the centre of the pie
      - Wait until the number stops changing
      - Write down the reading
    explanation: A dirty probe would contaminate the pie. A reading is only true when it has stopped changing. Clean the probe again afterwards.
    hints:
      - The probe must not add bacteria to the pie.
      - Ask what must happen before you can trust the number.
      - Start with hygiene. End with the record.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: You test a probe in a jug full of ice with a little water. It settles at 4°C. What does this tell you?
    options:
      - text: It is accurate, because that is under 5°C
        feedback: 5°C is the target for a fridge. It is not the test for a probe.
      - text: It is accurate for hot food but not cold
        feedback: A probe that fails a test cannot be trusted for any food.
      - text: It reads too high and must not be used
        right: true
      - text: It reads too low and must not be used
        feedback: Iced water is at 0°C, so a reading of 4°C is too high.
    explanation: In iced water, a probe should read between −1°C and 1°C. This one could make undercooked food seem safe.
    hints:
      - Recall the true temperature of iced water.
      - Compare the reading with it. Only one degree of difference is allowed.
      - Iced water is at 0°C.
  - id: q4
    type: chooseOne
    difficulty: 1
    prompt: What happens to harmful bacteria in the danger zone?
    options:
      - text: They can multiply quickly
        right: true
      - text: They are quickly killed
        feedback: The danger is to people. Killing bacteria quickly takes more heat.
      - text: They stop growing but survive
        feedback: That happens in a freezer.
      - text: They make the food smell bad
        feedback: Harmful bacteria do not usually change the smell.
    explanation: Between 5°C and 63°C, bacteria can multiply to numbers that cause illness.
    hints:
      - Think about who is in danger.
      - Recall the four things that bacteria need.
      - The danger zone gives them warmth.
  - id: q5
    type: number
    difficulty: 1
    prompt: A canteen keeps curry in a heated counter all afternoon. What is the lowest temperature that the law allows for the curry?
    answer: 63
    unit: °C
    mistakes:
      - value: 75
        feedback: That is a cooking temperature. The limit for holding is lower.
      - value: 37
        feedback: Bacteria multiply fastest at this temperature.
      - value: 60
        feedback: That is close, but it is still inside the danger zone.
    scaffold:
      diagram:
        kind: numberLine
        title: From fridge to boiling
        from: 0
        to: 100
        step: 20
        unit: °C
      steps:
        - Picture the danger zone on this line.
        - Hot food must stay above that zone.
        - Recall the number where the zone ends.
    explanation: Hot food must be held at 63°C or hotter. This stops harmful bacteria from multiplying.
    hints:
      - The curry must stay out of the danger zone.
      - Recall the two ends of the danger zone. You need the hot end.
      - The number is between 60 and 65.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A café in Kent takes a quiche from the fridge at 11 am. It goes on a counter that is not chilled. What is the latest time that it can stay there?
    options:
      - text: 12 noon
        feedback: Taking it off early is safe, but the law allows longer.
      - text: 1 pm
        feedback: Two hours is the limit for hot food. This quiche is chilled.
      - text: 3 pm
        right: true
      - text: 7 pm
        feedback: That is eight hours. The number 8 is the temperature limit, not the time.
    scaffold:
      diagram:
        kind: numberLine
        title: Hours on the counter
        from: 0
        to: 8
        step: 1
        marks:
          - at: 0
            label: 11 am
      steps:
        - Decide whether the quiche is hot food or chilled food.
        - Recall the number of hours allowed for that kind of food.
        - Count that many hours forward from 11 am.
    explanation: Chilled food can be displayed over 8°C once, for up to 4 hours. 11 am + 4 hours = 3 pm.
    hints:
      - Hot food and chilled food have different limits.
      - Choose the right limit, then add it to 11 am.
      - Chilled food has 4 hours.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A bowl of tuna mayonnaise on a salad bar is nearly empty. What should you do?
    options:
      - text: Spoon fresh tuna on top of the old
        feedback: The old tuna would stay at the bottom for too long.
      - text: Replace it with a clean, full bowl
        right: true
      - text: Put the old tuna on top of the fresh
        feedback: Bacteria from the old batch would spread into the fresh one.
      - text: Stir the two batches together well
        feedback: The whole bowl would then contain old food.
    explanation: Keep batches separate, so that you know how long each has been on display.
    hints:
      - Think about how long the last spoonful has been out.
      - For each choice, ask what time you would write on the label.
      - The two batches must never meet.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A hotel in Bath displays ham at room temperature for 2 hours on Monday. It then goes back in the fridge. Can it go on the same table on Tuesday?
    options:
      - text: Yes, for the 2 hours that are left
        feedback: The time cannot be split into two periods.
      - text: Yes, for 4 hours, as it is a new day
        feedback: The limit is for each batch of food, not for each day.
      - text: No, because chilled food has only 2 hours
        feedback: Chilled food has up to 4 hours, but only in one period.
      - text: No, because it has had its one period
        right: true
    explanation: Chilled food can be displayed over 8°C only once. After that, it must stay chilled until it is used.
    hints:
      - The rule is about more than the number of hours.
      - Ask how many times a batch may use this rule.
      - Spare time cannot be saved for later.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: At 3 pm, you find that a heated counter has been switched off since 11 am. The chilli in it is at 32°C. What should you do with the chilli?
    options:
      - text: Throw it away and report it
        right: true
      - text: Switch the counter back on
        feedback: Gentle warming would help bacteria to multiply.
      - text: Boil it and serve it straight away
        feedback: Toxins may have formed, and some survive boiling.
      - text: Chill it quickly for tomorrow
        feedback: Chilling does not remove the bacteria that have already grown.
    explanation: The chilli has had no heat for 4 hours. You cannot show that it stayed within the 2-hour limit, so it must be thrown away.
    hints:
      - Work out how long the chilli has had no heat.
      - Compare that time with the limit for hot food.
      - After the limit has passed, nothing can make the food safe.
  - id: try2
    type: match
    difficulty: 1
    prompt: Label a thermometer from memory. Match each place to its temperature.
    pairs:
      - left: A freezer
        right: −18°C
      - left: A fridge
        right: 5°C or colder
      - left: The danger zone
        right: 5°C to 63°C
      - left: Hot holding
        right: 63°C or hotter
    explanation: A freezer runs at −18°C, and a fridge at 5°C or colder. The danger zone runs from 5°C to 63°C, and hot holding starts at 63°C.
    hints:
      - Start with the coldest place.
      - Only the freezer is below zero.
      - The danger zone lies between chilled food and hot food.

  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which range is called the danger zone?
    options:
      - From 5°C to 63°C
      - From 0°C to 5°C: That is a good fridge.
      - From 63°C to 75°C: That is safe hot holding.
      - From 75°C to 100°C: That heat kills most bacteria.
    explanation: Bacteria can multiply between 5°C and 63°C. Some guides start the range at 8°C, the legal limit for chilled food.

  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: How hot must food be kept in a heated counter?
    options:
      - At least 37°C: Bacteria grow fastest there.
      - At least 63°C
      - At least 50°C: That is in the danger zone.
      - At least 55°C: That is in the danger zone.
    explanation: Hot food is held at 63°C or above.

  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What does freezing do to most bacteria in food?
    options:
      - Kills every one of them: Most survive.
      - Makes them multiply slowly: They cannot multiply when frozen.
      - Stops them multiplying
      - Destroys the toxins in them: Toxins survive freezing.
    explanation: They survive, and multiply again when the food thaws.

  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What must you do to a probe between checking two foods?
    options:
      - Wipe it on a tea towel: That spreads bacteria.
      - Rinse it under the cold tap: Water does not kill bacteria.
      - Let it cool: It would still be dirty.
      - Clean and disinfect it
    explanation: A dirty probe carries bacteria from one food to the next.

  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: In Leeds, chilled sandwiches have been on a buffet at room temperature for five hours. What should happen to them?
    options:
      - Throw them away
      - Chill them for tomorrow: They are past the limit.
      - Sell them now: They are past the limit.
      - Give them to the staff: They are unsafe for anyone.
    explanation: Chilled food can be out once, for up to four hours.

  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which reading shows that a freezer is at the recommended temperature?
    options:
      - It reads −10°C: That is too warm.
      - It reads −18°C
      - It reads −5°C: That is too warm.
      - It reads 0°C: Food would begin to thaw.
    explanation: A freezer should run at −18°C or colder.

  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the two figures for chilled food in England.
    text: Aim for [5] degrees or colder. The legal limit is [8] degrees.
    misconception: five-or-eight
    explanation: The aim is lower than the limit, to leave a margin.
    hints:
      - Both are under ten.
      - The aim is colder.
      - They are three apart.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Is each food in the danger zone?
    groups:
      In the danger zone:
        - Soup at 50°C
        - Ham at 15°C
        - Rice at 37°C
      Outside it:
        - Milk at 3°C
        - Curry at 70°C
    explanation: The zone runs from 5°C to 63°C.
    hints:
      - Recall both ends.
      - Warm is not hot.
      - Three are inside.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Food in a fridge in Leeds is at 7°C. Which is true?
    options:
      - It is above the legal limit for England: five-or-eight
      - It is the ideal temperature: five-or-eight
      - It is legal, but above the aim
      - It is too cold: The aim is 5°C or colder.
    explanation: Turn the fridge down, and check again.
    hints:
      - There are two figures.
      - Compare it with each.
      - It lies between them.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A hot cabinet's dial says 70°C. How do you know that the pies are safe?
    options:
      - Read the dial again a little later: trust-dial
      - Touch the outside of the cabinet: That does not measure the food.
      - Look for steam: That gives no figure.
      - Probe the centre of a pie
    explanation: Measure the food itself.
    hints:
      - What does a dial show?
      - You need a real reading.
      - Use a tool.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Flo notes the time when the sandwiches go out. [She tops up the old tray with fresh ones.] She disinfects her probe between one check and the next. She clears the buffet away after three hours.
    explanation: Mixed batches hide how long food has been out.
    hints:
      - Think about time.
      - Can she tell old from new?
      - Look at the tray.
  - id: z6
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the figures.
    text: Hold hot food at [63] degrees or hotter. Keep a freezer at minus [18] degrees or colder.
    explanation: These keep food out of the danger zone.
    hints:
      - The first is the top of the zone.
      - It is in the sixties.
      - The second is just under twenty.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Why do kitchens aim for 5°C, when the legal limit is 8°C?
    options:
      - It leaves a safety margin
      - Bacteria all die at that temperature: Cold only slows them.
      - Food freezes at that temperature: Food freezes at 0°C or below.
      - It saves power: A colder fridge uses more.
    explanation: Growth is slower, and there is time to act before the limit is passed.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: Which of these foods is in the danger zone?
    options:
      - text: Yoghurt at 3°C
        feedback: This is a good fridge temperature.
      - text: Gravy at 48°C
        right: true
      - text: Baked beans at 70°C
        feedback: This is hot enough for holding.
      - text: Prawns at −18°C
        feedback: Bacteria cannot multiply in frozen food.
    explanation: The danger zone runs from 5°C to 63°C. Gravy at 48°C feels hot, but bacteria can multiply in it.
    hints:
      - Recall both ends of the danger zone.
      - Check whether each number lies between them.
      - Look for food that is only warm.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: What is the best way to know that a lasagne in a hot cupboard is being held safely?
    options:
      - text: Read the dial on the cupboard
        feedback: The dial shows the setting, not the temperature of the food.
      - text: Feel the outside of the dish
        feedback: A dish can feel hot while the food is in the danger zone.
      - text: Rest a probe on the cheese topping
        feedback: The surface can be a different temperature from the inside.
      - text: Put a clean probe in the centre
        right: true
    explanation: Only a probe in the centre tells you the temperature inside the food.
    hints:
      - The legal limit applies to the food itself.
      - Ask what each method really measures.
      - You need a number from inside the lasagne.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A shop in Cornwall displays pasties for sale as hot food. They are at 55°C. Which rule applies?
    options:
      - text: They can stay there once, for up to 2 hours
        right: true
      - text: They can stay there once, for up to 4 hours
        feedback: Four hours is the limit for chilled food.
      - text: They can stay there until the shop closes
        feedback: They are under 63°C, so there is a time limit.
      - text: They can stay there for 2 hours every day
        feedback: Each batch can use the time only once.
    explanation: Hot food can be displayed under 63°C for one period of up to 2 hours.
    hints:
      - Compare 55°C with the limit for holding hot food.
      - Recall how long is allowed, and how many times.
      - Hot food has the shorter of the two time limits.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Cream in a fridge in Newcastle is at 7°C. Which statement is true?
    options:
      - text: It breaks the law and must be thrown away
        feedback: The legal limit in England is 8°C.
      - text: It is at the ideal temperature for cream
        feedback: The aim is 5°C or colder.
      - text: It is within the law, but it ought to be colder
        right: true
      - text: It is too cold for any bacteria to survive
        feedback: A fridge slows bacteria. It does not kill them.
    explanation: The cream is within the legal limit of 8°C, but warmer than the target of 5°C. Adjust the fridge and check again.
    hints:
      - Chilled food has both a target and a legal limit.
      - Compare 7°C with each of them.
      - The reading lies between the two.
  - id: s5
    type: gaps
    difficulty: 1
    prompt: Complete the danger zone.
    text: It starts at 5°C, or in some guides at the legal limit of [8] degrees. It ends at [63] degrees.
    explanation: Both versions end at the hot holding limit.
    hints:
      - The legal limit is under ten.
      - The top is for hot holding.
      - It is in the sixties.
  - id: s6
    type: sort
    difficulty: 3
    prompt: Sort these chilled food readings in England.
    groups:
      Meets the aim:
        - 2°C
        - 4°C
      Legal, but above the aim:
        - 6°C
        - 7°C
      Over the legal limit:
        - 9°C
        - 12°C
    explanation: The aim is 5°C or colder, and the limit is 8°C.
    hints:
      - Recall two figures.
      - They make three bands.
      - Place each reading.
  - id: s7
    type: gaps
    difficulty: 2
    prompt: Complete the display limits for England.
    text: Hot food can be under 63°C for up to [2] hours. Chilled food can be over 8°C for up to [4] hours. This is allowed [once|twice|daily] for each batch.
    explanation: Each batch gets one short period.
    hints:
      - Hot food has less time.
      - Cold food has double.
      - The time cannot be split.
  - id: s8
    type: chooseSeveral
    difficulty: 2
    prompt: How do you use a probe well?
    options:
      - Use the dial instead: trust-dial
      - Test it in iced water
      - Disinfect it before and after
      - Rest it on the side of the pan: That measures the pan.
      - Put the tip in the centre
    explanation: A clean, tested probe in the centre gives a true reading.
    hints:
      - Think clean.
      - Think accurate.
      - Three are right.

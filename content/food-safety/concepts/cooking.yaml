label: Cook food thoroughly
builds: [food-hygiene]
summary: Defrost food safely, cook it to the centre and check that it is done.
related: [temperature, cooling, bacteria, cross-contamination]
glossary:
  - word: Core temperature
    meaning: The temperature at the centre of the thickest part.
  - word: Sear
    meaning: To brown the whole outside on a high heat.
  - word: Defrost
    meaning: To thaw frozen food.
misconceptions:
  - id: brown-done
    name: Brown outside means cooked
    repair: Food heats from the outside. Only the centre tells you that it is cooked.
  - id: burger-steak
    name: A burger can be rare, like a steak
    repair: Mincing moves bacteria into the middle. Cook burgers right through.
lessons:
  - id: core
    title: Cooking to the centre
    askedAs: how hot chicken must be, done, pink, where to put the probe
    blocks:
      - type: explanation
        heading: Heat and time kill bacteria
        text: |-
          Food heats from the outside, so the centre cooks last. The temperature at the centre of the thickest part is the **core temperature**.

          Food is safely cooked when its core stays at **70°C for 2 minutes**, or **75°C for 30 seconds**. Hotter food needs less time.

          Probe the largest piece. Keep the tip away from bones and the pan. If the reading is too low, **keep cooking and check again** with a disinfected probe.

          Look as well. Chicken should be steaming, with no pink meat and clear juices. Sauces should still bubble when stirred. A brown outside proves nothing about the centre.
        plain:
          - The centre of food cooks last. Its temperature is called the core temperature.
          - Food is safely cooked after 2 minutes at 70°C, or 30 seconds at 75°C. Hotter food needs less time.
          - Probe the thickest part of the largest piece. Do not touch a bone or the pan.
          - If the reading is too low, keep cooking. Disinfect the probe and check again.
          - Cooked chicken is steaming. It has no pink meat, and its juices are clear.
          - A sauce should still bubble when you stir it.
          - Food can be brown outside and raw inside.
        anotherWay: Think of a snowball in a warm room. The outside melts while the middle is still frozen. Heat moves into a chicken just as slowly. If the slowest part is hot enough, you know that the rest is too.
      - type: diagram
        diagram:
          kind: chart
          style: bar
          title: Time needed at the core
          unit: seconds
          points:
            - label: 70°C
              value: 120
            - label: 75°C
              value: 30
            - label: 80°C
              value: 6
        caption: All three combinations are safe. The hotter the core, the shorter the time.
      - type: example
        heading: Golden but not ready
        situation: Tariq is roasting chicken thighs at a Luton canteen. The timer rings and the skin is golden.
        steps:
          - He probes the thickest part of the largest thigh, away from the bone. It reads 62°C.
          - He puts the whole tray back in the oven.
          - He cleans and disinfects the probe, because it has touched undercooked chicken.
          - Ten minutes later, the core reads 77°C. It stays there for 30 seconds.
        result: The chicken is now safe. Tariq records both readings and what he did.
      - type: task
        heading: Where would you probe?
        instruction: Picture a whole chicken, a deep lasagne and a pan of soup. Say where you would put the tip of the probe in each one.
        lookFor:
          - For the chicken, the thickest part of the leg, away from the bone.
          - For the lasagne, the middle of the dish, halfway down.
          - For the soup, the centre of the pan, after stirring.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Cook to 70°C for 2 minutes, or 75°C for 30 seconds.
          - Probe the thickest part of the largest piece.
          - If it is not hot enough, keep cooking and check again.
  - id: extra-care
    title: Frozen food, mince and rare meat
    askedAs: defrost, thaw, on the side, refreeze, rare steak, pink burger
    blocks:
      - type: explanation
        heading: Foods that need extra care
        text: |-
          **Frozen food** can cook outside while its centre stays raw. Defrost it fully, unless the label says to cook from frozen. Thaw raw meat in a covered container at the **bottom of the fridge**. Check that no ice remains. Then cook it **within 24 hours**.

          On a **whole cut of beef or lamb**, bacteria are on the surface. You can serve it rare if you **sear** it, by browning the whole outside on a high heat.

          **Mincing or rolling** meat moves bacteria into the middle. So burgers, sausages and rolled joints must be cooked right through. The same is true of **poultry, pork and liver**.
        plain:
          - Frozen food can be cooked outside and raw inside. Defrost it fully, unless the label says to cook from frozen.
          - Thaw raw meat in a covered container at the bottom of the fridge.
          - Check that no ice is left. Cook the meat within 24 hours.
          - A whole cut of beef or lamb has bacteria on its surface. It can be rare if you sear it. To sear means to brown the whole outside on a high heat.
          - Mincing or rolling moves bacteria into the middle.
          - Cook burgers, sausages, rolled joints, poultry, pork and liver right through.
        anotherWay: Roll a ball of dough in black pepper. The pepper is all on the outside, like the bacteria on a steak. Now knead the dough. The pepper is all through it, like the bacteria in a burger. Heat must reach every place where the pepper is.
      - type: diagram
        diagram:
          kind: comparison
          title: Which meat can be rare
          columns:
            - heading: Can be rare if seared
              tone: good
              points: [Beef steak, Lamb chop, Whole joint of beef]
            - heading: Cook right through
              tone: danger
              points: [Burgers and sausages, Rolled joints, Chicken and duck, Pork, Liver]
        caption: Ask whether bacteria could be inside the meat.
      - type: example
        heading: Ice in the turkey
        situation: Bronwen is preparing a party meal at a hotel in Llandudno. A turkey has been thawing at the bottom of the fridge. She checks it on the day before the party.
        steps:
          - The skin feels soft, but there is still ice inside the bird.
          - She covers it and returns it to the bottom shelf. She washes her hands.
          - The next morning, there is no ice and the legs move freely.
          - She cooks it that day and probes the thickest part.
        result: Bronwen planned ahead. The turkey thawed fully without ever sitting in a warm kitchen.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Thaw raw meat fully, at the bottom of the fridge.
          - Whole cuts of beef and lamb can be rare if they are seared all over.
          - Cook mince, rolled joints, poultry, pork and liver right through.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: Where should you put a probe to check that a chicken breast is cooked?
    options:
      - text: Just under the skin on the top
        feedback: The outside heats first, so this reading would be too high.
      - text: In the thin, pointed end of the meat
        feedback: The thin end cooks long before the rest.
      - text: Underneath, where it touches the pan
        feedback: You would be measuring the hot pan.
      - text: In the centre of the thickest part
        right: true
    explanation: The centre of the thickest part cooks last. If it is hot enough, the rest is too.
    hints:
      - Think about how heat moves into food.
      - Find the place that heat reaches last.
      - It is the place that is furthest from the surface.
  - id: q2
    type: number
    difficulty: 1
    prompt: The core of a pie has reached 70°C. For how many minutes must it stay at that temperature to be safely cooked?
    answer: 2
    unit: minutes
    mistakes:
      - value: 30
        feedback: You may be thinking of 30 seconds, which is the time at 75°C.
      - value: 120
        feedback: That is the time in seconds. Change it to minutes.
    scaffold:
      diagram:
        kind: numberLine
        title: Minutes at the core
        from: 0
        to: 5
        step: 1
      steps:
        - The clock starts when the core reaches 70°C.
        - Recall the time that goes with this temperature.
        - Find that time on the line.
    explanation: A core temperature of 70°C for 2 minutes makes food safe. At 75°C, it takes 30 seconds.
    hints:
      - Safe cooking needs both a temperature and a time.
      - Recall the time at 75°C. A lower temperature needs longer.
      - The time is 120 seconds.
  - id: q3
    type: chooseSeveral
    difficulty: 2
    prompt: You cut into the thickest part of a roast chicken. Which signs show that it is cooked? Choose all that apply.
    options:
      - text: The juices are clear
        right: true
      - text: The skin is brown
        feedback: Skin can brown while the centre is still raw.
      - text: There is no pink meat
        right: true
      - text: The oven timer has rung
        feedback: Birds and ovens vary. A timer does not check the food.
      - text: The centre is steaming
        right: true
    explanation: Clear juices, no pink meat and steam all tell you about the centre. A probe confirms it.
    hints:
      - Think about which part cooks last.
      - Ask whether each sign tells you anything about that part.
      - Three signs come from inside the chicken.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A customer is in a hurry. Her sausages are dark brown, but their core is at 58°C. What should the cook do?
    options:
      - text: Serve them, because they are well browned
        feedback: The outside colour says nothing about the centre.
      - text: Cook them for longer and probe again
        right: true
      - text: Probe a thinner one and use that reading
        feedback: The thicker sausages would still be undercooked.
      - text: Rest them on a warm plate for 2 minutes
        feedback: Two minutes is enough only when the core is at 70°C.
    explanation: At 58°C, bacteria can survive. Lower the heat so that the outside does not burn, keep cooking and check again.
    hints:
      - Compare the reading with the safe cooking temperatures.
      - Ask which choice makes the centre hot enough.
      - The sausages need more heat, and then proof.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: Where is the safest place to defrost raw chicken?
    options:
      - text: Covered, at the bottom of the fridge
        right: true
      - text: Covered, on the worktop overnight
        feedback: The outside would be in the danger zone for hours.
      - text: In its bag, in a sink full of hot water
        feedback: Bacteria would multiply on the warm outside while the centre stayed frozen.
      - text: On a plate, at the top of the fridge
        feedback: Liquid from the chicken could drip onto other food.
    explanation: The fridge keeps the chicken out of the danger zone. On the bottom shelf, it cannot drip onto other food.
    hints:
      - Thawing meat has two risks, which are warmth and drips.
      - Check each place against both risks.
      - It must stay cold, with no food underneath it.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A pub serves rare steak, but cooks its beef burgers right through. Why?
    options:
      - text: Burgers contain more fat than steak
        feedback: Fat is not the hazard. A lean burger has the same risk.
      - text: Burgers are made from cheaper beef
        feedback: Expensive beef can carry the same bacteria.
      - text: Mincing spreads bacteria through the meat
        right: true
      - text: Raw steak carries no harmful bacteria
        feedback: Steak can carry bacteria on its surface. That is why it is seared.
    explanation: Bacteria on a steak stay on the surface, where searing kills them. Mincing mixes them all through the meat.
    hints:
      - Both start as the same piece of beef.
      - Ask where the bacteria are before and after a burger is made.
      - The outside of the meat ends up in the middle.
  - id: q7
    type: order
    difficulty: 2
    prompt: You need to roast a frozen joint of pork. Put the steps in order.
    items:
      - Thaw it at the bottom of the fridge
      - Check that no ice remains
      - Roast it in a hot oven
      - Check that the core has reached 75°C
      - Carve and serve it
    explanation: Check once after thawing and again after cooking. Ice in the centre can leave the meat undercooked.
    hints:
      - There are two checks in this list.
      - Put each check straight after the step that it tests.
      - Look for ice before the oven. Use the probe after it.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Four customers ask for their meat to be pink in the middle. The outside will be fully seared. Which order can the chef safely accept?
    options:
      - text: A minced lamb kebab
        feedback: Mincing has moved bacteria into the middle.
      - text: A whole lamb chop
        right: true
      - text: A rolled joint of beef
        feedback: Rolling puts the outer surface of the meat in the middle.
      - text: A plate of chicken livers
        feedback: Bacteria can be found all through liver.
    explanation: A lamb chop is a whole cut. Its bacteria are on the surface, where searing kills them.
    hints:
      - Searing kills only the bacteria on the outside.
      - Ask whether bacteria could be inside each one.
      - Look for beef or lamb that has not been minced or rolled.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: A cook forgets to defrost some chicken legs. He roasts them from frozen for the usual time. What is the main risk?
    options:
      - text: The melting ice will add new bacteria
        feedback: The bacteria are already on the chicken. The danger is that they survive.
      - text: The sudden heat will create toxins
        feedback: Bacteria make toxins as they grow. Sudden heat does not.
      - text: The skin will be too wet to turn brown
        feedback: Pale skin is about quality. It does not cause illness.
      - text: The bacteria in the centre will survive
        right: true
    explanation: Much of the heat is used to melt the ice. In the usual time, the core may not reach a safe temperature.
    hints:
      - The usual time is meant for thawed chicken.
      - Ask what the heat must do first, and which part is affected most.
      - The outside will be ready long before the inside.

  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which core temperature and time show that food is safely cooked?
    options:
      - 63°C for 30 seconds: That is too short at this heat.
      - 55°C for 2 minutes: That is too cool.
      - 75°C for 30 seconds
      - 50°C for 10 minutes: That is too cool.
    explanation: Use 75°C for 30 seconds, or 70°C for 2 minutes.

  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why must a frozen turkey be fully thawed before it is roasted?
    options:
      - Thawing kills the bacteria on the skin: Thawing kills nothing.
      - The skin will not turn brown in the oven: The risk is inside.
      - The meat will taste much too salty: Taste is not the risk.
      - The centre may stay undercooked
    explanation: Ice in the centre stops it from getting hot enough.

  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A probe shows 58°C in the middle of a chicken pie that is baking. What should you do?
    options:
      - Cook it longer and check again
      - Serve it if the pastry has browned: Colour does not show core heat.
      - Probe the edge of the pie instead: The centre is what matters.
      - Put it in the hot counter to finish: That will not cook it.
    explanation: Food that is not hot enough is cooked for longer, then checked again.

  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which sign suggests that a chicken thigh is cooked through?
    options:
      - The skin is golden brown: The inside may be raw.
      - The juices inside run clear
      - It smells cooked: Smell does not show core heat.
      - The outside is very hot: The centre heats last.
    explanation: Clear juices and no pink meat are good signs. A probe confirms it.

  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why should a large pan of stew be stirred while it cooks?
    options:
      - To add air: Air does not make it safe.
      - To break down allergens: Allergens survive cooking.
      - To heat it evenly
      - To destroy any spores: Spores survive normal cooking.
    explanation: Bacteria can survive in cool spots.

  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A tray holds pork chops of different sizes. Which one should you probe?
    options:
      - The smallest: It cooks first.
      - The brownest one: Colour does not show core heat.
      - The nearest: It may not be the coolest.
      - The thickest
    explanation: The thickest piece is the slowest to cook.

  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete two safe core temperatures.
    text: Cook to [70] degrees for 2 minutes, or [75] degrees for 30 seconds.
    explanation: Hotter food needs less time.
    hints:
      - Both are in the seventies.
      - The shorter time is hotter.
      - They are five apart.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Can each be served rare, if it is seared?
    groups:
      Can be rare: [Beef steak, Lamb chop]
      Cook right through: [Beef burger, Chicken breast, Rolled beef joint]
    misconception: burger-steak
    explanation: Ask whether bacteria could be inside.
    hints:
      - Is it a whole cut?
      - Poultry is never rare.
      - Two can be rare.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A chicken leg is golden brown. Its core is 58°C. What do you do?
    options:
      - Serve it, as it is brown: brown-done
      - Keep cooking, and probe again
      - Move it to the hot display to finish: A display does not cook food.
      - Probe the skin: brown-done
    explanation: The centre is not yet safe.
    hints:
      - Which part matters?
      - Is it hot enough?
      - It needs more time.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Ian thaws the turkey in the fridge. He checks that no ice remains. [He probes the thinnest part.] He disinfects the probe.
    explanation: The thickest part cooks last.
    hints:
      - Thawing is right.
      - Where is it coolest?
      - Look at the probe's place.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Why is a rare steak safer than a rare burger?
    options:
      - It never has any bacteria on it at all: It has them on the surface.
      - It is always cooked for longer: The difference is where the bacteria are.
      - Its bacteria are on the outside
      - It is not safer: burger-steak
    explanation: Searing kills bacteria on the surface. Mincing spreads them inside.
    hints:
      - Where do bacteria start?
      - What does mincing do?
      - What does searing reach?
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Which suggest that chicken is cooked?
    options:
      - Steam from the centre
      - Clear juices
      - Brown skin alone: brown-done
      - No pink meat
    explanation: Check the inside, and use a probe too.
    hints:
      - Look inside.
      - The outside proves nothing.
      - Three are signs.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What does "core temperature" mean?
    options:
      - text: The temperature in the middle of the oven
        feedback: The oven can be much hotter than the food.
      - text: The temperature on the surface of the food
        feedback: The surface heats first.
      - text: The temperature at the centre of the food
        right: true
      - text: The temperature that is given in the recipe
        feedback: A recipe usually gives the oven setting.
    explanation: The core is the centre of the thickest part of the food.
    hints:
      - Think about the core of an apple.
      - Ask which place matters most for killing bacteria.
      - It is the place that cooks last.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A school cook checks the core of four dishes. Which one is safely cooked?
    options:
      - text: Meatballs at 76°C for 30 seconds
        right: true
      - text: Turkey pie at 63°C for 2 minutes
        feedback: 63°C is the limit for holding food that is already cooked.
      - text: Pork chops at 70°C for 10 seconds
        feedback: At 70°C, food needs 2 minutes.
      - text: Chicken wings at 60°C for 5 minutes
        feedback: Five minutes is far too short at this low temperature.
    explanation: A core temperature of 75°C or hotter for 30 seconds is safe.
    hints:
      - Both the temperature and the time matter.
      - Compare each dish with the two combinations that you learnt.
      - At 75°C or hotter, half a minute is enough.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Minced beef has just finished thawing in the fridge. What should happen next?
    options:
      - text: Leave it out to warm up overnight
        feedback: Bacteria would multiply in the danger zone.
      - text: Cook it all the way through within a day
        right: true
      - text: Rinse off the liquid under a tap
        feedback: Splashes would spread bacteria.
      - text: Keep it chilled for up to a week
        feedback: Thawed meat should be cooked within 24 hours.
    explanation: Bacteria become active again after thawing. Cook the mince right through within 24 hours.
    hints:
      - Freezing did not kill the bacteria.
      - Recall the time limit for thawed meat.
      - The limit is 24 hours.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A chef sears the top and bottom of a thick rare steak. The edges are still raw. What must she do to make it safe?
    options:
      - text: Rest it for five minutes
        feedback: Resting does not heat the edges enough to kill bacteria.
      - text: Cover it with a warm sauce
        feedback: A warm sauce is not hot enough to kill bacteria.
      - text: Rub salt into the raw edges
        feedback: Salt on the surface does not make raw meat safe.
      - text: Sear all the edges in the hot pan
        right: true
    explanation: Bacteria can be anywhere on the surface of a steak, so the whole outside must be seared.
    hints:
      - Recall where the bacteria are on a whole cut.
      - Ask whether strong heat has reached all of those places.
      - The edges are part of the outside.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: Which must be cooked right through?
    options:
      - Pork chops
      - A seared beef steak: Its bacteria are on the surface.
      - Sausages
      - A seared lamb chop: Its bacteria are on the surface.
      - Chicken livers
    explanation: Germs can be inside these meats.
    hints:
      - Think minced.
      - Think poultry, pork and liver.
      - There are three.
  - id: s6
    type: gaps
    difficulty: 1
    prompt: Complete the rules for thawing raw meat.
    text: Thaw it at the [bottom|top|door] of the fridge. Keep it [covered|uncovered|warm]. Then cook it within [24] hours.
    explanation: This stops drips and growth.
    hints:
      - Drips fall.
      - Protect other food.
      - It is one day.
  - id: s7
    type: tap
    difficulty: 3
    prompt: Which two readings show safe cooking?
    text: '[The pie was at 76°C for 30 seconds.] The burger was at 60°C for 30 seconds. [The chicken was at 71°C for 2 minutes.] The sausage was at 70°C for 5 seconds.'
    explanation: Both the temperature and the time must be met.
    hints:
      - Recall the two pairs.
      - Check the heat.
      - Then check the time.
  - id: s8
    type: sort
    difficulty: 2
    prompt: Sort these ways to probe.
    groups:
      Right: [Choose the largest piece, Aim for the centre, Disinfect between checks]
      Wrong: [Touch the bone, Touch the pan]
    explanation: Measure the part that heats last.
    hints:
      - Which part is coolest?
      - Bone and metal mislead.
      - Three are right.

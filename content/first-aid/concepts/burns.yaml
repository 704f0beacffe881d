label: Treat burns and scalds
summary: Cool and cover a burn, and know which burns need hospital.
builds: [first-aid]
related: [bleeding, minor-injuries]
glossary:
  - word: Scald
    meaning: A burn from hot liquid or steam.
  - word: Blister
    meaning: A bubble of fluid under damaged skin.
  - word: A&E
    meaning: Accident and emergency. The hospital department for serious injuries.
misconceptions:
  - id: quick-rinse
    name: A quick rinse is enough
    repair: Heat keeps damaging deeper skin after the pain eases. Cool the burn for a full 20 minutes.
  - id: ice-butter
    name: Ice, butter or cream will help
    repair: Ice damages skin. Butter and creams hold in heat. Use only cool running water.
  - id: no-pain
    name: No pain means a small burn
    repair: A deep burn destroys nerves, so it may not hurt. White or charred skin needs hospital.
lessons:
  - id: cool
    title: Cool it and cover it
    askedAs: tap, ice, cream, butter, cling film, pop blisters, stuck clothes
    blocks:
      - type: explanation
        heading: Twenty minutes of water
        text: |-
          A burn keeps damaging the skin after the heat has gone. A **scald**, from hot liquid or steam, is treated in the same way.

          1. **Cool** it under cool or lukewarm running water for **20 minutes**. Start at once. It still helps up to 3 hours later.
          2. While you cool it, **remove** rings, watches and clothes near the burn, before it swells. Leave anything that is stuck.
          3. **Cover** it with cling film, laid on in strips. Do not wrap it round. A clean plastic bag suits a hand.

          Keep the rest of the person warm, especially a child or an older person.

          Use no ice, butter, cream or fluffy dressings. Do not burst blisters, because they keep germs out.
        plain:
          - A burn keeps damaging the skin after the heat has gone. A scald, from hot liquid or steam, is treated in the same way.
          - Cool it under cool or lukewarm running water for 20 minutes. Start at once. It still helps up to 3 hours later.
          - While you cool it, remove rings, watches and clothes near the burn, before it swells. Leave anything that is stuck.
          - Cover it with cling film, laid on in strips. Do not wrap it round. A clean plastic bag suits a hand.
          - Keep the rest of the person warm, especially a child or an older person.
          - Use no ice, butter, cream or fluffy dressings. Do not burst blisters, because they keep germs out.
        anotherWay: An egg keeps cooking after you take it from the pan, unless you run it under the tap. Skin is the same. Running water carries the heat away, and it takes a long time to reach the deeper layers.
      - type: diagram
        diagram:
          kind: steps
          title: A burn or scald
          steps:
            - label: Cool
              detail: Running water for 20 minutes.
            - label: Remove
              detail: Rings and clothes, unless stuck.
            - label: Cover
              detail: Cling film, laid on loosely.
        caption: Cool the burn, and keep the person warm.
      - type: example
        heading: At the coffee machine
        situation: Steam scalds Ola's wrist. After 2 minutes under the tap, she wants to go back to work.
        steps:
          - Ben sets a timer for the full 20 minutes.
          - She takes off her watch while the water runs.
          - Someone offers ice. Ben says that it would damage the skin.
          - He lays cling film over the scald, and records it.
        result: Full cooling means less pain, faster healing and less scarring.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Cool with running water for 20 minutes.
          - Remove jewellery, but nothing that is stuck.
          - Cover loosely with cling film.
  - id: serious
    title: Which burns need hospital
    askedAs: how bad, size, chemical, ambulance
    blocks:
      - type: explanation
        heading: Size, depth, place and cause
        text: |-
          Start cooling first. Then call 999 or go to A&E if any of these is true:

          - **Size.** It is larger than the person's hand.
          - **Depth.** The skin is white, leathery or charred. A deep burn may not hurt.
          - **Place.** It is on the face, neck, genitals or bottom, or it blisters on a hand, a foot or a joint.
          - **Cause.** It came from a chemical or electricity.

          Always call 999 if they have breathed in smoke, or show signs of shock. Call 111 about any other burn that blisters, or if you are unsure. Call about any burn on a child under 5 or a pregnant person.

          For a **chemical**, wear gloves. Brush off powder and remove soaked clothes. Rinse with plenty of water for about an hour, or until help takes over. For **electricity**, switch off the power first.
        plain:
          - Start cooling first. Then call 999 or go to A&E if any of these is true. Size. It is larger than the person's hand.
          - Depth. The skin is white, leathery or charred. A deep burn may not hurt.
          - Place. It is on the face, neck, genitals or bottom, or it blisters on a hand, a foot or a joint.
          - Cause. It came from a chemical or electricity.
          - Always call 999 if they have breathed in smoke, or show signs of shock. Call 111 about any other burn that blisters, or if you are unsure. Call about any burn on a child under 5 or a pregnant person.
          - For a chemical, wear gloves. Brush off powder and remove soaked clothes. Rinse with plenty of water for about an hour, or until help takes over. For electricity, switch off the power first.
        anotherWay: Ask four short questions. How big? How deep? Where? What from? A small, shallow heat burn on an arm can be treated at work. A worrying answer to any question means hospital.
      - type: diagram
        diagram:
          kind: comparison
          title: After cooling
          columns:
            - heading: Treat at work
              tone: good
              points: [Small, Red and sore, From heat]
            - heading: Hospital
              tone: danger
              points:
                - Larger than their hand
                - White or charred
                - Face, neck or genitals
                - Chemical or electrical
        caption: An electrical burn can look tiny, and still cause damage inside.
      - type: example
        heading: Oven cleaner
        situation: Oven cleaner soaks through Dario's sleeve. His arm starts to sting.
        diagram:
          kind: scene
          title: In the kitchen
          backdrop: kitchen
          things:
            - thing: chemicals
              note: Keep the label for the crew.
            - thing: sink
              note: Rinse with plenty of water.
            - cook
            - first-aid-kit
        steps:
          - Kim puts on gloves, and asks a colleague to call 999.
          - She cuts off the sleeve, so that it does not pass over his face.
          - She rinses the arm, with the water running away from them both.
          - She keeps the bottle to show the crew.
        result: Chemicals keep burning until they are washed away, so Kim keeps rinsing.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Large, deep, chemical and electrical burns need hospital.
          - So do burns to the face, neck or genitals.
          - Protect yourself from the chemical or the power first.
questions:
  - id: q1
    type: gaps
    difficulty: 1
    prompt: Complete the treatment for a burn.
    text: Cool it with [running water|ice|butter] for [20] minutes.
    explanation: Running water draws heat from the deeper skin.
    hints:
      - Use the tap.
      - It takes longer than most people think.
      - It is a third of an hour.
  - id: q2
    type: sort
    difficulty: 2
    prompt: Sort these ways to treat a burn.
    groups:
      Helps: [Cool running water, Strips of cling film, Taking off a ring]
      Harms: [Ice, Cotton wool, Bursting a blister]
    explanation: Cool it, allow for swelling and cover it with something that will not stick.
    hints:
      - What could stick or freeze?
      - Blisters keep germs out.
      - Three help.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: Part of a sleeve is stuck to a burn. What do you do?
    options:
      - Peel it off slowly under the tap: That tears the skin.
      - Loosen it with butter: ice-butter
      - Leave it, and cool over it
      - Cover it without cooling: The burn still needs cooling.
    explanation: Water cools through the cloth. The hospital will remove it.
    hints:
      - What would pulling do?
      - The heat is still there.
      - Water passes through cloth.
  - id: q4
    type: chooseOne
    difficulty: 2
    prompt: Why do you lay cling film on, and not wrap it round?
    options:
      - It would keep germs out: Keeping germs out is good.
      - It saves film: The reason is blood flow.
      - The burn must stay hot: The burn must be cooled first.
      - The area will swell
    explanation: A tight wrap can cut off blood as the limb swells.
    hints:
      - What happens after an injury?
      - It is why rings come off.
      - Film does not stretch enough.
  - id: q5
    type: sort
    difficulty: 2
    prompt: Does each adult's burn need hospital?
    groups:
      Hospital: [A small electrical burn, A scald over the whole forearm, A burn on the face]
      Treat at work: [A coin-sized red mark on the arm, A small red splash on the leg]
    explanation: Judge by size, depth, place and cause.
    hints:
      - Ask the four questions.
      - One cause always needs hospital.
      - Two are small and shallow.
  - id: q6
    type: chooseOne
    difficulty: 3
    prompt: A burn is white and leathery. The man says that it does not hurt. What does this suggest?
    options:
      - It is deep
      - It is minor: no-pain
      - It is healing: no-pain
      - It is cool: no-pain
    explanation: The nerves are damaged. He needs hospital.
    hints:
      - What feels pain in the skin?
      - Could that be destroyed?
      - Look at the colour.
  - id: q7
    type: order
    difficulty: 2
    prompt: Chemical powder lands on a worker's arm. Help is coming. Put your actions in order.
    items:
      - Put on gloves
      - Brush off the powder
      - Rinse with plenty of water
      - Give the label to the crew
    explanation: Protect yourself. Remove the dry powder before you add water.
    hints:
      - Your safety is first.
      - Water can react with powder.
      - The crew come last.
  - id: q8
    type: gaps
    difficulty: 1
    prompt: Complete the rule.
    text: A burn needs hospital if it is larger than the person's [hand|thumbnail|fingertip]. Before you touch an electrical casualty, switch off the [power or electricity or mains or current or supply].
    explanation: Their own hand is the measure. Electricity can pass into you.
    hints:
      - The measure includes the fingers.
      - Think about danger.
      - Stop the current.
  - id: z1
    pool: quiz
    type: order
    difficulty: 1
    prompt: Put the care for a scald in order.
    items: [Move away from the heat, Cool with running water, Cover with cling film, Record it]
    explanation: Stop the burning, cool, cover and record.
    hints:
      - Danger comes first.
      - Do not cover a hot burn.
      - Writing is last.
  - id: z2
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Pia holds her burn under a cool tap. She takes off her bracelet. [She stops after three minutes, as the pain has eased.] She lays cling film on it.
    misconception: quick-rinse
    explanation: A burn needs 20 minutes of cooling.
    hints:
      - The order is right.
      - Look at the time.
      - Pain is not the guide.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A cook burned his arm an hour ago and did nothing. What do you do now?
    options:
      - Cover it, as it is too late to cool: Cooling helps for up to 3 hours.
      - Cool it under the tap
      - Use ice to cool it faster: ice-butter
      - Rub in some burn cream: ice-butter
    explanation: Twenty minutes of water still helps within 3 hours.
    hints:
      - Is it too late?
      - Recall the time limit.
      - The treatment is the usual one.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What can cover a cooled burn?
    options:
      - Cotton wool: Its fibres stick.
      - Cling film
      - A sticky plaster: It tears the skin when removed.
      - A clean plastic bag
    explanation: Use something clean that cannot stick.
    hints:
      - Think about taking it off.
      - It must be smooth.
      - Two are plastic.
  - id: z5
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each action to its reason.
    pairs:
      - Running water: Draws out heat
      - Removing rings: Allows for swelling
      - Leaving blisters: Keeps germs out
      - A blanket round the body: Stops the person getting cold
    explanation: Each step limits a different harm.
    hints:
      - Start with water.
      - Burns swell.
      - Skin is a barrier.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A woman has a small burn. She is coughing after breathing smoke. What do you do?
    options:
      - Cool it, and then send her home: Her airway could swell later.
      - Give her a cough sweet: Smoke can injure the airway.
      - Call 999 while you cool it
      - Cover it and watch: She needs an ambulance.
    explanation: Smoke can damage the airway and lungs.
    hints:
      - The burn is not the main problem.
      - Think of ABC.
      - Airways can swell.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: For how long should you cool a burn?
    options:
      - Two minutes: quick-rinse
      - Five minutes: quick-rinse
      - Until it stops stinging: quick-rinse
      - Twenty minutes
    explanation: Use cool running water for 20 minutes.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is the best cover for a cooled burn?
    options:
      - Cling film
      - Cotton wool: It sticks.
      - A plaster: It tears the skin.
      - Antiseptic cream: ice-butter
    explanation: It is clean and does not stick.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why do you remove a ring from a burnt hand?
    options:
      - The water may damage it: The reason is blood flow.
      - The hand may swell
      - The ring may get lost: The reason is blood flow.
      - It may cause infection: The main risk is swelling.
    explanation: A ring can cut off blood to a swollen finger.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which burn always needs hospital?
    options:
      - Mild sunburn on the arms: That can be treated at home.
      - A small red scald from tea: Cool it and cover it.
      - An electrical burn
      - Any burn that stings: Minor burns sting too.
    explanation: Electricity can cause damage inside the body.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: A scald has formed a blister. What do you do with the blister?
    options:
      - Burst it with a clean pin: That lets germs in.
      - Rub some cream into it: ice-butter
      - Leave it unbroken
      - Hold ice against it: ice-butter
    explanation: A blister keeps germs out while the skin heals.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Complete the treatment for a scald.
    text: Cool it for [20] minutes. Remove [rings|blisters|stuck cloth]. Cover it with [cling film|cotton wool|cream].
    explanation: Cool, remove and cover.
    hints:
      - It is a long time.
      - Think of swelling.
      - The cover must not stick.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: Which burns need hospital?
    options:
      - A painless, charred patch
      - A small red mark on the forearm: Cool it and cover it at work.
      - A blistered palm
      - A small acid burn
    explanation: Cause, depth and place each make a burn serious.
    hints:
      - Ask the four questions.
      - No pain can be a bad sign.
      - Only one is minor.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes?
    text: Max cools the arm for twenty minutes. He keeps the woman warm. [He bursts a large blister.] [He wraps cling film tightly round the arm.] He records the injury.
    explanation: Blisters keep out germs. A tight wrap cuts off blood as the arm swells.
    hints:
      - Think about infection.
      - Think about swelling.
      - The cooling was right.
  - id: s4
    type: match
    difficulty: 2
    prompt: Match each cause to your first step.
    pairs:
      - A live cable: Switch off the power
      - Dry chemical powder: Put on gloves and brush it off
      - Hot tea: Cool it with running water
    explanation: Remove the danger before you treat.
    hints:
      - Which can hurt you?
      - One should not be wetted yet.
      - One is a simple scald.
  - id: s5
    type: sort
    difficulty: 2
    prompt: You are cooling a burnt arm. Sort these things.
    groups:
      Remove:
        - A watch
        - A ring
        - A loose, hot, wet sleeve
      Leave: [Cloth stuck to the burn, A blister]
    explanation: Remove what is tight or hot. Leave what would tear the skin.
    hints:
      - The arm will swell.
      - Wet cloth holds heat.
      - Do not break the skin.
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: A child of 3 has a small scald on her arm. What do you do?
    options:
      - Put her in a cold bath: She could become dangerously cold.
      - Hold ice on it: ice-butter
      - Keep the rest of her warm
      - Cool it for 20 minutes
      - Get medical advice
    explanation: Cool only the burn. Any burn on a young child needs advice.
    hints:
      - Small bodies lose heat fast.
      - Her age matters.
      - Three are right.

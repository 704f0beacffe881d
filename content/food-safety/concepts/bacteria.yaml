label: Prevent food poisoning
builds: [food-hygiene]
summary: Understand how bacteria multiply, where harmful germs come from and who is most at risk.
related: [temperature, hazards, cross-contamination, cooking]
glossary:
  - word: Pathogenic
    meaning: Causing illness.
  - word: High-risk food
    meaning: Moist, ready-to-eat food in which bacteria grow easily.
  - word: Spore
    meaning: A tough resting form of some bacteria, which can survive cooking.
  - word: Toxin
    meaning: A poison made by bacteria.
  - word: Binary fission
    meaning: How bacteria multiply. Each one splits into two.
  - word: Salmonella
    meaning: Bacteria that cause food poisoning. They are linked with raw poultry, meat and eggs.
  - word: Pasteurised
    meaning: Heated enough to kill most harmful bacteria, as milk is.
misconceptions:
  - id: smell-test
    name: Unsafe food smells bad
    repair: Bacteria that cause illness do not usually change how food looks, smells or tastes.
  - id: cold-kills
    name: Cold kills bacteria
    repair: A fridge only slows bacteria, and a freezer only pauses them. They grow again when warm.
lessons:
  - id: growth
    title: How bacteria multiply
    askedAs: germs grow, how fast, freezing kills, see or smell, high risk foods
    blocks:
      - type: explanation
        heading: Food, moisture, warmth and time
        text: |-
          Bacteria need four things to multiply: **food, moisture, warmth and time**. They multiply by splitting in two. Near body temperature, 37°C, some can double every 10 to 20 minutes.

          **Pathogenic** bacteria cause illness. They do not usually change how food looks, smells or tastes. **Spoilage** bacteria make food slimy or sour.

          **High-risk foods** are moist, often rich in protein, and ready to eat. No more cooking will kill the bacteria on them. Examples are cooked meat, cooked rice, cream and egg mayonnaise.

          A fridge slows bacteria. A freezer stops their growth, but does not kill them all.
        plain:
          - Bacteria need food, moisture, warmth and time.
          - They split in two. Near 37°C, some double every 10 to 20 minutes.
          - Pathogenic bacteria cause illness. You usually cannot see, smell or taste them.
          - Spoilage bacteria make food slimy or sour.
          - High-risk foods are moist and ready to eat. They are often rich in protein.
          - Cooked meat, cooked rice, cream and egg mayonnaise are high-risk foods.
          - A fridge slows bacteria. A freezer stops their growth, but many survive.
        anotherWay: Think of seeds. In a dry packet, they do nothing for years. In warm, damp soil, they soon grow. Bacteria are similar. Dry pasta is like the packet. Cooked pasta in a warm room is like the soil.
      - type: diagram
        diagram:
          kind: chart
          style: bar
          title: Doubling every 20 minutes
          unit: bacteria
          points:
            - label: Start
              value: 100
            - label: 40 min
              value: 400
            - label: 80 min
              value: 1600
            - label: 2 hours
              value: 6400
        caption: In ideal conditions, 100 bacteria can become 6,400 in two hours.
      - type: example
        heading: Ham beside the grill
        situation: Tom leaves sliced ham beside the grill in a Bristol café. It carries 1,000 bacteria. Suppose that they double every 20 minutes.
        steps:
          - After 20 minutes, there are 1,000 × 2 = 2,000.
          - After 40 minutes, there are 2,000 × 2 = 4,000.
          - After one hour, there are 4,000 × 2 = 8,000.
          - After three hours, there are 512,000. The ham still looks fresh.
        result: Tom cannot change the food or its moisture. He can control warmth and time, by keeping the ham in the fridge.
      - type: task
        heading: Find the high-risk foods
        instruction: Name five foods in your kitchen. For each one, ask whether it is moist, ready to eat and needs the fridge.
        lookFor:
          - You counted foods such as ham, cream or leftover rice as high-risk.
          - You counted dry foods, such as biscuits, as low-risk.
          - You saw that raw meat is different. It is a source of bacteria, but it is not ready to eat.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Bacteria need food, moisture, warmth and time.
          - High-risk foods are moist and ready to eat.
          - Food that makes people ill usually seems normal.
  - id: illness
    title: Germs that make people ill
    askedAs: food poisoning, symptoms, who is most at risk, salmonella
    blocks:
      - type: explanation
        heading: Symptoms, spores and toxins
        text: |-
          Food poisoning causes **diarrhoea, vomiting, stomach pain** and sometimes fever. It can start within hours, or days later. It is most dangerous for young children, older people, pregnant women and people with weak immune systems.

          Germs reach kitchens on raw food, people, pests and soil. **Campylobacter**, often found on raw chicken, is the UK's most common bacterial cause.

          Thorough cooking kills most bacteria, but two things can survive:

          - **Spores** are a tough resting form of some bacteria. They start growing if food cools slowly.
          - **Toxins** are poisons made by bacteria. Some remain even after reheating.
        plain:
          - Food poisoning causes diarrhoea, vomiting, stomach pain and sometimes fever. It starts after hours or days.
          - Young children, older people, pregnant women and people with weak immune systems are most at risk.
          - Germs come from raw food, people, pests and soil.
          - Campylobacter is the most common bacterial cause in the UK. It is often on raw chicken.
          - Thorough cooking kills most bacteria.
          - Spores are a tough resting form of bacteria. They survive cooking and grow if food cools slowly.
          - Toxins are poisons made by bacteria. Reheating does not destroy all toxins.
        anotherWay: A fire in a field kills the plants, but seeds in the ground survive and grow later. Spores are like those seeds. A toxin is like the venom from a wasp sting. Killing the wasp does not remove the venom.
      - type: diagram
        diagram:
          kind: comparison
          title: Germs and their usual sources
          columns:
            - heading: Raw food
              tone: danger
              points: ['Campylobacter: poultry', 'Salmonella: poultry, eggs', 'E. coli O157: beef, soil']
            - heading: People
              tone: caution
              points: ['Staphylococcus aureus: nose, skin, cuts', 'Norovirus: ill people']
            - heading: Stored food
              tone: cool
              points: ['Bacillus cereus: cooked rice', 'Listeria: pâté, soft cheese']
        caption: Listeria is unusual. It can grow slowly even in a fridge. Food can carry viruses, such as norovirus, but they do not multiply in it.
      - type: example
        heading: Yesterday's rice
        situation: Six people vomit after eating fried rice at a Manchester canteen. The chef, Lena, knows that it was served very hot. She looks for the cause.
        steps:
          - The dry rice held spores of Bacillus cereus. They survived boiling.
          - The cooked rice stayed in the warm kitchen all night.
          - The spores became active bacteria. They multiplied and made a toxin.
          - Frying killed the bacteria, but did not destroy the toxin.
        result: The mistake was slow cooling. Lena now cools rice quickly and puts it in the fridge.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Germs come from raw food, people, pests and soil.
          - Spores and some toxins survive cooking.
          - Young children, older people, pregnant women and people with weak immune systems are most at risk.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: Which of these do bacteria need in order to multiply in food? Choose all that apply.
    options:
      - text: Moisture
        right: true
      - text: Light
        feedback: Bacteria multiply well in the dark, even inside a closed pan.
      - text: Warmth
        right: true
      - text: Time
        right: true
      - text: Visible dirt
        feedback: Bacteria multiply on food that looks perfectly clean.
    explanation: Bacteria need food, moisture, warmth and time.
    hints:
      - Think about why some foods keep for months.
      - Ask what drying, chilling and working quickly each take away.
      - Three are needed. Bacteria can grow in a clean, dark place.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: Which of these buffet foods is a high-risk food?
    options:
      - text: Salted crackers
        feedback: Crackers are too dry for bacteria to multiply.
      - text: Pickled onions
        feedback: Vinegar is an acid, which stops most bacteria from growing.
      - text: Cooked king prawns
        right: true
      - text: Strawberry jam
        feedback: Jam has so much sugar that bacteria cannot use its moisture.
    explanation: Cooked prawns are moist, rich in protein and ready to eat.
    hints:
      - Recall what high-risk foods have in common.
      - Ask which food could never be kept in a cupboard.
      - Look for moisture and protein together.
  - id: q3
    type: number
    difficulty: 3
    prompt: A spoonful of warm gravy holds 500 bacteria. They double every 20 minutes. How many are there after 80 minutes?
    answer: 8000
    unit: bacteria
    sum: 500 * 2 ^ (80 / 20)
    mistakes:
      - value: 2000
        feedback: You multiplied by 4. Instead, double the number four times.
      - value: 4000
        feedback: That is the number after 60 minutes. Double it once more.
      - value: 2500
        feedback: You added 500 each time. The whole number doubles each time.
    scaffold:
      diagram:
        kind: numberLine
        title: Minutes in the warm
        from: 0
        to: 80
        step: 20
        jumps:
          - from: 0
            to: 20
            label: '× 2'
          - from: 20
            to: 40
            label: '× 2'
          - from: 40
            to: 60
            label: '× 2'
          - from: 60
            to: 80
            label: '× 2'
      steps:
        - Start with 500.
        - Double it for the first jump.
        - Double your new number for each jump that is left.
    explanation: There are four doublings in 80 minutes. The numbers are 1,000, then 2,000, then 4,000, then 8,000.
    hints:
      - Work out how many times the bacteria double.
      - Divide 80 by 20. Double the starting number that many times.
      - After 60 minutes there are 4,000. One doubling is left.
  - id: q4
    type: chooseOne
    difficulty: 2
    prompt: Cooked chicken was left in a warm kitchen all night. It looks and smells normal. Which statement is true?
    options:
      - text: It can hold enough bacteria to cause illness
        right: true
      - text: It would smell bad if harmful bacteria had grown
        feedback: Pathogenic bacteria can multiply without changing the food.
      - text: It must be eaten before the end of today
        feedback: It has already had many hours of warmth.
      - text: It must be frozen to kill the bacteria
        feedback: Many bacteria survive freezing.
    explanation: Pathogenic bacteria do not usually change how food looks or smells. This chicken must be thrown away.
    hints:
      - There are two groups of bacteria to think about.
      - Ask which group changes the smell, and which causes illness.
      - Your senses cannot find pathogenic bacteria.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each type of bacteria to a usual source.
    pairs:
      - left: Campylobacter
        right: Raw chicken
      - left: Bacillus cereus
        right: Cooked rice
      - left: Staphylococcus aureus
        right: Human nose and skin
      - left: Listeria
        right: Chilled soft cheese
    explanation: Campylobacter is common on poultry. Bacillus cereus grows in rice. Staphylococcus aureus lives on people. Listeria can grow in chilled food.
    hints:
      - Germs come from raw food, people and stored food.
      - Recall which one forms spores, and which one grows in a fridge.
      - Bacillus cereus survives boiling. Listeria grows in the cold. Staphylococcus aureus lives on us.
  - id: q6
    type: chooseOne
    difficulty: 1
    prompt: What is a bacterial spore?
    options:
      - text: A poison that bacteria leave in food
        feedback: That is a toxin.
      - text: A virus that spreads between people
        feedback: Viruses are a different kind of germ. They do not form spores.
      - text: A slimy layer on food that has spoiled
        feedback: Slime is a sign of spoilage. Spores are too small to see.
      - text: A resting form that survives cooking
        right: true
    explanation: Some bacteria form tough spores. These survive cooking and can grow when food cools slowly.
    hints:
      - Think about why cooked rice must be cooled quickly.
      - Ask how bacteria can appear again after boiling.
      - A spore is like a seed that waits for better conditions.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Four people eat the same contaminated meal. Who is most likely to become seriously ill?
    options:
      - text: A student who missed breakfast
        feedback: Being hungry does not put someone in a high-risk group.
      - text: A care home resident aged 88
        right: true
      - text: A builder who works outdoors
        feedback: A healthy adult may be ill, but usually recovers well.
      - text: A teacher who rarely eats out
        feedback: How often someone eats out does not decide their risk.
    explanation: Older people find it harder to fight infection, so food poisoning is more dangerous for them.
    hints:
      - Think about the body's defences.
      - Recall the four groups who are most at risk.
      - Age matters here.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A biryani is left out overnight. It is reheated until steaming, but customers vomit two hours after eating it. What is the most likely reason?
    options:
      - text: The reheating created new bacteria
        feedback: Heat does not create bacteria. They grew during the night.
      - text: The spices went stale overnight
        feedback: Stale spices lose flavour. They do not cause vomiting.
      - text: A toxin formed and survived the heat
        right: true
      - text: A virus multiplied in the warm rice
        feedback: Viruses do not multiply in food. Bacteria do.
    explanation: Bacteria grew in the warm rice and made a toxin. Reheating does not destroy that toxin.
    hints:
      - Think about what happened during the night.
      - Ask what can remain after bacteria have been killed.
      - Some bacteria make a poison as they grow.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: A hospital keeps smoked salmon sandwiches in a cold fridge for too many days. Which germ is most likely to have multiplied?
    options:
      - text: Listeria
        right: true
      - text: Campylobacter
        feedback: Campylobacter comes mainly from raw poultry. It does not multiply in a fridge.
      - text: Norovirus
        feedback: Food can carry norovirus, but viruses do not multiply in food.
      - text: Salmonella
        feedback: Salmonella needs more warmth than a cold fridge gives.
    explanation: Listeria can grow slowly in chilled, ready-to-eat food. It is very dangerous for people who are already ill.
    hints:
      - Notice where the sandwiches were kept.
      - Recall which germ is unusual because it grows in the cold.
      - It is also linked with pâté and soft cheese.

  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which conditions help food poisoning bacteria to multiply fastest?
    options:
      - Cold and moist: Cold slows them down.
      - Warm and dry: They need moisture.
      - Warm and moist
      - Very hot and dry: High heat kills most bacteria.
    explanation: Bacteria need food, moisture, warmth and time.

  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why can uncooked dried pasta be kept safely in a cupboard?
    options:
      - It has no germs on it at all: Dry food can carry germs.
      - It is too acidic: Pasta is not acidic.
      - Darkness stops bacteria growing: Bacteria grow in the dark.
      - It has too little moisture for bacteria
    explanation: Bacteria cannot multiply without moisture.

  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which raw food is most often linked to Campylobacter?
    options:
      - Chicken
      - Rice: Rice is linked to Bacillus cereus.
      - Apples: Fruit is a rare source.
      - White fish: Fish is a rare source.
    explanation: Raw poultry is the main source of Campylobacter.

  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is a toxin?
    options:
      - A coat that protects bacteria from heat: That describes a spore.
      - A poison that some bacteria make
      - A chemical that kills germs on surfaces: That is a disinfectant.
      - A harmless mould that grows on food: A toxin is harmful.
    explanation: Some bacteria make poisons in food, and cooking may not destroy them.

  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A care home's fridge breaks down overnight. Which food from it is the greatest risk?
    options:
      - Strawberry jam: Its sugar slows bacteria.
      - Pickled onions in vinegar: Acid slows bacteria.
      - Egg mayonnaise
      - Whole lemons: They are acidic and have a skin.
    explanation: Moist, ready-to-eat food with protein lets bacteria multiply fast.

  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why must leeks be washed before they are prepared?
    options:
      - Washing destroys any toxins in them: Water does not destroy toxins.
      - Washing takes away their allergens: Allergens are part of a food.
      - Wet leeks keep for longer in the fridge: Moisture helps bacteria grow.
      - Soil can carry harmful bacteria
    explanation: Soil is a source of harmful bacteria.

  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete what bacteria need to multiply.
    text: Food, [moisture|light|salt], [warmth|cold|darkness] and time.
    explanation: Take away any one, and growth slows or stops.
    hints:
      - Think why dry food keeps.
      - Think why we use fridges.
      - They like it damp and mild.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Is each a high-risk food?
    groups:
      High-risk: [Cooked rice, Sliced ham, Fresh cream]
      Not high-risk: [Dry pasta, Biscuits]
    explanation: High-risk foods are moist and ready to eat.
    hints:
      - Is it moist?
      - Will it be cooked again?
      - Three are high-risk.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Ham was left out all night. It smells fine. What does the smell tell you?
    options:
      - That it is still safe to eat: smell-test
      - That it has few bacteria on it: smell-test
      - Nothing about its safety
      - That it has no toxins in it: smell-test
    explanation: Harmful bacteria give no sign.
    hints:
      - Which bacteria cause smells?
      - Are those the harmful ones?
      - Your nose cannot tell.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which statement is false?
    text: A fridge slows bacteria. [A freezer kills all bacteria.] Some toxins survive reheating. Spores can survive cooking.
    misconception: cold-kills
    explanation: Freezing stops growth, but many bacteria survive.
    hints:
      - Be careful with “all”.
      - What happens after thawing?
      - Cold is a pause.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Rice was cooled slowly overnight, and then reheated well. People were still ill. Why?
    options:
      - Reheating creates new bacteria: Heat does not create them.
      - The rice was not frozen first: cold-kills
      - Rice is a very common allergen: That would not explain this.
      - A toxin survived the heat
    explanation: Spores grew as it cooled, and the bacteria made a toxin.
    hints:
      - What happened overnight?
      - What can bacteria leave behind?
      - Heat does not destroy it.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Who is most at risk from food poisoning?
    options:
      - A toddler
      - A healthy man of 30: He can be ill, but is at less risk.
      - A woman of 90
      - A pregnant woman
    explanation: Their bodies are less able to fight it.
    hints:
      - Think of age.
      - Think of pregnancy.
      - Three are at higher risk.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: Which are the most common symptoms of food poisoning?
    options:
      - text: Swollen lips and wheezing
        feedback: These suggest an allergic reaction.
      - text: Diarrhoea and vomiting
        right: true
      - text: Sneezing and a sore throat
        feedback: These suggest a cold.
      - text: Itchy skin and a rash
        feedback: These suggest an allergy or a skin condition.
    explanation: Food poisoning usually causes diarrhoea, vomiting and stomach pain.
    hints:
      - Think about where food goes in the body.
      - Match each pair of symptoms to a part of the body.
      - Food poisoning mainly affects the stomach and gut.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: Instant custard powder keeps for months. Why does it become high-risk after you mix it with water?
    options:
      - text: Stirring adds air for the bacteria
        feedback: The powder was already in contact with air.
      - text: Tap water is full of harmful bacteria
        feedback: Mains water is safe to drink.
      - text: Bacteria now have the moisture they need
        right: true
      - text: Bacteria are now in the light
        feedback: Bacteria do not need light.
    explanation: Bacteria cannot multiply in dry powder. Adding water gives them the moisture that they need.
    hints:
      - Recall the four things that bacteria need.
      - Ask which one was missing in the packet.
      - The powder was dry.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Raw turkey with Salmonella on it is frozen for a month. What happens to the bacteria?
    options:
      - text: Many survive and can grow after thawing
        right: true
      - text: All of them die within the first day
        feedback: Freezing is not a way to kill bacteria.
      - text: They keep multiplying at the same speed
        feedback: Bacteria cannot multiply in frozen food.
      - text: They stay alive but can no longer cause harm
        feedback: Bacteria that survive are still harmful.
    explanation: Freezing stops growth. Many bacteria survive and become active when the food warms.
    hints:
      - Think about why frozen turkey still needs cooking.
      - Compare what heat does to bacteria with what cold does.
      - Freezing only pauses them.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A stew is boiled, covered and left in a warm room all night. Nobody lifts the lid. By morning it is full of bacteria. Where did they come from?
    options:
      - text: Toxins that turned into bacteria
        feedback: Bacteria make toxins. Toxins cannot become bacteria.
      - text: Germs that passed through the lid
        feedback: Germs cannot pass through metal.
      - text: Viruses that grew in the gravy
        feedback: Viruses do not grow in food or become bacteria.
      - text: Spores that survived the boiling
        right: true
    explanation: Spores survive cooking. During slow cooling, they become active bacteria and multiply.
    hints:
      - Nothing got into the pan after cooking.
      - Ask what could still be alive after boiling.
      - Some bacteria have a tough resting form.
  - id: s5
    type: sort
    difficulty: 2
    prompt: True or false?
    groups:
      'True':
        - Bacteria multiply by splitting
        - Listeria can grow in a fridge
        - Illness can start days later
      'False': [Harmful bacteria make food smell, Viruses multiply in food]
    explanation: Harmful germs are hidden, and behave in different ways.
    hints:
      - Recall the unusual one.
      - Viruses are only carried.
      - Three are true.
  - id: s6
    type: gaps
    difficulty: 1
    prompt: Complete the facts.
    text: Bacteria grow fastest near [37] degrees. A poison that they make is a [toxin|spore|virus]. Their tough resting form is a [spore|toxin|mould].
    explanation: They like body temperature. Spores and toxins can survive cooking.
    hints:
      - Think of your own body.
      - Toxic means poisonous.
      - The last is like a seed.
  - id: s7
    type: tap
    difficulty: 3
    prompt: Which two foods are high-risk?
    text: "[There is a bowl of egg mayonnaise.] There is an unopened bag of plain flour. There is a jar of dry lentils. There is a box of dry cream crackers. [There is a plate of cooked chicken.]"
    explanation: Both are moist, rich in protein and ready to eat.
    hints:
      - Look for moisture.
      - Look for protein.
      - Dry foods keep.
  - id: s8
    type: chooseSeveral
    difficulty: 2
    prompt: How do germs reach a kitchen?
    options:
      - On pests
      - On people
      - On raw food
      - They appear from heat alone: They must be brought in.
    explanation: Raw food, people, pests and soil are the main sources.
    hints:
      - Think what comes in.
      - Include yourself.
      - Three are right.

label: Stop cross-contamination
builds: [food-hygiene]
summary: Keep bacteria on raw food away from food that is ready to eat.
related: [hygiene, cleaning, bacteria, storage]
glossary:
  - word: Cross-contamination
    meaning: Harmful bacteria moving onto food from something else.
  - word: Ready-to-eat food
    meaning: Food that will not be cooked again.
  - word: Vehicle
    meaning: Something that carries bacteria, such as a hand, cloth or knife.
  - word: Work flow
    meaning: The path that food takes through a kitchen.
misconceptions:
  - id: wash-chicken
    name: Washing raw chicken makes it safer
    repair: Splashes spread bacteria round the sink. Thorough cooking is what kills them.
  - id: wipe-enough
    name: A quick wipe is enough
    repair: Wiping spreads bacteria. Use separate tools, and clean and disinfect them.
lessons:
  - id: routes
    title: How bacteria travel
    askedAs: spread, cloths, hands, drips
    blocks:
      - type: explanation
        heading: From raw to ready to eat
        text: |-
          **Cross-contamination** happens when harmful bacteria move onto food from something else. The usual sources are raw meat, raw poultry and vegetables with soil on them.

          **Ready-to-eat food**, such as salad, bread or cooked ham, is most at risk. It will not be cooked again, so nothing will kill the bacteria.

          - **Direct** contamination: raw food touches or drips onto other food.
          - **Indirect** contamination: something carries the bacteria across. This carrier is called a **vehicle**. Hands, cloths, knives and boards are common vehicles.

          **Never wash raw chicken.** The splashes spread bacteria around the sink. Thorough cooking is what kills them.
        plain:
          - Cross-contamination means that harmful bacteria move onto food from something else.
          - The bacteria usually come from raw meat, raw poultry or soil on vegetables.
          - Ready-to-eat food, such as salad, is most at risk. It will not be cooked again.
          - Direct contamination is when raw food touches or drips onto other food.
          - Indirect contamination is when a hand, cloth, knife or board carries the bacteria. The carrier is called a vehicle.
          - Never wash raw chicken. Splashes spread bacteria. Cooking kills them.
        anotherWay: Bacteria are like passengers who cannot walk far. To cross a kitchen, they need transport. Your hands, your knife and your cloth are the buses. If nothing travels from the raw food to the salad, the bacteria never arrive.
      - type: diagram
        diagram:
          kind: steps
          title: An indirect route
          steps:
            - label: Source
              detail: Raw chicken carries bacteria.
            - label: Vehicle
              detail: A knife picks them up.
            - label: Ready-to-eat food
              detail: The same knife cuts a cucumber.
            - label: Customer
              detail: Someone eats the cucumber and becomes ill.
        caption: Use a different, clean knife and the bacteria never reach the customer.
      - type: example
        heading: One pair of tongs
        situation: Marek runs a barbecue stall in Brighton. He cooks his chicken thoroughly, but several customers become ill. He thinks through each step.
        steps:
          - He used tongs to put raw chicken on the grill.
          - The heat killed the bacteria on the chicken, but not those on the tongs.
          - He used the same tongs to serve the cooked chicken.
          - The tongs put live bacteria back on the food.
        result: The tongs were the vehicle. Marek now has one pair for raw food and another for cooked food.
      - type: task
        heading: Trace the trail
        opener: true
        instruction: Picture yourself opening a pack of raw chicken at home, cutting it up and putting it in a pan. List everything that you touch before your hands are clean again.
        lookFor:
          - You listed the packet, the knife and the board.
          - You listed handles, such as the pan, the drawer or the bin.
          - You remembered the tap.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Bacteria move directly, by touch or drips, or indirectly, on a vehicle.
          - Ready-to-eat food is most at risk.
          - Never wash raw chicken.
  - id: separate
    title: Keeping raw food separate
    askedAs: chopping board colours, same knife, wash chicken, rinse chicken
    blocks:
      - type: explanation
        heading: Separate places and separate tools
        text: |-
          Prepare raw and ready-to-eat food in **separate areas**, with **separate boards, knives and cloths**. Colour coding helps you to choose the right tool. The colours are a common custom, not a law, so check your kitchen's chart.

          If there is only one worktop, do the jobs at **different times**. Clean and disinfect it between them, and always use a board. Change your apron and wash your hands after raw work.

          Never use one slicer, mincer or vacuum packer for both kinds of food. Bacteria hide inside these machines.

          In a shared fridge, keep raw meat covered on the **bottom shelf**.
        plain:
          - Use separate areas, boards, knives and cloths for raw food and ready-to-eat food.
          - Colours help you to choose the right tool. The law does not set the colours, so check your kitchen's chart.
          - With one worktop, do the jobs at different times. Clean and disinfect between jobs. Always use a board.
          - After raw work, change your apron and wash your hands.
          - Never share a slicer, mincer or vacuum packer between raw and ready-to-eat food. Bacteria stay inside them.
          - In a shared fridge, cover raw meat and put it on the bottom shelf.
        anotherWay: Picture two small kitchens inside your kitchen. One is for raw food and one is for ready-to-eat food. Each has its own tools, which never leave it. Meat can cross only by being cooked. You can cross only by washing your hands.
      - type: diagram
        diagram:
          kind: comparison
          title: Common board colours
          columns:
            - heading: Raw food
              tone: danger
              points: ['Red: raw meat', 'Blue: raw fish', 'Brown: unwashed vegetables']
            - heading: Ready to eat
              tone: good
              points: ['Yellow: cooked meat', 'Green: washed salad, fruit', 'White: bread, dairy']
        caption: Many UK kitchens use these colours. Every board still needs cleaning and disinfecting after use.
      - type: diagram
        diagram:
          kind: scene
          title: Three boards
          backdrop: kitchen
          things:
            - thing: raw-meat
              note: Raw meat has its own board.
            - thing: salad
              note: So does salad.
            - thing: raw-meat-with-salad
              note: This salad must be thrown away.
            - sign-wash-hands
        caption: The salad will not be cooked, so nothing will kill bacteria that reach it.
      - type: example
        heading: A café with one worktop
        situation: Yasmin's café in Bradford has one worktop. This morning she must make a salad and dice raw lamb.
        steps:
          - She makes the salad first, on a green board. She covers it and puts it high in the fridge.
          - She puts on a disposable apron. She dices the lamb on a red board.
          - She covers the lamb and puts it on the bottom shelf.
          - She puts the tools in the dishwasher. She cleans and disinfects the worktop and the fridge handle.
          - She throws away the apron and washes her hands.
        result: The two foods were never out at the same time, and they never shared a tool.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Keep separate areas and tools for raw and ready-to-eat food.
          - With one worktop, separate the jobs by time, and clean and disinfect between them.
          - Raw meat goes on the bottom shelf.
  - id: work-flow
    title: A kitchen that helps you
    askedAs: layout, surfaces, sinks
    blocks:
      - type: explanation
        heading: One direction, and smooth surfaces
        text: |-
          **Work flow** is the path that food takes. It should run in **one direction**: delivery, storage, preparation, cooking and service.

          Then raw food and dirty dishes never cross the path of food that is ready to eat.

          Worktops and equipment should be **smooth, waterproof and easy to clean**. Stainless steel is a good example.

          Cracks, chips and deep cuts **hide bacteria** from cleaning. Pieces can also break off into food.

          Stop using a damaged board or tool, and **report** it. Report broken tiles and seals too.
        plain:
          - 'Work flow is the path that food takes. It should run in one direction: delivery, storage, preparation, cooking and service.'
          - Then raw food and dirty dishes never cross the path of food that is ready to eat.
          - Worktops and equipment should be smooth, waterproof and easy to clean. Stainless steel is a good example.
          - Cracks, chips and deep cuts hide bacteria from cleaning. Pieces can also break off into food.
          - Stop using a damaged board or tool, and report it. Report broken tiles and seals too.
        anotherWay: Think of a one-way street. Traffic flows easily and nothing meets head on. In a one-way kitchen, raw chicken never meets a finished salad.
      - type: diagram
        diagram:
          kind: steps
          title: One direction
          steps:
            - label: Delivery
            - label: Storage
            - label: Preparation
              detail: Keep raw food apart.
            - label: Cooking
            - label: Service
        caption: Waste and dirty dishes need their own route, or their own time.
      - type: example
        heading: Crossed paths
        situation: In a café, raw meat is carried past the sandwich counter to reach the grill.
        steps:
          - Ama sees a drip land beside the bread.
          - She throws that bread away, and cleans and disinfects the counter.
          - She tells her manager.
          - They move the sandwich counter to the serving end.
        result: The two paths no longer cross, so the mistake cannot happen again.
      - type: question
        questionIds: [q10, q11, q12, q13]
      - type: recap
        points:
          - Food should move in one direction.
          - Surfaces must be smooth and easy to clean.
          - Report damaged equipment.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: Which of these is an example of direct cross-contamination?
    options:
      - text: A cloth spreads meat juice onto a plate
        feedback: The cloth is a vehicle, so this is indirect.
      - text: Raw beef drips onto a cheesecake
        right: true
      - text: One knife cuts raw pork and then bread
        feedback: The knife is a vehicle, so this is indirect.
      - text: Cream is left out in a warm room
        feedback: Bacteria may multiply, but they have not moved from another food.
    explanation: In direct contamination, raw food touches or drips onto other food. Nothing carries the bacteria between them.
    hints:
      - Think about what the word direct means.
      - Rule out each case where a tool carries the bacteria.
      - Look for two foods with nothing between them.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A new cook starts to rinse raw chicken under the tap. Why should you stop him?
    options:
      - text: The water needs to be much hotter
        feedback: Hot tap water would splash bacteria around too.
      - text: He should add salt or lemon juice
        feedback: Salt and lemon juice do not make raw chicken safe.
      - text: Wet chicken takes longer to cook
        feedback: The danger is to the things around the sink.
      - text: Splashes spread bacteria round the sink
        right: true
    explanation: Washing raw chicken splashes bacteria onto taps, worktops and clothes. Thorough cooking makes chicken safe.
    hints:
      - Picture water hitting the chicken.
      - Ask where the drops go and what they carry.
      - No way of washing raw chicken is safe.
  - id: q3
    type: chooseSeveral
    difficulty: 2
    prompt: Which of these are usual sources of bacteria that must be kept away from a finished sandwich? Choose all that apply.
    options:
      - text: Muddy leeks
        right: true
      - text: Washed lettuce
        feedback: Washed lettuce is ready to eat. It needs protecting too.
      - text: Raw sausages
        right: true
      - text: Cooked ham
        feedback: Cooked ham is ready to eat. It needs protecting too.
      - text: Sliced cheddar
        feedback: Cheddar is ready to eat. It needs protecting too.
    explanation: Both raw meat and soil can carry harmful bacteria.
    hints:
      - Meat is not the only source of bacteria.
      - Ask which foods you could not safely eat as they are.
      - Two of these still need cooking or washing.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Ali handles raw mince, opens the fridge and then washes his hands. Later, Jo opens the fridge with clean hands and then makes a wrap. Is the wrap at risk?
    options:
      - text: Yes, from bacteria left on the handle
        right: true
      - text: Yes, from bacteria in the cold fridge air
        feedback: These bacteria travel on things that people touch.
      - text: No, because Ali washed his hands well
        feedback: He washed them after he had touched the fridge.
      - text: No, because Jo never touched the mince
        feedback: Bacteria can reach Jo's hands indirectly.
    explanation: Bacteria moved from the mince to Ali's hands, the handle, Jo's hands and the wrap.
    hints:
      - Notice the order of Ali's actions.
      - List everything that both people touched.
      - Ali opened the fridge before he washed.
  - id: q5
    type: match
    difficulty: 1
    prompt: A kitchen uses the common UK colour code. Match each board to its food.
    pairs:
      - left: Red board
        right: Raw meat
      - left: Blue board
        right: Raw fish
      - left: Yellow board
        right: Cooked meat
      - left: Green board
        right: Washed salad
      - left: White board
        right: Bread and dairy
    explanation: Colour coding keeps the tools for raw food apart from the tools for ready-to-eat food.
    hints:
      - Most of the colours remind you of their food.
      - Match the colours that remind you of a food. See which pair is left.
      - Think of the colours of blood, the sea, leaves and milk.
  - id: q6
    type: chooseOne
    difficulty: 1
    prompt: Where should covered raw meat go in a fridge that also holds ready-to-eat food?
    options:
      - text: On the top shelf
        feedback: It could drip onto everything underneath.
      - text: Beside the cooked meat
        feedback: Raw and cooked meat could touch.
      - text: On the bottom shelf
        right: true
      - text: On any shelf with space
        feedback: Even covered meat can leak, so its place matters.
    explanation: On the bottom shelf, raw meat cannot drip onto ready-to-eat food.
    hints:
      - Packs of raw meat sometimes leak.
      - Ask which way the juice would travel.
      - Choose the place with no food underneath it.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Nia has just cut raw turkey. She has washed her hands and now needs to slice tomatoes. What should she use?
    options:
      - text: The other side of the turkey board
        feedback: Juice runs round the edges, and the dirty side would touch the worktop.
      - text: The same board after a quick rinse
        feedback: Rinsing leaves bacteria on the board.
      - text: A clean board and the same knife
        feedback: The knife would carry bacteria to the tomatoes.
      - text: A clean salad board and salad knife
        right: true
    explanation: Ready-to-eat food needs its own clean board and its own clean knife.
    hints:
      - The tomatoes will not be cooked.
      - List every tool that touched the turkey.
      - Two tools must change.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A deli uses a vacuum packer for raw steak. The owner now wants to vacuum pack cheese too. What is the safe way to do this?
    options:
      - text: Wipe the machine with sanitiser each time
        feedback: Wiping cannot reach the bacteria inside the machine.
      - text: Use a second machine for the cheese
        right: true
      - text: Pack the cheese first every morning
        feedback: Bacteria from yesterday's steak could still be inside.
      - text: Put the cheese in two layers of bags
        feedback: The bags are open in the machine, and their outsides get contaminated.
    explanation: A vacuum packer has parts that you cannot reach to disinfect. Raw and ready-to-eat food need separate machines.
    hints:
      - Think about the inside of the machine.
      - Ask whether you could disinfect every part of it.
      - This kind of machine must not be shared.
  - id: q9
    type: order
    difficulty: 3
    prompt: A food truck has one worktop. Sam has just finished cutting raw chicken on it. He must now make a salsa. Put his actions in order.
    items:
      - Put away the chicken and its tools
      - Clean the empty worktop
      - Disinfect the worktop
      - Set out a salad board with washed hands
      - Chop the tomatoes
    explanation: Remove the source first. Then clean and disinfect. Only then bring out clean tools and ready-to-eat food.
    hints:
      - The two foods must never be out at the same time.
      - Finish everything to do with the raw job before you start the next job.
      - Clear, clean and disinfect come first, in that order.

  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is cross-contamination?
    options:
      - Bacteria moving from one thing to another
      - Bacteria multiplying in food that is left warm: That is growth.
      - Food going stale: That is a loss of quality.
      - Bacteria surviving cooking: That is undercooking.
    explanation: Bacteria pass to food by touch, by drips, or on hands and tools.

  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: A cook uses one pair of tongs for raw and cooked burgers. What is the main risk?
    options:
      - The raw burgers start to cook too soon: That does not make anyone ill.
      - Bacteria reach the cooked burgers
      - The tongs go rusty: The danger is to the food.
      - The burgers break up: That harms only their quality.
    explanation: Tools can carry bacteria from raw food to food that is ready to eat.

  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: In the usual colour code, what is a red chopping board for?
    options:
      - Cooked meat: That is usually yellow.
      - Salad: That is usually green.
      - Raw meat
      - Raw fish: That is usually blue.
    explanation: Red boards are kept for raw meat.

  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Juice from raw beef has dripped onto an uncovered trifle. What should happen to the trifle?
    options:
      - Scrape off the top layer: Bacteria may have spread further.
      - Freeze it: Freezing does not kill bacteria.
      - Serve it within the hour: A few bacteria can cause illness.
      - Throw the whole trifle away
    explanation: It will not be cooked, so nothing can make it safe.

  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A food van has one worktop. Raw chicken was just prepared on it. What must happen before sandwiches are made there?
    options:
      - Clean it, then disinfect it
      - Wipe it well with a clean, dry cloth: That spreads bacteria.
      - Leave it to dry for ten minutes: Bacteria survive drying.
      - Rinse it with plenty of water: Water does not kill bacteria.
    explanation: Separate the jobs by time, and clean and disinfect between them.

  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why is contamination most dangerous on ready-to-eat food?
    options:
      - It costs the business more to replace: Cost is not a safety matter.
      - It will not be cooked again
      - It always holds more allergens: Any food can hold allergens.
      - It is always served while it is warm: Much of it is served cold.
    explanation: No later step will kill the bacteria.

  - id: q10
    type: order
    difficulty: 1
    prompt: Put a good work flow in order.
    items: [Delivery, Storage, Preparation, Cooking, Service]
    explanation: Food moves from raw to ready, and never goes back.
    hints:
      - Start at the back door.
      - Prepare before you cook.
      - End with the customer.
  - id: q11
    type: sort
    difficulty: 2
    prompt: Is each surface fit for food?
    groups:
      Fit: [Smooth stainless steel, An undamaged plastic board]
      Not fit: [A cracked tile, A deeply scored board, Flaking paint]
    explanation: Damage hides bacteria, and can fall into food.
    hints:
      - Can it be cleaned fully?
      - Look for damage.
      - Two are fit.
  - id: q12
    type: chooseOne
    difficulty: 2
    prompt: Why must a deeply cut board be replaced?
    options:
      - Bacteria hide in the cuts
      - It looks untidy to the customers: The reason is safety.
      - It makes knives blunt: The reason is bacteria.
      - It is too light: The reason is bacteria.
    explanation: Cleaning cannot reach inside the cuts.
    hints:
      - Think about cleaning.
      - Can a cloth get in?
      - Something stays behind.
  - id: q13
    type: tap
    difficulty: 3
    prompt: Which sentence shows poor work flow?
    text: "[Dirty plates are stacked where desserts are finished.] Deliveries go straight from the back door to the store. Raw meat has its own bench. Cooked food goes straight to the counter."
    explanation: Dirty things cross the path of ready-to-eat food.
    hints:
      - Look for two paths meeting.
      - One is dirty.
      - One is ready to eat.
  - id: z1
    pool: quiz
    type: hazards
    difficulty: 1
    prompt: Find the risks of contamination.
    backdrop: kitchen
    hazards: [raw-meat-with-salad, cook-untidy]
    safe: [food-covered, sink, bin, fire-blanket]
    explanation: Raw meat is touching salad, and a dirty apron carries bacteria.
    hints:
      - Look at the board.
      - Look at the person.
      - Lids protect food.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Is the contamination direct or indirect?
    groups:
      Direct: [Raw beef drips onto a cake, Raw chicken touches ham]
      Indirect:
        - One knife cuts raw pork, then bread
        - A cloth wipes two benches
        - Unwashed hands touch salad
    explanation: Indirect contamination needs a vehicle.
    hints:
      - Is anything carrying it?
      - Hands are vehicles.
      - Two need no carrier.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A new cook starts to rinse raw chicken. What do you tell him?
    options:
      - Use hotter water, to kill the bacteria: wash-chicken
      - Stop, as it splashes bacteria
      - Add a little soap to the water first: wash-chicken
      - Rinse it twice: wash-chicken
    explanation: Cooking kills the bacteria. Rinsing spreads them.
    hints:
      - Where does the water go?
      - What does it carry?
      - Only cooking works.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the usual colour code.
    text: Raw meat goes on a [red] board. Washed salad goes on a [green] board.
    explanation: Separate boards keep raw and ready-to-eat food apart.
    hints:
      - Think of each food's colour.
      - Meat is like blood.
      - Salad is like leaves.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A slicer was used for raw bacon. You need to slice cooked ham. What do you do?
    options:
      - Wipe the blade, and then use it: wipe-enough
      - Throw away the first slice of ham: Bacteria stay in the machine.
      - Use a separate slicer
      - Work quickly: Speed changes nothing.
    explanation: Bacteria hide inside such machines.
    hints:
      - Can you clean every part?
      - Ham is ready to eat.
      - It must not be shared.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Lu cuts some raw lamb on a red chopping board. [She wipes the knife on a cloth and slices tomatoes.] She washes her hands with soap and warm water. She changes her dirty apron for a clean one.
    misconception: wipe-enough
    explanation: The knife still carries bacteria.
    hints:
      - Follow the knife.
      - Was it disinfected?
      - Tomatoes are eaten raw.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is the main benefit of a one-way work flow?
    options:
      - Fewer staff are needed in the kitchen: The reason is safety.
      - Food cooks more quickly: Cooking time is the same.
      - There is no need to disinfect surfaces: You must still disinfect.
      - Raw and cooked food stay apart
    explanation: Their paths never cross.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: Why is cross-contamination most dangerous for ready-to-eat food?
    options:
      - text: It is eaten with no further cooking
        right: true
      - text: It is stored for longer than raw food
        feedback: It is dangerous even if it is eaten straight away.
      - text: It starts with more bacteria than raw meat
        feedback: Raw meat usually carries far more harmful bacteria.
      - text: It is always kept at room temperature
        feedback: Much ready-to-eat food is chilled. It is still at risk.
    explanation: Any bacteria that reach ready-to-eat food will be eaten alive.
    hints:
      - Think about what ready to eat means.
      - Compare what happens next to a salad and to a raw steak.
      - Only one of them will be heated.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: Rosa wipes up raw pork juice with a cloth. She then wipes a plate with it and serves a scone on the plate. Which two things were vehicles?
    options:
      - text: The pork and the cloth
        feedback: The pork was the source of the bacteria.
      - text: The pork and the scone
        feedback: The pork was the source. The scone was the food put at risk.
      - text: The cloth and the plate
        right: true
      - text: The pork and the plate
        feedback: The pork was the source, and it never touched the plate.
    explanation: The cloth and the plate carried bacteria from the raw pork to the scone.
    hints:
      - Recall what a vehicle does.
      - Write out the route from start to finish.
      - Vehicles are in the middle of the route.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A chef carries raw kebabs to the grill on a tray. Where should he put them when they are cooked?
    options:
      - text: On the same tray, while they are very hot
        feedback: Hot kebabs will not kill all the bacteria on the tray.
      - text: On a clean tray kept for cooked food
        right: true
      - text: On the same tray, after wiping it dry
        feedback: Wiping leaves bacteria behind.
      - text: On the red board where he made them
        feedback: That board has had raw meat on it.
    explanation: Cooked food must not touch anything that has held raw meat.
    hints:
      - The kebabs are now ready to eat.
      - Ask what each surface has already touched.
      - Choose the surface that has not held raw meat.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A vegan café uses no meat, fish or eggs. Which of its habits risks cross-contamination with E. coli?
    options:
      - text: Slicing washed apples on the salad board
        feedback: Washed fruit and salad are both ready to eat.
      - text: Storing covered hummus beside washed lettuce
        feedback: Both are ready to eat, so they can share a shelf.
      - text: Cutting washed peppers with the salad knife
        feedback: Washed peppers are ready to eat, so this is the right knife.
      - text: Peeling muddy carrots on the salad board
        right: true
    explanation: Soil can carry E. coli. Treat unwashed vegetables as raw food.
    hints:
      - Meat is not the only source of E. coli.
      - Look for something that is not yet ready to eat.
      - Think about what vegetables grow in.
  - id: s5
    type: sort
    difficulty: 1
    prompt: Is each food ready to eat?
    groups:
      Ready to eat: [Bread, Cooked ham, Washed lettuce]
      Raw: [Minced beef, Leeks with soil on them]
    explanation: Keep the two groups apart.
    hints:
      - Will it be cooked or washed?
      - Soil carries bacteria.
      - Three are ready.
  - id: s6
    type: chooseSeveral
    difficulty: 2
    prompt: Which can carry bacteria from raw meat to other food?
    options:
      - Cloths
      - Steam from a pan: Steam does not carry them.
      - An apron
      - Hands
      - Light: Light does not carry them.
    explanation: Anything that touches both can be a vehicle.
    hints:
      - What touches the meat?
      - What touches other food?
      - There are three.
  - id: s7
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes?
    text: '[Raw chicken is stored above a trifle.] Salad has its own knife. [A cracked board is still in use.] Food moves one way through the kitchen.'
    explanation: Raw meat can drip, and cracks hide bacteria.
    hints:
      - Think about drips.
      - Think about damage.
      - Two are good practice.
  - id: s8
    type: gaps
    difficulty: 2
    prompt: Complete the rules.
    text: Keep raw meat on the [bottom|top|middle] shelf. Work should flow in [one direction|circles|any order]. Surfaces should be [smooth|rough|absorbent].
    explanation: Good storage and layout prevent contamination.
    hints:
      - Drips fall.
      - Paths must not cross.
      - Think of cleaning.

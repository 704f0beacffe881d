label: Control pests and waste
summary: Notice the signs of pests, report them, and manage waste and premises so that pests stay out.
related: [cleaning, storage, hazards]
builds: [keep-clean, food-hygiene]
glossary:
  - word: Pest
    meaning: An animal or insect that can contaminate food.
  - word: Pest controller
    meaning: A person trained to remove pests safely.
  - word: Droppings
    meaning: The waste that pests leave.
misconceptions:
  - id: see-it
    name: There is no problem until I see a pest
    repair: Many pests come out only at night. One sign is enough to report.
  - id: own-poison
    name: I can deal with pests myself
    repair: Poison and sprays can get into food. Tell your manager, who calls a pest controller.
lessons:
  - id: signs
    title: Finding the signs of pests
    askedAs: see a mouse or rat, flies, cockroaches, poison
    blocks:
      - type: explanation
        heading: You see the signs before the pest
        text: |-
          The main kitchen pests are **rats, mice, flies, cockroaches and birds**. Small beetles and moths can also live in flour and other dry goods.

          Pests carry harmful bacteria. They leave droppings, hair and eggs in food. Many come out only at night, so look for their signs in dark, warm places.

          If you find a sign, **tell your manager at once**. Throw away food that pests may have touched. Clean and disinfect the area.

          Never put down poison or spray insect killer yourself. It could get into food. The business should call a trained **pest controller**.
        plain:
          - Rats, mice, flies, cockroaches and birds are pests. Beetles and moths can live in dry goods.
          - Pests carry bacteria. They leave droppings, hair and eggs in food.
          - Many pests come out at night. Look for signs in dark, warm places.
          - If you find a sign, tell your manager at once.
          - Throw away food that pests may have touched. Clean and disinfect the area.
          - Do not use poison or insect spray. It could get into food. The business should call a pest controller.
        anotherWay: Work like a detective who arrives after a burglary. The intruder has gone, but the evidence remains. Look for how it got in, what it damaged and what it left behind. Then report it and let a specialist catch it.
      - type: diagram
        diagram:
          kind: comparison
          title: Signs that pests leave
          columns:
            - heading: Rats and mice
              tone: danger
              points: [Droppings, Gnawed packets, Greasy marks on walls]
            - heading: Cockroaches
              tone: caution
              points: [Egg cases, Shed skins, An oily smell]
            - heading: Flies
              tone: cool
              points: [Maggots, Dead flies]
            - heading: Birds
              points: [Feathers, Pecked packets]
        caption: One sign is enough to report. Do not wait until you see the pest.
      - type: example
        heading: A hole in the flour sack
        situation: Hassan opens the storeroom of a Birmingham pizza shop. One flour sack has a ragged hole. Small dark droppings lie beside it.
        steps:
          - He takes no flour from the store. He tells his manager, Claire, straight away.
          - Claire stops food preparation and calls the pest controller.
          - They throw away the whole sack, and any other food that mice may have reached.
          - They clean and disinfect the shelves, worktops and equipment.
          - The pest controller deals with the mice and finds a gap around a pipe. Claire has it sealed.
        result: Hassan reported the first sign, so no contaminated flour was used.
      - type: task
        heading: Inspect one cupboard
        opener: true
        instruction: Shine a torch into the back of a food cupboard. Look without touching. If you are not at home, list where you would look.
        lookFor:
          - You checked the corners for droppings or insects.
          - You checked packets for holes.
          - You noticed spills or open packets that could feed a pest.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Pests spread bacteria and contaminate food.
          - Report any sign at once.
          - Throw away affected food. Leave poison to a pest controller.
  - id: waste
    title: Waste and keeping pests out
    askedAs: bins, rubbish, doors
    blocks:
      - type: explanation
        heading: No way in and nothing to eat
        text: |-
          Pests need a way in, food, water and shelter.

          **Keep them out.** Close outside doors. Use fly screens on open windows. Check deliveries. Report gaps, broken drains and cracked tiles. A young mouse can pass through a gap as narrow as a pencil.

          **Do not feed them.** Store food off the floor, in containers with tight lids. Clear up spills.

          **Control waste.** Use lined kitchen bins with a lid and a foot pedal. Empty them before they overflow, and at the end of each day. Keep outside bins shut and the yard tidy. Wash your hands after handling waste.
        plain:
          - Pests need a way in, food, water and shelter.
          - Close outside doors. Use fly screens on open windows. Check deliveries.
          - Report gaps, broken drains and cracked tiles. A young mouse can get through a gap as narrow as a pencil.
          - Store food off the floor, in containers with tight lids. Clear up spills.
          - Use lined bins with a lid and a foot pedal. Empty them before they overflow, and at the end of each day.
          - Keep outside bins shut and the yard tidy.
          - Wash your hands after handling waste.
        anotherWay: Imagine that you are a mouse looking for a home. You want an open door, a meal every night, a dripping tap and a pile of cardboard to sleep in. Now walk round the kitchen and take away each thing that the mouse wanted.
      - type: diagram
        diagram:
          kind: steps
          title: Taking out the waste
          steps:
            - label: Tie the bag
              detail: Do this before it overflows.
            - label: Carry it outside
              detail: Keep it away from food and worktops.
            - label: Shut it in the bin
              detail: Never leave bags on the ground.
            - label: Wash your hands
              detail: Do this before you touch food or equipment.
        caption: No food waste should stay in the kitchen overnight.
      - type: diagram
        diagram:
          kind: scene
          title: What brings pests in
          backdrop: kitchen
          things:
            - thing: bin-overflowing
              note: Food for pests.
            - thing: food-with-flies
              note: Throw this away.
            - thing: rat
              note: Report it at once.
            - thing: food-covered
              note: A tight lid protects food.
        caption: Take away their food, and pests have less reason to stay.
      - type: example
        heading: Flies in July
        situation: Flies keep coming into Morag's fish and chip shop in Oban. She walks round the building to find out why.
        steps:
          - The back door is wedged open because the kitchen is hot. That is the way in.
          - The outside bin is too full to shut. That is their food.
          - Morag has a fly screen fitted to the door.
          - She arranges an extra waste collection and has the bin washed.
        result: The flies now have no food and no way in.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Give pests no way in, and no food, water or shelter.
          - Empty kitchen bins every day. Keep outside bins shut.
          - Wash your hands after handling waste.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each sign to the pest that leaves it.
    pairs:
      - left: Gnawed packets
        right: Mice
      - left: Maggots
        right: Flies
      - left: Egg cases and an oily smell
        right: Cockroaches
      - left: Pecked packets
        right: Birds
    explanation: Each pest leaves its own signs. Knowing them helps you to give a clear report.
    hints:
      - Think about how each pest feeds and breeds.
      - Start with the pest that has teeth and the pest that has a beak.
      - Maggots are young flies.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: You find droppings behind the microwave. What should you do first?
    options:
      - text: Put some poison behind it
        feedback: Poison could get into food. Leave it to a pest controller.
      - text: Sweep up and carry on working
        feedback: The pest would still be there, and nobody else would know.
      - text: Tell your manager at once
        right: true
      - text: See whether more appear tomorrow
        feedback: Food could be contaminated while you wait.
    explanation: One sign is enough to report. The manager can then protect the food and call a pest controller.
    hints:
      - Droppings mean that a pest has been in the kitchen.
      - Ask which action leads to the whole problem being solved.
      - You should not deal with this alone.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: Tiny beetles are crawling in the top of a tub of couscous. You have reported it. What should happen to the couscous?
    options:
      - text: Throw away all of it
        right: true
      - text: Scoop off the top layer
        feedback: Eggs and droppings may be all through the tub.
      - text: Sieve out the beetles
        feedback: Eggs and droppings are small enough to be missed.
      - text: Use it only in hot dishes
        feedback: Cooking does not remove insects or their droppings.
    explanation: Food that pests have touched cannot be made fit to eat. Check the other dry goods nearby too.
    hints:
      - Think about what beetles leave behind.
      - Ask whether you could see and remove all of it.
      - No part of the tub can be trusted.
  - id: q4
    type: chooseOne
    difficulty: 1
    prompt: What is the main reason that pests are a danger to food safety?
    options:
      - text: They eat expensive stock
        feedback: That costs money, but illness is the danger to customers.
      - text: They spread harmful bacteria
        right: true
      - text: They frighten the customers
        feedback: That harms the business, but it does not make food unsafe.
      - text: They damage electric cables
        feedback: That is a fire risk, not a food safety risk.
    explanation: Pests carry bacteria from drains and waste to food and worktops.
    hints:
      - The question is about making people ill.
      - Ask where pests have been before they reach the kitchen.
      - Think about what is on their feet and in their droppings.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: Which bin is best for food waste in a kitchen?
    options:
      - text: A bin with a lid that you lift by hand
        feedback: Your hands would pick up bacteria each time.
      - text: A cardboard box from a delivery
        feedback: Cardboard leaks and cannot be cleaned.
      - text: A bag that hangs from a door handle
        feedback: It is open to pests, and it makes the handle dirty.
      - text: A bin with a lid that opens by foot pedal
        right: true
    explanation: The lid keeps pests out. The pedal means that your hands do not touch it.
    hints:
      - Think about both pests and hands.
      - Ask which choices close, and then how you would open them.
      - The best bin opens without your hands.
  - id: q6
    type: order
    difficulty: 2
    prompt: The kitchen bin is nearly full while you are making sandwiches. Put your actions in order.
    items:
      - Tie the bag
      - Carry the bag outside
      - Shut the bag in the outside bin
      - Wash your hands
      - Go back to the sandwiches
    explanation: Close the bag so that nothing spills. Shut it away from pests. Wash before you touch food again.
    hints:
      - Make sure that nothing can spill on the way.
      - Finish every dirty job before you get clean.
      - Washing is the last thing that you do before you touch food.
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: You are locking up a café for the night. Which of these could attract pests? Choose all that apply.
    options:
      - text: Crumbs under the toaster
        right: true
      - text: Rice in a sealed tub on a shelf
        feedback: Pests cannot reach food in a sealed tub.
      - text: A tap that keeps dripping
        right: true
      - text: Peelings left in the kitchen bin
        right: true
      - text: Unopened tins in a cupboard
        feedback: Pests cannot smell or reach food in a tin.
    explanation: Crumbs and waste give pests food. A dripping tap gives them water.
    hints:
      - Pests need more than food.
      - Ask whether a mouse could eat or drink from each one.
      - Two give food and one gives water.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A clean bakery keeps all its food in sealed tubs. A pest controller removes its mice, but new ones arrive every month. What is most likely to stop this?
    options:
      - text: Leaving the lights on all night
        feedback: Light does not stop mice from coming in.
      - text: Sealing gaps around pipes and doors
        right: true
      - text: Keeping a cat in the storeroom
        feedback: A cat would bring hair and bacteria into a food area.
      - text: Using a stronger disinfectant
        feedback: Disinfectant kills bacteria. It does not keep mice out.
    explanation: New mice keep arriving because they still have a way in. Even a very narrow gap is enough.
    hints:
      - Recall the four things that pests need.
      - The bakery has dealt with food. Ask what it has not dealt with.
      - The new mice come from outside.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: A restaurant's outside bin is full by Friday every week. It is emptied on Mondays. What is the best solution?
    options:
      - text: Stack tied bags neatly beside the bin
        feedback: Rats and birds can tear bags open.
      - text: Keep the weekend's bags in the kitchen
        feedback: Food waste must not stay in the kitchen overnight.
      - text: Get a second bin or an extra collection
        right: true
      - text: Leave the lid open and pile the bags up
        feedback: An open bin feeds flies, birds and rats.
    explanation: All waste must fit inside a closed bin, so the restaurant needs more space or more collections.
    hints:
      - Think about what a rat or a gull could reach.
      - Check each choice against the rules for kitchen bins and outside bins.
      - Every bag must be outside and under a closed lid.

  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which of these is a sign of mice?
    options:
      - Mould on a wall: That shows damp.
      - Dented tins: That shows rough handling.
      - Gnawed packets
      - Ice inside a freezer: That shows a poor seal.
    explanation: Mice gnaw packets and leave droppings.

  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is the best way to keep flies out when a kitchen window is open?
    options:
      - Use fly spray every hour: Spray can land on food.
      - Dim the lights: Flies still come for food.
      - Keep a swatter nearby: They would already be inside.
      - Fit a mesh screen
    explanation: Stopping pests from getting in is better than killing them.

  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Who should put down rat poison at a restaurant?
    options:
      - A pest controller
      - The head chef on duty: Cooks are not trained for it.
      - Whoever sees the rat first: That person should report it.
      - The evening cleaner: Cleaners are not trained for it.
    explanation: Poison is a chemical hazard, so it is left to a trained person.

  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Why should outside bins have tight lids?
    options:
      - To keep the waste cool: A lid does not cool it.
      - To keep pests out
      - To kill bacteria: A lid kills nothing.
      - To make room for more waste: A full bin needs emptying.
    explanation: Waste gives pests food and shelter.

  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A sack of rice has a chewed corner, with droppings beside it. You have reported it. What should happen to the rice?
    options:
      - Use the half that is furthest away: Any of it may be contaminated.
      - Rinse it well before cooking: Rinsing does not make it safe.
      - Throw the whole sack away
      - Move it to a clean, sealed tub: It is already contaminated.
    explanation: Pests contaminate more than you can see.

  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why is dry food stored on shelves, clear of the floor and walls?
    options:
      - To keep the food warm: Dry stores should be cool.
      - To extend its shelf life: The date does not change.
      - To hide it from view: It should be easy to inspect.
      - To make pests easier to spot
    explanation: The gap lets you clean, and see signs of pests.

  - id: z1
    pool: quiz
    type: hazards
    difficulty: 1
    prompt: Find the pest problems.
    backdrop: kitchen
    hazards: [rat, food-with-flies, bin-overflowing]
    safe: [food-covered, sink, fridge, clock]
    explanation: Pests, open food and open waste all need action.
    hints:
      - Look for animals.
      - Look for insects.
      - What feeds them?
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Which pest does each sign suggest?
    groups:
      Rats or mice: [Gnawed packets, Greasy marks on a wall]
      Cockroaches: [Egg cases, An oily smell]
      Flies: [Maggots]
    explanation: Each pest leaves its own signs.
    hints:
      - Which has teeth?
      - Which starts as a maggot?
      - The rest are cockroaches.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: You find droppings, but have seen no mouse. What do you do?
    options:
      - Tell your manager at once
      - Wait until you see a live mouse: see-it
      - Put down some poison by the shelves: own-poison
      - Just sweep up: The mice are still there.
    explanation: One sign is enough.
    hints:
      - When do mice come out?
      - Is a sign enough?
      - Someone must act.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the storage rule.
    text: Keep food [off|on|near] the floor, in containers with [tight lids|air holes|no lids].
    explanation: This denies pests food and shelter.
    hints:
      - Pests run along floors.
      - They can smell food.
      - Seal it.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Ty ties the top of the rubbish bag. [He leaves it on the ground beside the outside bin.] He shuts the back door. He washes his hands afterwards.
    explanation: Pests can tear bags open. Shut them in the bin.
    hints:
      - Follow the bag.
      - Could a rat reach it?
      - Look outside.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: The kitchen is hot. A cook props the back door open, and flies come in. What is best?
    options:
      - Spray fly killer over all the benches: own-poison
      - Shut it, and ask for a fly screen
      - Leave it, as flies are harmless: Flies carry bacteria.
      - Swat them as they land: More will come in.
    explanation: Keep pests out in the first place.
    hints:
      - How do they get in?
      - Sprays can reach food.
      - Block the way.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: How should an opened bag of oats be stored?
    options:
      - text: In a tub with a tight lid, on a shelf
        right: true
      - text: In its bag with the top folded
        feedback: Insects and mice can get into a folded bag.
      - text: In an open tub on a high shelf
        feedback: Mice can climb and moths can fly.
      - text: In a closed box on the floor
        feedback: Food on the floor is easy to reach, and it hides signs of pests.
    explanation: A tight lid keeps pests out. Keeping food off the floor lets you clean and inspect.
    hints:
      - Think about mice and moths.
      - Check both the container and the place.
      - It must be sealed and off the floor.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: In a pub cellar, you find greasy marks along the bottom of a wall and a chewed crate. Which pest is most likely?
    options:
      - text: Cockroaches
        feedback: Cockroaches leave egg cases and skins. They cannot chew a crate.
      - text: Flies
        feedback: Flies cannot chew. Maggots are their usual sign.
      - text: Rats
        right: true
      - text: Birds
        feedback: Birds leave feathers and peck marks.
    explanation: Rats gnaw hard objects. Their fur leaves greasy marks where they run along walls.
    hints:
      - There are two clues.
      - Ask which pest could damage a crate.
      - This pest has strong teeth and oily fur.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A school kitchen needs its window open in summer. What is the best way to keep flies off the food?
    options:
      - text: Spray insect killer every hour
        feedback: The spray and dead flies could land in food.
      - text: Move the bin under the window
        feedback: The smell would attract more flies.
      - text: Wave them away with a tea towel
        feedback: The flies would still be in the kitchen.
      - text: Fit a screen over the window
        right: true
    explanation: A fly screen lets air in and keeps flies out.
    hints:
      - It is better to prevent a problem than to treat it.
      - Ask which choices still let flies into the room.
      - You need something that lets in air and nothing else.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A porter finds egg cases behind a warm oven. The chef says that there is no problem, because nobody has seen a cockroach. Why is the chef wrong?
    options:
      - text: Cockroaches are too small to see
        feedback: They are easy to see when they come out.
      - text: Cockroaches stay hidden during the day
        right: true
      - text: Egg cases are a sign of mice instead
        feedback: Mice do not lay eggs.
      - text: Cockroaches live only inside food
        feedback: They live in warm, dark gaps and come out to feed.
    explanation: Cockroaches come out at night. Egg cases show that they are breeding in the kitchen.
    hints:
      - Think about when the staff are in the kitchen.
      - Ask why we look for signs and not only for pests.
      - Many pests are active only in the dark.
  - id: s5
    type: chooseSeveral
    difficulty: 1
    prompt: What do pests need?
    options:
      - Bright light: Many prefer the dark.
      - Food and water
      - Shelter
      - A way in
      - Clean floors: Cleaning removes their food.
    explanation: Take these away, and pests do not stay.
    hints:
      - Think like a mouse.
      - They hide.
      - Three are right.
  - id: s6
    type: sort
    difficulty: 2
    prompt: Does each attract pests or keep them away?
    groups:
      Attracts: [Waste left in overnight, A gap under the door, Spilt flour]
      Keeps away: [Fly screens, Lidded bins]
    explanation: Block the way in, and remove food.
    hints:
      - Is it food?
      - Is it a way in?
      - Two protect.
  - id: s7
    type: tap
    difficulty: 3
    prompt: A rice sack has been gnawed. Which two sentences show mistakes?
    text: Su tells her manager what she has found. [She keeps the rice from the other end of the sack.] She cleans and disinfects the shelf. [She puts poison behind the flour.]
    explanation: Throw the whole sack away, and leave poison to a pest controller.
    hints:
      - What may pests have touched?
      - What could get into food?
      - Reporting is right.
  - id: s8
    type: gaps
    difficulty: 2
    prompt: Complete the rules for waste.
    text: A kitchen bin needs a lid and a [foot pedal|handle|window]. Empty it at least every [day|week|month]. Then wash your [hands].
    explanation: Waste must not feed pests or dirty your hands.
    hints:
      - Avoid touching it.
      - None stays overnight.
      - Finish with hygiene.

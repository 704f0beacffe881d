label: Spot food hazards
builds: [food-hygiene]
summary: Recognise microbial, chemical, physical and allergenic hazards, and keep them out of food.
related: [bacteria, allergens, cross-contamination, law]
glossary:
  - word: Hazard
    meaning: Anything in food that could harm the person who eats it.
  - word: Contamination
    meaning: A hazard getting into food.
  - word: Microbial
    meaning: To do with tiny living things, such as bacteria, viruses and moulds.
  - word: The 4 Cs
    meaning: 'A way to remember good food hygiene: Cleaning, Cooking, Chilling and avoiding Cross-contamination.'
misconceptions:
  - id: looks-fine
    name: Food that looks fine is safe
    repair: Contaminated food often looks, smells and tastes normal. You must keep hazards out.
  - id: heat-fixes
    name: Cooking makes anything safe
    repair: Heat does not remove glass or chemicals. Throw the food away.
lessons:
  - id: four-types
    title: The four types of hazard
    askedAs: physical, chemical, kinds of contamination
    blocks:
      - type: explanation
        heading: Four ways that food can cause harm
        text: |-
          A **hazard** is anything in food that could harm the person who eats it. When a hazard gets into food, we call it **contamination**. There are four types.

          - **Microbial** hazards are bacteria, viruses and moulds.
          - **Chemical** hazards include cleaning products and pesticides.
          - **Physical** hazards are objects, such as glass or bone. They can cut or choke.
          - **Allergenic** hazards are ingredients, such as milk or sesame, that cause a reaction in some people.

          Contaminated food often looks, smells and tastes normal. You cannot rely on your senses, so you must stop hazards from getting in.
        plain:
          - A hazard is anything in food that could cause harm. Contamination means that a hazard has got into food.
          - Microbial hazards are bacteria, viruses and moulds.
          - Chemical hazards include cleaning products and pesticides.
          - Physical hazards are objects, such as glass or bone. They can cut or choke.
          - Allergenic hazards are ingredients, such as milk or sesame, that make some people react.
          - Contaminated food often looks, smells and tastes normal. Keep hazards out from the start.
        anotherWay: Imagine four bowls of soup. Someone sneezed over the first. Bleach splashed into the second. A screw sank in the third. The fourth was stirred with a spoon that had peanut sauce on it. All four look the same. Each holds a different type of hazard.
      - type: diagram
        diagram:
          kind: comparison
          title: The four hazards
          columns:
            - heading: Microbial
              tone: danger
              points: [Bacteria, Viruses, Moulds]
            - heading: Chemical
              tone: caution
              points: [Bleach, Pesticide, Machine oil]
            - heading: Physical
              tone: cool
              points: [Glass, Bone, Jewellery]
            - heading: Allergenic
              points: [Milk, Peanuts, Sesame]
        caption: One dish can hold more than one type of hazard.
      - type: example
        heading: One bench, four hazards
        situation: Priya is about to make salads in a Leicester canteen. She looks carefully at the bench first.
        steps:
          - Raw chicken juice is on the surface. That is a microbial hazard.
          - An open bottle of degreaser stands by the lettuce. That is a chemical hazard.
          - The glass bowl has a chipped rim. That is a physical hazard.
          - Sesame seeds are left from the last job. That is an allergenic hazard.
        result: Priya puts the degreaser away and replaces the bowl and the lettuce. She cleans and disinfects the bench before she starts.
      - type: task
        heading: Find four hazards
        instruction: Look at your own kitchen, or picture it. Name one possible hazard of each type.
        lookFor:
          - A source of microbes, such as raw meat or a damp cloth.
          - A chemical, such as oven cleaner.
          - A small object, such as a bag clip.
          - An allergen, such as milk.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Hazards are microbial, chemical, physical or allergenic.
          - Contaminated food can look, smell and taste normal.
  - id: keep-out
    title: Keeping objects and chemicals out
    askedAs: hair, glass, plastic in food, bleach, broken
    blocks:
      - type: explanation
        heading: Cooking will not remove these
        text: |-
          Heat does not remove glass or bleach. You must keep objects and chemicals out of food.

          **Objects:** open boxes away from food. Check equipment for loose or missing parts. If a part is missing, stop, hold back the food and report it. If glass breaks, throw away all uncovered food nearby.

          **Chemicals:** store them away from food, in their own labelled containers. Never put them in a food container. Follow the label when you dilute them, and never mix two products. Move or cover food before you spray. If a chemical gets on food, throw the food away.
        plain:
          - Cooking does not remove objects or chemicals.
          - Open boxes away from food. Check equipment for loose or missing parts.
          - If a part is missing, stop. Do not serve the food. Report it.
          - If glass breaks, throw away all uncovered food nearby.
          - Keep chemicals away from food, in their own labelled containers. Never use a food container.
          - Dilute chemicals as the label says. Never mix two products.
          - Move or cover food before you spray. Throw away food that a chemical has touched.
        anotherWay: Think of stirring sugar into tea. It takes one second to put in, and you can never take it out. Tiny splinters and drops of chemical are the same. Your only chance to control them is before they reach the food.
      - type: diagram
        diagram:
          kind: steps
          title: When glass breaks
          steps:
            - label: Stop and report
              detail: Keep people and food away from the area.
            - label: Throw away open food
              detail: Splinters can be too small to see.
            - label: Clear and clean
              detail: Use a dustpan and brush, never bare hands.
            - label: Check, then restart
              detail: A supervisor checks the area and records it.
        caption: Never try to pick glass out of food.
      - type: example
        heading: The missing screw
        situation: Callum is mixing scone dough in a Dundee bakery. He sees an empty screw hole on the mixer guard.
        steps:
          - He switches off the mixer and tells his supervisor.
          - The screw was there at the 6 am check. They hold back every batch made since then.
          - They cannot find the screw, so they throw those batches away.
          - The mixer is repaired before anyone uses it again.
        result: The bakery loses three batches of scones. No customer is hurt.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Cooking does not remove objects or chemicals.
          - Keep chemicals labelled and away from food.
          - If food may be contaminated, do not serve it. Report it.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each example to its type of hazard.
    pairs:
      - left: A virus on a salad
        right: Microbial
      - left: Bleach in a jug of water
        right: Chemical
      - left: A staple in a cake
        right: Physical
      - left: Traces of peanut in plain rice
        right: Allergenic
    explanation: Viruses are microbes, bleach is a chemical, a staple is an object and peanut is an allergen.
    hints:
      - Start with the example that you are most sure of.
      - Ask whether each one infects, poisons, cuts or causes a reaction.
      - Physical means an object. Microbial means a germ.
  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: What is a food hazard?
    options:
      - text: Anything that makes food taste unpleasant
        feedback: Food can taste bad and be safe. It can also taste good and be unsafe.
      - text: Anything in food that you can see is dirty
        feedback: Many hazards are too small to see.
      - text: Anything in food that could cause harm
        right: true
      - text: Anything artificial that is added to food
        feedback: Natural things, such as bones and bacteria, can be hazards too.
    explanation: A hazard is anything in food that could harm the person who eats it.
    hints:
      - Think about glass, bleach and bacteria.
      - Ask what all three have in common.
      - What matters is the effect on a person's health.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A customer cuts her gum on a sharp bone in a chicken wrap. Which type of hazard is the bone?
    options:
      - text: Physical
        right: true
      - text: Microbial
        feedback: Chicken can carry bacteria, but this harm came from a sharp object.
      - text: Allergenic
        feedback: A cut is an injury, not an allergic reaction.
      - text: Chemical
        feedback: Chemical hazards are substances such as bleach or pesticide.
    explanation: An object that can cut or choke is a physical hazard, even if it is a natural part of the food.
    hints:
      - Think about how the harm happened.
      - Ask which other hazards could cause the same injury.
      - Bone belongs in the same group as glass.
  - id: q4
    type: chooseSeveral
    difficulty: 3
    prompt: A cook sneezes over a fruit salad. Then a bead from her bracelet drops into it. Which types of hazard has she added? Choose all that apply.
    options:
      - text: Chemical
        feedback: No cleaning product or pesticide has reached the food.
      - text: Microbial
        right: true
      - text: Allergenic
        feedback: She has not added an ingredient such as milk or sesame.
      - text: Physical
        right: true
    explanation: A sneeze spreads bacteria and viruses. A bead is an object that could choke someone.
    hints:
      - Two separate things happened.
      - For each one, name exactly what landed in the food.
      - A sneeze carries germs. A bead is an object.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: How should cleaning chemicals be stored?
    options:
      - text: In clean food tubs with tight lids
        feedback: Someone could mistake the chemical for food.
      - text: In labelled containers, away from food
        right: true
      - text: On the top shelf of the food store
        feedback: A leak would drip onto the food.
      - text: On the worktop, ready for quick use
        feedback: They could splash or spill into food there.
    explanation: Labels prevent mistakes. Separate storage keeps leaks away from food.
    hints:
      - Think about leaks and mistakes.
      - For each place, imagine that the bottle leaks or a new worker finds it.
      - People need to know what it is, and it must not be near ingredients.
  - id: q6
    type: order
    difficulty: 2
    prompt: A glass jar smashes beside some open sandwiches. Put the actions in order.
    items:
      - Stop work and tell the supervisor
      - Throw away the sandwiches and clear up the glass
      - Have the cleaned area checked
      - Start making fresh sandwiches
    explanation: Stop first, so that nothing unsafe is served. Remove the danger. Restart only after a check.
    hints:
      - First make sure that no sandwich reaches a customer.
      - Ask what must be finished before each action can begin.
      - The check comes after the clearing and before any new food.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Mo sprays oven cleaner. Some of it drifts onto uncovered bread rolls. What should he do with the rolls?
    options:
      - text: Wipe them with a clean cloth
        feedback: The chemical soaks in, so wiping does not remove it.
      - text: Bake them for five minutes
        feedback: Heat does not remove chemicals.
      - text: Serve any that smell normal
        feedback: Contaminated food can smell normal.
      - text: Put all of them in the waste bin
        right: true
    explanation: Food that a chemical has touched cannot be made safe. Move or cover food before spraying.
    hints:
      - Name the type of hazard first.
      - Ask whether anything can take this hazard out of bread.
      - None of the rolls can be made safe.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: After chopping cabbage for coleslaw, Ewa sees that the tip of her knife is missing. What should she do?
    options:
      - text: Stir the coleslaw and serve it if it looks clear
        feedback: A small piece of metal is easy to miss.
      - text: Hold back the coleslaw and report the knife
        right: true
      - text: Serve the coleslaw and warn the customers
        feedback: A warning does not make unsafe food safe or legal.
      - text: Change the knife and finish the coleslaw
        feedback: The tip may already be in the food.
    explanation: The metal may be in the coleslaw. It must not be served, and the supervisor needs to know.
    hints:
      - Think about where the tip could be.
      - Ask whether each action could let metal reach a customer.
      - Only one action stops the food from being served.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: A barista keeps spare descaler in an empty lemonade bottle. What is the main danger?
    options:
      - text: The descaler could lose its strength
        feedback: Weak descaler is a small problem. Poisoning is a serious one.
      - text: Old sugar could attract insects
        feedback: The bottle holds a chemical, which is a far greater danger.
      - text: Someone could serve it as a drink
        right: true
      - text: Bacteria could grow in the bottle
        feedback: The hazard here is chemical, not microbial.
    explanation: A chemical in a food or drink container can be swallowed by mistake. Keep it in its own labelled container.
    hints:
      - Imagine a new worker on the next shift.
      - Ask what the bottle tells that person.
      - The label says lemonade.

  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which of these is a physical hazard in food?
    options:
      - A staple from a box
      - A trace of bleach in a pan: Bleach is a chemical hazard.
      - Salmonella in raw chicken: Bacteria are a microbial hazard.
      - Sesame that is not declared: Sesame is an allergenic hazard.
    explanation: A physical hazard is an object that can cut or choke someone.

  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Fly spray lands on a tray of scones. Which type of contamination is this?
    options:
      - Physical: No object has fallen in.
      - Chemical
      - Microbial: That means germs.
      - Allergenic: That means a food that causes an allergy.
    explanation: Sprays and cleaning products are chemical hazards.

  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A light bulb shatters above an open tub of grated cheese. What should you do with the cheese?
    options:
      - Pick out the glass you can see: Tiny pieces will remain.
      - Use it only in cooked dishes: Heat does not remove glass.
      - Throw it all away and report what happened
      - Sieve it twice: Splinters pass through a sieve.
    explanation: Glass can be too small to see, so none of the food is safe.

  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What does it mean when food is contaminated?
    options:
      - It has been overcooked: That harms only its quality.
      - It has been frozen for a month: Freezing adds nothing to food.
      - It has lost some of its colour: Looks do not show contamination.
      - Something harmful has got into it
    explanation: Contaminated food holds something harmful or unwanted, even if it seems normal.

  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why are drawing pins kept off a kitchen noticeboard?
    options:
      - They could fall into food
      - They attract flies: Flies come for food and waste.
      - They give off harmful fumes: Pins give off nothing.
      - They can cause an allergy: The risk is an injury.
    explanation: Small loose objects are physical hazards.

  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A porter wants to keep floor cleaner on the shelf above the flour. What is the best advice?
    options:
      - Tighten the lid first: The bottle could still leak.
      - Keep it in a separate cupboard
      - Move it to a smaller bottle: It would lose its label.
      - Put a cloth over the flour: A leak would soak through.
    explanation: Chemicals are kept in their own labelled containers, away from food.

  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Sort these hazards.
    groups:
      Microbial: [A virus, Mould]
      Chemical: [Bleach, Pesticide]
      Physical: [A screw, A piece of bone]
    explanation: Hazards are grouped by what they are.
    hints:
      - Which are germs?
      - Which are objects?
      - The rest are substances.
  - id: z2
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: A hazard getting into food is called [contamination|rotation|dilution]. The hazard from sesame is [allergenic|chemical|microbial].
    explanation: Allergens are one of the four types of hazard.
    hints:
      - The food is no longer clean.
      - Sesame affects only some people.
      - They have a reaction.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Cleaning spray drifts onto some raw pastry. What do you do?
    options:
      - Bake it for longer: heat-fixes
      - Use it if it smells normal: looks-fine
      - Wipe it clean: The chemical has soaked in.
      - Throw the pastry away
    explanation: A chemical cannot be cooked or wiped out.
    hints:
      - What type of hazard is it?
      - Does heat remove it?
      - It cannot be made safe.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: "[Jo keeps the spare cleaner in a milk jug.] She stores it in a cupboard, away from food. She covers all of the food before she sprays. She follows the instructions on the maker's label."
    explanation: Someone could mistake it for food. Keep chemicals in their own containers.
    hints:
      - Follow the chemical.
      - What might a colleague think?
      - Look at the container.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 3
    prompt: After mixing dough, you see that a bolt is missing from the mixer. What do you do?
    options:
      - Report it
      - Hold back the dough
      - Bake the dough if it looks clear: looks-fine
      - Stop using the mixer
    explanation: The bolt may be inside the dough.
    hints:
      - Where might it be?
      - Could you see it?
      - Three are right.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A glass breaks near an open bowl of salad. You can see no glass in it. What do you do?
    options:
      - Throw the salad away
      - Serve it, as it looks clear: looks-fine
      - Rinse it well and serve it: Splinters can stay in it.
      - Cook it: heat-fixes
    explanation: Splinters can be too small to see.
    hints:
      - How far can glass fly?
      - Can you see every piece?
      - It was uncovered.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: Which of these is a chemical hazard?
    options:
      - text: Mould on strawberries
        feedback: Mould is a microbial hazard.
      - text: Pesticide on apples
        right: true
      - text: A stone in lentils
        feedback: A stone is a physical hazard.
      - text: Bacteria on raw beef
        feedback: Bacteria are a microbial hazard.
    explanation: Pesticides and cleaning products are chemical hazards.
    hints:
      - Recall the four types of hazard.
      - Rule out living things and solid objects.
      - Look for something that is sprayed on crops.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A box of tomatoes is closed with staples. Where should you open it?
    options:
      - text: In an area with no open food
        right: true
      - text: Beside the bowl that they will go in
        feedback: A staple could spring into the bowl.
      - text: On the salad chopping board
        feedback: Staples and dirt from the box could reach the salad.
      - text: Next to food that will be cooked
        feedback: Cooking does not remove a staple.
    explanation: Open packaging away from food, so that staples, tape and string cannot fall in.
    hints:
      - Think about what happens to staples when you pull a box open.
      - Ask what a loose staple could land in at each place.
      - Choose the place where it cannot land in a dish.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A light bulb shatters over an open pan of stew. What must happen to the stew?
    options:
      - text: It must be put through a sieve
        feedback: Tiny splinters can pass through a sieve.
      - text: It must be boiled again
        feedback: Heat does not remove glass.
      - text: It must be checked by the chef
        feedback: Nobody can see every splinter in a stew.
      - text: It must all be thrown away
        right: true
    explanation: All uncovered food near broken glass must be thrown away.
    hints:
      - Think about how small a splinter can be.
      - Ask whether any method is certain to find every piece.
      - The stew cannot be made safe.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Floor cleaner has leaked onto a paper sack of rice. The sack is now dry and the rice looks normal. Which statement is true?
    options:
      - text: The rice is safe once it has been boiled
        feedback: Cooking does not remove chemicals.
      - text: The rice is safe if it has no unusual smell
        feedback: Contaminated food can smell normal.
      - text: The rice is unsafe and must not be used
        right: true
      - text: The rice is safe now that the sack is dry
        feedback: The water has dried, but the chemical remains.
    explanation: Liquid passes through paper. The rice may hold a chemical that you cannot see or remove.
    hints:
      - Think about what paper does with liquid.
      - Ask whether heat, drying or your senses can deal with this hazard.
      - The chemical may still be in the rice.
  - id: s5
    type: sort
    difficulty: 2
    prompt: Sort these hazards.
    groups:
      Allergenic: [Peanut in a nut-free cake, Milk in a dairy-free soup]
      Chemical: [Machine oil on dough]
      Physical: [An earring in a pie, A staple in rice]
      Microbial: [Bacteria on ham]
    explanation: These are the four types.
    hints:
      - Find the objects.
      - Find the ingredients.
      - One is alive.
  - id: s6
    type: hazards
    difficulty: 2
    prompt: Find the things that could contaminate food.
    backdrop: kitchen
    hazards: [chemicals, food-with-flies, rat]
    safe: [food-covered, fire-blanket, clock, cook]
    explanation: Open chemicals and pests can all put hazards into food.
    hints:
      - Look for a chemical.
      - Look for living things.
      - Check the floor.
  - id: s7
    type: tap
    difficulty: 3
    prompt: A jar smashes. Which two sentences show mistakes?
    text: Al stops work and reports it straight away. [He picks the glass out of the coleslaw.] [He gathers the pieces with bare hands.] A supervisor checks the area for more glass.
    explanation: Throw open food away, and use a dustpan and brush.
    hints:
      - Think about the food.
      - Think about his hands.
      - Reporting is right.
  - id: s8
    type: chooseSeveral
    difficulty: 1
    prompt: How do you keep chemicals safe in a kitchen?
    options:
      - Store them away from food
      - Mix two for extra strength: Never mix products.
      - Keep them in food tubs: They could be mistaken for food.
      - Keep them in labelled containers
      - Dilute them as the label says
    explanation: Keep them apart, labelled and used as directed.
    hints:
      - Think where.
      - Think in what.
      - Three are right.

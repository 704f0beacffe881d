label: Recognise allergen risks
builds: [allergens]
summary: Name the 14 allergens, find them in everyday ingredients and act fast in an allergic emergency.
related: [allergy-orders, first-aid/anaphylaxis, hazards, cross-contamination]
glossary:
  - word: Allergen
    meaning: An ingredient that causes an allergic reaction in some people.
  - word: Anaphylaxis
    meaning: A severe allergic reaction that can kill quickly.
  - word: Coeliac disease
    meaning: A condition in which gluten damages the gut.
misconceptions:
  - id: cook-out
    name: Cooking destroys allergens
    repair: Heat kills bacteria. It does not make an allergen safe.
  - id: little-ok
    name: A tiny amount is safe
    repair: Even a trace can cause a severe reaction.
lessons:
  - id: fourteen
    title: The 14 allergens
    askedAs: list, nuts, gluten, dairy, which ones
    blocks:
      - type: explanation
        heading: Fourteen that you must declare
        text: |-
          People can be allergic to any food. UK law names **14 allergens** that a business must declare when they are ingredients.

          - **From animals:** milk, eggs, fish, crustaceans (such as prawns) and molluscs (such as mussels).
          - **Nuts and beans:** peanuts, tree nuts (such as almonds), soya and lupin.
          - **Grains and seeds:** cereals containing gluten (wheat, rye, barley and oats), sesame and mustard.
          - **Others:** celery and sulphites, which preserve wine and dried fruit.

          Allergens are often hidden. Tahini is sesame, tofu is soya, ghee is milk and marzipan contains almonds. Always **read the label**, where allergens are emphasised, usually in bold.
        plain:
          - Any food can cause an allergy. UK law names 14 allergens that a business must tell customers about.
          - Five come from animals. They are milk, eggs, fish, crustaceans (such as prawns) and molluscs (such as mussels).
          - Four are nuts or beans. They are peanuts, tree nuts (such as almonds), soya and lupin.
          - Three are grains or seeds. They are cereals containing gluten (wheat, rye, barley and oats), sesame and mustard.
          - The last two are celery and sulphites. Sulphites preserve wine and dried fruit.
          - Tahini is sesame. Tofu is soya. Ghee is milk. Marzipan contains almonds.
          - Always read the label. Allergens are usually in bold.
        anotherWay: Picture one large meal. The starter is fish, crab and mussels, with celery and mustard. The bread has wheat, lupin flour and sesame. The main course is tofu (soya) in peanut sauce. Dessert is a custard of milk and eggs, with almonds. The wine has sulphites. That meal holds all 14.
      - type: diagram
        diagram:
          kind: comparison
          title: The 14 allergens in four groups
          columns:
            - heading: From animals
              tone: cool
              points: [Milk, Eggs, Fish, Crustaceans, Molluscs]
            - heading: Nuts and beans
              tone: caution
              points: [Peanuts, Tree nuts, Soya, Lupin]
            - heading: Grains and seeds
              tone: good
              points: [Cereals with gluten, Sesame, Mustard]
            - heading: Others
              points: [Celery, Sulphites]
        caption: Remember the groups as 5, 4, 3 and 2. Peanuts and tree nuts are separate allergens.
      - type: example
        heading: What is in a Caesar salad?
        situation: Luca is listing the allergens in a Caesar salad at his bistro in Chester. He reads the label on every ingredient.
        steps:
          - The croutons contain wheat, which is a cereal containing gluten.
          - The cheese contains milk.
          - The dressing contains egg and mustard.
          - The dressing also contains anchovies, which are fish.
        result: This salad has five of the 14 allergens. Three of them are hidden in the dressing.
      - type: task
        heading: Search a label
        instruction: Pick up any packet or jar that has several ingredients. Guess its allergens first. Then read the ingredients list.
        lookFor:
          - You found the words in bold, in capitals or underlined.
          - You matched each one to one of the 14 allergens.
          - You noticed whether your guess missed any.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - A business must declare 14 named allergens.
          - Other foods can cause allergies too.
          - Allergens are often hidden, so read every label.
  - id: reactions
    title: When someone has a reaction
    askedAs: allergy or intolerance, swelling, cannot breathe, epipen
    blocks:
      - type: explanation
        heading: A tiny amount can kill
        text: |-
          In a **food allergy**, the immune system reacts to a food, even to a trace. **Cooking does not make an allergen safe.** An **intolerance** causes discomfort, such as bloating. In **coeliac disease**, gluten causes damage to the gut.

          **Anaphylaxis** is a severe allergic reaction. The signs include a swollen tongue or throat, difficult breathing and faintness. Act at once.

          Help the person to use their **adrenaline auto-injector**. Call **999** and say "anaphylaxis" (ana-fil-AX-is). Lay them down with their legs raised, or on their left side if they are pregnant. If breathing is hard, they can sit up slowly on the floor. **Never let them stand or walk**, even if they feel better.
        plain:
          - In a food allergy, the immune system reacts to even a tiny amount of a food. Cooking does not make it safe.
          - An intolerance causes discomfort, such as bloating. In coeliac disease, gluten causes damage to the gut.
          - Anaphylaxis is a severe reaction. Signs include a swollen tongue or throat, difficult breathing and feeling faint.
          - Help the person to use their adrenaline auto-injector at once.
          - Call 999. Say "anaphylaxis" (ana-fil-AX-is).
          - Lay them down and raise their legs. If they are pregnant, lay them on their left side. If breathing is hard, they can sit up slowly on the floor.
          - Do not let them stand or walk, even if they feel better.
        anotherWay: Think of a sprinkler system that is far too sensitive. One birthday candle sets it off, and the water floods the whole building. In anaphylaxis, the body's defences react like that to one crumb. Adrenaline slows the reaction, but the person still needs an ambulance.
      - type: diagram
        diagram:
          kind: steps
          title: If you suspect anaphylaxis
          steps:
            - label: Use the auto-injector
              detail: It goes into the outer thigh. Note the time.
            - label: Call 999
              detail: Say "anaphylaxis". Call at once if there is no injector.
            - label: Keep them lying down
              detail: Raise their legs. Stay with them.
            - label: Check after 5 minutes
              detail: If they are no better, use a second injector.
        caption: If another person is there, ask them to call 999 while you help. If the ill person stops responding or stops breathing normally, tell the call handler at once. They will guide you through CPR if it is needed.
      - type: example
        heading: An emergency at table six
        situation: Grace is serving in a restaurant in Nottingham. A customer starts to wheeze. He says that his throat feels tight, and he wants to go outside for air.
        steps:
          - Grace asks him not to stand. She tells a colleague to call 999 and say "anaphylaxis".
          - She helps him to use his auto-injector in his outer thigh. She notes the time.
          - She helps him to lie on the floor, with his shoulders raised so that he can breathe.
          - After five minutes he is no better, so they use his second injector.
        result: Grace stays with him until the ambulance arrives. She tells the crew what he ate.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - A trace of an allergen can kill. Cooking does not make it safe.
          - For anaphylaxis, use the auto-injector and call 999.
          - Do not let the person stand or walk.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: Which of these are among the 14 allergens named in UK law? Choose all that apply.
    options:
      - text: Celery
        right: true
      - text: Strawberries
        feedback: Some people react to strawberries, but they are not one of the 14.
      - text: Mustard
        right: true
      - text: Garlic
        feedback: Some people react to garlic, but it is not one of the 14.
      - text: Lupin
        right: true
    explanation: Celery, mustard and lupin are all on the list of 14. Other foods can still cause allergies.
    hints:
      - Recall the four groups of allergens.
      - Go through the beans, the seeds and the group called others.
      - Three are on the list. No fresh fruit is on it.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each ingredient to the allergen that it contains.
    pairs:
      - left: Tahini
        right: Sesame
      - left: Tofu
        right: Soya
      - left: Ghee
        right: Milk
      - left: Marzipan
        right: Tree nuts
      - left: Prawn paste
        right: Crustaceans
    explanation: The name of an ingredient often does not show its allergen. That is why you must read the label.
    hints:
      - Think about what each ingredient is made from.
      - Match the ones that you know first, then see what is left.
      - Ghee is a kind of butter. Marzipan is made from almonds. Tofu is made from beans.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: A vegan soup is made from carrots, onions, lentils, pearl barley, olive oil and water. Which allergen must be declared?
    options:
      - text: None, because the soup is vegan
        feedback: Many of the 14 allergens come from plants.
      - text: Lupin, because of the lentils
        feedback: Lentils and lupin are different plants.
      - text: Tree nuts, because of the olive oil
        feedback: Olives are a fruit, not a tree nut.
      - text: A cereal with gluten, because of the barley
        right: true
    explanation: Barley is a cereal containing gluten, so the business must declare it by name. Vegan does not mean free from allergens.
    hints:
      - Check the ingredients one at a time.
      - Compare each one with the four groups of allergens.
      - Barley belongs in the same group as wheat and rye.
  - id: q4
    type: chooseOne
    difficulty: 2
    prompt: A customer says that she is allergic to kiwi fruit. Kiwi is not one of the 14 allergens. What does this mean?
    options:
      - text: She could still have a severe reaction
        right: true
      - text: She has an intolerance, not an allergy
        feedback: People can have a true allergy to any food.
      - text: She can safely eat a very small amount
        feedback: A trace can cause a reaction, whichever food it is.
      - text: She could have only a mild reaction
        feedback: Foods that are not on the list can cause severe reactions too.
    explanation: Any food can cause an allergy. Take the same care as you would for one of the 14.
    hints:
      - Think about what the list of 14 is for.
      - Ask whether a legal list can change how a person's body reacts.
      - Treat every allergy as serious.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: Which signs suggest anaphylaxis?
    options:
      - text: Bloating and wind after a meal
        feedback: These suggest an intolerance.
      - text: A swollen tongue and wheezing
        right: true
      - text: Diarrhoea and fever the next day
        feedback: These suggest food poisoning.
      - text: Heartburn and thirst at night
        feedback: These are not signs of a severe allergic reaction.
    explanation: A swollen tongue or throat, difficult breathing and faintness are signs of anaphylaxis. It is an emergency.
    hints:
      - Anaphylaxis can kill within minutes.
      - Ask which signs could put a life at risk that quickly.
      - Think about breathing.
  - id: q6
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - left: Anaphylaxis
        right: A severe reaction that can kill quickly
      - left: Intolerance
        right: Discomfort, such as bloating, after a food
      - left: Coeliac disease
        right: Damage to the gut caused by gluten
      - left: Adrenaline
        right: The medicine in an auto-injector
    explanation: All three conditions need care from caterers. Anaphylaxis is the emergency, and adrenaline treats it.
    hints:
      - Three are conditions. One is a treatment.
      - Find the emergency and its treatment first.
      - People with coeliac disease must avoid wheat, barley and rye.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A little peanut sauce drips into a curry. The curry then boils for 20 minutes. Is it safe for someone with a peanut allergy?
    options:
      - text: Yes, because boiling destroys allergens
        feedback: Heat kills bacteria. It does not make allergens safe.
      - text: Yes, because the amount is very small
        feedback: Even a trace can cause a severe reaction.
      - text: No, because the allergen is still in it
        right: true
      - text: No, unless it boils for a full hour
        feedback: No amount of boiling makes peanut safe for this person.
    explanation: Cooking does not make an allergen safe, and a trace is enough to cause a reaction.
    hints:
      - Allergens are different from bacteria.
      - Ask what heat does to an allergen, and how much is needed for a reaction.
      - An allergen is not alive, so it cannot be killed.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A customer uses her auto-injector after a severe reaction. She soon feels better and wants to walk to her car. What should you do?
    options:
      - text: Keep her lying down and call an ambulance
        right: true
      - text: Walk with her in case she feels faint
        feedback: Standing or walking can make her collapse, even with help.
      - text: Give her water and watch her for a while
        feedback: The reaction can return. She needs an ambulance now.
      - text: Advise her to drive straight to hospital
        feedback: She could collapse while walking or driving.
    explanation: The effect of adrenaline can end quickly, and standing up is dangerous. Always call 999 after an auto-injector is used.
    hints:
      - Feeling better does not mean that the reaction has ended.
      - Recall what must follow the injection, and what the person must not do.
      - Help must come to her.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: A boy used his auto-injector five minutes ago. An ambulance is coming, but he is still struggling to breathe. He has a second injector. What should happen now?
    options:
      - text: Save it for the ambulance crew to use
        feedback: The crew carry their own adrenaline. He needs help now.
      - text: Take him outside for some fresh air
        feedback: Fresh air will not help, and moving him is dangerous.
      - text: Wait another half an hour before using it
        feedback: Anaphylaxis can kill in much less time than that.
      - text: Use it in his outer thigh straight away
        right: true
    explanation: If a person is no better after five minutes, use the second auto-injector.
    hints:
      - Think about why people carry two injectors.
      - Recall how long to wait after the first one.
      - The waiting time is five minutes, and it has passed.

  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which of these is one of the 14 allergens that must be declared?
    options:
      - Garlic: It is not one of the 14.
      - Tomato: It is not one of the 14.
      - Strawberry: It is not one of the 14.
      - Mustard
    explanation: Mustard is on the list. Other foods can still cause allergies.

  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which allergen is tahini made from?
    options:
      - Sesame
      - Peanuts: It is made from a seed.
      - Milk: It has no dairy.
      - Celery: It is made from a seed.
    explanation: Tahini is a paste of sesame seeds, often used in hummus.

  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: After one mouthful, a customer's tongue swells and he struggles to breathe. He has no auto-injector. What do you do first?
    options:
      - Give him water: Water does not help, and he could choke.
      - Call 999 at once
      - Walk him outside for some air: Walking can make it much worse.
      - Check the recipe sheet: That wastes vital time.
    explanation: These are signs of anaphylaxis, which needs an ambulance at once.

  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: How much of an allergen can cause a severe reaction?
    options:
      - A spoonful: Far less can do it.
      - A full portion: Far less can do it.
      - A tiny trace
      - Only an amount you can taste: Far less can do it.
    explanation: Even a trace can kill.

  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Is each one of the 14 allergens?
    groups:
      One of the 14: [Sesame, Soya, Sulphites]
      Not on the list: [Onion, Rice]
    explanation: Other foods can still cause allergies.
    hints:
      - Recall the four groups.
      - One preserves wine.
      - Three are listed.
  - id: z2
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Tap the two ingredients that are among the 14 allergens.
    text: Potato, leek, [celery], carrot, water, [milk], salt and pepper.
    explanation: Celery and milk must be declared.
    hints:
      - Check each in turn.
      - One is a vegetable.
      - One is from an animal.
  - id: z3
    pool: quiz
    type: gaps
    difficulty: 2
    prompt: Complete the hidden allergens.
    text: Tofu is made from [soya|milk|egg]. Marzipan contains [tree nuts|peanuts|sesame]. Prawns are [crustaceans|molluscs|fish].
    explanation: A name often hides the allergen.
    hints:
      - One is a bean.
      - Think of almonds.
      - Mussels are the other kind of shellfish.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A cook says, “The egg in this cake is baked, so I need not mention it.” What is true?
    options:
      - Baking has destroyed the allergen: cook-out
      - It must still be declared
      - One egg in a cake is too little to matter: little-ok
      - Only raw egg counts as an allergen: cook-out
    explanation: Cooking does not make an allergen safe.
    hints:
      - Is it an ingredient?
      - What does heat change?
      - The customer must know.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A diner with a nut allergy is wheezing. She wants to go outside. What do you do?
    options:
      - Walk her outside, then call 999: Walking can cause collapse.
      - Wait, as she ate only a little: little-ok
      - Keep her down, use adrenaline, call 999
      - Give her a glass of water: She needs adrenaline.
    explanation: Wheezing is a sign of anaphylaxis.
    hints:
      - Is it severe?
      - Should she stand?
      - Act at once.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Which cereals contain gluten?
    options:
      - Rye
      - Rice: Rice has no gluten.
      - Wheat
      - Barley
    explanation: Oats are on the legal list too.
    hints:
      - Think of bread and beer.
      - One grain is safe.
      - There are three.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: How are the 14 allergens shown on a jar of sauce?
    options:
      - text: By a red symbol on the front of the jar
        feedback: Red on the front usually shows high fat, sugar or salt.
      - text: By emphasis in the ingredients list
        right: true
      - text: By being placed first in the ingredients
        feedback: Ingredients are listed by weight. An allergen can be anywhere in the list.
      - text: By a row in the nutrition table
        feedback: That table shows nutrients, such as fat and salt.
    explanation: Allergens are emphasised within the ingredients list, usually in bold.
    hints:
      - Picture the back of a food packet.
      - Think about which words look different from the rest.
      - They are often printed in bold.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A chef adds mussels to a vegetable paella. Which allergen has she added?
    options:
      - text: Crustaceans
        feedback: Crustaceans include prawns, crab and lobster.
      - text: Fish
        feedback: Fish is a separate allergen from shellfish.
      - text: Molluscs
        right: true
      - text: Lupin
        feedback: Lupin is a plant, often used as flour.
    explanation: Mussels are molluscs. Fish, crustaceans and molluscs are three separate allergens.
    hints:
      - Three of the 14 allergens come from the sea.
      - Recall the example for each kind of shellfish.
      - Mussels are not in the same group as prawns.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A guest has coeliac disease. Which of these plain foods must he avoid?
    options:
      - text: Rye crispbread
        right: true
      - text: Boiled rice
        feedback: Rice does not contain gluten.
      - text: Baked potato
        feedback: Potatoes contain starch, but no gluten.
      - text: Whole milk
        feedback: Milk is a different allergen. It has no gluten.
    explanation: People with coeliac disease must avoid gluten. Rye contains gluten, as wheat and barley do.
    hints:
      - Recall what harms a person with coeliac disease.
      - Name the cereals that contain it.
      - Wheat is not the only cereal with gluten.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Minutes after eating crab, a diner has a swollen throat and feels faint. He has no known allergy and no auto-injector. What should you do first?
    options:
      - text: Find out exactly what was in the dish
        feedback: That is useful later. He needs emergency help first.
      - text: Help him to walk to a quieter room
        feedback: Standing or walking could make him collapse.
      - text: Wait five minutes to see if it passes
        feedback: Anaphylaxis can get worse very quickly.
      - text: Call 999 and say "anaphylaxis"
        right: true
    explanation: These are signs of anaphylaxis, even in someone with no known allergy. Call 999 at once and keep him lying down.
    hints:
      - Look at his signs, not his history.
      - Ask how he can get adrenaline soonest.
      - An ambulance crew carries adrenaline.
  - id: s5
    type: sort
    difficulty: 2
    prompt: Which allergen does each contain?
    groups:
      Milk: [Ghee, Cheese]
      Sesame: [Tahini]
      Gluten: [Pearl barley, Rye bread]
      Molluscs: [Mussels]
    explanation: Always read the label as well.
    hints:
      - Ghee is butter.
      - One is a seed paste.
      - Two are cereals.
  - id: s6
    type: gaps
    difficulty: 1
    prompt: Complete the facts.
    text: UK law names [14] allergens. An auto-injector goes into the outer [thigh]. Use a second after [5] minutes if needed.
    explanation: Know the list, and know the emergency steps.
    hints:
      - Add 5, 4, 3 and 2.
      - It is in the leg.
      - The wait is short.
  - id: s7
    type: chooseSeveral
    difficulty: 2
    prompt: Which are signs of anaphylaxis?
    options:
      - A swollen tongue
      - Feeling faint
      - Difficult breathing
      - Heartburn: That is not an allergic emergency.
      - Bloating: That suggests an intolerance.
    explanation: Any one needs adrenaline and 999.
    hints:
      - Think what could kill.
      - Include the blood flow.
      - There are three.
  - id: s8
    type: tap
    difficulty: 3
    prompt: Which two statements are false?
    text: Any food can cause an allergy. [Vegan food never has allergens.] [Frying makes an allergen safe.] Peanuts and tree nuts are listed separately.
    explanation: Many allergens are plants, and heat does not make them safe.
    hints:
      - Think of soya and nuts.
      - Think about heat.
      - Two are true.

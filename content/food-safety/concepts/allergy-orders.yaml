label: Handle allergy orders
builds: [allergens]
summary: Give customers accurate allergen information and prepare their meals without cross-contact.
related: [allergens, cross-contamination, law, cleaning]
glossary:
  - word: Cross-contact
    meaning: An allergen getting into a dish by accident.
  - word: PPDS
    meaning: Prepacked for direct sale. Food that is packed on site before it is ordered.
  - word: Allergen record
    meaning: The written list of the allergens in each dish.
  - word: Natasha's Law
    meaning: Food that is prepacked for direct sale must show its name and all its ingredients, with allergens emphasised.
misconceptions:
  - id: from-memory
    name: I know the menu, so I need not check
    repair: Ingredients change. Answer from the written record every time.
  - id: pick-off
    name: Take the allergen off the plate
    repair: Traces stay behind. Make the dish again.
lessons:
  - id: information
    title: Telling customers what is in their food
    askedAs: customer asks, someone asks, do not know, not sure what is in it, labels, menu, may contain
    blocks:
      - type: explanation
        heading: Check every time, and never guess
        text: |-
          Ask customers about allergies. Answer from the **written allergen record**, never from memory. Pass on any "may contain" warning. If you cannot be sure, say so. Update the record whenever an ingredient changes.

          - **Loose food**, such as a plated meal: give the information in writing, or display a sign asking customers to speak to staff. Writing plus a conversation is best.
          - **Food packed on site before it is ordered:** label it with its name and full ingredients, with allergens emphasised. This rule is called **Natasha's Law**.
          - **Phone and online orders:** give the information before purchase and again on delivery.
        plain:
          - Ask customers about allergies. Check the written allergen record. Do not answer from memory.
          - Tell the customer about any "may contain" warning. If you are not sure, say so.
          - Update the record whenever an ingredient changes.
          - For loose food, give written information, or show a sign that says to ask staff. Writing plus a conversation is best.
          - Food packed on site before it is ordered needs a label. This is Natasha's Law.
          - That label shows the food's name and all its ingredients, with allergens emphasised.
          - For phone and online orders, give the information before purchase and again on delivery.
        anotherWay: A pharmacist reads the label on a medicine every time, even after twenty years in the job. She would never say that it is probably the right one. For a customer with an allergy, your answer matters just as much. Read it before you say it.
      - type: diagram
        diagram:
          kind: comparison
          title: Three ways to sell a sandwich
          columns:
            - heading: Made to order
              tone: good
              points: [Written information, Or a sign and trained staff]
            - heading: Packed in advance
              tone: caution
              points: [Name on the label, Full ingredients, Allergens emphasised]
            - heading: Ordered online
              tone: cool
              points: [Tell before purchase, Tell again on delivery]
        caption: Food packed on site before it is ordered is called prepacked for direct sale, or PPDS.
      - type: example
        heading: Is there sesame in the burger?
        situation: A customer in a Sheffield diner tells Imran that she has a sesame allergy. She asks about the bean burger. Imran thinks that it has no sesame.
        steps:
          - He says that he will check. He reads the allergen record.
          - The burger has no sesame. The record says that the bun may contain sesame.
          - He tells her exactly that. She chooses the burger with no bun.
          - He writes the allergy on the order. The chef confirms that he can cook it separately.
        result: Imran's memory would have missed the bun. The record let the customer make a safe choice.
      - type: task
        heading: Practise your answer
        opener: true
        instruction: A customer asks, "Does this cake have nuts in it?" You do not know. Say or write your exact reply.
        lookFor:
          - You did not guess or say "probably".
          - You asked exactly what they are allergic to.
          - You said that you would check the written record.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Check the written record every time. Never guess.
          - Food packed on site before it is ordered needs a full ingredients label.
          - Update the record when an ingredient changes.
  - id: prepare
    title: Making an allergy order
    askedAs: pick the nuts off, same oil, fryer, gluten free, cooking it out
    blocks:
      - type: explanation
        heading: Keep every trace out
        text: |-
          **Cross-contact** happens when an allergen gets into a dish by accident. Shared knives, toasters, **frying oil** and flour dust can all carry it.

          Before an allergy order, **wash** your hands, the worktop and the tools. Use detergent and hot water. Disinfectant kills bacteria, but it does not destroy allergens.

          Check every label, including sauces and garnishes. Make the dish separately. Cover it, mark it and take it to the right person.

          If an allergen touches the dish, **start again**. Picking it off leaves traces.

          Store allergens in sealed, labelled containers. If you cannot prevent cross-contact, tell the customer.
        plain:
          - Cross-contact means that an allergen gets into a dish by accident. Knives, toasters, frying oil and flour dust can carry it.
          - First wash your hands, the worktop and the tools. Use detergent and hot water. Disinfectant does not destroy allergens.
          - Check every label, including sauces and garnishes.
          - Make the dish separately. Cover it, mark it and take it to the right person.
          - If an allergen touches the dish, make a new one. Picking it off leaves traces.
          - Store allergens in sealed, labelled containers.
          - If you cannot prevent cross-contact, tell the customer.
        anotherWay: Think of an allergen as glitter. It sticks to hands, boards and cloths. You cannot kill it with heat or spray, because it is not alive. You can only wash it away, or keep it away from the start.
      - type: diagram
        diagram:
          kind: steps
          title: An allergy order
          steps:
            - label: Write it down
              detail: Tell the chef as well.
            - label: Check the labels
              detail: Include sauces, oil and garnishes.
            - label: Wash
              detail: Hands, worktop and tools.
            - label: Make it separately
              detail: Then cover it and mark it.
            - label: Confirm at the table
              detail: Name the dish and the allergy.
        caption: The message must reach every person who handles the order.
      - type: example
        heading: Cheese on the wrong plate
        situation: Aoife is cooking pasta in a Newry restaurant for a child with a milk allergy. Out of habit, a colleague sprinkles cheese on top.
        steps:
          - Aoife stops the plate from leaving the kitchen. She does not scrape off the cheese.
          - She asks the server to explain that there will be a short delay.
          - She washes her hands and the worktop. She takes a clean pan, spoon and plate.
          - She makes a new portion, marks it and hands it to the server herself.
        result: The meal is ten minutes late, and it is safe.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Wash hands, worktops and tools before an allergy order.
          - Shared oil and equipment carry allergens.
          - After a mistake, make the dish again.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: A customer asks whether the soup contains celery. You are not sure. What should you do?
    options:
      - text: Look closely at the soup in the pan
        feedback: Celery can be hidden in stock or blended in.
      - text: Check the soup's written allergen record
        right: true
      - text: Say that it probably has no celery
        feedback: A guess could cause a severe reaction.
      - text: Offer a small spoonful for her to try
        feedback: Even a small amount can cause a severe reaction.
    explanation: Always answer from the written record. Never guess.
    hints:
      - The customer needs a certain answer.
      - Ask which method would find celery in a stock cube.
      - The business keeps this information for every dish.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each way of selling food to its rule for allergen information.
    pairs:
      - left: A salad boxed on site before anyone orders it
        right: A label with the name and full ingredients
      - left: A meal served on a plate
        right: Written details, or a sign that says to ask staff
      - left: A curry ordered through an app
        right: Details before purchase and again on delivery
    explanation: The rule depends on when the food is packed and how the customer orders it.
    hints:
      - Think about how each customer chooses their food.
      - Ask whether the food is already packed, and whether the customer is there.
      - Natasha's Law covers food that is packed before it is ordered.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: Your supplier has run out of your usual mayonnaise and sends another brand. What must happen before you use it?
    options:
      - text: Taste it to check that it is the same
        feedback: You cannot find every allergen by taste.
      - text: Pour it into the usual brand's labelled tub
        feedback: The old label may be wrong for the new product.
      - text: Ask the driver whether it is a similar recipe
        feedback: The driver is unlikely to know. Similar is not enough.
      - text: Read its label and update your records
        right: true
    explanation: Brands use different ingredients. The new one might contain mustard, for example, when the old one did not.
    hints:
      - Two brands can have different recipes.
      - Ask what a server will rely on when a customer asks about allergens.
      - The written information must match the new jar.
  - id: q4
    type: chooseOne
    difficulty: 1
    prompt: A café wraps sandwiches each morning and sells them from its own fridge. What must each label show?
    options:
      - text: The name and all ingredients, with allergens emphasised
        right: true
      - text: The name and a note that says to ask staff about allergens
        feedback: Asking staff is allowed for loose food, but not for food packed in advance.
      - text: The name and the allergens, without the other ingredients
        feedback: The label must list every ingredient.
      - text: The name and a warning that it may contain any allergen
        feedback: A general warning does not replace the ingredients list.
    explanation: These sandwiches are prepacked for direct sale. Natasha's Law requires the name and a full ingredients list, with allergens emphasised.
    hints:
      - The sandwiches are packed before anyone orders them.
      - Recall what Natasha's Law requires.
      - The customer must be able to read everything that is in the sandwich.
  - id: q5
    type: order
    difficulty: 1
    prompt: A customer tells you about her egg allergy. Put the steps for making and serving her meal in order.
    items:
      - Write down the allergy and tell the chef
      - Wash hands, worktop and tools
      - Make the dish separately
      - Cover and mark the finished dish
      - Give her the dish and confirm that it has no egg
    explanation: The kitchen needs the message first. Washing comes before cooking. The last check is with the customer.
    hints:
      - Follow the order from the table to the kitchen and back.
      - Ask what must be done before any food is touched.
      - The message comes first, and washing comes second.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Walnuts are put on a salad by mistake. It is for a customer with a tree nut allergy. What should you do?
    options:
      - text: Pick off the nuts with clean tongs
        feedback: Traces of walnut would stay on the leaves.
      - text: Rinse the leaves and use a new plate
        feedback: Rinsing cannot be trusted to remove every trace.
      - text: Make a new salad with clean tools
        right: true
      - text: Remove the top layer of the salad
        feedback: Crumbs and oil may have fallen through.
    explanation: A trace is enough to cause a reaction. Start again with fresh ingredients and clean equipment.
    hints:
      - Think about what the walnuts leave behind.
      - Ask which choice makes you certain that no trace remains.
      - No part of this salad can be used for this customer.
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: You are making gluten-free toast for a guest. Which of these could add gluten to it? Choose all that apply.
    options:
      - text: The toaster used for ordinary bread
        right: true
      - text: A sealed single portion of butter
        feedback: No crumbs can get into a sealed portion.
      - text: The open tub of spread that everyone uses
        right: true
      - text: A knife that has just been washed well
        feedback: Thorough washing removes traces.
      - text: Wheat flour being sieved nearby
        right: true
    explanation: Crumbs collect in toasters and shared tubs. Flour dust travels through the air.
    hints:
      - Think about where crumbs and dust go.
      - Ask whether ordinary bread or flour could have reached each item.
      - The sealed item and the washed item are safe.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A customer with a crustacean allergy orders chips. Your only fryer is also used for prawns. What should you tell him?
    options:
      - text: The chips are safe, as the oil is very hot
        feedback: Heat does not make allergens safe.
      - text: The chips may carry traces of prawn
        right: true
      - text: The chips are safe in a clean basket
        feedback: The allergen is in the oil itself.
      - text: The chips contain only potato and oil
        feedback: That is the recipe, but it hides the risk from the shared oil.
    explanation: Shared oil carries allergens from one food to another. Tell him, and help him to choose something else.
    hints:
      - A recipe does not show everything that reaches a dish.
      - Ask what both foods touch.
      - The oil holds traces of everything fried in it.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: A blender has just made a peanut smoothie. The next customer has a peanut allergy. Which action deals with the peanut on the jug?
    options:
      - text: Spraying it with disinfectant and waiting
        feedback: Disinfectant kills bacteria. It does not destroy allergens.
      - text: Rinsing it in cold water until it looks clear
        feedback: Oily traces stay behind, especially under the blades.
      - text: Filling it with boiling water for one minute
        feedback: Heat does not make allergens safe.
      - text: Taking it apart and washing every piece
        right: true
    explanation: Allergens must be washed off every part with detergent and hot water. A separate jug is safer still. If you cannot be sure, tell the customer.
    hints:
      - An allergen is not alive, so it cannot be killed.
      - Ask which method removes traces from hidden places.
      - Think about the seal and the space under the blades.

  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: How must allergens appear in a list of ingredients?
    options:
      - As code numbers: They must be named.
      - At the very end, in smaller print: They must be easy to see.
      - Only as pictures: They must be named in words.
      - Emphasised, such as in bold
    explanation: They must stand out from the other ingredients.

  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What should you do before you prepare a meal for someone with an allergy?
    options:
      - Wash hands, worktop and tools
      - Turn the oven up to a higher heat: Heat does not remove allergens.
      - Brush away any crumbs: Traces will remain.
      - Use hand gel: Gel does not remove allergens.
    explanation: Traces on hands, worktops and tools can reach the meal.

  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Two burgers look the same. One is for a customer with a milk allergy, and the server cannot remember which. What should happen?
    options:
      - Look inside both buns: Milk may not be visible.
      - Make a new one
      - Ask the customer to try a bite: A bite could kill.
      - Serve both: The customer could eat the wrong one.
    explanation: When there is any doubt, make the dish again.

  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: A customer orders a takeaway by phone. When must allergen information be available?
    options:
      - Only at delivery: They need it to choose.
      - Only for a customer's first order: Recipes can change.
      - At ordering and at delivery
      - Only in the shop: Phone orders count too.
    explanation: It is needed before the order is placed, and again when the food arrives.

  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A customer with coeliac disease asks for gluten-free toast. The only toaster is used for ordinary bread. What is safest?
    options:
      - Shake the toaster out first: Crumbs will remain.
      - Toast it for longer: Heat does not destroy gluten.
      - Scrape the toast afterwards: Traces will remain.
      - Grill it separately on a clean tray
    explanation: Shared equipment carries crumbs, so use a clean, separate surface.

  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the rule for food packed on site in advance.
    text: Its label needs its name and [all its ingredients|only its price|only its date]. Allergens must be [emphasised|left out|listed last].
    explanation: This is Natasha's Law.
    hints:
      - The customer may not ask.
      - They need the whole list.
      - Think of bold type.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Does each need a full ingredients label?
    groups:
      Needs one: [A sandwich wrapped before opening, A salad boxed for the chiller]
      Does not: [A plated meal, A roll made to order]
    explanation: The rule is for food packed before it is ordered. Other food still needs allergen information.
    hints:
      - When was it packed?
      - Was it ordered first?
      - Two need labels.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A customer asks if the soup has celery. You made it last week. What do you do?
    options:
      - Check the allergen record for the soup
      - Answer from what you remember: from-memory
      - Say that it probably has none: Never guess.
      - Taste it to find out: Taste cannot show a trace.
    explanation: The recipe or the stock may have changed.
    hints:
      - Could it have changed?
      - Is memory enough?
      - Look it up.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 2
    prompt: An order must have no gluten. Which sentence shows a mistake?
    text: Li washes her hands and the board before she starts. She checks the bread's label. [She uses the same toaster as for other bread.] She marks the plate.
    explanation: Crumbs in the toaster cause cross-contact.
    hints:
      - Follow the bread.
      - What else has been there?
      - Look for shared equipment.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Walnuts are sprinkled on a nut-free order by mistake. What do you do?
    options:
      - Pick off every piece: pick-off
      - Make it again
      - Scrape off the top layer: pick-off
      - Heat it: Heat does not make it safe.
    explanation: Traces remain on the food and the plate.
    hints:
      - What is left behind?
      - How much is too much?
      - Start afresh.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What can carry an allergen into a dish?
    options:
      - A sealed, clean tub: That protects food.
      - Frying oil
      - Flour dust
      - A shared knife
    explanation: Anything shared can carry a trace.
    hints:
      - Think shared.
      - Think of the air.
      - There are three.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What is allergen cross-contact?
    options:
      - text: An allergy passing from one person to another
        feedback: Allergies cannot be caught from other people.
      - text: A customer reacting to two different foods
        feedback: That is having more than one allergy.
      - text: An allergen getting into a dish by accident
        right: true
      - text: A recipe that uses several allergens together
        feedback: Those are planned ingredients, which must be declared.
    explanation: Cross-contact puts an allergen into a dish whose recipe does not include it.
    hints:
      - It is similar to cross-contamination.
      - Think about what a shared knife can do.
      - Nobody planned for it to happen.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A pizza shop takes orders by phone and delivers them. When must it make allergen information available?
    options:
      - text: Before the customer buys and again on delivery
        right: true
      - text: On delivery and again in an email afterwards
        feedback: The customer also needs it when choosing.
      - text: Before the customer buys, with no need to repeat it
        feedback: The customer also needs it when the food arrives.
      - text: With a customer's first order and again once a year
        feedback: The rule applies to every order. Recipes can change.
    explanation: The customer needs the information to choose safely, and again to know which food is which.
    hints:
      - The customer never sees the shop's signs.
      - Think about each moment when the customer must decide something.
      - They decide what to order, and later which box to eat from.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Two coffees look the same. One has soya drink, for a customer with a milk allergy. You forget which is which. What should you do?
    options:
      - text: Smell both cups to find the soya one
        feedback: Smell is not a reliable test.
      - text: Make a new soya coffee and mark the cup
        right: true
      - text: Ask the customer to take a small sip
        feedback: One sip could cause a severe reaction.
      - text: Serve the one that you think is right
        feedback: Never guess with an allergy order.
    explanation: If there is any doubt, start again. Marking the order prevents the same mistake.
    hints:
      - Think about what a wrong choice could do.
      - Ask which action leaves no doubt.
      - Neither cup can be trusted.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A brownie recipe has no nuts, but the chocolate's label says "may contain hazelnuts". A customer with a tree nut allergy asks about it. What should you say?
    options:
      - text: It is nut-free, because the recipe has no nuts
        feedback: The chocolate may have picked up hazelnut in the factory.
      - text: It is safe, because baking removes any traces
        feedback: Baking does not make allergens safe.
      - text: It is safe, as long as the allergy is a mild one
        feedback: Nobody can predict how severe the next reaction will be.
      - text: It could have hazelnut in it from the chocolate
        right: true
    explanation: Always pass on a "may contain" warning, so that the customer knows the risk.
    hints:
      - Think about why the maker printed the warning.
      - Ask which answer gives the customer all the facts.
      - A warning on an ingredient applies to the whole dish.
  - id: s5
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes?
    text: Max writes the sesame allergy clearly on the order. [He only sprays the used board with disinfectant.] He makes the dish separately. [He adds a garnish without reading its label.] He confirms the allergy with the guest at the table.
    explanation: Allergens must be washed away, and every label checked.
    hints:
      - What removes allergens?
      - Small extras count.
      - Three steps are right.
  - id: s6
    type: chooseSeveral
    difficulty: 2
    prompt: When must allergen information be given for an online order?
    options:
      - On delivery
      - Only for large orders: It applies to every order.
      - Only after a complaint: That is too late.
      - Before the purchase
      - Only if it contains nuts: It applies to all 14.
    explanation: The customer needs it to choose, and again to eat.
    hints:
      - Think of choosing.
      - Think of eating.
      - There are two times.
  - id: s7
    type: sort
    difficulty: 2
    prompt: Sort these replies to a customer with an allergy.
    groups:
      Safe: [I will check the record, The label says it may contain nuts, I cannot be sure]
      Unsafe: [It should be fine, We can pick the nuts off]
    explanation: Be accurate, and say when you do not know.
    hints:
      - Look for guesses.
      - Honest doubt is safe.
      - Three are safe.
  - id: s8
    type: gaps
    difficulty: 1
    prompt: Complete the rules.
    text: Remove allergens with hot water and [detergent|disinfectant|a dry cloth]. Update the record when an [ingredient|opening time|apron] changes. If an allergen touches a dish, [start again|pick it off|reheat it].
    explanation: Wash, keep records current and never rescue a dish.
    hints:
      - It must be washed away.
      - Recipes change.
      - Traces stay.

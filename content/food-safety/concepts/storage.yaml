label: Store food safely
summary: Check deliveries, put food in the right place, and use date marks to rotate stock.
related: [temperature, cross-contamination, pests, haccp]
builds: [store-food, control-stock]
glossary:
  - word: Use-by date
    meaning: The last day on which a food is safe to use.
  - word: Best-before date
    meaning: The date until which a food is at its best quality.
  - word: Stock rotation
    meaning: Using food with the earliest date first.
  - word: Spoilage
    meaning: Food going bad.
  - word: FIFO
    meaning: First In, First Out. Use older stock first, and always check the dates.
  - word: Ambient
    meaning: At room temperature.
misconceptions:
  - id: sniff-date
    name: Food past its use-by date is fine if it smells fine
    repair: You cannot smell harmful bacteria. It is illegal to serve food after its use-by date.
  - id: cut-mould
    name: Just cut the mould off
    repair: Mould spreads further than you can see. In a food business, throw the whole item away.
lessons:
  - id: deliveries
    title: From the van to the shelf
    askedAs: delivery, which shelf, where raw meat goes, floor, open tins
    blocks:
      - type: explanation
        heading: Check it before you accept it
        text: |-
          Check every delivery before you sign for it.

          - **Temperature:** chilled food should be at 8°C or colder. Frozen food should be hard, with no sign of thawing.
          - **Packaging:** look for leaks, pest damage, and swollen or badly dented tins.
          - **Dates:** there must be enough time to use the food.

          **Reject** anything that fails, tell your manager and record it. Keep delivery notes, so that unsafe food can be **traced** to its supplier.

          Put chilled and frozen food away first. Leave space in the fridge for cold air to move. Keep dry goods cool, sealed and off the floor.
        plain:
          - Check each delivery before you sign for it.
          - Chilled food should be at 8°C or colder. Frozen food should be hard.
          - Look for leaks, pest damage, and swollen or badly dented tins. Check the dates.
          - Reject anything that fails. Tell your manager and write it down.
          - Keep delivery notes. They show which supplier the food came from.
          - Put chilled and frozen food away first. Leave space for air in the fridge.
          - Keep dry goods cool, sealed and off the floor.
        anotherWay: Treat your back door like airport security. Every item is checked, even if you know the driver. Anything that fails stays outside. You cannot know what happened to the food on its journey, so the checks are your only evidence.
      - type: diagram
        diagram:
          kind: steps
          title: One fridge, from top to bottom
          steps:
            - label: Top shelf
              detail: Desserts, dairy and washed salad.
            - label: Middle shelf
              detail: Cooked meat and cooked dishes.
            - label: Bottom shelf
              detail: Raw meat, poultry and fish, in covered containers.
        caption: Separate fridges for raw and ready-to-eat food are best. With only one, raw food goes lowest.
      - type: example
        heading: A warm delivery
        situation: A van brings cooked ham, frozen peas and flour to Owen's café in Exeter. The driver is late and wants a signature quickly.
        steps:
          - Owen holds a clean probe between two packs of ham. It reads 13°C.
          - He rejects the ham and writes the reason on the delivery note.
          - The peas are frozen hard. The flour is dry and sealed. Both are in date, so he accepts them.
          - He puts the peas away first, then the flour. He tells his manager about the ham.
        result: Owen could not know how long the ham had been warm. Chilling it again would not have made it safe.
      - type: task
        heading: Check your fridge
        instruction: Open your fridge, or picture it. Look at each shelf from the top to the bottom. Find one thing that you would move or cover.
        lookFor:
          - Any raw meat or fish is covered and at the bottom.
          - Ready-to-eat food is covered and higher up.
          - There is space for air to move.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Check temperature, packaging and dates before you sign.
          - Reject, report and record anything that fails.
          - Put chilled and frozen food away first.
  - id: dates
    title: Dates and stock rotation
    askedAs: out of date, best before, use by, labels
    blocks:
      - type: explanation
        heading: One date is about safety
        text: |-
          A **use-by** date is about **safety**. You can use the food until midnight on that date. After that, it is illegal to sell or serve it, even if it seems fine.

          A **best-before** date is about **quality**. Afterwards, the food is usually safe, but it may be stale.

          Both dates depend on correct storage. Once a pack is open, follow its instructions, such as "use within 3 days". **The earlier date always applies.**

          Label food that you open, prepare or freeze with its name and dates. Throw away high-risk food of unknown age.

          **Rotate stock** by putting the earliest date at the front.
        plain:
          - A use-by date is about safety. You can use the food until midnight on that date.
          - It is illegal to sell or serve food after its use-by date, even if it seems fine.
          - A best-before date is about quality. After it, food is usually safe but may be stale.
          - Store food as its label says. After opening, follow the instructions on the pack. The earlier date applies.
          - Label food that you open, prepare or freeze. Write its name and dates.
          - Throw away high-risk food if you do not know its age.
          - Put the earliest date at the front. This is called stock rotation.
        anotherWay: A use-by date is like a red traffic light. You must stop, even if the road looks empty. A best-before date is like a sign that warns of a bumpy road. You may continue with care, but the journey may be less pleasant.
      - type: diagram
        diagram:
          kind: comparison
          title: Two kinds of date
          columns:
            - heading: Use by
              tone: danger
              points: [About safety, 'Ham, fresh fish, pâté', Never serve after it]
            - heading: Best before
              tone: cool
              points: [About quality, 'Flour, tins, biscuits', Check quality after it]
        caption: Smelling food cannot tell you whether it is safe after its use-by date.
      - type: example
        heading: Which date applies?
        situation: Mei works in a sandwich shop in Liverpool. On 4 May, she opens a pack of cooked turkey. It says, "Use by 12 May. Once opened, use within 2 days."
        diagram:
          kind: numberLine
          title: Dates in May
          from: 4
          to: 12
          step: 2
          zones:
            - from: 4
              to: 6
              label: Use
              tone: good
            - from: 6
              to: 12
              label: Do not use
              tone: danger
        steps:
          - The printed date, 12 May, is for a sealed pack.
          - She adds the days after opening. 4 May + 2 days = 6 May.
          - 6 May is earlier than 12 May, so 6 May applies.
        result: Mei covers the turkey and labels it, "Opened 4 May. Use by 6 May."
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Use by is about safety. Best before is about quality.
          - Label food that you open, prepare or freeze.
          - Use the earliest date first.
  - id: spoilage
    title: Spoiled food, and food on the move
    askedAs: mould, gone off, smell, dented, transport
    blocks:
      - type: explanation
        heading: Notice it, separate it, report it
        text: |-
          **Spoilage** is food going bad. Look for **mould, slime, a sour smell, a changed colour** or a swollen pack. Never taste food to check it.

          Warmth, damp and damaged packets make food spoil faster, even before its date.

          **Separate** it from other food, and mark it “Do not use”. **Tell your supervisor.** It is then thrown away or returned, and recorded.

          Do not cut off the bad part. Check nearby food, and clean the shelf.

          When you **transport** food, the kitchen's rules go with it. Use clean, covered containers and a clean vehicle. Keep raw food apart.

          Use **insulated boxes**, so that chilled food stays at 8°C or colder and hot food at 63°C or hotter. Check it when it arrives.
        plain:
          - Spoilage is food going bad. Look for mould, slime, a sour smell, a changed colour or a swollen pack. Never taste food to check it.
          - Warmth, damp and damaged packets make food spoil faster, even before its date.
          - Separate it from other food, and mark it “Do not use”. Tell your supervisor. It is then thrown away or returned, and recorded.
          - Do not cut off the bad part. Check nearby food, and clean the shelf.
          - When you transport food, the kitchen's rules go with it. Use clean, covered containers and a clean vehicle. Keep raw food apart.
          - Use insulated boxes, so that chilled food stays at 8°C or colder and hot food at 63°C or hotter. Check it when it arrives.
        anotherWay: Spoiled food is like a warning light. It tells you about that one item, and also that something may be wrong with the fridge, the rotation or the supplier. That is why you report it and do not just bin it.
      - type: diagram
        diagram:
          kind: pictures
          title: Protected, and not protected
          things: [food-covered, fridge-open]
          labels: [Covered and dated, Too warm]
        caption: If food spoils early, check how it was stored.
      - type: example
        heading: In date, but sour
        situation: Ben opens some cream. It has two days left, but it smells sour.
        steps:
          - He does not taste it.
          - He marks it “Do not use”, and moves it away from other food.
          - He tells his supervisor.
          - She checks the fridge, and finds that its door seal is split.
        result: One report found a fault that put all the food at risk.
      - type: question
        questionIds: [q10, q11, q12, q13]
      - type: recap
        points:
          - Mould, slime, smells and swollen packs show spoilage.
          - Separate it, mark it and report it.
          - Keep food covered, and hot or cold, on a journey.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: A delivery has passed its checks. Which item should you put away first?
    options:
      - text: Tinned tomatoes
        feedback: Tins are safe at room temperature.
      - text: Sacks of flour
        feedback: Flour is dry, so it can wait.
      - text: Fresh cream
        right: true
      - text: Bread rolls
        feedback: Bread does not need to be kept cold.
    explanation: Put chilled and frozen food away first, so that it stays out of the danger zone.
    hints:
      - Think about what happens to each item while it waits.
      - Ask which one bacteria could multiply in.
      - Only one belongs in the fridge.
  - id: q2
    type: chooseSeveral
    difficulty: 2
    prompt: Which of these delivered items should you reject? Choose all that apply.
    options:
      - text: A swollen tin of tuna
        right: true
      - text: Milk at 4°C
        feedback: This is a good temperature for chilled food.
      - text: Frozen prawns that feel soft
        right: true
      - text: Potatoes with soil on them
        feedback: This is normal. Store them away from ready-to-eat food.
      - text: Cooked chicken at 14°C
        right: true
      - text: A bag of rice with a chewed corner
        right: true
    explanation: A swollen tin may hold growing bacteria. Soft prawns have started to thaw. The chicken is in the danger zone. Pests have reached the rice.
    hints:
      - Recall the checks for temperature and packaging.
      - Ask how each item should look or feel when it arrives.
      - Two items are too warm. Two have faulty packaging.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: A supplier warns that one batch of its cheese contains Listeria. What will best show whether your café received that batch?
    options:
      - text: The delivery notes and pack labels
        right: true
      - text: The fridge temperature records
        feedback: These show how you stored the cheese, not where it came from.
      - text: The look and smell of the cheese
        feedback: Listeria does not change how food looks or smells.
      - text: The list of customer complaints
        feedback: Illness can take weeks to appear. You must act before then.
    explanation: Delivery notes and labels let you trace food to its supplier and batch.
    hints:
      - You need to know where your cheese came from.
      - Ask what information each choice really holds.
      - Think about the paperwork that arrived with the cheese.
  - id: q4
    type: chooseOne
    difficulty: 2
    prompt: After a big delivery, Zara packs the fridge until there are no gaps. What is the main risk?
    options:
      - text: The food will freeze solid
        feedback: A packed fridge is more likely to be too warm.
      - text: Some food will be too warm
        right: true
      - text: The food will dry out faster
        feedback: Covers stop food from drying. The danger here is bacteria.
      - text: Flavours will mix together
        feedback: That affects quality. It does not cause illness.
    explanation: A fridge works by moving cold air around the food. Without gaps, some food is not kept cold.
    hints:
      - Think about how a fridge cools food.
      - Ask what normally moves through the gaps.
      - Cold air cannot reach everything.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - left: Use by
        right: The last day that food is safe to serve
      - left: Best before
        right: The last day of top quality
      - left: Stock rotation
        right: Using the earliest date first
      - left: Tracing
        right: Finding which supplier food came from
    explanation: Use by is about safety and best before is about quality. Rotation uses stock in date order. Tracing follows food back to its supplier.
    hints:
      - Two terms are dates. Two are things that you do.
      - Ask which date you see on fresh fish, and which on biscuits.
      - The word "best" is about quality.
  - id: q6
    type: chooseOne
    difficulty: 1
    prompt: A sealed pack of pâté passed its use-by date yesterday. It looks and smells normal. What should you do with it?
    options:
      - text: Sell it today at a lower price
        feedback: It is illegal to sell it at any price.
      - text: Freeze it to use next week
        feedback: Freezing cannot make out-of-date food safe.
      - text: Taste a little before serving
        feedback: You cannot taste harmful bacteria, and you could become ill.
      - text: Put it in the food waste
        right: true
    explanation: Food past its use-by date is treated as unsafe. It must not be sold or served.
    hints:
      - Recall whether this kind of date is about safety or quality.
      - Ask whether your senses can find harmful bacteria.
      - Nobody should eat this pâté.
  - id: q7
    type: order
    difficulty: 2
    prompt: It is 1 June. Put these tubs of yoghurt in the order that you should use them.
    items:
      - Delivered yesterday, use by 2 June
      - Delivered today, use by 4 June
      - Delivered last week, use by 6 June
      - Delivered today, use by 11 June
    explanation: Use the earliest use-by date first. A newer delivery can sometimes have an earlier date.
    hints:
      - Each tub gives two facts. Only one decides the order.
      - Ask which tub will become unsafe first.
      - Ignore the delivery days and sort by the use-by dates.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A tub of hummus says, "Use by 10 March. Once opened, use within 3 days." You open it on 9 March. What is the last day that you can serve it?
    options:
      - text: 9 March
        feedback: You do not have to finish it on the day that you open it.
      - text: 10 March
        right: true
      - text: 12 March
        feedback: Opening a pack never extends its use-by date.
      - text: 13 March
        feedback: The 3 days are not added to the use-by date.
    scaffold:
      diagram:
        kind: numberLine
        title: Dates in March
        from: 8
        to: 14
        step: 1
        marks:
          - at: 9
            label: Opened
      steps:
        - Count 3 days forward from the day of opening.
        - Find the printed use-by date on the line.
        - Decide which of the two limits you reach first.
    explanation: Three days after opening is 12 March, but the use-by date is 10 March. The earlier date always applies.
    hints:
      - The label gives two limits.
      - Work out a date for each limit, then compare them.
      - The earlier of the two dates applies.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: You return from a week's holiday and check the stock. Which item can still be used, if its quality is good?
    options:
      - text: Sealed ham, one day past its use-by date
        feedback: It is illegal to serve food after its use-by date.
      - text: Cooked rice in a tub, with no date on the label
        feedback: High-risk food of unknown age must be thrown away.
      - text: Dry pasta, a week past its best-before date
        right: true
      - text: Beans in a swollen tin that is still in date
        feedback: A swollen tin is unsafe, whatever its date.
    explanation: A best-before date is about quality. Dry pasta that has been stored well is still safe.
    hints:
      - Three of these have a safety problem.
      - Check the kind of date, the label and the packaging of each.
      - One kind of date is only about quality.

  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What does a best-before date tell you?
    options:
      - When the food becomes unsafe to eat: That is a use-by date.
      - When it was packed: That is a packing date.
      - When quality may start to fall
      - When it was delivered: That is on the delivery note.
    explanation: Best before is about quality. Use by is about safety.

  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: You have two packs of ham. One says use by 4 May and one says use by 9 May. It is 2 May. Which do you use first?
    options:
      - The 9 May pack: The other would go out of date.
      - Whichever is at the front: Check the dates.
      - The larger: Size does not matter.
      - The 4 May pack
    explanation: Use the earliest date first.

  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Chilled chicken arrives at 14°C. What should you do?
    options:
      - Reject it and record why
      - Chill it as quickly as you can: Bacteria may have multiplied.
      - Freeze it: Freezing does not kill bacteria.
      - Cook it the same day: You cannot tell how long it was warm.
    explanation: Reject, report and record a delivery that is too warm.

  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: A tin of tomatoes is bulging. What should you do?
    options:
      - Open it and check how it smells: Smell does not show safety.
      - Set it aside and report it
      - Boil the contents: Never use a swollen tin.
      - Use it first: Never use a swollen tin.
    explanation: A bulge can mean that bacteria are making gas inside.

  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Half a tin of beans is left over. How should it be stored?
    options:
      - Chilled, in the open tin: Metal can pass into the food.
      - In the dry store, under foil: Once open, it needs chilling.
      - Chilled, in a tub with a label
      - Beside the hob: That is too warm.
    explanation: Move it to a covered, labelled container, and chill it.

  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What should a dry store be like?
    options:
      - Warm and dark: Warmth spoils food.
      - Cool and damp: Damp brings mould.
      - Sunny: Sunlight warms the food.
      - Cool and airy
    explanation: Cool, dry, airy stores slow spoilage and mould.

  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A bag of frozen prawns arrives as one solid lump, full of ice. What does this suggest?
    options:
      - It thawed and froze again
      - It was frozen very soon after packing: That keeps prawns separate.
      - It is fresher than loose prawns: Ice does not show freshness.
      - It has already been cooked: Ice does not show that.
    explanation: Clumps and ice show that food may have thawed on the way.

  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is the purpose of stock rotation?
    options:
      - To keep the shelves looking full: That is not about safety.
      - To use older food first
      - To chill food evenly: It is about dates.
      - To use the freshest food first: Older food would go out of date.
    explanation: Older stock is used while it is still in date.

  - id: m9
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: You make a tub of coleslaw for tomorrow. Besides its name and allergens, what must its label show?
    options:
      - Its weight: That does not keep it safe.
      - The cost of the ingredients: That does not keep it safe.
      - The date that it must be used by
      - The shelf it belongs on: That does not show its age.
    explanation: A date tells everyone when it must be used or thrown away.

  - id: q10
    type: chooseSeveral
    difficulty: 1
    prompt: Which are signs of spoilage?
    options:
      - A swollen yoghurt pot
      - Furry spots on bread
      - A cold, sealed pack: That is normal.
      - Slimy ham
    explanation: Slime, gas and mould show that food is going bad.
    hints:
      - Look for change.
      - Gas swells packs.
      - There are three.
  - id: q11
    type: chooseOne
    difficulty: 2
    prompt: One corner of a loaf is mouldy. What do you do?
    options:
      - Cut off the mouldy corner: cut-mould
      - Toast it to kill the mould: Heat may not remove its toxins.
      - Taste a slice: Never taste to check.
      - Report it and use none of it
    explanation: Mould spreads unseen.
    hints:
      - Can you see all of it?
      - Is the rest safe?
      - Someone should know.
  - id: q12
    type: order
    difficulty: 2
    prompt: You find spoiled fish. Put the steps in order.
    items: [Separate it and mark it, Show your supervisor, Throw it away and record it]
    explanation: Stop anyone using it, and then report it.
    hints:
      - Protect others first.
      - Someone must see it.
      - Disposal is last.
  - id: q13
    type: tap
    difficulty: 3
    prompt: Kay delivers a buffet. Which sentence shows a mistake?
    text: She covers each tray. [She packs hot pies and cream cakes in one box.] She uses a clean van. She probes the food as soon as she arrives at the hall.
    explanation: The pies cool and the cakes warm. Both enter the danger zone.
    hints:
      - Think about temperature.
      - What does each food need?
      - Look at the packing.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the two dates.
    text: A use-by date is about [safety|quality|price]. A best-before date is about [quality|safety|price].
    explanation: Only the use-by date is a safety limit.
    hints:
      - One is a legal limit.
      - One is about freshness.
      - Stale is not unsafe.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Do you accept each delivery?
    groups:
      Accept:
        - Milk at 4°C
        - Hard frozen peas
      Reject:
        - Ham at 13°C
        - A swollen tin
        - A gnawed sack
    explanation: Check temperature and packaging.
    hints:
      - Recall the chilled limit.
      - Look for damage.
      - Two pass.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Some pâté was use-by yesterday. It smells fine. What do you do?
    options:
      - Throw it away
      - Serve it today only: sniff-date
      - Taste a little first: sniff-date
      - Freeze it: It is too late to freeze it.
    explanation: It is illegal to serve it.
    hints:
      - Which kind of date is it?
      - Can you smell the risk?
      - The date decides.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Ham has a use-by date of 10 May. It says, “Use within 2 days of opening.” You open it on 3 May. What is its last day?
    options:
      - The tenth of May: Opening shortens its life.
      - The fifth of May
      - The twelfth of May: Opening never extends a date.
      - The third: You have two days.
    explanation: The earlier date applies.
    hints:
      - Work out both dates.
      - Add two days.
      - Take the earlier.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Raj checks the delivery before he signs. He keeps the delivery note. He puts the chilled food away before the rest. [He puts the new milk in front of the old.]
    explanation: The earliest date goes at the front.
    hints:
      - Think about rotation.
      - Which gets used first?
      - Look at the milk.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: How do you store dry goods?
    options:
      - Beside the bleach: Keep chemicals away from food.
      - Off the floor
      - In a cool place
      - Sealed
    explanation: This keeps out damp and pests.
    hints:
      - Think of pests.
      - Think of heat.
      - Three are right.
  - id: m10
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: You find spoiled food in the store. What should you do?
    options:
      - Cut off the part that has gone bad: cut-mould
      - Taste it: Never taste food to check it.
      - Separate it and report it
      - Move it to the front, to be used first: It must not be used.
    explanation: Nobody must use it, and the cause needs finding.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: When should you check a food delivery?
    options:
      - text: Before you sign for it
        right: true
      - text: After you put it away
        feedback: Unsafe food would already be among your stock.
      - text: When you first cook with it
        feedback: By then, you cannot know its temperature on arrival.
      - text: Only if the supplier is new
        feedback: A trusted supplier can have a faulty van too.
    explanation: Checking first lets you reject unsafe food before it enters the kitchen.
    hints:
      - Think about the purpose of the check.
      - Ask when you can still send food back.
      - The driver should still be there.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: New milk arrives with a later date than the milk in the fridge. Where should it go?
    options:
      - text: In front of the older milk
        feedback: The older milk would be hidden and could pass its date.
      - text: On the worktop until needed
        feedback: Milk must be kept chilled.
      - text: Wherever there is a space
        feedback: Staff would not know which bottle to use first.
      - text: Behind the older milk
        right: true
    explanation: Keep the earliest date at the front, so that it is used first.
    hints:
      - Busy people take the nearest bottle.
      - Decide which milk should be used first.
      - The new milk can wait longest.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Smoked mackerel has been kept sealed and chilled. Its use-by date is today. Can you serve it at dinner tonight?
    options:
      - text: No, it had to be used by yesterday
        feedback: Food can be used on its use-by date.
      - text: Yes, it can be used until midnight
        right: true
      - text: Yes, and tomorrow if it smells fresh
        feedback: It is illegal to serve it tomorrow, however it smells.
      - text: No, it had to be used before midday
        feedback: The date covers the whole day.
    explanation: Food that has been stored correctly can be used until midnight on its use-by date.
    hints:
      - Think about exactly when a use-by date ends.
      - Ask whether the printed day is included.
      - The whole of that day counts, but no more.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: At 9 am on a summer day, you find chilled desserts that a driver left outside at an unknown time. They are sealed, in date and at 17°C. What should you do?
    options:
      - text: Chill them quickly and use them as normal
        feedback: Chilling does not remove bacteria that have already grown.
      - text: Serve them within the next four hours
        feedback: You do not know how long they have already been warm.
      - text: Reject them and record the reason
        right: true
      - text: Freeze them to kill any bacteria
        feedback: Many bacteria survive freezing.
    explanation: The desserts have been in the danger zone for an unknown time. Their date is only valid if they were kept cold.
    hints:
      - Compare the reading with the limit for chilled deliveries.
      - Ask what you do not know about these desserts.
      - Nothing that you do now can make them safe.
  - id: s5
    type: sort
    difficulty: 2
    prompt: May each be served?
    groups:
      'Yes': [Good biscuits just past their best-before, Chilled ham on its use-by date]
      'No':
        - Fish one day past its use-by
        - Cooked rice with no label
        - In-date chicken that is slimy
    explanation: Never serve food that is past its use-by date, of unknown age or spoiled.
    hints:
      - Check the kind of date.
      - Check its condition.
      - Two may be served.
  - id: s6
    type: hazards
    difficulty: 1
    prompt: Find the storage faults.
    backdrop: kitchen
    hazards: [fridge-open, food-with-flies]
    safe: [food-covered, sink, bin, clock]
    explanation: Food must be kept cold and covered.
    hints:
      - Read the temperature.
      - Look for a missing cover.
      - There are two.
  - id: s7
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes?
    text: Em finds some mould on a piece of soft cheese. [She scrapes it off and uses the rest.] She checks the food nearby. [She sends out chilled desserts in an open crate in a warm van.]
    explanation: Throw spoiled food away. Transport food covered and cold.
    hints:
      - Mould spreads unseen.
      - Think about the journey.
      - Checking is good.
  - id: s8
    type: gaps
    difficulty: 2
    prompt: Complete the delivery checks.
    text: Reject chilled food above [8] degrees. Put [chilled and frozen|dry|tinned] food away first. Put the [earliest|latest] date at the front.
    explanation: Keep food cold, and use the oldest first.
    hints:
      - It is the legal limit.
      - What warms up fastest?
      - Use it before it runs out.

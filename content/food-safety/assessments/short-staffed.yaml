type: scenario
title: A short-staffed Sunday
concepts: [hygiene, cross-contamination, cleaning, pests]
minutes: 12
situation: |-
  You are a cook at a pub in Shrewsbury. Eighty people have booked Sunday lunch, and one member of the team is absent.

  Jess arrives to make the desserts. She tells you that she was vomiting last night, but feels fine now.

  Rob cuts raw chicken on a board. He wipes the board and the worktop with a dry cloth. Then he slices tomatoes for a salad on the same board. He says that the worktop looks clean enough for the bread.

  In the storeroom, you see small dark droppings beside a torn bag of stuffing mix.
question: Explain what should happen about each problem before lunch is served. Give your reasons.
rubric:
  - id: jess
    title: Jess
    description: Decides what Jess should do today and afterwards.
    marks: 2
    keyPoints:
      - essential: Jess must tell the manager and go home.
      - She can return after 48 hours with no symptoms.
    mistakes:
      - unsafe: Let Jess work with food today.
        follows: She can still be infectious. Her desserts could make many of the 80 guests ill.
    nextStep: Say whether Jess can work today, and how long the wait is after vomiting.
  - id: salad
    title: The salad
    description: Judges how the salad was made and says what should happen next.
    marks: 2
    keyPoints:
      - essential: Throw away the tomatoes, because bacteria from the raw chicken are on them.
      - Start again with washed hands and a separate clean board and knife.
    mistakes:
      - unsafe: Serve the tomatoes, even after rinsing them.
        follows: Bacteria from the raw chicken stay on them, and a salad is not cooked.
    nextStep: Explain how bacteria reached the tomatoes, and how Rob should make a new salad.
  - id: worktop
    title: The worktop
    description: Responds to Rob's view of the worktop.
    marks: 2
    keyPoints:
      - Clean the worktop first with detergent and a fresh cloth.
      - Then disinfect it and wait for the contact time.
    nextStep: Describe both stages of making a surface safe, in order.
  - id: storeroom
    title: The storeroom
    description: Explains what you found and how to respond.
    marks: 2
    keyPoints:
      - Report the signs of mice to the manager, who should call pest control.
      - Throw away the stuffing mix and clean the area.
    mistakes:
      - unsafe: Use the rest of the stuffing mix.
        follows: Mice leave urine and bacteria that you cannot see. Guests could become ill.
    nextStep: Say who must be told about the droppings, and what happens to the food nearby.
goodAnswer: |-
  Jess must tell the manager and go home, because she could still pass on the illness. She can return after 48 hours with no symptoms.

  The tomatoes must be thrown away, because bacteria from the raw chicken are on them. Rob should start again with washed hands and a separate clean board and knife.

  The worktop must be cleaned first, with detergent and a fresh cloth. Then we disinfect it and wait for the contact time.

  The droppings are signs of mice. I would report them to the manager, who should call pest control. We must throw away the stuffing mix and clean the area.

type: practical
title: Get ready to handle food
concepts: [hygiene, cleaning, cross-contamination]
minutes: 20
task: |-
  Prepare yourself and one worktop as you would at the start of a shift.

  You need soap, washing-up liquid, paper towels and a kitchen disinfectant or sanitiser that is suitable for food surfaces. If you have no such product, practise that stage with plain water and say so. Water does not disinfect.

  Follow the label. Never mix products. Keep faces and names out of your photos.
steps:
  - id: dress
    text: Tie back long hair. Take off your watch and jewellery. Put on a clean apron or top.
    needsEvidence: false
  - id: label
    text: Read your product's label and find its contact time. Take a photo of the label, or of a note that says you used water.
    needsEvidence: true
  - id: clean
    text: Move all food away. Remove crumbs, wash the worktop with warm water and washing-up liquid, and rinse it.
    needsEvidence: false
  - id: disinfect
    text: Apply the product and time its full contact time. Rinse if the label says so.
    needsEvidence: false
  - id: dry
    text: Dry the worktop with a new paper towel. Take a photo of it.
    needsEvidence: true
  - id: separate
    text: Set out two clean boards or plates, well apart. Mark one for raw food and one for ready-to-eat food. Take a photo.
    needsEvidence: true
  - id: hands
    text: Put down your phone. Wash your hands with soap for at least 20 seconds. Dry them and turn off the tap with a paper towel.
    needsEvidence: false
reflectionPrompts:
  - How did you prepare the worktop, and why did the order matter?
  - How did you wash your hands? When would you wash them again during a shift?
  - Why did you set out two boards?
  - What was hardest, and what will you do differently next time?
rubric:
  - id: surface
    title: Preparing the worktop
    description: Describes your method and the reasons for it.
    marks: 2
    keyPoints:
      - Cleaned first, because grease and dirt stop disinfectant from working.
      - Left the disinfectant on for its contact time to kill bacteria.
    mistakes:
      - unsafe: Mix cleaning products to make them stronger.
        follows: Some mixtures give off a poisonous gas.
    nextStep: Explain what each of the two stages does. Give your product's contact time.
  - id: hands
    title: Washing your hands
    description: Describes how and when to wash.
    marks: 2
    keyPoints:
      - Washed with soap and warm water for 20 seconds.
      - Wash again after raw food, the toilet or touching a bin.
    nextStep: Say how long you washed for, and name two moments when you would wash again.
  - id: boards
    title: Setting out equipment
    description: Explains the purpose of your layout.
    marks: 2
    keyPoints:
      - Separate boards stop bacteria spreading from raw food.
      - Ready-to-eat food will not be cooked to kill bacteria.
    mistakes:
      - unsafe: Use one board and wipe it between foods.
        follows: Wiping leaves bacteria from raw food behind. They reach food that will not be cooked.
    nextStep: Explain what a shared board could carry, and why that matters most for ready-to-eat food.
  - id: improve
    title: Learning from the task
    description: Looks honestly at your own work.
    marks: 2
    keyPoints:
      - Names a step that was hard or easy to forget.
      - Gives one change to make next time.
    nextStep: Name one step that you could do better, and say how.
goodAnswer: |-
  I cleaned with hot soapy water first, because grease and dirt stop disinfectant from working. Then I left the disinfectant on for its contact time, so that it could kill bacteria.

  I washed with soap and warm water for 20 seconds. I would wash again after raw food, the toilet or touching a bin.

  Separate boards stop bacteria spreading from raw food. Ready-to-eat food will not be cooked, so nothing would kill the bacteria on it.

  The hardest step was waiting for the contact time, which is easy to forget. Next time, the change I will make is to set a timer.

type: practical
title: Check and organise a fridge
concepts: [storage, temperature]
minutes: 20
task: |-
  Do a caterer's opening check on a fridge at home, and make a record of it.

  Use a fridge thermometer or the fridge's display. If you have neither, write "no thermometer". Do not invent a reading. The numbers on a dial are usually settings, not temperatures.

  Work on one shelf at a time, so that food stays cold. Keep raw meat in its packaging. Ask before you move or throw away another person's food. Keep names and medicines out of your photos.
steps:
  - id: temperature
    text: Wash your hands. Write down the date, the time and the fridge's temperature.
    needsEvidence: false
  - id: before
    text: Take a photo of the shelves before you change anything.
    needsEvidence: true
  - id: dates
    text: Check every date. Remove food that is past its use-by date. Move the earliest dates to the front.
    needsEvidence: false
  - id: label
    text: Cover any open food. Label one item with its name, the date it was opened and the date to use it by.
    needsEvidence: false
  - id: arrange
    text: Put ready-to-eat food high up. Put any raw meat or fish in a covered container at the bottom. Wash your hands, then take a photo.
    needsEvidence: true
  - id: record
    text: Finish your record with what you found and what you did. Take a photo of it.
    needsEvidence: true
reflectionPrompts:
  - What did you find out about the temperature? What should it be, and why?
  - Where does each kind of food belong, and why?
  - How did you use the dates to make decisions?
  - What would you do if a fridge at work read 11°C?
rubric:
  - id: temperature
    title: Temperature
    description: Compares what you found with what is needed.
    marks: 2
    keyPoints:
      - A fridge should be at 5°C or colder.
      - Cold slows the growth of bacteria.
    nextStep: Give the target temperature for a fridge, and say what cold does to bacteria.
  - id: layout
    title: Layout
    description: Explains where food belongs.
    marks: 2
    keyPoints:
      - Raw meat goes at the bottom so that it cannot drip on other food.
      - Ready-to-eat food is covered and kept on higher shelves.
    mistakes:
      - unsafe: Keep raw meat above ready-to-eat food.
        follows: Its juices can drip on food that will not be cooked, and cause food poisoning.
    nextStep: Say where raw and ready-to-eat food belong, and what this prevents.
  - id: dates
    title: Dates
    description: Explains the decisions that you made from labels.
    marks: 2
    keyPoints:
      - Food past its use-by date is unsafe and is thrown away.
      - The earliest dates go at the front, to be used first.
    mistakes:
      - unsafe: Use food after its use-by date if it smells fine.
        follows: The bacteria that cause food poisoning have no smell.
    nextStep: Explain what a use-by date means, and how you rotated the food.
  - id: fault
    title: Responding to a problem
    description: Says what you would do about the reading at work.
    marks: 2
    keyPoints:
      - Tell the manager and record the reading.
      - Check how long the food has been warm, and move it or throw it away.
    nextStep: Say who you would tell, what you would write and how you would decide about the food.
goodAnswer: |-
  My fridge read 7°C, so I set it colder. It should be at 5°C or colder, because cold slows the growth of bacteria.

  Raw meat goes at the bottom, so that it cannot drip on other food. Ready-to-eat food is covered and kept on the higher shelves.

  I threw away some ham that was past its use-by date, because it is unsafe. I moved the earliest dates to the front, to be used first.

  I would tell the manager and record the reading. We would check how long the food had been warm, then move it to a cold fridge or throw it away.

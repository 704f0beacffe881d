type: portfolio
title: Keep a writer's notebook
concepts: [description, narrative]
minutes: 30
task: |-
  Collect material that you could use in the exam. Spend five minutes noticing each of three ordinary places, such as a bus stop, a shop and your own front room.

  For each, note three exact details and one comparison of your own. You can write, type or dictate. Leave out real people's names.

  Then choose one place. Plan a story there in four lines: want, obstacle, choice and change.
evidenceIdeas:
  - A photo or file of your notes.
  - Your four-line story plan.
reflectionPrompts:
  - Which is your best detail, and what mood does it suggest?
  - Which comparison did you make?
  - What is your story plan?
rubric:
  - id: notice
    title: Noticing
    description: Shares what you collected.
    marks: 3
    keyPoints:
      - Gives an exact detail from a real place.
      - Says what mood it suggests.
      - Gives a comparison that is not a cliché.
    nextStep: Give one detail that only a person who was there would know.
  - id: plan
    title: Planning
    description: Turns a place into a small story.
    marks: 2
    keyPoints:
      - The plan has a want and an obstacle.
      - The plan has a choice that changes something.
    nextStep: Give one person something to want, and something in the way.
goodAnswer: |-
  My best detail was a child's glove pushed onto a railing at the bus stop. It suggests a lonely mood. I wrote that it looked like someone still trying to stop the bus.

  In my story, a man wants to catch the bus to an interview. An old woman has dropped her shopping. He chooses to help and misses the bus, but for the first time in months he feels useful.

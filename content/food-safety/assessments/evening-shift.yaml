type: scenario
title: Taking over the evening shift
concepts: [temperature, cooking, cooling, storage]
minutes: 12
situation: |-
  You start work at 5 pm in a hotel kitchen in Carlisle. The day cook, Martin, is about to leave. He says that everything is ready for dinner.

  A deep pan of rice has been on the worktop since noon. Martin plans to reheat it tonight.

  A tray of chicken legs has just come out of the oven. They are well browned. The largest reads 61°C in the centre.

  Freshly made soup went into the heated counter 30 minutes ago. It now reads 56°C.

  A driver is waiting for you to sign for some cream cakes. They are in date, and they are at 14°C.
question: What would you do with each of the four foods? Use temperatures and times to explain your decisions.
rubric:
  - id: rice
    title: The rice
    description: Judges Martin's plan and gives a reason.
    marks: 2
    keyPoints:
      - essential: Throw away the rice, because it has been out for five hours.
      - Bacteria can make a toxin that reheating does not destroy.
    mistakes:
      - unsafe: Reheat the rice and serve it.
        follows: Reheating does not destroy the toxin. Guests could be vomiting within hours.
    nextStep: Work out how long the rice has been out. Explain why reheating cannot make it safe.
  - id: chicken
    title: The chicken
    description: Decides whether it is ready and explains how you know.
    marks: 2
    keyPoints:
      - essential: Cook the chicken for longer and probe it again.
      - The centre must reach 75°C for 30 seconds, or 70°C for 2 minutes.
    mistakes:
      - unsafe: Serve the chicken because it is brown.
        follows: At 61°C, bacteria can survive in the centre and cause serious food poisoning.
    nextStep: Give a safe core temperature and time, and say what to do when a reading is too low.
  - id: soup
    title: The soup
    description: Uses the reading and the time to choose an action.
    marks: 2
    keyPoints:
      - Hot food should be held at 63°C or hotter.
      - It has been under two hours, so reheat the soup until it is steaming hot.
    nextStep: Give the temperature for holding hot food. Then use the two-hour rule to decide what to do.
  - id: delivery
    title: The delivery
    description: Decides what to tell the driver and gives a reason.
    marks: 2
    keyPoints:
      - Reject the cream cakes and record it.
      - Chilled food should arrive at 8°C or colder.
    mistakes:
      - unsafe: Accept the cakes and put them in the fridge.
        follows: Chilling does not kill the bacteria that have already grown in the warm cream.
    nextStep: Compare the reading with the limit for chilled food. Say what you would do and write down.
goodAnswer: |-
  I would throw away the rice, because it has been out for five hours. Bacteria in rice can make a toxin that reheating does not destroy.

  I would cook the chicken for longer and probe it again. The centre must reach 75°C for 30 seconds, or 70°C for 2 minutes.

  Hot food should be held at 63°C or hotter. The soup has been cooler for under two hours, so I would reheat it until it is steaming hot, and check the counter.

  Chilled food should arrive at 8°C or colder. I would reject the cream cakes and record why.

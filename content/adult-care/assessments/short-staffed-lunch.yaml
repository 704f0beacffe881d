type: scenario
title: A busy lunchtime
concepts: [infection, moving-safely, emergencies, food-fluids]
minutes: 12
situation: |-
  You are new at a care home in Gloucester. You have not had moving and handling training.

  At lunch, Mr Abbott's speech suddenly becomes slurred. One side of his mouth has dropped. Your colleague Dean says, “He is tired. The manager is back in an hour.”

  Dean has just helped a resident who has diarrhoea. He rubs gel on his gloves and starts to serve meals.

  Mrs Field's plan says puréed food. Her tray has a sandwich on it.

  Dean then says, “After this, help me lift Miss Grey out of her chair. We can take one arm each. The hoist is too slow.”
question: What do you do first, and how do you deal with each of the other problems? Give your reasons.
rubric:
  - id: abbott
    title: Mr Abbott
    description: Say what may be happening and how you respond.
    marks: 2
    keyPoints:
      - His face and speech are signs of a stroke
      - essential: Call 999 first, without waiting for the manager
    mistakes:
      - unsafe: Let him rest, or wait for the manager.
        follows: Stroke treatment works best at once. An hour of delay could cause lasting disability or death.
    nextStep: Use the FAST check, and say how soon he needs help.
  - id: serving
    title: Serving the meals
    description: Comment on how Dean prepares to serve food.
    marks: 2
    keyPoints:
      - Dean must stop and throw away the used gloves
      - He must wash his hands with soap and water, not gel
    nextStep: Say what happens to used gloves, and what cleans hands after contact with diarrhoea.
  - id: tray
    title: Mrs Field's tray
    description: Say what you do, and why.
    marks: 2
    keyPoints:
      - essential: Replace the sandwich with a puréed meal
      - She could choke or get food in her lungs
    mistakes:
      - unsafe: Give her the sandwich, whole or cut up.
        follows: She could choke, or get a serious chest infection from food in her lungs.
    nextStep: Compare the tray with her plan, and name the harm that could follow.
  - id: move
    title: Miss Grey
    description: Answer Dean's request.
    marks: 2
    keyPoints:
      - Refuse, because lifting by the arms can injure her
      - Trained staff must follow her plan and use the hoist
    mistakes:
      - unsafe: Help Dean to lift her by the arms.
        follows: You could dislocate her shoulder or drop her, and injure your own back.
    nextStep: Say why the lift is unsafe, and who should move her.
goodAnswer: |-
  First I would call 999, without waiting for the manager. Mr Abbott's face and speech are signs of a stroke. I would note the time, and give him nothing to eat or drink.

  I would ask Dean to stop serving and throw away his gloves. He must wash his hands with soap and water, because gel does not kill some germs that cause diarrhoea.

  I would replace Mrs Field's sandwich with a puréed meal. She could choke, or get food in her lungs.

  I would refuse to lift Miss Grey by the arms, because it can injure her. Trained staff must follow her plan and use the hoist.

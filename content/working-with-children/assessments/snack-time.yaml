type: staged
title: An emergency at snack time
concepts: [first-aid/choking, first-aid/cpr, first-aid/anaphylaxis]
minutes: 5
situation: You are sitting with the children at snack time. The first aider is across the room, helping another child.
stages:
  - id: silent
    text: Mabel is 10 months old. She turns red, and cannot cry or cough. You shout for help.
    choices:
      - best: Lay her face down and give back blows.
        follows: You support her head and give five. It is still stuck.
        next: thrusts
      - unsafe: Feel in her throat with your finger for the food.
        follows: You push it deeper. She goes limp.
        next: limp
  - id: thrusts
    text: A colleague is calling 999. Mabel is still awake and silent.
    choices:
      - best: Turn her over and give chest thrusts.
        follows: The food comes out, and she cries. The crew take her to be checked.
        next: wheeze
      - unsafe: Give abdominal thrusts, as you would for an adult.
        follows: They can badly injure a baby. The food stays stuck, and she goes limp.
        next: limp
  - id: limp
    text: Mabel is unresponsive and not breathing. The 999 call is on speaker.
    next: wheeze
    choices:
      - best: Give 5 rescue breaths, then compressions.
        follows: The first aider joins you. Mabel starts to breathe as the crew arrive.
      - unsafe: Hold her on her side, and wait for the ambulance to come.
        follows: She has no oxygen. The first aider takes over and starts CPR.
  - id: wheeze
    text: A month later, Idris, aged 4, wheezes and goes floppy after a snack. He has a milk allergy and two auto-injectors.
    next: after
    choices:
      - best: Keep him down. Get his injector used and 999 called.
        follows: The first aider gives it in his outer thigh. You note the time.
      - unsafe: Walk him to the office, and phone his parents for their advice.
        follows: He collapses on the way. The first aider gives adrenaline and calls 999.
  - id: after
    text: Five minutes later, Idris is no better.
    choices:
      - best: Say that the second injector is due.
        follows: His breathing eases. Afterwards, the setting finds out how milk reached his plate.
      - unsafe: Wait for the crew, as one dose is the limit for a child.
        follows: A second dose is needed after 5 minutes. He gets worse.

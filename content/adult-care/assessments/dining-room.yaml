type: staged
title: An emergency in the dining room
concepts: [first-aid/choking, first-aid/cpr, first-aid/sudden-illness]
minutes: 6
situation: You work in a care home in Derby. It is lunchtime. Mr Boyle uses a wheelchair. He has no DNACPR decision.
stages:
  - id: silent
    text: Mr Boyle stops eating. His mouth is open, but he makes no sound. You shout for help.
    diagram:
      kind: scene
      title: The dining room
      backdrop: home
      things: [wheelchair, carer, clock, defibrillator]
    choices:
      - best: Brakes on, lean him forward, give back blows.
        follows: You give five, checking after each. It is still stuck.
        next: thrusts
      - unsafe: Wheel him to his room, so that he has some privacy.
        follows: He has no air. In the corridor, he slumps forward.
        next: floor
      - unsafe: Hold a drink to his lips.
        follows: It cannot pass. He slumps forward.
        next: floor
  - id: thrusts
    text: A colleague is calling 999. Mr Boyle is still awake.
    next: floor
    choices:
      - best: Give up to 5 abdominal thrusts, then repeat both.
        follows: You keep going, but it does not clear. He goes limp.
      - unsafe: Stop, because he is too frail for thrusts, and wait for the crew.
        follows: Without air he will die. He goes limp.
  - id: floor
    text: Mr Boyle is unresponsive and not breathing. The 999 call is on speaker. Two colleagues are with you.
    next: aed
    choices:
      - best: Lower him to the floor and start CPR.
        follows: You press hard and fast. A colleague runs for the AED.
      - unsafe: Feel down his throat until you find the food.
        follows: You push it deeper. The call handler tells you to start CPR.
  - id: aed
    text: You feel a rib crack. The AED is on its way.
    next: later
    choices:
      - best: Keep pressing 5 to 6 cm deep.
        follows: The food comes up into his mouth, and you remove it. He is breathing when the crew arrive.
      - unsafe: Press lightly, so that you do no more damage.
        follows: Light presses move no blood. A colleague takes over.
  - id: later
    text: A week later, he is back, with a chest infection. This evening he is newly confused and breathing very fast.
    choices:
      - best: Call 999 and ask, “Could it be sepsis?”
        follows: He is treated within the hour. You tell your senior, and record the times.
      - unsafe: Write it down for the GP, who visits in the morning.
        follows: Sepsis can kill overnight.

type: staged
title: Opening the café
concepts: [hygiene, cross-contamination, cleaning, pests]
minutes: 5
situation: You open a café kitchen in Preston at 7 am. Your manager can be reached by phone.
stages:
  - id: store
    text: You find droppings on a shelf, and a hole in a bag of flour.
    diagram:
      kind: scene
      title: The kitchen at 7 am
      backdrop: kitchen
      things: [bin-overflowing, food-covered, sink, fridge, clock]
    choices:
      - best: Stop, and phone the manager.
        follows: The café stays shut until a pest controller has been and everything is disinfected.
        next: sick
      - unsafe: Sweep up, and use the flour from the top of the bag.
        follows: Mice have been in that flour. A colleague sees the hole.
        next: caught
  - id: caught
    text: Scones made from the flour are in the oven.
    next: sick
    choices:
      - best: Throw them away, and tell the manager.
        follows: She closes the café until the mice are dealt with.
      - unsafe: Sell them, since the oven will have killed any germs.
        follows: Baking does not remove droppings or hair. It is an offence to sell them.
  - id: sick
    text: A week later, Dan arrives for work. He says, “I was sick last night, but I am fine now.”
    next: bench
    choices:
      - best: Ask him to stay out and phone the manager.
        follows: He returns 48 hours after his last symptom.
      - unsafe: Give him gloves, and put him on the washing-up instead.
        follows: He still touches plates and taps. Several customers become ill.
  - id: bench
    text: You have cut raw chicken on a red board. You need the same worktop for sandwiches.
    next: salad
    choices:
      - best: Clean it, then disinfect for the contact time.
        follows: You also change your apron and wash your hands.
      - unsafe: Give it one quick spray, and wipe it dry with the same cloth.
        follows: The bacteria are spread across the worktop.
  - id: salad
    text: A new helper has put lettuce down beside some raw meat.
    diagram:
      kind: pictures
      title: On the board
      things: [raw-meat-with-salad]
    choices:
      - best: Throw the lettuce away, and explain why.
        follows: She now knows which board to use.
      - unsafe: Rinse the lettuce and use it.
        follows: Rinsing does not remove all the bacteria, and it will not be cooked.

type: staged
title: The plasterboard delivery
concepts: [manual-handling/handling-law, manual-handling/lifting, manual-handling/aids]
minutes: 5
situation: Thirty sheets of plasterboard and some bags of plaster must go from the gate to plot 9.
stages:
  - id: plan
    text: The telehandler and its driver will be free in ten minutes. Your workmate, Baz, wants to start carrying now.
    diagram:
      kind: scene
      title: The unloading area
      backdrop: site
      things: [boxes, forklift, worker]
    choices:
      - best: Wait for the machine to take them.
        follows: You clear a space while you wait. Thirty long carries are avoided.
        next: team
      - wrong: Start carrying them across the site by hand.
        follows: The sheets are heavy, and the wind is rising.
        next: wind
      - unsafe: Borrow the machine and drive it yourself.
        follows: You are not trained. The manager stops you, and Baz starts carrying.
        next: wind
  - id: wind
    text: A gust catches a sheet and spins Baz round.
    next: team
    choices:
      - best: Stop, and ask for the machine.
        follows: The rest of the load is set down by the door.
      - unsafe: Carry on, with the sheets held above your heads.
        follows: The next gust pulls you both over.
  - id: team
    text: The sheets must now go through the door. Each one needs two people.
    next: bags
    choices:
      - best: Clear the route, and agree who gives the signals.
        follows: You lift, walk and lower together.
      - wrong: Take one each, to get it done in half the time.
        follows: You cannot see your feet, and you twist in the doorway.
  - id: bags
    text: The wheelbarrow for the bags has a flat tyre.
    next: twinge
    choices:
      - best: Report it, and fetch another.
        follows: The second barrow runs easily.
      - wrong: Use it anyway, and push harder.
        follows: It takes far more force, and it tips at the step.
  - id: twinge
    text: As you lift the last bag, you feel a sharp pain in your back.
    choices:
      - best: Put it down, and tell your supervisor.
        follows: It is recorded, and you get lighter work while it settles.
      - wrong: Say nothing, and keep working until it eases.
        follows: By Friday you can hardly bend.

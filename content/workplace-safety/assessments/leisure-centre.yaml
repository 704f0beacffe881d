type: staged
title: A late shift at the leisure centre
concepts: [substances, health]
minutes: 6
situation: You work at a leisure centre in Bolton. Tonight you clean the changing rooms, and then cover reception.
stages:
  - id: mix
    text: Jay has poured descaler on the shower floor. He picks up the bleach and says, "This will make it work faster."
    diagram:
      kind: pictures
      title: By the showers
      things: [chemicals, wet-floor-sign, sink]
    choices:
      - best: Stop him, and follow the descaler's label.
        follows: You leave it for the stated time and rinse. It works.
        next: bottle
      - unsafe: Let him try it, as long as you both wear gloves.
        follows: A sharp, choking gas rises from the floor.
        next: gas
  - id: gas
    text: Your eyes sting, and Jay is coughing hard.
    next: bottle
    choices:
      - best: Get out, keep others out and call for help.
        follows: Jay gets medical help in the fresh air. The room is closed.
      - unsafe: Hold your breath, and stay to rinse it all away.
        follows: You breathe in more gas. The manager has to pull you both out.
  - id: bottle
    text: Later, you find a sports bottle of blue liquid on the cleaning trolley. It has no label.
    next: desk
    choices:
      - best: Lock it away, and tell the manager.
        follows: It was floor cleaner. A child could have drunk it.
      - unsafe: Taste a drop, to see if it is a drink.
        follows: It burns your tongue.
      - wrong: Put it in the lost property box at reception.
        follows: Someone may now take it for a drink.
  - id: desk
    text: At reception, the screen is very low and your feet do not reach the floor. You will be here for three hours.
    next: angry
    choices:
      - best: Adjust the chair and screen, and use the footrest.
        follows: It takes a minute. You also stand up between customers.
      - wrong: Leave it all as it is, because this is not your own desk.
        follows: Your neck aches within the hour.
  - id: angry
    text: A man is told that the pool has closed. He leans over the desk and threatens you.
    diagram:
      kind: scene
      title: Reception
      backdrop: shop
      things: [till, visitor-no-pass, exit, clock]
    choices:
      - best: Step back, call for help and report it afterwards.
        follows: He leaves. The centre puts two people on late shifts.
      - fair: Stay calm until he leaves, and then try to forget about it.
        follows: You are safe, but nothing changes for the next person.
      - unsafe: Go round the desk and push him out.
        follows: You have lost your barrier, and he hits out.

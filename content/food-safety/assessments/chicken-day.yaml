type: staged
title: From delivery to dinner
concepts: [temperature, cooking, cooling, storage]
minutes: 5
situation: You work in a canteen in Norwich. Today's main dish is chicken curry.
stages:
  - id: van
    text: The chilled chicken arrives. Your probe reads 12°C. The driver is in a hurry.
    next: fridge
    choices:
      - best: Reject it, record it and tell the manager.
        follows: A fresh delivery comes at 3°C.
      - unsafe: Accept it, and put it in the coldest part of the fridge.
        follows: You do not know how long it was warm. The manager has to throw it away.
  - id: fridge
    text: The food in one fridge is at 7°C.
    next: cook
    diagram:
      kind: scene
      title: The morning check
      backdrop: kitchen
      things: [cook, food-covered, sink, clock]
    choices:
      - best: Set it colder, report it and check again soon.
        follows: It was legal, but above the aim of 5°C. An hour later, it is 4°C.
      - fair: Record it, and do nothing, as it is under 8°C.
        follows: It is legal now, but there is almost no margin.
      - wrong: Throw away everything in it.
        follows: The food was within the legal limit, and is wasted.
  - id: cook
    text: The curry is bubbling at the edge. The largest piece of chicken reads 62°C.
    choices:
      - best: Stir, keep cooking and probe again.
        follows: It reaches 78°C. You hold it above 63°C for service.
        next: cool
      - unsafe: Move it to the hot counter, where it can finish cooking.
        follows: The counter does not cook food.
        next: pink
  - id: pink
    text: A customer brings back pink chicken.
    next: cool
    choices:
      - best: Stop serving it, and tell the manager.
        follows: That batch is thrown away, and a new one is cooked properly.
      - unsafe: Replace that one plate.
        follows: The rest of the batch is undercooked too.
  - id: cool
    text: A spare pan of freshly cooked curry is for tomorrow.
    choices:
      - best: Cool it in shallow trays, then chill it.
        follows: It is labelled and in the fridge within 90 minutes.
      - unsafe: Leave it out overnight with a lid on, and boil it tomorrow.
        follows: Bacteria grow all night. Boiling may not destroy their toxins.

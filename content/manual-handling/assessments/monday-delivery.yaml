type: staged
title: The Monday delivery
concepts: [injuries, handling-law, assess-a-lift]
minutes: 6
situation: You work at a garden centre near Stoke. Forty bags of compost have arrived on a pallet. Each bag weighs 20 kg.
stages:
  - id: drop
    text: The driver has a forklift. He asks, "Shall I leave it here at the gate?" The display is 60 metres away.
    diagram:
      kind: scene
      title: The delivery bay
      backdrop: warehouse
      things: [forklift, boxes, worker, clock]
    choices:
      - best: Ask him to put the pallet by the display.
        follows: It takes him two minutes. You have avoided forty long carries.
        next: route
      - wrong: Say yes, because each bag is under 25 kg.
        follows: That figure is not a safe limit. Now 800 kg is in the wrong place.
        next: gate
  - id: gate
    text: The driver has gone. The pallet is at the gate, and the centre opens soon.
    next: route
    choices:
      - best: Tell your supervisor, and fetch a trolley.
        follows: She finds someone to share the job. The wheels will take the weight.
      - unsafe: Carry two bags at a time, to halve the trips.
        follows: That is 40 kg on one shoulder. You feel a sharp pull on the third trip.
      - fair: Carry one bag at a time, and take some rests.
        follows: Rests help, but this is still forty long carries that a trolley could do.
  - id: route
    text: The bags must now go onto a stand. You look at the space where you will work.
    next: colleague
    diagram:
      kind: scene
      title: Beside the display
      backdrop: shop
      things: [spill, cable-trailing, plant, till, boxes]
    choices:
      - best: Dry the floor and move the cable before you lift.
        follows: You can now keep a stable footing.
      - wrong: Remember where the hazards are, and step round them.
        follows: A bag hides your feet. You skid, and only just stay up.
      - fair: Put out a wet floor sign, and then start.
        follows: Customers are warned, but you are still lifting on a wet floor.
  - id: colleague
    text: Gita comes to help. She says quietly that she had a hernia operation last month. She has not told the supervisor.
    next: ache
    choices:
      - best: Ask her not to lift, and to tell the supervisor.
        follows: The supervisor gives her the pricing to do, and sends someone else.
      - unsafe: Let her lift, as long as she bends her knees properly.
        follows: Technique cannot make this safe for her. She has to stop, in pain.
      - fair: Do her share yourself, and keep it secret.
        follows: She is safe today. Tomorrow she may be given another heavy job.
  - id: ache
    text: Three weeks later, your back aches after every delivery. It eases on your days off.
    choices:
      - best: Tell your supervisor now.
        follows: She reviews the task. Bags are now sold straight from the pallet.
      - wrong: Take painkillers on delivery days.
        follows: The warning is hidden, and the harm keeps building up.
      - wrong: Wait, because there was no accident.
        follows: Many handling injuries build up with no accident at all.

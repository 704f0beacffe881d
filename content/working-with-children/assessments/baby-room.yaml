type: staged
title: An afternoon in the baby room
concepts: [safe-setting, care-routines, mealtimes]
minutes: 6
situation: You and Dawn are caring for six children under 2. Dawn is the paediatric first aider.
stages:
  - id: mug
    text: A visitor has left a hot drink on a low table. A toddler is heading for it.
    next: lunch
    diagram:
      kind: scene
      title: The baby room
      backdrop: nursery
      things: [hot-drink, child, toy-box, smoke-alarm, sink]
    choices:
      - best: Move it out of reach now.
        follows: You then remind the visitor, and tell the manager.
      - unsafe: Call across the room, “Hot! Do not touch!”
        follows: He is too young to stop. Dawn catches the mug just in time.
  - id: lunch
    text: Lunch arrives. Dawn says, “You start. I am going on my break.”
    choices:
      - best: Ask her to stay until cover comes.
        follows: She stays. Six babies need two adults, and meals need a first aider.
        next: grapes
      - unsafe: Agree, because it is only for ten minutes.
        follows: You are alone with six babies, and nobody in the room is trained for choking.
        next: alone
  - id: alone
    text: The babies are hungry. The food is on the trolley.
    next: grapes
    choices:
      - best: Call for help before serving.
        follows: The manager sends Dawn back, and arranges proper cover.
      - unsafe: Serve it, and go to find someone.
        follows: Six babies are eating with nobody watching. The manager runs in.
  - id: grapes
    text: One lunch box from home has whole grapes in it.
    next: sleep
    choices:
      - best: Quarter them lengthways.
        follows: You sit facing the children. Later you explain it to the parent.
      - unsafe: Serve them whole, since the parent packed them.
        follows: A whole grape can plug a child's airway. Dawn takes them away.
  - id: sleep
    text: After lunch, a baby of 7 months falls asleep in a bouncy chair.
    next: door
    choices:
      - best: Lay her on her back in a clear cot.
        follows: You check her often, and record each check.
      - unsafe: Leave her there, and tuck a soft cushion by her head.
        follows: Her chin drops and her face is against the cushion. Dawn moves her.
  - id: door
    text: A woman you do not know says, “I am Ben's aunt. His mum is stuck at work.” She is not on his list.
    choices:
      - best: Keep Ben, and phone his mum.
        follows: His mum confirms it, and thanks you for checking.
      - unsafe: Hand him over, because he smiles at her.
        follows: You have let a child go with someone whom no parent has named.

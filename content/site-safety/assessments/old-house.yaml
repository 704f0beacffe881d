type: staged
title: Stripping out an old house
concepts: [dust, asbestos, site-health]
minutes: 6
situation: You are helping to refit a house in Coventry. It was built in 1962.
stages:
  - id: board
    text: You are about to pull out a cupboard. It is lined with a grey board that was not mentioned in your briefing.
    choices:
      - best: Leave it, and ask what the asbestos survey says.
        follows: The survey missed it. The room is closed, and a test finds asbestos.
        next: floor
      - unsafe: Break it out, because it does not look like asbestos.
        follows: It snaps, and dust covers your sleeves. A joiner shouts, "That could be asbestos!"
        next: dusty
  - id: dusty
    text: There are broken pieces on the floor, and dust on your clothes.
    next: floor
    choices:
      - best: Stop, keep others out and call for help.
        follows: Trained people help you out of your clothes. The room is sealed.
      - unsafe: Brush yourself down, and bag up the pieces.
        follows: You spread the fibres through the house.
  - id: floor
    text: Next day you work in the new extension, which has no asbestos. Its floor is thick with concrete dust.
    next: mask
    diagram:
      kind: scene
      title: The extension
      backdrop: site
      things: [worker, boxes, sign-eyes, sign-ears]
    choices:
      - best: Use the M class vacuum.
        follows: The air stays clear.
      - wrong: Sweep it quickly with the door open.
        follows: Fine silica dust hangs in the air for hours.
  - id: mask
    text: You are asked to help beside a saw that cuts slabs with water. You are handed a make of mask that you have not been tested for.
    next: fingers
    choices:
      - best: Ask for the make that you were fit tested for.
        follows: It seals properly. You put on ear and eye protection too.
      - wrong: Wear it, and pull the straps as tight as they go.
        follows: Tight straps do not prove a seal.
      - unsafe: Go without, as the saw has water.
        follows: Water does not catch all of the dust.
  - id: fingers
    text: At break, Col says that his fingers go white and numb after using the breaker. He seems worried.
    choices:
      - best: Listen, and urge him to report it today.
        follows: He gets a health check, and is moved off the breaker.
      - wrong: Tell him that thicker gloves will sort it out.
        follows: Gloves do not stop vibration. The damage goes on.
      - wrong: Say that everyone gets used to it.
        follows: The damage becomes permanent.

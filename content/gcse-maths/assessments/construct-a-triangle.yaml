type: practical
title: Construct and bisect a triangle
concepts: [ constructions, shape-properties ]
minutes: 25
task: The exam asks you to construct on paper, so practise it here. You need paper, a pencil, a ruler, compasses and a protractor. If compasses are hard to hold, use a strip of card with two holes and two pencils. Leave all your arcs showing.
steps:
  - id: triangle
    text: Construct triangle ABC, with AB = 10 cm, AC = 8 cm and BC = 7 cm.
    needsEvidence: true
  - id: side
    text: Construct the perpendicular bisector of AB.
    needsEvidence: true
  - id: angle
    text: Construct the bisector of the angle at A.
    needsEvidence: true
  - id: region
    text: Shade the part of the triangle that is nearer to A than to B, and also nearer to AB than to AC.
    needsEvidence: true
  - id: check
    text: Measure both halves of AB, and both halves of the angle at A.
    needsEvidence: false
reflectionPrompts:
  - How did you find the corner C?
  - How did you construct each bisector?
  - What did your measurements show?
rubric:
  - id: triangle
    title: The triangle
    description: Explains how you placed the third corner.
    marks: 2
    keyPoints:
      - Draws an arc of 8 cm from A and an arc of 7 cm from B
      - Puts C where the arcs cross
    nextStep: Say where you put the compass point, and how wide you set it.
  - id: bisectors
    title: The bisectors
    description: Describes both constructions.
    marks: 2
    keyPoints:
      - Joins the crossings of equal arcs from A and B
      - Marks both arms of the angle, then draws equal arcs from those marks
    nextStep: Give the steps for each bisector in order.
  - id: check
    title: Checking
    description: Reports what you measured.
    marks: 2
    keyPoints:
      - Each half of AB is about 5 cm
      - The two halves of the angle are about equal
    nextStep: Give your measurements, and say how close they are.
goodAnswer: |-
  I drew an arc of 8 cm from A and an arc of 7 cm from B. I put C where the arcs cross.

  For the side, I drew equal arcs from A and B and joined the two crossings. For the angle, I marked both arms with one arc. Then I drew equal arcs from those marks, and joined their crossing to A.

  Each half of AB was about 5 cm. The two halves of the angle were about equal, at 22° each.

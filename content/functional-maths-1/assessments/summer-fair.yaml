type: staged
title: Set out a summer fair
concepts: [shapes-angles, solids, maps]
minutes: 7
situation: You are setting out a school field for a fair. You have a plan, a tape and a compass.
stages:
  - id: tent
    text: You must mark out the longer side of the tent.
    ask: How long do you make it?
    next: way
    diagram:
      kind: map
      title: The field
      across: 10
      up: 6
      scale: 2 m
      north: true
      areas: [{ label: Tent, x: 1, y: 2, width: 6, height: 3 }]
    choices:
      - wrong: 3 m
        follows: You divided by the scale. The tent is far longer than your marks.
        next: again
      - wrong: 6 m
        follows: That is the number of squares. The tent is far longer than your marks.
        next: again
      - best: 12 m
        follows: It is 6 squares long, and each square is 2 m. The tent fits.
  - id: again
    text: You look at the scale again. One square stands for 2 m. The shorter side of the tent is 3 squares.
    ask: How long is that side?
    next: way
    choices:
      - wrong: 1.5 m
        follows: The real tent is larger than the plan, so multiply. A helper marks out 12 m by 6 m.
      - best: 6 m
        follows: Yes. Three lots of 2 m make 6 m. You mark out 12 m by 6 m.
  - id: way
    text: A sign points north. It should point to the car park, which is to the west.
    ask: How far do you turn it clockwise?
    next: sand
    choices:
      - wrong: 90°
        follows: It now points east. Drivers go the wrong way.
      - wrong: 180°
        follows: It now points south. Drivers go the wrong way.
      - best: 270°
        follows: It passes east and south. Three quarter turns bring it to west.
  - id: sand
    text: A sandpit is 3 m long, 2 m wide and 0.5 m deep.
    ask: How much sand fills it?
    diagram: { kind: shape, title: The sandpit, shape: cuboid, width: 3, depth: 2, height: 0.5, unit: m }
    choices:
      - best: 3 m³
        follows: 3 × 2 is 6, and half of that is 3. The sand just fills it.
      - wrong: 5.5 m³
        follows: That adds the lengths. A large heap is left over.
      - wrong: 6 m³
        follows: That would fill a pit 1 m deep. Half of the sand is left over.

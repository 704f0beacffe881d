type: staged
title: A new floor for the staff room
concepts: [metric-units, time, perimeter-area]
minutes: 7
situation: Your manager asks you to order a new floor for the staff room, and to book the fitter.
stages:
  - id: units
    text: The room is 5 m long. Your tape shows that it is 400 cm wide. The order form asks for metres.
    ask: What width do you write?
    next: area
    choices:
      - wrong: 0.4 m
        follows: The supplier rings to ask if it is a shelf. You correct it to 4 m.
      - best: 4 m
        follows: There are 100 cm in a metre. The form is right.
      - wrong: 40 m
        follows: The supplier rings to ask if it is a sports hall. You correct it to 4 m.
  - id: area
    text: The form asks how much flooring you need.
    ask: What do you order?
    next: edge
    diagram: { kind: shape, title: The staff room, shape: rectangle, width: 5, height: 4, unit: m }
    choices:
      - wrong: 9 m²
        follows: That adds two sides. The supplier asks you to check.
        next: squares
      - wrong: 18 m²
        follows: That is the distance round the edge. The supplier asks you to check.
        next: squares
      - best: 20 m²
        follows: There are 4 rows of 5 square metres. That covers the floor.
  - id: squares
    text: The supplier sends a drawing of the floor in square metres.
    ask: Which sum counts the squares?
    next: edge
    diagram: { kind: map, title: The floor, across: 5, up: 4, scale: 1 m, areas: [{ label: Floor, x: 0, y: 0, width: 5, height: 4 }] }
    choices:
      - wrong: 5 + 4 + 5 + 4
        follows: That goes round the edge. Four rows of five make 20 m². The supplier changes the order.
      - best: 5 × 4
        follows: Yes. Four rows of five make 20 m². You change the order.
  - id: edge
    text: Edging strip goes round the room, which is 5 m by 4 m. The doorway is 1 m wide and needs none.
    ask: How much strip do you need?
    next: time
    choices:
      - wrong: 8 m
        follows: That covers only two walls. The fitter has to go for more.
      - best: 17 m
        follows: The perimeter is 18 m. You take off 1 m for the door.
      - fair: 18 m
        follows: That is enough, but 1 m is wasted at the door.
  - id: time
    text: The job takes 2.5 hours. The room must be ready at 13:15.
    ask: What is the latest time that the fitter can start?
    choices:
      - fair: 10:25
        follows: The room is ready early. 2.5 hours is 2 hours 30 minutes, not 2 hours 50 minutes.
      - best: 10:45
        follows: Two hours back is 11:15. Half an hour more is 10:45.
      - wrong: 11:10
        follows: 2.5 hours is 2 hours 30 minutes. The room is not ready until 13:40.

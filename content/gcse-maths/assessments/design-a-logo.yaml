type: staged
title: Lay out a shop sign
concepts: [ reflect-rotate, translate-enlarge, vectors, similar-shapes ]
minutes: 7
situation: You work for a sign maker. You are setting out a logo in a drawing program.
stages:
  - id: flip
    text: You have drawn shape A. You need shape B.
    ask: Which command do you use?
    next: move
    diagram:
      kind: plot
      title: The logo
      x: [ -5, 5 ]
      y: [ -1, 5 ]
      shapes: [ { corners: '(1,1) (4,1) (1,3)', label: A, image: { reflect: x=0, label: B } } ]
    choices:
      - best: Reflect in the y-axis
        follows: Each corner lands the same distance on the other side.
      - wrong: Reflect in the x-axis
        follows: The copy appears underneath. The mirror should be the y-axis.
      - wrong: Translate 5 to the left
        follows: The copy points the wrong way. It needs a reflection in the y-axis.
  - id: move
    text: You move the logo 4 right and 1 up. Then you move it 1 left and 3 down.
    ask: Which single move does the same?
    next: size
    choices:
      - best: 3 right and 2 down
        follows: Add the two vectors.
      - wrong: 5 right and 4 up
        follows: Left and down are negative. The total is 3 right and 2 down.
  - id: size
    text: The design is 20 cm wide and 8 cm high. The real sign will be 100 cm wide.
    ask: How high should it be?
    choices:
      - best: 40 cm
        follows: The scale factor is 5. The sign keeps its shape.
      - wrong: 88 cm
        follows: The proof looks badly stretched.
        next: factor
  - id: factor
    text: Your manager says, "Find what the width was multiplied by."
    ask: Which sum gives the height?
    choices:
      - best: 8 × 5
        follows: The sign should be 40 cm high.
      - wrong: 8 + 80
        follows: Adding changes the shape. Multiply by 5 to get 40 cm.

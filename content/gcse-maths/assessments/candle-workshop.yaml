type: staged
title: Cost a batch of candles
concepts: [ functional-maths/volume, curved-solids, compound-units, circles-sectors ]
minutes: 7
situation: You make candles to sell. You are working out the materials for a new design.
stages:
  - id: cone
    text: A cylinder mould holds 600 cm³. Your new cone mould has the same base and height.
    ask: How much does the cone hold?
    next: mass
    choices:
      - best: 200 cm³
        follows: A cone is a third of its cylinder.
      - wrong: 300 cm³
        follows: You test it with water, and it overflows.
        next: third
      - wrong: 1,800 cm³
        follows: You test it with water, and most of it spills.
        next: third
  - id: third
    text: You find that three full cones of water fill the cylinder.
    ask: Which sum gives the cone's volume?
    next: mass
    choices:
      - best: 600 ÷ 3
        follows: It holds 200 cm³.
      - wrong: 600 × 3
        follows: The cone is the smaller one. Divide to get 200 cm³.
  - id: mass
    text: The wax has a density of 0.9 g/cm³. You will make 10 candles of 200 cm³.
    ask: How much wax do you need?
    next: wrap
    choices:
      - best: 1.8 kg
        follows: 2,000 × 0.9 is 1,800 g.
      - wrong: 2.22 kg
        follows: That divides by the density. Multiply to get 1.8 kg.
      - wrong: 18 kg
        follows: A kilogram is 1,000 g. You need 1.8 kg.
  - id: wrap
    text: You need 1,500 cm² of wrapping paper. You have half a square metre.
    ask: Is that enough area?
    choices:
      - best: Yes, it is 5,000 cm²
        follows: One square metre is 10,000 cm².
      - wrong: No, it is only 50 cm²
        follows: Convert both directions. Half a square metre is 5,000 cm².

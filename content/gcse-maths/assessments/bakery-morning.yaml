type: staged
title: A morning in the bakery
concepts: [ functional-maths/fractions, multiply-fractions, functional-maths/decimals ]
minutes: 7
situation: You are on the early shift at a bakery. Today's orders do not match the usual batch sizes.
stages:
  - id: half
    text: A full batch uses 3/4 kg of butter. You need half of a batch.
    ask: How much butter do you weigh?
    next: portions
    choices:
      - best: 3/8 kg
        follows: Half of three quarters is three eighths.
      - wrong: 1/4 kg
        follows: That takes away half a kilogram. Half of the amount is 3/8 kg.
      - wrong: 1 1/2 kg
        follows: That is a double batch. Multiply by 1/2 to get 3/8 kg.
  - id: portions
    text: You have 6 kg of dough. Each loaf takes 3/4 kg.
    ask: How many tins do you prepare?
    next: scales
    choices:
      - best: '8'
        follows: 6 × 4/3 is 8. All of the dough is used.
      - wrong: '4'
        follows: Half of the dough is left over. The baker comes to help.
        next: count
      - wrong: '24'
        follows: That would give each tin only 1/4 kg. The baker comes to help.
        next: count
  - id: count
    text: The baker says, "6 kg is 24 quarters. Each loaf needs 3 of them."
    ask: Which sum gives the loaves?
    next: scales
    choices:
      - best: 24 ÷ 3
        follows: That makes 8 loaves.
      - wrong: 24 × 3
        follows: You need groups of 3, so divide. There are 8 loaves.
  - id: scales
    text: You now need 3/8 kg of sugar. The scales show kilograms as decimals.
    ask: What should they read?
    choices:
      - best: '0.375'
        follows: 3 ÷ 8 is 0.375.
      - wrong: '3.800'
        follows: The fraction line means divide. 3 ÷ 8 is 0.375.
      - wrong: '2.667'
        follows: That is 8 ÷ 3. Divide the top by the bottom to get 0.375.

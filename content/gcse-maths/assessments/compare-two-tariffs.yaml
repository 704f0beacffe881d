type: portfolio
title: Compare two prices with a graph
concepts: [ straight-lines, gradient, real-graphs ]
minutes: 30
task: |-
  Find two ways to pay for the same thing, such as a gym, a taxi or tool hire. At least one should have a fixed charge. You can use advertised prices, or make up realistic ones.

  Write an equation for each. Draw both lines on one graph, and decide when each is cheaper.
evidenceIdeas:
  - A note of the two prices
  - Your equations and tables of values
  - A photo of your graph
reflectionPrompts:
  - What are your two equations, and what do the letters stand for?
  - What do the gradients and intercepts mean?
  - When is each choice cheaper?
rubric:
  - id: equations
    title: The equations
    description: Turns both prices into algebra.
    marks: 2
    keyPoints:
      - Gives an equation for each price
      - Says what the letters stand for
    nextStep: Write each price in the form y = mx + c.
  - id: meaning
    title: Reading the graph
    description: Explains the features of the lines.
    marks: 2
    keyPoints:
      - The gradient is the cost of each extra use
      - The intercept is the fixed charge
    nextStep: Say what the steepness and the starting point show.
  - id: decision
    title: Your decision
    description: Uses the graph to choose.
    marks: 2
    keyPoints:
      - Says where the lines cross, or that they do not
      - Says when each choice is cheaper
    nextStep: Look at which line is lower in each part of the graph.
goodAnswer: |-
  The equation for paying each time at my pool is y = 6x. For members it is y = 2x + 20. The letter x stands for swims in a month, and y is the cost in pounds.

  The gradient is the cost of each extra swim, £6 or £2. The intercept is the fixed charge, which is £20 for members.

  The lines cross at 5 swims, where both cost £30. Paying each time is cheaper for fewer swims. Membership is cheaper for more.

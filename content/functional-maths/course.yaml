title: Functional Skills Maths
description: Learn the Level 2 maths that adults use at work and at home, from fractions and money to measures and data. Every method comes with a picture and small steps, with and without a calculator.
level: 2
sector: 2
names: [functional skills maths, functional maths]
serves:
  - qualifications:
      - Functional Skills Math(s|ematics)
    kinds: [Functional Skills]
    covers: all
modules:
  - id: number
    title: Everyday numbers
    requires: []
    concepts:
      - negative-numbers
      - estimating
      - decimals
      - formulae
    assessments:
      - check-an-invoice
      - estimate-a-shop

  - id: parts
    title: Fractions, percentages and ratio
    requires:
      - number
    concepts:
      - fractions
      - percentages
      - percentage-change
      - ratio
    assessments:
      - plan-a-lunch
      - scale-a-drink

  - id: money-measures
    title: Money and measures
    requires:
      - parts
    concepts:
      - money
      - units
      - measures
    assessments:
      - price-a-delivery
      - make-a-budget

  - id: shape
    title: Shape and space
    requires:
      - parts
    concepts:
      - area
      - volume
      - scale
      - coordinates-angles
    assessments:
      - order-for-a-garden
      - draw-a-room

  - id: data
    title: Data and chance
    requires:
      - parts
    concepts:
      - averages
      - probability
      - charts
    assessments:
      - compare-suppliers
      - investigate-data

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
sources:
  - { title: 'Subject content, Functional Skills: mathematics', publisher: Department for Education }
  - { title: Functional Skills Mathematics Conditions and Requirements, publisher: Ofqual }
checkedOn: 2027-01-09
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
      - month-end

  - id: parts
    title: Fractions, percentages and ratio
    requires:
      - number
    concepts:
      - functional-maths-1/fractions-of-amounts
      - fractions
      - percentages
      - percentage-change
      - ratio
    assessments:
      - plan-a-lunch
      - scale-a-drink
      - sale-weekend

  - id: money-measures
    title: Money and measures
    requires:
      - parts
    concepts:
      - money
      - best-buys
      - functional-maths-1/metric-units
      - units
      - functional-maths-1/time
      - measures
    assessments:
      - price-a-delivery
      - make-a-budget
      - trip-to-france

  - id: shape
    title: Shape and space
    requires:
      - parts
    concepts:
      - area
      - volume
      - scale
      - plans-elevations
      - coordinates-angles
    assessments:
      - order-for-a-garden
      - draw-a-room
      - garden-pond

  - id: data
    title: Data and chance
    requires:
      - parts
    concepts:
      - averages
      - comparing-data
      - probability
      - charts
    assessments:
      - compare-suppliers
      - investigate-data
      - test-the-claims

  - id: problems
    title: Putting it together
    requires:
      - money-measures
      - shape
    concepts:
      - problem-solving
    assessments:
      - quote-for-a-job

title: Functional Skills Maths Level 1
description: Start with small numbers and pictures, then build up to all of Level 1 maths for work and home. Every method comes in short written steps, so you never need to be fast or to hold a sum in your head.
level: 1
sector: 2
names: [functional skills maths level 1, functional maths level 1, maths level 1, basic maths, adult numeracy]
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
  - id: first-steps
    title: First steps with numbers
    concepts: [number-sense, add-subtract, multiply-divide]
    assessments: [stock-room]
  - id: whole-numbers
    title: Whole numbers
    requires: [first-steps]
    concepts: [large-numbers, below-zero, order-of-operations]
    assessments: [cold-store]
  - id: fractions-decimals
    title: Fractions, decimals and money
    requires: [whole-numbers]
    concepts: [fractions, fractions-of-amounts, decimals, decimal-sums, rounding]
    assessments: [market-stall, check-a-receipt]
  - id: percentages-ratio
    title: Percentages and ratio
    requires: [fractions-decimals]
    concepts: [percentages, percentages-of-amounts, ratio]
    assessments: [community-cafe, scale-a-recipe]
  - id: measures
    title: Measures and time
    requires: [fractions-decimals]
    concepts: [metric-units, time, perimeter-area]
    assessments: [new-floor, measure-a-table]
  - id: shape
    title: Shapes, plans and maps
    requires: [percentages-ratio, measures]
    concepts: [shapes-angles, solids, maps]
    assessments: [summer-fair]
  - id: data
    title: Data and chance
    requires: [shape]
    concepts: [tables-bar-charts, line-pie-charts, mean-range, probability]
    assessments: [waiting-times, track-a-week]

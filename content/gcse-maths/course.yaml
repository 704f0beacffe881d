title: GCSE Maths, Foundation
description: Learn all of foundation tier GCSE maths, for grades 1 to 5. It is written for adults and for anyone who is resitting. Each method comes in small steps, with the reason why it works. Lessons that you finished in Functional Skills maths count here too. You need a scientific calculator, and a ruler, protractor and compasses.
level: 1/2
sector: 2
names: [ gcse maths, gcse mathematics, gcse maths foundation, gcse maths resit ]
serves:
  - qualifications: [ GCSE Math(s|ematics) ]
    kinds: [ GCSE ]
    tier: foundation
    covers: all
  - qualifications: [ GCSE Math(s|ematics) ]
    kinds: [ GCSE ]
    tier: higher
    covers: part
    lacks: It teaches what both tiers share, up to grade 5. It lacks higher-only topics, such as surds, harder quadratics and graphs, functions, iteration, circle theorems, the sine and cosine rules, vector proofs, histograms and box plots.
sources:
  - { title: 'Mathematics: GCSE subject content and assessment objectives', publisher: Department for Education }
  - { title: GCSE Subject Level Conditions and Requirements for Mathematics, publisher: Ofqual }
checkedOn: 2027-01-09

modules:
  - id: whole-numbers
    title: Whole numbers and negatives
    requires: []
    concepts: [ functional-maths-1/large-numbers, functional-maths-1/add-subtract, functional-maths-1/multiply-divide, functional-maths-1/order-of-operations, functional-maths-1/below-zero, functional-maths/negative-numbers, signed-numbers, factors-primes ]
    assessments: [ festival-stall ]

  - id: fractions-decimals
    title: Fractions and decimals
    requires: [ whole-numbers ]
    concepts: [ functional-maths-1/fractions, functional-maths-1/fractions-of-amounts, functional-maths/fractions, functional-maths-1/decimals, functional-maths-1/decimal-sums, functional-maths/decimals, multiply-fractions ]
    assessments: [ bakery-morning ]

  - id: powers-accuracy
    title: Rounding, powers and standard form
    requires: [ fractions-decimals ]
    concepts: [ functional-maths-1/rounding, functional-maths/estimating, accuracy, functional-maths/formulae, powers-roots, index-laws, standard-form ]
    assessments: [ water-lab ]

  - id: expressions
    title: The language of algebra
    requires: [ powers-accuracy ]
    concepts: [ algebra-notation, like-terms, substitution, brackets ]
    assessments: [ price-formula ]

  - id: percentages
    title: Percentages and growth
    requires: [ powers-accuracy ]
    concepts: [ functional-maths-1/percentages, functional-maths-1/percentages-of-amounts, functional-maths/percentages, functional-maths/percentage-change, functional-maths/money, growth-decay ]
    assessments: [ buy-a-van ]

  - id: equations
    title: Equations, inequalities and sequences
    requires: [ expressions ]
    concepts: [ equations, harder-equations, forming-equations, rearranging, inequalities, sequences ]
    assessments: [ book-a-hall ]

  - id: ratio-measures
    title: Ratio and measures
    requires: [ percentages, expressions ]
    concepts: [ functional-maths-1/ratio, functional-maths/ratio, ratio-links, functional-maths/best-buys, functional-maths-1/metric-units, functional-maths/units, functional-maths-1/time, functional-maths/measures ]
    assessments: [ paint-order ]

  - id: angles
    title: Angles, shapes and constructions
    requires: [ equations, ratio-measures ]
    concepts: [ functional-maths-1/shapes-angles, functional-maths/coordinates-angles, shape-properties, functional-maths-1/maps, functional-maths/scale, parallel-lines, polygon-angles, constructions ]
    assessments: [ park-plan, construct-a-triangle ]

  - id: graphs
    title: Straight lines and real graphs
    requires: [ angles ]
    concepts: [ straight-lines, gradient, real-graphs, proportion-equations ]
    assessments: [ courier-rates, compare-two-tariffs ]

  - id: area-volume
    title: Area and volume
    requires: [ angles ]
    concepts: [ functional-maths-1/perimeter-area, functional-maths/area, circles-sectors, functional-maths-1/solids, functional-maths/plans-elevations, functional-maths/volume, curved-solids, compound-units ]
    assessments: [ candle-workshop, measure-pi ]

  - id: statistics
    title: Statistics
    requires: [ angles ]
    concepts: [ functional-maths-1/tables-bar-charts, functional-maths-1/line-pie-charts, functional-maths-1/mean-range, functional-maths/averages, functional-maths/comparing-data, functional-maths/charts, trends, sampling ]
    assessments: [ leisure-survey ]

  - id: probability
    title: Probability
    requires: [ ratio-measures ]
    concepts: [ functional-maths-1/probability, functional-maths/probability, outcomes, experiments, venn-diagrams, tree-diagrams ]
    assessments: [ charity-games, run-an-experiment ]

  - id: transformations
    title: Transformations, vectors and similar shapes
    requires: [ graphs, area-volume ]
    concepts: [ reflect-rotate, translate-enlarge, vectors, similar-shapes ]
    assessments: [ design-a-logo ]

  - id: further-algebra
    title: Quadratics and simultaneous equations
    requires: [ graphs ]
    concepts: [ double-brackets, quadratics, curved-graphs, simultaneous, identities ]
    assessments: [ patio-job ]

  - id: triangles
    title: Pythagoras, trigonometry and long problems
    requires: [ transformations ]
    concepts: [ pythagoras, trig-sides, trig-angles, functional-maths/problem-solving ]
    assessments: [ check-a-drawing ]

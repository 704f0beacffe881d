title: GCSE Maths, Foundation
varies: AQA and Pearson Edexcel set three papers like these. OCR and Eduqas arrange their papers and marks differently. Grade boundaries change with each board and each sitting, so ours are estimates. So are the marks for each topic. Grade 4 has recently needed about 56% to 67%.
parts:
  - id: one
    title: Paper 1
    minutes: 90
    marks: 80
    calculator: false
  - id: two
    title: Paper 2
    minutes: 90
    marks: 80
    calculator: true
  - id: three
    title: Paper 3
    minutes: 90
    marks: 80
    calculator: true
problemSolving: 50
typical: { marks: 2.15, luck: 0.02, difficulty: 2.31 }
passMark: 60
grades:
  - { grade: 1, from: 13 }
  - { grade: 2, from: 29 }
  - { grade: 3, from: 45 }
  - { grade: 4, from: 60 }
  - { grade: 5, from: 76 }
topics:
  - id: number
    title: Whole numbers, powers and accuracy
    weight: 15
    concepts: [ functional-maths-1/large-numbers, functional-maths-1/add-subtract, functional-maths-1/multiply-divide, functional-maths-1/order-of-operations, functional-maths-1/below-zero, functional-maths/negative-numbers, signed-numbers, factors-primes, functional-maths-1/rounding, functional-maths/estimating, accuracy, powers-roots, index-laws, standard-form ]
  - id: fractions
    title: Fractions and decimals
    weight: 10
    concepts: [ functional-maths-1/fractions, functional-maths-1/fractions-of-amounts, functional-maths/fractions, functional-maths-1/decimals, functional-maths-1/decimal-sums, functional-maths/decimals, multiply-fractions ]
  - id: expressions
    title: Expressions and sequences
    weight: 7
    concepts: [ functional-maths/formulae, algebra-notation, like-terms, substitution, brackets, sequences, double-brackets, identities ]
  - id: equations
    title: Equations and inequalities
    weight: 8
    concepts: [ equations, harder-equations, forming-equations, rearranging, inequalities, quadratics, simultaneous ]
  - id: graphs
    title: Graphs
    weight: 5
    concepts: [ straight-lines, gradient, real-graphs, curved-graphs ]
  - id: percentages
    title: Percentages and growth
    weight: 10
    concepts: [ functional-maths-1/percentages, functional-maths-1/percentages-of-amounts, functional-maths/percentages, functional-maths/percentage-change, functional-maths/money, growth-decay ]
  - id: ratio
    title: Ratio, proportion and rates
    weight: 15
    concepts: [ functional-maths-1/ratio, functional-maths/ratio, ratio-links, functional-maths/best-buys, functional-maths-1/metric-units, functional-maths/units, functional-maths-1/time, functional-maths/measures, functional-maths-1/maps, functional-maths/scale, proportion-equations, compound-units, functional-maths/problem-solving ]
  - id: shapes
    title: Angles, transformations and vectors
    weight: 7
    concepts: [ functional-maths-1/shapes-angles, functional-maths/coordinates-angles, shape-properties, parallel-lines, polygon-angles, constructions, reflect-rotate, translate-enlarge, vectors, similar-shapes ]
  - id: area
    title: Area and volume
    weight: 5
    concepts: [ functional-maths-1/perimeter-area, functional-maths/area, circles-sectors, functional-maths-1/solids, functional-maths/plans-elevations, functional-maths/volume, curved-solids ]
  - id: triangles
    title: Pythagoras and trigonometry
    weight: 3
    concepts: [ pythagoras, trig-sides, trig-angles ]
  - id: probability
    title: Probability
    weight: 7
    concepts: [ functional-maths-1/probability, functional-maths/probability, outcomes, experiments, venn-diagrams, tree-diagrams ]
  - id: statistics
    title: Statistics
    weight: 8
    concepts: [ functional-maths-1/tables-bar-charts, functional-maths-1/line-pie-charts, functional-maths-1/mean-range, functional-maths/averages, functional-maths/comparing-data, functional-maths/charts, trends, sampling ]
booking:
  - Ask a college or an adult learning service. They enter you for the exam.
  - In England, a course with the exam is usually free if you do not yet have grade 4 in GCSE maths.
  - You can also pay an exam centre to enter you as a private candidate. Summer entries usually close in February.
  - The papers are in May and June. There is another sitting in November, if you were 16 or over on 31 August.
  - You take all the papers at one tier, in one sitting. Foundation gives grades 1 to 5, and grade 4 is a standard pass.
onTheDay:
  - Each paper is on a different day. Any topic can come up on any paper.
  - Bring black pens, a pencil, a rubber, a ruler, a protractor and compasses. Ask your centre what ID you need.
  - Bring a scientific calculator for the calculator papers. Check that it is set to degrees.
  - In 2027, a formulae sheet comes with each paper. Your exam board publishes it, so you can practise with it. You can ask for tracing paper.
  - Write down your working. It can earn marks when your answer is wrong.
  - Your marks from all the papers are added together. Summer results come in August, and November results in January.
access:
  - Tell your centre what you need when you enrol. Some arrangements take weeks to approve.
  - You can ask for extra time, rest breaks, a reader, a scribe, coloured paper or a smaller room.
  - The centre looks at how you usually work, and may assess your needs. You do not always need a diagnosis.
  - Nobody can use a calculator in the paper that tests working without one.
sources:
  - { title: GCSE Mathematics (8300) specification, publisher: AQA }
  - { title: GCSE (9-1) Mathematics (1MA1) specification, publisher: Pearson Edexcel }
  - { title: 'Proposed changes to the assessment of mathematics, physics and combined science GCSEs in 2025, 2026 and 2027', publisher: Ofqual }
  - { title: Access Arrangements and Reasonable Adjustments, publisher: Joint Council for Qualifications }
checkedOn: 2027-01-09

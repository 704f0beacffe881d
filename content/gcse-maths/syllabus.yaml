title: GCSE mathematics subject content, foundation tier
statements:
  - number: N1
    says: Put integers, decimals and fractions in order, and compare them with symbols.
    taughtIn: [ functional-maths-1/large-numbers, functional-maths-1/below-zero, functional-maths/negative-numbers, functional-maths-1/decimals, functional-maths-1/fractions, signed-numbers ]
    assessedBy: [ functional-maths-1/large-numbers.order-four, functional-maths-1/below-zero.coldest-first, functional-maths/negative-numbers.order-profits, functional-maths-1/decimals.order-four, functional-maths-1/fractions.order-three, signed-numbers.symbols ]
  - number: N2
    says: Add, subtract, multiply and divide integers, decimals and fractions, using place value.
    taughtIn: [ functional-maths-1/add-subtract, functional-maths-1/multiply-divide, functional-maths/estimating, functional-maths-1/decimal-sums, functional-maths/decimals, functional-maths/fractions, signed-numbers, multiply-fractions ]
    assessedBy: [ functional-maths-1/add-subtract.add-hundreds, functional-maths-1/multiply-divide.share, functional-maths/estimating.grid, functional-maths-1/decimal-sums.times, functional-maths/decimals.how-many-fit, functional-maths/fractions.add-mixed, signed-numbers.quiz-score, multiply-fractions.mixed-times ]
  - number: N3
    says: Use inverse operations, and the order of operations with powers, roots and reciprocals.
    taughtIn: [ functional-maths-1/order-of-operations, functional-maths/formulae, powers-roots, multiply-fractions ]
    assessedBy: [ functional-maths-1/order-of-operations.all-steps, functional-maths/formulae.full-order, powers-roots.under-root, multiply-fractions.decimal-reciprocal ]
  - number: N4
    says: Work with primes, factors, multiples, prime factors, the HCF and the LCM.
    taughtIn: [ factors-primes ]
    assessedBy: [ factors-primes.prime-product, factors-primes.hcf, factors-primes.buses ]
  - number: N5
    says: List possibilities in a systematic way.
    taughtIn: [ outcomes ]
    assessedBy: [ outcomes.codes, outcomes.menu ]
  - number: N6
    says: Use whole-number powers and their roots, and recognise common powers.
    taughtIn: [ powers-roots ]
    assessedBy: [ powers-roots.power, powers-roots.which-power, powers-roots.square-root ]
  - number: N7
    says: Calculate with roots and integer indices.
    taughtIn: [ powers-roots, index-laws ]
    assessedBy: [ powers-roots.mixed-roots, index-laws.two-laws, index-laws.negative-index ]
  - number: N8
    says: Give exact answers with fractions and with π.
    taughtIn: [ multiply-fractions, circles-sectors ]
    assessedBy: [ multiply-fractions.divide, circles-sectors.exact-area ]
  - number: N9
    says: Read, write and calculate with standard form.
    taughtIn: [ standard-form ]
    assessedBy: [ standard-form.small, standard-form.multiply, standard-form.visitors ]
  - number: N10
    says: Change between fractions and decimals that end.
    taughtIn: [ functional-maths/percentages, multiply-fractions ]
    assessedBy: [ functional-maths/percentages.three-ways, multiply-fractions.decimal-reciprocal ]
  - number: N11
    says: Use fractions in ratio problems.
    taughtIn: [ functional-maths/ratio, ratio-links ]
    assessedBy: [ functional-maths/ratio.as-fraction, ratio-links.of-other ]
  - number: N12
    says: Find a fraction or a percentage of an amount.
    taughtIn: [ functional-maths-1/fractions-of-amounts, functional-maths-1/percentages-of-amounts, functional-maths/percentages ]
    assessedBy: [ functional-maths-1/fractions-of-amounts.several, functional-maths-1/percentages-of-amounts.fives, functional-maths/percentages.commission ]
  - number: N13
    says: Use units of mass, length, time and money, and compound measures.
    taughtIn: [ functional-maths-1/metric-units, functional-maths-1/time, functional-maths/measures, functional-maths/problem-solving ]
    assessedBy: [ functional-maths-1/metric-units.portions, functional-maths-1/time.how-long, functional-maths/measures.distance, functional-maths/problem-solving.tile-job ]
  - number: N14
    says: Estimate answers, and use estimates to check calculations.
    taughtIn: [ functional-maths/estimating, accuracy ]
    assessedBy: [ functional-maths/estimating.rough, accuracy.estimate ]
  - number: N15
    says: Round to decimal places or significant figures, and write error intervals.
    taughtIn: [ functional-maths-1/rounding, accuracy ]
    assessedBy: [ functional-maths-1/rounding.one-place, accuracy.round-small, accuracy.interval ]
  - number: N16
    says: Use the limits of a rounded measurement.
    taughtIn: [ accuracy ]
    assessedBy: [ accuracy.least, accuracy.load ]
  - number: A1
    says: Read and write the short forms of algebra.
    taughtIn: [ algebra-notation ]
    assessedBy: [ algebra-notation.meanings, algebra-notation.shorten ]
  - number: A2
    says: Put numbers into expressions and formulae, including those from science.
    taughtIn: [ substitution, functional-maths/formulae ]
    assessedBy: [ substitution.speed, substitution.negative-square, functional-maths/formulae.body-mass ]
  - number: A3
    says: Use the words for expressions, equations, formulae, identities, inequalities, terms and factors.
    taughtIn: [ algebra-notation, identities, brackets ]
    assessedBy: [ algebra-notation.read-tiles, identities.name-it, brackets.number-factor ]
  - number: A4
    says: Simplify, expand and factorise, including simple quadratics, surds and indices.
    taughtIn: [ like-terms, brackets, double-brackets, quadratics ]
    assessedBy: [ like-terms.two-letters, like-terms.surds, like-terms.quotient, brackets.two-brackets, brackets.fully, double-brackets.negative, quadratics.signs, quadratics.two-squares ]
  - number: A5
    says: Use standard formulae, and change the subject.
    taughtIn: [ functional-maths/formulae, rearranging ]
    assessedBy: [ functional-maths/formulae.square-first, rearranging.two-step, rearranging.letters ]
  - number: A6
    says: Tell an equation from an identity, and use algebra in an argument.
    taughtIn: [ identities ]
    assessedBy: [ identities.always, identities.find-numbers, identities.multiple ]
  - number: A7
    says: Treat an expression as a function, with inputs and outputs.
    taughtIn: [ substitution ]
    assessedBy: [ substitution.backwards, substitution.machine ]
  - number: A8
    says: Use coordinates in all four quadrants.
    taughtIn: [ functional-maths/coordinates-angles, straight-lines ]
    assessedBy: [ functional-maths/coordinates-angles.plot-point, straight-lines.midpoint ]
  - number: A9
    says: Plot straight lines, recognise parallel lines, and find a line's equation.
    taughtIn: [ straight-lines, gradient ]
    assessedBy: [ straight-lines.draw-line, gradient.parallel, gradient.point-gradient, gradient.through-two ]
  - number: A10
    says: Find and explain gradients and intercepts.
    taughtIn: [ gradient, real-graphs ]
    assessedBy: [ gradient.name-line, gradient.intercept, real-graphs.hire ]
  - number: A11
    says: Find the roots, intercept and turning point of a quadratic.
    taughtIn: [ curved-graphs, quadratics ]
    assessedBy: [ curved-graphs.roots, curved-graphs.turning, quadratics.solve ]
  - number: A12
    says: Recognise and draw linear, quadratic, cubic and reciprocal graphs.
    taughtIn: [ curved-graphs ]
    assessedBy: [ curved-graphs.which-graph, curved-graphs.match-shapes, curved-graphs.plot-points ]
  - number: A14
    says: Draw and read graphs of real situations, including speed and acceleration.
    taughtIn: [ real-graphs, functional-maths/units, proportion-equations ]
    assessedBy: [ real-graphs.finish-journey, real-graphs.acceleration, functional-maths/units.mark-graph, proportion-equations.draw-direct ]
  - number: A17
    says: Solve linear equations, with algebra or a graph.
    taughtIn: [ equations, harder-equations, straight-lines ]
    assessedBy: [ equations.two-step, harder-equations.both, harder-equations.all-together, straight-lines.read-solution ]
  - number: A18
    says: Solve quadratic equations by factorising, or estimate from a graph.
    taughtIn: [ quadratics, curved-graphs ]
    assessedBy: [ quadratics.solve, curved-graphs.estimate ]
  - number: A19
    says: Solve two linear simultaneous equations, with algebra or a graph.
    taughtIn: [ simultaneous ]
    assessedBy: [ simultaneous.crossing, simultaneous.add, simultaneous.both-scaled ]
  - number: A21
    says: Turn a situation into algebra, solve it, and explain the result.
    taughtIn: [ algebra-notation, forming-equations, simultaneous ]
    assessedBy: [ algebra-notation.bill, forming-equations.three-shares, simultaneous.tickets ]
  - number: A22
    says: Solve linear inequalities, and show them on a number line.
    taughtIn: [ inequalities ]
    assessedBy: [ inequalities.read-line, inequalities.solve, inequalities.budget ]
  - number: A23
    says: Find terms from a term-to-term rule or a position rule.
    taughtIn: [ sequences ]
    assessedBy: [ sequences.next-down, sequences.find-term ]
  - number: A24
    says: Recognise special, arithmetic, geometric, quadratic and Fibonacci-type sequences.
    taughtIn: [ sequences ]
    assessedBy: [ sequences.name-it, sequences.geometric, sequences.growing-gaps ]
  - number: A25
    says: Find the nth term of a linear sequence.
    taughtIn: [ sequences ]
    assessedBy: [ sequences.nth-term, sequences.falling ]
  - number: R1
    says: Change between units, including area, volume and compound units.
    taughtIn: [ functional-maths-1/metric-units, functional-maths-1/time, functional-maths/units, compound-units ]
    assessedBy: [ functional-maths-1/metric-units.to-larger, functional-maths-1/time.decimal-hours, functional-maths/units.to-metric, compound-units.area-units, compound-units.speed-units ]
  - number: R2
    says: Use scale factors, scale drawings and maps.
    taughtIn: [ functional-maths-1/maps, functional-maths/scale ]
    assessedBy: [ functional-maths-1/maps.count-squares, functional-maths/scale.map-walk ]
  - number: R3
    says: Write one amount as a fraction of another, below or above 1.
    taughtIn: [ functional-maths/fractions, ratio-links ]
    assessedBy: [ functional-maths/fractions.of-total, ratio-links.of-other ]
  - number: R4
    says: Write and simplify ratios.
    taughtIn: [ functional-maths-1/ratio, functional-maths/ratio, ratio-links ]
    assessedBy: [ functional-maths-1/ratio.write-it, functional-maths/ratio.simplify, ratio-links.one-to-n ]
  - number: R5
    says: Share in a ratio, and use ratios in real problems.
    taughtIn: [ functional-maths-1/ratio, functional-maths/ratio, ratio-links ]
    assessedBy: [ functional-maths-1/ratio.share-total, functional-maths/ratio.buy-enough, ratio-links.join-share ]
  - number: R6
    says: Write a multiplying link as a ratio or a fraction.
    taughtIn: [ ratio-links ]
    assessedBy: [ ratio-links.one-to-n, ratio-links.of-other ]
  - number: R7
    says: Treat proportion as two equal ratios.
    taughtIn: [ ratio-links ]
    assessedBy: [ ratio-links.equal-ratio, ratio-links.join ]
  - number: R8
    says: Link ratios to fractions and to linear equations.
    taughtIn: [ ratio-links, functional-maths/ratio ]
    assessedBy: [ ratio-links.equation, functional-maths/ratio.as-fraction ]
  - number: R9
    says: Use percentages to compare, and to find changes, original values and simple interest.
    taughtIn: [ functional-maths-1/percentages, functional-maths-1/percentages-of-amounts, functional-maths/percentages, functional-maths/percentage-change ]
    assessedBy: [ functional-maths-1/percentages.to-decimal, functional-maths-1/percentages-of-amounts.years, functional-maths/percentages.pass-rates, functional-maths/percentage-change.find-change, functional-maths/percentage-change.before-sale ]
  - number: R10
    says: Solve direct and inverse proportion problems, with graphs and algebra too.
    taughtIn: [ functional-maths/ratio, proportion-equations ]
    assessedBy: [ functional-maths/ratio.more-hands, proportion-equations.find-y, proportion-equations.inverse-table ]
  - number: R11
    says: Use speed, pay rates, unit prices, density and pressure.
    taughtIn: [ functional-maths/measures, functional-maths/best-buys, compound-units ]
    assessedBy: [ functional-maths/measures.density, functional-maths/measures.overtime, functional-maths/best-buys.rank-packs, compound-units.find-area ]
  - number: R12
    says: Compare lengths, areas and volumes as ratios, and link this to similar shapes.
    taughtIn: [ similar-shapes, trig-sides ]
    assessedBy: [ similar-shapes.areas, similar-shapes.volumes, trig-sides.given-value ]
  - number: R13
    says: Read equations that describe direct and inverse proportion.
    taughtIn: [ proportion-equations ]
    assessedBy: [ proportion-equations.sort-equations, proportion-equations.spring ]
  - number: R14
    says: Read a gradient as a rate of change, and recognise graphs of proportion.
    taughtIn: [ real-graphs, proportion-equations ]
    assessedBy: [ real-graphs.meaning, proportion-equations.draw-direct ]
  - number: R16
    says: Solve growth and decay problems, including compound interest.
    taughtIn: [ functional-maths/money, growth-decay ]
    assessedBy: [ functional-maths/money.two-accounts, growth-decay.savings, growth-decay.how-long ]
  - number: G1
    says: Use the words and labels of geometry, and draw from a description.
    taughtIn: [ functional-maths-1/shapes-angles, shape-properties, polygon-angles ]
    assessedBy: [ functional-maths-1/shapes-angles.mirror, shape-properties.name-angle, shape-properties.finish-kite, polygon-angles.exterior ]
  - number: G2
    says: Use ruler and compass constructions, and solve loci problems.
    taughtIn: [ constructions ]
    assessedBy: [ constructions.bisector-steps, constructions.shortest, constructions.sprinkler, construct-a-triangle ]
  - number: G3
    says: Use angle facts for points, lines, parallel lines, triangles and polygons.
    taughtIn: [ functional-maths/coordinates-angles, parallel-lines, polygon-angles ]
    assessedBy: [ functional-maths/coordinates-angles.on-a-line, parallel-lines.with-reason, polygon-angles.pentagon, polygon-angles.tiles ]
  - number: G4
    says: Use the properties of triangles and special quadrilaterals.
    taughtIn: [ shape-properties ]
    assessedBy: [ shape-properties.name-shape, shape-properties.parallelogram ]
  - number: G5
    says: Use the four tests for congruent triangles.
    taughtIn: [ similar-shapes ]
    assessedBy: [ similar-shapes.tests, similar-shapes.must-be ]
  - number: G6
    says: Reason from known facts to results about angles and sides.
    taughtIn: [ shape-properties, parallel-lines, similar-shapes, pythagoras ]
    assessedBy: [ shape-properties.isosceles, parallel-lines.with-reason, similar-shapes.must-be, pythagoras.square-corner ]
  - number: G7
    says: Carry out and describe reflections, rotations, translations and enlargements.
    taughtIn: [ reflect-rotate, translate-enlarge ]
    assessedBy: [ reflect-rotate.triangle, reflect-rotate.describe, translate-enlarge.half, translate-enlarge.find-centre ]
  - number: G9
    says: Name and use the parts of a circle.
    taughtIn: [ circles-sectors ]
    assessedBy: [ circles-sectors.name-part ]
  - number: G11
    says: Solve geometry problems on coordinate axes.
    taughtIn: [ functional-maths/coordinates-angles, straight-lines, pythagoras ]
    assessedBy: [ functional-maths/coordinates-angles.last-corner, straight-lines.other-end, pythagoras.distance ]
  - number: G12
    says: Describe solids by their faces, surfaces, edges and vertices.
    taughtIn: [ shape-properties ]
    assessedBy: [ shape-properties.count-solid, shape-properties.name-solid ]
  - number: G13
    says: Draw and read plans and elevations.
    taughtIn: [ functional-maths-1/solids, functional-maths/plans-elevations ]
    assessedBy: [ functional-maths-1/solids.front-view, functional-maths/plans-elevations.draw-view ]
  - number: G14
    says: Use standard units of measure.
    taughtIn: [ functional-maths-1/metric-units, compound-units ]
    assessedBy: [ functional-maths-1/metric-units.fill-litres, compound-units.volume-units ]
  - number: G15
    says: Measure lines and angles, and use scale drawings and bearings.
    taughtIn: [ functional-maths-1/metric-units, functional-maths-1/shapes-angles, functional-maths/scale, parallel-lines ]
    assessedBy: [ functional-maths-1/metric-units.ruler, functional-maths-1/shapes-angles.read-angle, functional-maths/scale.real-length, parallel-lines.way-back ]
  - number: G16
    says: Find areas of triangles, parallelograms and trapeziums, and volumes of prisms and cylinders.
    taughtIn: [ functional-maths/area, functional-maths/volume ]
    assessedBy: [ functional-maths/area.trapezium, functional-maths/area.parallelogram, functional-maths/volume.cylinder, functional-maths/volume.loft ]
  - number: G17
    says: Measure circles, joined shapes, spheres, pyramids, cones and joined solids.
    taughtIn: [ functional-maths-1/perimeter-area, functional-maths/area, curved-solids ]
    assessedBy: [ functional-maths-1/perimeter-area.l-edge, functional-maths/area.circumference, functional-maths/area.lawn-seed, curved-solids.cone-and-dome, curved-solids.cone-surface ]
  - number: G18
    says: Find the arc length, angle and area of a sector.
    taughtIn: [ circles-sectors ]
    assessedBy: [ circles-sectors.edging, circles-sectors.sector-area, circles-sectors.find-angle ]
  - number: G19
    says: Use congruence and similarity, and find lengths in similar shapes.
    taughtIn: [ similar-shapes ]
    assessedBy: [ similar-shapes.larger, similar-shapes.both-ways ]
  - number: G20
    says: Use Pythagoras' theorem and trigonometry in right-angled triangles.
    taughtIn: [ pythagoras, trig-sides, trig-angles ]
    assessedBy: [ pythagoras.shorter, trig-sides.find-side, trig-sides.hypotenuse, trig-angles.tan-angle ]
  - number: G21
    says: Know the exact values of sine, cosine and tangent for the standard angles.
    taughtIn: [ trig-angles ]
    assessedBy: [ trig-angles.values, trig-angles.exact-side ]
  - number: G24
    says: Describe a translation with a vector.
    taughtIn: [ translate-enlarge ]
    assessedBy: [ translate-enlarge.find-vector ]
  - number: G25
    says: Add, subtract and scale vectors, as arrows and as columns.
    taughtIn: [ vectors ]
    assessedBy: [ vectors.add, vectors.combine, vectors.route ]
  - number: P1
    says: Record and analyse results with tables and frequency trees.
    taughtIn: [ experiments ]
    assessedBy: [ experiments.relative, experiments.build ]
  - number: P2
    says: Use fairness and equal chances to find expected results.
    taughtIn: [ functional-maths/probability, experiments ]
    assessedBy: [ functional-maths/probability.expect, experiments.expected ]
  - number: P3
    says: Link relative frequency to probability on the scale from 0 to 1.
    taughtIn: [ functional-maths-1/probability, experiments ]
    assessedBy: [ functional-maths-1/probability.mark-chance, experiments.relative ]
  - number: P4
    says: Use the fact that the probabilities of all the outcomes add up to 1.
    taughtIn: [ outcomes ]
    assessedBy: [ outcomes.equal-pair, outcomes.counters ]
  - number: P5
    says: Know that more trials tend to give results closer to the true probability.
    taughtIn: [ experiments ]
    assessedBy: [ experiments.best-estimate ]
  - number: P6
    says: Organise sets with tables, grids, Venn diagrams and trees.
    taughtIn: [ functional-maths/probability, venn-diagrams ]
    assessedBy: [ functional-maths/probability.fill-table, venn-diagrams.neither, venn-diagrams.match-sets ]
  - number: P7
    says: Build a sample space, and use it to find probabilities.
    taughtIn: [ functional-maths/probability, outcomes ]
    assessedBy: [ functional-maths/probability.two-dice, outcomes.totals ]
  - number: P8
    says: Find probabilities of independent and dependent combined events.
    taughtIn: [ tree-diagrams ]
    assessedBy: [ tree-diagrams.at-least, tree-diagrams.one-each ]
  - number: S1
    says: Draw conclusions from a sample, and know its limits.
    taughtIn: [ sampling ]
    assessedBy: [ sampling.best, sampling.two-samples ]
  - number: S2
    says: Draw, read and choose tables and charts, including time series.
    taughtIn: [ functional-maths-1/tables-bar-charts, functional-maths-1/line-pie-charts, functional-maths/charts, trends ]
    assessedBy: [ functional-maths-1/tables-bar-charts.draw-bars, functional-maths-1/line-pie-charts.all-slices, functional-maths/charts.dual-bars, trends.pictogram, trends.series ]
  - number: S4
    says: Describe and compare data with charts, averages and the range.
    taughtIn: [ functional-maths-1/mean-range, functional-maths/averages, functional-maths/comparing-data, trends ]
    assessedBy: [ functional-maths-1/mean-range.find-range, functional-maths/averages.grouped-mean, functional-maths/comparing-data.outlier, functional-maths/comparing-data.test-claim, trends.modal-class ]
  - number: S5
    says: Use statistics to describe a population.
    taughtIn: [ sampling, functional-maths/comparing-data ]
    assessedBy: [ sampling.scale-up, functional-maths/comparing-data.read-summary ]
  - number: S6
    says: Use scatter graphs and lines of best fit, and know the limits of a prediction.
    taughtIn: [ functional-maths/charts, trends ]
    assessedBy: [ functional-maths/charts.best-fit, functional-maths/charts.use-line, trends.trust ]

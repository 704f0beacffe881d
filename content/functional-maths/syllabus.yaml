title: Functional Skills mathematics, Level 2 subject content
statements:
  - number: '1'
    says: Read, write and compare numbers of any size, above and below zero.
    taughtIn: [negative-numbers]
    assessedBy: [negative-numbers.order-profits, negative-numbers.from-words, negative-numbers.turnaround, month-end]
  - number: '2'
    says: Calculate with numbers as far as a million, and check by estimating or working backwards.
    taughtIn: [estimating]
    assessedBy: [estimating.grid, estimating.chunks, estimating.rough, estimating.check-back, estimating.event-profit]
  - number: '3'
    says: Put numbers into expressions and formulae, in words or letters.
    taughtIn: [formulae]
    assessedBy: [formulae.bill, formulae.body-mass, formulae.shared-cost, check-an-invoice]
  - number: '4'
    says: Change between fractions, decimals and percentages.
    taughtIn: [percentages]
    assessedBy: [percentages.three-ways, percentages.mixed-order]
  - number: '5'
    says: Find a percentage of an amount, and write one amount as a percentage of another.
    taughtIn: [percentages]
    assessedBy: [percentages.by-hand, percentages.commission, percentages.as-percent, percentages.pass-rates]
  - number: '6'
    says: Work out a percentage rise or fall, and find the amount before it.
    taughtIn: [percentage-change]
    assessedBy: [percentage-change.find-change, percentage-change.two-cuts, percentage-change.before-sale, percentage-change.before-vat, sale-weekend]
  - number: '7'
    says: Order, add and subtract fractions, including improper fractions and mixed numbers.
    taughtIn: [fractions, functional-maths-1/fractions-of-amounts]
    assessedBy: [fractions.order-four, fractions.add-unlike, fractions.take-mixed, fractions.whats-left]
  - number: '8'
    says: Write one amount as a fraction of another.
    taughtIn: [fractions]
    assessedBy: [fractions.of-total, fractions.of-units]
  - number: '9'
    says: Put decimals in order, compare them and round them.
    taughtIn: [decimals]
    assessedBy: [decimals.order-sizes, decimals.round-it, decimals.place-thousandths]
  - number: '10'
    says: Use all four operations on decimals with up to three places.
    taughtIn: [decimals]
    assessedBy: [decimals.take-away, decimals.times, decimals.how-many-fit, decimals.parcel-limit]
  - number: '11'
    says: Solve problems with ratio, and with direct and inverse proportion.
    taughtIn: [ratio, best-buys]
    assessedBy: [ratio.mix, ratio.from-one-share, ratio.more-hands, best-buys.two-sizes]
  - number: '12'
    says: Do the parts of a calculation in the agreed order, including powers.
    taughtIn: [formulae]
    assessedBy: [formulae.powers, formulae.full-order]
  - number: '13'
    says: Work with money, including budgets, discounts, tax and compound interest.
    taughtIn: [money, best-buys]
    assessedBy: [money.left-each-month, money.trade-price, money.take-home, money.two-accounts, best-buys.which-offer, make-a-budget]
  - number: '14'
    says: Change between metric and imperial units, with a factor or a graph.
    taughtIn: [units, functional-maths-1/metric-units]
    assessedBy: [units.to-metric, units.weight-limit, units.beyond-graph, trip-to-france]
  - number: '15'
    says: Calculate with speed, density and rates of pay.
    taughtIn: [measures, functional-maths-1/time]
    assessedBy: [measures.leave-by, measures.density, measures.overtime]
  - number: '16'
    says: Find the perimeter and area of triangles, circles and joined shapes.
    taughtIn: [area]
    assessedBy: [area.end-wall, area.trapezium, area.round-end-edge, area.lawn-seed]
  - number: '17'
    says: Find the volume and surface area of solids, including cylinders.
    taughtIn: [volume]
    assessedBy: [volume.cylinder, volume.cone, volume.box-surface, volume.tin-surface, garden-pond]
  - number: '18'
    says: Find real sizes from a scale drawing, and make a drawing to scale.
    taughtIn: [scale]
    assessedBy: [scale.real-length, scale.map-walk, scale.place-it, draw-a-room]
  - number: '19'
    says: Give positions with positive and negative coordinates.
    taughtIn: [coordinates-angles]
    assessedBy: [coordinates-angles.plot-point, coordinates-angles.last-corner]
  - number: '20'
    says: Understand flat drawings of solid objects.
    taughtIn: [plans-elevations, scale]
    assessedBy: [plans-elevations.views, plans-elevations.cubes-in-crate, scale.view-area]
  - number: '21'
    says: Draw solids, including their plans and elevations.
    taughtIn: [plans-elevations]
    assessedBy: [plans-elevations.draw-view, plans-elevations.stack-front, plans-elevations.lean-to]
  - number: '22'
    says: Work out angles and coordinates in shapes.
    taughtIn: [coordinates-angles]
    assessedBy: [coordinates-angles.roof, coordinates-angles.four-sides, coordinates-angles.outside, coordinates-angles.fence-grid]
  - number: '23'
    says: Find the median and the mode.
    taughtIn: [averages]
    assessedBy: [averages.median-odd, averages.median-even, averages.mode, averages.table-mode]
  - number: '24'
    says: Estimate the mean from a table of grouped data.
    taughtIn: [averages]
    assessedBy: [averages.midpoint, averages.grouped-mean]
  - number: '25'
    says: Compare two sets of data with averages and the range.
    taughtIn: [comparing-data, averages]
    assessedBy: [comparing-data.read-summary, comparing-data.steadier, comparing-data.test-claim, compare-suppliers]
  - number: '26'
    says: Find the probability of combined events, with tables and diagrams.
    taughtIn: [probability]
    assessedBy: [probability.two-dice, probability.fill-table, probability.both, probability.exactly-one]
  - number: '27'
    says: Give a probability as a fraction, a decimal or a percentage.
    taughtIn: [probability]
    assessedBy: [probability.not-happen, probability.as-percent, probability.from-everyone]
  - number: '28'
    says: Draw and read scatter diagrams, and recognise correlation.
    taughtIn: [charts]
    assessedBy: [charts.name-pattern, charts.add-points, charts.use-line, charts.best-fit, test-the-claims]
beyond: [problem-solving]

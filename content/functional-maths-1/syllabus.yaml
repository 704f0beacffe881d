title: Functional Skills mathematics, Level 1 subject content
statements:
  - number: '1'
    says: Read, write and compare whole numbers as far as a million.
    taughtIn: [large-numbers]
    assessedBy: [large-numbers.in-figures, large-numbers.order-four, large-numbers.three-years, cold-store]
  - number: '2'
    says: Understand and use numbers above and below zero.
    taughtIn: [below-zero]
    assessedBy: [below-zero.coldest-first, below-zero.overdrawn, cold-store]
  - number: '3'
    says: Make whole numbers and decimals 10, 100 or 1,000 times larger or smaller.
    taughtIn: [decimals]
    assessedBy: [decimals.times-ten, decimals.cost-of-one, decimals.bulk-order]
  - number: '4'
    says: Use times tables, and link them to dividing.
    taughtIn: [multiply-divide]
    assessedBy: [multiply-divide.build-fact, multiply-divide.share, stock-room]
  - number: '5'
    says: Follow a rule in words that has one or two steps.
    taughtIn: [order-of-operations]
    assessedBy: [order-of-operations.hire, order-of-operations.flow, order-of-operations.two-quotes]
  - number: '6'
    says: Square numbers that have one or two digits.
    taughtIn: [order-of-operations]
    assessedBy: [order-of-operations.small-square, order-of-operations.big-square]
  - number: '7'
    says: Do the parts of a calculation in the agreed order.
    taughtIn: [order-of-operations]
    assessedBy: [order-of-operations.multiply-first, order-of-operations.brackets, order-of-operations.all-steps]
  - number: '8'
    says: Name, write and order everyday fractions and mixed numbers.
    taughtIn: [fractions]
    assessedBy: [fractions.of-group, fractions.order-three, fractions.to-mixed]
  - number: '9'
    says: Work out a fraction of an amount or a measurement.
    taughtIn: [fractions-of-amounts]
    assessedBy: [fractions-of-amounts.several, fractions-of-amounts.pay-packet, market-stall]
  - number: '10'
    says: Name, write and order decimals with up to three places.
    taughtIn: [decimals]
    assessedBy: [decimals.worth, decimals.order-four, decimals.under-limit]
  - number: '11'
    says: Use all four operations on decimals with up to two places.
    taughtIn: [decimal-sums]
    assessedBy: [decimal-sums.add-two, decimal-sums.change, decimal-sums.times, decimal-sums.cut, decimal-sums.by-weight]
  - number: '12'
    says: Round to the nearest whole number, tenth or hundredth.
    taughtIn: [rounding]
    assessedBy: [rounding.nearest-whole, rounding.one-place, rounding.nearest-penny]
  - number: '13'
    says: Understand, write and compare whole-number percentages.
    taughtIn: [percentages]
    assessedBy: [percentages.shade-percent, percentages.the-rest, percentages.two-tests]
  - number: '14'
    says: Find a percentage of an amount, and raise or lower it in steps of 5%.
    taughtIn: [percentages-of-amounts]
    assessedBy: [percentages-of-amounts.fives, percentages-of-amounts.rise, percentages-of-amounts.sale]
  - number: '15'
    says: Estimate the result of a sum that has fractions or decimals.
    taughtIn: [rounding]
    assessedBy: [rounding.rough-cost, rounding.rough-fraction]
  - number: '16'
    says: Change between everyday fractions, decimals and percentages.
    taughtIn: [percentages]
    assessedBy: [percentages.to-decimal, percentages.from-fraction, percentages.to-fraction, percentages.mixed-order]
  - number: '17'
    says: Use simple ratios, and scale amounts up or down.
    taughtIn: [ratio]
    assessedBy: [ratio.other-side, ratio.share-total, ratio.through-one, scale-a-recipe]
  - number: '18'
    says: Work out simple interest at rates in steps of 5%.
    taughtIn: [percentages-of-amounts]
    assessedBy: [percentages-of-amounts.years, percentages-of-amounts.loan, community-cafe]
  - number: '19'
    says: Work out discounts in steps of 5%.
    taughtIn: [percentages-of-amounts]
    assessedBy: [percentages-of-amounts.sale, percentages-of-amounts.two-shops]
  - number: '20'
    says: Change units within one system, for length, weight, capacity, money and time.
    taughtIn: [metric-units, time, decimal-sums]
    assessedBy: [metric-units.to-smaller, metric-units.portions, time.to-minutes, time.many-jobs, decimal-sums.mileage]
  - number: '21'
    says: Use a simple scale on a map or a drawing.
    taughtIn: [maps]
    assessedBy: [maps.count-squares, maps.draw-length, maps.trip-cost]
  - number: '22'
    says: Find the perimeter and area of rectangles and shapes that are made from them.
    taughtIn: [perimeter-area]
    assessedBy: [perimeter-area.skirting, perimeter-area.l-area, perimeter-area.l-cost, new-floor]
  - number: '23'
    says: Find the volume of a cube or a cuboid.
    taughtIn: [solids]
    assessedBy: [solids.box, solids.cube, solids.fill-bed]
  - number: '24'
    says: Draw flat shapes, find their symmetry and judge the size of angles.
    taughtIn: [shapes-angles]
    assessedBy: [shapes-angles.fourth-corner, shapes-angles.mirror, shapes-angles.folds, shapes-angles.sort-angles]
  - number: '25'
    says: Read nets, plans and elevations of simple solids.
    taughtIn: [solids]
    assessedBy: [solids.name-net, solids.view-sizes, solids.plan-squares]
  - number: '26'
    says: Measure angles in degrees, and use them to give directions.
    taughtIn: [maps, shapes-angles]
    assessedBy: [maps.turn, maps.long-way, shapes-angles.read-angle]
  - number: '27'
    says: Show counted data in tables, bar charts, line graphs and pie charts.
    taughtIn: [line-pie-charts, tables-bar-charts]
    assessedBy: [line-pie-charts.plot-points, line-pie-charts.make-slice, tables-bar-charts.draw-bars, track-a-week]
  - number: '28'
    says: Sort data into groups, and chart the groups.
    taughtIn: [tables-bar-charts]
    assessedBy: [tables-bar-charts.good-groups, tables-bar-charts.group-chart]
  - number: '29'
    says: Work out the mean and the range.
    taughtIn: [mean-range]
    assessedBy: [mean-range.small-mean, mean-range.find-range, mean-range.meet-target]
  - number: '30'
    says: Place and compare chances on a scale from 0 to 1.
    taughtIn: [probability]
    assessedBy: [probability.mark-chance, probability.likely-sort]
  - number: '31'
    says: Count equally likely outcomes to give a probability as a fraction.
    taughtIn: [probability]
    assessedBy: [probability.pick-one, probability.not-that, probability.after-some]
beyond: [number-sense, add-subtract]

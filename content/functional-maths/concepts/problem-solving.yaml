label: Solve problems with several steps
summary: Plan a long problem, choose the facts that matter, round to suit the story and check your decision.
requires: [money, area, measures]
related: [estimating, best-buys]
builds: [solve-problems, estimate-quantities, everyday-maths]

glossary:
  - { word: working, meaning: The sums that you write down on the way to an answer. }
  - { word: profit, meaning: The money that is left after all the costs are paid. }
  - { word: reverse check, meaning: Working backwards from an answer with the opposite operation. }

misconceptions:
  - id: stopped-early
    name: Stopping before the last step
    repair: That is a step on the way. Read the last sentence of the question again.
  - id: wrong-rounding
    name: Rounding the wrong way for the story
    repair: If you must have enough, round up. If only whole ones count, round down.
  - id: missed-fact
    name: Leaving out one of the facts
    repair: One fact in the question has not been used. Tick each one as you use it.

lessons:
  - id: plan
    title: Plan before you calculate
    askedAs: wordy questions, long questions, which sum, where to start
    blocks:
      - type: explanation
        heading: Start from the last sentence
        text: |-
          About three quarters of the exam's marks are for problems. They use skills that you already have, joined together.

          - Read the **last sentence** first. What must you find?
          - Ask, "What would I need to know for that?" Keep asking until you reach facts that you have.
          - Do **one sum on each line**, with a word to say what it is.

          Some facts may not be needed. If you cannot see the whole route, work out anything useful. Each right step can earn a mark, even after a slip.
        plain:
          - Read the last sentence first.
          - Write down what you must find.
          - List what you need to know first.
          - Do one sum on each line. Label it.
          - Write down every step, even if you cannot finish.
        anotherWay: You plan a trip backwards. To be at work by nine, you need the train. To get the train, you need the bus. Then you travel forwards, one stage at a time.
      - type: example
        heading: Find the profit
        situation: Jas bakes 60 cakes for £22. A stall costs £15 for 4 hours. She sells 3/4 of the cakes at £2 each. What is her profit?
        diagram:
          kind: steps
          title: Plan backwards
          steps:
            - { label: Profit, detail: Needs the income and the costs }
            - { label: Income, detail: Needs the number sold }
            - { label: Number sold, detail: 3/4 of 60 }
        steps:
          - 'Number sold: 60 ÷ 4 × 3 = 45.'
          - 'Income: 45 × 2 = 90.'
          - 'Costs: 22 + 15 = 37.'
          - 'Profit: 90 − 37 = 53.'
        result: Her profit is £53. The 4 hours was not needed.
      - type: question
        tryIt: true
        questionIds: [spare-fact]
      - type: question
        questionIds: [spare-fact, paint-steps, stall-profit, staff-cost]
      - type: recap
        points:
          - Find what the question wants, and plan backwards.
          - Write one labelled sum on each line.

  - id: round
    title: Round to suit the story
    askedAs: round up or down, whole tins, packs
    blocks:
      - type: explanation
        heading: The nearest number is not always right
        text: |-
          A calculator may say that you need 4.2 tins. The usual rule rounds that to 4. But 4 tins will not finish the job.

          - If you must have **enough**, round **up**. This is true for tins, coaches and staff.
          - If only **whole ones count**, round **down**. This is true for how many you can afford, fill or cut.
          - Round **money** to the nearest penny.

          Keep all the digits while you work. Round only when the story needs a whole thing, or at the end.
        plain:
          - If you need enough, round up.
          - If only complete ones count, round down.
          - Round money to two decimal places.
          - Do not round in the middle unless you need whole things.
        anotherWay: Ask what happens to the bit that is left over. A bit of bare wall still needs paint, so buy another tin. A bit of spare money cannot buy a ticket, so ignore it.
      - type: example
        heading: Buy enough paint
        situation: A wall is 21 m². It needs two coats. One tin covers 10 m² and costs £14. What will the paint cost?
        diagram:
          kind: barModel
          title: 42 m² to cover
          bars:
            - { label: Needed, parts: [{ size: 42, label: 42 m² }] }
            - label: Five tins
              parts:
                - { size: 10, label: '10', tone: cool }
                - { size: 10, label: '10', tone: cool }
                - { size: 10, label: '10', tone: cool }
                - { size: 10, label: '10', tone: cool }
                - { size: 10, label: '10', tone: cool }
        steps:
          - 'Area for two coats: 21 × 2 = 42.'
          - 'Tins: 42 ÷ 10 = 4.2.'
          - Four tins are not enough, so buy 5.
          - 'Cost: 5 × 14 = 70.'
        result: The paint costs £70.
      - type: question
        tryIt: true
        questionIds: [coaches]
      - type: question
        questionIds: [coaches, afford, tile-job]
      - type: recap
        points:
          - Round up to have enough.
          - Round down when only whole ones count.

  - id: decide
    title: Check, then give your decision
    askedAs: show a check, yes or no, give a reason
    blocks:
      - type: explanation
        heading: Answer the question that was asked
        text: |-
          Many problems end with "Is she right?" or "Is there enough?" You need **a decision and the figures** that support it. "Yes" alone earns nothing.

          Compare like with like. Both figures must be in the same unit.

          If you are asked to **show a check**, do not repeat the same sum. Use a **reverse check**: if you found 12 × 15 = 180, show 180 ÷ 15 = 12. Or estimate with rounded numbers.

          Last, ask if the answer is sensible. A bath does not hold 2 litres.
        plain:
          - Put both figures in the same unit.
          - Write yes or no.
          - Write the figures that show why.
          - To check, work backwards or estimate.
          - Ask whether the answer could be true in real life.
        anotherWay: Imagine telling a manager. They do not want only a number, or only "no". They want to hear, "No. It costs £540, and we have £500."
      - type: example
        heading: Test a claim
        situation: Ken saves £45 a week. He says, "I will have £600 in 12 weeks." Is he right?
        diagram:
          kind: barModel
          title: Compare like with like
          bars:
            - { label: His target, parts: [{ size: 600, label: £600 }] }
            - { label: 12 weeks, parts: [{ size: 540, label: £540, tone: cool }] }
        steps:
          - 'Savings: 45 × 12 = 540.'
          - 'Reverse check: 540 ÷ 12 = 45.'
          - Compare £540 with £600.
        result: No. He will have £540, which is £60 short.
      - type: question
        tryIt: true
        questionIds: [enough-drink]
      - type: question
        questionIds: [enough-drink, sensible, commute-claim]
      - type: recap
        points:
          - Give a decision and the figures.
          - Check by working backwards or by estimating.

questions:
  - id: paint-steps
    type: order
    difficulty: 1
    prompt: You must find the cost of painting a wall twice. Put the steps in order.
    items: [Find the area to paint, Work out the litres needed, Round up to whole tins, Multiply by the price of a tin]
    hints:
      - Start from the cost, and ask what it needs.
      - Each step uses the result of another.
      - The first step uses only measurements.
    explanation: The area gives the litres. The litres give the tins. The tins give the cost.

  - id: sensible
    type: sort
    difficulty: 1
    prompt: Sort these answers. Could each one be true?
    groups:
      Sensible:
        - A door is 2 m high
        - A bus averages 18 mph
        - A mug holds 300 ml
      Check again:
        - A bedroom floor is 1,200 m²
        - A week's food for one costs £4,500
        - A probability is 1.4
    hints:
      - Picture each thing.
      - Compare it with something that you know.
      - Think about the largest value that it could have.
    explanation: A bedroom is nearer 12 m², and a week's food is nearer £45. A probability is never more than 1.

templates:
  - id: spare-fact
    difficulty: 1
    noCalculator: true
    rows: |
      work | things
      care | training packs
      construction | hard hats
      food | aprons
      digital business | headsets
    let: n = 4..9; price = £11..18; post = £5..9; days = 2..3
    prompt: $name orders $n $things at $price each. Delivery takes $days days and costs $post. What is the total cost?
    unit: £
    working:
      - Find the cost of the items: items = £n * price
      - Add the cost of delivery: items + post
    mistakes:
      - items: missed-fact
      - items + days * post: Delivery is paid once. The number of days is not needed.

  - id: stall-profit
    type: parts
    difficulty: 3
    rows: |
      things
      candles
      plants
      mugs
      prints
    let: n = 80..200 by 20; cost = £1.5..2.5 by 0.25; price = £5..8; p = [60, 70, 75, 80]; rent = £25..45 by 5
    prompt: $name buys $n $things at $cost each, and pays $rent for a stall. $He sells $p% of them at $price each. $He sells the rest at half price.
    working:
      - Add the costs: costs = £n * cost + rent
      - Find how many sell at full price: full = n / 100 * p
      - Add both kinds of sale: income = £full * price + (n - full) * price / 2
      - Take away the costs: profit = £income - costs
    parts:
      - prompt: What are the total costs?
        answer: costs
        unit: £
        method: true
        mistakes:
          - n * cost: missed-fact
      - prompt: What is the total income?
        answer: income
        unit: £
        marks: 2
        method: true
      - prompt: What is the profit?
        answer: profit
        unit: £
        carry: b - a
        mistakes:
          - income: stopped-early

  - id: staff-cost
    difficulty: 2
    rows: |
      work | people | staff | k
      teaching | children | adults | 8
      care | residents | carers | 5
      food | guests | waiters | 12
      sport | swimmers | coaches | 10
    let: m = 3..7; n = m * k; hr = 3..6; rate = £13.5..16.5 by 0.5
    prompt: An event for $n $people lasts $hr hours. It needs one member of staff for every $k $people. The $staff are paid $rate an hour. What does $name pay them in total?
    unit: £
    working:
      - Find the number of $staff: m = n / k
      - Find the pay for one: one = £hr * rate
      - Multiply: m * one
    mistakes:
      - one: stopped-early
      - m * rate: missed-fact

  - id: coaches
    type: numberLine
    difficulty: 1
    let: seats = [16, 33, 49, 53]; k = 3..8; r = 2..7; n = seats * k + r
    prompt: $name books coaches for $n people. Each coach has $seats seats. Show how many coaches are needed.
    to: 10
    labels: 1
    working:
      - Divide the people by the seats: exact = n / seats
      - Everyone needs a seat, so round up: ceil(exact)
    mistakes:
      - k: wrong-rounding

  - id: afford
    difficulty: 2
    rows: |
      work | things
      care | blankets
      construction | work lamps
      teaching | textbooks
      digital business | keyboards
      sport | rackets
    let: fund = £200..500 by 50; post = £8..15; price = £17.5..28.5
    if: (fund - post) % price != 0
    prompt: $name has $fund to spend on $things. They cost $price each. Delivery is $post for the whole order. How many can $he buy?
    working:
      - Take off the delivery: left = £fund - post
      - Divide by the price: exact = left / price
      - Only whole ones count, so round down: floor(exact)
    mistakes:
      - ceil(exact): wrong-rounding

  - id: tile-job
    type: parts
    difficulty: 3
    let: a = 3.5..6.5; b = 2.4..3.6 by 0.4; cover = [1.5, 2]; price = £24..38; area = a * b
    if: area * 1.1 % cover != 0
    prompt: $name tiles a floor that is $a m by $b m. $He adds 10% to the area for waste. A box of tiles covers $cover m² and costs $price.
    working:
      - Find the area: area = a * b
      - Add the waste: need = area * 1.1
      - Divide by what a box covers, and round up: boxes = ceil(need / cover)
      - Multiply by the price: cost = £boxes * price
    parts:
      - prompt: What area must $he buy, with the waste?
        answer: need
        unit: m²
        marks: 2
        method: true
        mistakes:
          - area: missed-fact
      - prompt: How many boxes does $he need?
        answer: boxes
        carry: ceil(a / $cover)
        mistakes:
          - boxes - 1: wrong-rounding
      - prompt: What do they cost?
        answer: cost
        unit: £
        carry: b * $price

  - id: enough-drink
    type: parts
    difficulty: 2
    noCalculator: true
    let: n = 20..60 by 5; ml = [150, 200, 250]; need = n * ml / 1000; e = [-1, 0, 1]; b = round(need / 2) + e
    if: b * 2 != need; b > 1
    prompt: $name has $b bottles of juice. Each holds 2 litres. $He wants to give $n people $ml ml each.
    working:
      - Find the juice needed, in litres: need = n * ml / 1000
      - Find the juice that $he has: has = b * 2
      - Compare them: $has is $if(has > need, more, less) than $need
    parts:
      - prompt: How many litres are needed?
        answer: need
        unit: litres
        marks: 2
      - type: chooseOne
        prompt: Does $he have enough?
        options:
          - $if(has > need, Yes, No)
          - $if(has > need, No, Yes): Compare the litres needed with the litres in all the bottles.

  - id: commute-claim
    type: parts
    difficulty: 3
    let: miles = 8..18; p = [18, 20, 22]; park = £3..5 by 0.5; days = 18..22; pass = £70..95 by 5; car = £days * (2 * miles * p / 100 + park); save = £car - pass; e = [-10, 10]; claim = £round(save / 10) * 10 + e
    prompt: |-
      $name drives $miles miles each way to work on $days days a month. Driving costs $(p)p a mile, and parking is $park a day. A monthly bus pass is $pass.

      $He says, "The bus would save me more than $claim a month."
    working:
      - Find the cost of driving for one day: day = £2 * miles * p / 100 + park
      - Find the cost for a month: car = days * day
      - Take away the bus pass: save = car - pass
    parts:
      - prompt: What does one day cost by car?
        answer: day
        unit: £
        method: true
        mistakes:
          - miles * p / 100 + park: missed-fact
      - prompt: How much would the bus save in a month?
        answer: save
        unit: £
        carry: a * $days - $pass
        marks: 2
        mistakes:
          - car: stopped-early
      - type: chooseOne
        prompt: Is $he right?
        options:
          - $if(save > claim, Yes, No)
          - $if(save > claim, No, Yes): Compare the saving with the amount in the claim.

  - id: s1
    difficulty: 1
    pool: sealed
    let: n = 130..290; box = [12, 24]
    if: n % box != 0
    prompt: $name needs $n glasses. They come in boxes of $box. How many boxes must $he order?
    working:
      - Divide: exact = n / box
      - Round up: ceil(exact)

  - id: s2
    difficulty: 2
    pool: sealed
    let: hall = £180..320 by 20; food = £6..9; ticket = £food + 7..food + 12
    if: hall % (ticket - food) != 0
    prompt: A hall costs $hall to hire. Food costs $food for each guest. Tickets are $ticket each. How many must be sold to cover all the costs?
    working:
      - Find what each ticket leaves after food: each = ticket - food
      - Divide the hire by that, and round up: ceil(hall / each)

  - id: s3
    difficulty: 3
    pool: sealed
    marks: 2
    let: a = 11..19; b = 6..9; price = £22..34; fit = £150..250 by 25
    prompt: A yard is $a m by $b m. $name fences all of it except a 3 m gateway. Fencing comes in 5 m rolls at $price each. Fitting costs $fit. What is the total?
    unit: £
    working:
      - Find the length: long = 2 * (a + b) - 3
      - Round up to whole rolls: n = ceil(long / 5)
      - Add the costs: n * price + fit

label: Calculate percentage change
summary: Increase and decrease by a percentage, measure a change, and find the original value.
related:
  - percentages
  - money
  - ratio
requires: [percentages]
builds: [everyday-maths]

glossary:
  - { word: original, meaning: The amount before a change. It is always 100%. }
  - { word: multiplier, meaning: 'A decimal that makes a percentage change in one step, such as 1.2 for a 20% rise.' }
  - { word: depreciation, meaning: A fall in value over time. }

misconceptions:
  - id: change-only
    name: Giving the change, not the new amount
    repair: That is the size of the change. Now add it on or take it off.
  - id: new-as-base
    name: Dividing by the new amount
    repair: A change is measured against the original. Divide by the amount that you started with.
  - id: undo-same
    name: Undoing a change with the same percentage
    repair: The percentage was of the original, not of the new amount. Ask what percentage you have now.
  - id: added-percents
    name: Adding two percentage changes
    repair: The second change acts on a different amount. Make one change, then the other.

lessons:
  - id: change
    title: Increases and decreases
    askedAs: went up or down by what percent, which number do I divide by, old or new, profit
    blocks:
      - type: explanation
        heading: The starting amount is 100%
        text: |-
          The amount you start with is the **original**. It is always 100%.

          To **increase** by a percentage, find that percentage and add it on. To **decrease**, find it and take it off.

          Sometimes you know the old and new amounts, and you need the **percentage change**.

          - Subtract to find the change.
          - Divide the change by the **original** amount.
          - Multiply by 100.

          An increase can be more than 100%. A rise from £10 to £30 is a 200% increase.
        plain:
          - The original is the amount you start with. It is 100%.
          - To increase, find the percentage and add it.
          - To decrease, find the percentage and subtract it.
          - For a percentage change, first subtract to find the change.
          - Divide the change by the original. Then multiply by 100.
          - An increase can be more than 100%. From £10 to £30 is 200%.
        anotherWay: A £1 rise on a £2 coffee feels large. A £1 rise on a £100 coat feels small. Percentage change measures that difference. The coffee rose by half its price, or 50%. The coat rose by 1%.
      - type: diagram
        diagram:
          kind: barModel
          title: Up or down by 20%
          bars:
            - label: Original
              parts:
                - size: 100
                  label: 100%
                  tone: cool
            - label: Increase
              parts:
                - size: 100
                  label: 100%
                  tone: cool
                - size: 20
                  label: 20%
                  tone: cool
            - label: Decrease
              parts:
                - size: 80
                  label: 80%
                  tone: cool
                - size: 20
                  label: ''
                  tone: neutral
        caption: After a 20% increase you have 120%. After a 20% decrease you have 80%.
      - type: example
        heading: Measure a price rise
        situation: Yusuf is a barber in Bradford. He raises the price of a cut from £20 to £25. What is the percentage increase?
        diagram:
          kind: barModel
          title: Compare the rise with the old price
          bars:
            - label: Old price
              parts:
                - size: 5
                  label: £5
                  tone: cool
                - size: 5
                  label: £5
                  tone: cool
                - size: 5
                  label: £5
                  tone: cool
                - size: 5
                  label: £5
                  tone: cool
            - label: New price
              parts:
                - size: 5
                  label: £5
                  tone: cool
                - size: 5
                  label: £5
                  tone: cool
                - size: 5
                  label: £5
                  tone: cool
                - size: 5
                  label: £5
                  tone: cool
                - size: 5
                  label: £5
                  tone: cool
        steps:
          - 'Find the change: 25 − 20 = £5.'
          - The original price is £20.
          - 'Divide: 5 ÷ 20 = 0.25.'
          - 'Multiply: 0.25 × 100 = 25.'
        result: The price has increased by 25%.
      - type: question
        questionIds:
          - q1
          - q3
          - q4
          - q7
          - q8
          - new-price
          - find-change
      - type: recap
        points:
          - The original amount is 100%.
          - Add for an increase. Subtract for a decrease.
          - Percentage change is change ÷ original × 100.

  - id: multipliers
    title: Change an amount in one step
    askedAs: why 1.2, 1.15, 1.05, 0.8, come from, quick way, add on, knock off, calculator
    blocks:
      - type: explanation
        heading: Multiply by what you end up with
        text: |-
          After a 12% rise, you have 100% and 12% more. That is 112%, or 1.12 as a decimal. So you can multiply by **1.12** to get the new amount. This number is the **multiplier**.

          After a 12% fall, you have 88% left. The multiplier is **0.88**.

          Take care with small percentages. A 4% rise is 1.04, not 1.4.

          For two changes, use one multiplier and then the next. Do not add the percentages, because the second change acts on a new amount.
        plain:
          - For a rise, add the percentage to 100.
          - For a fall, take it from 100.
          - Divide by 100. That is the multiplier.
          - Multiply the amount by it.
          - For two changes, multiply twice.
        anotherWay: A sign says "30% off". You can think about what you save, or about what you pay. You pay 70p for every pound on the label. So multiply the price by 0.70.
      - type: example
        heading: A van loses value
        situation: A van is worth £10,000. Its value falls by 20% in one year, then by 10% in the next. What is it worth then?
        diagram:
          kind: barModel
          title: The value each year
          bars:
            - { label: New, parts: [{ size: 100, label: '£10,000' }] }
            - { label: After one year, parts: [{ size: 80, label: '£8,000', tone: cool }] }
            - { label: After two years, parts: [{ size: 72, label: '£7,200', tone: good }] }
        steps:
          - 'After the first fall, 80% is left: 10,000 × 0.8 = 8,000.'
          - 'After the second, 90% of that is left: 8,000 × 0.9 = 7,200.'
        result: The van is worth £7,200. That is a fall of 28%, not 30%.
      - type: question
        tryIt: true
        questionIds: [pick-multiplier]
      - type: question
        questionIds: [pick-multiplier, pay-rise, two-cuts]
      - type: recap
        points:
          - A rise has a multiplier over 1. A fall has one under 1.
          - Make two changes one after the other.

  - id: reverse
    title: Find the original amount
    askedAs: price before the sale, backwards, reverse, why not add it back on
    blocks:
      - type: explanation
        heading: Work back to 100%
        text: |-
          Sometimes you know the amount **after** a change and need the original. This is a **reverse percentage**.

          First ask what percentage you have now. After 20% off, you have **80%**. After a 20% rise, you have **120%**.

          Divide the new amount by that number to find 1%. Then multiply by 100 to find the original. You can go through 10% instead if that is easier.

          Do not find 20% of the new amount. The change was 20% of the original.
        plain:
          - A reverse percentage finds the amount before a change.
          - After 20% off, you have 80%. After a 20% rise, you have 120%.
          - Divide the new amount by that number. This gives 1%.
          - Multiply by 100. This gives the original.
          - You can find 10% first if that is easier.
          - Do not find 20% of the new amount. The change was a part of the original.
        anotherWay: A bar of chocolate had 10 equal pieces. Someone ate 2, which is 20%. The 8 pieces left weigh 40 g. So one piece weighs 5 g, and the whole bar weighed 50 g.
      - type: example
        heading: The price before a sale
        situation: Morag buys work boots in Inverness for £48. The label says 20% off. What was the original price?
        diagram:
          kind: barModel
          title: Each part is 10%
          bars:
            - label: Sale price, £48
              parts:
                - size: 6
                  label: '6'
                  tone: cool
                - size: 6
                  label: '6'
                  tone: cool
                - size: 6
                  label: '6'
                  tone: cool
                - size: 6
                  label: '6'
                  tone: cool
                - size: 6
                  label: '6'
                  tone: cool
                - size: 6
                  label: '6'
                  tone: cool
                - size: 6
                  label: '6'
                  tone: cool
                - size: 6
                  label: '6'
                  tone: cool
            - label: Original price
              parts:
                - size: 6
                  label: '6'
                  tone: cool
                - size: 6
                  label: '6'
                  tone: cool
                - size: 6
                  label: '6'
                  tone: cool
                - size: 6
                  label: '6'
                  tone: cool
                - size: 6
                  label: '6'
                  tone: cool
                - size: 6
                  label: '6'
                  tone: cool
                - size: 6
                  label: '6'
                  tone: cool
                - size: 6
                  label: '6'
                  tone: cool
                - size: 6
                  label: '6'
                  tone: cool
                - size: 6
                  label: '6'
                  tone: cool
        steps:
          - She pays 100% − 20% = 80%.
          - 80% is 8 parts of 10%.
          - One part is 48 ÷ 8 = £6.
          - 'The original is 10 parts: 6 × 10 = £60.'
          - 'Check: 20% of £60 is £12, and 60 − 12 = 48.'
        result: The boots cost £60 before the sale.
      - type: question
        tryIt: true
        questionIds:
          - try1
      - type: question
        questionIds:
          - q2
          - q5
          - q6
          - q9
          - before-sale
          - before-vat
      - type: recap
        points:
          - First find what percentage you have now.
          - Divide to find 1% or 10%, then build 100%.
          - Check by applying the change to your answer.

questions:
  - id: q1
    type: number
    difficulty: 1
    prompt: A £50 bus pass goes up by 10%. What is the new price?
    noCalculator: true
    answer: 55
    unit: £
    mistakes:
      - value: 5
        feedback: That is the rise. Add it to the old price.
      - value: 60
        feedback: You added £10. The rise is 10% of £50.
      - value: 45
        feedback: The price goes up, so add.
    sum: 50 + 50 * 10 / 100
    explanation: 10% of £50 is £5. The new price is 50 + 5 = £55.
    hints:
      - Find the rise in pounds first.
      - Divide by 10, then add the result to the old price.
      - Add £5 to £50.
    scaffold:
      diagram:
        kind: barModel
        title: The bus pass
        bars:
          - label: Old
            parts:
              - size: 50
                label: £50
                tone: cool
          - label: New
            parts:
              - size: 50
                label: £50
                tone: cool
              - size: 5
                label: '?'
                tone: caution
      steps:
        - Find 10% of £50.
        - Add it to £50.

  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: A coat has 30% off. What percentage of the original price do you pay?
    noCalculator: true
    options:
      - text: 30%
        feedback: That is the part you save.
      - text: 70%
        right: true
      - text: 130%
        feedback: That would be a 30% rise.
      - text: 100%
        feedback: That is the price before the discount.
    sum: 100 - 30
    explanation: The original is 100%. Taking off 30% leaves 70%.
    hints:
      - The original price is 100%.
      - Take the discount away from the whole.
      - Work out 100 − 30.
    scaffold:
      diagram:
        kind: barModel
        title: The original price
        bars:
          - label: 100%
            parts:
              - size: 70
                label: You pay ?
                tone: caution
              - size: 30
                label: 30% off
                tone: cool
      steps:
        - The whole bar is 100%.
        - Take away the part that you save.

  - id: q3
    type: order
    difficulty: 1
    prompt: Put the steps for finding a percentage change in order.
    items:
      - Write down the old and new amounts
      - Subtract to find the change
      - Divide the change by the original
      - Multiply that decimal by 100
    explanation: Start with both amounts and find the change. Divide it by the original. Then multiply by 100 to get a percentage.
    hints:
      - Each step uses the result of the step before.
      - You need the change before you can divide it.
      - The last step turns a decimal into a percentage.

  - id: q4
    type: number
    difficulty: 2
    prompt: A £240 washing machine has 15% off. What is the sale price?
    noCalculator: true
    answer: 204
    unit: £
    mistakes:
      - value: 36
        feedback: That is the discount. Take it off the price.
      - value: 225
        feedback: You took off £15. Take off 15% of £240.
      - value: 276
        feedback: A discount makes the price lower.
    sum: 240 - 240 * 15 / 100
    explanation: 10% is £24 and 5% is £12. The discount is £36. Then 240 − 36 = £204.
    hints:
      - Find the discount in pounds.
      - Add 10% and 5%. Then subtract from the price.
      - Take £36 from £240.
    scaffold:
      diagram:
        kind: barModel
        title: The price
        bars:
          - label: £240
            parts:
              - size: 85
                label: Sale price ?
                tone: caution
              - size: 15
                label: 15%
                tone: cool
      steps:
        - Find 10% and 5% of £240.
        - Add them to get the discount.
        - Take the discount from £240.

  - id: q5
    type: number
    difficulty: 2
    prompt: A repair costs £180 after 20% tax is added. What was the cost before tax?
    answer: 150
    unit: £
    mistakes:
      - value: 144
        feedback: You took off 20% of £180. The tax was 20% of the original cost.
      - value: 216
        feedback: The tax is already included.
      - value: 160
        feedback: You took off £20, not 20%.
    sum: 180 / 120 * 100
    explanation: £180 is 120%. So 1% is £1.50, and 100% is £150.
    hints:
      - £180 is more than 100%.
      - £180 is 120%. Find 1%, then 100%.
      - Work out 180 ÷ 120 × 100.
    scaffold:
      diagram:
        kind: barModel
        title: Each part is 20%
        bars:
          - label: With tax, £180
            parts:
              - size: 20
                label: 20%
                tone: cool
              - size: 20
                label: 20%
                tone: cool
              - size: 20
                label: 20%
                tone: cool
              - size: 20
                label: 20%
                tone: cool
              - size: 20
                label: 20%
                tone: cool
              - size: 20
                label: 20%
                tone: cool
          - label: Before tax
            parts:
              - size: 20
                label: '?'
                tone: caution
              - size: 20
                label: '?'
                tone: caution
              - size: 20
                label: '?'
                tone: caution
              - size: 20
                label: '?'
                tone: caution
              - size: 20
                label: '?'
                tone: caution
      steps:
        - Share £180 between the 6 parts.
        - Find the value of 5 parts.

  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A phone costs £90 after 25% off. What was its original price?
    noCalculator: true
    options:
      - text: £112.50
        feedback: You added 25% of the sale price, not of the original.
      - text: £67.50
        feedback: You took the discount off again.
      - text: £120
        right: true
      - text: £115
        feedback: You added £25, not 25%.
    sum: 90 / 75 * 100
    explanation: £90 is 75%, or three quarters. One quarter is £30. Four quarters make £120.
    hints:
      - What percentage is left after the discount?
      - £90 is three quarters of the original.
      - One quarter is £30.
    scaffold:
      diagram:
        kind: fraction
        title: The original price
        bars:
          - parts: 4
            shaded: 3
            label: Shaded parts make £90
      steps:
        - Share £90 between the 3 shaded parts.
        - Find the value of all 4 parts.

  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: A café's daily orders rise from 40 to 100. What is the percentage increase?
    options:
      - text: 150%
        right: true
      - text: 60%
        feedback: The change is 60 orders. Divide it by the original 40.
      - text: 250%
        feedback: That compares the new total with the original. Use only the change.
      - text: 40%
        feedback: That is the old number as a percentage of the new one.
    sum: (100 - 40) / 40 * 100
    explanation: The change is 60. Then 60 ÷ 40 = 1.5, which is 150%.
    hints:
      - An increase can be more than 100%.
      - Divide the change by the original number.
      - Work out 60 ÷ 40 × 100.
    scaffold:
      diagram:
        kind: barModel
        title: Daily orders
        bars:
          - label: Before
            parts:
              - size: 40
                label: '40'
                tone: cool
          - label: After
            parts:
              - size: 40
                label: '40'
                tone: cool
              - size: 60
                label: Change ?
                tone: caution
      steps:
        - Find the change.
        - Divide it by 40.
        - Multiply by 100.

  - id: q8
    type: number
    difficulty: 3
    prompt: A factory cuts its weekly waste from 250 kg to 160 kg. What is the percentage decrease?
    answer: 36
    unit: '%'
    mistakes:
      - value: 90
        feedback: That is the change in kilograms.
      - value: 56.25
        feedback: Divide by the original 250, not by 160.
      - value: 64
        feedback: That is the percentage that remains.
      - value: -36
        feedback: The size is right. The word decrease already shows the direction, so leave out the minus sign.
    sum: (250 - 160) / 250 * 100
    explanation: The change is 90 kg. Then 90 ÷ 250 × 100 = 36%.
    hints:
      - Find the change in kilograms.
      - Divide the change by the starting amount.
      - Work out 90 ÷ 250 × 100.
    scaffold:
      diagram:
        kind: barModel
        title: Weekly waste
        bars:
          - label: Before
            parts:
              - size: 250
                label: 250 kg
                tone: cool
          - label: After
            parts:
              - size: 160
                label: 160 kg
                tone: cool
              - size: 90
                label: Change ?
                tone: caution
      steps:
        - Find the change.
        - Divide it by 250.
        - Multiply by 100.

  - id: q9
    type: number
    difficulty: 3
    prompt: After a 4% pay rise, Tom earns £27,040 a year. How many pounds was the rise?
    answer: 1040
    unit: £
    mistakes:
      - value: 1081.6
        feedback: That is 4% of his new pay. The rise was 4% of his old pay.
      - value: 26000
        feedback: That is his old pay. Now find the rise.
    sum: 27040 / 104 * 4
    explanation: £27,040 is 104%. So 1% is £260. The rise is 4 × 260 = £1,040.
    hints:
      - The rise was 4% of his old pay.
      - His new pay is 104%. Find 1%.
      - 1% is £260. You need 4%.
    scaffold:
      diagram:
        kind: steps
        title: Work back
        steps:
          - label: 104%
            detail: £27,040
          - label: 1%
            detail: Divide by 104
          - label: 4%
            detail: Multiply by 4
      steps:
        - Find 1% of his old pay.
        - Use it to find the 4% rise.

  - id: try1
    type: number
    difficulty: 1
    prompt: A shirt costs £27 after 10% off. Think of the original price as 10 equal boxes, with one taken away. What was the original price?
    answer: 30
    unit: £
    sum: 27 / 9 * 10
    mistakes:
      - value: 29.7
        feedback: That adds 10% of the sale price. The 10% came off the original price.
      - value: 24.3
        feedback: The 10% has already been taken off.
    explanation: 9 boxes are left, and each is worth 27 ÷ 9 = £3. All 10 boxes make £30.
    hints:
      - The sale price is 9 of the 10 boxes.
      - Divide £27 by 9 to find one box.
      - Multiply £3 by 10.
    scaffold:
      diagram:
        kind: fraction
        title: The original price
        bars:
          - parts: 10
            shaded: 9
            label: The shaded part is £27
      steps:
        - Share £27 between the shaded boxes.
        - Find what all 10 boxes are worth.

templates:
  - id: new-price
    difficulty: 1
    noCalculator: true
    rows: |
      work | thing
      construction | a ladder
      care | a walking frame
      food | a mixer
      digital business | a printer
      sport | a bench
    let: old = £60..280 by 20; p = [5, 15, 20, 30]
    if: old != 100
    prompt: $name paid $old for $thing last year. The price has gone up by $p%. What is it now?
    unit: £
    working:
      - Find the increase: up = £old / 100 * p
      - Add it on: old + up
    mistakes:
      - up: change-only
    picture:
      kind: barModel
      title: Add the increase
      bars: [{ label: The new price, parts: [{ size: 100, label: $old }, { size: $p, label: $p%, tone: cool }] }]

  - id: find-change
    difficulty: 2
    rows: |
      work | things
      care | missed visits
      construction engineering | faults
      food | wasted meals
      digital business | complaints
      retail | returns
    let: old = [120, 150, 160, 200, 240, 250, 350]; p = 4..48 by 2; now = old * (100 - p) / 100
    if: now % 1 = 0
    prompt: $name cuts the number of $things from $old a year to $now. What is the percentage decrease?
    unit: '%'
    working:
      - Find the change: gap = old - now
      - Divide by the original, and multiply by 100: gap / old * 100
    mistakes:
      - gap / now * 100: new-as-base
      - 100 - p: That is the percentage that is left. The question asks for the fall.
    picture:
      kind: barModel
      title: Compare the fall with the original
      bars:
        - { label: Before, parts: [{ size: $old, label: $old }] }
        - { label: After, parts: [{ size: $now, label: $now }, { size: $gap, label: '?', tone: cool }] }

  - id: pick-multiplier
    type: numberLine
    difficulty: 1
    noCalculator: true
    rows: |
      thing
      price
      wage bill
      rent
      fare
    let: p = 5..45 by 5; way = [-1, 1]
    prompt: A $thing goes $if(way > 0, up, down) by $p%. Show the multiplier that $name should use.
    from: 0.5
    to: 1.5
    step: 0.05
    labels: 0.25
    working:
      - Find the new percentage: 100 $signed(way * p) = $(100 + way * p)
      - Divide by 100: $answer
    answer: 1 + way * p / 100
    mistakes:
      - 1 - way * p / 100: A rise needs a multiplier over 1. A fall needs one under 1.

  - id: pay-rise
    difficulty: 2
    let: old = £25200..38400 by 100; p = 2.5..6.5 by 0.5
    prompt: $name earns $old a year. $He gets a $p% pay rise. What is $his new pay?
    unit: £
    working:
      - Find the multiplier: m = (100 + p) / 100
      - Multiply: old * m
    mistakes:
      - old * p / 100: change-only
      - old * (1 + p / 10): A $p% rise has a multiplier of $m.

  - id: two-cuts
    type: parts
    difficulty: 3
    let: old = £240..880 by 20; p = [20, 25, 30, 40]; r = [5, 10, 15]
    prompt: A sofa costs $old. A sale takes $p% off. $name then gets a staff discount of $r% off the sale price.
    working:
      - Use the first multiplier: mid = £old * (100 - p) / 100
      - Use the second on the sale price: last = £mid * (100 - r) / 100
      - Compare the saving with the original: all = (old - last) / old * 100
    parts:
      - prompt: What is the sale price?
        answer: mid
        unit: £
        method: true
      - prompt: What does $he pay?
        answer: last
        unit: £
        carry: a * (100 - $r) / 100
        mistakes:
          - old * (100 - p - r) / 100: added-percents
      - prompt: What percentage of the original price does $he save?
        answer: all
        unit: '%'
        carry: ($old - b) / $old * 100
        mistakes:
          - p + r: added-percents

  - id: before-sale
    difficulty: 3
    noCalculator: true
    marks: 2
    rows: |
      thing
      coat
      phone
      bike
      tent
    let: old = 40..240 by 10; p = [20, 30, 40]; now = £old * (100 - p) / 100; k = (100 - p) / 10
    prompt: $name pays $now for a $thing in a sale. That is after $p% off. What was the original price?
    unit: £
    working:
      - Find how many lots of 10% are left: k = (100 - p) / 10
      - Find 10% of the original: ten = £now / k
      - Find 100%: ten * 10
    mistakes:
      - now * (100 + p) / 100: undo-same
    picture: { kind: fraction, title: The shaded part is $now, bars: [{ parts: 10, shaded: $k, label: The original price }] }

  - id: before-vat
    difficulty: 3
    marks: 2
    rows: |
      work | thing
      construction | scaffolding
      care | new furniture
      food | an oven repair
      digital business | software
      engineering | tools
    let: old = 215..985 by 5; now = £old * 1.2
    prompt: $name pays $now for $thing. This includes VAT at 20%. What was the price before VAT?
    unit: £
    working:
      - Find the percentage that was paid: paid = 100 + 20
      - Find 1%: one = £now / paid
      - Find 100%: one * 100
    mistakes:
      - now * 0.8: undo-same
    picture:
      kind: barModel
      title: The whole bar is $now
      bars: [{ label: Price and VAT, parts: [{ size: 100, label: '?', tone: cool }, { size: 20, label: 20% }] }]

sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: A £30 ticket has 20% off. What is the new price?
    noCalculator: true
    options:
      - text: £6
        feedback: That is the discount.
      - text: £10
        feedback: You took off £20, not 20%.
      - text: £36
        feedback: A discount makes the price lower.
      - text: £24
        right: true
    sum: 30 - 30 * 20 / 100
    explanation: 20% of £30 is £6. Then 30 − 6 = £24.
    hints:
      - Find 10%, then double it.
      - Take that from the price.
      - Work out 30 − 6.
    scaffold:
      diagram:
        kind: fraction
        title: The whole bar is £30
        bars:
          - parts: 10
            shaded: 2
            label: 20% off
      steps:
        - Find 10%, then double it.
        - Take that from the price.

  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A gym's membership rises from 150 to 180. What is the percentage increase?
    options:
      - text: 30%
        feedback: 30 is the number of extra members.
      - text: 20%
        right: true
      - text: 16.7%
        feedback: Divide by the original 150, not by 180.
      - text: 120%
        feedback: That includes the original 100%.
    sum: (180 - 150) / 150 * 100
    explanation: The change is 30. Then 30 ÷ 150 × 100 = 20%.
    hints:
      - Find the change.
      - Divide by the original, then multiply by 100.
      - Work out 30 ÷ 150 × 100.
    scaffold:
      diagram:
        kind: barModel
        title: Members
        bars:
          - label: Before
            parts:
              - size: 150
                label: '150'
                tone: cool
          - label: After
            parts:
              - size: 150
                label: '150'
                tone: cool
              - size: 30
                label: '?'
                tone: caution
      steps:
        - Find the change.
        - Divide by the original, then multiply by 100.

  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A desk costs £140 after 30% off. What was its original price?
    options:
      - text: £182
        feedback: You added 30% of the sale price.
      - text: £170
        feedback: You added £30, not 30%.
      - text: £98
        feedback: You took the discount off again.
      - text: £200
        right: true
    sum: 140 / 70 * 100
    explanation: £140 is 70%. So 10% is £20, and 100% is £200.
    hints:
      - Share £140 between the parts that you pay for.
      - Find the value of all 10 parts.
      - Each 10% is £20.
    scaffold:
      diagram:
        kind: fraction
        title: The original price
        bars:
          - parts: 10
            shaded: 7
            label: Shaded parts make £140
      steps:
        - Share £140 between the parts that you pay for.
        - Find the value of all 10 parts.

  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A cereal box says "25% extra free". It now holds 750 g. How much of that is the free extra?
    options:
      - text: 150 g
        right: true
      - text: 187.5 g
        feedback: That is 25% of the new weight, not of the original.
      - text: 600 g
        feedback: That is the original weight.
      - text: 562.5 g
        feedback: That is 75% of the new weight.
    sum: 750 / 125 * 25
    explanation: 750 g is 125%, which is five parts of 25%. One part is 150 g.
    hints:
      - Find what percentage the box now holds.
      - Split 750 g into equal parts of 25%.
      - Work out 750 ÷ 5.
    scaffold:
      diagram:
        kind: barModel
        title: The box
        bars:
          - label: 750 g
            parts:
              - size: 100
                label: 100%
                tone: cool
              - size: 25
                label: 25%
                tone: cool
      steps:
        - Find what percentage the box now holds.
        - Split 750 g into equal parts of 25%.

label: Use significant figures and error intervals
summary: Round to significant figures, estimate a calculation, and say what a rounded value could have been.
requires: [ functional-maths/estimating, signed-numbers ]
related: [ functional-maths-1/rounding, inequalities ]
builds: [ everyday-maths, measure ]

glossary:
  - { word: significant figure, meaning: A digit counted from the first one that is not zero. }
  - { word: error interval, meaning: All the values that a rounded or truncated number could have been. }
  - { word: truncate, meaning: Cut off digits without rounding. }

misconceptions:
  - id: lost-size
    name: Dropping the zeros that hold the size
    repair: A rounded number stays about the same size. Fill the empty places before the point with zeros.
  - id: places
    name: Counting decimal places instead of significant figures
    repair: Start counting at the first digit that is not zero.
  - id: whole-unit
    name: Going a whole unit each way
    repair: A rounded value can be out by only half of the unit. Halve the unit first.

lessons:
  - id: figures
    title: Round to significant figures
    askedAs: sig figs, do zeros count
    blocks:
      - type: explanation
        heading: Start at the first digit that is not zero
        text: |-
          The first **significant figure** is the first digit that is not zero. It tells you the most about the size. In 4,738 it is the 4. In 0.0562 it is the 5.

          Count the figures that you need from there. Then look at the next digit. If it is 5 or more, round up.

          To 2 significant figures, 4,738 is **4,700** and 0.0562 is **0.056**. The zeros keep each digit in its place.

          When an exam says **estimate**, round each number to 1 significant figure first. Then do the easy sum.
        plain:
          - Find the first digit that is not zero. Count from there.
          - If the next digit is 5 or more, round up.
          - Use zeros to keep the number the same size.
          - To estimate, round each number to 1 significant figure.
        anotherWay: A crowd is 38,214 people. A headline says 40,000. That is 1 significant figure. The report says 38,000. That is 2. Nobody would say that 38 people came.
      - type: example
        heading: Estimate a sum
        situation: Estimate (38 × 5.2) ÷ 0.48.
        diagram:
          kind: numberLine
          title: 38 is nearer to 40
          from: 30
          to: 40
          step: 1
          marks: [ { at: 38, label: '38' }, { at: 35, label: Halfway } ]
        steps:
          - 'Round each number to 1 significant figure: 40, 5 and 0.5.'
          - 40 × 5 = 200.
          - Dividing by 0.5 asks how many halves fit. 200 ÷ 0.5 = 400.
        result: The estimate is 400. A calculator gives about 412.
      - type: question
        tryIt: true
        questionIds: [ round-large ]
      - type: question
        questionIds: [ round-large, round-small, estimate ]
      - type: recap
        points:
          - Count from the first digit that is not zero.
          - To estimate, round first and calculate second.

  - id: intervals
    title: What could it have been?
    askedAs: upper and lower bounds, smallest and largest
    blocks:
      - type: explanation
        heading: Half a unit each way
        text: |-
          A shelf is 80 cm long, to the nearest 10 cm. It could be up to **half of 10 cm** shorter or longer.

          75 rounds up to 80, so it is included. 85 rounds up to 90, so it is not. Anything just below 85 is included.

          We write the **error interval** as 75 ≤ length < 85. The two ends are the lower and upper **limits**.

          **Truncating** cuts digits off without rounding. If a number is truncated to 6.3, it began "6.3". So 6.3 ≤ number < 6.4.
        plain:
          - Find the unit that the number was rounded to. Halve it.
          - Subtract that half for the lower limit. Add it for the upper limit.
          - The lower limit is included. The upper limit is not.
          - A truncated number is its own lower limit. Add one whole unit for the upper limit.
        anotherWay: Your age is truncated. You say 24 from your 24th birthday until just before your 25th. If ages were rounded, you would say 24 from 23 and a half until just before 24 and a half.
      - type: example
        heading: Weigh a parcel
        situation: A parcel weighs 3.6 kg, to 1 decimal place. Write the error interval.
        diagram: { kind: numberLine, title: Weights that round to 3.6, from: 3.5, to: 3.7, step: 0.05, range: { atLeast: 3.55, below: 3.65 } }
        steps:
          - One decimal place means the nearest 0.1.
          - Half of 0.1 is 0.05.
          - 3.6 − 0.05 = 3.55, and 3.6 + 0.05 = 3.65.
        result: 3.55 ≤ weight < 3.65. The filled circle is included. The open circle is not.
      - type: question
        tryIt: true
        questionIds: [ least ]
      - type: question
        questionIds: [ least, interval, load ]
      - type: recap
        points:
          - For rounding, go half a unit each way.
          - For truncating, go one whole unit up.
          - Write ≤ first and < second.

templates:
  - id: round-large
    difficulty: 1
    let: a = 12..68; b = 11..989; n = a * 1000 + b
    prompt: A match has a crowd of $n. Round this to 2 significant figures.
    working:
      - The second figure is the thousands digit. Find the thousand on each side: halfway between them is $(a * 1000 + 500)
      - Choose the nearer thousand: round(n / 1000, 0) * 1000
    mistakes:
      - round(n / 1000, 0): lost-size

  - id: round-small
    difficulty: 2
    marks: 1
    let: a = 112..689; n = a / 10000
    if: a % 10 != 0; round(a / 10, 0) % 10 != 0
    prompt: Round $n to 2 significant figures.
    working:
      - Find the first digit that is not zero: floor(a / 100)
      - Look at the third significant figure: a % 10
      - Keep two figures, and round up if that digit is 5 or more: round(n, 3)
    mistakes:
      - round(n, 2): places

  - id: estimate
    difficulty: 3
    marks: 3
    noCalculator: true
    let: a = 20..60 by 10; b = 3..9; c = [0.2, 0.5]; da = [-2, -1, 1, 3]; db = [-0.2, -0.1, 0.1, 0.3]; dc = [-0.01, 0.02]
    prompt: Estimate ($(a + da) × $(b + db)) ÷ $(c + dc). Round each number to 1 significant figure first.
    working:
      - Round each number: $a, $b and $c
      - Work out the bracket: t = a * b
      - Divide. Ask how many fit into each whole: t / c
    mistakes:
      - t * c: Dividing by a number between 0 and 1 makes the answer larger.

  - id: least
    type: numberLine
    difficulty: 1
    let: n = 30..190 by 10
    prompt: A cable is $n cm long, to the nearest 10 cm. Mark the shortest length that it could be.
    from: $(n - 10)
    to: $(n + 10)
    labels: 10
    working:
      - Halve the unit: k = 10 / 2
      - Subtract it: n - k
    mistakes:
      - n - 10: whole-unit

  - id: interval
    type: gaps
    difficulty: 2
    marks: 2
    let: n = 2.1..9.9 by 0.1; k = 0..1; lo = n - 0.05 * k; hi = lo + 0.1
    if: n % 1 != 0
    prompt: A number, n, is $if(k = 1, rounded, truncated) to 1 decimal place. The result is $n. Complete the error interval.
    text: '[$lo] ≤ n < [$hi]'
    working:
      - One decimal place means a unit of 0.1
      - $if(k = 1, Go down half a unit for the lower limit, A truncated number is its own lower limit): $lo
      - Go up $if(k = 1, half a, one whole) unit for the upper limit: $hi
    hints:
      - One decimal place means a unit of 0.1.
      - $if(k = 1, Go down half a unit for the lower limit, A truncated number is its own lower limit).
      - Go up $if(k = 1, half a, one whole) unit for the upper limit.

  - id: load
    type: parts
    difficulty: 3
    let: m = 14..28; n = [10, 20, 30, 40]; k = [0.2, 0.8]; limit = n * (m + k)
    prompt: Each box weighs $m kg, to the nearest kilogram. A pallet can hold $limit kg. $name wants to put $n boxes on it.
    working:
      - Add half of the unit: hi = m + 0.5
      - Multiply by the number of boxes: all = hi * n
      - Compare with what the pallet holds: $all is $if(all > limit, more, less) than $limit
    parts:
      - prompt: What is the upper limit for the weight of one box?
        answer: hi
        unit: kg
        mistakes:
          - m + 1: whole-unit
      - prompt: What is the upper limit for all the boxes?
        answer: all
        unit: kg
        carry: a * $n
      - type: chooseOne
        prompt: Can $he be sure that the pallet will hold them?
        options:
          - $if(all > limit, No, Yes)
          - $if(all > limit, Yes, No): Compare the upper limit for all the boxes with $limit kg.

  - id: s1
    difficulty: 2
    pool: sealed
    marks: 1
    let: a = 712..989; n = a / 10000
    if: a % 10 != 0; round(a / 10, 0) % 10 != 0
    prompt: Round $n to 2 significant figures.
    working:
      - Find the first digit that is not zero: floor(a / 100)
      - Look at the third significant figure: a % 10
      - Keep two figures, and round up if that digit is 5 or more: round(n, 3)
    mistakes:
      - round(n, 2): places

  - id: s2
    type: gaps
    difficulty: 2
    pool: sealed
    marks: 2
    let: n = 10.1..19.9 by 0.1; k = 0..1; lo = n - 0.05 * k; hi = lo + 0.1
    if: n % 1 != 0
    prompt: A number, n, is $if(k = 1, rounded, truncated) to 1 decimal place. The result is $n. Complete the error interval.
    text: '[$lo] ≤ n < [$hi]'
    working:
      - One decimal place means a unit of 0.1
      - $if(k = 1, Go down half a unit for the lower limit, A truncated number is its own lower limit): $lo
      - Go up $if(k = 1, half a, one whole) unit for the upper limit: $hi
    hints:
      - One decimal place means a unit of 0.1.
      - $if(k = 1, Go down half a unit for the lower limit, A truncated number is its own lower limit).
      - Go up $if(k = 1, half a, one whole) unit for the upper limit.

  - id: s3
    difficulty: 3
    pool: sealed
    marks: 3
    noCalculator: true
    let: a = 70..90 by 10; b = 3..9; c = [0.2, 0.5]; da = [-2, -1, 1, 3]; db = [-0.2, -0.1, 0.1, 0.3]; dc = [-0.01, 0.02]
    prompt: Estimate ($(a + da) × $(b + db)) ÷ $(c + dc). Round each number to 1 significant figure first.
    working:
      - Round each number: $a, $b and $c
      - Work out the bracket: t = a * b
      - Divide. Ask how many fit into each whole: t / c
    mistakes:
      - t * c: Dividing by a number between 0 and 1 makes the answer larger.

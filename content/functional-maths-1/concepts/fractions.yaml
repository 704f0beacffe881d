label: Read and compare fractions
summary: Name fractions and mixed numbers, find equal fractions, and put them in order.
requires: [multiply-divide]
related: [fractions-of-amounts, percentages, probability]
builds: [everyday-maths]

glossary:
  - { word: denominator, meaning: The bottom number. It says how many equal parts make the whole. }
  - { word: numerator, meaning: The top number. It says how many parts you have. }
  - { word: equivalent, meaning: 'Equal in value, such as 1/2 and 2/4.' }
  - { word: simplify, meaning: Write an equal fraction with smaller numbers. }
  - { word: mixed number, meaning: 'A whole number with a fraction, such as 2 1/4.' }
  - { word: improper fraction, meaning: 'A top-heavy fraction, such as 7/4.' }

misconceptions:
  - id: part-to-part
    name: Comparing one part with the other part
    repair: The bottom number counts all the parts, including the ones on top.
  - id: other-part
    name: Counting the other part
    repair: That is the fraction for the rest. Check which part the question asks about.
  - id: bigger-bottom
    name: Thinking that a larger bottom number means more
    repair: A larger bottom number cuts the whole into more parts, so each part is smaller.
  - id: add-to-both
    name: Adding the same number to the top and bottom
    repair: Adding changes the size of a fraction. Multiply or divide both numbers instead.

lessons:
  - id: name
    title: What a fraction shows
    askedAs: top and bottom number, line in the middle, half, quarter, slices
    blocks:
      - type: explanation
        heading: Equal parts of one whole
        text: |-
          A **fraction** shows part of a whole. The parts must all be the same size.

          The **bottom** number says how many equal parts make the whole. It gives them their name: 2 for halves, 3 for thirds, 4 for quarters and 5 for fifths.

          The **top** number says how many of those parts you have. So 3/4 is three quarters.

          The whole can be a group. If 3 of 8 staff drive to work, then 3/8 of them drive.

          An exam may call the top the **numerator** and the bottom the **denominator**.
        plain:
          - A fraction is part of a whole.
          - The bottom number counts all the equal parts.
          - The top number counts the parts that you have.
          - 3 people out of 8 is 3/8.
        anotherWay: Read the line in a fraction as "out of". A pizza has 8 equal slices, and you eat 3. You ate 3 out of 8.
      - type: diagram
        diagram:
          kind: fraction
          title: Three fractions of the same bar
          bars: [{ parts: 2, shaded: 1, label: 1/2 }, { parts: 3, shaded: 1, label: 1/3 }, { parts: 4, shaded: 3, label: 3/4 }]
        caption: Count all the parts for the bottom number. Count the shaded parts for the top.
      - type: example
        heading: Rooms that are ready
        situation: Ola has cleaned 3 hotel rooms. She has 2 more to clean. What fraction of her rooms are clean?
        diagram: { kind: fraction, title: Ola's rooms, bars: [{ parts: 5, shaded: 3, label: Clean }] }
        steps:
          - 'Count all the rooms: 3 + 2 = 5. That is the bottom number.'
          - Count the clean rooms. There are 3. That is the top number.
        result: 3/5 of her rooms are clean.
      - type: question
        tryIt: true
        questionIds: [shade-it]
      - type: question
        questionIds: [shade-it, of-group, names]
      - type: recap
        points:
          - The bottom number counts all the parts.
          - The top number counts the parts that you want.

  - id: compare
    title: Equal fractions and larger fractions
    askedAs: which is bigger, same value, cancel down
    blocks:
      - type: explanation
        heading: Make the parts the same size
        text: |-
          Cut each half of a bar in two. Now 1/2 has become 2/4. It is the same amount, so the fractions are **equivalent**.

          To make an equivalent fraction, multiply the top and bottom by the **same number**. Or divide both, which is called **simplifying**. So 6/8 simplifies to 3/4. When no number divides both, it is in its simplest form.

          More parts means smaller parts. So 1/8 is less than 1/4.

          To compare other fractions, give them the same bottom number. Then compare the tops.
        plain:
          - Equivalent fractions are the same amount.
          - Multiply the top and bottom by the same number to make one.
          - To simplify, divide the top and bottom by the same number.
          - 1/8 is less than 1/4, because eighths are smaller parts.
          - To compare, make the bottom numbers the same.
        anotherWay: Share one cake between 4 people, and another between 8. The second cake gives smaller slices. You would need two of them to match one slice of the first cake.
      - type: diagram
        diagram:
          kind: fraction
          title: The same amount
          bars: [{ parts: 2, shaded: 1, label: 1/2 }, { parts: 4, shaded: 2, label: 2/4 }, { parts: 8, shaded: 4, label: 4/8 }]
        caption: There are more parts each time, but the shaded length stays the same.
      - type: example
        heading: Which tank has more?
        situation: Two vans have the same size of fuel tank. One is 3/4 full. The other is 5/8 full. Which has more fuel?
        diagram: { kind: fraction, title: Two tanks, bars: [{ parts: 4, shaded: 3, label: 3/4 }, { parts: 8, shaded: 5, label: 5/8 }] }
        steps:
          - Change the quarters to eighths. The bottom number is multiplied by 2.
          - Multiply the top by 2 as well. So 3/4 is 6/8.
          - 6 eighths is more than 5 eighths.
        result: The tank that is 3/4 full has more.
      - type: question
        tryIt: true
        questionIds: [equal-to]
      - type: question
        questionIds: [equal-to, simplest, order-three]
      - type: recap
        points:
          - Multiply or divide the top and bottom by the same number.
          - Compare fractions when their bottom numbers match.

  - id: mixed
    title: Mixed numbers
    askedAs: whole number in front, top heavy
    blocks:
      - type: explanation
        heading: Wholes and a part
        text: |-
          A **mixed number** has a whole number and a fraction. 2 1/4 hours means 2 whole hours and one quarter of an hour. On a number line, it is between 2 and 3.

          You can count it all in quarters. Each whole has 4 quarters. Two wholes have 8, and one more makes 9. So 2 1/4 is 9/4.

          To change back, see how many wholes you can make. The parts left over stay as a fraction.

          To compare mixed numbers, look at the wholes first. If they match, compare the fractions.
        plain:
          - A mixed number has wholes and a fraction.
          - 2 1/4 is between 2 and 3.
          - One whole is 4 quarters. So 2 1/4 is 9 quarters.
          - To change back, make as many wholes as you can.
          - To compare, look at the wholes first.
        anotherWay: A café cuts each pie into 4 slices. It has 2 whole pies and 1 slice. That is 9 slices to sell. Both ways describe the same amount of pie.
      - type: example
        heading: Count the hours
        situation: Raj has 7 appointments. Each takes a quarter of an hour. How many hours is that?
        diagram:
          kind: fraction
          title: Seven quarters
          bars: [{ parts: 4, shaded: 4, label: First hour }, { parts: 4, shaded: 3, label: Second hour }]
        steps:
          - 7 quarters is written 7/4.
          - 4 quarters make 1 whole hour.
          - That leaves 3 quarters.
        result: The appointments take 1 3/4 hours.
      - type: question
        tryIt: true
        questionIds: [place-mixed]
      - type: question
        questionIds: [place-mixed, to-mixed, enough-slots]
      - type: recap
        points:
          - A mixed number is wholes and a part.
          - The bottom number says how many parts make one whole.

questions:
  - id: names
    type: match
    difficulty: 1
    noCalculator: true
    prompt: Match each fraction to its name.
    pairs:
      - 2/3: Two thirds
      - 2/5: Two fifths
      - 3/4: Three quarters
      - 3/10: Three tenths
    hints:
      - Say the top number first.
      - The bottom number names the parts.
      - Most names sound like their bottom number.
    explanation: The top number is said as usual. A bottom number of 3 gives thirds, 4 gives quarters, 5 gives fifths and 10 gives tenths.

templates:
  - id: shade-it
    type: shade
    difficulty: 1
    noCalculator: true
    rows: |
      work | job
      construction | painting a fence
      care | the morning visits
      retail | a stock count
      land | mowing a field
      digital business | a report
    let: d = [3, 4, 5, 6, 8, 10]; n = 1..d - 1
    if: gcd(n, d) = 1
    prompt: $name is $n/$d of the way through $job. Show this fraction on the bar.
    answer: n / d
    mistakes:
      - (d - n) / d: other-part
    hints:
      - Look at the bottom number first.
      - Split the bar into that many equal parts.
      - The top number says how many to shade.
    explanation: Split the bar into $d equal parts. Shade $n of them.

  - id: of-group
    type: fraction
    difficulty: 2
    noCalculator: true
    rows: |
      work | things | first | second
      care | beds | in use | empty
      food | tables | booked | free
      engineering | cars | repaired | waiting
      digital | laptops | working | faulty
      business | invoices | paid | unpaid
    let: a = 2..9; b = 2..9
    if: gcd(a, b) = 1
    prompt: $name counts the $things. There are $a $first and $b $second. What fraction of the $things are $first?
    working:
      - Count them all for the bottom number: all = a + b
      - Put the number that are $first on top: $answer
    answer: a / all
    mistakes:
      - a / b: part-to-part
      - b / all: other-part
    picture: { kind: counters, title: The $things, groups: [{ label: $First, count: $a }, { label: $Second, count: $b }] }

  - id: equal-to
    difficulty: 1
    noCalculator: true
    let: d = 3..10; n = 2..d - 1; k = 2..6; big = d * k
    if: gcd(n, d) = 1; big <= 20
    prompt: 'Find the missing number: $n/$d = ?/$big'
    working:
      - Find what the bottom was multiplied by: k = big / d
      - Multiply the top by the same number: n * k
    mistakes:
      - n + big - d: add-to-both
    picture:
      kind: fraction
      title: Shade the same length
      bars: [{ parts: $d, shaded: $n, label: $n/$d }, { parts: $big, shaded: 0, label: ?/$big }]

  - id: simplest
    type: fraction
    difficulty: 2
    noCalculator: true
    let: d = [3, 4, 5, 8, 10]; n = 1..d - 1; k = [2, 3, 5, 10]; top = n * k; all = d * k
    if: gcd(n, d) = 1
    prompt: $name asks $all customers about a service, and $top are happy with it. Write this as a fraction in its simplest form.
    form: simplest
    working:
      - Write the fraction: $top/$all
      - Find the largest number that divides both: k
      - Divide the top and bottom by it: $answer
    hints:
      - Put the happy customers over all the customers.
      - Look for a times table that holds both numbers.
      - Divide the top and the bottom by $k.
    answer: n / d
    mistakes:
      - (d - n) / d: other-part

  - id: order-three
    type: order
    difficulty: 3
    noCalculator: true
    let: d = [8, 10, 12, 20]; a = 1..d - 3; b = a + 1..d - 2; c = b + 1..d - 1
    if: gcd(a, d) != gcd(b, d); gcd(b, d) != gcd(c, d); gcd(a, b, c, d) = 1
    prompt: $name has three tins of paint of the same size. The fractions show how full they are. Put them in order, with the least first.
    items: [$frac(a / d), $frac(b / d), $frac(c / d)]
    misconception: bigger-bottom
    hints:
      - Give them all the same bottom number.
      - Each bottom number goes into $d.
      - Change each fraction, then compare the top numbers.
    explanation: With a bottom number of $d, they are $a/$d, $b/$d and $c/$d. So the order is $frac(a / d), $frac(b / d), $frac(c / d).

  - id: place-mixed
    type: numberLine
    difficulty: 1
    noCalculator: true
    let: d = [2, 3, 4, 5]; w = 1..3; n = 1..d - 1; top = [4, 5]
    if: gcd(n, d) = 1
    prompt: $name walks $mixed(w + n / d) miles. Show this on the line.
    to: $top
    step: 1/$d
    labels: 1
    answer: w + n / d
    hints:
      - Find the whole number first.
      - Count how many steps make one whole.
      - The top number says how many more steps to take.
    explanation: Go to $w. Each whole has $d steps. Take $count(n, more step) to reach $mixed(w + n / d).

  - id: to-mixed
    type: fraction
    difficulty: 2
    noCalculator: true
    let: d = [4, 5, 6, 8]; w = 1..4; n = 1..d - 1; top = w * d + n
    if: gcd(n, d) = 1
    prompt: A café cuts each cake into $d equal slices. $name sells $top slices. How many cakes is that? Give a mixed number.
    form: mixed
    working:
      - Find how many whole cakes the slices make: w
      - Find the slices left over: n = top - w * d
      - Write the wholes, then the fraction: $mixed(top / d)
    answer: top / d

  - id: enough-slots
    type: parts
    difficulty: 3
    noCalculator: true
    rows: |
      work | things
      care | check-ups
      business | interviews
      digital | support calls
      engineering | tyre checks
      teaching | reading sessions
    let: w = 2..5; n = [1, 3]; slots = w * 4 + n; want = slots - 2..slots + 3
    if: want != slots
    prompt: $name has $mixed(w + n / 4) hours free. $He wants to fit in $want $things. Each takes a quarter of an hour.
    working:
      - Count the quarters in the whole hours: whole = w * 4
      - Add the extra quarters: slots = whole + n
      - Compare this with the number wanted: $slots is $if(slots > want, more, less) than $want
    parts:
      - prompt: How many quarters of an hour does $he have?
        answer: slots
        marks: 2
        mistakes:
          - w + n: Each whole hour has 4 quarters.
      - type: chooseOne
        prompt: Is there enough time?
        options:
          - $if(slots > want, Yes, No)
          - $if(slots > want, No, Yes): Compare the quarters with the number of $things.

  - id: s1
    type: fraction
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: d = 5..12; n = 1..d - 1
    if: gcd(n, d) = 1
    prompt: A course has $d lessons. $name has finished $(d - n). What fraction of the lessons are left?
    working:
      - Count the lessons that are left: n
      - Write that over all the lessons: $answer
    answer: n / d

  - id: s2
    difficulty: 2
    pool: sealed
    noCalculator: true
    let: d = [3, 4, 5, 8]; n = 2..d - 1; k = 3..9
    prompt: 'Complete this equivalent fraction: $n/$d = ?/$(d * k)'
    working:
      - Find what the bottom was multiplied by: k
      - Do the same to the top: n * k

  - id: s3
    type: order
    difficulty: 3
    pool: sealed
    noCalculator: true
    let: w = 1..9; a = [1, 3]; b = [5, 7]
    prompt: Put these lengths in inches in order, with the shortest first.
    items: [$mixed(w + a / 8), $mixed(w + 1 / 2), $mixed(w + b / 8), $mixed(w + 5 / 4)]
    hints:
      - Compare the wholes.
      - Change the parts to eighths.
      - Compare the top numbers.
    explanation: Compare the whole numbers first. Then use eighths. A half is 4/8.

label: Link ratios, fractions and equations
summary: Write a ratio as 1:n, a fraction or an equation, and join two ratios together.
requires: [ functional-maths/ratio, algebra-notation ]
related: [ proportion-equations, similar-shapes ]
builds: [ everyday-maths, advanced-maths ]

glossary:
  - { word: equivalent ratios, meaning: 'Ratios that make the same comparison, such as 2:3 and 4:6.' }
  - { word: unit ratio, meaning: 'A ratio in which one side is 1, such as 1:2.5.' }

misconceptions:
  - id: part-whole
    name: Comparing with the wrong amount
    repair: Read what comes after "of". That amount goes on the bottom of the fraction.
  - id: backwards
    name: Writing the link backwards
    repair: Test it with numbers. Check which of the two amounts should be larger.
  - id: unmatched
    name: Joining ratios whose parts are different sizes
    repair: First scale both ratios, so that the shared item has the same number in each.

lessons:
  - id: forms
    title: One link, written four ways
    askedAs: ratio as a fraction, 1:n
    blocks:
      - type: explanation
        heading: Ratio, fraction, multiplier, equation
        text: |-
          Suppose that cordial and water are in the ratio 2:5.

          - Divide both sides by 2 to get the form **1:n**. It is 1:2.5.
          - So there is **2.5 times** as much water as cordial.
          - As an **equation**, w = 2.5c.
          - As a **fraction**, the cordial is 2/5 of the water. But it is 2/7 of the whole drink.

          A fraction can be more than 1. The water is 5/2 of the cordial.
        plain:
          - To write 1:n, divide both sides by the first number.
          - The second amount is n times the first.
          - For a fraction, the amount after "of" goes on the bottom.
        anotherWay: 'List some mixes that taste the same: 2 and 5, 4 and 10, 6 and 15. Divide the water by the cordial in each. You always get 2.5.'
      - type: example
        heading: Staff and children
        situation: A club has adults and children in the ratio 2:8. Write a formula for the children, c, from the adults, a.
        diagram:
          kind: barModel
          title: Adults and children
          bars:
            - { label: Adults, parts: [ { size: 1, label: '', tone: cool }, { size: 1, label: '', tone: cool } ] }
            - { label: Children, parts: [ { size: 1, label: '' }, { size: 1, label: '' }, { size: 1, label: '' }, { size: 1, label: '' }, { size: 1, label: '' }, { size: 1, label: '' }, { size: 1, label: '' }, { size: 1, label: '' } ] }
        steps:
          - Divide both sides by 2 to get 1:4.
          - There are 4 times as many children as adults.
          - 'Test it: 2 adults give 4 × 2 = 8 children.'
        result: c = 4a.
      - type: question
        tryIt: true
        questionIds: [ one-to-n ]
      - type: question
        questionIds: [ one-to-n, of-other, equation ]
      - type: recap
        points:
          - 1:n shows the multiplier.
          - Test an equation with the numbers in the ratio.

  - id: join
    title: Equal ratios and joined ratios
    askedAs: combine two ratios
    blocks:
      - type: explanation
        heading: Make the shared part match
        text: |-
          Two ratios are equal when one is a scaled copy of the other. 2:3 = 8:12, because both sides are multiplied by 4.

          Sometimes two ratios share an item. You know A:B and B:C, and you want A:B:C.

          Scale each ratio until **B has the same number in both**. Use a common multiple. Then all the parts are the same size, so you can join them.
        plain:
          - Find the item that is in both ratios.
          - Multiply each ratio so that this item has the same number.
          - Write all three numbers as one ratio.
        anotherWay: It is like adding fractions. You cannot compare thirds with quarters until you cut both into twelfths. Here, you cut the shared item into the same number of parts.
      - type: example
        heading: Three kinds of staff
        situation: The ratio of managers to cooks is 1:2. The ratio of cooks to servers is 3:4. Find managers:cooks:servers.
        diagram:
          kind: barModel
          title: Cooks are 6 parts in both
          bars:
            - { label: Managers, parts: [ { size: 1, label: '' }, { size: 1, label: '' }, { size: 1, label: '' } ] }
            - { label: Cooks, parts: [ { size: 1, label: '', tone: cool }, { size: 1, label: '', tone: cool }, { size: 1, label: '', tone: cool }, { size: 1, label: '', tone: cool }, { size: 1, label: '', tone: cool }, { size: 1, label: '', tone: cool } ] }
            - { label: Servers, parts: [ { size: 1, label: '' }, { size: 1, label: '' }, { size: 1, label: '' }, { size: 1, label: '' }, { size: 1, label: '' }, { size: 1, label: '' }, { size: 1, label: '' }, { size: 1, label: '' } ] }
        steps:
          - Cooks are 2 in one ratio and 3 in the other. Both go into 6.
          - Multiply 1:2 by 3 to get 3:6.
          - Multiply 3:4 by 2 to get 6:8.
        result: The ratio is 3:6:8.
      - type: question
        tryIt: true
        questionIds: [ equal-ratio ]
      - type: question
        questionIds: [ equal-ratio, join, join-share ]
      - type: recap
        points:
          - Multiply both sides of a ratio by the same number.
          - Match the shared item before you join two ratios.

templates:
  - id: one-to-n
    type: ratio
    difficulty: 1
    let: a = [2, 4, 5, 10]; b = a + 1..25
    if: b % a != 0
    prompt: Write the ratio $a:$b in the form 1:n.
    answer: 1:$(b / a)
    form: 1:n
    working:
      - Divide the first side by itself: a / a
      - Divide the second side by the same number: $b ÷ $a = $(b / a)

  - id: of-other
    type: fraction
    difficulty: 2
    marks: 1
    noCalculator: true
    let: a = 2..9; b = 2..9
    if: gcd(a, b) = 1
    prompt: A shop sells teas and coffees in the ratio $a:$b. Write the number of teas as a fraction of the number of coffees.
    answer: a / b
    working:
      - Find the parts for the amount after "of": b
      - Put the parts for tea over that: $a/$b
    hints:
      - Which amount comes after the word "of"?
      - That amount goes on the bottom.
      - This compares tea with coffee, not with all the drinks.
    mistakes:
      - a / (a + b): part-whole
      - b / a: backwards
    picture:
      kind: barModel
      title: The parts
      bars:
        - { label: Teas, parts: [ { repeat: a, size: 1, label: '', tone: cool } ] }
        - { label: Coffees, parts: [ { repeat: b, size: 1, label: '' } ] }

  - id: equation
    type: expression
    difficulty: 3
    marks: 2
    let: a = [2, 4, 5]; b = 3..15
    if: gcd(a, b) = 1
    prompt: The ratio x:y is $a:$b. Write a formula for y in terms of x.
    answer: y = $(b / a)x
    working:
      - Write the ratio in the form 1 to n: b / a
      - Multiply x by that number: $answer
    mistakes:
      - $(a)x/$b: backwards

  - id: equal-ratio
    type: numberLine
    difficulty: 1
    noCalculator: true
    let: a = 2..5; b = 3..7; k = 2..4
    if: gcd(a, b) = 1
    prompt: The ratios $a:$b and $(a * k):n are equal. Mark the value of n.
    to: 30
    labels: 5
    working:
      - Find the multiplier for the first side: $(a * k) ÷ $a = $k
      - Use it on the second side: b * k
    mistakes:
      - b + a * k - a: Ratios are scaled by multiplying, not by adding.

  - id: join
    type: ratio
    difficulty: 2
    marks: 2
    noCalculator: true
    let: a = 1..5; b = 2..3; k = 2..4; d = 3..9
    if: gcd(a, b) = 1; gcd(b * k, d) = 1
    prompt: The ratio of vans to cars is $a:$b. The ratio of cars to bikes is $(b * k):$d. Find the ratio of vans to cars to bikes.
    answer: $(a * k):$(b * k):$d
    working:
      - Find the multiplier that makes the cars match: $(b * k) ÷ $b = $k
      - Use it on the vans: a * k
      - Join the ratios: $answer
    mistakes:
      - $a:$b:$d: unmatched
      - $a:$(b * k):$d: unmatched

  - id: join-share
    type: parts
    difficulty: 3
    let: a = 1..5; b = 2..3; c = 2..5; d = 1..5; k = 3..9; n = a * c + b * c + b * d; t = n * k
    if: gcd(a, b) = 1; gcd(c, d) = 1; gcd(b, c) = 1
    prompt: A shop sells $t shirts. The ratio of small to medium is $a:$b. The ratio of medium to large is $c:$d.
    working:
      - Scale both ratios so that medium matches: $(a * c):$(b * c) and $(b * c):$(b * d)
      - Divide the total by all the parts: k = t / n
      - Multiply by the parts for large: $k × $(b * d) = $(k * b * d)
    parts:
      - type: ratio
        prompt: Find the ratio of small to medium to large.
        answer: $(a * c):$(b * c):$(b * d)
        marks: 2
        mistakes:
          - $a:$b:$d: unmatched
      - prompt: How many large shirts does it sell?
        answer: k * b * d
        marks: 2
    hints:
      - Scale both ratios so that medium matches.
      - Divide the total by all the parts.
      - Multiply by the parts for large.

  - id: s1
    type: expression
    difficulty: 3
    pool: sealed
    marks: 2
    let: a = [2, 4, 5]; b = 16..29
    if: gcd(a, b) = 1
    prompt: The ratio x:y is $a:$b. Write a formula for y in terms of x.
    answer: y = $(b / a)x
    working:
      - Write the ratio in the form 1 to n: b / a
      - Multiply x by that number: $answer
    mistakes:
      - $(a)x/$b: backwards

  - id: s2
    type: parts
    difficulty: 3
    pool: sealed
    let: a = 1..5; b = 2..3; c = 2..5; d = 1..5; k = 10..14; n = a * c + b * c + b * d; t = n * k
    if: gcd(a, b) = 1; gcd(c, d) = 1; gcd(b, c) = 1
    prompt: A shop sells $t shirts. The ratio of small to medium is $a:$b. The ratio of medium to large is $c:$d.
    working:
      - Scale both ratios so that medium matches: $(a * c):$(b * c) and $(b * c):$(b * d)
      - Divide the total by all the parts: k = t / n
      - Multiply by the parts for large: $k × $(b * d) = $(k * b * d)
    parts:
      - type: ratio
        prompt: Find the ratio of small to medium to large.
        answer: $(a * c):$(b * c):$(b * d)
        marks: 2
        mistakes:
          - $a:$b:$d: unmatched
      - prompt: How many large shirts does it sell?
        answer: k * b * d
        marks: 2
    hints:
      - Scale both ratios so that medium matches.
      - Divide the total by all the parts.
      - Multiply by the parts for large.

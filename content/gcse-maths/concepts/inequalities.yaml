label: Solve inequalities
summary: Show an inequality on a number line, list its integers, and solve it.
requires: [ harder-equations ]
related: [ accuracy, signed-numbers ]
builds: [ advanced-maths ]

glossary:
  - { word: inequality, meaning: A statement that one amount is less than or greater than another. }
  - { word: integer, meaning: 'A whole number. It can be positive, negative or zero.' }
  - { word: satisfy, meaning: Make a statement true. }

misconceptions:
  - id: end-point
    name: Mixing up included and excluded ends
    repair: An open circle goes with < or >, and that end is left out. A filled circle goes with ≤ or ≥, and that end is included.
  - id: direction
    name: Pointing the sign the wrong way
    repair: Test a number that fits your answer. It must fit the question too.

lessons:
  - id: lines
    title: Inequalities on a number line
    askedAs: crocodile, arrow, colour in, which way the sign points, line under, open or filled circle
    blocks:
      - type: explanation
        heading: A range of answers
        text: |-
          A lift holds at most 8 people. Many numbers are allowed, so we write an **inequality**: n ≤ 8.

          On a number line, a circle marks each end.

          - A **filled** circle includes that number. Use ≤ or ≥.
          - An **open** circle leaves it out. Use < or >.

          Read −1 < x ≤ 3 from the middle. It says that x is greater than −1, and x is at most 3.
        plain:
          - An inequality allows many values.
          - A filled circle means that the end is included. It goes with ≤ or ≥.
          - An open circle means that the end is left out. It goes with < or >.
          - An integer is a whole number.
        anotherWay: '"Under 18" leaves out people who are 18, so age < 18. "18 or over" includes them, so age ≥ 18. The line under the sign is half of an equals sign.'
      - type: example
        heading: List the integers
        situation: List the integers that satisfy −1 < x ≤ 3.
        diagram: { kind: numberLine, title: −1 < x ≤ 3, from: -3, to: 5, step: 1, range: { above: -1, atMost: 3 } }
        steps:
          - The circle at −1 is open, so start at 0.
          - The circle at 3 is filled, so include 3.
        result: The integers are 0, 1, 2 and 3.
      - type: question
        tryIt: true
        questionIds: [ smallest ]
      - type: question
        questionIds: [ smallest, read-line, integers ]
      - type: recap
        points:
          - Filled means included. Open means left out.
          - Zero is an integer.

  - id: solve
    title: Solve an inequality
    askedAs: flip the sign
    blocks:
      - type: explanation
        heading: Like an equation, but keep the sign
        text: |-
          Solve an inequality with the same steps as an equation. Write the inequality sign on every line. Do not change it to =.

          There is one extra rule. If you multiply or divide by a **negative** number, **reverse the sign**. This is because 2 < 5, but −2 > −5.

          If there are three parts, do each step to all three. So 4 < 2x ≤ 10 becomes 2 < x ≤ 5.
        plain:
          - Do the same to each side.
          - Keep the inequality sign in your answer.
          - If you multiply or divide by a negative, turn the sign round.
          - Test a number to check.
        anotherWay: Picture a balance that is tipped. Take the same weight off both sides, and it stays tipped the same way.
      - type: example
        heading: Stay within a budget
        situation: A room costs £20 plus £6 a guest. Dev can spend at most £65. Solve 6n + 20 ≤ 65.
        diagram: { kind: numberLine, title: n ≤ 7.5, from: 0, to: 10, step: 1, range: { atMost: 7.5 } }
        steps:
          - 'Subtract 20: 6n ≤ 45.'
          - 'Divide by 6: n ≤ 7.5.'
          - Guests come in whole numbers.
        result: He can have at most 7 guests.
      - type: question
        tryIt: true
        questionIds: [ solve ]
      - type: question
        questionIds: [ solve, negative, budget ]
      - type: recap
        points:
          - Keep the sign on every line.
          - Reverse it if you multiply or divide by a negative.

templates:
  - id: smallest
    type: numberLine
    difficulty: 1
    let: a = -6..3; k = 0..1
    prompt: Mark the smallest integer that satisfies x $if(k = 1, >, ≥) $a.
    from: -7
    to: 5
    answer: a + k
    hints:
      - Look for a line under the sign.
      - With that line, the end number is allowed.
      - Without it, move one place to the right.
    working:
      - Check whether the end is included: it is $if(k = 1, left out, included)
      - Choose the first integer that is allowed: $(a + k)
    mistakes:
      - a + 1 - k: end-point

  - id: read-line
    type: expression
    difficulty: 2
    marks: 2
    noCalculator: true
    let: a = -5..0; b = 1..5
    prompt: Write the inequality that this number line shows. Use the letter x.
    diagram: { kind: numberLine, title: Values of x, from: -6, to: 6, step: 1, range: { atLeast: $a, below: $b } }
    answer: $a ≤ x < $b
    working:
      - A filled circle includes its end: x is at least $a
      - An open circle leaves its end out: x is less than $b
      - Write x between the two ends: $answer
    mistakes:
      - $a < x ≤ $b: end-point
      - $a ≤ x ≤ $b: end-point
      - $a < x < $b: end-point

  - id: integers
    type: chooseSeveral
    difficulty: 2
    marks: 2
    let: a = -6..-2; b = 2..6
    prompt: Which of these numbers satisfy $a < n ≤ $b?
    options:
      - $(a + 1)
      - '0'
      - $b
      - $a: end-point
      - $(a - 1): That is below $a, so it is outside the range.
      - $(b + 1): That is above $b.
    working:
      - Check whether the lower end is included: $a is left out
      - Check the upper end: $b is included
      - Keep every number between the ends
    picture: { kind: numberLine, title: The range, from: -8, to: 8, step: 1, range: { above: $a, atMost: $b } }
    hints:
      - Check whether the lower end is included.
      - Check the upper end.
      - Keep every number between the ends.

  - id: solve
    type: expression
    difficulty: 2
    marks: 2
    noCalculator: true
    let: a = 2..7; x = 2..9; b = 1..12
    prompt: Solve $(a)x − $b > $(a * x - b).
    answer: x > $x
    working:
      - Add $b to both sides: $(a)x > $(a * x)
      - Divide both sides by $a
      - Keep the sign in your answer: $answer
    mistakes:
      - x < $x: direction
      - x ≥ $x: Keep the same sign as the question.

  - id: negative
    type: expression
    difficulty: 3
    marks: 2
    let: a = 2..5; x = -4..6; b = 10..25
    if: x != 0
    prompt: Solve $b − $(a)x ≥ $(b - a * x).
    answer: x ≤ $x
    working:
      - Subtract $b from both sides: −$(a)x ≥ $(-a * x)
      - Divide both sides by −$a
      - Reverse the sign, because you divided by a negative: $answer
    mistakes:
      - x ≥ $x: direction

  - id: budget
    type: parts
    difficulty: 3
    let: a = [4, 8, 12, 16]; b = 30..80 by 10; n = 6..20; k = [0.5, 0.75]; t = a * (n + k) + b
    prompt: A coach trip costs £$b, plus £$a for each person. $name can spend at most £$t. So $(a)n + $b ≤ $t.
    working:
      - Subtract the fixed cost: j = t - b
      - Divide by the cost for each person: n ≤ $(n + k)
      - Round down to whole people: $n
    parts:
      - type: expression
        prompt: Solve the inequality.
        answer: n ≤ $(n + k)
        marks: 2
        mistakes:
          - n ≥ $(n + k): direction
      - prompt: What is the greatest number of people who can go?
        answer: n
        mistakes:
          - n + 1: That goes over the budget. Round down.

  - id: s1
    type: expression
    difficulty: 2
    pool: sealed
    marks: 2
    noCalculator: true
    let: a = 2..7; x = 10..15; b = 1..12
    prompt: Solve $(a)x − $b > $(a * x - b).
    answer: x > $x
    working:
      - Add $b to both sides: $(a)x > $(a * x)
      - Divide both sides by $a
      - Keep the sign in your answer: $answer
    mistakes:
      - x < $x: direction
      - x ≥ $x: Keep the same sign as the question.

  - id: s2
    type: parts
    difficulty: 3
    pool: sealed
    let: a = [4, 8, 12, 16]; b = 30..80 by 10; n = 21..30; k = [0.5, 0.75]; t = a * (n + k) + b
    prompt: A coach trip costs £$b, plus £$a for each person. $name can spend at most £$t. So $(a)n + $b ≤ $t.
    working:
      - Subtract the fixed cost: j = t - b
      - Divide by the cost for each person: n ≤ $(n + k)
      - Round down to whole people: $n
    parts:
      - type: expression
        prompt: Solve the inequality.
        answer: n ≤ $(n + k)
        marks: 2
        mistakes:
          - n ≥ $(n + k): direction
      - prompt: What is the greatest number of people who can go?
        answer: n
        mistakes:
          - n + 1: That goes over the budget. Round down.

label: Continue sequences and find the nth term
summary: Use term-to-term rules, recognise special sequences, and find and use the nth term.
requires: [ equations, powers-roots ]
related: [ gradient, growth-decay ]
builds: [ advanced-maths ]

glossary:
  - { word: term, meaning: One number in a sequence. }
  - { word: arithmetic sequence, meaning: A sequence that adds or subtracts the same amount each time. }
  - { word: geometric sequence, meaning: A sequence that multiplies by the same amount each time. }
  - { word: nth term, meaning: 'A rule that gives any term from its position, n.' }
  - { word: triangular numbers, meaning: 'The sequence 1, 3, 6, 10, 15. Each gap is one more than the last.' }

misconceptions:
  - id: n-plus
    name: Writing n + 3 for "add 3 each time"
    repair: A sequence that goes up in 3s is built on the 3 times table. Its rule starts with 3n.
  - id: first-term
    name: Using the first term as the number on the end
    repair: The number on the end is the term that would come before the first. Go back one step.
  - id: always-add
    name: Assuming that the gap stays the same
    repair: Check every gap. If the gaps change, look for a different kind of rule.

lessons:
  - id: next
    title: Find the next term
    askedAs: pattern, gap, next number
    blocks:
      - type: explanation
        heading: Look at the gaps first
        text: |-
          Each number in a sequence is a **term**. Write the gaps between the terms to find the rule.

          - **Arithmetic**: the gap stays the same, as in 5, 8, 11, 14.
          - **Geometric**: you multiply by the same number, as in 3, 6, 12, 24. The number can be a fraction, such as 1/2.
          - **Quadratic**: the gaps change by the same amount, as in 2, 5, 10, 17.
          - **Fibonacci-type**: add two terms to get the next, as in 2, 3, 5, 8, 13.
        plain:
          - Write the gaps between the terms.
          - If the gaps are equal, keep adding that gap.
          - If not, check for multiplying.
          - Then check whether the gaps grow steadily, or whether two terms add to make the next.
        anotherWay: Saving £5 each week makes an arithmetic sequence. Doubling your savings each week makes a geometric one. Saving £1, then £2, then £3 makes the triangular numbers.
      - type: diagram
        diagram:
          kind: table
          title: Sequences to recognise
          rows: [ Name | First five terms, 'Square | 1, 4, 9, 16, 25', 'Cube | 1, 8, 27, 64, 125', 'Triangular | 1, 3, 6, 10, 15' ]
        caption: Exams expect you to know these three by name.
      - type: example
        heading: Stack some tins
        situation: A display has 1 tin on top, then rows of 2, 3 and 4. The running totals are 1, 3, 6 and 10. What is the next total?
        diagram:
          kind: barModel
          title: Rows of tins
          bars:
            - { label: Row 1, parts: [ { size: 1, label: '', tone: cool } ] }
            - { label: Row 2, parts: [ { size: 1, label: '', tone: cool }, { size: 1, label: '', tone: cool } ] }
            - { label: Row 3, parts: [ { size: 1, label: '', tone: cool }, { size: 1, label: '', tone: cool }, { size: 1, label: '', tone: cool } ] }
            - { label: Row 4, parts: [ { size: 1, label: '', tone: cool }, { size: 1, label: '', tone: cool }, { size: 1, label: '', tone: cool }, { size: 1, label: '', tone: cool } ] }
        steps:
          - The gaps are 2, 3 and 4.
          - The next gap is 5.
          - 10 + 5 = 15.
        result: The next triangular number is 15.
      - type: question
        tryIt: true
        questionIds: [ next-down ]
      - type: question
        questionIds: [ next-down, geometric, name-it, growing-gaps ]
      - type: recap
        points:
          - Write the gaps first.
          - Check your rule on every term.

  - id: nth
    title: Find the nth term
    askedAs: what is n, rule, formula, going down
    blocks:
      - type: explanation
        heading: A times table that has been moved
        text: |-
          The **nth term** is a rule that jumps straight to any term. The letter n is the position: 1 for the first term, 2 for the second.

          A sequence that goes up in 3s is the 3 times table, moved along. So its rule starts with **3n**.

          Compare the sequence with that table. Then add or subtract to make them match.

          If a sequence goes **down** in 3s, its rule starts with −3n.
        plain:
          - Find the gap. Write it in front of n.
          - Subtract the gap from the first term.
          - Write that result on the end.
          - Check with n = 2.
        anotherWay: Step back to the term before the first. For 5, 8, 11, that is 2. Start at 2 and take n steps of 3. You arrive at 3n + 2.
      - type: example
        heading: Seats at joined tables
        situation: One table seats 6 people. Two joined tables seat 10, and three seat 14. Find the rule for n tables.
        diagram: { kind: table, title: Compare with the 4 times table, rows: [ n | 1 | 2 | 3, 4n | 4 | 8 | 12, Seats | 6 | 10 | 14 ] }
        steps:
          - The gap is 4, so start with 4n.
          - Each term is 2 more than 4n.
          - 'Check with n = 3: 4 × 3 + 2 = 14.'
        result: The nth term is 4n + 2.
      - type: question
        tryIt: true
        questionIds: [ nth-term ]
      - type: question
        questionIds: [ nth-term, falling ]
      - type: recap
        points:
          - The gap goes in front of n.
          - Adjust to match the first term.

  - id: use-rule
    title: Use the nth term
    askedAs: 100th term, is it in the sequence
    blocks:
      - type: explanation
        heading: Substitute, or solve
        text: |-
          To find a term, **substitute** its position for n. For 4n + 2, the 50th term is 4 × 50 + 2 = 202.

          This works for any rule. For n^2 + 1, the 5th term is 25 + 1 = 26.

          To test whether a number is in a sequence, make the rule equal to it and **solve**. A position must be a positive whole number. If n is not, the number is not a term.
        plain:
          - To find a term, put its position in place of n.
          - To test a number, make the rule equal to it.
          - Solve to find n.
          - The number is a term only if n is a positive whole number.
        anotherWay: Think of houses along a street. There is a 12th house and a 13th house. There is no house in position 12.5.
      - type: example
        heading: Is it in the sequence?
        situation: Is 52 a term of the sequence 4n + 2?
        diagram:
          kind: numberLine
          title: 52 falls between two terms
          from: 48
          to: 56
          step: 1
          marks: [ { at: 50, label: 12th }, { at: 54, label: 13th } ]
        steps:
          - Write 4n + 2 = 52.
          - 'Subtract 2: 4n = 50.'
          - 'Divide by 4: n = 12.5.'
        result: No. 12.5 is not a whole number, so 52 is not a term.
      - type: question
        tryIt: true
        questionIds: [ find-term ]
      - type: question
        questionIds: [ find-term, is-term ]
      - type: recap
        points:
          - Substitute to find a term.
          - Solve to find a position.

templates:
  - id: next-down
    type: numberLine
    difficulty: 1
    noCalculator: true
    let: d = 3..7; z = -9..-1; a = z + 4 * d
    prompt: A sequence starts $a, $(a - d), $(a - 2 * d), $(a - 3 * d). Mark the next term on the line.
    from: -12
    to: 8
    labels: 2
    working:
      - Find how much it falls each time: d
      - Subtract that from the last term: $(z + d) − $d = $z
    answer: z

  - id: geometric
    difficulty: 2
    marks: 1
    let: 'a = 2..9; r = [2, 3, 0.5]; s = r < 1 ? a * 16 : a; k = s * r ^ 3'
    prompt: A geometric sequence starts $s, $(s * r), $(s * r * r), $k. What is the next term?
    working:
      - Divide a term by the one before: $(s * r) ÷ $s = $r
      - Multiply the last term by that: k * r
    mistakes:
      - 2 * k - s * r * r: always-add

  - id: name-it
    type: match
    difficulty: 2
    marks: 2
    let: a = 2..6; d = 3..7; k = 1..3
    prompt: Match each sequence to its type.
    pairs:
      - $a, $(a + d), $(a + 2 * d), $(a + 3 * d): Arithmetic
      - $a, $(a * 3), $(a * 9), $(a * 27): Geometric
      - $a, $(a + 7), $(2 * a + 7), $(3 * a + 14): Fibonacci-type
      - $(k ^ 3), $((k + 1) ^ 3), $((k + 2) ^ 3), $((k + 3) ^ 3): Cube numbers
      - $(k * (k + 1) / 2), $((k + 1) * (k + 2) / 2), $((k + 2) * (k + 3) / 2), $((k + 3) * (k + 4) / 2): Triangular numbers
    hints:
      - Write the gaps in each sequence.
      - Look for equal gaps, and for gaps that grow by one.
      - Then try multiplying, and try adding two terms.
    explanation: Arithmetic has equal gaps. Geometric multiplies each time. Fibonacci-type adds the last two terms. Cubes come from n × n × n. The gaps in triangular numbers grow by 1.

  - id: growing-gaps
    difficulty: 3
    marks: 2
    noCalculator: true
    let: a = 1..9; g = 2..5; s = 2..4; k = a + 3 * g + 3 * s
    prompt: A quadratic sequence starts $a, $(a + g), $(a + 2 * g + s), $k. Find the 6th term.
    working:
      - Write the gaps: $g, $(g + s), $(g + 2 * s)
      - Continue the gaps: $(g + 3 * s), then $(g + 4 * s)
      - Add both to the 4th term: $k + $(g + 3 * s) + $(g + 4 * s) = $answer
    answer: k + 2 * g + 7 * s
    mistakes:
      - k + 2 * (g + 2 * s): always-add
      - k + g + 3 * s: That is the 5th term. Go one further.

  - id: nth-term
    type: expression
    difficulty: 2
    marks: 2
    let: d = 2..7; a = 1..12
    if: a != d
    prompt: Find the nth term of the sequence $a, $(a + d), $(a + 2 * d), $(a + 3 * d).
    answer: $terms(d:n, a - d)
    working:
      - Find the gap: d
      - Subtract the gap from the first term: a - d
      - Put the gap in front of n, and that result on the end: $answer
    mistakes:
      - n + $d: n-plus
      - $terms(d:n, a): first-term

  - id: falling
    type: expression
    difficulty: 3
    marks: 2
    let: d = 2..6; a = 20..40
    prompt: Find the nth term of the sequence $a, $(a - d), $(a - 2 * d), $(a - 3 * d).
    answer: $(a + d) - $(d)n
    working:
      - The sequence falls, so the n term is negative: −$(d)n
      - Step back to the term before the first: a + d
      - Put them together: $(a + d) − $(d)n
    mistakes:
      - $a - $(d)n: first-term
      - $terms(d:n, a - d): That sequence goes up. This one goes down.

  - id: find-term
    difficulty: 1
    let: d = 3..9; b = 1..9; n = [10, 12, 20, 25, 50]
    prompt: The nth term of a sequence is $(d)n − $b. Find the $nth(n) term.
    working:
      - Put the position in place of n: k = d * n
      - Subtract: k - b

  - id: is-term
    type: parts
    difficulty: 3
    noCalculator: true
    let: d = [2, 4, 6, 8]; b = 1..7; n = 11..20 by 0.5; t = d * n + b
    prompt: A sequence starts $(d + b), $(2 * d + b), $(3 * d + b), $(4 * d + b). $name wants to know whether $t is a term.
    working:
      - Use the gap to find the nth term: $(d)n + $b
      - Make it equal to $t, and solve: (t - b) / d
      - A position must be a whole number: $t is $if(n % 1 = 0, a term, not a term)
    parts:
      - type: expression
        prompt: Find the nth term.
        answer: $(d)n + $b
        marks: 2
        mistakes:
          - n + $d: n-plus
      - prompt: Make your rule equal to $t. What is n?
        answer: n
      - type: chooseOne
        prompt: Is $t a term?
        options:
          - $if(n % 1 = 0, Yes, No)
          - $if(n % 1 = 0, No, Yes): It is a term only when n is a whole number.
    hints:
      - Use the gap to find the nth term.
      - Make it equal to $t, and solve.
      - A position must be a whole number.

  - id: s1
    type: expression
    difficulty: 2
    pool: sealed
    marks: 2
    let: d = 2..7; a = 13..25
    if: a != d
    prompt: Find the nth term of the sequence $a, $(a + d), $(a + 2 * d), $(a + 3 * d).
    answer: $terms(d:n, a - d)
    working:
      - Find the gap: d
      - Subtract the gap from the first term: a - d
      - Put the gap in front of n, and that result on the end: $answer
    mistakes:
      - n + $d: n-plus
      - $terms(d:n, a): first-term

  - id: s2
    difficulty: 3
    pool: sealed
    marks: 2
    noCalculator: true
    let: a = 10..20; g = 2..5; s = 2..4; k = a + 3 * g + 3 * s
    prompt: A quadratic sequence starts $a, $(a + g), $(a + 2 * g + s), $k. Find the 6th term.
    working:
      - Write the gaps: $g, $(g + s), $(g + 2 * s)
      - Continue the gaps: $(g + 3 * s), then $(g + 4 * s)
      - Add both to the 4th term: $k + $(g + 3 * s) + $(g + 4 * s) = $answer
    answer: k + 2 * g + 7 * s
    mistakes:
      - k + 2 * (g + 2 * s): always-add
      - k + g + 3 * s: That is the 5th term. Go one further.

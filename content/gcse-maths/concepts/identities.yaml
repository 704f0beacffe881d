label: Use identities and argue with algebra
summary: Tell equations from identities, show that expressions are equivalent, and test claims about numbers.
requires: [ double-brackets, inequalities, rearranging ]
related: [ brackets, sequences ]
builds: [ advanced-maths ]

glossary:
  - { word: identity, meaning: A statement that is true for every value of the letter. Its symbol is ≡. }
  - { word: counter-example, meaning: One case that shows a claim is false. }
  - { word: consecutive, meaning: 'Following one after another, such as 7, 8 and 9.' }

misconceptions:
  - id: examples-prove
    name: Thinking that a few examples prove a claim
    repair: Examples cannot cover every number. Use algebra to show that a claim is always true.
  - id: part-expanded
    name: Expanding only part of a bracket
    repair: Multiply every term in the bracket before you compare the two sides.

lessons:
  - id: identity
    title: Equation or identity?
    askedAs: three lines sign
    blocks:
      - type: explanation
        heading: True sometimes, or true always
        text: |-
          An **equation**, such as 2x = 10, is true only for certain values.

          An **identity** is true for **every** value. Its sides are the same thing written in two ways. It can use the sign ≡, as in 2(x + 3) ≡ 2x + 6.

          A **formula** links different quantities, as in v = u + at. An **expression** has no equals sign.

          To **show that** something is an identity, expand and simplify one side. Keep going until it looks like the other.
        plain:
          - An expression has no equals sign.
          - An equation is true for certain values.
          - An identity is true for every value.
          - A formula links different quantities.
        anotherWay: '"Two weeks is 14 days" is always true, like an identity. "My holiday is 14 days" is true for only one length of holiday, like an equation.'
      - type: diagram
        diagram: { kind: tiles, title: 2(x + 3) ≡ 2x + 6, left: { x: 2, ones: 6 }, right: { x: 2, ones: 6 } }
        caption: Both sides hold the same tiles. They balance whatever x is.
      - type: example
        heading: Show that they match
        situation: Show that 3(x + 4) − x ≡ 2(x + 6).
        steps:
          - 'Expand the left side: 3x + 12 − x.'
          - 'Collect like terms: 2x + 12.'
          - 'Factorise: 2(x + 6).'
        result: This is the right side, so the identity is true.
      - type: question
        tryIt: true
        questionIds: [ name-it ]
      - type: question
        questionIds: [ name-it, always, find-numbers ]
      - type: recap
        points:
          - An identity is true for every value.
          - Work on one side until it matches the other.

  - id: argue
    title: Is it always true?
    askedAs: prove, show that, odd and even
    blocks:
      - type: explanation
        heading: One failure, or a reason for all
        text: |-
          To show that a claim is **false**, find one case where it fails. This is a **counter-example**. "All primes are odd" fails at 2.

          To show that it is **always true**, use algebra. Let n be any whole number.

          - **2n** is always even.
          - **2n + 1** is always odd.
          - **n, n + 1, n + 2** are consecutive numbers.

          If you can write something as 3 × a whole number, it is a multiple of 3.
        plain:
          - One example that fails shows that a claim is false.
          - Examples that work do not prove a claim.
          - 2n is even. 2n + 1 is odd.
          - Factorise to show that something is a multiple.
        anotherWay: Seeing a hundred white swans does not prove that all swans are white. One black swan settles the matter. To be sure about every case, you need a reason.
      - type: example
        heading: Three numbers in a row
        situation: Show that the sum of any three consecutive whole numbers is a multiple of 3.
        diagram:
          kind: barModel
          title: Three n's and three ones
          bars:
            - { label: First, parts: [ { size: 4, label: n, tone: cool } ] }
            - { label: Second, parts: [ { size: 4, label: n, tone: cool }, { size: 1, label: '1' } ] }
            - { label: Third, parts: [ { size: 4, label: n, tone: cool }, { size: 1, label: '1' }, { size: 1, label: '1' } ] }
        steps:
          - Call them n, n + 1 and n + 2.
          - 'Add them: 3n + 3.'
          - 'Factorise: 3(n + 1).'
        result: The sum is 3 times a whole number. So it is always a multiple of 3.
      - type: question
        tryIt: true
        questionIds: [ odd ]
      - type: question
        questionIds: [ odd, counter, multiple ]
      - type: recap
        points:
          - One counter-example disproves a claim.
          - Algebra covers every number at once.

templates:
  - id: name-it
    type: match
    difficulty: 1
    marks: 2
    let: a = 2..6; b = 2..9
    prompt: Match each one to the best name for it.
    pairs:
      - $(a)x + $b: Expression
      - $(a)x + $b = $(4 * a + b): Equation
      - $a(x + $b) ≡ $(a)x + $(a * b): Identity
      - $(a)x < $b: Inequality
      - v = u + at: Formula
    hints:
      - Look at the sign in the middle of each.
      - Which is true for only one value of x?
      - Which links several different quantities?
    explanation: An expression has no equals sign. An equation is true for certain values, and an identity for all values. An inequality compares sizes. A formula links quantities.

  - id: always
    type: sort
    difficulty: 2
    marks: 2
    noCalculator: true
    let: a = 2..6; b = 3..8
    prompt: Is each statement true for every value of x?
    groups:
      Always true:
        - $a(x − $b) = $(a)x − $(a * b)
        - $(a)x + $(b)x = $(a + b)x
      Not always true:
        - $a(x + $b) = $(a)x + $b
        - (x + $b)^2 = x^2 + $(b * b)
        - x^2 = 2x
    working:
      - Expand each left side: $a(x + $b) = $(a)x + $(a * b)
      - Write any squared bracket out twice: (x + $b)^2 = x^2 + $(2 * b)x + $(b * b)
      - Test any that you are unsure of, with x = 1
    hints:
      - Expand each left side.
      - Write any squared bracket out twice.
      - Test any that you are unsure of, with x = 1.

  - id: find-numbers
    type: parts
    difficulty: 3
    let: p = 2..5; q = 2..6; r = 2..4; s = 1..5
    if: p * q != r * s
    prompt: $p(x + $q) + $r(2x − $s) ≡ ax + b
    working:
      - Expand both brackets: $(p)x + $(p * q) + $(2 * r)x − $(r * s)
      - Collect the x terms to find a: p + r * 2
      - Collect the numbers to find b: p * q - r * s
    parts:
      - prompt: Find a.
        answer: p + 2 * r
      - prompt: Find b.
        answer: p * q - r * s
        mistakes:
          - q - s: part-expanded
    hints:
      - Expand both brackets.
      - Collect the x terms to find a.
      - Collect the numbers to find b.

  - id: odd
    type: chooseOne
    difficulty: 1
    let: a = 2..8 by 2; b = 1..7 by 2; c = 3..7 by 2
    prompt: n is a whole number. Which expression is always odd?
    options:
      - $(a)n + $b
      - $(c)n: Try n = 2. The result is even.
      - n + $b: Try n = 1. The result is even.
      - $(c)n + $(b + 1): Try n = 2. The result is even.
    hints:
      - Try n = 1 in each.
      - Now try n = 2.
      - An even number plus an odd number is odd.
    explanation: $(a)n is always even. Adding $b to an even number always gives an odd number.

  - id: counter
    type: chooseOne
    difficulty: 2
    let: k = [3, 5, 7, 9, 11, 13, 15]; j = 0..1
    prompt: $name says, "$(k)n + $(2 + 2 * j) is odd for every whole number n. It works for 1, 3 and 5." Which reply is right?
    options:
      - It is false, because n = 2 gives $(2 * k + 2 + 2 * j)
      - It is true, because three examples work: examples-prove
      - It is false, because n = 7 gives $(7 * k + 2 + 2 * j): That result is odd, so it agrees with the claim.
      - It is true, because $k is odd: An odd number times an even number is even.
    hints:
      - What kind of number has not been tried?
      - Try an even value of n.
      - A counter-example must break the claim.
    explanation: When n = 2, the result is $(2 * k + 2 + 2 * j), which is even. One counter-example is enough.

  - id: multiple
    type: parts
    difficulty: 3
    noCalculator: true
    let: k = [3, 5, 7]; a = 2..k - 1; b = 1..5; j = 2..6; c = k * j - a * b
    if: c > 0
    prompt: n is a whole number. Show that $a(n + $b) + $terms(k - a:n, c) is always a multiple of $k.
    working:
      - Expand the bracket: $a(n + $b) = $(a)n + $(a * b)
      - Collect like terms: $(k)n + $(k * j)
      - Take out the common factor: $k(n + $j), which is $k times a whole number
    parts:
      - type: expression
        prompt: Expand and simplify the expression.
        answer: $(k)n + $(k * j)
        form: expanded
        mistakes:
          - $(k)n + $(b + c): part-expanded
      - type: expression
        prompt: Factorise your answer.
        answer: $k(n + $j)
        form: factorised

  - id: s1
    type: parts
    difficulty: 3
    pool: sealed
    let: p = 6..9; q = 2..6; r = 2..4; s = 1..5
    if: p * q != r * s
    prompt: $p(x + $q) + $r(2x − $s) ≡ ax + b
    working:
      - Expand both brackets: $(p)x + $(p * q) + $(2 * r)x − $(r * s)
      - Collect the x terms to find a: p + r * 2
      - Collect the numbers to find b: p * q - r * s
    parts:
      - prompt: Find a.
        answer: p + 2 * r
      - prompt: Find b.
        answer: p * q - r * s
        mistakes:
          - q - s: part-expanded
    hints:
      - Expand both brackets.
      - Collect the x terms to find a.
      - Collect the numbers to find b.

  - id: s2
    type: parts
    difficulty: 3
    pool: sealed
    noCalculator: true
    let: k = [3, 5, 7]; a = 2..k - 1; b = 1..5; j = 7..10; c = k * j - a * b
    if: c > 0
    prompt: n is a whole number. Show that $a(n + $b) + $terms(k - a:n, c) is always a multiple of $k.
    working:
      - Expand the bracket: $a(n + $b) = $(a)n + $(a * b)
      - Collect like terms: $(k)n + $(k * j)
      - Take out the common factor: $k(n + $j), which is $k times a whole number
    parts:
      - type: expression
        prompt: Expand and simplify the expression.
        answer: $(k)n + $(k * j)
        form: expanded
        mistakes:
          - $(k)n + $(b + c): part-expanded
      - type: expression
        prompt: Factorise your answer.
        answer: $k(n + $j)
        form: factorised

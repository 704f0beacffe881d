label: Expand and factorise single brackets
summary: Multiply out a bracket, simplify the result, and put a common factor outside a bracket.
requires: [ like-terms, factors-primes ]
related: [ double-brackets, harder-equations ]
builds: [ advanced-maths ]

glossary:
  - { word: expand, meaning: Multiply out the brackets. }
  - { word: factorise, meaning: 'Write as a product, using brackets.' }
  - { word: common factor, meaning: A number or letter that divides into every term. }

misconceptions:
  - id: first-only
    name: Multiplying only the first term
    repair: The term outside multiplies every term inside the bracket.
  - id: minus-bracket
    name: Losing a sign after a minus
    repair: The minus belongs to the number outside. A negative times a negative is positive.
  - id: divide-one
    name: Dividing only one term by the factor
    repair: Divide every term by the factor. Then expand your answer to check it.

lessons:
  - id: expand
    title: Expand a bracket
    askedAs: multiply out, number outside, minus outside
    blocks:
      - type: explanation
        heading: Multiply everything inside
        text: |-
          3(x + 2) means 3 lots of (x + 2). That is three x's and three 2s, so it equals **3x + 6**.

          To **expand**, multiply every term inside by the term outside.

          A letter can be outside too. x(x + 5) = x^2 + 5x.

          Take care with a minus outside. −2(x − 4) = −2x + 8, because (−2) × (−4) = 8.

          With two separate brackets, expand each one. Then collect like terms.
        plain:
          - Multiply the first term inside by the term outside.
          - Multiply the second term inside by it too.
          - Keep each sign with its term.
          - Collect any like terms.
        anotherWay: A meal deal is a sandwich and a drink. Three meal deals are three sandwiches and three drinks. The 3 applies to everything in the bag.
      - type: diagram
        diagram:
          kind: barModel
          title: Three lots of x + 2
          bars:
            - { label: 3(x + 2), parts: [ { size: 3, label: x, tone: cool }, { size: 2, label: '2' }, { size: 3, label: x, tone: cool }, { size: 2, label: '2' }, { size: 3, label: x, tone: cool }, { size: 2, label: '2' } ] }
            - { label: 3x + 6, parts: [ { size: 3, label: x, tone: cool }, { size: 3, label: x, tone: cool }, { size: 3, label: x, tone: cool }, { size: 6, label: '6' } ] }
        caption: Both the x and the 2 appear three times.
      - type: example
        heading: Expand and simplify
        situation: Expand and simplify 4(x + 3) − 2(x − 1).
        diagram: { kind: table, title: Multiply each term, rows: [ Outside | First term | Second term, 4 | 4x | +12, −2 | −2x | +2 ] }
        steps:
          - 4(x + 3) = 4x + 12.
          - −2(x − 1) = −2x + 2.
          - 'Collect: 4x − 2x = 2x, and 12 + 2 = 14.'
        result: The answer is 2x + 14.
      - type: question
        tryIt: true
        questionIds: [ expand ]
      - type: question
        questionIds: [ expand, letter-outside, two-brackets ]
      - type: recap
        points:
          - The outside term multiplies every inside term.
          - A minus outside changes both signs.

  - id: factorise
    title: Factorise
    askedAs: put back in brackets, take out, fully
    blocks:
      - type: explanation
        heading: Put the bracket back
        text: |-
          **Factorising** is expanding in reverse.

          Find the **highest common factor** of the terms. Write it outside a bracket. Divide each term by it to fill the bracket.

          The factor can include a letter. Both terms of 6x^2 + 9x divide by 3 and by x. So it equals **3x(2x + 3)**.

          "Factorise **fully**" means that the terms left inside share no more factors.
        plain:
          - Find the largest number that divides into every term.
          - Check whether every term has the same letter.
          - Write these outside a bracket.
          - Divide each term to fill the bracket.
        anotherWay: You have 6 rolls and 9 apples to pack in matching bags. You can fill 3 bags, each with 2 rolls and 3 apples. The number of bags goes outside the bracket.
      - type: example
        heading: Make equal groups
        situation: Factorise 4x + 6.
        diagram:
          kind: barModel
          title: 4x + 6 in two equal groups
          bars:
            - { label: Group 1, parts: [ { size: 2, label: x, tone: cool }, { size: 2, label: x, tone: cool }, { size: 1, label: '1' }, { size: 1, label: '1' }, { size: 1, label: '1' } ] }
            - { label: Group 2, parts: [ { size: 2, label: x, tone: cool }, { size: 2, label: x, tone: cool }, { size: 1, label: '1' }, { size: 1, label: '1' }, { size: 1, label: '1' } ] }
        steps:
          - The highest common factor of 4 and 6 is 2.
          - 4x ÷ 2 = 2x, and 6 ÷ 2 = 3.
          - 'Check by expanding: 2(2x + 3) = 4x + 6.'
        result: 4x + 6 = 2(2x + 3).
      - type: question
        tryIt: true
        questionIds: [ number-factor ]
      - type: question
        questionIds: [ number-factor, letter-factor, fully ]
      - type: recap
        points:
          - Take out the highest common factor.
          - Expand to check.

templates:
  - id: expand
    type: expression
    difficulty: 1
    noCalculator: true
    let: k = 2..4; b = 2..9
    prompt: Expand $k(x + $b).
    answer: $(k)x + $(k * b)
    form: expanded
    working:
      - Multiply the first term: $k × x = $(k)x
      - Multiply the second term: k * b
      - Write both terms: $answer
    mistakes:
      - $(k)x + $b: first-only
    picture:
      kind: barModel
      title: $k lots of x + $b
      bars:
        - { label: The x terms, parts: [ { repeat: k, size: 1, label: x, tone: cool } ] }
        - { label: The numbers, parts: [ { repeat: k, size: 1, label: $b } ] }

  - id: letter-outside
    type: expression
    difficulty: 2
    marks: 2
    let: k = 2..5; a = 2..4; b = 2..9
    prompt: Expand $(k)x($(a)x − $b).
    answer: $(k * a)x^2 - $(k * b)x
    form: expanded
    working:
      - Multiply the first term: $(k)x × $(a)x = $(k * a)x^2
      - Multiply the second term: $(k)x × (−$b) = −$(k * b)x
      - Write both terms: $(k * a)x^2 − $(k * b)x
    mistakes:
      - $(k * a)x^2 - $b: first-only
      - $(k * a)x - $(k * b)x: x × x is x^2.

  - id: two-brackets
    type: parts
    difficulty: 3
    let: a = 5..8; b = 1..6; c = 2..3; d = 2..7
    prompt: You are going to simplify $a(x + $b) − $c(x − $d).
    working:
      - Expand the second bracket, with its minus: −$c(x − $d) = −$(c)x + $(c * d)
      - Expand the first bracket: $(a)x + $(a * b)
      - Collect like terms: $terms(a - c:x, a * b + c * d)
    parts:
      - type: expression
        prompt: Expand −$c(x − $d).
        answer: -$(c)x + $(c * d)
        form: expanded
        mistakes:
          - -$(c)x - $(c * d): minus-bracket
      - type: expression
        prompt: Expand and simplify the whole expression.
        answer: $terms(a - c:x, a * b + c * d)
        form: expanded
        marks: 2
        mistakes:
          - $terms(a - c:x, a * b - c * d): minus-bracket

  - id: number-factor
    type: expression
    difficulty: 1
    let: k = [2, 3, 5, 7]; b = 2..9
    prompt: Factorise $(k)x + $(k * b).
    answer: $k(x + $b)
    form: factorised
    working:
      - Find the highest common factor: k
      - Divide each term by it: x and $b
      - Put the factor outside a bracket: $answer
    mistakes:
      - $k(x + $(k * b)): divide-one

  - id: letter-factor
    type: expression
    difficulty: 2
    marks: 1
    noCalculator: true
    let: b = -15..15
    if: abs(b) > 1
    prompt: Factorise $terms(1:x^2, b:x).
    answer: x($terms(1:x, b))
    form: factorised
    working:
      - Look for the letter that is in both terms
      - Divide each term by that letter: x and $b
      - Put the letter outside a bracket: $answer
    mistakes:
      - x($terms(1:x, b:x)): divide-one

  - id: fully
    type: expression
    difficulty: 3
    marks: 2
    let: k = 2..6; a = 2..5; b = 1..7
    if: gcd(a, b) = 1
    prompt: Factorise fully $(k * a)x^2 + $(k * b)xy.
    answer: $(k)x($terms(a:x, b:y))
    form: factorised
    working:
      - Find the highest common factor of the numbers: k
      - Include the letter that is in both terms: $(k)x
      - Divide each term to fill the bracket: $answer
    mistakes:
      - $(k)x($terms(a:x, k * b:y)): divide-one

  - id: s1
    type: expression
    difficulty: 2
    pool: sealed
    marks: 2
    let: k = 6..9; a = 2..4; b = 2..9
    prompt: Expand $(k)x($(a)x − $b).
    answer: $(k * a)x^2 - $(k * b)x
    form: expanded
    working:
      - Multiply the first term: $(k)x × $(a)x = $(k * a)x^2
      - Multiply the second term: $(k)x × (−$b) = −$(k * b)x
      - Write both terms: $(k * a)x^2 − $(k * b)x
    mistakes:
      - $(k * a)x^2 - $b: first-only
      - $(k * a)x - $(k * b)x: x × x is x^2.

  - id: s2
    type: expression
    difficulty: 3
    pool: sealed
    marks: 2
    let: k = 7..9; a = 2..5; b = 1..7
    if: gcd(a, b) = 1
    prompt: Factorise fully $(k * a)x^2 + $(k * b)xy.
    answer: $(k)x($terms(a:x, b:y))
    form: factorised
    working:
      - Find the highest common factor of the numbers: k
      - Include the letter that is in both terms: $(k)x
      - Divide each term to fill the bracket: $answer
    mistakes:
      - $(k)x($terms(a:x, k * b:y)): divide-one

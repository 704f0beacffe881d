label: Use Venn diagrams
summary: Sort into overlapping sets, read set symbols, and find probabilities from a Venn diagram.
requires: [ outcomes, factors-primes ]
related: [ experiments, functional-maths/probability ]
builds: [ statistics ]

glossary:
  - { word: set, meaning: A collection of numbers or things. }
  - { word: intersection, meaning: The members that are in both sets. Its symbol is ∩. }
  - { word: union, meaning: 'The members that are in either set, or in both. Its symbol is ∪.' }
  - { word: complement, meaning: Everything that is not in the set. A′ means not in A. }

misconceptions:
  - id: overlap
    name: Forgetting that the overlap belongs to both sets
    repair: A set is its whole circle, including the overlap. "Only" means the part outside the overlap.
  - id: outside
    name: Leaving out those in neither set
    repair: The total includes the number outside the circles.
  - id: and-or
    name: Mixing up ∩ and ∪
    repair: ∩ is only the overlap. ∪ is everything inside either circle.

lessons:
  - id: fill
    title: Fill in a Venn diagram
    askedAs: overlap, middle, outside the circles, both
    blocks:
      - type: explanation
        heading: Start in the middle
        text: |-
          A **Venn diagram** has one circle for each group, or **set**. The **overlap** holds those in both. Those in neither go outside the circles.

          Fill in the overlap first.

          If 17 people drink tea, the **whole** tea circle adds up to 17. Subtract the overlap to find "tea only".

          All four regions add up to the total.
        plain:
          - Write the number for "both" in the overlap.
          - Subtract it from each group to fill the rest of that circle.
          - Subtract all three from the total to find "neither".
        anotherWay: Lay two hoops on the floor, so that they cross. Tea drinkers stand in one, and coffee drinkers in the other. Someone who drinks both must stand where the hoops cross.
      - type: example
        heading: The staff kitchen
        situation: Of 30 staff, 17 drink tea and 15 drink coffee. 5 drink both. How many drink neither?
        diagram: { kind: venn, title: 30 staff, sets: [ Tea, Coffee ], regions: { a: 12, ab: 5, b: 10, none: 3 } }
        steps:
          - 'Tea only: 17 − 5 = 12.'
          - 'Coffee only: 15 − 5 = 10.'
          - 'Inside the circles: 12 + 5 + 10 = 27.'
          - 30 − 27 = 3.
        result: 3 staff drink neither.
      - type: question
        tryIt: true
        questionIds: [ read ]
      - type: question
        questionIds: [ read, place, neither ]
      - type: recap
        points:
          - Fill the overlap first.
          - Count each person once.

  - id: symbols
    title: Set symbols and probability
    askedAs: upside down U, dash, curly brackets
    blocks:
      - type: explanation
        heading: Three symbols to know
        text: |-
          - **A ∩ B** is the **intersection**. It means in A **and** in B. It is the overlap.
          - **A ∪ B** is the **union**. It means in A **or** B, or both.
          - **A′** is the **complement**. It means **not** in A.

          An exam may use the symbol ξ for everything in the diagram.

          P(A) means the probability of A. Count the members of A. Divide by the total, including any outside the circles.
        plain:
          - The symbol ∩ means in both sets.
          - The symbol ∪ means in either set, or both.
          - A dash after a letter means not in that set.
          - For a probability, divide by everything in the diagram.
        anotherWay: ∪ is shaped like the U in "union". It is a cup that holds everything from both circles. ∩ is shaped like the n in "and".
      - type: example
        heading: Find a probability
        situation: The diagram shows how many people are in each region. One person is picked at random. Find P(A ∪ B).
        diagram: { kind: venn, title: Numbers of people, sets: [ A, B ], regions: { a: 6, ab: 3, b: 4, none: 7 } }
        steps:
          - 'Inside either circle: 6 + 3 + 4 = 13.'
          - 'Everyone: 13 + 7 = 20.'
        result: P(A ∪ B) = 13/20.
      - type: question
        tryIt: true
        questionIds: [ both ]
      - type: question
        questionIds: [ both, match-sets, from-lists ]
      - type: recap
        points:
          - ∩ means and. ∪ means or. A dash means not.
          - The total includes the outside.

templates:
  - id: read
    difficulty: 1
    let: a = 8..25; m = 3..9; b = 6..20; z = 2..9
    prompt: How many of these people have a car?
    diagram: { kind: venn, title: A travel survey, sets: [ Car, Bike ], regions: { a: $a, ab: $m, b: $b, none: $z } }
    working:
      - Find both regions inside the car circle
      - Add them: a + m
    mistakes:
      - a: overlap

  - id: place
    type: sort
    difficulty: 2
    marks: 2
    noCalculator: true
    let: p = [2, 3]; q = [5, 7]; k = 1..3; j = [1, 11, 13]
    prompt: Set A is the multiples of $p. Set B is the multiples of $q. Put each number in its region of a Venn diagram.
    groups:
      A only:
        - $(p * 4)
        - $(p * 9)
      Both:
        - $(p * q * k)
      B only:
        - $q
        - $(q * 5)
      Neither:
        - $j
    working:
      - Test whether each number divides by $p
      - Then test whether it divides by $q
      - A number that passes two tests goes in the overlap: $(p * q * k) ÷ $p = $(q * k), and $(p * q * k) ÷ $q = $(p * k)
    hints:
      - Test whether each number divides by $p.
      - Then test whether it divides by $q.
      - A number that passes two tests goes in the overlap.

  - id: neither
    type: parts
    difficulty: 3
    let: a = 10..30; m = 4..12; b = 8..25; z = 3..15; n = a + m + b + z
    prompt: A firm has $n staff. $(a + m) have first aid training, and $(b + m) have fire training. $m have both.
    working:
      - Take the overlap from the first aid group: $(a + m) − $m = $a
      - Add the whole fire group: $a + $(b + m) = $(n - z)
      - Subtract from all the staff: $n − $(n - z) = $z
    parts:
      - prompt: How many have only first aid training?
        answer: a
        mistakes:
          - a + m: overlap
      - prompt: How many have neither?
        answer: z
        marks: 2
        carry: $n - a - $b - $m
      - type: fraction
        prompt: One person is picked at random. Find the probability that they have neither.
        answer: z / n
        carry: b / $n
    picture: { kind: venn, title: Start in the middle, sets: [ First aid, Fire ], regions: { a: '?', ab: $m, b: '?', none: '?' } }

  - id: both
    type: fraction
    difficulty: 1
    noCalculator: true
    let: a = 4..12; m = 2..7; b = 5..14; z = 2..9; n = a + m + b + z
    prompt: The diagram shows how many people are in each region. One is picked at random. Find P(A ∩ B).
    diagram: { kind: venn, title: Numbers of people, sets: [ A, B ], regions: { a: $a, ab: $m, b: $b, none: $z } }
    answer: m / n
    working:
      - Add all four regions: n = a + m + b + z
      - Read the overlap: m
      - Write the fraction: $m/$n
    mistakes:
      - m / (n - z): outside
      - (n - z) / n: and-or

  - id: match-sets
    type: match
    difficulty: 2
    marks: 2
    let: a = 4..12; m = 2..7; b = 5..14; z = 2..9
    prompt: The diagram shows how many people are in each region. Match each set to its number of people.
    diagram: { kind: venn, title: Numbers of people, sets: [ A, B ], regions: { a: $a, ab: $m, b: $b, none: $z } }
    pairs:
      - A ∩ B: $m
      - A ∪ B: $(a + m + b)
      - A′: $(b + z)
      - B: $(m + b)
    working:
      - The intersection is the overlap: m
      - The union is everything in the circles: a + m + b
      - The complement is everything outside that circle: b + z
      - A set is its whole circle: m + b
    hints:
      - The intersection is the overlap.
      - The union is everything in the circles.
      - The complement is everything outside that circle. A set is its whole circle.

  - id: from-lists
    type: fraction
    difficulty: 3
    marks: 3
    let: n = 12..20; p = [2, 3]; q = [3, 4, 5]; u = floor(n / p); v = floor(n / q); m = floor(n / (p * q)); k = u + v - m
    if: gcd(p, q) = 1; m > 0
    prompt: A whole number from 1 to $n is picked at random. A is the multiples of $p. B is the multiples of $q. Find P(A ∪ B).
    answer: k / n
    working:
      - List each set: A has $u members, and B has $v
      - Count those in either set, with no repeats: k = u + v - m
      - Write that over all the numbers: $k/$n
    mistakes:
      - m / n: and-or
      - (u + v) / n: A number in both sets is counted only once.

  - id: s1
    type: parts
    difficulty: 3
    pool: sealed
    let: a = 31..45; m = 4..12; b = 8..25; z = 3..15; n = a + m + b + z
    prompt: A firm has $n staff. $(a + m) have first aid training, and $(b + m) have fire training. $m have both.
    working:
      - Take the overlap from the first aid group: $(a + m) − $m = $a
      - Add the whole fire group: $a + $(b + m) = $(n - z)
      - Subtract from all the staff: $n − $(n - z) = $z
    parts:
      - prompt: How many have only first aid training?
        answer: a
        mistakes:
          - a + m: overlap
      - prompt: How many have neither?
        answer: z
        marks: 2
        carry: $n - a - $b - $m
      - type: fraction
        prompt: One person is picked at random. Find the probability that they have neither.
        answer: z / n
        carry: b / $n
    picture: { kind: venn, title: Start in the middle, sets: [ First aid, Fire ], regions: { a: '?', ab: $m, b: '?', none: '?' } }

  - id: s2
    type: fraction
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: a = 13..20; m = 2..7; b = 5..14; z = 2..9; n = a + m + b + z
    prompt: The diagram shows how many people are in each region. One is picked at random. Find P(A ∩ B).
    diagram: { kind: venn, title: Numbers of people, sets: [ A, B ], regions: { a: $a, ab: $m, b: $b, none: $z } }
    answer: m / n
    working:
      - Add all four regions: n = a + m + b + z
      - Read the overlap: m
      - Write the fraction: $m/$n
    mistakes:
      - m / (n - z): outside
      - (n - z) / n: and-or

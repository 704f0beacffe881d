label: Use factors, multiples and primes
summary: Find factors, multiples and prime factors, and use the HCF and LCM to solve problems.
requires: [ functional-maths-1/multiply-divide ]
related: [ powers-roots, functional-maths/fractions ]
builds: [ everyday-maths ]

glossary:
  - { word: factor, meaning: A whole number that divides into another exactly. }
  - { word: multiple, meaning: A number in another number's times table. }
  - { word: prime, meaning: 'A number with exactly two factors, 1 and itself.' }
  - { word: HCF, meaning: Highest common factor. The largest number that divides into both numbers. }
  - { word: LCM, meaning: Lowest common multiple. The smallest number in both times tables. }

misconceptions:
  - id: factor-multiple
    name: Mixing up factors and multiples
    repair: A factor divides into the number, so it is never larger. A multiple is in the number's times table, so it is never smaller.
  - id: odd-prime
    name: Thinking that every odd number is prime
    repair: An odd number can have other factors. Try dividing by 3, 5 and 7.
  - id: just-multiply
    name: Multiplying the two numbers to get the LCM
    repair: That is a common multiple, but there is a lower one. List both times tables and find the first match.

lessons:
  - id: factors
    title: Factors, multiples and primes
    askedAs: is 1 or 2 prime, factor or multiple, goes into
    blocks:
      - type: explanation
        heading: Factors fit in, multiples grow
        text: |-
          A **factor** divides into a number exactly. Factors come in pairs. For 12, the pairs are 1 × 12, 2 × 6 and 3 × 4.

          A **multiple** is in the number's times table. The multiples of 12 are 12, 24, 36 and so on.

          A **prime** has exactly two factors: 1 and itself. The first primes are 2, 3, 5, 7, 11, 13, 17 and 19. The number 1 is not prime, because it has only one factor.

          To test a number from 10 to 100, try dividing by 2, 3, 5 and 7. If none goes in exactly, it is prime.
        plain:
          - A factor divides into a number with nothing left over.
          - A multiple is in the number's times table.
          - A prime has exactly two factors.
          - 2 is prime. 1 is not.
        anotherWay: Set out chairs in equal rows. 12 chairs can make rows of 2, 3, 4 or 6. With 13 chairs, you can only make one long line. So 13 is prime.
      - type: example
        heading: Make equal teams
        situation: A coach has 18 players. Which team sizes leave nobody out?
        diagram: { kind: counters, title: 3 rows of 6 make 18, groups: [ { count: 18, across: 6 } ] }
        steps:
          - 'Start at 1 and work up: 1 × 18, 2 × 9, 3 × 6.'
          - 4 and 5 do not go in exactly.
          - The next number is 6. You have it already, so stop.
        result: The factors of 18 are 1, 2, 3, 6, 9 and 18.
      - type: question
        tryIt: true
        questionIds: [ factor-or-multiple ]
      - type: question
        questionIds: [ factor-or-multiple, find-primes ]
      - type: recap
        points:
          - Find factors in pairs, starting from 1.
          - Multiples are the times table.
          - A prime has exactly two factors.

  - id: trees
    title: Split a number into primes
    askedAs: factor tree, product of primes
    blocks:
      - type: explanation
        heading: Keep splitting until you reach primes
        text: |-
          Every whole number above 1 is a prime, or is made by multiplying primes. These are its **prime factors**.

          Use a **factor tree**. Split the number into any factor pair that does not use 1. Keep splitting until each branch ends in a prime.

          However you start, you end with the same primes. Each number has only one set.

          "Write as a **product** of primes" means put × between them. A small raised number counts repeats, so 2 × 2 × 2 is written 2^3.
        plain:
          - Split the number into two factors.
          - Split each factor again, unless it is prime.
          - Write all the primes with × between them.
          - 2 × 2 × 2 can be written as 2^3.
        anotherWay: Keep dividing by the smallest prime that fits. 60 ÷ 2 = 30. Then 30 ÷ 2 = 15. Then 15 ÷ 3 = 5, which is prime. You used 2, 2, 3 and 5.
      - type: example
        heading: A factor tree
        situation: Write 60 as a product of its prime factors.
        diagram:
          kind: tree
          title: A factor tree for 60
          root: 60
          branches: [ { label: 6, next: [ { label: 2 }, { label: 3 } ] }, { label: 10, next: [ { label: 2 }, { label: 5 } ] } ]
        steps:
          - Split 60 into 6 × 10.
          - Split 6 into 2 × 3. Split 10 into 2 × 5.
          - Every end is prime, so stop.
        result: 60 = 2 × 2 × 3 × 5, which is 2^2 × 3 × 5.
      - type: question
        tryIt: true
        questionIds: [ finish-tree ]
      - type: question
        questionIds: [ finish-tree, prime-product ]
      - type: recap
        points:
          - Stop a branch only at a prime.
          - Multiply your primes to check.

  - id: hcf-lcm
    title: Highest common factor and lowest common multiple
    askedAs: buses at the same time, which to use
    blocks:
      - type: explanation
        heading: What two numbers share
        text: |-
          **Common** means shared. The **highest common factor**, or HCF, is the largest number that divides into both. List the factors of each, and take the largest match. Use it to split things into equal groups.

          The **lowest common multiple**, or LCM, is the first number in both times tables. Use it to find when two repeating things meet.

          For large numbers, use prime factors. Multiply the shared primes for the HCF. Multiply that by all the primes left over for the LCM.
        plain:
          - The HCF is the largest number that divides into both numbers.
          - The LCM is the smallest number in both times tables.
          - You can find each one by writing two lists.
        anotherWay: 'One light flashes every 4 seconds: 4, 8, 12. Another flashes every 6 seconds: 6, 12. They first flash together at 12 seconds. That is the LCM.'
      - type: example
        heading: Use prime factors
        situation: Find the HCF and the LCM of 12 and 30.
        diagram: { kind: venn, title: Prime factors, sets: [ '12', '30' ], regions: { a: 2, ab: '2, 3', b: 5 } }
        steps:
          - 12 = 2 × 2 × 3, and 30 = 2 × 3 × 5.
          - They share one 2 and one 3. These go where the circles overlap.
          - 'Multiply the shared primes: 2 × 3 = 6.'
          - 'Multiply by the primes left over: 6 × 2 × 5 = 60.'
        result: The HCF is 6. The LCM is 60.
      - type: question
        tryIt: true
        questionIds: [ hcf ]
      - type: question
        questionIds: [ hcf, buses, packs ]
      - type: recap
        points:
          - The HCF is never larger than either number.
          - The LCM is never smaller than either number.

templates:
  - id: factor-or-multiple
    type: sort
    difficulty: 1
    noCalculator: true
    let: a = 2..4; b = 5..9; n = a * b
    prompt: Sort these numbers.
    groups:
      Factor of $n:
        - $a
        - $b
      Multiple of $n:
        - $(2 * n)
        - $(3 * n)
      Neither:
        - $(n - 1)
        - $(n + a)
    misconception: factor-multiple
    working:
      - Find the numbers that divide into $n: a * b
      - Count up in steps of $n: $n, $(2 * n), $(3 * n)
      - Put what is left in the last group
    hints:
      - Find the numbers that divide into $n.
      - Count up in steps of $n.
      - Put what is left in the last group.

  - id: find-primes
    type: chooseSeveral
    difficulty: 2
    marks: 2
    noCalculator: true
    let: a = [2, 11, 13, 17, 19]; b = [23, 29, 31, 37, 41]; c = [7, 9, 11, 13, 17]; d = [5, 7, 11]
    prompt: Which of these numbers are prime?
    options:
      - $a
      - $b
      - $(3 * c): odd-prime
      - $(7 * d): It is 7 × $d, so it has more than two factors.
      - '1': It has only one factor. A prime has exactly two.
    working:
      - A prime has exactly two factors
      - Rule out other numbers in the three times table: 3 * c
      - Try the five and seven times tables too: 7 * d
      - Keep the numbers that pass: $a and $b
    hints:
      - A prime has exactly two factors.
      - Rule out other numbers in the three times table.
      - Try the five and seven times tables too. Keep the numbers that pass.

  - id: finish-tree
    difficulty: 1
    noCalculator: true
    let: a = [2, 3, 5]; b = [2, 3]; c = [5, 7, 11, 13]
    prompt: Which prime is missing from this factor tree?
    diagram:
      kind: tree
      title: A factor tree
      root: $(a * b * c)
      branches: [ { label: $a }, { label: $(b * c), next: [ { label: $b }, { label: '?' } ] } ]
    working:
      - Find the number that is being split: $(b * c)
      - Divide it by the factor that you know: $(b * c) ÷ $b = $c
    answer: c
    mistakes:
      - b * c - b: The two branches multiply to make the number. They do not add.

  - id: prime-product
    type: chooseOne
    difficulty: 2
    noCalculator: true
    let: a = [2, 3, 5]; b = [3, 5, 7]; c = [5, 7, 11, 13, 17, 19]; n = a * a * b * c
    if: a < b; b < c; n < 600
    prompt: Which of these is $n written as a product of its prime factors?
    options:
      - $a^2 × $b × $c
      - $(a * a) × $b × $c: $(a * a) is not prime. Split it again.
      - $a × $b × $c: That makes only $(a * b * c). One prime is used twice.
      - $a^2 + $b + $c: A product means multiply, not add.
    working:
      - Divide by the smallest prime that fits: k = n / a
      - Divide again: j = k / a
      - Split what is left: $j = $b × $c
    hints:
      - Divide by the smallest prime that fits.
      - Divide again.
      - Split what is left.

  - id: hcf
    difficulty: 2
    marks: 2
    noCalculator: true
    let: g = [4, 6, 8, 9, 12]; a = 2..5; b = a + 1..7
    if: gcd(a, b) = 1
    prompt: Find the highest common factor of $(g * a) and $(g * b).
    answer: g
    hints:
      - List the factors of the smaller number in pairs.
      - Start with the largest factor, and work down.
      - Stop at the first one that also divides into $(g * b).
    working:
      - List the factors of $(g * a) in pairs
      - Find the largest that also divides into $(g * b): $(g * a) = $g × $a and $(g * b) = $g × $b, so it is $g
    mistakes:
      - g * a * b: factor-multiple
      - 'g % 2 = 0 ? 2 : 3': That is a common factor, but there is a higher one.

  - id: buses
    type: time
    difficulty: 3
    marks: 2
    let: g = [3, 4, 5]; a = 2..4; b = a + 1..5; start = 07:00..10:00 by 30; k = g * a * b
    if: gcd(a, b) = 1
    prompt: Two buses leave $town together at $start. One route runs every $(g * a) minutes. The other runs every $(g * b) minutes. When do two buses next leave together?
    answer: $time(start + k)
    working:
      - List the multiples of $(g * b): $(g * b), $(2 * g * b), $(3 * g * b) and so on
      - Find the first that $(g * a) divides into: k
      - Add that many minutes to the start: $answer
    mistakes:
      - $time(start + k * g): just-multiply

  - id: packs
    type: parts
    difficulty: 3
    let: g = [2, 4]; a = 2..5; b = 3..7; r = g * a; s = g * b
    if: gcd(a, b) = 1
    prompt: Rolls come in packs of $r. Burgers come in packs of $s. $name wants the same number of each, with none left over.
    working:
      - Find the lowest number in both times tables: k = lcm(r, s)
      - Divide by the rolls in a pack: k / r
      - Divide by the burgers in a pack: k / s
    parts:
      - prompt: What is the smallest number of rolls that $he can buy?
        answer: k
        mistakes:
          - r * s: just-multiply
          - g: factor-multiple
      - prompt: How many packs of rolls is that?
        answer: b
        carry: a / $r
      - prompt: How many packs of burgers does $he need?
        answer: a
        carry: a / $s
    hints:
      - Find the lowest number in both times tables.
      - Divide by the rolls in a pack.
      - Divide by the burgers in a pack.

  - id: s1
    difficulty: 2
    pool: sealed
    marks: 2
    noCalculator: true
    let: g = [10, 14, 15]; a = 2..5; b = a + 1..7
    if: gcd(a, b) = 1
    prompt: Find the highest common factor of $(g * a) and $(g * b).
    answer: g
    hints:
      - List the factors of the smaller number in pairs.
      - Start with the largest factor, and work down.
      - Stop at the first one that also divides into $(g * b).
    working:
      - List the factors of $(g * a) in pairs
      - Find the largest that also divides into $(g * b): $(g * a) = $g × $a and $(g * b) = $g × $b, so it is $g
    mistakes:
      - g * a * b: factor-multiple
      - 'g % 2 = 0 ? 2 : 3': That is a common factor, but there is a higher one.

  - id: s2
    type: parts
    difficulty: 3
    pool: sealed
    let: g = [3, 5]; a = 2..5; b = 3..7; r = g * a; s = g * b
    if: gcd(a, b) = 1
    prompt: Rolls come in packs of $r. Burgers come in packs of $s. $name wants the same number of each, with none left over.
    working:
      - Find the lowest number in both times tables: k = lcm(r, s)
      - Divide by the rolls in a pack: k / r
      - Divide by the burgers in a pack: k / s
    parts:
      - prompt: What is the smallest number of rolls that $he can buy?
        answer: k
        mistakes:
          - r * s: just-multiply
          - g: factor-multiple
      - prompt: How many packs of rolls is that?
        answer: b
        carry: a / $r
      - prompt: How many packs of burgers does $he need?
        answer: a
        carry: a / $s
    hints:
      - Find the lowest number in both times tables.
      - Divide by the rolls in a pack.
      - Divide by the burgers in a pack.

label: Use simple ratio and proportion
summary: Mix and share in a simple ratio, and scale a recipe or a price up and down.
requires: [multiply-divide]
related: [fractions-of-amounts, maps]
builds: [everyday-maths, estimate-quantities]

glossary:
  - { word: ratio, meaning: 'A way to compare amounts in equal parts, such as 1:4.' }
  - { word: part, meaning: One equal share in a ratio. It can be any size. }
  - { word: direct proportion, meaning: 'When two amounts grow together. Double one, and the other doubles.' }

misconceptions:
  - id: reversed
    name: Reading the ratio the wrong way round
    repair: The numbers follow the order of the words. The first number goes with the first thing named.
  - id: adding
    name: Adding instead of multiplying
    repair: To keep a mix the same, multiply or divide. Adding the same number to each amount changes the mix.
  - id: missed-part
    name: Dividing a total by one side of the ratio
    repair: A total holds both sides of the ratio. Add the parts before you divide.
  - id: stopped-at-one
    name: Stopping after finding one
    repair: That is the amount for one, which is the right first step. Now multiply.

lessons:
  - id: mix
    title: Mix in a ratio
    askedAs: two dots, parts, squash, which way round
    blocks:
      - type: explanation
        heading: For every one of these, so many of those
        text: |-
          A **ratio** tells you how to mix things. Squash and water in the ratio **1:4** means 1 part of squash for every 4 parts of water. You say "one to four".

          A part can be a spoon, a cup or a bucket. All the parts must be the same size.

          The numbers follow the **order of the words**. Squash is named first, so its number is first.

          To make more, multiply both sides by the same number. 2 cups of squash need 8 cups of water. To go from the water to the squash, divide by 4.
        plain:
          - A ratio of 1:4 means 1 part of the first thing and 4 parts of the second.
          - All the parts are the same size.
          - If you know the first amount, multiply by 4.
          - If you know the second amount, divide by 4.
        anotherWay: A nursery has 1 adult for every 3 babies. Picture small groups, each with 1 adult and 3 babies. More groups means more of both, but each group looks the same.
      - type: example
        heading: Make up some squash
        situation: Bea mixes squash and water in the ratio 1:4. She uses 50 ml of squash. How much water does she need?
        diagram:
          kind: barModel
          title: Every part is 50 ml
          bars:
            - { label: Squash, parts: [{ size: 1, label: '50', tone: caution }] }
            - label: Water
              parts:
                - { size: 1, label: '50', tone: cool }
                - { size: 1, label: '50', tone: cool }
                - { size: 1, label: '50', tone: cool }
                - { size: 1, label: '50', tone: cool }
        steps:
          - The squash is 1 part, so one part is 50 ml.
          - 'The water is 4 parts: 4 × 50 = 200.'
        result: She needs 200 ml of water. That makes 250 ml of drink.
      - type: question
        tryIt: true
        questionIds: [other-side]
      - type: question
        questionIds: [other-side, write-it, fill-water]
      - type: recap
        points:
          - The numbers follow the order of the words.
          - Every part is the same size.

  - id: share
    title: Share a total in a ratio
    askedAs: split money, share out
    blocks:
      - type: explanation
        heading: Count all the parts
        text: |-
          Sometimes you know the **total**, and need each share. The total holds both sides of the ratio.

          - **Add** the parts. A ratio of 1:3 has 4 parts in all.
          - **Divide** the total by that number. This gives one part.
          - **Multiply** to find the larger share.

          To check, add the shares. They should make the total.

          Always ask first: is my number the total, or only one side?
        plain:
          - Add the numbers in the ratio.
          - Divide the total by that number. This is one part.
          - Multiply to find the other share.
          - Check that the shares add up to the total.
        anotherWay: 'Deal out coins in rounds: one for you, three for me. Each round uses 4 coins. With 20 coins there are 5 rounds. You get 5 and I get 15.'
      - type: example
        heading: Mix the paint
        situation: Sol needs 12 litres of pink paint. He mixes red and white in the ratio 1:3. How much of each does he use?
        diagram:
          kind: barModel
          title: 12 litres in 4 parts
          bars:
            - { label: Red, parts: [{ size: 1, label: '3', tone: danger }] }
            - { label: White, parts: [{ size: 1, label: '3' }, { size: 1, label: '3' }, { size: 1, label: '3' }] }
        steps:
          - 'Add the parts: 1 + 3 = 4.'
          - 'Find one part: 12 ÷ 4 = 3.'
          - 'White is three parts: 3 × 3 = 9.'
        result: He uses 3 litres of red and 9 litres of white.
      - type: question
        tryIt: true
        questionIds: [share-total]
      - type: question
        questionIds: [share-total, enough, share-steps]
      - type: recap
        points:
          - Add the parts, then divide the total.
          - The shares must add up to the total.

  - id: proportion
    title: Scale up and scale down
    askedAs: recipe, more people, double
    blocks:
      - type: explanation
        heading: Find one, then find many
        text: |-
          Twice as many people need twice as much food. Amounts that grow together like this are in **direct proportion**.

          Sometimes you can just double or halve. A recipe for 4 becomes a recipe for 8 if you double **every** amount.

          When the numbers are not so easy, go through **one**.

          - Divide to find the amount for one.
          - Multiply by the number that you need.

          This works for prices too. To compare two packs, find the cost of one item in each.
        plain:
          - In direct proportion, both amounts grow together.
          - Divide to find the amount for one.
          - Multiply by the number that you need.
          - To compare packs, find the cost of one item in each.
        anotherWay: Serve the recipe onto plates in your mind. Look at what is on just one plate. Every extra guest needs one more plate exactly like it.
      - type: example
        heading: Cook for more people
        situation: A recipe for 4 people uses 200 g of pasta. Hana is cooking for 7. How much pasta does she need?
        diagram:
          kind: barModel
          title: The same for each person
          bars:
            - { label: 4 people, parts: [{ size: 1, label: '50' }, { size: 1, label: '50' }, { size: 1, label: '50' }, { size: 1, label: '50' }] }
            - label: 7 people
              parts:
                - { size: 1, label: '50', tone: cool }
                - { size: 1, label: '50', tone: cool }
                - { size: 1, label: '50', tone: cool }
                - { size: 1, label: '50', tone: cool }
                - { size: 1, label: '50', tone: cool }
                - { size: 1, label: '50', tone: cool }
                - { size: 1, label: '50', tone: cool }
        steps:
          - 'Find the pasta for one person: 200 ÷ 4 = 50.'
          - 'Multiply for seven people: 7 × 50 = 350.'
        result: She needs 350 g of pasta.
      - type: question
        tryIt: true
        questionIds: [batches]
      - type: question
        questionIds: [batches, through-one, better-pack]
      - type: recap
        points:
          - Divide to find one.
          - Multiply to find the number that you need.

questions:
  - id: share-steps
    type: order
    difficulty: 1
    prompt: You want to share £40 in the ratio 1:4. Put the steps in order.
    items: [Add 1 and 4, Divide £40 by 5, Multiply £8 by 4, Check that £8 and £32 make £40]
    hints:
      - Each step uses the result of the one before.
      - You need the number of parts first.
      - Look for where each new number comes from.
    explanation: There are 5 parts. One part is £8. Four parts are £32. The shares add up to £40.

templates:
  - id: other-side
    difficulty: 1
    noCalculator: true
    rows: |
      work | first | second | unit | one
      construction | cement | sand | kg | 4..12
      care | squash | water | ml | 20..80 by 10
      food | vinegar | oil | ml | 20..60 by 5
      land | grit | compost | litres | 4..12
      arts engineering | blue paint | white paint | ml | 50..200 by 50
    let: b = 3..5
    prompt: $name mixes $first and $second in the ratio 1:$b. $He uses $one $unit of $first. How much $second does $he need?
    unit: $unit
    working:
      - Find the size of one part: one
      - Multiply by the parts of $second: one * b
    mistakes:
      - one + b: adding
      - one / b: reversed
    picture:
      kind: barModel
      title: Equal parts
      bars:
        - { label: $First, parts: [{ size: 1, label: $one }] }
        - { label: $Second, parts: [{ repeat: b, size: 1, label: '?', tone: cool }] }

  - id: write-it
    type: ratio
    difficulty: 2
    noCalculator: true
    rows: |
      work | few | many
      care | carers | residents
      teaching | adults | children
      sport | coaches | players
      business retail | managers | assistants
    let: k = 2..6; b = 3..8; y = k * b
    prompt: $name counts $y $many and $k $few. Write the ratio of $few to $many. Start your ratio with 1.
    answer: 1:$b
    form: 1:n
    working:
      - Write the numbers in the order asked for: $k:$y
      - Divide both sides by the first number: $answer
    mistakes:
      - $b:1: reversed

  - id: fill-water
    type: scale
    difficulty: 2
    noCalculator: true
    rows: |
      first
      squash
      plant food
      floor cleaner
    let: one = [25, 50, 75, 100, 150]; b = 3..9
    if: one * b % 50 = 0; one * b < 1000
    prompt: A label says to mix $first and water in the ratio 1:$b. $name has $one ml of $first. Fill the jug with the water that $he needs.
    look: jug
    to: 1000
    step: 50
    unit: ml
    working:
      - Find the size of one part: one
      - Multiply by the parts of water: one * b

  - id: share-total
    difficulty: 2
    noCalculator: true
    let: b = 2..5; one = 6..30 by 2; all = £one * (b + 1)
    prompt: $name and $name2 share $all of tips in the ratio 1:$b. How much does $name2 get?
    unit: £
    working:
      - Add the parts: parts = 1 + b
      - Find one part: one = all / parts
      - Multiply by the parts for $name2: one * b
    mistakes:
      - all / b: missed-part
      - one: stopped-at-one
    picture:
      kind: barModel
      title: £$all in all
      bars: [{ label: $name, parts: [{ size: 1, label: '?' }] }, { label: $name2, parts: [{ repeat: b, size: 1, label: '?', tone: cool }] }]

  - id: enough
    type: parts
    difficulty: 3
    rows: |
      work | mix | first | second | unit | one
      construction | dry mortar | cement | sand | kg | 14..38
      food | dressing | vinegar | oil | ml | 60..150 by 5
      land | potting mix | grit | compost | litres | 12..35
      care | fruit drink | squash | water | ml | 150..400 by 25
    let: 'b = 3..5; all = one * (b + 1); e = [-4, -2, 3, 5]; has = one + (one > 50 ? e * 5 : e)'
    prompt: $name needs $all $unit of $mix. It is $first and $second in the ratio 1:$b. $He has $has $unit of $first.
    working:
      - Add the parts: parts = 1 + b
      - Divide the total to find one part: one = all / parts
      - Compare it with what $he has: $has is $if(has > one, more, less) than $one
    parts:
      - prompt: How many parts are there in all?
        answer: parts
        method: true
      - prompt: How much $first does $he need?
        answer: one
        unit: $unit
        carry: $all / a
        mistakes:
          - all / b: missed-part
      - type: chooseOne
        prompt: Does $he have enough $first?
        options:
          - $if(has > one, Yes, No)
          - $if(has > one, No, Yes): Compare the amount needed with the amount that $he has.

  - id: batches
    difficulty: 1
    noCalculator: true
    rows: |
      food | each
      rice | 60..80 by 10
      flour | 25..50 by 25
      cheese | 20..40 by 10
      lentils | 40..60 by 10
    let: n = [2, 4, 5]; k = 2..4; m = n * k; given = n * each
    prompt: A recipe for $n people uses $given g of $food. $name cooks for $m people. How much $food does $he need?
    unit: g
    working:
      - Find how many times larger the group is: k = m / n
      - Multiply the amount by the same number: given * k
    mistakes:
      - given + m - n: adding
      - given * m: The recipe amount feeds $n people, not one.
    picture:
      kind: barModel
      title: The recipe, repeated
      bars: [{ label: $m people, parts: [{ repeat: k, size: 1, label: $given g, tone: cool }] }]

  - id: through-one
    difficulty: 2
    rows: |
      work | things | each
      care | packs of wipes | £1.2..2.8 by 0.05
      construction | bags of plaster | £8.5..12.5 by 0.25
      food | loaves | £1.1..1.9 by 0.05
      business digital | ink cartridges | £11.5..18.5 by 0.5
    let: n = 3..8; m = 5..15; cost = £n * each
    if: m % n != 0
    prompt: $name pays $cost for $n $things. What would $m cost at the same price each?
    unit: £
    working:
      - Find the cost of one: each = cost / n
      - Multiply by the new number: each * m
    mistakes:
      - each: stopped-at-one
      - cost + m - n: adding
    picture: { kind: barModel, title: Equal prices, bars: [{ label: $cost, parts: [{ repeat: n, size: 1, label: '?' }] }] }

  - id: better-pack
    type: parts
    difficulty: 3
    rows: |
      things
      toilet rolls
      batteries
      cans of drink
    let: n = [4, 6]; m = [9, 10, 12]; x = £0.42..0.78 by 0.01; e = [-0.05, -0.03, 0.02, 0.04]; y = £x + e; small = £n * x; big = £m * y
    prompt: $name compares two packs of $things. A pack of $n costs $small. A pack of $m costs $big.
    working:
      - Divide the price of the small pack: x = small / n
      - Divide the price of the large pack: y = big / m
      - The lower cost for one is better value: the $if(y < x, large, small) pack
    parts:
      - prompt: What does one cost in the small pack, in pounds?
        answer: x
        unit: £
      - prompt: What does one cost in the large pack, in pounds?
        answer: y
        unit: £
      - type: chooseOne
        prompt: Is the large pack better value?
        options:
          - $if(y < x, Yes, No)
          - $if(y < x, No, Yes): Compare the cost of one in each pack.

  - id: s1
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: b = 3..8; n = 4..9
    prompt: A trip needs adults and children in the ratio 1:$b. There are $n adults. How many children can go?
    working:
      - Find the children for one adult: b
      - Multiply by the adults: n * b

  - id: s2
    difficulty: 2
    pool: sealed
    let: n = 3..6; one = 12..28; m = 7..11
    prompt: A machine fills $(n * one) jars in $n minutes. How many does it fill in $m minutes?
    working:
      - Find the jars in one minute: one
      - Multiply by the minutes: one * m

  - id: s3
    difficulty: 3
    pool: sealed
    marks: 2
    let: b = 3..7; one = 12..45; all = one * (b + 1)
    prompt: A hall has $all seats. The ratio of front seats to back seats is 1:$b. How many back seats are there?
    working:
      - Find one part: one = all / (1 + b)
      - Multiply: one * b

label: Convert metric units
summary: Choose units for length, weight and capacity, and change between them.
requires: [decimals]
related: [time, perimeter-area, maps]
builds: [measure, everyday-maths]

glossary:
  - { word: kilo, meaning: 'A thousand. A kilogram is 1,000 grams.' }
  - { word: centi, meaning: A hundredth. 100 centimetres make a metre. }
  - { word: milli, meaning: 'A thousandth. 1,000 millilitres make a litre.' }
  - { word: capacity, meaning: How much a container holds. }
  - { word: convert, meaning: Write the same amount in another unit. }

misconceptions:
  - id: wrong-way
    name: Multiplying when you need to divide, or the other way round
    repair: A smaller unit needs a larger number, so multiply. A larger unit needs a smaller number, so divide.
  - id: wrong-factor
    name: Mixing up 10, 100 and 1,000
    repair: Check the fact. 1 cm is 10 mm, and 1 m is 100 cm. A kilometre, a kilogram and a litre each split into 1,000.
  - id: mixed-units
    name: Calculating with two different units
    repair: Change both amounts to the same unit before you do the sum.

lessons:
  - id: length
    title: Millimetres to kilometres
    askedAs: cm in a metre, mm, length, times or divide
    blocks:
      - type: explanation
        heading: The same length in a different unit
        text: |-
          A bank card is about 1 **millimetre** (mm) thick. A fingernail is about 1 **centimetre** (cm) wide. A long stride is about 1 **metre** (m). A 12-minute walk is about 1 **kilometre** (km).

          - 1 cm = 10 mm
          - 1 m = 100 cm, or 1,000 mm
          - 1 km = 1,000 m

          To change to a **smaller unit**, multiply. You need more of them.

          To change to a **larger unit**, divide. You need fewer of them.
        plain:
          - 1 centimetre is 10 millimetres.
          - 1 metre is 100 centimetres, or 1,000 millimetres.
          - 1 kilometre is 1,000 metres.
          - To change to a smaller unit, multiply.
          - To change to a larger unit, divide.
        anotherWay: Metres and centimetres work like pounds and pence. £1.80 is 180p. In the same way, 1.8 m is 180 cm.
      - type: example
        heading: Will it fit?
        situation: A gap in Ana's kitchen is 2.4 m wide. A row of cupboards is 235 cm wide. Will it fit?
        diagram:
          kind: barModel
          title: The gap, in two units
          bars:
            - { label: Metres, parts: [{ size: 100, label: 1 m }, { size: 100, label: 1 m }, { size: 40, label: 0.4 m }] }
            - { label: Centimetres, parts: [{ size: 100, label: '100', tone: cool }, { size: 100, label: '100', tone: cool }, { size: 40, label: '40', tone: cool }] }
        steps:
          - Each metre is 100 cm. Centimetres are smaller, so multiply.
          - 'Change the gap: 2.4 × 100 = 240.'
          - 235 cm is less than 240 cm.
        result: The cupboards fit, with 5 cm to spare.
      - type: question
        tryIt: true
        questionIds: [to-smaller]
      - type: question
        questionIds: [to-smaller, ruler, offcut]
      - type: recap
        points:
          - For a smaller unit, multiply.
          - For a larger unit, divide.

  - id: weight
    title: Weight and capacity
    askedAs: grams in a kilo, ml in a litre, how heavy
    blocks:
      - type: explanation
        heading: 'One fact for both: 1,000'
        text: |-
          Weight is measured in **grams** (g) and **kilograms** (kg). A paper clip weighs about 1 g. A bag of sugar weighs 1 kg.

          **Capacity** is how much a container holds. It is measured in **millilitres** (ml) and **litres**. A teaspoon holds 5 ml. A large carton of juice holds 1 litre.

          - 1 kg = 1,000 g
          - 1 litre = 1,000 ml

          Multiply by 1,000 to get the smaller unit. Divide by 1,000 to get the larger one.

          If a problem has two units, **make them the same first**.
        plain:
          - 1 kilogram is 1,000 grams.
          - 1 litre is 1,000 millilitres.
          - Multiply by 1,000 to get grams or millilitres.
          - Divide by 1,000 to get kilograms or litres.
          - Make the units the same before you calculate.
        anotherWay: A small bottle of water holds 500 ml. Two of them fill a 1 litre jug. So 500 ml is half a litre, which is 0.5 litres.
      - type: example
        heading: Pour the drinks
        situation: Joy has 1.5 litres of juice. Each glass holds 250 ml. How many glasses can she fill?
        diagram:
          kind: barModel
          title: 1.5 litres
          bars:
            - { label: The juice, parts: [{ size: 1000, label: '1,000 ml' }, { size: 500, label: 500 ml }] }
            - label: Glasses
              parts:
                - { size: 250, label: '250', tone: cool }
                - { size: 250, label: '250', tone: cool }
                - { size: 250, label: '250', tone: cool }
                - { size: 250, label: '250', tone: cool }
                - { size: 250, label: '250', tone: cool }
                - { size: 250, label: '250', tone: cool }
        steps:
          - 'Change to millilitres: 1.5 × 1,000 = 1,500.'
          - 'Find how many glasses fit: 1,500 ÷ 250 = 6.'
        result: She can fill 6 glasses.
      - type: question
        tryIt: true
        questionIds: [to-larger]
      - type: question
        questionIds: [to-larger, best-unit, fill-litres, portions]
      - type: recap
        points:
          - A kilogram is 1,000 g. A litre is 1,000 ml.
          - Make the units the same first.

questions:
  - id: best-unit
    type: match
    difficulty: 1
    prompt: Match each thing to the best unit for it.
    pairs:
      - A spoonful of medicine: Millilitres
      - The water in a bath: Litres
      - The weight of a letter: Grams
      - The weight of a person: Kilograms
    hints:
      - Decide whether each is a liquid or a weight.
      - Then decide whether it is small or large.
      - Small amounts suit small units.
    explanation: Small amounts of liquid use millilitres, and large ones use litres. Light things use grams, and heavy things use kilograms.

templates:
  - id: to-smaller
    difficulty: 1
    noCalculator: true
    rows: |
      thing | big | small | k | n
      A curtain | m | cm | 100 | 1.2..2.9 by 0.1
      A screw | cm | mm | 10 | 1.5..7.5 by 0.5
      A footpath | km | m | 1000 | 1.2..4.8 by 0.2
    prompt: $thing is $n $big long. $name needs this in $small. What is it?
    unit: $small
    working:
      - Recall how many $small make 1 $big: k
      - The new unit is smaller, so multiply: n * k
    mistakes:
      - n / k: wrong-way
      - n * k * 10: wrong-factor
      - n * k / 10: wrong-factor

  - id: ruler
    type: scale
    difficulty: 2
    noCalculator: true
    rows: |
      work | thing
      construction engineering | bolt
      care | dressing
      land science | seedling
      arts | button
    let: mm = 12..48
    if: mm % 10 != 0
    prompt: $name measures a $thing as $mm mm. Show this on the centimetre ruler.
    look: ruler
    to: 5
    step: 0.1
    labels: 1
    unit: cm
    working:
      - Recall how many mm make 1 cm: '10'
      - The new unit is larger, so divide: mm / 10

  - id: offcut
    difficulty: 3
    noCalculator: true
    marks: 2
    rows: |
      work | thing
      construction | timber
      arts | fabric
      digital engineering | cable
      land | hose
    let: m = 2.4..4.8 by 0.2; n = 2..4; cm = 35..55 by 5
    prompt: $name has $m m of $thing. $He cuts off $n pieces, each $cm cm long. How many centimetres are left?
    unit: cm
    working:
      - Change the metres to centimetres: all = m * 100
      - Find the length that is cut off: used = n * cm
      - Subtract: all - used
    mistakes:
      - all - cm: That takes off only one piece.
      - m * 1000 - used: wrong-factor

  - id: to-larger
    difficulty: 1
    noCalculator: true
    rows: |
      work | thing | small | big
      care | A newborn baby weighs | g | kg
      retail business | A parcel weighs | g | kg
      food | A pan of soup holds | ml | litres
      engineering | An oil can holds | ml | litres
      construction | A tub of filler weighs | g | kg
    let: n = 2550..4450 by 50
    prompt: $thing $n $small. What is this in $big?
    unit: $big
    working:
      - Recall how many $small make the larger unit: '1000'
      - The new unit is larger, so divide: n / 1000
    mistakes:
      - n / 100: wrong-factor
      - n * 1000: wrong-way

  - id: fill-litres
    type: scale
    difficulty: 2
    noCalculator: true
    rows: |
      liquid
      milk
      stock
      water
    let: n = 0.15..0.95 by 0.05
    prompt: A recipe needs $n litres of $liquid. Fill the jug for $name.
    look: jug
    to: 1000
    step: 50
    unit: ml
    working:
      - Recall how many ml make a litre: '1000'
      - The new unit is smaller, so multiply: n * 1000

  - id: portions
    type: parts
    difficulty: 3
    rows: |
      work | stuff | big | small | holder | each
      food | soup | litres | ml | bowl | 300..450 by 50
      care | juice | litres | ml | beaker | 150..225 by 25
      land | seed | kg | g | packet | 120..180 by 20
      retail | sweets | kg | g | bag | 125..225 by 25
      construction engineering | nails | kg | g | box | 350..450 by 50
    let: n = 2.5..7.5 by 0.5
    if: n * 1000 % each != 0
    prompt: $name has $n $big of $stuff. Each $holder holds $each $small.
    working:
      - Change to the smaller unit: all = n * 1000
      - Divide by the size of one $holder: exact = all / each
      - Count only the full ones: full = floor(exact)
    parts:
      - prompt: How much does $he have, in $small?
        answer: all
        unit: $small
        mistakes:
          - n * 100: wrong-factor
      - prompt: How many times can $he fill a $holder completely?
        answer: full
        carry: floor(a / $each)
        marks: 2
        mistakes:
          - full + 1: The last one would not be full. Round down.
          - floor(each / n): mixed-units

  - id: s1
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: cm = 152..196
    prompt: $name is $cm cm tall. What is this in metres?
    unit: m
    working:
      - Recall the centimetres in a metre: '100'
      - Divide: cm / 100

  - id: s2
    difficulty: 2
    pool: sealed
    noCalculator: true
    let: kg = 1.2..3.8 by 0.2; g = 150..850 by 100
    prompt: A box weighs $g g. $name puts $kg kg of books in it. What is the total weight in grams?
    unit: g
    working:
      - Change to grams: books = kg * 1000
      - Add the box: books + g

  - id: s3
    difficulty: 3
    pool: sealed
    marks: 2
    let: lap = 250..450 by 50; n = 6..14; days = 3..5
    prompt: $name runs $n laps of a $lap m path on each of $days days. How many kilometres is that in total?
    unit: km
    working:
      - Find the total in metres: m = lap * n * days
      - Change to kilometres: m / 1000

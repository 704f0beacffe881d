label: Use maps and directions
summary: Use a simple scale on a map or drawing, and give directions with compass points and bearings.
requires: [ratio, shapes-angles]
related: [metric-units, solids]
builds: [measure]

glossary:
  - { word: scale, meaning: What one length on a map or drawing stands for in real life. }
  - { word: clockwise, meaning: The way that the hands of a clock turn. The other way is anticlockwise. }
  - { word: bearing, meaning: 'An angle that is measured clockwise from north, written with three digits.' }

misconceptions:
  - id: wrong-way
    name: Using the scale the wrong way round
    repair: From the drawing to real life, multiply. From real life to the drawing, divide.
  - id: not-scaled
    name: Giving the length on the drawing
    repair: That is the length on the drawing. Use the scale to find the real length.
  - id: anticlockwise
    name: Measuring a bearing the wrong way
    repair: Face north and always turn clockwise, even if the other way is shorter.

lessons:
  - id: scale
    title: Use a scale
    askedAs: real distance, 1 cm stands for
    blocks:
      - type: explanation
        heading: Each centimetre stands for a real length
        text: |-
          A map or a plan is a small copy of something real. The **scale** says how they are linked.

          "1 cm to 5 km" means that every centimetre on the map is 5 km on the ground. On a grid, the scale may tell you what one square stands for.

          - From the **map to real life**, multiply. 3 cm is 3 lots of 5 km, which is 15 km.
          - From **real life to the map**, divide. 20 km holds 4 lots of 5 km, so it is 4 cm.

          Half a centimetre stands for half as much.
        plain:
          - A scale links a drawing to real life.
          - '"1 cm to 5 km" means each centimetre is really 5 km.'
          - To find a real length, multiply.
          - To find a length on the drawing, divide.
        anotherWay: 'Walk your finger along the map, one centimetre at a time. Count in the scale as you go: 5 km, 10 km, 15 km. Stop when you arrive.'
      - type: example
        heading: Measure from a plan
        situation: On this plan, the side of one square stands for 2 m. How long is the real lawn?
        diagram:
          kind: map
          title: A garden
          across: 8
          up: 5
          scale: 2 m
          areas: [{ label: Lawn, x: 0, y: 0, width: 6, height: 3 }, { label: Shed, x: 6, y: 3, width: 2, height: 2 }]
        steps:
          - Count along the lawn. It is 6 squares long.
          - 'Each square is 2 m: 6 × 2 = 12.'
        result: The lawn is 12 m long.
      - type: question
        tryIt: true
        questionIds: [count-squares]
      - type: question
        questionIds: [count-squares, draw-length, trip-cost]
      - type: recap
        points:
          - From the map to real life, multiply.
          - From real life to the map, divide.

  - id: directions
    title: Compass points and bearings
    askedAs: north, east, direction, three figures
    blocks:
      - type: explanation
        heading: Start at north and turn clockwise
        text: |-
          North is usually at the top of a map. Going **clockwise**, like the hands of a clock, the points are **north, east, south and west**. Each is a quarter turn, or 90°, from the last.

          Halfway between north and east is north-east. With these halfway points, each step is 45°.

          A **bearing** gives any direction as an angle.

          - Face north at the place that you start from.
          - Turn clockwise until you face where you are going.
          - Write the angle with three digits. 60° is written 060°.
        plain:
          - Clockwise from the top, the points are north, east, south and west.
          - Each quarter turn is 90°.
          - North-east is halfway between north and east. That is 45°.
          - A bearing is the angle from north, turning clockwise.
          - Write a bearing with three digits, such as 060°.
        anotherWay: Lay a clock on the map with 12 at north. East is at 3, south is at 6 and west is at 9. A bearing is how far the hand has turned since it left the 12.
      - type: diagram
        diagram:
          kind: map
          title: The eight compass points
          across: 6
          up: 6
          grid: false
          north: true
          places:
            - { label: N, x: 3, y: 6 }
            - { label: NE, x: 5, y: 5 }
            - { label: E, x: 6, y: 3 }
            - { label: SE, x: 5, y: 1 }
            - { label: S, x: 3, y: 0 }
            - { label: SW, x: 1, y: 1 }
            - { label: W, x: 0, y: 3 }
            - { label: NW, x: 1, y: 5 }
          roads: [{ from: N, to: S }, { from: W, to: E }, { from: NW, to: SE }, { from: SW, to: NE }]
        caption: East is on a bearing of 090°, south is 180° and west is 270°.
      - type: example
        heading: Give a bearing
        situation: Jan walks south-east from a car park to a lake. What is the bearing?
        diagram: { kind: bearings, title: Jan's walk, from: Car park, legs: [{ to: Lake, bearing: 135 }] }
        steps:
          - Face north. Turn clockwise to east. That is 90°.
          - Turn on to south-east. That is 45° more.
          - 'Add the turns: 90 + 45 = 135.'
        result: The bearing is 135°.
      - type: question
        tryIt: true
        questionIds: [turn]
      - type: question
        questionIds: [turn, points, which-way, long-way]
      - type: recap
        points:
          - Each quarter turn is 90°.
          - A bearing starts at north and goes clockwise.

questions:
  - id: points
    type: match
    difficulty: 1
    prompt: Match each direction to its bearing.
    pairs:
      - North-east: 045°
      - East: 090°
      - South: 180°
      - West: 270°
    hints:
      - Start by facing the top of the map.
      - Turn clockwise.
      - Count the quarter turns.
    explanation: East is one quarter turn, south is two and west is three. North-east is half of a quarter turn.

templates:
  - id: count-squares
    difficulty: 1
    noCalculator: true
    rows: |
      work | place
      care | Lounge
      food | Dining room
      retail | Shop floor
      construction engineering | Workshop
      business digital | Office
    let: w = 5..8; k = 2..4; s = [2, 3, 4]
    prompt: $name looks at this plan. How long is the longer side of the real room?
    diagram:
      kind: map
      title: The plan
      across: 10
      up: 6
      scale: $s m
      areas: [{ label: $place, x: 1, y: 1, width: $w, height: $k }]
    unit: m
    working:
      - Count the squares along the longer side: w
      - Multiply by what one square stands for: w * s
    mistakes:
      - w: not-scaled

  - id: draw-length
    type: scale
    difficulty: 2
    noCalculator: true
    let: s = [2, 4, 10, 20]; cm = 2.5..9.5 by 0.5; real = s * cm
    prompt: $name draws a plan with a scale of 1 cm to $s m. A path is $real m long. Show its length on the plan.
    look: ruler
    to: 10
    step: 0.5
    labels: 1
    unit: cm
    working:
      - Find what one centimetre stands for: s
      - Find how many of those fit in the real length: real / s

  - id: trip-cost
    type: parts
    difficulty: 3
    let: cm = 3.5..9.5; s = [2, 4, 5, 10]; p = [20, 30, 40]
    prompt: On a map, the road from a depot to a customer is $cm cm long. The scale is 1 cm to $s miles. $name drives there and back, and claims $(p)p a mile.
    working:
      - Use the scale: far = cm * s
      - Double it for the trip back: both = far * 2
      - Multiply by the rate, and change to pounds: pay = £both * p / 100
    parts:
      - prompt: How far is it to the customer?
        answer: far
        unit: miles
        mistakes:
          - cm / s: wrong-way
      - prompt: How much does $he claim, in pounds?
        answer: pay
        unit: £
        carry: a * 2 * $p / 100
        marks: 2
        mistakes:
          - pay / 2: That is one way only. $He also drives back.

  - id: turn
    difficulty: 2
    noCalculator: true
    let: s = 1..8; k = 2..7; e = (s + k - 1) % 8 + 1
    prompt: $name faces $pick(s, north, north-east, east, south-east, south, south-west, west, north-west). $He turns clockwise to face $pick(e, north, north-east, east, south-east, south, south-west, west, north-west). How many degrees does $he turn?
    unit: °
    working:
      - Count the steps clockwise round the eight compass points: k
      - Each step is 45°: k * 45
    mistakes:
      - 360 - k * 45: That is the turn anticlockwise. Go the same way as the hands of a clock.

  - id: which-way
    type: chooseOne
    difficulty: 1
    rows: |
      place
      Shop
      Clinic
      School
      Farm
    let: 'k = 1..8; x = 3 + (k >= 2 && k <= 4 ? 2 : (k >= 6 ? -2 : 0)); y = 3 + (k <= 2 || k = 8 ? 2 : (k >= 4 && k <= 6 ? -2 : 0))'
    prompt: $name goes straight from the depot to the other place on this map. In which direction does $he go?
    diagram:
      kind: map
      title: The area
      across: 6
      up: 6
      north: true
      places: [{ label: Depot, x: 3, y: 3 }, { label: $place, x: $x, y: $y }]
    options:
      - $pick(k, North, North-east, East, South-east, South, South-west, West, North-west)
      - $pick(k, South, South-west, West, North-west, North, North-east, East, South-east): That is the way back. Start at the depot.
      - $pick(k, East, North-west, North, South-west, West, South-east, South, North-east): North is up, east is right and west is left.
    hints:
      - Put your finger on the depot.
      - Move it to the other place.
      - Compare your move with the arrow.
    explanation: From the depot, you move $pick(k, up, up and right, right, down and right, down, down and left, left, up and left). North is up and east is right.

  - id: long-way
    difficulty: 3
    noCalculator: true
    marks: 2
    let: gap = 20..160 by 5; b = 360 - gap
    prompt: $name faces north at a harbour. A boat is $gap° anticlockwise from north. What is the bearing of the boat?
    diagram: { kind: bearings, title: The boat, from: Harbour, legs: [{ to: Boat, bearing: x=$b }] }
    unit: °
    working:
      - A bearing goes clockwise. Recall a full turn: '360'
      - Take away the part that is not turned: 360 - gap
    mistakes:
      - gap: anticlockwise

  - id: s1
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: cm = 4..12; s = [2, 3, 5, 20]
    prompt: A map has a scale of 1 cm to $s km. Two towns are $cm cm apart on it. How far apart are they really?
    unit: km
    working:
      - Find what one centimetre stands for: s
      - Multiply: cm * s

  - id: s2
    difficulty: 2
    pool: sealed
    noCalculator: true
    rows: |
      way | base
      east | 90
      south | 180
      west | 270
    let: k = 15..75 by 5
    prompt: A walker faces $way, then turns $k° clockwise. What bearing is the walker facing?
    unit: °
    working:
      - Find the first bearing: base
      - Add the turn: base + k

  - id: s3
    difficulty: 3
    pool: sealed
    marks: 2
    let: s = [20, 25, 50]; n = 5..18; m = s * n / 100
    prompt: On a plan, the side of one square stands for $s cm. A counter is $m m long. How many squares long is it on the plan?
    working:
      - Change to centimetres: cm = m * 100
      - Divide by the scale: cm / s

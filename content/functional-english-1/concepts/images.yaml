label: Read meaning from images
summary: Work out what a picture, sign or chart adds to the words beside it.
requires: [main-points]
related: [fact-opinion, text-layout]
builds: [weigh-evidence]
glossary:
  - word: image
    meaning: Any picture, such as a photo, a drawing, a sign or a chart.
  - word: infer
    meaning: Work something out from clues.
  - word: symbol
    meaning: A simple picture that stands for an idea.
misconceptions:
  - id: words-not-image
    name: Answering from the words alone
    repair: The words tell you that. The question asks what the image adds.
  - id: beyond-image
    name: Seeing more than is there
    repair: Nothing in the image shows that. Choose an idea that you can point to.
lessons:
  - id: pictures
    title: What does the picture add?
    askedAs: photo, why it is there
    blocks:
      - type: explanation
        heading: A picture can say what the words leave out
        text: |-
          Writers choose an **image** for a reason. It may show who a text is for, what a problem looks like or how to feel.

          First, name what you can see. Next, read the words. Then ask: what do I know now that the words did not say?

          Working this out is called **inferring**.

          In the exam, you may be asked what an image **suggests**. Do not just list what is in it. Say what it tells you about the subject.
        plain:
          - An image is a picture.
          - First, say what you can see.
          - Next, read the words.
          - Then say what the picture adds.
          - Use only things that are in the picture.
        anotherWay: A menu says "Breakfast, £6". The photo shows a plate piled high. The words never promised a big meal, but you now expect one. The photo told you.
      - type: diagram
        diagram:
          kind: pictures
          title: Lift with care
          things: [lift-good, lift-bad]
          labels:
            - Do this
            - Not this
        caption: 'The words might say only "Lift with care". These pictures add how: bend your knees and hold the load close.'
      - type: example
        heading: A poster in a stockroom
        situation: The only words on a poster are "Seconds count".
        diagram:
          kind: scene
          title: Seconds count
          backdrop: warehouse
          things: [exit-blocked, call-point]
        steps:
          - 'Yusuf names what he sees: boxes in front of a fire exit, and a fire alarm point.'
          - The words say that time matters. They do not mention fire or boxes.
          - He puts the two together.
        result: The poster means that a blocked exit would slow people down in a fire.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Name what you see.
          - Read the words.
          - Say what the image adds.
  - id: signs-charts
    title: Signs and charts
    askedAs: symbols, graph, logo
    blocks:
      - type: explanation
        heading: Shapes and colours carry meaning
        text: |-
          A **symbol** is a simple picture that stands for an idea. Safety signs use shape and colour too.

          A **red ring with a line** means "do not". A **blue circle** means "you must". A **yellow triangle** warns of danger. A **green** sign shows a way out or first aid.

          A **chart** is an image made from numbers. You often need no sums. Read its title and labels. Then look at the shape. Is it rising or falling? Which bar is tallest?
        plain:
          - A red ring with a line means do not.
          - A blue circle means you must.
          - A yellow triangle is a warning.
          - A green sign shows an exit or first aid.
          - On a chart, read the title and labels first.
          - Then look for what is biggest, or what is changing.
        anotherWay: You already read traffic lights without any words. Red means stop, and green means go. Safety signs use colour in the same way.
      - type: diagram
        diagram:
          kind: pictures
          title: Four kinds of sign
          things: [sign-no-smoking, sign-hard-hat, sign-warning, sign-first-aid]
          labels:
            - Do not
            - You must
            - Warning
            - Help is here
        caption: You can tell the kind of message before you look at the symbol.
      - type: example
        heading: What the newsletter left out
        situation: 'A staff newsletter says: "Complaints have changed since our training in April." It shows this chart.'
        diagram:
          kind: chart
          title: Complaints each month
          style: bar
          unit: complaints
          points:
            - label: April
              value: 20
            - label: May
              value: 12
            - label: June
              value: 5
        steps:
          - Bea reads the title. The chart counts complaints.
          - The bars get shorter each month.
          - The words said only "changed". The chart shows which way.
        result: Complaints have fallen. The chart suggests that the training helped.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Red forbids, blue orders, yellow warns and green shows safety.
          - Read a chart's title, and then its shape.
          - Ask what the image adds to the words.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: A poster says "Dress for the job". What does its picture add?
    diagram:
      kind: pictures
      title: Dress for the job
      things: [worker]
    options:
      - You need safety clothing
      - You need a smart suit: The person wears a hard hat and a bright vest.
      - The job is well paid: beyond-image
    explanation: The hard hat and vest show what kind of clothing is meant.
    hints:
      - Name each thing that you can see.
      - Compare that with what the words say.
      - Look at the person's head and body.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: An advert says only "We are here to help". Who does the picture suggest that the service is for?
    diagram:
      kind: scene
      title: We are here to help
      backdrop: home
      things: [carer, older-person]
    options:
      - Patients staying in a hospital: The room is in a home.
      - Older people living at home
      - Parents looking after new babies: beyond-image
    explanation: It shows a carer with an older person in a home. The words do not say who is helped.
    hints:
      - Name each thing that you can see.
      - Compare that with what the words say.
      - Look at the people and the place.
  - id: q3
    type: chooseSeveral
    difficulty: 3
    prompt: A leaflet says "Falls can happen to anyone". Which two ideas come only from its picture?
    diagram:
      kind: scene
      title: Falls can happen to anyone
      backdrop: home
      things: [rug-curled, cable-trailing]
    options:
      - A rug can trip you
      - Anyone can fall: words-not-image
      - Most falls happen at night: beyond-image
      - There are risks at home
    explanation: The picture adds where falls happen and what causes them.
    hints:
      - Name each thing that you can see.
      - Compare that with what the words say.
      - Rule out what the words already say.
  - id: q4
    type: order
    difficulty: 1
    prompt: Put the steps for reading an image in the order that the lesson gave.
    items:
      - Name what you can see
      - Read the words beside it
      - Say what the image adds
    explanation: You need both the image and the words before you can say what is added.
    hints:
      - Think about what Yusuf did.
      - He began by looking.
      - Comparing comes last.
  - id: quiz1
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: A poster says "Think before you plug in". What does the picture warn about?
    diagram:
      kind: pictures
      title: Think before you plug in
      things: [socket-overloaded]
    options:
      - The price of electricity: beyond-image
      - Wet hands: beyond-image
      - Too many plugs in one socket
    explanation: The socket has five plugs in it.
    hints:
      - Name each thing that you can see.
      - Compare that with what the words say.
      - Choose an idea that you can point to in the image.
  - id: quiz2
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: A news story says only that a café "has been inspected". What does its picture suggest?
    diagram:
      kind: scene
      title: Café inspected
      backdrop: kitchen
      things: [rat, bin-overflowing]
    options:
      - The kitchen was dirty
      - An inspector has visited: words-not-image
      - The food is cheap: beyond-image
    explanation: The rat and the full bin suggest poor hygiene.
    hints:
      - Name each thing that you can see.
      - Compare that with what the words say.
      - Choose an idea that you can point to in the image.
  - id: quiz3
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: An office poster says "Going to lunch?" Which two messages does its picture add?
    diagram:
      kind: scene
      title: Going to lunch?
      backdrop: office
      things: [screen-unlocked, papers-private]
    options:
      - Put private papers away
      - Lock your screen
      - Be back on time: beyond-image
      - Do not eat at your desk: beyond-image
    explanation: It shows an open record and a private file, with nobody there.
    hints:
      - Name each thing that you can see.
      - Compare that with what the words say.
      - Choose an idea that you can point to in the image.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each kind of sign to its meaning.
    pairs:
      - Blue circle: You must
      - Red ring with a line: Do not
      - Yellow triangle: Warning
      - Green sign: Exit or first aid
    explanation: Blue orders, red forbids, yellow warns and green shows safety.
    hints:
      - Look at the shape first.
      - Then look at the colour or the labels.
      - Think of a no smoking sign first.
  - id: q6
    type: match
    difficulty: 2
    prompt: A notice says only "Obey all signs". What does each one tell you?
    diagram:
      kind: pictures
      title: Obey all signs
      things: [sign-ears, sign-no-access, sign-electric]
      labels:
        - A
        - B
        - C
    pairs:
      - Sign A: You must protect your hearing
      - Sign B: Do not go in
      - Sign C: Danger from electricity
    explanation: The blue circle orders, the red ring forbids and the yellow triangle warns.
    hints:
      - Look at the shape first.
      - Then look at the colour or the labels.
      - The symbol tells you the subject.
  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: A door has this sign, and the word "Workshop". What can you infer?
    diagram:
      kind: pictures
      title: Workshop
      things: [sign-ears]
    options:
      - It can be very loud inside
      - You may listen to music: The sign shows ear defenders. Blue means that you must wear them.
      - It is a workshop: words-not-image
    explanation: People must protect their ears, so the room must be noisy at times.
    hints:
      - Look at the shape first.
      - Then look at the colour or the labels.
      - Why would people have to wear these?
  - id: q8
    type: chooseOne
    difficulty: 2
    prompt: A gym's leaflet says "Come at any time". What does its chart add?
    diagram:
      kind: chart
      title: People in the gym
      style: bar
      unit: people
      points:
        - label: Morning
          value: 20
        - label: Afternoon
          value: 10
        - label: Evening
          value: 60
    options:
      - Mornings cost less than evenings: beyond-image
      - Evenings are the busiest
      - You can come at any time: words-not-image
    explanation: The evening bar is the tallest, so most people come then.
    hints:
      - Look at the shape first.
      - Then look at the colour or the labels.
      - Find the tallest bar.
  - id: quiz4
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: What does this sign tell you?
    diagram:
      kind: pictures
      title: On a kitchen door
      things: [sign-wash-hands]
    options:
      - You must not use this tap: That would have a red ring and a line.
      - Be careful of very hot water: A warning would be a yellow triangle.
      - You must wash your hands
    explanation: A blue circle means that you must.
    hints:
      - Look at the shape first.
      - Then look at the colour or the labels.
      - Say the message in your own words.
  - id: quiz5
    type: sort
    difficulty: 2
    pool: quiz
    prompt: What kind of message does each sign give?
    diagram:
      kind: pictures
      title: Four signs
      things: [sign-eyes, sign-no-smoking, sign-hard-hat, sign-no-access]
      labels:
        - A
        - B
        - C
        - D
    groups:
      You must:
        - Sign A
        - Sign C
      Do not:
        - Sign B
        - Sign D
    explanation: Blue circles order. Red rings with a line forbid.
    hints:
      - Look at the shape first.
      - Then look at the colour or the labels.
      - Say the message in your own words.
  - id: quiz6
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: An article says "The high street is changing". What does its chart suggest?
    diagram:
      kind: chart
      title: Empty shops
      style: bar
      unit: shops
      points:
        - label: January
          value: 4
        - label: May
          value: 8
        - label: September
          value: 14
    options:
      - More shops are standing empty
      - Rents are too high: beyond-image
      - The street is changing: words-not-image
    explanation: The bars for empty shops get taller. The chart does not say why.
    hints:
      - Look at the shape first.
      - Then look at the colour or the labels.
      - Say the message in your own words.
  - id: ma4
    type: chooseOne
    difficulty: 2
    pool: mock
    prompt: This picture goes with Text A. What does it suggest that the words do not say?
    diagram:
      kind: scene
      title: In the club's kitchen
      backdrop: kitchen
      things: [cook, sink, food-covered]
    options:
      - The club serves a hot meal each week: words-not-image
      - The kitchen is crowded: beyond-image
      - Guests bring their own food: beyond-image
      - The kitchen is kept clean
    explanation: The clean apron, the basin and the covered food suggest a clean kitchen. The words do not describe it.
  - id: mb4
    type: chooseOne
    difficulty: 2
    pool: mock
    prompt: This picture goes with Text A. What does it add to the words?
    diagram:
      kind: scene
      title: Fires can start like this
      backdrop: home
      things: [heater-covered, smoke-alarm]
    options:
      - Drying things on a heater is risky
      - An alarm gives you time to escape: words-not-image
      - Heaters are costly to run: beyond-image
      - Most fires start at night: beyond-image
    explanation: The picture shows a towel over a heater. The words do not say how fires start.
  - id: mc4
    type: chooseOne
    difficulty: 2
    pool: mock
    prompt: This chart was sent with Text A. What does it add to the words?
    diagram:
      kind: chart
      title: How staff travel now
      style: bar
      unit: staff
      points:
        - label: Drive alone
          value: 110
        - label: Bus
          value: 25
        - label: Walk
          value: 15
    options:
      - The car park is getting smaller: words-not-image
      - Most staff drive alone
      - Buses are often late: beyond-image
      - Staff enjoy walking: beyond-image
    explanation: The tallest bar is for driving alone. The email does not say how staff travel now.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: A poster says "See it, sort it". What does its picture ask you to deal with?
    diagram:
      kind: pictures
      title: See it, sort it
      things: [spill]
    options:
      - A rude customer: beyond-image
      - A wet floor
      - A fire in a bin: beyond-image
    explanation: It shows a puddle beside a bucket.
    hints:
      - Name each thing that you can see.
      - Compare that with what the words say.
      - Choose an idea that you can point to in the image.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: An advert says "Come and eat with us". What does its picture suggest?
    diagram:
      kind: scene
      title: Come and eat with us
      backdrop: kitchen
      things: [cook, sink, food-covered]
    options:
      - You are invited to eat there: words-not-image
      - The meals are very large: beyond-image
      - The kitchen is clean
    explanation: The clean apron, the basin and the covered food all suggest good hygiene.
    hints:
      - Name each thing that you can see.
      - Compare that with what the words say.
      - Choose an idea that you can point to in the image.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: This sign is above a machine. What can you infer?
    diagram:
      kind: pictures
      title: Above the machine
      things: [sign-eyes]
    options:
      - You need an eye test: The sign shows goggles.
      - Something could get in your eyes
      - The machine is broken: beyond-image
    explanation: You must wear goggles, so there is a risk to your eyes.
    hints:
      - Look at the shape first.
      - Then look at the colour or the labels.
      - Say the message in your own words.
  - id: s4
    type: match
    difficulty: 3
    prompt: Which sign would each person look for?
    diagram:
      kind: pictures
      title: Three signs
      things: [sign-first-aid, sign-exit, sign-warning]
      labels:
        - A
        - B
        - C
    pairs:
      - Someone with a cut finger: Sign A
      - Someone who needs the way out: Sign B
      - Someone checking for danger: Sign C
    explanation: The cross is first aid, the running person is the exit and the triangle is a warning.
    hints:
      - Look at the shape first.
      - Then look at the colour or the labels.
      - Say the message in your own words.
  - id: s5
    type: match
    difficulty: 1
    prompt: Match each kind of image to what it shows best.
    pairs:
      - A map: How to get somewhere
      - A bar chart: Which amount is biggest
      - A labelled diagram: The parts of a machine
      - A photograph: What a person looks like
    explanation: Ask what an image adds to the words.
  - id: s6
    type: sort
    difficulty: 3
    prompt: Sort each image by its main job.
    groups:
      To inform:
        - A floor plan that marks the exits
        - A drawing of where each screw goes
        - A chart of opening times
      To persuade:
        - A smiling family in a holiday advert
        - A sad puppy on a charity appeal
    explanation: Some images give facts. Others are chosen to make you feel something.

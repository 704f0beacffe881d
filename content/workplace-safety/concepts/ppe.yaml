label: Use PPE and follow safety signs
summary: Choose, check and look after protective equipment, and read a sign from its shape and colour.
builds: [work-safely]
related: [risk-assessment, substances]
glossary:
  - word: PPE
    meaning: Personal protective equipment. It is what you wear to protect you from a risk.
  - word: Hi-vis
    meaning: High-visibility clothing. It helps drivers to see you.
  - word: Mandatory
    meaning: You must do it.
  - word: Prohibition
    meaning: You must not do it.
misconceptions:
  - id: any-ppe
    name: Any PPE is good enough
    repair: PPE must suit the hazard, fit you and be undamaged. Otherwise you may feel safe when you are not.
  - id: quick-job
    name: A short job needs no PPE
    repair: An injury takes less than a second. Wear it every time, however short the job.
  - id: blue-advice
    name: A blue sign is only advice
    repair: A round blue sign is mandatory. You must do what it shows.
lessons:
  - id: wear
    title: Protective equipment
    askedAs: who pays, buy my own boots, does not fit, damaged, have to wear
    blocks:
      - type: explanation
        heading: Your last line of defence
        text: |-
          **Personal protective equipment**, or **PPE**, is for risks that are left after other controls. It does not remove the hazard.

          Your employer must provide it **free**, replace it and show you how to use it. This covers casual and agency workers too.

          It must **suit the hazard**. Gloves for cuts may let chemicals through. It must **fit you**, and work with your other PPE.

          You must **check it before use**, wear it properly and store it clean and dry. **Report loss or damage**, and wait for a replacement. Never alter it. Replace a hard hat after a heavy knock, even if it looks fine.

          If PPE hurts, or you cannot bear how it feels, say so. There is usually another type.
        plain:
          - PPE is what you wear to protect yourself.
          - Your employer must give it to you free.
          - It must be the right type, and it must fit.
          - Check it each time. Keep it clean and dry. Do not change it.
          - If it is damaged, stop and get a new one.
          - Replace a hard hat after a heavy knock.
          - If it is uncomfortable, ask for another type.
        anotherWay: PPE is like a goalkeeper. The rest of the team should stop most attacks. When one gets through, the keeper is all that is left. So the keeper must be there, every minute.
      - type: diagram
        diagram:
          kind: table
          title: What protects what
          rows:
            - PPE | Guards against
            - Hard hat | Falling objects
            - Goggles | Splashes and flying bits
            - Ear defenders | Loud noise
            - Mask or respirator | Dust or fumes
            - Gloves | Cuts or chemicals
            - Safety boots | Crushed toes and nails
            - Hi-vis | Not being seen
        caption: The risk assessment says which type you need. Ordinary glasses are not eye protection.
      - type: example
        heading: Goggles that slide
        situation: Yasmin must use a strong oven cleaner. Her goggles are too big, and leave a gap.
        steps:
          - She checks them before she opens the bottle.
          - She tightens the strap, but the gap is still there.
          - She asks for a smaller pair, and does another job while she waits.
        result: A splash would have gone through the gap. The new pair costs her nothing.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - PPE is free, and must suit the job and fit you.
          - Check it and wear it every time.
          - Report damage, and wait for a replacement.
  - id: signs
    title: Safety signs
    askedAs: colours, blue, yellow, red, green, shapes
    blocks:
      - type: explanation
        heading: Shape and colour tell you first
        text: |-
          You can understand a safety sign without reading any words.

          - A **red ring with a line** is a **prohibition**. You must not do it.
          - A **blue circle** is **mandatory**. You must do it.
          - A **yellow triangle** is a **warning**. There is a hazard.
          - A **green square or rectangle** shows a **safe condition**, such as an exit or first aid.
          - A **red square or rectangle** shows **fire equipment**.

          If colours are hard for you to tell apart, use the shape and the picture. Circles give orders, and triangles warn.

          Signs apply to everyone, including managers and visitors. Report a sign that is missing or hidden. If you do not know one, ask before you go on.
        plain:
          - A red ring with a line means "do not".
          - A blue circle means "you must".
          - A yellow triangle means "danger, take care".
          - A green sign shows an exit or first aid.
          - A red square shows fire equipment.
          - Signs apply to everyone. Ask if you do not know one.
        anotherWay: Road signs work in a similar way. A red ring forbids. A blue circle tells you what to do. A triangle warns of something ahead. And green, like a traffic light, shows where you can go.
      - type: diagram
        diagram:
          kind: pictures
          title: Five kinds of sign
          things: [sign-no-smoking, sign-hard-hat, sign-electric, sign-first-aid, sign-extinguisher]
          labels:
            - 'Prohibition: do not'
            - 'Mandatory: you must'
            - Warning
            - Safe condition
            - Fire equipment
        caption: Learn the five kinds, and you can work out a sign that you have never seen.
      - type: example
        heading: Just passing through
        situation: Pete works in the office. He needs to take a message into the workshop. On the door is a blue circle that shows goggles.
        steps:
          - It is a circle, so it is an order.
          - It is blue, so it is something that he must do.
          - He takes a pair of visitors' goggles and puts them on.
        result: The sign applies to Pete, even for one minute.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - 'Blue circle: you must. Red ring: you must not.'
          - 'Yellow triangle: warning.'
          - 'Green: safety. Red square: fire equipment.'
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each hazard to the PPE for it.
    pairs:
      - Falling bricks: Hard hat
      - Chemical splashes: Goggles
      - A loud machine: Ear defenders
      - Moving vehicles: Hi-vis
      - Nails on the ground: Safety boots
    explanation: Each item guards against its own hazard.
    hints:
      - PPE must suit both the hazard and the person.
      - Ask which part of the body is at risk.
      - Drivers need to see you.
  - id: q2
    type: hazards
    difficulty: 2
    prompt: This site requires hard hats and hi-vis. Find the two people who break the rule.
    backdrop: site
    hazards: [worker-no-hat, worker-no-vest]
    safe: [worker, sign-hard-hat, boxes, hole-fenced]
    explanation: One has no hard hat, and one has no hi-vis.
    hints:
      - PPE must suit both the hazard and the person.
      - Check each person's head.
      - Then check each person's top.
  - id: q3
    type: sort
    difficulty: 2
    prompt: Whose duty is each of these?
    groups:
      The employer:
        - Pay for PPE
        - Choose a suitable type
        - Give training in its use
      The worker:
        - Wear it properly
        - Report damage
    explanation: The employer provides PPE. You use it and look after it.
    hints:
      - PPE must suit both the hazard and the person.
      - Who buys things for the job?
      - Who sees it every day?
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Your chemical glove splits. You have five minutes of cleaning left. What do you do?
    options:
      - Tape over the split and carry on: any-ppe
      - Change into gardening gloves: any-ppe
      - Finish, as there is so little left: quick-job
      - Stop, wash your hand and get a new pair
    explanation: A split glove can trap the chemical against your skin.
    hints:
      - PPE must suit both the hazard and the person.
      - Is the glove still doing its job?
      - You need the same type, with no damage.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each kind of sign to its meaning.
    pairs:
      - Blue circle: You must
      - Red ring with a line: You must not
      - Yellow triangle: Warning
      - Green rectangle: Exit or first aid
      - Red square: Fire equipment
    explanation: The shape and colour give the kind of message.
    hints:
      - Look at the shape and colour before the picture.
      - Think of road signs.
      - A line through something forbids it.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: What does this sign mean?
    options:
      - Headphones are not allowed: That would have a red ring and a line.
      - You must wear ear protection
      - Ear protection is stored here: A blue circle gives an order.
      - Ear protection is a good idea here: blue-advice
    explanation: A blue circle is mandatory.
    hints:
      - Look at the shape and colour before the picture.
      - It is a circle, with no line through it.
      - Is a blue circle an order or a suggestion?
    diagram:
      kind: pictures
      title: On a door
      things: [sign-ears]
  - id: q7
    type: match
    difficulty: 2
    prompt: Match each sign to its kind.
    pairs:
      - A: Warning
      - B: Prohibition
      - C: Safe condition
      - D: Mandatory
    explanation: A triangle warns, a red ring forbids, green shows safety and a blue circle orders.
    hints:
      - Look at the shape and colour before the picture.
      - Find the triangle first.
      - Prohibition means "must not". Mandatory means "must".
    diagram:
      kind: pictures
      title: Four signs
      things: [sign-warning, sign-no-access, sign-exit, sign-wash-hands]
      labels:
        - A
        - B
        - C
        - D
  - id: q8
    type: gaps
    difficulty: 3
    prompt: You need two new signs. Choose their shapes.
    text: '"Wear gloves" needs a [blue circle|yellow triangle|green square]. "Hot surface" needs a [yellow triangle|red square|blue circle].'
    explanation: An order to do something is a blue circle. A hazard is a yellow triangle.
    hints:
      - Look at the shape and colour before the picture.
      - Is the message an order or a warning?
      - '"Hot surface" does not tell you to do anything.'
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the rules.
    text: PPE is paid for by [the employer|the worker|the council]. You check it [before each use|once a year|after an accident].
    explanation: PPE is free to you, and you check it every time.
    hints:
      - PPE must suit both the hazard and the person.
      - The employer provides it, free of charge.
      - You check it, wear it, store it and report damage.
  - id: z2
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What must be true of your PPE?
    options:
      - It is the same size as everyone else's: People need different sizes.
      - It fits you
      - It is new every day: Much PPE can be reused if it is sound.
      - It suits the hazard
      - It works with your other PPE
    explanation: PPE works only if it is right for the job and the person.
    hints:
      - PPE must suit both the hazard and the person.
      - The employer provides it, free of charge.
      - You check it, wear it, store it and report damage.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Tap Kai's two mistakes.
    text: Kai checks his boots for damage before his shift. He asks for smaller gloves. He hangs his hi-vis up to dry. [He drills air holes in his hard hat.] [He uses his reading glasses as eye protection.]
    explanation: Never alter PPE. Ordinary glasses can shatter, and leave gaps.
    hints:
      - PPE must suit both the hazard and the person.
      - The employer provides it, free of charge.
      - You check it, wear it, store it and report damage.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the facts.
    text: A first aid sign is [green|red|blue]. A warning sign is a [triangle|circle|square].
    explanation: First aid is a safe condition. Warnings are yellow triangles.
    hints:
      - Look at the shape and colour before the picture.
      - Circles give orders. Triangles warn.
      - Blue is "must". A red ring is "must not". Green is safety.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Which of these signs tell you something that you must do?
    options:
      - Sign B: A triangle is a warning.
      - Sign C
      - Sign D: A red square shows fire equipment.
      - Sign A
    explanation: Blue circles are mandatory.
    hints:
      - Look at the shape and colour before the picture.
      - Circles give orders. Triangles warn.
      - Blue is "must". A red ring is "must not". Green is safety.
    diagram:
      kind: pictures
      title: Four signs
      things: [sign-eyes, sign-electric, sign-hard-hat, sign-extinguisher]
      labels:
        - A
        - B
        - C
        - D
  - id: z6
    pool: quiz
    type: sort
    difficulty: 3
    prompt: Which kind of sign would carry each message?
    groups:
      Prohibition:
        - No naked flames
        - Do not drink
      Warning:
        - Deep water
        - Forklifts operating
      Safe condition:
        - Eyewash station
    explanation: Prohibitions forbid, warnings name a hazard and green signs show help.
    hints:
      - Look at the shape and colour before the picture.
      - Circles give orders. Triangles warn.
      - Blue is "must". A red ring is "must not". Green is safety.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Who pays for the PPE that your job needs?
    options:
      - The Health and Safety Executive: It enforces the law.
      - You do: Workers cannot be charged.
      - Your employer
      - You and your employer share it: Workers pay nothing.
    explanation: Employers must provide PPE free.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Your hard hat falls from a height onto concrete. What should you do?
    options:
      - Wear it until the end of the week: It may fail today.
      - Get a replacement
      - Put strong tape round it: Tape does not restore its strength.
      - Wear it if there is no crack: Damage can be hidden.
    explanation: A heavy knock can weaken the shell.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What should you do with PPE before each use?
    options:
      - Wash it in a strong solvent: Solvent can weaken it.
      - Sign the accident book: That is for accidents.
      - Cut it to fit: Never alter PPE.
      - Check it for damage
    explanation: Damaged PPE may not protect you.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Your goggles stop your ear defenders from sealing. What should you do?
    options:
      - Wear both, and accept the small gap: A gap lets the noise in.
      - Wear only the ear defenders: Your eyes are then at risk.
      - Ask for types that work together
      - Wear only the goggles: Your hearing is then at risk.
    explanation: Items of PPE must be compatible.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What does a round blue sign tell you?
    options:
      - Something that you must do
      - Something that you must not do: That is a red ring with a line.
      - That a hazard is near: That is a yellow triangle.
      - Where the exit is: That is green.
    explanation: Blue circles are mandatory.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What kind of sign is a yellow triangle?
    options:
      - Mandatory: That is a blue circle.
      - Safe condition: That is green.
      - Prohibition: That is a red ring with a line.
      - Warning
    explanation: It warns of a hazard.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What does this sign tell you?
    options:
      - Take care, people crossing: That would be a triangle.
      - People must not go this way
      - People must use this walkway: That would be a blue circle.
      - This is the way to the assembly point: That would be green.
    explanation: A red ring with a line is a prohibition.
    diagram:
      kind: pictures
      title: On a gate
      things: [sign-no-access]
  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What does a square red sign show?
    options:
      - Where fire equipment is
      - A safe way out: That is green.
      - Which PPE to wear: That is a blue circle.
      - Where the first aid kit is kept: That is green.
    explanation: Red squares mark extinguishers and call points.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each job to the PPE that it needs most.
    pairs:
      - Guiding lorries in a yard: Hi-vis
      - Working beside a loud saw: Ear defenders
      - Carrying sheets of sharp metal: Cut-resistant gloves
      - Working below a scaffold: Hard hat
    explanation: Choose PPE by the hazard.
    hints:
      - PPE must suit both the hazard and the person.
      - The employer provides it, free of charge.
      - You check it, wear it, store it and report damage.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Can each item be used?
    groups:
      Use it:
        - Boots with a little mud on them
        - Goggles that seal round your eyes
      Replace it:
        - A hard hat that was hit by a brick
        - Ear defenders with a split seal
        - Hi-vis that has badly faded
    misconception: any-ppe
    explanation: Damaged or worn PPE does not protect you.
    hints:
      - PPE must suit both the hazard and the person.
      - The employer provides it, free of charge.
      - You check it, wear it, store it and report damage.
  - id: s3
    type: chooseSeveral
    difficulty: 3
    prompt: An agency worker finds her ear defenders painful. Which statements are true?
    options:
      - She should tell her supervisor
      - She should be offered another type
      - She should bend the band to loosen it: That breaks the seal.
      - She may leave them off for short jobs: quick-job
      - She must pay for a different pair: PPE is free for agency workers too.
    explanation: PPE must fit, and it must be provided free.
    hints:
      - PPE must suit both the hazard and the person.
      - The employer provides it, free of charge.
      - You check it, wear it, store it and report damage.
  - id: s4
    type: match
    difficulty: 1
    prompt: Match each sign to its meaning.
    pairs:
      - A: First aid is here
      - B: Eye protection must be worn
      - C: Do not walk this way
      - D: Danger from electricity
    explanation: Use the shape and colour, then the picture.
    hints:
      - Look at the shape and colour before the picture.
      - Circles give orders. Triangles warn.
      - Blue is "must". A red ring is "must not". Green is safety.
    diagram:
      kind: pictures
      title: Four signs
      things: [sign-first-aid, sign-eyes, sign-no-access, sign-electric]
      labels:
        - A
        - B
        - C
        - D
  - id: s5
    type: sort
    difficulty: 2
    prompt: What colour is the sign for each message?
    groups:
      Blue:
        - Wash your hands
        - Wear safety boots
      Green:
        - Assembly point
        - Emergency exit
      Yellow:
        - Slippery surface
    explanation: Blue orders, green shows safety and yellow warns.
    hints:
      - Look at the shape and colour before the picture.
      - Circles give orders. Triangles warn.
      - Blue is "must". A red ring is "must not". Green is safety.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Tap the two statements about signs that are wrong.
    text: '[A blue circle is only advice.] [Visitors need not obey signs.] A red square shows fire equipment. A triangle names a hazard. A hidden sign should be reported.'
    explanation: Blue circles are orders, and signs apply to everyone.
    hints:
      - Look at the shape and colour before the picture.
      - Circles give orders. Triangles warn.
      - Blue is "must". A red ring is "must not". Green is safety.

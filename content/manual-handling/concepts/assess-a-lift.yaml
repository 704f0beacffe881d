label: Assess a lift before you start
summary: Check the task, the person, the load and the place, and use the guide weights sensibly.
builds: [lift-safely, assess-risk]
requires: [handling-law]
related: [lifting, aids]
glossary:
  - word: TILE
    meaning: Task, Individual, Load and Environment. These are the four things to check.
  - word: Hazard
    meaning: Something that could cause harm.
  - word: Risk
    meaning: How likely the harm is, and how serious it would be.
  - word: Environment
    meaning: The place where you work, including its floor, space, light and weather.
  - word: Guide weight
    meaning: A figure from the Health and Safety Executive. Above it, a lift needs a closer look.
  - word: LITE, or TILEO
    meaning: 'Other forms of TILE: Load, Individual, Task, Environment. The O is Other factors.'
  - word: Centre of gravity
    meaning: The point at which a load balances.
misconceptions:
  - id: weight-only
    name: Weight is the only thing to check
    repair: Shape, distance, repeats, the floor and the person all change the risk.
  - id: guide-is-safe
    name: A load under the guide weight is always safe
    repair: The figures assume an easy grip, good conditions and few repeats. They are not safe limits.
lessons:
  - id: tile
    title: Four things to check
    askedAs: before I lift, think about
    blocks:
      - type: explanation
        heading: Think TILE
        text: |-
          A **hazard** is something that could cause harm, such as a heavy crate. The **risk** is how likely and how serious that harm is. To judge it, check four things.

          - **Task:** what movement is needed? Look for twisting, stooping, reaching, long carries and repeats.
          - **Individual:** who is doing it? Think about health, size, pregnancy and training.
          - **Load:** what is it like? It may be heavy, bulky, sharp, hot or likely to shift.
          - **Environment:** where is it? Look at floors, steps, space, light and wind.

          Then change whatever adds risk. Raise the work, take breaks, split the load or clear the route. Your employer does the full assessment. You do a quick one before each lift.
        plain:
          - A hazard could cause harm. Risk is how likely and how bad that harm is.
          - T is for task. What movement will you make?
          - I is for individual. Can this person do it safely?
          - L is for load. What is the thing like?
          - E is for environment. What is the place like?
          - Change anything that adds risk before you lift.
        anotherWay: 'Use four short questions: How? Who? What? Where? Carrying a full pan across a dry kitchen is easy. It is different with a sore wrist, boiling water and a wet floor.'
      - type: diagram
        diagram:
          kind: comparison
          title: Problems and answers
          columns:
            - heading: Task
              tone: cool
              points:
                - 'Stooping: raise the work'
                - 'Repeats: swap jobs and rest'
            - heading: Individual
              tone: good
              points:
                - 'New: train and supervise'
                - 'Injured: change the duties'
            - heading: Load
              tone: caution
              points:
                - 'Heavy: split it'
                - 'Sharp: cover the edges'
            - heading: Environment
              tone: neutral
              points:
                - 'Cluttered: clear the route'
                - 'Dark: add light'
        caption: Each problem that you find points to its own answer.
      - type: example
        heading: Paper for the office
        situation: Sofia must move ten boxes of paper along a corridor. Her wrist is sore.
        steps:
          - 'Task: there are ten long carries.'
          - 'Individual: her sore wrist weakens her grip.'
          - 'Load: each box is 12 kg, with no handles.'
          - 'Environment: part of the floor has just been mopped.'
        result: She waits for the floor to dry. A colleague loads the boxes onto a trolley.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Check the task, individual, load and environment.
          - Weight is only one part of the risk.
          - Change what you can before you lift.
  - id: weights
    title: How heavy is too heavy?
    askedAs: most I am allowed to lift, maximum weight, legal limit, 25 kg, women
    blocks:
      - type: explanation
        heading: It depends where your hands are
        text: |-
          The Health and Safety Executive gives **guide weights**. They are not legal limits. Above them, a lift needs a closer assessment.

          The highest figures are **25 kg for men** and **16 kg for women**. They apply only **close to the body, at about waist height**. They fall quickly as your hands go higher, lower or further out.

          If a lift passes through several heights, use the **lowest** figure.

          The figures assume an easy grip, a good floor, no twisting and few repeats. A lighter load can still be too much for you.

          So store **heavy things at waist height**. Keep the top and bottom shelves for light things.
        plain:
          - Guide weights help to show which lifts need a closer look. They are not law.
          - The top figures are 25 kg for men and 16 kg for women.
          - They apply only close to the body, at about waist height.
          - Use the lowest figure that the lift passes through.
          - Twisting, repeats or poor health make a lighter load risky.
          - Store heavy things at waist height.
        anotherWay: Picture a strong zone just in front of your belt. Your body works best there. Every move away from it, up, down or outwards, takes away some of your strength.
      - type: diagram
        diagram:
          kind: table
          title: Guide weights, held close to the body
          rows:
            - Height of hands | Women | Men
            - Above shoulder | 7 kg | 10 kg
            - Elbow to shoulder | 13 kg | 20 kg
            - About waist | 16 kg | 25 kg
            - About knee | 13 kg | 20 kg
            - Near the floor | 7 kg | 10 kg
        caption: At arm's length, each figure falls to about half. There is no figure for lifting above your head.
      - type: example
        heading: From floor to bench
        situation: Imran wants to lift an 18 kg box from the floor to a bench. He will grip it underneath.
        steps:
          - At waist height, his guide weight is 25 kg.
          - But his hands start near the floor, where it is 10 kg.
          - He uses the lower figure. The box is 8 kg over it.
        result: This lift needs a closer look. His manager has the boxes delivered onto a raised stand.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Guide weights are not legal limits or promises of safety.
          - Use the lowest figure in the lift.
          - Store heavy things at waist height.
questions:
  - id: q1
    type: gaps
    difficulty: 1
    prompt: What does TILE stand for?
    text: '[Task|Time|Team], [Individual|Injury|Inspection], [Load|Lift|Law] and [Environment|Effort|Energy].'
    explanation: These are the four things to check before you move a load.
    hints:
      - Think of what you check before you lift.
      - They answer how, who, what and where.
      - The last one means the place.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each problem to its part of TILE.
    pairs:
      - Twisting again and again: Task
      - A recent operation: Individual
      - A box with sharp edges: Load
      - An icy yard: Environment
    explanation: Sorting the problems helps you to miss none.
    hints:
      - 'Go through TILE: task, individual, load, environment.'
      - Ask how, who, what or where.
      - Twisting is a movement.
  - id: q3
    type: hazards
    difficulty: 2
    prompt: You will carry a box through here. Find three hazards on your route.
    backdrop: warehouse
    hazards: [spill, cable-trailing, boxes-leaning]
    safe: [exit, first-aid-kit, clock, bin]
    explanation: You could slip, trip or be hit by the stack. A box in your arms hides the floor.
    hints:
      - 'Go through TILE: task, individual, load, environment.'
      - Look at the floor first.
      - Then look for something that could fall.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Which job has the highest risk?
    options:
      - Lifting 12 kg once, at waist height: weight-only
      - Twisting to lift 8 kg from the floor, all day
      - Sliding 15 kg along a bench, twice a day: The bench takes the weight.
      - Wheeling 30 kg on a good trolley over a level floor: The wheels take the weight.
    explanation: The lightest load is the worst here, because of the stooping, twisting and repeats.
    hints:
      - 'Go through TILE: task, individual, load, environment.'
      - Do not look only at the weights.
      - Count the problems in each job.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: Where should the heaviest boxes be stored for lifting by hand?
    options:
      - On the top shelf: You are much weaker above your shoulders.
      - Down on the floor: You would have to lift from your weakest position.
      - At the back of a deep shelf: Reaching adds strain.
      - At waist height
    explanation: You are strongest close to your body, at about waist height.
    hints:
      - Ask where the hands are during the lift.
      - Picture your strong zone.
      - Choose the place with no stooping or reaching.
  - id: q6
    type: gaps
    difficulty: 2
    prompt: A woman lifts a box from waist height to a shelf above her shoulders. She keeps it close. Use the table.
    text: The guide weight for this whole lift is [7] kg.
    explanation: The lift passes through 16 kg, 13 kg and 7 kg. Use the lowest.
    hints:
      - Ask where the hands are during the lift.
      - Find each row that her hands pass through.
      - Take the smallest of those figures for women.
    diagram:
      kind: table
      title: Guide weights
      rows:
        - Height of hands | Women | Men
        - Above shoulder | 7 kg | 10 kg
        - Elbow to shoulder | 13 kg | 20 kg
        - About waist | 16 kg | 25 kg
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: What makes a lift risky at a lower weight?
    options:
      - Repeating it many times
      - Holding the load at arm's length
      - Having good handles: A good grip makes it easier.
      - Twisting as you lift
      - Standing on a level floor: The figures already assume this.
    explanation: Reaching, twisting and repeats all reduce what you can safely handle.
    hints:
      - Ask where the hands are during the lift.
      - The figures assume ideal conditions.
      - Choose whatever is not ideal.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Tom has a bad back. A box is under his guide weight. What does that tell you?
    options:
      - It may still be too much for him
      - He can lift it as often as he likes: guide-is-safe
      - The law says that he must lift it: The figures are not law.
      - It is safe for him to lift: guide-is-safe
    explanation: Guide weights do not allow for one person's injury.
    hints:
      - Ask where the hands are during the lift.
      - Remember the I in TILE.
      - A guide is not a promise.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the meanings.
    text: A heavy crate is a [hazard|risk|control]. The chance that it hurts you, and how badly, is the [risk|hazard|task].
    explanation: The hazard is the thing. The risk is the chance and size of harm.
    hints:
      - 'Go through TILE: task, individual, load, environment.'
      - The task is the movement. The load is the thing itself.
      - The individual is the person. The environment is the place.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Sort these problems.
    groups:
      Task:
        - A long carry
        - Reaching overhead
      Load:
        - Contents that slide about
        - No handles
      Environment:
        - Poor light
        - Strong wind
    explanation: The task is the movement, the load is the thing and the environment is the place.
    hints:
      - 'Go through TILE: task, individual, load, environment.'
      - The task is the movement. The load is the thing itself.
      - The individual is the person. The environment is the place.
  - id: z3
    pool: quiz
    type: match
    difficulty: 3
    prompt: Match each problem to the best change.
    pairs:
      - Stooping to a low pallet: Raise it to waist height
      - The same lift for hours: Swap jobs regularly
      - One very heavy carton: Unpack it into smaller loads
      - A dim stairway: Improve the lighting
    explanation: A good control deals with the actual problem.
    hints:
      - 'Go through TILE: task, individual, load, environment.'
      - The task is the movement. The load is the thing itself.
      - The individual is the person. The environment is the place.
  - id: z4
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Where should each item be stored?
    groups:
      Waist-high shelf:
        - A 15 kg tub of paint
        - A 12 kg box of tiles
      High shelf:
        - Paper towels
        - Empty folders
    explanation: Keep the strong zone for the heavy things.
    hints:
      - Ask where the hands are during the lift.
      - You are strongest close to your body, at about waist height.
      - Use the lowest figure that the load passes through.
  - id: z5
    pool: quiz
    type: gaps
    difficulty: 2
    prompt: Complete the facts about guide weights.
    text: They are highest at [waist|head|ankle] height. At arm's length they are [lower|higher|the same]. They are [not legal limits|legal limits].
    explanation: They are a guide, and they fall as the load moves away from your waist.
    hints:
      - Ask where the hands are during the lift.
      - You are strongest close to your body, at about waist height.
      - Use the lowest figure that the load passes through.
  - id: z6
    pool: quiz
    type: gaps
    difficulty: 3
    prompt: A man lifts a 14 kg box from near the floor to his waist. Use the table.
    text: His guide weight for the lift is [10] kg. The box is [4] kg over it.
    explanation: The lowest figure on the way is 10 kg, and 14 − 10 = 4.
    hints:
      - Ask where the hands are during the lift.
      - You are strongest close to your body, at about waist height.
      - Use the lowest figure that the load passes through.
    diagram:
      kind: table
      title: Guide weights
      rows:
        - Height of hands | Women | Men
        - About waist | 16 kg | 25 kg
        - About knee | 13 kg | 20 kg
        - Near the floor | 7 kg | 10 kg
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: In TILE, what does the E stand for?
    options:
      - Effort: The E is about the place.
      - Employer: The E is about the place.
      - Environment
      - Emergency plan: The E is about the place.
    explanation: TILE is task, individual, load and environment.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is a manual handling hazard?
    options:
      - The chance of being hurt: That is the risk.
      - A way to make a lift safer: That is a control.
      - An injury that has already happened: That is the harm itself.
      - Anything about the job that could cause harm
    explanation: A hazard is something that could cause harm.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which of these is a "task" factor?
    options:
      - A worker's bad knee: That is the individual.
      - A slippery floor: That is the environment.
      - Repeated twisting
      - A box with sharp edges: That is the load.
    explanation: The task is the movement that is needed.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which of these is an "individual" factor?
    options:
      - Being pregnant
      - A hot container: That is the load.
      - A narrow staircase: That is the environment.
      - A long carrying distance: That is the task.
    explanation: Individual factors are about the person.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Why is a half-full drum of liquid hard to carry?
    options:
      - It makes the floor uneven: The floor does not change.
      - Its weight can shift suddenly
      - It weighs more than a full drum: It weighs less.
      - It is larger than a full drum: It is the same size.
    explanation: A moving load can pull you off balance.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Where can you handle the most weight safely?
    options:
      - At arm's length: Reaching roughly halves it.
      - Close to your waist
      - Down by your ankles: The guide weight is much lower there.
      - Above your shoulders: The guide weight is much lower there.
    explanation: You are strongest close to the body, at about waist height.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: A load is over the guide weight. What does that mean?
    options:
      - Only a man may lift it: It needs assessing for anyone.
      - The lift is against the law: The figures are not legal limits.
      - It must be lifted quickly: Speed adds strain.
      - The lift needs a closer assessment
    explanation: The figures show which lifts need more thought.
  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What happens to the guide weight when you reach forwards?
    options:
      - It no longer matters: It matters more.
      - It stays the same: Distance adds strain.
      - It goes down
      - It goes up a little: You are weaker when you reach.
    explanation: At arm's length it is about half.
  - id: m9
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A load moves through several heights. Which guide weight applies?
    options:
      - The total: The figures are never added.
      - The highest one: That ignores the hardest part.
      - The lowest one
      - The one at the end: The start may be harder.
    explanation: The hardest part of the lift decides.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each question to its part of TILE.
    pairs:
      - How far must it be carried?: Task
      - Have I been trained?: Individual
      - Is it hard to grip?: Load
      - Is the floor level?: Environment
    explanation: Ask all four before a lift.
    hints:
      - 'Go through TILE: task, individual, load, environment.'
      - The task is the movement. The load is the thing itself.
      - The individual is the person. The environment is the place.
  - id: s2
    type: hazards
    difficulty: 2
    prompt: You are about to carry a monitor across this office. Find the three things to deal with first.
    backdrop: office
    hazards: [cabinet-open, rug-curled, cable-trailing]
    safe: [screen-locked, clock, plant, sign-exit]
    explanation: You could trip on the drawer, the rug or the cable.
    hints:
      - 'Go through TILE: task, individual, load, environment.'
      - The task is the movement. The load is the thing itself.
      - The individual is the person. The environment is the place.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Tap the two sentences about the environment.
    text: The sack is bulky. [The yard is icy.] Pat is new to the job. She must lift it above her shoulders. [The outside light has failed.]
    explanation: Ice and darkness belong to the place. The rest are load, individual and task.
    hints:
      - 'Go through TILE: task, individual, load, environment.'
      - The task is the movement. The load is the thing itself.
      - The individual is the person. The environment is the place.
  - id: s4
    type: order
    difficulty: 1
    prompt: Put these hand positions in order, from the highest guide weight to the lowest.
    items:
      - Close, at waist height
      - Close, at knee height
      - Close, near the floor
      - At arm's length, near the floor
    explanation: The figure falls as the hands move down and out.
    hints:
      - Ask where the hands are during the lift.
      - You are strongest close to your body, at about waist height.
      - Use the lowest figure that the load passes through.
  - id: s5
    type: gaps
    difficulty: 2
    prompt: A woman lifts a crate from knee height to her waist. She keeps it close. Use the table.
    text: The guide weight for this lift is [13] kg.
    explanation: Her hands pass through 13 kg and 16 kg. Use the lower.
    hints:
      - Ask where the hands are during the lift.
      - You are strongest close to your body, at about waist height.
      - Use the lowest figure that the load passes through.
    diagram:
      kind: table
      title: Guide weights
      rows:
        - Height of hands | Women | Men
        - About waist | 16 kg | 25 kg
        - About knee | 13 kg | 20 kg
        - Near the floor | 7 kg | 10 kg
  - id: s6
    type: tap
    difficulty: 3
    prompt: Tap the two statements about guide weights that are wrong.
    text: '[Going over one is always a crime.] They assume a good grip. They are lower above the shoulders. They show which lifts need a closer look. [Staying under one means that nobody can be hurt.]'
    explanation: They are neither legal limits nor promises of safety.
    hints:
      - Ask where the hands are during the lift.
      - You are strongest close to your body, at about waist height.
      - Use the lowest figure that the load passes through.

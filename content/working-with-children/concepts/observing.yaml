label: Observe children and plan next steps
summary: Record what a child does, work out what it shows, and plan what to offer next.
builds: [observe-children, keep-records]
requires: [development]
related: [play, inclusion]
glossary:
  - word: Observation
    meaning: Watching and listening to find out what a child can do and enjoys.
  - word: Objective
    meaning: Giving only what you saw and heard.
  - word: Next step
    meaning: A small new skill that a child is nearly ready for.
  - word: Early learning goals
    meaning: What most children are expected to do by the end of reception.
misconceptions:
  - id: mind-read
    name: Write what the child was thinking
    repair: You cannot see thoughts or motives. Write what the child did and said.
  - id: more-paper
    name: More notes and photos are better
    repair: The EYFS does not ask for piles of evidence. Time with children matters more.
  - id: once-enough
    name: One observation tells you
    repair: A child may be tired or shy that day. Look several times, and ask the parents.
lessons:
  - id: notice
    title: Observe, assess, plan
    askedAs: write an observation, fact or opinion
    blocks:
      - type: explanation
        heading: See it, understand it, use it
        text: |-
          **Observe** children in ordinary play. Notice what they can do, and what interests them.

          Keep notes **objective**. Write what you saw and heard, with the date. “Threw the cup” is a fact. “Wanted attention” is a guess.

          Then **assess**. What does this show? Look more than once, and ask the parents what they see.

          Then **plan** one small **next step**. Use something that the child already loves.

          Write down only what is new or important. Paperwork must not keep you from the children.

          Use only the setting's devices, and store notes securely. Parents can ask to read their child's records.
        plain:
          - Observe children in ordinary play. Notice what they can do, and what interests them.
          - Keep notes objective. Write what you saw and heard, with the date. “Threw the cup” is a fact. “Wanted attention” is a guess.
          - Then assess. What does this show? Look more than once, and ask the parents what they see.
          - Then plan one small next step. Use something that the child already loves.
          - Write down only what is new or important. Paperwork must not keep you from the children.
          - Use only the setting's devices, and store notes securely. Parents can ask to read their child's records.
        anotherWay: A good cook tastes the soup, decides what it needs, adds a little and tastes again. Writing a long report about the soup would not improve it. You observe so that you know what to add.
      - type: diagram
        diagram:
          kind: steps
          title: The planning cycle
          steps:
            - label: Observe
              detail: What did I see?
            - label: Assess
              detail: What does it show?
            - label: Plan
              detail: What comes next?
            - label: Try it
              detail: Then watch again.
          cycle: true
        caption: Often the whole cycle takes a minute, in the middle of play.
      - type: example
        heading: Trains and crayons
        situation: Jacob, aged 3, never visits the drawing table. He plays with trains every day.
        steps:
          - Nia notes, “4 May. Jacob pushed a train through spilt sand. He said, 'I made a track.'”
          - She sees that he is interested in making lines.
          - She tapes paper to the floor, with thick crayons beside the trains.
          - Jacob draws tracks for ten minutes.
        result: One short note led to a next step that he wanted to take.
      - type: task
        heading: Be a camera
        instruction: Watch a pet, or a person on television, for a minute. Describe only what you see and hear.
        lookFor:
          - You used action words.
          - You gave no guesses about feelings or reasons.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Observe, assess, plan, and observe again.
          - Write facts, not guesses.
          - Build the next step on the child's interests.
  - id: checks
    title: The required assessments
    askedAs: two year check, profile
    blocks:
      - type: explanation
        heading: Three fixed points
        text: |-
          Most assessment is your daily noticing. The EYFS also requires three assessments.

          The **progress check at age 2** is made between a child's second and third birthdays. It is a short written summary for parents.

          It covers the **three prime areas**. It gives strengths, any concerns and what will be done. Parents are encouraged to share it with their health visitor.

          The **reception baseline assessment** is a short set of tasks in the **first six weeks** of reception.

          The **EYFS profile** is made at the **end of reception**. The teacher judges each child against the **early learning goals**, and tells the parents and the Year 1 teacher.

          The goals are for the end of reception. They are not a checklist for younger children.
        plain:
          - Most assessment is your daily noticing. The EYFS also requires three assessments.
          - The progress check at age 2 is made between a child's second and third birthdays. It is a short written summary for parents.
          - It covers the three prime areas. It gives strengths, any concerns and what will be done. Parents are encouraged to share it with their health visitor.
          - The reception baseline assessment is a short set of tasks in the first six weeks of reception.
          - The EYFS profile is made at the end of reception. The teacher judges each child against the early learning goals, and tells the parents and the Year 1 teacher.
          - The goals are for the end of reception. They are not a checklist for younger children.
        anotherWay: 'Think of a long walk. You look at the path all the time. At three points, you also stop and check the map with the family: at age 2, on starting reception and on leaving it.'
      - type: diagram
        diagram:
          kind: steps
          title: From 2 to 5
          steps:
            - label: Progress check
              detail: Age 2. The prime areas.
            - label: Baseline
              detail: The start of reception.
            - label: EYFS profile
              detail: The end of reception.
        caption: The check at 2 finds needs early, when help works best.
      - type: example
        heading: Writing a progress check
        situation: Ella is 28 months old. Her key person, Raj, is writing her check.
        steps:
          - He asks her parents what she does at home.
          - 'He writes her strengths: she climbs well and plays happily beside others.'
          - 'He notes a concern: she uses about ten words.'
          - They agree on daily picture books, and a talk with the health visitor.
        result: The check is one page long, and it leads to action.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - The progress check at 2 covers the prime areas.
          - The baseline starts reception, and the profile ends it.
          - Parents take part.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is each note objective?
    groups:
      Objective:
        - Stacked six blocks
        - Said “My turn”
        - Cried for two minutes
      A guess or label: [Was being silly, Wanted to annoy me]
    misconception: mind-read
    explanation: Objective notes hold only what can be seen or heard.
    hints:
      - Think of a camera.
      - Can you see a motive?
      - Three are facts.
  - id: q2
    type: order
    difficulty: 1
    prompt: Put the planning cycle in order.
    items: [Watch the child play, Work out what it shows, Choose a next step, Offer the activity]
    explanation: Observe, assess, plan and do.
    hints:
      - Start by looking.
      - Understand before you plan.
      - Act last.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Mina loves dinosaurs, and counts three things correctly. What is a good next step?
    options:
      - Counting two dinosaurs: She can already do that.
      - Counting five dinosaurs
      - A page of written sums to twenty: That is far too big a step.
      - Chanting the numbers to 100: That is too far, and is not counting things.
    explanation: It is one small step, and it uses her interest.
    hints:
      - Go a little further.
      - Not too far.
      - Use what she loves.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: On his first day, a boy does not speak. What can you conclude?
    options:
      - His speech is delayed: once-enough
      - He dislikes you: mind-read
      - Nothing yet
      - He is rude: mind-read
    explanation: Watch over time, and ask how he talks at home.
    hints:
      - How much have you seen?
      - How might he feel?
      - One day is not enough.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each assessment to its time.
    pairs:
      - Progress check: Between 2 and 3
      - Baseline assessment: The start of reception
      - EYFS profile: The end of reception
    explanation: These are the three required assessments.
    hints:
      - A baseline is a starting point.
      - The check is earliest.
      - The profile sums up.
  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: What goes in the progress check at 2?
    options:
      - A reading score: It covers the prime areas.
      - A rank in the group: Children are not ranked.
      - The child's strengths
      - What will be done to help
      - Any concerns
    explanation: It is a short summary that leads to support.
    hints:
      - It is for parents.
      - It is not a test.
      - Three belong.
  - id: q7
    type: gaps
    difficulty: 2
    prompt: Complete the sentence.
    text: The progress check covers the [prime|specific] areas, and is given to the [parents|council|inspector].
    explanation: Parents get a written summary of the prime areas.
    hints:
      - Which areas matter most at 2?
      - Who knows the child best?
      - They can share it with the health visitor.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A colleague marks children aged 3 as “failing” the early learning goals. What is wrong?
    options:
      - The goals should have been met at age 2: They are for the end of reception.
      - She needs more photos as evidence first: more-paper
      - Nothing is wrong: The goals do not apply at 3.
      - The goals are for the end of reception
    explanation: Younger children are not expected to have reached them.
    hints:
      - When do the goals apply?
      - How old are children then?
      - These are much younger.
  - id: z1
    pool: quiz
    type: tap
    difficulty: 1
    prompt: Which sentence is a guess?
    text: Asha picked up the brush. She painted three circles. [She was trying to show off.] She said that it was her cat.
    misconception: mind-read
    explanation: A motive cannot be seen.
    hints:
      - Think of a camera.
      - Look for a reason.
      - Which is inside her head?
  - id: z2
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the cycle.
    text: Observe, [assess|test|rank], then [plan|file|forget].
    explanation: You work out what you saw, and use it.
    hints:
      - First understand it.
      - Then use it.
      - It leads to a next step.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A worker spends most of the morning photographing children for their records. What is the problem?
    options:
      - She is not talking with them
      - She needs video as well: more-paper
      - She should write more too: more-paper
      - There is none: more-paper
    explanation: Assessment must not take adults away from children.
    hints:
      - What do children need?
      - What is she not doing?
      - Records do not teach.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What makes a good next step?
    options:
      - It uses the child's interests
      - It builds on what they can do
      - It is small
      - It is the same for every child: Children are at different points.
    explanation: A good next step is close, and worth taking for that child.
    hints:
      - Think of a staircase.
      - Think of motivation.
      - Three are right.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A girl never uses a fork at nursery. Her dad says that she does at home. What do you do?
    options:
      - Trust only what you have seen yourself: Parents' knowledge is part of assessment.
      - Add it to what you know of her
      - Record that she cannot: once-enough
      - Test her in front of him: That adds pressure and tells you little.
    explanation: Children act differently in different places.
    hints:
      - Who sees her most?
      - Both can be true.
      - Use both views.
  - id: z6
    pool: quiz
    type: order
    difficulty: 2
    prompt: Put these in the order that a child meets them.
    items: [The progress check, The baseline assessment, The EYFS profile]
    explanation: They come at 2, and then at the start and end of reception.
    hints:
      - One is before school.
      - A baseline is a start.
      - The profile is last.
sealedQuestions:
  - id: s1
    type: tap
    difficulty: 2
    prompt: Which two sentences are not objective?
    text: Ben ran to the gate. [He was being spiteful.] He pushed it twice. He shouted for his mum. [He is a spoilt child.]
    explanation: Both are judgements.
    hints:
      - Think of a camera.
      - Look for a motive.
      - Look for a label.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Sort these notes by their step in the cycle.
    groups:
      Observe:
        - She poured water into four cups
        - He said “Mine fell down”
      Assess: [She can control a jug, He is joining words]
      Plan: [Let her pour the milk tomorrow, Add new words to his block play]
    explanation: First what you saw, then what it shows, then what comes next.
    hints:
      - Which happened?
      - Which draw a conclusion?
      - Which look ahead?
  - id: s3
    type: gaps
    difficulty: 1
    prompt: Complete the facts.
    text: The progress check is made at age [2]. The early learning goals are for the end of [reception|nursery|Year 2].
    explanation: These are two fixed points in the EYFS.
    hints:
      - The check is for toddlers.
      - It is before the third birthday.
      - The goals end the EYFS.
  - id: s4
    type: match
    difficulty: 3
    prompt: Match each observation to a next step.
    pairs:
      - Loves cars and says single words: Model “fast car”
      - Loves mud and avoids pencils: Draw with sticks outside
      - Loves baking and counts to three: Count five cake cases
    explanation: Each step is small, and uses an interest.
    hints:
      - Find the interest.
      - Find the skill.
      - Join them.
  - id: s5
    type: chooseSeveral
    difficulty: 1
    prompt: How should observations be kept?
    options:
      - Stored securely
      - On your own phone: Use only the setting's devices.
      - Short and useful
      - Dated
      - On show to all visitors: They are private.
    explanation: They are private working notes.
    hints:
      - Think about privacy.
      - Think about use.
      - Three are right.
  - id: s6
    type: chooseSeveral
    difficulty: 2
    prompt: What gives a fair picture of a child?
    options:
      - Comparing them with the quickest child: Children develop at different rates.
      - One test when they are tired: once-enough
      - Asking the parents
      - Watching on several days
      - Watching ordinary play
    explanation: Use several views, over time.
    hints:
      - One look is not enough.
      - Who else knows them?
      - Three are right.

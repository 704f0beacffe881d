label: Know the EYFS and your role
summary: Know the rules that early years settings follow, the seven areas of learning, and what is expected of you.
builds: [follow-procedures, keep-learning, child-development]
related: [development, play]
glossary:
  - word: EYFS
    meaning: Early Years Foundation Stage. The legal standards for learning and care from birth to 5 in England.
  - word: Setting
    meaning: A place that provides childcare, such as a nursery, a pre-school or a childminder's home.
  - word: Practitioner
    meaning: A person who works with the children.
  - word: Prime areas
    meaning: The three areas of learning that all the others depend on.
  - word: Supervision
    meaning: A regular private meeting with your manager about your work and any concerns.
  - word: Ofsted
    meaning: The body that registers and inspects childcare in England.
  - word: PSED
    meaning: Personal, social and emotional development. It is one of the three prime areas.
misconceptions:
  - id: just-advice
    name: The EYFS is only advice
    repair: The EYFS framework is a legal requirement. Where it says “must”, a setting has no choice.
  - id: reading-first
    name: Reading and maths come first
    repair: Talking, moving and feeling secure come first. Reading and maths are built on them.
  - id: one-area
    name: Each activity teaches one area
    repair: Areas overlap. One good activity can build language, movement, friendship and maths together.
lessons:
  - id: role
    title: The framework and your job
    askedAs: what it is, ages, Ofsted, law
    blocks:
      - type: explanation
        heading: One set of rules, from birth to 5
        text: |-
          The **Early Years Foundation Stage (EYFS)** sets the legal standards for children from **birth to 5** in England. Nurseries, childminders and reception classes follow it. **Ofsted** inspects settings.

          It covers three things: learning, assessment, and keeping children safe and well.

          As a **practitioner**, you play and talk with children, give care, keep them safe and notice their progress.

          Your setting's **policies** say how things are done there. Read them, and ask when you are unsure. Keep what you learn about families private.

          You need references and an **enhanced DBS** criminal record check. Expect to wait for both before you start. Regular volunteers need a check too, even if they are supervised. Nobody unchecked may be alone with children.

          In **supervision**, you meet your manager to talk about your work. Think about what went well and what to change. Then agree your next training.
        plain:
          - The Early Years Foundation Stage (EYFS) sets the legal standards for children from birth to 5 in England. Nurseries, childminders and reception classes follow it. Ofsted inspects settings.
          - 'It covers three things: learning, assessment, and keeping children safe and well.'
          - As a practitioner, you play and talk with children, give care, keep them safe and notice their progress.
          - Your setting's policies say how things are done there. Read them, and ask when you are unsure. Keep what you learn about families private.
          - You need references and an enhanced DBS criminal record check. Expect to wait for both before you start. Regular volunteers need a check too, even if they are supervised. Nobody unchecked may be alone with children.
          - In supervision, you meet your manager to talk about your work. Think about what went well and what to change. Then agree your next training.
        anotherWay: Think of driving. The EYFS is like the law of the road, and is the same everywhere. Your setting's policies are like the controls of one car. You need to know both, and you learn beside someone experienced.
      - type: diagram
        diagram:
          kind: table
          title: The four EYFS principles
          rows:
            - Principle | It means
            - A unique child | Each child is capable and different
            - Positive relationships | Warm bonds build confidence
            - Enabling environments | Good spaces and adults support learning
            - Learning and development | Children learn at different rates
        caption: These four ideas guide everything in the framework.
      - type: example
        heading: The first week
        situation: Amy is a new apprentice. The room is busy. A visitor offers to take two children to the toilet.
        steps:
          - Amy knows that the nursery has not checked the visitor.
          - She says, “Thank you, but one of the staff must take them.”
          - She tells her manager that day.
          - Her manager reminds the team what visitors may do.
        result: Amy kept the rule, and she was polite.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - The EYFS is the law for children from birth to 5.
          - Follow your setting's policies, and ask when unsure.
          - Use supervision to improve.
  - id: areas
    title: Seven areas of learning
    askedAs: prime, specific, areas
    blocks:
      - type: explanation
        heading: Three prime, four specific
        text: |-
          The three **prime areas** come first, because all other learning depends on them:

          - **Communication and language** is listening, understanding and talking.
          - **Physical development** is large movements and small ones.
          - **Personal, social and emotional development** is feelings, friendships and self-care.

          The four **specific areas** grow from these. They are **literacy**, **mathematics**, **understanding the world**, and **expressive arts and design**.

          For example, a child needs words, finger control and confidence before they can write. With children under 3, focus on the prime areas.

          The areas overlap. One activity usually builds several.
        plain:
          - The three prime areas come first, because all other learning depends on them. Communication and language is listening, understanding and talking.
          - Physical development is large movements and small ones.
          - Personal, social and emotional development is feelings, friendships and self-care.
          - The four specific areas grow from these. They are literacy, mathematics, understanding the world, and expressive arts and design.
          - For example, a child needs words, finger control and confidence before they can write. With children under 3, focus on the prime areas.
          - The areas overlap. One activity usually builds several.
        anotherWay: 'Picture a tree. The prime areas are three roots: talking, moving and feeling secure. The specific areas are four branches. You cannot grow strong branches by pulling on them. You feed the roots.'
      - type: diagram
        diagram:
          kind: comparison
          title: The seven areas
          columns:
            - heading: Prime
              tone: good
              points:
                - Communication and language
                - Physical development
                - Personal, social and emotional
            - heading: Specific
              tone: cool
              points: [Literacy, Mathematics, Understanding the world, Expressive arts and design]
        caption: Literacy means reading and writing. Talking belongs to communication and language.
      - type: example
        heading: Planting beans
        situation: Tom plants beans with three children aged 3.
        steps:
          - They pick up each bean with finger and thumb. That is physical development.
          - They take turns with the watering can. That is social development.
          - They count two beans into each pot. That is mathematics.
          - They talk about what plants need. That is language, and understanding the world.
        result: Ten minutes of gardening builds five areas.
      - type: task
        heading: Find the learning
        instruction: Choose an everyday job, such as pairing socks. Say what a young child could learn by helping you.
        lookFor:
          - You named a prime area.
          - You named a specific area.
          - You said what the child would do or say.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - The prime areas are language, physical, and personal, social and emotional.
          - Four specific areas build on them.
          - One activity can build many areas.
questions:
  - id: q1
    type: gaps
    difficulty: 1
    prompt: Complete the facts about the EYFS.
    text: It covers children from birth to [5]. Nurseries are inspected by [Ofsted|the NHS|the police].
    explanation: It runs to the end of the reception year. Ofsted checks that settings follow it.
    hints:
      - It includes reception class.
      - Think how old those children are.
      - The same body inspects schools.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A colleague says, “We are short of staff, so the EYFS does not apply today.” Is he right?
    options:
      - Yes, it is only advice: just-advice
      - No, it is a legal requirement
      - Yes, if all of the parents agree to it: Parents cannot set aside the law.
      - Yes, unless Ofsted visits: It applies every day.
    explanation: The standards apply at all times.
    hints:
      - Is it a choice?
      - Think why it exists.
      - It has the force of law.
  - id: q3
    type: match
    difficulty: 2
    prompt: Match each action to its EYFS principle.
    pairs:
      - Learning what one child loves: A unique child
      - Giving a warm welcome each day: Positive relationships
      - Putting toys on low shelves: Enabling environments
    explanation: The principles show up in small daily actions.
    hints:
      - One is about the room.
      - One is about a bond.
      - One is about being different.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Your story time went badly, and the children wandered off. What is the best next step?
    options:
      - Ask to stop doing story time: Avoiding it teaches you nothing.
      - Do the same again: The result is likely to be the same.
      - Work out why, and try one change
      - Tell the children off: Look first at what you could change.
    explanation: Reflection means learning from what happened. Supervision can help.
    hints:
      - Everyone has bad sessions.
      - What can you control?
      - Think, and then act.
  - id: q5
    type: sort
    difficulty: 1
    prompt: Sort the areas of learning.
    groups:
      Prime:
        - Communication and language
        - Physical development
        - Personal, social and emotional
      Specific: [Literacy, Mathematics, Understanding the world, Expressive arts and design]
    explanation: Talking, moving and feeling secure support the other four.
    hints:
      - Think what a baby learns first.
      - Three are prime.
      - School subjects are specific.
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each activity to its main area.
    pairs:
      - Climbing steps: Physical development
      - Counting cups: Mathematics
      - Watching a snail: Understanding the world
      - Making up a song: Expressive arts and design
    explanation: Each has a main area, although others overlap.
    hints:
      - Start with numbers.
      - One is about nature.
      - One is creative.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: What should you focus on most with a child of 14 months?
    options:
      - Naming and writing letters: reading-first
      - Adding small numbers: reading-first
      - Sitting still for lessons: A toddler learns by moving.
      - Talking, moving and feeling secure
    explanation: The prime areas matter most for the youngest children.
    hints:
      - Think of roots.
      - Which areas come first?
      - There are three.
  - id: q8
    type: chooseSeveral
    difficulty: 3
    prompt: Two children chat as they share out dough and roll it into balls. Which areas are they building?
    options:
      - Physical development
      - Communication and language
      - Literacy: They are not reading or writing.
      - Personal, social and emotional
    explanation: They talk, use their hands and share.
    hints:
      - Look at each verb.
      - Chat, share and roll.
      - Nobody is reading.
  - id: z1
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Who must follow the EYFS?
    options:
      - A day nursery
      - A registered childminder with toddlers
      - A reception class
      - A secondary school class: The EYFS ends after reception.
    explanation: It covers settings for children from birth to 5.
    hints:
      - Think about age.
      - It includes one school year.
      - Three do.
  - id: z2
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentence.
    text: The EYFS has [three|two|five] prime areas and [four|six|two] specific areas.
    explanation: That makes seven areas in all.
    hints:
      - They total seven.
      - There are fewer prime areas.
      - Think of roots and branches.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake by a new worker?
    text: '[On the bus to work, Kai gossips about a child''s family.] At nursery, he reads the nappy policy. He asks his room leader about a part of it that is unclear. He takes a question to his next supervision meeting.'
    explanation: Information about families is private.
    hints:
      - Asking is good.
      - Look outside work.
      - Who needed to know?
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A parent asks why her son, aged 2, plays with dough and does not practise writing. What do you say?
    options:
      - It builds the hand control for writing
      - Writing is not part of the EYFS at any age: Literacy is a specific area.
      - It only keeps him busy: It builds real skills.
      - He should really be writing: reading-first
    explanation: Physical development comes before writing.
    hints:
      - What does a pencil need?
      - Think of the prime areas.
      - Squeezing strengthens fingers.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Children bake bread together. How many areas can this build?
    options:
      - Only mathematics, by measuring: one-area
      - Several at the same time
      - Only physical development: one-area
      - None: Everyday jobs are full of learning.
    explanation: They talk, knead, share, measure and watch it change.
    hints:
      - List what they do.
      - Match each to an area.
      - Areas overlap.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What is supervision for?
    options:
      - Talking about your work
      - Sharing gossip about parents: It is a professional meeting.
      - Raising concerns
      - Planning your training
    explanation: It supports you, and helps to keep children safe.
    hints:
      - It is with your manager.
      - It looks back and ahead.
      - Three are right.
sealedQuestions:
  - id: s1
    type: chooseSeveral
    difficulty: 1
    prompt: Which are prime areas?
    options:
      - Physical development
      - Communication and language
      - Literacy: reading-first
      - Mathematics: reading-first
      - Personal, social and emotional development
    explanation: These three support all other learning.
    hints:
      - Think of a baby.
      - Leave out school subjects.
      - There are three.
  - id: s2
    type: match
    difficulty: 2
    prompt: Match each moment to its main area.
    pairs:
      - Finding her name on a label: Literacy
      - Comforting a friend: Personal, social and emotional
      - Balancing on a log: Physical development
      - Comparing two towers' heights: Mathematics
      - Telling you about her weekend: Communication and language
    explanation: Ordinary moments show each area.
    hints:
      - Talking is not literacy.
      - Size belongs with number.
      - One is about feelings.
  - id: s3
    type: sort
    difficulty: 2
    prompt: An author visits for one morning. She has no DBS check. Sort these tasks.
    groups:
      She may: [Read a story with staff beside her, Set out her books]
      She may not: [Change a nappy alone, Watch the sleep room alone, Take a child outside alone]
    explanation: A person who has not been checked must never be alone with children.
    hints:
      - Look for one word.
      - Is a checked adult there?
      - Three leave her alone with a child.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: The EYFS is [the law|optional advice|a qualification]. It starts at [birth|age 2|age 3]. A setting's own rules are its [policies|areas|principles].
    explanation: The EYFS applies from birth. Policies say how a setting meets it.
    hints:
      - Settings have no choice.
      - It includes babies.
      - You read these in your first week.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: What does the EYFS set standards for?
    options:
      - Bedtimes at home: It applies to settings.
      - Staff pay: That is employment law.
      - Assessment
      - Learning and development
      - Safety and welfare
    explanation: It has these three parts.
    hints:
      - It is about children in settings.
      - One part is about checking progress.
      - There are three.
  - id: s6
    type: order
    difficulty: 3
    prompt: Put these steps for improving your work in order.
    items:
      - Notice that tidy-up time goes badly
      - Think about why
      - Agree one change with your manager
      - Try it and see if it helps
    explanation: Reflection moves from noticing to trying something new.
    hints:
      - Start with what happened.
      - Understand before you plan.
      - End with action.

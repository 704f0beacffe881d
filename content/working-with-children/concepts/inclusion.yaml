label: Include every child
summary: Treat children and families fairly, remove barriers, and support special educational needs and disabilities.
builds: [adapt-learning, treat-fairly, disability-support]
requires: [development]
related: [observing, behaviour]
glossary:
  - word: Inclusion
    meaning: Making sure that every child can take part and belong.
  - word: Stereotype
    meaning: A fixed idea about a whole group of people.
  - word: SEND
    meaning: Special educational needs and disabilities.
  - word: SENCO
    meaning: Special educational needs co-ordinator. The person who leads SEND support in a setting.
  - word: Reasonable adjustment
    meaning: A change that removes a barrier for a disabled person.
  - word: EHC plan
    meaning: Education, health and care plan. A legal plan for a child who needs more support than a setting can usually give.
  - word: EAL
    meaning: English as an additional language.
  - word: British values
    meaning: Democracy, the rule of law, individual liberty, and mutual respect and tolerance.
misconceptions:
  - id: all-same
    name: Fair means treating everyone the same
    repair: Children need different things to have the same chance. Fair means giving each what they need.
  - id: wait-diagnosis
    name: Support needs a diagnosis
    repair: Support starts as soon as a need is noticed. It does not wait for a name.
  - id: hush
    name: It is rude to notice differences
    repair: Children notice differences. Hushing them suggests that something is wrong. Answer simply and kindly.
lessons:
  - id: belonging
    title: Everyone belongs
    askedAs: cultures, boys and girls, festivals
    blocks:
      - type: explanation
        heading: Fair is not always the same
        text: |-
          **Inclusion** means that every child can take part and feels that they belong. Some need different things to have the same chance.

          The **Equality Act 2010** forbids unfair treatment because of things such as disability, race, religion or sex. Settings must make **reasonable adjustments** for disabled children.

          Change the **activity or the room**, so that the child is not left out.

          Let children see families like theirs in books, dolls, food and songs, all year round. Ask each family what matters to them.

          Avoid **stereotypes**. Any child can build, dance, cry or care for a doll.

          Answer questions about differences simply. If a child says something hurtful, support the hurt child and calmly explain. Then tell your senior.
        plain:
          - Inclusion means that every child can take part and feels that they belong. Some need different things to have the same chance.
          - The Equality Act 2010 forbids unfair treatment because of things such as disability, race, religion or sex. Settings must make reasonable adjustments for disabled children.
          - Change the activity or the room, so that the child is not left out.
          - Let children see families like theirs in books, dolls, food and songs, all year round. Ask each family what matters to them.
          - Avoid stereotypes. Any child can build, dance, cry or care for a doll.
          - Answer questions about differences simply. If a child says something hurtful, support the hurt child and calmly explain. Then tell your senior.
        anotherWay: If you gave every child the same size of shoe, you would be treating them the same. Most could not walk. Giving each a pair that fits is different treatment, and it is fair.
      - type: diagram
        diagram:
          kind: table
          title: Remove the barrier
          rows:
            - Barrier | Change
            - Cannot stand at the sand tray | Put it on the floor for all
            - Finds noise painful | Offer a quiet space
            - Cannot follow speech | Add signs and pictures
            - Cannot grip a brush | Use thick handles
        caption: Many adjustments cost nothing, and help other children too.
      - type: example
        heading: Why has he got that?
        situation: Evie points at Musa's hearing aid and asks loudly, “What is that?”
        steps:
          - Her key person does not hush her.
          - She says, “It is a hearing aid. It helps Musa to hear, as my glasses help me to see.”
          - She adds, “It helps if you look at him when you talk.”
          - Later she adds a book with a deaf character to the shelf.
        result: Evie learns that difference is ordinary, and how to be a good friend.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Fair means giving each child what they need.
          - Change the activity, so that nobody is left out.
          - Talk about differences simply and kindly.
  - id: send
    title: Extra support
    askedAs: special needs, autism, disability
    blocks:
      - type: explanation
        heading: Assess, plan, do, review
        text: |-
          Some children have **special educational needs or disabilities (SEND)**. Support starts when a need is noticed. It does **not need a diagnosis**.

          Take your observations to the key person and the **SENCO**, who leads this work. Parents are involved from the start.

          Support follows a cycle: **assess, plan, do, review**. Start from the child's strengths and interests.

          Simple things help many children: a picture timetable, signs, short instructions and a quiet space. Let a child rock or flap if it is safe. It may help them to stay calm.

          With the parents' agreement, the SENCO can bring in specialists, such as a **speech and language therapist** or a **physiotherapist**.

          If a child needs much more help, the council can assess them for an **education, health and care (EHC) plan**.
        plain:
          - Some children have special educational needs or disabilities (SEND). Support starts when a need is noticed. It does not need a diagnosis.
          - Take your observations to the key person and the SENCO, who leads this work. Parents are involved from the start.
          - 'Support follows a cycle: assess, plan, do, review. Start from the child''s strengths and interests.'
          - 'Simple things help many children: a picture timetable, signs, short instructions and a quiet space. Let a child rock or flap if it is safe. It may help them to stay calm.'
          - With the parents' agreement, the SENCO can bring in specialists, such as a speech and language therapist or a physiotherapist.
          - If a child needs much more help, the council can assess them for an education, health and care (EHC) plan.
        anotherWay: An optician tries a lens, asks if it is clearer and then tries another. SEND support works like that. You try a change, check whether it helps this child, and adjust it.
      - type: diagram
        diagram:
          kind: steps
          title: The graduated approach
          steps:
            - label: Assess
              detail: What does the child need?
            - label: Plan
              detail: Agree it with the parents.
            - label: Do
              detail: Give the support each day.
            - label: Review
              detail: Did it help?
          cycle: true
        caption: Each time round, the support fits better.
      - type: example
        heading: Now and next
        situation: Theo, aged 3, screams whenever an activity ends. He has no diagnosis.
        steps:
          - His key person notes when it happens, and talks with the SENCO and his parents.
          - 'They plan a board with two pictures: now and next.'
          - All staff show it before each change.
          - After six weeks they meet again. Most changes are now calm.
        result: Theo needed to see what was coming. He did not have to wait for a diagnosis.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Support does not wait for a diagnosis.
          - Work with the SENCO and the parents.
          - Assess, plan, do and review.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: A child who uses a wheelchair cannot reach the water tray. What is best?
    options:
      - Give her a book to look at instead: She is still left out.
      - Change the height of the tray
      - Leave it, as it is the same for all: all-same
      - Let her watch: Watching is not taking part.
    explanation: Remove the barrier, so that she plays with the others.
    hints:
      - Where is the barrier?
      - Can it be changed?
      - She should join in.
  - id: q2
    type: sort
    difficulty: 2
    prompt: Sort these comments.
    groups:
      Includes:
        - Who would like to help carry this?
        - Tell me who is in your family
      Stereotypes or assumes: [I need two strong boys, Dolls are for girls, Everyone has a mum and a dad]
    explanation: Inclusive words leave room for every child.
    hints:
      - Who is left out?
      - Look for fixed ideas.
      - Two are open to all.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: A boy tells a girl, “You cannot play. Your skin is brown.” What do you do?
    options:
      - Ignore it, as he is so young: Silence tells both children that it is acceptable.
      - Say that we never mention skin: hush
      - Support her, and explain why it is unfair
      - Find her another game: That leaves her excluded.
    explanation: Act at once and calmly. Then tell your senior.
    hints:
      - Who is hurt?
      - What does silence teach?
      - Both children need you.
  - id: q4
    type: gaps
    difficulty: 1
    prompt: Complete the law.
    text: Under the [Equality|Care|Education] Act, settings must make reasonable [adjustments|charges|excuses] for disabled children.
    explanation: Settings must remove barriers where they reasonably can.
    hints:
      - The Act is about fairness.
      - It dates from 2010.
      - The word means changes.
  - id: q5
    type: order
    difficulty: 1
    prompt: Put the cycle of support in order.
    items: [Assess, Plan, Do, Review]
    explanation: Find the need, agree the help, give it and check it.
    hints:
      - Start by finding out.
      - Plan before acting.
      - Check last.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A girl is waiting for an autism assessment. When should her support start?
    options:
      - After the diagnosis: wait-diagnosis
      - Once she has an EHC plan: wait-diagnosis
      - At school: Early support works best.
      - Straight away
    explanation: Her needs are the same with or without a name.
    hints:
      - Does she have needs today?
      - What would waiting cost?
      - Support follows need.
  - id: q7
    type: match
    difficulty: 2
    prompt: Match each person to their part.
    pairs:
      - SENCO: Leads SEND support in the setting
      - Speech and language therapist: Advises on communication
      - Physiotherapist: Advises on movement
      - Parent: Knows the child best
    explanation: Support works when these people work together.
    hints:
      - One works in your setting.
      - Two are health specialists.
      - One is at home.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: An autistic boy flaps his hands happily during songs. A helper holds them still. What should happen?
    options:
      - Let him flap
      - Hold them more gently: It is safe, and there is no reason to stop it.
      - Keep him out of songs: That excludes him.
      - Reward still hands: That teaches him to hide what helps him.
    explanation: It harms nobody, and is part of how he joins in.
    hints:
      - Is anyone harmed?
      - How does he feel?
      - Difference is not a problem.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentence.
    text: SEND support in a setting is led by the [SENCO|LADO|inspector]. Parents are involved [from the start|only at the end|only if they ask].
    explanation: The SENCO and parents work together throughout.
    hints:
      - The title includes SEN.
      - Parents know the child best.
      - Do not leave them out.
  - id: z2
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each need to an adjustment.
    pairs:
      - Upset by changes: A picture timetable
      - Weak grip: Chunky crayons
      - Poor sight: Clear paths and bold colours
      - Distressed by noise: A quiet den
    explanation: Each removes one barrier.
    hints:
      - One is about hands.
      - Two are about senses.
      - One shows what comes next.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A colleague says, “It is unfair that only Jo has a wobble cushion.” What is true?
    options:
      - Everyone must have one, or nobody: all-same
      - Fair means meeting each need
      - Jo needs a diagnosis to have one: wait-diagnosis
      - Jo should earn it: Support is not a reward.
    explanation: The cushion gives Jo the same chance to join in.
    hints:
      - Think of shoe sizes.
      - Why has Jo got it?
      - Same is not always fair.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What helps every family to feel that they belong?
    options:
      - Asking what they celebrate
      - Guessing their diet from their name: Ask. Do not assume.
      - Books with many kinds of family
      - Saying names correctly
    explanation: Respect starts with asking and noticing.
    hints:
      - Avoid guesses.
      - Think what children see.
      - Three help.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Which sentence shows a mistake?
    text: Staff notice that Ali struggles to follow instructions. They agree a plan with his parents. They use picture cards each day. [They never check whether the cards help.]
    explanation: The review step is missing.
    hints:
      - Recall the four steps.
      - Tick each one off.
      - The last is missing.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A child asks why a visitor has one arm. What do you do?
    options:
      - Tell her that it is very rude to ask that: hush
      - Pretend not to hear: hush
      - Say that bodies are all different
      - Make up a story: Be simple and truthful.
    explanation: A calm, simple answer shows that difference is ordinary.
    hints:
      - She is curious.
      - What does hushing teach?
      - Be brief and kind.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 2
    prompt: Match each action to its step.
    pairs:
      - Watching to find the difficulty: Assess
      - Agreeing support with parents: Plan
      - Using signs every day: Do
      - Meeting to see if it worked: Review
    explanation: This is the graduated approach.
    hints:
      - Put them in time order.
      - One is daily.
      - One looks back.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Does each include or exclude?
    groups:
      Includes:
        - Choosing a trip with step-free paths
        - Teaching everyone some signs
        - Moving an activity to the floor
      Excludes: [Asking a disabled child to stay home on trip day, Always seating one child apart]
    explanation: Inclusion changes the plan so that the child takes part.
    hints:
      - Is the child with the others?
      - Who has to change?
      - Three include.
  - id: s3
    type: sort
    difficulty: 1
    prompt: True or false?
    groups:
      'True': [Support can start with no diagnosis, Adjustments are a legal duty]
      'False':
        - Fair always means identical
        - Only the SENCO supports a child with SEND
        - Every child with SEND has an EHC plan
    explanation: Everyone gives support, based on need. Only some children need a legal plan.
    hints:
      - Be careful with “only” and “every”.
      - Recall the Equality Act.
      - Two are true.
  - id: s4
    type: tap
    difficulty: 2
    prompt: Which two sentences use stereotypes?
    text: "[Big boys do not cry.] [The girls will want the pink ones.] Anyone can use the workbench. Tell me about your weekend."
    explanation: Both assume something from a child's sex.
    hints:
      - Look for a group.
      - Look for a fixed idea.
      - One is about feelings.
  - id: s5
    type: gaps
    difficulty: 1
    prompt: Complete the cycle of support.
    text: Assess, [plan], do, [review].
    explanation: The cycle repeats as the child changes.
    hints:
      - One comes before doing.
      - One checks the result.
      - They start with p and r.
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: You think that a child needs extra help with talking. What do you do?
    options:
      - Wait for a diagnosis: wait-diagnosis
      - Use simple support now
      - Record examples
      - Speak to the SENCO
      - Ring a therapist without telling the parents: A referral needs the parents' agreement.
    explanation: Start helping, and involve the right people.
    hints:
      - Start with facts.
      - Parents must be involved.
      - Three are right.

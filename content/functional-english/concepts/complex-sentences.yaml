label: Control complex sentences
summary: Combine ideas in several ways, and keep long sentences complete and clear.
requires: [functional-english-1/paragraphs, punctuation-range]
related: [cohesion, grammar-modals]
builds: [write-clearly]
glossary:
  - word: clause
    meaning: A group of words with its own verb.
  - word: main clause
    meaning: A clause that makes sense alone.
  - word: subordinate clause
    meaning: A clause that depends on a main clause.
  - word: fragment
    meaning: Part of a sentence, written as if it were whole.
misconceptions:
  - id: fragment
    name: Leaving a clause with no main clause
    repair: That part cannot stand alone. It needs a main clause in the same sentence.
  - id: double-link
    name: Using two joining words for one join
    repair: One joining word is enough. Use "although" or "but", and not both.
  - id: wrong-doer
    name: Attaching an opener to the wrong subject
    repair: An opener such as "Walking home" describes whoever comes straight after the comma.
lessons:
  - id: combine
    title: Three ways to combine ideas
    askedAs: join sentences, longer, although, start a sentence with because, too short
    blocks:
      - type: explanation
        heading: Put the main idea in the main clause
        text: |-
          A **clause** is a group of words with a verb. A **main clause** makes sense alone. A **subordinate clause** adds to it, and cannot stand alone. A complex sentence has both.

          You can add a clause with a joining word, such as **although**, **unless**, **whereas** or **since**.

          You can add one with **who** for people, **which** for things, **where** for places or **whose** for belonging.

          You can also open with an **ing** phrase: "Having read your advert, I would like to apply."
        plain:
          - A main clause makes sense alone.
          - A subordinate clause does not.
          - Join them with words such as although, unless or since.
          - Use who for people, which for things and where for places.
          - Whose shows belonging.
          - You can also start with a phrase such as "Having read your advert".
        anotherWay: The main clause is the headline. The subordinate clause is the background. Put what you most want remembered in the headline.
      - type: diagram
        diagram:
          kind: table
          title: Three patterns
          rows:
            - Pattern | Example
            - Joining word | Although she was nervous, Jo got the job.
            - Who or which | Jo, who was nervous, got the job.
            - An ing opener | Having prepared well, Jo got the job.
        caption: 'Each has the same main clause: Jo got the job.'
      - type: example
        heading: Three sentences into one
        situation: 'Raf writes: "I bought a heater. It cost £60. It does not work."'
        steps:
          - The main idea is that it does not work.
          - The price is background, so it goes in a clause with "which".
          - He puts a comma at each end of that clause.
        result: My new heater, which cost £60, does not work.
      - type: task
        heading: Your turn
        instruction: Write two short facts about someone that you know. Combine them into one sentence with "who".
        lookFor:
          - The sentence still works without the "who" part.
          - That part has a comma at each end, or ends the sentence.
      - type: question
        questionIds: [q1, link-clause, q2, q3]
      - type: recap
        points:
          - Every sentence needs a main clause.
          - Add background with a subordinate clause.
          - Vary the pattern.
  - id: control
    title: Keep long sentences clear
    askedAs: ramble, go on too long
    blocks:
      - type: explanation
        heading: Longer is not always better
        text: |-
          Long sentences go wrong in a few usual ways.

          A **fragment** has no main clause: "Which was a shame." Join it to the sentence before.

          A **ramble** chains many ideas with "and" or "so". Split it. Two or three ideas are enough for one sentence.

          A **double link** uses two joining words for one join: "Although it rained, but we went."

          An **ing opener** must describe the subject that follows. "Walking to work, the rain began" says that the rain was walking.
        plain:
          - Every sentence needs a main clause.
          - Keep to two or three ideas in a sentence.
          - Use one joining word for each join.
          - After an opener such as "Walking to work", name the person who was walking.
        anotherWay: A sentence is like a carrier bag. It holds two or three things well. Keep adding more, and the bottom falls out. Use a second bag.
      - type: diagram
        diagram:
          kind: table
          title: Faults and repairs
          rows:
            - Fault | Repair
            - Fragment | Add a main clause
            - Ramble | Split it up
            - Double link | Remove one joining word
            - Wrong subject | Name who did it
        caption: Each fault has a simple repair.
      - type: example
        heading: Tidy a ramble
        situation: 'Kit writes: "I rang on Monday and nobody answered so I rang again and they said it was lost and I am not happy."'
        steps:
          - He finds the ideas, and drops the ones that the reader does not need.
          - He joins two with "when".
          - He gives his main point a short sentence of its own.
        result: When I finally got through on Monday, I was told that my parcel was lost. This is not acceptable.
      - type: question
        questionIds: [q4, q5, q6, q7]
      - type: recap
        points:
          - Check for a main clause.
          - Split a sentence that rambles.
          - A short sentence after a long one adds force.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is each clause main or subordinate?
    groups:
      Main:
        - the alarm rang
        - we left early
      Subordinate:
        - unless it rains
        - which was new
    explanation: A main clause could be a sentence by itself.
    hints:
      - Find the part that makes sense alone.
      - Ask what the other part adds.
      - Could it be a sentence by itself?
  - id: q2
    type: order
    difficulty: 2
    prompt: Build one sentence. Start with the ing phrase.
    items:
      - Having checked the order,
      - I rang the supplier,
      - who apologised at once.
    explanation: The opener leads to the main clause. The "who" clause follows the person that it describes.
    hints:
      - Find the part that makes sense alone.
      - Ask what the other part adds.
      - Is it about a person, a thing, a place or a reason?
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: You want an employer to remember that you learn quickly. Which sentence does that best?
    options:
      - Although I am new, I learn quickly.
      - Although I do learn quickly, I am new.: This puts being new in the main clause.
      - I am new. Learning quickly.: fragment
    explanation: The idea in the main clause carries the most weight.
    hints:
      - Find the part that makes sense alone.
      - Ask what the other part adds.
      - Which idea is in the main clause?
  - id: quiz1
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Which three words are the main clause?
    text: When the bell rang, [everyone went outside].
    explanation: '"Everyone went outside" makes sense alone.'
    hints:
      - Find the part that makes sense alone.
      - Ask what the other part adds.
      - Is it about a person, a thing, a place or a reason?
  - id: quiz2
    type: gaps
    difficulty: 2
    pool: quiz
    prompt: Complete the sentence.
    text: My tutor, [who|which|whose] lives nearby, showed me a café [where|which|who] I can study.
    explanation: Use "who" for a person, and "where" for a place.
    hints:
      - Find the part that makes sense alone.
      - Ask what the other part adds.
      - Is it about a person, a thing, a place or a reason?
  - id: quiz3
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: Which combines these correctly? "The van is old. It passed its test."
    options:
      - The van, which is old and which passed its test.: fragment
      - The van, which is old, passed its test.
      - The van is old, it passed.: A comma cannot join two sentences.
    explanation: The main clause is "The van passed its test".
    hints:
      - Find the part that makes sense alone.
      - Ask what the other part adds.
      - Is it about a person, a thing, a place or a reason?
  - id: q4
    type: tap
    difficulty: 1
    prompt: Which one is a fragment?
    text: The trip was cancelled. [Which upset the children.] We want a refund. Nobody has replied.
    misconception: fragment
    explanation: It has no main clause. It should be joined to the first sentence with a comma.
    hints:
      - Find the main clause.
      - Count the joining words.
      - Check who is doing each action.
  - id: q5
    type: correct
    difficulty: 2
    prompt: Keep the first word. Remove the joining word that is not needed.
    text: Although the room was small, [but >]it was clean.
    misconception: double-link
    explanation: '"Although" already makes the join.'
    hints:
      - Find the main clause.
      - Count the joining words.
      - Check who is doing each action.
  - id: q6
    type: chooseOne
    difficulty: 3
    prompt: Which sentence says what the writer means?
    options:
      - Opening the box, the screen was cracked.: wrong-doer
      - Opening the box and seeing a crack.: fragment
      - Opening the box, I saw that the screen was cracked.
    explanation: The person who opened the box comes straight after the comma.
    hints:
      - Find the main clause.
      - Count the joining words.
      - Check who is doing each action.
  - id: q7
    type: match
    difficulty: 2
    prompt: Match each sentence to its fault.
    pairs:
      - Hoping to hear from you.: Fragment
      - Because it broke, so I left.: Double link
      - Driving home, a deer ran out.: Wrong subject
    explanation: The first has no main clause. The second has "because" and "so". The third says that the deer was driving.
    hints:
      - Find the main clause.
      - Count the joining words.
      - Check who is doing each action.
  - id: quiz4
    type: sort
    difficulty: 1
    pool: quiz
    prompt: Is each one complete, or a fragment?
    groups:
      Complete:
        - I enclose my form, which is signed.
        - Since you ask, I agree.
      Fragment:
        - With regard to your letter.
        - Which I sent last week.
    explanation: A complete sentence has a main clause.
    hints:
      - Find the main clause.
      - Count the joining words.
      - Check who is doing each action.
  - id: quiz5
    type: correct
    difficulty: 2
    pool: quiz
    prompt: Keep the first word, and take out one extra joining word.
    text: Because the bus was late, [so >]I missed the start.
    explanation: '"Because" already gives the link.'
    hints:
      - Find the main clause.
      - Count the joining words.
      - Check who is doing each action.
  - id: quiz6
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: Which two sentences are correct?
    options:
      - Having paid the bill in full.: fragment
      - Having paid, we left.
      - While I was cooking, the phone rang.
      - While cooking, the phone rang.: wrong-doer
    explanation: Each has a main clause, and it is clear who does what.
    hints:
      - Find the main clause.
      - Count the joining words.
      - Check who is doing each action.
templates:
  - id: link-clause
    type: gaps
    difficulty: 2
    pool: practice
    rows: |
      work | line | why
      care | The nurse [who|which|where] rang you is on leave. | A nurse is a person.
      construction | The mixer, [which|who|where] we hired, is faulty. | A mixer is a thing.
      food | This is the kitchen [where|which|who] I trained. | The training happened in that place.
      retail | The customer [whose|who|which] card was lost has rung. | The card belongs to the customer.
      any | Days are busy, [whereas|unless|despite] nights are quiet. | The two clauses contrast.
      any | We cannot start [unless|whereas|despite] you sign. | Signing is the condition.
      business | We met online, [since|unless|despite] no room was free. | The second clause gives the reason.
      digital | The update, [which|who|whose] came today, fixed the fault. | An update is a thing.
    prompt: Choose the word that links the clauses.
    text: $line
    explanation: $why
    hints:
      - Find the part that makes sense alone.
      - Ask what the other part adds.
      - Try each choice in the gap.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Choose the linking word.
    text: I thanked the man [who|which|where] found my keys.
    explanation: Use "who" for a person.
    hints:
      - Find the part that makes sense alone.
      - Ask what the other part adds.
      - Is it about a person, a thing, a place or a reason?
  - id: s2
    type: match
    difficulty: 2
    prompt: Match each start to its ending.
    pairs:
      - I met a woman whose: son works here.
      - We found a shop where: keys are cut.
      - Do not sign unless: you agree.
    explanation: '"Whose" shows belonging, "where" a place and "unless" a condition.'
    hints:
      - Find the part that makes sense alone.
      - Ask what the other part adds.
      - Is it about a person, a thing, a place or a reason?
  - id: s3
    type: tap
    difficulty: 2
    prompt: Which of these has no main clause?
    text: '[Although you replied quickly.] My question has not been answered. I have attached it. Please look at it again this week.'
    explanation: The "although" clause cannot stand alone.
    hints:
      - Find the main clause.
      - Count the joining words.
      - Check who is doing each action.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: 'Complete the sentence: "After checking the tyres, ..."'
    options:
      - Mia drove off.
      - the van drove off down the road.: wrong-doer
      - and the oil.: fragment
    explanation: Mia did the checking, so she comes after the comma.
    hints:
      - Find the main clause.
      - Count the joining words.
      - Check who is doing each action.

label: Build longer sentences and paragraphs
summary: Join ideas with words such as because and although, and group sentences into paragraphs.
requires: [sentences, commas]
related: [formats, grammar]
builds: [write-clearly]
glossary:
  - word: conjunction
    meaning: A joining word, such as and, because or although.
  - word: complex sentence
    meaning: A sentence with a main part, and another part that cannot stand alone.
  - word: paragraph
    meaning: A group of sentences about one topic.
  - word: topic sentence
    meaning: The sentence that says what a paragraph is about.
  - word: TiPToP
    meaning: 'A way to remember when to start a new paragraph: a new Time, Place, Topic or Person.'
  - word: clause
    meaning: A group of words with a subject and a verb.
misconceptions:
  - id: fragment
    name: Leaving half of a sentence alone
    repair: A part that starts with because, if or although cannot stand alone. Join it to a main part.
  - id: wrong-link
    name: Using any joining word
    repair: Each joining word has its own meaning. Decide first whether you need a reason, a time, a condition or a contrast.
  - id: by-length
    name: Starting a paragraph when it looks long
    repair: Start a new paragraph when the topic, time or place changes.
lessons:
  - id: joining
    title: Join your ideas
    askedAs: because, and then, linking words, longer sentences
    blocks:
      - type: explanation
        heading: Show how two ideas connect
        text: |-
          Short sentences are clear. But too many in a row make the reader guess how they connect.

          A joining word shows the link. **Because** gives a reason. **When** gives a time. **If** gives a condition. **Although** gives a contrast, or a surprise.

          These words make a **complex sentence**. That does not mean a hard one. It has a main part, and a part that cannot stand alone.

          Either part can come first. If the joining word starts the sentence, put a comma after that part.
        plain:
          - A joining word shows how two ideas connect.
          - Because gives a reason.
          - When gives a time.
          - If says what must be true first.
          - Although shows a surprise.
          - If the joining word comes first, put a comma between the two parts.
        anotherWay: Think of a car and a trailer. The main part is the car, and can go alone. "Because it rained" is a trailer. It goes nowhere until you hitch it to a car.
      - type: diagram
        diagram:
          kind: table
          title: I will walk to work...
          rows:
            - Joining word | The rest
            - because | it saves money.
            - if | it stays dry.
            - when | the clocks change.
            - although | it is a long way.
            - unless | it rains.
        caption: The joining word changes the meaning.
      - type: example
        heading: From a list to a sentence
        situation: 'Gita writes: "I want the job. I like helping people. I have not worked in a shop. I learn fast."'
        steps:
          - The second idea is the reason for the first. She uses "because".
          - The last two ideas contrast. She uses "although".
          - '"Although" starts its sentence, so she adds a comma.'
        result: I want the job because I like helping people. Although I have not worked in a shop, I learn fast.
      - type: task
        heading: Your turn
        instruction: Write or say two sentences about something that you want to learn. Use "because" in one and "although" in the other.
        lookFor:
          - Each sentence has two parts.
          - The words after "because" give a reason.
          - The words after "although" pull the other way.
      - type: question
        questionIds: [joining-word, q1, q2, q3]
      - type: recap
        points:
          - Choose the joining word by its meaning.
          - Every sentence needs a main part.
          - Use a comma if the joining word comes first.
  - id: paragraphs
    title: One topic, one paragraph
    askedAs: when to start a new one, how long, how many sentences, new paragraph
    blocks:
      - type: explanation
        heading: Point first, then detail
        text: |-
          A **paragraph** is a group of sentences about one topic. It gives your reader one thing to think about at a time.

          Start with a **topic sentence**, which makes the point. Add two or three sentences that give a reason, a detail or an example.

          Start a new paragraph when the **topic**, **time** or **place** changes. Leave an empty line, so that the break is easy to see.

          Words such as **First**, **Also**, **However** and **Finally** show how each paragraph follows the last.
        plain:
          - A paragraph is about one topic.
          - The first sentence makes the point.
          - The next sentences add detail.
          - Start a new paragraph for a new topic, time or place.
          - Leave an empty line between paragraphs.
        anotherWay: Think of packing to move house. Kitchen things go in one box, and the label goes on top. A paragraph is the box. Its topic sentence is the label.
      - type: diagram
        diagram:
          kind: steps
          title: Build a paragraph
          steps:
            - label: Point
              detail: The bus service is unreliable.
            - label: Detail
              detail: Last week, my bus was late three times.
            - label: Why it matters
              detail: As a result, I lost an hour of pay.
        caption: Three sentences are enough for a good paragraph.
      - type: example
        heading: Find the break
        situation: 'Will writes: "The room was excellent. It was clean and quiet. The food was poor. My toast was burnt."'
        steps:
          - The first two sentences are about the room.
          - The next two are about the food. That is a new topic.
          - He starts a new paragraph, and adds "However" to show the change.
        result: 'His second paragraph begins: "However, the food was poor."'
      - type: task
        heading: Your turn
        instruction: Write three sentences about a place that you like. Make a point, add a detail and say why it matters.
        lookFor:
          - The first sentence names the place and your view.
          - All three sentences are about that one topic.
      - type: question
        questionIds: [q4, q5, q6, q7]
      - type: recap
        points:
          - Keep to one topic in each paragraph.
          - Make the point, and then add detail.
          - Leave an empty line between paragraphs.
questions:
  - id: q1
    type: sort
    difficulty: 2
    prompt: Is each one a whole sentence?
    groups:
      Whole sentence:
        - I left because it was late.
        - If it breaks, ring us.
      Only half:
        - Because it was late.
        - Although I tried hard.
    misconception: fragment
    explanation: The halves have no main part. They leave the reader waiting.
    hints:
      - Find the two ideas.
      - Ask how they connect.
      - Does it leave you waiting for more?
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each start to its ending.
    pairs:
      - Although the flat is small,: it feels roomy.
      - If you lose your key,: we can cut another.
      - Because the road was shut,: we went another way.
    explanation: '"Although" leads to a contrast, "if" to a result and "because" to an effect.'
    hints:
      - Find the two ideas.
      - Ask how they connect.
      - Read the whole sentence back, and check that it makes sense.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: Which joins these ideas correctly? "The food was good. The service was slow."
    options:
      - Because the food was very good, the service was slow.: wrong-link
      - The food was good. Although the service was slow.: fragment
      - Although the food was good, the service was slow.
    explanation: The ideas contrast, and both parts must be in one sentence.
    hints:
      - Find the two ideas.
      - Ask how they connect.
      - One idea is good, and one is bad.
  - id: quiz1
    type: gaps
    difficulty: 1
    pool: quiz
    prompt: Choose the best joining word.
    text: I took a coat [because|although|unless] it was cold.
    explanation: The cold is the reason.
    hints:
      - Find the two ideas.
      - Ask how they connect.
      - Read the whole sentence back, and check that it makes sense.
  - id: quiz2
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Which one is only half of a sentence?
    text: I am writing about my order. I paid for it last week. Please look into it. [Because it has not come.]
    explanation: '"Because it has not come" needs to be joined to a main part.'
    hints:
      - Find the two ideas.
      - Ask how they connect.
      - Read the whole sentence back, and check that it makes sense.
  - id: quiz3
    type: gaps
    difficulty: 3
    pool: quiz
    prompt: Complete the email.
    text: '[Although|Because|Unless] the bill was paid on time, you sent a reminder. There is no need to reply [unless|because|although] you cannot find the payment.'
    explanation: A reminder after paying is a surprise. "Unless" means "except if".
    hints:
      - Find the two ideas.
      - Ask how they connect.
      - Read the whole sentence back, and check that it makes sense.
  - id: q4
    type: tap
    difficulty: 1
    prompt: Which sentence does not belong in this paragraph?
    text: Our park is great for children. [My car needs a new tyre.] The park has new swings and a sandpit. There is also a paddling pool.
    explanation: The others are all about the park.
    hints:
      - Say what each sentence is about, in a word or two.
      - Look for the sentence that makes a general point.
      - Check which sentences belong with it.
  - id: q5
    type: order
    difficulty: 2
    prompt: Put these sentences in order, to make a paragraph.
    items:
      - I am good with customers.
      - For example, I once calmed a man whose order was lost.
      - He later wrote to thank me.
    explanation: The point comes first, then the example, and then what came of it.
    hints:
      - Say what each sentence is about, in a word or two.
      - Look for the sentence that makes a general point.
      - '"He" must come after the man is mentioned.'
  - id: q6
    type: tap
    difficulty: 2
    prompt: Which sentence should start a new paragraph?
    text: The pay in this job is fair. It rises every April. Overtime is paid at double time. [The journey is more of a problem.] It takes two buses.
    misconception: by-length
    explanation: The topic changes from pay to travel.
    hints:
      - Say what each sentence is about, in a word or two.
      - Look for the sentence that makes a general point.
      - Find where the topic changes.
  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: Which topic sentence fits? "... The lock is broken. Two windows are cracked, and the roof lets in rain."
    options:
      - The shed needs several repairs.
      - The shed has a broken lock on its door.: That is one detail. It does not cover the windows or the roof.
      - Sheds are useful.: The details are about damage.
    explanation: It covers all three details.
    hints:
      - Say what each sentence is about, in a word or two.
      - Look for the sentence that makes a general point.
      - It must cover every detail.
  - id: quiz4
    type: sort
    difficulty: 1
    pool: quiz
    prompt: You are planning two paragraphs about a café. Sort the notes.
    groups:
      The food:
        - fresh bread
        - tasty soup
      The staff:
        - friendly waiter
        - helpful manager
    explanation: Each paragraph keeps to one topic.
    hints:
      - Say what each sentence is about, in a word or two.
      - Look for the sentence that makes a general point.
      - Check which sentences belong with it.
  - id: quiz5
    type: order
    difficulty: 2
    pool: quiz
    prompt: Put this paragraph in order.
    items:
      - The car park is badly lit.
      - For example, three lamps by the gate are broken.
      - Because of this, staff feel unsafe there.
    explanation: It goes from point to detail, and then to why it matters.
    hints:
      - Say what each sentence is about, in a word or two.
      - Look for the sentence that makes a general point.
      - Check which sentences belong with it.
  - id: quiz6
    type: tap
    difficulty: 3
    pool: quiz
    prompt: Where should the second paragraph begin?
    text: My first day was hard. I got lost and forgot every name. [A year later, things are very different.] I know every corridor. I now train new staff.
    explanation: The time changes, so a new paragraph starts.
    hints:
      - Say what each sentence is about, in a word or two.
      - Look for the sentence that makes a general point.
      - Check which sentences belong with it.
templates:
  - id: joining-word
    type: gaps
    difficulty: 1
    pool: practice
    rows: |
      line | why
      I was late [because|although|unless] the bus broke down. | The second part gives the reason.
      She came to work [although|because|unless] she felt tired. | Coming in when tired is a contrast.
      You cannot come in [unless|because|so] you have a pass. | "Unless" means "except if".
      Ring me [if|although|until] you need any help. | Needing help is the condition.
      Stir the sauce [until|although|unless] it is thick, and then serve it. | "Until" shows when to stop.
      We stopped work [because|although|unless] it was too dark to see. | The dark is the reason.
      The room was cold [although|because] the heating was on. | A cold room with heating is a surprise.
      Lock the door [when|although|so] you leave. | It gives the time.
    prompt: Choose the joining word.
    text: $line
    misconception: wrong-link
    explanation: $why
    hints:
      - Find the two ideas.
      - Ask how they connect.
      - Read the whole sentence back, and check that it makes sense.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each joining word to its job.
    pairs:
      - because: Gives a reason
      - when: Gives a time
      - although: Shows a contrast
    explanation: Each joining word shows a different link.
    hints:
      - Find the two ideas.
      - Ask how they connect.
      - Read the whole sentence back, and check that it makes sense.
  - id: s2
    type: chooseSeveral
    difficulty: 3
    prompt: Which two are whole sentences?
    options:
      - Unless you tell me first.: fragment
      - When it rains, the roof leaks.
      - When the last customer has left.: fragment
      - I will go if you do.
    explanation: Each has a main part that makes sense alone.
    hints:
      - Find the two ideas.
      - Ask how they connect.
      - Read the whole sentence back, and check that it makes sense.
  - id: s3
    type: tap
    difficulty: 2
    prompt: Which sentence is off the topic?
    text: Swimming is good exercise. It works every part of your body. [The library shuts at five.] It is also gentle on your joints.
    explanation: The others are about swimming.
    hints:
      - Say what each sentence is about, in a word or two.
      - Look for the sentence that makes a general point.
      - Check which sentences belong with it.
  - id: s4
    type: chooseOne
    difficulty: 2
    prompt: When should you start a new paragraph?
    options:
      - After every five lines of writing: by-length
      - When the topic changes
      - After each sentence: A paragraph groups sentences together.
    explanation: A paragraph holds one topic.
    hints:
      - Say what each sentence is about, in a word or two.
      - Look for the sentence that makes a general point.
      - Check which sentences belong with it.
  - id: s5
    type: gaps
    difficulty: 1
    prompt: Choose the joining words.
    text: I was late [because|but|or] the bus broke down. I ran, [but|because|or] I still missed the start. I felt bad, [so|or|because] I said sorry.
    explanation: '"Because" gives a reason, "but" shows a contrast and "so" gives a result.'
  - id: s6
    type: sort
    difficulty: 2
    prompt: You are writing two paragraphs about a café. Sort the sentences.
    groups:
      The food:
        - The soup is made fresh each day
        - The cakes are huge
        - There are three vegan meals
      The staff:
        - Our waiter was friendly
        - The owner knows everyone by name
    explanation: Keep to one topic in each paragraph.
  - id: s7
    type: match
    difficulty: 2
    prompt: Match each joining word to its meaning.
    pairs:
      - because: Gives a reason
      - although: Shows a contrast
      - until: Tells you when
      - or: Gives a choice
    explanation: Choose a joining word by its meaning.
  - id: s8
    type: sort
    difficulty: 3
    prompt: Sort these sentences.
    groups:
      Complete:
        - If it rains, we will stay in.
        - We left when the bell rang.
      Needs a main part:
        - Although I was tired.
        - Because the shop was shut.
        - When you get to the station.
    explanation: A part that starts with a joining word cannot stand alone.

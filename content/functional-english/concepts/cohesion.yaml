label: Link ideas across a text
summary: Use paragraphs, linking words and clear references to guide a reader through your writing.
requires: [functional-english-1/paragraphs]
related: [complex-sentences, documents]
builds: [write-clearly, write-reports]
glossary:
  - word: cohesion
    meaning: The way that the parts of a text hold together.
  - word: organisational marker
    meaning: A word, phrase or heading that shows where a text is going.
  - word: pronoun
    meaning: A word that stands for a noun, such as she, it or they.
  - word: topic sentence
    meaning: The sentence that gives a paragraph's point.
  - word: PEE, or PEEL
    meaning: 'A way to remember the parts of a paragraph: Point, Evidence, Explain. The L is Link.'
  - word: discourse marker
    meaning: A word or phrase that guides the reader, such as "firstly" or "however".
misconceptions:
  - id: any-marker
    name: Choosing a linking word for its sound
    repair: Each linking word has a meaning. Work out how the two ideas connect before you choose.
  - id: unclear-pronoun
    name: Using a pronoun that could mean two things
    repair: You know what you mean, but the reader cannot tell. Name the person or thing.
lessons:
  - id: markers
    title: Signpost your ideas
    askedAs: linking words, however, flow, keep saying and, start a sentence
    blocks:
      - type: explanation
        heading: Tell the reader what kind of idea is next
        text: |-
          **Cohesion** means that a text holds together. The quickest way to get it is with linking words, also called **organisational markers**.

          Each has a meaning. **Furthermore** adds. **However** turns to the other side. **Therefore** gives a result. **For instance** brings in an example.

          Work out the link first, and then choose the word. The wrong one sends your reader the wrong way.

          At the start of a sentence, put a comma after it. One or two in a paragraph are enough.
        plain:
          - Linking words show how ideas connect.
          - Furthermore adds a point.
          - However shows a contrast.
          - Therefore shows a result.
          - For instance gives an example.
          - Put a comma after the linking word.
        anotherWay: Linking words are a car's indicators. They tell the person behind which way you are about to go. Signalling left and turning right is worse than no signal.
      - type: diagram
        diagram:
          kind: table
          title: Linking words
          rows:
            - Job | Words
            - Order | Firstly, Finally
            - Add | In addition, Furthermore
            - Contrast | However, Nevertheless
            - Result | Therefore, As a result
            - Example | For example, For instance
            - Sum up | Overall, In conclusion
        caption: Learn two for each job, so that you can vary them.
      - type: example
        heading: Add the signposts
        situation: 'Lia writes: "The printer is cheap. Its ink is costly. We should not buy it."'
        steps:
          - The second idea goes against the first. That is a contrast.
          - The third idea follows from the second. That is a result.
          - She picks one marker for each job.
        result: The printer is cheap. However, its ink is costly. Therefore, we should not buy it.
      - type: question
        questionIds: [q1, choose-marker, q2, q3]
      - type: recap
        points:
          - Work out the link first.
          - Choose a marker with that meaning.
          - Put a comma after it.
  - id: threads
    title: Keep the thread
    askedAs: new paragraph, jump around, repeat myself
    blocks:
      - type: explanation
        heading: Point back clearly
        text: |-
          A **pronoun**, such as it, she or they, points back to something. It saves repeating a name. But it must point to only one thing. If it could mean two, use the name.

          "This" is clearer with a noun after it: "this **delay**" or "this **idea**".

          Link your paragraphs in the same way. Start each with a **topic sentence** that looks back and then moves on: "As well as saving money, the plan would save time."

          Keep one topic in each paragraph.
        plain:
          - A pronoun stands for a person or thing that you have named.
          - If it could mean two things, use the name.
          - Put a noun after "this".
          - Start each paragraph with its main point.
          - Link that point to the paragraph before.
        anotherWay: Think of a chain. Each link passes through the one before. If a sentence has nothing that hooks on to the last, the reader drops the chain.
      - type: diagram
        diagram:
          kind: steps
          title: A thread through four paragraphs
          steps:
            - label: Opening
              detail: I am writing about the cuts to our bus service.
            - label: First point
              detail: These cuts will hit workers hardest.
            - label: Second point
              detail: Workers are not the only ones who will suffer.
            - label: Ending
              detail: For all these reasons, please think again.
        caption: You could follow this letter from its topic sentences alone.
      - type: example
        heading: Who does "she" mean?
        situation: 'A handover note says: "Ann spoke to Mrs Roy, and she was upset."'
        steps:
          - '"She" could be Ann or Mrs Roy.'
          - The next shift needs to know which.
          - The writer changes the sentence so that it can mean only one.
        result: Mrs Roy was upset, so Ann spoke to her.
      - type: task
        heading: Your turn
        instruction: You have written a paragraph about the cost of a gym. The next is about its opening hours. Write a topic sentence that links them.
        lookFor:
          - It looks back to the cost.
          - It names the new topic, which is the hours.
      - type: question
        questionIds: [q4, q5, q6, q7]
      - type: recap
        points:
          - Each pronoun must point to one thing.
          - Put a noun after "this".
          - Link each paragraph to the last.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each marker to its job.
    pairs:
      - Furthermore: Adds a point
      - Nevertheless: Shows a contrast
      - As a result: Shows an effect
      - In conclusion: Sums up
    explanation: Each marker tells the reader what kind of idea is next.
    hints:
      - Start with the one that you know best.
      - Put each in a sentence.
      - Ask what would come after it.
  - id: q2
    type: order
    difficulty: 2
    prompt: Use the markers to put this in order.
    items:
      - There are two reasons to move.
      - Firstly, the rent is rising.
      - In addition, we need more space.
      - Overall, a move makes sense.
    explanation: The markers open, add and sum up.
    hints:
      - Find the sentence that introduces the subject.
      - Look at the first word of each other sentence.
      - The summing up comes last.
  - id: q3
    type: tap
    difficulty: 3
    prompt: Which sentence starts with the wrong marker?
    text: The hall is ideal. Firstly, it is only a short walk from the railway station. [However, it is easy to reach by bus too.] Finally, it is cheap.
    misconception: any-marker
    explanation: The bus is another good point, so it needs "In addition".
    hints:
      - Read the ideas on each side.
      - Does the second add, contrast, follow or give an example?
      - Choose the words with that job.
  - id: quiz1
    type: sort
    difficulty: 1
    pool: quiz
    prompt: What job does each marker do?
    groups:
      Adds:
        - Furthermore
        - In addition
      Gives a result:
        - Therefore
        - As a result
    explanation: Adding gives another point. A result follows from the last one.
    hints:
      - Read the ideas on each side.
      - Does the second add, contrast, follow or give an example?
      - Choose the words with that job.
  - id: quiz2
    type: gaps
    difficulty: 2
    pool: quiz
    prompt: Complete the paragraph.
    text: Cycling is cheap. [In addition|However|For example], it keeps you fit. [However|Therefore|Furthermore], it is less pleasant in winter.
    explanation: The second point adds. The third contrasts.
    hints:
      - Read the ideas on each side.
      - Does the second add, contrast, follow or give an example?
      - Choose the words with that job.
  - id: quiz3
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: '"The trial was costly. Nevertheless, ..." Which ending fits?'
    options:
      - it used up a great deal of money.: any-marker
      - it was worth doing.
      - we lost money on it too.: any-marker
    explanation: '"Nevertheless" leads to something that goes against the first idea.'
    hints:
      - Read the ideas on each side.
      - Does the second add, contrast, follow or give an example?
      - Choose the words with that job.
  - id: q4
    type: gaps
    difficulty: 1
    prompt: Choose the noun that sums up the first sentence.
    text: My order came nine days late. This [delay|damage|price] cost me a customer.
    explanation: Coming late is a delay.
    hints:
      - Find the word that points back.
      - Ask what it points to.
      - Check that a stranger could tell.
  - id: q5
    type: chooseOne
    difficulty: 2
    prompt: Which sentence can mean only one thing?
    options:
      - If a jug hits a cup, it breaks.: unclear-pronoun
      - Al told Bo that he had won.: unclear-pronoun
      - The jug broke when I dropped it.
    explanation: There is only one thing that "it" can be.
    hints:
      - Find the word that points back.
      - Ask what it points to.
      - Check that a stranger could tell.
  - id: q6
    type: order
    difficulty: 2
    prompt: Follow the thread. Put these in order.
    items:
      - Our team has a new rota.
      - It gives everyone one long weekend a month.
      - These breaks have made us less tired.
      - That extra energy shows in our work.
    explanation: Each sentence points back to the one before.
    hints:
      - Find the word that points back.
      - Ask what it points to.
      - Check that a stranger could tell.
  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: One paragraph was about a hotel's dirty room. The next is about rude staff. Which topic sentence links them best?
    options:
      - Sadly, the service was no better than the room.
      - There was also a thick layer of dust under both beds.: That belongs in the paragraph about the room.
      - They were bad too.: unclear-pronoun
    explanation: It looks back to the room, and names the new topic.
    hints:
      - Find the word that points back.
      - Ask what it points to.
      - It should mention both topics.
  - id: quiz4
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Which word does "They" point back to?
    text: The [boxes] are in the van. They need to be unloaded.
    explanation: '"They" means more than one, so it is the boxes.'
    hints:
      - Find the word that points back.
      - Ask what it points to.
      - Check that a stranger could tell.
  - id: quiz5
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Which word is unclear, because it could mean two people?
    text: Sara met Joy after [she] finished work.
    explanation: '"She" could be Sara or Joy.'
    hints:
      - Find the word that points back.
      - Ask what it points to.
      - Check that a stranger could tell.
  - id: quiz6
    type: order
    difficulty: 3
    pool: quiz
    prompt: Put these topic sentences in order.
    items:
      - I wish to propose a staff garden.
      - The first benefit of this scheme is better health.
      - Besides being healthier, staff would mix more.
      - Given these gains, I hope that you will agree.
    explanation: Each one looks back to the one before.
    hints:
      - Find the word that points back.
      - Ask what it points to.
      - Check that a stranger could tell.
templates:
  - id: choose-marker
    type: gaps
    difficulty: 2
    pool: practice
    rows: |
      work | line | why
      care | Two carers are ill. [Therefore|However|For instance], visits may be late. | Late visits are the result.
      construction | The walls are finished. [However|Therefore|For instance], the roof is not. | The two ideas contrast.
      food | Some dishes sell badly. [For instance|However|Nevertheless], we sold only one trifle. | The trifle is an example.
      business | The new office is cheaper. [Furthermore|As a result|For instance], it is bigger and brighter. | It adds another good point.
      digital | The network failed. [As a result|Nevertheless|In contrast], nobody could log in. | This is what the failure caused.
      sport | It rained hard. [Nevertheless|Therefore|For instance], the match went ahead. | It happened in spite of the rain.
      retail | Sales rose in the shop. [In contrast|For instance|Similarly], they fell online. | A rise and a fall are opposites.
      any | The bus is slow. [In addition|As a result|For instance], it is expensive. | It adds another bad point.
    prompt: Choose the marker that fits.
    text: $line
    explanation: $why
    hints:
      - Read the ideas on each side.
      - Say the link in your own words, such as "and", "but" or "so".
      - Choose the marker that means the same.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Choose the marker.
    text: The lift is broken. [Therefore|However|For example], please use the stairs.
    explanation: Using the stairs is the result.
    hints:
      - Read the ideas on each side.
      - Does the second add, contrast, follow or give an example?
      - Choose the words with that job.
  - id: s2
    type: match
    difficulty: 3
    prompt: '"The course is hard." Match each marker to what could follow it.'
    pairs:
      - For instance,: one test lasts three hours.
      - Nevertheless,: most people enjoy it.
      - As a result,: some people give up.
    explanation: They lead to an example, a contrast and a result.
    hints:
      - Read the ideas on each side.
      - Does the second add, contrast, follow or give an example?
      - Choose the words with that job.
  - id: s3
    type: gaps
    difficulty: 2
    prompt: Choose the words that point back.
    text: Jo suggested sharing lifts. [This idea|These ideas|This complaint] would save us money.
    explanation: There is one suggestion, so "this idea" fits.
    hints:
      - Find the word that points back.
      - Ask what it points to.
      - Check that a stranger could tell.
  - id: s4
    type: order
    difficulty: 2
    prompt: Put these sentences in a clear order.
    items:
      - I bought a lamp from you.
      - It gave off smoke.
      - This fault could have caused a fire.
    explanation: '"It" is the lamp. "This fault" is the smoke.'
    hints:
      - Find the word that points back.
      - Ask what it points to.
      - Check that a stranger could tell.
  - id: s5
    type: match
    difficulty: 1
    prompt: Match each marker to the link that it makes.
    pairs:
      - Furthermore: Adds a point
      - Nevertheless: Shows a contrast
      - Consequently: Gives a result
      - For instance: Gives an example
    explanation: Work out the link first. Then choose a marker with that meaning.
  - id: s6
    type: gaps
    difficulty: 3
    prompt: Complete the report.
    text: The freezer failed overnight. [As a result|However|For example], we threw the stock away. This [loss|success|visit] cost us £300. [However|Therefore|Similarly], our insurer has agreed to pay it all back.
    explanation: The first link is a result, and the last is a contrast. A noun after "this" shows what you mean.

label: Craft sentences and dialogue
summary: Vary sentences, paragraphs and punctuation on purpose, and set out speech correctly.
requires: [sentence-effects, functional-english/punctuation-range, functional-english/complex-sentences]
related: [narrative, description, rhetoric]
builds: [write-clearly, edit-text]
glossary:
  - word: opener
    meaning: The first word or phrase of a sentence.
  - word: comma splice
    meaning: The mistake of joining two full sentences with only a comma.
  - word: dialogue
    meaning: The words that characters speak.
  - word: speech tag
    meaning: The words that say who spoke, such as "she said".
misconceptions:
  - id: splice
    name: Joining sentences with a comma
    repair: Each half could stand alone, so a comma is too weak. Use a full stop, a semicolon or a joining word.
  - id: overuse
    name: Using an effect too often
    repair: An effect works because it is different from what is round it. Save it for one moment.
  - id: outside
    name: Leaving punctuation outside the speech marks
    repair: In dialogue, the comma, full stop or question mark goes before the closing speech mark.
lessons:
  - id: vary
    title: Vary it on purpose
    askedAs: sentence starters, fancy words, vocabulary
    blocks:
      - type: explanation
        heading: Use the tools that you have studied
        text: |-
          You have seen how writers use sentences. Now do it yourself. Sentences, vocabulary, spelling and punctuation earn a fifth of the whole GCSE.

          **Change the opener.** If every sentence starts with "I" or "The", begin some with where, when or how.

          **Change the length.** Build up with a long sentence. Then stop with a short one. Once in a piece, a short sentence can be a whole paragraph.

          **Save the key word for last.** A colon makes the reader wait for it: *Only one thing was missing: the baby.*

          Stay in control. Two full sentences cannot be joined by a comma alone. That is a **comma splice**, and it is one of the commonest errors in exams.
        plain:
          - Start your sentences in different ways.
          - Put a short sentence after a long one.
          - Put the most important word at the end.
          - Use each effect only now and then.
          - Do not join two sentences with only a comma.
        anotherWay: A drummer who hits every beat the same sends you to sleep. One who crashes the cymbal on every beat gives you a headache. Keep a steady rhythm, and break it when it matters.
      - type: diagram
        diagram:
          kind: table
          title: Four ways to open a sentence
          rows:
            - Start with | Example
            - Where | Behind the shed, something moved.
            - When | By midnight, we had given up.
            - How | Carefully, she lifted the lid.
            - An -ing word | Shivering, he tried the key.
        caption: Put a comma after the opener.
      - type: example
        heading: Redraft three flat sentences
        situation: 'Kyle has written: *I went down the corridor. I tried every door. I found that the last one was open.*'
        steps:
          - 'He changes the opener: Holding my breath, I...'
          - 'He joins the first two, so that the search feels long: Holding my breath, I crept down the corridor, trying door after door.'
          - 'He makes the discovery short, with the key word last: The last one opened.'
        result: The facts are the same. Now the sentences make the reader wait, and then stop.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Vary openers and lengths for a reason.
          - Put the key word last.
          - Check for comma splices.
  - id: dialogue
    title: Write dialogue
    askedAs: speech marks, people talking, said, speech in a story
    blocks:
      - type: explanation
        heading: A little speech, set out well
        text: |-
          A few lines of **dialogue** bring people to life. Pages of it become a script. Cut the greetings, and keep lines that show character or cause trouble.

          There are four rules.

          - Put speech marks round the **spoken words** only.
          - Start the speech with a **capital** letter.
          - Put a comma, full stop, question mark or exclamation mark **before** the closing speech mark.
          - Start a **new line** for each new speaker.

          The **speech tag** says who spoke. After speech, it has a small letter: *"Wait," she said.*

          "Said" is fine. To show a feeling, add an action: *"Lovely," he said, pushing the plate away.*
        plain:
          - Use only a few lines of speech.
          - Put speech marks round the spoken words.
          - Start speech with a capital letter.
          - Put the punctuation before the closing speech mark.
          - Start a new line when a new person speaks.
        anotherWay: Think of a speech bubble in a comic. The speech marks are the edges of the bubble. Everything that belongs to the speech goes inside, including its question mark. "She said" stays outside.
      - type: diagram
        diagram:
          kind: table
          title: Three patterns to copy
          rows:
            - Pattern | Example
            - Tag after | "It is late," said Jo.
            - Tag before | Jo said, "It is late."
            - Question | "Is it late?" she asked.
        caption: Look at the mark just before each closing speech mark.
      - type: example
        heading: Make it correct, then make it count
        situation: 'Tanya has written: *are you coming home asked Mum maybe I said sadly*'
        steps:
          - 'She marks the first speech: "Are you coming home?" asked Mum.'
          - 'She starts a new line for the reply: "Maybe," I said sadly.'
          - 'She swaps "sadly" for an action: "Maybe," I said, and zipped up the bag.'
        result: The speech is easy to follow, and the action hints that the real answer is no.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Keep dialogue short and revealing.
          - Punctuation goes inside the speech marks.
          - New speaker, new line.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each sentence to its kind of opener.
    pairs:
      - Under the bridge, a fire glowed.: Where
      - At dawn, the noise stopped.: When
      - Gently, he closed the book.: How
      - Laughing, they ran for cover.: An -ing word
    explanation: Each opener comes before the main part, and is followed by a comma.
    hints:
      - Say it in your head.
      - Notice how each sentence begins and ends.
      - Look only at the words before the comma.
  - id: q2
    type: tap
    difficulty: 2
    prompt: Tap the comma splice.
    text: When the music stopped, nobody moved. [The lights came on, we all blinked.] Slowly, the hall began to empty. I found my coat, but not my friends.
    misconception: splice
    explanation: '"The lights came on" and "we all blinked" are both full sentences. They need a full stop, a semicolon or "and".'
    hints:
      - Say it in your head.
      - Notice how each sentence begins and ends.
      - Look for a comma with a whole sentence on each side, and no joining word.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: You want to shock the reader with what is in the drawer. Which version does it best, and is correct?
    options:
      - Socks! More socks! A gun! Wow!: overuse
      - 'Under the socks lay something cold and heavy: a gun.'
      - A gun lay in the drawer, under some socks and other things.: The surprise comes first, and the sentence then fades.
      - I moved the socks, there was a gun.: splice
    explanation: The colon holds the reader back, and the key word comes last.
    hints:
      - Say it in your head.
      - Notice how each sentence begins and ends.
      - Where in a sentence does a word have most force?
  - id: q4
    type: order
    difficulty: 3
    prompt: Order these so that the tension builds, and then stops on a shock.
    items:
      - At first, the ice only creaked.
      - Then, as I edged further out, a thin white line ran from my boot towards the bank, branching as it went.
      - It broke.
    explanation: A quiet start leads to a long, stretching sentence. The shortest gives the shock.
    hints:
      - Say it in your head.
      - Notice how each sentence begins and ends.
      - Use the time words. Save the shortest for the biggest moment.
  - id: q5
    type: tap
    difficulty: 1
    prompt: Tap the three words that belong inside speech marks.
    text: '[Please] [sit] [down], said the nurse, pointing to a chair.'
    explanation: 'Only the spoken words go inside, with their comma: "Please sit down," said the nurse.'
    hints:
      - Find the exact words that are spoken.
      - Imagine them in a speech bubble.
      - Which words would you hear if you were in the room?
  - id: q6
    type: correct
    difficulty: 2
    prompt: Correct the two mistakes with capital letters.
    text: '"[where>Where] have you been?" [She>she] asked.'
    explanation: Speech starts with a capital. The tag carries on the same sentence, so it has a small letter.
    hints:
      - Find the exact words that are spoken.
      - Imagine them in a speech bubble.
      - Look at the first word of the speech, and the first word of the tag.
  - id: q7
    type: sort
    difficulty: 2
    prompt: Which lines of dialogue earn a place in a short story?
    groups:
      Keep:
        - '"You said that you had sold it."'
        - '"I only came for my keys."'
      Cut:
        - '"Hello, how are you?"'
        - '"Fine, thanks. And you?"'
    explanation: Good dialogue hints at a problem. Small talk only uses up time.
    hints:
      - Find the exact words that are spoken.
      - Imagine them in a speech bubble.
      - Which lines make you wonder what has happened?
  - id: q8
    type: gaps
    difficulty: 3
    prompt: Complete the line. Show that Ben is hiding his anger, without naming the feeling.
    text: '"I don''t mind at [all,|all.|all;]" [he|He] said, [snapping the pencil in two|feeling angry|smiling happily].'
    explanation: The comma sits inside the marks, and the tag has a small letter. The action shows what the words hide.
    hints:
      - Find the exact words that are spoken.
      - Imagine them in a speech bubble.
      - The sentence does not end until after the tag.
  - id: quiz1
    type: correct
    difficulty: 1
    pool: quiz
    prompt: Add the missing comma after the opener.
    text: '[Trembling>Trembling,] she opened the envelope.'
    explanation: An opener such as "Trembling" is followed by a comma.
    hints:
      - Say it in your head.
      - Check where each sentence, or each speech, begins and ends.
      - Ask what effect the writer wants.
  - id: quiz2
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: A character asks a question, and a speech tag follows. Where does the question mark go?
    options:
      - At the very end, after the tag: The tag is not part of the question.
      - Between the speech and its tag, outside the marks: outside
      - Inside the speech marks
    explanation: 'The question mark belongs to the speech: "Who is there?" he called.'
    hints:
      - Say it in your head.
      - Check where each sentence, or each speech, begins and ends.
      - Ask what effect the writer wants.
  - id: quiz3
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Tap the comma splice.
    text: Although it was June, the beach was empty. We ate our chips, and the gulls watched. [It began to rain, we ran for the car.]
    explanation: Two full sentences are joined by only a comma.
    hints:
      - Say it in your head.
      - Check where each sentence, or each speech, begins and ends.
      - Ask what effect the writer wants.
  - id: quiz4
    type: correct
    difficulty: 2
    pool: quiz
    prompt: Correct the mistake with a capital letter.
    text: Dad whispered, "[keep>Keep] very still."
    explanation: Speech starts with a capital, even after a tag.
    hints:
      - Say it in your head.
      - Check where each sentence, or each speech, begins and ends.
      - Ask what effect the writer wants.
  - id: quiz5
    type: chooseSeveral
    difficulty: 2
    pool: quiz
    prompt: Which are good ways to vary your writing?
    options:
      - Commas in place of full stops, for speed: splice
      - A short sentence at the key moment
      - An exclamation mark on most lines: overuse
      - Opening some sentences with where or when
    explanation: Variety works when it is controlled and has a reason.
    hints:
      - Say it in your head.
      - Check where each sentence, or each speech, begins and ends.
      - Ask what effect the writer wants.
  - id: quiz6
    type: sort
    difficulty: 3
    pool: quiz
    prompt: Is each sentence correctly joined?
    groups:
      Correct:
        - The tide turned; we were too late.
        - As the tide turned, we ran.
        - 'We had one hope: the rope.'
      Comma splice:
        - The tide turned, we were too late.
        - We ran, however it was too late.
    explanation: A semicolon can join two sentences. A comma cannot, even with "however".
    hints:
      - Say it in your head.
      - Check where each sentence, or each speech, begins and ends.
      - Ask what effect the writer wants.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: When do you start a new line in dialogue?
    options:
      - When a different person speaks
      - Only after a question: Any new speaker needs one.
      - After every five words: Length does not decide it.
    explanation: New speaker, new line.
    hints:
      - Say it in your head.
      - Check where each sentence, or each speech, begins and ends.
      - Ask what effect the writer wants.
  - id: s2
    type: tap
    difficulty: 2
    prompt: Tap the comma splice.
    text: '[The path was steep, my legs ached.] After an hour, we reached the trees. The wind grew stronger, but we kept going. At the top, we rested.'
    explanation: Each half is a full sentence.
    hints:
      - Say it in your head.
      - Check where each sentence, or each speech, begins and ends.
      - Ask what effect the writer wants.
  - id: s3
    type: correct
    difficulty: 2
    prompt: Correct the mistake with a capital letter.
    text: '"It is yours," [He>he] said.'
    explanation: The tag continues the sentence.
    hints:
      - Say it in your head.
      - Check where each sentence, or each speech, begins and ends.
      - Ask what effect the writer wants.
  - id: s4
    type: gaps
    difficulty: 3
    prompt: Complete the sentence, so that the reader waits for the last words.
    text: Only one thing had survived the [fire:|fire;|fire?] her [violin.|violin,|violin:]
    explanation: A colon introduces the thing that was promised. A semicolon would need a full sentence after it.
    hints:
      - Say it in your head.
      - Check where each sentence, or each speech, begins and ends.
      - Ask what effect the writer wants.
  - id: s5
    type: sort
    difficulty: 2
    prompt: Sort these sentences.
    groups:
      Correct:
        - The door opened. Nobody came in.
        - When the door opened, nobody came in.
        - The lamp flickered, and then it died.
      A comma splice:
        - The door opened, nobody came in.
        - She ran, the bus had gone.
    explanation: A comma alone cannot join two sentences.
  - id: s6
    type: match
    difficulty: 3
    prompt: Match each aim to a way of writing.
    pairs:
      - To give a sudden shock: Use a very short sentence
      - To stress one word: Put it last
      - To show that someone else speaks: Start a new line
      - To build a slow, crowded scene: Use a long sentence with a list
    explanation: Vary your sentences for a reason.

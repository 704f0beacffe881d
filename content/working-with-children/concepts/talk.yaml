label: Build talk, early reading and number
summary: Use conversation, stories, rhymes and daily routines to build language, early literacy and maths.
builds: [teach-reading, teach-number, adapt-communication]
requires: [development]
related: [play, inclusion]
glossary:
  - word: Recast
    meaning: To say a child's words back in the right form, without telling them that they were wrong.
  - word: Expand
    meaning: To repeat a child's words and add one or two more.
  - word: Home language
    meaning: The language that a child's family speaks.
  - word: Mark making
    meaning: Scribbles, lines and shapes that lead to writing.
  - word: Phonics
    meaning: Learning to read by linking letters with sounds.
misconceptions:
  - id: correct-them
    name: Make the child say it properly
    repair: Correcting puts children off talking. Say it back the right way, and carry on.
  - id: quiz-them
    name: More questions mean more talk
    repair: A stream of questions feels like a test. Comment, and then wait.
  - id: english-only
    name: Two languages confuse a child
    repair: Children can learn two languages well. A strong home language helps their English.
  - id: chant-counts
    name: Saying the numbers means they can count
    repair: Counting means giving one number to each thing, and knowing that the last number says how many.
lessons:
  - id: conversation
    title: Everyday talk
    askedAs: says it wrong, correct them, not talking, two languages
    blocks:
      - type: explanation
        heading: Take turns, and add a word
        text: |-
          Language grows through **back-and-forth** talk. With a baby, copy a sound and wait for the reply. A screen cannot do this.

          Get face to face, and talk about what the child is looking at.

          **Comment more than you question.** Then **wait** for up to 10 seconds. Young children need time to find words.

          **Expand** what they say. If the child says “Bus”, you say, “A big bus.”

          **Recast** mistakes. If the child says “I runned”, you say, “Yes, you ran!” Do not make them repeat it.

          Two languages do not confuse a child. Encourage families to use their **home language**. A child who is new to English may listen silently for some months. Use gestures and pictures.
        plain:
          - Language grows through back-and-forth talk. With a baby, copy a sound and wait for the reply. A screen cannot do this.
          - Get face to face, and talk about what the child is looking at.
          - Comment more than you question. Then wait for up to 10 seconds. Young children need time to find words.
          - Expand what they say. If the child says “Bus”, you say, “A big bus.”
          - Recast mistakes. If the child says “I runned”, you say, “Yes, you ran!” Do not make them repeat it.
          - Two languages do not confuse a child. Encourage families to use their home language. A child who is new to English may listen silently for some months. Use gestures and pictures.
        anotherWay: Talk is like a game of catch. You throw gently, and wait for the ball to come back. Ten questions in a row is like throwing ten balls at once. The child stops playing.
      - type: diagram
        diagram:
          kind: table
          title: Say it back
          rows:
            - Child says | You say
            - Dog | A wet dog
            - More milk | You want more milk
            - I falled | Oh, you fell
            - A tat! | Yes, a cat!
        caption: The child hears the next step, and still feels understood.
      - type: example
        heading: At the sand tray
        situation: Lia asks Sam, aged 2, “What is that? What colour is it? How many?” He says nothing.
        steps:
          - She stops asking, and digs beside him.
          - She says, “Dig, dig. A deep hole.” She waits.
          - Sam says, “Hole.”
          - She says, “Yes, Sam's hole!” He says, “Big hole.”
        result: Comments and silence got more talk than questions did.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Comment, and then wait.
          - Repeat their words and add a little.
          - Value the home language.
  - id: books-and-number
    title: Stories, sounds and counting
    askedAs: reading, books, rhymes, numbers, reading to them, reading to children
    blocks:
      - type: explanation
        heading: Before reading and sums
        text: |-
          Share **books** every day. Talk about the pictures, and pause for children to join in. Hearing the same story again helps new words to stick.

          **Rhymes and songs** teach children to hear the sounds in words. They need this before they link sounds to letters.

          Writing starts as **mark making**. Offer chalk, paint and sticks in sand. Ask what their marks say.

          Saying “one, two, three” is not yet counting. A child must give **one number to each thing**, and know that the **last number says how many**.

          Touch or move each thing as you count. Then say the total: “One, two, three. Three cups.”

          Use maths words all day: more, fewer, heavy, tall, under and next. Notice shapes and patterns together.
        plain:
          - Share books every day. Talk about the pictures, and pause for children to join in. Hearing the same story again helps new words to stick.
          - Rhymes and songs teach children to hear the sounds in words. They need this before they link sounds to letters.
          - Writing starts as mark making. Offer chalk, paint and sticks in sand. Ask what their marks say.
          - Saying “one, two, three” is not yet counting. A child must give one number to each thing, and know that the last number says how many.
          - 'Touch or move each thing as you count. Then say the total: “One, two, three. Three cups.”'
          - 'Use maths words all day: more, fewer, heavy, tall, under and next. Notice shapes and patterns together.'
        anotherWay: Reading and sums are like the roof of a house. Stories, rhymes, scribbles and sharing out fruit are the walls. They do not look like a roof, but the roof cannot stay up without them.
      - type: diagram
        diagram:
          kind: counters
          title: Five pieces of fruit
          frames: true
          groups:
            - count: 5
        caption: Touch each one as you count. Then say, “Five altogether.”
      - type: example
        heading: Laying the table
        situation: Ade, aged 3, can chant to ten. He counts four plates and says, “Seven!”
        steps:
          - Bel sees that his words run faster than his finger.
          - She says, “Let us put one down for each number.”
          - They count slowly as he places each plate.
          - She says, “Four. There are four plates.”
        result: Moving each plate links one word to one thing.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Share books and rhymes every day.
          - Scribbles are the start of writing.
          - Count real things, and say the total.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: A child says, “I goed to the park.” What is the best reply?
    options:
      - No. Say “went” for me: correct-them
      - Yes, you goed there: She needs to hear the right form.
      - That is wrong: correct-them
      - Oh, you went to the park!
    explanation: A recast gives the right form and keeps the talk going.
    hints:
      - Keep her talking.
      - Let her hear it right.
      - Do not point out the error.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each reply to its method.
    pairs:
      - 'Child: “Car.” You: “A fast car.”': Expanding
      - 'Child: “Two mouses.” You: “Two mice!”': Recasting
      - 'You: “You are stirring the soup.”': Commenting
    explanation: Each gives language without testing the child.
    hints:
      - One adds a word.
      - One mends a word.
      - One describes an action.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: A father asks if he should stop speaking Polish to his daughter. What do you advise?
    options:
      - Keep talking and reading in Polish
      - Use only English for now: english-only
      - Use Polish only at weekends: english-only
      - Use English television instead: A screen does not take turns.
    explanation: A rich first language supports the second.
    hints:
      - Do two languages cause harm?
      - In which can he talk best?
      - Skills carry across.
  - id: q4
    type: sort
    difficulty: 2
    prompt: Does each help a child to talk?
    groups:
      Helps:
        - Waiting for a reply
        - Getting face to face
        - Copying a baby's sounds
      Does not help: [Asking many quick questions, Finishing their sentences]
    explanation: Children need attention, turns and time.
    hints:
      - Think of playing catch.
      - Who gets a turn?
      - Three help.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each activity to what it builds most.
    pairs:
      - Singing rhymes: Hearing sounds in words
      - Chalking on the path: Early writing
      - Giving each teddy one cup: Early counting
    explanation: Playful activities prepare for reading, writing and maths.
    hints:
      - One uses the ears.
      - One makes marks.
      - One pairs things up.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A girl wants the same story for the fifth day. What do you do?
    options:
      - Hide it, so she picks another: Repeating a story builds language.
      - Read it, and pause for her to join in
      - Read it fast: She needs time to take part.
      - Test her on each page: quiz-them
    explanation: Repeats help her to learn the words and the shape of a story.
    hints:
      - Is repeating bad?
      - She knows some words now.
      - Give her a turn.
  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: A boy counts three cars correctly. You ask how many there are. He counts again, and never says “three”. What does he need to learn?
    options:
      - The order of the number words: He said them in order.
      - Nothing, as he can count: chant-counts
      - The last number gives the total
      - How to write 3: Writing comes later.
    explanation: 'Model it: “One, two, three. Three cars.”'
    hints:
      - What can he do already?
      - What did you ask?
      - Which word answers it?
  - id: q8
    type: chooseSeveral
    difficulty: 2
    prompt: Which build early maths?
    options:
      - Copying sums from a board: Young children need real things.
      - Counting the steps as you climb
      - Making a red and blue pattern
      - Comparing heavy and light bags
    explanation: Maths starts with real objects and everyday talk.
    hints:
      - Maths is more than number.
      - Look for real things.
      - Three are right.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: Use more [comments|questions|orders]. Then wait for up to [10] seconds.
    explanation: Comments and time invite talk.
    hints:
      - Avoid a test.
      - The wait feels long.
      - Count on both hands.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A toddler points and says, “Duck.” Which reply expands it?
    options:
      - What colour is it, and how many are there?: quiz-them
      - Try to say it more clearly: correct-them
      - 'Yes': That adds no new words.
      - The duck is swimming
    explanation: Repeat the word, and add a little.
    hints:
      - Keep the child's word.
      - Add to it.
      - Do not test.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Max says that he has a “poon”. Jo kneels down. [She holds back his yoghurt until he says “spoon”.] She talks about his lunch.
    misconception: correct-them
    explanation: She should just say, “Yes, a spoon.”
    hints:
      - Look for pressure.
      - How will Max feel?
      - A recast needs no repeat.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 3
    prompt: A boy is new to English. He has been silent for three weeks, but plays and talks well at home. What helps?
    options:
      - Learning a few words of his language
      - Including him in songs
      - Making him speak before snack: Pressure adds fear.
      - Using pictures and gestures
    explanation: A silent period is usual. Keep including him.
    hints:
      - He is listening.
      - Reduce pressure.
      - Three help.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: A child scribbles and says, “It is my shopping list.” What is this?
    options:
      - An early step in writing
      - A waste of paper: She knows that marks carry meaning.
      - A habit to correct: It should be encouraged.
      - A sign of delay: It is a usual stage.
    explanation: Mark making leads to writing.
    hints:
      - What does she think it says?
      - Marks can carry meaning.
      - Writing starts here.
  - id: z6
    pool: quiz
    type: order
    difficulty: 2
    prompt: Put these steps towards writing in the usual order.
    items:
      - Makes marks for the feel of it
      - Says what the marks mean
      - Writes some letters of their name
      - Writes a short sentence
    explanation: Marks gain meaning, and then become letters and words.
    hints:
      - Start with scribble.
      - Meaning comes before letters.
      - Sentences are last.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 2
    prompt: A child says, “I catched it.” Sort the replies.
    groups:
      Helpful:
        - You caught it!
        - Yes, you caught the big ball
      Unhelpful:
        - No, that is not a word
        - Say “caught” three times
        - Talk properly
    explanation: Give the right form without criticism.
    hints:
      - Which keep the talk going?
      - Look for a recast.
      - Two help.
  - id: s2
    type: sort
    difficulty: 2
    prompt: True or false?
    groups:
      'True':
        - Rhymes help later reading
        - Repeating a story builds words
        - A home language helps English
      'False': [Screens teach talk as well as people, Chanting to ten proves a child can count]
    explanation: Children learn from people, repetition and real things.
    hints:
      - Think about turns.
      - Recall what counting needs.
      - Three are true.
  - id: s3
    type: gaps
    difficulty: 1
    prompt: Complete the rules of counting.
    text: Give [one|two|any] number to each thing. The [last|first|middle] number tells you how many.
    explanation: These two ideas turn chanting into counting.
    hints:
      - Touch each thing once.
      - Then say the total.
      - Which word is the total?
  - id: s4
    type: tap
    difficulty: 3
    prompt: Which two sentences show good practice?
    text: '[Kim copies the baby''s sound and waits.] She leaves the television on for language. She asks six questions in a row. [She names the toy that the baby is looking at.]'
    explanation: Take turns, and follow the child's attention.
    hints:
      - Look for a turn.
      - Look for the baby's interest.
      - Avoid tests and screens.
  - id: s5
    type: chooseSeveral
    difficulty: 1
    prompt: What makes story time good for language?
    options:
      - Pausing for children to join in
      - Talking about the pictures
      - Reading favourites again
      - Insisting on silence throughout: Talk about the book is where much learning happens.
    explanation: Children learn most when they take part.
    hints:
      - Think of turns.
      - Repeats are useful.
      - Three are right.
  - id: s6
    type: match
    difficulty: 3
    prompt: Match each child to the best help.
    pairs:
      - Uses single words: Say the word and add another
      - Is slow to answer: Wait longer
      - Is new to English: Use gestures and pictures
      - Skips things when counting: Move each thing in turn
    explanation: Fit the help to the child's next step.
    hints:
      - One needs time.
      - One is about number.
      - One needs expanding.

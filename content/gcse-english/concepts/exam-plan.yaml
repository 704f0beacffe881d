label: Plan your time in the exam
summary: Know what each question wants, share out your time by the marks, and use the support that you are allowed.
requires: [evaluation, comparison]
related: [functional-english/proofreading, unseen-texts]
builds: [manage-time, stay-calm]
glossary:
  - word: exam board
    meaning: The organisation that sets your papers, such as AQA, Pearson Edexcel, Eduqas or OCR.
  - word: access arrangements
    meaning: Changes that make an exam fair for a disabled learner or one with a learning difficulty.
  - word: computer reader
    meaning: Software that reads the paper aloud.
  - word: scribe
    meaning: A person who writes down what you say.
misconceptions:
  - id: equal-time
    name: Giving every question the same time
    repair: Questions have very different marks. Spend your time where the marks are.
  - id: wrong-skill
    name: Answering with the wrong skill
    repair: Each question tests one skill. Its key words tell you which.
  - id: on-the-day
    name: Leaving support until the day
    repair: Your centre must arrange support beforehand, and it should be how you normally work.
lessons:
  - id: papers
    title: Know the papers
    askedAs: paper 1, paper 2, marks
    blocks:
      - type: explanation
        heading: Two papers, and no surprises
        text: |-
          This course follows the shape of AQA's exam. Other **exam boards** test the same skills in a different order, so ask which is yours.

          There are two papers. Each lasts 1 hour 45 minutes and has 80 marks: 40 for reading and 40 for writing.

          - **Paper 1** has one fiction source. Then you write a description or a story.
          - **Paper 2** has two non-fiction sources, from different centuries. Then you write your viewpoint.

          Each reading question tests one skill, and its key words tell you which. A fine answer on language earns little in the structure question.

          Your marks from both papers are added together. You do not have to pass each one.
        plain:
          - There are two papers. Each is 1 hour 45 minutes.
          - Half of the marks are for reading, and half are for writing.
          - Paper 1 is fiction. Paper 2 is non-fiction.
          - Each reading question tests one skill.
          - Ask your centre which exam board you have.
        anotherWay: It is like a driving test. You do not know which roads you will be taken down. You do know every move that you can be asked to make, and you can practise each one.
      - type: diagram
        diagram:
          kind: table
          title: AQA's questions and their marks
          rows:
            - Question | Paper 1 | Paper 2
            - '1 | Find facts: 4 | True statements: 4'
            - '2 | Language: 8 | Synthesis: 8'
            - '3 | Structure: 8 | Language: 12'
            - '4 | Evaluation: 20 | Comparison: 16'
            - '5 | Creative writing: 40 | Viewpoint writing: 40'
        caption: The last two questions on each paper hold most of the marks.
      - type: example
        heading: Where did the marks go?
        situation: Last time, Ross got a grade 3. On Paper 1, he wrote three pages for Question 2, and only half a page for Question 5.
        steps:
          - Question 2 has 8 marks. Three pages cannot earn more than that.
          - Question 5 has 40 marks. Half a page can earn only a few.
          - He did not lack skill. He spent it in the wrong place.
        result: This time, Ross will stop Question 2 after ten minutes.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Reading and writing have equal marks.
          - Key words tell you which skill to use.
          - The last two questions matter most.
  - id: time
    title: Time and support
    askedAs: how long on each question, run out of time, timing
    blocks:
      - type: explanation
        heading: Spend minutes where the marks are
        text: |-
          Allow about 15 minutes to read, 45 for the reading questions and 45 for the writing. That is roughly **a minute a mark**. Write your stop times on the paper. When time is up, move on, because the first marks in a new question are the easiest.

          If you are dyslexic or disabled, ask your centre about **access arrangements** when you enrol. You may get extra time, rest breaks or a computer. They should match how you normally work.

          In the **reading** sections, no person may read or explain the texts or questions to you. An approved **computer reader** or reading pen can be allowed.

          Spelling is only one part of the writing marks. Use the best word, even if you are unsure how to spell it.
        plain:
          - Spend about one minute on each mark.
          - Keep 45 minutes for the writing task.
          - Ask for support at the start of your course.
          - No person can read the reading section to you.
          - Your centre may arrange a computer reader or reading pen.
        anotherWay: Think of picking apples against the clock. The low ones on each tree come quickly. Do not climb for the last apple on the first tree while four trees stand untouched.
      - type: diagram
        diagram:
          kind: table
          title: One way to time Paper 1
          rows:
            - Part | Minutes
            - Read the source | 15
            - Question 1 | 4
            - Questions 2 and 3 | 20
            - Question 4 | 21
            - Plan the writing | 5
            - Write | 35
            - Check | 5
        caption: This adds up to 105 minutes. If you have extra time, stretch each part.
      - type: example
        heading: When your mind goes blank
        situation: Ten minutes into the paper, Leanne cannot take in the words.
        steps:
          - She puts down her pen, and breathes out slowly three times.
          - She covers all but one paragraph, and asks only who and where.
          - 'She writes a starter that she knows: The writer presents...'
          - At her stop time she leaves a gap, and moves on.
        result: Leanne loses two minutes, and still attempts every question.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Allow about a minute a mark.
          - Attempt every question.
          - Arrange support early, and practise with it.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Which of AQA's papers has each task?
    groups:
      Paper 1:
        - Read part of a story
        - Write a description
      Paper 2:
        - Compare two writers
        - Write a speech giving your view
    explanation: Paper 1 is fiction and creative writing. Paper 2 is non-fiction and viewpoints.
    hints:
      - Think back to the table of questions.
      - Look at the key words, and at the marks.
      - One paper is about fiction, and the other is about real life.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each question to what you should write about.
    misconception: wrong-skill
    pairs:
      - How does the writer use language?: Words and images
      - How is the text structured?: Order and shifts
      - To what extent do you agree?: Your judgement, with methods
      - Compare the writers' perspectives.: Two views, with methods
    explanation: The key words name the skill that will be marked.
    hints:
      - Think back to the table of questions.
      - Look at the key words, and at the marks.
      - Only one question asks what you think.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: You think that Paper 1 went badly. What is true?
    options:
      - A good Paper 2 can make up for it.
      - You have failed, as you must pass both.: The marks are added together.
      - Only the better of your papers counts.: Both papers count.
      - Your talk can make up the lost marks.: The talk is reported separately.
    explanation: Your grade comes from the total, so Paper 2 is always worth your best effort.
    hints:
      - Think back to the table of questions.
      - Look at the key words, and at the marks.
      - How are the two papers combined?
  - id: q4
    type: tap
    difficulty: 3
    prompt: This is an answer to the structure question. Tap the sentence that uses the wrong skill.
    text: The text opens on an empty road, so we feel how alone she is. [The adjective "sickly" has connotations of disease.] The focus then narrows to a light. By the end we are back on the road, with no help in sight.
    misconception: wrong-skill
    explanation: That sentence analyses a word. It belongs in the language question.
    hints:
      - Structure is about order.
      - Check each sentence for a place in the text.
      - Which sentence is only about one word?
  - id: q5
    type: order
    difficulty: 1
    prompt: Put the stages of the writing task in order.
    items:
      - Underline what the task asks for.
      - Make a short plan.
      - Write your paragraphs.
      - Check your sentences and spelling.
    explanation: A few minutes at each end protect the marks in the middle.
    hints:
      - You cannot plan until you know the task.
      - The plan comes before the writing.
      - You can only check what is written.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Your time for an 8-mark question is up, but you have one more idea. A 20-mark question is next. What should you do?
    options:
      - Keep going until this answer is perfect.: equal-time
      - Leave a gap, and start the next question.
      - Cross out this answer.: What you have written can earn marks.
      - Take the time from the writing task instead.: The writing task has 40 marks, so protect it.
    explanation: A first paragraph on the next question will earn more than a last one here. You can come back.
    hints:
      - Think about where the marks are.
      - Think about what must be planned before the day.
      - Where would five more minutes earn the most?
  - id: q7
    type: sort
    difficulty: 2
    prompt: What can a centre arrange for the reading section, if you qualify?
    groups:
      Can be arranged:
        - Extra time
        - A computer reader
        - Rest breaks
      Not allowed:
        - A person who reads the source aloud
        - A person who explains hard words
    explanation: Reading is the skill that is tested, so no person may read or explain the text. Approved software can be allowed.
    hints:
      - Think about where the marks are.
      - Think about what must be planned before the day.
      - Which kinds of help come from another person?
  - id: q8
    type: chooseSeveral
    difficulty: 3
    prompt: Mia is dyslexic, and listens to texts in this app. Her exam is in June. What should she do?
    options:
      - Use only short words, so that she makes no spelling mistakes.: Vocabulary earns marks too, so the best word is worth the risk.
      - Ask for a computer reader on the morning of the exam.: on-the-day
      - Practise mocks with the support that she will really have.
      - Tell her centre now how she normally works.
    explanation: Support takes time to approve. Practising with it means that the day holds no surprises.
    hints:
      - Think about where the marks are.
      - Think about what must be planned before the day.
      - What takes weeks to arrange?
  - id: quiz1
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: How much of the GCSE grade comes from writing?
    options:
      - Half
      - All of it: Reading counts too.
      - A quarter: It is worth as much as reading.
    explanation: Reading and writing are worth half each.
    hints:
      - Look at the marks, and at the key words of the question.
      - Writing is half of each paper.
      - Support must be arranged before the day.
  - id: quiz2
    type: gaps
    difficulty: 1
    pool: quiz
    prompt: Complete the sentence about AQA's exam.
    text: Paper 1 has a [fiction|non-fiction] source, and Paper 2 has two [non-fiction|fiction|poetry] sources.
    explanation: Paper 1 uses a story. Paper 2 uses writing about real life.
    hints:
      - Look at the marks, and at the key words of the question.
      - Writing is half of each paper.
      - Support must be arranged before the day.
  - id: quiz3
    type: match
    difficulty: 2
    pool: quiz
    prompt: Match the key words to the skill.
    pairs:
      - words and phrases: Language
      - beginning, shifts and end: Structure
      - how far you agree: Evaluation
      - infer from both sources: Synthesis
    explanation: Key words tell you what will be marked.
    hints:
      - Look at the marks, and at the key words of the question.
      - Writing is half of each paper.
      - Support must be arranged before the day.
  - id: quiz4
    type: order
    difficulty: 2
    pool: quiz
    prompt: Order these Paper 1 questions from the least time to the most.
    items:
      - Finding facts
      - Language
      - Evaluation
      - Creative writing
    explanation: They have 4, 8, 20 and 40 marks.
    hints:
      - Look at the marks, and at the key words of the question.
      - Writing is half of each paper.
      - Support must be arranged before the day.
  - id: quiz5
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: When should you ask about extra time?
    options:
      - On the day of the exam: on-the-day
      - At the start of your course
      - After the results: on-the-day
    explanation: The centre needs time to gather evidence and apply.
    hints:
      - Look at the marks, and at the key words of the question.
      - Writing is half of each paper.
      - Support must be arranged before the day.
  - id: quiz6
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: You have 50 minutes left. You are halfway through Question 4, and have not begun the writing task. What is sensible?
    options:
      - Still make a short plan for the writing.
      - Finish your paragraph within five minutes.
      - Go back to improve Question 2.: That has only 8 marks, and 40 are waiting.
      - Spend 25 minutes on each.: equal-time
    explanation: Protect the 45 minutes for the task that has half of the marks.
    hints:
      - Look at the marks, and at the key words of the question.
      - Writing is half of each paper.
      - Support must be arranged before the day.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: About how long should you spend for each mark?
    options:
      - Five minutes: You would run out of time.
      - Ten seconds: That is too little to write an answer.
      - One minute
    explanation: A minute a mark leaves time to read and check.
    hints:
      - Look at the marks, and at the key words of the question.
      - Writing is half of each paper.
      - Support must be arranged before the day.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: Which statements are true?
    options:
      - You must learn quotations beforehand.: There are no set texts.
      - The texts are unseen.
      - All questions have equal marks.: equal-time
      - Marks from both papers are added.
    explanation: The grade comes from your total on unseen texts and writing.
    hints:
      - Look at the marks, and at the key words of the question.
      - Writing is half of each paper.
      - Support must be arranged before the day.
  - id: s3
    type: gaps
    difficulty: 2
    prompt: Complete the rule.
    text: In the reading section, a [person|computer reader] may not read the source to you. Support must be arranged [in advance|on the day].
    explanation: Approved software can be allowed, if the centre arranges it beforehand.
    hints:
      - Look at the marks, and at the key words of the question.
      - Writing is half of each paper.
      - Support must be arranged before the day.
  - id: s4
    type: sort
    difficulty: 3
    prompt: Which question does each sentence belong in?
    groups:
      Language:
        - The verb suggests pain.
      Structure:
        - The ending returns to the gate.
      Comparison:
        - Unlike A, Writer B is hopeful.
      Evaluation:
        - I only partly agree.
    explanation: Each question rewards its own skill.
    hints:
      - Look at the marks, and at the key words of the question.
      - Writing is half of each paper.
      - Support must be arranged before the day.
  - id: s5
    type: match
    difficulty: 1
    prompt: Match the key words of each question to the skill that it tests.
    pairs:
      - How does the writer use language?: Explaining words and images
      - How is the text structured?: Explaining the order
      - To what extent do you agree?: Evaluating
      - Compare the writers' views: Linking two texts
    explanation: The key words tell you which skill to use.
  - id: s6
    type: gaps
    difficulty: 2
    prompt: Complete the advice on timing.
    text: Allow about [one minute|three minutes|five minutes] for each mark. So a 20-mark question needs about [20|5|60] minutes. Writing is worth [the same as|half as much as|twice as much as] reading.
    explanation: Allow about a minute a mark. Reading and writing have equal marks.
  - id: s7
    type: sort
    difficulty: 2
    prompt: Sort these plans for the exam.
    groups:
      Wise:
        - Attempt every question
        - Move on when a question's time is up
        - Keep plenty of time for the writing task
      Unwise:
        - Spend 20 minutes on a 4-mark question
        - Leave out the last question
    explanation: The last two questions carry the most marks, so protect their time.
  - id: s8
    type: order
    difficulty: 3
    prompt: You may need extra time in the exam. Put the steps in order.
    items:
      - Tell your centre early in the course
      - Have the support agreed
      - Practise papers with that support
      - Use it in the real exam
    explanation: Arrange support early, so that you can practise with it.

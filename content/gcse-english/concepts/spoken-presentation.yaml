label: Give your GCSE presentation
summary: Plan a talk for the spoken language assessment, use spoken Standard English and answer questions fully.
requires: [functional-english/presentations]
related: [rhetoric, argument, functional-english/following-speakers]
builds: [present, explain-clearly, listen]
glossary:
  - word: endorsement
    meaning: The separate result for speaking, shown beside your GCSE grade.
  - word: signpost
    meaning: A phrase that tells listeners where you are in a talk.
  - word: Standard English
    meaning: The grammar and vocabulary that are used in formal settings. It can be spoken in any accent.
  - word: dialect
    meaning: The words and grammar of a region or community.
  - word: accent
    meaning: The way that you pronounce words.
misconceptions:
  - id: script
    name: Reading out a full script
    repair: Reading makes it hard to reach your listeners. Use a few key words on cards.
  - id: facts-only
    name: Giving only a list of facts
    repair: A list gives listeners nothing to think about. Turn the topic into a question, and give your view.
  - id: accent
    name: Thinking that Standard English is an accent
    repair: Standard English is about grammar and word choice. You can speak it in your own accent.
  - id: closed
    name: Closing a question down
    repair: A very short or defensive reply wastes the chance. Answer, and then add a reason or an example.
lessons:
  - id: plan
    title: Plan your talk
    askedAs: speech, topic, how long, notes, nerves
    blocks:
      - type: explanation
        heading: What you have to do
        text: |-
          You give one prepared talk, and then answer questions. It takes up to about ten minutes in all. Your teacher assesses it, and it may be recorded.

          The result is Pass, Merit, Distinction or Not Classified. This **endorsement** is shown separately. It does not change your grade from 9 to 1.

          Agree a topic with your teacher. Choose something that you know, and turn it into a **question**. "My job" is a list. "Why does nobody want to be a carer?" has ideas in it, and higher results need ideas.

          Listeners cannot turn back a page. So make three points, and **signpost** each one.

          If speaking worries you, say so early. The audience can often be very small.
        plain:
          - You give one talk and answer questions.
          - The result is separate from your GCSE grade.
          - Choose a topic that you know, and make it a question.
          - Make three points, and tell listeners when each begins.
          - Ask early if you need a small audience.
        anotherWay: Think of the subject that you talk about when friends say, "Don't get her started." You already have the examples and the feeling. The plan only puts them in order.
      - type: diagram
        diagram:
          kind: steps
          title: Five cue cards
          steps:
            - label: Opening
              detail: A moment or a question
            - label: First point
              detail: What most people think
            - label: Second point
              detail: What you have seen
            - label: Third point
              detail: What should change
            - label: Ending
              detail: Answer your question, and invite theirs
        caption: Write a few large words on each. Number them, in case you drop them.
      - type: example
        heading: From a topic to a talk
        situation: Callie wants to talk about football. Her listeners are adults in her class, and few of them follow it.
        steps:
          - 'She makes it a question: Should parents be kept off the touchline?'
          - 'She opens with a moment: a referee of fifteen, in tears.'
          - She leaves out the tactics, because these listeners do not need them.
          - She ends with her answer, and one thing that any parent could do.
        result: The talk now has a view, a shape and a reason for this audience to listen.
      - type: task
        heading: Say your opening
        instruction: Choose a topic that you know well, and turn it into a question. Say your first few sentences aloud, or in your head.
        lookFor:
          - Your question has more than one possible answer.
          - You began with a moment, a fact or a question.
          - You told listeners what is coming.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - The talk is reported apart from your grade.
          - Turn a topic into a question.
          - Signpost three points for your listeners.
  - id: standard
    title: Spoken Standard English
    askedAs: posh, slang, how I talk
    blocks:
      - type: explanation
        heading: Your own voice, in formal grammar
        text: |-
          To pass, you need to use **Standard English**. That means the grammar and words of formal settings.

          It is not an **accent**. You can speak it as someone from Newcastle, Lagos or Kraków.

          Your **dialect** is not wrong, either. "We was" and "I were" follow the rules of the places where they are used. The skill is to switch when the setting is formal, as you would for an interview.

          Most people have only two or three habits to watch. Record a minute of your talk, and listen for yours.

          Swap slang for words that everyone knows. If you often say "like" or "you know", try a silent pause. It sounds more confident than it feels.
        plain:
          - Use Standard English in your talk.
          - It is about grammar and words.
          - You do not need to change your accent.
          - Find the two or three forms that you need to switch.
          - Replace slang with words that everyone knows.
        anotherWay: You have clothes for home and clothes for an interview. Neither is wrong, and you are the same person in both. Standard English is the interview outfit.
      - type: diagram
        diagram:
          kind: table
          title: Common switches
          rows:
            - Everyday speech | Standard English
            - we was | we were
            - I done it, I seen it | I did it, I saw it
            - them people | those people
            - I didn't do nothing | I didn't do anything
            - the job what I do | the job that I do
        caption: Find the rows that apply to you, and ignore the rest.
      - type: example
        heading: Switch one sentence
        situation: 'In rehearsal, Wayne hears himself say: *Them lads was well chuffed with what they done.*'
        steps:
          - He switches "them lads was" to "those lads were".
          - He swaps the slang "well chuffed" for "really proud".
          - He switches "they done" to "they did".
        result: Those lads were really proud of what they did. He says it in his own accent.
      - type: question
        questionIds: [q5, q6, t1, q7]
      - type: recap
        points:
          - Standard English is grammar and vocabulary.
          - Keep your accent.
          - Learn your own two or three switches.
  - id: questions
    title: Questions and feedback
    askedAs: cannot answer
    blocks:
      - type: explanation
        heading: The questions are part of it
        text: |-
          You cannot pass without responding to questions. Fuller answers help you towards a higher result.

          Listen to the **whole** question. It is fine to pause, or to ask for it again.

          Then **answer, explain and extend**. Give your answer, add a reason or an example, and offer one further thought.

          If someone disagrees, show that you have heard: *That is a fair point.* Then say whether it changes your view, and why.

          If you do not know, say so. Add what you do know, or how you would find out.

          You can prepare. List three questions that you might be asked, including the one that you dread.
        plain:
          - You must answer questions after your talk.
          - Listen to the end, and take your time.
          - Give an answer, a reason and one more thought.
          - Stay polite if someone disagrees.
          - If you do not know, say so.
        anotherWay: A question is a ball that is thrown gently to you. "Yes" catches it and puts it in your pocket. A full answer throws it back.
      - type: diagram
        diagram:
          kind: steps
          title: A full answer
          steps:
            - label: Listen
              detail: Wait for the end. Take a breath.
            - label: Answer
              detail: Yes, I would.
            - label: Explain
              detail: That is because...
            - label: Extend
              detail: It also makes me wonder...
        caption: Three sentences are often enough.
      - type: example
        heading: Take a challenge
        situation: 'After her talk on the four-day week, Jas is asked: *Surely that could never work in a hospital?*'
        steps:
          - 'She shows that she has heard: You are right that wards cannot close on Fridays.'
          - 'She answers and explains: I think that it could, because staff already work in shifts.'
          - 'She extends: The harder question is where we would find the extra nurses.'
        result: Jas stays polite, keeps her view and takes the idea further.
      - type: question
        questionIds: [q8, q9, q10, q11]
      - type: recap
        points:
          - Listen to the whole question.
          - Answer, explain and extend.
          - Treat disagreement as a chance to say more.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: Which statements about the GCSE presentation are true?
    options:
      - It has its own separate result.
      - You answer questions after it.
      - You should read it word for word.: script
      - It counts for half of your grade.: It does not count towards the grade from 9 to 1.
    explanation: It is a prepared talk with questions, and it is reported beside your grade.
    hints:
      - Think about what happens after the talk.
      - Think about what the certificate shows.
      - Two of the statements are true.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: Which title gives the best chance to explore ideas?
    options:
      - Ten facts about the history of phones: facts-only
      - Do phones make us worse parents?
      - The phones that I have owned so far: facts-only
      - Everything about modern technology: That is far too wide for a few minutes.
    explanation: It asks a question with more than one side, so you can weigh ideas and give a view.
    hints:
      - Think about what listeners need.
      - They hear it only once.
      - Which title could start a discussion?
  - id: q3
    type: order
    difficulty: 2
    prompt: Put these signposts in the order that listeners would hear them.
    items:
      - I want to ask one question today.
      - Let me start with the cause.
      - That brings me to my second point.
      - So, to answer my question...
      - Thank you. What would you like to ask?
    explanation: Signposts do for listeners what paragraphs do for readers.
    hints:
      - Think about what listeners need.
      - They hear it only once.
      - Questions from the audience come last.
  - id: q4
    type: match
    difficulty: 3
    prompt: You are giving a talk on saving energy. Match each audience to the best opening.
    pairs:
      - Tenants on low incomes: What would you do with a smaller bill?
      - The firm's directors: Our empty offices are lit all night, at your expense.
      - Trainee electricians: You will be fitting the answer to this problem.
    explanation: The topic is the same. Each opening starts from what that audience cares about.
    hints:
      - Think about what listeners need.
      - They hear it only once.
      - Ask what each group would gain by listening.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: What must you do to speak Standard English?
    options:
      - Hide your regional accent: accent
      - Sound as if you come from London: accent
      - Use formal grammar and widely known words
      - Use the longest words that you can: Plain words are Standard English too.
    explanation: It is a matter of grammar and vocabulary. Any accent is fine.
    hints:
      - Imagine a newsreader saying it.
      - Listen to the grammar and the words, and not the accent.
      - Newsreaders come from many places. What do they have in common?
  - id: q6
    type: sort
    difficulty: 2
    prompt: Sort these sentences.
    groups:
      Standard English:
        - We were early.
        - I didn't see anyone.
      Not Standard English:
        - We was early.
        - I didn't see nobody.
        - Pass me them keys.
    explanation: Short forms such as "didn't" are fine in speech. Double negatives and "we was" are not standard.
    hints:
      - Imagine a newsreader saying it.
      - Listen to the grammar and the words, and not the accent.
      - Check the verb after "we", and count the negatives.
  - id: q7
    type: gaps
    difficulty: 3
    prompt: Complete this part of a formal talk.
    text: The people [who|what] use our food bank have not done [anything|nothing] wrong. Many are [exhausted|knackered|dead beat], and most [were|was] working until recently.
    explanation: These choices are standard in grammar, and formal enough for the setting.
    hints:
      - Imagine a newsreader saying it.
      - Listen to the grammar and the words, and not the accent.
      - One gap is about slang. The others are about grammar.
  - id: q8
    type: order
    difficulty: 1
    prompt: You are asked, "Would you recommend your job?" Put the reply in the order answer, explain, extend.
    items:
      - Yes, I would.
      - That is because no two days are the same.
      - I would add, though, that it does not suit everyone.
    explanation: The reply is direct, gives a reason and then opens a new thought.
    hints:
      - Check exactly what was asked.
      - A good reply answers, and then adds something.
      - The shortest part comes first.
  - id: q9
    type: chooseOne
    difficulty: 2
    prompt: You are asked for a figure that you do not know. Which reply is best?
    options:
      - That was not part of my talk.: closed
      - It is exactly 73 per cent, and I am quite sure about that.: An invented figure misleads your listeners.
      - No idea. Next question.: closed
      - I don't know, but the council's report would tell us.
    explanation: It is honest, and it still gives the listener something.
    hints:
      - Check exactly what was asked.
      - A good reply answers, and then adds something.
      - Which reply is both truthful and helpful?
  - id: q10
    type: match
    difficulty: 2
    prompt: Match each comment from a listener to the best start for your reply.
    pairs:
      - I think that you are wrong about the cost.: That is a fair challenge. My reason is...
      - What did you mean by "respite"?: Let me put it another way...
      - You went rather fast at the end.: Thank you. I will go over that part again...
    explanation: A challenge, a question and feedback each need a different response.
    hints:
      - Check exactly what was asked.
      - A good reply answers, and then adds something.
      - Is the listener disagreeing, puzzled or giving feedback?
  - id: q11
    type: chooseSeveral
    difficulty: 3
    prompt: You are asked, "Why did you start running, and would you advise it for everyone?" Which sentences belong in your reply?
    options:
      - My trainers were in the sale.: That answers neither part.
      - I have already covered running.: closed
      - It will not suit everyone, but most people could try a walk.
      - I began because I could not sleep.
    explanation: The question has two parts, and a full reply deals with both.
    hints:
      - Check exactly what was asked.
      - A good reply answers, and then adds something.
      - Count the parts of the question.
  - id: quiz1
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: How is the spoken assessment reported?
    options:
      - As a separate result
      - As part of your Paper 2 mark: It is not part of either paper.
      - As a fifth of your grade: It does not count towards the grade.
    explanation: It appears beside your grade, as Pass, Merit, Distinction or Not Classified.
    hints:
      - Think about the people who are listening.
      - The setting is formal.
      - A good answer responds, and then adds something.
  - id: quiz2
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Tap the word that is not Standard English here.
    text: I have worked with [them] machines for six years.
    explanation: Standard English uses "those machines".
    hints:
      - Think about the people who are listening.
      - The setting is formal.
      - A good answer responds, and then adds something.
  - id: quiz3
    type: correct
    difficulty: 2
    pool: quiz
    prompt: Change one word, to say the same thing in Standard English.
    text: We [was>were] proud of the result.
    explanation: '"We" takes "were".'
    hints:
      - Think about the people who are listening.
      - The setting is formal.
      - A good answer responds, and then adds something.
  - id: quiz4
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Tap the signpost.
    text: Bees visit hundreds of flowers in a day. They have lost a great many of the meadows where they fed. That should worry us all. [Now I will turn to what we can do.]
    explanation: It tells listeners that a new part is beginning.
    hints:
      - Think about the people who are listening.
      - The setting is formal.
      - A good answer responds, and then adds something.
  - id: quiz5
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: A listener says, "I disagree. Zoos are cruel." Which reply is best?
    options:
      - You obviously were not listening.: closed
      - Some are, I agree. But the best ones have saved whole species.
      - Well, that is just your opinion.: closed
    explanation: It shows that you have heard, and gives a reason for your view.
    hints:
      - Think about the people who are listening.
      - The setting is formal.
      - A good answer responds, and then adds something.
  - id: quiz6
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: Which choices would lift a talk towards a higher result?
    options:
      - Adding a new thought in your answers
      - Weighing two sides of a question
      - Choosing examples for these listeners
      - Reading every word from a page: script
      - Putting on a different accent: accent
    explanation: Higher results come from ideas, attention to the audience and full answers.
    hints:
      - Think about the people who are listening.
      - The setting is formal.
      - A good answer responds, and then adds something.
templates:
  - id: t1
    type: correct
    difficulty: 2
    pool: practice
    rows: |
      first | why
      We [was>were] short of staff. | "We" takes "were".
      They [was>were] very helpful. | "They" takes "were".
      You [was>were] right to ask. | "You" takes "were".
    rows2: |
      second | why2
      I still remember [them>those|these|the] days. | "Those" points to things.
      Last week I [seen>saw] it for myself. | The past tense of "see" is "saw".
      Yesterday I [done>did] it alone. | The past tense of "do" is "did".
    prompt: Change two words, to say the same thing in Standard English.
    text: $first $second
    explanation: $why $why2
    hints:
      - Imagine a newsreader saying it.
      - Listen to the grammar and the words, and not the accent.
      - Each sentence has one word to switch.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Complete the sentence.
    text: Standard English is a matter of [grammar|accent|volume] and vocabulary.
    explanation: It can be spoken in any accent.
    hints:
      - Think about the people who are listening.
      - The setting is formal.
      - A good answer responds, and then adds something.
  - id: s2
    type: correct
    difficulty: 2
    prompt: Change one word, to say the same thing in Standard English.
    text: Last year I [done>did] a course in welding.
    explanation: The past tense of "do" is "did".
    hints:
      - Think about the people who are listening.
      - The setting is formal.
      - A good answer responds, and then adds something.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Which title gives the best chance to explore ideas?
    options:
      - The things that are on our lunch menu: facts-only
      - A list of the cafés in my town: facts-only
      - Should tips replace fair wages?
    explanation: It asks a question that can be argued.
    hints:
      - Think about the people who are listening.
      - The setting is formal.
      - A good answer responds, and then adds something.
  - id: s4
    type: chooseSeveral
    difficulty: 3
    prompt: You do not understand a question. What can you do?
    options:
      - Say that it is a silly question.: closed
      - Say what you think it means, and check.
      - Ask to hear it again.
      - Answer a different question.: That does not respond to the listener.
    explanation: Checking shows that you are listening.
    hints:
      - Think about the people who are listening.
      - The setting is formal.
      - A good answer responds, and then adds something.
  - id: s5
    type: sort
    difficulty: 1
    prompt: Sort these lines from a talk.
    groups:
      Standard English:
        - We were the first to arrive
        - I did it myself
        - Those results surprised me
      Not Standard English:
        - We was there all day
        - I never saw nothing
        - Them people were kind
    explanation: Standard English is about grammar and words. You keep your accent.
  - id: s6
    type: sort
    difficulty: 2
    prompt: Sort these titles for a talk.
    groups:
      A question to explore:
        - Should buses be free?
        - Is it ever right to keep animals in zoos?
      Only a topic:
        - Football
        - My phone
        - All about music
    explanation: A question gives your talk a purpose and a shape.
  - id: s7
    type: order
    difficulty: 2
    prompt: A listener asks if the voting age should be 16. Put your response in order.
    items:
      - Listen to the whole question
      - Answer, "Yes, I think so"
      - Explain the reason for that answer
      - Extend it with a further idea
    explanation: Listen first. Then answer, explain and extend.
  - id: s8
    type: gaps
    difficulty: 3
    prompt: Complete the facts about the spoken presentation.
    text: Its result is reported [apart from|as half of|in place of] your grade. Standard English does not depend on your [accent|grammar|vocabulary]. If a listener disagrees, [say more about your reasons|repeat your last line|end the talk].
    explanation: The talk has its own result. Any accent is welcome, and disagreement is a chance to say more.

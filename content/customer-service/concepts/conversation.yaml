label: Welcome, ask and listen
summary: Make a good first impression, and use questions and listening to establish the facts.
builds: [welcome-people, customer-needs, listen]
requires: [customers]
related: [channels, access]
glossary:
  - word: Body language
    meaning: What your face, hands and posture show.
  - word: Tone
    meaning: How your voice sounds.
  - word: Jargon
    meaning: Words that only people in your trade know.
  - word: Open question
    meaning: A question that invites a full answer.
  - word: Closed question
    meaning: A question with a short answer, such as yes or no.
  - word: Rapport
    meaning: A friendly feeling of trust between two people.
  - word: Active listening
    meaning: Giving full attention, asking questions and checking that you have understood.
misconceptions:
  - id: words-enough
    name: Polite words are enough
    repair: People also notice your tone and attention. Stop what you are doing, and turn towards them.
  - id: know-already
    name: I can tell what they want without asking
    repair: Similar requests can have different causes. Ask, listen and check before you suggest anything.
lessons:
  - id: welcome
    title: The first minute
    askedAs: greet, first impression, smile, eye contact, queue
    blocks:
      - type: explanation
        heading: Show that you have noticed
        text: |-
          People mind a wait less when they know that you have seen them. If you are busy, say, "I will be with you in a moment."

          Then **stop** other tasks, **turn** towards them, **greet** them and **offer** help.

          Your **tone** and **body language** should match your words. Keep yourself and your work area clean and tidy.

          You do not have to force eye contact or a big smile. Clear words and real attention work too.

          Use everyday words, and avoid **jargon**.

          Say what you **can** do. "I can get it by Friday" helps more than "We have none."
        plain:
          - If you are busy when a customer arrives, tell them that you will help them soon.
          - When you are free, stop other work. Turn to them, say hello and offer help.
          - Tone is how your voice sounds. Body language is how you stand and move. Make both as polite as your words.
          - Keep yourself and your work area clean and tidy.
          - You do not have to look at their eyes or smile widely. Speak clearly and listen.
          - Jargon is words that only people in your job know. Use everyday words instead.
          - Say what you can do, such as "I can get it by Friday."
        anotherWay: Think of ringing a doorbell. If someone calls "Coming!", you wait happily. If you hear nothing, ten seconds feels long. A greeting tells the customer that the bell has worked.
      - type: diagram
        diagram:
          kind: scene
          title: Ready for customers
          backdrop: shop
          things: [clock, till, visitor, plant, bin, exit]
        caption: The way is clear and the counter is tidy. Customers notice this before anyone speaks.
      - type: example
        heading: Two people at once
        situation: Priya is on the phone at a dental surgery when a man comes to the desk.
        steps:
          - She looks up and raises a hand to show that she has seen him.
          - She finishes the call without rushing the caller.
          - She turns to him and says, "Thank you for waiting. How can I help?"
        result: He waited two minutes, but he never felt ignored.
      - type: task
        heading: Your own greeting
        instruction: Choose a greeting that feels natural to you. Say it aloud twice, or write it down.
        lookFor: [It greets the person., It offers help in everyday words.]
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Show at once that you have noticed the customer.
          - Give your full attention.
          - Use plain words, and say what you can do.
  - id: questions
    title: Find out the facts
    askedAs: what to ask, listen, cannot understand them
    blocks:
      - type: explanation
        heading: Ask, listen, check
        text: |-
          The first thing that a customer asks for may not be what they need. Find the facts before you suggest anything.

          - Start with an **open question**: "What do you need it for?"
          - Use a **probing question** for detail: "What happens just before it stops?"
          - Use a **closed question** to confirm: "Is that the blue one?"

          **Listen** without interrupting. Note names, dates and numbers.

          Then **summarise** in your own words, and ask whether you have it right.
        plain:
          - A customer may ask for one thing but need another. Ask questions before you suggest anything.
          - 'First, ask an open question. It needs a long answer: "What do you need it for?"'
          - 'Next, ask a probing question. It gets more detail: "What happens just before it stops?"'
          - 'Then ask a closed question. It checks one fact: "Is that the blue one?"'
          - Let them finish speaking. Write down names, dates and numbers.
          - Last, give a summary. Say the main points, and ask if you are right.
        anotherWay: A good doctor does not hand over tablets as you walk in. She asks what is wrong, asks where it hurts and checks that she has understood. The questions take a minute, and they prevent the wrong treatment.
      - type: diagram
        diagram:
          kind: steps
          title: From wide to narrow
          steps:
            - label: Open
              detail: What are you working on?
            - label: Probing
              detail: What is the wall like now?
            - label: Closed
              detail: Is it a bathroom?
            - label: Summary
              detail: So you need paint for a steamy room.
        caption: Each step narrows down the need.
      - type: example
        heading: The cheapest paint
        situation: A man asks Jas for the cheapest white paint.
        steps:
          - She asks, "What are you painting?" It is a ceiling.
          - She asks what it is like now. It is peeling above the shower.
          - She says, "So you need something that copes with steam. Is that right?"
        result: He buys bathroom paint. The cheapest would have peeled again.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Start open, probe for detail and close to confirm.
          - Listen without interrupting.
          - Summarise to check.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Sort these first impressions.
    groups:
      Welcoming: [Turning towards the person, Putting your phone away]
      Unwelcoming: [Carrying on a private chat, Sighing as they arrive]
    explanation: Attention is the main signal.
    hints:
      - Imagine that you are the customer.
      - Where is the worker's attention?
      - It should be on the customer.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: You are serving someone when another customer arrives. What do you do?
    options:
      - Avoid looking at her until you are free: She may think that you have not seen her.
      - Break off and serve her first: That is unfair to the first.
      - Serve both at once: Neither gets your attention.
      - Say that you will be with her soon
    explanation: A few words make the wait easier.
    hints: [Imagine that you are the customer., Think of the doorbell., Both people matter.]
  - id: q3
    type: tap
    difficulty: 2
    prompt: Which sentence uses jargon?
    text: '[The SKU is on back order at the DC.] Sorry, that size has sold out. More will come on Friday. Shall I keep one for you?'
    explanation: Customers do not know your trade's short forms.
    hints:
      - Imagine that you are the customer.
      - Read it as a stranger would.
      - Look for letters that are not explained.
  - id: q4
    type: match
    difficulty: 3
    prompt: Match each reply to a more helpful one.
    pairs:
      - '"We are full."': '"I have a table at eight."'
      - '"She is not here."': '"She can ring you at two."'
      - '"We do not sell those."': '"The chemist next door has them."'
    explanation: Each is still true, and gives a next step.
    hints:
      - Imagine that you are the customer.
      - Work out what each customer wanted.
      - One wanted a person, and one wanted a product.
  - id: q5
    type: sort
    difficulty: 1
    prompt: Sort these questions.
    groups:
      Open:
        - '"How can I help?"'
        - '"What went wrong?"'
      Closed:
        - '"Do you have the receipt?"'
        - '"Is Tuesday all right?"'
    explanation: A closed question can be answered in a word.
    hints:
      - Think about what you still need to know.
      - Try answering each with yes.
      - If that works, it is closed.
  - id: q6
    type: order
    difficulty: 2
    prompt: Put this conversation in order.
    items:
      - '"What seems to be the problem?"'
      - '"Tell me more about that noise."'
      - '"So it rattles only when it spins. Is that right?"'
      - '"I will book an engineer."'
    explanation: Ask, probe, check and then act.
    hints:
      - Think about what you still need to know.
      - Begin with the widest question.
      - Check before you act.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A caller begins, "My internet is not working." You have heard this ten times today. What do you do?
    options:
      - Give the fix that worked for the last caller: know-already
      - Ask what she is seeing
      - Stop her, and send out a new router: know-already
      - Say that it works for you: That does not help her.
    explanation: The same words can have many causes.
    hints:
      - Think about what you still need to know.
      - Do you know the cause yet?
      - Think of the doctor.
  - id: q8
    type: tap
    difficulty: 3
    prompt: A guest wants a quiet ground-floor room for two nights from Friday. Which part of this summary is wrong?
    text: You would like the ground floor. You want a room that is quiet. You are arriving on Friday. [You are leaving on Saturday.]
    explanation: Two nights from Friday ends on Sunday. A summary lets the guest catch such errors.
    hints: [Think about what you still need to know., Check each fact in turn., Count the nights.]
  - id: z1
    pool: quiz
    type: order
    difficulty: 1
    prompt: A customer comes in while you are filling shelves. Put your steps in order.
    items: [Stop and turn towards him, Say hello, Ask how you can help, Listen to his answer]
    explanation: Attention comes before words.
    hints:
      - Imagine that you are the customer.
      - Think about what they see as well as what they hear.
      - Notice them, attend to them and use plain words.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Al says "How can I help?" while he keeps typing and frowning. What is the customer likely to think?
    options:
      - That she is interrupting him
      - That he is keen, because his words were polite: words-enough
      - That he has understood what she needs: She has not said yet.
      - That he is listening carefully: His attention is on the screen.
    explanation: His actions do not match his words.
    hints:
      - Imagine that you are the customer.
      - Think about what they see as well as what they hear.
      - Notice them, attend to them and use plain words.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which reply says what you can do?
    text: '[I can book you in at nine tomorrow.] I am afraid that there are no slots left today. That is not possible. You should have rung earlier in the week.'
    explanation: It offers a way forward.
    hints:
      - Imagine that you are the customer.
      - Think about what they see as well as what they hear.
      - Notice them, attend to them and use plain words.
  - id: z4
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each question to its kind.
    pairs:
      - '"What are you looking for?"': Open
      - '"Which part of it feels tight?"': Probing
      - '"Is that a size six?"': Closed
    explanation: They go from wide to narrow.
    hints:
      - Think about what you still need to know.
      - Ask what kind of answer each question would get.
      - Go from wide questions to narrow ones, and then check.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Which show good listening? Choose all that apply.
    options:
      - Summarising
      - Finishing their sentences: know-already
      - Noting the order number
      - Letting the person finish
    explanation: Listening is for getting the facts right.
    hints:
      - Think about what you still need to know.
      - Ask what kind of answer each question would get.
      - Go from wide questions to narrow ones, and then check.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A customer says, "I need a present, but I have no idea what." Which question is best first?
    options:
      - '"Would you like this candle?"': It is too soon to suggest one thing.
      - '"Will you be paying by card?"': That does not find the need.
      - '"What does the person enjoy doing?"'
      - '"Red or blue?"': That is too narrow.
    explanation: An open question gives you most to work with.
    hints:
      - Think about what you still need to know.
      - Ask what kind of answer each question would get.
      - Go from wide questions to narrow ones, and then check.
sealedQuestions:
  - id: s1
    type: chooseSeveral
    difficulty: 1
    prompt: What helps a first impression? Choose all that apply.
    options:
      - A calm tone
      - A tidy counter
      - Plenty of trade words: Jargon confuses people.
      - Finishing your text first: The customer feels ignored.
      - A prompt greeting
    explanation: People notice attention and care.
    hints:
      - Imagine that you are the customer.
      - Think about what they see as well as what they hear.
      - Notice them, attend to them and use plain words.
  - id: s2
    type: gaps
    difficulty: 2
    prompt: Complete the sentences.
    text: How your voice sounds is your [tone]. Words that only your trade knows are [jargon]. Your posture is part of your [body language].
    bank: [policy, authority]
    explanation: All three affect the message.
    hints:
      - Imagine that you are the customer.
      - Think about what they see as well as what they hear.
      - Notice them, attend to them and use plain words.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Which two things spoil this welcome?
    text: Dee sees a man come in and wait at the counter. [She finishes a story about her weekend.] She turns to him, smiles and says good morning. [She asks whether he wants an FOC upgrade.] She thanks him.
    explanation: She kept him waiting, and then used jargon.
    hints:
      - Imagine that you are the customer.
      - Think about what they see as well as what they hear.
      - Notice them, attend to them and use plain words.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: Begin with [open|closed|probing] questions. Confirm one fact at a time with [closed|open|probing] questions. Check it all with a [summary|solution|greeting].
    explanation: Go from wide to narrow.
    hints:
      - Think about what you still need to know.
      - Ask what kind of answer each question would get.
      - Go from wide questions to narrow ones, and then check.
  - id: s5
    type: tap
    difficulty: 2
    prompt: Which two questions are open?
    text: '[How will you use it?] Is it for you? Do you want a bag? Is that everything? [What did you dislike about the last one?]'
    explanation: They invite a full answer.
    hints:
      - Think about what you still need to know.
      - Ask what kind of answer each question would get.
      - Go from wide questions to narrow ones, and then check.
  - id: s6
    type: match
    difficulty: 3
    prompt: Match each purpose to the best words.
    pairs:
      - To begin: '"What has happened?"'
      - To get more detail: '"What exactly did the message say?"'
      - To confirm one fact: '"Was that on Monday?"'
      - To check the whole story: '"So you paid twice and need one refund."'
    explanation: Choose the question for the job.
    hints:
      - Think about what you still need to know.
      - Ask what kind of answer each question would get.
      - Go from wide questions to narrow ones, and then check.

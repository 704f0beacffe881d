label: Listen, ask and answer
summary: Pick out what matters when someone speaks, ask for what you need and answer questions fully.
related: [speaking-up, main-points]
builds: [listen, phone-calls]
glossary:
  - word: relevant
    meaning: To do with the subject, or with what you need.
  - word: argument
    meaning: A view, with reasons for it. It does not have to be a row.
  - word: open question
    meaning: A question that asks for a longer answer.
  - word: closed question
    meaning: A question with a short answer, such as yes or no.
misconceptions:
  - id: every-word
    name: Trying to remember every word
    repair: Nobody can hold it all. Note only the key words that you will need.
  - id: hide-confusion
    name: Pretending to understand
    repair: Asking again is a skill, and it counts in your favour. Say which part you need.
  - id: bare-answer
    name: Giving a one-word answer
    repair: Answer the question, and then add a reason or an example.
lessons:
  - id: key-points
    title: Listen for what matters
    askedAs: miss things, take notes, talk too fast
    blocks:
      - type: explanation
        heading: You do not need every word
        text: |-
          Speech goes past quickly. So decide first what you are listening for. It is often **who, what, when** and **where**.

          Speakers give signals. "The main thing is" comes before a key point. "Because" comes before a reason. "Actually" often comes before a change.

          An **argument** is a view with reasons. Ask: what do they want, and why?

          Note a few key words. Spelling does not matter here. Then say the main facts back, to check them.
        plain:
          - Decide what you need to find out.
          - Listen for who, what, when and where.
          - An argument is a view with reasons.
          - Write only a few key words.
          - Say the facts back to check them.
        anotherWay: When you listen to the football results, you let most of them pass. You wake up when you hear your team. Good listening is choosing what to catch.
      - type: diagram
        diagram:
          kind: table
          title: Signals in speech
          rows:
            - You hear | Next comes
            - The main thing is | A key point
            - I think we should | A view
            - That's because | A reason
            - For instance | An example
            - By the way | A side point
        caption: These phrases tell you what is coming.
      - type: example
        heading: A voicemail
        situation: 'Lin hears: "Hi, it''s Pete from the garage. What a day we''ve had! Your car will be ready at three. Actually, make that four. The main thing is to bring your spare key."'
        steps:
          - She lets the chat about his day pass.
          - '"Actually" signals a change, so she notes four, not three.'
          - '"The main thing" signals what she must do.'
        result: 'Her note says: car, 4 o''clock, spare key.'
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Know what you are listening for.
          - Listen for signal phrases.
          - Note key words, and say them back.
  - id: ask-answer
    title: Ask and answer well
    askedAs: what to ask, do not know the answer
    blocks:
      - type: explanation
        heading: The right question gets the right answer
        text: |-
          A **closed question** gets one fact, or a yes or no: "Is there parking?" An **open question** gets more: "How does the course work?"

          To make a request, say exactly what you need: "Please could you send me the form today?"

          When you answer, **answer and add**. Give the answer, and then a reason or an example. If a question has two parts, answer both.

          You can take a moment to think. You can ask to hear it again. If you do not know, say so, and offer to find out.
        plain:
          - A closed question gets a short answer.
          - An open question gets a longer answer.
          - In a request, say exactly what you need.
          - When you answer, add a reason or an example.
          - You can ask someone to repeat a question.
          - If you do not know, say so.
        anotherWay: 'A closed question is like a vending machine: one button, one item. An open question is like asking a shop assistant for advice. Choose the one that gets what you need.'
      - type: diagram
        diagram:
          kind: table
          title: Useful phrases
          rows:
            - You need | You can say
            - A repeat | Could you say the last part again?
            - A meaning | What do you mean by that?
            - Time | Let me think for a moment.
            - To check | So that's Friday at ten?
            - To be honest | I'm not sure, but I can find out.
        caption: Practise these aloud, so that they are ready when you need them.
      - type: example
        heading: Answer and add
        situation: 'An interviewer asks Sol: "Do you like working in a team, and why?"'
        steps:
          - 'He notices two parts: whether, and why.'
          - 'He answers the first: "Yes, I do."'
          - 'He adds a reason: "Hard jobs get done faster."'
          - 'He adds an example: "At the food bank, four of us unloaded a van in ten minutes."'
        result: In three short sentences, he has answered both parts.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Use open questions to learn more.
          - Answer, and then add.
          - It is fine to ask for a repeat.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: 'You hear: "Morning! Awful traffic today. The fire drill is at eleven, and we meet in the car park." Which two things should you note?'
    options:
      - Meet in the car park
      - Bad traffic: every-word
      - It is morning: every-word
      - Drill at eleven
    explanation: You need the time and the place. The rest is chat.
    hints:
      - Have the words read aloud if you can.
      - Listen for a signal phrase.
      - Ask what the listener really needs.
  - id: q2
    type: gaps
    difficulty: 2
    prompt: 'You hear: "Come on Tuesday. Sorry, actually, I''m away then. Make it Thursday, and I''ll ring you on Monday to confirm."'
    text: The visit is on [Thursday|Tuesday|Monday].
    explanation: '"Actually" signals a change. Monday is only the phone call.'
    hints:
      - Have the words read aloud if you can.
      - Listen for a signal phrase.
      - The speaker changes their mind.
  - id: q3
    type: match
    difficulty: 3
    prompt: A speaker makes an argument. Match each part to its job.
    pairs:
      - We should open earlier.: The view
      - That's because people shop before work.: The reason
      - For instance, six were waiting today.: The example
    explanation: The view says what she wants. The reason says why. The example shows it happening.
    hints:
      - Have the words read aloud if you can.
      - Listen for a signal phrase.
      - Look at the first words of each.
  - id: q4
    type: tap
    difficulty: 2
    prompt: A trainer says this. Which sentence matters most?
    text: I've worked here for years. By the way, the tea is free. [The main thing is to sign in every day.] It's a nice old building.
    explanation: '"The main thing is" signals the key point.'
    hints:
      - Have the words read aloud if you can.
      - Listen for a signal phrase.
      - Ask what the listener really needs.
  - id: quiz1
    type: match
    difficulty: 1
    pool: quiz
    prompt: Match each phrase to what it signals.
    pairs:
      - For example: An example
      - That's because: A reason
      - By the way: A side point
    explanation: Signal phrases tell you what kind of thing comes next.
    hints:
      - Have the words read aloud if you can.
      - Listen for a signal phrase.
      - Ask what the listener really needs.
  - id: quiz2
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: 'You hear: "It''s Jan from the clinic. Hope you''re well. Your appointment has moved to ten on Friday." Which note is best?'
    options:
      - Jan rang and hopes that I am well: It misses the new time.
      - Moved: It does not say what has moved, or to when.
      - Clinic, Friday, 10
    explanation: It holds just the facts that you need.
    hints:
      - Have the words read aloud if you can.
      - Listen for a signal phrase.
      - Ask what the listener really needs.
  - id: quiz3
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: 'You hear: "Paper cups are handy, I know. But we bin hundreds a week. Mugs would cost less." What does the speaker want?'
    options:
      - To change to mugs
      - To order more paper cups: '"But" shows that she is turning against cups.'
      - To get a new bin: The bin is part of her reason.
    explanation: She admits one good point of cups, and then argues for mugs.
    hints:
      - Have the words read aloud if you can.
      - Listen for a signal phrase.
      - Ask what the listener really needs.
  - id: q5
    type: sort
    difficulty: 1
    prompt: Is each question open or closed?
    groups:
      Open:
        - Why did you choose this job?
        - How do you plan your day?
      Closed:
        - Is the shop open?
        - Do you drive?
    explanation: Closed questions can be answered with yes or no.
    hints:
      - Imagine saying it to a real person.
      - Think about what they would say or do next.
      - Could you answer with just yes or no?
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Which request is clearest and most polite?
    options:
      - Could you sort that thing out?: It does not say what or when.
      - Could you email me the rota by Friday, please?
      - Send me the rota.: It sounds like an order, and gives no time.
    explanation: It says what you need, how and by when.
    hints:
      - Imagine saying it to a real person.
      - Think about what they would say or do next.
      - Choose what gives, or gets, the most useful information.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Your manager gives three instructions. You miss the last one. What do you say?
    options:
      - Yes, that's all fine.: hide-confusion
      - What was all that?: It does not say which part you missed.
      - Could you repeat the last one?
    explanation: It names the part that you need.
    hints:
      - Imagine saying it to a real person.
      - Think about what they would say or do next.
      - Choose what gives, or gets, the most useful information.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: 'You are asked: "What did you enjoy on the course, and what was hard?" Which answer is best?'
    options:
      - I enjoyed the cooking. The tests were hard, as I read slowly.
      - I enjoyed the cooking, as I like new recipes.: It answers only the first part.
      - It was fine.: bare-answer
    explanation: It answers both parts, and adds a reason.
    hints:
      - Imagine saying it to a real person.
      - Think about what they would say or do next.
      - Count the parts of the question.
  - id: quiz4
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: Which is an open question?
    options:
      - Did you cook this meal yourself?: It can be answered with yes or no.
      - How did you learn to cook?
      - Is it hot?: It can be answered with yes or no.
    explanation: '"How" asks for a longer answer.'
    hints:
      - Imagine saying it to a real person.
      - Think about what they would say or do next.
      - Choose what gives, or gets, the most useful information.
  - id: quiz5
    type: match
    difficulty: 2
    pool: quiz
    prompt: Match each need to a question.
    pairs:
      - The price: How much is it?
      - A meaning: What does "enrol" mean?
      - To check a fact: So it starts at six?
    explanation: Each question asks for exactly what is needed.
    hints:
      - Imagine saying it to a real person.
      - Think about what they would say or do next.
      - Choose what gives, or gets, the most useful information.
  - id: quiz6
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: After your talk, someone asks a question that you cannot answer. What is best?
    options:
      - Guess, and sound certain.: hide-confusion
      - No idea.: bare-answer
      - I'm not sure, but I can find out.
    explanation: It is honest, and it offers help.
    hints:
      - Imagine saying it to a real person.
      - Think about what they would say or do next.
      - Choose what gives, or gets, the most useful information.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: 'You hear: "We''re in Room 2. No, sorry, that''s being painted. Go to the hall, next to the canteen."'
    text: You should go to [the hall|Room 2|the canteen].
    explanation: The speaker corrects the place to the hall.
    hints:
      - Have the words read aloud if you can.
      - Listen for a signal phrase.
      - Ask what the listener really needs.
  - id: s2
    type: tap
    difficulty: 2
    prompt: Which sentence gives the speaker's reason?
    text: I think we need a second till. [That's because the queue reaches the door.] I'll mention it to the manager on Friday morning. Anyway, who wants tea?
    explanation: '"That''s because" signals a reason.'
    hints:
      - Have the words read aloud if you can.
      - Listen for a signal phrase.
      - Ask what the listener really needs.
  - id: s3
    type: order
    difficulty: 2
    prompt: 'You are asked whether you are reliable. Order your reply: answer, reason, example.'
    items:
      - Yes, I am.
      - That's because I hate letting people down.
      - For example, I was never late last year.
    explanation: Answer first, and then add.
    hints:
      - Imagine saying it to a real person.
      - Think about what they would say or do next.
      - Choose what gives, or gets, the most useful information.
  - id: s4
    type: chooseSeveral
    difficulty: 3
    prompt: You need to know when and where a class is. Which two questions will tell you?
    options:
      - Which room is it in?
      - What time does it start?
      - Do many people go?: That is not about when or where.
      - Is it a good class?: That gets an opinion.
    explanation: Each asks for one of the facts that you need.
    hints:
      - Imagine saying it to a real person.
      - Think about what they would say or do next.
      - Choose what gives, or gets, the most useful information.
  - id: s5
    type: sort
    difficulty: 1
    prompt: Sort these questions.
    groups:
      Open:
        - How does the alarm work?
        - Why did the plan change?
        - What happens next?
      Closed:
        - Is it on Monday?
        - Did you lock up?
        - Can I park here?
    explanation: An open question asks for more than yes or no, so you learn more.
  - id: s6
    type: match
    difficulty: 2
    prompt: Match each signal phrase to what comes next.
    pairs:
      - The main thing is: The key point
      - For instance: An example
      - After that: The next step
      - To sum up: A short reminder of it all
    explanation: Signal phrases tell you what to listen for.
  - id: s7
    type: sort
    difficulty: 2
    prompt: 'A caller says: "Hello, lovely day! The boiler visit is now on Thursday at ten. Sorry, I have a cold. Please leave the gate open." Sort the details.'
    groups:
      Note it:
        - Thursday
        - Ten o'clock
        - Leave the gate open
      Leave it out:
        - It is a lovely day
        - The caller has a cold
    explanation: Know what you are listening for, and note only the key words.
  - id: s8
    type: match
    difficulty: 3
    prompt: Match each moment to what you could say.
    pairs:
      - You did not hear a number: Could you repeat that, please?
      - You want to check your note: So that is room 12 at two?
      - You want to learn more: How did you do that?
      - You are asked if you drive: Yes, and I have my own van.
    explanation: Ask for a repeat, say key words back and use open questions. When you answer, add something.

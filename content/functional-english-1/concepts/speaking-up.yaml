label: Give a talk and join a discussion
summary: Speak clearly about a topic, back up your opinions and take turns in a group.
requires: [listening]
related: [paragraphs, purpose-audience]
builds: [present, explain-clearly, teamwork]
glossary:
  - word: cue card
    meaning: A small card with a few key words to remind you what to say.
  - word: evidence
    meaning: A fact or an example that supports your view.
  - word: register
    meaning: How formal or informal your words are.
  - word: interject
    meaning: Come into a discussion politely while it is going on.
misconceptions:
  - id: read-script
    name: Reading out a full script
    repair: Reading makes it hard for people to follow you. Use a few key words, and talk about each.
  - id: just-opinion
    name: Giving a view with no support
    repair: Saying it more strongly does not prove it. Add a reason and an example.
  - id: attack-person
    name: Arguing with the person
    repair: Disagree with the idea, and give a reason. Do not judge the person.
lessons:
  - id: short-talk
    title: Give a short talk
    askedAs: presentation, in front of people, forget my words, what to talk about, nerves
    blocks:
      - type: explanation
        heading: Three points are enough
        text: |-
          In the speaking assessment, you usually give a short talk to a small group. Choose a subject that you know well, if you can.

          Say what it is about. Make **three points**, each with an example. Then sum up, and ask for questions.

          Put a few key words on a **cue card**. Do not write every word. Guide your listeners with "first", "next" and "finally".

          Match your words to your listeners, and explain any specialist word. Your accent is not marked. It is fine to pause.
        plain:
          - Choose a subject that you know.
          - Say what the talk is about.
          - Make three points, with an example for each.
          - Use a card with a few key words.
          - Explain any special words.
          - Sum up, and ask for questions.
        anotherWay: Think of showing a visitor round your home. You say where you are going, show three rooms and end at the door. You need no script, because you know the place.
      - type: diagram
        diagram:
          kind: steps
          title: 'Cue card: my allotment'
          steps:
            - label: Opening
              detail: Why I love my allotment
            - label: First
              detail: 'Cheap food: potatoes'
            - label: Next
              detail: 'Exercise: digging'
            - label: Finally
              detail: 'Friends: seed swaps'
            - label: Ending
              detail: Worth the mud. Questions?
        caption: This whole talk fits on one cue card.
      - type: example
        heading: From card to speech
        situation: 'Bev''s card says "Cheap food: potatoes". Her listeners are not gardeners.'
        steps:
          - 'She signals the point: "First, it saves me money."'
          - 'She gives the example: "I didn''t buy a potato for five months."'
          - 'She explains a special word: "I chit them, which means letting them sprout."'
        result: Three words on her card became three clear sentences.
      - type: task
        heading: Say it aloud
        instruction: Choose something that you know well. Think of three key words. Talk about each one aloud, to yourself.
        lookFor:
          - You said what the talk was about.
          - You used first, next and finally.
          - Each point had an example.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Use an opening, three points and an ending.
          - Speak from key words.
          - Suit your words to your listeners.
  - id: discussion
    title: Take part in a discussion
    askedAs: group, interrupt, butt in, quiet, disagree
    blocks:
      - type: explanation
        heading: Give your view, and share the time
        text: |-
          In a discussion, give your **view**, a **reason** and some **evidence**. Evidence is a fact, or something that has happened to you.

          Link to what the last person said, and keep to the subject. If you disagree, talk about the idea, not the person.

          It can be hard to tell when it is your turn. Wait until the speaker ends a sentence and pauses. Then say, "Can I add something?" You can lift a hand too.

          If two of you start together, say, "Sorry, you go first."
        plain:
          - Say what you think, and why.
          - Add a fact or an example.
          - Keep to the subject.
          - Wait for the speaker to finish a sentence and pause.
          - Say "Can I add something?"
          - Disagree with ideas, and stay polite to people.
        anotherWay: A discussion is like passing a ball. You catch it by mentioning what was just said. You hold it for a few sentences. Then you pass it on with a question.
      - type: diagram
        diagram:
          kind: table
          title: Discussion phrases
          rows:
            - To | Say
            - Come in | Can I add something?
            - Agree | I agree, and also...
            - Disagree | I see your point, but...
            - Invite | What do you think, Sam?
            - Keep your turn | May I just finish?
        caption: Learn one phrase from each row.
      - type: example
        heading: Disagree politely
        situation: Kim says, "We should ban phones at work." Ola does not agree.
        steps:
          - She waits for Kim to pause.
          - 'She links: "I see your point about distraction."'
          - 'She gives her view and reason: "But I think we need them for emergencies."'
          - 'She adds evidence: "My son''s school rang me last week."'
        result: Ola has disagreed clearly, and Kim knows that she was heard.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Give a view, a reason and evidence.
          - Wait for a pause, and ask to come in.
          - Invite other people to speak.
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: Put these lines from a talk in order.
    items:
      - Today I'll talk about running.
      - First, it is cheap.
      - Next, it clears your head.
      - Finally, you make friends.
      - Thank you. Any questions?
    explanation: The opening names the subject. Signal words order the points. Questions come last.
    hints:
      - Imagine that you are one of the listeners.
      - They hear it only once.
      - Use the first word of each line.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: What is best to put on a cue card?
    options:
      - A few key words
      - Every sentence of the talk: read-script
      - Only the title of the talk: That will not remind you of your points.
    explanation: Key words remind you what to say, and leave you free to talk.
    hints:
      - Imagine that you are one of the listeners.
      - They hear it only once.
      - Choose what makes it easiest to follow.
  - id: q3
    type: sort
    difficulty: 2
    prompt: Which listener does each line suit?
    groups:
      A close friend:
        - It was dead good.
        - You lot will love this.
      An assessor and group:
        - It was very useful.
        - I hope that you find this helpful.
    explanation: Slang suits friends. A group that you know less well needs more formal words.
    hints:
      - Imagine that you are one of the listeners.
      - They hear it only once.
      - Look for slang.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: You are telling office staff about your job in a kitchen. Which sentence suits them best?
    options:
      - We do 80 covers on a split.: These listeners will not know the kitchen words.
      - We do 80 covers, which means 80 meals.
      - We do loads of stuff.: It gives no real information.
    explanation: It gives an exact fact, and explains the specialist word.
    hints:
      - Imagine that you are one of the listeners.
      - They hear it only once.
      - These listeners have never worked in a kitchen.
  - id: quiz1
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: Which is the best opening for a talk?
    options:
      - And another thing is the cost of the food.: Listeners do not know the subject yet.
      - Any questions?: That comes at the end.
      - My talk is about caring for a dog.
    explanation: It tells listeners the subject.
    hints:
      - Imagine that you are one of the listeners.
      - They hear it only once.
      - Choose what makes it easiest to follow.
  - id: quiz2
    type: match
    difficulty: 2
    pool: quiz
    prompt: Match each phrase to its place in a talk.
    pairs:
      - I'm going to tell you about: The opening
      - My next point is: The middle
      - To sum up: The ending
    explanation: These phrases tell listeners where they are.
    hints:
      - Imagine that you are one of the listeners.
      - They hear it only once.
      - Choose what makes it easiest to follow.
  - id: quiz3
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: Your listeners say that they are lost. Which two things would help?
    options:
      - Explain it in simpler words
      - Speed up to finish sooner: That makes it harder to follow.
      - Read from a script: read-script
      - Give an example
    explanation: Change your words to suit your listeners.
    hints:
      - Imagine that you are one of the listeners.
      - They hear it only once.
      - Choose what makes it easiest to follow.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each phrase to its job.
    pairs:
      - Can I add something?: Coming in
      - What do you think, Jo?: Inviting someone
      - I see your point, but: Disagreeing
      - May I just finish?: Keeping your turn
    explanation: Each phrase helps the group to share the time.
    hints:
      - Imagine that it is said to you.
      - Ask whether it is polite and on the subject.
      - Ask who will speak next.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Which opinion is supported by evidence?
    options:
      - We need a crossing. Two people were hurt there in May.
      - We really, really need a crossing.: just-opinion
      - A crossing would be good.: just-opinion
    explanation: It adds a fact that could be checked.
    hints:
      - Imagine that it is said to you.
      - Ask whether it is polite and on the subject.
      - Look for a fact.
  - id: q7
    type: tap
    difficulty: 2
    prompt: The group is discussing where to hold a staff party. Which comment is off the subject?
    text: The village hall is cheap to hire. The café is easier to get to. [I need new tyres on my car.] Could we use the canteen?
    explanation: The others are all about places for the party.
    hints:
      - Imagine that it is said to you.
      - Ask whether it is polite and on the subject.
      - Look for what it adds to the discussion.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Ray says, "Training is a waste of time." You disagree. What is best?
    options:
      - You only say that because you are lazy.: attack-person
      - It does take time, but it stopped me making errors.
      - No, it isn't.: just-opinion
    explanation: It shows that you listened, and gives evidence for your view.
    hints:
      - Imagine that it is said to you.
      - Ask whether it is polite and on the subject.
      - Look for what it adds to the discussion.
  - id: quiz4
    type: sort
    difficulty: 1
    pool: quiz
    prompt: Is each a polite way to come in?
    groups:
      Polite:
        - Could I come in here?
        - Sorry, may I add a point?
      Not polite:
        - Be quiet a minute.
        - That's enough from you.
    explanation: The polite ones ask for a turn.
    hints:
      - Imagine that it is said to you.
      - Ask whether it is polite and on the subject.
      - Look for what it adds to the discussion.
  - id: quiz5
    type: match
    difficulty: 2
    pool: quiz
    prompt: Match each sentence to its job.
    pairs:
      - I think we need a later bus.: View
      - Many shifts end after ten.: Reason
      - Last night I paid £15 for a taxi.: Example from life
    explanation: A view is stronger with a reason and an example.
    hints:
      - Imagine that it is said to you.
      - Ask whether it is polite and on the subject.
      - Look for what it adds to the discussion.
  - id: quiz6
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: You have spoken three times. Mina has not spoken yet. What is best?
    options:
      - Mina, why do you never speak?: attack-person
      - I have another point.: Mina would still have no turn.
      - Mina, would you like to add anything?
    explanation: It offers her a turn, without pressure.
    hints:
      - Imagine that it is said to you.
      - Ask whether it is polite and on the subject.
      - Look for what it adds to the discussion.
sealedQuestions:
  - id: s1
    type: tap
    difficulty: 2
    prompt: Which sentence is too informal for a talk to managers?
    text: Thank you for coming this morning. I will explain how our new rota works. [The old one was a right pain.] The new one is fairer to everyone.
    explanation: '"A right pain" is slang.'
    hints:
      - Imagine that you are one of the listeners.
      - They hear it only once.
      - Choose what makes it easiest to follow.
  - id: s2
    type: chooseSeveral
    difficulty: 1
    prompt: Which two help listeners to follow a talk?
    options:
      - As many points as possible: Too many points are hard to remember.
      - Reading every word: read-script
      - An example for each point
      - Words such as first and next
    explanation: Signals and examples make a talk clear.
    hints:
      - Imagine that you are one of the listeners.
      - They hear it only once.
      - Choose what makes it easiest to follow.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: You and Al start to speak at the same moment. What do you say?
    options:
      - Sorry, you go first.
      - Stop interrupting.: attack-person
      - Listen to me.: That takes the turn from him.
    explanation: You can make your point straight after his.
    hints:
      - Imagine that it is said to you.
      - Ask whether it is polite and on the subject.
      - Look for what it adds to the discussion.
  - id: s4
    type: chooseSeveral
    difficulty: 3
    prompt: Which two support the view that the canteen should open earlier?
    options:
      - The nearest shop opens at eight.
      - It obviously should.: just-opinion
      - The chairs are blue.: That is not relevant.
      - Thirty staff start at six.
    explanation: Both are facts that show a need.
    hints:
      - Imagine that it is said to you.
      - Ask whether it is polite and on the subject.
      - Look for what it adds to the discussion.
  - id: s5
    type: order
    difficulty: 1
    prompt: Put these lines from a short talk in order.
    items:
      - I am going to talk about my allotment.
      - First, it saves me money.
      - Second, it keeps me fit.
      - Third, I have made friends there.
      - That is why I love it. Thank you.
    explanation: A talk has an opening, three points and an ending.
  - id: s6
    type: match
    difficulty: 2
    prompt: Match each remark to what it does.
    pairs:
      - I think that we should open earlier.: Gives a view
      - That is because people shop before work.: Gives a reason
      - Twelve people were waiting today.: Gives evidence
      - What do you think, Sam?: Invites someone in
    explanation: Give a view, a reason and evidence. Then let other people speak.
  - id: s7
    type: sort
    difficulty: 2
    prompt: Sort these habits in a group discussion.
    groups:
      Helpful:
        - Waiting for a pause
        - Asking, "Can I add something?"
        - Asking a quiet person for their view
      Unhelpful:
        - Starting while someone is speaking
        - Giving a view with no reason
    explanation: Take turns, give reasons and invite other people in.
  - id: s8
    type: sort
    difficulty: 3
    prompt: Sort these lines by the listener that they suit.
    groups:
      An interview panel:
        - Good morning, and thank you for seeing me
        - I would be glad to explain
      A close friend:
        - Hiya, how's things?
        - It was dead good
        - Catch you later
    explanation: Suit your words to your listeners.

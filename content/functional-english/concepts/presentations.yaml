label: Give a presentation and take questions
summary: Present ideas and arguments to suit your listeners, and respond well to questions and feedback.
requires: [functional-english-1/speaking-up]
related: [persuasive-writing, discussions]
builds: [present, persuade, explain-clearly]
glossary:
  - word: medium
    meaning: The way that you are communicating, such as in person, by phone or by video.
  - word: signpost
    meaning: A phrase that tells listeners where a talk is going.
  - word: feedback
    meaning: Comments on how you did.
misconceptions:
  - id: same-for-all
    name: Giving the same talk to everyone
    repair: Listeners differ in what they know and need. Change your words and examples to suit them.
  - id: defensive
    name: Treating a question as an attack
    repair: A hard question shows interest. Accept what is fair in it, and then give your reason.
  - id: bluffing
    name: Bluffing an answer
    repair: A guess can mislead people. Say what you do know, and offer to find out the rest.
lessons:
  - id: present
    title: Make a case aloud
    askedAs: talk, how long, topic, slides, forget my words, notes, nerves, voice, start
    blocks:
      - type: explanation
        heading: One message, made easy to hear
        text: |-
          Sum up your message in one sentence before you plan. Then choose three points that support it, each with evidence.

          Listeners cannot look back. So tell them the plan, **signpost** each point and repeat the message at the end. Round your numbers: "about a third" is easier to hear than "32.7%".

          Adapt to your listeners, and to the **medium**. On a slide, use a few words. On the phone, say what they cannot see. On video, pause and check that they can follow.
        plain:
          - Decide on one main message.
          - Support it with three points and evidence.
          - Tell listeners your plan at the start.
          - Use simple numbers.
          - Change your words to suit the listeners.
          - Repeat the message at the end.
        anotherWay: Be a tour guide. Say where you are going, announce each stop and tell people when the tour is over. Nobody gets lost, even if they looked away.
      - type: diagram
        diagram:
          kind: steps
          title: A persuasive talk
          steps:
            - label: Hook and message
              detail: Who skipped breakfast? We need an early canteen.
            - label: The plan
              detail: I have three reasons.
            - label: Each point, with evidence
              detail: That brings me to safety.
            - label: An objection, answered
              detail: You may be wondering about cost.
            - label: Message and action
              detail: So please back a one-month trial.
        caption: Put a few key words for each step on a cue card.
      - type: example
        heading: One idea, two audiences
        situation: Dina wants a tool library. She speaks first to neighbours, and then to councillors.
        steps:
          - 'To neighbours: "Why buy a drill that you''ll use twice?"'
          - 'To councillors: "About two thirds of the homes that we asked would use it."'
          - She keeps her message, but changes the evidence and the register.
        result: Each audience hears the reason that matters to them.
      - type: task
        heading: Say it aloud
        instruction: Choose a change that you would like to see. Say your message in one sentence. Then say it again for a different listener.
        lookFor:
          - The message was the same both times.
          - Your words or your reason changed to suit the listener.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Have one message and three points.
          - Signpost, and repeat the message.
          - Adapt to the listeners and the medium.
  - id: questions
    title: Handle questions and feedback
    askedAs: cannot answer, asked something
    blocks:
      - type: explanation
        heading: Pause, answer and develop
        text: |-
          Questions are part of the assessment. You may take a moment before you answer.

          For a long question, say it back in parts: "So you're asking about cost, and about time." Then answer each, and **develop** it with a reason or an example.

          If someone challenges you, accept what is fair. Then give your evidence. If you do not know, say what you do know, and offer to find out.

          Treat **feedback** in the same way. Thank the person, ask for an example and say what you will do.
        plain:
          - Take a moment before you answer.
          - Say a long question back in parts.
          - Answer each part, and add a reason.
          - Agree with what is fair in a challenge.
          - If you do not know, say so.
          - Thank people for feedback, and say what you will change.
        anotherWay: Catch the ball before you throw it back. Saying the question again is the catch. It gives you time, and shows that you heard.
      - type: diagram
        diagram:
          kind: steps
          title: Answer a challenge
          steps:
            - label: Accept
              detail: That's a fair concern.
            - label: Answer
              detail: I still think that it would pay.
            - label: Support
              detail: The other branch covered its costs in a year.
            - label: Check
              detail: Does that answer your question?
        caption: These steps work for a hard question or a criticism.
      - type: example
        heading: A hard question
        situation: 'After his talk, Eli is asked: "Isn''t this too expensive, and who would run it?"'
        steps:
          - 'He says it back: "There are two things there: cost and staffing."'
          - 'He accepts and answers: "It isn''t cheap, but a grant covers half."'
          - 'He is honest: "I don''t yet know who would run it. I''ll ask, and tell you on Friday."'
        result: He has dealt with both parts, without bluffing.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Split a long question into parts.
          - Accept what is fair, and then give evidence.
          - Use feedback to say what you will change.
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: Put these lines from a presentation in order.
    items:
      - I believe that we need a quiet room.
      - I have two reasons. The first is stress.
      - That brings me to my second reason.
      - So please support a quiet room.
    explanation: The message opens and closes the talk. Signposts link the points.
    hints:
      - Imagine hearing it only once.
      - Think about who is listening, and how.
      - Look for the signposts.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each medium to a way of adapting.
    pairs:
      - Phone call: Describe what they cannot see
      - Slide: Show only a few key words
      - Large hall: Speak up and slow down
    explanation: Each medium makes something harder for the listener.
    hints:
      - Imagine hearing it only once.
      - Think about who is listening, and how.
      - Choose what is easiest for them to take in.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Which evidence is easiest to take in by ear, and still persuasive?
    options:
      - About half of our 200 staff drive.
      - Of 203 staff, 48.77% drive.: Exact figures are hard to hold when you hear them once.
      - Loads of us drive.: It is too vague to be evidence.
    explanation: A rounded figure is clear, and can still be checked.
    hints:
      - Imagine hearing it only once.
      - Think about who is listening, and how.
      - Choose what is easiest for them to take in.
  - id: q4
    type: chooseSeveral
    difficulty: 3
    prompt: You gave a talk on phone scams to IT staff. Now you will give it to a lunch club. Which two changes help?
    options:
      - Keep it exactly the same: same-for-all
      - Use examples from home life
      - Explain the technical words
      - Leave out the main message: The message is what they came for.
    explanation: Keep the message. Change the words and examples.
    hints:
      - Imagine hearing it only once.
      - Think about who is listening, and how.
      - Choose what is easiest for them to take in.
  - id: quiz1
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Which sentence is a signpost?
    text: '[Let me turn now to cost.] The old vans break down weekly. Repairs came to £9,000 last year. New vans would be cheaper to run.'
    explanation: It tells listeners that a new point is starting.
    hints:
      - Imagine hearing it only once.
      - Think about who is listening, and how.
      - Choose what is easiest for them to take in.
  - id: quiz2
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: You are arguing for longer library hours. Which is the most persuasive evidence?
    options:
      - I have always been very fond of libraries, ever since school.: It does not show a need for longer hours.
      - Sixty people told us that they work until it shuts.
      - It has a new roof.: That is not relevant.
    explanation: It is relevant, and shows a real need.
    hints:
      - Imagine hearing it only once.
      - Think about who is listening, and how.
      - Choose what is easiest for them to take in.
  - id: quiz3
    type: sort
    difficulty: 3
    pool: quiz
    prompt: You are presenting a new rota. Which audience is each line for?
    groups:
      Senior managers:
        - Overtime costs should fall by a tenth.
        - It meets our staffing targets.
      The team:
        - You'll know your weekends a month ahead.
        - You can still swap shifts.
    explanation: Each audience hears what affects them.
    hints:
      - Imagine hearing it only once.
      - Think about who is listening, and how.
      - Choose what is easiest for them to take in.
  - id: q5
    type: order
    difficulty: 1
    prompt: 'Put this reply in order: accept, answer, support, check.'
    items:
      - That's a fair point.
      - However, I think that it is safe.
      - We had no accidents in the trial.
      - Does that answer your question?
    explanation: Accepting first shows that you listened.
    hints:
      - Work out exactly what the person wants.
      - Look for a reply that shows listening.
      - Check that it is honest, and adds something.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Someone says, "Your talk was hard to follow." What is the best reply?
    options:
      - Thanks. Which part lost you?
      - Well, everybody else seemed to understand it.: defensive
      - Sorry, I'm useless at giving talks.: It does not help you to improve.
    explanation: It asks for the detail that you need in order to improve.
    hints:
      - Work out exactly what the person wants.
      - Look for a reply that shows listening.
      - Check that it is honest, and adds something.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: You are asked for a figure that you do not have. What do you say?
    options:
      - It's probably about eighty per cent.: bluffing
      - I don't have it here, but I'll send it today.
      - That's not important.: defensive
    explanation: It is honest, and offers a next step.
    hints:
      - Work out exactly what the person wants.
      - Look for a reply that shows listening.
      - Check that it is honest, and adds something.
  - id: q8
    type: chooseSeveral
    difficulty: 3
    prompt: You are asked, "How long would it take, and what if it fails?" Which two sentences belong in your answer?
    options:
      - If it fails, we can go back to the old way.
      - As I said, it is a great idea.: That answers neither part.
      - You always look for problems.: defensive
      - It would take about six weeks.
    explanation: There are two parts, so give two answers.
    hints:
      - Work out exactly what the person wants.
      - Look for a reply that shows listening.
      - Check that it is honest, and adds something.
  - id: quiz4
    type: sort
    difficulty: 1
    pool: quiz
    prompt: Is each a helpful way to take feedback?
    groups:
      Helpful:
        - Could you give me an example?
        - I'll try that next time.
      Not helpful:
        - You do it, then.
        - That's just how I am.
    explanation: Helpful replies ask for detail, or promise a change.
    hints:
      - Work out exactly what the person wants.
      - Look for a reply that shows listening.
      - Check that it is honest, and adds something.
  - id: quiz5
    type: match
    difficulty: 2
    pool: quiz
    prompt: Match each situation to a reply.
    pairs:
      - A long question: Let me take those in turn.
      - An unclear question: Do you mean the cost to us?
      - A fact that you lack: I'll find out for you.
    explanation: Each reply keeps your answer accurate.
    hints:
      - Work out exactly what the person wants.
      - Look for a reply that shows listening.
      - Check that it is honest, and adds something.
  - id: quiz6
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: A listener says, "Your survey asked only ten people." She is right. What is the best reply?
    options:
      - Ten is plenty, and I am sure that everyone else agrees.: bluffing
      - Did you do better?: defensive
      - True, it's small. I'd like to test it on more.
    explanation: It accepts a fair point, and moves forward.
    hints:
      - Work out exactly what the person wants.
      - Look for a reply that shows listening.
      - Check that it is honest, and adds something.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What is best on a slide?
    options:
      - Everything that you plan to say: People cannot read and listen at once.
      - Several tables in tiny print: They cannot be read from a seat.
      - A few key words
    explanation: A slide supports your voice.
    hints:
      - Imagine hearing it only once.
      - Think about who is listening, and how.
      - Choose what is easiest for them to take in.
  - id: s2
    type: match
    difficulty: 2
    prompt: Match each line to its job in a talk.
    pairs:
      - Have you ever been locked out?: Hook
      - My next point is cost.: Signpost
      - So please sign today.: Call to action
    explanation: A talk hooks, guides and then asks.
    hints:
      - Imagine hearing it only once.
      - Think about who is listening, and how.
      - Choose what is easiest for them to take in.
  - id: s3
    type: tap
    difficulty: 2
    prompt: Which sentence develops the answer with evidence?
    text: That's a good question. Yes, I think that people would come. [Forty people turned up to our trial evening.] I hope that helps.
    explanation: The trial supports the answer.
    hints:
      - Work out exactly what the person wants.
      - Look for a reply that shows listening.
      - Check that it is honest, and adds something.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Your assessor says that you spoke too fast. Which reply is most effective?
    options:
      - Thank you. I'll pause after each point.
      - You gave me too little time.: defensive
      - OK.: It does not show what you will change.
    explanation: It accepts the feedback, and names a change.
    hints:
      - Work out exactly what the person wants.
      - Look for a reply that shows listening.
      - Check that it is honest, and adds something.
  - id: s5
    type: order
    difficulty: 1
    prompt: Put these lines from a talk in order.
    items:
      - Today I will show why we should cycle to work.
      - My first point is the cost.
      - Next, let us look at health.
      - My last point is time.
      - So, to sum up, cycling pays.
    explanation: Signposts tell listeners where they are. The ending repeats the message.
  - id: s6
    type: match
    difficulty: 2
    prompt: Match each setting to a way of adapting your talk.
    pairs:
      - A phone call with no pictures: Describe what the chart shows
      - A group of new starters: Explain each specialist word
      - A director with five minutes: Give the main message at once
      - A large hall: Speak up, and use big slides
    explanation: Adapt a talk to its listeners and its medium.
  - id: s7
    type: sort
    difficulty: 3
    prompt: A listener says that your plan costs too much. Sort the replies.
    groups:
      Helps your case:
        - That is fair, but it saves £50 a week
        - It is dear at first, so let me show the figures
      Harms your case:
        - You were clearly not listening
        - I would rather move on
        - Just trust me on this
    explanation: Accept what is fair, and then give evidence.
  - id: s8
    type: gaps
    difficulty: 2
    prompt: Complete the advice on giving a talk.
    text: Build it around [one message|many messages|your slides]. If a question is long, [split it into parts|answer only the end|ask for another]. After feedback, say what you will [change|ignore|deny].
    explanation: One message is easy to remember. Take a long question in parts, and use feedback to improve.

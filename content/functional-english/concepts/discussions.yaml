label: Move a discussion forward
summary: Build on other people's ideas, come in politely and bring a group back to its purpose.
requires: [functional-english-1/speaking-up]
related: [following-speakers, presentations]
builds: [teamwork, negotiate, listen]
glossary:
  - word: constructive
    meaning: Helping the group to get somewhere.
  - word: interject
    meaning: Come in while a discussion is going on.
  - word: redirect
    meaning: Turn a discussion back to its subject, or on to a new one.
  - word: compromise
    meaning: An answer in which each side gets part of what it wants.
misconceptions:
  - id: only-blocking
    name: Rejecting an idea and offering nothing
    repair: That stops the discussion. Give your reason, and suggest another way.
  - id: only-agreeing
    name: Agreeing and adding nothing
    repair: Agreement alone does not move things on. Add a reason, an example or a next step.
  - id: too-blunt
    name: Redirecting by blaming someone
    repair: That may embarrass the person. Recognise what they said, and then name the subject.
lessons:
  - id: build
    title: Build on what others say
    askedAs: group, what to say, disagree politely, quiet
    blocks:
      - type: explanation
        heading: Each turn should add something
        text: |-
          A **constructive** turn takes the group closer to its goal. Link to what was just said, and then add to it.

          You can **build**: "Yes, and we could also..." You can **challenge** with a reason and another idea: "My worry is cost. What if we..."

          When two people are stuck, find what each needs, and offer a **compromise**.

          Near the end, **sum up** and suggest a next step. You do not have to talk the most. A few useful turns count for more.
        plain:
          - Link to what the last person said.
          - Add a reason, an example or a new idea.
          - If you disagree, suggest another way.
          - A compromise gives each side part of what it wants.
          - Sum up what has been agreed.
          - Suggest what to do next.
        anotherWay: A group is building one wall. Each turn should put a brick on top of the last one. Starting your own wall does not help, and nor does only admiring theirs.
      - type: diagram
        diagram:
          kind: table
          title: Four useful moves
          rows:
            - Move | Phrase
            - Build | Adding to Jo's point, ...
            - Challenge | My worry is... What if... ?
            - Compromise | Could we do some of each?
            - Sum up | So far, we agree that...
        caption: Have one phrase ready for each move.
      - type: example
        heading: Get past a deadlock
        situation: Ben wants the radio on at work. Ana wants silence. They have each said so twice.
        steps:
          - Chi asks what each needs. Ben gets bored when packing. Ana makes calls in the morning.
          - 'She sums up: "So the problem is only during calls."'
          - She offers a compromise.
        result: She asks, "Could we keep mornings quiet, and have the radio after lunch?"
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Link, and then add.
          - Challenge with a reason and another idea.
          - Sum up, and suggest a next step.
  - id: steer
    title: Come in, and steer
    askedAs: interrupt, get a word in, let me speak, talks over me, off topic
    blocks:
      - type: explanation
        heading: Interrupt politely, for a reason
        text: |-
          Sometimes you need to **interject**: to correct a fact, to ask what something means or because time is short.

          Wait for the end of a sentence. Use the person's name, and give your reason: "Sorry to cut in, Jo, but that date has changed." Then hand the turn back. Online, use the raised hand.

          To **redirect** a group that has drifted, use three steps. **Recognise** what was said. **Name** the subject. **Ask** a question about it.

          In a formal meeting, use more formal phrases.
        plain:
          - Interject means come in while others are talking.
          - Wait for the end of a sentence.
          - Say sorry, and give your reason.
          - Then let the person go on.
          - To redirect, first mention what they said.
          - Then name the subject, and ask a question about it.
        anotherWay: A good passenger does not grab the wheel. They say, "I think we've missed our turning. Shall we go left here?" Redirecting is the same.
      - type: diagram
        diagram:
          kind: steps
          title: Redirect a discussion
          steps:
            - label: Recognise
              detail: Parking is worth a talk of its own.
            - label: Name the subject
              detail: Today we need to settle the rota.
            - label: Ask
              detail: Who can cover Friday?
        caption: The question at the end gives the group somewhere to go.
      - type: example
        heading: One person has the floor
        situation: Rob has talked for three minutes. Two people have not spoken, and time is short.
        steps:
          - Mei waits for the end of his sentence.
          - 'She recognises his point: "Thanks, Rob. That''s clear about the cost."'
          - She gives a reason, and passes the turn on.
        result: She says, "As we've only five minutes, can we hear from Ade?"
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Interject at the end of a sentence, with a reason.
          - Recognise, name the subject and ask.
          - Match your phrase to the setting.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each turn to its move.
    pairs:
      - Yes, and we could invite families too.: Building
      - My worry is the cost.: Challenging
      - So we all agree on June.: Summing up
    explanation: Each move helps the group in a different way.
    hints:
      - Think about what the group has to decide.
      - Ask what could happen after each turn.
      - Look for a turn that links and adds.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: Lou suggests a staff trip to London. You think that it costs too much. Which turn is most constructive?
    options:
      - No, that would never work.: only-blocking
      - A trip's a good idea. Would the coast be cheaper?
      - Yes, fine.: only-agreeing
    explanation: It keeps what is good in the idea, and offers another way.
    hints:
      - Think about what the group has to decide.
      - Ask what could happen after each turn.
      - Look for a turn that links and adds.
  - id: q3
    type: sort
    difficulty: 2
    prompt: Does each turn move the discussion forward?
    groups:
      Moves it on:
        - Shall we list the options?
        - What would that cost, Sam?
      Does not:
        - Whatever you all think.
        - We tried that. It's hopeless.
    explanation: Useful turns give the group something to do next.
    hints:
      - Think about what the group has to decide.
      - Ask what could happen after each turn.
      - Look for a turn that links and adds.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Half of the group want meetings online, to save travel. Half want to meet in person, to know each other. What do you say?
    options:
      - Online is better, so let's do that.: That ignores what half of the group needs.
      - Both sides are right.: only-agreeing
      - Could we go online, but meet up once a month?
    explanation: The compromise meets both needs.
    hints:
      - Think about what the group has to decide.
      - Ask what could happen after each turn.
      - Look for a turn that links and adds.
  - id: quiz1
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Which sentence suggests a next step?
    text: That was useful. We all seem to like the idea of a new sign. [Shall I get two prices by Monday?]
    explanation: It turns agreement into action.
    hints:
      - Think about what the group has to decide.
      - Ask what could happen after each turn.
      - Look for a turn that links and adds.
  - id: quiz2
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: Kim says, "We could put up posters." Which reply builds on her idea?
    options:
      - Yes, and the bus stop would be a good place.
      - Yes, I completely agree with what Kim has just said.: only-agreeing
      - Posters never work.: only-blocking
    explanation: It links to her idea, and adds to it.
    hints:
      - Think about what the group has to decide.
      - Ask what could happen after each turn.
      - Look for a turn that links and adds.
  - id: quiz3
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: The group keeps repeating the same two views. Which two turns would help?
    options:
      - This is pointless.: only-blocking
      - What would each of you need in order to say yes?
      - Can I sum up where we agree?
      - Let me give my view once more.: Repeating is the problem.
    explanation: Summing up and asking about needs both open a way forward.
    hints:
      - Think about what the group has to decide.
      - Ask what could happen after each turn.
      - Look for a turn that links and adds.
  - id: q5
    type: order
    difficulty: 1
    prompt: 'Put this in order: recognise, name the subject, ask.'
    items:
      - That sounds like a great holiday.
      - We do need to get back to the budget, though.
      - Which cost should we look at first?
    explanation: Recognising first keeps it friendly. The question restarts the work.
    hints:
      - Think how the other person would feel.
      - Look for a reason, given politely.
      - Check that it leads back to the subject.
  - id: q6
    type: sort
    difficulty: 2
    prompt: Which setting does each phrase suit?
    groups:
      A formal meeting:
        - May I come in on that point?
        - Could we return to the agenda?
      A chat with friends:
        - Hang on a sec.
        - Anyway, where were we?
    explanation: The job is the same, but the register differs.
    hints:
      - Think how the other person would feel.
      - Look for a reason, given politely.
      - Look for chatty words.
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: Which two are good reasons to interject?
    options:
      - You have thought of a funny story: That would take the group off the subject.
      - The group is using a wrong date
      - You want to repeat your view: They have already heard it.
      - Time is nearly up, with nothing decided
    explanation: Interject when waiting would harm the group's work.
    hints:
      - Think how the other person would feel.
      - Look for a reason, given politely.
      - Check that it leads back to the subject.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A meeting about safety has drifted on to football. What is best?
    options:
      - Some people here like wasting time.: too-blunt
      - Who scored?: That keeps the group off the subject.
      - It was a good match. Now, what about the fire doors?
    explanation: It recognises the chat, and then asks about the subject.
    hints:
      - Think how the other person would feel.
      - Look for a reason, given politely.
      - Check that it leads back to the subject.
  - id: quiz4
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: Which is a polite way to interject?
    options:
      - Sorry, Al, may I check one thing?
      - Stop there. You're wrong.: too-blunt
      - Boring!: too-blunt
    explanation: It uses his name, and gives a reason.
    hints:
      - Think how the other person would feel.
      - Look for a reason, given politely.
      - Check that it leads back to the subject.
  - id: quiz5
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Which sentence redirects the discussion?
    text: I love that café too. Their cake is wonderful. [Shall we get back to choosing a date?]
    explanation: It names the subject, as a question.
    hints:
      - Think how the other person would feel.
      - Look for a reason, given politely.
      - Check that it leads back to the subject.
  - id: quiz6
    type: match
    difficulty: 3
    pool: quiz
    prompt: Match each problem to what you could say.
    pairs:
      - One person keeps talking.: Thanks, Jo. What do others think?
      - The group has drifted.: Can we come back to the plan?
      - A fact is wrong.: Sorry to cut in, but it's £50.
    explanation: Each phrase deals with one problem politely.
    hints:
      - Think how the other person would feel.
      - Look for a reason, given politely.
      - Check that it leads back to the subject.
sealedQuestions:
  - id: s1
    type: order
    difficulty: 1
    prompt: 'Put this turn in order: link, worry, suggestion.'
    items:
      - I like your idea of a party.
      - My only worry is the date.
      - Could we hold it a week later?
    explanation: Link first. Then give the worry and another way.
    hints:
      - Think about what the group has to decide.
      - Ask what could happen after each turn.
      - Look for a turn that links and adds.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: Which turn offers a compromise?
    options:
      - I still say that we shouldn't.: only-blocking
      - What if we try it on Fridays only?
      - Good point.: only-agreeing
    explanation: Each side gets part of what it wants.
    hints:
      - Think about what the group has to decide.
      - Ask what could happen after each turn.
      - Look for a turn that links and adds.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: You have interrupted Pat to correct a figure. What do you say next?
    options:
      - And while I am talking, here is another thing.: That takes her turn away.
      - Sorry, Pat. Do go on.
      - Get it right.: too-blunt
    explanation: Hand the turn back.
    hints:
      - Think how the other person would feel.
      - Look for a reason, given politely.
      - Check that it leads back to the subject.
  - id: s4
    type: chooseSeveral
    difficulty: 3
    prompt: Which two would redirect a formal meeting well?
    options:
      - Yeah, anyway, whatever.: It is too casual, and names no subject.
      - Could we note that for later, and return to item two?
      - That's useful. How does it affect our decision?
      - You've gone off the point again.: too-blunt
    explanation: Both recognise the speaker, and lead back to the task.
    hints:
      - Think how the other person would feel.
      - Look for a reason, given politely.
      - Check that it leads back to the subject.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each remark in a meeting to what it does.
    pairs:
      - Building on Jo's idea, we could text people too.: Links and adds
      - I doubt that, as it is dear. Could we hire one?: Challenges
      - So we agree on June. Shall I book it?: Sums up
      - Good story, but can we return to the budget?: Brings back the subject
    explanation: A good discussion builds on ideas, tests them and ends with a next step.
  - id: s6
    type: sort
    difficulty: 3
    prompt: You need to interject in a formal meeting. Sort the ways.
    groups:
      Suitable:
        - Wait for the end of a sentence
        - Say, "May I add a figure here?"
        - Give your reason for coming in
      Unsuitable:
        - Talk more loudly than the speaker
        - Say, "Hang on, mate"
    explanation: Come in at the end of a sentence, with a reason and a phrase that suits the setting.

label: Give useful feedback
builds: [give-feedback]
summary: Describe behaviour and its effect, hear the other side, and agree what happens next.
related:
  - briefing-listening
  - coaching
  - objectives
  - self-awareness
glossary:
  - word: SBI
    meaning: Situation, behaviour and impact. A way to give feedback.
  - word: Behaviour
    meaning: Something that a camera could record.
  - word: Impact
    meaning: The effect that a behaviour had.
  - word: Judgement
    meaning: An opinion about a person, such as "lazy".
misconceptions:
  - id: label-is-feedback
    name: Describing someone's character is feedback
    repair: A label such as "careless" gives nothing to act on. Say what you saw, and its effect.
  - id: save-it-up
    name: Concerns can wait for the yearly review
    repair: Raise a concern soon, while both of you remember it and it can still be changed.
lessons:
  - id: describe
    title: Describe what you saw
    askedAs: criticise, tell someone, upset them, sandwich
    blocks:
      - type: explanation
        heading: Situation, behaviour, impact
        text: |-
          Feedback does not always help. Research shows that it can make performance worse, especially when it is about the person and not the task. The **SBI** method keeps it on the task.

          - **Situation:** when and where it happened.
          - **Behaviour:** what you saw or heard.
          - **Impact:** what effect it had.

          A behaviour is something that a camera could record. "Lazy" and "brilliant" are judgements. Avoid "always" and "never", and do not guess at motives.

          Use SBI for praise too, so that people know what to repeat. Do not hide a concern between two compliments. The person may hear only the compliments.
        plain:
          - Feedback can make performance worse, especially when it is about the person and not the task.
          - 'Say the situation: when and where.'
          - 'Say the behaviour: what you saw or heard. A camera could record it.'
          - 'Say the impact: what effect it had.'
          - Avoid judgements, guessed motives, "always" and "never".
          - Praise in the same way, so people know what to repeat.
          - Do not hide a concern between two compliments.
        anotherWay: A satnav never says, "You are a careless driver." It says, "You passed the turning, and the journey is now five minutes longer." You can act on that without feeling attacked. Good feedback gives the same kind of information.
      - type: diagram
        diagram:
          kind: comparison
          title: Judgement or behaviour?
          columns:
            - heading: Judgement
              tone: danger
              points:
                - '"You were rude"'
                - '"You are careless"'
                - '"You were great"'
            - heading: Behaviour
              tone: good
              points:
                - '"You spoke while she was speaking"'
                - '"Two dates were missing"'
                - '"You rang back in ten minutes"'
        caption: People can repeat or change a behaviour. A judgement gives them nothing to work with.
      - type: example
        heading: The missing note
        situation: Ravi leads a Reading help desk. He wants to tell Chloe that she is disorganised. He uses SBI instead.
        steps:
          - 'Situation: "At yesterday''s five o''clock handover..."'
          - 'Behaviour: "...you passed on three jobs with no notes."'
          - 'Impact: "The evening team had to ring each customer again."'
        result: Chloe knows exactly what to change, and her character has not been attacked.
      - type: task
        heading: Rewrite a judgement
        instruction: Turn "You have a bad attitude" into three short SBI sentences. Invent the details.
        lookFor:
          - You named one time and place.
          - A camera could record the behaviour.
          - You gave an effect and guessed no motive.
      - type: question
        questionIds:
          - q1
          - q2
          - q3
          - q4
      - type: recap
        points:
          - Situation, behaviour, impact.
          - Describe what a camera could record.
          - Make praise as specific as correction.
  - id: conversation
    title: Hold the conversation
    askedAs: defensive, cries, difficult conversation, in private
    blocks:
      - type: explanation
        heading: Make it two-way
        text: |-
          Raise a concern **soon**, in **private**, and when you are both calm. Do not save it for a yearly review. The exception is danger: stop an unsafe act at once, wherever you are.

          Describe what happened, then **ask for their view**. You may learn something that changes the answer. Agree one specific next step, and set a date to follow it up. When you see improvement, say so.

          Keep to one or two points, because a long list is hard to act on. If someone else reported the problem, check the facts first. Do not present a rumour as something that you know.
        plain:
          - Raise a concern soon, in private, when you are both calm.
          - If there is danger, stop the unsafe act at once.
          - Describe what happened. Then ask for their view.
          - Agree one specific next step and a date to follow up.
          - Say so when you see improvement.
          - Keep to one or two points.
          - If someone else reported the problem, check the facts first.
        anotherWay: Imagine that you each hold half of a torn photograph. Your half shows what happened and its effect. Their half shows why. You cannot choose the right next step until both halves are on the table.
      - type: diagram
        diagram:
          kind: steps
          title: A feedback conversation
          steps:
            - label: Describe
              detail: Situation, behaviour, impact
            - label: Ask
              detail: '"How did it look to you?"'
            - label: Agree
              detail: One specific next step
            - label: Follow up
              detail: Notice what has changed
        caption: Asking comes before agreeing, because the cause decides the next step.
      - type: example
        heading: Late checks
        situation: In a Belfast leisure centre, Niamh sees that Conor recorded two pool checks late today.
        steps:
          - She speaks to him in the office that afternoon, giving the times and the risk to swimmers.
          - She asks for his view. He was covering reception at both times.
          - They agree that he will radio her for cover when a check is due, and will review it on Friday.
        result: By Friday every check is on time, and Niamh tells him that she has noticed.
      - type: question
        questionIds:
          - q5
          - q6
          - q7
          - q8
          - q9
      - type: recap
        points:
          - Be prompt, private and calm, but stop danger at once.
          - Ask for their view before agreeing a step.
          - If someone else reported it, check the facts first.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each part of SBI feedback to its example.
    pairs:
      - left: Situation
        right: '"At this morning''s meeting"'
      - left: Behaviour
        right: '"You took two phone calls"'
      - left: Impact
        right: '"We had to repeat the plan"'
    explanation: Situation is when and where. Behaviour is what was done. Impact is the effect.
    hints:
      - Read the three examples as one story.
      - Find the time, the action and the result.
      - The impact is what happened to other people.
  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: What is the main risk of placing a concern between two compliments?
    options:
      - text: The praise may be too specific
        feedback: Specific praise is useful.
      - text: The concern may seem too harsh
        feedback: The usual risk is that it seems too small to matter.
      - text: The concern may be missed
        right: true
      - text: The meeting may feel too formal
        feedback: Formality is not the problem. The message is unclear.
    explanation: The person may hear only the compliments and change nothing.
    hints:
      - Think about what the listener remembers.
      - Count the good and bad messages.
      - The important part is hidden in the middle.
  - id: q3
    type: chooseSeveral
    difficulty: 2
    prompt: Which feedback statements describe behaviour? Choose all that apply.
    options:
      - text: '"You left the till drawer open"'
        right: true
      - text: '"You were unprofessional today"'
        feedback: This is a judgement. It does not say what happened.
        misconception: label-is-feedback
      - text: '"You arrived at 9.20 on Monday"'
        right: true
      - text: '"You do not care about the job"'
        feedback: This guesses at a motive.
        misconception: label-is-feedback
    explanation: A behaviour is something that a camera could record.
    hints:
      - Imagine watching a film of the day.
      - Ask whether each could be seen without an opinion.
      - Caring and professionalism are opinions about what was seen.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A leader wants Mo to repeat the way that he handled a complaint. Which praise is most likely to achieve that?
    options:
      - text: '"You are a natural with people, and we are lucky to have you."'
        feedback: This is warm, but it is about the person and names no action.
      - text: '"You always get it right, and the customers all love you."'
        feedback: '"Always" is general and points to nothing that he can repeat.'
      - text: '"You offered her two options today, and she stayed with us."'
        right: true
      - text: '"You were amazing with her today, and I am proud of you."'
        feedback: Mo still does not know which action worked.
    explanation: Praise teaches when it names the behaviour and its impact.
    hints:
      - Warmth is not the test here.
      - Ask what Mo would do again after hearing each.
      - Look for an action and its result.
  - id: q5
    type: order
    difficulty: 1
    prompt: Put the steps of a feedback conversation in order.
    items:
      - Describe what happened
      - Ask for their view of it
      - Agree a next step
      - Follow up later
    explanation: You need both views before you can agree a step that will work.
    hints:
      - They first need to know the subject.
      - The cause must be known before the remedy.
      - Asking comes second.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: On Monday, Erin gives a customer the wrong price. There is no danger, and everyone is calm. When should her leader raise it?
    options:
      - text: Later the same day, in private
        right: true
      - text: On Friday, as a hint to everyone
        feedback: Erin may not realise that it is about her.
      - text: At her review in three months
        feedback: By then the details are forgotten and the error may have been repeated.
        misconception: save-it-up
      - text: At once, in front of the queue
        feedback: Public correction is for danger only.
    explanation: Feedback works best when it is prompt and private.
    hints:
      - Think about both time and place.
      - She needs to remember it and feel able to talk.
      - Choose soon, with no audience.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A leader has just described a missed deadline and its impact. What should the leader say next?
    options:
      - text: '"But your other work is wonderful."'
        feedback: This hides the concern and finds no cause.
      - text: '"What happened, from your side?"'
        right: true
      - text: '"There are four other things as well."'
        feedback: A long list is hard to act on.
      - text: '"Here is what you must do next time."'
        feedback: The cause is not known yet, so this remedy may be wrong.
    explanation: Ask for their view before agreeing what to do.
    hints:
      - What does the leader not yet know?
      - Recall the second step.
      - It is the other person's turn to speak.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: In a busy workshop, Lewis is about to use a saw without its guard. He is easily embarrassed. What should his leader do?
    options:
      - text: Let him finish, then talk in private
        feedback: Privacy matters less than preventing an injury.
      - text: Remind the whole team at the next briefing
        feedback: He could be injured before then.
      - text: Stop him now, then review his faults there
        feedback: Only the stopping needs to be public.
      - text: Stop him now, then talk it through in private
        right: true
    explanation: Danger is stopped at once, wherever it is. The conversation can still be private.
    hints:
      - Recall the exception to the usual rule.
      - Separate stopping the act from discussing it.
      - One part cannot wait. The other part can.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: A colleague says, "I heard that Bilal was rude to a driver." The team leader saw nothing. What should the leader do first?
    options:
      - text: Make a note for Bilal's yearly review
        feedback: This records an unchecked claim and delays any reply.
        misconception: save-it-up
      - text: Find out what was really said to the driver
        right: true
      - text: Tell Bilal kindly to be more polite
        feedback: However kind, this treats a rumour as a fact.
      - text: Tell Bilal that people find him rude
        feedback: This is a judgement based on a rumour.
    explanation: Another person's report must be checked before it becomes feedback.
    hints:
      - How good is the evidence?
      - Could the leader describe the behaviour yet?
      - The facts are still missing.
  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Is each one a behaviour or a judgement?
    groups:
      Behaviour:
        - You arrived at 9:20
        - You checked each label
        - You spoke while Jo was speaking
      Judgement: [You are rude, You are a star, You do not care]
    misconception: label-is-feedback
    explanation: A camera can record a behaviour.
    hints:
      - Ask what a camera would have recorded.
      - Keep to the task, and away from character.
      - Good feedback is soon, specific and ends in a next step.
  - id: z2
    pool: quiz
    type: order
    difficulty: 1
    prompt: Put this feedback in SBI order.
    items:
      - At this morning's handover
      - you left out the oven fault
      - so the day shift lost a batch
    explanation: Situation, then behaviour, then impact.
    hints:
      - Ask what a camera would have recorded.
      - Keep to the task, and away from character.
      - Good feedback is soon, specific and ends in a next step.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence gives the impact?
    text: I want to talk about last Friday's late delivery. You rang the customer to warn her of the delay. [She changed her plans and kept her order.] Have you a minute now?
    explanation: The impact is what happened because of the behaviour.
    hints:
      - Ask what a camera would have recorded.
      - Keep to the task, and away from character.
      - Good feedback is soon, specific and ends in a next step.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A worker left a customer waiting today. His yearly review is in four months. When do you raise it?
    options:
      - At the review, with other examples: save-it-up
      - Today, in private
      - At the next team meeting: A concern is raised in private.
      - Only if he asks about it: He may not know that there is a problem.
    explanation: Soon and in private works best.
    hints:
      - Ask what a camera would have recorded.
      - Keep to the task, and away from character.
      - Good feedback is soon, specific and ends in a next step.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What weakens feedback? Choose all that apply.
    options:
      - Guessing at motives
      - Asking for their view: That can reveal something that you did not know.
      - Hiding it between compliments
      - Saying "always"
    explanation: Keep it factual and clear.
    hints:
      - Ask what a camera would have recorded.
      - Keep to the task, and away from character.
      - Good feedback is soon, specific and ends in a next step.
  - id: z6
    pool: quiz
    type: gaps
    difficulty: 3
    prompt: You see someone reach into a running machine. Separately, you hear a rumour that he left early.
    text: Deal with the machine [at once|later in private|at his review]. For the rumour, first [check the facts|give a warning|tell the team].
    explanation: Danger cannot wait. A rumour is not yet something that you know.
    hints:
      - Ask what a camera would have recorded.
      - Keep to the task, and away from character.
      - Good feedback is soon, specific and ends in a next step.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: In SBI feedback, what does the I stand for?
    options:
      - text: Instruction
        feedback: The next step is agreed afterwards.
      - text: Intention
        feedback: You cannot see an intention, so SBI does not guess at it.
      - text: Improvement
        feedback: Improvement is the aim, but it is not part of the description.
      - text: Impact
        right: true
    explanation: SBI stands for situation, behaviour and impact.
    hints:
      - It follows the behaviour.
      - It explains why the behaviour matters.
      - It means the effect.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A leader says, "At Tuesday's stock check, you counted aisle four twice." Which part of SBI is missing?
    options:
      - text: The effect that it had
        right: true
      - text: The action that was seen
        feedback: Counting the aisle twice is the behaviour.
      - text: The time that it happened
        feedback: '"Tuesday''s stock check" gives the situation.'
      - text: The motive behind it
        feedback: SBI does not include motives.
    explanation: The situation and behaviour are there. The impact is not.
    hints:
      - List the three parts.
      - Tick off those that you can find.
      - Why did the double count matter?
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A leader has noticed seven small faults in a trainee's reports. None is dangerous. What is the best plan for today's conversation?
    options:
      - text: Cover only the one or two that matter the most
        right: true
      - text: Say in general that more care is needed
        feedback: This names no behaviour to change.
      - text: Cover only strengths, to build confidence
        feedback: The trainee would not learn what to change.
      - text: Cover all seven, so that nothing is hidden
        feedback: A long list is hard to act on.
    explanation: One or two specific points are easier to act on than a list.
    hints:
      - Think about what the trainee can use.
      - The feedback must be both specific and limited.
      - Choose the most important points.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A leader describes Kim's late reports, tells her to start them earlier, and sets a review date. They stay late, because her figures arrive late from Finance. Which step was missed?
    options:
      - text: Opening with praise
        feedback: Praise would not have revealed the cause.
      - text: Asking for her view
        right: true
      - text: Describing the behaviour
        feedback: The leader did describe the late reports.
      - text: Planning a follow-up
        feedback: The leader did set a review date.
    explanation: Asking would have revealed the real cause before a step was chosen.
    hints:
      - List the four steps.
      - Ask why the remedy was wrong.
      - Kim knew something that the leader did not.
  - id: s5
    type: tap
    difficulty: 2
    prompt: Which two sentences should be cut from this feedback?
    text: On Monday you sent the order without the address. It came back, and we paid twice. [You are always careless.] [You clearly wanted to get home.] What happened, from your side?
    explanation: One is a label, and one guesses at a motive.
    hints:
      - Ask what a camera would have recorded.
      - Keep to the task, and away from character.
      - Good feedback is soon, specific and ends in a next step.
  - id: s6
    type: match
    difficulty: 1
    prompt: Match each part of this praise to its name.
    pairs:
      - '"During the lunch rush"': Situation
      - '"you opened a second till"': Behaviour
      - '"and the queue halved"': Impact
    explanation: Specific praise tells people what to repeat.
    hints:
      - Ask what a camera would have recorded.
      - Keep to the task, and away from character.
      - Good feedback is soon, specific and ends in a next step.
  - id: s7
    type: chooseSeveral
    difficulty: 3
    prompt: You have described a concern and its impact. What else belongs in the conversation? Choose all that apply.
    options:
      - Asking for their view
      - Setting a date to follow up
      - Listing every fault from the past year: save-it-up
      - Agreeing one next step
      - Comparing them with a colleague: That is about the person, not the task.
    explanation: Listen, agree and follow up.
    hints:
      - Ask what a camera would have recorded.
      - Keep to the task, and away from character.
      - Good feedback is soon, specific and ends in a next step.

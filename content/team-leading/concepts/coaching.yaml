label: Coach team members
summary: Choose between training, coaching and mentoring, and use questions to help someone make their own plan.
related:
  - briefing-listening
  - feedback
  - delegation
builds: [coach, training-needs]
glossary:
  - word: Coaching
    meaning: Asking questions that help someone to find their own answer.
  - word: Mentoring
    meaning: Sharing experience over months.
  - word: GROW
    meaning: Goal, reality, options and will.
  - word: Learning need
    meaning: A gap between what a job needs and what a person can do.
  - word: Skills matrix
    meaning: A table of who can do each task.
  - word: Shadowing
    meaning: Learning by watching a skilled colleague at work.
  - word: CPD
    meaning: Continuing professional development. The learning that you do throughout your working life.
  - word: PDP
    meaning: Personal development plan. What a person will learn, how and by when.
misconceptions:
  - id: coach-everything
    name: Coaching suits every need
    repair: Questions cannot draw out knowledge that a person does not have. Train first, and coach later.
  - id: course-fixes-all
    name: A course is the answer to every gap
    repair: First find the cause. Then choose a method, and check that the work changes.
lessons:
  - id: when-to-coach
    title: Train, coach or mentor?
    askedAs: coaching or mentoring
    blocks:
      - type: explanation
        heading: Choose the right help
        text: |-
          People develop in different ways, depending on what is missing.

          - **Training** gives knowledge or skill. Explain, show, let them practise, then check.
          - **Coaching** uses questions to help someone who has the basics to find their own answer.
          - **Mentoring** shares experience over months, often about a career.

          Do not coach in an emergency, or when there is one fixed procedure to learn. Coaching is not counselling. If someone is unwell, listen and direct them to a GP or workplace support.

          Studies do not show that matching teaching to a "learning style" improves results. Fit the method to the task, and meet any access needs.
        plain:
          - Training gives knowledge or skill. Explain, show, let them practise, then check.
          - Coaching uses questions. It suits someone who already has the basics.
          - Mentoring shares experience over months, often about a career.
          - Do not coach in an emergency or to teach a fixed procedure.
          - Coaching is not counselling. If someone is unwell, listen and direct them to a GP or workplace support.
          - Matching a "learning style" has not been shown to improve results.
          - Fit the method to the task. Meet any access needs.
        anotherWay: Ask where the answer is. If it is in a manual, train. If it is in the person's own head but not yet clear, coach. If it is in someone else's years of experience, find a mentor.
      - type: diagram
        diagram:
          kind: comparison
          title: Three kinds of help
          columns:
            - heading: Training
              tone: cool
              points:
                - '"I do not know how"'
                - You show
            - heading: Coaching
              tone: good
              points:
                - '"I know how, but I need a plan"'
                - You ask
            - heading: Mentoring
              tone: neutral
              points:
                - '"Where could I go next?"'
                - You share experience
        caption: Listen for what is missing before you choose.
      - type: example
        heading: Three requests
        situation: Joy leads a team in a Norwich building society. Three people ask for help.
        steps:
          - Sam has never done an identity check. There is one correct procedure, so she trains him.
          - Lucy knows her job but often takes too long with customers. Joy coaches her.
          - Ade hopes to manage a branch one day. Joy introduces him to a mentor.
        result: Each person gets the kind of help that fits what is missing.
      - type: question
        questionIds:
          - q1
          - q2
          - q3
          - q4
      - type: recap
        points:
          - Train for missing skill, coach for thinking, and mentor for the longer term.
          - Coaching is not counselling.
          - Fit the method to the task, not to a learning style.
  - id: grow
    title: Coach with GROW
    askedAs: questions to ask
    blocks:
      - type: explanation
        heading: Four kinds of question
        text: |-
          **GROW** gives a coaching conversation a shape.

          - **Goal:** what do you want to achieve?
          - **Reality:** what is happening now, and what have you tried?
          - **Options:** what could you do? What else?
          - **Will:** what will you do, and when?

          The other person should do most of the talking. Ask for several options before they choose. Offer your own idea only after theirs. "Have you tried a list?" is advice, even though it sounds like a question.

          Studies suggest that workplace coaching helps, but they do not show that GROW is better than other structures. Go back a stage whenever you need to.
        plain:
          - 'Goal: ask what they want to achieve.'
          - 'Reality: ask what is happening now and what they have tried.'
          - 'Options: ask what they could do. Get several ideas.'
          - 'Will: ask what they will do, and when.'
          - Let them do most of the talking. Give your idea only after theirs.
          - A question that contains your solution is really advice.
          - Coaching can help, but GROW is not proven to be the best structure. You can go back a stage.
        anotherWay: Planning a journey uses the same four questions. Where do you want to go? Where are you now? Which routes are there? Which will you take, and when do you leave? The coach holds the map, but the other person drives.
      - type: diagram
        diagram:
          kind: steps
          title: GROW
          steps:
            - label: Goal
              detail: '"What do you want?"'
            - label: Reality
              detail: '"What happens now?"'
            - label: Options
              detail: '"What could you do?"'
            - label: Will
              detail: '"What will you do, and when?"'
        caption: The conversation is not finished until there is an action and a time.
      - type: example
        heading: Ten minutes with Stefan
        situation: Stefan is a capable joiner in Carlisle whose job sheets are often late. His leader, Ruth, coaches him.
        steps:
          - 'Goal: he wants to hand in every sheet on the day of the job.'
          - 'Reality: he leaves them until Friday, and by then he has forgotten details.'
          - 'Options: he suggests voice notes, an alarm, or filling them in before he drives away.'
          - 'Will: from tomorrow he will fill them in before driving. They will talk again in a week.'
        result: The plan fits Stefan's day because he designed it.
      - type: task
        heading: Coach yourself
        instruction: Choose something that you keep delaying. Write an answer to each GROW question. List three options before you choose.
        lookFor:
          - Your reality contains facts.
          - You listed three different options.
          - Your last answer has an action and a time.
      - type: question
        questionIds:
          - q5
          - q6
          - q7
          - q8
          - q9
      - type: recap
        points:
          - Goal, reality, options, will.
          - Their ideas come before yours.
          - End with an action and a time.
  - id: learning-needs
    title: Find what people need to learn
    askedAs: training gaps
    blocks:
      - type: explanation
        heading: Compare the job with the person
        text: |-
          A **learning need** is a gap between what the job needs and what a person can do now.

          Find gaps by watching the work, reading error records and **asking the person**. Think about future changes and their own aims too.

          A **skills matrix** lists people against tasks. It shows where the team depends on one person.

          Check that the gap really is skill. Training will not mend a broken printer.

          Then choose a method. Shadowing and guided practice suit hands-on tasks. A course suits new knowledge or a required certificate.

          Write a **development plan** with the skill, the method and a date. Afterwards, check the work itself.
        plain:
          - A learning need is something that the job needs and the person cannot do yet.
          - To find one, watch the work, read error records and ask the person. Think about future changes and their aims.
          - A skills matrix is a table of who can do each task. It shows tasks that only one person can do.
          - Check the cause first. Training does not help if the equipment is broken.
          - For a practical task, let the person watch someone. This is shadowing. Then let them practise with help.
          - For new knowledge or a certificate, use a course.
          - A development plan names the skill, the method and a date. Afterwards, check that the work has improved.
        anotherWay: A football coach lists the positions, and who can play in each. If only one person can play in goal, one injury loses the match. So she trains a second keeper before it happens. A skills matrix is that list for your team.
      - type: diagram
        diagram:
          kind: table
          title: A skills matrix
          rows:
            - Person | Till | Refunds | Ordering
            - Amy | Yes | Yes | Yes
            - Ben | Yes | Learning | No
            - Cal | Yes | Yes | No
        caption: Read down each column. Only Amy can do the ordering.
      - type: example
        heading: Cover for Amy
        situation: Nadia's matrix shows that only Amy can order stock. Amy has leave in eight weeks.
        steps:
          - Nadia asks who would like to learn. Cal would.
          - Cal shadows Amy twice, and then orders while Amy watches.
          - In week six, Nadia checks two orders that he made alone.
        result: Both are right. She updates the matrix, and the team has cover.
      - type: question
        questionIds: [q11, q12, q13, q14]
      - type: recap
        points:
          - A learning need is a gap between the job and the person's skill.
          - A skills matrix shows where cover is thin.
          - Judge learning by the work, not by attendance.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each kind of help to what it mainly does.
    pairs:
      - left: Training
        right: Teaches a skill by showing and practice
      - left: Coaching
        right: Draws out the person's own answer
      - left: Mentoring
        right: Shares career experience over months
    explanation: Training shows, coaching asks and mentoring shares experience.
    hints:
      - Think about what the helper does.
      - Ask where the answer comes from in each.
      - A coach mostly asks questions.
  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: What does research say about matching teaching to a person's "learning style"?
    options:
      - text: It has not been shown to improve results
        right: true
      - text: It works once a quiz has found the style
        feedback: A quiz finds a preference, not a better way to learn.
      - text: It improves results for practical learners
        feedback: No such group has been shown to gain from matching.
      - text: It matters more than the type of task does
        feedback: The task is the better guide to the method.
    explanation: People have preferences, but the method should fit the task and any access needs.
    hints:
      - Popular ideas are not always supported.
      - Separate liking a method from learning more by it.
      - The expected benefit has not been found.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A new starter has never used the floor-cleaning machine, which has one safe procedure. What help does she need?
    options:
      - text: Questions that draw out her own method
        feedback: Coaching cannot draw out a procedure that she has never learned.
        misconception: coach-everything
      - text: A demonstration, then checked practice
        right: true
      - text: Freedom to learn from her own mistakes
        feedback: Mistakes with a machine may injure someone.
      - text: Monthly talks with an experienced mentor
        feedback: Mentoring is for longer-term development.
    explanation: Missing skill and a fixed procedure call for training.
    hints:
      - Does she have the basics?
      - Ask whether there is more than one right way.
      - Someone needs to show her.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: During coaching, Rob says that he has felt very low for weeks and cannot sleep. What should his leader do?
    options:
      - text: Change the subject to respect his privacy
        feedback: He chose to speak, and he needs a route to help.
      - text: Use coaching questions to explore his childhood
        feedback: That is counselling, which a team leader is not there to give.
      - text: Help him to set a goal to feel better by May
        feedback: This treats a health problem as a performance goal.
      - text: Listen, and help him to reach a GP or support
        right: true
    explanation: A possible health problem is beyond coaching. Listen, and direct him to qualified help.
    hints:
      - Is this a work skill problem?
      - Recall the limit of a coach's role.
      - Someone else is qualified to help.
  - id: q5
    type: order
    difficulty: 1
    prompt: Put these coaching questions in GROW order.
    items:
      - '"What do you want to achieve?"'
      - '"What is happening now?"'
      - '"What could you do?"'
      - '"What will you do, and when?"'
    explanation: GROW stands for goal, reality, options and will.
    hints:
      - Recall what each letter stands for.
      - Name the stage for each question.
      - Begin with the aim and end with the commitment.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Which of these is really advice, although it sounds like a coaching question?
    options:
      - text: '"Why not ring them first?"'
        right: true
      - text: '"When will you start?"'
        feedback: This asks for a commitment.
      - text: '"What have you tried so far?"'
        feedback: This explores reality and suggests nothing.
      - text: '"What else could you do?"'
        feedback: This asks for the person's own options.
    explanation: A question that contains your solution is advice.
    hints:
      - Look at who supplies the idea.
      - Check each question for a hidden solution.
      - One of them names a particular action.
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: Which questions belong to the reality stage of GROW? Choose all that apply.
    options:
      - text: '"What would success look like?"'
        feedback: This is about the goal.
      - text: '"Which step will you take first?"'
        feedback: This belongs to the will stage.
      - text: '"What have you already tried?"'
        right: true
      - text: '"How often does it happen at present?"'
        right: true
    explanation: Reality questions gather facts about the present and the past.
    hints:
      - Think about time.
      - Set aside questions about the future.
      - Look for what is happening or has happened.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: After listing three options, Gemma says, "I will try to do one of those at some point." What should her coach say?
    options:
      - text: '"Which will you do, and by when?"'
        right: true
      - text: '"Well done. I am sure that you will."'
        feedback: This is encouraging, but it leaves no action or time.
      - text: '"What other options can you think of?"'
        feedback: She has options. What she lacks is a commitment.
      - text: '"Do the second one by this Friday."'
        feedback: This takes the decision away from Gemma.
    explanation: The will stage ends with the person's own choice of action and time.
    hints:
      - Which stage is unfinished?
      - Ask what her sentence lacks, and who should supply it.
      - She needs to name an action and a date.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: At the options stage of GROW, Hamid realises that his real aim is different from the one that he first gave. What should his coach do?
    options:
      - text: Finish the stages for the first goal
        feedback: This would produce a plan for the wrong aim.
      - text: Go back and agree the goal with him again
        right: true
      - text: End the coaching and arrange training
        feedback: Nothing shows that he lacks a skill.
      - text: Choose the better goal on his behalf
        feedback: The goal should be Hamid's own.
    explanation: GROW is a guide, not a fixed sequence. Go back when something new appears.
    hints:
      - How strict is the structure?
      - Ask what the options are meant to achieve.
      - The first stage needs another visit.
  - id: q11
    type: order
    difficulty: 1
    prompt: Put the steps for meeting a learning need in order.
    items:
      - List what the job needs
      - Compare it with what the person can do
      - Agree a method and a date
      - Check the work afterwards
    explanation: You need the standard before you can see a gap.
    hints: [Ask what this person is missing., A gap lies between two things., Checking comes last.]
  - id: q12
    type: chooseOne
    difficulty: 2
    prompt: Which task most needs a second person trained?
    options:
      - Payroll
      - Bookings: Two people can do this.
      - Phones: All three can do this.
      - Banking: Two people can do this.
    explanation: Only Eve can run the payroll.
    hints: [Ask what this person is missing., Read down each column., Count how many say Yes.]
    diagram:
      kind: table
      title: Office skills
      rows:
        - Person | Phones | Bookings | Payroll | Banking
        - Dan | Yes | Yes | No | No
        - Eve | Yes | No | Yes | Yes
        - Flo | Yes | Yes | No | Yes
  - id: q13
    type: match
    difficulty: 2
    prompt: Match each need to a suitable method.
    pairs:
      - A required first aid certificate: A formal course
      - Using the label machine: Guided practice
      - Planning a career: Mentoring
    explanation: Fit the method to what is missing.
    hints:
      - Ask what this person is missing.
      - Which one is a hands-on task?
      - Which one takes months?
  - id: q14
    type: sort
    difficulty: 3
    prompt: Is each one a learning need?
    groups:
      A learning need: [Nobody has shown Jo the new till, Sam wants to learn to lead briefings]
      Another cause: [The scanner keeps freezing, The price list is out of date]
    misconception: course-fixes-all
    explanation: Training helps only when knowledge or skill is missing.
    hints:
      - Ask what this person is missing.
      - Would a fully trained person have the same trouble?
      - If so, the cause is not skill.
  - id: z1
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each question to its GROW stage.
    pairs:
      - '"What do you want to achieve?"': Goal
      - '"What have you tried?"': Reality
      - '"What else could you do?"': Options
      - '"When will you start?"': Will
    explanation: GROW moves from the aim to a commitment.
    hints:
      - Ask what this person is missing.
      - Decide whether they need knowledge, practice or time to think.
      - Fit the method to the gap, and let them do the thinking where they can.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Does each case need training or coaching?
    groups:
      Training: [A first day on the till, A new fixed safety procedure]
      Coaching: [A skilled worker wants to plan her week better, An able deputy is weighing two approaches]
    misconception: coach-everything
    explanation: Coach people who already have the basics.
    hints:
      - Ask what this person is missing.
      - Decide whether they need knowledge, practice or time to think.
      - Fit the method to the gap, and let them do the thinking where they can.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which question is really advice?
    text: What is getting in the way at the moment? What could you do about it? Which of those two ideas do you prefer? [Have you tried coming in earlier?]
    explanation: It puts the leader's answer into a question.
    hints:
      - Ask what this person is missing.
      - Decide whether they need knowledge, practice or time to think.
      - Fit the method to the gap, and let them do the thinking where they can.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: A table of who can do each task is a [skills matrix|risk log|rota]. A gap in someone's skill is a [learning need|grievance|variance].
    explanation: The matrix shows the needs of the whole team.
    hints:
      - Ask what this person is missing.
      - Decide whether they need knowledge, practice or time to think.
      - Fit the method to the gap, and let them do the thinking where they can.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Where can you find evidence of learning needs? Choose all that apply.
    options:
      - Asking the person
      - A quiz on learning styles: Matching teaching to a style is not shown to help.
      - Watching the work
      - Error records
    explanation: Use the work itself, and the person's own view.
    hints:
      - Ask what this person is missing.
      - Decide whether they need knowledge, practice or time to think.
      - Fit the method to the gap, and let them do the thinking where they can.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Six staff went on a refunds course. What best shows that it worked?
    options:
      - All six attended the whole day: course-fixes-all
      - Refund errors have fallen
      - They said that they enjoyed it: Enjoyment does not show skill.
      - It was cheap: Cost does not show learning.
    explanation: Judge learning by the work.
    hints:
      - Ask what this person is missing.
      - Decide whether they need knowledge, practice or time to think.
      - Fit the method to the gap, and let them do the thinking where they can.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: In a coaching conversation, who should produce most of the ideas?
    options:
      - text: The rest of the team
        feedback: Coaching develops one person's own thinking.
      - text: The leader who is coaching
        feedback: That would be advising.
      - text: An expert from another team
        feedback: That would be closer to training or mentoring.
      - text: The person being coached
        right: true
    explanation: Coaching helps people to find their own answers.
    hints:
      - Recall what a coach mainly does.
      - One person asks and the other thinks.
      - The ideas come from whoever will act on them.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: Asha is good at her job. She wants to talk over the next year with someone who has moved into management. What fits best?
    options:
      - text: Mentoring
        right: true
      - text: Counselling
        feedback: She has not described a health or personal problem.
      - text: Close supervision
        feedback: Her present work is already good.
      - text: Training
        feedback: She is not asking to learn one skill.
    explanation: Sharing career experience over months is mentoring.
    hints:
      - Notice the length of time.
      - Ask what the other person would provide.
      - She wants to learn from someone's career.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Joel has agreed a goal and described what happens now. He offers one possible solution. What should his coach ask next?
    options:
      - text: '"What do you want to achieve?"'
        feedback: The goal is already agreed and has not changed.
      - text: '"What else could you do?"'
        right: true
      - text: '"When will you start that?"'
        feedback: This settles on the first idea before others are explored.
      - text: '"Shall I tell you what I did?"'
        feedback: His ideas should come before the coach's.
    explanation: Ask for several options before the person chooses.
    hints:
      - Which stage has he reached?
      - Count his options.
      - One idea is not yet a choice.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A leader keeps asking a new clerk, "How do you think a VAT invoice should be entered?" The clerk has never been shown and grows upset. What is the leader's mistake?
    options:
      - text: Asking the questions too directly
        feedback: Gentler questions would still not supply the knowledge.
      - text: Missing out the goal stage of GROW
        feedback: No stage of GROW teaches a fixed procedure.
      - text: Using coaching when training is needed
        right: true
      - text: Training when mentoring is needed
        feedback: The leader has not given any training.
    explanation: Questions cannot draw out knowledge that a person does not have.
    hints:
      - What does the clerk know?
      - Recall whom coaching suits.
      - A fixed procedure has to be shown.
  - id: s5
    type: order
    difficulty: 2
    prompt: Put this coaching talk in GROW order.
    items:
      - '"I want to finish reports on time."'
      - '"At present I start them on the last day."'
      - '"I could block out time, or use a template."'
      - '"I will block out Tuesday mornings."'
    explanation: Goal, reality, options and will.
    hints:
      - Ask what this person is missing.
      - Decide whether they need knowledge, practice or time to think.
      - Fit the method to the gap, and let them do the thinking where they can.
  - id: s6
    type: chooseSeveral
    difficulty: 1
    prompt: What belongs in a development plan? Choose all that apply.
    options:
      - The skill to learn
      - A personality type: That does not show a need.
      - A ranking against colleagues: The plan is about this person's gap.
      - A date
      - The method
    explanation: A plan says what, how and by when.
    hints:
      - Ask what this person is missing.
      - Decide whether they need knowledge, practice or time to think.
      - Fit the method to the gap, and let them do the thinking where they can.
  - id: s7
    type: match
    difficulty: 3
    prompt: Match each situation to the best response.
    pairs:
      - A new starter cannot use the alarm: Train
      - An able worker is stuck on a choice: Coach
      - A worker wants career guidance over a year: Mentor
      - A worker says that she feels depressed: Listen, and point to health support
    explanation: Choose by what is missing.
    hints:
      - Ask what this person is missing.
      - Decide whether they need knowledge, practice or time to think.
      - Fit the method to the gap, and let them do the thinking where they can.

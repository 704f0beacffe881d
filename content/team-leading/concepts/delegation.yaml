label: Delegate work
builds: [delegate]
summary: Hand over suitable tasks with a clear result, enough authority and agreed checks.
related:
  - leadership-styles
  - planning
  - coaching
  - objectives
glossary:
  - word: Delegate
    meaning: Hand part of your work to someone else.
  - word: Responsibility
    meaning: The duty to do a task.
  - word: Authority
    meaning: The power to make decisions.
  - word: Accountability
    meaning: Having to answer for the result.
  - word: Micromanaging
    meaning: Controlling every detail of someone's work.
misconceptions:
  - id: blame-moves
    name: Delegating a task passes on the accountability
    repair: You give responsibility and authority. You still answer for the result.
  - id: my-way-only
    name: It must be done my way
    repair: Accept any method that is safe, follows the rules and meets the standard.
lessons:
  - id: what-and-who
    title: Choose the task and the person
    askedAs: quicker to do it myself, what to hand out, who
    blocks:
      - type: explanation
        heading: What you give and what you keep
        text: |-
          To **delegate** is to hand part of your work to someone else. You give **responsibility**, the duty to do it, and **authority**, the power to make the decisions that it needs. You keep **accountability**: you still answer to your manager for the result.

          Good tasks to delegate are ones that repeat or that build a skill. Keep confidential matters, discipline and performance reviews.

          Choose a person by **skill, time and interest**. If the task is urgent and a mistake would be costly, use proven skill. If there is time and low risk, develop a learner. Always choosing your best worker overloads them and stops others from learning.
        plain:
          - To delegate is to give part of your work to someone else.
          - You give responsibility (the duty to do it) and authority (the power to decide).
          - You keep accountability. You still answer for the result.
          - Delegate tasks that repeat or build a skill. Keep confidential matters, discipline and performance reviews.
          - Choose a person by skill, time and interest.
          - Use proven skill for urgent, risky work. Use a learner when there is time and low risk.
          - Do not always choose your best worker. They get too much work and others do not learn.
        anotherWay: A builder hires a plumber to fit your bathroom. The plumber does the work and chooses where the pipes go. If it leaks, you still ring the builder. The builder passed on the work and the decisions, but not the promise made to you.
      - type: diagram
        diagram:
          kind: comparison
          title: Give or keep?
          columns:
            - heading: Give
              tone: good
              points:
                - Regular stock orders
                - Drafting the rota
                - Showing visitors round
            - heading: Keep
              tone: caution
              points:
                - Disciplinary matters
                - Performance reviews
                - Private health matters
        caption: Keep the tasks that depend on your role as someone's manager.
      - type: example
        heading: The weekly order
        situation: Nadia leads a café team in Brighton. She wants to delegate the weekly order. There is no hurry, and she can check it before it is sent.
        steps:
          - Josh is the most skilled, but he already has three extra duties.
          - Pat has time but no interest in ordering.
          - Ewa is careful with figures, has time and wants to become a supervisor.
        result: Nadia chooses Ewa. Teaching her takes three hours, then saves an hour every week.
      - type: question
        questionIds:
          - q1
          - q2
          - q3
          - q4
      - type: recap
        points:
          - Give responsibility and authority. Keep accountability.
          - Keep confidential and disciplinary work.
          - Let urgency and risk decide between an expert and a learner.
  - id: hand-over
    title: Hand over and follow up
    askedAs: check on them, hovering, micromanage, do it wrong
    blocks:
      - type: explanation
        heading: Agree the result, not every step
        text: |-
          A good handover covers four things: the **result** you need, the **deadline**, the **limits** of their authority, and the **checkpoints** when you will review progress. Give them the time and tools. Tell colleagues that this person now has the authority.

          Set earlier and more frequent checkpoints for a beginner or a risky task. Between checkpoints, let them work. Controlling every detail is **micromanaging**. If their method is safe, follows the rules and meets the standard, accept it.

          When they bring you a problem, ask what they suggest. If you take the task back each time, they learn nothing and you save no time.
        plain:
          - Agree the result, the deadline, the limits of authority and the checkpoints.
          - A checkpoint is a planned review of progress. Use early, frequent ones for a beginner or a risky task.
          - Give the person time and tools. Tell colleagues about their authority.
          - Controlling every detail is micromanaging. Avoid it.
          - Accept a different method if it is safe, follows the rules and meets the standard.
          - When they bring a problem, ask what they suggest. Do not simply take the task back.
        anotherWay: In a taxi, you say where you are going, when you must arrive and what you can spend. You may look at the map once or twice. You do not tell the driver when to change gear, and you do not start driving yourself at the first queue.
      - type: diagram
        diagram:
          kind: steps
          title: Four things to agree
          steps:
            - label: Result
              detail: What does finished look like?
            - label: Deadline
              detail: Which day and time?
            - label: Limits
              detail: What can they decide or spend?
            - label: Checkpoints
              detail: When will you review?
        caption: Checks that are agreed in advance feel like support, not suspicion.
      - type: example
        heading: The open day
        situation: Hugh leads a college office team in Perth. He delegates the open day refreshments to Zara.
        steps:
          - 'Result and deadline: drinks for 80 people, ready by 9.30 am on 12 May.'
          - 'Limits: she can choose any approved supplier and spend up to £200. He tells Finance.'
          - 'Checkpoints: it is her first event, so they will talk for ten minutes each Monday.'
        result: Zara chooses a supplier that Hugh would not have picked. It meets what they agreed, so he accepts it.
      - type: task
        heading: Write a handover
        instruction: Imagine asking someone to do your weekly food shopping. Write the handover in four lines.
        lookFor:
          - You described the result and the deadline.
          - You said what they can decide and spend.
          - You set a checkpoint and did not list every step.
      - type: question
        questionIds:
          - q5
          - q6
          - q7
          - q8
          - q9
      - type: recap
        points:
          - Agree the result, deadline, limits and checkpoints.
          - Tell others who has the authority.
          - Ask what they suggest before you step in.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each word to its meaning in delegation.
    pairs:
      - left: Responsibility
        right: The duty to do the task
      - left: Authority
        right: The power to make decisions
      - left: Accountability
        right: Answering for the final result
    explanation: You hand over the duty and the power, but you still answer for the result.
    hints:
      - Two are given and one is kept.
      - Think of doing, deciding and answering.
      - Authority is about deciding.
  - id: q2
    type: chooseSeveral
    difficulty: 1
    prompt: Which tasks are suitable to delegate to a team member? Choose all that apply.
    options:
      - text: Showing a visitor round the site
        right: true
      - text: Discussing a colleague's medical report
        feedback: Health information is confidential.
      - text: Preparing the weekly stock report
        right: true
      - text: Giving a colleague a formal warning
        feedback: Discipline belongs to a manager's role.
    explanation: Repeating tasks and skill-building tasks can be delegated. Confidential and disciplinary work cannot be passed to a team member.
    hints:
      - Some work comes with being a manager.
      - Look for private or disciplinary matters.
      - Keep both tasks that are about a colleague.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Carl delegated a report to Dina, and it was late. Carl's manager asks about it. Which reply shows correct accountability?
    options:
      - text: '"That is Dina''s task now, so she is the best person to ask."'
        feedback: Accountability stays with Carl.
        misconception: blame-moves
      - text: '"Dina did her best, so nobody needs to answer for it."'
        feedback: This sounds kind, but someone must answer for the result.
      - text: '"I answer for my own tasks, and she answers for this one."'
        feedback: Carl still answers for work that he delegates.
        misconception: blame-moves
      - text: '"I answer for that, and I will find the cause with Dina."'
        right: true
    explanation: Carl handed over the task, but he still answers to his manager for it.
    hints:
      - Recall what a leader keeps.
      - Ask who answers to Carl's manager.
      - The result is still Carl's to explain.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A price for a major customer is due in two hours, and an error would be costly. All four of these people are free. Who should prepare it?
    options:
      - text: Ben, who has asked for a chance to learn
        feedback: A learner needs time and low risk. Give Ben a later one.
      - text: Cat, who has had the fewest tasks this month
        feedback: Sharing work matters, but this task needs proven skill.
      - text: Ann, who has priced many jobs correctly
        right: true
      - text: Dee, who needs something to build her confidence
        feedback: An urgent, risky task is a poor way to build confidence.
    explanation: Urgent work with a high cost of error goes to someone with proven skill.
    hints:
      - Look at the time and the risk.
      - Is there room to learn from a mistake?
      - Choose by evidence of skill.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: What is micromanaging?
    options:
      - text: Controlling every detail of someone's work
        right: true
      - text: Setting a limit on what someone can spend
        feedback: Clear limits are part of a good handover.
      - text: Describing the standard that someone must meet
        feedback: People need to know what result is wanted.
      - text: Agreeing dates to review someone's progress
        feedback: Agreed checkpoints are part of good delegation.
    explanation: Micromanaging takes away the person's choice of method.
    hints:
      - '"Micro" means very small.'
      - Set aside the parts of a good handover.
      - It leaves the person nothing to decide.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A leader says, "Please book a room for 20 people, for our training day. Do it by Friday, and we will review progress on Wednesday." What is missing?
    options:
      - text: When progress will be checked
        feedback: Wednesday is the checkpoint.
      - text: Which steps to take, in order
        feedback: A handover does not need to dictate the method.
      - text: How much the person may spend
        right: true
      - text: When the task must be done
        feedback: Friday is the deadline.
    explanation: The result, deadline and checkpoint are there. The limits of authority are not.
    hints:
      - A handover has four parts.
      - Tick off the ones that you can find.
      - Look for the limits.
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: Theo is a beginner with a four-week task. Which actions by his leader are good delegation? Choose all that apply.
    options:
      - text: Checking only on the final day, to show trust
        feedback: A problem found on the last day is too late to fix.
      - text: Agreeing a first checkpoint in two days
        right: true
      - text: Freeing some of his time for the task
        right: true
      - text: Making surprise checks several times a day
        feedback: This is micromanaging. Checkpoints should be agreed.
    explanation: A beginner needs time to do the work and early, agreed checkpoints.
    hints:
      - Think about what a beginner needs.
      - Rule out too little checking and too much.
      - Good checks are early and agreed.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Uma has taken over the filing. Her method differs from her leader's, but it follows the rules and meets the standard. What should her leader do?
    options:
      - text: Quietly redo the files after she leaves
        feedback: This wastes time and removes her responsibility.
      - text: Add daily checks until she changes it
        feedback: More checks are for risk or low skill, not for preference.
        misconception: my-way-only
      - text: Let her carry on with her own method
        right: true
      - text: Gently teach her the usual method
        feedback: Her method works, so this is micromanaging.
        misconception: my-way-only
    explanation: Delegation sets the result. A different method that meets it should be accepted.
    hints:
      - Is anything really wrong?
      - Compare her work with the rules and the standard.
      - Different does not mean worse.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: Jack was asked to order parts, up to £300. He knows how, but the storekeeper refuses his orders, saying, "Only your team leader can order." What will fix the cause?
    options:
      - text: Raising Jack's spending limit from £300 to £500
        feedback: The size of the limit is not why he was refused.
      - text: Coaching Jack to be more confident with them
        feedback: Confidence will not help if nobody knows about his authority.
      - text: Signing each of Jack's orders from now on
        feedback: This takes back part of the task and saves little time.
      - text: Telling the stores that Jack can now order
        right: true
    explanation: Authority works only when the other people involved know about it.
    hints:
      - Why was Jack refused?
      - Ask who was left out of the handover.
      - The storekeeper has not been told.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: The power to decide is [authority]. Answering for the result is [accountability].
    bank: [capacity, seniority]
    explanation: You give the first and keep the second.
    hints:
      - Think about what is handed over, and what is kept.
      - Weigh the risk, the time and the person's skill.
      - Be clear about the result and the limits, and then let them work.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Sort these tasks.
    groups:
      Can be delegated: [The weekly stock count, Booking a meeting room, Drafting a display]
      Keep: [A disciplinary talk, A performance review]
    explanation: Keep confidential matters and judgements about people.
    hints:
      - Think about what is handed over, and what is kept.
      - Weigh the risk, the time and the person's skill.
      - Be clear about the result and the limits, and then let them work.
  - id: z3
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each line of a handover to its part.
    pairs:
      - '"Every shelf needs a correct label."': Result
      - '"Finish by Friday."': Deadline
      - '"You can spend up to £40."': Authority
      - '"Show me on Wednesday."': Checkpoint
    explanation: A handover needs all four.
    hints:
      - Think about what is handed over, and what is kept.
      - Weigh the risk, the time and the person's skill.
      - Be clear about the result and the limits, and then let them work.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Ivy does a delegated task in a different order from you. It is safe, within the rules and correct. What do you do?
    options:
      - Let her carry on
      - Ask her to follow your order: my-way-only
      - Take the task back: She would learn nothing.
      - Check it every hour: That is micromanaging.
    explanation: The result and the rules matter. The order does not.
    hints:
      - Think about what is handed over, and what is kept.
      - Weigh the risk, the time and the person's skill.
      - Be clear about the result and the limits, and then let them work.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: When should checkpoints be closer together? Choose all that apply.
    options:
      - You would have used another method: my-way-only
      - The person is a beginner
      - The person has done it well many times: They need fewer checks.
      - A mistake would be costly
    explanation: Set checks by skill and risk.
    hints:
      - Think about what is handed over, and what is kept.
      - Weigh the risk, the time and the person's skill.
      - Be clear about the result and the limits, and then let them work.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 3
    prompt: A delegated order went wrong. Which sentence should the leader not say to her manager?
    text: The order was two days late. [I gave it to Max, so it is not my problem.] I set no checkpoint. I have now added one.
    misconception: blame-moves
    explanation: She is still accountable.
    hints:
      - Think about what is handed over, and what is kept.
      - Weigh the risk, the time and the person's skill.
      - Be clear about the result and the limits, and then let them work.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What does a leader keep after delegating a task?
    options:
      - text: The duty to carry out the work
        feedback: That responsibility is handed over.
      - text: Control of each step of the method
        feedback: The person should choose the method, within limits.
      - text: Accountability for the finished result
        right: true
      - text: Every decision that the task needs
        feedback: The person needs authority to make decisions.
    explanation: The leader still answers for the result.
    hints:
      - Two things are given away.
      - Rule out doing and deciding.
      - Think about who answers to the manager.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A simple monthly display is not due for three weeks. Who is the best choice to take it on?
    options:
      - text: A keen learner who has time
        right: true
      - text: An expert who is already very busy
        feedback: This overloads the expert and develops nobody.
      - text: The leader, who can do it fastest
        feedback: This saves time once, but costs time every month.
      - text: A free colleague who dislikes the task
        feedback: Interest matters when a keen person is available.
    explanation: With time and low risk, use the task to develop someone.
    hints:
      - Check the urgency and risk.
      - Think about time and interest.
      - This is a safe chance to learn.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Bea is capable and is organising a delegated meeting. She says, "The room that I wanted is taken." There is plenty of time. What should her leader say?
    options:
      - text: '"I will ask Tom to do it."'
        feedback: One small problem is no reason to remove the task.
      - text: '"Leave it with me."'
        feedback: This takes the task back, so Bea learns nothing.
      - text: '"What do you suggest?"'
        right: true
      - text: '"Do not bring me problems."'
        feedback: The leader should still give support.
    explanation: Asking for her suggestion supports her and leaves the task with her.
    hints:
      - Who should own the task afterwards?
      - Look for help that does not take over.
      - She can probably think of an answer.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A leader gave a trainee a six-week project, with a clear result, deadline and budget. They next spoke on the last day, and the work was wrong. What would have helped most?
    options:
      - text: A larger budget from the beginning
        feedback: Nothing suggests that money was the problem.
      - text: Agreed reviews from the first week
        right: true
      - text: A later deadline to reduce the pressure
        feedback: The error would still have been found at the end.
      - text: More praise when the project was handed over
        feedback: Praise would not have revealed the error.
    explanation: A beginner needs early and frequent checkpoints.
    hints:
      - Recall the four parts of a handover.
      - Find the one that was left out.
      - The error was found too late.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: A leader says only, "Please make a new price list by Friday." What is missing from this handover? Choose all that apply.
    options:
      - The limits of authority
      - A checkpoint
      - Every keystroke to use: That would be micromanaging.
      - A deadline: Friday is the deadline.
    explanation: A handover covers the result, deadline, limits and checkpoints.
    hints:
      - Think about what is handed over, and what is kept.
      - Weigh the risk, the time and the person's skill.
      - Be clear about the result and the limits, and then let them work.
  - id: s6
    type: sort
    difficulty: 2
    prompt: Who should get each task?
    groups:
      Someone with proven skill: [An urgent quote for your biggest client, A costly order that is due today]
      A learner: [A notice that is due next month, A practice count that will be checked]
    explanation: Use low-risk work with time to spare to develop people.
    hints:
      - Think about what is handed over, and what is kept.
      - Weigh the risk, the time and the person's skill.
      - Be clear about the result and the limits, and then let them work.
  - id: s7
    type: tap
    difficulty: 3
    prompt: Which two actions weaken this delegation?
    text: Lou tells the team that Zak can now sign for deliveries. [She rewrites each of his emails in her own style.] [When he meets a problem, she takes the job back.] She meets him on the agreed day to review his progress.
    explanation: Both stop him from learning, and save her no time.
    hints:
      - Think about what is handed over, and what is kept.
      - Weigh the risk, the time and the person's skill.
      - Be clear about the result and the limits, and then let them work.

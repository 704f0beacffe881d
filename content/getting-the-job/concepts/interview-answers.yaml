label: Answer interview questions
summary: Work out what a question is asking, answer with a clear example and learn from the result.
builds: [explain-clearly, persuade, listen]
requires: [strengths]
related: [interview-prep, applications, adjustments]
glossary:
  - word: STAR
    meaning: 'A way to give an example: Situation, Task, Action, Result.'
  - word: Situation
    meaning: Where you were and what was happening.
  - word: Task
    meaning: What you needed to do.
  - word: Action
    meaning: What you did yourself.
  - word: Result
    meaning: What happened because of your action.
  - word: Feedback
    meaning: Comments on what went well and what to improve.
misconceptions:
  - id: we-not-i
    name: Saying "we" sounds better
    repair: The employer is choosing you, not your team. Say "I", and describe your own part.
  - id: general-answer
    name: A general answer is enough
    repair: '"Tell me about a time" asks for one real event. Say what happened on that day.'
  - id: literal-question
    name: The question means exactly what it says
    repair: Common questions are really about the job. Choose the facts that show how you fit it.
lessons:
  - id: star
    title: Give an example with STAR
    askedAs: tell me about a time, no example
    blocks:
      - type: explanation
        heading: One true story in four parts
        text: |-
          Many questions begin, "Tell me about a time when ..." They ask for **one real event**. What you did before is a good sign of what you will do again.

          **STAR** keeps your answer in order.

          - **Situation:** where were you?
          - **Task:** what needed doing?
          - **Action:** what did you do?
          - **Result:** what happened?

          Spend most of your time on the **action**, because that shows your skill. Say **"I"**, not "we". One or two minutes is enough. Your example can come from work, home, study or volunteering.
        plain:
          - '"Tell me about a time" asks for one real event.'
          - First, say where you were. This is the situation.
          - Next, say what needed doing. This is the task.
          - Then say what you did. This is the action, and it is the longest part.
          - Last, say what happened. This is the result.
          - Say "I", so that your own part is clear.
        anotherWay: Think of a comic strip with four pictures. The first shows the place. The second shows the problem. The third shows you doing something. The last shows how it ended.
      - type: diagram
        diagram:
          kind: barModel
          title: How to share your time
          bars:
            - label: One answer
              parts:
                - size: 1
                  label: S
                - size: 1
                  label: T
                - size: 4
                  label: Action
                  tone: good
                - size: 1
                  label: R
        caption: Keep the situation (S), task (T) and result (R) short. The action is the biggest part.
      - type: example
        heading: Tia solves a problem
        situation: The interviewer says, "Tell me about a time when you solved a problem."
        steps:
          - 'Situation: "I help at a lunch club. One day the oven broke."'
          - 'Task: "I had to feed 20 people by noon."'
          - 'Action: "I checked what we had. I changed the meal to soup on the hob. I asked a helper to buy bread, and I told the guests."'
          - 'Result: "Everyone ate on time, and the leader thanked me."'
        result: In under a minute, Tia has shown planning, teamwork and staying calm.
      - type: task
        heading: Say one aloud
        instruction: Think of a time when you helped someone. Tell it aloud in four parts. Count the parts on your fingers.
        lookFor:
          - It was one real event.
          - You said "I" for the action.
          - You ended with what happened.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Give one real event.
          - Use Situation, Task, Action, Result.
          - Say most about what you did yourself.
  - id: common
    title: What common questions mean
    askedAs: about yourself, weakness, why this job, questions to ask them, rejected
    blocks:
      - type: explanation
        heading: The question behind the question
        text: |-
          Some questions do not say what they really ask. "Tell me about yourself" is not about your whole life. It means, "How do you fit this job?"

          For a **weakness**, name a real one and say how you manage it.

          If a question is unclear, say, "Could you put that another way?" You can also say, "May I have a moment to think?" If you have not done something, say so. Then say how you would learn.

          At the end, **ask a question** about the work, such as "What training will I get?"

          Most people are turned down several times. If that happens, ask for **feedback**. Choose one thing to improve, and apply again.
        plain:
          - '"Tell me about yourself" asks how you fit the job.'
          - For a weakness, say a real one and how you manage it.
          - You can ask for a question in other words, or for time to think.
          - If you have not done something, say how you would learn it.
          - At the end, ask a question about the work.
          - If you do not get the job, ask for feedback.
        anotherWay: Silently add "for this job" to each question. "Tell me about yourself, for this job." "What are your strengths, for this job?" Now it is clear what to leave out.
      - type: diagram
        diagram:
          kind: table
          title: What they are really asking
          rows:
            - They say | They mean
            - Tell me about yourself. | How does your experience fit this job?
            - Why do you want to work here? | What do you know and like about us?
            - What is your weakness? | Do you notice problems and manage them?
            - Any questions for us? | Are you interested in the work?
        caption: Prepare a few words for each. You do not need to learn a script.
      - type: example
        heading: Owen talks about a weakness
        situation: Owen has ADHD, and chooses not to mention it. He is asked, "What is your biggest weakness?"
        steps:
          - 'He names a real one: "I can forget spoken instructions."'
          - 'He says what he does: "So I write each one in a notebook and read it back."'
          - 'He gives the result: "On my last placement, I did not miss a task."'
        result: The interviewer learns that Owen is honest and has a method that works.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Keep every answer about the job.
          - You can ask for time, or for other words.
          - After a no, ask for feedback.
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: Put this STAR answer in order.
    items:
      - I was working in a busy café.
      - I needed to find a customer's lost bag.
      - I searched the tables and asked the staff.
      - She got it back and thanked me.
    explanation: The order is situation, task, action and result.
    hints: [Spell out STAR., Begin with where the person was., End with how it turned out.]
  - id: q2
    type: tap
    difficulty: 2
    prompt: Which sentence is the result?
    text: Our club was losing members. My task was to bring in new people. I made posters and put them in ten shops. [Twelve people joined that month.]
    explanation: The result is what happened because of the action.
    hints:
      - The result is not something that the speaker did.
      - Find the action first.
      - Then find what it caused.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Rob says, "We had a big order. We all worked hard, and we sent it on time." How can he improve this most?
    options:
      - Say more about the whole team: we-not-i
      - Say what he did himself
      - Describe the company's history: The situation should be short.
      - Leave out the ending: The result is worth keeping.
    explanation: The interviewer cannot tell what Rob's own part was.
    hints:
      - Count how often he says "we".
      - Think who is being interviewed.
      - One part of STAR is nearly missing.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: '"Tell me about a time when you calmed an upset person." Which is the best start?'
    options:
      - I always try to stay calm with upset people.: general-answer
      - I would listen and then offer help.: This says what you might do. The question asks what you did.
      - Last May, a neighbour came to me in tears.
      - People say that I am kind.: general-answer
    explanation: It begins one real event. The example does not have to be from a job.
    hints:
      - Look at the words "a time".
      - They ask about the past.
      - Find the start of one real event.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each question to what it really asks.
    pairs:
      - Tell me about yourself: How do you fit this job?
      - Why here?: What do you like about us?
      - What is your weakness?: How do you manage a difficulty?
    explanation: Each common question is really about you and this job.
    hints:
      - Add "for this job" to each one.
      - One is about the employer.
      - One is about something that you find hard.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: At an interview for a shop job, you hear, "Tell me about yourself." Which start is best?
    options:
      - I was born in Hull, and I have two brothers.: literal-question
      - I like films, and I have a dog.: literal-question
      - It is all there in my CV.: They want to hear it from you.
      - I have served on a market stall for a year.
    explanation: It gives experience that fits a shop.
    hints:
      - The question is not about your whole life.
      - Think what a shop needs.
      - Choose the fact that fits the job.
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: You do not understand a question. What can you say? Choose all that apply.
    options:
      - Do you mean a time at work, or anywhere?
      - Could you put that another way?
      - Next question, please.: You would lose the chance to score.
      - That is a silly question.: This is rude, and it does not help you.
    explanation: Checking a question shows that you listen carefully.
    hints: [You still want to answer it., So you need more information., Choose the polite ways to get it.]
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: You are asked, "Have you used our booking system?" You have not. Which answer is best?
    options:
      - No, but I learnt a new till in two days.
      - Yes, I have used it a great many times.: That is untrue, and they will find out.
      - No, I am not much good with computers at all.: This gives them a reason to worry.
      - No, I have not.: It is honest, but it misses the chance to show that you learn.
    explanation: It is honest, and it gives evidence that you can learn.
    hints: [The answer must be true., Think why they are asking., They want to know if you could learn it.]
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Type the two missing words.
    text: STAR stands for situation, task, [action] and [result].
    explanation: The action is what you did. The result is what happened.
    hints:
      - Ask what the interviewer wants to learn.
      - Keep the answer about the job.
      - Recall Situation, Task, Action and Result.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: Which part of a STAR answer should be the longest?
    options:
      - The situation: A sentence is enough to set the scene.
      - The action
      - The task: A sentence is enough for this.
      - The result: It matters, but it can be short.
    explanation: The action shows your skill.
    hints:
      - Ask what the interviewer wants to learn.
      - Keep the answer about the job.
      - Recall Situation, Task, Action and Result.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence is the action?
    text: The shop was very busy. The queue needed to move faster. [I opened a second till and called people over.] Nobody waited more than three minutes.
    explanation: The action is what the speaker did.
    hints:
      - Ask what the interviewer wants to learn.
      - Keep the answer about the job.
      - Recall Situation, Task, Action and Result.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: '"A guest''s room was not ready. I had to keep her happy. I apologised and brought her tea." What is missing?'
    options:
      - The situation: The room was not ready.
      - The task: The speaker had to keep her happy.
      - The result
      - The action: The speaker apologised and brought tea.
    explanation: We do not hear how it ended.
    hints:
      - Ask what the interviewer wants to learn.
      - Keep the answer about the job.
      - Recall Situation, Task, Action and Result.
  - id: z5
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Sort these answers to "What is your weakness?"
    groups:
      Helpful:
        - I rush, so I use a checklist
        - My spelling is weak, so I use a checker
      Unhelpful: [I have none at all, I am always late]
    explanation: A helpful answer names a real weakness and how you manage it.
    hints:
      - Ask what the interviewer wants to learn.
      - Keep the answer about the job.
      - Recall Situation, Task, Action and Result.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: You did not get the job. What is useful now? Choose all that apply.
    options:
      - Tell them that they were wrong: They may have another job later.
      - Improve one answer
      - Ask for feedback
      - Apply for another job
    explanation: One refusal is normal. Use it to prepare for the next interview.
    hints:
      - Ask what the interviewer wants to learn.
      - Keep the answer about the job.
      - Recall Situation, Task, Action and Result.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each part of STAR to its sentence.
    pairs:
      - Situation: It was sports day at school
      - Task: I had to find ten helpers
      - Action: I phoned every parent
      - Result: Twelve people came to help
    explanation: STAR moves from the setting to the outcome.
    hints:
      - Ask what the interviewer wants to learn.
      - Keep the answer about the job.
      - Recall Situation, Task, Action and Result.
  - id: s2
    type: order
    difficulty: 2
    prompt: Put this answer in STAR order.
    items:
      - I was on the late shift in a warehouse.
      - One parcel had to be found before the van left.
      - I checked the scanner record and searched that bay.
      - The parcel went out on time.
    explanation: Situation, task, action, result.
    hints:
      - Ask what the interviewer wants to learn.
      - Keep the answer about the job.
      - Recall Situation, Task, Action and Result.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Which two sentences tell the interviewer what this person did?
    text: We had a stall at the fair. We were all very busy. [I wrote the price list.] Everyone worked well. [I counted the takings.] It was a good day.
    misconception: we-not-i
    explanation: Only the sentences with "I" show this person's own actions.
    hints:
      - Ask what the interviewer wants to learn.
      - Keep the answer about the job.
      - Recall Situation, Task, Action and Result.
  - id: s4
    type: sort
    difficulty: 2
    prompt: You are asked "Tell me about yourself" for a care job. Sort the facts.
    groups:
      Say it: [I looked after my grandad, I finished a first aid course, I volunteer at a day centre]
      Leave it out: [I support Leeds United, I was born in June, I dislike my neighbour]
    misconception: literal-question
    explanation: Choose the facts that show how you fit the job.
    hints:
      - Ask what the interviewer wants to learn.
      - Keep the answer about the job.
      - Recall Situation, Task, Action and Result.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: Which are good things to say in an interview? Choose all that apply.
    options:
      - I have no weaknesses.: Name a real one, and how you manage it.
      - What would my first week be like?
      - I have not done that yet, but I learn quickly from a demonstration.
      - May I have a moment to think?
      - What does this company do?: Find that out before you go.
    explanation: Taking time, being honest and asking about the work all help.
    hints:
      - Ask what the interviewer wants to learn.
      - Keep the answer about the job.
      - Recall Situation, Task, Action and Result.
  - id: s6
    type: gaps
    difficulty: 3
    prompt: Complete the advice.
    text: '"Tell me about a time" asks for [one real event|your usual habit|a future plan]. "Why here?" asks what you know about [the employer|the journey|yourself]. After a refusal, ask for [feedback|a reference|expenses].'
    explanation: Work out what each question is for, and learn from each interview.
    hints:
      - Ask what the interviewer wants to learn.
      - Keep the answer about the job.
      - Recall Situation, Task, Action and Result.

label: Prepare for an interview
summary: Find out what will happen, plan your journey or video call and manage your nerves.
builds: [manage-time, research, stay-calm]
related: [interview-answers, adjustments]
glossary:
  - word: Interview
    meaning: A meeting where an employer asks questions to see if you fit a job.
  - word: Panel
    meaning: Two or more people who interview you together.
  - word: Assessment day
    meaning: A longer visit with tasks, often in a group.
  - word: Work trial
    meaning: A short time doing the job, so that the employer can see your skills.
misconceptions:
  - id: cannot-prepare
    name: You cannot prepare for an interview
    repair: Most questions come from the advert. You can research the employer, choose examples and ask what will happen.
  - id: nerves-fail
    name: Being nervous means that I will fail
    repair: Interviewers expect nerves. You can pause, breathe out slowly and look at your notes.
  - id: just-on-time
    name: I only need to allow for the journey
    repair: Plan to arrive about 10 minutes early, and add spare time for delays.
lessons:
  - id: before
    title: Before the day
    askedAs: what to wear, suit, research, prepare, bring, how early
    blocks:
      - type: explanation
        heading: Remove the surprises
        text: |-
          An interview is easier when you know what is coming. Reply to the invitation, and check the time, the place and what to bring.

          It may be with one person, or with a **panel** of two or more. An **assessment day** has tasks, often in a group. A **work trial** is a short time doing the job. It is fine to ask what will happen.

          Read the employer's website. Find out what they do and who their customers are. Reread the advert and your application, because most questions come from them. Choose an example for each essential point.

          Plan your journey **backwards** from the start time. Aim to arrive 10 minutes early, and add time for delays.
        plain:
          - Reply to the invitation. Check the time, the place and what to bring.
          - A panel is two or more interviewers. An assessment day has tasks. A work trial is a short time doing the job.
          - You can ask what will happen.
          - Read about the employer. Reread the advert and your application.
          - Choose an example for each essential point.
          - Plan to arrive 10 minutes early, with spare time for delays.
        anotherWay: An interview is like a test where you are given the topics first. The topics are in the advert. If it says "teamwork", expect a question about teamwork.
      - type: diagram
        diagram:
          kind: steps
          title: Plan backwards from 10:00
          steps:
            - label: Interview at 10:00
              detail: Start from this time
            - label: Arrive at 09:50
              detail: 10 minutes early
            - label: Travel from 09:20
              detail: The journey takes 30 minutes
            - label: Leave at 09:05
              detail: 15 spare minutes for delays
        caption: Take away one amount at a time. Then set an alarm for the time to leave.
      - type: example
        heading: Leon gets ready
        situation: Leon has an interview at a garden centre on Friday. He does one small job each day.
        steps:
          - On Monday, he replies and asks who will interview him.
          - On Tuesday, he reads the website. He learns that they grow their own plants.
          - On Wednesday, he puts three examples on a card and says them aloud.
          - On Thursday, he checks the bus. He lays out clean, tidy clothes that feel comfortable.
        result: On Friday, Leon has nothing left to decide. He only has to follow his plan.
      - type: question
        questionIds: [q1, q2, q3, leave-home]
      - type: recap
        points:
          - Ask what will happen.
          - Most questions come from the advert.
          - Plan the journey backwards, with spare time.
  - id: day
    title: On the day
    askedAs: eye contact, handshake, late, video, nerves
    blocks:
      - type: explanation
        heading: What happens, and what helps
        text: |-
          Most interviews follow the same pattern. They often begin with small talk, such as "How was your journey?" A short answer is enough: "Fine, thank you."

          Silence your phone. Be polite to everyone you meet. You do not have to hold eye contact. Facing the person shows that you are listening. You can ask to use short notes.

          Nerves are normal. Breathe in gently, then **breathe out slowly**. Do this a few times.

          For a **video interview**, test the link, camera and sound the day before. Find a quiet place, with light on your face.

          If you are delayed, or the link fails, **phone at once**. Keep the number with you.
        plain:
          - Interviews often start with small talk. A short answer is enough.
          - Silence your phone. Be polite to everyone.
          - You do not have to hold eye contact. You can ask to use notes.
          - Nerves are normal. Breathe out slowly.
          - Test a video link the day before. Sit somewhere quiet, with light on your face.
          - If you are late or the link fails, phone at once.
        anotherWay: 'The interviewer has a problem: a job with nobody to do it. They liked your application, and they hope that you are the answer. They want the meeting to go well too.'
      - type: diagram
        diagram:
          kind: steps
          title: A usual interview
          steps:
            - label: You arrive
              detail: Give your name, and say who you are meeting
            - label: Greetings
              detail: A little small talk
            - label: Their questions
              detail: They write notes while you speak
            - label: Your questions
              detail: Ask one or two
            - label: The end
              detail: They say when you will hear. You thank them.
        caption: Interviewers write notes about everyone. It does not mean that you said something wrong.
      - type: example
        heading: The bus breaks down
        situation: Hana is on her way to an 11:00 interview. At 10:30 her bus breaks down.
        steps:
          - She breathes out slowly, and checks when the next bus comes.
          - She phones the employer straight away.
          - She says, "I am sorry, my bus has broken down. I can be there at 11:15. Is that all right?"
        result: The employer moves her time. She has shown that she deals with problems calmly.
      - type: question
        questionIds: [q4, q5, q6, q7]
      - type: recap
        points:
          - Interviews follow a pattern.
          - Nerves are normal, and you can ask to use notes.
          - If something goes wrong, phone at once.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each kind of interview to what happens.
    pairs:
      - Panel: Several people ask you questions
      - Assessment day: You do tasks with other applicants
      - Work trial: You do the job for a short time
    explanation: The invitation should say which kind it is. If it does not, ask.
    hints: [Look for a clue in each name., A trial is a short try., A panel is a row of people.]
  - id: q2
    type: chooseSeveral
    difficulty: 2
    prompt: What should you read before an interview? Choose all that apply.
    options:
      - The advert
      - The employer's website
      - Your own application
      - Nothing, so that you sound natural: cannot-prepare
    explanation: Questions come from the advert and your application. The website helps you to say why you want the job.
    hints:
      - Think where the questions come from.
      - The interviewer has read what you sent.
      - They may ask what you know about them.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: An invitation says only, "Interview and short task, 2 pm." Not knowing the task worries Ivy. What is her best move?
    options:
      - Say nothing, as asking would look weak: Asking is normal. It shows that she prepares.
      - Ask what the task is
      - Accept that nobody can prepare for it: cannot-prepare
      - Turn down the interview: One email could remove the worry.
    explanation: Employers expect questions about what will happen.
    hints: [Think who has the information., Preparing means removing surprises., It is fine to ask.]
  - id: q4
    type: order
    difficulty: 1
    prompt: Put the parts of a usual interview in order.
    items:
      - Give your name at reception
      - Greetings and small talk
      - They ask their questions
      - You ask your questions
      - Thank them and leave
    explanation: Knowing the pattern helps you to feel ready for each part.
    hints: [Start at the front door., Small talk comes before the main part., Your turn to ask is near the end.]
  - id: q5
    type: sort
    difficulty: 2
    prompt: Sort these plans for a video interview.
    groups:
      Good plan: [Test the sound the day before, Sit facing a window, Keep their phone number nearby]
      Poor plan: [Join from a busy café, Open the link for the first time as it starts]
    explanation: Test early, choose a quiet place with light on your face, and be ready to phone.
    hints: [They need to see and hear you., Think what could go wrong., A good plan leaves time to fix things.]
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Your train is delayed. You will be 15 minutes late for an interview. What do you do?
    options:
      - Hurry, and explain when you arrive: They would be waiting with no news.
      - Go home, as the chance has gone: Most employers will wait if you tell them.
      - Phone now and say when you will arrive
      - Email them tomorrow: That is too late to help.
    explanation: An early call lets them change their plans. It shows that you are reliable.
    hints:
      - Think what the interviewer knows at this moment.
      - Delays happen to everyone.
      - What matters is how soon they hear.
  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: In an interview, Kai's hands shake and he forgets his example. What is his best move?
    options:
      - End the interview, as he has failed: nerves-fail
      - Talk fast until something comes to him: Rushing makes it harder to think.
      - Make up a different story: His real example is in his notes.
      - Ask to check his notes
    explanation: A pause is normal. Notes and a slow breath help him to carry on.
    hints:
      - Interviewers see nervous people every day.
      - A short silence is allowed.
      - Think what he brought with him.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: Aim to arrive about [10 minutes|1 minute|90 minutes] early. To calm your body, breathe out [slowly|quickly|loudly].
    explanation: A few spare minutes and slow breaths help you to settle.
    hints:
      - Think about what can be done before the day.
      - Picture the interview from start to end.
      - If something goes wrong, tell the employer early.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: An advert asks for "good timekeeping". How does that help you to prepare?
    options:
      - You can choose an example of it
      - It tells you how long the interview is: It describes the person that they want.
      - It does not, as questions are secret: cannot-prepare
      - You know to wear a watch: They want evidence that you are on time.
    explanation: Most questions come from the advert.
    hints:
      - Think about what can be done before the day.
      - Picture the interview from start to end.
      - If something goes wrong, tell the employer early.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Which part of Jo's plan is the mistake?
    text: I will reread my form tonight. I will put three examples on a card, and ask whether I may look at it. [I will take the bus that arrives just as the interview starts.] I will silence my phone.
    misconception: just-on-time
    explanation: Any delay would make Jo late.
    hints:
      - Think about what can be done before the day.
      - Picture the interview from start to end.
      - If something goes wrong, tell the employer early.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Which are fine in an interview? Choose all that apply.
    options:
      - Asking to use short notes
      - Giving a short answer to small talk
      - Facing the person without holding eye contact
      - Reading a text message: Silence your phone and put it away.
    explanation: You need to listen and be polite. You do not need to perform.
    hints:
      - Think about what can be done before the day.
      - Picture the interview from start to end.
      - If something goes wrong, tell the employer early.
templates:
  - id: leave-home
    type: time
    difficulty: 2
    let: start = [600, 630, 660, 690, 720]; trip = 20..45 by 5; spare = [15, 20]
    prompt: An interview starts at $time(start). $name wants to arrive 10 minutes early. The journey takes $trip minutes, and $he adds $spare minutes for delays. When should $he leave?
    answer: $time(start - 10 - trip - spare)
    working:
      - Go back to the time to arrive: $time(start - 10)
      - Go back by the journey: $time(start - 10 - trip)
      - Go back by the spare time: $answer
    mistakes:
      - $time(start - trip): just-on-time
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: When is the best time for each job?
    groups:
      Before the day:
        - Read the employer's website
        - Check the route
        - Choose your examples
      On arrival: [Give your name, Check that your phone is silent]
    explanation: Do the thinking early, so that the day itself is simple.
    hints:
      - Think about what can be done before the day.
      - Picture the interview from start to end.
      - If something goes wrong, tell the employer early.
  - id: s2
    type: time
    difficulty: 3
    prompt: An interview is at 11:15. You want to be 10 minutes early. The journey takes 35 minutes, and you add 15 minutes for delays. When do you leave?
    answer: '10:15'
    mistakes:
      - '10:40': just-on-time
    scaffold:
      diagram:
        kind: steps
        title: The method
        steps:
          - label: Arrive early
          - label: Travel
          - label: Spare time
      steps:
        - Go back from the start to the time to arrive.
        - Go back by the journey.
        - Go back by the time for delays.
    explanation: 10 + 35 + 15 = 60 minutes. One hour before 11:15 is 10:15.
    hints:
      - Think about what can be done before the day.
      - Picture the interview from start to end.
      - If something goes wrong, tell the employer early.
  - id: s3
    type: match
    difficulty: 2
    prompt: Match each problem to the best action.
    pairs:
      - The video link fails: Phone the employer
      - Your heart is racing: Breathe out slowly
      - You forget an example: Look at your notes
      - The invitation is unclear: Ask before the day
    explanation: Each common problem has a simple response.
    hints:
      - Think about what can be done before the day.
      - Picture the interview from start to end.
      - If something goes wrong, tell the employer early.
  - id: s4
    type: tap
    difficulty: 2
    prompt: Which two parts of this video interview plan should change?
    text: '[I will sit with a bright window behind me.] [I will leave the television on.] I will test the link the day before. I will charge my laptop. I will keep my notes beside the laptop.'
    explanation: Light should be on your face, and the room should be quiet.
    hints:
      - Think about what can be done before the day.
      - Picture the interview from start to end.
      - If something goes wrong, tell the employer early.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: What is useful to find out before an interview? Choose all that apply.
    options:
      - What to bring
      - The interviewer's home life: That is private, and is not about the job.
      - Whether there is a task
      - What the employer does
      - The names of other applicants: That is private, and would not help.
    explanation: Find out about the employer and about what will happen.
    hints:
      - Think about what can be done before the day.
      - Picture the interview from start to end.
      - If something goes wrong, tell the employer early.
  - id: s6
    type: gaps
    difficulty: 1
    prompt: Name each kind of interview.
    text: Three interviewers together are a [panel|shortlist|work trial]. Doing the job for an hour is a [work trial|panel|reference]. Group tasks are usual at an [assessment day|induction|agency].
    explanation: Ask which kind to expect, so that you can prepare.
    hints:
      - Think about what can be done before the day.
      - Picture the interview from start to end.
      - If something goes wrong, tell the employer early.

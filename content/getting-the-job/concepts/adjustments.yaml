label: Ask for adjustments
summary: Know your right to reasonable adjustments, decide what to share and ask clearly for what helps.
builds: [explain-clearly, negotiate]
related: [interview-prep, rights, applications]
glossary:
  - word: Disability
    meaning: In law, a physical or mental condition with a substantial and long-term effect on everyday activities.
  - word: Reasonable adjustment
    meaning: A change that removes a barrier for a disabled person.
  - word: Barrier
    meaning: Something that makes a task harder for you than for other people.
  - word: Access to Work
    meaning: A government scheme that can pay for extra support at work or at an interview.
  - word: Disability Confident
    meaning: A scheme for employers who promise to recruit and support disabled people.
  - word: Acas
    meaning: A public service that gives free advice about rights at work.
misconceptions:
  - id: must-tell
    name: I must tell an employer about my condition
    repair: It is usually your choice. But an employer has to adjust only if it knows, or should know, that you are disabled.
  - id: need-diagnosis
    name: I need a diagnosis before I can ask
    repair: The law looks at how a condition affects you. You can ask without a diagnosis.
  - id: a-favour
    name: An adjustment is a favour
    repair: A reasonable adjustment is a legal right. It removes a barrier, and you must not be charged for it.
lessons:
  - id: law
    title: Your right to a fair chance
    askedAs: have to tell them, dyslexia, autism, health
    blocks:
      - type: explanation
        heading: The law removes barriers
        text: |-
          Under the **Equality Act 2010**, employers must make **reasonable adjustments** for disabled people. These are changes that remove a barrier. The right covers applications, tests, interviews and the job itself. **You do not pay.**

          In law, a disability is a physical or mental condition with a **substantial** and **long-term** effect on everyday activities. Substantial means more than minor. Long-term means that it has lasted, or is likely to last, at least **12 months**.

          This can include dyslexia, autism, ADHD and depression. You do not need a diagnosis.

          What is reasonable depends on how well the change works, its cost and the employer's size. If one change is not possible, the employer should look for another.
        plain:
          - A reasonable adjustment is a change that removes a barrier.
          - Employers must make them for disabled people. You do not pay.
          - This covers applying, interviews and the job.
          - A disability has more than a minor effect on daily life, for 12 months or more.
          - Dyslexia, autism, ADHD and depression can count. You do not need a diagnosis.
          - If one change is not possible, the employer should look for another.
        anotherWay: Glasses do not give a driver an unfair advantage. They let the test measure driving instead of eyesight. An adjustment lets an interview measure how well you can do the job.
      - type: diagram
        diagram:
          kind: table
          title: Barriers and adjustments
          rows:
            - The barrier | A change that can help
            - Reading takes longer | Extra time, or a screen reader
            - Spoken questions are hard to hold in mind | Questions in writing, or in advance
            - Noise is overwhelming | A quiet room
            - Sitting still is hard | Short breaks to move
            - Stairs | A ground-floor room
        caption: Start from the barrier. Two people with the same condition may need different things.
      - type: example
        heading: Jade's timed test
        situation: Jade is dyslexic. A care job has a timed reading test. She understands the text, but reads slowly.
        steps:
          - The barrier is the time limit.
          - She asks for extra time and for software that reads aloud.
          - Both cost the employer very little, so it agrees.
        result: Jade answers the same questions as everyone else. Now the test shows what she understands.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Reasonable adjustments are a legal right.
          - They cover applying as well as working.
          - You do not need a diagnosis, and you do not pay.
  - id: ask
    title: How to ask
    askedAs: questions in advance, extra time, what to say
    blocks:
      - type: explanation
        heading: Say the barrier and the fix
        text: |-
          You usually **choose** whether to tell an employer about a disability, and when. But they have to adjust only if they know, or should know.

          Ask **early** and **in writing**. Say that you have a condition, what the barrier is and what would help. You do not need to give your medical history.

          Before a job offer, an employer must not ask general questions about your health or sick days. They may ask if you need adjustments, or if you can do an essential task.

          **Access to Work** is a government grant for extra support, such as a job coach or an interpreter. **Disability Confident** employers usually interview disabled people who meet the minimum criteria. If you are refused an adjustment, **Acas** gives free advice.
        plain:
          - You usually choose whether to tell an employer about a disability.
          - To get an adjustment, ask early and in writing.
          - Say what is hard and what would help.
          - Before an offer, employers must not ask general health questions. They may ask about adjustments and essential tasks.
          - Access to Work can pay for extra support.
          - Disability Confident employers usually interview disabled people who meet the minimum criteria.
          - Acas gives free advice if you are refused.
        anotherWay: In a café you might say, "I cannot have milk. Please use oat milk." You name the problem and the fix. You do not hand over your medical notes. Ask an employer in the same way.
      - type: diagram
        diagram:
          kind: document
          title: Asking for an adjustment
          style: email
          heading: My interview on 9 May
          from: Arun Shah
          to: Ms Cole
          text: |-
            Dear Ms Cole,

            Thank you for inviting me. I am pleased to come.

            I am autistic, and I need longer to take in spoken questions. As a reasonable adjustment, please could I have the questions in writing, 20 minutes before we start?

            Please let me know if this is possible.

            Yours sincerely, Arun Shah
        caption: Arun names the barrier, asks for one clear change and asks for a reply.
      - type: example
        heading: When the first answer is no
        situation: Beth has anxiety, and crowds can cause her to panic. She asks to miss a group task. The employer says that it must test teamwork.
        steps:
          - Beth asks what else could be changed.
          - She suggests a smaller group, in a quiet room.
          - The employer agrees. Beth keeps the email.
        result: The employer still tests teamwork, and Beth has a fair chance to show it.
      - type: task
        heading: Draft your own request
        instruction: 'Finish these words for yourself, or for someone you imagine: "I find it hard to ... It would help if ..." You do not have to share it.'
        lookFor: [You named one barrier., You asked for one clear change., You did not apologise for asking.]
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - You choose what to share.
          - Ask early, in writing, for a clear change.
          - Access to Work and Acas can help.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each barrier to an adjustment.
    pairs:
      - Reads slowly: Extra time
      - Overwhelmed by noise: A quiet room
      - Cannot use stairs: A ground-floor room
      - Forgets long spoken questions: Questions in writing
    explanation: A good adjustment removes the exact barrier.
    hints:
      - Take one barrier at a time.
      - Picture the person in an interview.
      - Ask what would take that difficulty away.
  - id: q2
    type: gaps
    difficulty: 2
    prompt: Complete the legal meaning of disability.
    text: The effect on everyday activities is more than [minor|painful|visible]. It has lasted, or is likely to last, at least [12 months|4 weeks|5 years].
    explanation: The law calls this a substantial and long-term effect.
    hints:
      - 'There are two tests: how much, and how long.'
      - A disability does not have to be seen.
      - Long-term means a year or more.
  - id: q3
    type: chooseOne
    difficulty: 1
    prompt: An employer prints a test in large type for a disabled applicant. Who pays?
    options:
      - The applicant: a-favour
      - They pay half each: a-favour
      - The NHS: The duty belongs to the employer.
      - The employer
    explanation: A disabled person must not be charged for a reasonable adjustment.
    hints: [An adjustment is a right., Think who has the legal duty., The one with the duty has the cost.]
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Max has always had serious trouble with attention. He is waiting for an ADHD assessment. Can he ask for breaks in a long test?
    options:
      - Yes, because the effect on him is what counts
      - No, because he does not have a diagnosis yet: need-diagnosis
      - No, because the right starts once he is employed: The right covers applicants too.
      - Yes, but only as a favour: a-favour
    explanation: The law looks at the effect of a condition. Max can explain that effect now.
    hints:
      - Recall the legal meaning of disability.
      - See whether it mentions a doctor.
      - Then recall which stages the right covers.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: Which request is the most useful to an employer?
    options:
      - I have a few problems. Please do whatever you can.: The employer cannot tell what would help.
      - I am dyslexic. Please allow extra time to read.
      - I enclose all of my medical notes for you to read.: You do not need to share these. Say what would help.
      - I am sorry, but I am bad at tests.: This asks for nothing.
    explanation: It gives the reason and one clear change.
    hints:
      - The employer needs to know what to do.
      - Look for a clear change.
      - It should be something that they can arrange.
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each name to what it does.
    pairs:
      - Access to Work: Pays for extra support
      - Acas: Advises on rights at work
      - Disability Confident: Shows an employer's promise to disabled people
      - The Equality Act: Makes adjustments a legal duty
    explanation: The Act gives the right. The others help you to use it.
    hints:
      - One is a law, and one is a grant.
      - One is a badge that employers show.
      - The last one is an advice service.
  - id: q7
    type: sort
    difficulty: 3
    prompt: An employer has not yet made an offer. May it ask each question?
    groups:
      May ask:
        - Do you need adjustments for the interview?
        - With adjustments, can you do the lifting that this job needs?
      Must not ask:
        - How many sick days did you have last year?
        - Have you ever had depression?
    explanation: Before an offer, employers may ask about adjustments and essential tasks. General health questions are not allowed.
    hints:
      - Only a few health questions are allowed this early.
      - One kind helps you to take part.
      - Another kind is about a task that the job cannot do without.
  - id: q8
    type: chooseOne
    difficulty: 2
    prompt: Noor has a condition that needs no adjustments and does not affect safety. Must she mention it when she applies?
    options:
      - Yes, on her CV: must-tell
      - Yes, on the form: must-tell
      - No, it is her choice
      - No, but then she can never ask for help: She can ask at any time, even after she starts.
    explanation: She can tell the employer later, or not at all.
    hints:
      - Think who the information belongs to.
      - She needs nothing changed at present.
      - Recall whether there is a deadline for asking.
  - id: z1
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: When can a disabled person ask for reasonable adjustments? Choose all that apply.
    options:
      - Before an interview
      - Only after a diagnosis: need-diagnosis
      - After a year in the job
      - When filling in the form
    explanation: The right covers every stage.
    hints:
      - Think about the barrier that the person meets.
      - Ask which change would remove it.
      - Recall what is your choice, and what is the employer's duty.
  - id: z2
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentence.
    text: A reasonable adjustment removes a [barrier|vacancy|referee]. It is a [legal right|favour|reward].
    explanation: The Equality Act 2010 gives this right to disabled people.
    hints:
      - Think about the barrier that the person meets.
      - Ask which change would remove it.
      - Recall what is your choice, and what is the employer's duty.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence names the adjustment?
    text: Thank you for the invitation. I have hearing loss. Phone calls are hard for me to follow. [Please could we use video with captions?] I look forward to meeting you.
    explanation: The earlier sentences give the condition and the barrier. This one gives the change.
    hints:
      - Think about the barrier that the person meets.
      - Ask which change would remove it.
      - Recall what is your choice, and what is the employer's duty.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Sam is Deaf and needs a sign language interpreter at an interview. Which scheme can pay?
    options:
      - Disability Confident: That is a promise by employers. It is not a grant.
      - Find an apprenticeship: That lists vacancies.
      - Acas: Acas gives advice, not grants.
      - Access to Work
    explanation: Access to Work can pay for communication support at an interview.
    hints:
      - Think about the barrier that the person meets.
      - Ask which change would remove it.
      - Recall what is your choice, and what is the employer's duty.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A tiny firm cannot afford a lift. An applicant who uses a wheelchair cannot reach its upstairs office. What should it do about her interview?
    options:
      - Hold it in another room that she can reach
      - Cancel it, because a lift costs too much: It must look for another change.
      - Charge her for hiring a different room: a-favour
      - Judge her on the form alone: That gives her less of a chance than others.
    explanation: If one change is not reasonable, the employer should find another.
    hints:
      - Think about the barrier that the person meets.
      - Ask which change would remove it.
      - Recall what is your choice, and what is the employer's duty.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What belongs in a request for an adjustment? Choose all that apply.
    options:
      - An offer to pay: a-favour
      - Your full medical history: You do not need to share it.
      - What is hard for you
      - What change would help
    explanation: Give the barrier and the fix.
    hints:
      - Think about the barrier that the person meets.
      - Ask which change would remove it.
      - Recall what is your choice, and what is the employer's duty.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: Is each statement about reasonable adjustments true or false?
    groups:
      'True': [They cover interviews, Mental health conditions can count, You can ask after you start]
      'False': [You pay half of the cost, You must have a diagnosis, They are only for conditions that can be seen]
    explanation: The right depends on a condition's effect. It applies at every stage, at no cost to you.
    hints:
      - Think about the barrier that the person meets.
      - Ask which change would remove it.
      - Recall what is your choice, and what is the employer's duty.
  - id: s2
    type: gaps
    difficulty: 2
    prompt: Type the missing number.
    text: In the Equality Act, long-term means at least [12 or twelve] months.
    explanation: The effect has lasted, or is likely to last, at least 12 months.
    hints:
      - Think about the barrier that the person meets.
      - Ask which change would remove it.
      - Recall what is your choice, and what is the employer's duty.
  - id: s3
    type: match
    difficulty: 2
    prompt: Match each person to the most useful adjustment.
    pairs:
      - Bright lights cause Al pain: A room with softer lighting
      - Bo cannot sit for long: Breaks to move
      - Cy has a stammer: More time to speak
      - Di cannot see small print: A screen reader
    explanation: Each change removes that person's barrier.
    hints:
      - Think about the barrier that the person meets.
      - Ask which change would remove it.
      - Recall what is your choice, and what is the employer's duty.
  - id: s4
    type: tap
    difficulty: 3
    prompt: These questions are on an application form. Which two should not be there?
    text: '[What medicines do you take?] When could you start? Do you need adjustments for the test? Who are your referees? Why do you want to work for us? [How often were you off sick last year?]'
    explanation: General health questions are not allowed before a job offer.
    hints:
      - Think about the barrier that the person meets.
      - Ask which change would remove it.
      - Recall what is your choice, and what is the employer's duty.
  - id: s5
    type: chooseSeveral
    difficulty: 3
    prompt: An employer refuses the adjustment that you asked for. Which are useful next steps? Choose all that apply.
    options:
      - Keep the emails
      - Suggest a different change
      - Accept that applicants have no rights: The law protects applicants.
      - Offer to pay for it yourself: a-favour
      - Ask Acas for advice
    explanation: Look for another fix, keep a record and get free advice.
    hints:
      - Think about the barrier that the person meets.
      - Ask which change would remove it.
      - Recall what is your choice, and what is the employer's duty.
  - id: s6
    type: gaps
    difficulty: 2
    prompt: Complete the advice.
    text: Ask for an adjustment [early|on the day|afterwards]. Do it [in writing|through a friend|by hinting]. Say what would [help|impress|cost least].
    explanation: An early, written, clear request gives the employer time, and gives you a record.
    hints:
      - Think about the barrier that the person meets.
      - Ask which change would remove it.
      - Recall what is your choice, and what is the employer's duty.

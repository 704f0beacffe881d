label: Develop your skills and work in a team
summary: Use feedback and a development plan to improve, and work well with colleagues, families and other services.
builds: [keep-learning, teamwork, work-with-agencies]
requires: [role]
related: [role, mental-health]
glossary:
  - word: Personal development plan
    meaning: Your agreed learning goals, with actions and dates. It is often called a PDP.
  - word: Appraisal
    meaning: A review of your work with your manager, usually once a year.
  - word: CPD
    meaning: Continuing professional development. The learning that you do throughout your career.
  - word: Advocate
    meaning: An independent person who helps someone to have their say.
misconceptions:
  - id: only-courses
    name: Learning means going on a course
    repair: You also learn from feedback, shadowing, reading and thinking about your work. Record those too.
  - id: hide-gap
    name: Admitting a gap makes me look bad
    repair: A hidden gap puts people at risk. Your employer must help you to learn what the job needs.
  - id: just-a-carer
    name: My view does not count
    repair: You often see the person more than anyone else. Other professionals depend on what you notice.
lessons:
  - id: plan
    title: Your development plan
    askedAs: training, goals, supervision, progress
    blocks:
      - type: explanation
        heading: One clear goal at a time
        text: |-
          You agree a **personal development plan** with your manager. You check it in supervision, and at your yearly **appraisal**.

          Make each goal **SMART**: specific, measurable, achievable, relevant and timed.

          Ask for **feedback** from colleagues and from the people you support. Listen, ask for an example, and choose one thing to change.

          Care needs **reading, writing, number and digital skills**. You read plans, add up drinks and keep records on a screen. If one is hard for you, ask for training or an adjustment.

          You learn from courses, and also from shadowing, reading and reflection. This is **continuing professional development**. Record what you learned and what you changed.

          The **Care Certificate** has 16 standards. Your employer awards it after assessing your knowledge and watching you work.
        plain:
          - You agree a personal development plan with your manager. You check it in supervision, and at your yearly appraisal.
          - 'Make each goal SMART: specific, measurable, achievable, relevant and timed.'
          - Ask for feedback from colleagues and from the people you support. Listen, ask for an example, and choose one thing to change.
          - Care needs reading, writing, number and digital skills. You read plans, add up drinks and keep records on a screen. If one is hard for you, ask for training or an adjustment.
          - You learn from courses, and also from shadowing, reading and reflection. This is continuing professional development. Record what you learned and what you changed.
          - The Care Certificate has 16 standards. Your employer awards it after assessing your knowledge and watching you work.
        anotherWay: “I want to get fit” rarely works. “I will walk to work three days a week until March” often does, because you know what to do and when you have done it. A development plan turns wishes into goals like that.
      - type: diagram
        diagram:
          kind: table
          title: A SMART goal
          rows:
            - Test | Example
            - Specific | Fill in fluid charts
            - Measurable | Five with no errors
            - Achievable | Jo will coach me
            - Relevant | Two residents need them
            - Timed | By 30 April
        caption: A plan can also lead to a diploma, a senior role or nursing.
      - type: example
        heading: The totals are wrong
        situation: Dina's senior says that two of her fluid charts were added up wrongly. Dina has always found numbers hard.
        steps:
          - She feels embarrassed, but asks to see the charts.
          - She explains that she loses her place when adding.
          - They agree that she will use a calculator, and have five charts checked by 30 April.
          - She writes it in her plan.
        result: All five are right. Being honest made her work safer.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Agree SMART goals with your manager.
          - Ask for feedback, and for help with any gap.
          - Record what you learn and what you change.
  - id: team
    title: Working with others
    askedAs: team, nurses, families, other professionals
    blocks:
      - type: explanation
        heading: The team round the person
        text: |-
          Good care needs **partnership**. The team includes the person, those who matter to them, your colleagues and other services.

          You often see the person most. **Pass on what you notice**, clearly and on time.

          Be **reliable**. Arrive on time, do what you agreed, and say if something was not done.

          An **advocate** is independent. They help a person to have their say, and do not decide for them.

          Your own **beliefs and experiences** can affect how you treat people. Notice them, and keep to the person's wishes.

          If you **disagree** with someone, talk in private. Keep to the facts and the person's needs. If that fails, ask your manager.
        plain:
          - Good care needs partnership. The team includes the person, those who matter to them, your colleagues and other services.
          - You often see the person most. Pass on what you notice, clearly and on time.
          - Be reliable. Arrive on time, do what you agreed, and say if something was not done.
          - An advocate is independent. They help a person to have their say, and do not decide for them.
          - Your own beliefs and experiences can affect how you treat people. Notice them, and keep to the person's wishes.
          - If you disagree with someone, talk in private. Keep to the facts and the person's needs. If that fails, ask your manager.
        anotherWay: A football team has players in different positions. None can do it all, and the team loses if they do not pass the ball. In care, information is the ball, and the person is the captain.
      - type: diagram
        diagram:
          kind: table
          title: Who helps with what
          rows:
            - Person | Helps with
            - District nurse | Wounds and injections
            - Pharmacist | Medicines
            - Physiotherapist | Strength and walking
            - Occupational therapist | Aids for daily tasks
            - Social worker | Needs and safeguarding
        caption: Your senior usually makes the contact.
      - type: example
        heading: Two ways to help
        situation: The physiotherapist wants Mr Singh to walk to lunch. He wants that too. A colleague keeps using a wheelchair, as it is quicker.
        steps:
          - Beth does not argue in front of Mr Singh.
          - Later she says, “His plan says to walk. He is losing strength.”
          - Her colleague says that there is no time.
          - They ask their senior, who changes the order of the lunch jobs.
        result: The talk stayed on Mr Singh's needs, and found the real problem.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Pass on what you notice.
          - Keep your own beliefs out of other people's choices.
          - Disagree in private, and ask for help if it continues.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: Which goal is SMART?
    options:
      - Get much better at all parts of my job: It is not specific, and has no date.
      - Learn about dementia one day: It has no measure or date.
      - Be signed off on the hoist by 1 June
      - Be a nurse by next week: That is not achievable.
    explanation: It says exactly what will be done, and by when.
    hints:
      - Look for a date.
      - Could you tell when it is done?
      - It must be possible too.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each task to the skill that it needs most.
    pairs:
      - Following a care plan: Reading
      - Totalling a day's drinks: Number
      - Logging in to the records app: Digital
      - Making a clear note: Writing
    explanation: These core skills keep people safe.
    hints:
      - One involves a sum.
      - One involves a device.
      - Two involve words.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A resident says, “You always rush me.” What is the best response?
    options:
      - Explain how busy the home is today: That defends you and changes nothing.
      - Avoid her room: She still needs good care.
      - Say that nobody else minds: Her experience matters.
      - Ask when, and what would help
    explanation: Feedback from the people you support shows you what to change.
    hints:
      - Treat it as useful.
      - Find out more.
      - Ask for an example.
  - id: q4
    type: chooseSeveral
    difficulty: 3
    prompt: Which belong in your learning record?
    options:
      - Shadowing a nurse
      - A change that you made after feedback
      - A course on dementia
      - Only things with a certificate: only-courses
    explanation: All learning counts when it improves your work.
    hints:
      - Think how people learn.
      - It need not be formal.
      - Three belong.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each need to who can help.
    pairs:
      - A leg wound needs dressing: District nurse
      - Taps are hard to turn: Occupational therapist
      - A question about tablets: Pharmacist
      - Help to be heard at a meeting: Advocate
    explanation: Each member of the team has a different skill.
    hints:
      - One knows medicines.
      - One finds aids.
      - One is independent.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A GP is visiting. You have noticed that the resident coughs at every meal. What do you do?
    options:
      - Make sure that the GP is told
      - Stay quiet, as the GP is the expert: just-a-carer
      - Tell only her family: The GP needs to know.
      - Wait to be asked: just-a-carer
    explanation: The GP sees her for minutes. You see her every day.
    hints:
      - Will the GP see a meal?
      - Who has the information?
      - Pass it on.
  - id: q7
    type: tap
    difficulty: 3
    prompt: Which sentence shows a worker's own beliefs affecting care?
    text: Carl reads the care plan. He asks what Joan would like to do. [He disapproves of betting, so he leaves her lottery ticket off the shopping list.] He records the visit.
    explanation: It is Joan's lawful choice.
    hints:
      - Look for an opinion.
      - Whose choice is it?
      - Something is left out.
  - id: q8
    type: order
    difficulty: 2
    prompt: You disagree with a colleague about a routine. Nobody is at risk. Put the steps in order.
    items:
      - Wait until you are in private
      - Give the facts and hear their view
      - Try to agree what suits the person
      - Ask your manager if you cannot agree
    explanation: Most disagreements can be settled directly and calmly.
    hints:
      - Think where first.
      - Listen before agreeing.
      - The manager is last.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the meaning of SMART.
    text: Specific, [measurable|modern|modest], achievable, relevant and [timed|tested|typed].
    explanation: You need a measure and a date.
    hints:
      - How will you know it is done?
      - When will it be done?
      - Think of a ruler and a clock.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: You find the new records app hard to use. What do you do?
    options:
      - Get a colleague to log in as you: Never share a login.
      - Ask for training
      - Write less, so nobody notices: hide-gap
      - Guess: hide-gap
    explanation: Digital skills are part of the job, and you can get help.
    hints:
      - Records must be right.
      - Hiding it is risky.
      - Your employer should help.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which goal needs rewriting?
    text: I will finish the fire course by 3 May. [I will try to be more confident.] I will lead two handovers by the end of June.
    explanation: It has no action, measure or date.
    hints:
      - Use SMART.
      - Look for a date.
      - One is only a wish.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: Who awards the Care Certificate?
    options:
      - A learning app: Someone must watch you work.
      - The person you support: They can give feedback, but do not award it.
      - Your employer
      - Your GP: It is a workplace assessment.
    explanation: Your employer assesses both your knowledge and your practice.
    hints:
      - It includes real work.
      - Someone must watch you.
      - Who is responsible for your work?
  - id: z5
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Sort these habits.
    groups:
      Good teamwork: [Saying that a task was not done, Passing on a change, Arriving on time]
      Poor teamwork: [Arguing in front of a resident, Keeping useful facts to yourself]
    explanation: A team depends on honesty and shared information.
    hints:
      - Who is affected?
      - Owning up helps.
      - Three are good.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A man disagrees with his family about where he will live. He finds meetings hard. Who could help him to be heard?
    options:
      - His eldest son: His son has a view of his own.
      - A pharmacist: A pharmacist advises on medicines.
      - Nobody: He has a right to be heard.
      - An advocate
    explanation: An advocate is independent, and puts across his view.
    hints:
      - He needs someone on his side.
      - They must be independent.
      - They do not decide for him.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - Appraisal: A yearly review of your work
      - Development plan: Your goals and dates
      - Feedback: What others notice about your work
      - CPD: Learning throughout your career
    explanation: Together, these help you to improve.
    hints:
      - One is yearly.
      - One is a document.
      - One never ends.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Is each goal SMART?
    groups:
      SMART: [Pass food hygiene by 1 March, Shadow three medicine rounds this month]
      Not SMART: [Be a better carer, Read more some time, Know everything by Friday]
    explanation: A SMART goal is clear, possible and dated.
    hints:
      - Look for a measure.
      - Is it possible?
      - Two pass.
  - id: s3
    type: order
    difficulty: 2
    prompt: Put the use of feedback in order.
    items: [Listen to it, Ask for an example, Choose one change, Check later if it helped]
    explanation: Understand it before you act.
    hints:
      - Start by hearing it.
      - Then make it clear.
      - Review last.
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: Who can give you useful feedback?
    options:
      - The people you support
      - Their families
      - Your colleagues
      - Only your manager: Others see your work too.
    explanation: Each sees a different part of your work.
    hints:
      - Who sees you work?
      - Who feels its effect?
      - Three are right.
  - id: s5
    type: tap
    difficulty: 3
    prompt: Which two sentences show poor practice?
    text: Lou disagrees with a nurse's advice about a resident. [She criticises the nurse in front of the resident.] [She then ignores the advice and tells nobody.] Next week she raises it in supervision.
    explanation: Disagree in private, and get help promptly.
    hints:
      - Think about the place.
      - Think about the resident's care.
      - Raising it is good.
  - id: s6
    type: gaps
    difficulty: 2
    prompt: Complete the sentences.
    text: The Care Certificate has [16] standards. An advocate is [independent|a relative|your manager].
    explanation: There are 16 standards. An advocate speaks only for the person.
    hints:
      - It is more than fifteen.
      - It is fewer than seventeen.
      - An advocate has no other interest.

label: Find and apply for an apprenticeship
summary: Know how an apprenticeship works, who can do one and how to apply in England.
builds: [research, keep-learning]
requires: [vacancies]
related: [applications, rights]
glossary:
  - word: Apprenticeship
    meaning: A paid job with training for a skilled occupation.
  - word: Training provider
    meaning: The college, university or company that teaches an apprentice.
  - word: Off-the-job training
    meaning: Learning new skills in paid hours, apart from your usual duties.
  - word: Entry requirements
    meaning: What you need before you can start.
  - word: Level
    meaning: How advanced the training is. A higher number is more advanced.
misconceptions:
  - id: only-young
    name: Apprenticeships are only for school leavers
    repair: You can start from age 16, and most apprenticeships have no upper age limit.
  - id: pay-training
    name: Apprentices pay for their training
    repair: The government and the employer pay for the training. The apprentice earns a wage, even while training.
  - id: just-a-course
    name: An apprenticeship is a college course
    repair: An apprenticeship is a job. You need an employer to take you on.
lessons:
  - id: what
    title: A job with training
    askedAs: too old, paid, how long
    blocks:
      - type: explanation
        heading: Earn while you learn
        text: |-
          An **apprenticeship** is a real job with training. You get a wage and paid holiday. It lasts from 8 months to about 6 years.

          Part of your paid time is for learning, often about a day a week. This is **off-the-job training**. A **training provider**, such as a college, teaches it. You are assessed to show that you can do the job.

          **You do not pay for the training.** The government and the employer do.

          In England you must be **16 or over** and not in full-time education. Most apprenticeships have **no upper age limit**. You can already have qualifications, even a degree, if the apprenticeship teaches you new skills.
        plain:
          - An apprenticeship is a paid job with training.
          - It lasts from 8 months to about 6 years.
          - A training provider teaches you during paid hours.
          - The government and the employer pay for the training.
          - You must be 16 or over, and not in full-time education.
          - Most apprenticeships have no upper age limit. You can have other qualifications, if the skills are new to you.
        anotherWay: Think of learning to drive. You need the theory, and you need hours on real roads. An apprenticeship gives you both for a job, and you are paid for all of those hours.
      - type: diagram
        diagram:
          kind: table
          title: Apprenticeship levels
          rows:
            - Name | Level | About the same as
            - Intermediate | 2 | GCSEs
            - Advanced | 3 | A levels
            - Higher | 4 and above | The first year of a degree, and above
            - Degree | 6 or 7 | A full degree
        caption: Choose the level that fits the job. People who are new to a trade often start at level 2 or 3, at any age. The government usually funds level 7 only if you start before you are 22.
      - type: example
        heading: Marta changes career at 41
        situation: Marta has worked in shops for 20 years. She starts a level 3 apprenticeship in IT support.
        steps:
          - She works on a council help desk for four days a week.
          - She studies with a college on Wednesdays.
          - The council pays her for all five days.
          - She pays no course fees and takes no loan.
        result: After her assessment, Marta has a certificate and 18 months of real experience.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - An apprenticeship is a paid job.
          - Training is free to you, and is in paid time.
          - Most apprenticeships have no upper age limit.
  - id: apply
    title: Apply for one
    askedAs: find one, grades
    blocks:
      - type: explanation
        heading: Apply as you would for a job
        text: |-
          You need an **employer** to take you on. A college place alone is not an apprenticeship.

          Search on **Find an apprenticeship**, on GOV.UK. Look on employers' websites too. If you have a job, ask whether you can become an apprentice there. Adverts appear all year, and you can apply for several at once.

          Check the **entry requirements**, the wage, and the journey to both work and training. The wage can be low at first.

          No English or maths GCSE? Many apprenticeships let you study these as you go. If you start at 19 or over, you and your employer decide whether you take them. An employer can still ask for grades in its advert.
        plain:
          - You need an employer for an apprenticeship.
          - Search on Find an apprenticeship, on GOV.UK. You can also ask your own employer.
          - Adverts appear all year. You can apply for several.
          - Check the entry requirements, the wage and both journeys.
          - You can often study English and maths during the apprenticeship.
        anotherWay: An apprenticeship is like a stool with three legs. You do the work. The employer gives you the job. The provider gives you the training. With no employer, it cannot stand.
      - type: diagram
        diagram:
          kind: steps
          title: From search to start
          steps:
            - label: Search
              detail: Use a job title and your postcode
            - label: Check the advert
              detail: Requirements, wage and journeys
            - label: Apply
              detail: Give examples of your skills
            - label: Go to the interview
              detail: There may be a short task
            - label: Sign the agreement
              detail: You also get a training plan
        caption: The employer chooses the apprentice, as in any other job.
      - type: example
        heading: Tyler compares two adverts
        situation: Tyler is 18 and has no car. He has grade 3 in GCSE maths. He finds two apprenticeships in vehicle repair.
        steps:
          - The first garage is near. Its college is 40 miles away, with no bus or train.
          - The second garage and its college are both on his bus route.
          - The second advert says, "Maths grade 4, or willing to work towards it."
        result: Tyler applies for the second one. He says that he is ready to study maths.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Search on Find an apprenticeship, all year.
          - Check the wage and both journeys.
          - Read the entry requirements before you rule yourself out.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: Who pays for an apprentice's training?
    options:
      - The apprentice, with a student loan: pay-training
      - The government and the employer
      - The apprentice, out of each month's wages: pay-training
      - The apprentice's family: pay-training
    explanation: An apprentice never pays for the training.
    hints:
      - Recall Marta's costs.
      - She took no loan.
      - Think who gains from having skilled workers.
  - id: q2
    type: chooseSeveral
    difficulty: 1
    prompt: What does an apprentice get? Choose all that apply.
    options:
      - A wage
      - A bill for course fees: pay-training
      - Paid holiday
      - Training in paid hours
    explanation: An apprentice is an employee who is also being trained.
    hints:
      - An apprenticeship is a real job.
      - Think what every employee gets.
      - Then add what makes it an apprenticeship.
  - id: q3
    type: match
    difficulty: 2
    prompt: Match each apprenticeship to what it is about the same as.
    pairs:
      - Intermediate, level 2: GCSEs
      - Advanced, level 3: A levels
      - Level 6: A full degree
    explanation: A higher level means more advanced training.
    hints:
      - A higher number is more advanced.
      - Put the three qualifications in order first.
      - GCSEs come before A levels.
  - id: q4
    type: sort
    difficulty: 3
    prompt: All of these people live in England. Who could start an apprenticeship in plumbing now?
    groups:
      Could start: [A driver aged 52, A history graduate aged 24, A school leaver aged 17]
      Could not start: [A pupil aged 15, A student who is staying at college full time]
    misconception: only-young
    explanation: You must be 16 or over and not in full-time education. A degree in another subject does not stop you.
    hints:
      - There are two rules to check.
      - One is a lowest age. There is no highest age.
      - The other is about full-time education.
  - id: q5
    type: order
    difficulty: 1
    prompt: Put the steps to an apprenticeship in order.
    items:
      - Search for adverts
      - Check the requirements of one
      - Send an application
      - Go to an interview
      - Sign the agreement
    explanation: You apply as you would for any job. The agreement comes after the offer.
    hints:
      - It works like any other job.
      - You must find an advert before you can check it.
      - Signing comes after the employer chooses you.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A college says that it can teach Jas on a hairdressing apprenticeship. What else must Jas have?
    options:
      - Nothing else at all: just-a-course
      - A loan to cover the fees: pay-training
      - An employer
      - A year of salon experience: Apprenticeships are for learning a job that is new to you.
    explanation: Every apprentice needs an employer.
    hints:
      - An apprenticeship has three partners.
      - Jas and the college are two of them.
      - Ask who will pay her wage.
  - id: q7
    type: tap
    difficulty: 2
    prompt: Lee has no maths GCSE. Which sentence shows that he can still apply?
    text: Join us as an apprentice chef. You will work 35 hours a week in our busy hotel kitchen. College is on Mondays. Apply by 4 June. [You can study for maths with us if you need to.]
    explanation: This employer lets apprentices study maths as they go.
    hints:
      - Look for the entry requirements.
      - Find the subject that Lee is worried about.
      - See whether he can gain it later.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Fran, 35, works in a hotel and wants to train as its accounts assistant. She needs to keep earning. What is a good first step?
    options:
      - Leave, and join a full-time college course: She would lose her wage.
      - Rule out apprenticeships because of her age: only-young
      - Wait for adverts in September: Apprenticeships start all year.
      - Ask the hotel about an apprenticeship
    explanation: Your own employer can make you an apprentice, if you will learn new skills.
    hints:
      - She needs both training and a wage.
      - She already has one of the three partners.
      - An apprentice does not have to be a new employee.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Type the missing number.
    text: In England, you can start an apprenticeship from the age of [16 or sixteen].
    explanation: You must be 16 or over. There is no upper limit.
    hints:
      - Remember that an apprentice is an employee.
      - Think about who employs, who teaches and who pays.
      - Check what the advert itself asks for.
  - id: z2
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each partner to what they do.
    pairs:
      - The employer: Pays the wage
      - The training provider: Teaches the course
      - The apprentice: Works and studies
    explanation: All three are needed.
    hints:
      - Remember that an apprentice is an employee.
      - Think about who employs, who teaches and who pays.
      - Check what the advert itself asks for.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: An apprentice works for four days and trains at college for one. For how many days is she paid?
    options:
      - All five days
      - Only the four at work: Training time is paid time.
      - Four, and half of the fifth: Training is paid in full.
      - None of them: An apprentice earns a wage.
    explanation: Off-the-job training is part of her paid hours.
    hints:
      - Remember that an apprentice is an employee.
      - Think about who employs, who teaches and who pays.
      - Check what the advert itself asks for.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence is false?
    text: '[You must be under 25.] Adverts appear all year. You can apply for several at once. You get paid holiday.'
    misconception: only-young
    explanation: There is no upper age limit for apprenticeships in general.
    hints:
      - Remember that an apprentice is an employee.
      - Think about who employs, who teaches and who pays.
      - Check what the advert itself asks for.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 3
    prompt: Mo has no car and pays rent. What should he check before he applies for an apprenticeship? Choose all that apply.
    options:
      - The journey to work
      - How much the course fees are: pay-training
      - Whether the wage covers his bills
      - The journey to training
    explanation: Work and training may be in different places, and the wage can be low at first.
    hints:
      - Remember that an apprentice is an employee.
      - Think about who employs, who teaches and who pays.
      - Check what the advert itself asks for.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Which service lists apprenticeship vacancies in England?
    options:
      - Student Finance England: Apprentices do not need student loans.
      - Find an apprenticeship
      - Report Fraud: That is for reporting scams.
      - An exam timetable: just-a-course
    explanation: Find an apprenticeship is a free service on GOV.UK.
    hints:
      - Remember that an apprentice is an employee.
      - Think about who employs, who teaches and who pays.
      - Check what the advert itself asks for.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: Is each statement about apprenticeships true or false?
    groups:
      'True': [You earn a wage, You can start at 45, You are assessed]
      'False': [You repay the training cost, They all start in September, You need no employer]
    explanation: An apprenticeship is a paid job with free training, open all year to adults of any age.
    hints:
      - Remember that an apprentice is an employee.
      - Think about who employs, who teaches and who pays.
      - Check what the advert itself asks for.
  - id: s2
    type: gaps
    difficulty: 2
    prompt: Type the missing levels.
    text: An intermediate apprenticeship is level [2 or two]. An advanced apprenticeship is level [3 or three].
    explanation: Level 2 is about the same as GCSEs. Level 3 is about the same as A levels.
    hints:
      - Remember that an apprentice is an employee.
      - Think about who employs, who teaches and who pays.
      - Check what the advert itself asks for.
  - id: s3
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - Training provider: Who teaches you
      - Entry requirements: What you need to start
      - Off-the-job training: Paid time for learning
      - Level: How advanced it is
    explanation: You will see these terms in apprenticeship adverts.
    hints:
      - Remember that an apprentice is an employee.
      - Think about who employs, who teaches and who pays.
      - Check what the advert itself asks for.
  - id: s4
    type: tap
    difficulty: 3
    prompt: Which two sentences should not be in a real apprenticeship advert?
    text: This is a level 2 apprenticeship. It lasts for 15 months. You will have a mentor. [College days are unpaid.] [You pay £500 towards the training.] There is an interview.
    explanation: Training time must be paid, and the apprentice does not pay for the training.
    hints:
      - Remember that an apprentice is an employee.
      - Think about who employs, who teaches and who pays.
      - Check what the advert itself asks for.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: Where could you get an apprenticeship? Choose all that apply.
    options:
      - By staying in full-time education: You cannot do both at once.
      - Through an employer's website
      - By studying alone at home: just-a-course
      - Through Find an apprenticeship
      - With your present employer
    explanation: Each right answer leads to an employer.
    hints:
      - Remember that an apprentice is an employee.
      - Think about who employs, who teaches and who pays.
      - Check what the advert itself asks for.
  - id: s6
    type: chooseOne
    difficulty: 3
    prompt: Hal, 30, has a degree in music. Can he do a level 3 apprenticeship as an electrician?
    options:
      - No, because he is more than 24 years old: only-young
      - No, because his degree is at a higher level: A qualification in another subject does not stop him.
      - Yes, because the skills are new to him
      - Yes, but he must pay the fees: pay-training
    explanation: You can do an apprenticeship at a lower level if it teaches you new skills.
    hints:
      - Remember that an apprentice is an employee.
      - Think about who employs, who teaches and who pays.
      - Check what the advert itself asks for.

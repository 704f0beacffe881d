label: Write a CV
summary: Lay out a clear CV, fill it with evidence and fit it to each job.
builds: [write-clearly, documents]
requires: [strengths]
related: [applications, vacancies]
glossary:
  - word: CV
    meaning: A short document about your skills, experience and education.
  - word: Profile
    meaning: Two or three sentences at the top of a CV that say what you offer.
  - word: Tailor
    meaning: To change a CV so that it fits one job.
  - word: Referee
    meaning: Someone who can tell an employer about your work or character.
  - word: Action word
    meaning: A word for what you did, such as served, planned or repaired.
  - word: ATS
    meaning: Applicant tracking system. Software that sorts applications, often by key words.
misconceptions:
  - id: tell-all
    name: A CV must tell everything about me
    repair: A CV holds only what helps an employer to choose you. Leave out your age, photo and private numbers.
  - id: one-cv
    name: One CV suits every job
    repair: Each employer looks for the points in its own advert. Change your profile and your first examples to fit.
  - id: stretch-truth
    name: A small lie does no harm
    repair: Employers check. A false claim can lose you the job, even after you start. Say what is true, in a positive way.
lessons:
  - id: layout
    title: What goes in a CV
    askedAs: how long, pages, photo, date of birth, address, hobbies, references, layout
    blocks:
      - type: explanation
        heading: Make it quick to read
        text: |-
          A **CV** is a short summary of what you offer. Its purpose is to get you an interview. An employer may look at it for less than a minute.

          Keep it to **one or two pages**, with plain headings. Begin with your **contact details**. Then write a short **profile** that says what you offer. Add your **skills**, **experience** and **education**. In each list, put the **newest first**.

          Leave out your age, date of birth, photo and whether you are married. They do not show what you can do. Never add bank details or your National Insurance number. A thief could use them.

          End with "References available on request".
        plain:
          - A CV is one or two pages about what you offer.
          - Start with your name, phone number and email address.
          - Next, write a short profile.
          - Then list skills, experience and education. Put the newest first.
          - Leave out your age, photo, bank details and National Insurance number.
          - End with "References available on request".
        anotherWay: A CV is like a shop window. The shop does not put all its stock there. It shows a few good things, clearly, so that people want to come in.
      - type: diagram
        diagram:
          kind: document
          title: A short CV
          style: letter
          heading: Dean Walsh
          text: |-
            Derby. 07700 900123. dean.walsh@mail.example

            **Profile**

            Organised and calm, with two years in a warehouse. Looking for work in stock control.

            **Skills**

            Keeping records. Using a stock scanner.

            **Experience**

            - 2022 to 2026: Family carer. Organised three appointments a month.
            - 2020 to 2022: Picker, Trent Parts. Packed 90 orders a day.

            **Education**

            2020: Functional Skills Maths, level 1.

            References available on request.
        caption: Plain headings help people to find things. They also help the software that some employers use to sort CVs.
      - type: example
        heading: Shona tidies her CV
        situation: Shona's CV has four pages. It starts with a photo, her date of birth and her primary school.
        steps:
          - She removes the photo, the date of birth and the primary school.
          - She swaps her joke email address for one that uses her name.
          - She moves her newest job to the top of her experience.
          - She cuts each old job to two lines.
        result: It now fits on two pages, and her best evidence is near the top.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Use one or two pages, with plain headings.
          - Put the newest first.
          - Leave out your age, photo and private numbers.
  - id: tailor
    title: Make it fit the job
    askedAs: nothing to put, no experience, gap, same CV for every job, lie
    blocks:
      - type: explanation
        heading: Use the advert as your guide
        text: |-
          To **tailor** a CV is to fit it to one job. Find the skills that the advert asks for. Put your evidence for them near the top, and use the advert's own words where they are true.

          Start each point with an **action word**, such as served, planned or repaired. Add a number or a result.

          A **gap** between jobs is common. Give the dates and one short line, such as "Caring for family" or "Career break". You do not have to give health details.

          **Keep it true.** Name each course exactly. A Stepwell course shows what you have learnt, but it is not a regulated qualification such as a GCSE.

          Last, listen to it read aloud, or ask someone to check it.
        plain:
          - Change your CV to fit each job.
          - Put the skills from the advert near the top.
          - Start each point with an action word. Add a number or result.
          - Explain a gap in one short line. Health details can stay private.
          - Write only what is true. Name each course exactly.
          - Check the spelling before you send it.
        anotherWay: You own many clothes, but you pack different ones for a wedding and for a camping trip. All your experience is true. For each job, you choose which parts to pack.
      - type: diagram
        diagram:
          kind: comparison
          title: Weak and strong points
          columns:
            - heading: Weak
              tone: caution
              points: [Till work, Did some cleaning, Good with new people]
            - heading: Strong
              tone: good
              points: [Served about 80 customers a day, Cleaned 14 rooms each shift, Trained three new volunteers]
        caption: Each strong point has an action word and a number.
      - type: example
        heading: Imran tailors his CV
        situation: An advert asks for "customer service" and "cash handling". Imran's CV says only, "Helped at a charity shop."
        steps:
          - He marks the two skills in the advert.
          - 'He writes, "Customer service: helped about 30 shoppers each Saturday."'
          - 'He adds, "Cash handling: counted the till at closing, with no errors."'
          - He moves both points above his other experience.
        result: The facts have not changed. Now the employer can see at once that he fits.
      - type: task
        heading: Write one strong point
        instruction: Think of a task that you have done, paid or unpaid. Write it as one line for your CV. Later you can use it with My CV, in My record.
        lookFor: [It starts with an action word., It has a number or a result., It is true.]
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points: [Fit your CV to each advert., Use an action word and a result., Be brief and honest about gaps.]
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: What belongs on a CV?
    groups:
      Put it in: [Phone number, Voluntary work, Qualifications]
      Leave it out: [Date of birth, Bank details, A photo of you]
    misconception: tell-all
    explanation: Include what shows your skills, and how to contact you. Leave out private details.
    hints:
      - Think what an employer needs in order to choose you.
      - They also need to reach you.
      - Some details could be used by a thief, or to judge you unfairly.
  - id: q2
    type: match
    difficulty: 1
    prompt: Match each heading to a line that goes under it.
    pairs:
      - Contact details: 07700 900456
      - Profile: A friendly worker who wants a job in care
      - Experience: Cleaner, Park Hotel, 2024 to 2026
      - Education: GCSE English, grade 4
    explanation: Plain headings let the reader find each fact quickly.
    hints: [Start with the easiest line., Experience means work that you have done., A profile sums you up.]
  - id: q3
    type: order
    difficulty: 2
    prompt: Put these jobs in the order that they go on a CV, from the top.
    items:
      - Cook, 2025 to now
      - Kitchen assistant, 2022 to 2025
      - Café volunteer, 2021
      - Paper round, 2019
    explanation: The newest comes first, because it says most about you today.
    hints: [Look at the dates., The employer cares most about what you can do today., Work backwards in time.]
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Ben's CV has four pages. What is the best way to shorten it?
    options:
      - Make all of the text very much smaller: Tiny text is hard to read.
      - Take out the headings and the spaces: Headings help the reader to find things.
      - Keep it all, to be complete: tell-all
      - Cut most of the detail about his oldest jobs
    explanation: Old jobs say least about him now. One or two lines for each is enough.
    hints: [It must stay easy to read., Ask which part helps the employer least., Recent work matters most.]
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: Which is the strongest point for a CV?
    options:
      - Packed 120 orders a day
      - Was involved in warehouse duties: This does not say what you did.
      - Excellent at all kinds of packing: This is a claim with no evidence.
      - Packing and so on: This has no action or result.
    explanation: It starts with an action word and gives a number.
    hints: [A strong point has two things., One is a word for what you did., The other shows how much.]
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Gail did not work for two years because she was ill. What should her CV say?
    options:
      - That her last job ended two years later: stretch-truth
      - The dates, and "Career break"
      - Her diagnosis and all of her treatment: tell-all
      - That she ran a business: stretch-truth
    explanation: One short, true line is enough. Her health is private.
    hints: [It must be true., It does not have to be detailed., Health details can stay private.]
  - id: q7
    type: correct
    difficulty: 2
    prompt: Correct the two spelling mistakes in this line from a CV.
    text: Served [custmers>customers] and answered the [fone>phone] every day.
    explanation: The words are "customers" and "phone". A spell checker would find both.
    hints:
      - Read one word at a time.
      - One word has lost a letter.
      - Another is spelt as it sounds, but should start with ph.
  - id: q8
    type: chooseSeveral
    difficulty: 3
    prompt: An advert asks for "teamwork" and "accurate records". Which points should go near the top of the CV? Choose all that apply.
    options:
      - Worked with five others to run a fair
      - Whatever was at the top last time: one-cv
      - Logged 40 deliveries a day with no errors
      - Swam 2 km on my own for charity: This is true, but it shows neither skill.
    explanation: Each of the right points proves one skill from the advert.
    hints: [Use the advert as your guide., Take one skill at a time., Find a point that proves each one.]
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the advice about a CV.
    text: Keep it to [one or two|three or four|five or six] pages. List your [newest|oldest|longest] job first.
    explanation: A short CV with the newest job first is quick to read.
    hints:
      - Picture a busy employer reading it.
      - Ask what helps them to choose.
      - A good CV is clear, true and fitted to the job.
  - id: z2
    pool: quiz
    type: tap
    difficulty: 1
    prompt: Which sentence should be taken out of this CV?
    text: '[I am 46 and divorced.] I am a careful and friendly cleaner. I have two years of hotel experience. I can work at weekends.'
    misconception: tell-all
    explanation: Age and marriage say nothing about what you can do.
    hints:
      - Picture a busy employer reading it.
      - Ask what helps them to choose.
      - A good CV is clear, true and fitted to the job.
  - id: z3
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Is each CV point strong or weak?
    groups:
      Strong: [Repaired 12 bikes for a charity, Cooked lunch for 40 people]
      Weak: [Various tasks, Responsible for things in the office]
    explanation: Strong points have an action word and a number.
    hints:
      - Picture a busy employer reading it.
      - Ask what helps them to choose.
      - A good CV is clear, true and fitted to the job.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Zak is applying to a café and to a warehouse. What should he do with his CV?
    options:
      - Send exactly the same CV to them both: one-cv
      - Add a job in a café that he never had: stretch-truth
      - Change the top points for each job
      - Add pages, so that everything is covered: tell-all
    explanation: Each employer should see its own needs met first.
    hints:
      - Picture a busy employer reading it.
      - Ask what helps them to choose.
      - A good CV is clear, true and fitted to the job.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Eve finished a Stepwell maths course. She has not sat the GCSE exam. What can her CV say?
    options:
      - GCSE Maths, passed with Stepwell: stretch-truth
      - Holds a qualification equal to GCSE Maths: A Stepwell course is not a regulated qualification.
      - Nothing about maths: Her learning is real, and she can name it.
      - Completed a Stepwell maths course
    explanation: Name a course exactly. It shows effort and skill, and it is true.
    hints:
      - Picture a busy employer reading it.
      - Ask what helps them to choose.
      - A good CV is clear, true and fitted to the job.
  - id: z6
    pool: quiz
    type: order
    difficulty: 2
    prompt: Put these parts of a CV in order, from the top.
    items: [Name and contact details, Profile, Experience and education, References available on request]
    explanation: The reader sees who you are, then a summary, then the detail.
    hints:
      - Picture a busy employer reading it.
      - Ask what helps them to choose.
      - A good CV is clear, true and fitted to the job.
sealedQuestions:
  - id: s1
    type: chooseSeveral
    difficulty: 1
    prompt: Which should you leave off a CV? Choose all that apply.
    options:
      - Email address: The employer needs to contact you.
      - Bank account number
      - Date of birth
      - National Insurance number
      - Unpaid experience: It is good evidence.
    explanation: These details do not show your skills, and a thief could use them.
    hints:
      - Picture a busy employer reading it.
      - Ask what helps them to choose.
      - A good CV is clear, true and fitted to the job.
  - id: s2
    type: tap
    difficulty: 2
    prompt: Which two points are the strongest?
    text: '[Trained four new staff.] Did all sorts of things in a shop. Hard worker. [Cut food waste by a third.] Duties as required. Good with people and keen to help.'
    explanation: Each has an action word and a number or result.
    hints:
      - Picture a busy employer reading it.
      - Ask what helps them to choose.
      - A good CV is clear, true and fitted to the job.
  - id: s3
    type: match
    difficulty: 2
    prompt: Match each problem in a CV to its fix.
    pairs:
      - It has five pages: Cut old detail
      - Two years are missing: Add one honest line
      - It ignores the advert: Move matching skills up
      - It has spelling slips: Ask someone to check it
    explanation: A good CV is short, honest, tailored and checked.
    hints:
      - Picture a busy employer reading it.
      - Ask what helps them to choose.
      - A good CV is clear, true and fitted to the job.
  - id: s4
    type: order
    difficulty: 2
    prompt: Put the steps for tailoring a CV in order.
    items:
      - Mark the skills in the advert
      - Choose your evidence for those skills
      - Write that evidence near the top
      - Check the finished CV and send it
    explanation: The advert tells you what evidence to choose.
    hints:
      - Picture a busy employer reading it.
      - Ask what helps them to choose.
      - A good CV is clear, true and fitted to the job.
  - id: s5
    type: sort
    difficulty: 3
    prompt: Is each change fair tailoring, or dishonest?
    groups:
      Fair:
        - Moving a matching skill to the top
        - Using the advert's word for what you did
        - Calling time off ill a career break
      Dishonest: [Raising a grade by one, Changing dates to hide a gap, Calling yourself a manager when you were not]
    misconception: stretch-truth
    explanation: You may choose and arrange true facts. You may not change them.
    hints:
      - Picture a busy employer reading it.
      - Ask what helps them to choose.
      - A good CV is clear, true and fitted to the job.
  - id: s6
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: The purpose of a CV is to get [an interview|a reference|a contract]. The short summary at the top is the [profile|referee|vacancy]. Each point starts with [an action word|your age|an apology].
    explanation: The profile and strong points persuade an employer to meet you.
    hints:
      - Picture a busy employer reading it.
      - Ask what helps them to choose.
      - A good CV is clear, true and fitted to the job.
  - id: s7
    type: sort
    difficulty: 1
    prompt: Sort these details for a CV.
    groups:
      Put it in:
        - Your phone number
        - Your latest job
        - Your qualifications
      Leave it out:
        - Your date of birth
        - A photo of you
        - Your National Insurance number
    explanation: Leave out your age, your photo and private numbers.
  - id: s8
    type: sort
    difficulty: 3
    prompt: Sort these lines from a CV.
    groups:
      An action and a result:
        - Reorganised the stockroom, which halved picking time
        - Trained four starters, who all passed their trial
      Only a claim:
        - Hard worker
        - Good with people
        - Was involved in various tasks
    explanation: An action word and a result show what you can do.

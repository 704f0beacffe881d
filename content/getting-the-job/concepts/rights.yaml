label: Know your rights at work
summary: Check your pay, breaks and holiday, and know what to do if you are treated unfairly.
builds: [everyday-maths, treat-fairly]
related: [starting-work, adjustments, apprenticeships]
glossary:
  - word: Minimum wage
    meaning: The lowest pay for an hour that the law allows. The top rate is called the National Living Wage.
  - word: Statutory
    meaning: Set by law.
  - word: Discrimination
    meaning: Treating someone worse because of a protected characteristic, such as race or disability.
  - word: Grievance
    meaning: A formal complaint to your employer.
  - word: Trade union
    meaning: A group of workers who support each other and speak to employers together.
  - word: Acas
    meaning: A public service that gives free advice about rights at work.
misconceptions:
  - id: sign-away
    name: If I agreed to it, it is legal
    repair: A contract cannot take away the minimum wage or paid holiday, even if you sign it.
  - id: part-time-none
    name: Part-time staff have no rights
    repair: Part-time, agency and zero-hours workers also get the minimum wage and paid holiday.
  - id: wait-for-rights
    name: Rights start only after a trial period
    repair: Most rights start on your first day. Protection from discrimination starts when you apply.
lessons:
  - id: pay
    title: The minimum wage
    askedAs: how much an hour, underpaid, trial shift
    blocks:
      - type: explanation
        heading: The least that you can be paid
        text: |-
          The **minimum wage** is the lowest pay for an hour that the law allows. It depends on your age. The rates change every April, so check GOV.UK.

          The **apprentice rate** is for apprentices who are under 19, or in their first year. After that, they get the rate for their age.

          It covers part-time, agency and zero-hours workers too. It does not cover people who really run their own business.

          **All your working time counts**, including required training and closing up. To check, divide your pay before tax by your hours. You cannot sign this right away.
        plain:
          - The minimum wage is the lowest legal pay for an hour.
          - It depends on your age, and it changes each April.
          - The apprentice rate is for apprentices under 19, or in their first year.
          - Part-time, agency and zero-hours workers get the minimum wage too.
          - Required training and closing up count as work.
          - Divide your pay before tax by your hours to check it.
        anotherWay: The minimum wage is like a floor. An employer can pay at the floor, or anywhere above it. Nobody can go below it, even if you both agree.
      - type: diagram
        diagram:
          kind: table
          title: Minimum wage, April 2026 to March 2027
          rows:
            - Who | For each hour
            - Aged 21 or over | £12.71
            - Aged 18 to 20 | £10.85
            - Under 18 | £8.00
            - Apprentice rate | £8.00
        caption: The rate for people aged 21 or over is called the National Living Wage.
      - type: example
        heading: Ella checks her pay
        situation: Ella is 23. She is paid £130 for 10 hours a week. She must also stay for 1 unpaid hour to clean up.
        steps:
          - Cleaning up is work, so she really works 11 hours.
          - She divides her pay by her hours. £130 ÷ 11 is about £11.82.
          - At 23, her minimum is £12.71.
        result: Ella is paid less than the law allows. Her employer owes her the difference.
      - type: question
        questionIds: [q1, q2, q3, hourly-pay]
      - type: recap
        points: [The minimum wage depends on your age., All your working time counts., You cannot sign it away.]
  - id: time
    title: Breaks and holiday
    askedAs: lunch, days off, hours
    blocks:
      - type: explanation
        heading: Your right to rest
        text: |-
          Tired people get ill and make mistakes, so the law sets a minimum for rest.

          If you are 18 or over and work **more than 6 hours**, you get a **20-minute break**. If you are under 18 and work more than four and a half hours, you get **30 minutes**. Breaks do not have to be paid.

          Workers get **5.6 weeks of paid holiday** a year. Multiply the days that you work each week by 5.6. Five days a week gives **28 days**, which is the most that the law requires. Your employer can count bank holidays as part of this.

          Holiday builds up from your first day. Part-time and zero-hours workers get it too.
        plain:
          - Adults who work more than 6 hours get a 20-minute break.
          - Under-18s who work more than four and a half hours get 30 minutes.
          - Breaks do not have to be paid.
          - You get 5.6 weeks of paid holiday a year. This can include bank holidays.
          - Multiply your days each week by 5.6. The law requires 28 days at most.
          - Part-time and zero-hours workers get paid holiday too.
        anotherWay: Everyone gets the same number of weeks off. What differs is the size of your week. If your week is two days long, a week of holiday uses two days.
      - type: diagram
        diagram:
          kind: table
          title: The usual legal limits
          rows:
            - Rule | 18 or over | Under 18
            - Break | 20 minutes | 30 minutes
            - Rest between working days | 11 hours | 12 hours
            - Most hours a week | 48 on average, unless you choose to opt out | 40
        caption: Younger workers get more rest. A few jobs have different rules.
      - type: example
        heading: Yusuf works out his holiday
        situation: Yusuf works 3 days a week. A friend says that part-time staff get no holiday.
        steps:
          - Every worker gets 5.6 weeks.
          - One of Yusuf's weeks is 3 days.
          - 'He multiplies: 3 × 5.6 = 16.8.'
        result: Yusuf gets at least 16.8 days of paid holiday a year.
      - type: question
        questionIds: [q4, q5, q6, q7]
      - type: recap
        points:
          - Adults get 20 minutes when they work more than 6 hours.
          - Under-18s get more rest.
          - Paid holiday is 5.6 weeks a year.
  - id: fair
    title: If something is wrong
    askedAs: not paid, unfair, sacked
    blocks:
      - type: explanation
        heading: Fair treatment, and where to get help
        text: |-
          **Discrimination** is against the law from the moment that you apply. It means worse treatment because of age, disability, gender reassignment, marriage or civil partnership, pregnancy or maternity, race, religion or belief, sex or sexual orientation.

          From your first day, you have the right to a safe workplace and to join a **trade union**. If you are an employee and are too ill to work, **Statutory Sick Pay** starts from your first day off.

          From January 2027, employees can claim **unfair dismissal** after **6 months** in a job. Dismissing you for asking for a legal right, such as the minimum wage, is unfair from day one.

          If something is wrong, keep notes and talk to your manager. Next, you can make a written complaint, called a **grievance**. Ask **Acas** for free advice early, because legal claims have strict time limits.
        plain:
          - Discrimination is against the law, even when you are only applying.
          - From day one, you have the right to be safe and to join a union.
          - Statutory Sick Pay starts from your first day off sick.
          - Employees can claim unfair dismissal after 6 months.
          - You must never be dismissed for asking for a legal right.
          - Keep notes and talk to your manager. A grievance is a written complaint.
          - Acas gives free advice. Ask early.
        anotherWay: If a shop overcharges you, you keep the receipt and tell the cashier. If that fails, you write to the shop. Only then do you go further. A problem at work goes up in the same small steps.
      - type: diagram
        diagram:
          kind: steps
          title: Raising a problem
          steps:
            - label: Collect the facts
              detail: Dates, hours, payslips and messages
            - label: Talk to your manager
              detail: Many problems are mistakes
            - label: Write a grievance
              detail: If talking does not work
            - label: Ask Acas about a claim
              detail: If the grievance does not work
        caption: You can ask Acas or your union for advice at any step.
      - type: example
        heading: Femi's missing hours
        situation: Femi worked 32 hours, but was paid for 26.
        steps:
          - He finds his rota and his payslip.
          - He shows both to his manager, and asks when it will be put right.
          - Two weeks pass with no change. He phones Acas for advice.
          - He writes a grievance, with the dates and the amount.
        result: The employer pays the six hours. Femi's records made the mistake easy to prove.
      - type: question
        questionIds: [q8, q9, q10, q11]
      - type: recap
        points:
          - Most rights start on day one.
          - Keep records, talk first, and then write.
          - Acas gives free advice.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: Who must get at least the minimum wage? Choose all that apply.
    options:
      - An agency packer
      - A part-time cleaner
      - A plumber who runs her own business: Self-employed people set their own prices.
      - A waiter on zero hours
    explanation: It covers workers on every kind of contract, but not people who run their own business.
    hints: [Ask who works for an employer., The number of hours does not matter., One person has no employer.]
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: Dan, 25, signs a contract for £9 an hour. He is not an apprentice. Is this legal?
    options:
      - Yes, because he signed the contract: sign-away
      - Yes, until his trial period has ended: wait-for-rights
      - Yes, if he is part time: part-time-none
      - No, he must get at least the rate for his age
    explanation: £9 is below the minimum for his age. Signing does not change that.
    hints:
      - Compare £9 with the rate for a 25-year-old.
      - Think of the minimum as a floor.
      - Ask whether an agreement can go below it.
  - id: q3
    type: sort
    difficulty: 3
    prompt: Which minimum applies to each apprentice?
    groups:
      The apprentice rate:
        - Aged 17, in year one
        - Aged 30, in year one
        - Aged 18, in year two
      The rate for their age:
        - Aged 22, in year two
        - Aged 19, in year two
    explanation: An apprentice moves to the rate for their age when they are 19 or over and have finished the first year.
    hints:
      - Check the year first.
      - Everyone in year one can be paid the apprentice rate.
      - After year one, check whether they are under 19.
  - id: q4
    type: gaps
    difficulty: 1
    prompt: Complete the rule for adults.
    text: If you work more than [6|4|8] hours, you get a break of [20|10|60] minutes.
    explanation: This is the legal minimum. Many employers give more.
    hints:
      - The rule is for a fairly long shift.
      - The break is shorter than half an hour.
      - The shift is longer than five hours, and shorter than seven.
  - id: q5
    type: number
    difficulty: 2
    prompt: Pat works 4 days a week. Paid holiday is 5.6 weeks a year. How many days is that?
    answer: 22.4
    unit: days
    sum: 4 * 5.6
    mistakes:
      - '28': That is for five days a week.
    scaffold:
      diagram:
        kind: steps
        title: The method
        steps:
          - label: Find one week
          - label: Multiply
      steps:
        - Count the days in Pat's working week.
        - Multiply by the weeks of holiday.
    explanation: 4 × 5.6 = 22.4 days.
    hints:
      - One of Pat's weeks is 4 days.
      - Pat gets 5.6 of those weeks.
      - Multiply 4 by 5.6.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A manager says, "You are on zero hours, so you get no paid holiday." Is that right?
    options:
      - No, it builds up as you work
      - Yes, it is for full-time staff: part-time-none
      - Yes, if your contract says so: sign-away
      - No, but it starts after a year: wait-for-rights
    explanation: Every worker builds up paid holiday from the first day.
    hints:
      - Recall who gets paid holiday.
      - The kind of contract does not matter.
      - Recall when it starts to build up.
  - id: q7
    type: match
    difficulty: 3
    prompt: What is the least break that each person must get?
    pairs:
      - Aged 17, working 5 hours: 30 minutes
      - Aged 25, working 5 hours: No break is required
      - Aged 25, working 8 hours: 20 minutes
    explanation: Under-18s get 30 minutes after four and a half hours. Adults get 20 minutes if they work more than 6 hours.
    hints:
      - Check the age first.
      - Then compare the shift with the limit for that age.
      - An adult's limit is 6 hours.
  - id: q8
    type: chooseOne
    difficulty: 1
    prompt: Who gives free advice about rights at work?
    options:
      - A recruitment agency: An agency finds workers for employers.
      - Acas
      - Report Fraud: That is for scams.
      - DVLA: That deals with driving licences.
    explanation: Acas advises both workers and employers, free of charge.
    hints: [It is a public service., Femi phoned it., It also helps if an adjustment is refused.]
  - id: q9
    type: order
    difficulty: 2
    prompt: Your pay is wrong. Put the usual steps in order.
    items:
      - Collect your rota and payslip
      - Talk to your manager
      - Write a grievance
      - Begin a legal claim through Acas
    explanation: Start with facts and a talk. Go further only if you need to.
    hints: [You need the facts before you speak., Try the informal way first., The law is the last step.]
  - id: q10
    type: sort
    difficulty: 2
    prompt: An employer turns someone down. Is each reason lawful?
    groups:
      Lawful: [Another person had more skill, They lack a licence that the job needs]
      Discrimination: [She is pregnant, He is a Sikh]
    explanation: Employers may choose on ability. They may not choose on pregnancy or religion.
    hints:
      - Ask whether the reason is about doing the job.
      - Recall the list of protected characteristics.
      - It includes pregnancy and religion.
  - id: q11
    type: chooseOne
    difficulty: 3
    prompt: In her third week, Cara asks to be paid the minimum wage. She is dismissed for asking. What is true?
    options:
      - She needed six months in the job: That is the usual rule, but not when you ask for a legal right.
      - She has no rights in a trial period: wait-for-rights
      - She is protected from day one
      - She had to be in a union: These rights belong to every employee.
    explanation: Dismissal for asking for a legal right is unfair, however new you are.
    hints:
      - Look at why she was dismissed.
      - The minimum wage is a legal right.
      - Some reasons are unfair at any time.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Workers get [5.6|4.2|2.5] weeks of paid holiday a year. Minimum wage rates change each [April|January|September].
    explanation: Check GOV.UK each April for the new rates.
    hints:
      - Check the person's age and hours.
      - Recall the legal minimum.
      - A contract can give more than the law, but never less.
  - id: z2
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Which count as working time for the minimum wage? Choose all that apply.
    options:
      - An unpaid lunch break in the park: A rest break is not working time.
      - Cashing up after closing
      - Training that you must attend
      - Your usual journey from home: Travel between home and work does not count.
    explanation: Time that your employer requires you to work counts.
    hints:
      - Check the person's age and hours.
      - Recall the legal minimum.
      - A contract can give more than the law, but never less.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Which sentence in this contract is against the law?
    text: You will work three days a week. [You earn no paid holiday in your first six months.] Lunch breaks are unpaid. Your holiday includes bank holidays.
    misconception: wait-for-rights
    explanation: Holiday builds up from the first day. The other terms are allowed.
    hints:
      - Check the person's age and hours.
      - Recall the legal minimum.
      - A contract can give more than the law, but never less.
  - id: z4
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each term to its meaning.
    pairs:
      - Grievance: A formal complaint
      - Statutory: Set by law
      - Trade union: Workers who act together
    explanation: These words often appear in contracts and staff handbooks.
    hints:
      - Check the person's age and hours.
      - Recall the legal minimum.
      - A contract can give more than the law, but never less.
templates:
  - id: hourly-pay
    difficulty: 2
    let: hours = [10, 12, 16, 20, 30]; rate = £13..15 by 0.5; pay = £hours * rate
    prompt: $name works $hours hours and is paid $pay before tax. What is $his pay for one hour?
    unit: £
    working:
      - Find the pay before tax and the hours worked
      - Divide the pay by the hours: rate = £pay / hours
    mistakes:
      - pay - hours: Share the pay between the hours. That means dividing.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Type the missing numbers.
    text: An adult who works more than 6 hours gets a break of [20 or twenty] minutes. Someone who works five days a week gets [28] days of paid holiday.
    explanation: These are the legal minimums.
    hints:
      - Check the person's age and hours.
      - Recall the legal minimum.
      - A contract can give more than the law, but never less.
  - id: s2
    type: number
    difficulty: 2
    prompt: Lil works 2 days a week. What is the least paid holiday that she gets in a year, in days?
    answer: 11.2
    unit: days
    sum: 2 * 5.6
    mistakes:
      - '28': That is for five days a week.
    scaffold:
      diagram:
        kind: steps
        title: The method
        steps:
          - label: Recall the weeks
          - label: Multiply
      steps: [Recall how many weeks of holiday every worker gets., Multiply by the days in her week.]
    explanation: 2 × 5.6 = 11.2 days.
    hints:
      - Check the person's age and hours.
      - Recall the legal minimum.
      - A contract can give more than the law, but never less.
  - id: s3
    type: sort
    difficulty: 2
    prompt: Is each one allowed by law?
    groups:
      Allowed: [An unpaid lunch break, Counting bank holidays as holiday, Paying above the minimum wage]
      Not allowed: [No holiday for agency staff, Dismissal for joining a union, Paying below the minimum by agreement]
    explanation: An employer can give more than the law requires, but never less.
    hints:
      - Check the person's age and hours.
      - Recall the legal minimum.
      - A contract can give more than the law, but never less.
  - id: s4
    type: chooseSeveral
    difficulty: 2
    prompt: Which rights do you have in your first week? Choose all that apply.
    options:
      - Every bank holiday off: The law does not require this.
      - The minimum wage
      - Protection from discrimination
      - A safe workplace
      - Paid lunch breaks: Breaks do not have to be paid.
    explanation: Most basic rights start on day one.
    hints:
      - Check the person's age and hours.
      - Recall the legal minimum.
      - A contract can give more than the law, but never less.
  - id: s5
    type: chooseOne
    difficulty: 3
    prompt: Ria is 24 and has just begun the second year of her apprenticeship. What is her minimum pay?
    options:
      - The apprentice rate, until she finishes: That ended with her first year, as she is over 18.
      - The rate for ages 18 to 20: She gets the rate for her own age.
      - Whatever her contract says: sign-away
      - The rate for age 21 or over
    explanation: She is 19 or over and has finished her first year, so she gets the rate for her age.
    hints:
      - Check the person's age and hours.
      - Recall the legal minimum.
      - A contract can give more than the law, but never less.
  - id: s6
    type: gaps
    difficulty: 3
    prompt: Talking to his manager has not fixed Abe's pay.
    text: His next step is a written [grievance|reference|statement of terms]. He can get free advice from [Acas|an agency|Access to Work]. He should ask [early|after a year|after he leaves], because claims have time limits.
    explanation: A grievance is the formal step. Acas can advise at any time.
    hints:
      - Check the person's age and hours.
      - Recall the legal minimum.
      - A contract can give more than the law, but never less.
  - id: s7
    type: gaps
    difficulty: 1
    prompt: Complete these rights of an adult worker.
    text: You get a break of [20|10|45] minutes if you work more than [6|3|4] hours. Paid holiday is [5.6|2.8|8.2] weeks a year.
    explanation: Adults get 20 minutes when they work more than 6 hours, and 5.6 weeks of paid holiday.
  - id: s8
    type: sort
    difficulty: 3
    prompt: Sort these statements about pay.
    groups:
      'True':
        - The minimum wage depends on your age
        - Required training counts as working time
        - Acas gives advice for free
      'False':
        - You can agree in writing to less than the minimum wage
        - The minimum wage starts after three months
    explanation: All your working time counts from the first day, and you cannot sign the minimum wage away.

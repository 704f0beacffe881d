label: Start a new job well
summary: Accept an offer safely, read your payslip and settle in during the first weeks.
builds: [teamwork, follow-procedures, check-details]
related: [rights, adjustments]
glossary:
  - word: Conditional offer
    meaning: A job offer that depends on checks, such as references.
  - word: Written statement
    meaning: A document that gives your main terms, such as pay, hours and holiday.
  - word: DBS check
    meaning: A check of criminal records, needed for some jobs.
  - word: P45
    meaning: A form from your last employer that shows your pay and tax.
  - word: Gross pay
    meaning: Your pay before anything is taken off.
  - word: Net pay
    meaning: The pay that reaches your bank account.
  - word: Deduction
    meaning: Money that is taken from your pay, such as tax.
  - word: Induction
    meaning: Your introduction to a new workplace.
  - word: Probation
    meaning: A trial period at the start of a job.
  - word: P60
    meaning: A form from your employer that shows your pay and tax for the tax year.
  - word: PAYE
    meaning: Pay As You Earn. Your employer takes tax and National Insurance from your pay.
  - word: Notice period
    meaning: How long you or your employer must wait, after giving notice, before the job ends.
misconceptions:
  - id: offer-final
    name: Any offer means that the job is certain
    repair: A conditional offer can be withdrawn if a check fails. Wait until it is confirmed in writing before you leave another job.
  - id: gross-is-mine
    name: I will receive my gross pay
    repair: Tax, National Insurance and pension come off first. Plan your spending from your net pay.
  - id: hide-it
    name: Asking or owning up looks bad
    repair: Employers expect new people to ask and to make mistakes. Speaking early keeps a problem small.
lessons:
  - id: offer
    title: From offer to first day
    askedAs: contract, documents, bring, criminal record
    blocks:
      - type: explanation
        heading: Check before you accept
        text: |-
          Many offers are **conditional**. They depend on checks. Wait until the offer is confirmed in writing before you leave another job.

          Every employer must check your **right to work** in the UK. You might show a British or Irish passport, or give an online share code. If you have neither, ask which other documents count.

          They may ask your referees for **references**. Some jobs, such as care, need a **DBS check** of criminal records. A record does not always stop you. The charities Nacro and Unlock explain what you must tell.

          Give your bank details, your National Insurance number and your **P45** from your last job. With no P45, you fill in a starter checklist.

          You must get a **written statement** of your pay, hours and holiday **by your first day**.
        plain:
          - A conditional offer depends on checks. Do not leave another job until it is confirmed.
          - Every employer checks your right to work in the UK.
          - Some jobs need references, or a DBS check of criminal records.
          - A P45 shows your pay and tax from your last job. With no P45, fill in a starter checklist.
          - You must get your pay, hours and holiday in writing by your first day.
        anotherWay: Think of crossing a stream on stones. You test the next stone before you lift your back foot. The confirmed offer is the firm stone. Only then do you leave your old job.
      - type: diagram
        diagram:
          kind: steps
          title: From offer to start
          steps:
            - label: Conditional offer
              detail: Check the pay and hours
            - label: Checks
              detail: Right to work, references and perhaps DBS
            - label: Offer confirmed
              detail: Get it in writing
            - label: Give notice
              detail: Tell your old employer when you will leave
            - label: First day
              detail: You have your written statement
        caption: If you claim Universal Credit, report your new job in your online account.
      - type: example
        heading: Gemma waits for the letter
        situation: Gemma works in a café. A care home offers her a job, "subject to references and a DBS check".
        steps:
          - She thanks them, and asks for the pay and hours by email.
          - She keeps working at the café during the checks.
          - Four weeks later, the care home confirms the offer in writing.
          - She gives the café the notice that her contract asks for.
        result: Gemma moves jobs with no weeks of lost pay.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - A conditional offer depends on checks.
          - Give notice only after it is confirmed.
          - Get your written statement by day one.
  - id: payslip
    title: Read your payslip
    askedAs: tax code, emergency tax, taken off
    blocks:
      - type: explanation
        heading: Gross, deductions and net
        text: |-
          You must get a **payslip** on or before each payday.

          **Gross pay** is what you earned. **Deductions** are taken from it. **Net pay** is what is left for you.

          - **Income Tax** pays for public services. Most people pay none on the first £12,570 a year. Their **tax code** is 1257L.
          - **National Insurance** builds your right to the State Pension.
          - A **workplace pension** is your own savings for later life. Your employer usually adds money too.

          Check your hours on every payslip. Ask your employer about wrong hours. Ask **HMRC**, the tax office, about a wrong tax code. Find out your first payday too, as it may be a month away.
        plain:
          - Gross pay is what you earned.
          - Deductions are taken off. They include Income Tax, National Insurance and pension.
          - Net pay is what you receive.
          - Your tax code tells your employer how much tax to take.
          - Ask your employer about wrong hours. Ask HMRC about a wrong tax code.
        anotherWay: Your gross pay is a whole cake. A few slices are cut off before it reaches you. What arrives on your plate is your net pay.
      - type: diagram
        diagram:
          kind: barModel
          title: Where gross pay goes
          bars:
            - label: Gross pay
              parts:
                - size: 5
                  label: Net pay
                  tone: good
                - size: 2
                  label: Deductions
                  tone: caution
        caption: Gross pay, take away the deductions, leaves net pay.
      - type: example
        heading: Sam's first payslip
        situation: Sam earned £1,500 this month. Less than that has reached his bank.
        diagram:
          kind: table
          title: Sam's payslip, in whole pounds
          rows:
            - Item | Amount
            - Gross pay | £1,500
            - Income Tax | £90
            - National Insurance | £36
            - Pension | £39
        steps:
          - 'He adds the deductions: £90 + £36 + £39 = £165.'
          - 'He takes them from his gross pay: £1,500 − £165 = £1,335.'
          - He checks that his bank shows the same amount.
        result: Sam's net pay is £1,335. He plans his spending from that.
      - type: question
        questionIds: [q5, q6, q7, net-pay]
      - type: recap
        points:
          - Net pay is gross pay minus deductions.
          - Check your hours on every payslip.
          - Ask HMRC about your tax code.
  - id: first-weeks
    title: Your first weeks
    askedAs: first day, ring in sick, mistakes, fit in
    blocks:
      - type: explanation
        heading: Ask about the unwritten rules
        text: |-
          Your **induction** shows you the people, the place and the safety rules. Many jobs begin with **probation**, a trial period of a few months. You still have legal rights during it.

          Nobody expects you to know everything. They do expect you to be **ready at your start time**, to **ask when unsure** and to **report mistakes** quickly. Never use equipment that you have not been trained to use.

          Every workplace has rules that nobody writes down. Ask directly: "When do we take breaks? Can I use my phone?" If an instruction is vague, ask what and by when. Then say it back.

          If you are ill or late, tell your manager **before your shift**, in the way that they ask.
        plain:
          - Induction is your introduction to the workplace.
          - Probation is a trial period. You still have legal rights.
          - Be ready to work at your start time.
          - Ask when you are unsure. Say instructions back.
          - Report mistakes quickly.
          - Do not use equipment until you are trained.
          - If you are ill or late, tell your manager before your shift.
        anotherWay: Starting a job is like staying in someone's home. They know where the cups go and when dinner is, so they forget to tell you. Asking is the polite way to find out.
      - type: diagram
        diagram:
          kind: table
          title: Make a vague instruction clear
          rows:
            - You hear | You can ask
            - Do it when you get a minute. | What time do you need it by?
            - Sort out the stockroom. | What should it look like when I finish?
            - Dress smartly. | Could you give me an example?
        caption: A clear question saves time for both of you.
      - type: example
        heading: Ade makes a mistake
        situation: In his first week, Ade puts the wrong price on 30 tins.
        steps:
          - He tells his supervisor as soon as he notices.
          - He says, "I used the wrong label. Shall I redo them now?"
          - He asks how to check a price, and writes the steps down.
        result: It takes ten minutes to fix. His supervisor now knows that she can trust him.
      - type: question
        questionIds: [q8, q9, q10, q11]
      - type: recap
        points:
          - Be ready on time.
          - Ask, and say instructions back.
          - Report mistakes and absence early.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each item to what it shows.
    pairs:
      - P45: Pay and tax in your last job
      - DBS check: Criminal records
      - Share code: Your right to work
      - Written statement: Your new pay, hours and holiday
    explanation: An employer needs some of these from you. The written statement is for you.
    hints: [One comes from your old employer., One comes from your new employer., The other two are checks.]
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: Nat gets an offer "subject to references". When should he give notice at his present job?
    options:
      - When the offer is confirmed in writing
      - Today, because he has an offer: offer-final
      - As soon as he has named his two referees: offer-final
      - After he starts the new job: He must give notice before he leaves.
    explanation: Until the checks are finished, the offer could be withdrawn.
    hints:
      - '"Subject to" means "depends on".'
      - Think what happens if a check is slow or fails.
      - He needs to be certain first.
  - id: q3
    type: gaps
    difficulty: 2
    prompt: Complete the sentences.
    text: You must get your written statement by your first [day|payday|review]. With no P45, you fill in a [starter checklist|grievance|share code].
    explanation: The statement gives your terms from the start. The checklist helps to get your tax right.
    hints:
      - You need to know your terms before you work.
      - A P45 is about tax.
      - The form is for people who are starting.
  - id: q4
    type: tap
    difficulty: 3
    prompt: Which sentence shows that this offer is not yet certain?
    text: We are pleased to offer you the job. [This depends on a satisfactory DBS check.] The pay is £13.20 an hour. You will work 30 hours a week. We will provide a uniform.
    misconception: offer-final
    explanation: An offer that depends on a check is conditional.
    hints: [Look for a condition., Something still has to happen., It is one of the checks.]
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each payslip word to its meaning.
    pairs:
      - Gross pay: All that you earned
      - Deduction: Money that is taken off
      - Net pay: What reaches your bank
    explanation: Gross pay minus deductions is net pay.
    hints: [Think of the cake., Gross is the biggest amount., Net is what is left.]
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Which figure should you use to plan your rent and food?
    options:
      - Gross pay: gross-is-mine
      - Net pay
      - The salary in the advert: gross-is-mine
      - Tax code: That is not an amount that you receive.
    explanation: Net pay is the money that you really have.
    hints:
      - You can spend only what you receive.
      - Some money is taken off first.
      - Choose what is left after that.
  - id: q7
    type: sort
    difficulty: 3
    prompt: Who should you ask first about each problem?
    groups:
      Your employer: [Five hours are missing, You got no payslip]
      HMRC: [Your tax code looks wrong, You paid too much tax last year]
    explanation: Your employer records your hours and gives payslips. HMRC sets tax codes and refunds tax.
    hints: [Ask who holds the information., HMRC is the tax office., It does not know your shifts.]
  - id: q8
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Your introduction to a workplace is your [induction|deduction|reference]. A trial period is called [probation|notice|pension].
    explanation: Induction comes in the first days. Probation often lasts a few months.
    hints:
      - Both happen at the start of a job.
      - One word begins like "introduction".
      - The other is a time to prove yourself.
  - id: q9
    type: chooseOne
    difficulty: 2
    prompt: You wake up too ill to work. Your shift starts at 9. What do you do?
    options:
      - Ask a friend to mention it later: The message may not arrive. Tell your manager yourself.
      - Explain on the day that you go back: Your team would not know where you were.
      - Tell your manager before 9
      - Wait for them to ring: It is your job to tell them.
    explanation: Early notice lets your manager arrange cover.
    hints: [Think what your team needs., Someone must cover your work., They need to know before the shift.]
  - id: q10
    type: chooseOne
    difficulty: 2
    prompt: Your manager says, "Deal with those boxes at some point." You are not sure what she means. What is best?
    options:
      - Guess, so that you look confident: hide-it
      - Leave them until she asks again: She may think that you ignored her.
      - Put them all in the bin: A guess could be costly.
      - Ask where they should go, and by when
    explanation: Asking what and by when makes a vague instruction clear.
    hints: [Two facts are missing., One is what to do. The other is the time., Only she can tell you.]
  - id: q11
    type: chooseSeveral
    difficulty: 3
    prompt: In your first week, a colleague tells you to use a machine. You have not been trained. What should you do? Choose all that apply.
    options:
      - Try it slowly, so that you seem keen: You could be badly hurt.
      - Copy someone, and say nothing: hide-it
      - Say that you have not been trained
      - Ask your supervisor for training
    explanation: Never use equipment without training. A good employer wants you to say so.
    hints:
      - Safety comes before looking keen.
      - Your colleague may not know that you are untrained.
      - Think who can arrange what you need.
  - id: z1
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What must a written statement tell you? Choose all that apply.
    options:
      - What your colleagues earn: It gives only your own terms.
      - Your pay
      - Your holiday
      - Your hours
    explanation: It sets out your main terms, by your first day.
    hints:
      - Think about what you and the employer each need to know.
      - Get important things in writing, and check them.
      - If you are unsure, ask early.
  - id: z2
    pool: quiz
    type: order
    difficulty: 2
    prompt: Put these in the safest order.
    items: [Get a conditional offer, Wait for the checks, Get the offer confirmed, Give notice at your old job]
    explanation: Give notice only when the new job is certain.
    hints:
      - Think about what you and the employer each need to know.
      - Get important things in writing, and check them.
      - If you are unsure, ask early.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: You sent a parcel to the wrong address. Nobody has noticed. You are on probation. What is best?
    options:
      - Report it now
      - Wait to see if anyone complains: hide-it
      - Mention it after probation ends: hide-it
      - Delete the record: That is dishonest, and far worse than the mistake.
    explanation: The parcel may still be stopped. Owning up builds trust.
    hints:
      - Think about what you and the employer each need to know.
      - Get important things in writing, and check them.
      - If you are unsure, ask early.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Which check must every employer make before you start?
    options:
      - Your criminal record: Only some jobs need a DBS check.
      - Your right to work
      - Your medical history: Most jobs have no medical check.
      - Your driving: Only driving jobs need this.
    explanation: Every employer must check that you may work in the UK.
    hints:
      - Think about what you and the employer each need to know.
      - Get important things in writing, and check them.
      - If you are unsure, ask early.
templates:
  - id: net-pay
    difficulty: 2
    let: gross = £1300..2000 by 50; tax = £(gross - 1050) / 5; ni = £(gross - 1050) * 2 / 25
    prompt: $name has gross pay of $gross this month. The only deductions are $tax of Income Tax and $ni of National Insurance. What is $his net pay?
    unit: £
    working:
      - Add the deductions: taken = £tax + ni
      - Take them from the gross pay: net = £gross - taken
    mistakes:
      - gross: gross-is-mine
      - gross - tax: Take off the National Insurance too.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - Induction: Being shown the workplace
      - Probation: A trial period
      - Conditional offer: A job that depends on checks
      - P45: A tax form from your last job
      - Net pay: What you take home
    explanation: You will meet these in your first weeks.
    hints:
      - Think about what you and the employer each need to know.
      - Get important things in writing, and check them.
      - If you are unsure, ask early.
  - id: s2
    type: number
    difficulty: 2
    prompt: Gross pay is £1,640. Income Tax is £118, National Insurance is £47 and pension is £45. What is the net pay?
    answer: 1430
    unit: £
    sum: 1640 - 118 - 47 - 45
    mistakes:
      - '1640': gross-is-mine
    scaffold:
      diagram:
        kind: steps
        title: The method
        steps:
          - label: Add
          - label: Take away
      steps: [Add the three deductions., Take the total from the gross pay.]
    explanation: The deductions add up to £210. £1,640 − £210 = £1,430.
    hints:
      - Think about what you and the employer each need to know.
      - Get important things in writing, and check them.
      - If you are unsure, ask early.
  - id: s3
    type: sort
    difficulty: 2
    prompt: Sort these habits for a new job.
    groups:
      Builds trust: [Saying an instruction back, Reporting your own mistake, Asking when breaks are]
      Loses trust: [Guessing when unsure, Being absent with no message, Using a machine without training]
    explanation: Employers value people who ask and who speak up early.
    hints:
      - Think about what you and the employer each need to know.
      - Get important things in writing, and check them.
      - If you are unsure, ask early.
  - id: s4
    type: tap
    difficulty: 3
    prompt: Which two things did Kim get wrong?
    text: Kim got a conditional offer. [She left her old job that day.] She showed her passport to the employer. She read her written statement. [She planned her rent from her gross pay.] She asked when payday was.
    explanation: She should have waited for the offer to be confirmed, and planned from net pay.
    hints:
      - Think about what you and the employer each need to know.
      - Get important things in writing, and check them.
      - If you are unsure, ask early.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: Which are usual deductions on a payslip? Choose all that apply.
    options:
      - Workplace pension
      - A fee for your interview: You are never charged for an interview.
      - National Insurance
      - Income Tax
      - Net pay: That is what is left afterwards.
    explanation: These three come off gross pay.
    hints:
      - Think about what you and the employer each need to know.
      - Get important things in writing, and check them.
      - If you are unsure, ask early.
  - id: s6
    type: gaps
    difficulty: 3
    prompt: Complete the advice for a new starter.
    text: Ask [HMRC|Acas|the DBS] about a wrong tax code. Ask [your employer|HMRC|your bank] about missing hours. Report sickness [before|during|after] your shift.
    explanation: Take each problem to the people who can fix it, and do so early.
    hints:
      - Think about what you and the employer each need to know.
      - Get important things in writing, and check them.
      - If you are unsure, ask early.
  - id: s7
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - Gross pay: Pay before anything is taken off
      - Net pay: Pay that reaches your bank
      - Deduction: An amount that is taken off
      - Conditional offer: A job that depends on checks
    explanation: Net pay is gross pay minus deductions.
  - id: s8
    type: order
    difficulty: 2
    prompt: You are changing jobs. Put the steps in the safest order.
    items:
      - Get a conditional offer
      - Pass the employer's checks
      - Have the offer confirmed
      - Give notice in your old job
    explanation: Give notice only after the new offer is confirmed.

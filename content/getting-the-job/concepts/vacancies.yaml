label: Find vacancies and read adverts
summary: Search in several places, work out what an advert asks for and avoid job scams.
builds: [research, network]
related: [apprenticeships, applications, strengths]
glossary:
  - word: Vacancy
    meaning: A job that an employer wants to fill.
  - word: Recruitment agency
    meaning: A business that employers pay to find workers.
  - word: Job alert
    meaning: A message that tells you when a new advert fits your search.
  - word: Essential
    meaning: Something that you must have for the job.
  - word: Desirable
    meaning: Something that is useful for the job, but is not required.
  - word: Pro rata
    meaning: In proportion. The pay shown is for full time, and you get your share of it.
  - word: Zero hours
    meaning: A contract that does not promise any hours of work.
  - word: Scam
    meaning: A trick to steal money or personal details.
  - word: OTE
    meaning: On-target earnings. Pay that includes a bonus or commission, so it is not guaranteed.
  - word: FTE
    meaning: Full-time equivalent. A job of 0.5 FTE has half of the full-time hours.
  - word: Per annum
    meaning: For each year.
misconceptions:
  - id: need-everything
    name: I must match the whole advert
    repair: You need the essential points. Desirable points are extras, so apply without them.
  - id: pay-for-work
    name: Paying to get a job is normal
    repair: An agency must not charge you for finding you work. Treat a demand for money as a warning.
  - id: full-salary
    name: Pro rata pay is what I will get
    repair: A pro rata salary is the full-time figure. If you work half of the hours, you get half of it.
lessons:
  - id: search
    title: Where the jobs are
    askedAs: where to look, websites, agency
    blocks:
      - type: explanation
        heading: Look in more than one place
        text: |-
          A **vacancy** is a job that an employer wants to fill. No single place lists them all.

          - **Job websites** list many employers. GOV.UK has a free job search.
          - **Employers' own websites** have a jobs or careers page.
          - **Recruitment agencies** find workers for employers, often for temporary work.
          - **Jobcentre Plus** and the **National Careers Service** give free help.
          - **People you know** hear of jobs that are never advertised.

          You can also write to an employer who has no advert. This is a **speculative application**.

          One job can have several titles, so search for each. Then save a **job alert**, and new adverts will come to you.
        plain:
          - A vacancy is a job that is open.
          - Look on job websites and on employers' own websites.
          - Ask agencies, Jobcentre Plus and people you know. The National Careers Service gives free advice.
          - A speculative application asks for work when there is no advert.
          - Search for different titles for the same job.
          - A job alert sends you new adverts.
        anotherWay: Imagine looking for a flat. You would check websites, visit agents and ask friends. Each knows of places that the others do not. Jobs are the same.
      - type: diagram
        diagram:
          kind: steps
          title: A short search routine
          steps:
            - label: Choose two or three titles
              detail: Different employers use different names
            - label: Filter the results
              detail: Set the distance and the hours
            - label: Save an alert
              detail: New adverts come to you
            - label: Keep a list
              detail: Note each job and its closing date
        caption: Twenty minutes on most days is easier than one very long search.
      - type: example
        heading: Callum widens his search
        situation: Callum searches for "shop worker" in Derby. He finds only two adverts.
        steps:
          - He tries "retail assistant" and "sales assistant". Now there are 31.
          - He filters to within five miles. That leaves 14.
          - He saves the search as an alert.
          - He tells his neighbour, who knows that the garden centre needs staff.
        result: Callum now has 15 jobs to look at. One of them was never advertised.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Use several places, including people you know.
          - Search for more than one job title.
          - Save an alert, and note closing dates.
  - id: adverts
    title: Read an advert
    askedAs: do not meet everything, should I apply
    blocks:
      - type: explanation
        heading: What the words mean
        text: |-
          An advert often has two lists. **Essential** points are things that you must have. **Desirable** points are extras. If you have the essentials, apply. If you nearly have them, ask the employer.

          Check the kind of contract too.

          - **Permanent** has no end date.
          - **Fixed term** ends on a set date.
          - **Zero hours** promises no hours, so your pay can change each week.

          **Pro rata** means that the salary shown is for full time. If you work part time, you get your share. Half of the hours gives half of the pay.
        plain:
          - Essential means that you must have it.
          - Desirable means useful. You can apply without it.
          - A permanent job has no end date. A fixed-term job has one.
          - A zero-hours contract does not promise any work.
          - Pro rata means that the salary shown is for full time. Part-time workers get a share.
        anotherWay: A recipe lists what you must have, and then says "cherries, optional". You would still bake the cake with no cherries. Desirable points are the cherries.
      - type: diagram
        diagram:
          kind: document
          title: A job advert
          style: notice
          heading: Receptionist, Oak Lane Surgery
          text: |-
            Permanent. 3 days a week. £25,000 a year **pro rata** (full time is 5 days).

            **Essential:** a polite phone manner and basic computer skills.

            **Desirable:** experience in a surgery.

            Closing date: 12 March, at noon.
        caption: Find the hours, the pay, the essentials and the closing date.
      - type: example
        heading: Should Nia apply?
        situation: Nia reads the surgery's advert. She is good on the phone and uses a computer. She has never worked in a surgery.
        steps:
          - She has both essential points.
          - Surgery experience is only desirable, so she does not need it.
          - 'She finds the yearly pay for one day a week: £25,000 ÷ 5 = £5,000.'
          - 'She would work three days: £5,000 × 3 = £15,000.'
        result: The job pays £15,000 a year before tax. That meets her needs, so she applies.
      - type: question
        questionIds: [q5, q6, q7, pro-rata]
      - type: recap
        points:
          - Apply if you have the essentials.
          - Check whether the hours are promised.
          - Pro rata pay is a share of the full-time salary.
  - id: scams
    title: Spot a job scam
    askedAs: fake job, asks for money
    blocks:
      - type: explanation
        heading: A real job pays you
        text: |-
          A **job scam** is a false job. It is made to steal your money or your identity. Careful people are tricked too, so learn the signs.

          Be suspicious if you are offered a job that you never applied for, or are told to pay first. A recruitment agency **must not charge you for finding you work**.

          Never let anyone move money through your bank account. That can be **money laundering**, which is a crime.

          To check a job, find the employer's real website yourself, and use the phone number there. If you have paid, **tell your bank at once**. Then tell **Report Fraud**, the police service for scams.
        plain:
          - A job scam is a false job that steals money or details.
          - Do not pay anyone to find you work.
          - Do not move money for anyone through your bank account.
          - Find the employer's phone number yourself, and check the job.
          - If you have paid, tell your bank at once. Then tell Report Fraud.
        anotherWay: Watch which way the money goes. In a real job, money comes from the employer to you. In a scam, it goes from you to them first.
      - type: diagram
        diagram:
          kind: comparison
          title: Real or scam?
          columns:
            - heading: Usual in a real job
              tone: good
              points: [You applied for it, There is an interview, Bank details come after an offer]
            - heading: Warning signs
              tone: danger
              points: [A surprise offer by message, High pay for very little work, You must pay today]
        caption: One warning sign is enough to stop and check.
      - type: example
        heading: Priya checks a message
        situation: Priya gets a text that uses a supermarket's name. It offers £300 a day to work from home. She must pay £45 for training today.
        steps:
          - She notices that she never applied, and that there is no interview.
          - She does not reply or tap the link.
          - She finds the supermarket's real website, and phones the number there.
        result: The supermarket has no such job. Priya blocks the sender and keeps her £45.
      - type: question
        questionIds: [q8, q9, q10, q11]
      - type: recap
        points:
          - Do not pay to be given work.
          - Check with contact details that you found yourself.
          - If you have paid, tell your bank first.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - Vacancy: A job that is open
      - Job alert: A message about new adverts
      - Recruitment agency: A business that finds workers
      - Speculative application: Asking for work with no advert
    explanation: You will meet these words on most job websites.
    hints:
      - Start with the term that you know best.
      - An alert tells you about something new.
      - To speculate is to try without being sure.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A search for "carer" gives Bea very few results. What should she try first?
    options:
      - Repeat the same search each hour: The same words will find the same adverts.
      - Choose a different kind of work: There may be many jobs under another title.
      - Add more filters: Filters make the list shorter.
      - Search for "care assistant" and "support worker"
    explanation: Employers use different titles for the same work.
    hints:
      - A search finds the words that you type.
      - Employers may not use Bea's word.
      - Think what else the job could be called.
  - id: q3
    type: chooseSeveral
    difficulty: 1
    prompt: Which of these give free help with finding work? Choose all that apply.
    options:
      - The job search on GOV.UK
      - A website that sells lists of jobs: You do not need to pay to see vacancies.
      - Jobcentre Plus
      - The National Careers Service
    explanation: These three are public services, and they are free.
    hints:
      - Think about who runs each one.
      - Public services do not charge for this.
      - Leave out anything that is sold.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Omar wants to work at a small local garage. It has no adverts anywhere. What is his best move?
    options:
      - Write to the owner to say what he can offer
      - Wait until it advertises on a job website: Small employers often fill jobs without an advert.
      - Assume that it never needs any new staff: No advert does not mean no work.
      - Set a job alert and do nothing else: An alert finds only jobs that are advertised.
    explanation: A speculative application can reach an employer before a job is advertised.
    hints:
      - Not every job is advertised.
      - The garage does not know about Omar yet.
      - Recall what a speculative application is.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each word in an advert to its meaning.
    pairs:
      - Permanent: No end date
      - Fixed term: Ends on a set date
      - Zero hours: No work is promised
      - Desirable: Useful, but not required
    explanation: These words tell you how secure a job is and what you need for it.
    hints: [Look at the everyday meaning of each word., A term is a length of time., Zero means none.]
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Sol has all the essential points for a job. He has one of the three desirable points. What should he do?
    options:
      - Wait until he has all three: need-everything
      - Apply for the job
      - Apply, and claim all three: That is untrue, and he does not need them.
      - Look for a job with a shorter list: need-everything
    explanation: The essentials are enough to apply. His one desirable point is a bonus.
    hints:
      - There are two kinds of point in an advert.
      - Only one kind is required.
      - Check whether Sol has all of that kind.
  - id: q7
    type: tap
    difficulty: 2
    prompt: Which sentence tells you that your pay could change each week?
    text: We need a friendly kitchen assistant. Full training is given in your first week. A uniform is provided. Wages are paid on Fridays. [This is a zero-hours contract.]
    explanation: With zero hours, no work is promised. Fewer hours means less pay.
    hints: [Pay depends on how much you work., Look for the kind of contract., One kind promises no work.]
  - id: q8
    type: tap
    difficulty: 1
    prompt: Which two sentences are signs of a scam?
    text: We need packers in Leeds. Shifts are eight hours long. Safety boots are provided. [No interview is needed.] [Send £60 today to hold your place.]
    explanation: Real employers want to meet you. They do not sell places.
    hints:
      - Think about how a real employer chooses people.
      - Watch which way the money goes.
      - Look for a missing step and a payment.
  - id: q9
    type: chooseOne
    difficulty: 2
    prompt: An agency says that it will find you warehouse work for a fee of £80. What do you do?
    options:
      - Pay, but ask for a written receipt: pay-for-work
      - Offer to pay from your first wages: pay-for-work
      - Refuse to pay
      - Ask for a lower fee: Any fee for finding you this work is against the law.
    explanation: Employers pay agencies. An agency must not charge you for finding you work.
    hints:
      - Think about who pays an agency.
      - The size of the fee does not matter.
      - Recall what an agency must not do.
  - id: q10
    type: chooseOne
    difficulty: 3
    prompt: A "payments assistant" job asks you to receive money in your own bank account and send it on. You keep 10%. What is true?
    options:
      - It is safe, as you pay nothing yourself: The money may be stolen. Moving it can be money laundering.
      - It is safe if you have a contract: A contract does not make it lawful.
      - The only risk is not being paid: You could lose your bank account and be prosecuted.
      - It could be a crime
    explanation: Real employers use their own accounts. Moving criminals' money is money laundering.
    hints:
      - Ask why a business would need your account.
      - Think where the money might come from.
      - Recall what money laundering is.
  - id: q11
    type: gaps
    difficulty: 2
    prompt: Jon has just paid a fee for a job that does not exist.
    text: First he should tell [his bank|the sender|the job website]. Then he should tell [Report Fraud|the tax office|his old employer].
    explanation: The bank may be able to stop the payment. Report Fraud passes the scam to the police.
    hints: [Speed matters for one of these., Ask who could stop the money., The second is run by the police.]
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the advice about adverts.
    text: You must have the [essential|desirable|pro rata] points. A job with no end date is [permanent|fixed term|speculative].
    explanation: Essential points are required. Permanent jobs have no end date.
    hints:
      - Read every word that you are given.
      - Ask what the employer really requires or offers.
      - Be careful when anyone wants money or speed.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Is each one usual, or a warning sign?
    groups:
      Usual: [An invitation to an interview, A closing date]
      Warning sign: [A fee to release your wages, An offer for a job that you never applied for]
    explanation: Scams bring surprise offers and ask for money.
    hints:
      - Read every word that you are given.
      - Ask what the employer really requires or offers.
      - Be careful when anyone wants money or speed.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: You are unsure whether a job offer by text is real. How do you check?
    options:
      - Find the firm's website and ring the number there
      - Ring the number that is given in the message: That number may reach the scammer.
      - Reply and ask if it is real: A scammer will say yes.
      - See whether it shows the firm's logo: Anyone can copy a logo.
    explanation: Use contact details that you found yourself.
    hints:
      - Read every word that you are given.
      - Ask what the employer really requires or offers.
      - Be careful when anyone wants money or speed.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 3
    prompt: Ed finds very few vacancies. What could help him to find more? Choose all that apply.
    options:
      - Trying other job titles
      - Paying an agency to look: pay-for-work
      - Making his search distance smaller: That gives fewer results.
      - Writing to local employers
      - Asking people he knows
    explanation: More titles and more places give more vacancies. None of these costs money.
    hints:
      - Read every word that you are given.
      - Ask what the employer really requires or offers.
      - Be careful when anyone wants money or speed.
templates:
  - id: pro-rata
    difficulty: 3
    let: one = £5000..6400 by 200; days = 2..4; full = £one * 5
    prompt: A job pays $full a year pro rata. Full time is 5 days a week. $name will work $days days a week. What is $his pay for a year?
    unit: £
    picture:
      kind: fraction
      title: Days worked in a full week
      bars:
        - parts: 5
          shaded: $days
          label: Days worked
    working:
      - Find the yearly pay for one day a week: one = £full / 5
      - Multiply by the days worked: pay = £one * days
    mistakes:
      - full: full-salary
      - one: That is for one day a week. Multiply by the days worked.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each aim to the best way to meet it.
    pairs:
      - Hear about new adverts quickly: Save a job alert
      - Get free careers advice: Contact the National Careers Service
      - Reach a firm with no adverts: Send a speculative application
      - Get temporary work: Join a recruitment agency
    explanation: Each way of searching suits a different aim.
    hints:
      - Read every word that you are given.
      - Ask what the employer really requires or offers.
      - Be careful when anyone wants money or speed.
  - id: s2
    type: tap
    difficulty: 2
    prompt: Which two sentences suggest a scam?
    text: We are hiring office staff for our new branch in Leeds. [Customers will pay into your own bank account.] The hours are 9 to 5, from Monday to Friday. You will have a manager. Holiday is paid. [Buy your £90 starter pack by tonight.]
    explanation: Real employers do not use your account or rush you into paying.
    hints:
      - Read every word that you are given.
      - Ask what the employer really requires or offers.
      - Be careful when anyone wants money or speed.
  - id: s3
    type: number
    difficulty: 3
    prompt: A job pays £27,000 a year pro rata. Full time is 5 days a week. What is the yearly pay for 2 days a week?
    answer: 10800
    unit: £
    sum: 27000 / 5 * 2
    mistakes:
      - '27000': full-salary
    scaffold:
      diagram:
        kind: steps
        title: The method
        steps:
          - label: Find one day
          - label: Find your share
      steps: [Divide the salary by the full-time days., Multiply by the days worked.]
    explanation: £27,000 ÷ 5 = £5,400. Then £5,400 × 2 = £10,800.
    hints:
      - Read every word that you are given.
      - Ask what the employer really requires or offers.
      - Be careful when anyone wants money or speed.
  - id: s4
    type: chooseSeveral
    difficulty: 2
    prompt: Who has what this advert requires? Choose all that apply.
    diagram:
      kind: document
      title: An advert
      style: notice
      heading: Delivery driver
      text: |-
        **Essential:** a driving licence, and able to work on Saturdays.

        **Desirable:** delivery experience.
    options:
      - 'Di: licence, never free on Saturdays, experience': Saturdays are essential.
      - 'Cal: no licence, free on Saturdays, experience': A licence is essential.
      - 'Ann: licence, free on Saturdays, no experience'
      - 'Bo: licence, free on Saturdays, experience'
    explanation: Ann and Bo have both essentials. Experience is only desirable.
    hints:
      - Read every word that you are given.
      - Ask what the employer really requires or offers.
      - Be careful when anyone wants money or speed.
  - id: s5
    type: gaps
    difficulty: 2
    prompt: Name each kind of contract.
    text: A job that ends on 31 August is [fixed term|permanent|zero hours]. A job with no promised shifts is [zero hours|pro rata|fixed term]. A salary shared out by hours worked is [pro rata|desirable|permanent].
    explanation: Check these words before you apply. They decide what you will earn, and for how long.
    hints:
      - Read every word that you are given.
      - Ask what the employer really requires or offers.
      - Be careful when anyone wants money or speed.
  - id: s6
    type: sort
    difficulty: 3
    prompt: You suspect that a job is a scam. Sort the actions.
    groups:
      Do: [Look up the firm yourself, Tell your bank if you paid, Tell Report Fraud]
      Do not: [Send a photo of your passport, Pay a small part to test it, Tap the link to learn more]
    explanation: Give nothing and tap nothing. Check it another way, and report it.
    hints:
      - Read every word that you are given.
      - Ask what the employer really requires or offers.
      - Be careful when anyone wants money or speed.

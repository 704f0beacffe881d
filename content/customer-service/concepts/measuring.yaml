label: Use systems and measure service
summary: Keep useful customer records, cope when systems fail, and use feedback and targets to improve.
builds: [customer-records, keep-records, improve-processes]
requires: [promise]
related: [data-protection/handling, complaints]
glossary:
  - word: CRM
    meaning: Customer relationship management. A system that records each contact with a customer.
  - word: Satisfaction score
    meaning: The share of customers who say that they are satisfied.
  - word: First contact resolution
    meaning: Solving a problem the first time that the customer gets in touch.
  - word: Mystery shopper
    meaning: Someone who acts as a customer in order to check the service.
  - word: KPI
    meaning: Key performance indicator. A number that shows how well the work is going.
  - word: NPS
    meaning: Net Promoter Score. It measures how likely customers are to recommend you.
  - word: SLA
    meaning: Service level agreement. An agreed standard, such as how soon you reply.
misconceptions:
  - id: notes-private
    name: Customers will never see my notes
    repair: Customers have a right to ask for their data. Write only facts that you would be happy for them to read.
  - id: fast-is-good
    name: Faster always means better service
    repair: A quick contact that does not solve the problem causes another. Look at speed and quality together.
lessons:
  - id: systems
    title: Systems and records
    askedAs: notes, log
    blocks:
      - type: explanation
        heading: Let the system remember
        text: |-
          Tills, booking systems and stock systems help you to give quick, correct answers.

          A **CRM** system keeps each customer's history, so that they need not repeat it.

          Check that you have the **right record**. Two people can share a name.

          Write your note at once. Say **what happened, what you did and what comes next**, with a name and a date.

          Keep to facts. Customers have a right to ask for what is held about them.

          If a system fails, say so, report it and use your employer's backup method. Never write down card details.

          Help people with self-service machines and apps, and offer another way if they need one.
        plain:
          - Tills, booking systems and stock systems give you correct answers quickly.
          - A CRM system stores what has happened with each customer.
          - Check that you have opened the right person's record. Two people can have the same name.
          - Write your note straight away. Say what happened, what you did, and who will do what next. Add the date.
          - Write only facts. A customer can ask to read your note.
          - If a system stops working, tell the customer and report it. Use your employer's backup method. Never write down card details.
          - Help people to use machines and apps. Offer another way if they need it.
        anotherWay: A nurse going home leaves a chart at the end of the bed. The next nurse reads it, and carries on without waking the patient to ask. Your note is that chart.
      - type: diagram
        diagram:
          kind: comparison
          title: Two notes
          columns:
            - heading: Useful
              tone: good
              points:
                - '4 May: lid arrived cracked'
                - New lid sent today
                - Jo to ring on 7 May
            - heading: Not useful
              tone: danger
              points:
                - Rang again
                - Bit of a moaner
                - Sorted, I think
        caption: A colleague could act on the first note without asking anything.
      - type: example
        heading: A day off
        situation: Mrs Lee rings about a repair. Omar, who spoke to her yesterday, is away.
        steps:
          - Tess finds the record, and checks the postcode.
          - Omar's note says that the part is due at noon and a fitter is booked for two.
          - Tess checks the stock system. The part has come.
        result: Mrs Lee has her answer in a minute, without telling her story again.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Check that it is the right record.
          - Note what happened, what you did and what is next.
          - Have a backup for when systems fail.
  - id: measures
    title: How good is the service?
    askedAs: surveys, feedback, targets
    blocks:
      - type: explanation
        heading: Measure it, and then improve it
        text: |-
          Organisations use several measures, because each shows only a part.

          - **Surveys** and **reviews** show how customers feel. Complaints show what goes wrong.
          - A **mystery shopper** checks whether standards are followed.
          - **Waiting time** shows speed. **First contact resolution** shows how many problems are solved first time.

          A **satisfaction score** is the satisfied customers divided by all who answered, times 100. So 40 out of 50 is 80%.

          Know your own **targets**. Do not meet a speed target by leaving problems unsolved.

          Look for a pattern, change one thing and measure again.
        plain:
          - One measure cannot show everything, so organisations use several.
          - Surveys and reviews show how customers feel. Complaints show what went wrong.
          - A mystery shopper pretends to be a customer, and checks what staff do.
          - Waiting time measures speed. First contact resolution counts the problems that are solved the first time.
          - For a satisfaction score, divide the satisfied customers by all who answered. Then multiply by 100. So 40 out of 50 is 80%.
          - Know your targets. Solve the problem, even if that takes longer.
          - Find a problem that happens often. Change one thing. Then measure again.
        anotherWay: A car has a speedometer and a fuel gauge. If you watched only your speed, you would make good time until you stopped. Service needs more than one dial too.
      - type: diagram
        diagram:
          kind: chart
          title: Complaints in May
          style: bar
          unit: complaints
          points:
            - label: Queues
              value: 24
            - label: Stock
              value: 8
            - label: Price
              value: 5
            - label: Staff
              value: 3
        caption: Queues cause more complaints than all the rest together. Start there.
      - type: example
        heading: The fastest adviser
        situation: Jake has the shortest calls in his team. But four in ten of his callers ring back.
        steps:
          - He listens to two calls with his supervisor.
          - He finds that he ends them before checking that the fix has worked.
          - 'He adds one question: "Can you try it now, while I am here?"'
        result: His calls take 30 seconds longer. Only one caller in ten rings back.
      - type: question
        questionIds: [q5, score, q6, q7]
      - type: recap
        points:
          - Use more than one measure.
          - Balance speed with quality.
          - Find a pattern, make a change and measure again.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each question to a system.
    pairs:
      - Is it in the warehouse?: The stock system
      - Is Friday at ten free?: The booking system
      - What did we tell her last week?: The CRM
    explanation: Each system answers a different question.
    hints:
      - Think about the next person who opens the record.
      - One is about goods, and one is about times.
      - A CRM holds history.
  - id: q2
    type: tap
    difficulty: 2
    prompt: Which sentence should not be in this note?
    text: Mr Fox rang on 3 June about a late order. [He is a nightmare.] I sent it again by courier. I will ring him on 5 June.
    misconception: notes-private
    explanation: It is an opinion, and he could ask to read it.
    hints:
      - Think about the next person who opens the record.
      - Separate facts from opinions.
      - Which would upset him?
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: The card machine stops working. What do you do?
    options:
      - Write down card numbers for later: Never write down card details.
      - Keep trying it without telling the queue: People need to know.
      - Close the shop: There may be another way to pay.
      - Explain, and offer the approved backup
    explanation: Be open, and use the backup method.
    hints:
      - Think about the next person who opens the record.
      - Card details must stay safe.
      - What has your employer planned for this?
  - id: q4
    type: chooseSeveral
    difficulty: 3
    prompt: A note says only, "Customer's heater is broken." What is missing? Choose all that apply.
    options:
      - What you thought of her: notes-private
      - The date
      - What was done
      - What happens next
    explanation: A colleague could not act on this note.
    hints:
      - Think about the next person who opens the record.
      - Recall the three parts of a note.
      - It has only the first.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each question to a measure.
    pairs:
      - How do customers feel?: A survey
      - Are staff following standards?: A mystery shopper
      - How long do people queue?: Waiting time
      - Is it solved first time?: First contact resolution
    explanation: Each measure shows one part.
    hints:
      - Ask what each measure really shows.
      - Match the ones about time first.
      - A mystery shopper watches staff.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Your calls are the quickest, but many customers ring back. What does this suggest?
    options:
      - You give the best service: fast-is-good
      - Problems are being left unsolved
      - Your calls are still too long: fast-is-good
      - Customers like you: They ring because they still need help.
    explanation: Speed alone can hide poor service.
    hints:
      - Ask what each measure really shows.
      - Why would someone ring twice?
      - Think of Jake.
  - id: q7
    type: order
    difficulty: 3
    prompt: Put the steps for improving service in order.
    items: [Collect feedback, Find the most common problem, Change one thing, Measure again]
    explanation: Measuring again shows whether it worked.
    hints: [Ask what each measure really shows., You need evidence first., End by checking.]
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: Write a note [at once|at the weekend|only if asked], and keep to [facts|feelings|guesses].
    explanation: Details fade quickly.
    hints:
      - Think about the next person who opens the record.
      - Imagine the customer reading it.
      - Keep facts, in the right place, and keep the customer informed.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Your search shows two customers called Sara Jones. What do you do?
    options:
      - Ask for another detail, such as her postcode
      - Open the most recently used record: It may be the wrong one.
      - Read out both addresses to her: That reveals someone else's address.
      - Update both: One record would be wrong.
    explanation: Confirm the record without revealing anything.
    hints:
      - Think about the next person who opens the record.
      - Imagine the customer reading it.
      - Keep facts, in the right place, and keep the customer informed.
  - id: z3
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: A man is struggling with a self-service till. What helps? Choose all that apply.
    options:
      - Offering to show him
      - Leaving him to learn: He may give up.
      - Saying that it is easy: That may embarrass him.
      - Offering a staffed till
    explanation: Technology should help the customer.
    hints:
      - Think about the next person who opens the record.
      - Imagine the customer reading it.
      - Keep facts, in the right place, and keep the customer informed.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Which give you customers' own views? Choose all that apply.
    options:
      - Reviews
      - Complaints
      - Surveys
      - The staff rota: That shows who is working.
    explanation: These all come from customers.
    hints:
      - Ask what each measure really shows.
      - Look for a pattern, and not a single case.
      - For a score, divide the satisfied by the total, and multiply by 100.
  - id: z5
    pool: quiz
    type: gaps
    difficulty: 2
    prompt: In a survey, 18 of 20 customers are satisfied. The target is 85%.
    text: The score is [90] per cent, so the target is [met|missed].
    explanation: 18 ÷ 20 × 100 = 90.
    hints:
      - Ask what each measure really shows.
      - Look for a pattern, and not a single case.
      - For a score, divide the satisfied by the total, and multiply by 100.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: One review dislikes your music. Thirty mention slow replies. What do you work on first?
    options:
      - The choice of music: That is one person's view.
      - Getting reviews removed: The problem would remain.
      - Reply times
      - Nothing: Thirty reviews are a clear pattern.
    explanation: Start with the pattern.
    hints:
      - Ask what each measure really shows.
      - Look for a pattern, and not a single case.
      - For a score, divide the satisfied by the total, and multiply by 100.
templates:
  - id: score
    difficulty: 2
    pool: practice
    let: total = [20, 50, 200]; pc = 60..95 by 5; happy = total * pc / 100
    if: happy % 1 = 0
    prompt: $total customers answer a survey, and $happy are satisfied. What is the satisfaction score?
    unit: '%'
    working:
      - Divide the satisfied by all who answered: share = happy / total
      - Multiply by 100: share * 100
    mistakes:
      - 100 - pc: That is the share who were not satisfied.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each line of a note to its part.
    pairs:
      - The parcel went to the wrong house: What happened
      - I sent a new one: What I did
      - Al will ring on Monday: What comes next
    explanation: A note needs all three.
    hints:
      - Think about the next person who opens the record.
      - Imagine the customer reading it.
      - Keep facts, in the right place, and keep the customer informed.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Sort these notes.
    groups:
      Suitable:
        - Asked for large print
        - Refund of £12 paid on 2 May
        - Prefers email
      Not suitable: [Sounds a bit dim, Card number and security code]
    explanation: Record useful facts, and never card details.
    hints:
      - Think about the next person who opens the record.
      - Imagine the customer reading it.
      - Keep facts, in the right place, and keep the customer informed.
  - id: s3
    type: chooseSeveral
    difficulty: 3
    prompt: The booking system fails. What should you do? Choose all that apply.
    options:
      - Guess which slots are free: You may double-book.
      - Tell customers
      - Keep bookings on your own phone: Customer details must stay in approved places.
      - Report the fault
      - Use the backup method
    explanation: Keep serving, safely.
    hints:
      - Think about the next person who opens the record.
      - Imagine the customer reading it.
      - Keep facts, in the right place, and keep the customer informed.
  - id: s4
    type: sort
    difficulty: 1
    prompt: What does each one measure?
    groups:
      Speed: [Time in the queue, Time to answer an email]
      Quality: [Problems solved first time, Satisfaction score, Orders with no errors]
    explanation: Use both kinds.
    hints:
      - Ask what each measure really shows.
      - Look for a pattern, and not a single case.
      - For a score, divide the satisfied by the total, and multiply by 100.
  - id: s5
    type: gaps
    difficulty: 2
    prompt: In a survey, 30 of 40 customers are satisfied. The target is 80%.
    text: The score is [75] per cent, so the target is [missed|met].
    explanation: 30 ÷ 40 × 100 = 75.
    hints:
      - Ask what each measure really shows.
      - Look for a pattern, and not a single case.
      - For a score, divide the satisfied by the total, and multiply by 100.
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: Which targets were missed? Choose all that apply.
    options:
      - Solved first time
      - Email replies: One day is within the limit.
      - Satisfied
      - Waiting time: Two minutes is within the limit.
    misconception: fast-is-good
    explanation: The team is quick, but quality is below target.
    hints:
      - Ask what each measure really shows.
      - Look for a pattern, and not a single case.
      - For a score, divide the satisfied by the total, and multiply by 100.
    diagram:
      kind: table
      title: This month
      rows:
        - Measure | Target | Result
        - Waiting time | Under 3 min | 2 min
        - Email replies | Under 2 days | 1 day
        - Solved first time | 80% or more | 65%
        - Satisfied | 90% or more | 78%

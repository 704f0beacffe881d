label: Know your customers
summary: Tell internal from external customers, and see what different customers need and expect.
builds: [customer-needs, teamwork]
related: [promise, access]
glossary:
  - word: Customer
    meaning: Anyone who relies on your work.
  - word: External customer
    meaning: A customer from outside your organisation.
  - word: Internal customer
    meaning: A colleague who relies on your work.
  - word: Expectation
    meaning: What a customer believes will happen.
  - word: Loyalty
    meaning: Choosing the same organisation again and again.
misconceptions:
  - id: must-pay
    name: A customer is only someone who pays
    repair: Anyone who relies on your work is a customer. That includes colleagues, patients and people who are only asking.
  - id: one-service
    name: Every customer wants the same service
    repair: One person wants speed, and another wants time to choose. Find out what matters to this one.
lessons:
  - id: who
    title: Who is a customer?
    askedAs: internal, colleagues, always right
    blocks:
      - type: explanation
        heading: Anyone who relies on your work
        text: |-
          **Customer service** is the help that you give before, during and after someone uses a product or service.

          A **customer** is anyone who relies on your work. They do not have to pay.

          - **External customers** are outside your organisation. They include shoppers, patients, tenants and other businesses.
          - **Internal customers** are colleagues who need your work in order to do theirs.

          Someone who only asks a question is a **potential customer**. They may buy later.

          Work passes along a chain. If you let a colleague down, the external customer usually feels it.
        plain:
          - Customer service is helping people before, during and after a sale or service.
          - A customer is anyone who needs your work. Some customers do not pay.
          - An external customer is outside your organisation. Examples are a shopper, a patient, a tenant or another business.
          - An internal customer is a colleague who needs your work.
          - A potential customer has not bought yet, but may buy later.
          - If your work for a colleague is late or wrong, an external customer usually gets worse service.
        anotherWay: Think of people passing buckets of water to a fire. Only the last person can see the flames. But if anyone in the line is slow, less water arrives. The next person in your line is your customer.
      - type: diagram
        diagram:
          kind: steps
          title: A service chain in a hotel
          steps:
            - label: Laundry
              detail: Gives clean sheets to housekeeping
            - label: Housekeeping
              detail: Gives a ready room to reception
            - label: Reception
              detail: Gives a key to the guest
            - label: The guest
              detail: The external customer
        caption: Housekeeping and reception are both internal customers.
      - type: example
        heading: The person Sam never meets
        situation: Sam works in a hotel laundry in Blackpool. He says, "I do not have any customers."
        steps:
          - Housekeeping needs his sheets by eleven. They are his internal customers.
          - One day the sheets are two hours late, so the rooms are late.
          - A family waits in reception with two tired children.
        result: Sam never meets a guest, but his work shapes their stay.
      - type: task
        heading: Who relies on you?
        instruction: Think of a job, a course or a task at home. Name two people who rely on what you do.
        lookFor: [You said what each one needs from you., You said what happens if it is late.]
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - A customer is anyone who relies on your work.
          - Internal customers are colleagues.
          - Service happens before, during and after a sale.
  - id: expectations
    title: Needs and expectations
    askedAs: what they want, good service, come back
    blocks:
      - type: explanation
        heading: What they hoped for, and what they got
        text: |-
          A **need** is what the customer must have, such as a working boiler. An **expectation** is what they believe will happen, such as a visit by noon.

          Expectations come from adverts, price, reviews, past visits and what you say.

          Customers compare what happens with what they expected. If it is worse, they are unhappy, even when the need is met.

          People have different **priorities**. One wants speed, one wants a low price, and one wants careful advice.

          Satisfied customers come back and tell others. This is **loyalty**.

          Many unhappy customers never complain. They just leave.
        plain:
          - A need is what a customer must have. An expectation is what they think will happen.
          - Adverts, prices, reviews, past visits and your words all change what they expect.
          - If the service is worse than they expected, they are unhappy.
          - A priority is what matters most to one customer. It may be speed, price or advice.
          - Happy customers come back and tell other people. This is called loyalty.
          - Many unhappy customers stop coming, and do not say why.
        anotherWay: A bus takes twenty minutes. If the timetable said thirty, you are pleased. If it said ten, you are cross. The journey is the same. Only what you expected has changed.
      - type: diagram
        diagram:
          kind: comparison
          title: The same 20-minute wait
          columns:
            - heading: Told 10 minutes
              tone: danger
              points: [Watches the clock, Feels misled, May not return]
            - heading: Told 20 minutes
              tone: good
              points: [Makes a phone call, Feels informed, Trusts you]
        caption: You can shape an expectation by telling the truth early.
      - type: example
        heading: Two people, one phone shop
        situation: Two customers ask Leah for a charger.
        steps:
          - The first has a train in ten minutes. Leah checks his phone, picks the charger and takes payment.
          - The second bought the wrong one last time. Leah lets her try it in her phone.
          - The first visit takes one minute. The second takes six.
        result: Both leave satisfied. They had the same need, but different priorities.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Customers compare the service with what they expected.
          - Find out what matters to this person.
          - Silence does not always mean satisfaction.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: You work in a garage. Sort your customers.
    groups:
      Internal:
        - A mechanic who needs a part from you
        - Your manager, who needs your figures
      External: [A driver who books a service, A taxi firm with an account]
    explanation: Internal customers work for the same organisation as you.
    hints:
      - Ask who relies on the work.
      - Who works for the garage?
      - A business can be a customer too.
  - id: q2
    type: chooseSeveral
    difficulty: 2
    prompt: Who is a customer of a public library? Choose all that apply.
    options:
      - A man who rings to ask the opening times
      - A school that books a visit
      - A child who borrows a free book
      - Only people who pay for printing: must-pay
    explanation: All of them rely on the library's work.
    hints:
      - Ask who relies on the work.
      - Does a customer have to pay?
      - Asking for help is using a service.
  - id: q3
    type: match
    difficulty: 2
    prompt: Match each kind of help to when it happens.
    pairs:
      - Explaining which sofa would fit: Before the sale
      - Taking the payment correctly: During the sale
      - Sending a missing cushion: After the sale
    explanation: Service does not begin or end at the till.
    hints:
      - Ask who relies on the work.
      - Picture the customer's whole journey.
      - Start with the payment.
  - id: q4
    type: order
    difficulty: 3
    prompt: Put this chain of events in order.
    items:
      - A clerk types the wrong code
      - The warehouse picks the wrong tap
      - The driver delivers it
      - The customer rings to complain
    explanation: An error inside the firm travels to the external customer.
    hints:
      - Ask who relies on the work.
      - Find the first mistake.
      - Each step uses the work of the one before.
  - id: q5
    type: chooseSeveral
    difficulty: 1
    prompt: What can shape a customer's expectations? Choose all that apply.
    options:
      - Their last visit
      - An advert
      - A friend's review
      - A staff plan that they have never seen: They cannot expect what they do not know about.
    explanation: Expectations come from what people have seen and heard.
    hints:
      - Think about what this customer hoped for.
      - What does the customer know before arriving?
      - Leave out anything hidden from them.
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each remark to the customer's priority.
    pairs:
      - '"My taxi is waiting."': Speed
      - '"I only have £20."': Price
      - '"I have never done this before."': Guidance
      - '"It has to last for years."': Quality
    explanation: Customers often tell you their priority without being asked.
    hints:
      - Think about what this customer hoped for.
      - Look for time and money first.
      - Then think what a beginner wants.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A customer keeps checking his watch. You usually chat and show the new range. What do you do?
    options:
      - Chat as usual, so that everyone gets the same: one-service
      - Show him the new range, but talk faster: He has not asked for it.
      - Serve him quickly and politely
      - Serve him in silence: Quick service can still be friendly.
    explanation: His priority seems to be speed.
    hints:
      - Think about what this customer hoped for.
      - What does the watch suggest?
      - Fit the service to him.
  - id: q8
    type: tap
    difficulty: 3
    prompt: Which sentence best explains why this customer was unhappy?
    text: Her car needed a new tyre. [She was told that it would take 15 minutes.] It took the usual 40 minutes. The tyre was fitted well.
    explanation: The work was normal. The expectation was wrong.
    hints:
      - Think about what this customer hoped for.
      - Her need was met.
      - Find what she compared the wait with.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: A colleague who relies on you is an [internal] customer. A member of the public is an [external] customer.
    bank: [occasional, unhappy]
    explanation: Both deserve good service.
    hints:
      - Ask who relies on the work.
      - Think of the hotel's chain.
      - Check whether the person works for the same organisation.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A woman asks about gym prices, but does not join today. How should you treat her?
    options:
      - As a non-customer, until she pays: must-pay
      - As a potential customer
      - As an internal customer of the gym: She does not work there.
      - As a supplier to the gym: She is not selling anything.
    explanation: Good help now may bring her back.
    hints:
      - Ask who relies on the work.
      - Think of the hotel's chain.
      - Check whether the person works for the same organisation.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Ria works in a firm's IT team. Which sentence is about her internal customer?
    text: A shopper orders a kettle from the firm. A courier leaves a parcel. [The firm's payroll clerk needs her to fix a laptop.] A rival firm cuts its prices.
    explanation: The clerk is a colleague who relies on her.
    hints:
      - Ask who relies on the work.
      - Think of the hotel's chain.
      - Check whether the person works for the same organisation.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: What a customer must have is a [need]. Coming back again and again is [loyalty].
    bank: [complaint, priority]
    explanation: Meeting needs and expectations builds loyalty.
    hints:
      - Think about what this customer hoped for.
      - Listen for what matters most to them.
      - Satisfaction depends on the gap between what was expected and what happened.
  - id: z5
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Is each customer likely to be satisfied?
    groups:
      Satisfied:
        - Promised Friday, came Friday
        - Quoted £60, charged £55
      Unhappy:
        - Promised Monday, came Wednesday
        - Quoted £40, charged £55
    explanation: People compare the result with the promise.
    hints:
      - Think about what this customer hoped for.
      - Listen for what matters most to them.
      - Satisfaction depends on the gap between what was expected and what happened.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A café gets no complaints, but fewer regulars come each month. What is the safest conclusion?
    options:
      - All are happy, as nobody has complained: Many unhappy customers just leave.
      - All of them want lower prices than this: one-service
      - Nothing can be done: You can find out why.
      - Some may be unhappy, so ask them
    explanation: Silence does not show satisfaction.
    hints:
      - Think about what this customer hoped for.
      - Listen for what matters most to them.
      - Satisfaction depends on the gap between what was expected and what happened.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: You cook in a hospital. Sort your customers.
    groups:
      Internal: [A nurse who orders a special meal, A porter who collects the trolley]
      External: [A patient, A visitor in the café, A charity that books a lunch]
    explanation: Colleagues are internal customers.
    hints:
      - Ask who relies on the work.
      - Think of the hotel's chain.
      - Check whether the person works for the same organisation.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: Which are part of customer service? Choose all that apply.
    options:
      - Helping only those who have paid: must-pay
      - Getting figures to a colleague on time
      - Helping with a return
      - Answering a question before a sale
      - Leaving a colleague to wait, as she is only staff: She is an internal customer.
    explanation: Service covers everyone who relies on you.
    hints:
      - Ask who relies on the work.
      - Think of the hotel's chain.
      - Check whether the person works for the same organisation.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Which two statements are wrong?
    text: '[Staff in a back room have no customers.] [Service ends when the customer has paid.] A tenant is a customer of a housing office. Another business can be a customer.'
    explanation: Everyone serves someone, and service continues after a sale.
    hints:
      - Ask who relies on the work.
      - Think of the hotel's chain.
      - Check whether the person works for the same organisation.
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: What do satisfied customers tend to do? Choose all that apply.
    options:
      - Recommend you
      - Leave good reviews
      - Stop having expectations: They expect the same again.
      - Come back
      - Accept any price: Price still matters.
    explanation: Good service brings repeat and new business.
    hints:
      - Think about what this customer hoped for.
      - Listen for what matters most to them.
      - Satisfaction depends on the gap between what was expected and what happened.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each customer to the best help.
    pairs:
      - Is in a hurry: Go straight to the item
      - Is on a tight budget: Show the lowest prices that suit
      - Is nervous about choosing: Explain, and allow time
    misconception: one-service
    explanation: Adapt to the priority.
    hints:
      - Think about what this customer hoped for.
      - Listen for what matters most to them.
      - Satisfaction depends on the gap between what was expected and what happened.
  - id: s6
    type: gaps
    difficulty: 3
    prompt: A repair usually takes five days. Complete the advice.
    text: Tell the customer [five|two|three] days. A shorter promise would raise her [expectation|need|budget], and she would then feel [let down|loyal|pleased].
    explanation: An honest time can be met.
    hints:
      - Think about what this customer hoped for.
      - Listen for what matters most to them.
      - Satisfaction depends on the gap between what was expected and what happened.
  - id: s7
    type: sort
    difficulty: 1
    prompt: You work in a hotel laundry. Sort the people who rely on your work.
    groups:
      Internal customer:
        - A housekeeper who needs sheets
        - A chef who needs aprons
        - A porter who needs a uniform
      External customer:
        - A guest who sends a shirt
        - A gym that pays for clean towels
    explanation: Internal customers are your colleagues. External customers come from outside the business.
  - id: s8
    type: match
    difficulty: 2
    prompt: A shop sells a bicycle. Match each event to what it shows.
    pairs:
      - Advice on the right frame size: Service before the sale
      - A quick, correct card payment: Service during the sale
      - A free check after six weeks: Service after the sale
      - A buyer says nothing and never returns: Silence is not satisfaction
    explanation: Service runs from the first question to long after the sale. Many unhappy customers never complain.

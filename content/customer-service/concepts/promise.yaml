label: Keep your organisation's promise
summary: Link a brand promise, values and policies to your own role and targets.
builds: [follow-procedures, teamwork, build-trust]
requires: [customers]
related: [measuring, complaints]
glossary:
  - word: Brand promise
    meaning: What an organisation tells customers that they can always expect.
  - word: Core values
    meaning: The beliefs that guide how staff behave.
  - word: Service culture
    meaning: How staff really treat customers each day.
  - word: Service standard
    meaning: A level of service that can be measured.
  - word: Escalate
    meaning: Pass a matter to someone with more authority.
misconceptions:
  - id: only-adverts
    name: The brand is just a logo and adverts
    repair: Customers judge the brand by what staff do. Each contact keeps the promise or breaks it.
  - id: always-yes
    name: Good service means always saying yes
    repair: Some things are outside your authority. Say what you can do, and ask someone who can decide.
lessons:
  - id: brand
    title: The promise and the values
    askedAs: brand, standards
    blocks:
      - type: explanation
        heading: You are the organisation
        text: |-
          Every organisation has a **purpose**. A business aims to make a profit. A public service meets public needs. A charity serves a cause.

          Its **brand promise** is what customers can always expect, such as "Fixed first time."

          Its **core values** say how staff should behave, such as being honest.

          **Service standards** make the promise measurable, such as "We reply within one day."

          The **service culture** is what staff really do, even when nobody checks.

          A customer may meet only you. What you do is their evidence of whether the promise is true.
        plain:
          - A purpose is why an organisation exists. A business makes a profit. A public service meets public needs. A charity helps a cause.
          - A brand promise tells customers what they will always get.
          - Core values say how staff should behave. Honesty is an example.
          - A service standard is a rule that you can measure. An example is "We reply within one day."
          - Service culture is what staff really do each day.
          - Customers decide if the promise is true by what you do.
        anotherWay: A menu shows a photo of a meal. That is the promise. The plate that arrives is the service. Nobody judges a café by the photo once they have seen the plate.
      - type: diagram
        diagram:
          kind: steps
          title: From purpose to action
          steps:
            - label: Purpose
              detail: Keep homes warm
            - label: Brand promise
              detail: No surprises
            - label: Value
              detail: Honesty
            - label: Standard
              detail: A written price before every job
        caption: The standard is something that you can do and check.
      - type: example
        heading: No surprises
        situation: Kofi's heating firm promises "No surprises". He finds that a repair needs an extra £40 part.
        steps:
          - He could fit it and add it to the bill. That would be quicker.
          - He remembers the promise, and stops.
          - He shows the customer the part, and asks before he fits it.
        result: She agrees. She later tells a neighbour that the firm is honest.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - A brand promise says what customers can expect.
          - Values guide behaviour, and standards measure it.
          - Your actions keep or break the promise.
  - id: role
    title: Your role and its limits
    askedAs: not allowed, get the manager, give a discount
    blocks:
      - type: explanation
        heading: Know what is yours to do
        text: |-
          Your **job description** lists your duties. Your **targets** say how well and how fast to do them.

          **Policies** are your employer's rules, such as those on refunds, complaints and social media. **Procedures** give the steps.

          They help every customer to get the same fair treatment.

          Your **authority** is what you may decide alone. For anything more, **escalate**: pass it to someone who can decide.

          **Take ownership.** Even if you cannot fix it, make sure that it reaches the right person.

          Your habits affect others. If you are late or leave no notes, colleagues and customers wait.
        plain:
          - Your job description lists your tasks. Your targets say how well and how fast to do them.
          - A policy is a rule from your employer. A procedure is a list of steps.
          - Follow them, so that all customers are treated fairly.
          - Your authority is what you are allowed to decide alone.
          - To escalate is to pass a decision to someone who is allowed to make it.
          - Taking ownership means making sure that a problem gets to the right person.
          - Be on time and leave notes. If you do not, other people have to wait.
        anotherWay: A lifeguard, a receptionist and a cleaner all work at one pool. Each has their own job. But if you ask any of them for help, a good one says, "I will take you to the right person." None says, "That is not my job."
      - type: diagram
        diagram:
          kind: comparison
          title: One shop assistant's authority
          columns:
            - heading: I can decide
              tone: good
              points:
                - Refunds up to £50
                - Exchanges
                - Ordering an item
            - heading: I must ask
              tone: caution
              points: [Larger refunds, Discounts, Replies to a journalist]
        caption: Limits differ in each job. Ask for yours in your first week.
      - type: example
        heading: A refund above the limit
        situation: Mo may refund up to £50. A customer returns a £120 coat.
        steps:
          - He checks the coat and the receipt, as the procedure says.
          - He says, "My supervisor approves this amount. I will get her now."
          - He tells the supervisor the facts, so the customer need not repeat them.
        result: The refund takes three minutes. Mo kept to his limit and still took ownership.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Policies make service fair and consistent.
          - Escalate what you may not decide.
          - Stay with the problem until the right person has it.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - Purpose: Why the organisation exists
      - Brand promise: What customers can always expect
      - Core values: Beliefs that guide behaviour
      - Service culture: What staff really do
    explanation: They run from the idea to daily habits.
    hints:
      - Think about what the customer has been told to expect.
      - Start with why.
      - Culture is about real behaviour.
  - id: q2
    type: sort
    difficulty: 2
    prompt: Is each one a value or a standard?
    groups:
      Value: [We are kind, We are honest]
      Standard: [We answer within five rings, We refund within three days]
    explanation: A standard can be measured.
    hints:
      - Think about what the customer has been told to expect.
      - Could you time it or count it?
      - Standards usually have a number.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A bank promises "Plain talking". Which action keeps that promise?
    options:
      - Printing the slogan on every staff badge: only-adverts
      - Reading out the legal terms very quickly: That is not plain.
      - Not mentioning fees: That hides something important.
      - Explaining an overdraft fee in everyday words
    explanation: The customer must experience the promise.
    hints:
      - Think about what the customer has been told to expect.
      - What would plain talking sound like?
      - Look for something that helps the customer to understand.
  - id: q4
    type: tap
    difficulty: 3
    prompt: A shop's value is "We make time for you". Which sentence shows that its culture is different?
    text: The value is painted on the wall. New staff learn it on their first day, from a video. [Staff avoid customers in the last half hour.] It appears in the adverts.
    misconception: only-adverts
    explanation: Culture is what people really do.
    hints:
      - Think about what the customer has been told to expect.
      - Three sentences are only about the words.
      - Find the behaviour.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each question to where you find the answer.
    pairs:
      - What are my duties?: My job description
      - How many calls should I handle?: My targets
      - What are the steps for a return?: The procedure
    explanation: Know where to look.
    hints: [Ask what you are allowed to decide., One answer is about steps., One is about numbers.]
  - id: q6
    type: sort
    difficulty: 2
    prompt: You may refund up to £30 and exchange goods. Sort these requests.
    groups:
      Deal with it:
        - A £12 refund
        - Swapping a size
      Escalate:
        - An £85 refund
        - A special discount
    explanation: Escalate anything outside your authority.
    hints:
      - Ask what you are allowed to decide.
      - Check each against your two powers.
      - If it is not listed, ask.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A regular customer asks for a discount that you may not give. What do you say?
    options:
      - '"I cannot approve that, but I will ask."'
      - '"Yes, but do not tell anyone."': always-yes
      - '"That has nothing to do with me."': That leaves her with no help.
      - '"No."': You could ask someone who can decide.
    explanation: It is honest and helpful.
    hints:
      - Ask what you are allowed to decide.
      - Keep to your limit.
      - Is there still something that you can do?
  - id: q8
    type: tap
    difficulty: 3
    prompt: Which two of Jo's actions cause problems for other people?
    text: '[Jo comes back from lunch 20 minutes late.] She checks the day''s offers. She follows the refund steps. [She promises a call back and tells nobody before her holiday.]'
    explanation: A colleague loses a break, and a customer waits for nothing.
    hints:
      - Ask what you are allowed to decide.
      - Who has to cover for her?
      - Who is left waiting?
  - id: z1
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each organisation to its main purpose.
    pairs:
      - A shoe shop: To make a profit
      - A council: To meet public needs
      - An animal charity: To serve a cause
    explanation: All three have customers.
    hints:
      - Think about what the customer has been told to expect.
      - Separate a belief from something that you can measure.
      - The promise is kept by what staff do.
  - id: z2
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence is a service standard?
    text: '[We answer emails within one working day.] We care about people. We aim to give the best service in the whole country. We value respect.'
    explanation: It can be measured.
    hints:
      - Think about what the customer has been told to expect.
      - Separate a belief from something that you can measure.
      - The promise is kept by what staff do.
  - id: z3
    pool: quiz
    type: chooseSeveral
    difficulty: 3
    prompt: A courier promises "Always in the know". Which actions keep that promise? Choose all that apply.
    options:
      - Staying quiet about a lost parcel: The customer would not be in the know.
      - Repainting the vans: only-adverts
      - Warning of a delay
      - Texting a delivery time
    explanation: The promise is about information, including bad news.
    hints:
      - Think about what the customer has been told to expect.
      - Separate a belief from something that you can measure.
      - The promise is kept by what staff do.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: What you may decide alone is your [authority|culture|target]. To pass a matter upwards is to [escalate|delegate|record] it.
    explanation: Escalating is part of the job.
    hints:
      - Ask what you are allowed to decide.
      - Think about the effect on colleagues and customers.
      - You can take ownership without breaking a rule.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Why follow your employer's procedures? Choose all that apply.
    options:
      - Customers are treated consistently
      - Steps are not missed
      - You can avoid hard questions: You should still take ownership.
      - You never have to think: You still need judgement.
    explanation: Procedures make good service repeatable.
    hints:
      - Ask what you are allowed to decide.
      - Think about the effect on colleagues and customers.
      - You can take ownership without breaking a rule.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A visitor asks you about a bill. Bills are another team's job. What shows ownership?
    options:
      - Saying that it is not your department: He is no nearer an answer.
      - Contacting that team for him
      - Changing the bill yourself to please him: always-yes
      - Guessing what the answer might be: A guess may be wrong.
    explanation: Get the problem to the right person.
    hints:
      - Ask what you are allowed to decide.
      - Think about the effect on colleagues and customers.
      - You can take ownership without breaking a rule.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: What customers can always expect is the brand [promise]. Beliefs that guide staff are core [values].
    bank: [targets, logo, prices]
    explanation: Standards then make them measurable.
    hints:
      - Think about what the customer has been told to expect.
      - Separate a belief from something that you can measure.
      - The promise is kept by what staff do.
  - id: s2
    type: match
    difficulty: 2
    prompt: Match each value to an action that shows it.
    pairs:
      - Honesty: Pointing out that you overcharged
      - Respect: Using the name that someone prefers
      - Reliability: Ringing back when you said
      - Teamwork: Opening a till to help a colleague
    explanation: Values show in small actions.
    hints:
      - Think about what the customer has been told to expect.
      - Separate a belief from something that you can measure.
      - The promise is kept by what staff do.
  - id: s3
    type: sort
    difficulty: 3
    prompt: A hotel promises "A quiet night". Sort these actions.
    groups:
      Keeps it:
        - Emptying bottle bins in the afternoon
        - Moving a guest away from a party
        - Fixing a banging door
      Breaks it: [Vacuuming corridors at 5 am, Chatting loudly on the night desk]
    explanation: Every role affects the promise.
    hints:
      - Think about what the customer has been told to expect.
      - Separate a belief from something that you can measure.
      - The promise is kept by what staff do.
  - id: s4
    type: order
    difficulty: 1
    prompt: A request is above your limit. Put your steps in order.
    items:
      - Get the facts from the customer
      - Explain that you need approval
      - Give the facts to your supervisor
      - Tell the customer the decision
    explanation: The customer should not have to start again.
    hints:
      - Ask what you are allowed to decide.
      - Think about the effect on colleagues and customers.
      - You can take ownership without breaking a rule.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: Which show that you take ownership? Choose all that apply.
    options:
      - Leaving clear notes for the next shift
      - Saying "Try again tomorrow": That passes the work to the customer.
      - Checking that a colleague rang the customer
      - Taking someone to the right desk
      - Breaking a rule to avoid saying no: always-yes
    explanation: Ownership means seeing it through.
    hints:
      - Ask what you are allowed to decide.
      - Think about the effect on colleagues and customers.
      - You can take ownership without breaking a rule.
  - id: s6
    type: sort
    difficulty: 3
    prompt: You may move bookings and give vouchers up to £10. Sort these actions.
    groups:
      Within your authority:
        - Moving a booking to Friday
        - Giving a £5 voucher
      Needs approval:
        - Giving a £25 voucher
        - Giving £10 in cash
        - Speaking to a newspaper for the firm
    explanation: A voucher limit does not cover cash.
    hints:
      - Ask what you are allowed to decide.
      - Think about the effect on colleagues and customers.
      - You can take ownership without breaking a rule.
  - id: s7
    type: sort
    difficulty: 2
    prompt: Sort these lines from a garage's staff handbook.
    groups:
      Value:
        - We are honest
        - We treat people with respect
      Standard:
        - Answer the phone within four rings
        - Send each quote on the same day
        - Return every car by 5 pm
    explanation: A value guides how you behave. A standard can be measured.
  - id: s8
    type: order
    difficulty: 3
    prompt: A customer wants a refund that is above your limit. Put your actions in order.
    items:
      - Listen to what the customer wants
      - Explain that a supervisor must decide
      - Give the supervisor the facts
      - Check that the customer has had an answer
    explanation: Escalate what you may not decide, and stay with the problem until the right person has it.

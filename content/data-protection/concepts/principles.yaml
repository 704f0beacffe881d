label: Use personal data lawfully
summary: Apply the seven principles, and know that every use of personal data needs a lawful basis.
builds: [protect-data, apply-regulations]
requires: [personal-data]
related: [rights, handling]
glossary:
  - word: Principle
    meaning: A basic rule that applies to every use of personal data.
  - word: Privacy notice
    meaning: A statement that tells people how their data is used.
  - word: Data minimisation
    meaning: Collecting only the data that you need.
  - word: Accountability
    meaning: Being able to show that you follow the rules.
  - word: Lawful basis
    meaning: A reason for using personal data that the law accepts.
  - word: Consent
    meaning: A clear, free choice to agree.
misconceptions:
  - id: just-in-case
    name: Keep it in case it is useful
    repair: Collect only what you need now, and keep it only for as long as you need it. Extra data is extra risk.
  - id: always-consent
    name: You always need consent
    repair: Consent is one of seven lawful bases. A contract, a legal duty or an emergency can be the reason instead.
  - id: any-use
    name: Once we have it, we can use it for anything
    repair: Data is collected for a stated purpose. Ask before you use it for something that people would not expect.
lessons:
  - id: seven
    title: The seven principles
    askedAs: how long to keep, rules, only what is needed
    blocks:
      - type: explanation
        heading: Treat it as borrowed
        text: |-
          People give you their details for a reason. **Seven principles** protect that trust.

          - Be **lawful, fair and open**. A privacy notice tells people what you do.
          - Use data only for its **stated purpose**, or one that fits with it.
          - Collect **only what you need**.
          - Keep it **accurate**.
          - Keep it **no longer than you need**. Your employer sets the times.
          - Keep it **secure**.
          - Be able to **show** that you follow these rules.
        plain:
          - Use data lawfully and fairly. Tell people what you do with it.
          - Use it only for the purpose that you gave.
          - Collect only what you need.
          - Keep it correct.
          - Delete it when it is no longer needed.
          - Keep it safe.
          - Keep records that show that you follow the rules.
        anotherWay: You borrow a friend's car to go shopping. You say why. You do not drive to Spain. You take only the car key, and you lock the doors. You give it back when you have finished. Treat data in the same way.
      - type: diagram
        diagram:
          kind: table
          title: The principles by name
          rows:
            - Legal name | Ask yourself
            - Lawfulness, fairness and transparency | Have we told them?
            - Purpose limitation | Is this why we collected it?
            - Data minimisation | Do we need all of it?
            - Accuracy | Is it right?
            - Storage limitation | Do we still need it?
            - Security | Is it safe?
            - Accountability | Can we prove it?
        caption: The security principle is also called integrity and confidentiality.
      - type: example
        heading: A shorter form
        situation: Nadia runs a bike repair shop. Her booking form asks for a name, phone number, date of birth and job.
        steps:
          - Her purpose is to tell customers when a bike is ready.
          - She needs a name and phone number for that. She removes the other boxes.
          - She adds a line that says how the number will be used.
          - She sets a date for deleting old bookings.
        result: The form is quicker, and there is less to lose if it is stolen.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Say why you want data, and keep to that purpose.
          - Collect the least that you need.
          - Keep it accurate and safe, then delete it.
  - id: basis
    title: Have a lawful reason
    askedAs: always need consent, permission
    blocks:
      - type: explanation
        heading: Consent is only one reason
        text: |-
          Every use of personal data needs a **lawful basis**. There are seven. Your organisation chooses the one that fits. Special category data needs an extra condition as well.

          **Consent** must be a clear, free choice. A box that is already ticked does not count. People can withdraw consent at any time.

          Often another basis fits better. A shop needs your address to deliver your order. That is **contract**.

          The 2025 Act added **recognised legitimate interests**. This covers a short list of purposes, such as preventing crime, emergencies and safeguarding people at risk.

          So data protection **does not stop you from sharing what is needed to protect someone from serious harm**.
        plain:
          - Every use of personal data needs a lawful basis. There are seven.
          - Consent is one. It must be a clear, free choice, and it can be withdrawn.
          - A box that is already ticked is not consent.
          - Contract covers what you need to supply an order or a service.
          - The 2025 Act added a basis for crime prevention, emergencies and safeguarding.
          - You can share what is needed to protect someone from serious harm.
        anotherWay: Picture a room with seven doors. You must enter by one of them, and any one that fits will do. Consent is the best known door. It is not the only one.
      - type: diagram
        diagram:
          kind: table
          title: The seven lawful bases
          rows:
            - Basis | Example
            - Consent | Someone asks for a newsletter
            - Contract | Delivering an order
            - Legal obligation | Sending pay details to the tax office
            - Vital interests | Saving a life
            - Public task | A council runs its services
            - Legitimate interests | A fair business use, weighed against people's rights
            - Recognised legitimate interests | Safeguarding a person at risk
        caption: You do not have to choose a basis yourself. Ask before you use data in a new way.
      - type: example
        heading: A collapse at work
        situation: Pete collapses and cannot speak. His manager, Sue, knows that he has a heart condition.
        steps:
          - A paramedic asks about his health.
          - Pete cannot give consent, and his life is at risk.
          - Sue tells the paramedic about the condition. She does not tell the people watching.
        result: This is lawful. The basis is vital interests, and she shared only what was needed.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Every use needs one of seven lawful bases.
          - Consent must be freely and clearly given.
          - The law lets you share data to protect someone.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each principle to its meaning.
    pairs:
      - Data minimisation: Collect only what you need
      - Accuracy: Keep it correct
      - Storage limitation: Do not keep it too long
      - Accountability: Show that you follow the rules
    explanation: The names are long, but each idea is simple.
    hints:
      - Look for a short word inside each name.
      - A minimum is the least amount.
      - Storage is about keeping things.
  - id: q2
    type: tap
    difficulty: 2
    prompt: A café's form is only for sending an email newsletter. Which request is not needed?
    text: '[Give your passport number.] Give your email address. Tick here if you want our newsletter.'
    misconception: just-in-case
    explanation: A newsletter needs only an address and agreement.
    hints:
      - Start from the purpose.
      - Ask what you need in order to send an email.
      - One item has nothing to do with it.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A manager wants to keep every job application for ever, "in case it is useful". Which principle does this break?
    options:
      - Accuracy: The main problem is how long they are kept.
      - Security: They could be locked away and still be kept too long.
      - Storage limitation
      - None of the principles: just-in-case
    explanation: Data must be deleted when it is no longer needed.
    hints:
      - Look at the words "for ever".
      - The problem is about time.
      - One principle limits how long you keep things.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A school holds parents' numbers for emergencies. A teacher wants to use them to advertise her own cake business. Why is this wrong?
    options:
      - Some numbers may be out of date: Correct numbers would not make it right.
      - They are special category data: Phone numbers are ordinary personal data.
      - It is not wrong, as the school has them: any-use
      - They were collected for a different purpose
    explanation: Parents gave their numbers for emergencies. They would not expect adverts.
    hints:
      - Think what the parents were told.
      - Would they expect this message?
      - Compare the old use with the new one.
  - id: q5
    type: match
    difficulty: 2
    prompt: Match each use to its lawful basis.
    pairs:
      - Posting goods that were ordered: Contract
      - Reporting wages for tax: Legal obligation
      - Sending offers that someone asked for: Consent
      - Helping an unconscious person: Vital interests
    explanation: Each use has a reason that the law accepts.
    hints:
      - Ask why each one happens.
      - Vital means to do with life.
      - An obligation is something that you must do.
  - id: q6
    type: chooseOne
    difficulty: 1
    prompt: Which of these is valid consent?
    options:
      - A customer ticks an empty box
      - A customer leaves a ticked box alone: They have not made a clear choice.
      - A customer does not reply to an email: Silence is not consent.
      - It is hidden in the small print: People must know what they agree to.
    explanation: Consent needs a clear action, freely chosen.
    hints:
      - Consent is an active choice.
      - Doing nothing does not count.
      - Look for something that the person does.
  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: You believe that a child is being harmed. A colleague says that you cannot report it without the parents' consent. What is true?
    options:
      - You need consent from one parent: always-consent
      - You can report it without consent
      - You can report it only with no names: The people who protect children need to know who it is.
      - You must ask the ICO first: You do not need its permission.
    explanation: The law allows sharing for safeguarding. Follow your safeguarding procedure at once.
    hints:
      - Consent is one basis among seven.
      - Think what the 2025 Act added.
      - Protecting people at risk is on its list.
  - id: q8
    type: gaps
    difficulty: 2
    prompt: A customer agreed to get offers by text. Now she has changed her mind.
    text: She can [withdraw|sell|transfer] her consent at [any time|the year's end|a small cost].
    explanation: Consent can be withdrawn at any time. The texts must then stop.
    hints: [Consent is a free choice., A free choice can be changed., There is no waiting time and no fee.]
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: A [privacy notice|contract|receipt] tells people how their data is used. Every use needs a lawful [basis|signature|fee].
    explanation: Be open, and have a reason that the law accepts.
    hints:
      - Ask why the data is needed.
      - Think what the person was told, and would expect.
      - Consent is only one of the lawful reasons.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: A customer has moved house, but letters still go to her old address. Which principle is broken?
    options:
      - Data minimisation: The address is needed. It is just wrong.
      - Purpose limitation: The purpose has not changed.
      - Accuracy
      - Accountability: The main fault is the wrong address.
    explanation: Personal data must be correct and kept up to date.
    hints:
      - Ask why the data is needed.
      - Think what the person was told, and would expect.
      - Consent is only one of the lawful reasons.
  - id: z3
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What is true of valid consent? Choose all that apply.
    options:
      - It can be withdrawn
      - It is needed for every use of data: always-consent
      - Silence counts as yes: It needs a clear action.
      - It is freely given
    explanation: Consent is a real choice, and only one of the bases.
    hints:
      - Ask why the data is needed.
      - Think what the person was told, and would expect.
      - Consent is only one of the lawful reasons.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A plumber uses your address to come and do the job that you booked. What is the lawful basis?
    options:
      - Consent: always-consent
      - Public task: That is for public bodies' work.
      - Vital interests: No life is at risk.
      - Contract
    explanation: The address is needed to provide the service that you asked for.
    hints:
      - Ask why the data is needed.
      - Think what the person was told, and would expect.
      - Consent is only one of the lawful reasons.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 3
    prompt: Which purposes are recognised legitimate interests? Choose all that apply.
    options:
      - Responding to an emergency
      - Preventing crime
      - Selling a customer list: The list is about protecting people and the public.
      - Safeguarding a person at risk
    explanation: The 2025 Act lists a few purposes that serve the public.
    hints:
      - Ask why the data is needed.
      - Think what the person was told, and would expect.
      - Consent is only one of the lawful reasons.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence breaks a principle?
    text: We tell clients why we need their details. [We ask for extra details in case they are useful one day.] We correct mistakes quickly. We lock our files away.
    misconception: just-in-case
    explanation: Collect only what you need for your purpose.
    hints:
      - Ask why the data is needed.
      - Think what the person was told, and would expect.
      - Consent is only one of the lawful reasons.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 2
    prompt: Match each fault to the principle that it breaks.
    pairs:
      - Asking for details that are not needed: Data minimisation
      - Keeping files years too long: Storage limitation
      - Leaving files on a bus: Security
      - Recording the wrong birthday: Accuracy
    explanation: Each principle guards against a different fault.
    hints:
      - Ask why the data is needed.
      - Think what the person was told, and would expect.
      - Consent is only one of the lawful reasons.
  - id: s2
    type: sort
    difficulty: 1
    prompt: Is each one valid consent?
    groups:
      Valid: [Choosing to tick a box, Saying yes to a clear question]
      Not valid: [A box that was already ticked, Not answering an email, Agreeing after a threat]
    explanation: Consent is a clear and free choice.
    hints:
      - Ask why the data is needed.
      - Think what the person was told, and would expect.
      - Consent is only one of the lawful reasons.
  - id: s3
    type: match
    difficulty: 3
    prompt: Match each use to the basis that fits best.
    pairs:
      - A council collects council tax: Public task
      - A hotel holds your booking: Contract
      - A firm keeps records that the law demands: Legal obligation
      - You opt in to a shop's emails: Consent
    explanation: The basis follows from the reason for the use.
    hints:
      - Ask why the data is needed.
      - Think what the person was told, and would expect.
      - Consent is only one of the lawful reasons.
  - id: s4
    type: tap
    difficulty: 3
    prompt: Which two habits break the principles?
    text: '[We give patients'' numbers to a friend who sells insurance.] Our clinic has a privacy notice. We check addresses at each visit. We train all of our new staff. We lock our screens at breaks. [We never delete anything.]'
    misconception: any-use
    explanation: One is a new, unexpected purpose. The other keeps data too long.
    hints:
      - Ask why the data is needed.
      - Think what the person was told, and would expect.
      - Consent is only one of the lawful reasons.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: Which can be done without the person's consent? Choose all that apply.
    options:
      - Telling a paramedic about an unconscious person's allergy
      - Using their work file to ask them on a date: There is no lawful basis for this.
      - Posting their sick note online: There is no lawful basis for this.
      - Sending their pay details to the tax office
      - Reporting that a child is at risk
    explanation: A legal duty, a risk to life and safeguarding are all lawful reasons.
    hints:
      - Ask why the data is needed.
      - Think what the person was told, and would expect.
      - Consent is only one of the lawful reasons.
  - id: s6
    type: gaps
    difficulty: 1
    prompt: Complete the rules.
    text: Collect [only what you need|all that you can|what others collect]. Keep it [while it is needed|for ever|for one week]. Use it for [the stated purpose|any purpose|your own purposes].
    explanation: These are minimisation, storage limitation and purpose limitation.
    hints:
      - Ask why the data is needed.
      - Think what the person was told, and would expect.
      - Consent is only one of the lawful reasons.

label: Safeguard adults
builds: [safeguarding]
summary: Recognise the signs of abuse and neglect, and respond correctly when someone tells you about harm.
related: [speaking-up, records, consent, duty-of-care]
glossary:
  - word: Neglect
    meaning: Failing to give the care that a person needs.
  - word: Self-neglect
    meaning: Seriously failing to care for your own health, hygiene or home.
  - word: Organisational abuse
    meaning: Harm that comes from how a service is run.
  - word: Coercive control
    meaning: A pattern of threats, rules and isolation that controls a partner or relative.
misconceptions:
  - id: must-intend
    name: It is abuse only if it is meant
    repair: Harm can be unintended, and can come from someone loving. It still needs reporting.
  - id: need-proof
    name: I must be sure before I report
    repair: A sign is enough. Finding out what is true is someone else's job.
lessons:
  - id: signs
    title: Recognising abuse and neglect
    askedAs: types of abuse, signs, bruises, money missing, bruise, see a bruise, noticed a bruise
    blocks:
      - type: explanation
        heading: You need a concern, not proof
        text: |-
          **Safeguarding** protects an adult's right to live free from abuse and neglect. In England, the **local council** leads it under the **Care Act 2014**. The other UK nations have their own laws.

          The guidance lists ten kinds of harm: physical, sexual, psychological, financial, domestic, discriminatory and organisational abuse, modern slavery, neglect and self-neglect.

          **Neglect** is failing to give needed care. **Self-neglect** is seriously failing to care for yourself. **Organisational abuse** comes from how a service is run.

          Anyone can cause harm, including loving relatives and popular staff. It may be unintended. Isolation increases the risk. Look for **unexplained changes**, and report a concern that day.
        plain:
          - Safeguarding protects adults from abuse and neglect.
          - In England, the local council leads it under the Care Act 2014. Other UK nations have their own laws.
          - Abuse can be physical, sexual, psychological, financial, domestic or discriminatory. Modern slavery is abuse too.
          - Neglect is not giving needed care. Self-neglect is not caring for yourself. Organisational abuse comes from how a service is run.
          - Anyone can cause harm, even without meaning to. Isolated people are at more risk.
          - Look for changes that have no explanation.
          - Report a concern that day. You do not need proof.
        anotherWay: A smoke alarm does not find the fire or decide who started it. It notices smoke and makes a noise. Sometimes the cause is only toast, and the alarm was still right to sound. In safeguarding, your job is to notice and to tell.
      - type: diagram
        diagram:
          kind: comparison
          title: Where signs appear
          columns:
            - heading: Body
              tone: caution
              points: [Finger-shaped bruises, Weight loss, Soiled clothes]
            - heading: Behaviour
              tone: caution
              points: [Fear of one person, Becoming withdrawn]
            - heading: Money
              tone: caution
              points: [Missing cash, New unpaid bills]
        caption: A sign does not prove abuse. It is a reason to report.
      - type: example
        heading: An empty fridge
        situation: Mrs Lacey lives in Hull. Her grandson started doing her shopping last month. Her care worker, Bilal, now finds the fridge almost empty.
        steps:
          - Bilal notices a change. She always used to have plenty of food.
          - She says, “He keeps my bank card now.”
          - He makes sure that she has a meal. He does not question the grandson.
          - He tells her that he is worried, and phones his manager.
        result: The manager contacts the council about possible financial abuse and neglect. Mrs Lacey is asked what she wants to happen.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Anyone can cause harm, with or without meaning to.
          - Look for unexplained changes.
          - Report that day. You do not need proof.
  - id: responding
    title: When someone tells you
    askedAs: keep a secret, promise, who to tell
    blocks:
      - type: explanation
        heading: Listen, report, record
        text: |-
          If anyone is in immediate danger, call **999** first. Otherwise, listen calmly and take the person seriously.

          - **Never promise secrecy.** Say who you must tell.
          - Say, “Tell me what happened.” Avoid **leading questions**, which suggest an answer.
          - Do not confront the accused person or investigate.
          - Do not wash or tidy possible evidence.
          - Tell your manager at once, even if the person asks you not to.
          - Record their exact words.

          Ask what they would like to happen, and pass that on. This is **empowerment**, one of six safeguarding principles. The others are prevention, proportionality, protection, partnership and accountability.
        plain:
          - Call 999 first if anyone is in immediate danger.
          - Listen calmly. Do not promise to keep it secret.
          - Ask what happened. Do not suggest an answer.
          - Do not confront anyone, investigate or clean possible evidence.
          - Tell your manager at once, even if asked not to. Record the exact words.
          - Ask what the person wants to happen. This is called empowerment.
          - The other five principles are prevention, proportionality, protection, partnership and accountability.
        anotherWay: Think of the person's first account as footprints in fresh snow. Each guess, extra question or tidy-up adds your own footprints. Your job is to keep the first ones clear until a trained person can look.
      - type: diagram
        diagram:
          kind: steps
          title: When someone tells you about harm
          steps:
            - label: Check for danger
              detail: Call 999 if it is immediate.
            - label: Listen
              detail: Explain that you must pass it on.
            - label: Report and record
              detail: Tell your manager. Write the exact words.
            - label: Follow up
              detail: Check that action was taken.
        caption: Finding out what is true is someone else's job.
      - type: example
        heading: “Can you keep a secret?”
        situation: Martin lives in supported housing in Stoke. He asks his support worker, Zoe, to keep a secret.
        steps:
          - Zoe says, “I will listen. If someone is being hurt, I must tell my manager.”
          - Martin says, “The driver hits my arm when I am slow.”
          - Zoe says that he was right to tell her. She asks what he wants to happen.
          - She tells her manager at once, then writes his exact words.
        result: Martin travels with another driver while the concern is looked into.
      - type: task
        heading: Prepare an honest reply
        instruction: A person says, “I will tell you, but you must not tell anyone.” Say or write your reply in two or three sentences.
        lookFor:
          - You show that you want to listen.
          - You do not promise secrecy.
          - You say who you may have to tell, and why.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Immediate danger means 999.
          - Do not promise secrecy, lead or investigate.
          - Report at once and record exact words.
  - id: hidden-harm
    title: Harm that is easy to miss
    askedAs: hoarding, scams, controlling
    blocks:
      - type: explanation
        heading: No bruise to see
        text: |-
          **Psychological abuse** includes threats, insults and cutting someone off from others.

          **Financial abuse** includes theft, scams and pressure about a will.

          **Domestic abuse** is by a partner, former partner or relative, at any adult age. It includes **coercive control**: ruling what a person does, spends and who they see.

          **Discriminatory abuse** targets who a person is, such as their race or disability.

          **Self-neglect** can include dangerous hoarding, or going without food or treatment.

          Abuse is **less likely** when people have choices, friends and visitors, know their rights, and find it easy to complain. Help people to use phones and the internet safely. Do not take these away.
        plain:
          - Psychological abuse includes threats, insults and cutting someone off from others.
          - Financial abuse includes theft, scams and pressure about a will.
          - 'Domestic abuse is by a partner, former partner or relative, at any adult age. It includes coercive control: ruling what a person does, spends and who they see.'
          - Discriminatory abuse targets who a person is, such as their race or disability.
          - Self-neglect can include dangerous hoarding, or going without food or treatment.
          - Abuse is less likely when people have choices, friends and visitors, know their rights, and find it easy to complain. Help people to use phones and the internet safely. Do not take these away.
        anotherWay: Abuse grows where one person has all the power and nobody is looking. Each visitor, each real choice and each easy way to complain is like another window in the room.
      - type: diagram
        diagram:
          kind: table
          title: What you might notice
          rows:
            - Harm | A possible sign
            - Psychological | Goes silent near one person
            - Financial | No money for food
            - Domestic | Never allowed to talk alone
            - Discriminatory | Mocked for a disability
            - Self-neglect | Rubbish blocks the way out
        caption: Report a sign on the day that you notice it.
      - type: example
        heading: A devoted husband
        situation: Mrs Reid's husband answers every question for her. He keeps her phone, and has stopped her sister's visits.
        steps:
          - Her support worker, Lyn, sees no injuries.
          - She notices a pattern of control and isolation.
          - She does not challenge him.
          - She reports it that day, with examples.
        result: A social worker arranges to see Mrs Reid alone.
      - type: question
        questionIds: [q10, q11, q12, q13]
      - type: recap
        points:
          - Much abuse leaves no mark.
          - Control and isolation are warning signs.
          - Choice, company and easy complaints make abuse less likely.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: Which organisation leads adult safeguarding in England?
    options:
      - text: The person's GP surgery
        feedback: A surgery may share concerns, but it does not lead.
      - text: The local council
        right: true
      - text: The local police
        feedback: The police investigate crimes. Not all safeguarding involves a crime.
      - text: The care provider
        feedback: A provider reports concerns and helps with enquiries.
    explanation: The Care Act 2014 gives the lead to the local council, also called the local authority.
    hints:
      - The Care Act 2014 names it.
      - Recall who Bilal's manager contacted.
      - It also runs adult social services.
  - id: q2
    type: match
    difficulty: 1
    prompt: Match each event to the kind of harm.
    pairs:
      - left: A friend takes a man's pension
        right: Financial abuse
      - left: A worker threatens and insults a woman
        right: Psychological abuse
      - left: A worker leaves a man without drinks
        right: Neglect
      - left: A woman stops washing and feeding herself
        right: Self-neglect
    explanation: Financial abuse involves money. Psychological abuse causes fear or shame. Neglect is missing care, from others or from yourself.
    hints:
      - Look at what is harmed in each event.
      - Two events are about missing care. Ask who should have given it.
      - Threats harm a person's mind and feelings.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: You see finger-shaped bruises on Mr Cole's upper arm. Nothing in his notes explains them, and he cannot tell you. When should you report them?
    options:
      - text: When you have found out who caused them
        feedback: Finding the cause is not your job.
      - text: When new bruises show a pattern
        feedback: Waiting could allow more harm.
      - text: Today, if a colleague agrees with you
        feedback: Your own concern is enough.
      - text: Today, although you have no proof
        right: true
    explanation: An unexplained injury is a concern. A concern is all that you need to make a report.
    hints:
      - How certain do you have to be?
      - Ask whether each option adds a condition that is not needed.
      - You do not need more evidence or a second opinion.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: To suit the rota, a home wakes all residents at 05:30 and allows toilet visits only at set times. The staff are polite. What is this an example of?
    options:
      - text: Organisational abuse
        right: true
      - text: Discriminatory abuse
        feedback: Nobody is treated worse because of a characteristic. The routine harms everyone.
      - text: Domestic abuse
        feedback: Domestic abuse is between partners or family members.
      - text: A fair and equal routine
        feedback: A harmful rule is not made fair by applying it to everyone.
    explanation: The harm comes from how the service is run. Polite staff do not make it acceptable.
    hints:
      - Who benefits from these rules?
      - Ask whether the cause is one person or the system.
      - The harm comes from how the whole service works.
  - id: q5
    type: order
    difficulty: 1
    prompt: A resident says, “Someone has hurt me, and I want to tell you about it.” Put your next actions in order.
    items:
      - Check that nobody is in immediate danger
      - Listen to their full account
      - Report and record what they said
      - Check later that action was taken
    explanation: Safety comes first. Then listen, pass it on and follow it up.
    hints:
      - One step can never wait.
      - Ask what you need before you can report.
      - Start with safety and end by following up.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Mrs Adams says, “Something bad happened last night.” Which reply avoids leading her?
    options:
      - text: “Was the night worker rough with you?”
        feedback: This suggests both a person and an action.
      - text: “You poor thing. Did someone hit you?”
        feedback: It sounds kind, but it suggests an answer.
      - text: “Can you tell me about it?”
        right: true
      - text: “Was it a bad dream?”
        feedback: This suggests an answer and doubts her.
    explanation: An open invitation keeps the account in her own words.
    hints:
      - A leading question contains a possible answer.
      - Look for ideas that she has not mentioned.
      - The right reply adds no new idea.
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: Mr Grant says that a visitor attacked him an hour ago. He is safe now and needs no treatment. His shirt is torn and stained. What should you do? Choose all that apply.
    options:
      - text: Put his shirt in the wash
        feedback: The shirt may be evidence.
      - text: Tell your manager at once
        right: true
      - text: Phone the visitor to hear their side
        feedback: This is investigating, and it could put him at more risk.
      - text: Write down his exact words
        right: true
    explanation: Report and record. Leave evidence as it is, and leave questions to the police and the council.
    hints:
      - The police may need to look into this.
      - Ask which actions could damage an enquiry.
      - Do not clean anything or contact the accused person.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Mrs Bose says that her son takes her money. She begs you not to tell anyone, because she wants him to keep visiting. What should you do?
    options:
      - text: Respect her wish and keep it between you
        feedback: You cannot keep possible abuse secret from your manager.
      - text: Say that you must report it, and include her wishes
        right: true
      - text: Agree to say nothing, then report it privately
        feedback: A false promise would destroy her trust.
      - text: Speak gently to her son and ask him to repay it
        feedback: Confronting him could increase the risk.
    explanation: You must tell your manager, and be honest about that. Her wish to keep seeing her son should shape what happens next.
    hints:
      - You have a duty, and she has a voice.
      - Look for an option that is honest and keeps both.
      - Your manager needs to hear the concern and what she wants.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: You arrive for a home visit. Through the window, you see a man hitting the woman you support. What should you do first?
    options:
      - text: Phone your manager for advice
        feedback: Tell your manager afterwards. She needs emergency help now.
      - text: Go inside and confront the man
        feedback: You could both be hurt, with no help coming.
      - text: Write down exactly what you see
        feedback: The record matters, but it does not stop the attack.
      - text: Call 999 from a safe place
        right: true
    explanation: Immediate danger comes before the usual reporting route. You need nobody's permission to call 999.
    hints:
      - Is the harm in the past or happening now?
      - Recall the first step in responding.
      - She needs the police.
  - id: q10
    type: match
    difficulty: 1
    prompt: Match each case to its kind of harm.
    pairs:
      - A caller tricks a man out of his savings: Financial
      - A worker threatens to leave a woman alone: Psychological
      - Neighbours mock a man's disability: Discriminatory
      - A man lives among rotting food: Self-neglect
    explanation: None of these leaves a bruise.
    hints:
      - One is about money.
      - One targets who he is.
      - One has no abuser.
  - id: q11
    type: chooseOne
    difficulty: 2
    prompt: A woman of 80 may not go out, spend money or use the phone unless her husband agrees. What may this be?
    options:
      - Coercive control
      - An ordinary marriage at that age: Control is abuse at any age.
      - Nothing, unless he means harm: must-intend
      - Self-neglect: Someone else is doing it.
    explanation: A pattern of control is domestic abuse.
    hints:
      - Who has the power?
      - Is there a pattern?
      - Violence is not needed.
  - id: q12
    type: chooseSeveral
    difficulty: 2
    prompt: What makes abuse less likely?
    options:
      - Regular visitors
      - An easy way to complain
      - Depending on one person for everything: Isolation raises the risk.
      - Knowing your rights
    explanation: Contact and a voice protect people.
    hints:
      - Think of windows.
      - Isolation is a risk.
      - Three help.
  - id: q13
    type: chooseOne
    difficulty: 3
    prompt: A man has sent money to an online friend whom he has never met. What do you do?
    options:
      - Take his phone away to protect him: That isolates him and removes his rights.
      - Talk with him, and report it
      - Wait for proof of a scam: need-proof
      - Message the friend: Do not investigate.
    explanation: It may be a scam. He needs support to stay online safely.
    hints:
      - What might this be?
      - Do not punish him.
      - Pass it on.
  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Sort these signs.
    groups:
      Body: [Finger-shaped bruises, Weight loss]
      Behaviour: [Fear of one person, Becoming withdrawn]
      Money: [Missing cash, New unpaid bills]
    explanation: Signs of abuse show in different ways.
    hints:
      - Which can you see on a person?
      - Which are about acting?
      - Which are about cash?
  - id: z2
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentence.
    text: In England, adult safeguarding is led by the [council|police|GP] under the [Care|Equality|Children] Act 2014.
    explanation: The council leads, and works with other services.
    hints:
      - It is local government.
      - It runs social care.
      - The Act has a short name.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: An exhausted daughter often forgets her father's meals. She loves him. What do you do?
    options:
      - Nothing, as she means no harm: must-intend
      - Wait until you are certain: need-proof
      - Report it today
      - Tell her off: That helps neither of them.
    explanation: He is being harmed. A report can bring help for both.
    hints:
      - Is he getting food?
      - Does intent matter?
      - Both need support.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 2
    prompt: A man says that a worker hurt him. Which reply is wrong?
    text: "[I will not tell anyone.] Tell me what happened. I am taking this seriously. What would you like to happen?"
    explanation: Never promise secrecy.
    hints:
      - Could you keep each promise?
      - Who must know?
      - Look for a secret.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Every resident is put to bed at 6 pm, to suit the rota. What kind of harm is this?
    options:
      - Self-neglect: The service is doing it.
      - None, as nobody means any harm: must-intend
      - Financial abuse: No money is involved.
      - Organisational abuse
    explanation: It comes from how the service is run.
    hints:
      - Is it one worker?
      - Who does it suit?
      - Think of the whole service.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 3
    prompt: A woman says that she was assaulted this morning. She is safe now. What do you do?
    options:
      - Question the person she named: Do not confront or investigate.
      - Record her exact words
      - Leave her clothes unwashed
      - Tell your manager at once
    explanation: Report it, record it and protect evidence.
    hints:
      - Think about evidence.
      - Do not investigate.
      - Three are right.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What do you need before you make a safeguarding report to your manager?
    options:
      - text: A second witness
        feedback: One person's concern is enough.
      - text: A visible injury
        feedback: Much abuse leaves no mark.
      - text: A reason for concern
        right: true
      - text: A relative's permission
        feedback: You never need a relative's permission.
    explanation: You report concerns. Other people look for proof.
    hints:
      - Think about the limits of your role.
      - Ask which options would leave some abuse unreported.
      - Being worried is enough.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: Sid says, “She shoved me and called me a useless lump.” How should you record this?
    options:
      - text: In his own exact words, including the insult
        right: true
      - text: In politer words, to protect his dignity
        feedback: Changing the words changes the evidence.
      - text: As a summary, naming the kind of abuse
        feedback: A summary loses what he really said.
      - text: With your view on whether it is true
        feedback: Judging the account is not your job.
    explanation: Exact words are evidence, even when they are unpleasant.
    hints:
      - The record may be used in an enquiry.
      - Ask which method adds and removes nothing.
      - Use quotation marks.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A woman tells her care worker about abuse. Which action shows the principle of empowerment?
    options:
      - text: Arranging a move without worrying her
        feedback: This makes a decision without her.
      - text: Leaving her to report it by herself
        feedback: The worker still has a duty to report.
      - text: Asking her family what is best
        feedback: This lets other people decide for her.
      - text: Asking what she would like to happen
        right: true
    explanation: Empowerment means that the person's own wishes shape the response.
    hints:
      - Look for the word power inside the term.
      - Ask whose wishes count in each option.
      - Her view should guide the help she gets.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Mr Ash loves his wife but is exhausted from caring for her. She is now often left all day without food or drink. Is this a safeguarding concern?
    options:
      - text: No, because he does not mean any harm
        feedback: Neglect can be unintended.
      - text: Yes, because her needs are unmet
        right: true
      - text: No, because he is not a paid care worker
        feedback: Anyone can cause harm, including relatives.
      - text: Yes, but only once she makes a complaint
        feedback: You report without waiting for a complaint.
    explanation: Unintended neglect still causes harm. Reporting it can bring support for both of them.
    hints:
      - Look at the effect on her.
      - Ask whether neglect needs a bad intention.
      - Missing food and drink is harm, whatever the reason.
  - id: s5
    type: sort
    difficulty: 2
    prompt: Sort these by their kind of harm.
    groups:
      Neglect: [A call bell is ignored for hours, Medicine is not given]
      Financial:
        - Pressure to change a will
        - Using a client's bank card
      Psychological: [Daily insults, Threats to stop visits]
    explanation: Ask what is done, or left undone.
    hints:
      - Two leave care undone.
      - Two are about money.
      - Two use words.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes?
    text: A woman tells Ian that she was hit. He listens calmly. [He asks if it was the tall night worker.] [He tidies her room before anyone sees it.] He tells his manager.
    explanation: Do not lead, and do not disturb evidence.
    hints:
      - Look at his question.
      - Think about evidence.
      - Reporting is right.
  - id: s7
    type: chooseSeveral
    difficulty: 1
    prompt: Who could abuse an adult?
    options:
      - A popular worker
      - Another resident
      - Only someone who means harm: must-intend
      - A loving relative
    explanation: Anyone can cause harm.
    hints:
      - Does being liked matter?
      - Does intent matter?
      - Three are right.
  - id: s8
    type: gaps
    difficulty: 2
    prompt: Complete the response to abuse.
    text: If there is immediate danger, call [999]. Record their [exact|tidied|likely] words. Asking what they want is called [empowerment|prevention|accountability].
    explanation: Safety comes first, and the person's voice stays central.
    hints:
      - It is the emergency number.
      - Change nothing.
      - It gives them power.

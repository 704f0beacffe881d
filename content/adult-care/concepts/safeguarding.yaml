label: Safeguard adults
builds: [safeguarding]
summary: Recognise the signs of abuse and neglect, and respond correctly when someone tells you about harm.
related: [speaking-up, records, consent, duty-of-care]
lessons:
  - id: signs
    title: Recognising abuse and neglect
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

label: Know your part in safeguarding
summary: Know who safeguarding protects, who does what, and how it differs for children and adults.
builds: [safeguarding, work-with-agencies]
related: [reporting, child-abuse, adult-care/safeguarding]
glossary:
  - word: Safeguarding
    meaning: Protecting people from abuse and neglect, and acting early to prevent harm.
  - word: Child
    meaning: Anyone under 18.
  - word: Adult at risk
    meaning: An adult with care and support needs who faces abuse or neglect, and cannot protect themselves because of those needs.
  - word: Safeguarding lead
    meaning: The person at work who receives concerns. Schools and nurseries say designated safeguarding lead, or DSL.
  - word: Mental capacity
    meaning: Being able to make a particular decision when it needs to be made.
  - word: DSL
    meaning: Designated safeguarding lead. The person at work whom you tell about a concern.
  - word: KCSIE
    meaning: Keeping children safe in education. The statutory guidance for schools and colleges in England.
  - word: Child protection
    meaning: The part of safeguarding that protects a child who is suffering, or is likely to suffer, significant harm.
misconceptions:
  - id: not-my-job
    name: Safeguarding is for social workers
    repair: Social workers can act only on what they are told. Every worker and volunteer must pass on concerns.
  - id: need-proof
    name: I need proof first
    repair: A concern is enough. Trained people find out what is true.
  - id: all-vulnerable
    name: Every old or disabled person is an adult at risk
    repair: Age or disability alone is not enough. There must also be a risk of abuse or neglect that they cannot protect themselves from.
  - id: sixteen
    name: At 16, you are no longer a child
    repair: In safeguarding, everyone under 18 is a child, even if they work or live alone.
lessons:
  - id: everyone
    title: Everyone's job
    askedAs: my job, responsible, what safeguarding means
    blocks:
      - type: explanation
        heading: Notice it, and pass it on
        text: |-
          **Safeguarding** means protecting people from abuse and neglect. It is part of every job, paid or unpaid.

          Your part has four steps: **recognise, respond, report and record**. You do not need proof, and you do not investigate.

          Your workplace's **safeguarding lead** receives concerns. Its **policy** tells you how to reach them.

          The **council** makes enquiries and arranges protection. The **police** investigate crimes. Health services work with both.

          The main laws in England are the **Children Acts of 1989 and 2004**, and the **Care Act 2014** for adults.

          This subject may remind you of your own life. You can stop at any time. Samaritans will listen on 116 123. If you are under 19, Childline is on 0800 1111.
        plain:
          - Safeguarding means protecting people from abuse and neglect. It is part of every job, paid or unpaid.
          - 'Your part has four steps: recognise, respond, report and record. You do not need proof, and you do not investigate.'
          - Your workplace's safeguarding lead receives concerns. Its policy tells you how to reach them.
          - The council makes enquiries and arranges protection. The police investigate crimes. Health services work with both.
          - The main laws in England are the Children Acts of 1989 and 2004, and the Care Act 2014 for adults.
          - This subject may remind you of your own life. You can stop at any time. Samaritans will listen on 116 123. If you are under 19, Childline is on 0800 1111.
        anotherWay: Think of a jigsaw. A cleaner has one piece, a driver has another and a nurse has a third. No piece shows much by itself. The picture appears only when everyone hands their piece to the same person.
      - type: diagram
        diagram:
          kind: steps
          title: Your four steps
          steps:
            - label: Recognise
              detail: Notice a sign.
            - label: Respond
              detail: Listen. Call 999 if there is danger now.
            - label: Report
              detail: Tell the safeguarding lead.
            - label: Record
              detail: Write the facts.
        caption: Reviews of serious cases often find that several people were worried, and nobody put it together.
      - type: example
        heading: The lunch server
        situation: Maureen serves school lunches. Each Monday, one boy eats very fast and hides bread in his pocket.
        steps:
          - She recognises a pattern.
          - She is kind to him, and does not question him.
          - She tells the safeguarding lead that day, and writes down what she saw.
          - The lead already has two other notes about him.
        result: Together, the three notes show that the family needs help.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Safeguarding is everyone's job.
          - Recognise, respond, report and record.
          - You need a concern, not proof.
  - id: who
    title: Children and adults
    askedAs: what age, vulnerable adult
    blocks:
      - type: explanation
        heading: Who is protected, and who decides
        text: |-
          A **child** is anyone **under 18**. Their welfare comes first. Listen to their wishes, but always report a concern, even if they or a parent object.

          An **adult at risk** meets three tests. They have care and support needs. They face abuse or neglect. Because of those needs, they cannot protect themselves.

          Adults have the right to run their own lives. An adult with **mental capacity**, who is able to make the decision, may make choices that you think unwise.

          So ask an adult what they want to happen. This is called **Making Safeguarding Personal**.

          **Always tell your safeguarding lead**, and pass on the adult's wishes.

          The lead may act without the adult's consent. Reasons include risk to other people, a serious crime, threats, or a lack of capacity.
        plain:
          - A child is anyone under 18. Their welfare comes first. Listen to their wishes, but always report a concern, even if they or a parent object.
          - An adult at risk meets three tests. They have care and support needs. They face abuse or neglect. Because of those needs, they cannot protect themselves.
          - Adults have the right to run their own lives. An adult with mental capacity, who is able to make the decision, may make choices that you think unwise.
          - So ask an adult what they want to happen. This is called Making Safeguarding Personal.
          - Always tell your safeguarding lead, and pass on the adult's wishes.
          - The lead may act without the adult's consent. Reasons include risk to other people, a serious crime, threats, or a lack of capacity.
        anotherWay: With a child, adults must take charge of safety, while listening to the child. With an adult, you work beside the person, and they stay in charge as far as possible. In both cases, you never keep the worry to yourself.
      - type: diagram
        diagram:
          kind: table
          title: Six principles for adults
          rows:
            - Principle | It means
            - Empowerment | Ask what they want
            - Prevention | Act before harm
            - Proportionality | Do no more than is needed
            - Protection | Help those in most need
            - Partnership | Work together
            - Accountability | Be clear who does what
        caption: These come from the guidance to the Care Act 2014.
      - type: example
        heading: Her grandson
        situation: Edna cannot leave her flat without help. She says that her grandson takes her pension. She does not want the police.
        steps:
          - Rafi sees that she has care needs, and cannot stop it herself.
          - He asks what she wants. She wants the money safe, and she still wants visits.
          - He explains that he must tell his safeguarding lead.
          - He passes on her wishes in her own words.
        result: With Edna's agreement, her bank card is changed. Her grandson visits when someone else is there.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - A child is anyone under 18. Always report a concern.
          - An adult at risk has care needs, and cannot protect themselves from abuse or neglect.
          - Ask adults what they want, and still tell your lead.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each person or service to its part.
    pairs:
      - You: Notice and pass on concerns
      - The safeguarding lead: Receives concerns at work
      - The council: Makes enquiries and arranges protection
      - The police: Investigate crimes
    explanation: Each has a different part. Yours starts the process.
    hints:
      - Start with yourself.
      - One is inside your workplace.
      - Crimes go to one service.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A delivery driver often finds a young child alone at a house. Whose job is it to raise this?
    options:
      - Only a social worker's: not-my-job
      - The driver's
      - Only the school's: not-my-job
      - Nobody's yet: need-proof
    explanation: The person who notices must pass it on. Nobody else may know.
    hints:
      - Who has seen it?
      - Can others act without knowing?
      - It is everyone's job.
  - id: q3
    type: sort
    difficulty: 2
    prompt: Is each one part of your job?
    groups:
      Your job: [Noticing a change, Writing what you saw, Telling the lead]
      Not your job: [Finding proof, Questioning a suspect, Deciding who is guilty]
    explanation: You recognise and report. Others investigate.
    hints:
      - Recall the four steps.
      - Investigating is not one.
      - Three are yours.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: You have a small worry about a child. It may be nothing. Why report it?
    options:
      - It proves that there is abuse: One sign proves nothing.
      - The child will then be moved from home: Most reports lead to advice or support.
      - Others may hold more of the picture
      - So you can start to investigate: You do not investigate.
    explanation: Small concerns from different people can show a pattern.
    hints:
      - Think of a jigsaw.
      - You see only part of a life.
      - The lead sees all the reports.
  - id: q5
    type: gaps
    difficulty: 1
    prompt: Complete the two meanings.
    text: A child is anyone under [18]. An adult at risk has care and [support|housing|training] needs.
    explanation: Childhood lasts until the 18th birthday. Adult safeguarding starts from care and support needs.
    hints:
      - Think when someone becomes an adult.
      - It is older than 16.
      - The needs are for help with daily life.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Who is an adult at risk?
    options:
      - A fit woman of 80 who lives alone and is well: all-vulnerable
      - A deaf teacher who is safe at home: all-vulnerable
      - A boy of 17 who is being threatened: sixteen
      - A man with dementia whose carer hits him
    explanation: He has care needs, is being abused and cannot protect himself.
    hints:
      - There are three tests.
      - Look for abuse or neglect.
      - Check the age too.
  - id: q7
    type: match
    difficulty: 2
    prompt: Match each action to its principle.
    pairs:
      - Asking what she wants to happen: Empowerment
      - Warning people about a scam: Prevention
      - Taking the smallest step that works: Proportionality
      - Working with the bank and the police: Partnership
    explanation: The principles keep the adult at the centre.
    hints:
      - One gives her power.
      - One comes before harm.
      - One is about the size of the response.
  - id: q8
    type: chooseSeveral
    difficulty: 3
    prompt: An adult says, “Do nothing.” When might the lead still act?
    options:
      - Other people are also at risk
      - She cannot understand the decision
      - Staff dislike her lifestyle: Adults may make choices that others dislike.
      - She has been threatened into saying it
    explanation: Risk to others, pressure and lack of capacity can outweigh a refusal.
    hints:
      - Is the choice really hers?
      - Does it affect only her?
      - Three are good reasons.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete your four steps.
    text: '[Recognise|Investigate|Prove], respond, [report|accuse|decide] and record.'
    explanation: You recognise, respond, report and record.
    hints:
      - None is a detective's job.
      - First you notice.
      - Then someone must be told.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: An apprentice of 17 says that her stepfather hits her. Which procedure applies?
    options:
      - The one for children
      - The one for adults at risk: sixteen
      - None, as she has a job: sixteen
      - None, until there is proof: need-proof
    explanation: She is under 18.
    hints:
      - Look at her age.
      - Having a job changes nothing.
      - Recall when childhood ends.
  - id: z3
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Which are the tests for an adult at risk?
    options:
      - Their needs stop them protecting themselves
      - They face abuse or neglect
      - They are over 65: all-vulnerable
      - They live in a care home: An adult at risk can live anywhere.
      - They have care and support needs
    explanation: All three tests must be met.
    hints:
      - Age is not a test.
      - Nor is an address.
      - Think needs, harm and protection.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Which sentence shows a mistake?
    text: Ola notices bruises on a client. She asks him what he would like to happen. She writes down what she saw. [She decides to wait until she has proof.]
    misconception: need-proof
    explanation: She should report the concern that day.
    hints:
      - Go through the four steps.
      - Which is missing?
      - Look for delay.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: What does Making Safeguarding Personal ask you to do?
    options:
      - Deal with the problem by yourself: Always involve your lead.
      - Find out what the adult wants
      - Let the family decide: It is the adult's life.
      - Keep it secret: You must still tell your lead.
    explanation: The adult's own wishes guide what happens.
    hints:
      - Whose life is it?
      - Think of empowerment.
      - It starts with a question.
  - id: z6
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Which law mainly protects each person?
    groups:
      Children Acts: [A neglected baby, A threatened student of 17]
      Care Act: [An abused man of 19 with a learning disability, A neglected care home resident]
    explanation: The dividing line is the 18th birthday.
    hints:
      - Look at the ages.
      - Seventeen is under 18.
      - Nineteen is adult.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 2
    prompt: Sort these people.
    groups:
      Child: [A worker of 16, A parent of 17]
      Adult at risk:
        - A woman of 30 with a brain injury, robbed by her carer
        - A frail man left without food
      Neither:
        - A healthy, safe man of 85
        - A safe wheelchair user of 40
    explanation: Under 18 is a child. An adult at risk meets all three tests.
    hints:
      - Check ages first.
      - Then look for harm.
      - Age or disability alone is not enough.
  - id: s2
    type: chooseSeveral
    difficulty: 1
    prompt: Who must pass on a safeguarding concern?
    options:
      - An agency worker on their first day
      - A cleaner
      - A volunteer
      - Only managers: not-my-job
      - Only people with proof: need-proof
    explanation: It is part of every role.
    hints:
      - Does pay matter?
      - Does rank matter?
      - It is everyone's job.
  - id: s3
    type: match
    difficulty: 2
    prompt: Match each principle to its meaning.
    pairs:
      - Empowerment: The person's wishes guide you
      - Prevention: Act before harm happens
      - Proportionality: Interfere no more than is needed
      - Accountability: Be clear who is responsible
    explanation: These are four of the six principles.
    hints:
      - Look inside each word.
      - One is about power.
      - One is about size.
  - id: s4
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes?
    text: A boy tells Sam that he is scared at home. Sam listens. [Sam visits the house to look for evidence.] [The boy's mother objects, so Sam tells nobody.] Sam writes down the boy's words.
    explanation: Do not investigate. A child's welfare comes before a parent's objection.
    hints:
      - What is not Sam's job?
      - Whose welfare comes first?
      - One step is never done.
  - id: s5
    type: gaps
    difficulty: 1
    prompt: Complete the summary.
    text: Report concerns to your safeguarding [lead]. Enquiries are led by the [council|employer|family]. Crimes are investigated by the [police].
    explanation: You tell the lead, who works with the council and police.
    hints:
      - Start at work.
      - Then think of local government.
      - Who deals with crime?
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: An adult at risk says that a worker steals from her and from others. She says, “Leave it.” What do you do?
    options:
      - Search the worker's bag: You do not investigate.
      - Explain why you must tell
      - Tell your safeguarding lead
      - Pass on her wishes
      - Do nothing, as it is her choice: Other people are also at risk.
    explanation: Her wishes matter, but others are at risk. Be honest with her, and report.
    hints:
      - Who else is affected?
      - Be open with her.
      - Three are right.

label: Recognise child abuse and neglect
summary: Know the four kinds of child abuse, their signs, and which children are at greater risk.
builds: [safeguarding]
related: [exploitation, disclosure, duty]
glossary:
  - word: Neglect
    meaning: Failing again and again to meet a child's basic needs.
  - word: Emotional abuse
    meaning: Repeatedly making a child feel worthless, unloved or afraid.
  - word: Sexual abuse
    meaning: Forcing or persuading a child to take part in sexual activity, with or without touch.
  - word: Domestic abuse
    meaning: Violent, threatening or controlling behaviour within a family or a past or present relationship. Both people are 16 or over.
  - word: Early help
    meaning: Support for a family before problems become serious. Some councils call it family help.
  - word: ACEs
    meaning: Adverse childhood experiences. Harmful events in childhood, such as abuse, that can affect later life.
misconceptions:
  - id: strangers
    name: Abusers are usually strangers
    repair: Most abused children know the person who harms them. It can be a man, a woman or another child.
  - id: nice-family
    name: It does not happen in nice families
    repair: Abuse happens in every kind of family. Judge the signs, not the parents' manner.
  - id: no-marks
    name: No marks means no harm
    repair: Fear, neglect and sexual abuse often leave no mark. Changes in behaviour matter as much.
  - id: just-disability
    name: It is just part of their disability
    repair: Disabled children are more likely to be abused. A new injury or behaviour needs the same attention as in any child.
lessons:
  - id: kinds
    title: Four kinds of abuse
    askedAs: types, smacking
    blocks:
      - type: explanation
        heading: Doing harm, or failing to care
        text: |-
          There are four main kinds of child abuse. A child often suffers more than one.

          - **Physical abuse** includes hitting, shaking, burning and poisoning, or making a child ill.
          - **Emotional abuse** is repeatedly making a child feel worthless, unloved or afraid.
          - **Sexual abuse** is forcing or persuading a child into sexual activity. It includes showing or making sexual images. It can happen online.
          - **Neglect** is failing again and again to give food, warmth, supervision, medical care or affection.

          A child who sees, hears or lives with **domestic abuse** in the family is a victim too.

          Most children know their abuser. It can be a man, a woman or another child, in any kind of family. The harm to health, learning and trust can last for years.
        plain:
          - There are four main kinds of child abuse. A child often suffers more than one.
          - Physical abuse includes hitting, shaking, burning and poisoning, or making a child ill.
          - Emotional abuse is repeatedly making a child feel worthless, unloved or afraid.
          - Sexual abuse is forcing or persuading a child into sexual activity. It includes showing or making sexual images. It can happen online.
          - Neglect is failing again and again to give food, warmth, supervision, medical care or affection.
          - A child who sees, hears or lives with domestic abuse in the family is a victim too.
          - Most children know their abuser. It can be a man, a woman or another child, in any kind of family. The harm to health, learning and trust can last for years.
        anotherWay: 'Think of four things that every child needs: a safe body, a sense of being loved, protection from anything sexual, and daily care. Each kind of abuse takes one of them away.'
      - type: diagram
        diagram:
          kind: comparison
          title: What you might notice
          columns:
            - heading: Physical
              points: [Finger-shaped bruises, Flinching]
            - heading: Emotional
              points: [Calls self stupid, Very afraid of mistakes]
            - heading: Sexual
              points: [Sexual knowledge beyond their age, Avoids one person]
            - heading: Neglect
              points: [Often hungry or dirty, Illness left untreated]
        caption: A sign is a reason to report. It is not proof.
      - type: example
        heading: He is never hit
        situation: Kai is 6. He says, “When Dad hurts Mum, I hide under my bed.” He has no injuries.
        steps:
          - Jess knows that harm does not need a mark.
          - Kai hears the abuse and is frightened. That makes him a victim.
          - His father is always polite to staff. That changes nothing.
          - She tells the safeguarding lead straight away.
        result: Kai and his mother are both offered protection.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - The four kinds are physical, emotional, sexual and neglect.
          - Living with domestic abuse harms a child.
          - Most children know their abuser.
  - id: signs
    title: Signs that matter
    askedAs: bruises, what to look for, hungry, dirty
    blocks:
      - type: explanation
        heading: Place, story and change
        text: |-
          Active children often bruise their shins, knees and foreheads. Be concerned by marks on **soft or protected places**: the ears, neck, cheeks, back, stomach or inner thighs.

          **Any bruise on a baby who cannot yet crawl or roll** must be reported at once.

          Be concerned if the **story** does not fit the injury, or keeps changing.

          Notice **changes**. A child may become silent, angry or fearful, start wetting again, or often be absent.

          **Disabled children** are at greater risk, and may be less able to tell. Never assume that a sign is part of the disability.

          Risk also rises when a parent struggles with drink, drugs, mental illness or domestic abuse. Many such parents care well. **Early help** can stop problems growing, so report small worries too.
        plain:
          - 'Active children often bruise their shins, knees and foreheads. Be concerned by marks on soft or protected places: the ears, neck, cheeks, back, stomach or inner thighs.'
          - Any bruise on a baby who cannot yet crawl or roll must be reported at once.
          - Be concerned if the story does not fit the injury, or keeps changing.
          - Notice changes. A child may become silent, angry or fearful, start wetting again, or often be absent.
          - Disabled children are at greater risk, and may be less able to tell. Never assume that a sign is part of the disability.
          - Risk also rises when a parent struggles with drink, drugs, mental illness or domestic abuse. Many such parents care well. Early help can stop problems growing, so report small worries too.
        anotherWay: Ask three questions. Could ordinary play have caused this? Does the explanation make sense for a child of this age? Is this child different from how they used to be? One worrying answer is enough to pass on.
      - type: diagram
        diagram:
          kind: comparison
          title: Where is the bruise?
          columns:
            - heading: Common in play
              tone: good
              points: [Shins, Knees, Elbows, Forehead]
            - heading: A concern
              tone: danger
              points:
                - Ears or neck
                - Back or stomach
                - Inner thighs
                - Anywhere on a baby who cannot move about
        caption: Bruises can be harder to see on brown or black skin. Never undress a child to look for marks.
      - type: example
        heading: The story does not fit
        situation: A baby of 3 months has a small bruise on her cheek. Her father says that she crawled into a table.
        steps:
          - Nina knows that a baby of this age cannot crawl.
          - The cheek is a soft place.
          - She does not argue. She notes his exact words.
          - She tells the safeguarding lead immediately.
        result: The baby sees a doctor that day. A small bruise can be the only sign of a serious injury.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Be concerned by marks on soft places, and by stories that do not fit.
          - Report any bruise on a baby who cannot move about.
          - A change in behaviour is a sign too.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each example to its kind of abuse.
    pairs:
      - Shaking a baby: Physical
      - Calling a child worthless every day: Emotional
      - Showing a child sexual videos: Sexual
      - Often leaving a toddler alone: Neglect
    explanation: Abuse can be something done, or care that is not given.
    hints:
      - One is a failure to care.
      - One uses only words.
      - Sexual abuse need not involve touch.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A girl often hears her mother being attacked. Nobody touches the girl. Is she being harmed?
    options:
      - Yes, she is a victim of it too
      - No, as she has no injuries: no-marks
      - Only if she sees it happen: Hearing it also harms her.
      - Only if she says so: Many children never tell.
    explanation: The law treats a child who sees or hears domestic abuse in the family as a victim.
    hints:
      - Think how she feels.
      - Harm need not be physical.
      - Hearing counts.
  - id: q3
    type: chooseOne
    difficulty: 1
    prompt: Who most often abuses a child?
    options:
      - A stranger in the street: strangers
      - Someone the child knows
      - Only men: strangers
      - Only people in poor families: nice-family
    explanation: Most abuse is by someone in the child's life.
    hints:
      - Abuse needs access.
      - It often uses trust.
      - Think who has both.
  - id: q4
    type: tap
    difficulty: 2
    prompt: Which two sentences suggest neglect?
    text: '[Lily has had untreated toothache for two months.] She has mud on her knees after playing outside in the garden. She came without her hat on one cold morning last week. [Most days she has had no food since yesterday''s lunch.]'
    explanation: Neglect is a pattern of unmet needs. Mud and one forgotten hat are ordinary.
    hints:
      - Look for a pattern.
      - Think of basic needs.
      - One is medical, and one is food.
  - id: q5
    type: sort
    difficulty: 2
    prompt: Sort these bruises.
    groups:
      Common in play:
        - A footballer's shin
        - A toddler's forehead
        - A runner's knee
      A concern:
        - Behind a child's ear
        - On both sides of the neck
        - On a newborn's arm
    explanation: Play bruises bony places. Soft places and young babies are a concern.
    hints:
      - What hits the ground in a fall?
      - Can the child move about?
      - Three are a concern.
  - id: q6
    type: chooseOne
    difficulty: 3
    prompt: An autistic boy who does not speak has started to hide when his uncle comes. What do you do?
    options:
      - Accept it as part of his autism: just-disability
      - Wait to see a mark: no-marks
      - Report the change today
      - Ask the uncle why: That could warn him and put the boy at risk.
    explanation: Behaviour is how he tells you. New fear of one person is a sign.
    hints:
      - Is this usual for him?
      - How else could he tell you?
      - Treat it as you would for any child.
  - id: q7
    type: chooseSeveral
    difficulty: 1
    prompt: Which make an injury more worrying?
    options:
      - It has the shape of a hand
      - The story keeps changing
      - You saw the child trip and graze a knee: You saw an ordinary accident.
      - The child is too young to have done it
    explanation: Look at the mark, the story and what the child can do.
    hints:
      - Does the story fit?
      - Does the shape suggest a cause?
      - Three are worrying.
  - id: q8
    type: chooseOne
    difficulty: 2
    prompt: A mother says that she is low and not coping. Her son seems well for now. What is best?
    options:
      - Say nothing until he is harmed: Early help can prevent harm.
      - Call 999: Nobody is in danger now.
      - Warn her that she may lose him: That is untrue, and may stop her asking for help.
      - Tell the lead, so help is offered
    explanation: Early help supports a family before things get worse.
    hints:
      - She has asked for support.
      - It is not an emergency.
      - Safeguarding includes prevention.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the four kinds of child abuse.
    text: They are physical abuse, [emotional or psychological] abuse, sexual abuse and [neglect].
    explanation: These are the four main kinds.
    hints:
      - One harms feelings.
      - One is a lack of care.
      - They start with e and n.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Sort these examples.
    groups:
      Emotional abuse: [Mocking a child every day, Threatening to send a child away]
      Neglect:
        - Never getting a child's medicine
        - Leaving a young child alone at night
      Physical abuse: [Burning a child, Giving medicine to make a child ill]
    explanation: Ask whether it harms feelings, fails to care or hurts the body.
    hints:
      - Two use words.
      - Two leave something undone.
      - Causing illness is physical.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Which sentence is the greatest concern?
    text: "[Cal, aged 10 weeks, has a bruised ear.] Ava, aged 4, has a bruised shin from football. Ben, aged 2, cried when his dad left for work. Dia, aged 7, has a grazed elbow."
    explanation: A baby of that age cannot bruise himself in play.
    hints:
      - Look at the ages.
      - Look at the places.
      - Who cannot move about?
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Which changes could be signs of abuse?
    options:
      - A dry child starts wetting again
      - A child dreads going home
      - A child has a new best friend: That is ordinary.
      - A chatty child becomes silent
    explanation: These may have other causes, but each should be passed on.
    hints:
      - Look for distress.
      - Going backwards counts.
      - Three are signs.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A girl has finger-shaped bruises. A colleague says, “Her parents are doctors, and lovely.” What do you do?
    options:
      - Report the bruises
      - Trust your colleague's view: nice-family
      - Look under her clothes for more: Never undress a child to look for marks.
      - Wait a week: She could be hurt again.
    explanation: A parent's job or manner tells you nothing about the marks.
    hints:
      - What have you seen?
      - Does their job explain it?
      - Judge the sign.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: Can sexual abuse happen with no touching?
    options:
      - No, there must always be contact: Making or showing sexual images is abuse.
      - Yes, such as through images
      - Only if a stranger does it: strangers
      - Only to teenagers: It can happen at any age.
    explanation: It includes online abuse, and making a child watch sexual acts.
    hints:
      - Think about phones.
      - Recall the meaning.
      - It can happen online.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each sign to the abuse that it most suggests.
    pairs:
      - Small, round burns: Physical
      - Often says “Nobody wants me”: Emotional
      - Acts out adult sexual behaviour: Sexual
      - Always hungry and unwashed: Neglect
    explanation: Each sign is a reason to report.
    hints:
      - One is an injury.
      - One is about self-worth.
      - One is about daily care.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: Which bruises must you report as a concern?
    options:
      - One with three different explanations
      - On the inner thigh
      - On the knee, after a fall that you saw: Record that as an accident.
      - On a baby who cannot roll
    explanation: Place, age and story all matter.
    hints:
      - Think of soft places.
      - Think about the story.
      - Only one is explained.
  - id: s3
    type: sort
    difficulty: 2
    prompt: True or false?
    groups:
      'True':
        - Women can abuse children
        - Children can abuse other children
        - Hearing domestic abuse harms a child
      'False': [Most abusers are strangers, Abuse always leaves a mark, Disabled children are safer]
    explanation: Anyone can abuse, and much abuse leaves no mark.
    hints:
      - Be careful with “always”.
      - Who has access to a child?
      - Three are true.
  - id: s4
    type: tap
    difficulty: 3
    prompt: Which two sentences should you pass to the safeguarding lead?
    text: Theo, aged 8, dislikes peas. He grazed his knee in a football match at lunchtime. He argued with a friend about whose turn it was. [He flinches when an adult lifts a hand.] [He has begun to beg not to go home on Fridays.]
    explanation: Flinching and a new fear of home are signs of harm.
    hints:
      - Leave out ordinary childhood.
      - Look for fear.
      - One is a change.
  - id: s5
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Failing again and again to meet basic needs is [neglect]. Support before problems grow is called [early|legal|final] help.
    explanation: Early help can stop neglect from developing.
    hints:
      - It is one of the four kinds.
      - It is care not given.
      - The help comes soon.
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: Why are disabled children at greater risk?
    options:
      - Their distress may be misunderstood
      - Some find it harder to tell
      - They often invent stories: Take every child seriously.
      - They feel less pain and fear: They are harmed just as much.
      - Signs get blamed on the disability
    explanation: The risk comes from barriers to telling, and from adults' assumptions.
    hints:
      - Think about communication.
      - Think about what adults assume.
      - The fault is never the child's.

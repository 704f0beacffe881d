label: Uphold dignity and equality
summary: Protect privacy during care, recognise discrimination and adjust support so that everyone is included.
related: [person-centred, communication, safeguarding]
builds: [person-centred, personal-care, treat-fairly]
glossary:
  - word: Dignity
    meaning: Being treated as an adult who has worth.
  - word: Protected characteristic
    meaning: One of nine things, such as race or age, for which the law forbids unfair treatment.
  - word: Reasonable adjustment
    meaning: A change that removes a barrier for a disabled person.
  - word: Bias
    meaning: A leaning for or against a group, which you may not notice.
misconceptions:
  - id: same-fair
    name: Treating everyone the same is fair
    repair: One rule for all can leave some people out. Ask what each person needs.
  - id: not-notice
    name: It does not matter if they do not notice
    repair: Privacy and dignity stay the same when a person cannot speak or does not seem to notice.
lessons:
  - id: privacy
    title: Privacy and dignity in daily care
    askedAs: knock, personal care, cover up, pet names, call them love or dear, toilet
    blocks:
      - type: explanation
        heading: You work in someone's home
        text: |-
          **Privacy** is control over who sees your body, space and information. **Dignity** is being treated as an adult who has worth.

          - Knock and wait for an answer, unless it is an emergency.
          - Ask before touching belongings or post.
          - Use the name that the person chooses.
          - Speak to the person, not across them to a colleague.
          - Ask about the toilet quietly, and respond promptly.
          - During personal care, close doors and curtains. Uncover only the part being washed.

          Adults also have a right to private time and relationships. These rights stay the same when a person cannot speak or does not seem to notice.
        plain:
          - Privacy is control over who sees your body, space and information.
          - Dignity is being treated as an adult who has worth.
          - Knock and wait, except in an emergency. Ask before touching belongings or post.
          - Use the person's chosen name. Speak to them directly.
          - Ask about the toilet quietly. Respond promptly.
          - Close doors and curtains. Uncover only the part being washed.
          - Adults may have private time and relationships. People who cannot speak or notice have the same rights.
        anotherWay: Picture two strangers entering your bedroom without knocking. They pull back your covers and discuss their weekend. They are gentle, and you end up clean. You would still feel like an object. Dignity is about how the task is done.
      - type: diagram
        diagram:
          kind: steps
          title: Before personal care
          steps:
            - label: Knock and wait
            - label: Greet and ask
              detail: Use their chosen name. Get their agreement.
            - label: Make it private
              detail: Close the door and curtains.
            - label: Keep them covered
              detail: Uncover one part at a time.
        caption: Each step leaves the person in control.
      - type: example
        heading: A knock during a wash
        situation: In a Norwich care home, Tariq is helping Mr Ellis to wash. A colleague knocks and asks to fetch a chair.
        steps:
          - Tariq calls, “Please wait.”
          - He checks that Mr Ellis is covered with a towel.
          - He asks Mr Ellis, who wants nobody else in the room.
          - Tariq asks his colleague to return in ten minutes.
        result: Mr Ellis decides who enters his room.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - The person controls their body, room and belongings.
          - Use their chosen name and speak to them directly.
          - Rights do not depend on the person noticing.
  - id: equality
    title: Fair does not always mean the same
    askedAs: treat everyone the same, religion, culture
    blocks:
      - type: explanation
        heading: Equal chances, different support
        text: |-
          The **Equality Act 2010** covers England, Scotland and Wales. Northern Ireland has its own laws. The Act names nine **protected characteristics**: age, disability, gender reassignment, marriage and civil partnership, pregnancy and maternity, race, religion or belief, sex, and sexual orientation.

          **Direct discrimination** is treating someone worse because of one of these. **Indirect discrimination** is one rule for everyone that disadvantages a protected group without good reason. **Harassment** is unwanted behaviour, linked to a characteristic, that humiliates someone. Harm does not have to be intended.

          Services must make **reasonable adjustments** to remove barriers for disabled people. Ask about needs and never assume. Challenge discrimination calmly, then report it.
        plain:
          - The Equality Act 2010 covers England, Scotland and Wales. Northern Ireland has its own laws.
          - It protects age, disability, gender reassignment, marriage and civil partnership, and pregnancy and maternity.
          - It also protects race, religion or belief, sex and sexual orientation.
          - Direct discrimination is worse treatment because of one of these.
          - Indirect discrimination is one rule for all that is worse for a protected group, without good reason.
          - Harassment is unwanted, humiliating behaviour linked to a characteristic. Harm may be unintended.
          - Services must make reasonable adjustments for disabled people. Ask about needs. Challenge and report discrimination.
        anotherWay: Give everyone size seven shoes and you have treated them all the same. Most of them still cannot walk comfortably. Equality means that everyone gets shoes that fit. To know the size, you have to ask.
      - type: diagram
        diagram:
          kind: comparison
          title: Planning a day trip
          columns:
            - heading: Direct
              tone: danger
              points: [No disabled people may come]
            - heading: Indirect
              tone: caution
              points: [Everyone must climb the coach steps]
            - heading: Adjusted
              tone: good
              points: [The coach has a lift]
        caption: The indirect rule names no group, but it still leaves some disabled people out.
      - type: example
        heading: Lunch at one
        situation: A Bradford day centre serves lunch only at one o'clock. Mr Hussain goes to Friday prayers then, so he misses his meal.
        steps:
          - Erin sees that one rule for everyone is worse for some Muslim members.
          - She asks Mr Hussain what would suit him.
          - She tells her manager, who finds no good reason for the fixed time.
        result: The centre offers a later lunch. Mr Hussain can pray and eat.
      - type: task
        heading: Find a barrier
        instruction: Think of a shop or surgery that you use. Name one rule or feature that is the same for everyone but harder for one group. Suggest a change.
        lookFor:
          - You name the barrier and who it affects.
          - Your change alters the service, not the person.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - One rule for everyone can still discriminate.
          - Ask each person. Do not assume from their group.
          - Challenge discrimination calmly, then report it.
  - id: human-rights
    title: Human rights and inclusion
    askedAs: rights, left out, racist
    blocks:
      - type: explanation
        heading: Rights do not stop at the door
        text: |-
          People keep their **human rights** when they need care. The **Human Rights Act 1998** protects them.

          They include the rights to **life**, to **liberty**, and to **private and family life**. They also include freedom of **belief**, and freedom from **degrading treatment**.

          Five values help you to respect them: **fairness, respect, equality, dignity and autonomy**. Autonomy means making your own choices.

          **Diversity** means that people differ. **Equality** means having the same chances. **Inclusion** means being able to take part.

          Everyone has **biases**: quick assumptions about a group. Notice yours, and ask the person instead.

          Ask how their **culture** affects food, washing, hair, dress and prayer. Two people of one faith may want different things.
        plain:
          - People keep their human rights when they need care. The Human Rights Act 1998 protects them.
          - They include the rights to life, to liberty, and to private and family life. They also include freedom of belief, and freedom from degrading treatment.
          - 'Five values help you to respect them: fairness, respect, equality, dignity and autonomy. Autonomy means making your own choices.'
          - Diversity means that people differ. Equality means having the same chances. Inclusion means being able to take part.
          - 'Everyone has biases: quick assumptions about a group. Notice yours, and ask the person instead.'
          - Ask how their culture affects food, washing, hair, dress and prayer. Two people of one faith may want different things.
        anotherWay: Imagine that you moved into a care home tomorrow. You would still expect to see your partner, go outside, follow your beliefs and be clean. Those ordinary expectations are human rights.
      - type: diagram
        diagram:
          kind: table
          title: Rights in daily care
          rows:
            - Right | At risk when
            - No degrading treatment | Left in wet sheets
            - Liberty | Locked in without authority
            - Private and family life | Visits are stopped
            - Belief | Prayer is prevented
        caption: If you see one of these, challenge it and report it.
      - type: example
        heading: His friend Peter
        situation: Mr Ward moves in. A form asks for his wife's name. Staff call Peter, who visits daily, his friend.
        steps:
          - Asha notices that everyone has assumed.
          - In private, she asks, “Who is important to you?”
          - He says that Peter has been his partner for 40 years.
          - She asks what he would like recorded, and who may know.
        result: Peter is now included in reviews, and they have private time together.
      - type: question
        questionIds: [q10, q11, q12, q13]
      - type: recap
        points:
          - People keep their human rights in care.
          - Notice your assumptions, and ask.
          - Inclusion means being able to take part.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: What should you call a person you support?
    options:
      - text: Their first name, to be friendly
        feedback: Some people find this too familiar.
      - text: Their title and surname, to be polite
        feedback: Some people find this too formal.
      - text: A warm word, such as “dear”
        feedback: A pet name can make an adult feel like a child.
      - text: The name that they ask you to use
        right: true
    explanation: The person chooses their name. No single style suits everyone.
    hints:
      - People differ in what feels respectful.
      - Think about who should decide.
      - You find out by asking.
  - id: q2
    type: order
    difficulty: 1
    prompt: You arrive to help a resident wash in her room. Put these actions in order.
    items:
      - Knock on her door
      - Wait for her answer
      - Go in and ask if she is ready to wash
      - Once she agrees, close the curtains
      - Uncover only the part being washed
    explanation: You need permission to enter, then agreement to the care. Make the room private before uncovering her.
    hints:
      - Start outside the room.
      - Get permission before each new stage.
      - The room must be private before any skin is uncovered.
  - id: q3
    type: chooseSeveral
    difficulty: 2
    prompt: Each of these workers means well. Which actions fail to respect privacy? Choose all that apply.
    options:
      - text: Opening a resident's post to save her the effort
        right: true
      - text: Leaving a couple alone when they ask
        feedback: Adults have a right to private time.
      - text: Tidying a resident's drawers as a surprise
        right: true
      - text: Asking quietly if someone needs the toilet
        feedback: Asking quietly protects privacy.
    explanation: Post and belongings are under the person's control. Ask first, even when you want to help.
    hints:
      - Privacy is about control.
      - Look for actions done without asking.
      - Two actions involve the person's own things.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Mrs Gray no longer speaks and does not seem aware of others. Two workers are washing her. What should they do while they work?
    options:
      - text: Chat to each other to keep the mood cheerful
        feedback: Talking across her treats her as if she were absent.
      - text: Tell her what they are about to do
        right: true
      - text: Uncover her fully so that it ends sooner
        feedback: She keeps her right to be covered.
      - text: Stay silent so that she is not disturbed
        feedback: She would be touched with no warning.
    explanation: Her rights are the same as anyone's. Speak to her and keep her covered.
    hints:
      - Do rights depend on awareness?
      - Ask what they would do for a person who could answer.
      - She should be spoken to directly.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: Which of these is a protected characteristic in the Equality Act 2010?
    options:
      - text: Level of income
        feedback: Income is not one of the nine.
      - text: Type of education
        feedback: Education is not one of the nine.
      - text: Religion or belief
        right: true
      - text: Job or former trade
        feedback: Occupation is not one of the nine.
    explanation: Religion or belief is one of the nine protected characteristics. Having no religion is protected too.
    hints:
      - The Act names nine.
      - Recall the example at the day centre.
      - Think about why Mr Hussain missed lunch.
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each event to the term that describes it best.
    pairs:
      - left: A home refuses a man because he is gay
        right: Direct discrimination
      - left: A rule bans head coverings for everyone, for no reason
        right: Indirect discrimination
      - left: Staff keep making jokes about a woman's race
        right: Harassment
      - left: A partially sighted man gets a large-print menu
        right: Reasonable adjustment
    explanation: Direct discrimination targets a characteristic. Indirect discrimination comes from a general rule. Harassment humiliates. An adjustment removes a barrier.
    hints:
      - One event is good practice.
      - Look for a refusal, a general rule and humiliating behaviour.
      - A rule for everyone is the indirect kind.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A new resident's record says that she is Jewish. It says nothing about food. What should you do about her meals?
    options:
      - text: Ask her which foods she does and does not eat
        right: true
      - text: Order kosher meals to make her welcome
        feedback: This assumes how she follows her religion.
      - text: Serve the usual menu to treat her equally
        feedback: The same treatment may not meet her needs.
      - text: Copy another Jewish resident's menu
        feedback: People of one faith make different choices.
    explanation: A characteristic does not tell you what one person wants. Ask her.
    hints:
      - People of one faith are not all alike.
      - Check each option for an assumption.
      - Only one option gets the facts from her.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A service takes bookings only by voice call. A Deaf man cannot book. The manager says that the rule is fair because it applies to everyone. Is the manager right?
    options:
      - text: Yes, because nobody meant to exclude him
        feedback: Discrimination does not have to be intended.
      - text: Yes, because a relative could phone for him
        feedback: The service must remove the barrier itself.
      - text: No, because phone booking must be stopped
        feedback: Phone booking can stay, with another way beside it.
      - text: No, because he needs an adjustment
        right: true
    explanation: One rule can disadvantage a protected group. Booking by text or email would be a reasonable adjustment.
    hints:
      - The same is not always fair.
      - Look at the effect of the rule, then at what the service must do.
      - Think of a reasonable adjustment.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: A colleague copies the speech of a disabled resident, who looks ashamed. The colleague says that it is only a joke. What should you do?
    options:
      - text: Comfort the resident and leave it there
        feedback: Comfort alone does not stop it happening again.
      - text: Tell the colleague to stop, then report it
        right: true
      - text: Wait to see if the resident complains
        feedback: You must act on what you saw.
      - text: Accept that no harm was intended
        feedback: Harassment can happen without intent.
    explanation: Humiliating behaviour linked to disability is harassment, whatever was meant. Challenge it and report it.
    hints:
      - Look at the effect on the resident.
      - Name the behaviour, then recall your two duties.
      - Something must be said now, and someone must be told.
  - id: q10
    type: match
    difficulty: 1
    prompt: Match each word to its meaning.
    pairs:
      - Diversity: People differ
      - Equality: People have the same chances
      - Inclusion: People can take part
      - Autonomy: People make their own choices
    explanation: These ideas guide fair care.
    hints:
      - One is about difference.
      - One is about choice.
      - One is about joining in.
  - id: q11
    type: match
    difficulty: 2
    prompt: Match each event to the right at risk.
    pairs:
      - A man is left in soiled clothes: Freedom from degrading treatment
      - A woman's letters are opened: Private life
      - A man is stopped from praying: Freedom of belief
    explanation: Human rights apply to everyday care.
    hints:
      - One is about faith.
      - One is about post.
      - One is humiliating.
  - id: q12
    type: chooseOne
    difficulty: 2
    prompt: A new resident is Hindu. How do you plan her meals?
    options:
      - Order vegetarian meals for her: That is an assumption.
      - Ask her what she eats
      - Serve the same as everyone else: same-fair
      - Copy another resident: People of one faith differ.
    explanation: Only she can tell you what she wants.
    hints:
      - Do you know her wishes?
      - People differ.
      - Do not assume.
  - id: q13
    type: tap
    difficulty: 3
    prompt: Which sentence shows bias?
    text: Kay brings a tablet computer to the lounge. [She skips Bill, because people of 90 cannot learn that.] She enlarges the text for Sue. She asks Raj what he wants to watch.
    explanation: She assumed something from his age.
    hints:
      - Look for an assumption.
      - It is about a group.
      - Who was not asked?
  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Does each protect dignity?
    groups:
      Protects it: [Knocking and waiting, Using her chosen name, Covering her with a towel]
      Harms it: [Asking loudly about the toilet, Talking across her]
    explanation: Treat the person as an adult who is in control.
    hints:
      - Imagine it was you.
      - Think who can hear.
      - Three protect it.
  - id: z2
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Which are protected characteristics?
    options:
      - Job title: It is not one of the nine.
      - Income: It is not one of the nine.
      - Religion or belief
      - Age
      - Sexual orientation
    explanation: The Equality Act names nine.
    hints:
      - Recall the list.
      - Money is not on it.
      - Three are here.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A colleague leaves the door open during a wash. She says, “He has no idea.” What is true?
    options:
      - It matters only if his family can see it: not-notice
      - It is fine if it is quick: not-notice
      - He has the same right to privacy
      - It is her choice: It is his right.
    explanation: Rights do not depend on noticing.
    hints:
      - Does dementia remove rights?
      - Imagine it was you.
      - Close the door.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A home serves meals only at fixed times. A resident who is fasting for his faith misses them all. What is this likely to be?
    options:
      - Fair, as the rule is for everyone: same-fair
      - Harassment: Nobody is humiliating him.
      - A reasonable adjustment: Nothing has been adjusted.
      - Indirect discrimination
    explanation: One rule disadvantages a protected group, with no good reason.
    hints:
      - Does the rule name a group?
      - Does it harm one?
      - It does so indirectly.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Dee knocks and waits. She closes the curtains. She asks which shirt he wants. [She opens the resident's letter to save him time.]
    explanation: Ask before touching someone's post.
    hints:
      - Think about belongings.
      - Did she ask?
      - Privacy includes information.
  - id: z6
    pool: quiz
    type: gaps
    difficulty: 2
    prompt: Complete the advice.
    text: If you see discrimination, [challenge|ignore|copy] it calmly. Then [report|forget|post] it.
    explanation: Speak up, and pass it on.
    hints:
      - Silence allows it.
      - Stay calm.
      - Your manager should know.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What is a reasonable adjustment?
    options:
      - text: A change that removes a barrier for a disabled person
        right: true
      - text: A rule that gives every person exactly the same service
        feedback: The same service can leave barriers in place.
      - text: A favour that staff may offer when they have time
        feedback: It is a legal duty.
      - text: An effort that a disabled person makes to fit in
        feedback: It is the service that must change.
    explanation: Services have a legal duty to make reasonable changes so that disabled people can use them.
    hints:
      - Think about who has to adjust.
      - Recall the coach with a lift.
      - Something that was in the way is taken away.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: In a busy lounge, you notice that Mr Boyd's trousers are wet. Which response protects his dignity?
    options:
      - text: Call across the room for a colleague to help
        feedback: Everyone would hear.
      - text: Say nothing until the lounge is empty
        feedback: He needs help promptly.
      - text: Quietly offer to go with him to his room
        right: true
      - text: Tell the others kindly that accidents happen
        feedback: This draws attention to him.
    explanation: Help with continence should be both private and prompt.
    hints:
      - Two things matter here.
      - Check each option for privacy and for delay.
      - Act now, so that only he hears.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A home lets residents' partners stay for supper. It refuses Joan's partner because they are both women. What is this?
    options:
      - text: Indirect discrimination
        feedback: This is not one rule for everyone. It is applied only to Joan.
      - text: Direct discrimination
        right: true
      - text: A reasonable adjustment
        feedback: An adjustment removes a barrier.
      - text: A lawful house rule
        feedback: Sexual orientation is a protected characteristic.
    explanation: Joan is treated worse because of her sexual orientation.
    hints:
      - Compare Joan with the other residents.
      - Ask whether the same rule is applied to all.
      - She is treated differently because of a protected characteristic.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Kim always knocks as she walks into a bedroom, smiling and using the resident's chosen name. What is wrong with her habit?
    options:
      - text: She should use surnames in bedrooms
        feedback: The chosen name is the right name.
      - text: She might wake people by knocking
        feedback: Knocking is right. The problem is what follows.
      - text: She needs a colleague with her to enter
        feedback: She needs the resident's permission, not a colleague.
      - text: She gives people no chance to say no
        right: true
    explanation: Privacy is control. A knock gives control only when you wait for the answer.
    hints:
      - Look at the timing.
      - Ask who decides whether Kim enters.
      - The rule is knock and wait.
  - id: s5
    type: sort
    difficulty: 3
    prompt: Sort these events.
    groups:
      Direct discrimination:
        - Refusing a man a room because he is gay
        - Barring a woman from trips because of her race
      Reasonable adjustment: [A large-print menu, A ramp to the garden]
      Harassment:
        - Daily jokes about a man's religion
    explanation: Worse treatment and humiliation are unlawful. Adjustments remove barriers.
    hints:
      - Two are helpful.
      - One humiliates.
      - Two refuse something.
  - id: s6
    type: chooseSeveral
    difficulty: 1
    prompt: What protects privacy during a wash?
    options:
      - Closing the curtains
      - Walking in as you knock: Wait for an answer.
      - Uncovering one part at a time
      - Closing the door
      - Chatting to a colleague across the person: Speak to the person.
    explanation: Keep the person covered and unseen by others.
    hints:
      - Who could see?
      - Think about towels.
      - Three are right.
  - id: s7
    type: tap
    difficulty: 2
    prompt: Which two sentences show poor practice?
    text: '[Sam calls every resident “sweetie”.] He asks quietly whether a resident would like to use the toilet. [He assumes that a widow will not want a new relationship.] He knocks and waits before he enters a room.'
    explanation: Use chosen names, and never assume.
    hints:
      - Think about names.
      - Look for an assumption.
      - Two are respectful.
  - id: s8
    type: gaps
    difficulty: 2
    prompt: Complete the two laws.
    text: The [Equality|Care|Data Protection] Act names [nine|five|twelve] protected characteristics. The [Human Rights|Food Safety|Health and Safety] Act protects private and family life.
    explanation: Both laws apply to care.
    hints:
      - One is about fairness.
      - The number is under ten.
      - One is about rights.

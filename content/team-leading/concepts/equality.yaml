label: Apply equality law
summary: Recognise discrimination and harassment, and make reasonable adjustments for disabled workers.
related:
  - conflict
  - self-awareness
  - delegation
builds: [treat-fairly, employment-law]
glossary:
  - word: Protected characteristic
    meaning: One of nine things about a person, such as age or race, that the Equality Act covers.
  - word: Direct discrimination
    meaning: Worse treatment because of a protected characteristic.
  - word: Indirect discrimination
    meaning: A rule for everyone that is harder for a protected group, and cannot be justified.
  - word: Victimisation
    meaning: Bad treatment for making or supporting a discrimination complaint.
  - word: Reasonable adjustment
    meaning: A change that removes a barrier for a disabled person.
  - word: Impairment
    meaning: A condition that affects how the body or mind works.
misconceptions:
  - id: same-rule
    name: A rule is fair if it applies to everyone
    repair: One rule can be much harder for a protected group. It then needs a real reason, with no fairer way to meet it.
  - id: needs-diagnosis
    name: Adjustments need a diagnosis
    repair: The law looks at the effect of a condition. A person does not need a diagnosis to be disabled.
  - id: only-minorities
    name: The law protects only some people
    repair: Everyone has an age, a race and a sex. The law protects everyone, from the job advert onwards.
lessons:
  - id: characteristics
    title: Who the law protects
    askedAs: nine or 9 protected characteristics, list
    blocks:
      - type: explanation
        heading: Nine protected characteristics
        text: |-
          The **Equality Act 2010** makes it unlawful to treat someone worse because of a **protected characteristic**. There are nine. Everyone has several, so the law protects everyone.

          - Three are **age**, **disability** and **race**. Race includes colour, nationality and ethnic origin.
          - Three are **sex**, **sexual orientation** and **gender reassignment**. The last protects trans people, with or without medical treatment.
          - Three are **religion or belief** (including having none), **marriage and civil partnership**, and **pregnancy and maternity**.

          The law covers job applicants, apprentices, agency workers and staff from their first day.

          You are usually protected if someone only **thinks** that you have a characteristic. The same is true if you are treated worse because of **someone close to you**, such as a disabled child.
        plain:
          - A protected characteristic is a fact about a person, such as their age. The Equality Act 2010 says that you must not treat someone worse because of one.
          - There are nine. The first three are age, disability and race. Race includes colour, nationality and ethnic origin.
          - The next three are sex, sexual orientation and gender reassignment. Trans people are protected with or without medical treatment.
          - The last three are religion or belief, marriage and civil partnership, and pregnancy and maternity. Having no religion is protected too.
          - The law protects everyone. It covers people who apply for a job. It covers staff, apprentices and agency workers from their first day.
          - You are usually protected if someone wrongly thinks that you have a characteristic.
          - You are also usually protected if the reason is someone close to you, such as your disabled child.
        anotherWay: Try changing one fact. Would this person have got the job if they were younger, or white, or not pregnant, and everything else was the same? If so, that fact was the reason. The law lists nine facts that should not be the reason.
      - type: diagram
        diagram:
          kind: comparison
          title: The nine, in three threes
          columns:
            - heading: First three
              tone: cool
              points: [Age, Disability, Race]
            - heading: Second three
              tone: good
              points: [Sex, Sexual orientation, Gender reassignment]
            - heading: Third three
              tone: caution
              points: [Religion or belief, Marriage and civil partnership, Pregnancy and maternity]
        caption: Learn one group at a time. None matters more than another.
      - type: example
        heading: A carer's interview
        situation: Dawn is the best applicant for a job in Derby. She mentions her disabled son. The manager has hired other parents, but rejects her because of his disability.
        steps:
          - Dawn is only an applicant, but applicants are covered.
          - She is not disabled herself.
          - Disability was still the reason for the decision.
        result: This is unlawful. It is called discrimination by association.
      - type: question
        questionIds: [q11, q12, q13, q14]
      - type: recap
        points:
          - Nine characteristics are protected, and everyone has some.
          - Protection begins with the job advert.
          - A wrong guess about you, or a link to someone else, can count.
  - id: discrimination
    title: Recognise discrimination
    askedAs: direct or indirect, types
    blocks:
      - type: explanation
        heading: What the law forbids
        text: |-
          The **Equality Act 2010** covers England, Scotland and Wales. Northern Ireland has separate laws, which also cover political opinion. The Act protects nine characteristics: age, disability, gender reassignment, marriage and civil partnership, pregnancy and maternity, race, religion or belief, sex, and sexual orientation.

          - **Direct discrimination:** worse treatment because of a characteristic.
          - **Indirect discrimination:** a rule for everyone that disadvantages a protected group and cannot be justified.
          - **Harassment:** unwanted conduct, sexual or linked to a characteristic, that humiliates or intimidates, even unintentionally.
          - **Victimisation:** bad treatment for making or supporting a discrimination complaint.

          Protection starts at recruitment. Employers must also take all reasonable steps to prevent sexual harassment.
        plain:
          - The Equality Act 2010 covers England, Scotland and Wales. Northern Ireland's own laws also cover political opinion.
          - It protects age, disability, gender reassignment, marriage and civil partnership, pregnancy and maternity, race, religion or belief, sex, and sexual orientation.
          - Direct discrimination is worse treatment because of one of these.
          - Indirect discrimination is a rule for everyone that harms a protected group and cannot be justified.
          - Harassment is unwanted conduct that humiliates or intimidates. It is sexual or linked to a characteristic. It need not be deliberate.
          - Victimisation is bad treatment for making or supporting a discrimination complaint.
          - Protection starts at recruitment. Employers must take all reasonable steps to prevent sexual harassment.
        anotherWay: Listen for the reason. "Not you, because of who you are" is direct. "The same rule for all" can be indirect, if the rule is not needed. "It was only a joke" may be harassment. "Not you, because you complained" is victimisation.
      - type: diagram
        diagram:
          kind: steps
          title: Test a rule before you set it
          steps:
            - label: Who finds it harder?
              detail: Look for a protected group
            - label: What is it for?
              detail: Name a real business need
            - label: Is there a fairer way?
              detail: If so, use that way
            - label: Record your reasons
              detail: Ask HR if you are unsure
        caption: A rule is justified only if it is a proportionate way to meet a real need.
      - type: example
        heading: The same rule for everyone
        situation: Dan leads a Leeds call centre team. He plans to make everyone attend a weekly meeting at 7.30 am.
        steps:
          - More women than men do morning childcare, so the rule may disadvantage women.
          - His aim, to share updates, is a real need.
          - A meeting at 10 am would meet that need just as well, so the early time is hard to justify.
        result: Dan chooses 10 am and avoids a risk of indirect discrimination.
      - type: question
        questionIds:
          - q1
          - q2
          - q3
          - q4
      - type: recap
        points:
          - Nine characteristics are protected, from recruitment onwards. Race includes colour, nationality and ethnic origin.
          - The same rule for everyone can still discriminate.
          - Harassment does not have to be deliberate.
  - id: adjustments
    title: Make reasonable adjustments
    askedAs: disabled, what is reasonable, cost
    blocks:
      - type: explanation
        heading: Remove the barrier
        text: |-
          In the Equality Act, a **disability** is a physical or mental impairment with a substantial, long-term effect on daily activities. Long-term means that it has lasted, or is likely to last, at least 12 months. This can include dyslexia, autism, ADHD or depression, even without a diagnosis. Cancer, HIV and multiple sclerosis always count.

          An employer who knows, or should reasonably know, must make **reasonable adjustments** to remove a substantial disadvantage. What is reasonable depends on effect, cost, practicality and the employer's size. The worker must not be charged.

          Treating a disabled person more favourably is lawful. Ask what would help, and agree who may be told.
        plain:
          - A disability is a physical or mental impairment with a substantial, long-term effect on daily activities.
          - Long-term means it has lasted, or is likely to last, at least 12 months.
          - Dyslexia, autism, ADHD and depression can count. No diagnosis is required. Cancer, HIV and multiple sclerosis always count.
          - An employer who knows, or should know, must make reasonable adjustments to remove a substantial disadvantage.
          - Effect, cost, practicality and the employer's size decide what is reasonable. The worker does not pay.
          - It is lawful to treat a disabled person more favourably.
          - Ask what would help. Agree who may be told.
        anotherWay: A staircase treats everyone the same, yet it keeps some people out. A ramp gives them the same chance to get in. Noise, small print and fast spoken instructions can be barriers just like stairs. An adjustment does the job of the ramp.
      - type: diagram
        diagram:
          kind: steps
          title: Agreeing an adjustment
          cycle: true
          steps:
            - label: Ask
              detail: What makes the work harder?
            - label: Agree
              detail: The change, and who is told
            - label: Try
              detail: Start soon and record it
            - label: Review
              detail: Has the barrier gone?
        caption: People with the same condition can need different things, so begin by asking.
      - type: example
        heading: Orders that get lost
        situation: Kofi works in a Bristol parts store. He tells Ellen that his ADHD makes long spoken orders hard to remember.
        steps:
          - Ellen asks in private what would help. Kofi suggests written lists.
          - They agree to tell the team about the lists, but not the reason.
          - She records the change and reviews it after a month.
        result: Kofi meets the same accuracy standard as everyone else.
      - type: task
        heading: Find a barrier
        instruction: Think of a place where you have worked or studied. Name one thing that could disadvantage a disabled person. Write a change, and the question that you would ask first.
        lookFor:
          - The barrier is in the place or the process.
          - Your change reduces that barrier.
          - Your question asks what would help.
      - type: question
        questionIds:
          - q5
          - q6
          - q7
          - q8
          - q9
      - type: recap
        points:
          - Fair treatment sometimes means different treatment.
          - The effect of a condition matters more than a diagnosis.
          - Ask, agree, try and review.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: Which of these are protected characteristics under the Equality Act 2010? Choose all that apply.
    options:
      - text: Religion or belief
        right: true
      - text: Age
        right: true
      - text: Level of education
        feedback: This is not one of the nine characteristics.
      - text: Pregnancy and maternity
        right: true
      - text: Job grade
        feedback: This describes a role. It is not one of the nine.
    explanation: Age, religion or belief, and pregnancy and maternity are three of the nine.
    hints:
      - Not every difference is protected.
      - Recall the list of nine.
      - Qualifications and rank are not on it.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each case to its legal name.
    pairs:
      - left: Refused training for being 60
        right: Direct discrimination
      - left: A needless height rule excludes most women
        right: Indirect discrimination
      - left: Humiliated by jokes about religion
        right: Harassment
      - left: Shifts cut after reporting racism
        right: Victimisation
    explanation: 'Look at the reason: a characteristic, a general rule, unwanted conduct or a complaint.'
    hints:
      - Ask why each person suffers.
      - Find the rule for everyone, and the punishment for speaking.
      - A rule for everyone is indirect. Punishing a complaint is victimisation.
  - id: q3
    type: chooseOne
    difficulty: 1
    prompt: When does protection from discrimination at work begin?
    options:
      - text: When the job is being advertised
        right: true
      - text: When probation has been completed
        feedback: Probation makes no difference to this protection.
      - text: When two years have been worked
        feedback: No length of service is needed.
      - text: When the contract has been signed
        feedback: Applicants are protected before any contract exists.
    explanation: Protection starts at recruitment, so it covers adverts and interviews.
    hints:
      - Think about when unfair choices can first happen.
      - Ask whether any service is needed.
      - An interview can be discriminatory.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Owen was a witness in a colleague's sex discrimination complaint. Because of this, his leader drops him from a project that he wanted, "to keep things calm". What is this?
    options:
      - text: Direct discrimination
        feedback: The reason was his evidence, not a protected characteristic.
      - text: Indirect discrimination
        feedback: No general rule was applied. Owen alone was chosen.
      - text: Lawful management
        feedback: Wanting calm does not make it lawful to disadvantage a witness.
      - text: Victimisation
        right: true
    explanation: The law protects people who support a complaint as well as those who make one.
    hints:
      - Find the reason for the decision.
      - Was it who Owen is, or something that he did?
      - He lost something because he supported a complaint.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: In the legal meaning of disability, what does "long-term" usually mean?
    options:
      - text: Lasting, or likely to last, a year
        right: true
      - text: Present from birth or early childhood
        feedback: A disability can begin at any age.
      - text: Causing a month of sick leave
        feedback: A disabled person may have no sick leave at all.
      - text: Certain to be permanent
        feedback: The effect does not have to be permanent.
    explanation: The effect has lasted, or is likely to last, at least 12 months.
    hints:
      - It is about how long the effect continues.
      - The test can look forward as well as back.
      - The period is 12 months.
  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: Which factors help to decide whether an adjustment is reasonable? Choose all that apply.
    options:
      - text: Whether the worker will pay
        feedback: The worker must not be charged.
      - text: Whether everyone can have it
        feedback: An adjustment can lawfully be for one person only.
      - text: How well it would work
        right: true
      - text: How much it would cost
        right: true
      - text: How large the employer is
        right: true
    explanation: Effect, cost, practicality and the employer's size all count.
    hints:
      - Think about the change and the employer.
      - Remove anything that the law does not ask of an adjustment.
      - It need not be shared, and it is free to the worker.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Sara's disability means that she has extra breaks. A colleague says that this is unfair. What should their leader do?
    options:
      - text: Let the team decide together what is fair
        feedback: A legal duty does not depend on a team's agreement.
      - text: Stop the breaks so that all are treated alike
        feedback: Identical treatment would bring her disadvantage back.
      - text: Keep the breaks and explain her condition
        feedback: Her health details should be shared only as she has agreed.
      - text: Keep the breaks and keep her reason private
        right: true
    explanation: More favourable treatment of a disabled worker is lawful, and her health information is private.
    hints:
      - Two principles apply.
      - Think about the legal duty, then about who may be told.
      - The adjustment stays. Sara has not agreed to share anything.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Jo has struggled badly with noise for years, at home and at work. She is waiting for an autism assessment and asks for a quiet desk. One is free. What should her leader do?
    options:
      - text: Reassure her and wait for the diagnosis
        feedback: The duty depends on the effect. No diagnosis is required.
        misconception: needs-diagnosis
      - text: Move her to the desk now and set a review date
        right: true
      - text: Reduce her targets to ease the pressure
        feedback: This leaves the barrier, which is noise, in place.
      - text: Give her what another autistic worker has
        feedback: Needs differ, and Jo has said what would help.
    explanation: The effect is substantial and long-term, and the change is easy. There is no reason to wait.
    hints:
      - What does the legal test look at?
      - Find the barrier, then the change that removes it.
      - A diagnosis is not required.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: Imran has never used the word "disability". His leader knows that depression has badly affected his sleep and focus for two years. Does the employer need to consider adjustments?
    options:
      - text: No, because the condition is not physical
        feedback: Mental impairments are covered too.
      - text: Yes, because it should reasonably know
        right: true
      - text: No, because he has not asked in writing
        feedback: The duty does not depend on a request.
      - text: Yes, because every illness is a disability
        feedback: Only a substantial, long-term effect meets the usual test.
    explanation: The known facts point to a disability, so the employer should ask what would help.
    hints:
      - List what the leader already knows.
      - Compare those facts with the meaning of disability.
      - The duty depends on knowledge, not on a request.
  - id: q11
    type: sort
    difficulty: 1
    prompt: Which of these are protected characteristics?
    groups:
      Protected: [Age, Religion or belief, Sexual orientation]
      Not on the list: [Football team, Job title, Taste in music]
    explanation: Unfair treatment can be wrong for other reasons, but the Act names only nine.
    hints:
      - Recall the nine characteristics.
      - Go through the three groups of three.
      - Hobbies and jobs are not on the list.
  - id: q12
    type: match
    difficulty: 2
    prompt: Match each remark to the characteristic involved.
    pairs:
      - '"We do not hire Romanians."': Race
      - '"We want someone under 30."': Age
      - '"Atheists would not fit in."': Religion or belief
      - '"This is a job for a man."': Sex
    explanation: Race includes nationality. Belief includes having no religion.
    hints:
      - Recall the nine characteristics.
      - Match the clearest ones first.
      - Nationality is part of a wider characteristic.
  - id: q13
    type: chooseSeveral
    difficulty: 2
    prompt: Who is protected by the Equality Act? Choose all that apply.
    options:
      - Only staff with six months' service: only-minorities
      - A white man
      - An agency worker on her first day
      - Someone applying for a job
    explanation: Everyone is protected, with no waiting time.
    hints:
      - Recall the nine characteristics.
      - Think of Dawn's interview.
      - Does anyone have no age, race or sex?
  - id: q14
    type: chooseOne
    difficulty: 3
    prompt: A manager refuses Arun a job because he thinks that Arun is Muslim. Arun is Hindu. Is this unlawful?
    options:
      - No, because the manager's guess was wrong: A wrong guess still counts.
      - No, because Arun is not yet an employee: only-minorities
      - Yes, because religion was the reason
      - Only if it was put in writing: Spoken and unspoken reasons count too.
    explanation: Worse treatment because of what someone thinks you are is discrimination.
    hints:
      - Recall the nine characteristics.
      - Why was he refused?
      - The law looks at the reason, even a mistaken one.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Worse treatment because of a characteristic is [direct] discrimination. An unjustified rule that is harder for one group is [indirect] discrimination.
    bank: [positive, reasonable]
    explanation: Direct picks out the person. Indirect comes from a rule for everyone.
    hints:
      - Recall the nine characteristics.
      - Look for the real reason for the treatment.
      - Ask who is put at a disadvantage, and what would remove it.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Which kind of discrimination could each one be?
    groups:
      Direct: [Not hiring a woman because she is pregnant, Refusing to promote a gay worker]
      Indirect: [Banning all head coverings with no good reason, A height rule that the job does not need]
    misconception: same-rule
    explanation: A rule for everyone can still shut out a group.
    hints:
      - Recall the nine characteristics.
      - Look for the real reason for the treatment.
      - Ask who is put at a disadvantage, and what would remove it.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which line of this advert for a packer is most likely to be unlawful?
    text: '[You must be young and lively.] You will pick and pack online orders. Training is given. Tell us if you need adjustments.'
    explanation: It puts people off because of age, which the job does not depend on.
    hints:
      - Recall the nine characteristics.
      - Look for the real reason for the treatment.
      - Ask who is put at a disadvantage, and what would remove it.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Which could be reasonable adjustments? Choose all that apply.
    options:
      - Written instructions for a worker with ADHD
      - A quiet desk for an autistic worker
      - A later start for someone whose medicine makes them drowsy
      - A special chair, paid for from the worker's wages: The worker must not be charged.
      - Help that is refused until there is a diagnosis: needs-diagnosis
    explanation: Adjustments remove a barrier, at the employer's cost.
    hints:
      - Recall the nine characteristics.
      - Look for the real reason for the treatment.
      - Ask who is put at a disadvantage, and what would remove it.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A shop makes everyone work Saturdays, though it has plenty of volunteers. A Jewish worker cannot, because of her faith. Which is true?
    options:
      - The rule is fair, because it covers everyone: same-rule
      - The rule is victimisation of the worker: She is not being punished for a complaint.
      - Weekend rules are always unlawful: A rule can be justified by a real need.
      - The rule may be indirect discrimination
    explanation: Volunteers could meet the need, so the rule is hard to justify.
    hints:
      - Recall the nine characteristics.
      - Look for the real reason for the treatment.
      - Ask who is put at a disadvantage, and what would remove it.
  - id: z6
    pool: quiz
    type: order
    difficulty: 1
    prompt: Put the steps for agreeing an adjustment in order.
    items: [Ask what makes the work harder, Agree a change, Try it, Review whether it helps]
    explanation: Start by asking, because people with one condition need different things.
    hints:
      - Recall the nine characteristics.
      - Look for the real reason for the treatment.
      - Ask who is put at a disadvantage, and what would remove it.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: Which part of the UK has its own equality laws in place of the Equality Act 2010?
    options:
      - text: Scotland
        feedback: The Act applies in Scotland.
      - text: England
        feedback: The Act applies in England.
      - text: Wales
        feedback: The Act applies in Wales.
      - text: Northern Ireland
        right: true
    explanation: The Act covers Great Britain. Northern Ireland has separate laws.
    hints:
      - The Act covers three nations.
      - Think about which nations form Great Britain.
      - This nation's laws also cover political opinion.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A leader does not offer Priya a promotion because she is pregnant. He wants to protect her from stress. What is this?
    options:
      - text: Direct discrimination
        right: true
      - text: Victimisation
        feedback: Priya has not made or supported a complaint.
      - text: A reasonable adjustment
        feedback: Removing a chance is a disadvantage, not an adjustment.
      - text: Indirect discrimination
        feedback: This is a decision about one person, not a general rule.
    explanation: She is treated unfavourably because of pregnancy. A kind motive does not make it lawful.
    hints:
      - Find the reason for the decision.
      - Ask whether that reason is protected.
      - His good intention changes nothing.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A large insurer agrees that screen-reading software is a reasonable adjustment for Ben. How much can it ask him to pay?
    options:
      - text: The yearly licence fee
        feedback: Running costs are part of the adjustment.
      - text: Half of the cost
        feedback: The cost cannot be shared with the worker.
      - text: None of the cost
        right: true
      - text: Whatever he can afford
        feedback: His income makes no difference.
    explanation: A worker must not be charged for a reasonable adjustment.
    hints:
      - Whose duty is it?
      - The cost follows the duty.
      - The duty belongs wholly to the employer.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Fitters keep joking about a colleague's nationality. He finds it humiliating. They say that they mean no harm. Which statement is correct?
    options:
      - text: It is lawful until he complains in writing
        feedback: Conduct can be unlawful before any complaint.
      - text: It is lawful if they joke about everyone
        feedback: Joking about others does not remove the effect on him.
      - text: It is harassment only if they intend harm
        feedback: The effect can be enough, without any intention.
      - text: It can be harassment because of its effect
        right: true
    explanation: Unwanted conduct linked to race, which includes nationality, can be harassment even when no harm is meant.
    hints:
      - Recall the meaning of harassment.
      - Ask whether it must be deliberate.
      - Look at what the jokes do to him.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each case to its legal name.
    pairs:
      - A man is refused a job because he is 58: Direct discrimination
      - A needless rule shuts out most women: Indirect discrimination
      - Staff mock a colleague's faith: Harassment
      - A witness in a race complaint loses shifts: Victimisation
    explanation: 'Look for the reason: who they are, a rule, hostile behaviour or a complaint.'
    hints:
      - Recall the nine characteristics.
      - Look for the real reason for the treatment.
      - Ask who is put at a disadvantage, and what would remove it.
  - id: s6
    type: sort
    difficulty: 2
    prompt: Is each statement true or false?
    groups:
      'True':
        - Cancer always counts as a disability
        - Job applicants are protected
        - Having no religion is protected
      'False': [Every disability can be seen, Adjustments must wait for a diagnosis]
    misconception: needs-diagnosis
    explanation: Protection is wide, and depends on effects more than labels.
    hints:
      - Recall the nine characteristics.
      - Look for the real reason for the treatment.
      - Ask who is put at a disadvantage, and what would remove it.
  - id: s7
    type: gaps
    difficulty: 3
    prompt: Complete the legal meaning of disability.
    text: It is a physical or [mental|visible|inherited] impairment with a substantial, [long-term|painful|permanent] effect on daily activities. That usually means at least [12|3|6|24] months.
    explanation: It need not be visible or permanent.
    hints:
      - Recall the nine characteristics.
      - Look for the real reason for the treatment.
      - Ask who is put at a disadvantage, and what would remove it.
  - id: s8
    type: sort
    difficulty: 2
    prompt: You lead a warehouse team. Sort these decisions.
    groups:
      Fair:
        - Giving a dyslexic picker spoken instructions
        - Reviewing an adjustment after a month
        - Asking every applicant the same job questions
      May be discrimination:
        - Advertising for a young, lively worker
        - Denying overtime to a man because his son is disabled
    explanation: Fair treatment can mean different treatment. Protection starts with the advert, and covers a link to someone else.

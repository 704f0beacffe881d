label: Act as a first aider
summary: Know what a first aider does, ask for consent, avoid infection and record what happened.
builds: [first-aid, incident-reports, infection-control]
related: [primary-survey, minor-injuries]
glossary:
  - word: Casualty
    meaning: A person who is injured or suddenly ill.
  - word: First aider
    meaning: A person who has passed practical first aid training, and whose certificate is in date.
  - word: Appointed person
    meaning: A person who looks after the kit and calls for help. They need no first aid training.
  - word: Consent
    meaning: A person's agreement to be helped.
  - word: Accident book
    meaning: The workplace's record of injuries and the help given.
  - word: RIDDOR
    meaning: The law that makes employers report certain serious injuries, diseases and dangerous events at work.
misconceptions:
  - id: play-doctor
    name: A first aider diagnoses and gives tablets
    repair: A first aider keeps someone safe until medical help takes over. You do not diagnose, and tablets are not kept in the kit.
  - id: force-help
    name: I can treat someone who says no
    repair: An adult who understands the choice can refuse. Explain the risk, stay near and call 999 if you are worried.
  - id: wait-consent
    name: I must wait for someone to agree
    repair: If a person cannot respond, you may give the help that they need. Nobody else has to agree first.
  - id: looks-healthy
    name: Gloves are only for people who look ill
    repair: You cannot see an infection in blood. Use the same protection with everyone.
lessons:
  - id: role
    title: What a first aider does
    askedAs: sued, blamed, give tablets or paracetamol, kit, have to help
    blocks:
      - type: explanation
        heading: Three aims
        text: |-
          First aid is the help given before medical help takes over. The person who needs it is the **casualty**. You have three aims:

          1. **Preserve life.** Keep the person alive.
          2. **Prevent worsening.** Stop more harm.
          3. **Promote recovery.** Treat, comfort and reassure.

          You do not diagnose illness or hand out painkillers. Tablets do not belong in the first aid kit.

          Every employer must assess its first aid needs. The least it must provide is a kit, information for staff, and an **appointed person** to look after the kit and call for help.

          A **first aider** has also passed practical training. The certificate lasts **3 years**. This course gives you the knowledge, but not that certificate.
        plain:
          - First aid is the help given before medical help takes over. The person who needs it is the casualty. You have three aims. Preserve life. Keep the person alive.
          - Prevent worsening. Stop more harm.
          - Promote recovery. Treat, comfort and reassure.
          - You do not diagnose illness or hand out painkillers. Tablets do not belong in the first aid kit.
          - Every employer must assess its first aid needs. The least it must provide is a kit, information for staff, and an appointed person to look after the kit and call for help.
          - A first aider has also passed practical training. The certificate lasts 3 years. This course gives you the knowledge, but not that certificate.
        anotherWay: Think of a relay race. You run only the first part. Your job is to get the person safely to the next runner, who is a paramedic, a nurse or a doctor. Then you hand over what you know.
      - type: diagram
        diagram:
          kind: pictures
          title: Find these at work
          things: [sign-first-aid, first-aid-kit, defibrillator]
          labels: [First aid sign, First aid kit, Defibrillator]
        caption: First aid signs are green and white. A kit holds plasters, dressings, bandages and gloves. Check their dates, and replace what you use.
      - type: example
        heading: A cut in the stockroom
        situation: Nadia is a first aider in a Leeds shop. Tom has cut his hand. He asks her for a painkiller.
        steps:
          - She moves the knife, so that nobody else is hurt.
          - She stops the bleeding and covers the cut.
          - She explains that the kit has no tablets. A pharmacist can advise him.
          - She records the injury and replaces the dressing that she used.
        result: Nadia stayed within her training, and the kit is ready for next time.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Preserve life, prevent worsening and promote recovery.
          - You do not diagnose or hand out painkillers.
          - A first aider needs practical training every 3 years.
  - id: consent-and-care
    title: Consent, infection and records
    askedAs: refuses help, permission, gloves, catch something, write down
    blocks:
      - type: explanation
        heading: Before and after you help
        text: |-
          Say who you are, and ask, “Can I help you?” Their agreement is **consent**.

          An adult who understands the choice can refuse. Explain the risk, stay near, and call 999 if you are worried. If a person **cannot respond**, give the help that they need.

          Anyone's blood can carry infection. Cover your own cuts, clean your hands and wear **disposable gloves**. Use a new pair for each person.

          If you have no gloves, use a clean plastic bag, or ask the person to press on their own wound. Never delay life-saving help.

          Afterwards, bag the waste and the gloves. Then wash your hands.

          Write the facts in the **accident book**: who, when, where, the injury, your help and what happened next. Record a refusal too. Keep the record private.
        plain:
          - Say who you are, and ask, “Can I help you?” Their agreement is consent.
          - An adult who understands the choice can refuse. Explain the risk, stay near, and call 999 if you are worried. If a person cannot respond, give the help that they need.
          - Anyone's blood can carry infection. Cover your own cuts, clean your hands and wear disposable gloves. Use a new pair for each person.
          - If you have no gloves, use a clean plastic bag, or ask the person to press on their own wound. Never delay life-saving help.
          - Afterwards, bag the waste and the gloves. Then wash your hands.
          - 'Write the facts in the accident book: who, when, where, the injury, your help and what happened next. Record a refusal too. Keep the record private.'
        anotherWay: Imagine that you are the one who is hurt. You would want a stranger to ask before touching you. You would want clean hands on your cut. You would want the doctor to get the true story. Give other people those three things.
      - type: diagram
        diagram:
          kind: steps
          title: Each time you help
          steps:
            - label: Ask
              detail: Say who you are. Get consent.
            - label: Protect
              detail: Clean hands, then gloves.
            - label: Treat
              detail: Explain each step.
            - label: Clear up
              detail: Bag the waste. Wash your hands.
            - label: Record
              detail: Write the facts that day.
        caption: The same five steps fit a small cut and a serious injury.
      - type: example
        heading: He says no
        situation: Colin trips in a car park and grazes his arm. He is alert. He says, “Leave it. I am fine.”
        steps:
          - Asha explains that dirt in a graze can cause infection.
          - He still refuses, so she does not touch him.
          - She offers him a dressing, and says where she will be.
          - She records the fall, her offer and his answer.
        result: Colin made his own choice, and knows where to get help.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Ask first. If the person cannot respond, help them.
          - Use new gloves for each person, and wash your hands afterwards.
          - Record the facts, and keep them private.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each action to its main aim.
    pairs:
      - Keeping someone breathing: Preserve life
      - Moving a hot pan away from them: Prevent worsening
      - Comforting them afterwards: Promote recovery
    explanation: Life comes first. Then you stop more harm, and help the person to feel better.
    hints:
      - Ask what each action achieves.
      - Find the one that keeps a person alive.
      - Removing a danger stops more harm.
  - id: q2
    type: sort
    difficulty: 2
    prompt: You are checking a workplace first aid kit. Sort what you find.
    groups:
      Keep it: [Sealed plasters, Disposable gloves, A wrapped bandage]
      Take it out: [Paracetamol, An opened dressing, An eye pad past its date]
    explanation: A kit holds clean, sealed items that are in date. It holds no tablets.
    hints:
      - Would you put it on a wound?
      - Look for anything open or old.
      - Medicines are kept somewhere else.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Femi looks after the kit and calls 999 when needed. He has no first aid training. What is his role?
    options:
      - First aider: A first aider has passed practical training.
      - Appointed person
      - Emergency first aider: That also needs a practical course.
      - Safety inspector: An inspector checks that employers obey the law.
    explanation: An appointed person takes charge of the arrangements, and needs no first aid training.
    hints:
      - Notice what he has not done.
      - Two of these need a first aid certificate.
      - Every workplace needs at least this role.
  - id: q4
    type: gaps
    difficulty: 1
    prompt: Complete the facts about first aid at work.
    text: A first aid certificate lasts [3] years. First aid signs are white and [green|red|blue|yellow].
    explanation: You must train again within 3 years. Green and white signs show where help is.
    hints:
      - Picture the box on the wall.
      - It has the same colour as a fire exit sign.
      - The certificate lasts more than two years, and less than four.
  - id: q5
    type: order
    difficulty: 1
    prompt: A colleague has a small cut. Put your actions in order.
    items:
      - Ask if you can help
      - Put on gloves
      - Treat the cut
      - Bag the waste and gloves
      - Fill in the accident book
    explanation: Ask, protect, treat, clear up and record.
    hints:
      - Start before you touch anything.
      - Protection comes before blood.
      - Writing comes last.
  - id: q6
    type: chooseOne
    difficulty: 3
    prompt: A stranger has collapsed and does not respond. Her friend says, “You need her permission.” What do you do?
    options:
      - Wait until she wakes and agrees: wait-consent
      - Phone her family to ask: wait-consent
      - Give the help that she needs
      - Ask the friend to sign a note: wait-consent
    explanation: She cannot answer, so you act in her best interests at once.
    hints:
      - Can she give an answer?
      - Think what a delay could cost.
      - The law lets you help a person who cannot respond.
  - id: q7
    type: tap
    difficulty: 2
    prompt: Which two sentences do not belong in the accident book?
    text: Jo cut her left thumb at 10:15. I rinsed the cut and put on a plaster. [She is always careless.] She went back to work at 10:30. [I expect she was out late last night.]
    explanation: A record holds facts. Opinions and guesses can mislead, and are unfair.
    hints:
      - Ask what the writer saw or did.
      - Look for a judgement.
      - Now look for a guess.
  - id: q8
    type: chooseSeveral
    difficulty: 3
    prompt: Two colleagues have bleeding cuts. You know them both well. What protects everyone?
    options:
      - Washing your hands afterwards
      - No gloves, as both look healthy: looks-healthy
      - A plaster over your own cut
      - New gloves for each person
      - Rinsing your gloves between them: Rinsed gloves can still carry germs. Change them.
    explanation: Use the same protection with everyone, and never carry blood from one person to another.
    hints:
      - Can you see an infection?
      - Think of each way that blood could travel.
      - Three of these block a route.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the three aims of first aid.
    text: Preserve [life|evidence|calm]. Prevent [worsening|complaints|delays]. Promote [recovery|exercise|safety].
    explanation: The aims are to preserve life, prevent worsening and promote recovery.
    hints:
      - Each aim is about the casualty.
      - The most urgent comes first.
      - The last is about getting better.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Is each one part of a first aider's job?
    groups:
      Part of the job: [Calling for help, Reassuring the person, Telling the crew what happened]
      Not part of the job: [Naming the illness, Handing out painkillers]
    misconception: play-doctor
    explanation: You keep the person safe and hand over. Diagnosis and painkillers are for others.
    hints:
      - Think where your training ends.
      - Which need a doctor or a pharmacist?
      - Three are yours to do.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Pat has burned his hand. He is alert, understands the risk and refuses your help. What do you do?
    options:
      - Hold his hand under the tap anyway: force-help
      - Ask his manager to consent for him instead: A manager cannot consent for an adult.
      - Leave, and write nothing: He may change his mind, and a refusal must be recorded.
      - Advise him, stay near and record it
    explanation: He may refuse. You can still give advice, watch him and make a record.
    hints:
      - Whose decision is it?
      - You may not force him.
      - You can still be useful without touching him.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What must every employer provide, however small the workplace?
    options:
      - Information for staff about first aid
      - A stocked first aid kit
      - A supply of painkillers: play-doctor
      - A nurse: Few workplaces need a nurse.
      - A person to take charge of first aid
    explanation: The least is a kit, an appointed person and information. A needs assessment may show that more is needed.
    hints:
      - Think of a tiny office.
      - One is a thing, and one is a person.
      - Staff must also know where help is.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Mia treats two people. Which sentence shows her mistake?
    text: She cleans her hands and puts on new gloves. She dresses Ali's cut. [She dresses Ben's cut in the same gloves.] She bags the waste. She washes her hands.
    explanation: Used gloves can carry one person's blood to the next.
    hints:
      - Follow the blood.
      - Count the people and the pairs.
      - Look at the move from Ali to Ben.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: What is missing from this record?
    diagram:
      kind: document
      title: Accident book
      style: notice
      text: |-
        6 May, 14:20, loading bay.

        Ravi Shah grazed his right knee on a pallet. He went back to work.

        Signed: L. Moore
    options:
      - The first aid given
      - The place: It says the loading bay.
      - Who was to blame for it: A record holds facts, not blame.
      - What he did afterwards: It says that he went back to work.
    explanation: A record says what help was given, so that anyone who treats him later knows.
    hints:
      - List what a record needs.
      - Tick off each item.
      - What did L. Moore do?
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is the first aim of first aid?
    options:
      - To find the cause: play-doctor
      - To preserve life
      - To relieve the pain: Life comes before comfort.
      - To complete a record: The record comes afterwards.
    explanation: Keeping the person alive comes before everything else.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which action best reduces the risk of infection when you treat a wound?
    options:
      - Asking if they have an illness: looks-healthy
      - Blowing dirt off the wound: Your breath carries germs.
      - Wearing disposable gloves
      - Working quickly: Speed is not a barrier.
    explanation: Gloves protect you and the casualty.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: When should you ask a casualty for consent?
    options:
      - Only for a serious injury: Ask for small injuries too.
      - Only if they are a stranger to you: Ask people you know too.
      - Once the treatment is finished: Consent comes first.
      - Whenever they can answer
    explanation: Always ask first if the person can respond.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which of these is a first aider's responsibility?
    options:
      - Recording the incident
      - Prescribing medicine: play-doctor
      - Deciding who is to blame: That is not first aid.
      - Diagnosing the illness: play-doctor
    explanation: A first aider records what happened and what help was given.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 2
    prompt: May you start first aid?
    groups:
      'Yes':
        - A man nods and holds out his cut arm
        - A woman lies still and does not respond
        - A colleague says “Please help”
      'No':
        - An alert man says “Do not touch me”
        - An alert woman refuses, but her boss agrees
    explanation: You need consent from a person who can give it. If they cannot respond, you help.
    hints:
      - Ask who can answer.
      - Consent can be an action.
      - Nobody can overrule an adult who understands.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: What goes in the accident book?
    options:
      - Your view of who was careless: Record facts, not opinions.
      - The illness that you suspect: play-doctor
      - The date, time and place
      - The help that you gave
      - A refusal of help
    explanation: Record what you saw, heard and did.
    hints:
      - Think facts.
      - Leave out guesses.
      - An offer and its answer are facts.
  - id: s3
    type: order
    difficulty: 1
    prompt: Put these steps for avoiding infection in order.
    items:
      - Cover your own cuts
      - Put on gloves
      - Dress the wound
      - Take off the gloves and bag them
      - Wash your hands to finish
    explanation: Protect yourself before contact. Wash after the gloves come off.
    hints:
      - What goes under the gloves?
      - Treat in the middle.
      - Gloves do not replace washing.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: Complete the notice.
    text: Our first aiders must pass a practical course every [3] years. The kit must not hold [tablets|gloves|plasters|bandages].
    explanation: Certificates last 3 years. Medicines stay out of the kit.
    hints:
      - Recall how long a certificate lasts.
      - It is under five years.
      - One item is a medicine.
  - id: s5
    type: tap
    difficulty: 3
    prompt: Which two sentences show poor practice?
    text: Dev asks Kim if he can help. [He leaves off his gloves because Kim is a friend.] He rinses her cut and covers it with a sterile dressing. He writes down what happened and what he did. [He pins the record on the canteen wall.] He refills the kit.
    explanation: Anyone's blood can carry infection, and accident records are private.
    hints:
      - Think about infection.
      - Think about privacy.
      - One is before treatment, and one is after.
  - id: s6
    type: match
    difficulty: 3
    prompt: Match each problem to the best action.
    pairs:
      - You have no gloves: Ask them to press on their own wound
      - They refuse help: Explain the risk and stay near
      - They cannot respond: Help without waiting for consent
      - They want a painkiller: Suggest a pharmacist
    explanation: Each action keeps the person safe and stays within your role.
    hints:
      - Start with the most urgent.
      - Two are about consent.
      - You do not hand out tablets.

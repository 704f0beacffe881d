label: Follow food law
summary: Know what the law expects of you and your employer, and how councils enforce it.
related: [haccp, hygiene, hazards]
builds: [apply-regulations, food-hygiene]
glossary:
  - word: Food handler
    meaning: Anyone who touches food, or the surfaces that food touches.
  - word: Due diligence
    meaning: The defence that a business took all reasonable care.
  - word: Environmental health officer
    meaning: A council officer who inspects food businesses.
  - word: FSA
    meaning: The Food Standards Agency. It oversees food safety in England, Wales and Northern Ireland.
misconceptions:
  - id: only-boss
    name: Only the owner can be punished
    repair: Food handlers have legal duties too. A court can punish an individual worker.
  - id: warning-first
    name: Inspectors must give a warning
    repair: An officer can enter at any reasonable time, and can stop dangerous work at once.
lessons:
  - id: duties
    title: What the law expects of you
    askedAs: my responsibility, training
    blocks:
      - type: explanation
        heading: Safe food is a shared duty
        text: |-
          Customers cannot see your kitchen, so the law protects them. It is an offence to sell food that is unsafe or falsely described.

          The **business** must provide clean premises, safe procedures, and training or supervision that suits each job.

          A **food handler** is anyone who touches food, or the surfaces that food touches. This includes servers and kitchen porters. As a food handler, you must:

          - keep yourself and your work clothes clean
          - follow the food safety procedures
          - report illness, faults and anything unsafe.

          A court can punish an individual worker as well as the business.
        plain:
          - It is against the law to sell food that is unsafe or falsely described.
          - The business must provide clean premises, safe procedures, and training or supervision.
          - A food handler touches food, or surfaces that food touches. Servers and porters are food handlers.
          - You must keep yourself and your work clothes clean, and follow the procedures.
          - You must report illness, faults and anything unsafe.
          - A court can punish a worker as well as the business.
        anotherWay: Think of driving a company van. The company must give you a safe van and check that you can drive it. You must still drive safely and report bad brakes. A kitchen shares out its duties in the same way.
      - type: diagram
        diagram:
          kind: comparison
          title: Who does what
          columns:
            - heading: The business
              tone: cool
              points: [Provides basins and soap, Writes the procedures, Trains staff, Repairs faults]
            - heading: You
              tone: good
              points: [Wash your hands, Follow the procedures, Use your training, Report faults]
        caption: These duties come from the Food Safety Act 1990 and the food hygiene regulations. Northern Ireland has its own, similar laws.
      - type: example
        heading: A fault on the first day
        situation: Amara starts work at a café in Leeds. At 7 am she finds that the hand basin has no hot water. Nobody else has noticed.
        steps:
          - Amara knows that she needs to wash her hands properly before she touches food.
          - She tells her manager, Joe, straight away.
          - Joe finds that the water heater has switched off. He resets it.
          - Amara washes her hands and starts the sandwiches.
        result: Amara's duty was to report the fault. The business's duty was to fix it.
      - type: task
        heading: Find the food handlers
        opener: true
        instruction: Think of a café or canteen that you know. List everyone who touches the food, plates or cutlery before a meal reaches you.
        lookFor:
          - You included the people who cook and the people who serve.
          - You included whoever washes up or puts deliveries away.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - The business provides safe premises, procedures and training.
          - You keep clean, follow procedures and report problems.
          - Both you and the business can be prosecuted.
  - id: inspections
    title: Inspections and penalties
    askedAs: inspector, get fined, be fined, rating, shut down, warning, prison, close down, shut the kitchen
    blocks:
      - type: explanation
        heading: When the inspector visits
        text: |-
          **Environmental health officers** work for the local council. They can enter at any reasonable time, without warning. They can take samples, read records and seize unsafe food.

          An **improvement notice** sets a deadline to fix a problem. An **emergency prohibition notice** stops dangerous work at once. Courts can impose fines or prison sentences.

          A business can defend itself by proving **due diligence**. This means that it took all reasonable care. Honest records are key evidence.

          England, Wales and Northern Ireland give hygiene ratings from **0 to 5**, where 5 is best. Scotland gives **Pass** or **Improvement Required**.
        plain:
          - Environmental health officers work for the council. They can visit at any reasonable time, without warning.
          - They can take samples, read records and take unsafe food away.
          - An improvement notice gives a deadline. An emergency prohibition notice stops dangerous work at once.
          - A court can give a fine or a prison sentence.
          - Due diligence is a legal defence. It means taking all reasonable care. Honest records help to prove it.
          - In England, Wales and Northern Ireland, ratings go from 0 to 5. The best is 5.
          - In Scotland, the result is Pass or Improvement Required.
        anotherWay: A football referee can give advice, show a yellow card or show a red card. An officer has similar choices. Advice is for small faults. An improvement notice is a formal warning. An emergency prohibition notice means that you must stop now.
      - type: diagram
        diagram:
          kind: steps
          title: From small faults to serious ones
          steps:
            - label: Advice
              detail: The officer explains what to change.
            - label: Improvement notice
              detail: Fix the problem by a set date.
            - label: Emergency prohibition
              detail: Stop now, because health is in danger.
            - label: Prosecution
              detail: A court decides the penalty.
        caption: The action depends on the risk. An officer does not have to start with advice.
      - type: example
        heading: A complaint about a pie
        situation: A customer says that a chicken pie from Gareth's pub in Swansea made her ill. An officer arrives during lunch.
        steps:
          - Gareth lets the officer in and answers every question honestly.
          - He shows the delivery note and the fridge records for that day.
          - He shows the cooking record. The cook signed it when she checked the pies.
          - The officer watches the team. They work as their procedures say.
        result: Gareth has evidence that he took all reasonable care.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Council officers can inspect without warning.
          - They can order improvements or stop dangerous work.
          - Due diligence means taking all reasonable care. Records help to prove it.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: Who has a legal duty to keep food safe in a restaurant?
    options:
      - text: The owner and the company's directors
        feedback: The owner has duties, but the staff have their own duties too.
      - text: The business and all food handlers
        right: true
      - text: The business and the head chef on duty
        feedback: The head chef supervises. Each worker is still responsible for their own actions.
      - text: The staff who have a hygiene certificate
        feedback: The duty comes with the work, whether or not you have a certificate.
    explanation: The business and every food handler share the legal duty to keep food safe.
    hints:
      - Think about who could make a meal unsafe.
      - Follow one meal from delivery to table. Count who touches it.
      - The duty does not belong to just one person or group.
  - id: q2
    type: chooseSeveral
    difficulty: 2
    prompt: Leah is a new kitchen assistant. Which of these are her own duties? Choose all that apply.
    options:
      - text: Keeping her work clothes clean
        right: true
      - text: Providing the hand basins
        feedback: The business provides the basins. Leah must use them.
      - text: Reporting that she is ill
        right: true
      - text: Arranging training for the team
        feedback: The business must arrange training or supervision.
      - text: Following the safety procedures
        right: true
    explanation: A food handler keeps clean, follows procedures and reports problems. The business provides facilities and training.
    hints:
      - Some of these duties belong to the business.
      - For each one, ask whether Leah controls it herself.
      - Three are about how Leah behaves. Two are about running the business.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: Dan is an agency cook. He has been trained, but he serves meat that he knows is unsafe. Who could be prosecuted?
    options:
      - text: The business that sold it, but not Dan
        feedback: The business could be prosecuted, but Dan is responsible for his own actions too.
      - text: The agency that pays him, but not Dan
        feedback: Being paid by an agency does not remove Dan's own duty.
      - text: Dan himself, but only if a customer is ill
        feedback: Selling unsafe food is an offence even if nobody becomes ill.
      - text: Dan himself, as well as the business
        right: true
    explanation: Food law applies to temporary staff too. A court can punish an individual worker as well as the business.
    hints:
      - Think about whether the type of contract matters.
      - Ask who handled the food and who sold it.
      - More than one of them has a legal duty.
  - id: q4
    type: chooseOne
    difficulty: 2
    prompt: At the start of your shift, you find that a fridge door will not close. What should you do?
    options:
      - text: Tell your supervisor straight away
        right: true
      - text: Mention it at the end of your shift
        feedback: The food would be getting warmer for hours.
      - text: Push a box against it and carry on
        feedback: This hides the fault. The food may already be too warm.
      - text: Leave it for the manager to notice
        feedback: You have seen the fault, so it is your duty to report it.
    explanation: Report a fault at once, so that the business can check the food and arrange a repair.
    hints:
      - Think about what is happening to the food inside.
      - Recall a food handler's three duties.
      - Someone in charge needs to know before the food gets warm.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: Which rule says when an environmental health officer can inspect a café?
    options:
      - text: At any time, but only after a complaint
        feedback: Officers also make routine visits when nobody has complained.
      - text: After giving the owner a week's notice
        feedback: Officers do not have to give any warning.
      - text: At any reasonable time, without notice
        right: true
      - text: During opening hours, if the owner is there
        feedback: An inspection can go ahead without the owner.
    explanation: Officers can enter at any reasonable time without warning. This lets them see a normal working day.
    hints:
      - The officer wants to see how the kitchen usually works.
      - Ask which rules would let a business hide its problems.
      - The officer needs no appointment and no complaint.
  - id: q6
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - left: Improvement notice
        right: Fix a problem by a set date
      - left: Emergency prohibition notice
        right: Stop dangerous work at once
      - left: Due diligence
        right: Taking all reasonable care
      - left: Hygiene rating
        right: The public result of an inspection
    explanation: Notices are orders from an officer. Due diligence is a defence. A rating tells customers what the officer found.
    hints:
      - Two of these terms are orders from an officer.
      - Match the two notices first. Ask which is more urgent.
      - To prohibit means to stop. To be diligent means to be careful.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A takeaway in Cardiff shows a food hygiene rating of 1. What does this tell you?
    options:
      - text: Its hygiene is of the highest standard
        feedback: A rating is not a place in a race. The best rating is 5.
      - text: Its hygiene needs major improvement
        right: true
      - text: It has had one customer complaint
        feedback: The rating comes from an inspection. It does not count complaints.
      - text: It has had only one inspection
        feedback: The rating shows the standard found, not the number of visits.
    explanation: Ratings in Wales run from 0 to 5, and 5 is best. A rating of 1 means that major improvement is necessary.
    hints:
      - Recall the two ends of the rating scale.
      - Work out which end is best, then place this rating.
      - The scale runs from 0 to 5, and 5 means very good.
  - id: q8
    type: chooseSeveral
    difficulty: 3
    prompt: A wedding caterer is accused of serving unsafe chicken. Which of these are good evidence of due diligence? Choose all that apply.
    options:
      - text: Good reviews from guests at other weddings
        feedback: Reviews do not show how this chicken was handled.
      - text: A fridge record filled in that morning
        right: true
      - text: A cooking record written after the complaint
        feedback: A record written later does not prove that anyone checked on the day.
      - text: A refund that was paid the next morning
        feedback: A refund does not show that care was taken beforehand.
      - text: A cooking record signed during the event
        right: true
    explanation: Honest records, made at the time, show the care that the caterer really took.
    hints:
      - Recall what due diligence means.
      - Ask which items show care taken before the food was served.
      - Two items were written at the time of a check.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: An officer finds sewage flooding a kitchen where staff are still cooking. Which action fits this risk?
    options:
      - text: Serve an emergency prohibition notice
        right: true
      - text: Serve a hygiene improvement notice
        feedback: This gives time to fix a problem. Customers are in danger now.
      - text: Send the owner a letter of advice
        feedback: Advice is for small faults. It would not stop the cooking.
      - text: Book another visit for next month
        feedback: Unsafe food would be served until the next visit.
    explanation: Sewage is an immediate danger to health. An emergency prohibition notice stops the work at once.
    hints:
      - Think about how soon someone could become ill.
      - Ask whether each action protects today's customers.
      - Only one action stops the cooking now.

  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Who enforces food safety law in a local café?
    options:
      - Council officers
      - The police: They do not inspect kitchens.
      - The fire and rescue service: It checks fire safety.
      - The café's suppliers: They have no legal powers.
    explanation: Environmental health officers work for the local council.

  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What does due diligence mean?
    options:
      - Paying every fine by its due date: It is a defence, not a payment.
      - Taking all reasonable care
      - Serving food as quickly as possible: Speed is not part of it.
      - Having the right insurance cover: Insurance does not show care.
    explanation: A business can defend itself by showing that it took all reasonable care.

  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What must an employer provide for food handlers by law?
    options:
      - A free meal on every shift: The law does not ask for this.
      - A yearly blood test: The law does not ask for this.
      - Instruction that suits their job
      - Their own knives: The law does not ask for this.
    explanation: Food handlers must be supervised, and instructed or trained for their work.

  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What does a hygiene improvement notice tell a business to do?
    options:
      - Close down straight away: That needs a prohibition notice.
      - Dismiss the staff responsible: An officer cannot order that.
      - Refund customers: It does not deal with refunds.
      - Fix faults by a set date
    explanation: It names what is wrong, and gives a time to put it right.

  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is the best food hygiene rating in England?
    options:
      - A rating of five
      - A rating of one: That means major improvement is needed.
      - A rating of three: That means generally satisfactory.
      - A rating of ten: The scale does not go that high.
    explanation: Ratings run from 0 to 5, and 5 means very good.

  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: An officer shows her ID and asks to inspect the kitchen during a busy lunch. The owner is out. What should you do?
    options:
      - Ask her to book a visit: She needs no appointment.
      - Let her in now
      - Wait for the owner to return: The owner need not be there.
      - Refuse entry: That is an offence.
    explanation: Officers can enter at any reasonable time. Obstructing one is an offence.

  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which of these must a food handler report to their manager by law?
    options:
      - A sprained ankle: It cannot pass into food.
      - Hay fever: It is not an infection.
      - An infected cut
      - A mild headache: It cannot pass into food.
    explanation: Report any illness or infection that could pass into food.

  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A customer says that your café's chicken made him ill. What would best show that the café took care?
    options:
      - Good reviews from other customers: They do not show what was done.
      - The menu: It does not show any checks.
      - The chef's memory: Memory is weak evidence.
      - That day's cooking records
    explanation: Records made at the time are evidence of due diligence.

  - id: m9
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What can a court do to someone who commits a serious food safety offence?
    options:
      - Fine them or send them to prison
      - Only give them a warning in writing: Courts can do much more.
      - Only order them to take more training: Courts can do much more.
      - Nothing, if they are a member of staff: Staff can be prosecuted too.
    explanation: Serious offences can lead to a fine, prison or both.

  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Whose duty is each?
    groups:
      The business: [Provide hand basins, Train staff, Repair faults]
      The food handler: [Wash your hands, Report your illness]
    explanation: The business provides. You use and report.
    hints:
      - Who pays for things?
      - Which are personal?
      - Three are the business's.
  - id: z2
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the facts for England.
    text: The best hygiene rating is [5]. Inspectors work for the [council|police|NHS].
    explanation: Ratings run from 0 to 5, and councils give them.
    hints:
      - Picture the green sticker.
      - Higher is better.
      - They are local.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: An officer arrives unannounced during lunch. What must happen?
    options:
      - She must be let in
      - She must book for another day: warning-first
      - She must wait for the owner: warning-first
      - She needs the police: warning-first
    explanation: Any time that the business is working is reasonable.
    hints:
      - Does she need to warn you?
      - Is it a reasonable time?
      - She has a right of entry.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which statement is false?
    text: A kitchen porter is a food handler. [Only managers can be taken to court.] Officers can take samples. Officers can read records.
    misconception: only-boss
    explanation: Workers have legal duties too.
    hints:
      - Be careful with “only”.
      - Who has duties?
      - Think of your own.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: An officer finds sewage flooding a kitchen. What is she likely to use?
    options:
      - An improvement notice: That allows work to continue.
      - An emergency prohibition notice
      - Advice, which must come first: warning-first
      - A lower rating only: That does not stop the danger.
    explanation: Health is in danger now, so work must stop.
    hints:
      - How serious is it?
      - Can it wait?
      - Work must stop at once.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What helps to prove due diligence?
    options:
      - True temperature records
      - Training records
      - Sheets filled in after the event: False records prove nothing.
      - Cleaning records
    explanation: Honest records show that care was taken.
    hints:
      - Think evidence.
      - It must be honest.
      - Three help.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: Who carries out official hygiene inspections of restaurants?
    options:
      - text: Officers from the local police
        feedback: The police do not carry out hygiene inspections.
      - text: Nurses from the local hospital
        feedback: The NHS treats illness. It does not inspect restaurants.
      - text: Officers from the council
        right: true
      - text: Staff from the insurer
        feedback: An insurer has no power to enforce food law.
    explanation: Environmental health officers work for the local council.
    hints:
      - Recall the inspector's job title.
      - Think about who employs environmental health officers.
      - They are part of local government.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A hotel hires a student to make breakfasts for six weeks. What does the law require the hotel to provide?
    options:
      - text: Training or supervision that suits the job
        right: true
      - text: A uniform, as temporary staff need no training
        feedback: The duty covers temporary staff too.
      - text: A hygiene certificate before the first shift
        feedback: The law does not require a certificate. It requires training or supervision that suits the work.
      - text: Training that starts after the first month
        feedback: The student handles food from the first day.
    explanation: Every food handler needs training or supervision that suits their work.
    hints:
      - Think about the guests who eat the first breakfast.
      - Ask whether the length of a job changes the risk.
      - The hotel has the same duty for every food handler.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Which of these hotel workers is a food handler?
    options:
      - text: A clerk who orders the food online
        feedback: Ordering food does not involve touching it.
      - text: A porter who washes the plates
        right: true
      - text: A receptionist who books tables
        feedback: Taking bookings involves no contact with food or its surfaces.
      - text: A designer who writes the menus
        feedback: Writing about food is not handling it.
    explanation: A food handler touches food, or the surfaces that food touches.
    hints:
      - A food handler does not have to cook.
      - Ask what each person's hands touch.
      - One person touches surfaces that food will be put on.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A chip shop runs out of cod. It sells a cheaper fish as cod. The fish is fresh and well cooked. Is this legal?
    options:
      - text: Yes, because the fish is safe to eat
        feedback: Food must be truthfully described as well as safe.
      - text: Yes, if the shop lowers the price
        feedback: A lower price does not make a false description true.
      - text: No, unless the manager has agreed to it
        feedback: A manager cannot give permission to break the law.
      - text: No, because it is falsely described
        right: true
    explanation: It is an offence to sell food that is falsely described, even when it is safe to eat.
    hints:
      - Food law covers more than illness.
      - Compare what customers were told with what they got.
      - The name on the menu must be true.
  - id: s5
    type: chooseSeveral
    difficulty: 1
    prompt: What can an environmental health officer do?
    options:
      - Seize unsafe food
      - Enter without warning
      - Take samples
      - Send someone to prison: Only a court can.
      - Dismiss a cook: Only the employer can.
    explanation: Officers inspect and act. Courts punish.
    hints:
      - Think of evidence.
      - Who passes sentence?
      - Three are right.
  - id: s6
    type: gaps
    difficulty: 2
    prompt: Complete the terms.
    text: Taking all reasonable care is due [diligence|process|notice]. A deadline to fix a fault is an [improvement|emergency|allergen] notice. Fines are set by a [court|customer|supplier].
    explanation: These are the main terms in enforcement.
    hints:
      - It means careful effort.
      - Things must get better.
      - Think of a judge.
  - id: s7
    type: tap
    difficulty: 3
    prompt: Which two sentences show a food handler breaking their duties?
    text: "[Mo hides that he was sick last night.] [He sees that the fridge is broken and says nothing.] He wears a clean apron. He follows the cleaning schedule."
    explanation: You must report illness and faults.
    hints:
      - Look for silence.
      - One is about health.
      - One is about equipment.
  - id: s8
    type: sort
    difficulty: 2
    prompt: Is each person a food handler?
    groups:
      'Yes':
        - A waiter who carries plates
        - A porter who washes pans
        - A volunteer who makes sandwiches
      'No': [An accountant in another building, A customer]
    explanation: A handler's work involves food, or surfaces that it touches.
    hints:
      - Pay does not matter.
      - Surfaces count.
      - Three are handlers.

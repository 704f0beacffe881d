label: Know your safety rights and duties
summary: Know what the law asks of employers and workers, how you are kept informed and how the law is enforced.
builds: [work-safely]
related: [risk-assessment, reporting]
glossary:
  - word: Health and Safety at Work Act
    meaning: The main safety law for work in Great Britain. It dates from 1974.
  - word: Reasonably practicable
    meaning: What can fairly be done, when the risk is weighed against the time, trouble and cost.
  - word: Welfare
    meaning: Basic needs at work, such as toilets, washing, drinking water and a place to rest.
  - word: Competent
    meaning: Having the skills, knowledge, training and experience to do a job safely.
  - word: Induction
    meaning: The training that you get when you start somewhere new.
  - word: HSE
    meaning: The Health and Safety Executive. It enforces safety law, along with councils.
  - word: Improvement notice
    meaning: An inspector's order to put something right by a set date.
  - word: Prohibition notice
    meaning: An inspector's order to stop a dangerous activity.
  - word: HASAWA, or HSWA
    meaning: Short names for the Health and Safety at Work Act 1974.
misconceptions:
  - id: only-employer
    name: Safety is only the employer's job
    repair: Workers have legal duties too, and can be prosecuted. You must take care, cooperate and report dangers.
  - id: no-harm-no-crime
    name: The law is broken only if someone is hurt
    repair: Putting people at risk is enough. An inspector can act before any accident.
  - id: watched-once
    name: Watching a job makes you competent
    repair: Competence needs training, knowledge, skill and experience. Until you have them, you need supervision.
lessons:
  - id: who
    title: Who must do what
    askedAs: responsible, boss must, refuse unsafe work, law
    blocks:
      - type: explanation
        heading: The law protects you, and needs your help
        text: |-
          The main law is the **Health and Safety at Work etc. Act 1974**.

          Your **employer** must provide a safe workplace, safe equipment and safe ways of working. They must give you training, supervision and **welfare**, such as toilets and drinking water. They cannot charge you for these. They must protect visitors and the public too. With **five or more employees**, they need a written safety policy.

          They must do all that is **reasonably practicable**. Cost is an excuse only if it is far greater than the risk.

          **You** must take reasonable care of yourself and others. You must cooperate with your employer, report dangers and never misuse safety equipment.

          If you are in serious and immediate danger, you have the right to stop and move to safety.
        plain:
          - The main law is the Health and Safety at Work Act 1974.
          - Your employer must make work safe for staff, visitors and the public.
          - They must provide training, toilets and drinking water, free of charge.
          - With five or more employees, they need a written safety policy.
          - You must take care of yourself and others, and follow safety rules.
          - You must report dangers. You must not misuse safety equipment.
          - You can stop work if you are in serious danger.
        anotherWay: Think of a road. Someone must build it well and put up the lights. Each driver must still stop at red. Your employer builds the safe road. You must drive safely on it.
      - type: diagram
        diagram:
          kind: comparison
          title: Two sets of duties
          columns:
            - heading: Your employer
              tone: cool
              points:
                - Assesses the risks
                - Provides safe equipment
                - Trains and supervises
                - Provides welfare
            - heading: You
              tone: good
              points:
                - Take reasonable care
                - Cooperate
                - Report dangers
                - Never misuse safety equipment
        caption: Part-time, temporary and agency workers are protected too.
      - type: example
        heading: The taped switch
        situation: Callum finds tape over the safety switch on a cardboard crusher. A colleague says, "It is faster like that."
        steps:
          - The employer provided the switch, as the law requires.
          - Whoever taped it has misused safety equipment.
          - Callum does not use the machine. He tells his supervisor.
        result: Callum did not cause the danger. He still had a duty to report it.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Employers must make work safe, at no cost to you.
          - You must take care, cooperate and report dangers.
          - You can stop if you are in serious danger.
  - id: informed
    title: Training, information and inspectors
    askedAs: inspector, fined, poster
    blocks:
      - type: explanation
        heading: Knowing how to work safely
        text: |-
          You are **competent** when you have the skills, knowledge, training and experience for a task. Until then, you need supervision. You should be trained when you start, which is called **induction**, and again when the work changes.

          Safety information comes from signs, labels, written procedures and short briefings. Your employer must display the health and safety **law poster**, or give you the leaflet. They must also ask for workers' views, directly or through a **safety representative**.

          If you do not understand something, ask to be shown. Information must be given in a way that you can follow.
        plain:
          - Competent means that you have the skills, knowledge, training and experience.
          - You get training when you start, and when the work changes.
          - Signs, labels, briefings and the law poster give safety information.
          - A safety representative speaks for workers.
          - Ask to be shown if you do not understand.
        anotherWay: Passing a theory test does not make you a driver. You also need lessons, and practice with someone beside you. Competence at work grows in the same way.
      - type: explanation
        heading: When the law is broken
        text: |-
          Inspectors come from the **Health and Safety Executive** (HSE) or the local council. They can enter without warning, ask questions and take photos.

          An **improvement notice** says what must be put right by a set date. A **prohibition notice** stops a dangerous activity, usually at once.

          Breaking safety law is a **crime**, even if nobody is hurt. A court can give an unlimited fine, or up to two years in prison. A firm may also pay compensation and lose customers. A worker may lose their job.
        plain:
          - Inspectors work for the HSE or the council. They can visit without warning.
          - An improvement notice means "put it right by this date".
          - A prohibition notice means "stop".
          - Breaking safety law is a crime, even if nobody is hurt.
          - A court can give a fine or a prison sentence.
        anotherWay: 'Think of a referee. An improvement notice is a yellow card: play goes on, but something must change. A prohibition notice is a red card: that activity stops now.'
      - type: diagram
        diagram:
          kind: steps
          title: From least to most serious
          steps:
            - label: Advice
              detail: The inspector explains what to do.
            - label: Improvement notice
              detail: Put it right by a set date.
            - label: Prohibition notice
              detail: Stop the activity.
            - label: Prosecution
              detail: A court decides the penalty.
        caption: An inspector can go straight to any step.
      - type: example
        heading: An inspector calls
        situation: An inspector walks into a joinery workshop. Nobody has been hurt there.
        steps:
          - A saw has no guard. She serves a prohibition notice, and the saw stops.
          - The washroom has no hot water. She serves an improvement notice.
          - The owner has a month to mend the hot water.
        result: The size of the risk decided which notice she used.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Do only the work that you are competent to do.
          - Inspectors can order improvements or stop work.
          - Employers and workers can both be prosecuted.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: Who has legal duties for health and safety at work?
    options:
      - Employers and workers
      - Only the safety officer: A safety officer advises. Everyone has duties.
      - Only the employer: only-employer
      - Only staff who work full time: Hours make no difference.
    explanation: The Act gives duties to everyone at work.
    hints:
      - Could one person keep a whole workplace safe?
      - Think about who can cause an accident.
      - The lesson showed two lists.
  - id: q2
    type: sort
    difficulty: 2
    prompt: Whose duty is each of these?
    groups:
      The employer:
        - Provide safe equipment
        - Pay for safety training
        - Provide toilets
      The worker:
        - Follow the safety rules
        - Tell a supervisor about a danger
    explanation: The employer provides. The worker cooperates and reports.
    hints:
      - Both employers and workers have duties.
      - Ask who has the money and the control.
      - Ask what you can do on any shift.
  - id: q3
    type: gaps
    difficulty: 2
    prompt: Complete the facts.
    text: The main law is the Health and Safety at Work Act [1974|1992|2005]. A safety policy must be written down if there are [five|two|fifty] or more employees.
    explanation: The 1974 Act covers almost all work in Great Britain.
    hints:
      - Both employers and workers have duties.
      - The Act is over fifty years old.
      - You could count the employees on one hand.
  - id: q4
    type: tap
    difficulty: 3
    prompt: Tap the two things that break the law.
    text: Dev tells his supervisor about a loose stair rail. [His employer charges him £20 for safety training.] Dev leaves a room because it smells strongly of gas. [A colleague sprays an extinguisher as a joke.]
    explanation: Employers cannot charge for safety, and nobody may misuse safety equipment.
    hints:
      - Both employers and workers have duties.
      - One is done by an employer, and one by a worker.
      - Leaving serious danger is your right.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - Induction: Training when you start
      - Safety representative: Speaks for the workers
      - Improvement notice: Put it right by a date
      - Prohibition notice: Stop the activity
    explanation: The first two keep you informed. The notices come from an inspector.
    hints:
      - Think how people learn the rules, and who checks them.
      - Start with the one that you know.
      - To prohibit means to forbid.
  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: When should you be given safety training?
    options:
      - When you move to a different task
      - Only after an accident: Training is meant to prevent accidents.
      - When new equipment arrives
      - When you start a job
    explanation: You need training whenever you meet new risks.
    hints:
      - Think how people learn the rules, and who checks them.
      - Ask when you would meet a risk for the first time.
      - Three of these bring something new.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: You are asked to use a meat slicer. You have only watched someone use it. What should you do?
    options:
      - Find a video online and follow it: It may not match this machine, and nobody checks your skill.
      - Ask for training first
      - Start with something small: The blade is just as sharp.
      - Copy what you saw: watched-once
    explanation: You are not yet competent, so you need training and supervision.
    hints:
      - Think how people learn the rules, and who checks them.
      - Recall the four things that make you competent.
      - Watching gives you very few of them.
  - id: q8
    type: tap
    difficulty: 3
    prompt: Tap the two statements that are wrong.
    text: '[An inspector must book a visit first.] A local council can enforce health and safety law. A worker can be fined for breaking the law. [There is no crime unless someone is hurt.] A court can send a guilty manager to prison.'
    explanation: Inspectors can arrive without warning, and creating a risk is enough to break the law.
    hints:
      - Think how people learn the rules, and who checks them.
      - Think back to the joinery workshop.
      - Did the owner expect her? Had anyone been hurt?
  - id: z1
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Which of these are welfare facilities?
    options:
      - Free meals: The law does not require them.
      - Free parking: The law does not require it.
      - A place to rest
      - Drinking water
      - Toilets
    explanation: Welfare means basic needs at work.
    hints:
      - Both employers and workers have duties.
      - The employer plans, provides and pays.
      - Workers take care, cooperate and report.
  - id: z2
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Who must a shop owner protect from the shop's work?
    options:
      - Only people on the payroll: The duty covers anyone who could be affected.
      - A visiting electrician
      - Agency staff
      - Customers
    explanation: Employers must protect workers, visitors and the public.
    hints:
      - Both employers and workers have duties.
      - The employer plans, provides and pays.
      - Workers take care, cooperate and report.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A £50 guard would prevent a serious injury. The owner says that it costs too much. What does the law say?
    options:
      - A warning sign will do instead: A sign does not stop the injury.
      - The owner may choose: It is a duty, not a choice.
      - It must be fitted
      - The staff must pay for it: Workers cannot be charged.
    explanation: The cost is small and the risk is serious, so it is reasonably practicable.
    hints:
      - Both employers and workers have duties.
      - The employer plans, provides and pays.
      - Workers take care, cooperate and report.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: HSE stands for Health and Safety [Executive|Examiners|Education]. Training on your first day is called [induction|inspection|prohibition].
    explanation: The HSE enforces the law. Induction introduces you to a workplace.
    hints:
      - Think how people learn the rules, and who checks them.
      - Competence needs training and experience.
      - An improvement notice says "put it right". A prohibition notice says "stop".
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What makes a person competent?
    options:
      - A senior job title: A title is not a skill.
      - Experience
      - Knowledge
      - Confidence: A person can be confident and wrong.
      - Training
    explanation: Competence is skills, knowledge, training and experience together.
    hints:
      - Think how people learn the rules, and who checks them.
      - Competence needs training and experience.
      - An improvement notice says "put it right". A prohibition notice says "stop".
  - id: z6
    pool: quiz
    type: sort
    difficulty: 3
    prompt: Which notice is an inspector likely to use?
    groups:
      Prohibition:
        - People are working beside an open drop
        - A machine is running with its blade exposed
      Improvement:
        - The written policy is out of date
        - There is nowhere to eat lunch
    explanation: A risk of serious injury stops the work. Other faults get a deadline.
    hints:
      - Think how people learn the rules, and who checks them.
      - Competence needs training and experience.
      - An improvement notice says "put it right". A prohibition notice says "stop".
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which is the main law on safety at work in Great Britain?
    options:
      - The Working Time Regulations: These cover hours and rest.
      - The Health and Safety at Work Act
      - The Employment Rights Act: This is mainly about contracts and dismissal.
      - The Equality Act: This is about discrimination.
    explanation: The 1974 Act sets out the general duties.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What must every employee do?
    options:
      - Repair any faulty equipment: Repairs need a competent person.
      - Hold a first aid certificate: Only first aiders need one.
      - Write the firm's risk assessments: That is the employer's duty.
      - Take reasonable care of themselves and others
    explanation: This duty is in the Health and Safety at Work Act.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Who pays for the safety training that your job needs?
    options:
      - The local council: Councils enforce the law.
      - You, from your wages: Workers cannot be charged.
      - You and your employer equally: Workers pay nothing.
      - Your employer
    explanation: Training must be free, and in working hours.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: When must an employer have a written safety policy?
    options:
      - When a worker asks: It depends on the number of employees.
      - With five or more employees
      - Only after a serious accident: It is needed before any accident.
      - Only if the work is dangerous: It applies to all kinds of work.
    explanation: Smaller firms need a policy, but need not write it down.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which of these must an employer provide?
    options:
      - A smoking shelter: The law does not require one.
      - Free hot meals: The law does not require them.
      - Toilets and washing facilities
      - Transport to and from the workplace: The law does not require it.
    explanation: These are basic welfare facilities.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: You believe that a task puts you in serious and immediate danger. What should you do?
    options:
      - Stop, move to safety and report it
      - Ask a workmate to do it instead of you: That moves the danger to them.
      - Go home and say nothing: Others would still be at risk.
      - Finish the task, and then make a complaint: You could be hurt first.
    explanation: You have the right to stop, and a duty to report.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What does "competent" mean?
    options:
      - Being the quickest person at a task: Speed is not safety.
      - Having worked at a firm for a year: Time alone is not enough.
      - Being willing to try any job: Willingness is not skill.
      - Having the skills, knowledge and experience
    explanation: Competence comes from training, knowledge, skill and experience.
  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Who enforces health and safety law?
    options:
      - The HSE and local councils
      - The employer's insurance company: Insurers do not enforce the law.
      - Trade unions: They represent workers.
      - The ambulance service: It treats casualties.
    explanation: Their inspectors visit workplaces.
  - id: m9
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What does a prohibition notice mean?
    options:
      - The work can go on with care: It must stop.
      - The firm has a month to improve: That is an improvement notice.
      - The activity must stop
      - Only supervisors may do the work: Nobody may do it.
    explanation: It is used where there is a risk of serious injury.
  - id: m10
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What does a safety representative do?
    options:
      - Takes over the employer's duties: The employer keeps them.
      - Serves improvement notices: Inspectors do that.
      - Raises workers' concerns with the employer
      - Fines workers who break the rules: Only a court gives fines.
    explanation: Employers must consult workers or their representatives.
  - id: m11
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is the health and safety law poster for?
    options:
      - Proving to visitors that the workplace is safe: A poster proves nothing.
      - Telling workers their rights and duties
      - Showing the fire exits: Green signs do that.
      - Listing all the accidents from the past year: The accident book does that.
    explanation: Employers must display it, or give out the leaflet.
  - id: m12
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: What can a court do to a worker who breaks safety law?
    options:
      - Give a fine or a prison sentence
      - Nothing, unless someone was hurt: no-harm-no-crime
      - Give a warning at most: The penalties are much greater.
      - Nothing, as only firms are prosecuted: only-employer
    explanation: Breaking safety law is a crime for individuals too.
sealedQuestions:
  - id: s1
    type: chooseSeveral
    difficulty: 1
    prompt: Which are your legal duties as an employee?
    options:
      - Never misuse safety equipment
      - Cooperate with your employer
      - Take reasonable care of others
      - Write the safety policy: The employer does that.
      - Pay for your safety training: The employer pays.
    explanation: You must take care, cooperate and leave safety equipment working.
    hints:
      - Both employers and workers have duties.
      - The employer plans, provides and pays.
      - Workers take care, cooperate and report.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Must an employer provide each of these by law?
    groups:
      Required:
        - Drinking water
        - Safety training
        - Safe equipment
      Not required:
        - A canteen with hot meals
        - Travel to work
    explanation: The law covers health, safety and basic welfare.
    hints:
      - Both employers and workers have duties.
      - The employer plans, provides and pays.
      - Workers take care, cooperate and report.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Tap the two statements that are wrong.
    text: '[Agency workers are not protected.] I must think of other people''s safety. I can move away from serious danger. [I need report only the dangers that I caused.] My employer must also protect visitors.'
    explanation: The law protects all workers, and you must report any danger that you find.
    hints:
      - Both employers and workers have duties.
      - The employer plans, provides and pays.
      - Workers take care, cooperate and report.
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: Which are proper ways to give safety information?
    options:
      - Leaving people to copy others: They may copy bad habits.
      - An induction
      - A policy that staff cannot see: Information must reach people.
      - A team briefing
      - Signs and labels
    explanation: Information must reach workers in a form that they understand.
    hints:
      - Think how people learn the rules, and who checks them.
      - Competence needs training and experience.
      - An improvement notice says "put it right". A prohibition notice says "stop".
  - id: s5
    type: gaps
    difficulty: 2
    prompt: Complete the inspector's powers.
    text: To stop dangerous work, she serves a notice of [prohibition|improvement|induction]. To set a date for a change, she serves a notice of [improvement|prohibition|induction]. A prison sentence can come only from [a court|the inspector|the employer].
    explanation: Inspectors serve notices. Courts give sentences.
    hints:
      - Think how people learn the rules, and who checks them.
      - Competence needs training and experience.
      - An improvement notice says "put it right". A prohibition notice says "stop".
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: A firm lets untrained staff use a dangerous machine. Nobody has been hurt. What could happen?
    options:
      - A manager could be prosecuted
      - Nothing, until there is an injury: no-harm-no-crime
      - Nothing, if the staff agreed to it: Workers cannot sign away the law.
      - The work could be stopped
      - The firm could be fined
    explanation: Creating the risk is itself a crime.
    hints:
      - Think how people learn the rules, and who checks them.
      - Competence needs training and experience.
      - An improvement notice says "put it right". A prohibition notice says "stop".

label: Respond to and report incidents
summary: Know why accidents happen, what to do after one and which must be reported by law.
builds: [incident-reports, emergencies]
related: [duties, risk-assessment]
glossary:
  - word: Accident
    meaning: An unplanned event that causes injury, ill health or damage.
  - word: Near miss
    meaning: An event that harmed nobody, but could have.
  - word: Accident book
    meaning: The workplace's record of injuries. It can be on paper or on a computer.
  - word: Appointed person
    meaning: Someone who looks after the first aid kit and calls for help.
  - word: RIDDOR
    meaning: The Reporting of Injuries, Diseases and Dangerous Occurrences Regulations 2013.
  - word: Dangerous occurrence
    meaning: A serious near miss of a kind that is listed in RIDDOR, such as a crane collapsing.
misconceptions:
  - id: no-injury
    name: If nobody was hurt, there is nothing to report
    repair: A near miss has the same cause as an accident. Reporting it lets the cause be fixed first.
  - id: blame
    name: Reports are for finding who to blame
    repair: Reports are for finding causes, so that it does not happen again.
  - id: worker-riddor
    name: The injured worker reports to the HSE
    repair: You tell your supervisor. The employer, or whoever controls the premises, makes the RIDDOR report.
lessons:
  - id: after
    title: When something goes wrong
    askedAs: nobody hurt, who to tell, small cut, get in trouble
    blocks:
      - type: explanation
        heading: Accidents have causes
        text: |-
          An **accident** is an unplanned event that causes harm or damage. A **near miss** could have, but did not. Report both, because the cause is the same.

          Causes come in three groups. **Human** causes include rushing and tiredness. **Occupational** causes come from the job, such as a faulty tool. **Environmental** causes include poor light and ice.

          After an accident, **check for danger first**. Then get a first aider, and call 999 if it is serious. Do not move a badly hurt person unless they are in danger. Leave the scene as it is, so that the cause can be found.

          Every workplace needs an emergency plan, a **first aid kit** and at least an **appointed person** to call for help. Many need trained first aiders. You must be told who they are.
        plain:
          - An accident causes harm. A near miss nearly does. Report both.
          - Causes can be in the person, the job or the place.
          - After an accident, check for danger first.
          - Get a first aider. Call 999 if it is serious.
          - Do not move a badly hurt person, unless they are in danger. Do not tidy up.
          - Every workplace needs an emergency plan, a first aid kit and a person to call for help.
        anotherWay: A hammer falls from a shelf. On Monday it hits the floor. On Friday it hits a head. The only difference is luck. Monday was a free warning, but only if somebody reported it.
      - type: diagram
        diagram:
          kind: steps
          title: After an accident
          steps:
            - label: Check for danger
              detail: Do not become a second casualty.
            - label: Get help
              detail: Call a first aider, and 999 if it is serious.
            - label: Tell your supervisor
            - label: Record it
              detail: Write the facts while they are fresh.
            - label: Find the cause
              detail: The employer investigates, and reviews the risk assessment.
        caption: An investigation is for preventing the next accident.
      - type: example
        heading: Nobody was hurt
        situation: A tin falls from a high rack and lands beside Tariq.
        steps:
          - He moves away, and keeps others out of the aisle.
          - He reports it as a near miss.
          - His manager finds that a forklift has bent the rack.
          - The rack is unloaded and repaired.
        result: A two-minute report may have stopped the whole rack from falling.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Report near misses as well as accidents.
          - Check for danger, get help, tell and record.
          - Know your first aider and where the kit is.
  - id: records
    title: The accident book and RIDDOR
    askedAs: what to write, seven days, who reports
    blocks:
      - type: explanation
        heading: Record them all, and report the serious ones
        text: |-
          Tell your supervisor about **every injury**, however small, and any illness that work may have caused. Injuries go in the **accident book**. You can write the entry, or someone can do it for you.

          Give **facts**: who, when, where, what happened and what the injury was. Leave out guesses and blame. Records show patterns, and are evidence if the injury gets worse. They are kept private, for at least three years.

          A law called **RIDDOR** says that serious work incidents must also be reported to the Health and Safety Executive (HSE). **The employer**, or whoever controls the premises, makes that report. Deaths and the most serious injuries are reported without delay.
        plain:
          - Tell your supervisor about every injury, and any illness caused by work.
          - Every injury goes in the accident book. Someone can write it for you.
          - Write who, when, where and what happened. Do not guess or blame.
          - RIDDOR is the law on reporting serious incidents.
          - The employer sends RIDDOR reports to the HSE. You do not.
        anotherWay: Think of two nets. The accident book is a fine net that catches everything, even a cut finger. RIDDOR is a wide net that catches only the big things, and passes them to the inspectors.
      - type: diagram
        diagram:
          kind: table
          title: What RIDDOR covers
          rows:
            - Kind | Example
            - A death | From a work accident
            - A specified injury | An amputation, or a broken bone other than a finger, thumb or toe
            - Over 7 days | A worker cannot do normal work for more than 7 days in a row
            - A work disease | Dermatitis or asthma, diagnosed by a doctor
            - A dangerous occurrence | A crane collapses
            - A member of the public | Taken straight to hospital for treatment
        caption: Each must be caused by the work. The day of the accident is not counted in the 7 days.
      - type: example
        heading: A useful entry
        situation: Gemma cuts her hand. Her first note says, "Hurt myself because someone was careless."
        steps:
          - 'She adds when and where: 4 May, 10:15, in the stockroom.'
          - 'She says what happened: "I reached into a box and touched an open knife."'
          - 'She gives the injury: "A 2 cm cut on my left palm, dressed by the first aider."'
        result: The facts show what to fix. She is back at work that day, so it is not a RIDDOR report.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Every injury goes in the accident book.
          - Write facts, not blame.
          - The employer reports serious incidents under RIDDOR.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is each one an accident or a near miss?
    groups:
      Accident:
        - A cook burns her arm
        - A porter slips and sprains his wrist
      Near miss:
        - A van just misses a worker
        - A cleaner skids but is not hurt
    explanation: An accident causes harm. A near miss could have.
    hints:
      - Look after people first, and then find the cause.
      - Ask whether anyone was harmed.
      - '"Nearly" means a near miss.'
  - id: q2
    type: order
    difficulty: 2
    prompt: A colleague is hurt. Put the actions in order.
    items:
      - Check for danger
      - Get first aid
      - Record what happened
      - Change the work to stop it happening again
    explanation: Safety comes first, then care, then learning from it.
    hints:
      - Look after people first, and then find the cause.
      - You cannot help if you are hurt too.
      - The person matters before the paperwork.
  - id: q3
    type: chooseSeveral
    difficulty: 2
    prompt: What must every workplace have, however small?
    options:
      - A first aid room: Only some larger or riskier ones need this.
      - A first aid kit
      - A plan for emergencies
      - A nurse: Very few workplaces need one.
      - Someone to take charge of calling for help
    explanation: These are the least that the law allows.
    hints:
      - Look after people first, and then find the cause.
      - Think of a shop with two staff.
      - Leave out what only a large site would have.
  - id: q4
    type: sort
    difficulty: 3
    prompt: Sort these causes of accidents.
    groups:
      Human:
        - Rushing
        - Being tired
      Occupational:
        - A blunt tool
        - A task with heavy lifting
      Environmental:
        - Dim lighting
        - An icy yard
    explanation: Most accidents have causes from more than one group.
    hints:
      - Look after people first, and then find the cause.
      - Think person, job and place.
      - Occupational means to do with the job.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: Which injuries go in the accident book?
    options:
      - Only those that need a hospital: Small injuries can get worse, and show patterns.
      - All of them
      - Only those that were someone's fault: blame
      - Only those that need time off: Small injuries count too.
    explanation: Record every injury, however small.
    hints:
      - 'There are two levels: your workplace''s record, and a report to the HSE.'
      - A small cut can become infected.
      - Think of the fine net.
  - id: q6
    type: tap
    difficulty: 2
    prompt: Tap the two sentences that do not belong in an accident record.
    text: It happened at 2 pm in the kitchen. [Paul has always been clumsy.] He slipped on some oil on the floor by the fryer. He bruised his right knee. [I expect that the night staff spilt it.]
    explanation: A record gives facts. It leaves out opinions and guesses.
    hints:
      - 'There are two levels: your workplace''s record, and a report to the HSE.'
      - Ask what a camera would have shown.
      - Look for an opinion and a guess.
  - id: q7
    type: gaps
    difficulty: 2
    prompt: Complete the facts about RIDDOR.
    text: The report is made by the [employer|injured worker|first aider]. An injury is reported if it stops normal work for more than [seven|two|thirty] days in a row.
    explanation: The employer reports injuries that last over seven days.
    hints:
      - 'There are two levels: your workplace''s record, and a report to the HSE.'
      - It is made by whoever is in charge.
      - The time is one week.
  - id: q8
    type: sort
    difficulty: 3
    prompt: Each happened to a worker because of work. Is a RIDDOR report needed?
    groups:
      RIDDOR report:
        - A broken leg
        - A back injury, with 10 days off
      Accident book only:
        - A cut that needs a plaster
        - A sprain, with 2 days off
        - A broken toe, with normal work next day
    explanation: Most broken bones are reported, but not fingers or toes. So are injuries that last over seven days.
    hints:
      - 'There are two levels: your workplace''s record, and a report to the HSE.'
      - Check the kind of injury, then the days.
      - Fingers, thumbs and toes are treated differently.
  - id: z1
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: A box falls and just misses you. What should you do?
    options:
      - Report it as a near miss
      - Report it if it happens again: no-injury
      - Nothing, as you are not hurt: no-injury
      - Put it back and carry on: It could fall again.
    explanation: Next time, it may hit someone.
    hints:
      - Look after people first, and then find the cause.
      - An accident causes harm. A near miss could have.
      - Causes lie in the person, the job or the place.
  - id: z2
    pool: quiz
    type: gaps
    difficulty: 2
    prompt: Complete the advice.
    text: After an accident, first check for [danger|witnesses|damage]. An investigation looks for the [cause|culprit|cost].
    explanation: Keep yourself safe, and then help to prevent the next one.
    hints:
      - Look after people first, and then find the cause.
      - An accident causes harm. A near miss could have.
      - Causes lie in the person, the job or the place.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 3
    prompt: A worker falls from steps and hurts his back. Tap the two mistakes.
    text: Sue checks that nothing else can fall on them. [She pulls him up onto a chair.] She calls 999 and sends for the first aider. [She throws the broken steps in the skip.] She tells her manager what happened.
    explanation: Moving him could do more harm. The steps are evidence of the cause.
    hints:
      - Look after people first, and then find the cause.
      - An accident causes harm. A near miss could have.
      - Causes lie in the person, the job or the place.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What belongs in an accident record?
    options:
      - Who you think is lazy: Leave out opinions.
      - The person's wage: That has nothing to do with it.
      - The date and time
      - What the injury was
      - Where it happened
    explanation: Record who, when, where and what.
    hints:
      - 'There are two levels: your workplace''s record, and a report to the HSE.'
      - Every injury is recorded at work. Only serious ones come under RIDDOR.
      - 'Write facts: who, when, where and what.'
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: You break your wrist at work. Who must tell the HSE?
    options:
      - You: worker-riddor
      - The hospital doctor: Hospitals do not make RIDDOR reports.
      - Your employer
      - The person who saw it: A witness tells the supervisor.
    explanation: The employer is responsible for RIDDOR reports.
    hints:
      - 'There are two levels: your workplace''s record, and a report to the HSE.'
      - Every injury is recorded at work. Only serious ones come under RIDDOR.
      - 'Write facts: who, when, where and what.'
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 3
    prompt: Which of these must be reported under RIDDOR?
    options:
      - A worker bruises an arm and carries on: This goes in the accident book only.
      - A doctor confirms asthma caused by flour at work
      - A crane collapses, and nobody is hurt
      - A worker is off for two weeks with flu: The work did not cause it.
    explanation: RIDDOR covers dangerous occurrences and work diseases, as well as injuries.
    hints:
      - 'There are two levels: your workplace''s record, and a report to the HSE.'
      - Every injury is recorded at work. Only serious ones come under RIDDOR.
      - 'Write facts: who, when, where and what.'
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is a near miss?
    options:
      - A day off sick: That is an absence.
      - An accident with a small injury: That is still an accident.
      - A job that is finished late: It is about safety.
      - An event that could have caused harm
    explanation: Nobody was hurt, but they could have been.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: You find an injured colleague. What should you do first?
    options:
      - Give them a drink: That could be harmful.
      - Fill in the accident book: That comes later.
      - Check for danger
      - Move them to a chair: That could make it worse.
    explanation: Make sure that you will not be hurt too.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why are accidents investigated?
    options:
      - To keep them secret: The findings should be shared.
      - To stop them from happening again
      - To decide who should be dismissed for it: blame
      - To work out sick pay: That is not the purpose.
    explanation: Finding the cause lets it be fixed.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which of these is a human cause of accidents?
    options:
      - Rushing
      - A faulty machine: That comes from the job.
      - An uneven floor: That is environmental.
      - Poor lighting: That is environmental.
    explanation: Human causes are about how people act or feel.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: What is the least first aid cover that a workplace must have?
    options:
      - A supply of painkillers: Tablets do not belong in the kit.
      - None, if there are under five staff: Every workplace needs some.
      - A nurse and a separate treatment room: Few workplaces need these.
      - A kit and an appointed person
    explanation: Staff must also be told what the arrangements are.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Where should a minor injury at work be recorded?
    options:
      - In the accident book
      - On your timesheet: That records hours.
      - Nowhere: Every injury is recorded.
      - In the safety policy document: That sets out the firm's arrangements.
    explanation: All injuries go in the accident book.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is RIDDOR about?
    options:
      - Providing protective equipment: That has its own regulations.
      - Reporting serious incidents
      - Storing chemicals: That is COSHH.
      - Guarding machines: That is PUWER.
    explanation: It covers injuries, diseases and dangerous occurrences.
  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Who is responsible for reporting a worker's serious injury to the HSE?
    options:
      - The employer
      - Any witness: A witness tells the supervisor.
      - The ambulance crew: They treat the casualty.
      - The injured worker: worker-riddor
    explanation: The employer makes the RIDDOR report.
  - id: m9
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: You are hurt at work. When should you tell your supervisor?
    options:
      - At the end of the week: Others could be hurt by then.
      - When it has healed: The cause needs fixing now.
      - As soon as you can
      - Only if you need time off: Report every injury.
    explanation: Quick reports mean quick action and accurate records.
  - id: m10
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Which work injury must be reported under RIDDOR?
    options:
      - A small cut: This goes in the accident book only.
      - A bruised shin: This goes in the accident book only.
      - A sprain, with one day off: This is not over seven days.
      - A broken arm
    explanation: A broken arm is a specified injury.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - Accident: An unplanned event that causes harm
      - Near miss: An event that could have caused harm
      - Appointed person: Looks after the kit and calls for help
      - Investigation: A search for the causes
    explanation: You will meet these words on report forms.
    hints:
      - Look after people first, and then find the cause.
      - An accident causes harm. A near miss could have.
      - Causes lie in the person, the job or the place.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: Why should near misses be reported?
    options:
      - The risk assessment can be improved
      - The cause can be fixed
      - Someone can be blamed: blame
      - They all go to the police: They are dealt with at work.
      - Patterns can be seen
    explanation: A near miss is a chance to prevent an injury.
    hints:
      - Look after people first, and then find the cause.
      - An accident causes harm. A near miss could have.
      - Causes lie in the person, the job or the place.
  - id: s3
    type: order
    difficulty: 3
    prompt: A worker is trapped by a moving conveyor. Put the actions in order.
    items:
      - Press the emergency stop
      - Call 999 and the first aider
      - Write down what you saw
      - Help to review the risk assessment
    explanation: Stop the danger, get help, record it and learn from it.
    hints:
      - Look after people first, and then find the cause.
      - An accident causes harm. A near miss could have.
      - Causes lie in the person, the job or the place.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: You get a small burn at work.
    text: Tell your [supervisor|local council|insurer]. Make sure that it goes in the [accident book|safety policy|fire log]. Write only [facts|opinions|guesses].
    explanation: Every injury is reported and recorded at work.
    hints:
      - 'There are two levels: your workplace''s record, and a report to the HSE.'
      - Every injury is recorded at work. Only serious ones come under RIDDOR.
      - 'Write facts: who, when, where and what.'
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: Why are small injuries recorded?
    options:
      - The record is put up for all staff to read: Records are private.
      - They help to find causes
      - They may get worse later
      - They can show a pattern
      - They must all be sent to the HSE: Only serious ones are.
    explanation: Records protect you, and help to prevent the next injury.
    hints:
      - 'There are two levels: your workplace''s record, and a report to the HSE.'
      - Every injury is recorded at work. Only serious ones come under RIDDOR.
      - 'Write facts: who, when, where and what.'
  - id: s6
    type: sort
    difficulty: 3
    prompt: Each was caused by work. Is a RIDDOR report needed?
    groups:
      'Yes':
        - A worker loses a finger
        - A worker is off for 12 days with a strain
        - An injured customer is taken to hospital for stitches
      'No':
        - A worker is off for 4 days with a bruise
        - A worker grazes a knee
    explanation: Amputations, injuries over seven days and hospital treatment of the public are all reported.
    hints:
      - 'There are two levels: your workplace''s record, and a report to the HSE.'
      - Every injury is recorded at work. Only serious ones come under RIDDOR.
      - 'Write facts: who, when, where and what.'

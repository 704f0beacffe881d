label: Know the law on manual handling
summary: Know what your employer must do about risky lifting, and what you must do.
builds: [lift-safely, work-safely]
requires: [injuries]
related: [assess-a-lift, injuries]
glossary:
  - word: Manual Handling Operations Regulations
    meaning: The 1992 law on moving loads at work.
  - word: Reasonably practicable
    meaning: What can fairly be done, when the risk is weighed against the time, trouble and cost.
  - word: Safe system of work
    meaning: The agreed safe way to do a job.
  - word: HSE
    meaning: The Health and Safety Executive. It enforces safety law, along with councils.
misconceptions:
  - id: legal-limit
    name: The law sets a safe weight, such as 25 kg
    repair: The law sets no weight limit. The risk depends on the task, the person, the load and the place.
  - id: training-enough
    name: Training is all that an employer must give
    repair: Training cannot make a bad task safe. The employer must first try to avoid the handling, then reduce the risk.
  - id: only-employer
    name: Only the employer has duties
    repair: Workers have legal duties too. You must follow the safe system, use the equipment and report problems.
lessons:
  - id: employer
    title: Avoid, assess, reduce
    askedAs: law, employer must
    blocks:
      - type: explanation
        heading: Three duties, in order
        text: |-
          The **Manual Handling Operations Regulations 1992** cover any handling that could injure you. Your employer has three duties.

          - **Avoid** it, so far as is reasonably practicable.
          - **Assess** the risk of any that cannot be avoided.
          - **Reduce** that risk as far as is reasonably practicable.

          **Reasonably practicable** means that they must act, unless the cost and trouble are far greater than the risk.

          They must also train you, tell you about the weight of loads, and review the assessment when things change. Training alone is not enough.

          **The law sets no maximum weight.** You may hear "25 kg is the limit". That is a guide figure for ideal conditions. A much lighter load can be unsafe.
        plain:
          - The law is the Manual Handling Operations Regulations 1992.
          - First, the employer must try to avoid risky handling.
          - Second, they must assess any that is left.
          - Third, they must reduce the risk.
          - They must also train you and tell you about weights.
          - The law does not set a maximum weight.
        anotherWay: Think of getting heavy shopping home. Could it be delivered? That is avoiding. If not, how heavy is it, and how far? That is assessing. Then you use two bags or a trolley. That is reducing.
      - type: diagram
        diagram:
          kind: steps
          title: Best first
          steps:
            - label: Remove the handling
              detail: Have goods delivered to where they are used.
            - label: Use a machine
              detail: A conveyor or a forklift moves the load.
            - label: Make it easier
              detail: Use smaller loads, trolleys and better heights.
            - label: Train and protect people
              detail: Teach good technique. Give gloves and boots.
        caption: This order is called the hierarchy of control. The top steps do not depend on people being careful.
      - type: example
        heading: Flour in the cellar
        situation: At a bakery, staff carry 25 kg sacks up from the cellar.
        steps:
          - 'Avoid: the owner has flour delivered to the ground floor. Nobody uses the stairs now.'
          - 'Assess: sacks must still be tipped into the mixer, so she watches that task.'
          - 'Reduce: she orders smaller sacks, and stores them at waist height.'
        result: She changed the job first. Then she trained her staff.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Employers must avoid, assess and reduce.
          - Training alone is not enough.
          - There is no legal maximum weight.
  - id: worker
    title: Your own duties
    askedAs: can I refuse, boss tells me, my responsibility
    blocks:
      - type: explanation
        heading: Your part
        text: |-
          The law gives you duties too.

          - **Follow the safe system of work.** This is the agreed way to do the job.
          - **Use the equipment** provided, as you were trained. Use a machine, such as a hoist or forklift, only if you are trained and authorised.
          - **Report** faults, hazards and injuries.
          - **Take care of others.** Stack loads so that they cannot fall, and keep walkways clear.

          Tell your employer if something affects your lifting, such as an injury or pregnancy. If a lift seems unsafe, **stop and ask**.

          Inspectors from the **Health and Safety Executive** (HSE) or the council can order changes or stop a task. Courts can fine or imprison employers and workers. An injured worker can claim compensation. A worker who ignores the rules can be dismissed.
        plain:
          - Do the job in the agreed safe way.
          - Use the equipment provided. Use machines only if you are trained and allowed to.
          - Report faults and injuries. Say if your health affects your lifting.
          - Stack loads safely, and keep walkways clear.
          - If a lift seems unsafe, stop and ask.
          - Employers and workers can both be taken to court.
        anotherWay: A car maker must fit a seat belt, but you must wear it. At work, your employer must provide the trolley and the safe method. Your part is to use them, and to say when they do not work.
      - type: diagram
        diagram:
          kind: comparison
          title: When handling goes wrong
          columns:
            - heading: The worker
              tone: danger
              points:
                - Pain that may last
                - Lost wages
                - Discipline for breaking rules
            - heading: The employer
              tone: caution
              points:
                - Staff off sick
                - Compensation claims
                - Notices and fines
        caption: Safe handling protects both.
      - type: example
        heading: Saying no, helpfully
        situation: The trolley has a broken wheel. Nia's supervisor is busy, and a heavy delivery is waiting.
        steps:
          - She does not carry the boxes by hand.
          - She says, "The trolley is broken, and these are too heavy to carry safely."
          - 'She offers another way: "Can I borrow the one from upstairs?"'
        result: Nia named the problem and offered an answer. The job was ten minutes late, and nobody was hurt.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Follow the safe system and use the equipment.
          - Report faults, and anything that affects your lifting.
          - Workers can be prosecuted too.
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: Put the employer's duties in order.
    items:
      - Avoid risky handling
      - Assess what cannot be avoided
      - Reduce the risk
    explanation: Avoiding comes first, because it removes the risk.
    hints:
      - The safest lift is the one that nobody has to do.
      - First ask whether the lift is needed.
      - You must understand a risk before you can reduce it.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: What does the law say about the most that one person may lift?
    options:
      - It is half of your body weight: legal-limit
      - It is 25 kg for everyone: legal-limit
      - It sets no maximum
      - It is whatever a manager decides: A manager must assess and reduce the risk.
    explanation: Weight is only one part of the risk, so the law gives no limit.
    hints:
      - The safest lift is the one that nobody has to do.
      - Is one weight safe for all people in all places?
      - Guide figures are not law.
  - id: q3
    type: sort
    difficulty: 2
    prompt: Does each change avoid the handling, or only reduce the risk?
    groups:
      Avoids it:
        - Piping oil straight to the machine
        - Moving pallets by forklift
      Reduces the risk:
        - Buying smaller bags
        - Storing boxes at waist height
    explanation: Handling is avoided only when nobody moves the load by hand.
    hints:
      - The safest lift is the one that nobody has to do.
      - Ask whether a person still lifts anything.
      - A lighter lift is still a lift.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Staff keep hurting their backs on heavy drums. The manager shows a lifting video and changes nothing else. Is that enough?
    options:
      - Yes, because the staff are now trained: training-enough
      - No, he must try to avoid or reduce the lifting
      - Yes, if the staff sign to say they saw it: A signature does not reduce the risk.
      - No, he must hire stronger staff: The task must change to suit people.
    explanation: The law asks for the task to be made safer, as well as for training.
    hints:
      - The safest lift is the one that nobody has to do.
      - Has the task itself changed?
      - Recall what comes first in the order.
  - id: q5
    type: sort
    difficulty: 1
    prompt: Whose duty is each of these?
    groups:
      The employer:
        - Assess risky handling
        - Provide equipment
        - Give training
      The worker:
        - Follow the safe system
        - Report a broken trolley
    explanation: The employer provides. The worker uses and reports.
    hints:
      - Workers have legal duties too.
      - Who plans and pays?
      - Who is there when the job is done?
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: The rule is to move barrels with a trolley. Carrying them is quicker. What must you do?
    options:
      - Carry them at your own risk: You cannot opt out of a legal duty.
      - Carry them when it is busy: Rushing makes injury more likely.
      - Carry them if you feel strong: only-employer
      - Use the trolley
    explanation: You must follow the safe system of work.
    hints:
      - Workers have legal duties too.
      - The trolley is part of the agreed method.
      - Is that method a choice or a duty?
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: What should you tell your manager before you lift?
    options:
      - You hurt your back at the weekend
      - You have just had an operation
      - The trolley's brake has failed
      - Nothing that happened outside work: An injury affects your lifting, wherever it happened.
    explanation: Your employer can adjust the job only if they know.
    hints:
      - Workers have legal duties too.
      - Ask whether it changes the risk.
      - It does not matter where an injury happened.
  - id: q8
    type: tap
    difficulty: 3
    prompt: Tap the two actions that break Carl's duties.
    text: Carl checks the weight on the label before he lifts. [He borrows the forklift, though he is not trained.] [He leaves a leaning stack beside the walkway.] He reports a split pallet. He asks a workmate for help with a very long box.
    explanation: He must not use a machine without training, or put others at risk.
    hints:
      - Workers have legal duties too.
      - Look for actions that could hurt someone.
      - One is about a machine. One is about storage.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the employer's duties.
    text: First [avoid|assess|record] risky handling. If that cannot be done, [assess|ignore|share] it and reduce the risk.
    explanation: The order is avoid, assess, reduce.
    hints:
      - The safest lift is the one that nobody has to do.
      - The order is avoid, assess, reduce.
      - The law is about risk. It gives no number of kilograms.
  - id: z2
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What must an employer do about risky handling that cannot be avoided?
    options:
      - Assess it
      - Reduce the risk
      - Let each worker choose a method: The employer must set a safe system.
      - Pay extra for heavy work: Pay does not reduce the risk.
      - Give information about the loads
    explanation: The employer must assess, reduce and inform.
    hints:
      - The safest lift is the one that nobody has to do.
      - The order is avoid, assess, reduce.
      - The law is about risk. It gives no number of kilograms.
  - id: z3
    pool: quiz
    type: order
    difficulty: 3
    prompt: Staff carry water bottles upstairs. Put these controls in order, best first.
    items:
      - Fit a drinking tap upstairs
      - Move the bottles by trolley and lift
      - Teach staff to carry them well
    explanation: Removing the handling is best. Training comes last.
    hints:
      - The safest lift is the one that nobody has to do.
      - The order is avoid, assess, reduce.
      - The law is about risk. It gives no number of kilograms.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete your duties.
    text: Follow the safe [system|speed|weight] of work. If a lift seems unsafe, [stop and ask|do it quickly|try it once].
    explanation: Use the agreed method, and speak up when it does not fit.
    hints:
      - Workers have legal duties too.
      - Follow the safe system, and use what is provided.
      - Report problems, and do not put others at risk.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What can happen to a firm that ignores the handling law?
    options:
      - A court fines it
      - An injured worker claims compensation
      - Nothing, until somebody is hurt: Creating the risk is enough to break the law.
      - An inspector stops the task
    explanation: A firm can face notices, fines and claims.
    hints:
      - Workers have legal duties too.
      - Follow the safe system, and use what is provided.
      - Report problems, and do not put others at risk.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: You are told to move a cabinet that seems too heavy. What is the best reply?
    options:
      - '"I will ask the new starter to do it."': That passes the risk to someone else.
      - '"It is not safe alone. Can I get a trolley?"'
      - '"No. Moving things is not my job."': This does not name the danger or solve it.
      - '"All right, I will try it just this once."': One lift is enough to injure you.
    explanation: Name the problem, and offer a safe way.
    hints:
      - Workers have legal duties too.
      - Follow the safe system, and use what is provided.
      - Report problems, and do not put others at risk.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which law deals with lifting and carrying loads by hand?
    options:
      - The Control of Noise at Work Regulations: These deal with hearing.
      - The Work at Height Regulations: These deal with falls.
      - The Working Time Regulations: These deal with hours and breaks.
      - The Manual Handling Operations Regulations
    explanation: These regulations date from 1992.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What must an employer try first with risky manual handling?
    options:
      - Avoid it
      - Train the staff: training-enough
      - Put up a poster: A poster does not remove the risk.
      - Give out gloves: Protection comes last.
    explanation: Avoiding the handling removes the risk.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which statement about weight is true?
    options:
      - The law sets no maximum weight
      - Any load under 25 kg is safe: legal-limit
      - Weight is all that matters: Posture, distance and repeats matter too.
      - Trained staff may lift any weight: Training does not make every load safe.
    explanation: The law asks for the whole risk to be assessed.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which is the most effective way to control a lifting risk?
    options:
      - Give everybody safety boots: Boots do not reduce the strain.
      - Put warning labels on the loads: The loads must still be lifted.
      - Move the loads by conveyor
      - Teach people to lift well: training-enough
    explanation: A machine removes the lifting.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: When must a manual handling assessment be reviewed?
    options:
      - When the workers' pay is changed: Pay does not change the risk.
      - When the task or load changes
      - Only when an inspector asks: The employer must not wait.
      - Only after somebody is injured: It should prevent the injury.
    explanation: A change can make the old assessment wrong.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What must employees do when they handle loads?
    options:
      - Follow the safe system of work
      - Lift whatever they are given: They should stop if it seems unsafe.
      - Bring their own lifting equipment: The employer provides it.
      - Work as fast as they can: Rushing causes injuries.
    explanation: Employees must use the safe system that their employer sets.
  - id: m7
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Who can be prosecuted over unsafe manual handling?
    options:
      - Employees only: Employers hold the main duties.
      - Safety officers only: Everyone at work has duties.
      - Employers only: only-employer
      - Employers and employees
    explanation: Both have legal duties.
  - id: m8
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Who may use a forklift or hoist to move materials?
    options:
      - Anyone with a car driving licence: A car licence does not cover these.
      - Whoever has the key: A key is not permission.
      - Someone trained and authorised
      - Anyone who has watched it done: Watching is not training.
    explanation: Mechanical lifting needs training and permission.
  - id: m9
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: You have an old back injury, and your new job involves lifting. What should you do?
    options:
      - Tell your supervisor
      - Wear a belt and say nothing: A belt does not make a lift safe.
      - Wait to see if it starts to hurt: By then you are injured again.
      - Keep it private and lift slowly: The task cannot be adjusted if nobody knows.
    explanation: Your employer needs to know, so that the work can suit you.
sealedQuestions:
  - id: s1
    type: tap
    difficulty: 1
    prompt: Tap the three words that name the employer's main duties.
    text: An employer cannot just warn or insure staff. It must [avoid] risky handling, [assess] what is left and [reduce] the risk.
    explanation: Avoid, assess and reduce are the three duties.
    hints:
      - The safest lift is the one that nobody has to do.
      - The order is avoid, assess, reduce.
      - The law is about risk. It gives no number of kilograms.
  - id: s2
    type: match
    difficulty: 2
    prompt: Match each action to the duty that it meets.
    pairs:
      - Bricks are craned to where they are laid: Avoid
      - A manager studies how crates are unloaded: Assess
      - Large sacks are swapped for small ones: Reduce
      - Weights are printed on boxes: Inform
    explanation: Each action meets a different duty.
    hints:
      - The safest lift is the one that nobody has to do.
      - The order is avoid, assess, reduce.
      - The law is about risk. It gives no number of kilograms.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Tap the two things that this manager has got wrong.
    text: '[Anything under 25 kg is safe by law.] I should ask if a lift is needed. I must review things when the job changes. [Once staff are trained, my duty is done.] I should tell staff what loads weigh.'
    explanation: There is no legal safe weight, and training alone is not enough.
    hints:
      - The safest lift is the one that nobody has to do.
      - The order is avoid, assess, reduce.
      - The law is about risk. It gives no number of kilograms.
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: Which are a worker's duties?
    options:
      - Stacking loads so that they cannot fall
      - Making the firm's risk assessment: That is the employer's duty.
      - Using the aids that are provided
      - Reporting faulty equipment
      - Buying a trolley: The employer provides equipment.
    explanation: Workers use what is provided, report problems and take care of others.
    hints:
      - Workers have legal duties too.
      - Follow the safe system, and use what is provided.
      - Report problems, and do not put others at risk.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each one to what they can do when handling rules are broken.
    pairs:
      - An inspector: Serve a notice that stops the task
      - A court: Give a fine
      - An injured worker: Claim compensation
      - An employer: Discipline a worker
    explanation: Breaking the rules can have several results at once.
    hints:
      - Workers have legal duties too.
      - Follow the safe system, and use what is provided.
      - Report problems, and do not put others at risk.
  - id: s6
    type: sort
    difficulty: 3
    prompt: Does each action meet a worker's duties?
    groups:
      Meets them:
        - Waiting for the trolley to be free
        - Mentioning a sore shoulder
      Breaks them:
        - Using a hoist without training
        - Putting a broken trolley back quietly
        - Leaving a pallet in a walkway
    explanation: Follow the system, report faults and think of others.
    hints:
      - Workers have legal duties too.
      - Follow the safe system, and use what is provided.
      - Report problems, and do not put others at risk.

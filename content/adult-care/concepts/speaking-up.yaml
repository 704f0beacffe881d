label: Challenge unsafe care
summary: Recognise restrictive practice, take an ignored concern further and act when a child may be at risk.
related: [safeguarding, consent, duty-of-care]
builds: [advocate, safeguarding, professional-ethics]
glossary:
  - word: Restrictive practice
    meaning: Stopping a person doing what they want, or making them do something.
  - word: Proportionate
    meaning: No greater than the risk requires.
  - word: Whistleblowing
    meaning: Reporting wrongdoing at work that affects other people.
  - word: Grievance
    meaning: A complaint about your own job.
misconceptions:
  - id: only-holding
    name: Restraint means holding someone
    repair: Locking a door, removing an aid or using medicine to keep someone quiet are restrictions too.
  - id: told-once
    name: I reported it, so my duty is over
    repair: If the harm continues, go higher, or to the council or the regulator.
lessons:
  - id: restriction
    title: Noticing restrictive practice
    askedAs: lock in, bed rails, restrain
    blocks:
      - type: explanation
        heading: When care limits freedom
        text: |-
          A **restrictive practice** stops a person doing what they want, or makes them do something. It includes holding someone, locking a door, removing a walking aid or using medicine to keep someone quiet.

          For a person who lacks capacity, a restriction must be in their best interests and **necessary** to prevent harm. It must be **proportionate**, which means no greater than the risk requires. Use the least restriction for the shortest time. Staff convenience and punishment are never valid reasons.

          Planned restrictions are assessed, recorded and reviewed. Depriving someone of their liberty needs legal authorisation. Physical restraint needs supervised training. Report every unplanned restriction, even one used in an emergency.
        plain:
          - A restrictive practice stops a person doing something, or makes them do something.
          - Examples are holding, locking doors, removing a walking aid and using medicine to keep someone quiet.
          - If a person lacks capacity, a restriction must be in their best interests and needed to prevent harm.
          - It must be as small and as short as possible. It is never for convenience or punishment.
          - Planned restrictions are assessed, recorded and reviewed. Taking away liberty needs legal authorisation.
          - Physical restraint needs supervised training.
          - Report every unplanned restriction, even in an emergency.
        anotherWay: Ignore what the equipment is called, and look at its effect. A table is furniture. A table placed so that a woman cannot leave her chair works like a lock. Ask whether she could get up if she wanted to.
      - type: diagram
        diagram:
          kind: steps
          title: Questions about a restriction
          steps:
            - label: What harm does it prevent?
            - label: Would something less work?
            - label: Is it in the care plan?
            - label: When is it reviewed?
        caption: If nobody can answer these, report the restriction.
      - type: example
        heading: The frame in the corridor
        situation: In a Reading care home, Nadia finds Mr Frost's walking frame outside his room. A colleague says, “It keeps him in his chair while we are busy.”
        steps:
          - Nadia sees the effect. Mr Frost cannot walk when he wants to.
          - The reason is staff convenience. His plan says to keep the frame beside him.
          - She returns the frame and tells her senior.
        result: Mr Frost can move again. The manager raises a safeguarding concern and reviews staffing.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Judge a restriction by its effect.
          - It must be necessary, proportionate and reviewed.
          - Report every unplanned restriction.
  - id: whistleblowing
    title: When nobody listens
    askedAs: manager ignores it, CQC, lose my job, report a colleague, manager ignores
    blocks:
      - type: explanation
        heading: Take the concern further
        text: |-
          Reporting once does not end your duty. If the harm continues, or the concern is about your manager, go to someone more senior.

          You can contact the council's safeguarding team or the regulator at any time, without permission. England's regulator is the **Care Quality Commission (CQC)**. Each other UK nation has its own.

          **Whistleblowing** is reporting wrongdoing at work that affects other people. The law protects you if you reasonably believe it, even if you are mistaken. Use official routes, not social media. A problem with only your own job is a **grievance**.

          Report concerns about **children** too, although you work with adults. For immediate danger, call 999.
        plain:
          - If harm continues, or the concern is about your manager, tell someone more senior.
          - You can contact the council or the regulator at any time. You do not need permission.
          - England's regulator is the Care Quality Commission. Other UK nations have their own.
          - Whistleblowing is reporting wrongdoing at work that affects others. Use official routes, not social media.
          - The law protects you if your belief is reasonable, even if it is mistaken.
          - A problem with only your own job is a grievance.
          - Report concerns about children too. Call 999 for immediate danger.
        anotherWay: If you smelled gas and your landlord ignored your call, you would not say that you had done enough. You would call someone else, because the gas is still leaking. A concern is finished when people are safe, not when you have mentioned it.
      - type: diagram
        diagram:
          kind: comparison
          title: Who can you tell?
          columns:
            - heading: At work
              tone: cool
              points: [Your senior, Your manager, A more senior manager]
            - heading: Outside work
              tone: good
              points: [Council safeguarding team, The regulator, The police]
        caption: You usually start at work, but you may go outside at any time.
      - type: example
        heading: Unplugged call bells
        situation: Femi works nights in a Kent care home. He finds three call bells unplugged. He reconnects them and tells the manager. Two nights later it happens again.
        steps:
          - He reconnects the bells and checks each resident.
          - He notes the dates, the facts and who he told.
          - He phones the area manager, who does nothing.
          - He contacts the council's safeguarding team and the CQC.
        result: The council makes enquiries. It would be unlawful to punish Femi for his report.
      - type: task
        heading: Find your local number
        instruction: Search for your council's name and “adult safeguarding”. In Northern Ireland, search for your Health and Social Care Trust. Find out how to report a concern. Do not send a test report.
        lookFor:
          - You found a daytime number or form.
          - You found what to do outside office hours.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - If nothing changes, go higher or outside.
          - A reasonable belief is enough.
          - Children's safety is your concern too.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: Which reason could justify restricting a person who lacks capacity?
    options:
      - text: To prevent harm to the person
        right: true
      - text: To cope with a staff shortage
        feedback: Staff convenience is never a valid reason.
      - text: To teach better behaviour
        feedback: Restriction must never be a punishment.
      - text: To stop the family from worrying
        feedback: A relative's worry alone does not make it necessary.
    explanation: A restriction must be necessary to prevent harm, and proportionate to that harm.
    hints:
      - Ask who benefits from each reason.
      - Recall what necessary means here.
      - It must be about the person's safety.
  - id: q2
    type: match
    difficulty: 1
    prompt: Match each test for a restriction to its meaning.
    pairs:
      - left: Necessary
        right: Harm is likely without it
      - left: Proportionate
        right: Its size fits the size of the risk
      - left: Reviewed
        right: It is looked at again over time
    explanation: A restriction must be needed, be no greater than the risk requires and be checked regularly.
    hints:
      - Start with the word you know best.
      - The tests ask why, how much and for how long.
      - Proportion is about size.
  - id: q3
    type: chooseSeveral
    difficulty: 2
    prompt: Which of these are restrictive practices? Choose all that apply.
    options:
      - text: Tilting a chair back so that a man cannot stand
        right: true
      - text: Closing a woman's door when she asks you to
        feedback: This follows her own choice.
      - text: Hiding a woman's shoes so that she stays in
        right: true
      - text: Telling a man that the path outside is icy
        feedback: Information leaves the choice with him.
    explanation: The chair and the hidden shoes both stop a person doing what they want. No lock or force is needed.
    hints:
      - Restriction does not always look like force.
      - Ask whether the person can still do what they want.
      - Two actions are meant to keep someone in one place.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: One tenant in a shared house is at risk from sharp knives. Staff now lock the whole kitchen all day. What is the main problem with this?
    options:
      - text: The families were not asked to agree
        feedback: Family agreement would not make it proportionate.
      - text: The lock is not explained by a polite sign
        feedback: A sign does not reduce the restriction.
      - text: The limit is greater than the risk requires
        right: true
      - text: The law forbids every kind of restriction
        feedback: A necessary, proportionate restriction can be lawful.
    explanation: Securing only the knives could meet the risk. Locking the kitchen limits every tenant far more than is needed.
    hints:
      - What exactly is the danger, and to whom?
      - Ask whether something less would work.
      - Compare one locked drawer with one locked room.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: Which body regulates and inspects care homes in England?
    options:
      - text: The National Health Service
        feedback: The NHS provides health care. It is not the care regulator.
      - text: The Disclosure and Barring Service
        feedback: It checks the criminal records of workers.
      - text: The Charity Commission
        feedback: It regulates charities, not the quality of care.
      - text: The Care Quality Commission
        right: true
    explanation: The Care Quality Commission is England's regulator. Workers can report concerns directly to it.
    hints:
      - Workers can take concerns to it.
      - Recall who Femi contacted as well as the council.
      - Its initials are CQC.
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each problem to the right route.
    pairs:
      - left: Your own holiday request was handled unfairly
        right: Raise a grievance
      - left: Managers are faking staff training records
        right: Use whistleblowing
      - left: A child is being attacked now
        right: Call 999
    explanation: A grievance is about your own job. Whistleblowing is about wrongdoing that affects others. Immediate danger needs 999.
    hints:
      - Start with the most urgent problem.
      - For the others, ask who is affected.
      - A grievance concerns only you.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: You have twice told your manager that a colleague handles residents roughly. Nothing has been done, and it continues. What should you do now?
    options:
      - text: Leave it, as you have done your duty
        feedback: Your duty continues while the harm continues.
      - text: Contact the local council's safeguarding team
        right: true
      - text: Warn local families through social media
        feedback: This breaks confidentiality and is not an official route.
      - text: Offer to care for those residents yourself
        feedback: They would still be at risk when you are away.
    explanation: When a concern is ignored, take it higher or outside. You do not need permission.
    hints:
      - Are the residents safe yet?
      - Look for an official route with the power to act.
      - You may go outside your workplace.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: You support Mr Daly at home. His granddaughter, aged six, lives there. She is often unwashed and says that she gets no dinner. She is not in immediate danger. What should you do?
    options:
      - text: Report your concern about her today
        right: true
      - text: Bring her some food on each visit
        feedback: This hides possible neglect from people who can stop it.
      - text: Leave it for her school to notice
        feedback: The school may not see what you see.
      - text: Ask Mr Daly for permission to report it
        feedback: You do not need his permission to protect a child.
    explanation: Adult care workers must report concerns about children too. Tell your manager or the council's children's services.
    hints:
      - Does it matter that she is not your client?
      - Treat the signs as you would for an adult.
      - Possible neglect must be passed on.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: Hana sees records that suggest visits are being missed. She tells the CQC. It turns out to be a computer fault. Can her employer lawfully punish her for reporting it?
    options:
      - text: Yes, because her report was mistaken
        feedback: Protection does not depend on being right.
      - text: Yes, because she had no permission
        feedback: She needs no permission to contact the regulator.
      - text: No, because her belief was reasonable
        right: true
      - text: No, because even invented reports are protected
        feedback: A report that you know is false is not protected.
    explanation: The law protects a worker who reasonably believes what they report through a proper route.
    hints:
      - Think about what she knew at the time.
      - Recall the condition for legal protection.
      - She had good grounds, although she was wrong.
  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Is each a restrictive practice?
    groups:
      Restrictive: [Moving a frame out of reach, Locking a bedroom door, Sedating someone for quiet]
      Not restrictive: [Offering an arm, Suggesting a rest]
    misconception: only-holding
    explanation: A restriction takes away the person's choice.
    hints:
      - Can they still choose?
      - Touch is not needed.
      - Three restrict.
  - id: z2
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the rule.
    text: Use the [least|firmest|quickest] restriction, for the [shortest|longest|usual] time.
    explanation: A restriction must be no more than is needed.
    hints:
      - Think proportionate.
      - Less is better.
      - That applies to time too.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: You reported rough handling twice. It continues. What next?
    options:
      - Nothing, as you have done your part: told-once
      - Post about it online: Use official routes.
      - Go higher, or to the council
      - Raise a grievance: That is for your own job.
    explanation: Your duty lasts while the harm does.
    hints:
      - Is anyone safer?
      - Who else can act?
      - You need no permission.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which reason for a restriction is never valid?
    text: "[It makes the shift easier.] It prevents serious harm. Nothing less strict would work. It is in her best interests."
    explanation: Staff convenience is never a reason.
    hints:
      - Who benefits?
      - Three are about her.
      - One is about staff.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 3
    prompt: In an emergency, you held a man back from a busy road. What follows?
    options:
      - Check that he is all right
      - Report it
      - Record it
      - Lock his door from now on: That needs assessment and legal authority.
    explanation: Every unplanned restriction is reported.
    hints:
      - It was still a restriction.
      - Be open.
      - Three are right.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A table is pushed against a woman's chair so that she cannot get up. What is this?
    options:
      - Not restraint, as nobody holds her: only-holding
      - A reasonable adjustment: It adds a barrier.
      - Good falls care: It traps her.
      - A restrictive practice
    explanation: It stops her doing what she wants.
    hints:
      - Can she leave?
      - Is touch needed?
      - Furniture can restrain.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What is whistleblowing?
    options:
      - text: Complaining about your own shift pattern
        feedback: That is a grievance.
      - text: Reporting wrongdoing that affects other people
        right: true
      - text: Investigating a colleague whom you suspect
        feedback: You report. Other people investigate.
      - text: Calling for help in an emergency
        feedback: That is raising the alarm.
    explanation: Whistleblowing is reporting wrongdoing at work in the public interest.
    hints:
      - The law protects workers who do it.
      - Recall how it differs from a grievance.
      - It is about harm to more people than you.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: Jay shouted at lunch. A worker takes his phone for the evening, “so that he learns”. How should you view this?
    options:
      - text: Acceptable, because it is for a short time
        feedback: A short punishment is still a punishment.
      - text: Acceptable, because nobody touched him
        feedback: Restriction does not need physical force.
      - text: Wrong, because he had no warning
        feedback: A warning would not make it acceptable.
      - text: Wrong, because it is a punishment
        right: true
    explanation: Removing the phone prevents no harm. Punishment is never a valid reason for a restriction, so report it.
    hints:
      - Look at the worker's reason.
      - Ask what harm the action prevents.
      - Two reasons are never valid. One is convenience.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: You believe that your manager, who also owns the home, is taking residents' money. Who should you tell?
    options:
      - text: The council's safeguarding team
        right: true
      - text: The manager, to hear her side first
        feedback: This could let her hide evidence.
      - text: The relatives who visit most often
        feedback: Relatives are not an official route.
      - text: Nobody, until you have proof
        feedback: A reasonable belief is enough.
    explanation: When the concern is about the most senior person, go outside the service.
    hints:
      - The usual route is the problem here.
      - Look for someone independent who can act.
      - Recall who leads adult safeguarding.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A confused resident steps towards a moving van. Ola holds his arm for a few seconds, until it passes. This is not in his care plan. What should follow?
    options:
      - text: She holds his arm on all future walks
        feedback: One emergency does not justify a lasting restriction.
      - text: She says nothing, as he was not hurt
        feedback: Every unplanned restriction must be reported.
      - text: She records what she did and reports it
        right: true
      - text: She keeps him indoors to protect him
        feedback: This is a much greater restriction, and she cannot decide it alone.
    explanation: The brief hold was necessary and proportionate. It was unplanned, so it must be reported and his plan reviewed.
    hints:
      - Was the hold a restriction?
      - Recall the rule for restrictions that were not planned.
      - The team needs to know, even though it was an emergency.
  - id: s5
    type: sort
    difficulty: 2
    prompt: Whistleblowing or grievance?
    groups:
      Whistleblowing: [Records are being faked, Residents are left unwashed, Unsafe hoists are in use]
      Grievance: [Your holiday was refused, Your own pay is wrong]
    explanation: Whistleblowing is about harm to others.
    hints:
      - Who is affected?
      - Is it only you?
      - Three affect others.
  - id: s6
    type: chooseSeveral
    difficulty: 2
    prompt: A person lacks capacity. What must a restriction be?
    options:
      - Convenient for staff: That is never a reason.
      - A lesson to them: Punishment is never a reason.
      - Necessary to prevent harm
      - Proportionate
      - In their best interests
    explanation: All three tests must be met.
    hints:
      - It is for the person.
      - It is no more than needed.
      - There are three.
  - id: s7
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Care in England is regulated by the [CQC|DBS|GP]. To be protected, you need [a reasonable belief|proof|permission]. Use [official routes|social media|gossip].
    explanation: Honest reports through proper routes are protected.
    hints:
      - It checks care quality.
      - You may be mistaken.
      - Protect privacy.
  - id: s8
    type: tap
    difficulty: 3
    prompt: Which two statements are false?
    text: "[You need your manager's permission to call the regulator.] [Concerns about children are not your business.] You can contact the council at any time. Planned restrictions must be reviewed."
    explanation: You need no permission, and you report concerns about anyone.
    hints:
      - Think about permission.
      - Think about visitors.
      - Two are true.

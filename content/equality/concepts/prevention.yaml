label: Prevent harassment at work
summary: Know what an employer must do to prevent harassment, and how a report should be handled.
builds: [employment-law, assess-risk, staff-cases]
requires: [harassment]
related: [speaking-up, team-leading/fair-procedures]
glossary:
  - word: Preventative duty
    meaning: An employer's legal duty to act before sexual harassment happens.
  - word: Third party
    meaning: Someone who is not your employer or a colleague, such as a customer.
  - word: Liable
    meaning: Responsible in law.
  - word: Risk assessment
    meaning: Working out where harm could happen, and how to prevent it.
  - word: EHRC
    meaning: The Equality and Human Rights Commission, which enforces equality law.
  - word: Impartial
    meaning: Not taking a side.
misconceptions:
  - id: wait-for-complaint
    name: No complaints means that nothing needs doing
    repair: Most harassment is never reported. The employer must look for risks and act before anything happens.
  - id: policy-enough
    name: Having a policy is enough
    repair: A policy is one step. The employer must take all reasonable steps, and check that they work.
  - id: customers-exempt
    name: An employer is not responsible for customers
    repair: Since 30 October 2026, an employer is liable for harassment by a third party unless it took all reasonable steps to prevent it.
  - id: move-the-reporter
    name: Moving the person who complained solves it
    repair: That can punish them for speaking up, and it leaves the behaviour unchanged. Ask what they need, and deal with the cause.
lessons:
  - id: duty
    title: What an employer must do
    askedAs: company responsible, customers do it
    blocks:
      - type: explanation
        heading: Act before it happens
        text: |-
          The **Worker Protection Act 2023** gave employers a duty to take reasonable steps to prevent sexual harassment. It began on 26 October 2024.

          The **Employment Rights Act 2025** made the law stronger from 30 October 2026.

          - Employers must now take **all reasonable steps** to prevent sexual harassment.
          - They are also liable for harassment by **third parties**, such as customers or patients, unless they took all reasonable steps. This covers every kind of harassment.

          What is reasonable depends on the employer's size, its work and its risks. Risk is higher with lone work, nights, alcohol and big differences in power.

          If the duty is broken, a tribunal can add **up to 25%** to compensation for sexual harassment. The harasser can be made to pay compensation too.

          The Equality and Human Rights Commission (EHRC) can enforce the duty before anyone has been harassed.
        plain:
          - Employers must try to stop sexual harassment before it happens. The Worker Protection Act 2023 began this duty in October 2024.
          - Since 30 October 2026, they must take all reasonable steps. The Employment Rights Act 2025 made this change.
          - A third party is someone such as a customer or patient. Employers must take all reasonable steps to stop them harassing staff in any way. If not, the employer is legally responsible.
          - The right steps depend on the employer's size, work and risks.
          - The risk is higher when people work alone, at night or near alcohol. It is also higher when one person has much more power.
          - Compensation is money for the person who was harmed. A tribunal can add up to 25% if the employer broke the duty on sexual harassment. The harasser may have to pay too.
          - The Equality and Human Rights Commission (EHRC) can make an employer act, even if nobody has been harassed.
        anotherWay: An employer does not wait for a fire before fitting alarms. It looks for risks, trains people and tests the alarms. The law now treats harassment in the same way. A policy in a drawer is like an alarm with no battery.
      - type: diagram
        diagram:
          kind: steps
          title: Preventing harassment
          cycle: true
          steps:
            - label: Find the risks
              detail: Ask staff, and look at the work
            - label: Reduce them
              detail: A clear policy and safer ways to work
            - label: Train everyone
              detail: Include several ways to report
            - label: Act on reports
              detail: Quickly and fairly
            - label: Review
              detail: Is it working?
        caption: Training, such as this course, is only one of the steps.
      - type: example
        heading: Room service
        situation: A hotel in York has had no complaints. Its manager, Dee, runs a survey with no names. Staff say that some guests make sexual remarks at night.
        steps:
          - 'Dee finds the risk: staff go to rooms alone, late, when guests have been drinking.'
          - Late orders now stop at the door, and staff carry an alarm.
          - Guests are told the rules. Staff may walk away, and each incident is logged.
        result: Dee repeats the survey after three months, to see whether the steps work.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Employers must take all reasonable steps to prevent sexual harassment.
          - They must also protect staff from harassment by customers and other third parties.
          - A policy alone is not enough.
  - id: respond
    title: When someone reports it
    askedAs: investigate, complaint, confidential
    blocks:
      - type: explanation
        heading: A fair response
        text: |-
          This is what a manager should do, and what you can expect if you report.

          - **Listen** in private. Take it seriously, and write down the person's own words.
          - **Explain** who must be told. Keep it confidential, but never promise secrecy.
          - **Protect** the person. Ask what they need. Do not move them or cut their hours against their wishes.
          - **Investigate** promptly. Someone impartial hears both sides and any witnesses.
          - **Act** on the findings. Harassment can lead to dismissal. Then **check** that it has stopped, and that nobody is being punished.

          If the person wants no action, record it and keep checking. If the risk to them or others is serious, the employer may have to act anyway, and should explain why.
        plain:
          - When someone reports harassment, the manager listens in private. The manager writes down the person's words.
          - The manager says who must be told, and tells nobody else. The manager never promises to keep it secret.
          - The manager asks what the person needs to be safe. Their job and hours change only if they agree.
          - Someone who is not involved soon hears both people and any witnesses.
          - The employer then acts. A harasser can lose their job.
          - Later, the manager checks that it has stopped, and that nobody was punished for reporting.
          - If the person wants no action, the manager records it and keeps checking. If the risk is serious, the employer may still have to act, and says why.
        anotherWay: Think of a report of a faulty machine. You would not send away the worker who noticed, and leave the machine running. You would make people safe, find out what happened, fix it and check again.
      - type: diagram
        diagram:
          kind: steps
          title: After a report
          steps:
            - label: Listen and record
            - label: Explain who will be told
            - label: Protect the person
            - label: Investigate fairly
            - label: Act, then check
        caption: Taking a report seriously does not mean deciding before you hear both sides.
      - type: example
        heading: A report on Monday
        situation: Kit tells his team leader, Asha, that a colleague keeps touching him.
        steps:
          - Asha listens, takes notes and says that she needs to tell HR.
          - Kit wants to keep his shifts. The colleague works elsewhere for now, on full pay.
          - A manager from another site hears both people and a witness.
        result: The complaint is upheld and the employer acts. Asha checks with Kit over the next months.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Listen, explain, protect, investigate, act and check.
          - Do not disadvantage the person who reported.
          - Hear both sides before deciding.
questions:
  - id: q1
    type: gaps
    difficulty: 1
    prompt: Complete the law as it stands in 2027.
    text: An employer must take [all|some|a few] reasonable steps to [prevent|record|insure against] sexual harassment.
    explanation: The word "all" was added on 30 October 2026.
    hints:
      - The duty is about acting before harm happens.
      - The law became stronger in 2026.
      - No reasonable step may be left out.
  - id: q2
    type: sort
    difficulty: 2
    prompt: Does each thing raise or lower the risk of harassment?
    groups:
      Raises the risk: [Working alone at night, Free alcohol at an event, One person controls all the shifts]
      Lowers the risk: [Several ways to report, Regular training, Visiting in pairs]
    explanation: Risk grows when people are alone or have little power.
    hints:
      - The duty is about acting before harm happens.
      - Ask whether a person could easily get help.
      - Think about power and alcohol too.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A regular customer often makes racist remarks to a cashier. The shop knows, and does nothing. Can the shop be liable?
    options:
      - Yes, as it did not take all reasonable steps
      - No, as the customer is not an employee: customers-exempt
      - No, as the remarks are not sexual: The rule on third parties covers every kind of harassment.
      - Not if it has a written policy: policy-enough
    explanation: The shop could have warned or banned the customer.
    hints:
      - The duty is about acting before harm happens.
      - A customer is a third party.
      - Was there anything sensible that the shop could have done?
  - id: q4
    type: tap
    difficulty: 3
    prompt: A director describes her firm. Which two sentences show that it may be breaking the duty?
    text: '[We will look at the risks if somebody complains.] We have a harassment policy. [Nobody has been trained on it for eight years.] Staff can report by phone or online.'
    misconception: wait-for-complaint
    explanation: Training must be kept fresh, and risks must be assessed before any complaint.
    hints:
      - The duty is about acting before harm happens.
      - Find a step that is out of date.
      - Find a step that comes too late.
  - id: q5
    type: order
    difficulty: 1
    prompt: Put the response to a report in order.
    items:
      - Listen and take notes
      - Make the person safe for now
      - Investigate both sides
      - Act on the findings
      - Check later that it has stopped
    explanation: Safety comes before the investigation, and the decision comes after it.
    hints:
      - Recall how Asha handled Kit's report.
      - You cannot act until you have heard the report.
      - Findings come from an investigation.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Bea reports a colleague for harassment. Her manager moves her to nights, which she does not want. What is wrong with this?
    options:
      - Nothing, because the two are now apart: move-the-reporter
      - He should have dismissed the colleague at once: The colleague must be heard first.
      - It makes her lose out for reporting
      - He should have told the team: Reports are confidential.
    explanation: Protection should not cost the person who spoke up. It could be victimisation.
    hints:
      - Recall how Asha handled Kit's report.
      - Who is worse off now?
      - Was she asked what she needed?
  - id: q7
    type: tap
    difficulty: 2
    prompt: Which sentence should this manager not say?
    text: Thank you for telling me. I will take some notes, and I will need to share them with HR. Is there anything that you need from me today? [I promise that nobody else will ever know.]
    explanation: A manager may have to tell HR to keep people safe.
    hints:
      - Recall how Asha handled Kit's report.
      - One sentence may turn out to be untrue.
      - Confidential is not the same as secret.
  - id: q8
    type: chooseSeveral
    difficulty: 3
    prompt: A worker reports sexual touching by a supervisor, but wants no action. Two others have reported him before. What should the employer do? Choose all that apply.
    options:
      - Ask her to settle it with him: That is unsafe for something so serious.
      - Protect her from being punished
      - Explain why it has to act
      - Record the report
      - Drop it, as she has asked: The risk to her and others is serious.
    explanation: Her wishes matter, but a serious risk means that the employer must act.
    hints:
      - Recall how Asha handled Kit's report.
      - Think about the other staff too.
      - The employer can act and still support her.
  - id: z1
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: You work in a care home. Who is a third party? Choose all that apply.
    options:
      - A driver from another firm
      - A carer employed by the home: A colleague is not a third party.
      - A resident's son
      - Your employer: Your employer holds the duty.
      - A resident
    explanation: A third party is anyone other than your employer and its employees.
    hints:
      - The duty is about acting before harm happens.
      - Recall what changed in October 2026, and what the hotel did.
      - Ask whether any sensible step has been left out.
  - id: z2
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each name to what it does.
    pairs:
      - Worker Protection Act 2023: Created the duty to prevent sexual harassment
      - Employment Rights Act 2025: Raised the duty to all reasonable steps
      - The EHRC: Can enforce the duty with no incident
      - A tribunal: Can add up to 25% to compensation
    explanation: The duty began in 2024 and became stronger in 2026.
    hints:
      - The duty is about acting before harm happens.
      - Recall what changed in October 2026, and what the hotel did.
      - Ask whether any sensible step has been left out.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A bar has a policy and has never had a complaint. Young staff close up alone at 1 am. What should the owner do?
    options:
      - Nothing until someone reports a problem: wait-for-complaint
      - Assess the risk now, and reduce it
      - Rely on the policy that staff signed: policy-enough
      - Tell staff to expect it: customers-exempt
    explanation: Lone work, late hours and alcohol are clear risks.
    hints:
      - The duty is about acting before harm happens.
      - Recall what changed in October 2026, and what the hotel did.
      - Ask whether any sensible step has been left out.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the advice for a manager.
    text: Hear a report in [private|a team meeting|the corridor]. Share it only with people who [need to know|ask about it|know the person].
    explanation: Confidential means that only the necessary people are told.
    hints:
      - Recall how Asha handled Kit's report.
      - A fair response protects one person and still hears the other.
      - Only those who need to know are told, and nobody loses out for reporting.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Who should investigate a complaint about a supervisor?
    options:
      - The supervisor's close friend in the office: A friend is not impartial.
      - The person who made the complaint: Finding the facts is the employer's job.
      - The main witness: A witness is already involved.
      - A trained manager with no part in it
    explanation: An investigator must be impartial.
    hints:
      - Recall how Asha handled Kit's report.
      - A fair response protects one person and still hears the other.
      - Only those who need to know are told, and nobody loses out for reporting.
  - id: z6
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Sort these responses to a report.
    groups:
      Fair:
        - Hearing the accused person
        - Asking the reporter what they need
        - Checking again a month later
      Unfair:
        - Deciding before the investigation
        - Cutting the reporter's hours
        - Waiting to see if it fades
    explanation: A fair response is prompt, protects the reporter and hears both sides.
    hints:
      - Recall how Asha handled Kit's report.
      - A fair response protects one person and still hears the other.
      - Only those who need to know are told, and nobody loses out for reporting.
sealedQuestions:
  - id: s1
    type: chooseSeveral
    difficulty: 1
    prompt: Which are steps that help to prevent harassment? Choose all that apply.
    options:
      - Asking staff where they feel unsafe
      - Telling customers what is not accepted
      - Waiting for a first complaint: wait-for-complaint
      - Training managers to handle reports
      - Allowing reports only to your own manager: That manager might be the problem.
    explanation: Prevention finds risks, sets rules and makes reporting easy.
    hints:
      - The duty is about acting before harm happens.
      - Recall what changed in October 2026, and what the hotel did.
      - Ask whether any sensible step has been left out.
  - id: s2
    type: gaps
    difficulty: 2
    prompt: Complete the sentences.
    text: If an employer breaks the duty to prevent sexual harassment, compensation can rise by up to [25|10|50|100] per cent. The duty is enforced by [the EHRC|Acas|the police|the council].
    explanation: The EHRC can act even when nobody has made a claim.
    hints:
      - The duty is about acting before harm happens.
      - Recall what changed in October 2026, and what the hotel did.
      - Ask whether any sensible step has been left out.
  - id: s3
    type: sort
    difficulty: 3
    prompt: Is each statement true or false in 2027?
    groups:
      'True':
        - Small employers have the duty too
        - An employer can be liable for a client's racist remarks
        - A harasser can be made to pay
      'False': [One training course meets the whole duty, The duty starts at the first complaint]
    misconception: policy-enough
    explanation: Every employer must take all the steps that are reasonable for it.
    hints:
      - The duty is about acting before harm happens.
      - Recall what changed in October 2026, and what the hotel did.
      - Ask whether any sensible step has been left out.
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: Someone reports harassment to you, their manager. What do you do in that first talk? Choose all that apply.
    options:
      - Tell them to change teams: move-the-reporter
      - Say whether the other person is guilty: Nobody has investigated yet.
      - Ask what they need
      - Write down their own words
      - Say who will need to be told
    explanation: Listen, explain and protect. The decision comes later.
    hints:
      - Recall how Asha handled Kit's report.
      - A fair response protects one person and still hears the other.
      - Only those who need to know are told, and nobody loses out for reporting.
  - id: s5
    type: tap
    difficulty: 2
    prompt: Which two actions in this account were wrong?
    text: Gill listened to the report in private. [She told the whole shift about it.] [She sent the reporter home without pay.] She passed her notes to HR. Another manager investigated the report.
    explanation: She broke confidence, and made the reporter lose out.
    hints:
      - Recall how Asha handled Kit's report.
      - A fair response protects one person and still hears the other.
      - Only those who need to know are told, and nobody loses out for reporting.
  - id: s6
    type: match
    difficulty: 3
    prompt: Match each problem to the step that prevents it.
    pairs:
      - Gossip spreads: Tell only those who need to know
      - The wrong person is blamed: Hear both sides and the witnesses
      - The reporter is punished weeks later: Keep checking afterwards
      - It happens again during the inquiry: Keep the two people apart fairly
    explanation: Each step guards against a different harm.
    hints:
      - Recall how Asha handled Kit's report.
      - A fair response protects one person and still hears the other.
      - Only those who need to know are told, and nobody loses out for reporting.
  - id: s7
    type: sort
    difficulty: 2
    prompt: A waiter reports that a customer keeps touching her. Sort the manager's responses.
    groups:
      Right:
        - Listen, and write down what she says
        - Explain what will happen next
        - Check later that it has stopped
      Wrong:
        - Cut her shifts to keep them apart
        - Say that customers are not the firm's concern
    explanation: Employers must protect staff from customers too. The person who reports must not lose by it.
  - id: s8
    type: order
    difficulty: 3
    prompt: A worker reports harassment by a colleague. Put the manager's steps in order.
    items:
      - Listen to the report
      - Hear the other side and any witnesses
      - Decide, and act on the findings
      - Check later that it has stopped
    explanation: Hear both sides before deciding, and check afterwards.

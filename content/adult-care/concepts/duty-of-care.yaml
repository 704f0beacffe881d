label: Apply duty of care
summary: Take reasonable steps to prevent harm, respect informed choices and be open about mistakes and complaints.
related: [role, consent, safeguarding]
builds: [professional-ethics, handle-complaints, incident-reports]
glossary:
  - word: Duty of care
    meaning: The legal duty to take reasonable steps to prevent harm.
  - word: Dilemma
    meaning: A conflict between a person's safety and their choice.
  - word: Near miss
    meaning: An event that could have caused harm, but did not.
  - word: Duty of candour
    meaning: A provider's duty to tell the person, explain and apologise when care goes wrong.
misconceptions:
  - id: no-risk
    name: My duty is to stop every risk
    repair: An adult with capacity may choose a risk. Explain it, offer options, respect the choice and record it.
  - id: no-harm
    name: If nobody was hurt, there is nothing to report
    repair: A near miss is a warning. Reporting it can prevent harm next time.
lessons:
  - id: risk
    title: Safety and the right to choose
    askedAs: risky choice, wants to smoke or drink, stop them
    blocks:
      - type: explanation
        heading: Reasonable steps
        text: |-
          Your **duty of care** is a legal duty to take reasonable steps to prevent harm. It covers what you do and what you fail to do. If you see a danger, make it safe if you can and report it, whoever caused it.

          The duty does not mean removing every risk. An adult who has **mental capacity** for a decision is able to make it, and may choose a risk for themselves. When safety and choice conflict, you have a **dilemma**. Explain the risk, offer safer options, respect the decision, then record and report it.

          A person's choice does not give them a right to endanger others.
        plain:
          - The law says you must take reasonable steps to prevent harm. Doing nothing can break this duty.
          - If you see a danger, make it safe if you can. Then report it.
          - You do not have to remove every risk.
          - An adult who is able to make a decision has mental capacity. They may choose a risk for themselves.
          - A dilemma is a conflict between safety and choice.
          - Explain the risk and offer safer options. Respect the decision. Record and report it.
          - Nobody has a right to put other people in danger.
        anotherWay: A mountain guide does not keep everyone at home. The guide explains the weather, checks the boots and suggests a safer path. Your job is similar. You help people to do what matters to them, with good information and less danger.
      - type: diagram
        diagram:
          kind: comparison
          title: Three responses to a risk
          columns:
            - heading: Too little
              tone: danger
              points: [Say nothing, Record nothing]
            - heading: Duty of care
              tone: good
              points: [Explain the risk, Offer options, Respect and record]
            - heading: Too much
              tone: caution
              points: [Forbid it, Hide belongings]
        caption: Ignoring a risk and taking control are both poor care.
      - type: example
        heading: A walk to the shop
        situation: Iris lives in Whitby and has capacity to decide how she travels. She wants to walk to the shop without her frame. Callum is her care worker.
        steps:
          - Callum explains that the pavement is uneven and she could fall.
          - He offers to walk with her, or to find a flatter route.
          - Iris chooses the flatter route, with no frame. He respects this.
          - He records what they both said and tells his senior.
        result: Iris makes an informed choice. Her risk assessment is reviewed with her.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Doing nothing can break your duty of care.
          - Explain, offer options, respect, then record and report.
          - Risk to other people limits a person's choice.
  - id: openness
    title: When something goes wrong
    askedAs: made a mistake, complaint, own up, get in trouble
    blocks:
      - type: explanation
        heading: Mistakes and complaints
        text: |-
          After a mistake, first make the person safe. Then tell your senior, record the facts and help the team to learn. Report a **near miss** too. This is an event that could have caused harm but did not.

          The **duty of candour** means that a care provider must be open when care goes wrong. It must tell the person, explain and apologise. Saying sorry is not an admission of legal blame.

          Anyone may **complain**, in speech or in writing. Listen, explain the complaints procedure and pass the complaint on that day. Do not investigate it or promise a result. Complaining must never make someone's care worse.
        plain:
          - After a mistake, make the person safe. Tell your senior. Record the facts. Help the team to learn.
          - A near miss could have caused harm but did not. Report it.
          - The duty of candour means telling the person, explaining and apologising.
          - Saying sorry does not mean accepting legal blame.
          - A complaint can be spoken or written. Listen, explain the procedure and pass it on that day.
          - Do not investigate or promise a result.
          - A complaint must never lead to worse care.
        anotherWay: Pilots report it when two planes come too close, even though nobody was hurt. The cause is then fixed before a crash happens. In care, near misses and complaints give the same early warning, but only when someone passes them on.
      - type: diagram
        diagram:
          kind: steps
          title: After a mistake
          steps:
            - label: Make the person safe
            - label: Tell your senior
            - label: Record the facts
            - label: Learn as a team
        caption: The person comes before the paperwork.
      - type: example
        heading: The wrong pudding
        situation: In a Derby care home, Farah gives Mr Bell a pudding that contains nuts. He has a nut allergy. She notices before he touches it.
        steps:
          - She removes the pudding and checks that he has eaten none.
          - She tells him what happened and says sorry.
          - She tells her senior and completes an incident form.
        result: The team finds that two trays look the same. The kitchen changes its labels.
      - type: task
        heading: Report a near miss
        instruction: Think of a time when something nearly went wrong at home, such as a pan left on the heat. Describe it in three sentences.
        lookFor:
          - You say what happened, without blaming anyone.
          - You name the harm that could have followed.
          - You suggest one change that would prevent it.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Make safe, tell, record and learn.
          - Report near misses, and be honest with the person.
          - A spoken complaint counts. Pass it on that day.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: What does your duty of care require you to do?
    options:
      - text: Remove every risk from a person's life
        feedback: Adults may choose risks. The duty is to act reasonably.
      - text: Do whatever the person asks you to do
        feedback: Some requests are unsafe or outside your role.
      - text: Take reasonable steps to keep people from harm
        right: true
      - text: Follow the wishes of the family
        feedback: Your duty is to the person you support.
    explanation: Duty of care means taking reasonable steps against harm while respecting the person's rights.
    hints:
      - The duty has a limit.
      - Look for an answer that allows both safety and choice.
      - It asks for sensible action, not total protection.
  - id: q2
    type: order
    difficulty: 1
    prompt: A person with capacity wants to do something risky. Put your actions in order.
    items:
      - Explain the risk
      - Offer ways to reduce that risk
      - Accept their final decision
      - Record and report what they decided
    explanation: The person needs information and options before deciding. You then record and report the result.
    hints:
      - A good choice is an informed choice.
      - Ask what the person needs before deciding.
      - Start with the risk and finish with the notes.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Mr Adey has diabetes and has capacity to choose his food. You have explained the risk and offered fruit. He still wants cake. What do you do?
    options:
      - text: Serve it, then record and report his choice
        right: true
      - text: Serve it and leave it out of the notes
        feedback: The team needs to know, so that it can support his health.
      - text: Ask his daughter to make the final decision
        feedback: He has capacity, so the decision is his.
      - text: Gently tell him that there is no more cake left
        feedback: This is dishonest and removes his choice.
    explanation: He has made an informed choice about his own health. Respect it, then record and report it.
    hints:
      - Whose decision is this?
      - Two of the four dilemma steps are done. Recall the other two.
      - Respect the decision and make sure that the team knows.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Four care home residents have capacity and understand the risks. Which choice must staff act to stop?
    options:
      - text: Ann going for a walk without her stick
        feedback: The risk is to Ann, and she may choose it.
      - text: Bill smoking beside a neighbour's oxygen
        right: true
      - text: Cora refusing to go to a hospital appointment
        feedback: Cora may refuse. Staff record and report it.
      - text: Dan eating fried food against medical advice
        feedback: The risk is to Dan, and he may choose it.
    explanation: Smoking near oxygen can cause a fierce fire. Bill may take risks for himself, but he may not endanger others.
    hints:
      - All four choices carry a risk.
      - Ask who could be harmed by each one.
      - Only one choice puts other people in danger.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - left: Near miss
        right: Harm was possible but did not happen
      - left: Duty of candour
        right: Being open when care goes wrong
      - left: Dilemma
        right: Safety and choice are in conflict
      - left: Complaint
        right: Someone says they are unhappy with care
    explanation: Near misses and complaints warn of problems. Candour is honesty afterwards. A dilemma is a conflict between two duties.
    hints:
      - Start with the term you know best.
      - Think of an example of each term.
      - Candour is another word for honesty.
  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: Mrs Okoro tells you that her evening visits are always late, and she wants to complain. What should you do? Choose all that apply.
    options:
      - text: Explain the complaints procedure
        right: true
      - text: Promise that it will not happen again
        feedback: You cannot promise a result.
      - text: Question the evening worker yourself
        feedback: Investigating is the manager's job.
      - text: Pass it to your manager that day
        right: true
    explanation: Your part is to listen, explain the procedure and pass the complaint on.
    hints:
      - Separate your job from the manager's job.
      - Ask which actions are within your control and role.
      - You do not investigate or guarantee a result.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Tom leaves a bottle of bleach in the lounge. He sees a resident reach for it, and locks it away in time. What else must he do?
    options:
      - text: Nothing, because nobody was harmed
        feedback: An event that could have caused harm is still reported.
      - text: Report it if it happens again
        feedback: Next time, someone could be harmed.
      - text: Record it as a complaint
        feedback: Nobody has complained. This is another kind of event.
      - text: Report it now as a near miss
        right: true
    explanation: Harm was possible, so this is a near miss. Reporting it lets the team deal with the cause.
    hints:
      - Think about what could have happened.
      - Decide what kind of event this is.
      - Events with no harm can still need a report straight away.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Mrs Ward needed hospital care because staff missed her medicine. She does not know the cause. What does the duty of candour require of the provider?
    options:
      - text: Spare her the worry and retrain the staff
        feedback: Retraining helps, but she has a right to know.
      - text: Explain the cause only if she asks about it
        feedback: The provider must tell her without being asked.
      - text: Tell her why and apologise
        right: true
      - text: Tell her, but avoid saying sorry
        feedback: An apology is required. It is not an admission of legal blame.
    explanation: Candour means telling the person, explaining and apologising, whether or not they ask.
    hints:
      - Recall the three parts of candour.
      - Ask who must start the conversation, and what it includes.
      - She needs both the facts and the word sorry.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: In the office, Yusuf remembers that he left a very hot bath running. A resident who walks about alone is near that bathroom. What should he do first?
    options:
      - text: Go and make the bathroom safe
        right: true
      - text: Find his senior and admit the error
        feedback: He must tell his senior, but the danger is still there.
      - text: Write an incident form
        feedback: The record comes after the danger is removed.
      - text: Phone the family to apologise
        feedback: Openness matters, but it does not stop a scald.
    explanation: After any mistake, safety comes first. Telling and recording follow.
    hints:
      - The question asks what comes first.
      - Ask whether harm could still happen.
      - Only one action removes the danger.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the meaning of duty of care.
    text: You must take [reasonable|all possible|no] steps to prevent [harm|choice|complaints].
    explanation: The duty is to act reasonably, and not to remove every risk.
    hints:
      - Some risk is part of life.
      - Think what is sensible.
      - It protects people.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A man with capacity and diabetes chooses cake. He knows the risk. What do you do?
    options:
      - Take it away for his own good: no-risk
      - Say that there is none left: That is dishonest.
      - Ask his son to decide: It is his own decision.
      - Respect it, and record it
    explanation: He may choose a risk for himself.
    hints:
      - Who is at risk?
      - Can he decide?
      - Keep a note.
  - id: z3
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Someone complains to you. Sort these actions.
    groups:
      Do: [Listen, Explain the procedure, Pass it on that day]
      Do not: [Promise a result, Investigate it yourself]
    explanation: Your part is to listen and pass it on.
    hints:
      - What can you control?
      - Others investigate.
      - Three are right.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Which sentence shows a mistake?
    text: Jo nearly gives a resident the wrong meal. She notices in time. She fetches the right one. [She tells nobody, as no harm was done.]
    misconception: no-harm
    explanation: A near miss must be reported.
    hints:
      - What could have happened?
      - Could it happen again?
      - Who needs to know?
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What does the duty of candour require?
    options:
      - Explaining what happened
      - Telling the person
      - Apologising
      - Naming someone to blame: Candour is about openness.
    explanation: Be open, explain and say sorry.
    hints:
      - Candour means honesty.
      - Think what you would want.
      - Three are right.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A resident with capacity wants to smoke beside his neighbour's oxygen. How does this differ from other risky choices?
    options:
      - It endangers other people
      - Smoking shows that he lacks capacity: An unwise choice does not prove that.
      - Every risk must be stopped: no-risk
      - It does not differ: He cannot choose a risk for others.
    explanation: His right to choose does not cover harm to others.
    hints:
      - Who could be hurt?
      - Did they choose it?
      - Choice has one limit.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: Which statement about complaints is correct?
    options:
      - text: They count only when signed
        feedback: A complaint does not need a signature.
      - text: They can be spoken or written
        right: true
      - text: They must come from a relative
        feedback: Anyone may complain.
      - text: They need proof of an injury
        feedback: A person can complain without being injured.
    explanation: Anyone may complain, in speech or in writing.
    hints:
      - Complaining should be easy.
      - Ask which rules would exclude some people.
      - Think of a person who cannot hold a pen.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: Priya sees water that someone else spilled in a corridor. She walks past and tells nobody. Has she met her duty of care?
    options:
      - text: Yes, because she did not cause the spill
        feedback: The duty applies whoever caused the danger.
      - text: Yes, because floors are the cleaner's job
        feedback: Every worker must act on a danger they see.
      - text: No, because she must find who spilled it
        feedback: Her duty is to make it safe and report it.
      - text: No, because failing to act also counts
        right: true
    explanation: Duty of care covers what you fail to do as well as what you do.
    hints:
      - Think about the next person in the corridor.
      - Recall the two things that the duty covers.
      - Doing nothing can break the duty.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Which of these events is a near miss?
    options:
      - text: A shelf falls just after a resident walks past
        right: true
      - text: A resident gets a small cut from a broken cup
        feedback: Harm happened, although it was small.
      - text: A resident says that her lunch was served late
        feedback: This is a complaint.
      - text: A resident chooses to miss the weekly music group
        feedback: This is an ordinary choice.
    explanation: A near miss could have caused harm but did not.
    hints:
      - Recall the definition.
      - Ask two things. Was harm possible, and did it happen?
      - Look for real danger with no injury.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Len has capacity and wants to garden on a very hot day. His worker says only, “It is your choice”, then records and reports it. What did the worker miss?
    options:
      - text: Getting permission from his doctor first
        feedback: Len does not need permission.
      - text: Keeping the door locked until evening
        feedback: This would take away his freedom.
      - text: Explaining the risk and offering safer options
        right: true
      - text: Asking his family to decide
        feedback: The decision belongs to Len.
    explanation: Respecting a choice is not enough. Len first needs to know the risk and his options, such as shade or a later time.
    hints:
      - Recall the four steps in a dilemma.
      - Tick off the steps that the worker took.
      - Was Len's choice an informed one?
  - id: s5
    type: sort
    difficulty: 2
    prompt: A woman with capacity wants to walk to the shop alone. Sort these responses.
    groups:
      Good care: [Explain the risk, Suggest taking a phone, Record her decision]
      Poor care: [Hide her shoes, Lock the door, Say nothing about the ice]
    explanation: Neither control her nor ignore the risk.
    hints:
      - It is her choice.
      - She needs the facts.
      - Three are good.
  - id: s6
    type: order
    difficulty: 1
    prompt: You make a mistake. Put the steps in order.
    items: [Make the person safe, Tell your senior, Record the facts, Learn as a team]
    explanation: The person comes before the paperwork.
    hints:
      - Start with safety.
      - Then tell someone.
      - Learning is last.
  - id: s7
    type: tap
    difficulty: 3
    prompt: A daughter complains. Which two replies are wrong?
    text: "[It only counts if you write it down.] Thank you for telling me. I will pass it on today. This will not affect your mum's care. [I promise that the worker will be dismissed.]"
    explanation: Spoken complaints count, and you must not promise a result.
    hints:
      - How can people complain?
      - What can you promise?
      - Three replies are good.
  - id: s8
    type: chooseSeveral
    difficulty: 2
    prompt: Which must you report?
    options:
      - Only events that cause injury: no-harm
      - Your own mistake
      - A danger that someone else caused
      - A near miss
    explanation: Your duty covers any danger that you know about.
    hints:
      - Does the cause matter?
      - Does harm have to happen?
      - Three are right.

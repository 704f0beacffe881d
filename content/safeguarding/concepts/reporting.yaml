label: Report a concern and follow it up
summary: Tell the right person in time, share information properly, and go further if nothing is done.
builds: [safeguarding, confidentiality, work-with-agencies]
related: [disclosure, safe-conduct, duty]
glossary:
  - word: Referral
    meaning: Passing a concern to the council's social care team, and asking it to act.
  - word: Social care
    meaning: The council's teams that protect and support children and adults.
  - word: Need to know
    meaning: Sharing information only with people who need it to keep someone safe.
  - word: Escalate
    meaning: To take a concern to someone more senior, or outside your workplace.
  - word: MASH
    meaning: Multi-agency safeguarding hub. A local team, including social care and the police, that receives concerns.
  - word: The 5 Rs
    meaning: 'A way to remember what to do: Recognise, Respond, Report, Record, Refer.'
misconceptions:
  - id: wait-lead
    name: Wait until the lead is back
    repair: A concern cannot wait for one person. Tell the deputy or a manager, or call the council yourself.
  - id: gdpr-stops
    name: Data protection stops me sharing
    repair: The law allows you to share information to protect someone from harm, even without consent.
  - id: told-once
    name: I told someone, so my part is over
    repair: If the person is still at risk, ask what was done. Then go higher, or call the council.
  - id: someone-else
    name: Someone else will have reported it
    repair: Everyone may be thinking the same. Report it yourself.
lessons:
  - id: who-to-tell
    title: Who to tell, and when
    askedAs: manager or lead is off or away, not sure, no proof, wrong, police, tell the parents
    blocks:
      - type: explanation
        heading: Is anyone in danger now?
        text: |-
          If someone is in **immediate danger** or badly hurt, call **999** first.

          Otherwise, tell your **safeguarding lead** straight away, and always the same day. If it may be unsafe for the person to go home, do it before they leave.

          Speak to the lead. A note or an email may not be read in time.

          If the lead is away, tell the **deputy** or a manager. If you can reach nobody, call the council's **children's or adult social care** team. It has a number for nights and weekends.

          **Anyone can make a referral** to the council. You need no permission. Never assume that someone else has done it.

          The Crime and Policing Act 2026 creates a duty for most adults who work with children. If they see **child sexual abuse**, or a child tells them of it, they must tell the police or the council. Ask your lead whether the duty has started. Report such abuse in any case.

          For a crime that is not an emergency, call the police on **101**. For advice about a child, call the **NSPCC** on 0808 800 5000.
        plain:
          - If someone is in immediate danger or badly hurt, call 999 first.
          - Otherwise, tell your safeguarding lead straight away, and always the same day. If it may be unsafe for the person to go home, do it before they leave.
          - Speak to the lead. A note or an email may not be read in time.
          - If the lead is away, tell the deputy or a manager. If you can reach nobody, call the council's children's or adult social care team. It has a number for nights and weekends.
          - Anyone can make a referral to the council. You need no permission. Never assume that someone else has done it.
          - The Crime and Policing Act 2026 creates a duty for most adults who work with children. If they see child sexual abuse, or a child tells them of it, they must tell the police or the council. Ask your lead whether the duty has started. Report such abuse in any case.
          - For a crime that is not an emergency, call the police on 101. For advice about a child, call the NSPCC on 0808 800 5000.
        anotherWay: Treat a concern like a parcel that needs a signature. You cannot leave it on a desk and hope. You must put it into someone's hands today. If the first person is out, you try the next.
      - type: diagram
        diagram:
          kind: steps
          title: Who to tell
          steps:
            - label: Danger now?
              detail: Call 999.
            - label: Safeguarding lead
              detail: Straight away.
            - label: Lead away?
              detail: The deputy or a manager.
            - label: Nobody there?
              detail: The council's social care team.
        caption: Use the council for the area where the person lives.
      - type: example
        heading: Friday at five
        situation: A girl tells Imogen that she is scared to go home. The safeguarding lead has left for the weekend.
        steps:
          - Imogen does not leave a note for Monday.
          - She rings the deputy and the manager. Neither answers.
          - She calls the council's out-of-hours number, while a colleague stays with the girl.
          - She follows the social worker's advice, and records the call.
        result: A plan is made that evening. Imogen updates the lead as soon as she can.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Call 999 for immediate danger.
          - Otherwise tell the lead straight away.
          - Anyone can call the council.
  - id: sharing
    title: Sharing and following up
    askedAs: nothing happens, GDPR, consent
    blocks:
      - type: explanation
        heading: Tell the right people, and only them
        text: |-
          Data protection law **does not stop** you sharing information to keep someone safe. You do not need consent to tell your safeguarding lead.

          Share on a **need to know** basis. Give the facts that matter, to the people who can act, by a secure route. Record what you shared and why.

          Do not discuss it in the staff room, at home or online.

          The lead decides what to tell a family. They are usually told, unless that would add to the risk.

          **Follow up.** You may not be told the details, but you can ask whether action was taken.

          If the person is still at risk, **escalate**. Go to someone more senior, or to the council. Report each new sign as well.

          These cases can upset you. Ask your manager for support.
        plain:
          - Data protection law does not stop you sharing information to keep someone safe. You do not need consent to tell your safeguarding lead.
          - Share on a need to know basis. Give the facts that matter, to the people who can act, by a secure route. Record what you shared and why.
          - Do not discuss it in the staff room, at home or online.
          - The lead decides what to tell a family. They are usually told, unless that would add to the risk.
          - Follow up. You may not be told the details, but you can ask whether action was taken.
          - If the person is still at risk, escalate. Go to someone more senior, or to the council. Report each new sign as well.
          - These cases can upset you. Ask your manager for support.
        anotherWay: Information is like a prescription medicine. Given to the right person in the right amount, it protects. Left lying about, it does harm. Locked away from the person who needs it, it is useless.
      - type: diagram
        diagram:
          kind: comparison
          title: Who needs to know?
          columns:
            - heading: Share with
              tone: good
              points: [The safeguarding lead, The social worker, The police]
            - heading: Not with
              tone: danger
              points: [Curious colleagues, Other families, The person accused]
        caption: If a caller asks for information, check who they are. Ring back on their organisation's main number.
      - type: example
        heading: Nothing has changed
        situation: Two weeks ago, Theo reported that a client had no food in the house. Today the cupboards are still empty.
        steps:
          - He makes sure that she has a meal, and reports what he saw today.
          - He asks the lead what was done. She says, “I have been too busy.”
          - He calls adult social care himself.
          - He records both conversations.
        result: A social worker visits the next day.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - The law lets you share information to protect someone.
          - Share only with those who need to know.
          - Follow up, and escalate if the risk continues.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each situation to who you contact.
    pairs:
      - A child is being attacked now: '999'
      - You have a worry at work: The safeguarding lead
      - You can reach nobody at work: The council's social care team
      - A theft last month needs the police: '101'
    explanation: The urgency decides the route.
    hints:
      - Find the emergency.
      - Start inside work when you can.
      - The police have two numbers.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: You have a concern. The safeguarding lead is on holiday for a week. What do you do?
    options:
      - Leave a note on the lead's desk: wait-lead
      - Watch until the lead is back: wait-lead
      - Tell the deputy today
      - Tell a friend: A friend cannot act, and should not know.
    explanation: There is always another person to tell.
    hints:
      - Can it wait a week?
      - Who covers the role?
      - Speak to someone today.
  - id: q3
    type: order
    difficulty: 2
    prompt: Nobody is in immediate danger. Put these in the order that you would try them.
    items:
      - The safeguarding lead
      - The deputy or a manager
      - The council's social care team
    explanation: Start with the lead, and keep going until you reach someone.
    hints:
      - Start with the usual person.
      - Then their cover.
      - Then go outside.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Three colleagues saw the same bruises as you. Nobody has mentioned a report. What do you do?
    options:
      - Leave it to the most senior one: someone-else
      - Assume that it is done: someone-else
      - Take a vote: One person's concern is enough.
      - Report it yourself
    explanation: Two reports do no harm. No report can.
    hints:
      - What may each of them think?
      - What if all assume?
      - You saw it too.
  - id: q5
    type: sort
    difficulty: 1
    prompt: Who needs to know about a concern?
    groups:
      Needs to know: [The safeguarding lead, The social worker on the case]
      Does not: [Your partner, Another parent, The staff group chat]
    explanation: Share only with people who can act to protect.
    hints:
      - Who can act?
      - Interest is not need.
      - Two need to know.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A colleague says, “We cannot tell the council. The parents have not consented.” Is she right?
    options:
      - No, you can share to protect a child
      - Yes, data protection law always forbids it: gdpr-stops
      - Yes, unless the child agrees: gdpr-stops
      - No, you can tell anyone you like: Share only with those who need to know.
    explanation: Safety is a lawful reason to share.
    hints:
      - What is the purpose?
      - Does the law block protection?
      - There are still limits on who.
  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: You reported a concern. The lead said, “Leave it.” The child has new injuries, and the lead still will not act. What do you do?
    options:
      - Accept it, as the lead is senior: told-once
      - Call children's social care
      - Speak to the parents yourself: That could put the child at more risk.
      - Post a warning online: That breaks privacy and protects nobody.
    explanation: Anyone can refer. The child is still at risk.
    hints:
      - Is the child safe?
      - Do you need permission?
      - Go outside the workplace.
  - id: q8
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Liz tells the lead about her concern. She hands in her record. [At lunch, she tells the team what the child said.] Next day, she asks whether action was taken.
    explanation: The team did not need to know.
    hints:
      - Think need to know.
      - Following up is good.
      - Look at who hears it.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the two police numbers.
    text: For immediate danger, call [999]. For a crime that is not an emergency, call [101].
    explanation: Use 999 only when help is needed now.
    hints:
      - Both have three digits.
      - One also brings an ambulance.
      - The other is not the NHS number.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Through a window, you see a man hitting a frail woman. What do you do first?
    options:
      - Email your safeguarding lead: She is in danger now.
      - Write a record: That comes afterwards.
      - Call 999 now
      - Call 101: That is for things that can wait.
    explanation: Immediate danger always comes first.
    hints:
      - Is it happening now?
      - Who can come fastest?
      - Tell your lead afterwards.
  - id: z3
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What is good information sharing?
    options:
      - Always waiting for consent: gdpr-stops
      - Giving only the facts that matter
      - Recording what you shared
      - Sending the whole file to be safe: Share only what is needed.
      - Using a secure route
    explanation: Share what is needed, safely, and keep a record.
    hints:
      - Think how much.
      - Think how.
      - Three are right.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A caller says that he is a social worker, and asks for a child's address. What do you do?
    options:
      - Give it, as social workers need to know: You do not yet know who he is.
      - Ring back on the mobile number he gives: That proves nothing.
      - Refuse ever to share it: gdpr-stops
      - Ring back on the council's published number
    explanation: Check who he is, and involve your lead. An abuser may be looking for the child.
    hints:
      - Do you know who he is?
      - How could you check?
      - Use a number that you can trust.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Which sentence shows a mistake?
    text: At 2 pm, a boy says that he will be beaten tonight. Raj reassures him. [Raj emails the lead and goes home.] His email uses the boy's exact words.
    explanation: Raj must speak to someone before the boy leaves.
    hints:
      - When is the danger?
      - Has anyone received it?
      - An email can sit unread.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: Who may make a referral to the council?
    options:
      - Anyone with a concern
      - Only a safeguarding lead: wait-lead
      - Only the police: Anyone can refer.
      - Only a relative: Anyone can refer.
    explanation: You need no title and no permission.
    hints:
      - Think of a neighbour.
      - Is permission needed?
      - Safeguarding is everyone's job.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 2
    prompt: What do you do first?
    groups:
      Call 999: [A toddler is alone by a main road, A man is threatening his wife with a knife]
      Tell the lead today:
        - A pupil is often unwashed
        - A client's money keeps going missing
        - A teenager has unexplained gifts
    explanation: Call 999 for danger now. Report other concerns the same day.
    hints:
      - Could someone be hurt in minutes?
      - All need action.
      - Two are emergencies.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: You cannot reach the lead, and the concern cannot wait. What can you do?
    options:
      - Tell a manager
      - Tell the deputy
      - Call social care yourself
      - Ask the accused person to explain: That could increase the risk.
      - Leave it until next week: wait-lead
    explanation: Keep going until you reach someone who can act.
    hints:
      - It must be today.
      - You may go outside work.
      - Three are right.
  - id: s3
    type: sort
    difficulty: 2
    prompt: True or false?
    groups:
      'True':
        - Anyone can refer to the council
        - The council can be reached at night
        - You can ask if action was taken
      'False':
        - You need consent to tell your lead
        - One report ends your duty
        - All staff should hear the details
    explanation: Report freely, share narrowly and follow up.
    hints:
      - Think who can refer.
      - Think need to know.
      - Three are true.
  - id: s4
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes?
    text: Gus sees new bruises on a client. [He reported bruises last month, so he says nothing.] He writes down what he saw. He keeps no notes at home. [That night he tells his neighbour about her.]
    explanation: Report each new sign, and tell only those who need to know.
    hints:
      - One shares too little.
      - One shares too much.
      - New signs are new information.
  - id: s5
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: Report a concern the same [day|week|month]. Share it only with those who need to [know]. If nothing is done, [escalate|forget|investigate] it.
    explanation: Be prompt, be careful and follow up.
    hints:
      - It cannot wait.
      - Recall the phrase about sharing.
      - Go higher.
  - id: s6
    type: order
    difficulty: 3
    prompt: A child is badly hurt and says that her father did it. Put your actions in order.
    items:
      - Call 999
      - Tell the safeguarding lead
      - Finish your written record
      - Check next day that action was taken
    explanation: Safety comes first. Then report, record and follow up.
    hints:
      - She is badly hurt.
      - Writing must not delay help.
      - Following up is last.

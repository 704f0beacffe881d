label: Know your role
summary: Work to the care plan and within your training, keep professional boundaries and learn from your work.
related: [duty-of-care, person-centred, records]
builds: [professional-ethics, follow-procedures]
glossary:
  - word: Agreed ways of working
    meaning: Your employer's policies and procedures.
  - word: Care plan
    meaning: The support that has been agreed with one person.
  - word: Competent
    meaning: Trained, observed and signed off as safe.
  - word: Supervision
    meaning: A regular meeting with your manager about your work.
  - word: The 6 Cs
    meaning: 'A way to remember the values of care: Care, Compassion, Competence, Communication, Courage and Commitment.'
  - word: CQC
    meaning: The Care Quality Commission. It regulates and inspects health and adult social care in England.
  - word: DBS check
    meaning: A check of your criminal record, by the Disclosure and Barring Service.
misconceptions:
  - id: watched-once
    name: Watching a task means I can do it
    repair: You are competent only when you have been trained, observed and signed off.
  - id: like-a-friend
    name: A good carer acts like a friend
    repair: Be warm, but keep boundaries. The person depends on you, and may find it hard to say no.
lessons:
  - id: limits
    title: What is your job, and what is not?
    askedAs: allowed to do, not trained, asked to do something
    blocks:
      - type: explanation
        heading: Three checks before a care task
        text: |-
          A care worker supports adults with daily life, from washing and meals to seeing friends. Your **job description** lists your duties. Your employer's policies and procedures are called **agreed ways of working**. Each person's **care plan** describes the support agreed with them.

          Before a care task, check that it is in the plan, that your employer allows it, and that you are **competent**. Competent means trained, then observed and signed off as safe. Watching a colleague is not enough.

          Giving medicines and using a hoist both need supervised training. If any check fails, ask your senior to arrange the right help.
        plain:
          - Care workers support adults with daily life.
          - Your job description lists your duties. Agreed ways of working are your employer's policies and procedures.
          - A care plan describes one person's agreed support.
          - A care task must be in the plan and allowed by your employer. You must be competent to do it.
          - Competent means trained, observed and signed off. Watching is not enough.
          - Medicines and hoists need supervised training.
          - If a check fails, ask your senior to arrange help.
        anotherWay: Think about driving a minibus. You may have watched the driver for years. The passengers may all ask you to drive. You still need a licence and the owner's permission. In care, being signed off is your licence, and your employer gives the permission.
      - type: diagram
        diagram:
          kind: steps
          title: Can I do this care task?
          steps:
            - label: Is it in the plan?
              detail: Read the latest version.
            - label: Does my employer allow it?
              detail: Check the agreed ways of working.
            - label: Am I signed off?
              detail: Trained, observed and found safe.
            - label: Ask the person
              detail: They can still say no.
        caption: If any answer is no, stop and speak to your senior.
      - type: example
        heading: The eye drops
        situation: Kofi is new to home care in Leeds. Mrs Lomax's daughter is late for work. She asks him to put in her mother's eye drops. Kofi has had no medicines training.
        steps:
          - He checks the care plan. The drops are listed.
          - His employer allows trained staff to give them, but he is not signed off.
          - He explains this. A relative's permission cannot replace training.
          - He phones the office at once, because the drops are still needed.
        result: A trained colleague comes that morning. Kofi records the request and his call.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Check the plan, your employer's rules and your own sign-off.
          - Watching a task does not make you competent.
          - If you cannot do a task, make sure your senior knows it is needed.
  - id: boundaries
    title: Keeping boundaries and learning from work
    askedAs: gifts, presents, money, friends, phone number, Facebook
    blocks:
      - type: explanation
        heading: A working relationship
        text: |-
          You may be someone's only visitor. They depend on you, so they may find it hard to refuse you. **Professional boundaries** protect you both.

          - Never borrow from, lend to or sell to a person you support.
          - Do not help to write or witness their will.
          - Keep your own phone number and social media private.
          - Report every offer of a gift, even one you refuse.

          If a boundary is crossed, tell your manager promptly. In **supervision**, a regular meeting with your manager, you **reflect** on what happened and what to change. Your learning goals and dates go in a **personal development plan**.
        plain:
          - People depend on you and may find it hard to refuse you. Boundaries protect you both.
          - Do not borrow, lend or sell. Do not help with a will.
          - Keep your phone number and social media private.
          - Tell your manager about every gift offer and any crossed boundary.
          - Supervision is a regular meeting with your manager.
          - Reflecting means thinking about what happened and what to change.
          - A personal development plan lists learning goals and dates.
        anotherWay: Imagine that a different worker takes over tomorrow. Could you write everything you do in the notes, for them to continue? A private loan or a late-night chat on your own phone could not be handed over. That shows it is outside the job.
      - type: diagram
        diagram:
          kind: steps
          title: Reflecting on your work
          cycle: true
          steps:
            - label: Describe what happened
            - label: Work out why
            - label: Plan one change
            - label: Try the change
        caption: Reflection is complete only when it changes what you do.
      - type: example
        heading: A £20 note
        situation: Mr Pryce lives alone in Hereford. He puts £20 in Alina's hand and says, “You are my favourite. Do not tell the office.”
        steps:
          - Alina thanks him and returns the money.
          - She explains that her employer does not allow cash gifts.
          - She says that she has to report the offer, and that he has done nothing wrong.
          - She tells her manager that day.
        result: Mr Pryce knows that good care does not depend on gifts. The record protects them both.
      - type: task
        heading: Prepare your words
        instruction: A person you support asks for your mobile number, in case she feels lonely at night. Say or write a reply of three sentences.
        lookFor:
          - You say clearly that you cannot share your own number.
          - You offer the service's number.
          - You offer to tell your senior that she feels lonely.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Keep private money, wills and personal contact out of the relationship.
          - Report gift offers and crossed boundaries.
          - Reflect, then plan a change and try it.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: What makes a care worker competent to do a task such as giving medicines?
    options:
      - text: Watching a colleague do it several times
        feedback: Watching helps, but nobody has checked how you do it.
      - text: Being trained, then observed and signed off
        right: true
      - text: Having done it for a relative at home
        feedback: Family experience has not been assessed by your employer.
      - text: Reading the care plan and the label
        feedback: These describe the task. They do not show that you can do it safely.
    explanation: Competence needs training and a check that you can do the task safely.
    hints:
      - Feeling confident is different from being competent.
      - Ask how an employer could know that you are safe.
      - Someone must see you do the task and record the result.
  - id: q2
    type: match
    difficulty: 1
    prompt: Match each source to what it tells you.
    pairs:
      - left: Job description
        right: The duties of your post
      - left: Care plan
        right: One person's support
      - left: Agreed ways of working
        right: The procedures for all staff
    explanation: A job description is about your post. A care plan is about one person. Agreed ways of working apply across the service.
    hints:
      - Each source is about someone different.
      - Sort them into you, the person you support and the whole team.
      - Policies and procedures are the agreed ways of working.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Mr Shah's tablets are due and are in his care plan. Beth is not signed off for medicines. His son says she has his permission to give them. What should Beth do?
    options:
      - text: Give them while the son checks each label
        feedback: A relative watching does not replace being signed off.
      - text: Give them once the son has signed a note
        feedback: Written permission does not make Beth competent.
      - text: Leave them and write a note for tomorrow
        feedback: The tablets are due now. Someone must arrange help now.
      - text: Leave them and phone her senior at once
        right: true
    explanation: Beth must stay within her training. She must also make sure that the need is met, so she phones at once.
    hints:
      - Go through the three checks.
      - Think about both Beth's limit and when the tablets are needed.
      - She cannot give them, and the problem cannot wait.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Dev was signed off to cut toenails in his last job. His new employer's policy says that care staff must not do it. A resident asks him to cut hers. What decides his answer?
    options:
      - text: The policy of his present employer
        right: true
      - text: The sign-off from his previous employer
        feedback: Training is only one check. His present employer must also allow the task.
      - text: The clear consent of the resident
        feedback: Consent is needed, but it cannot add a task to his role.
      - text: The usual habit of his colleagues
        feedback: A team habit is not an agreed way of working.
    explanation: All three checks must pass. This employer does not allow the task, so Dev asks his senior to arrange foot care.
    hints:
      - One failed check is enough to stop a task.
      - Find which of the three checks fails here.
      - Dev has the skill, but is he allowed to use it here?
  - id: q5
    type: order
    difficulty: 1
    prompt: A visit went badly. Put the steps of reflection in order.
    items:
      - Describe what happened
      - Work out why it happened
      - Plan one change
      - Try the change
    explanation: Start with the facts and find the cause. Then you can plan a useful change and try it.
    hints:
      - Reflection looks at the past before the future.
      - Ask what you need to know before each step.
      - Facts come first. A plan needs a cause.
  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: Jo supports Mrs Tran at home. Which actions cross a professional boundary? Choose all that apply.
    options:
      - text: Lending her £10 until pension day
        right: true
      - text: Chatting about a favourite film
        feedback: Friendly conversation is part of good care.
      - text: Signing as a witness to her will
        right: true
      - text: Giving her the office phone number
        feedback: The office number is the proper way to make contact.
    explanation: Loans and wills mix your private life with the person's money. This is true even when you mean to help.
    hints:
      - A helpful action can still cross a boundary.
      - Ask which actions create a private arrangement.
      - Two of these involve her money or property.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A resident offers Sam her gold bracelet. He refuses politely. What should he do next?
    options:
      - text: Keep the offer private to protect her dignity
        feedback: An unreported offer protects neither of them.
      - text: Suggest that she gives him something cheaper
        feedback: A worker never asks for a gift.
      - text: Report the offer to his manager
        right: true
      - text: Report it only if she offers it again
        feedback: The first offer must be reported too.
    explanation: Every offer is reported, even a refused one. The manager may see a pattern that Sam cannot see.
    hints:
      - Think about what happens if the bracelet goes missing later.
      - Recall whether the gift rule covers offers as well as gifts.
      - One refused offer still needs to be on record.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Nia sells candles in her spare time. A man she supports wants to buy one at the normal price. Why should she say no?
    options:
      - text: His family have not agreed to the purchase
        feedback: His family's agreement would not remove the boundary.
      - text: He relies on her and may feel that he must buy
        right: true
      - text: People who need care cannot manage money
        feedback: Many do manage their money. The problem is who is selling.
      - text: The sale would use up some of his visit time
        feedback: The sale would cross a boundary outside visit time too.
    explanation: The relationship is not equal. A person who depends on you may buy to keep you pleased, even at a fair price.
    hints:
      - Recall why boundaries exist.
      - Ask what makes Nia different from a shopkeeper.
      - Think about how easily he could refuse her next time.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: Last month Omar accepted a social media request from a woman he supports. He now sees that this was a mistake. Nothing bad has happened. What should he do?
    options:
      - text: Remove her and say nothing to anyone
        feedback: A crossed boundary must be reported. She also deserves an explanation.
      - text: Keep the link but stop posting about work
        feedback: The personal link is itself the problem.
      - text: Keep the link if she says that she wants it
        feedback: Her agreement does not change a professional boundary.
      - text: Tell his manager and agree how to end it
        right: true
    explanation: Tell your manager promptly when a boundary is crossed. They can help you to end the contact respectfully.
    hints:
      - A boundary can be crossed without any harm yet.
      - Two things need attention. One is the link, and one is openness.
      - The link must end, and someone at work must know.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the checks before a task.
    text: It must be in the [care plan|rota|menu]. You must be [signed off|confident|quick].
    explanation: The task must be agreed, and you must be competent.
    hints:
      - One document is about the person.
      - Feeling sure is not enough.
      - Someone must assess you.
  - id: z2
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Is each within professional boundaries?
    groups:
      Within: [Chatting about her garden, Reporting the offer of a gift]
      Outside:
        - Borrowing £5
        - Witnessing her will
        - Selling her make-up
    explanation: Keep money and legal matters out of the relationship.
    hints:
      - Look for money.
      - Warmth is fine.
      - Three cross the line.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: You have watched a hoist being used three times. A colleague asks you to use it. What do you do?
    options:
      - Use it, as you know the steps by now: watched-once
      - Use it slowly: watched-once
      - Ask the senior for trained help
      - Lift the person by hand: That could injure you both.
    explanation: You have not been trained and signed off.
    hints:
      - What does competent mean?
      - Has anyone assessed you?
      - The person still needs help.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Which sentence shows a crossed boundary?
    text: Nia reads the care plan. She listens to Bob's worries. She tells her senior that he has been feeling lonely. [She gives him her own number for the evenings.]
    misconception: like-a-friend
    explanation: Her own number stays private. Reporting his loneliness gets him lasting help.
    hints:
      - Listening is part of the job.
      - Look outside work hours.
      - What should stay private?
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What happens in supervision?
    options:
      - You get a medical check: It is about your work.
      - You agree learning goals
      - You rewrite the policies: Your employer sets those.
      - You reflect on your work
    explanation: Supervision helps you to learn and improve.
    hints:
      - It is with your manager.
      - It looks back and ahead.
      - Two are right.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: You politely refuse £20 from a client. What else do you do?
    options:
      - Nothing, as you refused it: Report every offer.
      - Suggest a present instead: like-a-friend
      - Tell her family: Tell your manager.
      - Report the offer
    explanation: A record protects you both.
    hints:
      - Think about openness.
      - Does refusing end it?
      - Your manager should know.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: Where are a care worker's learning goals and target dates written?
    options:
      - text: In a personal development plan
        right: true
      - text: In the agreed ways of working
        feedback: These are procedures for all staff.
      - text: In the worker's job description
        feedback: This lists duties, not learning goals.
      - text: In the daily handover notes
        feedback: These are about the people you support.
    explanation: A personal development plan records what you will learn and by when.
    hints:
      - These goals belong to one worker.
      - Think about what comes out of supervision.
      - Look for the document about improving over time.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: Lena has passed an online hoist course but has never been observed using one. Her team is short of staff. Can she operate the hoist as part of today's work?
    options:
      - text: Yes, because she has passed the course
        feedback: A course without an observed sign-off is not enough.
      - text: Yes, if the resident agrees to it
        feedback: Consent does not make a worker competent.
      - text: No, because she is not signed off
        right: true
      - text: No, because only nurses use hoists
        feedback: Care workers use hoists once they are trained and signed off.
    explanation: Competence includes being observed and signed off. Staff shortages do not change this.
    hints:
      - Recall what competent means.
      - Compare each part of that meaning with what Lena has done.
      - Nobody has yet checked her practical skill.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Marek has forgotten his wallet. A man he supports offers to lend him £3 for the bus. Which response keeps professional boundaries?
    options:
      - text: Accept and repay it at the next visit
        feedback: Quick repayment does not stop it being a loan.
      - text: Decline and ask the office for help
        right: true
      - text: Accept and write a signed receipt
        feedback: A receipt does not make borrowing acceptable.
      - text: Decline and ask to have it as a gift
        feedback: Asking for a gift also crosses a boundary.
    explanation: Never borrow from a person you support, however small the amount.
    hints:
      - Recall the rule about money.
      - Ask whether the rule depends on the amount.
      - No money should pass from the man to Marek.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Ife is signed off to apply creams, and her employer allows it. A visitor brings a medicated cream that is not in the resident's care plan. What should Ife do?
    options:
      - text: Apply it, because she is signed off for creams
        feedback: Being competent is only one of the three checks.
      - text: Apply a little and watch for any reaction
        feedback: A small amount is still treatment outside the plan.
      - text: Add it to the plan and then apply it
        feedback: Ife cannot approve a new medicine herself.
      - text: Leave it and speak to her senior
        right: true
    explanation: The task fails the care plan check. Her senior can get advice and have the plan reviewed.
    hints:
      - All three checks must pass.
      - Find the check that fails.
      - The cream has not been agreed, and Ife cannot agree it alone.
  - id: s5
    type: chooseSeveral
    difficulty: 1
    prompt: What must be true before you do a care task?
    options:
      - You are competent
      - A relative has asked for it: A request does not make it agreed or safe.
      - Your employer allows it
      - It is in the care plan
      - You have seen it done: watched-once
    explanation: Check the plan, the policy and your own training.
    hints:
      - There are three checks.
      - One is about you.
      - Two are written down.
  - id: s6
    type: tap
    difficulty: 2
    prompt: Which two sentences show crossed boundaries?
    text: Ed helps Mary to write her shopping list. He reports that she offered him a watch. [He lends her £10.] He records the visit. [He adds her on his social media.]
    explanation: Lending and personal contact both cross boundaries.
    hints:
      - Look for money.
      - Look for private contact.
      - Reporting is right.
  - id: s7
    type: sort
    difficulty: 2
    prompt: Where would you find each fact?
    groups:
      Care plan: [How Ali likes to wash, What support Jean needs at meals]
      Policies: [The rule on gifts, How all staff report sickness]
      Development plan: [Your next learning goal]
    explanation: Each document has its own purpose.
    hints:
      - Is it about one person?
      - Is it for all staff?
      - Is it about you?
  - id: s8
    type: gaps
    difficulty: 3
    prompt: Complete the meaning of competent.
    text: You have been [trained|asked|employed], then [observed|thanked|paid], and then [signed off|left alone|promoted].
    explanation: All three steps are needed.
    hints:
      - First you learn.
      - Then someone watches.
      - Then it is recorded.

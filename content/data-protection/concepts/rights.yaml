label: Respond to people's data rights
summary: Recognise a request or a complaint about personal data, and pass it on in time.
builds: [protect-data, answer-enquiries]
requires: [personal-data]
related: [principles, breaches]
glossary:
  - word: Subject access request
    meaning: A request for a copy of your own personal data. It is often called a SAR.
  - word: Rectification
    meaning: Correcting data that is wrong.
  - word: Erasure
    meaning: Deleting data.
  - word: Object
    meaning: To ask an organisation to stop using your data.
  - word: Acknowledge
    meaning: To tell someone that you have received their message.
  - word: SAR, or DSAR
    meaning: A subject access request. A person asks for a copy of their personal data.
misconceptions:
  - id: must-be-formal
    name: A request must be formal
    repair: A request can be spoken or written, and made to any worker. It needs no form and no legal words.
  - id: erase-all
    name: People can always have everything deleted
    repair: The right to erasure has limits. An organisation can keep data that it still needs by law.
  - id: tidy-first
    name: We can tidy the record before we send it
    repair: Changing or deleting data to stop someone from seeing it after a request is a crime.
lessons:
  - id: access
    title: When someone asks for their data
    askedAs: copy, how long to reply, charge, in writing
    blocks:
      - type: explanation
        heading: Spot it and pass it on
        text: |-
          People have the right to a copy of their own personal data. Asking for it is a **subject access request**. It can be spoken or written, and made to any worker. It is usually **free**.

          The organisation must reply within **one month**. It can add up to two more months for a complex request. It can check who is asking. Under the 2025 Act, the time pauses if it needs to ask what the person wants. Its search must be **reasonable and proportionate**: thorough, but not endless.

          Your job is to **note the date and pass it on that day**. Do not hand over files yourself, as they may mention other people. Changing or deleting data to hide it is a crime.
        plain:
          - People can ask for a copy of their own data. This is a subject access request.
          - It can be spoken or written. It is usually free.
          - The organisation has one month. A complex request can take two more.
          - The time pauses if the organisation needs to ask what the person wants.
          - The search must be reasonable. It does not have to be endless.
          - Note the date, and pass the request on that day.
          - Never change or delete data to hide it.
        anotherWay: A request starts a timer, whoever receives it. If it stays in your inbox for three weeks, your colleague has only one week left to do the work.
      - type: diagram
        diagram:
          kind: steps
          title: A subject access request
          steps:
            - label: You recognise it
              detail: In any words, by any route
            - label: You pass it on
              detail: The same day, with the date
            - label: The right person checks
              detail: Who is asking, and what they want
            - label: They search and reply
              detail: Usually within one month
        caption: People may read what you write about them. Keep your notes factual and polite.
      - type: example
        heading: At the front desk
        situation: A gym member says to Tom, "I want to see everything you have written about me."
        steps:
          - Tom recognises a subject access request, although she did not call it that.
          - He writes down her name, her words and today's date.
          - He sends this to the manager who deals with data protection.
          - He tells her that she should hear within a month.
        result: The gym has the whole month to reply properly.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - A request needs no special words.
          - The usual limit is one month.
          - Pass it on that day, and change nothing.
  - id: others
    title: Other rights, and complaints
    askedAs: delete, correct, stop marketing
    blocks:
      - type: explanation
        heading: Correct it, delete it, stop it
        text: |-
          People can ask to have data **corrected** or **deleted**. They can **object** to its use. The usual limit is one month here too.

          Some rights have limits. A firm can keep records that the law requires. But if someone objects to **direct marketing**, it must **always stop**.

          If a computer alone makes an important decision about someone, they can challenge it and ask for a **person to review it**.

          The 2025 Act added a right to **complain to the organisation** about how it uses your data. It must offer a way to complain, and **acknowledge a complaint within 30 days**. It must look into it and give the outcome without undue delay. People can also complain to the ICO.
        plain:
          - People can ask to have data corrected or deleted.
          - An organisation can keep data that the law requires.
          - If someone says to stop marketing, it must stop.
          - People can ask a person to review an important decision made by a computer.
          - People can complain to the organisation. It must acknowledge this within 30 days.
          - They can also complain to the ICO.
        anotherWay: Imagine that someone is writing a book about you. You would want to know, to read it and to correct it. You might want a page removed. The rights give you those powers over your data.
      - type: diagram
        diagram:
          kind: table
          title: What people say, and the right that they use
          rows:
            - They say | The right
            - Why do you want this? | To be informed
            - That is wrong. | Rectification
            - Delete it. | Erasure
            - Do not use it while you check. | Restriction
            - Send it to my new provider. | Portability
            - Stop sending me offers. | To object
        caption: You do not have to decide the answer. Recognise the request and pass it on.
      - type: example
        heading: Delete everything
        situation: Mr Bell tells a shop, "Stop emailing me, and delete all my details." Ruth passes this to her manager that day.
        steps:
          - The shop stops its marketing emails at once.
          - It deletes his account and his wish list.
          - It keeps his invoices, because tax law requires them.
        result: The shop tells Mr Bell what it has deleted, what it has kept and why.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Marketing must stop when someone objects.
          - Erasure has limits.
          - A complaint must be acknowledged within 30 days.
questions:
  - id: q1
    type: gaps
    difficulty: 1
    prompt: Complete the rule for a subject access request.
    text: The usual time limit is [one month|one week|six months]. The usual cost is [nothing|£10|£50].
    explanation: Most requests are free, and must be answered within one month.
    hints:
      - Recall what Tom told the member.
      - It is longer than a week.
      - A right should not depend on having money.
  - id: q2
    type: chooseSeveral
    difficulty: 2
    prompt: Which are subject access requests? Choose all that apply.
    options:
      - By email, "Send me my neighbour's file.": The right is to your own data.
      - By letter, "Send me your price list.": That is not personal data.
      - On social media, "What data have you got about me?"
      - By phone, "Send me the notes that you hold on me."
    explanation: A request for your own data counts, however it is made.
    hints:
      - The route does not matter.
      - Look at whose data is wanted.
      - It must be the person's own.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A customer asks you in person for a copy of her records. What do you do?
    options:
      - Note the date and pass it on today
      - Tell her that it must be in writing: must-be-formal
      - Print the whole file for her at once: Her identity and other people's data must be checked first.
      - Ask her to give a reason: She does not need a reason.
    explanation: The time has started. The right person needs to know now.
    hints:
      - A spoken request counts.
      - Some checks are needed before anything is sent.
      - Think who should do them, and how soon.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: After a request arrives, your colleague finds a rude note about the customer. He wants to delete it. What is true?
    options:
      - He can delete it, as it is only an opinion: Opinions about a person are personal data.
      - Deleting it to hide it is a crime
      - He can reword it politely before it is sent: tidy-first
      - He can delete it if a manager agrees: tidy-first
    explanation: Once a request is made, data must not be changed or destroyed to keep it from the person.
    hints:
      - Is the note her personal data?
      - Think why he wants it gone.
      - Recall the rule about hiding data.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each request to its right.
    pairs:
      - You have spelt my name wrongly: Rectification
      - Remove my old account: Erasure
      - No more adverts, please: To object
      - Move my data to another firm: Portability
    explanation: People use everyday words. Each one is still a legal request.
    hints: [To rectify is to put right., To erase is to rub out., Something portable can be carried elsewhere.]
  - id: q6
    type: gaps
    difficulty: 2
    prompt: A customer complains about how her data was used.
    text: The organisation must acknowledge it within [30 days|72 hours|3 months]. She can also complain to [the ICO|Acas|the HSE].
    explanation: The 2025 Act requires an acknowledgement within 30 days.
    hints:
      - This rule came from the 2025 Act.
      - The time is about a month.
      - The second gap is the data regulator.
  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: A worker leaves, and asks you to erase all her data. The law says that pay records must be kept. What should happen?
    options:
      - Erase everything, as that is her right: erase-all
      - Keep everything, and do not reply: She must get a reply.
      - Keep what is required, and tell her why
      - Erase it all if she pays a fee: A fee does not change the legal duty.
    explanation: Delete what is no longer needed. Keep what the law requires, and explain.
    hints:
      - This right has limits.
      - Two duties apply here.
      - Recall Mr Bell's invoices.
  - id: q8
    type: chooseOne
    difficulty: 2
    prompt: A computer refuses Dee a loan, with no person involved. What can she ask for?
    options:
      - The loan, automatically: She can challenge the decision, but it may stay the same.
      - Other customers' results: Those are other people's data.
      - Nothing at all: She has the right to challenge it.
      - A review by a person
    explanation: Important automated decisions must be open to human review.
    hints:
      - The decision matters a lot to her.
      - Think what was missing from it.
      - Only a machine has looked at her case.
  - id: z1
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: What does a subject access request ask for?
    options:
      - A copy of your own data
      - A copy of anyone's data: It covers only your own.
      - The password to a system: It is about data, not logins.
      - A refund: It is not about money.
    explanation: It is the right to see what is held about you.
    hints:
      - Ask what the person wants to happen to their data.
      - They do not need to use legal words.
      - Recall the time limit, and who deals with it.
  - id: z2
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence is a subject access request?
    text: My order arrived late again, for the third time. I would like a full refund of the delivery charge. [Also, send me the recordings of my calls.] I may do my shopping somewhere else in future.
    misconception: must-be-formal
    explanation: Recordings of her calls are her personal data.
    hints:
      - Ask what the person wants to happen to their data.
      - They do not need to use legal words.
      - Recall the time limit, and who deals with it.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Which request must always be obeyed?
    options:
      - Delete every record of me: erase-all
      - Stop sending me marketing
      - Remove the debt that I owe: A correct record does not have to be changed.
      - Show me my wife's file: That is her data.
    explanation: The right to object to direct marketing has no exceptions.
    hints:
      - Ask what the person wants to happen to their data.
      - They do not need to use legal words.
      - Recall the time limit, and who deals with it.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 3
    prompt: What may an organisation do with a subject access request? Choose all that apply.
    options:
      - Take longer if it is complex
      - Remove embarrassing notes: tidy-first
      - Check the person's identity
      - Limit the search to what is reasonable
      - Refuse it because no form was used: must-be-formal
    explanation: It may check, extend and search reasonably. It may not obstruct.
    hints:
      - Ask what the person wants to happen to their data.
      - They do not need to use legal words.
      - Recall the time limit, and who deals with it.
  - id: z5
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Name the rights.
    text: Correcting data is [rectification|restriction|portability]. Deleting it is [erasure|access|objection].
    explanation: Both usually need a reply within one month.
    hints:
      - Ask what the person wants to happen to their data.
      - They do not need to use legal words.
      - Recall the time limit, and who deals with it.
  - id: z6
    pool: quiz
    type: order
    difficulty: 2
    prompt: Put the handling of a request in order.
    items:
      - A worker recognises the request
      - It is passed to the right person
      - The records are searched
      - A copy is sent
    explanation: The first two steps should happen on the same day.
    hints:
      - Ask what the person wants to happen to their data.
      - They do not need to use legal words.
      - Recall the time limit, and who deals with it.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 2
    prompt: Type the missing numbers.
    text: A subject access request is usually answered within [1 or one] month. A data protection complaint must be acknowledged within [30 or thirty] days.
    explanation: The limits are one month and 30 days.
    hints:
      - Ask what the person wants to happen to their data.
      - They do not need to use legal words.
      - Recall the time limit, and who deals with it.
  - id: s2
    type: sort
    difficulty: 1
    prompt: Is each statement about subject access requests true or false?
    groups:
      'True': [They can be spoken, They are usually free, Any worker may receive one]
      'False':
        - They need a special form
        - The person must give a reason
        - They cover a friend's data
    explanation: A person can ask for their own data in any way.
    hints:
      - Ask what the person wants to happen to their data.
      - They do not need to use legal words.
      - Recall the time limit, and who deals with it.
  - id: s3
    type: match
    difficulty: 2
    prompt: Match each request to its right.
    pairs:
      - What do you hold on me?: Access
      - My birthday is wrong: Rectification
      - Wipe my profile: Erasure
      - Stop the sales calls: To object
      - Pause using it while you check: Restriction
    explanation: Recognise each one, and pass it on.
    hints:
      - Ask what the person wants to happen to their data.
      - They do not need to use legal words.
      - Recall the time limit, and who deals with it.
  - id: s4
    type: tap
    difficulty: 3
    prompt: A request arrived on Monday. Which two actions were wrong?
    text: Jan noted the date. [She left it in her tray for three weeks.] Her manager checked the customer's identity. [He deleted an awkward email to hide it.] He searched the main systems. He charged no fee.
    explanation: Requests must be passed on at once, and data must not be hidden.
    hints:
      - Ask what the person wants to happen to their data.
      - They do not need to use legal words.
      - Recall the time limit, and who deals with it.
  - id: s5
    type: chooseSeveral
    difficulty: 3
    prompt: What must an organisation do about data protection complaints? Choose all that apply.
    options:
      - Send every one to the police: Most complaints are not about crimes.
      - Look into each one
      - Offer a way to complain
      - Always pay compensation: That is not automatic.
      - Tell the person the outcome
    explanation: The 2025 Act makes organisations deal with complaints themselves.
    hints:
      - Ask what the person wants to happen to their data.
      - They do not need to use legal words.
      - Recall the time limit, and who deals with it.
  - id: s6
    type: sort
    difficulty: 2
    prompt: Must the organisation do it?
    groups:
      It must: [Stop marketing when asked, Correct a wrong address]
      It can refuse:
        - Delete records that tax law requires
        - Give someone a colleague's file
    explanation: Rights cover your own data, and erasure has limits.
    hints:
      - Ask what the person wants to happen to their data.
      - They do not need to use legal words.
      - Recall the time limit, and who deals with it.

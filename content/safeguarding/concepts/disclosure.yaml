label: Respond when someone tells you
summary: Listen well to a child or adult who tells you about harm, and make an accurate record.
builds: [safeguarding, listen, keep-records]
related: [reporting, child-abuse]
glossary:
  - word: Disclosure
    meaning: When someone tells you or shows you that they are being harmed.
  - word: Open question
    meaning: A question that suggests no answer, such as “What happened?”
  - word: Leading question
    meaning: A question that suggests an answer, such as “Did Dad do it?”
  - word: Body map
    meaning: An outline of a body, on which you mark an injury that you have seen.
  - word: TED
    meaning: 'A way to remember open prompts: Tell me, Explain, Describe.'
misconceptions:
  - id: promise
    name: Promise secrecy so that they will talk
    repair: You would have to break the promise, and lose their trust. Say that you will tell only people who can help.
  - id: full-story
    name: Get the whole story
    repair: Repeated or leading questions upset the person and can spoil evidence. Learn only enough to know that there is a concern.
  - id: tidy-words
    name: Put it into proper words
    repair: Changing their words can change the meaning. Write exactly what they said.
  - id: confront
    name: Ask the accused person about it
    repair: That warns them. They could threaten the victim or hide evidence.
lessons:
  - id: listen
    title: What to say
    askedAs: child tells me, what questions can I ask, promise, secret, say the wrong thing, lying
    blocks:
      - type: explanation
        heading: Listen more than you speak
        text: |-
          When someone tells you about harm, it is a **disclosure**. It takes courage. If you look shocked or doubtful, they may never try again.

          Stop what you are doing. Stay calm, and allow silence. Some people tell through play, drawing or signs.

          Say, “You were right to tell me. It is not your fault.”

          **Never promise to keep it secret.** Say, “I need to tell someone who can help.”

          If you must ask, use an **open** prompt: “Tell me what happened.” A **leading** question, such as “Did Dad hit you?”, puts words in their mouth and can spoil a court case.

          Stop asking once you know that there is a concern. Explain what you will do, and report it at once. **Never confront** the person accused.
        plain:
          - When someone tells you about harm, it is a disclosure. It takes courage. If you look shocked or doubtful, they may never try again.
          - Stop what you are doing. Stay calm, and allow silence. Some people tell through play, drawing or signs.
          - Say, “You were right to tell me. It is not your fault.”
          - Never promise to keep it secret. Say, “I need to tell someone who can help.”
          - 'If you must ask, use an open prompt: “Tell me what happened.” A leading question, such as “Did Dad hit you?”, puts words in their mouth and can spoil a court case.'
          - Stop asking once you know that there is a concern. Explain what you will do, and report it at once. Never confront the person accused.
        anotherWay: Think of footprints in fresh snow. The person's own words are the footprints. Each guess or suggestion that you add walks over them. Your job is to keep them clear for the trained people who come next.
      - type: diagram
        diagram:
          kind: comparison
          title: Your words
          columns:
            - heading: Say
              tone: good
              points: [I am listening, Tell me what happened, It is not your fault]
            - heading: Do not say
              tone: danger
              points:
                - Are you sure?
                - Why did you not stop it?
                - I will not tell anyone
        caption: A question that starts with “Why did you” can sound like blame.
      - type: example
        heading: Can you keep a secret?
        situation: Ellie, who is 9, stays behind after swimming. She asks Dan, “Can you keep a secret?”
        steps:
          - Dan says, “I cannot promise that. If someone is not safe, I must tell a person who can help. I do want to listen.”
          - After a long silence, she says, “Mum's friend hurts me.”
          - He says, “You were right to tell me. It is not your fault.”
          - He says, “I am going to tell Sue now. Her job is keeping children safe.”
        result: Ellie knows what will happen. Dan has broken no promise.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Stay calm, listen and reassure.
          - Never promise secrecy.
          - Ask only open questions, and as few as you can.
  - id: record
    title: What to write
    askedAs: notes, record, photo
    blocks:
      - type: explanation
        heading: Their words, and your facts
        text: |-
          Write your record **as soon as you can**, on the same day. Memory changes quickly. Do not let writing delay urgent help.

          Give the **date, time and place**, and who was there.

          Use the person's **exact words**, in quotation marks. Keep slang, swearing and a child's names for body parts. Write your own questions too.

          Describe what you **saw**, not what you guess. For a mark, give its place, size and colour on a **body map**. Do not photograph it or remove clothes.

          Say what you did and who you told. **Sign and date** it.

          Give it to the safeguarding lead, with any rough notes. Keep no copy on your own phone.
        plain:
          - Write your record as soon as you can, on the same day. Memory changes quickly. Do not let writing delay urgent help.
          - Give the date, time and place, and who was there.
          - Use the person's exact words, in quotation marks. Keep slang, swearing and a child's names for body parts. Write your own questions too.
          - Describe what you saw, not what you guess. For a mark, give its place, size and colour on a body map. Do not photograph it or remove clothes.
          - Say what you did and who you told. Sign and date it.
          - Give it to the safeguarding lead, with any rough notes. Keep no copy on your own phone.
        anotherWay: Write as if you were a camera with a microphone. A camera records a red mark and the words spoken. It cannot record “a bad mother” or “probably lying”. If a camera could not capture it, leave it out.
      - type: diagram
        diagram:
          kind: document
          title: A good record
          style: notice
          text: |-
            3 March, 4:10 pm, art room. Nobody else present.

            I saw a red mark, about 3 cm long, on Jo Hill's left wrist. I asked, “What happened?” Jo said, “Nan done it with the spoon.”

            I told Sue Ward, safeguarding lead, at 4:15 pm.

            Signed: D. Okoro, 3 March
        caption: Jo's grammar is not corrected. The worker's question is there too.
      - type: example
        heading: Mending a note
        situation: Carl first writes, “Mr Lee was upset. His son is obviously stealing.”
        steps:
          - “Upset” is vague. He writes, “Mr Lee was crying.”
          - '“Obviously stealing” is a guess. He writes what Mr Lee said: “Paul took my card again.”'
          - He adds the date, time and place, and who he told.
          - He signs it, and hands in his first note too.
        result: A social worker or a court can rely on this record.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Write it the same day.
          - Use exact words and facts.
          - Sign it, date it and give it to the lead.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is each question open or leading?
    groups:
      Open:
        - What happened?
        - Can you tell me more?
      Leading:
        - Did your brother do it?
        - It was at night, was it not?
        - Did he use a belt?
    explanation: A leading question contains an answer.
    hints:
      - Look for a suggestion.
      - Who supplies the detail?
      - Two suggest nothing.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A boy says, “I will tell you if you promise not to tell.” What do you say?
    options:
      - I may need to tell someone who can help
      - I promise that it will stay between us two: promise
      - Then it is best not to tell me: That shuts him out.
      - I will tell only your parents: They may be the cause of the harm.
    explanation: Be honest before he speaks, and show that you want to listen.
    hints:
      - Could you keep that promise?
      - Do not push him away.
      - Tell him the truth kindly.
  - id: q3
    type: tap
    difficulty: 2
    prompt: Which sentence should the worker not say?
    text: Thank you for telling me. [Why did you not say something sooner?] It is not your fault. I am going to tell someone who can help.
    explanation: It sounds like blame. Many people take years to tell.
    hints:
      - Imagine hearing each one.
      - Which would make you feel guilty?
      - Look at the question.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A woman says that her carer slaps her. Then she goes quiet. What do you do?
    options:
      - Keep asking until you have each date: full-story
      - Reassure her, and report it now
      - Get the carer's side of it first: confront
      - Wait until she says more: You already know enough to report.
    explanation: You know that there is a concern. Trained people will ask the rest.
    hints:
      - Do you know enough to worry?
      - Who investigates?
      - Do not press her.
  - id: q5
    type: sort
    difficulty: 1
    prompt: Fact or opinion?
    groups:
      Fact:
        - She had a 2 cm bruise on her neck
        - He said “I hate it there”
        - She arrived at 9:40
      Opinion: [Her mother does not care, He is making it up]
    explanation: A fact is something that you saw or heard.
    hints:
      - Think of a camera.
      - Could it record this?
      - Two are judgements.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A child uses a rude word to describe what happened. What do you write?
    options:
      - The correct medical word: tidy-words
      - A polite summary: tidy-words
      - The word that she used
      - Nothing about that part: That may be the most important part.
    explanation: Her exact words are evidence.
    hints:
      - Whose account is it?
      - Could a change alter the meaning?
      - Use quotation marks.
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: What belongs in your record?
    options:
      - Who you told
      - The date and time
      - The questions that you asked
      - Your guess about who did it: Record only what you saw and heard.
      - A photo from your phone: Use a body map. Do not take photographs.
    explanation: Record the facts, including your own part.
    hints:
      - Leave out guesses.
      - Your words matter too.
      - Three belong.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: You jotted a child's words on a napkin. Later you fill in the form. What happens to the napkin?
    options:
      - It goes in the bin, as the form is neater: Your first note may be evidence.
      - You keep it at home: Records must be kept securely at work.
      - You show it to the parents: That could put the child at risk.
      - It goes to the lead with the form
    explanation: The first note is closest to what was said.
    hints:
      - Which was written first?
      - A court may ask for it.
      - Keep the records together.
  - id: z1
    pool: quiz
    type: order
    difficulty: 1
    prompt: Someone starts to tell you about abuse. Put your actions in order.
    items:
      - Stop and listen
      - Say that they were right to tell
      - Explain who you will tell
      - Go to the safeguarding lead
    explanation: Listen, reassure, explain and report.
    hints:
      - Begin with attention.
      - They should know your next step.
      - Reporting follows the talk.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A child says, “My arm hurts from last night.” Which reply is best?
    options:
      - Tell me what happened
      - Did someone grab you there?: That is a leading question.
      - Was Dad angry again?: That is a leading question.
      - I expect you fell: That suggests an answer and ends the talk.
    explanation: An open prompt lets the child use their own words.
    hints:
      - Suggest nothing.
      - Name nobody.
      - Invite their account.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which two sentences should not be in this record?
    text: At 2 pm, Ann was crying in the hall. She said that Rob locks her in. [She is always dramatic.] [Rob seems the type.] I told the lead at 2:10.
    explanation: Both are opinions.
    hints:
      - Think of a camera.
      - One judges Ann.
      - One judges Rob.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Which help a person who is telling you?
    options:
      - A promise of secrecy: promise
      - A calm face
      - Many detailed questions: full-story
      - Hearing that it is not their fault
      - Time and silence
    explanation: Calm, patience and reassurance help them to speak.
    hints:
      - Think how they feel.
      - Be honest.
      - Three help.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A girl tells you of abuse. Ten minutes later she says, “I made it up. Forget it.” What do you do?
    options:
      - Forget it, as she asks: People often take it back from fear.
      - Report both things that she said
      - Report only the first part: The record must be complete.
      - Question her to find the truth: full-story
    explanation: You do not decide which is true. Pass on all her words.
    hints:
      - Why might she say that?
      - Who finds out the truth?
      - Leave nothing out.
  - id: z6
    pool: quiz
    type: gaps
    difficulty: 2
    prompt: Complete the advice about a bruise that you have seen.
    text: Mark it on a body [map]. Give its size and [colour|cause|age].
    explanation: Record what you can see. You cannot tell its cause or age by looking.
    hints:
      - It is an outline drawing.
      - Record only facts.
      - Which can you see?
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 2
    prompt: A child tells you about abuse. Sort these replies.
    groups:
      Say: [You were right to tell me, Take your time, I need to tell someone who can help]
      Do not say:
        - Are you sure?
        - This is our secret
        - Was it your uncle?
    explanation: Reassure and be honest. Do not doubt, promise secrecy or lead.
    hints:
      - One doubts.
      - One suggests an answer.
      - One is a promise that you cannot keep.
  - id: s2
    type: match
    difficulty: 2
    prompt: Match each mistake to its harm.
    pairs:
      - Promising secrecy: You must later break their trust
      - Asking leading questions: Their account may not stand in court
      - Confronting the accused: The victim may be threatened
      - Writing it next week: You forget details
    explanation: Each rule protects the person or the evidence.
    hints:
      - One is about memory.
      - One warns the abuser.
      - One is a broken promise.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes?
    text: Pam listens calmly to the boy. [She lifts his shirt to look for marks.] [She photographs his arm with her phone.] She tells him honestly what she will do next. She goes straight to the safeguarding lead.
    explanation: Do not remove clothes or take photographs. Describe what you saw.
    hints:
      - She is not an investigator.
      - Think about his privacy.
      - Think about her phone.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: Complete the rules for a record.
    text: Write it the same [day|week|month]. Use their [exact|corrected|shortened] words. Then [sign|post|shred] and date it.
    explanation: A prompt, exact, signed record can be relied on.
    hints:
      - Memory fades.
      - Change nothing.
      - Show who wrote it.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: Which are open questions?
    options:
      - Is there anything else you want to tell me?
      - What happened next?
      - Was it in the bedroom?: That supplies a detail.
      - He hit you, did he?: That suggests the answer.
      - Did Mum know?: That suggests a person.
    explanation: An open question adds nothing of your own.
    hints:
      - Look for added details.
      - Look for named people.
      - Two add nothing.
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: Which lines are fit for a safeguarding record?
    options:
      - I saw a 4 cm purple mark on her neck
      - Tia has clearly been abused: That is a conclusion.
      - I asked “What happened?”
      - Tia said “He done it again”
      - Tia reported a further assault: tidy-words
    explanation: Keep to exact words and what you saw.
    hints:
      - Think of a camera.
      - Would a child use those words?
      - Three are fit.

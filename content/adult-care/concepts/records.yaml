label: Handle information safely
builds: [keep-records, confidentiality]
summary: Write accurate care records, keep them secure and share them only with people who need to know.
related: [duty-of-care, safeguarding, communication]
glossary:
  - word: Need to know
    meaning: Reading or sharing information only when a person's care requires it.
  - word: Data breach
    meaning: Information being lost, or reaching the wrong person.
  - word: Late entry
    meaning: A note written later, which gives both times.
  - word: SBAR
    meaning: 'A way to remember how to pass on a concern: Situation, Background, Assessment, Recommendation.'
  - word: Confidentiality
    meaning: Keeping personal information private, and sharing it only with those who need to know.
  - word: Handover
    meaning: Passing on what the next shift needs to know about each person.
misconceptions:
  - id: family-right
    name: Relatives have a right to know
    repair: Relatives have no automatic right. Check who is asking, and that the person agrees.
  - id: vague-ok
    name: “Fine” is enough for a note
    repair: Vague words hide changes. Write what you saw, heard, measured and did.
lessons:
  - id: writing
    title: Writing notes that others can trust
    askedAs: what to write, made a mistake, Tippex, forgot to write, daily notes, care notes
    blocks:
      - type: explanation
        heading: Write what you saw and heard
        text: |-
          The next worker, a doctor or a court may rely on your notes. The person also has a right to ask to see them.

          Write **facts**, meaning what you saw, heard, measured and did. Use the person's own words. Avoid opinions such as “difficult” and vague words such as “fine”.

          Write soon **after** the care, never before it. Add the date, the time and your name. Never sign for someone else's work. If you write late, label it as a late entry and give both times.

          To correct a paper record, draw one line through the error, then add your initials and the date.
        plain:
          - Other people rely on your notes. The person can ask to see them.
          - Write what you saw, heard, measured and did. Use the person's own words.
          - Avoid opinions and vague words.
          - Write soon after the care. Add the date, the time and your name.
          - Sign only for your own work.
          - Label a late entry. Give the time of the care and the time of writing.
          - On paper, put one line through an error. Add your initials and the date.
        anotherWay: Imagine a camera in the room. It could show a man pushing away a plate and saying that his mouth hurts. It could not show “fussy”. If a camera could not capture your words, you have probably written an opinion.
      - type: diagram
        diagram:
          kind: comparison
          title: Opinion or fact?
          columns:
            - heading: Opinion
              tone: caution
              points: [Drank well, Was moody, Nasty bruise]
            - heading: Fact
              tone: good
              points: [Drank 200 ml of tea, Said “Leave me alone”, 3 cm bruise on left wrist]
        caption: A fact lets the next worker see whether something has changed.
      - type: example
        heading: A better lunch note
        situation: In a Luton care home, Grace starts to write, “Ted was awkward at lunch.” She stops and thinks again.
        steps:
          - She writes what she saw. “12:30. Ted ate two spoonfuls of pie.”
          - She adds what she heard. “He said, ‘My gum is sore.’”
          - She adds what she did. “Offered soup. Told the senior at 12:45.”
          - She dates and signs the note.
        result: A dentist finds that Ted's denture is rubbing. The word “awkward” would have hidden the cause.
      - type: task
        heading: Record your last meal
        instruction: Write a two-line care note about the last thing you ate or drank.
        lookFor:
          - It has a date, a time and your name.
          - It gives amounts that another person could check.
          - It has no vague words, such as “plenty”.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Record facts and exact words.
          - Write after the care, and sign only for your own work.
          - Keep corrections and late entries visible.
  - id: sharing
    title: Who needs to know?
    askedAs: family asks, phone call, gossip, tell anyone
    blocks:
      - type: explanation
        heading: Confidential does not mean secret
        text: |-
          The **UK GDPR** and the **Data Protection Act 2018** protect personal information. Read or share it only when there is a **need to know** for the person's care. Relatives and friends have no automatic right to it. Check who is asking, and check that the person agrees.

          If someone is at risk of serious harm, tell your manager even without consent.

          Keep information secure. Use your own login, lock screens and put papers away. Never discuss people in public or on social media, even without names. Information that is lost or reaches the wrong person is a **data breach**. Report it at once.
        plain:
          - The UK GDPR and the Data Protection Act 2018 protect personal information.
          - Read or share information only when it is needed for the person's care.
          - Before telling relatives or friends, check who they are. Check that the person agrees.
          - Tell your manager about a risk of serious harm, even without consent.
          - Use your own login. Lock screens. Put papers away.
          - Do not discuss people in public or online, even without names.
          - Lost or wrongly shared information is a data breach. Report it at once.
        anotherWay: Treat information like a door key that someone has lent you. You use it only for the agreed job. You do not copy it for their cousin. You would use it in an emergency. If you lost it, you would say so immediately.
      - type: diagram
        diagram:
          kind: steps
          title: Before you share
          steps:
            - label: Who is asking?
              detail: Confirm who they are.
            - label: May they know?
              detail: Is it needed for care or safety, or has the person agreed?
            - label: How much?
              detail: Share only what is needed.
            - label: Where?
              detail: Choose a private place or a work system.
        caption: If you are unsure, take their details and ask your senior.
      - type: diagram
        diagram:
          kind: scene
          title: The care office
          backdrop: office
          things:
            - thing: screen-unlocked
              note: Lock it when you leave.
            - thing: papers-private
              note: Put files away.
            - thing: cabinet
              note: Locked storage is right.
            - visitor
        caption: Anyone who walks past could read what is left open.
      - type: example
        heading: A phone call
        situation: A man phones a Bristol care home. He says he is Mrs Kaur's nephew and asks for her test results. Lewis answers.
        steps:
          - Lewis cannot confirm who is calling, so he shares nothing.
          - He takes the man's name and number.
          - He asks Mrs Kaur what she would like.
        result: Mrs Kaur phones her nephew herself. She decides how much to tell him.
      - type: question
        questionIds: [q5, q6, q7, q8, q9]
      - type: recap
        points:
          - Read and share only what is needed for care.
          - A risk of serious harm must be passed on.
          - Report a data breach at once.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: How should you correct an error in a paper care record?
    options:
      - text: Cover it with correction fluid and rewrite
        feedback: This hides what was first written.
      - text: Put one line through it, then initial and date it
        right: true
      - text: Copy the page neatly and destroy the old one
        feedback: The original record must be kept.
      - text: Ink over it until it cannot be read
        feedback: The first words must stay readable.
    explanation: One line keeps the error readable. Your initials and the date show who changed it and when.
    hints:
      - A reader must be able to trust the record.
      - Ask which method hides nothing.
      - The old words must still be readable.
  - id: q2
    type: chooseSeveral
    difficulty: 1
    prompt: What belongs in every care note? Choose all that apply.
    options:
      - text: The date and time
        right: true
      - text: Your view of the person's character
        feedback: That is an opinion.
      - text: The name of the writer
        right: true
      - text: What you saw and did
        right: true
      - text: Your guess at a diagnosis
        feedback: Record the signs. A health professional makes a diagnosis.
    explanation: A note shows what happened, when it happened and who recorded it.
    hints:
      - Think about what the next worker needs.
      - Separate facts from opinions.
      - The note must answer what, when and who.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Mrs Hale did not have her shower today. Which note records only facts?
    options:
      - text: She was being stubborn about her shower again
        feedback: Stubborn is a judgement.
      - text: She was probably too tired to have a shower
        feedback: This is a guess about the cause.
      - text: She was lovely but not in the mood
        feedback: A friendly opinion is still an opinion.
      - text: She declined a shower and said that she was cold
        right: true
    explanation: The factual note says what she did and what she said. It also gives the team something to fix.
    hints:
      - A polite note can still be an opinion.
      - Ask what a camera could have recorded.
      - Look for her own reason.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: At 16:00, Raj remembers that he did not record a drink he gave at 11:00. What should he do?
    options:
      - text: Add a late entry that shows both times
        right: true
      - text: Fit it in as if he had written it at 11:00
        feedback: That gives a false account of when the note was made.
      - text: Record that he gave the drink at 16:00
        feedback: That makes the time of the drink false.
      - text: Leave it out, as it is now too late
        feedback: The record would then be incomplete.
    explanation: A late entry is honest when it shows the time of the care and the time of writing.
    hints:
      - A record must be complete and true.
      - Check each option for anything false or missing.
      - Both 11:00 and 16:00 matter.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: Which staff may read a resident's care record?
    options:
      - text: Any who have a login for the system
        feedback: Being able to open a record is not a reason to read it.
      - text: Any who know the resident's family
        feedback: A personal link gives no right to read it.
      - text: Any who need it for their work with her
        right: true
      - text: Any who have promised to keep it private
        feedback: A promise does not create a need to know.
    explanation: The rule is need to know. It covers reading as well as sharing.
    hints:
      - Working in the building is not enough.
      - Think about the reason for reading.
      - The rule is called need to know.
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each situation to the right action.
    pairs:
      - left: Mr Fox's nurse asks how he slept
        right: Share it, as it is needed for care
      - left: His friend asks about his illness
        right: Ask Mr Fox what he wants shared
      - left: His notes are left on a bus
        right: Report a data breach
    explanation: His nurse needs to know. His friend needs his agreement. Lost notes are a breach.
    hints:
      - Think about who ends up with the information.
      - Ask whether each person needs it to give care.
      - A friend has no automatic right to know.
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: Which actions break the rules on personal information? Choose all that apply.
    options:
      - text: Posting a resident's story without her name
        right: true
      - text: Reporting a fall in a private handover
        feedback: The next shift needs to know.
      - text: Writing notes under a colleague's login
        right: true
      - text: Telling a paramedic about an allergy
        feedback: The paramedic needs this to give safe care.
    explanation: People can be recognised without a name. A shared login hides who read or wrote the record.
    hints:
      - Some sharing is part of the job.
      - Check both the need to know and the security of each action.
      - Recall the rules on social media and logins.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Mr Reid tells Ana that he is saving up tablets to harm himself. He asks her to tell nobody. What should Ana do?
    options:
      - text: Keep it private and visit him more often
        feedback: Confidentiality does not cover a risk of serious harm.
      - text: Say she must share it, and call her manager now
        right: true
      - text: Comfort him, and share it once he gives consent
        feedback: The danger cannot wait for consent.
      - text: Tell his neighbour, so that someone can watch him
        feedback: The neighbour is not the right person to arrange urgent help.
    explanation: A risk of serious harm is shared at once, even without consent. Ana stays with him. If he has taken tablets or is in immediate danger, she calls 999.
    hints:
      - Confidentiality has a limit.
      - Weigh how serious the risk is, then ask who needs to know.
      - Someone who can arrange help must know today, with or without consent.
  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: Chloe emails a care plan to the wrong family. They reply that they have deleted it. What should she do?
    options:
      - text: Thank them and treat the matter as closed
        feedback: The information still reached the wrong people.
      - text: Delete her own copy of the email as well
        feedback: This hides the evidence and does not undo the breach.
      - text: Mention it at her next supervision
        feedback: Her employer may need to act quickly.
      - text: Tell her manager straight away
        right: true
    explanation: Information that reaches the wrong person is a data breach. The employer must know at once to decide what to do.
    hints:
      - Does deleting the email change what happened?
      - Name this kind of event, then recall its rule.
      - A data breach cannot wait.
  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Fact or opinion?
    groups:
      Fact:
        - Ate two slices of toast
        - Said “My hip hurts”
        - Walked to the lounge
      Opinion: [Was difficult, Seemed fine]
    misconception: vague-ok
    explanation: A fact is seen, heard or measured.
    hints:
      - Think of a camera.
      - Could two people disagree?
      - Three are facts.
  - id: z2
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence does not belong in this care note?
    text: At 08:15, Ron washed his own face. He drank 200 ml of tea. He said that he did not want a shave. [He was being awkward as usual.]
    explanation: That is an opinion, and Ron may read it.
    hints:
      - Look for a judgement.
      - Imagine Ron reading it.
      - Three are facts.
  - id: z3
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the way to correct a paper record.
    text: Draw [one line|a scribble|a box] through the error. Add your [initials|opinion|address] and the date.
    explanation: The first words must stay readable.
    hints:
      - Hide nothing.
      - Keep it simple.
      - Show who changed it.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A caller says that she is a resident's niece. She asks about his test results. What do you do?
    options:
      - Tell her, as she is his family: family-right
      - Check who she is, and ask him
      - Give her only the main result: family-right
      - Hang up: Be polite, and take her details.
    explanation: He decides who is told.
    hints:
      - Do you know who she is?
      - Whose information is it?
      - Two checks are needed.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 3
    prompt: Which are data breaches?
    options:
      - A care plan emailed to the wrong person
      - A handover sheet left on a bus
      - Telling the next shift about a fall: They need to know.
      - Showing a man his own notes: He has a right to ask.
    explanation: A breach is information lost or wrongly shared.
    hints:
      - Who ended up with it?
      - Did they need it?
      - Two are breaches.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Which sentence shows a mistake?
    text: Ola uses her own login. [At 9:00, she records the lunch that she will serve at noon.] She locks the screen. She puts the folder away.
    explanation: Never record care before it happens.
    hints:
      - Security is fine.
      - Look at the times.
      - Has it happened yet?
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: When should you write a care note?
    options:
      - text: Just before you give the care
        feedback: The care might not happen as planned.
      - text: At the end of your working week
        feedback: You would forget details, and others need them sooner.
      - text: Soon after giving the care
        right: true
      - text: Only when there is a problem
        feedback: Ordinary care must be recorded too.
    explanation: A note written soon after the care is both true and fresh.
    hints:
      - A note must be accurate.
      - Think about when you know the most about what happened.
      - It must already have happened, and not long ago.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A resident has capacity. Her son, whom you know, asks to read her care notes. What decides whether he may?
    options:
      - text: Whether she agrees to it
        right: true
      - text: Whether he is next of kin
        feedback: Being next of kin gives no automatic right to records.
      - text: Whether he pays her fees
        feedback: Paying does not give a right to her care notes.
      - text: Whether he visits often
        feedback: Visiting gives no right to her information.
    explanation: The information is about her, so she decides whether a relative sees it.
    hints:
      - Whose information is it?
      - Recall what rights relatives have.
      - There is one person you need to ask.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Which night note would be most useful to a doctor?
    options:
      - text: Had a really dreadful night, poor man
        feedback: This is sympathy, with no facts.
      - text: Awake and coughing from 02:00 to 03:30
        right: true
      - text: Has probably caught a chest infection
        feedback: This is a guess at a diagnosis.
      - text: Did not sleep as well as he could have
        feedback: This is too vague to compare with other nights.
    explanation: Observed signs with times give a doctor something to act on.
    hints:
      - Doctors need evidence.
      - Remove the guesses and vague words.
      - Look for something seen, heard and timed.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Ben's former teacher moves into a unit where Ben does not work. Ben is worried about her and reads her record. He tells nobody. Was this acceptable?
    options:
      - text: Yes, because he shared none of it
        feedback: Need to know covers reading too.
      - text: Yes, because he works for the same provider
        feedback: Employment alone is not a need to know.
      - text: No, because only nurses may read records
        feedback: Care workers do read the records of people they support.
      - text: No, because he has no part in her care
        right: true
    explanation: Concern is not a need to know. Ben had no work reason to open the record.
    hints:
      - Good intentions do not decide this.
      - Recall the rule for reading records.
      - Did Ben need the information to do his job?
  - id: s5
    type: hazards
    difficulty: 2
    prompt: Find the risks to private information in this care office.
    backdrop: office
    hazards: [screen-unlocked, password-note, papers-private]
    safe: [cabinet, clock, plant, first-aid-kit]
    explanation: Lock screens, hide passwords and put files away.
    hints:
      - What could a visitor read?
      - Check each computer.
      - Check the papers.
  - id: s6
    type: chooseSeveral
    difficulty: 1
    prompt: What does every care note need?
    options:
      - Facts
      - The date and time
      - Your opinion of the person: Keep to facts.
      - Your name
      - A colleague's signature for your work: Sign only for your own work.
    explanation: A note shows what happened, when, and who wrote it.
    hints:
      - Think what, when and who.
      - Leave out views.
      - Three are needed.
  - id: s7
    type: sort
    difficulty: 2
    prompt: May you share this?
    groups:
      'Yes':
        - A fall, with the next shift
        - A risk of serious harm, with your manager
      'No':
        - A diagnosis, with a neighbour
        - A story online, with no name
        - Notes, with a son the person has said no to
    explanation: Share for care or safety, or with the person's agreement.
    hints:
      - Is there a need to know?
      - People can be recognised without names.
      - Two are allowed.
  - id: s8
    type: gaps
    difficulty: 3
    prompt: You forgot to record a 10:00 visit. It is now 14:00.
    text: Label the note as a [late entry|correction|breach]. Give [both times|only 10:00|only 14:00].
    explanation: The record must show when it happened and when it was written.
    hints:
      - Be honest about the delay.
      - Nothing is being corrected.
      - Two times matter.

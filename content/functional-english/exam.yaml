title: Functional Skills English, Level 2
varies: Each awarding body sets its own papers, so times, marks and pass marks differ. The pass mark and the marks for each topic are our estimates. The real reading paper also asks for short written answers, so aim well above the pass mark here.
parts:
  - id: reading
    title: Reading
    minutes: 60
    marks: 30
    readAloud: false
    note: You answer questions on three texts about one subject. Some papers last 75 minutes. You can usually use a dictionary. If you normally listen to text, ask your centre about a computer reader.
    sets:
      - [gist-detail.ma1, reference-sources.ma2, text-devices.ma3, formality-bias.ma4, arguments.ma5, inference.ma6, style-voice.ma7, compare-views.ma8]
      - [gist-detail.mb1, reference-sources.mb2, text-devices.mb3, formality-bias.mb4, inference.mb5, arguments.mb6, style-voice.mb7, compare-views.mb8]
      - [gist-detail.mc1, reference-sources.mc2, text-devices.mc3, formality-bias.mc4, arguments.mc5, inference.mc6, style-voice.mc7, compare-views.mc8]
  - id: writing
    title: Writing
    minutes: 60
    note: You write two texts. Spelling, punctuation and grammar earn about two fifths of the marks. You cannot use a dictionary, a spellchecker or a grammar checker.
    tasks:
      - [hotel-letter, waste-report, funding-email]
      - [learning-article, forum-reply, product-review]
  - id: speaking
    title: Speaking, listening and communicating
    minutes: 30
    note: You usually give a presentation, answer questions and join a discussion in a small group. An assessor at your centre watches. You can rehearse here, but the real one needs other people.
typical: { marks: 3.87, luck: 0.02, difficulty: 2.53 }
passMark: 66
passEachPart: true
topics:
  - { id: finding, title: Finding information, weight: 23, concepts: [gist-detail, reference-sources] }
  - { id: inference, title: Implied meaning, weight: 13, concepts: [inference] }
  - { id: language, title: 'Devices, style and voice', weight: 24, concepts: [text-devices, style-voice] }
  - { id: judging, title: Argument and bias, weight: 23, concepts: [formality-bias, arguments] }
  - { id: comparing, title: Comparing texts, weight: 17, concepts: [compare-views] }
booking:
  - Ask a college, an adult learning service or your training provider. They book the exam for you.
  - In England, a course with the exam is usually free if you do not have GCSE English at grade 4 or above.
  - You can also pay a private centre for the exam alone. Check that Ofqual regulates its awarding body.
  - You must pass all three parts. You can take them on different days, and resit only a part that you did not pass.
onTheDay:
  - Bring photo ID. For a paper exam, bring two black pens.
  - You work on paper or on a screen. An invigilator watches, and your phone is put away.
  - The texts are unseen. There are no set books or poems, and no quotations to learn.
  - In reading, check which text each question is about, and how many answers it wants.
  - In writing, do both tasks. Leave five minutes to check each one.
  - For your presentation, you can use short notes. Your accent is not marked.
  - The result is a pass or a fail. Ask your centre when it will come.
access:
  - Tell your centre what you need before you book. Some arrangements take weeks to approve.
  - You can ask for extra time, rest breaks, coloured paper, larger print or a smaller room. Extra time is usually 25%, and your centre needs evidence that you use it.
  - No person may read the texts or questions of the reading paper aloud to you. A computer reader may be allowed, if your centre arranges it.
  - In the writing paper, you can ask for the tasks to be read to you, or to type with the spellchecker off.
  - The writing paper tests your own spelling and punctuation, so rules on scribes and dictation are strict. Ask your centre early.
  - For speaking, ask about a small group, people that you know or extra time to think.
  - The centre looks at how you usually work, and may assess your needs. You do not always need a diagnosis.
sources:
  - { title: 'Functional Skills subject content: English', publisher: Department for Education }
  - { title: Functional Skills English Conditions and Requirements, publisher: Ofqual }
  - { title: Access Arrangements and Reasonable Adjustments, publisher: Joint Council for Qualifications }
checkedOn: 2027-01-09

title: Functional Skills English, Level 1
varies: Each awarding body sets its own papers, so times, marks and pass marks differ. The pass mark and the marks for each topic are our estimates. The real reading paper also asks for short written answers, so aim well above the pass mark here.
parts:
  - id: reading
    title: Reading
    minutes: 60
    marks: 30
    readAloud: false
    note: You answer questions on texts about one subject. You can usually use a dictionary. If you normally listen to text, ask your centre about a computer reader.
    sets:
      - [main-points.ma1, text-layout.ma2, word-meanings.ma3, images.ma4, fact-opinion.ma5, purpose-audience.ma6, language-features.ma7, reading-punctuation.ma8, compare-texts.ma9]
      - [main-points.mb1, text-layout.mb2, word-meanings.mb3, images.mb4, fact-opinion.mb5, purpose-audience.mb6, language-features.mb7, reading-punctuation.mb8, compare-texts.mb9]
      - [main-points.mc1, text-layout.mc2, word-meanings.mc3, images.mc4, fact-opinion.mc5, purpose-audience.mc6, language-features.mc7, reading-punctuation.mc8, compare-texts.mc9]
  - id: writing
    title: Writing
    minutes: 60
    note: You write two texts. Spelling, punctuation and grammar earn about two fifths of the marks. You cannot use a dictionary, a spellchecker or a grammar checker.
    tasks:
      - [sofa-letter, volunteer-email, park-letter]
      - [place-review, hobby-article, break-room-report]
  - id: speaking
    title: Speaking, listening and communicating
    minutes: 25
    note: You usually give a short talk, answer questions and join a discussion in a small group. An assessor at your centre watches. You can rehearse here, but the real one needs other people.
typical: { marks: 3.8, luck: 0.02, difficulty: 2.17 }
passMark: 62
passEachPart: true
topics:
  - { id: points, title: Main points and details, weight: 17, concepts: [main-points] }
  - { id: layout, title: 'Layout, images and punctuation', weight: 20, concepts: [text-layout, images, reading-punctuation] }
  - { id: words, title: Word meanings, weight: 13, concepts: [word-meanings] }
  - { id: language, title: Purpose and language, weight: 20, concepts: [purpose-audience, language-features] }
  - { id: opinion, title: 'Fact, opinion and meaning', weight: 13, concepts: [fact-opinion] }
  - { id: comparing, title: Comparing texts, weight: 17, concepts: [compare-texts] }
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
  - For your talk, you can use short notes. Your accent is not marked.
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

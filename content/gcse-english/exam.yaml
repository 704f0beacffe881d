title: GCSE English Language
varies: We follow AQA, where each paper has reading and writing in one sitting of 1 hour 45 minutes. Other boards differ. The mark for grade 4 changes each time. Our reading mocks ask you to choose answers, which is easier than writing them, so your score here is likely to be higher than in the real exam. Aim well above the pass mark.
parts:
  - id: fiction
    title: Paper 1 reading (fiction)
    minutes: 60
    marks: 40
    readAloud: false
    topics: [finding, fiction-language, structure, evaluation]
    note: The real paper uses a published story with numbered lines, and 36 of its 40 reading marks are for written answers. Here the story is our own and you choose answers, which is easier. So practise the written tasks too. If you normally listen to text, ask your centre about a computer reader.
    sets:
      - [unseen-texts.fa1, imagery.fa2, structure.fa3, evaluation.fa4, evaluation.fa5]
      - [unseen-texts.fb1, imagery.fb2, structure.fb3, evaluation.fb4, evaluation.fb5]
      - [unseen-texts.fc1, imagery.fc2, structure.fc3, evaluation.fc4, evaluation.fc5]
  - id: creative
    title: Paper 1 writing (creative)
    minutes: 45
    marks: 40
    note: You write a description or a story, in the same sitting as the reading. Content and organisation have 24 marks, and accuracy has 16. The real paper usually offers a photograph, and ours does not.
    tasks:
      - [creative-early-morning, creative-return, creative-storm]
  - id: non-fiction
    title: Paper 2 reading (non-fiction)
    minutes: 60
    marks: 40
    readAloud: false
    topics: [finding, synthesis, non-fiction-language, comparison]
    note: The real paper uses two published texts, one from the nineteenth century, and 36 of its 40 reading marks are for written answers. Here both texts are our own, one in an old style, and you choose answers, which is easier. So practise the written tasks too. If you normally listen to text, ask your centre about a computer reader.
    sets:
      - [unseen-texts.na1, synthesis.na2, language-answer.na3, comparison.na4, comparison.na5]
      - [unseen-texts.nb1, synthesis.nb2, language-answer.nb3, comparison.nb4, comparison.nb5]
      - [unseen-texts.nc1, synthesis.nc2, language-answer.nc3, comparison.nc4, comparison.nc5]
  - id: viewpoint
    title: Paper 2 writing (viewpoint)
    minutes: 45
    marks: 40
    note: You give your view in a form such as an article, a letter or a speech, in the same sitting as the reading. There is no choice of task. Content and organisation have 24 marks, and accuracy has 16.
    tasks:
      - [viewpoint-article, viewpoint-letter, viewpoint-speech]
  - id: speaking
    title: Spoken language
    minutes: 10
    note: You give a prepared talk at your centre, and answer questions. It may be recorded. The result is Pass, Merit, Distinction or Not Classified, and it does not change your grade. You can rehearse here, but a teacher must assess the real one.
typical: { marks: 8.7, luck: 0, difficulty: 2.35 }
passMark: 46
topics:
  - { id: finding, title: Finding information, weight: 10, concepts: [unseen-texts] }
  - { id: fiction-language, title: Language in fiction, weight: 10, concepts: [word-choice, imagery, sentence-effects] }
  - { id: structure, title: Structure, weight: 10, concepts: [structure] }
  - { id: evaluation, title: Evaluation, weight: 25, concepts: [quotations, characters, evaluation] }
  - { id: synthesis, title: Inferring from two texts, weight: 10, concepts: [older-texts, synthesis] }
  - { id: non-fiction-language, title: Language in non-fiction, weight: 15, concepts: [language-answer] }
  - { id: comparison, title: Comparing viewpoints, weight: 20, concepts: [viewpoints, comparison] }
booking:
  - Ask a college or an adult learning service. Most courses start in September, and they enter you for the exam.
  - In England, a course with the exam is usually free if you do not have GCSE English at grade 4 or above.
  - The main exams are in May and June. There is a resit in November, if you were at least 16 on 31 August of that year.
  - You can also pay a centre to enter you as a private candidate. Ask months ahead, and check that it can assess your talk.
  - Ask which exam board you will have, and try one of its past papers. Some boards use nineteenth-century fiction, or set two shorter writing tasks.
  - If you resit, you take both papers again. You can usually keep your speaking result. Ask your centre to carry it forward.
onTheDay:
  - Bring two black pens, and photo ID if your centre asks for it. Your phone and watch must be put away.
  - The two papers are on different days. You cannot use a dictionary.
  - Every text is unseen. There are no set books, poems or Shakespeare plays, and no quotations to learn. Those belong to English Literature.
  - The sources come in a separate booklet. You can underline them and make notes.
  - Check which lines and which source each question is about.
  - Allow about a minute for each mark, and keep 45 minutes for the writing task.
  - Grades run from 9 to 1, and grade 4 is a standard pass. Summer results come in August, and November results in January.
access:
  - Tell your centre what you need when you enrol. It looks at how you normally work, and you do not always need a diagnosis.
  - You can ask about extra time, rest breaks, coloured paper, larger print or a smaller room. Extra time is usually 25%, and your centre needs evidence that you use it.
  - No person may read the texts or the questions in the reading sections aloud to you. A computer reader or an exam reading pen can be allowed, if your centre arranges it.
  - If you are approved for a reader, that person can read you the writing task. Ask about extra time for the reading sections.
  - You can ask to read aloud to yourself, in a separate room.
  - You can ask to type, if that is how you normally work. The spellchecker is usually switched off.
  - With a scribe, dictation or a spellchecker, you can lose access to some marks for spelling and punctuation. Ask your centre which.
  - Spelling is not marked in your reading answers. It is part of the accuracy marks in the two writing tasks.
sources:
  - { title: 'English language: GCSE subject content and assessment objectives', publisher: Department for Education }
  - { title: GCSE English Language (8700) specification, publisher: AQA }
  - { title: Access Arrangements and Reasonable Adjustments, publisher: Joint Council for Qualifications }
checkedOn: 2027-01-09

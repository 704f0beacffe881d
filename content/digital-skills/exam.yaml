title: Essential Digital Skills, Level 1
varies: Each awarding body sets its own times, marks and pass mark, so these are our estimate. The mock covers only the questions. Most of the real marks come from the practical tasks.
parts:
  - { id: questions, title: Knowledge questions, minutes: 25, marks: 15, types: [chooseOne] }
  - id: tasks
    title: Practical tasks
    minutes: 90
    note: You work on a computer. You may search, organise files, edit a document and a picture, use a spreadsheet, send an email and fill in a form.
typical: { marks: 1, luck: 0.25, difficulty: 1.98 }
passMark: 66
topics:
  - { id: information, title: Devices and information, weight: 27, concepts: [devices, searching, files] }
  - { id: creating, title: Creating and editing, weight: 20, concepts: [documents, images, spreadsheets] }
  - { id: communicating, title: Communicating, weight: 13, concepts: [communicating] }
  - { id: transacting, title: Services and shopping, weight: 13, concepts: [online-services, buying] }
  - { id: safety, title: Being safe and responsible, weight: 27, concepts: [privacy, data-protection/passwords, data-protection/phishing, wellbeing] }
booking:
  - Ask a college or your council's adult learning service. Some offer Digital Functional Skills, which covers the same areas.
  - In England it is usually free for adults who are assessed as below level 1.
  - Ask which apps you will use, and practise with those.
onTheDay:
  - Bring photo ID, and arrive early.
  - You work on a computer while an invigilator watches.
  - Save your work often, with the exact file names that you are given.
  - Try every part. You can earn marks for a task that you do not finish.
access:
  - Tell your centre what you need before you book.
  - You can ask for extra time, rest breaks, a reader or a quiet room.
  - Ask to use your usual tools, such as a screen reader, larger text or a different mouse.
sources:
  - { title: Essential Digital Skills FAQs, publisher: Open Awards }
  - { title: 'Regulating Digital Functional Skills qualifications: consultation decisions', publisher: Ofqual }
checkedOn: 2027-01-09

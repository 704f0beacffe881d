title: Interpreter
names: [Translator, Language interpreter, Court interpreter, Community interpreter, Sign language interpreter, BSL interpreter, Linguist]
field: creative
icon: language
soc: 3412
pay: { group: 39459 }
payNote: This is for writers and translators with a full-time salary. Most interpreters are freelance, and many earn less.
inDemand: true
checked: 2027-01
about: You put one language into another, so that people can understand each other.
day:
  - Learn the medical or legal words for today’s booking.
  - Say exactly what a doctor and a patient tell each other.
  - Interpret a police interview or a video call without taking sides.
  - Translate a document and send your invoices.
hours: 20 to 40
conditions: [varied, alone, public, emotional, travel, home, partTime, selfEmployed]
interests: { making: 1, solving: 4, creating: 5, helping: 5, leading: 2, sorting: 4 }
skills: [translate, second-language, listen, adapt-communication, write-clearly, read-complex, research, confidentiality, professional-ethics, stay-alert, check-details, run-business]
leadsTo: [english-language-teacher, secondary-school-teacher, editor, advice-worker]
prepare: [safeguarding, equality, data-protection]
usual: [dbs-enhanced]
ways:
  - kind: university
    note: Most work is freelance. Computer translation has reduced the amount of written work.
    steps:
      - { degree: 'Degree in languages, with a year abroad', months: 48 }
      - { postgraduate: Master’s degree in interpreting or translation }
      - dbs-enhanced
      - self-employment
  - kind: college
    name: Interpreting courses, with no degree
    note: You must be fluent in English and another language before the courses. Police work also needs vetting.
    entry: { english: 2, maths: 0 }
    steps:
      - { training: Become fluent in a second language, months: 60, detail: Tick this now if you already speak and write two languages very well. }
      - { course: Certificate in Community Interpreting, number: 610/3039/9, level: 3, months: 6, partTime: true }
      - { course: Diploma in Public Service Interpreting, number: 501/1250/8, level: 6, months: 10, partTime: true, cost: own, age: 19, detail: Courts and the police ask for this level. It lets you join the national register., link: https://www.ciol.org.uk }
      - dbs-enhanced
      - self-employment
  - kind: college
    name: British Sign Language
    id: sign-language
    note: It is quicker if you already sign fluently. The courses cost thousands of pounds in all.
    entry: { english: 2, maths: 0, level: 0 }
    steps:
      - { training: 'Learn British Sign Language, from level 1 to level 6', months: 60, detail: 'Part-time classes, and plenty of time with Deaf people.', link: https://www.signature.org.uk }
      - { course: Diploma in Sign Language Interpreting, number: 501/0076/2, level: 6, months: 18, partTime: true }
      - dbs-enhanced
      - { licence: Join the NRCPD register, detail: 'The law does not require it, but the NHS, the courts and most agencies ask for registration.', link: https://www.nrcpd.org.uk }
      - self-employment

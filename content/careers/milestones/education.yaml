# The rungs of the ladder. A `number` is one awarding body’s version: any other counts too.

english-1:
  title: English, level 1
  kind: qualification
  months: 4
  cost: basics
  alongside: true
  number: 603/4289/4
  taughtBy: [functional-english-1]
  detail: Everyday reading, writing and speaking. It is the same level as GCSE grades 1 to 3.
  action: Ask a college about a free English exam
  link: https://www.gov.uk/improve-english-maths-it-skills

english-2:
  title: English, level 2
  kind: qualification
  months: 6
  cost: basics
  alongside: true
  number: 603/4290/0
  taughtBy: [functional-english, gcse-english]
  detail: Functional Skills level 2 or GCSE grade 4. You can sit Functional Skills at any time of year.
  action: Ask a college about a free English exam
  link: https://www.gov.uk/improve-english-maths-it-skills

gcse-english:
  title: GCSE English Language
  kind: qualification
  months: 9
  cost: basics
  alongside: true
  number: 601/4292/3
  taughtBy: [gcse-english]
  detail: Grade 4 or above. Functional Skills is often not accepted for this way in, but some places accept their own test. Exams are in summer and November.
  action: Ask a college about a free English exam
  link: https://www.gov.uk/improve-english-maths-it-skills

maths-1:
  title: Maths, level 1
  kind: qualification
  months: 4
  cost: basics
  alongside: true
  number: 603/4267/5
  taughtBy: [functional-maths-1]
  detail: Everyday numbers, measures and charts. It is the same level as GCSE grades 1 to 3.
  action: Ask a college about a free maths exam
  link: https://www.gov.uk/improve-english-maths-it-skills

maths-2:
  title: Maths, level 2
  kind: qualification
  months: 6
  cost: basics
  alongside: true
  number: 603/4268/7
  taughtBy: [functional-maths, gcse-maths]
  detail: Functional Skills level 2 or GCSE grade 4. You can sit Functional Skills at any time of year.
  action: Ask a college about a free maths exam
  link: https://www.gov.uk/improve-english-maths-it-skills

gcse-maths:
  title: GCSE Maths
  kind: qualification
  months: 9
  cost: basics
  alongside: true
  number: 601/4608/4
  taughtBy: [gcse-maths]
  detail: Grade 4 or above. Functional Skills is often not accepted for this way in, but some places accept their own test. Exams are in summer and November.
  action: Ask a college about a free maths exam
  link: https://www.gov.uk/improve-english-maths-it-skills

gcse-science:
  title: GCSE Science
  kind: qualification
  months: 9
  cost: one-subject
  alongside: true
  number: 601/8758/X
  detail: Grade 4 or above in one science or in combined science. Some places accept their own test instead.
  action: Ask a college about GCSE science classes
  link: https://nationalcareers.service.gov.uk/find-a-course

level-2-course:
  title: A level 2 college course
  kind: qualification
  months: 10
  cost: college-2
  level: 2
  time: unpaid
  alongside: true
  detail: One year at college, beside English and maths. It leads to level 3.
  action: Ask a college which level 2 course suits your goal
  link: https://nationalcareers.service.gov.uk/find-a-course

a-levels:
  title: A levels, or another level 3
  kind: qualification
  months: 22
  cost: college-3
  level: 3
  time: unpaid
  detail: Two years of A levels, a T Level or a diploma. Check which subjects your next step asks for.
  action: Ask a college or sixth form about a place
  link: https://nationalcareers.service.gov.uk/find-a-course

access-course:
  title: Access to Higher Education Diploma
  kind: qualification
  months: 10
  cost: access
  level: 3
  time: unpaid
  detail: One year at level 3 for adults without A levels. Another level 3 course can do instead. Check that your next step accepts the one that you choose.
  action: Find an Access course near you
  link: https://www.accesstohe.ac.uk

any-degree:
  title: A degree
  kind: qualification
  months: 36
  cost: degree
  level: 6
  time: unpaid
  after: [ucas]
  detail: Three years at university. Check whether your next step asks for a subject or a grade.
  action: Compare courses and book an open day
  link: https://discoveruni.gov.uk

find-results:
  title: Check what grades you have
  kind: check
  months: 1
  cost: free
  alongside: true
  detail: Your route may be shorter than this. A college can also test your level for free.
  action: Ask your old school or the exam board for your results
  link: https://www.gov.uk/replacement-exam-certificate

compare-overseas:
  title: Get your qualifications compared
  kind: check
  months: 1
  cost: own
  fee: 70
  alongside: true
  detail: UK ENIC says which UK level your qualifications match. Your route may change when you know.
  action: Ask the college or employer whether they need a statement from UK ENIC
  link: https://www.enic.org.uk

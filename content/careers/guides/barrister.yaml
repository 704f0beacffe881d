title: Barrister
names: [Court lawyer, Trial lawyer, Criminal barrister, Defence barrister, King’s Counsel]
field: law
icon: scale
soc: 2411
pay: { group: 50915 }
payNote: This is for employed barristers and judges. Most barristers are self-employed, and their income varies very widely.
checked: 2027-01
about: You argue cases in court and give expert opinions on the law.
day:
  - Read a thick file for a hearing, often the night before.
  - Meet your client and explain their chances.
  - Question witnesses and put your case to a judge or jury.
  - Write advice for a solicitor.
hours: 40 to 60
conditions: [varied, desk, alone, public, fast, emotional, travel, selfEmployed]
interests: { making: 1, solving: 6, creating: 4, helping: 4, leading: 7, sorting: 4 }
skills: [present-case, court-procedure, legal-research, legal-advice, legal-documents, weigh-evidence, interview-people, persuade, negotiate, read-complex, write-clearly, professional-ethics, stay-calm]
leadsTo: [solicitor, university-lecturer, policy-adviser, compliance-officer]
prepare: [data-protection, equality]
law:
  - { licence: Be called to the Bar by an Inn of Court, id: call, detail: Join an Inn at least 12 weeks before the Bar course. You attend its sessions and pass a DBS check., link: https://www.barstandardsboard.org.uk }
  - { licence: Practising certificate from the Bar Standards Board, months: 0.5, detail: You get a full certificate when you finish pupillage. You renew it each year., link: https://www.barstandardsboard.org.uk }
ways:
  - kind: university
    note: Many people pass the Bar course and never get a pupillage. Most who do have a 2:1 or a first. Ask the Inns about scholarships before you pay.
    steps:
      - { degree: Law degree, detail: It must cover the seven foundation subjects of law. You need at least a 2:2. }
      - &bar { postgraduate: Bar training course, months: 12, fee: 16000, detail: You learn to argue in court and pass national exams. A loan is available only if it is part of a master’s degree., link: https://www.barstandardsboard.org.uk }
      - call
      - &apply { application: Apply for pupillage, months: 12, detail: Most places are advertised in January and start a year or more later. Many people apply for several years., link: https://www.pupillagegateway.com }
      - &pupil { paidTraining: Pupillage, months: 12, detail: 'You follow a barrister for six months, then take your own cases under supervision.' }
  - kind: graduate
    note: Your degree can be in any subject, at 2:2 or above. Many people pass the Bar course and never get a pupillage.
    steps:
      - { postgraduate: Law conversion course, months: 9 }
      - *bar
      - call
      - *apply
      - *pupil

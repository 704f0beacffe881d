title: Religious leader
names: [Faith leader, Vicar, Priest, Minister of religion, Pastor, Imam, Rabbi, Chaplain, Clergy, Granthi, Pandit]
field: care
icon: book
soc: 2463
pay: 31183
inDemand: true
checked: 2027-01
about: You lead worship and care for the people of a faith community.
day:
  - Lead prayers or a service.
  - Study holy texts and prepare a talk.
  - Visit someone who is ill, or plan a funeral with a family.
  - Meet volunteers about the building, money or a food bank.
hours: 37 to 50
conditions: [varied, public, emotional, shifts, travel]
interests: { making: 1, solving: 3, creating: 4, helping: 7, leading: 6, sorting: 3 }
skills: [lead-worship, support-bereaved, community-work, counsel, teach-groups, safeguarding, present, listen, read-complex, lead-team, organise-events, confidentiality]
leadsTo: [counsellor, youth-worker, secondary-school-teacher, university-lecturer]
prepare: [safeguarding, equality]
usual: [dbs-enhanced]
ways:
  - kind: workingUp
    name: Be chosen and trained by your faith
    note: Each faith has its own rules on who can lead. The Church of England, for example, ordains people from 23. Ask your own leader first.
    entry: { english: 2 }
    steps:
      - { volunteering: Serve in your faith community, months: 24 }
      - &selection { application: Go through your faith’s selection, months: 12, detail: Leaders talk with you over many months about whether the life is right for you., action: Ask your own faith leader how people are chosen, link: https://nationalcareers.service.gov.uk/explore-careers }
      - { course: Study at a seminary or religious college, level: 5, months: 36, detail: 'It takes from two to seven years, depending on the faith. Some faiths pay your fees.', action: Ask which colleges your faith accepts }
      - &assistant { work: Serve as a curate or assistant leader, months: 36 }
  - kind: university
    note: A theology degree alone does not make you a leader. Your faith must also choose and train you.
    steps:
      - { degree: Degree in theology or the study of your faith }
      - *selection
      - dbs-enhanced
      - { course: Further training at a religious college, level: 6, months: 24, detail: Its length depends on the faith. Some faiths pay your fees., action: Ask which colleges your faith accepts }
      - *assistant

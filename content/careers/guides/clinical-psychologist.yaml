title: Clinical psychologist
names: [Psychologist, Practitioner psychologist, Child psychologist, NHS psychologist]
field: health
icon: chatbubbles
soc: 2225
pay: 58366
inDemand: true
checked: 2027-01
about: You use psychology to understand and treat serious distress and mental health problems.
day:
  - Use interviews and tests to understand someone’s difficulties.
  - Give therapy to one person, a family or a group.
  - Help a ward team to understand a patient’s behaviour.
  - Write a report, or study whether a treatment works.
hours: 37 to 40
conditions: [quiet, varied, desk, team, public, emotional, partTime]
interests: { making: 1, solving: 7, creating: 3, helping: 7, leading: 3, sorting: 3 }
skills: [psychological-assessment, talking-therapy, plan-treatment, mental-health-support, crisis-support, assess-risk, research, statistics, safeguarding, listen, build-trust, write-reports, professional-ethics]
leadsTo: [psychotherapist, university-lecturer, health-service-manager, research-scientist]
prepare: [safeguarding, equality]
law: [hcpc, dbs-enhanced]
usual: [medical]
ways:
  - kind: university
    note: You usually need a 2:1 or a first. Most people who apply for the doctorate do not get a place that year, so many try again.
    entry: { maths: gcse }
    steps:
      - { degree: Psychology degree, detail: Choose one that the British Psychological Society accredits. The degree alone does not make you a psychologist. }
      - dbs-enhanced
      - medical
      - &assist { work: Work as an assistant psychologist or in mental health, months: 24 }
      - &apply { application: Apply for a clinical psychology training place, months: 9, detail: 'You apply in autumn, to start the next September.', link: https://www.clearing-house.org.uk }
      - &doctorate { paidTraining: Doctorate in clinical psychology, level: 8, months: 36, detail: 'The NHS pays your fees and a salary. You do placements, classes and research.', link: https://www.clearing-house.org.uk }
  - kind: graduate
    note: You do not need the conversion course if you already have an accredited psychology degree.
    steps:
      - { postgraduate: Psychology conversion course, detail: Choose one that the British Psychological Society accredits. }
      - dbs-enhanced
      - medical
      - *assist
      - *apply
      - *doctorate

title: Counsellor
names: [Therapist, Counselor, Talking therapist, Mental health counsellor, School counsellor, Bereavement counsellor, Counselling]
field: care
icon: chatbubbles
soc: 3224
pay: 31124
inDemand: true
checked: 2027-01
about: You listen to people in private and help them to work through their problems.
day:
  - Agree with a new client what they want from counselling.
  - Listen for 50 minutes without judging or giving orders.
  - Help someone to put grief or worry into words.
  - Write short notes and talk over your work with a supervisor.
hours: 35 to 40
conditions: [quiet, routine, alone, desk, public, emotional, home, partTime, selfEmployed]
interests: { making: 1, solving: 4, creating: 4, helping: 7, leading: 2, sorting: 2 }
skills: [counsel, talking-therapy, mental-health-support, assess-needs, support-bereaved, crisis-support, safeguarding, listen, build-trust, treat-fairly, confidentiality, professional-ethics, keep-records]
leadsTo: [psychotherapist, social-worker, further-education-teacher, careers-adviser]
prepare: [safeguarding, equality]
usual:
  - dbs-enhanced
  - { licence: 'Join an accredited register, such as BACP or NCPS', detail: 'The law does not protect the title, but most employers ask for this. A short or online-only course is not enough to join.', link: https://www.professionalstandards.org.uk }
ways:
  - kind: college
    name: Part-time college courses
    note: You often pay for your own therapy and supervision too. Many first jobs are part time or unpaid.
    entry: { english: 2, maths: 0 }
    steps:
      - { course: Certificate in Counselling Skills, number: 600/0728/X, level: 2, months: 6, partTime: true }
      - { course: Diploma in Counselling Skills, number: 600/0727/8, level: 3, months: 10, partTime: true, age: 19 }
      - dbs-enhanced
      - { course: Diploma in Therapeutic Counselling, number: 603/5029/5, level: 4, months: 24, partTime: true, age: 19, detail: This is the course that qualifies you. It includes at least 100 supervised hours with clients. }
  - kind: university
    note: Some courses take only people aged 21 or over. A psychology degree does not qualify you.
    steps:
      - { degree: Counselling degree with a supervised placement, detail: Check that it includes at least 100 hours with clients. }

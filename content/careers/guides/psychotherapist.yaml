title: Psychotherapist
names: [CBT therapist, Cognitive behavioural therapist, Psychological therapist, High intensity therapist, Psychodynamic therapist]
field: health
icon: chatbubbles
soc: 2224
pay: 47971
inDemand: true
checked: 2027-01
about: You treat lasting emotional problems through regular talking sessions.
day:
  - Meet each client for 50 minutes, at the same time every week.
  - Help someone to see patterns in their feelings and relationships.
  - Check whether a client is at risk, and write private notes.
  - Discuss your cases with your supervisor.
hours: 35 to 40
conditions: [quiet, routine, alone, desk, public, emotional, home, partTime, selfEmployed]
interests: { making: 1, solving: 5, creating: 4, helping: 7, leading: 2, sorting: 2 }
skills: [talking-therapy, counsel, psychological-assessment, plan-treatment, mental-health-support, crisis-support, change-behaviour, safeguarding, listen, build-trust, confidentiality, professional-ethics, keep-records]
leadsTo: [counsellor, clinical-psychologist, university-lecturer, health-service-manager]
prepare: [safeguarding, equality]
usual:
  - dbs-enhanced
  - { licence: 'Join an accredited register, such as UKCP, BPC or BABCP', detail: 'The law does not protect the title, but the NHS and most other employers ask for this.', link: https://www.professionalstandards.org.uk }
ways:
  - kind: university
    note: Most people train later in life. You pay for your own therapy and supervision as well as the fees.
    steps:
      - { degree: 'Degree in psychology, social work or a related subject' }
      - dbs-enhanced
      - &support { work: Work with people in mental health or care, months: 24 }
      - &train { postgraduate: Accredited psychotherapy training, months: 48, partTime: true, detail: 'Part-time study at master’s level, with about 450 hours of supervised work with clients.', link: https://www.psychotherapy.org.uk }
  - kind: graduate
    note: You pay for your own therapy and supervision as well as the fees.
    steps:
      - *support
      - *train
  - kind: workingUp
    name: NHS training in CBT
    note: Social workers, occupational therapists and some counsellors can also apply. There is strong competition.
    from: { job: mental-health-nurse, months: 24 }
    steps:
      - { application: Apply for a trainee high intensity therapist post, link: https://www.jobs.nhs.uk }
      - { paidTraining: Postgraduate diploma in cognitive behavioural therapy (CBT), level: 7, months: 12, link: https://babcp.com }

title: Speech and language therapist
names: [Speech therapist, Language therapist, SLT, SALT, Speech pathologist]
field: health
icon: chatbubbles
soc: 2223
pay: 45511
inDemand: true
checked: 2027-01
about: You help children and adults who find it hard to talk, understand or swallow.
day:
  - Play word games with a child to hear which sounds are missing.
  - Help someone to find words again after a stroke.
  - Check whether a patient can swallow food safely.
  - Show a family or teacher how to use a communication aid.
hours: 37 to 40
conditions: [quiet, varied, team, public, travel, partTime]
interests: { making: 2, solving: 5, creating: 4, helping: 7, leading: 2, sorting: 3 }
skills: [speech-therapy, assess-patients, plan-treatment, adapt-communication, rehabilitation, child-development, support-eating, anatomy, work-with-families, safeguarding, listen, patience, write-reports]
leadsTo: [health-service-manager, university-lecturer, special-needs-teacher, audiologist]
prepare: [working-with-children, safeguarding]
law: [hcpc]
usual: [dbs-enhanced, medical]
ways:
  - kind: university
    entry: { science: true }
    steps:
      - { degree: Speech and language therapy degree, cost: health-degree, detail: 'A degree approved by the HCPC, with placements. Some courses take four years.' }
  - kind: graduate
    note: Most courses prefer a related degree, such as psychology, linguistics or biology.
    steps:
      - { postgraduate: Pre-registration master’s degree in speech and language therapy, months: 24, cost: health-degree }
  - kind: apprenticeship
    note: There are few places. Most go to people who already work for the employer.
    uncommon: true
    steps:
      - { work: Work as a speech and language therapy assistant, months: 12 }
      - { apprenticeship: Speech and language therapist degree, standard: ST0618, level: 6, months: 48, age: 18 }

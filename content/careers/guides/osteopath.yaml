title: Osteopath
names: [Registered osteopath, Osteopathic practitioner, Osteo]
field: health
icon: body
soc: 2229
pay: { group: 37599 }
checked: 2027-01
about: You use your hands to treat pain in muscles and joints, usually in a private clinic.
day:
  - Ask about a patient’s pain, work and past health.
  - Watch how they bend, and feel for stiff joints.
  - Treat them with stretching, massage and joint movements.
  - Suggest exercises, or send them to a GP if something seems serious.
hours: 35 to 40
conditions: [quiet, active, alone, public, partTime, selfEmployed]
interests: { making: 5, solving: 5, creating: 2, helping: 6, leading: 3, sorting: 3 }
skills: [hands-on-therapy, anatomy, assess-patients, diagnose, plan-treatment, rehabilitation, teach-exercise, consent, listen, explain-clearly, run-business, keep-records]
leadsTo: [physiotherapist, university-lecturer, massage-therapist]
prepare: [first-aid, safeguarding]
law:
  - { licence: Register with the General Osteopathic Council, detail: You must be registered and insured to call yourself an osteopath. The council asks for health and character references., link: https://www.osteopathy.org.uk }
usual: [dbs-enhanced]
ways:
  - kind: university
    note: Only a few places teach it. Most ask for biology or another science at level 3.
    entry: { science: true }
    steps:
      - { degree: Osteopathy degree, months: 48, detail: 'A degree that the General Osteopathic Council recognises, with about 1,000 hours in a clinic.' }

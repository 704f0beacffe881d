title: Our own outcomes, based on the usual topics of Level 1 fire safety awareness
statements:
  - number: '1a'
    says: Say what a fire needs, and how it spreads.
    taughtIn: [how-fire-works]
    assessedBy: [how-fire-works.q1, how-fire-works.q6, how-fire-works.s1]
  - number: '1b'
    says: Name the common causes of fire at work.
    taughtIn: [prevention]
    assessedBy: [prevention.q1, prevention.s1, closing-time]
  - number: '1c'
    says: Know the dangers during and after a fire.
    taughtIn: [how-fire-works]
    assessedBy: [how-fire-works.q5, how-fire-works.q8, how-fire-works.s6]
  - number: '1d'
    says: Know what to do on finding a fire or hearing the alarm.
    taughtIn: [evacuation]
    assessedBy: [evacuation.q2, evacuation.s1, evacuation.s5, smoke-upstairs]
  - number: '2a'
    says: Say how fire hazards are found and controlled.
    taughtIn: [prevention, fire-duties]
    assessedBy: [prevention.q2, prevention.s3, fire-duties.q3, fire-duties.s3]
  - number: '2b'
    says: Know how alarms, escape routes and fire doors protect people.
    taughtIn: [prevention]
    assessedBy: [prevention.q6, prevention.s5, escape-walk]
  - number: '3a'
    says: Recognise firefighting equipment, and know when it is safe to use.
    taughtIn: [extinguishers]
    assessedBy: [extinguishers.q1, extinguishers.q8, extinguishers.s1, extinguishers.s5]
  - number: '3b'
    says: Give the fire safety duties of employers and workers.
    taughtIn: [fire-duties]
    assessedBy: [fire-duties.q2, fire-duties.s2]
  - number: '3c'
    says: Say what a fire warden does.
    taughtIn: [fire-duties]
    assessedBy: [fire-duties.q7, fire-duties.s5]

title: The 16 Care Certificate standards (2025). This course teaches the knowledge, and your employer assesses your practice.
statements:
  - number: '1'
    says: Understand your role, its limits and how to work with others.
    taughtIn: [role, growing]
    assessedBy: [role.s5, role.s6, growing.s5, morning-visit]
  - number: '2'
    says: Plan your personal development.
    taughtIn: [growing]
    assessedBy: [growing.s1, growing.s2, growing.s3]
  - number: '3'
    says: Meet your duty of care, and deal with complaints and mistakes.
    taughtIn: [duty-of-care]
    assessedBy: [duty-of-care.s5, duty-of-care.s6, duty-of-care.s7]
  - number: '4'
    says: Uphold equality, diversity, inclusion and human rights.
    taughtIn: [dignity]
    assessedBy: [dignity.s5, dignity.s8]
  - number: '5'
    says: Work in a person-centred way, with consent.
    taughtIn: [person-centred, consent]
    assessedBy: [person-centred.s5, consent.s5, one-page-profile]
  - number: '6'
    says: Communicate in the way that each person needs.
    taughtIn: [communication]
    assessedBy: [communication.s5, communication.s6]
  - number: '7'
    says: Protect privacy and dignity.
    taughtIn: [dignity]
    assessedBy: [dignity.s6, dignity.s7]
  - number: '8'
    says: Support people with fluids and nutrition.
    taughtIn: [food-fluids]
    assessedBy: [food-fluids.s5, food-fluids.s6, food-fluids.s7]
  - number: '9'
    says: Be aware of mental health and dementia.
    taughtIn: [mental-health, dementia]
    assessedBy: [mental-health.s5, dementia.s5, dementia.s7]
  - number: '10'
    says: Safeguard adults.
    taughtIn: [safeguarding, speaking-up, safeguarding/duty]
    assessedBy: [safeguarding.s5, speaking-up.s6, quiet-word]
  - number: '11'
    says: Safeguard children.
    taughtIn:
      - safeguarding/child-abuse
      - safeguarding/exploitation
      - safeguarding/disclosure
      - safeguarding/reporting
    assessedBy: [safeguarding/child-abuse.s1, safeguarding/reporting.s2, child-in-the-house]
  - number: '12'
    says: Know how to give basic life support.
    taughtIn:
      - first-aid/primary-survey
      - first-aid/recovery-position
      - first-aid/cpr
      - first-aid/choking
    assessedBy: [first-aid/cpr.s1, first-aid/choking.s2, dining-room]
  - number: '13'
    says: Work safely, including moving people, medicines, sudden illness, fire and stress.
    taughtIn:
      - moving-safely
      - medicines
      - emergencies
      - mental-health
      - first-aid/seizures
      - first-aid/sudden-illness
      - first-aid/anaphylaxis
    assessedBy: [moving-safely.s5, medicines.s2, emergencies.s5, mental-health.s7, tea-time-visit]
  - number: '14'
    says: Handle information safely.
    taughtIn: [records]
    assessedBy: [records.s5, records.s7]
  - number: '15'
    says: Prevent and control infection.
    taughtIn: [infection]
    assessedBy: [infection.s5, infection.s6, wash-your-hands]
  - number: '16'
    says: Be aware of learning disability and autism.
    taughtIn: [learning-disability-autism]
    assessedBy: [learning-disability-autism.s5, learning-disability-autism.s6]

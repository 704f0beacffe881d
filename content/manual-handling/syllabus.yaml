title: Our own statements, within the three knowledge outcomes of Level 2 manual handling safety at work
statements:
  - number: '1.1'
    says: Describe the injuries and ill health that poor handling can cause.
    taughtIn: [injuries]
    assessedBy: [injuries.q6, injuries.s4, injuries.s6]
  - number: '1.2'
    says: Give the handling duties of employers and workers.
    taughtIn: [handling-law]
    assessedBy: [handling-law.q1, handling-law.q5, handling-law.s2, monday-delivery]
  - number: '1.3'
    says: Say what can follow when the rules are broken.
    taughtIn: [handling-law]
    assessedBy: [handling-law.z5, handling-law.s5]
  - number: '2.1'
    says: Explain hazard and risk in manual handling.
    taughtIn: [assess-a-lift]
    assessedBy: [assess-a-lift.z1, assess-a-lift.s2]
  - number: '2.2'
    says: Describe how a handling task is assessed.
    taughtIn: [assess-a-lift]
    assessedBy: [assess-a-lift.q2, assess-a-lift.s1, assess-a-lift.s5, tile-check]
  - number: '2.3'
    says: Put handling controls in order, best first.
    taughtIn: [handling-law]
    assessedBy: [handling-law.q3, handling-law.z3]
  - number: '3.1'
    says: Describe safe movement, alone and in a team.
    taughtIn: [lifting]
    assessedBy: [lifting.q1, lifting.s3, lifting.s6, office-move]
  - number: '3.2'
    says: Know the kinds of handling aid and how to use them.
    taughtIn: [aids]
    assessedBy: [aids.q1, aids.s1, aids.s4]
  - number: '3.3'
    says: Know how handling equipment is checked and examined.
    taughtIn: [aids]
    assessedBy: [aids.q3, aids.z3, aids.s2]

title: Level 2 health and safety in the workplace, assessment criteria
statements:
  - number: '1.1'
    says: Give the duties of employers and workers.
    taughtIn: [duties]
    assessedBy: [duties.q2, duties.s1, first-week]
  - number: '1.2'
    says: Say what can follow when safety law is broken.
    taughtIn: [duties]
    assessedBy: [duties.q8, duties.s5, duties.s6]
  - number: '1.3'
    says: Say what training and competence are needed.
    taughtIn: [duties]
    assessedBy: [duties.q6, duties.q7, duties.z5]
  - number: '1.4'
    says: Know how safety information is passed on.
    taughtIn: [duties, ppe]
    assessedBy: [duties.s4, ppe.q5, ppe.s4, sign-hunt]
  - number: '2.1'
    says: Tell a hazard from a risk.
    taughtIn: [risk-assessment]
    assessedBy: [risk-assessment.q1, risk-assessment.s1]
  - number: '2.2'
    says: Give the steps of a risk assessment.
    taughtIn: [risk-assessment]
    assessedBy: [risk-assessment.q2, risk-assessment.s2, one-room]
  - number: '2.3'
    says: Explain how assessing risk cuts accidents and ill health.
    taughtIn: [risk-assessment]
    assessedBy: [risk-assessment.z3, risk-assessment.s3]
  - number: '3.1'
    says: Describe the hazards in different workplaces.
    taughtIn: [slips-and-falls, equipment, substances, health, noise-vibration, fire-safety/prevention, manual-handling/injuries]
    assessedBy: [slips-and-falls.s1, equipment.s1, substances.s5, health.s4, noise-vibration.q9, fire-safety/prevention.s1, manual-handling/injuries.s1]
  - number: '3.2'
    says: Describe the harm that hazards do to people, work and the environment.
    taughtIn: [substances, equipment, health, noise-vibration, manual-handling/injuries]
    assessedBy: [substances.q2, substances.s2, equipment.q7, health.z2, noise-vibration.s1, noise-vibration.s2, manual-handling/injuries.s4]
  - number: '3.3'
    says: Explain the hierarchy of control.
    taughtIn: [risk-assessment]
    assessedBy: [risk-assessment.q6, risk-assessment.s6]
  - number: '3.4'
    says: Give controls for common hazards.
    taughtIn: [slips-and-falls, equipment, substances, health, noise-vibration, ppe, manual-handling/lifting, fire-safety/prevention]
    assessedBy: [slips-and-falls.s2, equipment.s6, substances.s4, health.s2, noise-vibration.s4, noise-vibration.s5, noise-vibration.s6, ppe.s1, manual-handling/lifting.s3, fire-safety/prevention.q2, hotel-morning, leisure-centre]
  - number: '4.1'
    says: Give the common causes of accidents and ill health.
    taughtIn: [reporting, slips-and-falls, health]
    assessedBy: [reporting.q4, slips-and-falls.q2, health.s5]
  - number: '4.2'
    says: Know what to do after an incident.
    taughtIn: [reporting, first-aid/primary-survey]
    assessedBy: [reporting.q2, reporting.s3, first-aid/primary-survey.s1, stockroom-fall]
  - number: '4.3'
    says: Know what must be in place for emergencies and first aid.
    taughtIn: [reporting, fire-safety/evacuation]
    assessedBy: [reporting.q3, fire-safety/evacuation.s1]
  - number: '4.4'
    says: Explain why incidents and ill health are recorded.
    taughtIn: [reporting]
    assessedBy: [reporting.s2, reporting.s5, near-miss-report]

title: Our own statements, within the five outcomes of Level 1 health and safety in a construction environment
statements:
  - number: '1.1'
    says: Say what risk assessments and method statements are for.
    taughtIn: [method-statements]
    assessedBy: [method-statements.q5, method-statements.s4, simple-method]
  - number: '1.2'
    says: Say what the law requires of them.
    taughtIn: [method-statements, workplace-safety/risk-assessment, workplace-safety/duties]
    assessedBy: [method-statements.s6, workplace-safety/risk-assessment.z2, workplace-safety/duties.s1]
  - number: '1.3'
    says: Give the common causes of deaths and injuries at work.
    taughtIn: [site-hazards]
    assessedBy: [site-hazards.q1, site-hazards.s1]
  - number: '1.4'
    says: Say what follows when accidents and ill health are not prevented.
    taughtIn: [site-hazards, workplace-safety/duties]
    assessedBy: [site-hazards.s2, workplace-safety/duties.s6]
  - number: '1.5'
    says: Explain accident, near miss, hazard, risk and competence.
    taughtIn: [workplace-safety/reporting, workplace-safety/risk-assessment, workplace-safety/duties]
    assessedBy: [workplace-safety/reporting.s1, workplace-safety/risk-assessment.s1, workplace-safety/duties.z5]
  - number: '1.6'
    says: List the typical hazards of a site.
    taughtIn: [site-hazards, services]
    assessedBy: [site-hazards.q6, site-hazards.s5, services.s5, first-morning]
  - number: '1.7'
    says: Say why accidents and near misses must be reported.
    taughtIn: [workplace-safety/reporting]
    assessedBy: [workplace-safety/reporting.s2]
  - number: '1.8'
    says: Say how an accident is reported.
    taughtIn: [workplace-safety/reporting]
    assessedBy: [workplace-safety/reporting.s4]
  - number: '1.9'
    says: Say who makes accident reports.
    taughtIn: [workplace-safety/reporting]
    assessedBy: [workplace-safety/reporting.q7, workplace-safety/reporting.z5]
  - number: '2.1'
    says: Say why loads must be handled safely.
    taughtIn: [manual-handling/injuries]
    assessedBy: [manual-handling/injuries.q3, manual-handling/injuries.s6]
  - number: '2.2'
    says: Name the injuries that poor handling causes.
    taughtIn: [manual-handling/injuries]
    assessedBy: [manual-handling/injuries.s4]
  - number: '2.3'
    says: Give a worker's duties when moving, storing and lifting materials.
    taughtIn: [manual-handling/handling-law]
    assessedBy: [manual-handling/handling-law.q8, manual-handling/handling-law.s4]
  - number: '2.4'
    says: Describe a safe lift.
    taughtIn: [manual-handling/lifting, manual-handling/assess-a-lift]
    assessedBy: [manual-handling/lifting.q1, manual-handling/lifting.s3, manual-handling/assess-a-lift.s1, lift-rehearsal]
  - number: '2.5'
    says: Say why safety equipment matters when handling materials.
    taughtIn: [manual-handling/lifting]
    assessedBy: [manual-handling/lifting.q5, manual-handling/lifting.z5]
  - number: '2.6'
    says: List handling aids.
    taughtIn: [manual-handling/aids]
    assessedBy: [manual-handling/aids.q1, manual-handling/aids.s1]
  - number: '2.7'
    says: Follow safe handling methods, and report problems.
    taughtIn: [manual-handling/handling-law, manual-handling/aids]
    assessedBy: [manual-handling/handling-law.s6, manual-handling/aids.s2, plasterboard]
  - number: '3.1'
    says: Say what work at height means.
    taughtIn: [height]
    assessedBy: [height.q1, height.s3]
  - number: '3.2'
    says: Give a worker's duties at height.
    taughtIn: [height]
    assessedBy: [height.s2]
  - number: '3.3'
    says: List the hazards of work at height.
    taughtIn: [height, ladders-and-scaffolds]
    assessedBy: [height.s6, ladders-and-scaffolds.s2, ladders-and-scaffolds.s5]
  - number: '3.4'
    says: Say how those hazards are controlled.
    taughtIn: [height, ladders-and-scaffolds]
    assessedBy: [height.q5, height.s1, ladders-and-scaffolds.s4, after-the-storm]
  - number: '3.5'
    says: Name the regulations for work at height.
    taughtIn: [height]
    assessedBy: [height.q3]
  - number: '4.1'
    says: List the main groups of hazardous substances.
    taughtIn: [workplace-safety/substances]
    assessedBy: [workplace-safety/substances.q3, workplace-safety/substances.s2]
  - number: '4.2'
    says: List the common risks to health on a site.
    taughtIn: [dust, site-health]
    assessedBy: [dust.q5, dust.s1, site-health.q1, site-health.s1]
  - number: '4.3'
    says: Give the dangers of drugs and alcohol.
    taughtIn: [site-health]
    assessedBy: [site-health.z4, site-health.s5]
  - number: '4.4'
    says: Say why fuels and chemicals must be stored correctly.
    taughtIn: [storage]
    assessedBy: [storage.s1, storage.s3, label-check]
  - number: '4.5'
    says: Say why personal hygiene matters.
    taughtIn: [dust]
    assessedBy: [dust.q7, dust.s4]
  - number: '4.6'
    says: Give the health risks of asbestos.
    taughtIn: [asbestos]
    assessedBy: [asbestos.z1, asbestos.s3, old-house]
  - number: '4.7'
    says: Name the kinds of asbestos waste.
    taughtIn: [asbestos]
    assessedBy: [asbestos.q6, asbestos.s5]
  - number: '4.8'
    says: Name the PPE for hazardous materials.
    taughtIn: [asbestos, dust, workplace-safety/ppe]
    assessedBy: [asbestos.q7, dust.q3, workplace-safety/ppe.q1]
  - number: '5.1'
    says: Say how moving machinery injures people.
    taughtIn: [plant, workplace-safety/equipment]
    assessedBy: [plant.s5, workplace-safety/equipment.q7]
  - number: '5.2'
    says: List the hazards of plant and equipment.
    taughtIn: [plant, services]
    assessedBy: [plant.z5, services.q3, services.s2]
  - number: '5.3'
    says: Say why guards and barriers matter.
    taughtIn: [plant, workplace-safety/equipment]
    assessedBy: [plant.s6, workplace-safety/equipment.q8]
  - number: '5.4'
    says: Keep clear of plant until its operator has seen you.
    taughtIn: [plant]
    assessedBy: [plant.q2, plant.s2, groundworks]
  - number: '5.5'
    says: Say how method statements protect people near plant.
    taughtIn: [plant, method-statements]
    assessedBy: [plant.m8, method-statements.z5]
  - number: '5.6'
    says: Say how the risks from plant and equipment are controlled.
    taughtIn: [plant, workplace-safety/equipment]
    assessedBy: [plant.s1, workplace-safety/equipment.s6]
  - number: '5.7'
    says: Recognise safety signs and symbols.
    taughtIn: [workplace-safety/ppe]
    assessedBy: [workplace-safety/ppe.q7, workplace-safety/ppe.s4]
beyond: [fire-safety/how-fire-works, fire-safety/evacuation, fire-safety/extinguishers, labourer-card]

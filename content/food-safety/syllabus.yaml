title: Food safety in catering (Level 2), learning outcomes
statements:
  - number: '1.1'
    says: Know why procedures, risk assessment and safe handling matter.
    taughtIn: [haccp, bacteria]
    assessedBy: [haccp.s5, haccp.s8, bacteria.s5]
  - number: '1.2'
    says: Know how to report a food safety hazard.
    taughtIn: [hazards, law]
    assessedBy: [hazards.z5, law.s7]
  - number: '1.3'
    says: Know the legal duties of food handlers and businesses.
    taughtIn: [law]
    assessedBy: [law.z1, law.s5, law.s7]
  - number: '2.1'
    says: Explain how personal hygiene prevents contamination.
    taughtIn: [hygiene]
    assessedBy: [hygiene.s5, opening-up]
  - number: '2.2'
    says: Know the rules for clothing, hand washing, illness and cuts.
    taughtIn: [hygiene]
    assessedBy: [hygiene.s6, hygiene.s7, hygiene.s8]
  - number: '3.1'
    says: Clean and disinfect, keep chemicals safely and dispose of waste.
    taughtIn: [cleaning, hazards, pests]
    assessedBy: [cleaning.s5, hazards.s8, pests.s8]
  - number: '3.2'
    says: Know how work flow, surfaces and equipment reduce risk.
    taughtIn: [cross-contamination]
    assessedBy: [cross-contamination.s7, cross-contamination.s8]
  - number: '3.3'
    says: Know why and how pests are controlled.
    taughtIn: [pests]
    assessedBy: [pests.s6, pests.s7]
  - number: '4.1'
    says: Know the sources and risks of the four types of hazard.
    taughtIn: [hazards, bacteria, cross-contamination, allergens, allergy-orders]
    assessedBy: [hazards.s5, bacteria.s8, cross-contamination.s6, allergens.s5, allergy-orders.s5]
  - number: '4.2'
    says: Recognise, report and dispose of spoiled food.
    taughtIn: [storage]
    assessedBy: [storage.s5, storage.s7]
  - number: '4.3'
    says: Handle food safely, from storage to service and transport.
    taughtIn: [cooking, cooling, storage]
    assessedBy: [cooking.s5, cooling.s5, storage.s7, chicken-day]
  - number: '4.4'
    says: Explain why temperature is controlled at each step.
    taughtIn: [temperature, cooking, cooling]
    assessedBy: [temperature.s5, temperature.s6, cooking.s7, chicken-day]
  - number: '4.5'
    says: Control stock through deliveries, dates and rotation.
    taughtIn: [storage]
    assessedBy: [storage.s5, storage.s8]

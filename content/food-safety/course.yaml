title: Food Safety in Catering
description: Learn to prepare, cook and serve food safely in a UK kitchen. Practise real decisions about hygiene, temperature, allergens and the law.
level: 2
sector: 7
names: [food hygiene, food safety]
serves:
  - qualifications:
      - (Principles of )?Food (Safety|Hygiene)( (and|&) (Hygiene|Safety))?( (in|for) Catering.*)?
    kinds: [Award]
    covers: all
  - qualifications:
      - (Principles of )?Food (Safety|Hygiene)( (and|&) (Hygiene|Safety))?( (in|for) Catering.*)?
    covers: part
    lacks: It follows the short Level 2 Award. This qualification may have more topics.
sources:
  - { title: 'Safer food, better business for caterers', publisher: Food Standards Agency }
  - { title: Allergen guidance for food businesses, publisher: Food Standards Agency }
  - { title: 'Food handlers: fitness to work', publisher: Food Standards Agency }
  - { title: E. coli cross-contamination guidance, publisher: Food Standards Agency }
  - { title: The Food Safety and Hygiene (England) Regulations 2013, publisher: legislation.gov.uk }
  - { title: 'MSN 1846 (M) Annex 1: learning outcomes for food safety in catering', publisher: Maritime and Coastguard Agency }
checkedOn: 2027-01-09
modules:
  - id: foundations
    title: Hazards and the law
    requires: []
    concepts: [hazards, bacteria, law]
    assessments: [sandwich-shop, hazard-survey]
  - id: clean-kitchen
    title: Hygiene and cleaning
    requires: [foundations]
    concepts: [hygiene, cross-contamination, cleaning, pests]
    assessments: [short-staffed, clean-start, opening-up]
  - id: hot-and-cold
    title: Temperature and storage
    requires: [foundations]
    concepts: [temperature, cooking, cooling, storage]
    assessments: [evening-shift, fridge-check, chicken-day]
  - id: safe-systems
    title: Allergens and HACCP
    requires: [foundations]
    concepts: [allergens, allergy-orders, haccp]
    assessments: [birthday-table, allergen-chart]

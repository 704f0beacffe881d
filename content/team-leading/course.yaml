title: Team Leading
description: Learn to lead a team at work, from briefing, coaching and fair treatment to planning, budgets and change. You will use the well-known models, and learn where the evidence for them is weak.
level: 3
sector: 15
names: [team leading, team leadership]
serves:
  - qualifications:
      - (Principles of )?(Leadership (and|&) Management|Management( (and|&) Leadership)?)
      - Team (Leading|Leadership|Management)|First Line Management
      - \w+ for (Managers|Team Leaders( and Supervisors)?)
      - Management (Principles|Skills( and Knowledge)?)
    covers: part
    lacks: Each awarding body sets its own units and written assignments. The course teaches the main ideas that they share.
  - jobs: [Team leader]
    covers: part
    lacks: You learn the rest by leading a real team, with your manager's support.
    needs: [workplace]
sources:
  - { title: 'Team leader apprenticeship standard (ST0384), version 1.4', publisher: Skills England }
  - { title: Code of Practice on disciplinary and grievance procedures, publisher: Acas }
  - { title: Equality Act 2010, publisher: legislation.gov.uk }
  - { title: Worker Protection (Amendment of Equality Act 2010) Act 2023, publisher: legislation.gov.uk }
  - { title: Employment Rights Act 2025, publisher: legislation.gov.uk }
  - { title: 'Plan to Make Work Pay and Employment Rights Act: timeline update', publisher: GOV.UK }
  - { title: Working Time Regulations 1998, publisher: legislation.gov.uk }
  - { title: 'Sexual harassment and harassment at work: technical guidance', publisher: Equality and Human Rights Commission }
  - { title: Guidance on applying the waste hierarchy, publisher: Defra }
checkedOn: 2027-01-09
modules:
  - id: leading-people
    title: Leading people
    requires: []
    concepts:
      - leadership-styles
      - self-awareness
      - motivation
      - team-development
    assessments:
      - new-leader
      - leadership-reflection
  - id: conversations
    title: Everyday conversations
    requires: []
    concepts:
      - briefing-listening
      - feedback
      - coaching
    assessments:
      - missed-message
      - announce-a-change
      - give-a-briefing
  - id: performance
    title: Performance and conflict
    requires:
      - conversations
    concepts:
      - delegation
      - objectives
      - conflict
    assessments:
      - slipping-standards
      - delegation-plan
      - probation
  - id: fairness
    title: Fair treatment and the law
    requires: []
    concepts:
      - equality/inclusion
      - equality
      - fair-procedures
    assessments:
      - fair-hearing
      - barrier-check
  - id: respect
    title: Preventing harassment
    requires: [fairness]
    concepts: [equality/harassment, equality/prevention]
    assessments: [first-report]
  - id: results
    title: Plans, results and change
    requires: []
    concepts:
      - planning
      - problem-solving
      - budgets-measures
      - leading-change
    assessments:
      - late-deliveries
      - small-improvement
  - id: organisation
    title: Your organisation and the wider world
    concepts: [role-strategy, policies, data-protection/personal-data, outside-factors]
    assessments: [busy-season]
  - id: beyond-the-team
    title: Projects, data and other teams
    requires: [conversations, results]
    concepts: [stakeholders, influencing, projects, data-and-tools]
    assessments: [new-bookings]

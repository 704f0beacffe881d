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
  - id: fairness
    title: Fair treatment and the law
    requires: []
    concepts:
      - equality
      - fair-procedures
    assessments:
      - fair-hearing
      - barrier-check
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

title: Team Leading
description: Learn to lead a team at work, from briefing, coaching and fair treatment to planning, budgets and change. You will use the well-known models, and learn where the evidence for them is weak.
level: 3
sector: 15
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

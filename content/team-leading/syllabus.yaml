title: Team leader apprenticeship standard (ST0384, version 1.4), knowledge statements
statements:
  - number: 'K1'
    says: Manage performance with objectives, feedback and reviews.
    taughtIn: [objectives, feedback]
    assessedBy: [objectives.q7, objectives.s6, feedback.s5, probation]
  - number: 'K2'
    says: Find what people need to learn, and how to meet the need.
    taughtIn: [coaching]
    assessedBy: [coaching.q12, coaching.q13, coaching.s7]
  - number: 'K3'
    says: Use the policies and procedures that keep work running.
    taughtIn: [policies]
    assessedBy: [policies.q2, policies.q3, policies.s2]
  - number: 'K4'
    says: Use tools to plan and track a project.
    taughtIn: [projects, planning]
    assessedBy: [projects.q2, projects.s2, planning.q8, new-bookings]
  - number: 'K5'
    says: Know the laws and rules that apply to your role.
    taughtIn: [policies, equality, fair-procedures, equality/harassment, equality/prevention, data-protection/personal-data]
    assessedBy: [policies.s4, equality.s5, fair-procedures.s6, equality/prevention.s3, data-protection/personal-data.s1, first-report]
  - number: 'K6'
    says: Link your work to the organisation's strategy.
    taughtIn: [role-strategy]
    assessedBy: [role-strategy.q6, role-strategy.s5]
  - number: 'K7'
    says: Manage resources to carry out a plan.
    taughtIn: [projects, planning, delegation]
    assessedBy: [projects.q7, projects.s5, planning.s6, delegation.s6]
  - number: 'K8'
    says: Manage time and set priorities.
    taughtIn: [planning]
    assessedBy: [planning.q1, planning.z3, planning.s7]
  - number: 'K9'
    says: Brief, present, influence and negotiate.
    taughtIn: [briefing-listening, influencing, conflict]
    assessedBy: [briefing-listening.q1, influencing.s1, influencing.s5, give-a-briefing]
  - number: 'K10'
    says: Apply policies about people, and shape the culture.
    taughtIn: [policies, fair-procedures, team-development]
    assessedBy: [policies.q4, policies.s3, fair-procedures.q1, team-development.s6]
  - number: 'K11'
    says: Manage stakeholders.
    taughtIn: [stakeholders]
    assessedBy: [stakeholders.q2, stakeholders.s2]
  - number: 'K12'
    says: Solve problems and make decisions.
    taughtIn: [problem-solving]
    assessedBy: [problem-solving.q6, problem-solving.s5, late-deliveries]
  - number: 'K13'
    says: Lead change and keep improving.
    taughtIn: [leading-change, problem-solving]
    assessedBy: [leading-change.s5, problem-solving.z1, small-improvement]
  - number: 'K14'
    says: Know the software that supports a business.
    taughtIn: [data-and-tools]
    assessedBy: [data-and-tools.q1, data-and-tools.s1]
  - number: 'K15'
    says: Manage outside factors, including sustainability and net zero.
    taughtIn: [outside-factors]
    assessedBy: [outside-factors.q5, outside-factors.s5]
  - number: 'K16'
    says: See how inside and outside factors affect your role.
    taughtIn: [outside-factors]
    assessedBy: [outside-factors.q1, outside-factors.s3, busy-season]
  - number: 'K17'
    says: Choose an approach to leading and managing.
    taughtIn: [leadership-styles, self-awareness, motivation, team-development]
    assessedBy: [leadership-styles.s5, motivation.s5, new-leader]
  - number: 'K18'
    says: Know your role's purpose, its limits and what you answer for.
    taughtIn: [role-strategy, delegation]
    assessedBy: [role-strategy.q2, role-strategy.s3, delegation.q1]
  - number: 'K19'
    says: Explain how working across teams helps the organisation.
    taughtIn: [stakeholders]
    assessedBy: [stakeholders.q7, stakeholders.s6]
  - number: 'K20'
    says: Gather, interpret and report data for different audiences.
    taughtIn: [data-and-tools, budgets-measures]
    assessedBy: [data-and-tools.q7, data-and-tools.s6, budgets-measures.s6]
  - number: 'K21'
    says: Understand the society and economy around the organisation.
    taughtIn: [outside-factors]
    assessedBy: [outside-factors.q3, outside-factors.s2]
  - number: 'K22'
    says: Manage a budget, and get the most from resources.
    taughtIn: [budgets-measures, projects]
    assessedBy: [budgets-measures.s5, projects.q8, projects.s6]
  - number: 'K23'
    says: Explain equity, diversity and inclusion, and their effect on a team.
    taughtIn: [equality/inclusion, equality]
    assessedBy: [equality/inclusion.q3, equality/inclusion.s1, barrier-check]

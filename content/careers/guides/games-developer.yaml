title: Games developer
names: [Game developer, Game dev, Games programmer, Video game developer, Game designer, Video game designer, Gameplay programmer]
field: digital
icon: game-controller
soc: 2134
pay: { group: 56914 }
payNote: This covers all programmers. Games studios usually pay less.
inDemand: true
checked: 2027-01
about: You build video games by turning ideas, art and sound into working code.
day:
  - Play the latest version with the team and list what feels wrong.
  - Program how an enemy chases the player.
  - Add an artist’s new animation to the game engine.
  - Find out why one level runs slowly on a console.
hours: 37 to 45
conditions: [desk, quiet, varied, team, fast, home]
interests: { making: 2, solving: 5, creating: 6, helping: 1, leading: 2, sorting: 4 }
skills: [game-engines, write-code, debug, design-software, version-control, test-software, model-3d, advanced-maths, agile, create-ideas, solve-problems, teamwork]
leadsTo: [software-developer, ux-designer, animator, web-developer, it-project-manager]
prepare: [digital-skills]
ways:
  - kind: university
    entry: { maths: gcse }
    note: Studios judge you by games that you have finished. Jobs are scarce.
    steps:
      - { degree: Games programming or computer science degree }
      - { portfolio: Finish small games that people can play }
  - kind: workingUp
    name: Move across from other software
    from: { job: software-developer, months: 18 }
    steps:
      - { portfolio: Finish small games that people can play }
  - kind: workingUp
    id: testing-first
    name: Start as a games tester
    uncommon: true
    note: Testing jobs are often short and low paid. You must learn to program in your own time.
    steps:
      - { work: Work as a games tester, months: 18 }
      - { portfolio: Learn to program and finish your own games, months: 18 }

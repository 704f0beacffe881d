title: Visual merchandiser
names: [Window dresser, Display assistant, Display designer, Shop display stylist, VM]
field: retail
icon: shirt
soc: 7125
pay: 25845
checked: 2027-01
about: You arrange a shop’s windows and displays so that people want to buy.
day:
  - Read head office’s plan for the new season.
  - Dress the mannequins before the shop opens.
  - Move rails, signs and lights to show off the main products.
  - Photograph the display, and check later whether sales rose.
hours: 36 to 40
conditions: [active, varied, team, public, lifting, shifts, travel]
interests: { making: 4, solving: 1, creating: 6, helping: 2, leading: 4, sorting: 3 }
skills: [create-displays, colour-layout, follow-trends, follow-brief, lighting, fill-shelves, manage-brand, hand-tools, create-ideas, check-details, teamwork]
leadsTo: [retail-manager, buyer, interior-designer, marketing-executive, graphic-designer]
prepare: [customer-service, manual-handling]
ways:
  - kind: workingUp
    from: { job: retail-assistant, months: 12 }
    steps:
      - { portfolio: Help with displays and photograph them, months: 4 }
  - kind: college
    steps:
      - { course: Art and design or fashion retail course, level: 3, months: 22 }
      - { work: Work in a shop and help with its displays, months: 6 }

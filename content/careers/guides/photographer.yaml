title: Photographer
names: [Wedding photographer, Portrait photographer, Fashion photographer, Press photographer, Wildlife photographer, Sports photographer, Photography]
field: creative
icon: camera
soc: 3417
pay: { group: 32643 }
inDemand: true
checked: 2027-01
about: You take and edit pictures of people, products or events for paying clients.
day:
  - Agree a list of pictures with the client.
  - Carry in your lights and set them up.
  - Help people to relax and pose.
  - Choose and edit the best shots, then send them with your invoice.
hours: 30 to 45
conditions: [varied, active, alone, public, outdoors, travel, shifts, selfEmployed]
interests: { making: 5, solving: 2, creating: 7, helping: 3, leading: 4, sorting: 3 }
skills: [take-photos, lighting, edit-media, colour-layout, follow-brief, promote-work, maintain-equipment, media-law, quote-jobs, run-business, client-relationships, manage-time]
leadsTo: [camera-operator, content-creator, graphic-designer, journalist]
prepare: [digital-skills, customer-service]
ways:
  - kind: college
    note: Most photographers are self-employed. School work needs a DBS check, and drones have their own legal rules.
    steps:
      - { course: 'Level 3 diploma in photography, or art and design', level: 3, months: 22 }
      - { work: Work as a photographer’s assistant, months: 12 }
  - kind: direct
    name: Teach yourself and find clients
    note: You need no qualification, but you must buy equipment. Most people keep another job at first.
    steps:
      - { portfolio: Learn your camera and build a portfolio, months: 18 }
      - { volunteering: Help a photographer at shoots, months: 6 }
      - self-employment
  - kind: university
    steps:
      - { degree: Photography degree }
      - self-employment
  - kind: apprenticeship
    note: There are very few places.
    uncommon: true
    steps:
      - { apprenticeship: Photographer, standard: ST1388, level: 4, months: 18 }

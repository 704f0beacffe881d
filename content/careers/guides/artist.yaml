title: Artist
names: [Fine artist, Illustrator, Sculptor, Portrait painter, Visual artist, Digital artist, Comic artist, Concept artist]
field: creative
icon: brush
soc: 3411
pay: 47763
payNote: This is for the few with a full-time salary. Most artists earn far less, and have another job.
checked: 2027-01
about: You make original pictures or objects, to sell, to exhibit or for a client.
day:
  - Try out ideas in a sketchbook.
  - Work on one piece for hours in your studio.
  - Photograph finished work and put it on sale.
  - Apply for an exhibition, a commission or a grant.
hours: 20 to 45
conditions: [quiet, varied, alone, messy, home, partTime, selfEmployed]
interests: { making: 5, solving: 2, creating: 7, helping: 2, leading: 3, sorting: 1 }
skills: [draw, craft, colour-layout, create-ideas, design-tools, fine-handwork, follow-brief, promote-work, plan-exhibitions, write-bids, run-business, work-alone]
leadsTo: [graphic-designer, animator, tattoo-artist, secondary-school-teacher, museum-assistant]
prepare: [digital-skills]
ways:
  - kind: university
    note: Some courses ask for an art foundation year first.
    entry: { maths: 0 }
    steps:
      - { degree: Degree in fine art or illustration, detail: You need a portfolio to get a place. }
      - &show { portfolio: Exhibit and sell your first work, months: 12 }
      - self-employment
  - kind: college
    steps:
      - { course: 'Extended Diploma in Art, Design and Communication', number: 603/5303/X, level: 3, months: 22 }
      - *show
      - self-employment
  - kind: direct
    name: Teach yourself and sell your work
    note: You need no qualification.
    steps:
      - { portfolio: Practise and build a body of work, months: 36 }
      - *show
      - self-employment

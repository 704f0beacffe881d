title: Lunchtime supervisor
names: [Midday supervisor, Midday assistant, Lunchtime assistant, Playground supervisor, School meals supervisor, Dinner lady]
field: education
icon: restaurant
soc: 9232
pay: 21678
payNote: Most posts are one or two hours a day in term time, so you earn a small part of this.
checked: 2027-01
about: You look after school pupils while they eat and play at lunchtime.
day:
  - Bring classes into the hall and help young ones with their food.
  - Check that children with allergies have the right meal.
  - Start playground games and settle arguments.
  - Clean a grazed knee and record it.
hours: 5 to 15
conditions: [noisy, routine, active, outdoors, team, public, partTime]
interests: { making: 3, solving: 1, creating: 2, helping: 6, leading: 2, sorting: 3 }
skills: [supervise-children, manage-behaviour, lead-play, safeguarding, first-aid, allergens, keep-clean, calm-conflict, stay-alert, patience, teamwork]
leadsTo: [teaching-assistant, playworker, nursery-practitioner, kitchen-assistant]
prepare: [working-with-children, safeguarding, first-aid]
age: { usual: 18 }
law: [dbs-enhanced]
ways:
  - kind: direct
    note: Most posts are one or two hours a day, in term time only.

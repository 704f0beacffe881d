title: Countryside ranger
names: [Park ranger, Ranger, Countryside warden, Nature reserve warden, Forest ranger, Countryside officer, Conservation worker]
field: land
icon: earth
soc: 5119
pay: { group: 30062 }
checked: 2027-01
about: You care for parks and wild places, and help people to enjoy them.
day:
  - Walk a trail and clear a fallen branch.
  - Lead volunteers who are cutting scrub or mending a gate.
  - Count butterflies or nesting birds along a set route.
  - Answer visitors’ questions and ask them to keep dogs away from sheep.
hours: 37 to 42
conditions: [active, quiet, varied, public, outdoors, lifting, messy, shifts, uniform]
interests: { making: 7, solving: 4, creating: 2, helping: 4, leading: 3, sorting: 3 }
skills: [manage-habitats, identify-species, mend-fences, fieldwork, tree-work, guide-visitors, drive-tractors, hand-tools, assess-risk, lead-team, explain-clearly, work-alone]
leadsTo: [ecologist, tree-surgeon, outdoor-activities-instructor, environmental-consultant, gardener]
prepare: [workplace-safety, first-aid]
usual: [driving-licence, first-aid-certificate]
ways:
  - kind: college
    note: There is strong competition, and first jobs often last only for the summer. Many ask for a chainsaw certificate.
    steps:
      - { course: National Diploma in Countryside Management, number: 603/1213/0, level: 3, months: 22 }
      - { volunteering: Volunteer on a nature reserve, months: 6 }
      - { work: Work as a seasonal or assistant ranger, months: 6 }
  - kind: university
    steps:
      - { degree: Countryside management or conservation degree }
      - { volunteering: Volunteer on a nature reserve, months: 6 }
  - kind: apprenticeship
    uncommon: true
    note: National parks and conservation charities offer a few places each year.
    steps:
      - { apprenticeship: Countryside worker, standard: ST0408, level: 2, months: 12 }
      - { apprenticeship: Countryside ranger, standard: ST0926, level: 4, months: 26 }

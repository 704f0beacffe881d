title: Ecologist
names: [Conservationist, Consultant ecologist, Ecological consultant, Conservation officer, Wildlife surveyor, Biodiversity officer]
field: land
icon: earth
soc: 2151
pay: 40083
checked: 2027-01
about: You study wild plants and animals, and advise on how to protect them.
day:
  - Map the habitats on land where houses are planned.
  - Look for signs of badgers, newts and nesting birds.
  - Write a report on how to avoid harm and make up for any loss.
  - In summer, go back at dusk to record bats leaving a barn.
hours: 37 to 42
conditions: [quiet, varied, alone, outdoors, desk, nights, travel, away]
interests: { making: 5, solving: 7, creating: 2, helping: 2, leading: 3, sorting: 4 }
skills: [fieldwork, identify-species, environmental-impact, manage-habitats, biology, digital-maps, planning-rules, analyse-data, write-reports, give-advice, weigh-evidence, work-alone]
leadsTo: [environmental-consultant, biologist, research-scientist, countryside-ranger, policy-adviser]
prepare: [digital-skills]
usual: [driving-licence]
ways:
  - kind: university
    entry: { science: true }
    note: By law, surveys that disturb protected animals, such as bats, need a Natural England licence. You gain these at work.
    steps:
      - { degree: 'Ecology, conservation or biology degree' }
      - { volunteering: Help with wildlife surveys, months: 6 }
      - { work: Work a season as an assistant ecologist, months: 6 }
  - kind: graduate
    note: Most courses ask for a first degree in a science or geography.
    steps:
      - { postgraduate: Master’s in ecology or conservation }
      - { work: Work a season as an assistant ecologist, months: 6 }
  - kind: apprenticeship
    uncommon: true
    note: You need a related degree first.
    steps:
      - { apprenticeship: Ecologist degree, standard: ST0577, level: 7, months: 36 }

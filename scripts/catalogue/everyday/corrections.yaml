# For a subject whose words match the wrong occupation, as "Hair Services" matches "Hair removal technician".
# The format is that of fallbacks.yaml. A rule with both takes our `skills`, and leads to its `jobs`.

- title: ^((preparation for|skills for professions in) )?(uniformed )?public services$
  upToLevel: 3
  skills: [Uniformed services]
  jobs: [Police officer, Firefighter, Prison officer]
- title: ^care$
  skills: [Person-centred care, Safe practice in care, Safeguarding]
  jobs: [Adult care worker]
- title: ^nursing$
  upToLevel: 3
  skills: [The human body, Person-centred care, Clinical skills]
  jobs: [Registered nurse]
- { title: '^medici?al sciences?$', upToLevel: 3, skills: [The human body, Working scientifically] }
- { title: ^counselling children, jobs: [Psychotherapist] }
- { title: (lead|manag).* residential childcare, jobs: ['Children, young people and families manager'] }
- { title: ^youth work (practice|principles)$|^exploring youth work, upToLevel: 3, jobs: [Youth support worker] }
- { title: ^hair (services|techniques)$, jobs: [Hairdressing professional, Hairdresser] }

- title: ^sports?( and|,) (physical activity|fitness)|^sports? (and exercise )?science$
  upToLevel: 3
  skills: [Exercise and the body, Coaching sport, Coaching exercise]
  jobs: [Sports coach, Fitness instructor, Leisure team member]
- title: ^sports? leadership|leadership through sport
  upToLevel: 3
  skills: [Coaching sport]
  jobs: [Community activator coach, Sports coach]

- title: ^land.based (studies|science)$|in land.based industries$
  upToLevel: 3
  skills: [Growing plants, Animal care, Looking after land]
  jobs: [General farm worker, Horticulture worker]
- { title: '^canine care(,| and) ', jobs: [Kennel worker, Animal care and welfare assistant] }
- { title: horse care and riding$, jobs: [Equine groom] }

- { title: ^motor vehicle studies$, jobs: [Vehicle technician] }
- { title: ^vehicle parts, jobs: [Motor vehicles parts advisor] }
- { title: ^aeronautical engineering$, jobs: [Aerospace engineering technician, Aircraft maintenance technician] }
- { title: ^performing manufacturing operations$, jobs: [Lean manufacturing operative] }
- { title: '^wood occupations( \(construction\))?$', jobs: [Carpentry and joinery, Carpenter] }
- { title: ^maintenance operations \(construction\)$, jobs: [Property maintenance operative] }
- { title: ^controlling lifting operations.*(supervising|planning), jobs: [Crane crew supervisor] }
- title: ^construction and building crafts$|in construction and engineering$|general construction$|^construction skills \(construction
  upToLevel: 2
  skills: [Working on site, Health and safety]
  jobs: [Building construction worker]

- title: ^(digital media|creative media (skills|practice))$
  upToLevel: 3
  skills: [Photography and film, Graphic design]
  jobs: [Content creator, Graphic designer]
- title: ^art, design (and|&) media|^visual arts$|creative and design industries$|^skills for creative industries$|^design$
  upToLevel: 4
  skills: [Art and design, Graphic design]
  jobs: [Graphic designer, Illustrator]
- { title: ^product design$, upToLevel: 3, skills: [Designing products] }
- { title: ^fashion (and|&) textiles$, upToLevel: 3, skills: [Sewing and textiles, Art and design] }
- { title: '^digital production, design and development$', jobs: [Software development technician] }
- { title: ^data science$, upToLevel: 3, skills: [Analysing data, Statistics, Programming] }

- { title: ^business support$, jobs: [Business administrator] }
- { title: '^(operational )?(leaders|managers) (and|&) (leaders|managers)$', jobs: [Operations manager] }
- { title: '^(developing )?leadership skills$', upToLevel: 3, jobs: [Team leader] }

# T Levels, by the occupations that they are built on.
- { title: ^digital business services$, jobs: [Data technician] }
- { title: ^onsite construction$, jobs: [Carpentry and joinery, Bricklayer, Plasterer] }
- { title: '^agriculture,? land management and production$', jobs: [Crop technician, Livestock unit technician] }
- { title: ^legal services$, upToLevel: 3, jobs: [Paralegal] }

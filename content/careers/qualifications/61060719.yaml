number: 610/6071/9
title: VetSkill VTEC Level 3 Diploma in Veterinary Nursing (Companion Animal)
body: VetSkill
level: "3"
sector: 3

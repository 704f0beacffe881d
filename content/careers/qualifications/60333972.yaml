number: 603/3397/2
title: City & Guilds Level 2 NVQ Diploma in Roofing Occupations (Construction)
body: City & Guilds Limited
level: "2"
sector: 5

number: 603/6287/X
title: City & Guilds Level 2 Certificate for Dog Grooming Assistants
body: City & Guilds Limited
level: "2"
sector: 3

number: 601/1070/3
title: City & Guilds Level 2 Diploma In Practical Horticulture Skills
body: City & Guilds Limited
level: "2"
sector: 3

number: 603/0353/0
title: City & Guilds Level 3 Diploma in Dog Grooming
body: City & Guilds Limited
level: "3"
sector: 3

number: 600/8051/6
title: City & Guilds Level 2 Diploma In Plastering
body: City & Guilds Limited
level: "2"
sector: 5

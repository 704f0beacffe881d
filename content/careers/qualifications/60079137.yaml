number: 600/7913/7
title: City & Guilds Level 2 Diploma In Bricklaying
body: City & Guilds Limited
level: "2"
sector: 5

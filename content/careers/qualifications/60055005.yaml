number: 600/5500/5
title: City & Guilds Level 2 Diploma In Plumbing Studies
body: City & Guilds Limited
level: "2"
sector: 5

number: 600/0993/7
title: City & Guilds Level 2 Diploma in IT User Skills
body: City & Guilds Limited
level: "2"
sector: 6

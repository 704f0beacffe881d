number: 500/8356/9
title: City & Guilds Level 2 Diploma in Animal Care
body: City & Guilds Limited
level: "2"
sector: 3

number: 500/9076/8
title: City & Guilds Level 2 Diploma in Beauty Therapy
body: City & Guilds Limited
level: "2"
sector: 7

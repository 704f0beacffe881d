number: 603/4147/6
title: City & Guilds Level 3 NVQ Diploma in Occupational Work Supervision (Construction)
body: City & Guilds Limited
level: "3"
sector: 5
